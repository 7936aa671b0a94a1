import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { canWithdraw, type CourseDetail, type Enrollment } from '@contract/courses';
import type { Instant } from '@contract/dates';
import type { TimeSpan } from '@contract/schedule';

import type { Context } from '../../platform/context';
import { compiled } from '../../platform/db/compiled';
import type { Reader, Trx } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import { rowById } from '../../platform/db/row-by-id';
import { nextSequence } from '../../platform/db/sequence';
import type { EnrollmentRow } from '../../platform/db/tables';
import { noLongerApplies, Refusal } from '../../platform/errors';
import { groupBy } from '../../platform/group-by';
import type { Slice } from '../../platform/paging';
import { type Contact, CONTACT_COLUMNS } from '../accounts/contact';
import { LIVE, newsOf } from '../listings/news';
import { refuseIfChanged } from '../listings/versions';
import { requireMember } from '../membership/service';
import { tell } from '../notices/tell';
import { getCourse, getFullCourse } from './service';
import { courseSubject, getCourseRow } from './subject';
import { countSeats, countWaiting, fillSeats, takeSeat } from './waitlist';

export interface Place {
  courseId: string;
  profileId: string;
}

const sessionsAttended = compiled<{ id: string }, { sessionId: string }>((db, slot) =>
  db
    .selectFrom('sessionMarks')
    .select('sessionId')
    .where('enrollmentId', '=', slot('id'))
    .where('attendance', '=', 'Attended'),
);

async function listAttended(db: Reader, { id }: EnrollmentRow): Promise<string[] | undefined> {
  const marks = await sessionsAttended(db, { id });
  return marks.length > 0 ? marks.map(({ sessionId }) => sessionId) : undefined;
}

async function toEnrollment(db: Reader, row: EnrollmentRow): Promise<Enrollment> {
  const { id, courseId, profileId, status, createdAt } = row;
  const waitlistPos =
    status === 'Waitlisted' ? await countWaiting(db, courseId, row.sequence) : null;
  return {
    id,
    courseId,
    profileId,
    status: row.completed ? 'Completed' : status,
    waitlistPos,
    attended: status === 'Enrolled' ? await listAttended(db, row) : undefined,
    createdAt,
  };
}

export const liveEnrollment = compiled<Place, EnrollmentRow>((db, slot) =>
  db
    .selectFrom('enrollments')
    .selectAll()
    .where('courseId', '=', slot('courseId'))
    .where('profileId', '=', slot('profileId'))
    .where(LIVE),
);

export async function getCourseDetail(ctx: Context, place: Place): Promise<CourseDetail> {
  const db = ctx.db.read;
  const course = await getFullCourse(db, place.courseId, ctx.now());
  const [mine] = await liveEnrollment(db, place);
  return { ...course, myEnrollment: mine ? await toEnrollment(db, mine) : null };
}

/** Staff took her seat away, and she has not enrolled since. */
export const WAS_REMOVED = sql<boolean>`"enrollments"."removedAt" is not null and not exists (
  select 1 from "enrollments" as "later"
  where "later"."profileId" = "enrollments"."profileId" and "later"."courseId" = "enrollments"."courseId"
    and "later"."sequence" > "enrollments"."sequence"
)`;

/** Who was here is a fact, which outlasts her seat. */
const HAS_ATTENDED = sql<boolean>`exists (
  select 1 from "sessionMarks" where "enrollmentId" = "enrollments"."id" and "attendance" = 'Attended'
)`;

/** For a query that has her enrollment, the session as `session`, and her mark there if she has one. */
export const IS_ON_SESSION = sql<boolean>`("enrollments"."status" = 'Enrolled' or "attendance" is not null
  or ("session"."endAt" <= "enrollments"."removedAt" and ${WAS_REMOVED}))`;

const enrollmentsOf = compiled<TimeSpan & { profileId: string }, EnrollmentRow>((db, slot) =>
  db
    .selectFrom('enrollments')
    .innerJoin('courses', 'courses.id', 'courseId')
    .selectAll('enrollments')
    .where('profileId', '=', slot('profileId'))
    .where('endAt', '>', slot('startAt'))
    .where('endAt', '<=', slot('endAt'))
    .where((eb) => eb.or([LIVE, WAS_REMOVED, HAS_ATTENDED])),
);

