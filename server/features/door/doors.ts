import { type SelectQueryBuilder, sql } from 'kysely';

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
export async function listDoors(ctx: Context, db: Reader, day: PlainDate): Promise<Door[]> {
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
