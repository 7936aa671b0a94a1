import { setTimeout } from 'node:timers/promises';

import type Sqlite from 'better-sqlite3';

import { Unavailable } from '../unavailable';
import { BUSY_TIMEOUT_MS } from './connection';
import { blameDisk } from './disk';

const LOOK_EVERY_MS = 5;

export const LOCK_IS_HELD = 'Another program is holding the lock on charity.db';

/**
 * Repeats `attempt` until it gives true, or fails with `cause`. SQLite's own wait would stop the
 * whole server meanwhile, its reads and its health check too.
 */
export async function whenFree(
  sqlite: Sqlite.Database,
  { waitMs, cause }: { waitMs: number; cause: string },
  attempt: () => boolean,
): Promise<void> {
  const end = performance.now() + waitMs;
  do {
    sqlite.exec('pragma busy_timeout = 0');
    try {
      if (attempt()) return;
    } catch (error) {
      if (!(error as { code?: string }).code?.startsWith('SQLITE_BUSY')) throw blameDisk(error);
    } finally {
      sqlite.exec(`pragma busy_timeout = ${BUSY_TIMEOUT_MS}`);
    }
    await setTimeout(LOOK_EVERY_MS);
  } while (performance.now() < end);
  throw new Unavailable(cause);
}

export function beginWrite(sqlite: Sqlite.Database, waitMs: number): Promise<void> {
  return whenFree(
    sqlite,
    { waitMs, cause: `${LOCK_IS_HELD}.` },
    () => sqlite.exec('begin immediate').inTransaction,
  );
}
