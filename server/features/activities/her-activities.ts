import { type SelectQueryBuilder, sql } from 'kysely';

import type { ActivityDetail } from '@contract/activities';
import type { Instant } from '@contract/dates';

import { asLimit, compiled, type Slots } from '../../platform/db/compiled';
import type { Reader, Trx } from '../../platform/db/database';
import type { ActivityRow, BookingRow, Tables } from '../../platform/db/tables';
import { BOOKED } from '../listings/news';
import { type BookingFacts, holdsSeat, STATE_COLUMNS, stateOf, toBooking } from './booking-state';
import { cancelBooking, changeBooking, liveBooking, type Seat } from './seats';
import { getActivity, toActivity } from './service';
import { moveWaits, positionOf } from './waitlist';

export async function getActivityDetail(db: Reader, seat: Seat): Promise<ActivityDetail> {
  const activity = await getActivity(db, seat.activityId);
  const [mine] = await liveBooking(db, seat);
  const myWaitlistPos = mine && holdsSeat(mine) ? null : await positionOf(db, seat);
  return { ...activity, myBooking: mine ? toBooking(mine) : null, myWaitlistPos };
}

type BookedRow = ActivityRow &
  BookingFacts &
  Pick<BookingRow, 'fromWaitlist' | 'createdAt'> & { bookingId: string };

/** With those that staff took her off. */
function selectBooked(
  db: Reader,
  slot: Slots<{ profileId: string }>,
): SelectQueryBuilder<Tables, 'bookings' | 'activities', BookedRow> {
  return db
    .selectFrom('bookings')
    .innerJoin('activities', 'activities.id', 'activityId')
    .selectAll('activities')
    .select(['bookings.id as bookingId', ...STATE_COLUMNS, 'fromWaitlist', 'createdAt'])
    .where('profileId', '=', slot('profileId'))
    .where((eb) => eb('status', '=', BOOKED).or('cancelledByOrganiser', '=', 1));
}

function toDetail(row: BookedRow, profileId: string): ActivityDetail {
  const {
    id: activityId,
    bookingId: id,
    status,
    attendance,
    cannotCome,
    fromWaitlist,
    createdAt,
  } = row;
  const booking = {
    id,
    activityId,
    profileId,
    status,
    attendance,
    cannotCome,
    fromWaitlist,
    createdAt,
  };
  const myBooking = status === 'Booked' ? toBooking(booking) : null;
  return Object.assign(toActivity(row), { myBooking, myWaitlistPos: null });
}

const bookedAfter = compiled<{ profileId: string; from: Instant }, BookedRow>((db, slot) =>
  selectBooked(db, slot).where('endsAt', '>', slot('from')),
);

const waitedForAfter = compiled<{ profileId: string; from: Instant }, { activityId: string }>(
  (db, slot) =>
    db
      .selectFrom('waitlist')
      .innerJoin('activities', 'activities.id', 'activityId')
      .select('activityId')
      .where('profileId', '=', slot('profileId'))
      .where('endAt', '>', slot('from')),
);

/** Those that end after `from`, soonest first. One that she only waited for goes once it is over. */
export async function listHerActivities(
  db: Reader,
  profileId: string,
  from: Instant,
  now: Instant,
): Promise<ActivityDetail[]> {
  const booked = await bookedAfter(db, { profileId, from });
  const byId = new Map(booked.map((row) => [row.id, toDetail(row, profileId)]));
  for (const { activityId } of await waitedForAfter(db, {
    profileId,
    from: from > now ? from : now,
  }))
    byId.set(activityId, await getActivityDetail(db, { activityId, profileId }));
  return [...byId.values()].sort(
    (a, b) => Number(a.startAt > b.startAt) - Number(a.startAt < b.startAt),
  );
}

export interface PastCursor {
  endAt: Instant;
  id: string;
}

const bookedBefore = compiled<PastCursor & { profileId: string; limit: number }, BookedRow>(
  (db, slot) =>
    selectBooked(db, slot)
      .where(sql`("endsAt", "activityId")`, '<', sql`(${slot('endAt')}, ${slot('id')})`)
      .orderBy('endsAt', 'desc')
      .orderBy('activityId', 'desc')
      .limit(asLimit(slot('limit'))),
);

/** Latest first. */
export async function listHerPastActivities(
  db: Reader,
  profileId: string,
  { endAt, id }: PastCursor,
  limit: number,
): Promise<ActivityDetail[]> {
  const rows = await bookedBefore(db, { profileId, endAt, id, limit });
  return rows.map((row) => toDetail(row, profileId));
}

/** Before an erasure. What has started keeps its count, and what has closed its waitlist. */
export async function releaseFutureBookings(
  trx: Trx,
  profileId: string,
  now: Instant,
): Promise<void> {
  const stillOpen = trx.selectFrom('activities').select('id').where('bookingClosesAt', '>', now);
  await trx
    .deleteFrom('waitlist')
    .where('profileId', '=', profileId)
    .where((eb) => eb.exists(stillOpen.where('id', '=', eb.ref('waitlist.activityId'))))
    .execute();
  const bookings = await trx
    .selectFrom('bookings')
    .innerJoin('activities', 'activities.id', 'activityId')
    .selectAll('bookings')
    .where('profileId', '=', profileId)
    .where('status', '=', BOOKED)
    .where('startAt', '>', now)
    .where('attendance', 'is', null)
    .execute();
  for (const booking of bookings) await cancelBooking(trx, booking, 'her', now);
}

/** For two records of one person. Where both have a booking, the one that she used stays, or else one with a seat. */
export async function moveBookings(
  trx: Trx,
  from: string,
  to: string,
  now: Instant,
): Promise<void> {
  await moveWaits(trx, from, to);
  const live = (profileId: string): SelectQueryBuilder<Tables, 'bookings', object> =>
    trx.selectFrom('bookings').where('profileId', '=', profileId).where('status', '=', BOOKED);
  for (const old of await live(from).selectAll().execute()) {
    const [own] = await liveBooking(trx, { activityId: old.activityId, profileId: to });
    if (!own) continue;
    const dropped = stateOf(old) === 'Attended' || !holdsSeat(own) ? own : old;
    await changeBooking(trx, dropped, { status: 'Cancelled' }, now);
    // She cancelled nothing, and her page must not say that she did.
    await trx.deleteFrom('bookings').where('id', '=', dropped.id).execute();
  }
  await trx.updateTable('bookings').set({ profileId: to }).where('profileId', '=', from).execute();
  const waits = trx.selectFrom('waitlist').select('activityId').where('profileId', '=', to);
  await trx
    .updateTable('bookings')
    .set({ cancelledByOrganiser: 0 })
    .where('profileId', '=', to)
    .where('activityId', 'in', live(to).select('activityId').unionAll(waits))
    .execute();
}
