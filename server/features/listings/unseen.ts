import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import type { Instant } from '@contract/dates';
import type { Wordable } from '@contract/notice-wording';
import type { Notice, NoticeDetails } from '@contract/notices';

import type { Reader, Trx } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import type { Flag, Tables } from '../../platform/db/tables';
import { found } from '../../platform/errors';
import type { Slice } from '../../platform/paging';
import { type Contact, CONTACT_COLUMNS } from '../accounts/contact';
import { NOTICE_COLUMNS, noticeNumber, toNotice } from '../notices/service';
import type { ListingRef } from './news';

/** A person who has not opened something that she was told of this listing. */
export interface Unseen extends Contact {
  /** Newest first. */
  notices: Notice[];
  isTold: boolean;
}

export interface Sent extends Wordable {
  id: number;
  createdAt: Instant;
  people: number;
  seenBy: number;
}

const SENT_SHOWN = 20;

function isAbout({ activityId, courseId }: ListingRef): Expression<SqlBool> {
  return activityId
    ? sql`"events"."activityId" = ${activityId}`
    : sql`"events"."courseId" = ${courseId}`;
}

function unreadNotices(
  db: Reader,
  ref: ListingRef,
): SelectQueryBuilder<Tables, 'events' | 'notices', object> {
  return db
    .selectFrom('events')
    .innerJoin('notices', 'notices.eventId', 'events.id')
    .where(isAbout(ref))
    .where('read', '=', 0);
}

/** How many have neither opened their news nor been reached by staff. */
export async function countUntold(db: Reader, ref: ListingRef): Promise<number> {
  const { count } = await unreadNotices(db, ref)
    .select((eb) => eb.fn.count<number>('profileId').distinct().as('count'))
    .where('told', '=', 0)
    .executeTakeFirstOrThrow();
  return count;
}

/** By name, told or not, so that a tick moves nobody on the page. */
export async function listUnseen(
  db: Reader,
  ref: ListingRef,
  { limit, offset }: Slice,
): Promise<Unseen[]> {
  const people = await db
    .selectFrom('profiles')
    .select(CONTACT_COLUMNS)
    .where('id', 'in', unreadNotices(db, ref).select('profileId'))
    .orderBy('searchName')
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute();
  if (people.length === 0) return [];
  const rows = await unreadNotices(db, ref)
    .select([...NOTICE_COLUMNS, 'profileId', 'told'])
    .where(
      isIn(
        'profileId',
        people.map(({ profileId }) => profileId),
      ),
    )
    .orderBy('notices.id', 'desc')
    .execute();
  return people.map((person) => {
    const hers = rows.filter(({ profileId }) => profileId === person.profileId);
    return { ...person, notices: hers.map(toNotice), isTold: hers.every(({ told }) => told) };
  });
}

/** What went to everyone, latest first. */
export async function listSent(db: Reader, ref: ListingRef): Promise<Sent[]> {
  const latest = db
    .selectFrom('events')
    .select('id')
    .where(isAbout(ref))
    // Not `is null`, for which the index of all events by person would be chosen.
    .where(sql`coalesce("aboutId", '')`, '=', '')
    .orderBy('id', 'desc')
    .limit(SENT_SHOWN);
  const rows = await db
    .selectFrom('events')
    .innerJoin('notices', 'notices.eventId', 'events.id')
    .select(['events.id', 'kind', 'details'])
    .select((eb) => [
      eb.fn.min('createdAt').as('createdAt'),
      eb.fn.countAll<number>().as('people'),
      eb.fn.sum<number>('read').as('seenBy'),
    ])
    .where('events.id', 'in', latest)
    .groupBy('events.id')
    .orderBy('events.id', 'desc')
    .execute();
  return rows.map(({ details, ...row }) => ({ ...row, ...(JSON.parse(details) as NoticeDetails) }));
}

/** Refuses a notice that is about no activity or course: the others are not the staff's to see. */
export async function getListingNotice(
  db: Reader,
  id: string,
): Promise<{ profileId: string; ref: ListingRef }> {
  const { profileId, activityId, courseId } = found(
    await db
      .selectFrom('notices')
      .innerJoin('events', 'events.id', 'eventId')
      .select(['profileId', 'activityId', 'courseId'])
      .where('notices.id', '=', noticeNumber(id))
      .executeTakeFirst(),
  );
  return {
    profileId,
    ref: activityId ? { activityId } : { courseId: found(courseId ?? undefined) },
  };
}

/** Covers this notice and her earlier ones about the listing, and none that came after the page was shown. */
export async function markTold(trx: Trx, id: string, told: Flag): Promise<string> {
  const { profileId, ref } = await getListingNotice(trx, id);
  await trx
    .updateTable('notices')
    .set({ told })
    .where('profileId', '=', profileId)
    .where('id', '<=', noticeNumber(id))
    .where('eventId', 'in', trx.selectFrom('events').select('id').where(isAbout(ref)))
    .execute();
  return profileId;
}
