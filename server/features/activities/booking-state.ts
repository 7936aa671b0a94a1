import { sql } from 'kysely';

import type { Booking } from '@contract/activities';
import type { Attendance } from '@contract/attendance';

import type { BookingCounts, BookingRow } from '../../platform/db/tables';

export const STATE_COLUMNS = ['bookings.status', 'attendance', 'cannotCome'] as const;
export type BookingFacts = Pick<BookingRow, 'status' | 'attendance' | 'cannotCome'>;

export type BookingState = 'Booked' | 'CannotCome' | 'Cancelled' | Attendance;

/** A mark at the door counts for more than her word that she cannot come. */
export function stateOf({ status, attendance, cannotCome }: BookingFacts): BookingState {
  if (status === 'Cancelled') return status;
  return attendance ?? (cannotCome ? 'CannotCome' : 'Booked');
}

/** Someone who is marked absent keeps her seat, since she may only be late. */
export function holdsSeat(booking: BookingFacts): boolean {
  return !['Cancelled', 'CannotCome'].includes(stateOf(booking));
}

/** What one booking adds to its activity's counts. */
export function countsOf(booking: BookingFacts): BookingCounts {
  const state = stateOf(booking);
  return {
    bookedCount: Number(holdsSeat(booking)),
    listedCount: Number(state !== 'Cancelled'),
    hereCount: Number(state === 'Attended'),
    absentCount: Number(state === 'NoShow'),
  };
}

export const NO_COUNTS = countsOf({ status: 'Cancelled', attendance: null, cannotCome: 0 });

/** The state `Booked`, for statements that cover a whole list. */
export const IS_EXPECTED = sql<boolean>`"bookings"."status" = 'Booked' and "attendance" is null and "cannotCome" = 0`;

export const STATE_NAMES: Record<BookingState, string> = {
  Booked: 'Booked',
  CannotCome: 'Can’t come',
  Cancelled: 'Cancelled',
  Attended: 'Attended',
  NoShow: 'Absent',
};

export function toBooking(
  row: BookingFacts &
    Pick<BookingRow, 'id' | 'activityId' | 'profileId' | 'fromWaitlist' | 'createdAt'>,
): Booking {
  const state = stateOf(row);
  return {
    id: row.id,
    activityId: row.activityId,
    profileId: row.profileId,
    status: state === 'CannotCome' ? 'Booked' : state,
    cannotCome: state === 'CannotCome' || undefined,
    fromWaitlist: row.fromWaitlist === 1 || undefined,
    createdAt: row.createdAt,
  };
}
