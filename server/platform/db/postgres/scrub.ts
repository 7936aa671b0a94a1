import { setTimeout } from 'node:timers/promises';

import { Unavailable } from '../unavailable';
import type { Session } from './connection';
import { findHub } from './schema';

/** A standby says what it still reads every 10 seconds. */
const READER_WAIT_MS = 12_000;
const LOOK_EVERY_MS = 100;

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

/** Rewrites each table, since a plain vacuum leaves the bytes of deleted rows. It gives way to a backup. */
export async function scrub(session: Session): Promise<void> {
  const { execute, run } = session;
  const { rows } = await run(
    `select cast(cast(oid as regclass) as text) as "name" from pg_class
    where relnamespace = to_regnamespace(?) and relkind = 'r' and pg_has_role(relowner, 'usage')`,
    [await findHub(session)],
  );
  const tables = (rows as { name: string }[]).map(({ name }) => name);
  if (!tables.includes('migrations'))
    throw new Unavailable('The user in DATABASE_URL does not own the hub’s tables.');
  await execute("set lock_timeout = '1s'");
  await outwaitReaders(session);
  for (const name of tables) await execute(`vacuum (full, analyze) ${name}`);
  // The planner's earlier samples hold names too.
  await outwaitReaders(session);
  await execute('vacuum full pg_catalog.pg_statistic');
}
