import {
  chmodSync,
  closeSync,
  copyFileSync,
  existsSync,
  fsyncSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import { join } from 'node:path';

import { type Hub, systemClock } from '../context';
import { SetupError } from '../errors';
import { charityFile, LOGO_FILE, readCharity } from '../settings';
import type { Storage, Trx } from './database';
import {
  claimFolder,
  connect,
  databaseFile,
  hasDatabase,
  PRIVATE_FILE,
  PRIVATE_FOLDER,
  requireDatabase,
} from './sqlite/connection';
import { connectMigrated, openSqlite } from './sqlite/open';
import { retire } from './sqlite/retired';

/** How the folders start in which a restore works. */
export const RESTORING = 'restoring-';

function copyPrivately(from: string, to: string): void {
  copyFileSync(from, to);
  chmodSync(to, PRIVATE_FILE);
}

export function refuseDamaged(copy: string, backup: string): void {
  try {
    const sqlite = connect(copy);
    const verdict = sqlite.pragma('quick_check(1)', { simple: true });
    sqlite.close();
    if (verdict !== 'ok') throw new Error(String(verdict));
  } catch (error) {
    throw new SetupError(`${databaseFile(backup)} is damaged: ${(error as Error).message}`);
  }
}

/** Replaces none. It takes every picture, so that a charity.json which cannot be read stops no backup. */
function copySettings(from: string, to: string): void {
  for (const name of readdirSync(from)) {
    const isSetting = join(from, name) === charityFile(from) || LOGO_FILE.test(name);
    if (isSetting && !existsSync(join(to, name))) copyPrivately(join(from, name), join(to, name));
  }
}

function snapshotSqlite(dataDir: string, folder: string): void {
  const descriptor = openSync(databaseFile(folder), 'wx', PRIVATE_FILE);
  const sqlite = connect(dataDir);
  try {
    sqlite.prepare('vacuum into ?').run(databaseFile(folder));
    // The log has grown meanwhile, and the server would stop answering to copy it in.
    sqlite.pragma('wal_checkpoint(PASSIVE)');
    fsyncSync(descriptor);
  } finally {
    sqlite.close();
    closeSync(descriptor);
  }
}

async function snapshotPostgres(url: string, folder: string): Promise<void> {
  const { copyFromPostgres } = await import('./postgres/transfer');
  const sqlite = connectMigrated(folder);
  await copyFromPostgres(url, sqlite).finally(() => sqlite.close());
}

/** Writes the database as it is at one moment into `folder`, on SQLite. */
export async function snapshot({ DATA_DIR, DATABASE_URL }: Storage, folder: string): Promise<void> {
  if (DATABASE_URL) await snapshotPostgres(DATABASE_URL, folder);
  else snapshotSqlite(DATA_DIR, folder);
}

/** A backup is a data folder on SQLite, from either engine. */
export async function backUp({ DATA_DIR, DATABASE_URL }: Storage, target: string): Promise<void> {
  if (!DATABASE_URL) requireDatabase(DATA_DIR);
  mkdirSync(target, { recursive: true, mode: PRIVATE_FOLDER });
  if (readdirSync(target).length > 0) {
    throw new SetupError(`${target} is not empty. Choose a new or an empty folder.`);
  }
  // Until its last step, an interrupted backup does not look like a data folder.
  const unfinished = mkdtempSync(join(target, 'unfinished-'));
  try {
    await snapshot({ DATA_DIR, DATABASE_URL }, unfinished);
    renameSync(databaseFile(unfinished), databaseFile(target));
  } finally {
    rmSync(unfinished, { recursive: true });
  }
  copySettings(DATA_DIR, target);
}

/** Into an empty PostgreSQL database, and retires the file. Gives how many rows. */
export async function copyHub(dataDir: string, url: string): Promise<number> {
  // What a running server wrote afterwards would be left behind.
  claimFolder(dataDir);
  const { copyToPostgres } = await import('./postgres/transfer');
  const sqlite = connectMigrated(dataDir);
  // So that the file is whole without its log, even if another program has it open.
  sqlite.pragma('wal_checkpoint(TRUNCATE)');
  const rows = await copyToPostgres(sqlite, url).finally(() => sqlite.close());
  retire(dataDir, databaseFile(dataDir));
  return rows;
}

export function refuseIfInUse({ DATA_DIR, DATABASE_URL }: Storage): void {
  if (!DATABASE_URL && hasDatabase(DATA_DIR))
    throw new SetupError(
      `DATA_DIR: ${DATA_DIR} has a database already. Restore into a new folder.`,
    );
}

/** Brings a backup back, into storage that is not in use. The hub gets it only once `prepare` has changed the copy. */
export async function restoreInto<Result>(
  { DATA_DIR: dataDir, DATABASE_URL }: Storage,
  backup: string,
  prepare: (hub: Hub, trx: Trx) => Promise<Result>,
): Promise<Result> {
  if (
    !existsSync(charityFile(backup)) ||
    !statSync(databaseFile(backup), { throwIfNoEntry: false })?.size
  ) {
    throw new SetupError(`${backup} is not a whole backup. It needs charity.db and charity.json.`);
  }
  mkdirSync(dataDir, { recursive: true, mode: PRIVATE_FOLDER });
  const unfinished = mkdtempSync(join(dataDir, RESTORING));
  try {
    // A folder that was once served from may hold its last writes in the log.
    for (const ending of ['', '-wal'].filter((each) => existsSync(databaseFile(backup) + each))) {
      copyPrivately(databaseFile(backup) + ending, databaseFile(unfinished) + ending);
    }
    refuseDamaged(unfinished, backup);
    // A migration may ask for them.
    for (const from of [dataDir, backup]) copySettings(from, unfinished);
    const [charity, db] = [readCharity(unfinished), openSqlite(unfinished)];
    const result = await db
      .write((trx) => prepare({ db, charity, now: systemClock }, trx))
      .finally(db.close);

    if (DATABASE_URL) await copyHub(unfinished, DATABASE_URL);
    copySettings(backup, dataDir);
    if (DATABASE_URL) return result;
    // The lost database's log would be played into this one.
    for (const ending of ['-wal', '-shm']) rmSync(databaseFile(dataDir) + ending, { force: true });
    renameSync(databaseFile(unfinished), databaseFile(dataDir));
    return result;
  } finally {
    rmSync(unfinished, { recursive: true });
  }
}
