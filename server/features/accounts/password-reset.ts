import type { PasswordReset } from '@contract/accounts';
import { addMs, HOUR_MS, type Instant } from '@contract/dates';

import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import { invalid } from '../../platform/errors';
import { hashPassword } from '../../platform/passwords';
import { clearAttempts, countAttempt } from '../../platform/rate-limits';
import { newToken, sha256 } from '../../platform/secrets';
import { resetMail } from './reset-mail';
import { findByEmail } from './service';
import { endSessions } from './sessions';

const RESET_TOKEN_MS = HOUR_MS;

/** Answers and counts alike for every email, so nobody learns who has an account. */
export async function requestPasswordReset(ctx: Context, email: string): Promise<void> {
  const token = newToken();
  const profile = await ctx.db.write(async (trx) => {
    await countAttempt(trx, 'resetMail', email, ctx.now());
    const row = await findByEmail(trx, email);
    if (row) {
      const expiresAt = addMs(ctx.now(), RESET_TOKEN_MS);
      await trx
        .insertInto('resetTokens')
        .values({ hash: sha256(token), profileId: row.id, expiresAt })
        .execute();
    }
    return row;
  });
  if (!profile) return;
  const link = `${ctx.publicUrl}/reset-password?token=${token}`;
  ctx.mailer.send({ to: profile.email, ...resetMail(profile.language, link) });
}

async function ownerOf(
  db: Reader,
  token: string,
  now: Instant,
): Promise<{ profileId: string; email: string }> {
  const owner = await db
    .selectFrom('resetTokens')
    .innerJoin('profiles', 'profiles.id', 'profileId')
    .select(['profileId', 'email'])
    .where('hash', '=', sha256(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!owner) throw invalid({ token: 'LINK_EXPIRED' });
  return owner;
}

export async function resetPassword(ctx: Context, reset: PasswordReset): Promise<void> {
  // A made-up token is turned away before it can cost a hash.
  await ownerOf(ctx.db.read, reset.token, ctx.now());
  const passwordHash = await hashPassword(reset.password);
  await ctx.db.write(async (trx) => {
    const { profileId, email } = await ownerOf(trx, reset.token, ctx.now());
    await trx.updateTable('profiles').set({ passwordHash }).where('id', '=', profileId).execute();
    await trx.deleteFrom('resetTokens').where('profileId', '=', profileId).execute();
    await endSessions(trx, { profileId });
    await clearAttempts(trx, 'wrongPassword', email);
  });
}
