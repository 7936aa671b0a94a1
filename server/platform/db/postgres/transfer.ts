import { dirname } from 'node:path';

import type Sqlite from 'better-sqlite3';

import { SetupError } from '../../errors';
import { type Applied, MIGRATIONS, missingMigrations } from '../migrations/index';
import { connected } from './connection';
import { findHub, migrate } from './schema';
import { beginAlone, WHILE_COPYING } from './write-lock';

// Every row, from one engine to the other. Both ends have the same migrations, and so the same tables.

/** Small enough for a step of photos. */
const ROWS_PER_STEP = 200;

interface Table {
  name: string;
  columns: string[];
}

/** Each after those that it refers to. */
function listTables(sqlite: Sqlite.Database): Table[] {
  const all = (sql: string, ...values: string[]): string[] =>
    sqlite.prepare(sql).pluck().all(values) as string[];
  const ordered = new Set<string>();
  function visit(name: string): void {
    for (const parent of all('select "table" from pragma_foreign_key_list(?)', name)) visit(parent);
    ordered.add(name);
  }
  all(
    `select "name" from sqlite_schema where "type" = 'table' and "name" <> 'migrations' and "name" not like 'sqlite%'`,
  ).forEach(visit);
  return [...ordered].map((name) => ({
    name,
    columns: all('select "name" from pragma_table_info(?)', name),
  }));
}

function insertion({ name, columns }: Table, rows: number): string {
  const row = `(${columns.map(() => '?').join()})`;
  return `insert into "${name}" ("${columns.join('","')}") values ${Array(rows).fill(row).join()}`;
}

/** All or nothing. Gives how many rows. */
export function copyToPostgres(sqlite: Sqlite.Database, url: string): Promise<number> {
  return connected(url, async (session) => {
    await beginAlone(session, WHILE_COPYING);
    if (await findHub(session))
      throw new SetupError(
        'That PostgreSQL database has a hub already. Give the address of an empty one.',
      );
    const applied = sqlite.prepare('select "name" from "migrations"').pluck().all();
    await migrate(
      session,
      dirname(sqlite.name),
      MIGRATIONS.filter(({ name }) => applied.includes(name)),
    );
    await session.execute('delete from "counters"');
    let count = 0;
    // With the lock, or what another command wrote meanwhile would be left behind.
    sqlite.exec('begin immediate');
    for (const table of listTables(sqlite)) {
      const step: unknown[][] = [];
      const send = async (): Promise<void> => {
        count += step.length;
        if (step.length > 0)
          await session.run(insertion(table, step.length), step.splice(0).flat());
      };
      for (const row of sqlite.prepare(`select * from "${table.name}"`).raw().iterate())
        if (step.push(row as unknown[]) === ROWS_PER_STEP) await send();
      await send();
      await session.execute(`analyze "${table.name}"`);
    }
    await session.execute('commit');
    return count;
  });
}

/** Into a new, migrated SQLite database, as it all was at one moment. */
export function copyFromPostgres(url: string, sqlite: Sqlite.Database): Promise<void> {
  return connected(url, async (session) => {
    const { execute } = session;
    if (!(await findHub(session)))
      throw new SetupError('DATABASE_URL: that database has no hub to back up.');
    if (
      missingMigrations(
        await execute<Applied>('select * from "migrations"'),
        'The database in DATABASE_URL',
      ).length > 0
    )
      throw new SetupError(
        'DATABASE_URL: that database is from an earlier release. Back it up with that release.',
      );
    const tables = listTables(sqlite);
    // All at once, so that a scrub gives way now and does not stall this halfway. And before
    // the first read, which sets the moment, so that no table is replaced after that.
    await execute(
      'begin isolation level repeatable read read only',
      `lock table ${tables.map(({ name }) => `"${name}"`).join()} in access share mode`,
    );
    sqlite.exec('begin; delete from "counters"');
    for (const table of tables) {
      const insert = sqlite.prepare(insertion(table, 1));
      await execute(`declare "rows" cursor for select * from "${table.name}"`);
      for (let isDone = false; !isDone;) {
        const rows = await execute<Record<string, unknown>>(`fetch ${ROWS_PER_STEP} from "rows"`);
        for (const row of rows) insert.run(table.columns.map((column) => row[column]));
        isDone = rows.length < ROWS_PER_STEP;
      }
      await execute('close "rows"');
    }
    sqlite.exec('commit');
    await execute('commit');
  });
}
