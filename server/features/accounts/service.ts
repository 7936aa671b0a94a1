import type { Profile, ProfileChange } from '@contract/accounts';
import type { Instant } from '@contract/dates';

import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import { rowById } from '../../platform/db/row-by-id';
import type { ProfileRow } from '../../platform/db/tables';
import { invalid } from '../../platform/errors';
import { recheckPassword } from '../../platform/passwords';
import { noteRevocation } from '../../platform/revocations';
import { searchable } from './search-name';
import { refuseSharedPassword } from './shared-phones';

export function toProfile(row: ProfileRow): Profile {
  const { id, fullName, email, phone, nationality, language, createdAt } = row;
  return {
    id,
    authUserId: id,
    fullName,
    email: email ?? '',
    phone: phone ?? '',
    nationality: nationality ?? '',
    language,
    createdAt,
    hasPin: row.pinHash !== null,
    newsPushes: row.newsPushes !== 0,
  };
}

export const getProfileRow = rowById('profiles');

export function hasAccount({ passwordHash }: Pick<ProfileRow, 'passwordHash'>): boolean {
  return passwordHash !== null;
}

/** The field that she cannot sign in without. */
export function signInField({ email }: Pick<ProfileRow, 'email'>): 'email' | 'phone' {
  return email ? 'email' : 'phone';
}

export function findByEmail(db: Reader, email: string): Promise<ProfileRow | undefined> {
  return db.selectFrom('profiles').selectAll().where('email', '=', email).executeTakeFirst();
}

export async function dropResetLinks(trx: Trx, profileIds: string[]): Promise<void> {
  await trx.deleteFrom('resetTokens').where(isIn('profileId', profileIds)).execute();
}

/** For an email that is changed or removed. Whoever reads the old mailbox must not keep a way in. */
export async function shutOutOldMailbox(trx: Trx, profileIds: string[]): Promise<void> {
  await dropResetLinks(trx, profileIds);
  for (const id of profileIds) await noteRevocation(trx, 'email', id);
}

export async function notePhoneChange(
  trx: Trx,
  profileIds: string[],
  phoneChangedBy: ProfileRow['phoneChangedBy'],
  phoneChangedAt: Instant,
): Promise<void> {
  await trx
    .updateTable('profiles')
    .set({ phoneChangedAt, phoneChangedBy })
    .where(isIn('id', profileIds))
    .execute();
}

/** For whatever is typed in the app. A new number is noted, since it may not be she who typed it. */
export async function saveOwnDetails(
  trx: Trx,
  id: string,
  details: Partial<ProfileRow>,
  now: Instant,
): Promise<void> {
  const changes = { ...details, searchName: details.fullName && searchable(details.fullName) };
  const { phone } = await getProfileRow(trx, id);
  if (phone && details.phone && details.phone !== phone)
    await notePhoneChange(trx, [id], 'app', now);
  if (Object.values(changes).some((value) => value !== undefined))
    await trx.updateTable('profiles').set(changes).where('id', '=', id).execute();
}

export async function refuseTakenEmail(
  db: Reader,
  email: string,
  profileId?: string,
): Promise<void> {
  const owner = await findByEmail(db, email);
  if (owner && owner.id !== profileId) throw invalid({ email: 'EMAIL_TAKEN' });
}

export async function getProfile(db: Reader, id: string): Promise<Profile> {
  return toProfile(await getProfileRow(db, id));
}

async function confirmPassword(ctx: Context, row: ProfileRow, password: string): Promise<void> {
  if (!password) throw invalid({ currentPassword: 'REQUIRED' });
  if (!(await recheckPassword(ctx, 'workers', row, password))) {
    throw invalid({ currentPassword: 'WRONG_PASSWORD' });
  }
}

export async function changeProfile(
  ctx: Context,
  id: string,
  { currentPassword = '', email, newsPushes, ...details }: ProfileChange,
): Promise<Profile> {
  const before = await getProfileRow(ctx.db.read, id);
  if (email === '' && before.email) throw invalid({ email: 'REQUIRED' });
  const newEmail = (email !== before.email && email) || undefined;
  const newSignInPhone = !before.email && details.phone !== before.phone && details.phone;
  if (newEmail || newSignInPhone) await confirmPassword(ctx, before, currentPassword);
  if (newSignInPhone && !newEmail) {
    const her = { ...before, phone: newSignInPhone };
    await refuseSharedPassword(ctx, her, currentPassword, 'currentPassword');
  }

  return ctx.db.write(async (trx) => {
    if (newEmail) {
      await refuseTakenEmail(trx, newEmail, id);
      if (before.email) await shutOutOldMailbox(trx, [id]);
    }
    const changes: Partial<ProfileRow> = { ...details, email: newEmail };
    if (newsPushes !== undefined) changes.newsPushes = newsPushes ? 1 : 0;
    await saveOwnDetails(trx, id, changes, ctx.now());
    return getProfile(trx, id);
  });
}
