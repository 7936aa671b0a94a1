import { addMs, DAY_MS } from '@contract/dates';

import type { Sweep } from '../../platform/jobs/jobs';

const KEPT_MS = 365 * DAY_MS;
const NOTICES_PER_WRITE = 200;

/** Ids count up, so the oldest come first and no index by time is needed. */
export const deleteOldNotices: Sweep = async (ctx) => {
  const [{ read }, before] = [ctx.db, addMs(ctx.now(), -KEPT_MS)];
  const first = read
    .selectFrom('notices')
    .select(['id', 'createdAt'])
    .orderBy('id')
    .limit(NOTICES_PER_WRITE);
  const old = read.selectFrom(first.as('first')).select('id').where('createdAt', '<', before);
  while (await old.executeTakeFirst()) {
    await ctx.db.write(async (trx) => {
      const gone = await trx
        .deleteFrom('notices')
        .where('id', 'in', old)
        .returning('eventId')
        .execute();
      await trx
        .deleteFrom('events')
        .where('id', 'in', [0, ...new Set(gone.map(({ eventId }) => eventId))])
        .where((eb) =>
          eb.not(
            eb.exists(
              eb.selectFrom('notices').select('eventId').whereRef('eventId', '=', 'events.id'),
            ),
          ),
        )
        .execute();
    });
  }
};
