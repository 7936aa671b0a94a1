import { sql } from 'kysely';

import type { Instant } from '@contract/dates';

import type { Reader } from '../../platform/db/database';
import type { Flag } from '../../platform/db/tables';
import type { Slice } from '../../platform/paging';
import { STATE_COLUMNS, STATE_NAMES, stateOf } from '../activities/booking-state';

export interface Place {
  id: string;
  listingId: string;
  title: string;
  startAt: Instant;
  cancelled: Flag;
  /** In words for staff. */
  status: string;
  createdAt: Instant;
}

export const ENROLLMENT_STATE = sql<string>`case when "completed" = 1 then 'Completed' else "enrollments"."status" end`;

/** Latest first, with those that were cancelled. */
export async function listBookingsOf(
  db: Reader,
  profileId: string,
  { limit, offset }: Slice,
): Promise<Place[]> {
  const bookings = await db
    .selectFrom('bookings')
    .innerJoin('activities', 'activities.id', 'activityId')
    .select([
      'bookings.id',
      'activityId as listingId',
      'title',
      'startAt',
      'cancelled',
      ...STATE_COLUMNS,
      'createdAt',
    ])
    .where('profileId', '=', profileId)
    .orderBy('startAt', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .offset(offset)
    .execute();
  return bookings.map((booking) => ({ ...booking, status: STATE_NAMES[stateOf(booking)] }));
}

/** The activities that she waits for, or never got a seat at. Latest first. */
export function listWaitsOf(db: Reader, profileId: string): Promise<Place[]> {
  return db
    .selectFrom('waitlist')
    .innerJoin('activities', 'activities.id', 'activityId')
    .select(['id', 'id as listingId', 'title', 'startAt', 'cancelled', 'createdAt'])
    .select(sql.lit('Waitlisted').as('status'))
    .where('profileId', '=', profileId)
    .orderBy('startAt', 'desc')
    .execute();
}

export function listEnrollmentsOf(db: Reader, profileId: string): Promise<Place[]> {
  return db
    .selectFrom('enrollments')
    .innerJoin('courses', 'courses.id', 'courseId')
    .select([
      'enrollments.id',
      'courseId as listingId',
      'title',
      'startAt',
      'cancelled',
      ENROLLMENT_STATE.as('status'),
      'createdAt',
    ])
    .where('profileId', '=', profileId)
    .orderBy('startAt', 'desc')
    .orderBy('sequence', 'desc')
    .execute();
}
