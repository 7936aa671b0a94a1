import type { Credentials } from '@contract/accounts';
import { addMs } from '@contract/dates';

import { log } from '../../backoffice/log';
import type { StaffSession } from '../../backoffice/viewer';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { rememberPlaces, type Visitor } from '../../platform/known-places';
import { checkPassword } from '../../platform/passwords';
import { newToken, sha256 } from '../../platform/secrets';
import { findStaff } from './accounts';
import { BETWEEN_STEPS_MS, isRemembered, isSecondStepDue, STAFF_SESSION_MS } from './second-step';

export const SESSION_COOKIE = 'staff_session';

/** Gives the session's token. */
export async function signInStaff(
  ctx: Context,
  credentials: Credentials,
  visitor: Visitor,
  { keptForm, rememberedAs = '' }: { keptForm?: string; rememberedAs?: string },
): Promise<string> {
  const account = await findStaff(ctx.db.read, credentials.email);
  const [matches] = await checkPassword(ctx, 'staff', {
    name: credentials.email,
    password: credentials.password,
    accounts: account ? [account] : [],
    visitor,
  });
  return ctx.db.write(async (trx) => {
    // Read again: the account may have been reset or removed while the password was checked.
    const row = await findStaff(trx, credentials.email);
    if (!matches || !row || row.passwordHash !== account?.passwordHash) {
      throw new Refusal('VALIDATION', { message: 'Email or password is incorrect' });
    }
    const [token, now] = [newToken(), ctx.now()];
    const passedSecondStep = (await isRemembered(trx, row.id, rememberedAs, now)) ? 1 : 0;
    const isHalfway = isSecondStepDue(ctx, { ...row, passedSecondStep });
    await trx
      .insertInto('staffSessions')
      .values({
        hash: sha256(token),
        staffId: row.id,
        expiresAt: addMs(now, isHalfway ? BETWEEN_STEPS_MS : STAFF_SESSION_MS),
        passedSecondStep,
        keptForm,
      })
      .execute();
    await rememberPlaces(trx, row.id, visitor, now);
    await log(trx, { staffId: row.id, action: 'staff.signIn', at: now });
    return token;
  });
}

export function signOutStaff(ctx: Context, token: string): Promise<void> {
  return ctx.db.write(async (trx) => {
    const ended = await trx
      .deleteFrom('staffSessions')
      .where('hash', '=', sha256(token))
      .returning('staffId')
      .execute();
    for (const { staffId } of ended)
      await log(trx, { staffId, action: 'staff.signOut', at: ctx.now() });
  });
}

/** Its second step may still be due. */
export function findStaffSession(ctx: Context, token: string): Promise<StaffSession | undefined> {
  return ctx.db.read
    .selectFrom('staffSessions')
    .innerJoin('staff', 'staff.id', 'staffId')
    .select(['id', 'email', 'name', 'role', 'keptForm', 'passedSecondStep', 'hash as sessionHash'])
    .select((eb) =>
      eb
        .selectFrom('staffLog')
        .select('at')
        .whereRef('staffLog.staffId', '=', 'staff.id')
        .where('action', 'not like', '%.open')
        .orderBy('at', 'desc')
        .limit(1)
        .as('lastActedAt'),
    )
    .where('hash', '=', sha256(token))
    .where('expiresAt', '>', ctx.now())
    .executeTakeFirst();
}

export async function storeKeptForm(
  ctx: Context,
  token: string,
  keptForm: string | null,
): Promise<void> {
  await ctx.db.write((trx) =>
    trx.updateTable('staffSessions').set({ keptForm }).where('hash', '=', sha256(token)).execute(),
  );
}
