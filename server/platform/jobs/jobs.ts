import { randomUUID } from 'node:crypto';

import type { Instant } from '@contract/dates';

import type { Context } from '../context';
import type { Reader, Trx } from '../db/database';
import type { JobRow } from '../db/tables';

export interface JobKind {
  /** Stored in the job's row. */
  name: string;
  /** Runs outside any write, and may run again after a crash. Its error is shown to staff. */
  run(ctx: Context, job: JobRow, signal: AbortSignal): Promise<void>;
  /** Left out, the job is tried until it is done. */
  givesUp?(job: JobRow, error: Error, now: Instant): boolean;
  /** One that is given up stays, never due, so that a page can say why it failed. */
  keepsFailure?: boolean;
}

/** The `runAt` of a job that was given up and kept. */
export const NEVER: Instant = '9999-12-31T00:00:00.000Z';

/** The jobs of one service. They run one at a time, and hold up no other service's. */
export interface Lane {
  /** What staff are told while a job here fails. It must not reveal what the job is about. */
  trouble: string;
  /** The most pressing first. */
  kinds: JobKind[];
  firstPauseMs: number;
  longestPauseMs: number;
}

/** Looks for what the clock has made due. It writes only if it finds something. */
export type Sweep = ((ctx: Context) => Promise<void>) & { everyMs?: number };

type JobDetails = Partial<
  Pick<JobRow, 'id' | 'key' | 'recordId' | 'profileId' | 'details' | 'runAt'>
>;

/** Call it in the write that causes the job, so that neither is stored without the other. */
export async function addJob(
  trx: Trx,
  kind: Pick<JobKind, 'name'>,
  now: Instant,
  details: JobDetails,
): Promise<void> {
  await trx
    .insertInto('jobs')
    .values({
      id: randomUUID(),
      kind: kind.name,
      runAt: now,
      failures: 0,
      createdAt: now,
      ...details,
    })
    .onConflict((conflict) => conflict.column('key').doNothing())
    .execute();
}

export function nextJob(db: Reader, kind: Pick<JobKind, 'name'>): Promise<JobRow | undefined> {
  return db
    .selectFrom('jobs')
    .selectAll()
    .where('kind', '=', kind.name)
    .orderBy('runAt')
    .limit(1)
    .executeTakeFirst();
}

/** Why this lane's jobs are failing, if any is. */
export async function failureIn(db: Reader, lane: Lane): Promise<string | undefined> {
  const job = await db
    .selectFrom('jobs')
    .select('lastError')
    .where(
      'kind',
      'in',
      lane.kinds.map(({ name }) => name),
    )
    .where('failures', '>', 0)
    .where('runAt', '<', NEVER)
    .orderBy('runAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return job?.lastError ?? undefined;
}
