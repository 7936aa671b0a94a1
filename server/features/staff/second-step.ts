// The second step of a caseworker's or admin's sign-in: an authenticator's code, or a recovery code.

import { Secret, TOTP } from 'otpauth';

import { addMs, DAY_MS, HOUR_MS, type Instant } from '@contract/dates';
import { withoutPhoneSeparators } from '@contract/fields';

import { log } from '../../backoffice/log';
import { getStaffRow, hasRole, type StaffSession } from '../../backoffice/viewer';
import type { Context, Hub } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import type { StaffRow } from '../../platform/db/tables';
import { invalid, Refusal } from '../../platform/errors';
import { clearAttempts, countAttempt, refuseAtLimit } from '../../platform/rate-limits';
import { noteRevocation } from '../../platform/revocations';
import { sha256 } from '../../platform/secrets';

export const STAFF_SESSION_MS = 12 * HOUR_MS;
/** Time enough to install an authenticator. */
export const BETWEEN_STEPS_MS = HOUR_MS;
export const REMEMBERED_MS = 30 * DAY_MS;

const RECOVERY_CODES = 10;
const RECOVERY_DIGITS = 12;
const GUESS_LIMITS = ['wrongSecondStep', 'wrongSecondStepInADay'] as const;

/** Asked at every request, so that neither a promotion nor turning it on leaves a session outside it. */
export function isSecondStepDue(
  { charity }: Hub,
  session: Pick<StaffSession, 'role' | 'passedSecondStep'>,
): boolean {
  return (
    charity.staffTwoStep !== false && hasRole(session, 'caseworker') && !session.passedSecondStep
  );
}

export function authenticatorLink({ charity }: Hub, label: string, secret: string): string {
  return new TOTP({ issuer: charity.name.replaceAll(':', ' '), label, secret }).toString();
}

export async function newAuthenticatorOf(
  db: Reader,
  { sessionHash }: StaffSession,
): Promise<string | null> {
  const session = await db
    .selectFrom('staffSessions')
    .select('newAuthenticator')
    .where('hash', '=', sessionHash)
    .executeTakeFirst();
  return session?.newAuthenticator ?? null;
}

/** Each session is shown its own, so that someone who has only her password never sees the one that she takes. */
export function offerAuthenticator(ctx: Context, session: StaffSession): Promise<string> {
  return ctx.db.write(async (trx) => {
    const secret = (await newAuthenticatorOf(trx, session)) ?? new Secret().base32;
    await storeNewAuthenticator(trx, session, secret);
    return secret;
  });
}

export async function storeNewAuthenticator(
  trx: Trx,
  { sessionHash }: StaffSession,
  newAuthenticator: string | null,
): Promise<void> {
  await trx
    .updateTable('staffSessions')
    .set({ newAuthenticator })
    .where('hash', '=', sessionHash)
    .execute();
}

/** From the session's token, which is not stored, so that a reload shows the same ones. Digits, for the same keypad as a code. */
export function recoveryCodesOf(token: string, secret: string): string[] {
  return Array.from({ length: RECOVERY_CODES }, (_, index) => {
    const bytes = Buffer.from(sha256(`recovery ${token} ${secret} ${index}`), 'base64url');
    return String(bytes.readBigUInt64BE()).padStart(RECOVERY_DIGITS, '0').slice(-RECOVERY_DIGITS);
  });
}

async function takeCode(
  trx: Trx,
  staff: StaffRow,
  secret: string,
  code: string,
  now: Instant,
): Promise<boolean> {
  const [totp, timestamp] = [new TOTP({ secret }), Date.parse(now)];
  const drift = /^\d{6}$/.test(code) ? totp.validate({ token: code, timestamp, window: 1 }) : null;
  const lastCodeStep = drift === null ? 0 : totp.counter({ timestamp }) + drift;
  if (lastCodeStep <= (staff.lastCodeStep ?? 0)) return false;
  await trx
    .updateTable('staff')
    .set({ authenticator: secret, lastCodeStep })
    .where('id', '=', staff.id)
    .execute();
  return true;
}

