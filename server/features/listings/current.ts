import { sql } from 'kysely';

import {
  currentNews,
  mostPressingFirst,
  type Pressing,
  type Standing,
} from '@contract/current-news';
import type { Instant } from '@contract/dates';
import { listingOf } from '@contract/notices';

import type { Reader } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import { groupBy } from '../../platform/group-by';
import { NOTICE_COLUMNS, toNotice } from '../notices/service';
import { BOOKED, LIVE } from './news';
import { presentationOf } from './words';

/** `isSeatless`: she waits for a seat there, or has given hers up. */
export type HerNews = Pressing & { isSeatless: boolean };

type Listing = Omit<Standing, 'hasPlace' | 'hasSeat'>;

async function readListings(db: Reader, ids: string[]): Promise<Map<string, Listing>> {
  const columns = ['title', 'translations', 'feeCents', 'venue'] as const;
  const rows = await db
    .selectFrom('activities')
    .select(['id', ...columns, 'startAt', 'endAt', 'cancelled', 'cancelled as isSessionOff'])
    .where(isIn('id', ids))
    .unionAll(
      db
        .selectFrom('courses')
        .innerJoin('courseSessions as session', 'courseId', 'courses.id')
        .select(['courses.id', ...columns, 'session.startAt', 'session.endAt'])
        .select(['courses.cancelled', 'session.cancelled as isSessionOff'])
        .where(isIn('courses.id', ids)),
    )
    .orderBy('startAt')
    .execute();
  return new Map(
    [...groupBy(rows, ({ id }) => id)].map(([id, sessions]) => [
      id,
      {
        title: sessions[0].title,
        translations: presentationOf(sessions[0]).translations,
        fee: sessions[0].feeCents / 100,
        cancelled: sessions[0].cancelled === 1,
        sessions: sessions.map((session) => ({
          ...session,
          cancelled: session.isSessionOff === 1,
        })),
      },
    ]),
  );
}

/** Whether each who has a place has a seat, by her id and the listing's. */
async function readPlaces(
  db: Reader,
  listingIds: string[],
  profileIds: string[] | undefined,
): Promise<Map<string, boolean>> {
  const isWanted = profileIds ? isIn('profileId', profileIds) : sql.lit(true);
  const rows = await db
    .selectFrom('bookings')
    .select(['profileId', 'activityId as listingId', sql<number>`1 - "cannotCome"`.as('seats')])
    .where(isIn('activityId', listingIds))
    .where('status', '=', BOOKED)
    .where(isWanted)
    .unionAll(
      db
        .selectFrom('enrollments')
        .select(['profileId', 'courseId as listingId'])
        .select(sql<number>`case "status" when 'Enrolled' then 1 else 0 end`.as('seats'))
        .where(isIn('courseId', listingIds))
        .where(LIVE)
        .where(isWanted),
    )
    .unionAll(
      db
        .selectFrom('waitlist')
        .select(['profileId', 'activityId as listingId', sql.lit<number>(0).as('seats')])
        .where(isIn('activityId', listingIds))
        .where(isWanted),
    )
    .execute();
  return new Map(rows.map((row) => [`${row.profileId} ${row.listingId}`, row.seats > 0]));
}

/**
 * Each person's unread news of these activities and courses that still holds, most pressing first.
 * Without `profileIds`, everyone's.
 */
export async function readCurrentNews(
  db: Reader,
  now: Instant,
  listingIds: string[],
  profileIds?: string[],
): Promise<Map<string, HerNews[]>> {
  const rows = await db
    .selectFrom('events')
    .innerJoin('notices', 'notices.eventId', 'events.id')
    .select([...NOTICE_COLUMNS, 'profileId'])
    .where((eb) => eb.or([isIn('activityId', listingIds), isIn('courseId', listingIds)]))
    .where('read', '=', 0)
    .where(profileIds ? isIn('profileId', profileIds) : sql.lit(true))
    .orderBy('notices.id', 'desc')
    .execute();
  const current = new Map<string, HerNews[]>();
  if (rows.length === 0) return current;

  const ids = [...new Set(rows.flatMap((row) => listingOf(row) ?? []))];
  const [listings, places] = [await readListings(db, ids), await readPlaces(db, ids, profileIds)];
  for (const [profileId, hers] of groupBy(rows, (row) => row.profileId)) {
    const standingOf = (id: string): Standing | undefined => {
      const [listing, hasSeat] = [listings.get(id), places.get(`${profileId} ${id}`)];
      return listing && { ...listing, hasPlace: hasSeat !== undefined, hasSeat: hasSeat === true };
    };
    const records = { now, standingOf };
    const news = mostPressingFirst(currentNews(hers.map(toNotice), records), records).map(
      (each) => ({ ...each, isSeatless: places.get(`${profileId} ${listingOf(each)}`) === false }),
    );
    if (news.length > 0) current.set(profileId, news);
  }
  return current;
}
