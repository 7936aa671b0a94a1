import type { SelectQueryBuilder } from 'kysely';
import { v7 as timeOrderedId } from 'uuid';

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
import { rowById } from '../../platform/db/row-by-id';
import type { ActivityRow, BookingRow, Tables } from '../../platform/db/tables';
import { noLongerApplies, Refusal } from '../../platform/errors';
import type { Slice } from '../../platform/paging';
import { type Contact, CONTACT_COLUMNS } from '../accounts/contact';
import { BOOKED, newsOf } from '../listings/news';
import { refuseIfChanged } from '../listings/versions';
import { requireMember } from '../membership/service';
import { tell } from '../notices/tell';
import { activitySubject } from './changes';
import { getActivity, getLiveActivity, toActivity } from './service';

export interface Seat {
  activityId: string;
  profileId: string;
}

type BookingState = Omit<BookingRow, 'cancelledByOrganiser' | 'paid' | 'walkIn'>;

const STATE_COLUMNS = ['status', 'attendance', 'cannotCome', 'seatGiven', 'createdAt'] as const;

/** Her word counts for nothing once she is marked as here. */
export function saysCannotCome({
  cannotCome,
  attendance,
}: Pick<BookingRow, 'cannotCome' | 'attendance'>): boolean {
  return cannotCome === 1 && attendance === null;
}

function toBooking(row: BookingState): Booking {
  const { id, activityId, profileId, createdAt } = row;
  return {
    id,
    activityId,
    profileId,
    status: row.attendance ?? row.status,
    cannotCome: saysCannotCome(row) || undefined,
    seatGiven: row.seatGiven === 1 || undefined,
    createdAt,
  };
}

export const liveBooking = compiled<Seat, BookingRow>((db, slot) =>
  db
    .selectFrom('bookings')
    .selectAll()
    .where('activityId', '=', slot('activityId'))
    .where('profileId', '=', slot('profileId'))
    .where('status', '=', BOOKED),
);

const countOneMore = compiledWrite<Pick<Seat, 'activityId'>>((db, slot) =>
  db
    .updateTable('activities')
    .set((eb) => ({ bookedCount: eb('bookedCount', '+', 1) }))
    .where('id', '=', slot('activityId'))
    .whereRef('bookedCount', '<', 'capacity')
    .returning('bookedCount'),
);

/** False if none is free. The update itself decides who gets the last one. */
export async function takeSeat(trx: Trx, activityId: string): Promise<boolean> {
  return (await countOneMore(trx, { activityId })).length > 0;
}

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
    status: 'Booked',
    cancelledByOrganiser: 0,
    cannotCome: 0,
    seatGiven: 0,
    paid: 0,
    walkIn: 0,
    createdAt: slot('createdAt'),
  }),
);

/** For a seat that has been taken for her. */
export async function addBooking(trx: Trx, seat: Seat, now: Instant): Promise<Booking> {
  // In a rush, such ids share a page of their index.
  const booking: Booking = { id: timeOrderedId(), ...seat, status: 'Booked', createdAt: now };
  await forgetOrganiserCancellation(trx, seat);
  await insertBooking(trx, booking);
  return booking;
}

export async function getActivityDetail(db: Reader, seat: Seat): Promise<ActivityDetail> {
  const activity = await getActivity(db, seat.activityId);
  const [mine] = await liveBooking(db, seat);
  return { ...activity, myBooking: mine ? toBooking(mine) : null };
}

type BookedRow = ActivityRow &
  Pick<BookingRow, (typeof STATE_COLUMNS)[number]> & { bookingId: string };

const bookedBy = compiled<{ profileId: string }, BookedRow>((db, slot) =>
  db
    .selectFrom('bookings')
    .innerJoin('activities', 'activities.id', 'activityId')
    .selectAll('activities')
    .select(['bookings.id as bookingId', ...STATE_COLUMNS])
    .where('profileId', '=', slot('profileId'))
    .where((eb) => eb('status', '=', BOOKED).or('cancelledByOrganiser', '=', 1))
    .orderBy('startAt'),
);

