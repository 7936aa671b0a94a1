import type { Instant } from '@contract/dates';

import type { Reader } from '../../platform/db/database';
import type { BookingRow, EnrollmentRow, Flag } from '../../platform/db/tables';
import type { Slice } from '../../platform/paging';

export interface Place<Status> {
  id: string;
  listingId: string;
  title: string;
  startAt: Instant;
  cancelled: Flag;
  status: Status;
  createdAt: Instant;
}

/** Latest first, with those that were cancelled. */
export function listBookingsOf(
  db: Reader,
  profileId: string,
  { limit, offset }: Slice,
): Promise<Place<BookingRow['status']>[]> {
  return db
    .selectFrom('bookings')
    .innerJoin('activities', 'activities.id', 'activityId')
    .select([
      'bookings.id',
      'activityId as listingId',
      'title',
      'startAt',
      'cancelled',
      'status',
      'createdAt',
    ])
    .where('profileId', '=', profileId)
    .orderBy('startAt', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .offset(offset)
    .execute();
}

export function listEnrollmentsOf(
  db: Reader,
  profileId: string,
): Promise<Place<EnrollmentRow['status']>[]> {
  return db
    .selectFrom('enrollments')
    .innerJoin('courses', 'courses.id', 'courseId')
    .select([
      'enrollments.id',
      'courseId as listingId',
      'title',
      'startAt',
      'cancelled',
      'status',
      'createdAt',
    ])
    .where('profileId', '=', profileId)
    .orderBy('startAt', 'desc')
    .orderBy('sequence', 'desc')
    .execute();
}
