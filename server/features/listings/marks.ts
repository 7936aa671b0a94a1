import { type Attendance, ATTENDANCES } from '@contract/attendance';
import { dateInZone, type Instant } from '@contract/dates';

import { showDay } from '../../backoffice/times';
import type { Reader } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import { noLongerApplies } from '../../platform/errors';

/** An activity, or a session of a course. */
interface Held {
  id: string;
  startAt: Instant;
}

/** Those of erased people and removed students too, since the report counts them. */
export async function hasMarks(
  db: Reader,
  meetingIds: string[],
  marks: readonly Attendance[] = ATTENDANCES,
): Promise<boolean> {
  const mark = await db
    .selectFrom('sessionMarks')
    .select('sessionId as meetingId')
    .where(isIn('sessionId', meetingIds))
    .where('attendance', 'in', marks)
    .unionAll(
      db
        .selectFrom('bookings')
        .select('activityId as meetingId')
        .where(isIn('activityId', meetingIds))
        .where('attendance', 'in', marks),
    )
    .unionAll(
      db
        .selectFrom('erasedPlaces')
        .select('meetingId')
        .where(isIn('meetingId', meetingIds))
        .where('outcome', 'in', marks),
    )
    .limit(1)
    .executeTakeFirst();
  return mark !== undefined;
}

export function changesDay({ startAt }: Held, newStart: Instant, zone: string): boolean {
  return startAt !== newStart && dateInZone(startAt, zone) !== dateInZone(newStart, zone);
}

/** A mark says who came that day, so it would be untrue of another. */
export async function refuseToMoveIfMarked(db: Reader, held: Held, zone: string): Promise<void> {
  if (await hasMarks(db, [held.id]))
    throw noLongerApplies(
      `Nothing was changed. Attendance was taken on ${showDay(held.startAt, zone)}, so it cannot move to another day. Undo the marks on its door list first.`,
    );
}

/** The report leaves out what is cancelled, and would lose whoever came. */
export async function refuseToCancelIfAttended(db: Reader, meetingIds: string[]): Promise<void> {
  if (await hasMarks(db, meetingIds, ['Attended']))
    throw noLongerApplies(
      'Nothing was cancelled, because someone is marked as here and would drop out of the reports. If she did not come, undo that on the door list first.',
    );
}
