import type { PasswordChange, PasswordReset } from '@contract/accounts';
import type { Instant } from '@contract/dates';

import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import type { ProfileRow } from '../../platform/db/tables';
import { invalid } from '../../platform/errors';
import { rememberPlaces, type Visitor } from '../../platform/known-places';
import { hashPassword, recheckPassword } from '../../platform/passwords';
import { clearAttempts } from '../../platform/rate-limits';
import { sha256 } from '../../platform/secrets';
import { dropResetLinks, getProfileRow } from './service';
import { endOtherSessions, endSessions, type Session } from './sessions';

async function ownerOf(db: Reader, token: string, now: Instant): Promise<ProfileRow> {
  const owner = await db
    .selectFrom('resetTokens')
    .innerJoin('profiles', 'profiles.id', 'profileId')
    .selectAll('profiles')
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
  await dropResetLinks(trx, [profileId]);
  await trx.deleteFrom('claimCodes').where('profileId', '=', profileId).execute();
}

/** For someone who has proved who she is without a password. Her sessions end; her PIN stays. */
export async function regainAccount(
  trx: Trx,
  row: ProfileRow,
  { passwordHash, consent }: { passwordHash: string; consent?: boolean },
  now: Instant,
): Promise<void> {
  const profileId = row.id;
  await setPassword(trx, profileId, passwordHash);
  await endSessions(trx, { profileId });
  if (row.email) await clearAttempts(trx, 'wrongPassword', row.email);
  if (consent && !row.consentedAt)
    await trx
      .updateTable('profiles')
      .set({ consentedAt: now })
      .where('id', '=', profileId)
      .execute();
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
    const owner = await ownerOf(trx, reset.token, ctx.now());
    await regainAccount(trx, owner, { passwordHash, consent: reset.consent }, ctx.now());
    // Or whoever is guessing could lock her out again before she has signed in.
    await rememberPlaces(trx, owner.id, visitor, ctx.now());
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
  if (!(await recheckPassword(ctx, 'workers', before, currentPassword))) {
    if (await recheckPassword(ctx, 'workers', before, password)) return;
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
