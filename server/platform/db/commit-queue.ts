import pLimit from 'p-limit';

import type { Database, Trx } from './database';
import { Unavailable } from './unavailable';

export interface Transaction {
  trx: Trx;
  execute(...statements: string[]): unknown;
}

export interface Engine {
  /** Holds the lock that all writers take, runs `work`, and commits. If anything fails it rolls back. */
  transact(work: (transaction: Transaction) => Promise<void>): Promise<void>;
  /** So that one server does not keep the lock from the others. */
  mostPerCommit: number;
  /** For a write that may change tens of thousands of rows. */
  transactLarge: Engine['transact'];
}

interface Write {
  /** Does the work, and returns what to call once it is committed. */
  run(trx: Trx): Promise<() => void>;
  reject(error: unknown): void;
}

export interface CommitQueue extends Pick<Database, 'write'> {
  /** Runs `work` between two commits. */
  between<Result>(work: () => Promise<Result>): Promise<Result>;
}

/** Writes that arrive together share one flush to disk. A savepoint keeps each one separate. */
export function commitQueue(engine: Engine): CommitQueue {
  const oneAtATime = pLimit(1);
  const waiting: Write[] = [];

  async function commit(batch: Write[]): Promise<void> {
    const answers: (() => void)[] = [];
    await engine.transact(async ({ trx, execute }) => {
      for (const write of batch) {
        await (answers.length === 0
          ? execute('savepoint one')
          : execute('release one', 'savepoint one'));
        try {
          answers.push(await write.run(trx));
        } catch (error) {
          // The database has given up the whole batch.
          if (error instanceof Unavailable) throw error;
          await execute('rollback to one');
          answers.push(() => write.reject(error));
        }
      }
    });
    for (const answer of answers) answer();
  }

  let isScheduled = false;

  function schedule(): void {
    if (isScheduled || waiting.length === 0) return;
    isScheduled = true;
    void oneAtATime(async () => {
      await new Promise(setImmediate);
      const batch = waiting.splice(0, engine.mostPerCommit);
      isScheduled = false;
      schedule();
      await commit(batch).catch((error: unknown) => batch.forEach(({ reject }) => reject(error)));
    });
  }

  /** In a commit of its own, since under a savepoint SQLite copies each page again for each statement. */
  async function writeLarge<Result>(work: (trx: Trx) => Promise<Result>): Promise<Result> {
    let result!: Result;
    await oneAtATime(() =>
      engine.transactLarge(async ({ trx }) => void (result = await work(trx))),
    );
    return result;
  }

  function writeSmall<Result>(work: (trx: Trx) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const run: Write['run'] = async (trx) => {
        const result = await work(trx);
        return () => resolve(result);
      };
      waiting.push({ run, reject });
      schedule();
    });
  }

  return {
    between: oneAtATime,
    write: (work, options) => (options?.isLarge ? writeLarge(work) : writeSmall(work)),
  };
}
