import { randomUUID } from 'node:crypto';

import type { Reader, Trx } from '../platform/db/database';
import type { LogRow } from '../platform/db/tables';

export type LogLine = Pick<LogRow, 'staffId' | 'action' | 'at'> &
  Partial<Pick<LogRow, 'recordId' | 'profileId' | 'requestHash' | 'sealedMessage' | 'summary'>>;

/** Stands in for a name where a line has no `staffId`. */
export const BY_COMMAND = 'A command on the server';

/** Who did what, to which record, and when. Ids and counts only, never anything that was typed. */
export async function log(trx: Trx, line: LogLine): Promise<void> {
  await trx
    .insertInto('staffLog')
    .values({ ...line, id: randomUUID() })
    .execute();
}

export function findLogged(
  db: Reader,
  requestHash: string,
): Promise<Pick<LogRow, 'staffId' | 'recordId' | 'sealedMessage'> | undefined> {
  return db
    .selectFrom('staffLog')
    .select(['staffId', 'recordId', 'sealedMessage'])
    .where('requestHash', '=', requestHash)
    .executeTakeFirst();
}

/** Lines about her keep who, what and when, and lose which record. */
export async function forgetInLog(trx: Trx, profileId: string): Promise<void> {
  await trx
    .updateTable('staffLog')
    .set({ recordId: null, profileId: null, sealedMessage: null })
    .where('profileId', '=', profileId)
    .execute();
}
