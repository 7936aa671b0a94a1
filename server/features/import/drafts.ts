import { addMs, HOUR_MS } from '@contract/dates';

import type { Context } from '../../platform/context';
import { newToken, seal, sha256, unseal } from '../../platform/secrets';
import type { Table } from './table';
import { fromParts, toParts } from './table-parts';

// A file may hold anything in its other columns. So between its preview and its import it is kept
// encrypted, under a key that only the staff's form holds. Each of its parts is a row.

const DRAFT_LASTS_MS = 2 * HOUR_MS;

function hashOf(key: string, part: number): string {
  return sha256(`${key} ${part}`);
}

/** Gives the key. */
export async function keepDraft(ctx: Context, table: Table): Promise<string> {
  const key = newToken();
  const expiresAt = addMs(ctx.now(), DRAFT_LASTS_MS);
  let index = 0;
  for (const part of toParts(table)) {
    const row = { hash: hashOf(key, index++), sealed: seal(part, key), expiresAt };
    await ctx.db.write((trx) => trx.insertInto('importDrafts').values(row).execute());
  }
  return key;
}

async function* keptParts(ctx: Context, key: string): AsyncGenerator<string> {
  for (let index = 0; ; index++) {
    const row = await ctx.db.read
      .selectFrom('importDrafts')
      .select('sealed')
      .where('hash', '=', hashOf(key, index))
      .where('expiresAt', '>', ctx.now())
      .executeTakeFirst();
    if (!row) return;
    yield unseal(row.sealed, key);
  }
}

export function openDraft(ctx: Context, key: string): Promise<Table | undefined> {
  return fromParts(keptParts(ctx, key));
}
