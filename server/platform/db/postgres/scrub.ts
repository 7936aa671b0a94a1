import { setTimeout } from 'node:timers/promises';

import { escapeIdentifier } from 'pg';

import { Unavailable } from '../unavailable';
import type { Session } from './connection';
import { replaceTable, TABLE_WAIT_MS } from './replace-table';
import { findHub } from './schema';

/** A standby says what it still reads every 10 seconds. */
const READER_WAIT_MS = 12_000;
const LOOK_EVERY_MS = 100;

/** Too large to lock while they are rewritten: a write that waited for one would hold up all others. */
const BULKY_TABLES = ['attachments'];

/**
 * A rewrite keeps each deleted row that an open transaction might still read, and says nothing.
 * It does note the oldest such transaction, so a small table is rewritten until that is a new one.
 */
async function outwaitReaders({ execute }: Session): Promise<void> {
  const [now] = await execute<{ id: string }>('select cast(pg_current_xact_id() as xid) as "id"');
  const isPast = `select from pg_class where oid = to_regclass('"migrations"') and age(relfrozenxid) < age(xid '${now?.id}')`;
  for (
    const end = performance.now() + READER_WAIT_MS;
    performance.now() < end;
    await setTimeout(LOOK_EVERY_MS)
  ) {
    await execute('vacuum full "migrations"');
    if ((await execute(isPast)).length > 0) return;
  }
  throw new Unavailable('Another program, such as a backup, is reading the database.');
}

async function listOwnTables({ execute }: Session): Promise<string[]> {
  const rows = await execute<{ name: string }>(
    `select tablename as "name" from pg_tables
    where schemaname = current_schema and pg_has_role(tableowner, 'usage')`,
  );
  return rows.map(({ name }) => name);
}

/** Rewrites each table, since a plain vacuum leaves the bytes of deleted rows. It gives way to a backup. */
export async function scrub(session: Session): Promise<void> {
  const { execute } = session;
  await execute(
    `set search_path = ${await findHub(session)}`,
    `set lock_timeout = ${TABLE_WAIT_MS}`,
  );
  if (!(await listOwnTables(session)).includes('migrations'))
    throw new Unavailable('The user in DATABASE_URL does not own the hub’s tables.');
  await outwaitReaders(session);
  for (const name of BULKY_TABLES) await replaceTable(session, name, () => outwaitReaders(session));
  for (const name of (await listOwnTables(session)).filter((each) => !BULKY_TABLES.includes(each)))
    await execute(`vacuum (full, analyze) ${escapeIdentifier(name)}`);
  // The planner's earlier samples hold names too.
  await outwaitReaders(session);
  await execute('vacuum full pg_catalog.pg_statistic');
}
