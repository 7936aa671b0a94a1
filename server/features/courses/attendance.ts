import { type Expression, sql, type SqlBool } from 'kysely';

import type { Attendance } from '@contract/attendance';
import type { FullCourse } from '@contract/courses';
import type { Instant } from '@contract/dates';

import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import type { EnrollmentRow, SessionRow, Tables } from '../../platform/db/tables';
import { noLongerApplies, Refusal } from '../../platform/errors';
import {
  type Admission,
  refuseIfFarAhead,
  refuseIfFull,
  requireMemberAtDesk,
} from '../listings/attendance';
import { addEnrollment, getEnrollment, liveEnrollment, type Place } from './enrollments';
import { getLiveCourse } from './service';
import { countSeats, promote, tellOfSeat } from './waitlist';

/** Of the sessions where attendance was taken. */
export const SHARE_TO_COMPLETE = 3 / 4;

/** At any time, after the start too, and from the waitlist. She is told. Gives the enrollment's id. */
export async function enrollAsStaff(
  ctx: Context,
  trx: Trx,
  place: Place,
  admission: Admission = {},
): Promise<string> {
  const course = await getLiveCourse(trx, place.courseId, ctx.now());
  const [existing] = await liveEnrollment(trx, place);
  if (existing?.status === 'Enrolled') return existing.id;
  if (course.membersOnly && !existing) await requireMemberAtDesk(ctx, trx, place.profileId);
  refuseIfFull(course.enrolledCount, course.capacity, admission);
  await countSeats(trx, course.id, 1);
  if (existing) await promote(trx, existing.id, ctx.now());
  await tellOfSeat(trx, place, existing ? 'Promoted' : 'Booked', ctx.now(), admission);
  return (existing ?? (await addEnrollment(trx, place, 'Enrolled', ctx.now()))).id;
}

export async function getStudent(
  db: Reader,
  courseId: string,
  enrollmentId: string,
): Promise<EnrollmentRow> {
  const enrollment = await getEnrollment(db, enrollmentId);
  if (enrollment.courseId !== courseId) throw new Refusal('NOT_FOUND');
  if (enrollment.status !== 'Enrolled') throw noLongerApplies('She has no seat in this course.');
  return enrollment;
}

/** Null takes a mark back. She may have lost her seat since she came. */
export async function markSession(
  trx: Trx,
  session: SessionRow,
  enrollmentId: string,
  attendance: Attendance | null,
  now: Instant,
): Promise<void> {
  if (session.cancelled) throw noLongerApplies('This session has been cancelled.');
  const key = { sessionId: session.id, enrollmentId };
  await trx
    .deleteFrom('sessionMarks')
    .where((eb) => eb.and(key))
    .execute();
  if (!attendance) return;
  refuseIfFarAhead(session, now);
  await trx
    .insertInto('sessionMarks')
    .values({ ...key, attendance })
    .execute();
}

/** Whoever got her seat only after a session was not expected at it. */
function hadSeatBy(endAt: Instant): Expression<SqlBool> {
  return sql`coalesce("promotedAt", "enrollments"."createdAt") <= ${endAt}`;
}

/** Gives how many. */
export async function markRestOfClassAbsent(trx: Trx, session: SessionRow): Promise<number> {
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto('sessionMarks')
    .columns(['sessionId', 'enrollmentId', 'attendance'])
    .expression(
      trx
        .selectFrom('enrollments')
        .select([sql.val(session.id).as('sessionId'), 'id', sql.lit('NoShow').as('attendance')])
        .where('courseId', '=', session.courseId)
        .where('status', '=', 'Enrolled')
        .where(hadSeatBy(session.endAt)),
    )
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Number(numInsertedOrUpdatedRows);
}

export function listMarks(db: Reader, courseId: string): Promise<Tables['sessionMarks'][]> {
  return db
    .selectFrom('courseSessions')
    .innerJoin('sessionMarks', 'sessionId', 'courseSessions.id')
    .selectAll('sessionMarks')
    .where('courseId', '=', courseId)
    .where('cancelled', '=', 0)
    .execute();
}

export type Pupil = Pick<EnrollmentRow, 'id' | 'status' | 'completed'> & { fullName: string };

/** By name: all who have a seat, and whoever was marked while she had one. */
export function listClass(db: Reader, courseId: string): Promise<Pupil[]> {
  const marks = db.selectFrom('sessionMarks').select('enrollmentId');
  return db
    .selectFrom('enrollments')
    .innerJoin('profiles', 'profiles.id', 'profileId')
    .select(['enrollments.id', 'status', 'completed', 'fullName'])
    .where('courseId', '=', courseId)
    .where((eb) =>
      eb('status', '=', 'Enrolled').or(
        eb.exists(marks.where('enrollmentId', '=', eb.ref('enrollments.id'))),
      ),
    )
    .orderBy('searchName')
    .orderBy('enrollments.id')
    .execute();
}

export function hasLastSessionBegun({ sessions }: FullCourse, now: Instant): boolean {
  return sessions.every(({ cancelled, startAt }) => cancelled || startAt <= now);
}

export async function setCompleted(
  trx: Trx,
  enrollmentId: string,
  isCompleted: boolean,
  now: Instant,
): Promise<EnrollmentRow> {
  const { courseId } = await getEnrollment(trx, enrollmentId);
  const enrollment = await getStudent(trx, courseId, enrollmentId);
  if (isCompleted && (await getLiveCourse(trx, courseId, now)).startAt > now)
    throw noLongerApplies('This course has not started.');
  await trx
    .updateTable('enrollments')
    .set({ completed: isCompleted ? 1 : 0 })
    .where('id', '=', enrollmentId)
    .execute();
  return enrollment;
}

/** By name. */
export function listGraduates(
  db: Reader,
  courseId: string,
): Promise<{ id: string; fullName: string }[]> {
  return db
    .selectFrom('enrollments')
    .innerJoin('profiles', 'profiles.id', 'profileId')
    .select(['enrollments.id', 'fullName'])
    .where('courseId', '=', courseId)
    .where('completed', '=', 1)
    .orderBy('searchName')
    .execute();
}
