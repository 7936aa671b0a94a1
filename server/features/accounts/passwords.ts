import type { PasswordChange, PasswordReset } from '@contract/accounts';
import type { Instant } from '@contract/dates';
import { readResetToken } from '@contract/reset-token';

import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import type { ProfileRow } from '../../platform/db/tables';
import { invalid } from '../../platform/errors';
import { rememberPlaces, type Visitor } from '../../platform/known-places';
import { hashPassword, passwordMatches, recheckPassword } from '../../platform/passwords';
import { clearAttempts } from '../../platform/rate-limits';
import { noteRevocation } from '../../platform/revocations';
import { sha256 } from '../../platform/secrets';
import { dropResetLinks, getProfileRow, hasAccount, saveOwnDetails } from './service';
import { endOtherSessions, endSessions, type Session } from './sessions';
import { refuseSharedPassword } from './shared-phones';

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

async function setPassword(
  trx: Trx,
  profileId: string,
  passwordHash: string,
  passwordChangeHash: string | null = null,
): Promise<void> {
  await trx
    .updateTable('profiles')
    .set({ passwordHash, passwordChangeHash })
    .where('id', '=', profileId)
    .execute();
  await noteRevocation(trx, 'password', profileId);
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
    if (!hasAccount(owner) && !reset.notMyDetails) {
      const { language = owner.language, typed } = readResetToken(reset.token);
      await saveOwnDetails(trx, owner.id, { ...typed, language }, ctx.now());
    }
    await regainAccount(trx, owner, { passwordHash, consent: reset.consent }, ctx.now());
    // Or whoever is guessing could lock her out again before she has signed in.
    await rememberPlaces(trx, owner.id, visitor, ctx.now());
  });
}

/** It names the hash that it led to, so it matches nothing once the password has changed again. */
function describeChange(change: PasswordChange, passwordHash: string | null): string {
  return JSON.stringify([change.currentPassword, change.password, passwordHash]);
}

/** Does `work` unless her password has changed since `checked` was read. Says whether it did. */
function ifStillHers(
  ctx: Context,
  checked: ProfileRow,
  work: (trx: Trx) => Promise<void>,
): Promise<boolean> {
  return ctx.db.write(async (trx) => {
    // A reset meanwhile must not be undone by a session that it ended.
    if ((await getProfileRow(trx, checked.id)).passwordHash !== checked.passwordHash) return false;
    await work(trx);
    return true;
  });
}

async function makeChange(
  ctx: Context,
  session: Session,
  change: PasswordChange,
): Promise<boolean> {
  const her = await getProfileRow(ctx.db.read, session.profileId);
  if (!(await recheckPassword(ctx, 'workers', her, change.currentPassword))) return false;
  await refuseSharedPassword(ctx, her, change.password);
  const passwordHash = await hashPassword(change.password);
  const changeHash = await hashPassword(describeChange(change, passwordHash));
  return ifStillHers(ctx, her, async (trx) => {
    await setPassword(trx, her.id, passwordHash, changeHash);
    await endOtherSessions(trx, session);
  });
}

async function repeatChange(
  ctx: Context,
  session: Session,
  change: PasswordChange,
): Promise<boolean> {
  const her = await getProfileRow(ctx.db.read, session.profileId);
  return (
    (await passwordMatches(her.passwordChangeHash, describeChange(change, her.passwordHash))) &&
    ifStillHers(ctx, her, (trx) => endOtherSessions(trx, session))
  );
}

/** Ends her other sessions. An exact repeat succeeds, since the first answer may never have arrived. */
export async function changePassword(
  ctx: Context,
  session: Session,
  change: PasswordChange,
): Promise<void> {
  const isChanged =
    (await makeChange(ctx, session, change)) || (await repeatChange(ctx, session, change));
  if (!isChanged) throw invalid({ currentPassword: 'WRONG_PASSWORD' });
}
