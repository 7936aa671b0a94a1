import { type Compilable, type CompiledQuery, type RawBuilder, sql } from 'kysely';

import type { Reader, Trx } from './database';
import { runnerOf } from './dialect';

class Slot<Values> {
  constructor(readonly name: keyof Values) {}
}

export type Slots<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

type Build<Db, Values, Row> = (db: Db, slot: Slots<Values>) => Compilable<Row>;

export type Query<Values, Row, Db = Reader> = (db: Db, values: Values) => Promise<Row[]>;

/** For hot paths: builds a statement's SQL once, which otherwise costs more than running it. */
export function compiledWrite<Values, Row = unknown>(
  build: Build<Trx, Values, Row>,
): Query<Values, Row, Trx> {
  let query: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    query ??= build(db, (name) => sql`${new Slot<Values>(name)}`).compile();
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Slot ? values[parameter.name as keyof Values] : parameter,
    );
    return (await runnerOf(db)(query.sql, parameters)).rows as Row[];
  };
}

/** The same for a select. `build` gets only a `Reader`, so any `Reader` may run the result. */
export function compiled<Values, Row = unknown>(
  build: Build<Reader, Values, Row>,
): Query<Values, Row> {
  return compiledWrite(build) as Query<Values, Row>;
}

/** With a bare value as its limit, SQLite plans a statement again each time that it runs. */
export function asLimit(limit: RawBuilder<number>): RawBuilder<number> {
  return sql`cast(${limit} as bigint)`;
}
