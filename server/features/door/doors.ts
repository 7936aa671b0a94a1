import { type SelectQueryBuilder, sql } from 'kysely';

import type { Attendance } from '@contract/attendance';
import { addMs, DAY_MS, type Instant, type PlainDate } from '@contract/dates';
import type { Meeting } from '@contract/listings';
import { overlaps } from '@contract/schedule';

import { spanOfDays } from '../../backoffice/times';
import { hasRole, type StaffMember } from '../../backoffice/viewer';
import { type Context, today } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import type { Flag } from '../../platform/db/tables';
import { found, Refusal } from '../../platform/errors';
import { earliestStartUnderWay } from '../activities/service';
import { BOOKED } from '../listings/news';
import { countErasedAttendances } from '../people/past-totals';

/** An activity, or one session of a course. */
export interface Door extends Meeting {
  kind: 'activities' | 'sessions';
  id: string;
  /** The activity's or the course's. */
  listingId: string;
  title: string;
  capacity: number;
  seatsTaken: number;
  feeCents: number;
  membersOnly: Flag;
  cancelled: Flag;
}

export type DoorKind = Door['kind'];

/** Someone on a door list. It holds nothing that a volunteer may not see. */
export interface Line {
  /** Her booking's or enrollment's. */
  id: string;
  fullName: string;
  searchName: string;
  memberNo: string | null;
  phoneEnd: string | null;
  attendance: Attendance | null;
  paid: Flag;
  cannotCome: Flag;
  seatGiven: Flag;
  walkIn: Flag;
}

const OF_LISTING = ['title', 'capacity', 'feeCents', 'membersOnly'] as const;

function selectDoors(db: Reader, kind: DoorKind): SelectQueryBuilder<{ door: Door }, 'door', Door> {
  const doors =
    kind === 'activities'
      ? db
          .selectFrom('activities')
          .select([
            'id',
            'id as listingId',
            'startAt',
            'endAt',
            'venue',
            'cancelled',
            'bookedCount as seatsTaken',
            ...OF_LISTING,
          ])
      : db
          .selectFrom('courseSessions as session')
          .innerJoin('courses', 'courses.id', 'courseId')
          .select([
            'session.id',
            'courseId as listingId',
            'session.startAt',
            'session.endAt',
            'venue',
            'session.cancelled',
          ])
          .select(['enrolledCount as seatsTaken', ...OF_LISTING]);
  return db.selectFrom(doors.as('door')).selectAll().select(sql.lit(kind).as('kind')) as never;
}

async function getDoor(db: Reader, kind: DoorKind, id: string): Promise<Door> {
  return found(await selectDoors(db, kind).where('id', '=', id).executeTakeFirst());
}

export function doorPath({ kind, id }: Pick<Door, 'kind' | 'id'>): string {
  return `/staff/${kind}/${id}/door`;
}

export function listingPage({ kind, listingId }: Door): string {
  return `/staff/${kind === 'activities' ? kind : 'courses'}/${listingId}`;
}

const LONGEST_SESSION_MS = 31 * DAY_MS;

/** Those that are on at some time that day, by start. */
export async function listDoors(ctx: Context, day: PlainDate): Promise<Door[]> {
  const db = ctx.db.read;
  const { startAt, endAt } = spanOfDays(day, day, ctx.charity.timeZone);
  const within = (kind: DoorKind, earliest: Instant): Promise<Door[]> =>
    selectDoors(db, kind)
      .where('startAt', '>=', earliest)
      .where('startAt', '<', endAt)
      .where('endAt', '>', startAt)
      .execute();
  const doors = [
    ...(await within('activities', await earliestStartUnderWay(db, startAt))),
    ...(await within('sessions', addMs(startAt, -LONGEST_SESSION_MS))),
  ];
  return doors.sort((a, b) => a.startAt.localeCompare(b.startAt) || a.title.localeCompare(b.title));
}

export function isToday(ctx: Context, meeting: Meeting): boolean {
  return overlaps(meeting, spanOfDays(today(ctx), today(ctx), ctx.charity.timeZone));
}

export function requireAccess(ctx: Context, staff: StaffMember | null, meetings: Meeting[]): void {
  if (!hasRole(staff, 'coordinator') && !meetings.some((meeting) => isToday(ctx, meeting)))
    throw new Refusal('FORBIDDEN', { message: 'A volunteer works only on today’s lists.' });
}

export async function openDoor(
  ctx: Context,
  db: Reader,
  staff: StaffMember | null,
  kind: DoorKind,
  id: string,
): Promise<Door> {
  const door = await getDoor(db, kind, id);
  requireAccess(ctx, staff, [door]);
  return door;
}

const OF_PERSON = [
  'fullName',
  'searchName',
  'memberNo',
  sql<string | null>`substr("phone", length("phone") - 3)`.as('phoneEnd'),
] as const;

/** By name. */
export function listLines(db: Reader, { kind, id, listingId }: Door): Promise<Line[]> {
  const people = db
    .selectFrom('profiles')
    .leftJoin('memberships', 'memberships.profileId', 'profiles.id')
    .select(OF_PERSON)
    .orderBy('searchName')
    .orderBy('profiles.id');
  if (kind === 'activities') {
    return people
      .innerJoin('bookings', 'bookings.profileId', 'profiles.id')
      .select(['bookings.id', 'attendance', 'paid', 'cannotCome', 'seatGiven', 'walkIn'])
      .where('activityId', '=', id)
      .where('bookings.status', '=', BOOKED)
      .execute();
  }
  const never = sql.lit<Flag>(0);
  return people
    .innerJoin('enrollments', 'enrollments.profileId', 'profiles.id')
    .leftJoin('sessionMarks', (join) =>
      join.onRef('enrollmentId', '=', 'enrollments.id').on('sessionId', '=', id),
    )
    .select([
      'enrollments.id',
      'attendance',
      'paid',
      never.as('cannotCome'),
      never.as('seatGiven'),
      never.as('walkIn'),
    ])
    .where('courseId', '=', listingId)
    .where('enrollments.status', '=', 'Enrolled')
    .execute();
}

export interface Turnout {
  here: number;
  cannotCome: number;
}

/** Those on its list, and those who came and have since been erased. */
export async function countTurnout(db: Reader, { kind, id }: Door): Promise<Turnout> {
  const here = sql<number>`count(*) filter (where "attendance" = 'Attended')`.as('here');
  const cannotCome =
    sql<number>`count(*) filter (where "cannotCome" = 1 and "attendance" is null)`.as('cannotCome');
  const listed = await (kind === 'activities'
    ? db
        .selectFrom('bookings')
        .select([here, cannotCome])
        .where('activityId', '=', id)
        .executeTakeFirstOrThrow()
    : db
        .selectFrom('sessionMarks')
        .innerJoin('enrollments', 'enrollments.id', 'enrollmentId')
        .select([here, sql.lit<number>(0).as('cannotCome')])
        .where('sessionId', '=', id)
        .where('status', '=', 'Enrolled')
        .executeTakeFirstOrThrow());
  return { ...listed, here: listed.here + (await countErasedAttendances(db, [id])) };
}
