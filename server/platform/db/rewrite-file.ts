import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { BUSY_TIMEOUT_MS } from './connection';

// secure_delete misses copies of a row that SQLite leaves behind when it rebalances a page,
// and the write-ahead log keeps old pages too. Only a rewrite followed by a truncation is sure.
const REWRITE = `
  const { workerData } = require('node:worker_threads');
  const Sqlite = require(workerData.driver);
  const sqlite = new Sqlite(workerData.file, { timeout: workerData.timeout });
  try {
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma('cache_size = -2000');
    sqlite.exec('vacuum');
    const [{ busy }] = sqlite.pragma('wal_checkpoint(TRUNCATE)');
    if (busy) throw new Error('Another program kept the database busy.');
  } finally {
    sqlite.close();
  }
`;

/** Runs in a thread of its own, because it takes as long as copying the database. */
export async function rewriteFile(file: string): Promise<void> {
  const driver = require.resolve('better-sqlite3');
  const workerData = { driver, file, timeout: BUSY_TIMEOUT_MS };
  await once(new Worker(REWRITE, { eval: true, workerData }), 'exit');
}
