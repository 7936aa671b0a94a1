import { v7 as timeOrderedId } from 'uuid';

import { type Activity, isBookingClosed } from '@contract/activities';
import type { Instant } from '@contract/dates';
import { termsOf } from '@contract/listings';

import { compiled, compiledWrite } from '../../platform/db/compiled';
import type { Trx } from '../../platform/db/database';
import { rowById } from '../../platform/db/row-by-id';
import type { BookingCounts, BookingRow } from '../../platform/db/tables';
import { BOOKED, seatNews } from '../listings/news';
import { tell } from '../notices/tell';
import { countsOf, IS_EXPECTED, NO_COUNTS } from './booking-state';
import { activitySubject, getActivity } from './service';

// Every change to a booking goes through here, so that its activity's counts and the waitlist follow it.
// Writes run one at a time, so a seat that a write has read as free stays free until it ends.

export interface Seat {
  activityId: string;
  profileId: string;
}

export const getBooking = rowById('bookings');

export const liveBooking = compiled<Seat, BookingRow>((db, slot) =>
  db
    .selectFrom('bookings')
    .selectAll()
    .where('activityId', '=', slot('activityId'))
    .where('profileId', '=', slot('profileId'))
    .where('status', '=', BOOKED),
);

export function hasFreeSeat({ status }: Activity): boolean {
  return status === 'Open';
}

const COUNTS = Object.keys(NO_COUNTS) as (keyof BookingCounts)[];

function eachCount<Value>(
  valueOf: (name: keyof BookingCounts) => Value,
): Record<keyof BookingCounts, Value> {
  return Object.fromEntries(COUNTS.map((name) => [name, valueOf(name)])) as never;
}

const addToCounts = compiledWrite<BookingCounts & { activityId: string }>((db, slot) =>
  db
    .updateTable('activities')
    .set((eb) => eachCount((name) => eb(name, '+', slot(name))))
    .where('id', '=', slot('activityId')),
);

export const forgetOrganiserCancellation = compiledWrite<Seat & { endsAt: Instant }>((db, slot) =>
  db
    .updateTable('bookings')
    .set({ cancelledByOrganiser: 0 })
    .where('profileId', '=', slot('profileId'))
    .where('endsAt', '=', slot('endsAt'))
    .where('activityId', '=', slot('activityId')),
);

export const stopWaiting = compiledWrite<Seat>((db, slot) =>
  db
    .deleteFrom('waitlist')
    .where('profileId', '=', slot('profileId'))
    .where('activityId', '=', slot('activityId')),
);

const insertBooking = compiledWrite<BookingRow>((db, slot) =>
  db.insertInto('bookings').values({
    id: slot('id'),
    activityId: slot('activityId'),
    profileId: slot('profileId'),
    status: 'Booked',
    cancelledByOrganiser: 0,
    cannotCome: 0,
    fromWaitlist: slot('fromWaitlist'),
    walkIn: slot('walkIn'),
    endsAt: slot('endsAt'),
    createdAt: slot('createdAt'),
  }),
);

type Origin = Partial<Pick<BookingRow, 'fromWaitlist' | 'walkIn'>>;

/** For someone with no booking. Whether a seat is free is for the caller to see. */
export async function addBooking(
  trx: Trx,
  activity: Activity,
  profileId: string,
  now: Instant,
  { fromWaitlist = 0, walkIn = 0 }: Origin = {},
): Promise<BookingRow> {
  const booking: BookingRow = {
    // In a rush, such ids share a page of their index.
    id: timeOrderedId(),
    activityId: activity.id,
    profileId,
    status: 'Booked',
    cancelledByOrganiser: 0,
    attendance: null,
    cannotCome: 0,
    fromWaitlist,
    walkIn,
    endsAt: activity.endAt,
    createdAt: now,
  };
  await forgetOrganiserCancellation(trx, booking);
  await stopWaiting(trx, booking);
  await insertBooking(trx, booking);
  await addToCounts(trx, { activityId: activity.id, ...countsOf(booking) });
  return booking;
}

export async function changeBooking(
  trx: Trx,
  booking: BookingRow,
  changes: Partial<BookingRow>,
  now: Instant,
): Promise<void> {
  await trx.updateTable('bookings').set(changes).where('id', '=', booking.id).execute();
  const [before, after] = [countsOf(booking), countsOf({ ...booking, ...changes })];
  const change = eachCount((name) => after[name] - before[name]);
  await addToCounts(trx, { activityId: booking.activityId, ...change });
  if (change.bookedCount > 0) await stopWaiting(trx, booking);
  if (change.bookedCount < 0) await fillSeats(trx, booking.activityId, now);
}

/** Gives how many. Whoever said that she cannot come is passed over. */
export async function markRestAbsent(trx: Trx, activityId: string): Promise<number> {
  const { numUpdatedRows } = await trx
    .updateTable('bookings')
    .set({ attendance: 'NoShow' })
    .where('activityId', '=', activityId)
    .where(IS_EXPECTED)
    .executeTakeFirstOrThrow();
  const absentCount = Number(numUpdatedRows);
  await addToCounts(trx, { activityId, ...NO_COUNTS, absentCount });
  return absentCount;
}

/** Someone who had said that she cannot come gets her own booking back. Gives its id. */
export async function giveSeat(
  trx: Trx,
  activity: Activity,
  profileId: string,
  now: Instant,
  origin: Origin = {},
): Promise<string> {
  const [hers] = await liveBooking(trx, { activityId: activity.id, profileId });
  if (!hers) return (await addBooking(trx, activity, profileId, now, origin)).id;
  const { fromWaitlist = hers.fromWaitlist } = origin;
  await changeBooking(trx, hers, { cannotCome: 0, attendance: null, fromWaitlist }, now);
  return hers.id;
}

export async function cancelBooking(
  trx: Trx,
  booking: BookingRow,
  by: 'her' | 'organiser',
  now: Instant,
): Promise<void> {
  const cancelledByOrganiser = by === 'organiser' ? 1 : 0;
  await stopWaiting(trx, booking);
  await changeBooking(
    trx,
    booking,
    { status: 'Cancelled', cancelledByOrganiser, attendance: null, cannotCome: 0 },
    now,
  );
}

/** Gives free seats to the front of the waitlist, until booking closes. */
export async function fillSeats(trx: Trx, activityId: string, now: Instant): Promise<void> {
  const activity = await getActivity(trx, activityId);
  if (!hasFreeSeat(activity) || isBookingClosed(activity, now)) return;
  const front = await trx
    .selectFrom('waitlist')
    .select('profileId')
    .where('activityId', '=', activityId)
    .orderBy('sequence')
    .limit(activity.capacity - activity.bookedCount)
    .execute();
  for (const { profileId } of front) {
    await giveSeat(trx, activity, profileId, now, { fromWaitlist: 1 });
    const news = seatNews(activitySubject(activity), 'Promoted', termsOf(activity), now);
    await tell(trx, profileId, news, now);
  }
}