async function takeRecoveryCode(
  trx: Trx,
  staffId: string,
  code: string,
  at: Instant,
): Promise<boolean> {
  const used = await trx
    .deleteFrom('recoveryCodes')
    .where((eb) => eb.and({ staffId, hash: sha256(code) }))
    .returning('hash')
    .executeTakeFirst();
  if (!used) return false;
  await noteRevocation(trx, 'recoveryCode', staffId);
  await log(trx, { staffId, action: 'staff.recoveryCode', at });
  return true;
}

async function setUp(
  trx: Trx,
  staffId: string,
  token: string,
  secret: string,
  at: Instant,
): Promise<void> {
  const codes = recoveryCodesOf(token, secret).map((code) => ({ staffId, hash: sha256(code) }));
  await trx.insertInto('recoveryCodes').values(codes).execute();
  await trx
    .deleteFrom('staffSessions')
    .where('staffId', '=', staffId)
    .where('hash', '<>', sha256(token))
    .execute();
  // Or after a restore, whoever has only her password could set up his own.
  await noteRevocation(trx, 'secondStep', staffId);
  await log(trx, { staffId, action: 'staff.secondStep', at });
}

/** Her first code also sets up the authenticator that this session was shown. */
export async function passSecondStep(ctx: Context, token: string, typed: string): Promise<void> {
  const [code, hash] = [withoutPhoneSeparators(typed), sha256(token)];
  const hasPassed = await ctx.db.write(async (trx) => {
    const session = await trx
      .selectFrom('staffSessions')
      .selectAll()
      .where('hash', '=', hash)
      .executeTakeFirst();
    if (!session) throw new Refusal('UNAUTHORIZED');
    // A double click sends the code twice.
    if (session.passedSecondStep) return true;
    const [staff, now] = [await getStaffRow(trx, session.staffId), ctx.now()];
    const secret = staff.authenticator ?? session.newAuthenticator;
    for (const limit of GUESS_LIMITS) await refuseAtLimit(trx, limit, staff.id, now);
    const isRight =
      secret &&
      ((await takeCode(trx, staff, secret, code, now)) ||
        (await takeRecoveryCode(trx, staff.id, code, now)));
    if (!isRight) {
      for (const limit of GUESS_LIMITS) await countAttempt(trx, limit, staff.id, now);
      return false;
    }
    if (!staff.authenticator) await setUp(trx, staff.id, token, secret, now);
    await trx
      .updateTable('staffSessions')
      .set({ passedSecondStep: 1, expiresAt: addMs(now, STAFF_SESSION_MS) })
      .where('hash', '=', hash)
      .execute();
    return true;
  });
  if (!hasPassed)
    throw invalid({
      code: 'This code is wrong, or has been used. Wait for the next one, and check your phone’s clock.',
    });
}

const browserHash = (staffId: string, browser: string): string => sha256(`${staffId} ${browser}`);

export async function rememberBrowser(
  trx: Trx,
  staffId: string,
  browser: string,
  now: Instant,
): Promise<void> {
  const row = {
    hash: browserHash(staffId, browser),
    staffId,
    expiresAt: addMs(now, REMEMBERED_MS),
  };
  await trx.insertInto('rememberedBrowsers').values(row).execute();
}

export async function isRemembered(
  db: Reader,
  staffId: string,
  browser: string,
  now: Instant,
): Promise<boolean> {
  const row = await db
    .selectFrom('rememberedBrowsers')
    .select('hash')
    .where('hash', '=', browserHash(staffId, browser))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return row !== undefined;
}

export async function countRecoveryCodes(db: Reader, staffId: string): Promise<number> {
  return (
    await db.selectFrom('recoveryCodes').select('hash').where('staffId', '=', staffId).execute()
  ).length;
}

/** For a lost phone, which may still be signed in. She sets up another at her next sign-in. */
export async function removeSecondStep(trx: Trx, staffId: string): Promise<void> {
  if (!(await getStaffRow(trx, staffId)).authenticator) return;
  await trx
    .updateTable('staff')
    .set({ authenticator: null, lastCodeStep: 0 })
    .where('id', '=', staffId)
    .execute();
  for (const table of ['recoveryCodes', 'rememberedBrowsers', 'staffSessions'] as const)
    await trx.deleteFrom(table).where('staffId', '=', staffId).execute();
  for (const limit of GUESS_LIMITS) await clearAttempts(trx, limit, staffId);
  await noteRevocation(trx, 'secondStep', staffId);
}
