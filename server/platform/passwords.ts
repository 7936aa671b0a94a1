import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

import type { Context } from './context';
import { countAttempt, refuseAtLimit } from './rate-limits';

// Hashing shares Node's four pool threads with file reads, which a rush of sign-ins would stall.
const twoAtATime = pLimit(2);

/** Uses the library's defaults: argon2id, 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return twoAtATime(() => hash(password.normalize('NFKC')));
}

/** Takes as long without an account as with one, so timing does not tell who is registered. */
export async function passwordMatches(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return twoAtATime(() => verify(passwordHash, password.normalize('NFKC')));
  await hashPassword(password);
  return false;
}

interface Guess {
  email: string;
  password: string;
  passwordHash: string | undefined;
}

export async function checkPassword(
  ctx: Context,
  limit: 'wrongPassword' | 'wrongStaffPassword',
  { email, password, passwordHash }: Guess,
): Promise<boolean> {
  await refuseAtLimit(ctx.db.read, limit, email, ctx.now());
  const matches = await passwordMatches(passwordHash, password);
  // Checked again after hashing, or guesses sent together would all pass the first check.
  await ctx.db.write((trx) =>
    (matches ? refuseAtLimit : countAttempt)(trx, limit, email, ctx.now()),
  );
  return matches;
}