/** Those that end in this span, and that she has a seat in, waits for, came to or was taken off. */
export async function listHerCourses(
  db: Reader,
  profileId: string,
  ending: TimeSpan,
  now: Instant,
): Promise<CourseDetail[]> {
  return Promise.all(
    (await enrollmentsOf(db, { profileId, ...ending })).map(async (row) => ({
      ...(await getFullCourse(db, row.courseId, now)),
      myEnrollment: row.status === 'Withdrawn' ? null : await toEnrollment(db, row),
      removedAt: row.removedAt ?? undefined,
      attendedBefore: row.status === 'Enrolled' ? undefined : await listAttended(db, row),
    })),
  );
}

/** The latest last. */
export const everyEnrollment = compiled<Place, EnrollmentRow>((db, slot) =>
  db
    .selectFrom('enrollments')
    .selectAll()
    .where('profileId', '=', slot('profileId'))
    .where('courseId', '=', slot('courseId'))
    .orderBy('sequence'),
);

/** Moves her marks and completion to `kept`. A session that she attended under any counts once. */
async function gatherRecords(
  trx: Trx,
  kept: EnrollmentRow,
  others: EnrollmentRow[],
): Promise<void> {
  if (others.length === 0) return;
  const all = [kept, ...others];
  const ids = all.map(({ id }) => id);
  const marks = await trx
    .deleteFrom('sessionMarks')
    .where(isIn('enrollmentId', ids))
    .returningAll()
    .execute();
  for (const mark of marks.sort((a, b) => a.attendance.localeCompare(b.attendance))) {
    await trx
      .insertInto('sessionMarks')
      .values({ ...mark, enrollmentId: kept.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await trx
    .updateTable('enrollments')
    .set({ completed: all.some(({ completed }) => completed) ? 1 : 0 })
    .where('id', '=', kept.id)
    .execute();
}

/** If she was in this course before, her record comes with her. */
export async function addEnrollment(
  trx: Trx,
  place: Place,
  status: EnrollmentRow['status'],
  now: Instant,
): Promise<EnrollmentRow> {
  const row: EnrollmentRow = {
    id: randomUUID(),
    ...place,
    status,
    sequence: await nextSequence(trx, 'enrollments', place.courseId),
    promotedAt: null,
    removedAt: null,
    completed: 0,
    createdAt: now,
  };
  const earlier = await everyEnrollment(trx, place);
  await trx.insertInto('enrollments').values(row).execute();
  await gatherRecords(trx, row, earlier);
  return row;
}

export function enroll(
  ctx: Context,
  place: Place,
  versionSeen?: number,
): Promise<{ enrollment: Enrollment; isNew: boolean }> {
  return ctx.db.write(async (trx) => {
    const now = ctx.now();
    const course = await getCourse(trx, place.courseId, now);
    if (course.cancelled) throw new Refusal('CLOSED');
    const [existing] = await liveEnrollment(trx, place);
    if (existing) return { enrollment: await toEnrollment(trx, existing), isNew: false };

    if (course.membersOnly) await requireMember(ctx, trx, place.profileId);
    if (course.status === 'Closed') throw new Refusal('CLOSED');
    refuseIfChanged(course, versionSeen);
    const status = (await takeSeat(trx, course.id, now)) ? 'Enrolled' : 'Waitlisted';
    const row = await addEnrollment(trx, place, status, now);
    return { enrollment: await toEnrollment(trx, row), isNew: true };
  });
}

export const getEnrollment = rowById('enrollments');

async function release(trx: Trx, enrollment: EnrollmentRow, now: Instant): Promise<void> {
  await trx
    .updateTable('enrollments')
    .set({ status: 'Withdrawn', completed: 0 })
    .where('id', '=', enrollment.id)
    .execute();
  if (enrollment.status !== 'Enrolled') return;
  await countSeats(trx, enrollment.courseId, -1);
  await fillSeats(trx, enrollment.courseId, now);
}

export function withdraw(ctx: Context, profileId: string, id: string): Promise<void> {
  return ctx.db.write(async (trx) => {
    const now = ctx.now();
    const enrollment = await getEnrollment(trx, id);
    if (enrollment.profileId !== profileId) throw new Refusal('NOT_FOUND');
    if (enrollment.status === 'Withdrawn') return;
    const course = await getCourse(trx, enrollment.courseId, now);
    if (course.cancelled) return;
    if (!canWithdraw(enrollment, course, now)) throw new Refusal('TOO_LATE');
    await release(trx, enrollment, now);
  });
}

export async function removeEnrollment(trx: Trx, id: string, now: Instant): Promise<EnrollmentRow> {
  const enrollment = await getEnrollment(trx, id);
  if (enrollment.status === 'Withdrawn') throw noLongerApplies('She has already left.');
  if (enrollment.completed)
    throw noLongerApplies('She has completed it. Take that back first, under Attendance.');
  const { courseId, profileId, status } = enrollment;
  if (status === 'Enrolled')
    await trx.updateTable('enrollments').set({ removedAt: now }).where('id', '=', id).execute();
  await release(trx, enrollment, now);
  if (!(await getCourseRow(trx, courseId)).cancelled) {
    await tell(
      trx,
      profileId,
      newsOf(await courseSubject(trx, courseId), 'EnrollmentRemoved'),
      now,
    );
  }
  return enrollment;
}

/** A course that is over keeps its count. */
export async function releaseFutureEnrollments(
  trx: Trx,
  profileId: string,
  now: Instant,
): Promise<void> {
  const enrollments = await trx
    .selectFrom('enrollments')
    .innerJoin('courses', 'courses.id', 'courseId')
    .selectAll('enrollments')
    .where('profileId', '=', profileId)
    .where(LIVE)
    .where('endAt', '>', now)
    .execute();
  for (const enrollment of enrollments) await release(trx, enrollment, now);
}

const BEST_FIRST: EnrollmentRow['status'][] = ['Enrolled', 'Waitlisted', 'Withdrawn'];

/** For two records of one person. Where both have a place, she keeps the better. */
export async function moveEnrollments(
  trx: Trx,
  from: string,
  to: string,
  now: Instant,
): Promise<void> {
  const ofBoth = await trx
    .selectFrom('enrollments')
    .selectAll()
    .where('profileId', 'in', [from, to])
    .orderBy('sequence')
    .execute();
  ofBoth.sort((a, b) => BEST_FIRST.indexOf(a.status) - BEST_FIRST.indexOf(b.status));
  for (const [kept, ...others] of groupBy(ofBoth, ({ courseId }) => courseId).values()) {
    if (kept) await gatherRecords(trx, kept, others);
    for (const other of others.filter(({ status }) => status !== 'Withdrawn')) {
      await release(trx, other, now);
      // She withdrew from nothing, and her page must not say that she did.
      await trx.deleteFrom('enrollments').where('id', '=', other.id).execute();
    }
  }
  await trx
    .updateTable('enrollments')
    .set({ profileId: to })
    .where('profileId', '=', from)
    .execute();
}

export interface Student
  extends Contact, Pick<EnrollmentRow, 'status' | 'sequence' | 'promotedAt' | 'completed'> {
  enrollmentId: string;
}

/** Those with a seat, and then the waitlist. */
export function listStudents(
  db: Reader,
  courseId: string,
  { limit, offset }: Slice,
): Promise<Student[]> {
  return db
    .selectFrom('enrollments')
    .innerJoin('profiles', 'profiles.id', 'enrollments.profileId')
    .select([
      ...CONTACT_COLUMNS,
      'enrollments.id as enrollmentId',
      'status',
      'sequence',
      'promotedAt',
      'completed',
    ])
    .where('courseId', '=', courseId)
    .where(LIVE)
    .orderBy('status')
    .orderBy('sequence')
    .limit(limit)
    .offset(offset)
    .execute();
}
