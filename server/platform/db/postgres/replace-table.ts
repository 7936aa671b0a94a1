import { PATIENCE } from '../write-check';
import type { Session } from './connection';
import { beginAlone } from './write-lock';

/** Short, since requests queue behind the wait, but past the second after which autovacuum gives way. */
export const TABLE_WAIT_MS = 1500;

/** What `create table ... (like ...)` leaves out or would rename: keys, indexes, the owner and grants. */
function trimmingsOf(table: string): string {
  const oid = `cast('${table}' as regclass)`;
  return `select format('alter table ${table} add constraint %I %s', conname, pg_get_constraintdef(oid)) as "sql"
      from pg_constraint where conrelid = ${oid} and contype <> 'n'
    union all select pg_get_indexdef(indexrelid) from pg_index where indrelid = ${oid}
      and not exists (select from pg_constraint where conrelid = indrelid and conindid = indexrelid)
    union all select format('alter table ${table} owner to %s', cast(relowner as regrole))
      from pg_class where oid = ${oid}
    union all select format('grant %s on ${table} to %s', privilege_type,
        case grantee when 0 then 'public' else cast(cast(grantee as regrole) as text) end)
      from pg_class, aclexplode(relacl) where oid = ${oid} and grantee <> relowner`;
}

/**
 * Gives a table new files, as VACUUM FULL does, but locks it only for a moment however large its
 * values are. It must have an "id", and no other table may refer to it. `beforeSwap` must outwait
 * the transactions that began before the copy, to which that would look empty.
 */
export async function replaceTable(
  session: Session,
  table: string,
  beforeSwap: () => Promise<void>,
): Promise<void> {
  const { execute } = session;
  // A row's xmin changes whenever the row does.
  const versions = `select "id", cast(xmin as text) as "version" from "${table}"`;
  const copy = `"${table}Copy"`;
  await execute(`drop table if exists ${copy}, pg_temp."copied"`);
  try {
    await execute(
      `create temporary table "copied" as ${versions}`,
      `create table ${copy} (like "${table}" including defaults including storage)`,
      `insert into ${copy} select * from "${table}"`,
    );
    await beforeSwap();

    await beginAlone(session, { waitMs: PATIENCE.lockMs });
    await execute(`set local lock_timeout = ${TABLE_WAIT_MS}`, `lock table "${table}"`);
    const trimmings = await execute<{ sql: string }>(trimmingsOf(`"${table}"`));
    const hasChanged = `not exists (select from "unchanged" where "unchanged"."id" = "row"."id")`;
    await execute(
      `create temporary table "unchanged" on commit drop as ${versions} intersect table "copied"`,
      `delete from ${copy} as "row" where ${hasChanged}`,
      `insert into ${copy} select * from "${table}" as "row" where ${hasChanged}`,
      `drop table "${table}"`,
      `alter table ${copy} rename to "${table}"`,
      ...trimmings.map(({ sql }) => sql),
      'commit',
    );
  } catch (error) {
    // If the link is lost, the next try drops it.
    await execute('rollback', `drop table if exists ${copy}`).catch(() => undefined);
    throw error;
  }
  await execute(`analyze "${table}"`);
}
