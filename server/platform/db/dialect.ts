import {
  type CompiledQuery,
  type DatabaseConnection,
  DummyDriver,
  Kysely,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

import type { Reader, Trx } from './database';

// Every query is built once, in SQLite's words. The little that PostgreSQL words otherwise is
// changed where it is sent.

export type Run = (
  sql: string,
  parameters: readonly unknown[],
) => QueryResult<unknown> | Promise<QueryResult<unknown>>;

const runners = new WeakMap<Reader, Run>();

class RunningDriver extends DummyDriver {
  constructor(private readonly run: Run) {
    super();
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await super.acquireConnection();
    connection.executeQuery = async <Row>({ sql, parameters }: CompiledQuery) =>
      (await this.run(sql, parameters)) as QueryResult<Row>;
    return connection;
  }
}

export function queriesThrough(run: Run): Trx {
  const db: Trx = new Kysely({
    dialect: {
      createDriver: () => new RunningDriver(run),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (self) => new SqliteIntrospector(self),
    },
  });
  runners.set(db, run);
  return db;
}

/** For SQL that is already built. */
export function runnerOf(db: Reader): Run {
  return runners.get(db) as Run;
}
