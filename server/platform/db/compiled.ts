import { type Compilable, type CompiledQuery, type RawBuilder, sql } from 'kysely';

import type { Queries } from './database';

class Slot<Values> {
  constructor(readonly name: keyof Values) {}
}

type Slots<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

export type Query<Values, Row> = (db: Queries, values: Values) => Promise<Row[]>;

/** For hot paths: builds a query's SQL once, which otherwise costs more than running it. */
export function compiled<Values, Row = unknown>(
  build: (db: Queries, slot: Slots<Values>) => Compilable<Row>,
): Query<Values, Row> {
  let query: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    query ??= build(db, (name) => sql`${new Slot<Values>(name)}`).compile();
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Slot ? values[parameter.name as keyof Values] : parameter,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
