import { z } from 'zod';

import { STORAGE_KEYS } from '@/constants/storage';
import { readSecret, writeSecret } from '@/device/keychain';
import { parseStored } from '@/device/stored-json';

import { inTurn } from './in-turn';

// Sessions that she has signed out of and the server may not know about. This is the only write
// that waits on the phone for a signal.

async function read(): Promise<string[]> {
  return parseStored(z.string().array(), await readSecret(STORAGE_KEYS.leftSessions)) ?? [];
}

function change(edit: (refreshTokens: string[]) => string[]): Promise<unknown> {
  return inTurn(async () => {
    const left = edit(await read());
    await writeSecret(STORAGE_KEYS.leftSessions, left.length > 0 ? JSON.stringify(left) : null);
  });
}

export function noteLeftSession(refreshToken: string): Promise<unknown> {
  return change((left) => [...left, refreshToken]);
}

/** Those that `end` fails for are kept for the next time. */
export async function endLeftSessions(
  end: (refreshToken: string) => Promise<unknown>,
): Promise<void> {
  for (const refreshToken of (await inTurn(read)) ?? []) {
    await end(refreshToken).then(
      () => change((left) => left.filter((other) => other !== refreshToken)),
      () => undefined,
    );
  }
}
