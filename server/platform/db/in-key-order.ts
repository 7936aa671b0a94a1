import { setImmediate } from 'node:timers/promises';

import { type SelectQueryBuilder, sql } from 'kysely';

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
