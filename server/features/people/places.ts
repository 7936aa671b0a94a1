import { sql } from 'kysely';

import type { Instant } from '@contract/dates';

import type { Reader } from '../../platform/db/database';
import type { Flag } from '../../platform/db/tables';
import type { Slice } from '../../platform/paging';

export interface Place {
  id: string;
  listingId: string;
  title: string;
  startAt: Instant;
  cancelled: Flag;
  /** In words for staff. */
  status: string;
  createdAt: Instant;
  paid: Flag;
}

export const BOOKING_STATE = sql<string>`case
  when "attendance" = 'NoShow' then 'Absent' when "attendance" is not null then 'Attended'
  when "cannotCome" = 1 then 'Can’t come' else "bookings"."status" end`;

export const ENROLLMENT_STATE = sql<string>`case when "completed" = 1 then 'Completed' else "enrollments"."status" end`;

/** Latest first, with those that were cancelled. */
export function listBookingsOf(
  db: Reader,
  profileId: string,
  { limit, offset }: Slice,
): Promise<Place[]> {
  return db
    .selectFrom('bookings')
    .innerJoin('activities', 'activities.id', 'activityId')
    .select([
      'bookings.id',
      'activityId as listingId',
      'title',
      'startAt',
      'cancelled',
      BOOKING_STATE.as('status'),
      'createdAt',
      'paid',
    ])
    .where('profileId', '=', profileId)
    .orderBy('startAt', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .offset(offset)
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
      'paid',
    ])
    .where('profileId', '=', profileId)
    .orderBy('startAt', 'desc')
    .orderBy('sequence', 'desc')
    .execute();
}
