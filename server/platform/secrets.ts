import { hash as digest, randomBytes } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Hashing shares Node's four pool threads with file reads, which a rush of sign-ins would stall.
const twoAtATime = pLimit(2);

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function sha256(text: string): string {
  return digest('sha256', text, 'base64url');
}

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
