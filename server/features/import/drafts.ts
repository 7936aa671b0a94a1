import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { addMs, HOUR_MS } from '@contract/dates';

import type { Context } from '../../platform/context';
import { newToken, sha256 } from '../../platform/secrets';
import type { Table } from './table';

// A file may hold anything in its other columns. So between its preview and its import it is kept
// encrypted, under a key that only the staff's form holds.

const CIPHER = 'aes-256-gcm';
const [IV_BYTES, TAG_BYTES] = [12, 16];
const DRAFT_LASTS_MS = 2 * HOUR_MS;

/** Gives the key. */
export async function keepDraft(ctx: Context, table: Table): Promise<string> {
  const [key, iv] = [newToken(), randomBytes(IV_BYTES)];
  const cipher = createCipheriv(CIPHER, Buffer.from(key, 'base64url'), iv);
  const sealed = Buffer.concat([
    iv,
    cipher.update(JSON.stringify(table)),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
  const draft = { hash: sha256(key), sealed, expiresAt: addMs(ctx.now(), DRAFT_LASTS_MS) };
  await ctx.db.write((trx) => trx.insertInto('importDrafts').values(draft).execute());
  return key;
}

export async function openDraft(ctx: Context, key: string): Promise<Table | undefined> {
  const { sealed } =
    (await ctx.db.read
      .selectFrom('importDrafts')
      .select('sealed')
      .where('hash', '=', sha256(key))
      .where('expiresAt', '>', ctx.now())
      .executeTakeFirst()) ?? {};
  if (!sealed) return undefined;
  const decipher = createDecipheriv(
    CIPHER,
    Buffer.from(key, 'base64url'),
    sealed.subarray(0, IV_BYTES),
  );
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  return JSON.parse(
    Buffer.concat([
      decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString(),
  );
}
