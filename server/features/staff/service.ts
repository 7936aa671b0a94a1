import { randomUUID } from 'node:crypto';

import type { Credentials } from '@contract/accounts';
import { addMs, HOUR_MS } from '@contract/dates';

import type { StaffMember } from '../../backoffice/viewer';
import type { Context } from '../../platform/context';
import type { Database, Reader } from '../../platform/db/database';
import { Refusal } from '../../platform/errors';
import { rememberPlaces, type Visitor } from '../../platform/known-places';
import { checkPassword, hashPassword } from '../../platform/passwords';
import { clearAttempts } from '../../platform/rate-limits';
import { newToken, sha256 } from '../../platform/secrets';

export const STAFF_SESSION_MS = 12 * HOUR_MS;

/** Replaces any account with this email, which ends that account's sessions. */
export async function addStaff(
  db: Database,
  { email, role, password }: StaffMember & Credentials,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db.write(async (trx) => {
    await trx.deleteFrom('staff').where('email', '=', email).execute();
    await trx.insertInto('staff').values({ id: randomUUID(), email, role, passwordHash }).execute();
    await clearAttempts(trx, 'wrongStaffPassword', email);
  });
}

export async function removeStaff(db: Database, email: string): Promise<boolean> {
  const { numDeletedRows } = await db.write((trx) =>
    trx.deleteFrom('staff').where('email', '=', email).executeTakeFirstOrThrow(),
  );
  return numDeletedRows > 0;
}

export async function signInStaff(
  ctx: Context,
  credentials: Credentials,
  visitor: Visitor,
): Promise<string> {
  const account = await ctx.db.read
    .selectFrom('staff')
    .select(['id', 'passwordHash'])
    .where('email', '=', credentials.email)
    .executeTakeFirst();
  if (!(await checkPassword(ctx, 'staff', { ...credentials, account, visitor })) || !account) {
    throw new Refusal('VALIDATION', { message: 'Email or password is incorrect' });
  }
  const token = newToken();
  await ctx.db.write(async (trx) => {
    const now = ctx.now();
    await rememberPlaces(trx, account.id, visitor, now);
    await trx
      .insertInto('staffSessions')
      .values({ hash: sha256(token), staffId: account.id, expiresAt: addMs(now, STAFF_SESSION_MS) })
      .execute();
  });
  return token;
}

export async function signOutStaff(ctx: Context, token: string): Promise<void> {
  await ctx.db.write((trx) =>
    trx.deleteFrom('staffSessions').where('hash', '=', sha256(token)).execute(),
  );
}

export function findStaffBySession(ctx: Context, token: string): Promise<StaffMember | undefined> {
  return ctx.db.read
    .selectFrom('staffSessions')
    .innerJoin('staff', 'staff.id', 'staffId')
    .select(['email', 'role'])
    .where('hash', '=', sha256(token))
    .where('expiresAt', '>', ctx.now())
    .executeTakeFirst();
}

export function listStaff(db: Reader): Promise<StaffMember[]> {
  return db.selectFrom('staff').select(['email', 'role']).orderBy('email').execute();
}
