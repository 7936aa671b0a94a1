import type { PasswordReset } from '@contract/accounts';
import type { Instant } from '@contract/dates';

import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import { invalid } from '../../platform/errors';
import { addJob } from '../../platform/jobs/jobs';
import { rememberPlaces, type Visitor } from '../../platform/known-places';
import { hashPassword } from '../../platform/passwords';
import { clearAttempts, countAttempt } from '../../platform/rate-limits';
import { sha256 } from '../../platform/secrets';
import { resetMailJob } from './jobs';
import { findByEmail } from './service';
import { endSessions } from './sessions';

/** Answers and counts alike for every email, so nobody learns who has an account. */
export function requestPasswordReset(ctx: Context, email: string, address: string): Promise<void> {
  return ctx.db.write(async (trx) => {
    await countAttempt(trx, 'resetAddress', address, ctx.now());
    await countAttempt(trx, 'resetMail', email, ctx.now());
    const profile = await findByEmail(trx, email);
    if (profile) await addJob(trx, resetMailJob, ctx.now(), { profileId: profile.id });
  });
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

export async function resetPassword(
  ctx: Context,
  reset: PasswordReset,
  visitor: Visitor,
): Promise<void> {
  // A made-up token is turned away before it can cost a hash.
  await ownerOf(ctx.db.read, reset.token, ctx.now());
  const passwordHash = await hashPassword(reset.password);
  await ctx.db.write(async (trx) => {
    const { profileId, email } = await ownerOf(trx, reset.token, ctx.now());
    await trx.updateTable('profiles').set({ passwordHash }).where('id', '=', profileId).execute();
    await trx.deleteFrom('resetTokens').where('profileId', '=', profileId).execute();
    await endSessions(trx, { profileId });
    await clearAttempts(trx, 'wrongPassword', email);
    // Or whoever is guessing could lock her out again before she has signed in.
    await rememberPlaces(trx, profileId, visitor, ctx.now());
  });
}
