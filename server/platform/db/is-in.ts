import { type Expression, sql, type SqlBool } from 'kysely';

/** One SQL text and one value for a list of any length, an empty one too. */
export function isIn(column: string | Expression<unknown>, values: string[]): Expression<SqlBool> {
  const tested = typeof column === 'string' ? sql.ref(column) : column;
  return sql`${tested} in (select "value" from json_each(${JSON.stringify(values)}))`;
}
