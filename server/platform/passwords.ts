import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

import type { Credentials } from '@contract/accounts';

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
  workers: { email: 'wrongPassword', overall: 'allWrongPasswords', address: 'address' },
  staff: {
    email: 'wrongStaffPassword',
    overall: 'allWrongStaffPasswords',
    address: 'staffAddress',
  },
} as const satisfies Record<string, Record<string, Limit>>;

interface Account {
  id: string;
  passwordHash: string | null;
}

async function guess(
  ctx: Context,
  counts: [Limit, Subject][],
  account: Account | undefined,
  password: string,
): Promise<boolean> {
  for (const count of counts) await refuseAtLimit(ctx.db.read, ...count, ctx.now());
  const matches = await passwordMatches(account?.passwordHash, password);
  // Checked again after hashing, or guesses sent together would all pass the first check.
  await ctx.db.write(async (trx) => {
    for (const count of counts)
      await (matches ? refuseAtLimit : countAttempt)(trx, ...count, ctx.now());
  });
  return matches;
}

interface SignInAttempt extends Credentials {
  /** The one with this email, if there is one. */
  account: Account | undefined;
  visitor: Visitor;
}

/** Strangers share one count for an email, and one overall. Each known place has its own. */
export async function checkPassword(
  ctx: Context,
  who: keyof typeof LIMITS,
  { email, password, account, visitor }: SignInAttempt,
): Promise<boolean> {
  const limits = LIMITS[who];
  const place = await knownPlace(ctx.db.read, account?.id ?? '', visitor, ctx.now());
  if (place?.kind !== 'browser') {
    await ctx.db.write((trx) => countAttempt(trx, limits.address, visitor.address, ctx.now()));
  }
  const counts: [Limit, Subject][] = place
    ? [[limits.email, { name: email, place: place.hash }]]
    : [
        [limits.email, email],
        [limits.overall, ''],
      ];
  return guess(ctx, counts, account, password);
}

/** For someone who is signed in, and is asked for her password again. */
export function recheckPassword(
  ctx: Context,
  who: keyof typeof LIMITS,
  account: Account & { email: string | null },
  password: string,
): Promise<boolean> {
  const subject = { name: account.email ?? account.id, place: 'signed in' };
  return guess(ctx, [[LIMITS[who].email, subject]], account, password);
}
