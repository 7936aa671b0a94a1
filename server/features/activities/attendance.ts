import type { SelectQueryBuilder } from 'kysely';

import { canCancel } from '@contract/activities';
import type { Attendance } from '@contract/attendance';
import type { Instant } from '@contract/dates';
import { termsOf } from '@contract/listings';

import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import type { Tables } from '../../platform/db/tables';
import { noLongerApplies, Refusal } from '../../platform/errors';
import { refuseIfFarAhead, requireMemberAtDesk } from '../listings/attendance';
import { BOOKED, seatNews } from '../listings/news';
import { tell } from '../notices/tell';
import {
  addBooking,
  getBooking,
  getOwnBooking,
  liveBooking,
  saysCannotCome,
  type Seat,
  takeSeat,
  updateBooking,
} from './bookings';
import { activitySubject } from './changes';
import { getLiveActivity } from './service';

// Someone who is absent, or cannot come, keeps her seat until staff need it for somebody else.

function unusedSeats(
  db: Reader,
  activityId: string,
): SelectQueryBuilder<Tables, 'bookings', { id: string }> {
  return db
    .selectFrom('bookings')
    .select('id')
    .where('activityId', '=', activityId)
    .where('status', '=', BOOKED)
    .where('seatGiven', '=', 0)
    .where((eb) =>
      eb.or([
        eb('attendance', '=', 'NoShow'),
        eb('attendance', 'is', null).and('cannotCome', '=', 1),
      ]),
    );
}

export async function countUnusedSeats(db: Reader, activityId: string): Promise<number> {
  return (await unusedSeats(db, activityId).execute()).length;
}

async function findSeat(trx: Trx, activityId: string): Promise<boolean> {
  if (await takeSeat(trx, activityId)) return true;
  const unused = await unusedSeats(trx, activityId)
    // A no-show may only be late, so her seat goes last.
    .orderBy('cannotCome', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (unused) await updateBooking(trx, unused.id, { seatGiven: 1 });
  return unused !== undefined;
}

/** At any time, after closing too, and she is told. Gives the booking's id, which may be one that she had. */
export async function bookAsStaff(
  ctx: Context,
  trx: Trx,
  seat: Seat,
  { walkIn = false } = {},
): Promise<string> {
  const activity = await getLiveActivity(trx, seat.activityId);
  const [existing] = await liveBooking(trx, seat);
  const tellHer = (): Promise<void> => {
    const news = seatNews(activitySubject(activity), 'Booked', termsOf(activity), ctx.now());
    return tell(trx, seat.profileId, news, ctx.now(), { isAtDoor: walkIn });
  };
  if (existing) {
    if (existing.attendance === 'Attended') return existing.id;
    if (existing.cannotCome || existing.seatGiven) await tellHer();
    await updateBooking(trx, existing.id, { cannotCome: 0 });
    await setAttendance(trx, existing.id, null);
    return existing.id;
  }
  if (activity.membersOnly) await requireMemberAtDesk(ctx, trx, seat.profileId);
  if (!(await findSeat(trx, activity.id))) {
    throw new Refusal('FULL', {
      message: `All ${activity.capacity} seats are taken. One can be given away once its holder is marked absent, or cannot come.`,
    });
  }
  const { id } = await addBooking(trx, seat, ctx.now());
  if (walkIn) await updateBooking(trx, id, { walkIn: 1 });
  await tellHer();
  return id;
}

async function setAttendance(trx: Trx, id: string, attendance: Attendance | null): Promise<void> {
  const { activityId, cannotCome, seatGiven } = await getBooking(trx, id);
  const needsSeat = attendance === 'Attended' || (attendance === null && !cannotCome);
  if (seatGiven && needsSeat && !(await findSeat(trx, activityId)))
    throw new Refusal('FULL', { message: 'Her seat was given away, and no other is free.' });
  await updateBooking(trx, id, { attendance, seatGiven: needsSeat ? 0 : seatGiven });
}

/** Null takes a mark back. */
export async function markBooking(
  trx: Trx,
  id: string,
  attendance: Attendance | null,
  now: Instant,
): Promise<void> {
  const booking = await getBooking(trx, id);
  if (booking.status === 'Cancelled') throw noLongerApplies('Her booking has been cancelled.');
  const activity = await getLiveActivity(trx, booking.activityId);
  if (attendance) refuseIfFarAhead(activity, now);
  if (attendance === 'NoShow' && booking.cannotCome)
    throw noLongerApplies('She said that she cannot come, so she is not counted as absent.');
  await setAttendance(trx, id, attendance);
}

/** Gives how many. Whoever said that she cannot come is passed over. */
export async function markRestAbsent(trx: Trx, activityId: string): Promise<number> {
  const { numUpdatedRows } = await trx
    .updateTable('bookings')
    .set({ attendance: 'NoShow' })
    .where('activityId', '=', activityId)
    .where('status', '=', BOOKED)
    .where('attendance', 'is', null)
    .where('cannotCome', '=', 0)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

/** For the last 24 hours, in which she cannot cancel. */
export function sayCannotCome(ctx: Context, profileId: string, id: string): Promise<void> {
  return ctx.db.write(async (trx) => {
    const booking = await getOwnBooking(trx, profileId, id);
    if (saysCannotCome(booking)) return;
    const activity = await getLiveActivity(trx, booking.activityId);
    if (booking.status === 'Cancelled' || canCancel(activity, ctx.now()))
      throw noLongerApplies('This is for the last 24 hours of a booking. Before that, cancel it.');
    if (ctx.now() >= activity.startAt || booking.attendance === 'Attended')
      throw new Refusal('TOO_LATE');
    await updateBooking(trx, id, { cannotCome: 1, attendance: null });
  });
}

/** For a new day, of which she has said nothing. Whoever lost her seat must ask for one herself. */
export async function forgetCannotCome(trx: Trx, activityId: string): Promise<void> {
  await trx
    .updateTable('bookings')
    .set({ cannotCome: 0 })
    .where('activityId', '=', activityId)
    .where('seatGiven', '=', 0)
    .execute();
}

/** Once her seat is given away she gets only a free one, and never another's. */
export function takeBackCannotCome(ctx: Context, profileId: string, id: string): Promise<void> {
  return ctx.db.write(async (trx) => {
    const booking = await getOwnBooking(trx, profileId, id);
    if (!saysCannotCome(booking)) return;
    const activity = await getLiveActivity(trx, booking.activityId);
    if (ctx.now() >= activity.endAt) throw new Refusal('TOO_LATE');
    if (booking.seatGiven && !(await takeSeat(trx, activity.id))) throw new Refusal('FULL');
    await updateBooking(trx, id, { cannotCome: 0, seatGiven: 0 });
  });
}
