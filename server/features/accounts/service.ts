import { randomUUID } from 'node:crypto';

import type {
  Credentials,
  Profile,
  ProfileChange,
  Registration,
  SignedIn,
} from '@contract/accounts';
import type { Instant } from '@contract/dates';

import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import { rowById } from '../../platform/db/row-by-id';
import type { ProfileRow } from '../../platform/db/tables';
import { invalid, Refusal } from '../../platform/errors';
import { rememberPlaces, type Visitor } from '../../platform/known-places';
import { checkPassword, hashPassword, recheckPassword } from '../../platform/passwords';
import { countAttempt } from '../../platform/rate-limits';
import { mailResetLink } from './jobs';
import { searchable } from './search-name';
import { startSession } from './sessions';

function toProfile(row: ProfileRow): Profile {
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
  };
}

export const getProfileRow = rowById('profiles');

export function hasAccount({ passwordHash }: Pick<ProfileRow, 'passwordHash'>): boolean {
  return passwordHash !== null;
}

function findByEmail(db: Reader, email: string): Promise<ProfileRow | undefined> {
  return db.selectFrom('profiles').selectAll().where('email', '=', email).executeTakeFirst();
}

export async function dropResetLinks(trx: Trx, profileIds: string[]): Promise<void> {
  await trx.deleteFrom('resetTokens').where(isIn('profileId', profileIds)).execute();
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

export async function refuseTakenEmail(
  db: Reader,
  email: string,
  profileId?: string,
): Promise<void> {
  const owner = await findByEmail(db, email);
  if (owner && owner.id !== profileId) throw invalid({ email: 'EMAIL_TAKEN' });
}

export async function admit(
  trx: Trx,
  row: ProfileRow,
  visitor: Visitor,
  now: Instant,
): Promise<SignedIn> {
  await rememberPlaces(trx, row.id, visitor, now);
  return { ...(await startSession(trx, row.id, now)), profile: toProfile(row) };
}

export async function register(
  ctx: Context,
  registration: Registration,
  visitor: Visitor,
): Promise<SignedIn> {
  const { fullName, email, phone, nationality, language, languageIsDefault, password } =
    registration;
  await ctx.db.write((trx) => countAttempt(trx, 'address', visitor.address, ctx.now()));
  const passwordHash = await hashPassword(password);
  const signedIn = await ctx.db.write(async (trx) => {
    const [owner, now] = [await findByEmail(trx, email), ctx.now()];
    if (owner && hasAccount(owner)) throw invalid({ email: 'EMAIL_TAKEN' });
    // Staff have a record with this email. Only its mailbox can tell that it is hers.
    if (owner) {
      const typed = { fullName, phone, nationality };
      const request = { email, language, languageIsDefault, typed };
      return mailResetLink(trx, request, visitor.address, now);
    }
    const row: ProfileRow = {
      id: randomUUID(),
      email,
      passwordHash,
      fullName,
      searchName: searchable(fullName),
      phone,
      nationality,
      language,
      pinHash: null,
      pinFailures: 0,
      pinWaitsUntil: null,
      consentedAt: now,
      createdAt: now,
    };
    await trx.insertInto('profiles').values(row).execute();
    return admit(trx, row, visitor, now);
  });
  if (!signedIn) throw invalid({ email: 'LINK_SENT' });
  return signedIn;
}

export async function signIn(
  ctx: Context,
  credentials: Credentials,
  visitor: Visitor,
): Promise<SignedIn> {
  const account = await findByEmail(ctx.db.read, credentials.email);
  const matches = await checkPassword(ctx, 'workers', { ...credentials, account, visitor });
  return ctx.db.write(async (trx) => {
    // Read again: the password may have been reset while this one was being checked.
    const row = await findByEmail(trx, credentials.email);
    if (!matches || !row || row.passwordHash !== account?.passwordHash) {
      throw new Refusal('INVALID_CREDENTIALS');
    }
    return admit(trx, row, visitor, ctx.now());
  });
}

export async function getProfile(db: Reader, id: string): Promise<Profile> {
  return toProfile(await getProfileRow(db, id));
}

async function confirmPassword(ctx: Context, row: ProfileRow, password?: string): Promise<void> {
  if (!password) throw invalid({ currentPassword: 'REQUIRED' });
  if (!(await recheckPassword(ctx, 'workers', row, password))) {
    throw invalid({ currentPassword: 'WRONG_PASSWORD' });
  }
}

export async function changeProfile(
  ctx: Context,
  id: string,
  { currentPassword, email, ...details }: ProfileChange,
): Promise<Profile> {
  const before = await getProfileRow(ctx.db.read, id);
  const newEmail = email === before.email ? undefined : email;
  if (newEmail) await confirmPassword(ctx, before, currentPassword);

  return ctx.db.write(async (trx) => {
    if (newEmail) {
      await refuseTakenEmail(trx, newEmail, id);
      // Whoever reads the old mailbox must not keep a way in.
      await dropResetLinks(trx, [id]);
    }
    const searchName = details.fullName && searchable(details.fullName);
    const changes = { ...details, email: newEmail, searchName };
    const { phone } = await getProfileRow(trx, id);
    if (phone && details.phone && details.phone !== phone)
      await notePhoneChange(trx, [id], 'app', ctx.now());
    if (Object.values(changes).some(Boolean)) {
      await trx.updateTable('profiles').set(changes).where('id', '=', id).execute();
    }
    return getProfile(trx, id);
  });
}
