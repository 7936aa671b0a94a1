import type { Pool } from 'pg';

import { SetupError } from '../../errors';
import { commitQueue } from '../commit-queue';
import type { Database, OpenOptions } from '../database';
import { queriesThrough } from '../dialect';
import { type Applied, CREATE_LIST, missingMigrations } from '../migrations/index';
import { connectPool, inSession, runnerOn, type Session } from './connection';

/** Any number, as long as every server uses the same. */
const WRITE_LOCK = 20_270_001;
const MOST_PER_COMMIT = 32;

/** Takes the lock that every write takes. A server that freezes with it loses it, before the app stops waiting for another. */
export function beginAlone({ isLong = false } = {}): string[] {
  return [
    'begin isolation level read committed',
    `set local idle_in_transaction_session_timeout = '${isLong ? 60 : 4}s'`,
    `set local lock_timeout = '${isLong ? 0 : 30}s'`,
    `select pg_advisory_xact_lock(${WRITE_LOCK})`,
  ];
}

const NO_HUB =
  'DATABASE_URL: that database has no hub. If it had one, check the address, or bring a backup back with "restore". ' +
  'To move a hub there, use "copy". To start a new hub, run "staff add" first.';

/** Text sorts by its bytes, as in SQLite, whatever the database's own collation. */
function inPostgresTypes(sql: string): string {
  return sql
    .replaceAll('" integer', '" bigint')
    .replaceAll('" blob', '" bytea')
    .replaceAll('" text', '" text collate "C"');
}

export async function hasHub({ execute }: Session): Promise<boolean> {
  const [list] = await execute<{ name: string | null }>(
    `select to_regclass('"migrations"') as "name"`,
  );
  return Boolean(list?.name);
}

/** Inside `beginAlone`, so that servers may start together. */
export async function migrate({ execute, run }: Session): Promise<void> {
  const [setting] = await execute<{ server_encoding: string }>('show server_encoding');
  if (setting?.server_encoding !== 'UTF8')
    throw new SetupError(
      `DATABASE_URL: the database's encoding is ${setting?.server_encoding}. Make one with UTF8.`,
    );
  await execute(CREATE_LIST);
  const applied = await execute<Applied>('select * from "migrations"');
  for (const { name, release, steps } of missingMigrations(
    applied,
    'The database in DATABASE_URL',
  )) {
    await execute(...steps.filter((step) => typeof step === 'string').map(inPostgresTypes));
    await run('insert into "migrations" values (?, ?)', [name, release]);
  }
}

/** Rewrites each table, since a plain vacuum leaves the bytes of deleted rows. It waits for no backup. */
function scrub(pool: Pool): Promise<void> {
  return inSession(pool, async ({ execute }) => {
    const tables = await execute<{ name: string }>(
      `select quote_ident("tablename") as "name" from pg_tables where "schemaname" = current_schema() and "tableowner" = current_user`,
    );
    await execute("set lock_timeout = '1s'");
    for (const { name } of tables) await execute(`vacuum (full, analyze) ${name}`);
    await execute('reset lock_timeout');
  });
}

export async function openPostgres(
  url: string,
  { create, report }: OpenOptions,
): Promise<Database> {
  const pool = connectPool(url);
  await inSession(pool, async (session) => {
    await session.execute(...beginAlone());
    if (!(await hasHub(session))) {
      if (!create) throw new SetupError(NO_HUB);
      report?.('Made a new, empty hub in DATABASE_URL.');
    }
    await migrate(session);
    await session.execute('commit');
  }).catch(async (error: unknown) => {
    await pool.end();
    throw error;
  });

  const { write, between } = commitQueue({
    mostPerCommit: MOST_PER_COMMIT,
    transact: (work) =>
      inSession(pool, async ({ run, execute }) => {
        await execute(...beginAlone());
        await work({ trx: queriesThrough(run), execute });
        await execute('commit');
      }),
  });
  const run = runnerOn(pool);
  return {
    read: queriesThrough(run),
    write,
    checkRoom: async () => void (await run('select 1', [])),
    scrub: () => scrub(pool),
    close: () => between(() => pool.end()),
  };
}
