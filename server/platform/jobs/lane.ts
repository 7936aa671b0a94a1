import { randomUUID } from 'node:crypto';

import { addMs, type Instant } from '@contract/dates';

import type { Context } from '../context';
import { compiled } from '../db/compiled';
import type { Reader } from '../db/database';
import { isInJson } from '../db/lists';
import type { JobRow } from '../db/tables';
import { type JobKind, type Lane, NEVER, nextJob } from './jobs';

/** How long a crash can keep a job from being tried again. A live runner keeps renewing it. */
const LEASE_MS = 9_000;

interface Due {
  kind: JobKind;
  job: JobRow;
}

const dueOfKinds = compiled<{ kinds: string; now: Instant }>((db, slot) =>
  db
    .selectFrom('jobs')
    .select('id')
    .where(isInJson('kind', slot('kinds')))
    .where('runAt', '<=', slot('now'))
    .limit(1),
);

/** Nothing while another server has one of the lane's jobs in hand. */
async function mostPressing(db: Reader, lane: Lane, now: Instant): Promise<Due | undefined> {
  const kinds = lane.kinds.map(({ name }) => name);
  // Nearly every poll ends here, with one query and not one for each kind.
  if ((await dueOfKinds(db, { kinds: JSON.stringify(kinds), now })).length === 0) return undefined;
  const inHand = db
    .selectFrom('jobs')
    .select('id')
    .where('kind', 'in', kinds)
    .where('runAt', '>', now)
    .where('lease', 'is not', null);
  if (await inHand.limit(1).executeTakeFirst()) return undefined;
  for (const kind of lane.kinds) {
    const job = await nextJob(db, kind);
    if (job && job.runAt <= now) return { kind, job };
  }
  return undefined;
}

/** Ends the pauses of the kinds ahead of `kind`, so that they go first once a service is back. */
async function hurryKindsBefore(ctx: Context, lane: Lane, kind: JobKind): Promise<void> {
  for (const { name } of lane.kinds.slice(0, lane.kinds.indexOf(kind))) {
    await ctx.db.write((trx) =>
      trx
        .updateTable('jobs')
        .set({ runAt: ctx.now() })
        .where('kind', '=', name)
        .where('failures', '>', 0)
        .where('runAt', '<', NEVER)
        .where('lease', 'is', null)
        .execute(),
    );
  }
}

function claim(ctx: Context, lane: Lane): Promise<Due | undefined> {
  return ctx.db.write(async (trx) => {
    const due = await mostPressing(trx, lane, ctx.now());
    if (!due) return undefined;
    const lease = { lease: randomUUID(), runAt: addMs(ctx.now(), LEASE_MS) };
    await trx.updateTable('jobs').set(lease).where('id', '=', due.job.id).execute();
    return { kind: due.kind, job: { ...due.job, ...lease } };
  });
}

/** False if it failed and is still stored. */
async function attempt(
  ctx: Context,
  lane: Lane,
  { kind, job }: Due,
  signal: AbortSignal,
): Promise<boolean> {
  const change = (changes: Partial<JobRow>): Promise<unknown> =>
    ctx.db.write((trx) =>
      trx
        .updateTable('jobs')
        .set(changes)
        .where('id', '=', job.id)
        .where('lease', '=', job.lease)
        .execute(),
    );
  // A renewal that fails can only make the job run twice, which every job must bear.
  const renewal = setInterval(
    () => change({ runAt: addMs(ctx.now(), LEASE_MS) }).catch(() => undefined),
    LEASE_MS / 3,
  );
  try {
    await kind.run(ctx, job, signal);
  } catch (cause) {
    const error = cause as Error;
    const isLast = kind.givesUp?.(job, error, ctx.now());
    ctx.log.error(
      `The job ${kind.name} failed, and ${isLast ? 'is given up' : 'will be tried again'}. ${error.message}`,
    );
    if (!isLast || kind.keepsFailure) {
      const pause = Math.min(lane.firstPauseMs * 2 ** job.failures, lane.longestPauseMs);
      const runAt = isLast ? NEVER : addMs(ctx.now(), pause);
      await change({ runAt, lease: null, failures: job.failures + 1, lastError: error.message });
      return false;
    }
  } finally {
    clearInterval(renewal);
  }
  await ctx.db.write((trx) => trx.deleteFrom('jobs').where('id', '=', job.id).execute());
  return true;
}

export interface Stopping {
  /** Start no other job. */
  soon: AbortSignal;
  /** Drop the one in hand. */
  now: AbortSignal;
}

/** Works until nothing in the lane is due. With nothing due, it only reads. */
export async function drain(ctx: Context, lane: Lane, stopping: Stopping): Promise<void> {
  const first = await mostPressing(ctx.db.read, lane, ctx.now());
  if (!first) return;
  await hurryKindsBefore(ctx, lane, first.kind);
  const working = new Set<JobKind>();
  while (!stopping.soon.aborted) {
    const due = await claim(ctx, lane);
    if (!due) return;
    if (!(await attempt(ctx, lane, due, stopping.now))) working.delete(due.kind);
    else if (working.has(due.kind)) continue;
    else working.add(due.kind);
    // The service may come back at any moment, or has just done so.
    await hurryKindsBefore(ctx, lane, due.kind);
  }
}
