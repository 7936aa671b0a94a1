import { showAge } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import type { JobRow } from '../../platform/db/tables';
import type { JobKind } from '../../platform/jobs/jobs';
import { givesUpOnLink } from '../../platform/mail';
import { alertingByPerson } from './alerting';
import { caseworkers } from './caseworkers';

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

/** One mail, with a line for each person who waits. A job for each address, so that a bad one stops no other. */
function repeatJob(
  name: string,
  addressFor: (ctx: Context, job: JobRow) => Promise<string | undefined>,
): JobKind {
  return {
    name,
    async run(ctx, job, signal) {
      const [to, now] = [await addressFor(ctx, job), ctx.now()];
      const waiting = await alertingByPerson(ctx.db.read);
      if (!to || waiting.length === 0) return;
      const links = waiting.slice(0, PEOPLE_IN_A_MAIL).map(([{ id, alertingSince }, ...later]) => {
        const more = later.length > 0 ? `, and ${later.length} more from the same person` : '';
        return `${ctx.publicUrl}/staff/tickets/${id} (${showAge(alertingSince, now)}${more})`;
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
          text: `Nobody has taken these. Sign in, then reply or press “I have this”:\n\n${links.join('\n')}\n`,
        },
        signal,
      );
    },
  };
}

export const dutyRepeatJob = repeatJob('dutyRepeat', async ({ charity }) => charity.dutyEmail);

/** Not an invitation, which may have gone to a mistyped address. */
function mailedCaseworkers({ db }: Context): ReturnType<typeof caseworkers> {
  return caseworkers(db.read).where('passwordHash', '<>', '');
}

export const escalationJob = repeatJob('escalation', async (ctx) => {
  const { dutyEmail, escalationEmail } = ctx.charity;
  const colleagues = await mailedCaseworkers(ctx).select('email').execute();
  const mailedAnyway = [dutyEmail, ...colleagues.map(({ email }) => email)];
  return mailedAnyway.some((email) => email === escalationEmail) ? undefined : escalationEmail;
});

export const caseworkerMailJob: JobKind = {
  ...repeatJob('caseworkerAlert', async (ctx, { recordId }) => {
    const colleague = await mailedCaseworkers(ctx)
      .select('email')
      .where('id', '=', recordId)
      .where('email', '<>', ctx.charity.dutyEmail)
      .executeTakeFirst();
    return colleague?.email;
  }),
  // So that a refused address is no lasting trouble. The next repeat tries it again.
  givesUp: givesUpOnLink,
};
