import { sql } from 'kysely';

import type { Instant } from '@contract/dates';
import type { Wordable } from '@contract/notice-wording';
import { listingOf, type NoticeDetails, type Update } from '@contract/notices';

import type { Reader, Trx } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import { found } from '../../platform/errors';
import { groupBy } from '../../platform/group-by';
import type { Slice } from '../../platform/paging';
import { type Contact, CONTACT_COLUMNS } from '../accounts/contact';
import { FILED_OR_NOT, noticeNumber } from '../notices/service';
import { type HerNews, readCurrentNews } from './current';
import type { ListingRef } from './news';

// Who has not opened her news. A weekly series has one list, with one line for each person.

/** By her id. */
export type UnseenNews = Map<string, HerNews[]>;

export interface Sent extends Wordable {
  id: number;
  createdAt: Instant;
  people: number;
  seenBy: number;
}

const SENT_SHOWN = 20;

// Written into the SQL, because a partial index is not used for a bound value.
const HAS_UNTOLD = sql<boolean>`exists (
  select 1 from "notices" where "eventId" = "events"."id" and "read" = 0 and "told" = 0
)`;

/** Its own id, and those of the other weeks of its series. */
async function idsOnList(db: Reader, { activityId, courseId }: ListingRef): Promise<string[]> {
  if (activityId === undefined) return [courseId];
  const weeks = await db
    .selectFrom('activities')
    .select('id')
    .where(
      'seriesId',
      '=',
      db.selectFrom('activities').select('seriesId').where('id', '=', activityId),
    )
    .execute();
  return weeks.length > 0 ? weeks.map(({ id }) => id) : [activityId];
}

export async function readUnseen(db: Reader, ref: ListingRef, now: Instant): Promise<UnseenNews> {
  return readCurrentNews(db, now, await idsOnList(db, ref));
}

export function isUntold({ told }: Update): boolean {
  return !told;
}

/** By name, told or not, so that a tick moves nobody on the page. */
export function listContacts(
  db: Reader,
  profileIds: string[],
  { limit, offset }: Slice,
): Promise<Contact[]> {
  return db
    .selectFrom('profiles')
    .select(CONTACT_COLUMNS)
    .where(isIn('id', profileIds))
    .orderBy('searchName')
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute();
}

export interface UntoldList {
  /** The soonest of its news. */
  first: Update;
  profileIds: string[];
}

/** The `most` soonest lists on which somebody has neither opened her news nor been reached. */
export async function listUntold(db: Reader, now: Instant, most: number): Promise<UntoldList[]> {
  const candidates = await db
    .selectFrom('events')
    .leftJoin('activities', 'activities.id', 'activityId')
    .select(['activityId', 'courseId', 'seriesId'])
    .where('expiresAt', '>', now)
    .where((eb) => eb('activityId', 'is not', null).or('courseId', 'is not', null))
    .where(HAS_UNTOLD)
    .orderBy('expiresAt')
    .execute();
  const lists: UntoldList[] = [];
  for (const events of groupBy(
    candidates,
    (event) => event.seriesId ?? listingOf(event),
  ).values()) {
    const ids = new Set(events.flatMap((event) => listingOf(event) ?? []));
    const people = [...(await readCurrentNews(db, now, [...ids]))].flatMap(([profileId, news]) =>
      news
        .filter(isUntold)
        .slice(0, 1)
        .map((update) => ({ profileId, update })),
    );
    const [soonest] = people.sort((a, b) => a.update.dueAt - b.update.dueAt);
    if (soonest)
      lists.push({ first: soonest.update, profileIds: people.map((her) => her.profileId) });
    if (lists.length === most) break;
  }
  return lists;
}

/** What went to everyone, latest first. */
export async function listSent(db: Reader, { activityId, courseId }: ListingRef): Promise<Sent[]> {
  const latest = db
    .selectFrom('events')
    .select('id')
    .where(activityId ? 'activityId' : 'courseId', '=', activityId ?? courseId)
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
): Promise<{ profileId: string; told: number; ref: ListingRef }> {
  const { profileId, told, activityId, courseId } = found(
    await db
      .selectFrom('notices')
      .innerJoin('events', 'events.id', 'eventId')
      .select(['profileId', 'told', 'activityId', 'courseId'])
      .where('notices.id', '=', noticeNumber(id))
      .executeTakeFirst(),
  );
  return {
    profileId,
    told,
    ref: activityId ? { activityId } : { courseId: found(courseId ?? undefined) },
  };
}

/**
 * Covers this notice and her earlier ones on its list or about `listingIds`, and none that came
 * after the page was shown. Gives her id.
 */
export async function markTold(trx: Trx, id: string, listingIds: string[] = []): Promise<string> {
  const [{ profileId, ref }, number] = [await getListingNotice(trx, id), noticeNumber(id)];
  const ids = [...(await idsOnList(trx, ref)), ...listingIds];
  const onList = trx
    .selectFrom('events')
    .select('id')
    .where((eb) => eb.or([isIn('activityId', ids), isIn('courseId', ids)]));
  await trx
    .updateTable('notices')
    .set({ told: number })
    .where(FILED_OR_NOT)
    .where('profileId', '=', profileId)
    .where('told', '=', 0)
    .where('id', '<=', number)
    .where('eventId', 'in', onList)
    .execute();
  return profileId;
}

/** Takes back the tick that covers this notice, and no earlier one. Gives her id. */
export async function unmarkTold(trx: Trx, id: string): Promise<string> {
  const { profileId, told } = await getListingNotice(trx, id);
  await trx
    .updateTable('notices')
    .set({ told: 0 })
    .where(FILED_OR_NOT)
    .where('profileId', '=', profileId)
    .where('told', '=', told)
    .execute();
  return profileId;
}
