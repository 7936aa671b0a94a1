import type { Attendance } from '@contract/attendance';
import type { Instant } from '@contract/dates';
import { termsOf, toMeeting } from '@contract/listings';

import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import type { BookingRow } from '../../platform/db/tables';
import { noLongerApplies } from '../../platform/errors';
import type { Slice } from '../../platform/paging';
import { type Contact, CONTACT_COLUMNS } from '../accounts/contact';
import {
  type Admission,
  refuseIfFarAhead,
  refuseIfFull,
  requireMemberAtDesk,
} from '../listings/attendance';
import { BOOKED, newsOf, seatNews } from '../listings/news';
import { tell } from '../notices/tell';
import { type BookingFacts, holdsSeat, STATE_COLUMNS, stateOf } from './booking-state';
import {
  cancelBooking,
  changeBooking,
  fillSeats,
  forgetOrganiserCancellation,
  getBooking,
  giveSeat,
  hasFreeSeat,
  liveBooking,
  type Seat,
} from './seats';
import { activitySubject, getActivity, getLiveActivity } from './service';
import { addToWaitlist, positionOf } from './waitlist';

// What staff do with a booking.

/** At any time, before opening and after closing too, and she is told. Gives the booking's id, which may be one that she had. */
export async function bookAsStaff(
  ctx: Context,
  trx: Trx,
  seat: Seat,
  admission: Admission = {},
): Promise<string> {
  const [activity, now] = [await getLiveActivity(trx, seat.activityId), ctx.now()];
  const [existing] = await liveBooking(trx, seat);
  // At the door, someone who is on the list needs only her mark.
  if (existing && (holdsSeat(existing) || admission.isAtDoor)) return existing.id;
  const isWaiting = (await positionOf(trx, seat)) !== null;
  if (activity.membersOnly && !existing && !isWaiting)
    await requireMemberAtDesk(ctx, trx, seat.profileId);
  refuseIfFull(activity.bookedCount, activity.capacity, admission);
  const id = await giveSeat(trx, activity, seat.profileId, now, {
    walkIn: admission.isAtDoor ? 1 : 0,
    fromWaitlist: isWaiting ? 1 : 0,
  });
  const kind = isWaiting ? 'Promoted' : 'Booked';
  const news = seatNews(activitySubject(activity), kind, termsOf(activity), now);
  await tell(trx, seat.profileId, news, now, admission);
  return id;
}

export async function cancelBookingAsStaff(
  trx: Trx,
  id: string,
  now: Instant,
): Promise<BookingRow> {
  const booking = await getBooking(trx, id);
  if (booking.status === 'Cancelled') throw noLongerApplies('This booking is already cancelled.');
  if (stateOf(booking) === 'Attended')
    throw noLongerApplies('She is marked as here. Undo that on the door list first.');
  await cancelBooking(trx, booking, 'organiser', now);
  const activity = await getActivity(trx, booking.activityId);
  if (activity.status !== 'Cancelled') {
    const news = newsOf(activitySubject(activity), 'BookingCancelled', {
      meetings: [toMeeting(activity)],
    });
    await tell(trx, booking.profileId, news, now);
  }
  return booking;
}

/** For someone who was let in by mistake. If she had been waiting she waits again, at the end, since her turn was not kept. */
export async function takeBackWalkIn(trx: Trx, booking: BookingRow, now: Instant): Promise<void> {
  if (!booking.walkIn || booking.attendance === 'Attended')
    throw noLongerApplies('Only a walk-in who is not marked as here can be removed.');
  await cancelBooking(trx, booking, 'her', now);
  if (!booking.fromWaitlist) return;
  const { activityId, profileId } = booking;
  await addToWaitlist(trx, { activityId, profileId }, now);
  await fillSeats(trx, activityId, now);
}

/** Null takes a mark back. Who was here is a fact, so Here needs no free seat, and brings back a cancelled booking. */
export async function markBooking(
  trx: Trx,
  booking: BookingRow,
  attendance: Attendance | null,
  now: Instant,
): Promise<void> {
  const activity = await getLiveActivity(trx, booking.activityId);
  if (attendance) refuseIfFarAhead(activity, now);
  if (attendance === 'NoShow' && booking.cannotCome)
    throw noLongerApplies('She said that she cannot come, so she is not counted as absent.');
  if (booking.status === 'Cancelled') {
    if (attendance !== 'Attended') throw noLongerApplies('Her booking has been cancelled.');
    await forgetOrganiserCancellation(trx, booking);
  }
  await changeBooking(trx, booking, { status: 'Booked', attendance }, now);
}

/** For a new day, of which they have said nothing. Each gets her seat back while one is free. */
export async function forgetCannotCome(trx: Trx, activityId: string, now: Instant): Promise<void> {
  const excused = await trx
    .selectFrom('bookings')
    .selectAll()
    .where('activityId', '=', activityId)
    .where('status', '=', BOOKED)
    .where('cannotCome', '=', 1)
    .orderBy('id')
    .execute();
  for (const booking of excused) {
    if (!hasFreeSeat(await getActivity(trx, activityId))) return;
    await changeBooking(trx, booking, { cannotCome: 0 }, now);
  }
}

export interface Attendee extends Contact, BookingFacts {
  bookingId: string;
}

export function listAttendees(
  db: Reader,
  activityId: string,
  { limit, offset }: Slice,
): Promise<Attendee[]> {
  return db
    .selectFrom('bookings')
    .innerJoin('profiles', 'profiles.id', 'bookings.profileId')
    .select([...CONTACT_COLUMNS, 'bookings.id as bookingId', ...STATE_COLUMNS])
    .where('activityId', '=', activityId)
    .where('status', '=', BOOKED)
    .orderBy('searchName')
    .orderBy('profiles.id')
    .limit(limit)
    .offset(offset)
    .execute();
}
