import { resetTokenFor } from '@contract/accounts';
import { addMs, HOUR_MS, type Instant } from '@contract/dates';

import type { Trx } from '../../platform/db/database';
import { addJob, type JobKind } from '../../platform/jobs/jobs';
import { givesUpOnLink } from '../../platform/mail';
import { countAttempt } from '../../platform/rate-limits';
import { newToken, sha256 } from '../../platform/secrets';
import { resetMail } from './reset-mail';

const RESET_TOKEN_MS = HOUR_MS;

/** Counts alike whether or not anyone has this email, so nobody learns who has an account. */
export async function mailResetLink(
  trx: Trx,
  { email, address }: { email: string; address: string },
  now: Instant,
): Promise<void> {
  await countAttempt(trx, 'resetAddress', address, now);
  await countAttempt(trx, 'resetMail', email, now);
  const profile = await trx
    .selectFrom('profiles')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (profile) await addJob(trx, resetMailJob, now, { profileId: profile.id });
}

export const resetMailJob: JobKind = {
  name: 'resetMail',
  // The token is made here, so that it is never stored and its hour starts with the mail.
  async run(ctx, { profileId }, signal) {
    const profile = await ctx.db.write(async (trx) => {
      const row = await trx
        .selectFrom('profiles')
        .select(['id', 'email', 'language', 'consentedAt'])
        .where('id', '=', profileId)
        .executeTakeFirst();
      if (!row?.email) return undefined;
      const token = resetTokenFor(row.language, !row.consentedAt, newToken());
      const expiresAt = addMs(ctx.now(), RESET_TOKEN_MS);
      await trx
        .insertInto('resetTokens')
        .values({ hash: sha256(token), profileId: row.id, expiresAt })
        .execute();
      return { email: row.email, language: row.language, token };
    });
    if (!profile) return;
    // A browser sends nothing after the #, so no proxy can log it.
    const link = `${ctx.publicUrl}/reset-password#token=${profile.token}`;
    await ctx.mailer.send({ to: profile.email, ...resetMail(profile.language, link) }, signal);
  },
  givesUp: givesUpOnLink,
};
