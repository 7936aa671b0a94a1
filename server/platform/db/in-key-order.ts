import { setImmediate } from 'node:timers/promises';

import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import type { Reader } from './database';
import type { Tables } from './tables';

/**
 * Reads a long result in steps, and lets other requests in between them. `after` has the columns
 * of a unique, indexed key, each with the value to start after. The query must select them.
 */
export async function* inKeyOrder<Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  after: Record<string, string>,
  size: number,
): AsyncGenerator<Row[]> {
  const columns = Object.keys(after);
  const key = sql.join(columns.map((column) => sql.ref(column)));
  const ordered = query.orderBy(sql`${key}`).limit(size);
  for (let values: unknown[] = Object.values(after); ; await setImmediate()) {
    const rows = await ordered.where(sql`(${key})`, '>', sql`(${sql.join(values)})`).execute();
    yield rows;
    if (rows.length < size) return;
    const last = rows.at(-1) as Record<string, unknown>;
    values = columns.map((column) => last[column.replace(/.*\./, '')]);
  }
}

/**
 * Divides a table into stretches of about `size` rows of an index of text columns, and gives the
 * condition for each. It is for queries that read many rows and give few, and lets other requests in between.
 */
export async function* stretchesOf(
  db: Reader,
  table: keyof Tables,
  columns: string[],
  size: number,
): AsyncGenerator<Expression<SqlBool>> {
  const key = sql.join(columns.map((column) => sql.ref(column)));
  const inOrder = db
    .selectFrom(table)
    .select(columns as never[])
    .orderBy(sql`${key}`);
  for (let from: unknown[] = columns.map(() => ''); ; await setImmediate()) {
    const isRest = sql<SqlBool>`(${key}) >= (${sql.join(from)})`;
    const next = await inOrder.where(isRest).limit(1).offset(size).executeTakeFirst();
    if (!next) return yield isRest;
    from = Object.values(next);
    yield sql`${isRest} and (${key}) < (${sql.join(from)})`;
  }
}
