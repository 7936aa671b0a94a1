import type { Instant } from '@contract/dates';

import type { Trx } from '../../platform/db/database';
import type { CarrierName } from '../../platform/db/tables';
import { addJob } from '../../platform/jobs/jobs';

export const PUSH_JOBS: Record<CarrierName, { name: string }> = {
  expo: { name: 'expoPush' },
  web: { name: 'webPush' },
};

/** Queues a push to each device, for every notice after `lastId`. */
export async function queuePushes(trx: Trx, lastId: number, now: Instant): Promise<void> {
  for (const [carrier, job] of Object.entries(PUSH_JOBS)) {
    const { numInsertedOrUpdatedRows } = await trx
      .insertInto('pushes')
      .columns(['carrier', 'noticeId', 'sessionId'])
      .expression(
        trx
          .selectFrom('notices')
          // With a plain join, SQLite reads every device to tell one person.
          .crossJoin('pushDevices')
          .whereRef('pushDevices.profileId', '=', 'notices.profileId')
          .select(['carrier', 'notices.id', 'sessionId'])
          .where('notices.id', '>', lastId)
          .where('carrier', '=', carrier as CarrierName),
      )
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) continue;
    // One job sends all that wait, oldest first, so that a retry never overtakes later news.
    await trx.deleteFrom('jobs').where('kind', '=', job.name).where('lease', 'is', null).execute();
    await addJob(trx, job, now, {});
  }
}
