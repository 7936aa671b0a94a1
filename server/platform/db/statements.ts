import type Sqlite from 'better-sqlite3';
import type { SqliteStatement } from 'kysely';

// The driver takes twice as long to make row objects as to make arrays that we then name.
function withFastRows(statement: Sqlite.Statement): SqliteStatement {
  const names = statement.columns().map(({ name }) => name);
  statement.raw();
  const toRow = (values: unknown): Record<string, unknown> => {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = (values as unknown[])[index]));
    return row;
  };
  const all: SqliteStatement['all'] = (parameters) => statement.all(parameters).map(toRow);
  return {
    reader: true,
    all,
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => all(parameters).values(),
  };
}

/** Prepares each SQL text once. Values are always bound, so there are only so many texts. */
export function statementCache(sqlite: Sqlite.Database): (sql: string) => SqliteStatement {
  const statements = new Map<string, SqliteStatement>();
  return (sql) => {
    let statement = statements.get(sql);
    if (!statement) {
      const prepared = sqlite.prepare(sql);
      statements.set(sql, (statement = prepared.reader ? withFastRows(prepared) : prepared));
    }
    return statement;
  };
}
