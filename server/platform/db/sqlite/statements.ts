import type Sqlite from 'better-sqlite3';
import type { QueryResult } from 'kysely';

import { blameDisk } from './disk';

type Statement = (parameters: readonly unknown[]) => QueryResult<unknown>;

// The driver takes twice as long to make row objects as to make arrays that we then name.
function reading(statement: Sqlite.Statement): Statement {
  const names = statement.columns().map(({ name }) => name);
  // Copies of one object share its shape, which makes them quick to fill and to read.
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  statement.raw();
  const toRow = (values: unknown): Record<string, unknown> => {
    const row = { ...blank };
    for (let index = 0; index < names.length; index++)
      row[names[index] as string] = (values as unknown[])[index];
    return row;
  };
  return (parameters) => ({ rows: statement.all(parameters).map(toRow) });
}

function changing(statement: Sqlite.Statement): Statement {
  return (parameters) => ({ rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) });
}

/** Prepares each SQL text once. Values are always bound, so there are only so many texts. */
export function runnerOn(
  sqlite: Sqlite.Database,
): (sql: string, parameters: readonly unknown[]) => QueryResult<unknown> {
  const statements = new Map<string, Statement>();
  return (sql, parameters) => {
    try {
      let statement = statements.get(sql);
      if (!statement) {
        const prepared = sqlite.prepare(sql);
        statements.set(sql, (statement = prepared.reader ? reading(prepared) : changing(prepared)));
      }
      return statement(parameters);
    } catch (error) {
      throw blameDisk(error);
    }
  };
}
