import { type Compilable, type CompiledQuery, type RawBuilder, sql } from 'kysely';

import type { Reader, Trx } from './database';

class Slot<Values> {
  constructor(readonly name: keyof Values) {}
}

interface Slots<Values> {
  <Name extends keyof Values>(name: Name): RawBuilder<Values[Name]>;
  /** For columns that are named as their values are. */
  all<Name extends keyof Values>(...names: Name[]): { [Each in Name]: RawBuilder<Values[Each]> };
}

function slotsFor<Values>(): Slots<Values> {
  const slot = (name: keyof Values): RawBuilder<unknown> => sql`${new Slot<Values>(name)}`;
  const all = (...names: (keyof Values)[]): object =>
    Object.fromEntries(names.map((name) => [name, slot(name)]));
  return Object.assign(slot, { all }) as Slots<Values>;
}

type Build<Db, Values, Row> = (db: Db, slot: Slots<Values>) => Compilable<Row>;

export type Query<Values, Row, Db = Reader> = (db: Db, values: Values) => Promise<Row[]>;

/** For hot paths: builds a statement's SQL once, which otherwise costs more than running it. */
export function compiledWrite<Values, Row = unknown>(
  build: Build<Trx, Values, Row>,
): Query<Values, Row, Trx> {
  let query: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    query ??= build(db, slotsFor()).compile();
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Slot ? values[parameter.name as keyof Values] : parameter,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** The same for a select. `build` gets only a `Reader`, so any `Reader` may run the result. */
export function compiled<Values, Row = unknown>(
  build: Build<Reader, Values, Row>,
): Query<Values, Row> {
  return compiledWrite(build) as Query<Values, Row>;
}
