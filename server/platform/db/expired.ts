import type { Instant } from '@contract/dates';

import type { Database } from './database';

const EXPIRING = [
  'accessTokens',
  'refreshTokens',
  'resetTokens',
  'claimCodes',
  'staffTokens',
  'importDrafts',
  'pushDevices',
  'supportTokens',
  'staffSessions',
  'rememberedBrowsers',
  'knownPlaces',
  'doorTaps',
] as const;
const ROWS_PER_WRITE = 200;

/** In small writes, so that a backlog holds up nobody. */
export async function deleteExpired(db: Database, now: Instant): Promise<void> {
  for (const table of EXPIRING) {
    const some = db.read
      .selectFrom(table)
      .select('hash')
      .where('expiresAt', '<=', now)
      .limit(ROWS_PER_WRITE);
    while (await some.executeTakeFirst()) {
      await db.write((trx) => trx.deleteFrom(table).where('hash', 'in', some).execute());
    }
  }
  const old = db.read.selectFrom('attempts').select('key').where('expiresAt', '<=', now).limit(1);
  if (await old.executeTakeFirst()) {
    await db.write((trx) => trx.deleteFrom('attempts').where('expiresAt', '<=', now).execute());
  }
}
