// The ladder that an urgent message climbs, until a caseworker takes it.

import { type Instant, MINUTE_MS } from '@contract/dates';

import type { Reader, Trx } from '../../platform/db/database';
import type { TicketRow } from '../../platform/db/tables';
import { addJob, type Sweep } from '../../platform/jobs/jobs';
import { caseworkerMailJob, dutyMailJob, dutyRepeatJob, escalationJob } from './alert-mails';
import { owePushes } from './alert-pushes';
import { alerting } from './alerting';
import { caseworkers } from './caseworkers';
import { updateTicket } from './tickets';

export const LADDER_MINUTES = { repeat: 5, everyCaseworker: 15, escalation: 30 } as const;

function pushThoseOnCall(trx: Trx, now: Instant): Promise<void> {
  return owePushes(trx, caseworkers(trx).select('id').where('onCallUntil', '>', now), now);
}

/**
 * For a case whose alert has just begun or ended. Each person has one alert at a time, so that a
 * flood from one account is one alert: her next case takes its turn when that one is taken.
 */
export async function followAlert(trx: Trx, row: TicketRow, now: Instant): Promise<void> {
  await updateTicket(trx, row.id, { alertedAt: row.alertingSince });
  const { profileId } = row;
  const another = await alerting(trx)
    .where('profileId', '=', profileId)
    .where('id', '<>', row.id)
    .limit(1)
    .executeTakeFirst();
  const next = row.alertingSince ? !another && row : another;
  if (!next) return;
  await addJob(trx, dutyMailJob, now, { recordId: next.id, profileId });
  await pushThoseOnCall(trx, now);
}

/** Each repeat is for all that wait, so the one that has waited longest sets the pace. */
async function minutesIfDue(db: Reader, now: Instant): Promise<number | undefined> {
  const oldest = await alerting(db).limit(1).executeTakeFirst();
  if (!oldest) return undefined;
  const rungAt = (instant: Instant): number =>
    Math.floor(
      (Date.parse(instant) - Date.parse(oldest.alertingSince)) / MINUTE_MS / LADDER_MINUTES.repeat,
    );
  const isDue = rungAt(now) > rungAt(oldest.alertedAt ?? oldest.alertingSince);
  return isDue ? rungAt(now) * LADDER_MINUTES.repeat : undefined;
}

export const repeatAlerts: Sweep = async (ctx) => {
  const now = ctx.now();
  if (!(await minutesIfDue(ctx.db.read, now))) return;
  await ctx.db.write(async (trx) => {
    // Again, since another server may just have seen to it.
    const minutes = await minutesIfDue(trx, now);
    if (!minutes) return;
    await trx
      .updateTable('tickets')
      .set({ alertedAt: now })
      .where('alertingSince', '<=', now)
      .execute();
    await addJob(trx, dutyRepeatJob, now, { key: dutyRepeatJob.name });
    if (minutes < LADDER_MINUTES.everyCaseworker) return pushThoseOnCall(trx, now);

    const everyone = caseworkers(trx).select('id');
    await owePushes(trx, everyone, now);
    for (const { id } of await everyone.execute())
      await addJob(trx, caseworkerMailJob, now, {
        key: `${caseworkerMailJob.name} ${id}`,
        recordId: id,
      });
    if (minutes >= LADDER_MINUTES.escalation)
      await addJob(trx, escalationJob, now, { key: escalationJob.name });
  });
};
