import { SetupError } from '../../errors';
import { type Applied, CREATE_LIST, MIGRATIONS, missingMigrations } from '../migrations/index';
import { type Step, valuesFor } from '../migrations/step';
import type { Session } from './connection';

/** Text sorts by its bytes, as in SQLite, whatever the database's own collation. */
function inPostgresTypes(sql: string): string {
  return sql
    .replaceAll('" integer', '" bigint')
    .replaceAll('" blob', '" bytea')
    .replaceAll('" text', '" text collate "C"');
}

/** The schema that has the hub, which need not be the first on the search path. */
export async function findHub({ execute }: Session): Promise<string | undefined> {
  const [list] = await execute<{ schema: string; isOurs: boolean }>(
    `select cast(cast(relnamespace as regnamespace) as text) as "schema",
      exists (select from pg_attribute where attrelid = pg_class.oid and attname = 'release') as "isOurs"
    from pg_class where oid = to_regclass('"migrations"')`,
  );
  if (list && !list.isOurs)
    throw new SetupError(
      'That PostgreSQL database has the tables of another program. Give the hub one of its own.',
    );
  return list?.schema;
}

async function applyStep({ execute, run }: Session, step: Step, dataDir: string): Promise<void> {
  if (typeof step === 'string') return void (await execute(inPostgresTypes(step)));
  const rows = await execute<never>(step.read);
  for (const values of valuesFor(step, rows, dataDir)) await run(step.write, values);
}

/** Inside `beginAlone`, so that servers may start together. */
export async function migrate(
  session: Session,
  dataDir: string,
  migrations = MIGRATIONS,
): Promise<void> {
  const { execute, run } = session;
  const [setting] = await execute<{ server_encoding: string }>('show server_encoding');
  if (setting?.server_encoding !== 'UTF8')
    throw new SetupError(
      `DATABASE_URL: the database's encoding is ${setting?.server_encoding}. Make one with UTF8.`,
    );
  const schema = await findHub(session);
  await execute(schema ? `set local search_path = ${schema}` : CREATE_LIST);
  const applied = await execute<Applied>('select * from "migrations"');
  for (const { name, release, steps } of missingMigrations(
    applied,
    'The database in DATABASE_URL',
    migrations,
  )) {
    for (const step of steps) await applyStep(session, step, dataDir);
    await run('insert into "migrations" values (?, ?)', [name, release]);
  }
}
