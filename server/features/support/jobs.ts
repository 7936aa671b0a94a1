import type { SelectQueryBuilder } from 'kysely';

import { addMs, type Instant, MINUTE_MS } from '@contract/dates';

import { showAge } from '../../backoffice/times';
import type { Reader } from '../../platform/db/database';
import type { Tables, TicketRow } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { addJob, type JobKind, type Sweep } from '../../platform/jobs/jobs';
import type { CharitySettings } from '../../platform/settings';

const PEOPLE_IN_A_MAIL = 500;

/**
 * One mail for every alert that is waiting to go, so that a new one is never behind a line of them.
 * Mail is not private, so it holds links and nothing about her or what she wrote.
 */
export const dutyMailJob: JobKind = {
  name: 'dutyMail',
  async run(ctx, job, signal) {
    const others = await ctx.db.read
      .selectFrom('jobs')
      .select(['id', 'recordId'])
      .where('kind', '=', job.kind)
      .where('id', '<>', job.id)
      .orderBy('runAt')
      .limit(PEOPLE_IN_A_MAIL - 1)
      .execute();
    const ids = new Set([job, ...others].map(({ recordId }) => recordId));
    const links = [...ids].map((id) => `${ctx.publicUrl}/staff/tickets/${id}`);
    const isOne = links.length === 1;
    await ctx.mailer.send(
      {
        to: ctx.charity.dutyEmail,
        subject: isOne
          ? 'An urgent ticket is waiting'
          : `${links.length} urgent tickets are waiting`,
        text: `Sign in as a caseworker to read ${isOne ? 'it' : 'them'}:\n\n${links.join('\n')}\n`,
      },
      signal,
    );
    const sent = others.map(({ id }) => id);
    if (sent.length > 0)
      await ctx.db.write((trx) => trx.deleteFrom('jobs').where('id', 'in', sent).execute());
  },
};

const REPEAT_AFTER_MS = 15 * MINUTE_MS;
const ESCALATE_AFTER_MS = 30 * MINUTE_MS;

type Alerting = Pick<TicketRow, 'id' | 'profileId' | 'alertingSince' | 'alertedAt'>;

function alerting(db: Reader, now: Instant): SelectQueryBuilder<Tables, 'tickets', Alerting> {
  return db
    .selectFrom('tickets')
    .select(['id', 'profileId', 'alertingSince', 'alertedAt'])
    .where('alertingSince', '<=', now)
    .orderBy('alertingSince');
}

/** One mail, with a line for each person who waits. A job for each address, so that a bad one stops no other. */
function repeatJob(
  name: string,
  addressIn: (charity: CharitySettings) => string | undefined,
): JobKind {
  return {
    name,
    async run(ctx, _job, signal) {
      const [to, now] = [addressIn(ctx.charity), ctx.now()];
      const tickets = await alerting(ctx.db.read, now).execute();
      const waiting = [...groupBy(tickets, ({ profileId }) => profileId).values()];
      if (!to || waiting.length === 0) return;
      const links = waiting.slice(0, PEOPLE_IN_A_MAIL).map(([{ id, alertingSince }, ...later]) => {
        const more = later.length > 0 ? `, and ${later.length} more from the same person` : '';
        return `${ctx.publicUrl}/staff/tickets/${id} (${showAge(alertingSince ?? now, now)}${more})`;
      });
      if (waiting.length > links.length) links.push(`The others: ${ctx.publicUrl}/staff/tickets`);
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
