import { statSync } from 'node:fs';
import { type FileHandle, open } from 'node:fs/promises';

import type Sqlite from 'better-sqlite3';

import type { CommitQueue } from '../commit-queue';
import { whenFree } from './lock';
import { wipeUnusedSpace } from './unused-space';

// secure_delete zeroes a deleted row and the pages that it frees. It misses the copies that are left
// in a page's unused space when rows move between pages, and the old pages in the write-ahead log.
// A VACUUM would reach those too, but keeps every write waiting while it copies every photo.

const READER_WAIT = {
  waitMs: 500,
  cause: 'Another program, such as a backup, is reading the database.',
};

/** With the lock held and the log empty, the file has every page as it is now, and cannot change. */
function beginWithEmptyLog(sqlite: Sqlite.Database): boolean {
  if (sqlite.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) !== 0) return false;
  sqlite.exec('begin immediate');
  if (statSync(`${sqlite.name}-wal`).size > 0) sqlite.exec('rollback');
  return sqlite.inTransaction;
}

async function scrubTree(sqlite: Sqlite.Database, file: FileHandle, name: string): Promise<void> {
  await whenFree(sqlite, READER_WAIT, () => beginWithEmptyLog(sqlite));
  try {
    const root = sqlite
      .prepare<[string], number>('select "rootpage" from sqlite_schema where "name" = ?')
      .pluck()
      .get(name);
    const pageSize = sqlite.pragma('page_size', { simple: true }) as number;
    if (root) await wipeUnusedSpace(file, pageSize, root);
    // A commit makes every other connection drop its cached pages, which it might write back.
    sqlite.exec('pragma user_version = 0; commit');
  } finally {
    if (sqlite.inTransaction) sqlite.exec('rollback');
  }
}

export interface Scrubber {
  scrub(): Promise<void>;
  /** Only after the last connection: closing any handle on a file drops the process's locks on it. */
  close(): Promise<void>;
}

interface Options extends Pick<CommitQueue, 'between'> {
  file: string;
  connect(): Sqlite.Database;
  requireSameFiles(): void;
}

/** Works on one table or index at a time, and lets writes in between them. */
export function scrubber({ file, connect, between, requireSameFiles }: Options): Scrubber {
  let handle: FileHandle | undefined;
  return {
    async scrub() {
      requireSameFiles();
      const opened = (handle ??= await open(file, 'r+'));
      const sqlite = connect();
      try {
        const trees = sqlite.prepare<[], string>('select "name" from sqlite_schema').pluck().all();
        for (const name of trees) {
          await between(() => {
            requireSameFiles();
            return scrubTree(sqlite, opened, name);
          });
          // Here, or the next checkpoint would have it to do while writes wait.
          await opened.datasync();
        }
      } finally {
        sqlite.close();
      }
    },
    close: async () => handle?.close(),
  };
}
