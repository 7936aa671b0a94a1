import { dirname } from 'node:path';

import type Sqlite from 'better-sqlite3';

import { commitQueue, type Transaction } from '../commit-queue';
import type { Database, OpenOptions } from '../database';
import { queriesThrough } from '../dialect';
import { type Applied, CREATE_LIST, MIGRATIONS, missingMigrations } from '../migrations/index';
import { type Step, valuesFor } from '../migrations/step';
import { connect, hasDatabase, requireDatabase } from './connection';
import { DiskFull, requireRoom } from './disk';
import { flushAside } from './flush-aside';
import { rewriteFile } from './rewrite-file';
import { runnerOn } from './statements';

const ROOM_BYTES = 256 * 1024;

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

export function openSqlite(dataDir: string, { create, report }: OpenOptions = {}): Database {
  if (!create) requireDatabase(dataDir);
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
  let lastDiskFailure: DiskFull | undefined;

  function noted(error: unknown): unknown {
    if (error instanceof DiskFull) lastDiskFailure = error;
    return error;
  }

  const { write, between } = commitQueue({
    mostPerCommit: Infinity,
    aroundLarge: (transact) => flushAside(sqlite, transact),
    async transact(work) {
      try {
        run('begin immediate', []);
        await work(transaction);
        run('commit', []);
      } catch (error) {
        if (sqlite.inTransaction) run('rollback', []);
        throw noted(error);
      }
    },
  });

  /** It writes only after a write has failed. */
  async function checkRoom(): Promise<void> {
    try {
      requireRoom(dataDir, ROOM_BYTES);
    } catch (error) {
      throw noted(error);
    }
    const failure = lastDiskFailure;
    if (!failure) return;
    // A quota or a failing disk does not show as a lack of room. Only a real write can tell.
    await write(async () =>
      transaction.execute(`create table room as select zeroblob(${ROOM_BYTES})`, 'drop table room'),
    );
    lastDiskFailure = undefined;
    // Said again, because a log on the same disk could not take it at the time.
    report?.(`Writing works again. Until now: ${failure.message}`);
  }

  return {
    read: queriesThrough((sql, parameters) =>
      (sqlite.inTransaction ? runAside : run)(sql, parameters),
    ),
    write,
    checkRoom,
    scrub: () => between(() => rewriteFile(sqlite.name)),
    close: () => between(async () => [aside, sqlite].forEach((each) => each.close())),
  };
}