/** With those that staff took her off, which have no booking. */
export async function listHerActivities(db: Reader, profileId: string): Promise<ActivityDetail[]> {
  return (await bookedBy(db, { profileId })).map((row) => {
    const {
      id: activityId,
      bookingId: id,
      status,
      attendance,
      cannotCome,
      seatGiven,
      createdAt,
    } = row;
    const state = {
      id,
      activityId,
      profileId,
      status,
      attendance,
      cannotCome,
      seatGiven,
      createdAt,
    };
    const myBooking = status === 'Booked' ? toBooking(state) : null;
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
    if (existing) return { booking: toBooking(existing), isNew: false };

    const now = ctx.now();
    if (activity.membersOnly) await requireMember(ctx, trx, seat.profileId);
    if (isBookingClosed(activity, now)) throw new Refusal('CLOSED');
    refuseIfChanged(activity, versionSeen);
    if (!(await takeSeat(trx, seat.activityId))) throw new Refusal('FULL');
    return { booking: await addBooking(trx, seat, now), isNew: true };
  });
}

export const getBooking = rowById('bookings');

export async function getOwnBooking(
  db: Reader,
  profileId: string,
  id: string,
): Promise<BookingRow> {
  const booking = await getBooking(db, id);
  if (booking.profileId !== profileId) throw new Refusal('NOT_FOUND');
  return booking;
}

export async function updateBooking(
  trx: Trx,
  id: string,
  changes: Partial<BookingRow>,
): Promise<void> {
  await trx.updateTable('bookings').set(changes).where('id', '=', id).execute();
}

export async function release(
  trx: Trx,
  booking: BookingRow,
  by: 'her' | 'organiser',
): Promise<void> {
  await trx
    .updateTable('activities')
    .set((eb) => ({ bookedCount: eb('bookedCount', '-', booking.seatGiven ? 0 : 1) }))
    .where('id', '=', booking.activityId)
    .execute();
  await updateBooking(trx, booking.id, {
    status: 'Cancelled',
    cancelledByOrganiser: by === 'organiser' ? 1 : 0,
    attendance: null,
    cannotCome: 0,
  });
}

export function cancelOwnBooking(ctx: Context, profileId: string, id: string): Promise<void> {
  return ctx.db.write(async (trx) => {
    const booking = await getOwnBooking(trx, profileId, id);
    const activity = await getActivity(trx, booking.activityId);
    if (booking.status === 'Cancelled' || activity.status === 'Cancelled') return;
    if (!canCancel(activity, ctx.now())) throw new Refusal('TOO_LATE');
    await release(trx, booking, 'her');
  });
}

export async function cancelBookingAsStaff(
  trx: Trx,
  id: string,
  now: Instant,
): Promise<BookingRow> {
  const booking = await getBooking(trx, id);
  if (booking.status === 'Cancelled') throw noLongerApplies('This booking is already cancelled.');
  if (booking.attendance === 'Attended')
    throw noLongerApplies('She is marked as here. Undo that on the door list first.');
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
    .where('attendance', 'is', null)
    .execute();
  for (const booking of bookings) await release(trx, booking, 'her');
}

/** For two records of one person. Where both have a seat, the one that she used stays, or else her own. */
export async function moveBookings(trx: Trx, from: string, to: string): Promise<void> {
  const live = (profileId: string): SelectQueryBuilder<Tables, 'bookings', object> =>
    trx.selectFrom('bookings').where('profileId', '=', profileId).where('status', '=', BOOKED);
  for (const old of await live(from).selectAll().execute()) {
    const [own] = await liveBooking(trx, { activityId: old.activityId, profileId: to });
    if (!own) continue;
    const [kept, dropped] = old.attendance === 'Attended' ? [old, own] : [own, old];
    await updateBooking(trx, kept.id, { paid: kept.paid || dropped.paid });
    await release(trx, dropped, 'her');
    // She cancelled nothing, and her page must not say that she did.
    await trx.deleteFrom('bookings').where('id', '=', dropped.id).execute();
  }
  await trx.updateTable('bookings').set({ profileId: to }).where('profileId', '=', from).execute();
  await trx
    .updateTable('bookings')
    .set({ cancelledByOrganiser: 0 })
    .where('profileId', '=', to)
    .where('activityId', 'in', live(to).select('activityId'))
    .execute();
}

export interface Attendee
  extends Contact, Pick<BookingRow, 'attendance' | 'cannotCome' | 'seatGiven'> {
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
    .select([
      ...CONTACT_COLUMNS,
      'bookings.id as bookingId',
      'attendance',
      'cannotCome',
      'seatGiven',
    ])
    .where('activityId', '=', activityId)
    .where('status', '=', BOOKED)
    .orderBy('searchName')
    .orderBy('profiles.id')
    .limit(limit)
    .offset(offset)
    .execute();
}
