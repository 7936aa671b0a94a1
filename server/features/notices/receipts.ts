import { randomUUID } from 'node:crypto';

import { addMs, DAY_MS, type Instant, MINUTE_MS } from '@contract/dates';

import type { Trx } from '../../platform/db/database';
import type { Tables } from '../../platform/db/tables';
import { addJob, type JobKind } from '../../platform/jobs/jobs';
import { failureAmong } from '../../platform/push/carrier';
import { dropDevice } from './devices';
import { noteRefusal } from './refusals';

/** Expo may take this long to hear from Apple or Google. */
const READY_AFTER_MS = 30 * MINUTE_MS;

export type Receipt = Omit<Tables['pushReceipts'], 'jobId'>;

export const receiptsJob: JobKind = {
  name: 'expoReceipts',
  async run(ctx, { id: jobId }, signal) {
    const receipts = await ctx.db.read
      .selectFrom('pushReceipts')
      .selectAll()
      .where('jobId', '=', jobId)
      .execute();
    const outcomes =
      (await ctx.carriers.expo.receipts?.(
        receipts.map(({ id }) => id),
        signal,
      )) ?? [];
    await ctx.db.write(async (trx) => {
      for (const [index, { sessionId, hash }] of receipts.entries()) {
        if (outcomes[index]?.status === 'dead') await dropDevice(trx, { sessionId, hash });
      }
      await noteRefusal(trx, outcomes, ctx.now());
    });
    // A missing key shows only here. Failing puts it on the staff's overview.
    const failure = failureAmong(outcomes);
    if (failure) throw new Error(failure);
  },
  // Expo keeps a receipt for a day.
  givesUp: ({ createdAt }, _error, now) => now >= addMs(createdAt, DAY_MS),
};

export async function awaitReceipts(trx: Trx, receipts: Receipt[], now: Instant): Promise<void> {
  if (receipts.length === 0) return;
  const jobId = randomUUID();
  await addJob(trx, receiptsJob, now, { id: jobId, runAt: addMs(now, READY_AFTER_MS) });
  await trx
    .insertInto('pushReceipts')
    .values(receipts.map((receipt) => ({ ...receipt, jobId })))
    .execute();
}
