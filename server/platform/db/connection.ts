import { chmodSync, closeSync, existsSync, openSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

export const PRIVATE_FILE = 0o600;
export const PRIVATE_FOLDER = 0o700;
export const BUSY_TIMEOUT_MS = 10_000;

export function databaseFile(dataDir: string): string {
  return join(dataDir, 'charity.db');
}

export function connect(dataDir: string): Sqlite.Database {
  const file = databaseFile(dataDir);
  // SQLite gives its -wal and -shm files the mode of the main file.
  if (existsSync(file)) chmodSync(file, PRIVATE_FILE);
  else closeSync(openSync(file, 'a', PRIVATE_FILE));

  const sqlite = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  return sqlite;
}
