import { SetupError } from '../../errors';
import { commitQueue } from '../commit-queue';
import type { Database, OpenOptions } from '../database';
import { queriesThrough } from '../dialect';
import { Unavailable } from '../unavailable';
import { connected, connectPool, inSession, runnerOn } from './connection';
import { beginAlone, findHub, migrate } from './schema';
import { scrub } from './scrub';

const MOST_PER_COMMIT = 32;
/** Longer than a write waits for the lock. */
const ANSWER_WITHIN_MS = 12_000;

const NO_HUB =
  'DATABASE_URL: that database has no hub. If it had one, check the address, or bring a backup back with "restore". ' +
  'To move a hub there, use "copy". To start a new hub, run "staff add" first.';

export async function openPostgres(
  url: string,
  dataDir: string,
  { create, report }: OpenOptions,
): Promise<Database> {
  await connected(url, async (session) => {
    // Another server may be migrating.
    await session.execute(...beginAlone({ waitSeconds: 600 }));
    const isNew = !(await findHub(session));
    if (isNew && !create) throw new SetupError(NO_HUB);
    await migrate(session, dataDir);
    await session.execute('commit');
    if (isNew) report?.('Made a new, empty hub in DATABASE_URL.');
  });

  const pool = connectPool(url, ANSWER_WITHIN_MS);
  const { write, between } = commitQueue({
    mostPerCommit: MOST_PER_COMMIT,
    transact: (work) =>
      inSession(pool, async ({ run, execute }) => {
        await execute(...beginAlone());
        await work({ trx: queriesThrough(run), execute });
        await execute('commit');
      }),
  });
  const run = runnerOn(pool);
  return {
    read: queriesThrough(run),
    write,
    async checkRoom() {
      // As a host makes it when its disk is full, and as a standby is.
      const { rows } = await run(
        "select where current_setting('transaction_read_only') = 'on'",
        [],
      );
      if (rows.length > 0) throw new Unavailable('The database in DATABASE_URL is read-only.');
    },
    scrub: () => connected(url, scrub),
    close: () => between(() => pool.end()),
  };
}
