import { addMs, HOUR_MS } from '@contract/dates';

import type { Context } from '../../platform/context';
import { newToken, seal, sha256, unseal } from '../../platform/secrets';
import type { Table } from './table';

// A file may hold anything in its other columns. So between its preview and its import it is kept
// encrypted, under a key that only the staff's form holds.

const DRAFT_LASTS_MS = 2 * HOUR_MS;

/** Gives the key. */
export async function keepDraft(ctx: Context, table: Table): Promise<string> {
  const key = newToken();
  const sealed = seal(JSON.stringify(table), key);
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
  return sealed && JSON.parse(unseal(sealed, key));
}
