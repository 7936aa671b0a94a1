import { DatabaseError, Pool, type PoolClient, types } from 'pg';

import { sha256 } from '../../secrets';
import type { Run } from '../dialect';
import { Unavailable } from '../unavailable';

const CONNECTIONS = 10;
const CONNECT_MS = 5000;
/** Then it is closed, which leaves room for a backup where connections are few. */
const IDLE_MS = 30_000;

const NUMBERS: number[] = [types.builtins.INT8, types.builtins.NUMERIC];

/** With `answerWithinMs`, a connection that has gone silent fails its query, and is replaced. */
export function connectPool(url: string, answerWithinMs?: number): Pool {
  const pool = new Pool({
    connectionString: url,
    max: CONNECTIONS,
    connectionTimeoutMillis: CONNECT_MS,
    idleTimeoutMillis: IDLE_MS,
    query_timeout: answerWithinMs,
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

/** By SQLSTATE: the connection, the sign-in, a missing schema or right, a lack of room, a shutdown, a timeout, or a standby. */
const NOT_OURS = /^(08|28|3D|3F|42501|53|57|58|25P03|25006)/;

const POOLED_WRONGLY =
  'The pooler in DATABASE_URL loses prepared statements. Use session mode, or the database’s own address.';
const CAUSES: Record<string, string> = {
  '55P03': 'Another program, such as a backup, is holding the database.',
  '42P05': POOLED_WRONGLY,
  '26000': POOLED_WRONGLY,
};

/** Without PostgreSQL's `detail`, which holds the row. */
export function explain(error: unknown): Error {
  const { message, code = '' } = error as DatabaseError;
  if (CAUSES[code]) return new Unavailable(CAUSES[code]);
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
    // By its text, so that behind a pooler no server can run another's statement by mistake.
    statements.set(sql, (statement = { name: sha256(text), text }));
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
  /** On another connection, while this one waits. */
  executeAside(statement: string): Promise<unknown>;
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
      executeAside: (statement) => pool.query(statement).catch(fail),
    });
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}

/** For long work, on a connection that nothing else uses and that no time limit of the role's cuts short. */
export function connected<Result>(
  url: string,
  work: (session: Session) => Promise<Result>,
): Promise<Result> {
  const pool = connectPool(url);
  return inSession(pool, async (session) => {
    await session.execute('set statement_timeout = 0');
    return work(session);
  }).finally(() => pool.end());
}
