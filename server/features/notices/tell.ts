import { type SelectQueryBuilder, sql } from 'kysely';

import { NEWS_LASTS_MS } from '@contract/current-news';
import { addMs, type Instant } from '@contract/dates';
import type { Notice, NoticeDetails } from '@contract/notices';

import type { Context } from '../../platform/context';
import { increment } from '../../platform/db/counters';
import type { Reader, Trx } from '../../platform/db/database';
import type { Tables } from '../../platform/db/tables';
import { addSoleJob, filingJob } from './outbox';

const TOLD_PER_WRITE = 500;

export interface News extends Pick<
  Notice,
  'kind' | 'activityId' | 'courseId' | 'ticketId' | 'postId'
> {
  details?: NoticeDetails;
  /** When the thing that it is about is over. After that, nobody is told. */
  expiresAt?: Instant;
}

/** A query, so that thousands are told in one statement. It names nobody twice. */
export type Audience = SelectQueryBuilder<Tables, never, { profileId: string }>;

async function addEvent(
  trx: Trx,
  { details = {}, ...news }: News & { key?: string; aboutId?: string },
  now: Instant,
): Promise<number> {
  const { expiresAt = addMs(now, NEWS_LASTS_MS) } = news;
  const { id } = await trx
    .insertInto('events')
    .values({
      ...news,
      id: await increment(trx, 'event'),
      details: JSON.stringify(details),
      expiresAt,
    })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ expiresAt }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Call it in the write that causes the news. Gives how many were told. */
export async function tellAll(
  trx: Trx,
  audience: Audience,
  news: News & { key?: string; aboutId?: string },
  now: Instant,
): Promise<number> {
  if (news.expiresAt && news.expiresAt <= now) return 0;
  const eventId = await addEvent(trx, news, now);
  const lastId = await increment(trx, 'notice', 0);
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto('notices')
    .columns(['id', 'eventId', 'profileId', 'createdAt'])
    .expression(
      trx
        .selectFrom(audience.as('audience'))
        .select([
          sql`${lastId} + row_number() over (order by "profileId")`.as('id'),
          sql`cast(${eventId} as bigint)`.as('eventId'),
          'profileId',
          sql.val(now).as('createdAt'),
        ]),
    )
    .executeTakeFirstOrThrow();
  const count = Number(numInsertedOrUpdatedRows);
  await increment(trx, 'notice', count);
  if (count > 0) await addSoleJob(trx, filingJob, now);
  return count;
}

/** For news that concerns her alone. At the door staff have said it to her, and need not call. */
export async function tell(
  trx: Trx,
  profileId: string,
  news: News,
  now: Instant,
  { isAtDoor = false } = {},
): Promise<void> {
  const her = trx.selectFrom('profiles').select('id as profileId').where('id', '=', profileId);
  const count = await tellAll(trx, her, { ...news, aboutId: profileId }, now);
  if (count === 0 || !isAtDoor) return;
  const id = await increment(trx, 'notice', 0);
  await trx.updateTable('notices').set({ told: id }).where('id', '=', id).execute();
}

/** For a sweep. Tells those of `audience` who have not been told under `key`, in small writes. */
export async function tellOnce(
  ctx: Context,
  audience: Audience,
  news: Omit<News, 'expiresAt'> & { key: string },
): Promise<void> {
  const told = (db: Reader): Audience =>
    db
      .selectFrom('events')
      .innerJoin('notices', 'notices.eventId', 'events.id')
      .select('notices.profileId')
      .where('key', '=', news.key)
      .where('notices.profileId', '=', sql.ref<string>('due.profileId'));
  const { read } = ctx.db;
  const untold = read
    .selectFrom(audience.as('due'))
    .select('due.profileId')
    .where((eb) => eb.not(eb.exists(told(read))))
    .limit(TOLD_PER_WRITE);
  while (await untold.executeTakeFirst()) {
    await ctx.db.write((trx) => tellAll(trx, untold as Audience, news, ctx.now()));
  }
}

/** Whatever `work` tells her, of however many weeks, comes in one push. Gives how many people it tells. */
export async function tellTogether(trx: Trx, work: () => Promise<void>): Promise<number> {
  const [lastEventId, lastId] = [
    await increment(trx, 'event', 0),
    await increment(trx, 'notice', 0),
  ];
  await work();
  await trx
    .updateTable('events')
    .set({ batch: lastEventId + 1 })
    .where('id', '>', lastEventId)
    .execute();
  const { count } = await trx
    .selectFrom('notices')
    .select((eb) => eb.fn.count<number>('profileId').distinct().as('count'))
    .where('id', '>', lastId)
    .executeTakeFirstOrThrow();
  return count;
}
