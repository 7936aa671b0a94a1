import type { PasswordChange, PasswordReset } from '@contract/accounts';
import type { Instant } from '@contract/dates';

import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import { invalid } from '../../platform/errors';
import { addJob } from '../../platform/jobs/jobs';
import { rememberPlaces, type Visitor } from '../../platform/known-places';
import { hashPassword, recheckPassword } from '../../platform/passwords';
import { clearAttempts, countAttempt } from '../../platform/rate-limits';
import { sha256 } from '../../platform/secrets';
import { resetMailJob } from './jobs';
import { findByEmail, getProfileRow } from './service';
import { endOtherSessions, endSessions, type Session } from './sessions';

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

export async function checkResetToken(ctx: Context, token: string): Promise<void> {
  await ownerOf(ctx.db.read, token, ctx.now());
}

async function setPassword(trx: Trx, profileId: string, passwordHash: string): Promise<void> {
  await trx.updateTable('profiles').set({ passwordHash }).where('id', '=', profileId).execute();
  await trx.deleteFrom('resetTokens').where('profileId', '=', profileId).execute();
}

export async function resetPassword(
  ctx: Context,
  reset: PasswordReset,
  visitor: Visitor,
): Promise<void> {
  // A made-up token is turned away before it can cost a hash.
  await checkResetToken(ctx, reset.token);
  const passwordHash = await hashPassword(reset.password);
  await ctx.db.write(async (trx) => {
    const { profileId, email } = await ownerOf(trx, reset.token, ctx.now());
    await setPassword(trx, profileId, passwordHash);
    await endSessions(trx, { profileId });
    await clearAttempts(trx, 'wrongPassword', email);
    // Or whoever is guessing could lock her out again before she has signed in.
    await rememberPlaces(trx, profileId, visitor, ctx.now());
  });
}

/** Ends her other sessions. A repeat succeeds, since the first answer may never have arrived. */
export async function changePassword(
  ctx: Context,
  session: Session,
  { currentPassword, password }: PasswordChange,
): Promise<void> {
  const before = await getProfileRow(ctx.db.read, session.profileId);
  const wrong = invalid({ currentPassword: 'WRONG_PASSWORD' });
  if (!(await recheckPassword(ctx, before, currentPassword))) {
    if (await recheckPassword(ctx, before, password)) return;
    throw wrong;
  }
  const passwordHash = await hashPassword(password);
  await ctx.db.write(async (trx) => {
    // A reset meanwhile must not be undone by a session that it ended.
    if ((await getProfileRow(trx, before.id)).passwordHash !== before.passwordHash) throw wrong;
    await setPassword(trx, before.id, passwordHash);
    await endOtherSessions(trx, session);
  });
}
