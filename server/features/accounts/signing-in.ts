import { randomUUID } from 'node:crypto';

import type { Registration, SignedIn, SignIn } from '@contract/accounts';
import type { Instant } from '@contract/dates';

import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import type { ProfileRow } from '../../platform/db/tables';
import { invalid, Refusal } from '../../platform/errors';
import { rememberPlaces, type Visitor } from '../../platform/known-places';
import { checkPassword, hashPassword, tryNewPassword } from '../../platform/passwords';
import { countAttempt } from '../../platform/rate-limits';
import { mailResetLink } from './jobs';
import { searchable } from './search-name';
import { findByEmail, hasAccount, toProfile } from './service';
import { startSession } from './sessions';
import { accountsWithPhone, refuseCrowdedPhone } from './shared-phones';

export async function admit(
  trx: Trx,
  row: ProfileRow,
  visitor: Visitor,
  now: Instant,
): Promise<SignedIn> {
  await rememberPlaces(trx, row.id, visitor, now);
  return { ...(await startSession(trx, row.id, visitor, now)), profile: toProfile(row) };
}

async function accountsNamed(db: Reader, { email, phone = '' }: SignIn): Promise<ProfileRow[]> {
  if (!email) return accountsWithPhone(db, phone);
  const row = await findByEmail(db, email);
  return row ? [row] : [];
}

export async function signIn(ctx: Context, given: SignIn, visitor: Visitor): Promise<SignedIn> {
  const { email, phone = '', password } = given;
  const accounts = await accountsNamed(ctx.db.read, given);
  const attempt = { name: email ?? phone, mayBeShared: !email, password, accounts, visitor };
  const opened = await checkPassword(ctx, 'workers', attempt);
  return ctx.db.write(async (trx) => {
    // Read again: the password may have been reset while this one was being checked.
    const row = (await accountsNamed(trx, given)).find(
      ({ id, passwordHash }) => id === opened[0]?.id && passwordHash === opened[0].passwordHash,
    );
    if (!row || opened.length > 1) throw new Refusal('INVALID_CREDENTIALS');
    return admit(trx, row, visitor, ctx.now());
  });
}

async function addAccount(
  trx: Trx,
  { fullName, email, phone, nationality, language }: Registration,
  passwordHash: string,
  now: Instant,
): Promise<ProfileRow> {
  const row: ProfileRow = {
    ...{ fullName, phone, nationality, language, passwordHash },
    id: randomUUID(),
    email: email ?? null,
    searchName: searchable(fullName),
    pinHash: null,
    pinFailures: 0,
    pinWaitsUntil: null,
    consentedAt: now,
    createdAt: now,
  };
  await trx.insertInto('profiles').values(row).execute();
  return row;
}

const hashesOf = (accounts: ProfileRow[]): string =>
  accounts.map(({ passwordHash }) => passwordHash).join();

/** The same phone, password and name are the same form, sent again after a lost answer. */
async function registerByPhone(
  ctx: Context,
  registration: Registration,
  passwordHash: string,
  visitor: Visitor,
): Promise<SignedIn> {
  const { phone, fullName, password } = registration;
  const others = await accountsWithPhone(ctx.db.read, phone);
  const [same, another] = await tryNewPassword(ctx, { phone, accounts: others }, password);
  if (another || (same && same.searchName !== searchable(fullName)))
    throw invalid({ password: 'PASSWORD_TAKEN' });
  if (!same) refuseCrowdedPhone(others);
  const signedIn = await ctx.db.write(async (trx) => {
    // Her first try may have been stored while this one was being checked.
    if (hashesOf(await accountsWithPhone(trx, phone)) !== hashesOf(others)) return undefined;
    const row = same ?? (await addAccount(trx, registration, passwordHash, ctx.now()));
    return admit(trx, row, visitor, ctx.now());
  });
  return signedIn ?? registerByPhone(ctx, registration, passwordHash, visitor);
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
  if (!email) return registerByPhone(ctx, registration, passwordHash, visitor);
  const signedIn = await ctx.db.write(async (trx) => {
    const [owner, now] = [await findByEmail(trx, email), ctx.now()];
    if (!owner)
      return admit(trx, await addAccount(trx, registration, passwordHash, now), visitor, now);
    if (hasAccount(owner)) throw invalid({ email: 'EMAIL_TAKEN' });
    // Staff have a record with this email. Only its mailbox can tell that it is hers.
    const request = { email, language, languageIsDefault, typed: { fullName, phone, nationality } };
    return mailResetLink(trx, request, visitor.address, now);
  });
  if (!signedIn) throw invalid({ email: 'LINK_SENT' });
  return signedIn;
}
