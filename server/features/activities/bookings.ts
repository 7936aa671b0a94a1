import {
  type Activity,
  type Booking,
  canCancel,
  canGiveBack,
  isBeforeOpening,
  isBookingClosed,
} from '@contract/activities';

import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import type { BookingRow, Versions } from '../../platform/db/tables';
import { noLongerApplies, Refusal } from '../../platform/errors';
import { refuseIfChanged } from '../listings/versions';
import { requireMember } from '../membership/service';
import { stateOf, toBooking } from './booking-state';
import {
  addBooking,
  cancelBooking,
  changeBooking,
  getBooking,
  hasFreeSeat,
  liveBooking,
  type Seat,
} from './seats';
import { getActivity, getLiveActivity } from './service';

// What she does with a booking in the app.

/** All that stands between her and a seat, or a place on the waitlist, but the seat itself. */
export async function requireBookable(
  ctx: Context,
  db: Reader,
  activity: Activity & Versions,
  profileId: string,
  versionSeen: number | undefined,
): Promise<void> {
  if (activity.membersOnly) await requireMember(ctx, db, profileId);
  if (isBookingClosed(activity, ctx.now())) throw new Refusal('CLOSED');
  if (isBeforeOpening(activity, ctx.now())) throw new Refusal('NOT_OPEN');
  refuseIfChanged(activity, versionSeen);
}

export function book(
  ctx: Context,
  seat: Seat,
  versionSeen?: number,
): Promise<{ booking: Booking; isNew: boolean }> {
  return ctx.db.write(async (trx) => {
    const activity = await getLiveActivity(trx, seat.activityId);
    const [existing] = await liveBooking(trx, seat);
    if (existing) return { booking: toBooking(existing), isNew: false };
    await requireBookable(ctx, trx, activity, seat.profileId, versionSeen);
    if (!hasFreeSeat(activity)) throw new Refusal('FULL');
    const booking = await addBooking(trx, activity, seat.profileId, ctx.now());
    return { booking: toBooking(booking), isNew: true };
  });
}

async function getOwnBooking(db: Reader, profileId: string, id: string): Promise<BookingRow> {
  const booking = await getBooking(db, id);
  if (booking.profileId !== profileId) throw new Refusal('NOT_FOUND');
  return booking;
}

export function cancelOwnBooking(ctx: Context, profileId: string, id: string): Promise<void> {
  return ctx.db.write(async (trx) => {
    const [booking, now] = [await getOwnBooking(trx, profileId, id), ctx.now()];
    const activity = await getActivity(trx, booking.activityId);
    if (booking.status === 'Cancelled' || activity.status === 'Cancelled') return;
    const isInTime = canCancel(activity, now) || canGiveBack(toBooking(booking), activity, now);
    if (!isInTime || stateOf(booking) === 'Attended') throw new Refusal('TOO_LATE');
    await cancelBooking(trx, booking, 'her', now);
  });
}

/** For the last 24 hours, in which she cannot cancel. It frees her seat. */
export function sayCannotCome(ctx: Context, profileId: string, id: string): Promise<void> {
  return ctx.db.write(async (trx) => {
    const [booking, now] = [await getOwnBooking(trx, profileId, id), ctx.now()];
    const state = stateOf(booking);
    if (state === 'CannotCome') return;
    const activity = await getLiveActivity(trx, booking.activityId);
    if (state === 'Cancelled' || canCancel(activity, now))
      throw noLongerApplies('This is for the last 24 hours of a booking. Before that, cancel it.');
    if (now >= activity.startAt || state === 'Attended') throw new Refusal('TOO_LATE');
    await changeBooking(trx, booking, { cannotCome: 1, attendance: null }, now);
  });
}

export function takeBackCannotCome(ctx: Context, profileId: string, id: string): Promise<void> {
  return ctx.db.write(async (trx) => {
    const booking = await getOwnBooking(trx, profileId, id);
    if (stateOf(booking) !== 'CannotCome') return;
    const activity = await getLiveActivity(trx, booking.activityId);
    if (ctx.now() >= activity.endAt) throw new Refusal('TOO_LATE');
    if (!hasFreeSeat(activity)) throw new Refusal('FULL');
    await changeBooking(trx, booking, { cannotCome: 0 }, ctx.now());
  });
}
