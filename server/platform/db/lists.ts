import { type AliasedRawBuilder, type Expression, sql, type SqlBool } from 'kysely';

import type { Trx } from './database';
import type { Tables } from './tables';

// A list goes to the database as one JSON value, so that one SQL text serves for any length.

/** PostgreSQL refuses JSON with a NUL or half a surrogate pair, which no stored text has. */
function toJson(list: unknown[]): string {
  const json = JSON.stringify(list);
  if (!/\\u[0d]/.test(json)) return json;
  return JSON.stringify(list, (_, value: unknown) =>
    typeof value === 'string' ? value.replace(/[\0\ud800-\udfff]/gu, '\ufffd') : value,
  );
}

function operand(column: string | Expression<unknown>): Expression<unknown> {
  return typeof column === 'string' ? sql.ref(column) : column;
}

export function isInJson(
  column: string | Expression<unknown>,
  json: string | Expression<string>,
): Expression<SqlBool> {
  return sql`${operand(column)} in (select "value" from json_each(${json}))`;
}

export function isIn(column: string | Expression<unknown>, values: string[]): Expression<SqlBool> {
  return isInJson(column, toJson(values));
}

/** Text columns of `rows`, as a table to select from. Thousands are then written by one statement. */
export function asTable<Row, Column extends keyof Row & string>(
  rows: Row[],
  columns: readonly Column[],
): AliasedRawBuilder<Pick<Row, Column>, 'given'> {
  const cells = columns.map(
    (column, index) => sql`"value" ->> ${sql.lit(index)} as ${sql.id(column)}`,
  );
  const json = toJson(rows.map((row) => columns.map((column) => row[column])));
  return sql<Pick<Row, Column>>`(select ${sql.join(cells)} from jsonb_each(${json}))`.as('given');
}

interface Upsert<Column> {
  key: Column;
  /** Written only to a new row. */
  once: readonly Column[];
  columns: readonly Column[];
}

/** Adds the rows that are not there, by `key`, and sets `columns` in the others. All must be text. */
export async function upsert<Row>(
  trx: Trx,
  table: keyof Tables,
  rows: Row[],
  { key, once, columns }: Upsert<keyof Row & string>,
): Promise<void> {
  if (rows.length === 0) return;
  const all = [key, ...once, ...columns];
  const changes = columns.map((column) => sql`${sql.id(column)} = "excluded".${sql.id(column)}`);
  await sql`insert into ${sql.table(table)} (${sql.join(all.map((column) => sql.id(column)))})
    select * from ${asTable(rows, all)} where true
    on conflict (${sql.id(key)}) do update set ${sql.join(changes)}`.execute(trx);
}

/** With `part` taken as it is, and not as a pattern. */
export function contains(column: string | Expression<unknown>, part: string): Expression<SqlBool> {
  return sql`${operand(column)} like ${`%${part.replace(/[\\%_]/g, '\\$&')}%`} escape '\\'`;
}

/** From a column that holds codes with commas between. */
export function codesIn<Code extends string>(
  column: string | null | undefined,
): Code[] | undefined {
  return column ? (column.split(',') as Code[]) : undefined;
}
