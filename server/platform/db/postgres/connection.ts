import { DatabaseError, Pool, type PoolClient, types } from 'pg';

import type { Run } from '../dialect';
import { Unavailable } from '../unavailable';

const CONNECTIONS = 10;
const CONNECT_MS = 5000;

const NUMBERS: number[] = [types.builtins.INT8, types.builtins.NUMERIC];

export function connectPool(url: string): Pool {
  const pool = new Pool({
    connectionString: url,
    max: CONNECTIONS,
    connectionTimeoutMillis: CONNECT_MS,
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_MS,
    types: {
      getTypeParser: (type: number) =>
        NUMBERS.includes(type) ? Number : types.getTypeParser(type),
    },
  });
  // A lost connection also fails its query, and is replaced. Unheard, it would stop the server.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

/** By SQLSTATE: the connection, the sign-in, a lack of room, a shutdown, a timeout, or a standby. */
const NOT_OURS = /^(08|28|3D|53|57|58|25P03|25006)/;
const LOCK_TIMEOUT = '55P03';

/** Without PostgreSQL's `detail`, which holds the row. */
export function explain(error: unknown): Error {
  const { message, code = '' } = error as DatabaseError;
  if (code === LOCK_TIMEOUT)
    return new Unavailable('Another program, such as a backup, is holding the database.');
  if (error instanceof DatabaseError && !NOT_OURS.test(code))
    return new Error(`${message} (${code})`);
  return new Unavailable(`The database in DATABASE_URL cannot be used (${message || code}).`);
}

const statements = new Map<string, { name: string; text: string }>();

function statementFor(sql: string): { name: string; text: string } {
  let statement = statements.get(sql);
  if (!statement) {
    let count = 0;
    const text = sql
      .replaceAll('json_each(?)', 'json_array_elements_text(cast(? as json))')
      .replaceAll('jsonb_each(?)', 'jsonb_array_elements(cast(? as jsonb))')
      .replaceAll('?', () => `$${++count}`);
    statements.set(sql, (statement = { name: `s${statements.size}`, text }));
  }
  return statement;
}

/** PostgreSQL's text cannot hold a NUL. No stored value has one, so such an id only has to match nothing. */
function withoutNul(value: unknown): unknown {
  return typeof value === 'string' && value.includes('\0')
    ? value.replaceAll('\0', '\ufffd')
    : value;
}

export function runnerOn(client: Pool | PoolClient): Run {
  return async (sql, parameters) => {
    try {
      const { rows, rowCount } = await client.query({
        ...statementFor(sql),
        values: parameters.map(withoutNul),
      });
      return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
    } catch (error) {
      throw explain(error);
    }
  };
}

export interface Session {
  run: Run;
  /** For statements with no values. Several go in one exchange. */
  execute<Row>(...statements: string[]): Promise<Row[]>;
}

/** Gives `work` a connection of its own, which is closed if it fails, and so rolled back. */
export async function inSession<Result>(
  pool: Pool,
  work: (session: Session) => Promise<Result>,
): Promise<Result> {
  const fail = (error: unknown): never => {
    throw explain(error);
  };
  const client = await pool.connect().catch(fail);
  try {
    const result = await work({
      run: runnerOn(client),
      execute: async (...all) => (await client.query(all.join(';')).catch(fail)).rows,
    });
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}
