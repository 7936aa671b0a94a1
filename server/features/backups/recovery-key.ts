import { readFileSync } from 'node:fs';

import type { Instant } from '@contract/dates';

import type { Trx } from '../../platform/db/database';
import { saveHubFacts } from '../../platform/db/hub-facts';
import { SetupError } from '../../platform/errors';

export interface RecoveryKey {
  secret: string;
  /** All that the server keeps. */
  publicHalf: string;
}

/** On first use, since most runs never need it. */
export const loadAge = (): Promise<typeof import('age-encryption')> => import('age-encryption');

export async function makeRecoveryKey(): Promise<RecoveryKey> {
  const age = await loadAge();
  const secret = await age.generateX25519Identity();
  return { secret, publicHalf: await age.identityToRecipient(secret) };
}

/** Tells one printed key from another, and gives nothing away. */
export function keyName(publicHalf: string): string {
  return publicHalf.slice(-4).toUpperCase();
}

export function keepPublicHalf(trx: Trx, backupKey: string, now: Instant): Promise<void> {
  return saveHubFacts(trx, { backupKey, backupKeyAt: now });
}

/** It may have been typed in from paper, with spaces or small letters, or saved by PowerShell as UTF-16. */
export async function readKeyFile(file: string): Promise<string> {
  const letters = readFileSync(file, 'latin1')
    .replace(/[\s\0]/g, '')
    .toUpperCase();
  const secret = /AGE-SECRET-KEY-1[0-9A-Z]{0,58}/.exec(letters)?.[0];
  if (!secret)
    throw new SetupError(`${file} holds no recovery key. One starts with AGE-SECRET-KEY-1.`);
  try {
    await (await loadAge()).identityToRecipient(secret);
  } catch {
    throw new SetupError(
      `The key in ${file} is mistyped. After AGE-SECRET-KEY-1 it has 58 characters, and no B, I, O or 1.`,
    );
  }
  return secret;
}
