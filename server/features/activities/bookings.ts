import { randomUUID } from 'node:crypto';

import type { SelectQueryBuilder } from 'kysely';

import {
  type ActivityDetail,
  type Booking,
  canCancel,
  isBookingClosed,
} from '@contract/activities';
import type { Instant } from '@contract/dates';
import { toMeeting } from '@contract/listings';

import type { Context } from '../../platform/context';
import { compiled, compiledWrite } from '../../platform/db/compiled';
import type { Reader, Trx } from '../../platform/db/database';
import type { ActivityRow, Tables } from '../../platform/db/tables';
import { found, noLongerApplies, Refusal } from '../../platform/errors';
import type { Slice } from '../../platform/paging';
import { type Contact, CONTACT_COLUMNS } from '../accounts/contact';
import { BOOKED, newsOf } from '../listings/news';
import { refuseIfChanged } from '../listings/versions';
import { requireMember } from '../membership/service';
import { tell } from '../notices/tell';
import { activitySubject } from './changes';
import { getActivity, getLiveActivity, toActivity } from './service';

interface Seat {
  activityId: string;
  profileId: string;
}

const BOOKING_COLUMNS = ['id', 'activityId', 'profileId', 'status', 'createdAt'] as const;

const liveBooking = compiled<Seat, Booking>((db, slot) =>
  db
    .selectFrom('bookings')
    .select(BOOKING_COLUMNS)
    .where('activityId', '=', slot('activityId'))
    .where('profileId', '=', slot('profileId'))
    .where('status', '=', BOOKED),
);

const takeSeat = compiledWrite<Seat>((db, slot) =>
  db
    .updateTable('activities')
    .set((eb) => ({ bookedCount: eb('bookedCount', '+', 1) }))
    .where('id', '=', slot('activityId'))
    .whereRef('bookedCount', '<', 'capacity')
    .returning('bookedCount'),
);

const forgetOrganiserCancellation = compiledWrite<Seat>((db, slot) =>
  db
    .updateTable('bookings')
    .set({ cancelledByOrganiser: 0 })
    .where('activityId', '=', slot('activityId'))
    .where('profileId', '=', slot('profileId')),
);

const insertBooking = compiledWrite<Booking>((db, slot) =>
  db.insertInto('bookings').values({
    id: slot('id'),
    activityId: slot('activityId'),
    profileId: slot('profileId'),
    status: slot('status'),
    cancelledByOrganiser: 0,
    createdAt: slot('createdAt'),
  }),
);

export async function getActivityDetail(db: Reader, seat: Seat): Promise<ActivityDetail> {
  const activity = await getActivity(db, seat.activityId);
  const [myBooking = null] = await liveBooking(db, seat);
  return { ...activity, myBooking };
}

type BookedRow = ActivityRow & { bookingId: string; status: Booking['status']; bookedAt: Instant };

const bookedBy = compiled<{ profileId: string }, BookedRow>((db, slot) =>
  db
    .selectFrom('bookings')
    .innerJoin('activities', 'activities.id', 'activityId')
    .selectAll('activities')
    .select(['bookings.id as bookingId', 'status', 'createdAt as bookedAt'])
    .where('profileId', '=', slot('profileId'))
    .where((eb) => eb('status', '=', BOOKED).or('cancelledByOrganiser', '=', 1))
    .orderBy('startAt'),
);

/** With those that staff took her off, which have no booking. */
export async function listHerActivities(db: Reader, profileId: string): Promise<ActivityDetail[]> {
  return (await bookedBy(db, { profileId })).map((row) => {
    const { id: activityId, bookingId: id, status, bookedAt: createdAt } = row;
    const myBooking = status === 'Booked' ? { id, activityId, profileId, status, createdAt } : null;
    return Object.assign(toActivity(row), { myBooking });
  });
}

