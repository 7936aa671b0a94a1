import { addMs, DAY_MS, HOUR_MS } from '@contract/dates';

import { getStaffRow } from '../../backoffice/viewer';
import type { Reader, Trx } from '../../platform/db/database';
import { type JobKind, NEVER } from '../../platform/jobs/jobs';
import { givesUpOnLink } from '../../platform/mail';
import { newToken, sha256 } from '../../platform/secrets';

const INVITATION = {
  lastsMs: 7 * DAY_MS,
  subject: 'You are invited to the back office',
  text: 'Open this link to choose your password. It works once, for seven days.',
};

const RESET = {
  lastsMs: HOUR_MS,
  subject: 'Set a new password for the back office',
  text: 'Open this link to set a new password. It works once, for one hour. If you did not ask for it, do nothing.',
};

/** An invitation for someone who has no password yet, and otherwise a reset. */
export const staffLinkJob: JobKind = {
  name: 'staffLink',
  async run(ctx, { recordId }, signal) {
    const token = newToken();
    const mail = await ctx.db.write(async (trx) => {
      const { id, email, passwordHash, removed } = await getStaffRow(trx, recordId ?? '');
      if (removed) return undefined;
      const { lastsMs, subject, text } = passwordHash ? RESET : INVITATION;
      await trx
        .insertInto('staffTokens')
        .values({ hash: sha256(token), staffId: id, expiresAt: addMs(ctx.now(), lastsMs) })
        .execute();
      const link = `${ctx.publicUrl}/staff/new-password#token=${token}`;
      return {
        to: email,
        subject: `${subject} of ${ctx.charity.name}`,
        text: `${text}\n\n${link}\n`,
      };
    });
    if (mail) await ctx.mailer.send(mail, signal);
  },
  givesUp: givesUpOnLink,
  keepsFailure: true,
};

export interface UnsentLink {
  /** Null until a try has failed. */
  cause: string | null;
  isGivenUp: boolean;
}

/** By the id of the colleague whom each is for. */
export async function listUnsentLinks(db: Reader): Promise<Map<string | null, UnsentLink>> {
  const jobs = await db
    .selectFrom('jobs')
    .select(['recordId', 'lastError', 'runAt'])
    .where('kind', '=', staffLinkJob.name)
    .execute();
  return new Map(
    jobs.map((job) => [job.recordId, { cause: job.lastError, isGivenUp: job.runAt === NEVER }]),
  );
}

/** Leaves one that is being sent at this moment. */
export async function dropUnsentLink(trx: Trx, staffId: string): Promise<void> {
  await trx
    .deleteFrom('jobs')
    .where('kind', '=', staffLinkJob.name)
    .where('recordId', '=', staffId)
    .where('lease', 'is', null)
    .execute();
}
