import { chmodSync, closeSync, existsSync, openSync, statSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { SetupError } from '../../errors';
import type { Applied } from '../migrations/index';
import { refuseRetired } from './retired';

export const PRIVATE_FILE = 0o600;
export const PRIVATE_FOLDER = 0o700;
export const BUSY_TIMEOUT_MS = 10_000;

export function databaseFile(dataDir: string): string {
  return join(dataDir, 'charity.db');
}

function open(
  dataDir: string,
  file = databaseFile(dataDir),
  timeout = BUSY_TIMEOUT_MS,
): Sqlite.Database {
  // A temporary file, as of a long sort, holds people's data. SQLite reads this once, on first use.
  process.env.SQLITE_TMPDIR = dataDir;
  return new Sqlite(file, { timeout });
}

/** A missing file and an empty one count alike. Every use of a folder asks this first, so it refuses a retired one. */
export function hasDatabase(dataDir: string): boolean {
  refuseRetired(dataDir);
  if (!statSync(databaseFile(dataDir), { throwIfNoEntry: false })?.size) return false;
  const sqlite = open(dataDir);
  try {
    return sqlite.prepare('select 1 from sqlite_schema').get() !== undefined;
  } catch (error) {
    if (!/^SQLITE_(NOTADB|CORRUPT)/.test((error as { code: string }).code)) throw error;
    throw new SetupError(
      `DATA_DIR: ${databaseFile(dataDir)} is damaged. Move it out of the folder, and bring a backup back with "restore".`,
    );
  } finally {
    sqlite.close();
  }
}

/** A new hub in place of a lost one would sign every phone out, and then be backed up. */
export function requireDatabase(dataDir: string): void {
  if (hasDatabase(dataDir)) return;
  throw new SetupError(
    `DATA_DIR: ${databaseFile(dataDir)} is missing or empty. If this hub had data, check the folder, ` +
      'or bring a backup back with "restore". To start a new hub, run "staff add" first.',
  );
}

/** Without `connect`, which sets the file's mode and its journal. */
export function readMigrations(dataDir: string): Applied[] {
  const sqlite = open(dataDir);
  try {
    return sqlite.prepare<[], Applied>('select * from "migrations"').all();
  } finally {
    sqlite.close();
  }
}

export function connect(dataDir: string): Sqlite.Database {
  const file = databaseFile(dataDir);
  // SQLite gives its -wal and -shm files the mode of the main file.
  if (existsSync(file)) chmodSync(file, PRIVATE_FILE);
  else closeSync(openSync(file, 'a', PRIVATE_FILE));

  const sqlite = open(dataDir);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  return sqlite;
}

/** Holds the folder until this process ends, however it does. */
export function claimFolder(dataDir: string): void {
  requireDatabase(dataDir);
  const file = join(dataDir, 'serving.lock');
  closeSync(openSync(file, 'a', PRIVATE_FILE));
  const lock = open(dataDir, file, 0);
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    if ((error as { code: string }).code !== 'SQLITE_BUSY') throw error;
    throw new SetupError(
      `DATA_DIR: ${dataDir} is being served. Stop that server first. Several servers need PostgreSQL.`,
    );
  }
  // Or it would be closed once it is garbage.
  process.once('exit', () => lock.close());
}