export function book(
  ctx: Context,
  seat: Seat,
  versionSeen?: number,
): Promise<{ booking: Booking; isNew: boolean }> {
  return ctx.db.write(async (trx) => {
    const activity = await getLiveActivity(trx, seat.activityId);
    const [existing] = await liveBooking(trx, seat);
    if (existing) return { booking: existing, isNew: false };

    const now = ctx.now();
    if (activity.membersOnly) await requireMember(ctx, trx, seat.profileId);
    if (isBookingClosed(activity, now)) throw new Refusal('CLOSED');
    refuseIfChanged(activity, versionSeen);
    // The update itself decides who gets the last seat, not the count that was read above.
    if ((await takeSeat(trx, seat)).length === 0) throw new Refusal('FULL');

    const booking: Booking = { id: randomUUID(), ...seat, status: 'Booked', createdAt: now };
    await forgetOrganiserCancellation(trx, seat);
    await insertBooking(trx, booking);
    return { booking, isNew: true };
  });
}

export async function getBooking(db: Reader, id: string): Promise<Booking> {
  return found(
    await db.selectFrom('bookings').select(BOOKING_COLUMNS).where('id', '=', id).executeTakeFirst(),
  );
}

async function release(trx: Trx, booking: Booking, by: 'her' | 'organiser'): Promise<void> {
  await trx
    .updateTable('activities')
    .set((eb) => ({ bookedCount: eb('bookedCount', '-', 1) }))
    .where('id', '=', booking.activityId)
    .execute();
  await trx
    .updateTable('bookings')
    .set({ status: 'Cancelled', cancelledByOrganiser: by === 'organiser' ? 1 : 0 })
    .where('id', '=', booking.id)
    .execute();
}

export function cancelOwnBooking(ctx: Context, profileId: string, id: string): Promise<void> {
  return ctx.db.write(async (trx) => {
    const booking = await getBooking(trx, id);
    if (booking.profileId !== profileId) throw new Refusal('NOT_FOUND');
    const activity = await getActivity(trx, booking.activityId);
    if (booking.status === 'Cancelled' || activity.status === 'Cancelled') return;
    if (!canCancel(activity, ctx.now())) throw new Refusal('TOO_LATE');
    await release(trx, booking, 'her');
  });
}

export async function cancelBookingAsStaff(trx: Trx, id: string, now: Instant): Promise<Booking> {
  const booking = await getBooking(trx, id);
  if (booking.status === 'Cancelled') throw noLongerApplies('This booking is already cancelled.');
  await release(trx, booking, 'organiser');
  const activity = await getActivity(trx, booking.activityId);
  if (activity.status !== 'Cancelled') {
    const news = newsOf(activitySubject(activity), 'BookingCancelled', {
      meetings: [toMeeting(activity)],
    });
    await tell(trx, booking.profileId, news, now);
  }
  return booking;
}

/** What has started keeps its count. */
export async function releaseFutureBookings(
  trx: Trx,
  profileId: string,
  now: Instant,
): Promise<void> {
  const bookings = await trx
    .selectFrom('bookings')
    .innerJoin('activities', 'activities.id', 'activityId')
    .selectAll('bookings')
    .where('profileId', '=', profileId)
    .where('status', '=', BOOKED)
    .where('startAt', '>', now)
    .execute();
  for (const booking of bookings) await release(trx, booking, 'her');
}

/** For two records of one person. Where both have a seat, one is freed. */
export async function moveBookings(trx: Trx, from: string, to: string): Promise<void> {
  const live = (profileId: string): SelectQueryBuilder<Tables, 'bookings', object> =>
    trx.selectFrom('bookings').where('profileId', '=', profileId).where('status', '=', BOOKED);
  const doubled = live(from).where('activityId', 'in', live(to).select('activityId'));
  for (const booking of await doubled.select(BOOKING_COLUMNS).execute())
    await release(trx, booking, 'her');
  await trx.updateTable('bookings').set({ profileId: to }).where('profileId', '=', from).execute();
  await trx
    .updateTable('bookings')
    .set({ cancelledByOrganiser: 0 })
    .where('profileId', '=', to)
    .where('activityId', 'in', live(to).select('activityId'))
    .execute();
}

export interface Attendee extends Contact {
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
    .select([...CONTACT_COLUMNS, 'bookings.id as bookingId'])
    .where('activityId', '=', activityId)
    .where('status', '=', BOOKED)
    .orderBy('searchName')
    .orderBy('profiles.id')
    .limit(limit)
    .offset(offset)
    .execute();
}
