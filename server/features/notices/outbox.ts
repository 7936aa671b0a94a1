import { type Expression, sql, type SqlBool } from 'kysely';

import type { Instant } from '@contract/dates';

import type { Context } from '../../platform/context';
import { increment } from '../../platform/db/counters';
import type { Trx } from '../../platform/db/database';
import type { CarrierName } from '../../platform/db/tables';
import { addJob, type JobKind, nextJob, type Sweep } from '../../platform/jobs/jobs';
import { isDaytime } from './daytime';

export const PUSH_JOBS: Record<CarrierName, { name: string }> = {
  expo: { name: 'expoPush' },
  web: { name: 'webPush' },
};

/** Each is a page of the disk in another place. */
const FILED_PER_WRITE = 200;

/** For a job that does all that waits, of which one is enough. */
export async function addSoleJob(trx: Trx, kind: { name: string }, now: Instant): Promise<void> {
  await trx.deleteFrom('jobs').where('kind', '=', kind.name).where('lease', 'is', null).execute();
  await addJob(trx, kind, now, {});
}

/** Her first notice of a batch is pushed, and speaks for the rest. */
const LEADS_ITS_BATCH = sql<boolean>`not exists (
  select 1 from "events" as "own"
  join "events" as "earlier" on "earlier"."batch" = "own"."batch" and "earlier"."id" < "own"."id"
  where "own"."id" = "notices"."eventId" and exists (
    select 1 from "notices" as "hers"
    where "hers"."eventId" = "earlier"."id" and "hers"."profileId" = "notices"."profileId"
  )
)`;

const IS_NEWS = sql`(select count("postId") from "events" where "events"."id" = "notices"."eventId")`;

async function queuePushes(trx: Trx, these: Expression<SqlBool>, now: Instant): Promise<void> {
  for (const [carrier, job] of Object.entries(PUSH_JOBS)) {
    const { numInsertedOrUpdatedRows } = await trx
      .insertInto('pushes')
      .columns(['carrier', 'noticeId', 'sessionId', 'isNews'])
      .expression(
        trx
          .selectFrom('notices')
          // With a plain join, SQLite reads every device to tell one person.
          .crossJoin('pushDevices')
          .whereRef('pushDevices.profileId', '=', 'notices.profileId')
          .select(['carrier', 'notices.id', 'sessionId', IS_NEWS.as('isNews')])
          .where(these)
          .where(LEADS_ITS_BATCH)
          .where('carrier', '=', carrier as CarrierName),
      )
      .executeTakeFirstOrThrow();
    // One job sends all that wait, oldest first, so that a retry never overtakes later news.
    if (numInsertedOrUpdatedRows) await addSoleJob(trx, job, now);
  }
}

/** Does, in small writes, the part of telling a crowd that touches each person's own rows. */
export async function fileNotices(ctx: Context): Promise<void> {
  for (;;) {
    const isDone = await ctx.db.write(async (trx) => {
      const [filed, last] = [
        await increment(trx, 'noticeFiled', 0),
        await increment(trx, 'notice', 0),
      ];
      const upTo = await increment(trx, 'noticeFiled', Math.min(last - filed, FILED_PER_WRITE));
      const these = sql<boolean>`"notices"."id" > ${filed} and "notices"."id" <= ${upTo}`;
      await trx.updateTable('notices').set({ filed: 1 }).where(these).execute();
      await queuePushes(trx, these, ctx.now());
      return upTo === last;
    });
    if (isDone) return;
  }
}

export const filingJob: JobKind = { name: 'fileNotices', run: fileNotices };

/** Starts the pushes of news that was published at night. */
export const resumeNewsPushes: Sweep = async (ctx) => {
  if (!isDaytime(ctx)) return;
  for (const [carrier, job] of Object.entries(PUSH_JOBS)) {
    const waiting = await ctx.db.read
      .selectFrom('pushes')
      .select('noticeId')
      .where('carrier', '=', carrier as CarrierName)
      .limit(1)
      .executeTakeFirst();
    if (waiting && !(await nextJob(ctx.db.read, job)))
      await ctx.db.write((trx) => addSoleJob(trx, job, ctx.now()));
  }
};
