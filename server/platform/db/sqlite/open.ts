import { dirname } from 'node:path';

import type Sqlite from 'better-sqlite3';

import { commitQueue, type Engine, type Transaction } from '../commit-queue';
import type { Database, OpenOptions } from '../database';
import { queriesThrough } from '../dialect';
import {
  type Applied,
  CREATE_LIST,
  MIGRATIONS,
  missingMigrations,
  refuseOlder,
} from '../migrations/index';
import { type Step, valuesFor } from '../migrations/step';
import { PATIENCE, ROOM_BYTES, touchTickets, writeCheck } from '../write-check';
import { connect, databaseFile, hasDatabase, readMigrations, requireDatabase } from './connection';
import { requireRoom } from './disk';
import { flushAside } from './flush-aside';
import { beginWrite, LOCK_IS_HELD } from './lock';
import { watchFiles } from './same-files';
import { scrubber } from './scrub';
import { runnerOn } from './statements';

const TAKE_ROOM = [`create table room as select zeroblob(${ROOM_BYTES})`, 'drop table room'];
/** The least that makes a commit reach the disk. */
const TOUCH_FILE = ['pragma user_version = 0'];

function applyStep(sqlite: Sqlite.Database, step: Step): void {
  if (typeof step === 'string') return void sqlite.exec(step);
  const write = sqlite.prepare(step.write);
  const rows = sqlite.prepare<[], never>(step.read).all();
  for (const values of valuesFor(step, rows, dirname(sqlite.name))) write.run(values);
}

/** Applies what is missing in one transaction, so a failure leaves the database as it was. */
export function migrate(sqlite: Sqlite.Database, migrations = MIGRATIONS): void {
  const applyMissing = sqlite.transaction(() => {
    const applied = sqlite
      .exec(CREATE_LIST)
      .prepare<[], Applied>('select * from "migrations"')
      .all();
    for (const { name, release, steps } of missingMigrations(applied, sqlite.name, migrations)) {
      for (const step of steps) applyStep(sqlite, step);
      sqlite.prepare('insert into "migrations" values (?, ?)').run(name, release);
    }
  });
  applyMissing.immediate();
}

export function connectMigrated(dataDir: string): Sqlite.Database {
  const sqlite = connect(dataDir);
  try {
    migrate(sqlite);
  } catch (error) {
    sqlite.close();
    throw error;
  }
  return sqlite;
}

export function openSqlite(
  dataDir: string,
  { create, asItIs, report, patience = PATIENCE }: OpenOptions = {},
): Database {
  if (!create) requireDatabase(dataDir);
  if (asItIs) refuseOlder(readMigrations(dataDir), databaseFile(dataDir));
  const isNew = create && !hasDatabase(dataDir);
  const sqlite = connectMigrated(dataDir);
  if (isNew) report?.(`Made a new, empty database in ${dataDir}.`);
  // Reads share the writer's connection, and so its cache, except while a long write is under way.
  const aside = connect(dataDir);
  const [run, runAside] = [runnerOn(sqlite), runnerOn(aside)];
  const transaction: Transaction = {
    trx: queriesThrough(run),
    execute: (...statements) => statements.forEach((sql) => run(sql, [])),
  };
  const requireSameFiles = watchFiles(sqlite.name);

  const transact: Engine['transact'] = async (work) => {
    try {
      await beginWrite(sqlite, patience.lockMs);
      requireSameFiles();
      await work(transaction);
      run('commit', []);
      // Again, since the writes are acknowledged next.
      requireSameFiles();
    } catch (error) {
      if (sqlite.inTransaction) run('rollback', []);
      failed(error);
    }
  };
  const { write, between } = commitQueue({
    mostPerCommit: Infinity,
    transact,
    transactLarge: (work) => flushAside(sqlite, () => transact(work)),
  });
  const { check, failed } = writeCheck({
    ...patience,
    report,
    stalled: `${LOCK_IS_HELD}, or its disk has stalled.`,
    trial: (hasFailed) =>
      between(() =>
        transact(async ({ trx, execute }) => {
          requireRoom(dataDir, ROOM_BYTES);
          await touchTickets(trx);
          execute(...(hasFailed ? TAKE_ROOM : TOUCH_FILE));
        }),
      ),
  });
  const scrubbing = scrubber({
    file: sqlite.name,
    connect: () => connect(dataDir),
    between,
    requireSameFiles,
  });

  return {
    read: queriesThrough((sql, parameters) =>
      (sqlite.inTransaction ? runAside : run)(sql, parameters),
    ),
    write,
    checkWrites: check,
    scrub: scrubbing.scrub,
    close: () =>
      between(async () => {
        for (const each of [aside, sqlite]) each.close();
        await scrubbing.close();
      }),
  };
}
