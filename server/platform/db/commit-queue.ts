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
  /** Statements to run before a large write. */
  beforeLarge?: string[];
  /** Wraps a transaction that has a large write in it. */
  aroundLarge?(transact: () => Promise<void>): Promise<void>;
}

interface Write {
  /** Does the work, and returns what to call once it is committed. */
  run(trx: Trx): Promise<() => void>;
  reject(error: unknown): void;
  isLarge?: boolean;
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
    const transact = (): Promise<void> =>
      engine.transact(async ({ trx, execute }) => {
        for (const write of batch) {
          await (answers.length === 0
            ? execute('savepoint one')
            : execute('release one', 'savepoint one'));
          if (write.isLarge && engine.beforeLarge) await execute(...engine.beforeLarge);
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
    const isLarge = batch.some((write) => write.isLarge);
    await (isLarge && engine.aroundLarge ? engine.aroundLarge(transact) : transact());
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

  return {
    between: oneAtATime,
    write: (work, { isLarge } = {}) =>
      new Promise((resolve, reject) => {
        const run: Write['run'] = async (trx) => {
          const result = await work(trx);
          return () => resolve(result);
        };
        waiting.push({ run, reject, isLarge });
        schedule();
      }),
  };
}
