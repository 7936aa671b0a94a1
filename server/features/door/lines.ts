import { sql } from 'kysely';

import type { Reader } from '../../platform/db/database';
import type { Flag, PaymentRow } from '../../platform/db/tables';
import { type BookingFacts, type BookingState, stateOf } from '../activities/booking-state';
import { countTurnout, type Turnout } from '../activities/turnout';
import { listWaiting } from '../activities/waitlist';
import { paymentsFor } from '../cash/payments';
import { IS_ON_SESSION } from '../courses/enrollments';
import { BOOKED } from '../listings/news';
import type { Door } from './doors';
import type { Unlisted } from './tally';

const WAITING_SHOWN = 30;

/** It holds nothing that a volunteer may not see. */
export interface Person {
  profileId: string;
  fullName: string;
  memberNo: string | null;
  phoneEnd: string | null;
}

/** Someone on a door list. */
export interface Line extends Person {
  /** Her booking's or enrollment's. */
  id: string;
  searchName: string;
  state: BookingState;
  /** She has said that she cannot come, though she may be here after all. */
  cannotCome: Flag;
  walkIn: Flag;
  payment?: Pick<PaymentRow, 'waived' | 'cents'>;
}

export interface DoorList {
  /** By name. */
  lines: Line[];
  /** People who are counted, and have no line. */
  erased: Unlisted;
  /** The front of an activity's waitlist, and how many are on it. */
  waiting: Person[];
  waitingCount: number;
}

type Row = Omit<Line, 'state' | 'payment'> & Pick<BookingFacts, 'attendance'>;

function readRows(db: Reader, { kind, id, listingId }: Door): Promise<Row[]> {
  const people = db
    .selectFrom('profiles')
    .leftJoin('memberships', 'memberships.profileId', 'profiles.id')
    .select(['profiles.id as profileId', 'fullName', 'searchName', 'memberNo'])
    .select(sql<string | null>`substr("phone", length("phone") - 3)`.as('phoneEnd'))
    .orderBy('searchName')
    .orderBy('profiles.id');
  if (kind === 'activities') {
    return people
      .innerJoin('bookings', 'bookings.profileId', 'profiles.id')
      .select(['bookings.id', 'attendance', 'cannotCome', 'walkIn'])
      .where('activityId', '=', id)
      .where('bookings.status', '=', BOOKED)
      .execute();
  }
  const never = sql.lit<Flag>(0);
  return people
    .innerJoin('enrollments', 'enrollments.profileId', 'profiles.id')
    .innerJoin('courseSessions as session', (join) => join.on('session.id', '=', id))
    .leftJoin('sessionMarks', (join) =>
      join.onRef('enrollmentId', '=', 'enrollments.id').on('sessionId', '=', id),
    )
    .select(['enrollments.id', 'attendance', never.as('cannotCome'), never.as('walkIn')])
    .where('enrollments.courseId', '=', listingId)
    .where(IS_ON_SESSION)
    .execute();
}

async function erasedAt(db: Reader, { id }: Door): Promise<Unlisted> {
  const places = await db
    .selectFrom('erasedPlaces')
    .selectAll()
    .where('meetingId', '=', id)
    .execute();
  const [unmarked, here, absent] = ['Booked', 'Attended', 'NoShow'].map(
    (wanted) => places.find(({ outcome }) => outcome === wanted)?.count ?? 0,
  ) as [number, number, number];
  return { booked: unmarked + here + absent, here, absent };
}

export async function readDoorList(db: Reader, door: Door): Promise<DoorList> {
  const payments = await paymentsFor(db, door.listingId);
  const lines = (await readRows(db, door)).map((row) => {
    const payment = payments.get(row.profileId);
    return {
      ...row,
      state: stateOf({ ...row, status: 'Booked' }),
      payment: payment && { waived: payment.waived, cents: payment.cents },
    };
  });
  const erased = await erasedAt(db, door);
  const front = await listWaiting(db, door.id, { limit: WAITING_SHOWN, offset: 0 });
  const waiting = front.map(({ profileId, fullName, memberNo, phone }) => ({
    profileId,
    fullName,
    memberNo,
    phoneEnd: phone && phone.slice(-4),
  }));
  const waitingCount =
    front.length < WAITING_SHOWN ? front.length : (await countTurnout(db, door.id)).waiting;
  return { lines, erased, waiting, waitingCount };
}

export async function countAtDoor(db: Reader, door: Door): Promise<Turnout> {
  if (door.kind === 'activities') return countTurnout(db, door.id);
  const [rows, erased] = [await readRows(db, door), await erasedAt(db, door)];
  const marked = (mark: BookingState): number =>
    rows.filter((row) => row.attendance === mark).length;
  return {
    booked: erased.booked + rows.length,
    here: erased.here + marked('Attended'),
    absent: erased.absent + marked('NoShow'),
    waiting: 0,
  };
}
