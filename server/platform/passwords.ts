import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

import type { Context } from './context';
import { knownPlace, type Visitor } from './known-places';
import { countAttempt, type Limit, refuseAtLimit, type Subject } from './rate-limits';

// Hashing shares Node's four pool threads with file reads, which a rush of sign-ins would stall.
const twoAtATime = pLimit(2);

/** Uses the library's defaults: argon2id, 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return twoAtATime(() => hash(password.normalize('NFKC')));
}

/** Takes as long without an account as with one, so timing does not tell who is registered. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return twoAtATime(() => verify(passwordHash, password.normalize('NFKC')));
  await hashPassword(password);
  return false;
}

const LIMITS = {
  workers: { name: 'wrongPassword', overall: 'allWrongPasswords', address: 'address' },
  staff: {
    name: 'wrongStaffPassword',
    overall: 'allWrongStaffPasswords',
    address: 'staffAddress',
  },
} as const satisfies Record<string, Record<string, Limit>>;

interface Account {
  id: string;
  passwordHash: string | null;
}

/** Gives those of `accounts` that it opens. It is a wrong guess unless it opens them all. */
async function guess<Found extends Account>(
  ctx: Context,
  counts: [Limit, Subject][],
  accounts: Found[],
  password: string,
): Promise<Found[]> {
  for (const count of counts) await refuseAtLimit(ctx.db.read, ...count, ctx.now());
  const hashes = accounts.length > 0 ? accounts.map(({ passwordHash }) => passwordHash) : [null];
  const matches = await Promise.all(hashes.map((each) => passwordMatches(each, password)));
  // Checked again after hashing, or guesses sent together would all pass the first check.
  await ctx.db.write(async (trx) => {
    for (const count of counts)
      await (matches.includes(false) ? countAttempt : refuseAtLimit)(trx, ...count, ctx.now());
  });
  return accounts.filter((_, index) => matches[index]);
}

interface SignInAttempt<Found> {
  /** The email or phone that was given. */
  name: string;
  password: string;
  /** Those that have it. */
  accounts: Found[];
  visitor: Visitor;
  /** True for a phone. Whoever is known under it may still be a stranger to others who have it. */
  mayBeShared?: boolean;
}

/** Gives the accounts that it opens. Strangers share one count for a name, and one overall. Each known place has its own. */
export async function checkPassword<Found extends Account>(
  ctx: Context,
  who: keyof typeof LIMITS,
  { name, password, accounts, visitor, mayBeShared }: SignInAttempt<Found>,
): Promise<Found[]> {
  const limits = LIMITS[who];
  const places = await Promise.all(
    accounts.map(({ id }) => knownPlace(ctx.db.read, id, visitor, ctx.now())),
  );
  if (!places.some((place) => place?.kind === 'browser'))
    await ctx.db.write((trx) => countAttempt(trx, limits.address, visitor.address, ctx.now()));

  const known = accounts.filter((_, index) => places[index]);
  const counts = places.flatMap((place): [Limit, Subject][] =>
    place ? [[limits.name, { name, place: place.hash }]] : [],
  );
  const opened = known.length > 0 ? await guess(ctx, counts, known, password) : [];
  if (opened.length > 0 || (known.length > 0 && !mayBeShared)) return opened;
  const ofStrangers: [Limit, Subject][] = [
    [limits.name, name],
    [limits.overall, ''],
  ];
  const unknown = accounts.filter((account) => !known.includes(account));
  return guess(ctx, ofStrangers, unknown, password);
}

/** For someone who is signed in, and is asked for her password again. */
export async function recheckPassword(
  ctx: Context,
  who: keyof typeof LIMITS,
  account: Account & { email: string | null },
  password: string,
): Promise<boolean> {
  const subject = { name: account.email ?? account.id, place: 'signed in' };
  return (await guess(ctx, [[LIMITS[who].name, subject]], [account], password)).length > 0;
}

/** For a new password of someone who shares `phone` with these. Gives those that it opens, so it is a guess at theirs. */
export async function tryNewPassword<Found extends Account>(
  ctx: Context,
  { phone, accounts }: { phone: string; accounts: Found[] },
  password: string,
): Promise<Found[]> {
  await refuseAtLimit(ctx.db.read, LIMITS.workers.name, phone, ctx.now());
  // Apart from sign-ins, where a count that had begun would tell that the number is known.
  const count: [Limit, Subject] = [LIMITS.workers.name, { name: phone, place: 'choosing' }];
  return guess(ctx, [count], accounts, password);
}
