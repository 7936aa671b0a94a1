import type { SelectQueryBuilder } from 'kysely';

import { addMs, type Instant, MINUTE_MS } from '@contract/dates';

import { showAge } from '../../backoffice/times';
import type { Reader } from '../../platform/db/database';
import type { Tables, TicketRow } from '../../platform/db/tables';
import { addJob, type JobKind, type Sweep } from '../../platform/jobs/jobs';
import type { CharitySettings } from '../../platform/settings';

/** Mail is not private, so this holds a link and nothing about her or what she wrote. */
export const dutyMailJob: JobKind = {
  name: 'dutyMail',
  run: (ctx, { recordId }, signal) =>
    ctx.mailer.send(
      {
        to: ctx.charity.dutyEmail,
        subject: 'An urgent ticket is waiting',
        text: `Sign in as a caseworker to read it:\n\n${ctx.publicUrl}/staff/tickets/${recordId}\n`,
      },
      signal,
    ),
};

const REPEAT_AFTER_MS = 15 * MINUTE_MS;
const ESCALATE_AFTER_MS = 30 * MINUTE_MS;
const LINKS_IN_A_MAIL = 20;

function alerting(
  db: Reader,
  now: Instant,
): SelectQueryBuilder<Tables, 'tickets', Pick<TicketRow, 'id' | 'alertingSince' | 'alertedAt'>> {
  return db
    .selectFrom('tickets')
    .select(['id', 'alertingSince', 'alertedAt'])
    .where('alertingSince', '<=', now)
    .orderBy('alertingSince');
}

/** One mail for all that wait when it is sent. A job for each address, so that a bad one stops no other. */
function repeatJob(
  name: string,
  addressIn: (charity: CharitySettings) => string | undefined,
): JobKind {
  return {
    name,
    async run(ctx, _job, signal) {
      const [to, now] = [addressIn(ctx.charity), ctx.now()];
      const waiting = await alerting(ctx.db.read, now).execute();
      if (!to || waiting.length === 0) return;
      const links = waiting
        .slice(0, LINKS_IN_A_MAIL)
        .map(
          ({ id, alertingSince }) =>
            `${ctx.publicUrl}/staff/tickets/${id} (${showAge(alertingSince ?? now, now)})`,
        );
      const subject =
        waiting.length === 1
          ? 'An urgent ticket is still waiting'
          : `${waiting.length} urgent tickets are still waiting`;
      await ctx.mailer.send(
        {
          to,
          subject,
          text: `No caseworker has seen these. Sign in to read them:\n\n${links.join('\n')}\n`,
        },
        signal,
      );
    },
  };
}

export const dutyRepeatJob = repeatJob('dutyRepeat', ({ dutyEmail }) => dutyEmail);
export const escalationJob = repeatJob('escalation', ({ escalationEmail }) => escalationEmail);

async function mailsDue(db: Reader, charity: CharitySettings, now: Instant): Promise<JobKind[]> {
  // Each mail lists all that wait, so the one that has waited longest sets the pace.
  const { alertingSince, alertedAt } = (await alerting(db, now).limit(1).executeTakeFirst()) ?? {};
  if (!alertingSince || !alertedAt) return [];
  const lateAt = addMs(alertingSince, ESCALATE_AFTER_MS);
  const isLate = charity.escalationEmail !== undefined && now >= lateAt;
  if (now < addMs(alertedAt, REPEAT_AFTER_MS) && !(isLate && alertedAt < lateAt)) return [];
  return isLate ? [dutyRepeatJob, escalationJob] : [dutyRepeatJob];
}

export const repeatAlerts: Sweep = async (ctx) => {
  const now = ctx.now();
  if ((await mailsDue(ctx.db.read, ctx.charity, now)).length === 0) return;
  await ctx.db.write(async (trx) => {
    // Again, since another server may just have seen to it.
    const due = await mailsDue(trx, ctx.charity, now);
    if (due.length === 0) return;
    await trx
      .updateTable('tickets')
      .set({ alertedAt: now })
      .where('alertingSince', '<=', now)
      .execute();
    for (const job of due) await addJob(trx, job, now, { key: job.name });
  });
};
