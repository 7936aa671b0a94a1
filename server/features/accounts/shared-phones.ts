// A phone may be shared or recycled, so it names no account by itself: the password decides.

import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import type { ProfileRow } from '../../platform/db/tables';
import { invalid } from '../../platform/errors';
import { tryNewPassword } from '../../platform/passwords';

/** Each costs a hash at every sign-in with that number. */
const MOST_ON_A_PHONE = 20;

/** Those with no other way in come first, and the oldest, so that no newcomer pushes one out. */
export function accountsWithPhone(db: Reader, phone: string): Promise<ProfileRow[]> {
  return db
    .selectFrom('profiles')
    .selectAll()
    .where('phone', '=', phone)
    .where('passwordHash', 'is not', null)
    .orderBy((eb) => eb('email', 'is', null), 'desc')
    .orderBy('createdAt')
    .orderBy('id')
    .limit(MOST_ON_A_PHONE)
    .execute();
}

export function refuseCrowdedPhone(others: ProfileRow[]): void {
  if (others.filter(({ email }) => !email).length >= MOST_ON_A_PHONE)
    throw invalid({ phone: 'PHONE_FULL' });
}

/** A password that opened two accounts would open neither, and without an email she has no other way in. */
export async function refuseSharedPassword(
  ctx: Context,
  { id, email, phone }: Pick<ProfileRow, 'id' | 'email' | 'phone'>,
  password: string,
  field = 'password',
): Promise<void> {
  if (email || !phone) return;
  const accounts = (await accountsWithPhone(ctx.db.read, phone)).filter((each) => each.id !== id);
  refuseCrowdedPhone(accounts);
  if ((await tryNewPassword(ctx, { phone, accounts }, password)).length > 0)
    throw invalid({ [field]: 'PASSWORD_TAKEN' });
}
