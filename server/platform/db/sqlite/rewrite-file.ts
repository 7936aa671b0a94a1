import { once } from 'node:events';
import { statSync } from 'node:fs';
import { dirname } from 'node:path';
import { Worker } from 'node:worker_threads';

import { requireRoom } from './disk';

const READER_WAIT_MS = 500;

// secure_delete misses copies of a row that SQLite leaves behind when it rebalances a page,
// and the write-ahead log keeps old pages too. Only a rewrite followed by a truncation is sure.
const REWRITE = `
  const { workerData } = require('node:worker_threads');
  const Sqlite = require(workerData.driver);
  const sqlite = new Sqlite(workerData.file, { timeout: workerData.timeout });
  function emptyLog() {
    const [{ busy }] = sqlite.pragma('wal_checkpoint(TRUNCATE)');
    if (busy) throw new Error('Another program, such as a backup, is reading the database.');
  }
  try {
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma('cache_size = -2000');
    // First too, so that a reader is noticed before writes have waited for a whole rewrite.
    emptyLog();
    sqlite.exec('vacuum');
    emptyLog();
  } catch (error) {
    // The driver's own errors lose their message on the way out of a thread.
    throw new Error(error.message);
  } finally {
    sqlite.close();
  }
`;

/** Runs in a thread of its own, because it takes as long as copying the database. */
export async function rewriteFile(file: string): Promise<void> {
  // Room for the temporary copy, and for the same again in the log.
  requireRoom(dirname(file), 2 * statSync(file).size);
  const driver = require.resolve('better-sqlite3');
  const workerData = { driver, file, timeout: READER_WAIT_MS };
  await once(new Worker(REWRITE, { eval: true, workerData }), 'exit');
}
