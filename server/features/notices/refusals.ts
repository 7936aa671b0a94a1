import { addMs, DAY_MS, type Instant } from '@contract/dates';

import type { Trx } from '../../platform/db/database';
import { addJob, type JobKind } from '../../platform/jobs/jobs';
import type { Outcome } from '../../platform/push/carrier';

/**
 * A refused push is not tried again, so no failing job would tell staff of it. This one stands as
 * failed, which puts its cause on the overview, and ends by running a day later.
 */
export const refusalJob: JobKind = { name: 'pushRefusal', run: async () => undefined };

/** Keeps only the latest cause. */
export async function noteRefusal(
  trx: Trx,
  outcomes: (Outcome | undefined)[],
  now: Instant,
): Promise<void> {
  const cause = outcomes.find((outcome) => outcome?.status === 'refused')?.cause;
  if (!cause) return;
  const key = refusalJob.name;
  await addJob(trx, refusalJob, now, { key });
  await trx
    .updateTable('jobs')
    .set({ runAt: addMs(now, DAY_MS), failures: 1, lastError: cause })
    .where('key', '=', key)
    .execute();
}
