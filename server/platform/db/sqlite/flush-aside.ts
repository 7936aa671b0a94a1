import { once } from 'node:events';
import { open } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';

import type Sqlite from 'better-sqlite3';

const CHECKPOINT = `
  const { workerData } = require('node:worker_threads');
  const Sqlite = require(workerData.driver);
  const sqlite = new Sqlite(workerData.file, { fileMustExist: true });
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('wal_checkpoint(PASSIVE)');
  sqlite.close();
`;

/**
 * A commit flushes the log and copies it into the database, and no read is answered meanwhile.
 * For a large one, other threads do both. It resolves only once the write is on the disk.
 */
export async function flushAside(
  sqlite: Sqlite.Database,
  transact: () => Promise<void>,
): Promise<void> {
  const pages = sqlite.pragma('wal_autocheckpoint', { simple: true });
  // Each statement keeps a copy of the pages that it changes, which is quicker in memory.
  sqlite.exec(
    'pragma synchronous = NORMAL; pragma wal_autocheckpoint = 0; pragma temp_store = memory',
  );
  try {
    await transact();
  } finally {
    sqlite.exec(
      `pragma synchronous = FULL; pragma wal_autocheckpoint = ${pages}; pragma temp_store = file`,
    );
  }
  const log = await open(`${sqlite.name}-wal`, 'r+');
  await log.sync().finally(() => log.close());
  const workerData = { driver: require.resolve('better-sqlite3'), file: sqlite.name };
  // If this fails, the next commit does the copying.
  await once(new Worker(CHECKPOINT, { eval: true, workerData }), 'exit').catch(() => undefined);
}
