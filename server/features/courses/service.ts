import { randomUUID } from 'node:crypto';

import { type Course, courseStatus, type FullCourse } from '@contract/courses';
import type { Instant } from '@contract/dates';
import { termsOf } from '@contract/listings';

import type { Context } from '../../platform/context';
import { asLimit, compiled } from '../../platform/db/compiled';
import type { Reader, Trx } from '../../platform/db/database';
import type { CourseRow, Versions } from '../../platform/db/tables';
import { noLongerApplies } from '../../platform/errors';
import { groupBy } from '../../platform/group-by';
import type { PageQuery, Slice } from '../../platform/paging';
import { type Cursor, cursorAfter } from '../listings/cursor';
import { hasMarks } from '../listings/marks';
import { type Editing, tellOfChange } from '../listings/news';
import { FIRST_VERSION, nextVersion } from '../listings/versions';
import { presentationOf } from '../listings/words';
import { requirePicture } from '../pictures/service';
import { listSessions, refuseIfMarksMoved, saveSessions, type SessionFields } from './sessions';
import { courseSubject, getCourseRow } from './subject';
import { countWaiting, fillSeats } from './waitlist';

export interface CourseFields extends Omit<
  CourseRow,
  'id' | 'enrolledCount' | 'cancelled' | keyof Summary | keyof Versions
> {
  sessions: SessionFields[];
}

type Summary = Pick<CourseRow, 'startAt' | 'endAt' | 'sessionsCount'>;

export function summarise(sessions: SessionFields[]): Summary {
  return {
    startAt: sessions.map(({ startAt }) => startAt).reduce((a, b) => (a < b ? a : b)),
    endAt: sessions.map(({ endAt }) => endAt).reduce((a, b) => (a > b ? a : b)),
    sessionsCount: sessions.length,
  };
}

function toCourse(row: CourseRow, now: Instant): Course & Versions {
  return {
    id: row.id,
    title: row.title,
    description: row.description,
    membersOnly: row.membersOnly === 1,
    capacity: row.capacity,
    enrolledCount: row.enrolledCount,
    fee: row.feeCents / 100,
    prerequisites: row.prerequisites,
    enrollClosesAt: row.enrollClosesAt,
    status: courseStatus(row, now),
    cancelled: row.cancelled === 1,
    sessionsCount: row.sessionsCount,
    startAt: row.startAt,
    version: row.version,
    termsVersion: row.termsVersion,
    drawing: row.drawing ?? undefined,
    ...presentationOf(row),
  };
}

const coursesNotOver = compiled<Cursor & { now: Instant; limit: number }, CourseRow>((db, slot) =>
  db
    .selectFrom('courses')
    .selectAll()
    .where((eb) => eb(eb.refTuple('startAt', 'id'), '>', eb.tuple(slot('startAt'), slot('id'))))
    .where('endAt', '>', slot('now'))
    .orderBy('startAt')
    .orderBy('id')
    .limit(asLimit(slot('limit'))),
);

export async function listCourses(ctx: Context, { after, limit }: PageQuery): Promise<Course[]> {
  const now = ctx.now();
  const cursor = await cursorAfter(ctx.db.read, 'courses', after);
  const rows = await coursesNotOver(ctx.db.read, { ...cursor, now, limit });
  return rows.map((row) => toCourse(row, now));
}

/** Those not yet over soonest first, or finished ones latest first. */
export async function coursesForStaff(
  ctx: Context,
  past: boolean,
  { limit, offset }: Slice,
): Promise<Course[]> {
  const now = ctx.now();
  const direction = past ? 'desc' : 'asc';
  const rows = await ctx.db.read
    .selectFrom('courses')
    .selectAll()
    .where('endAt', past ? '<=' : '>', now)
    .$if(past, (query) => query.where('startAt', '<', now))
    .orderBy('startAt', direction)
    .orderBy('id', direction)
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map((row) => toCourse(row, now));
}

export async function getCourse(db: Reader, id: string, now: Instant): Promise<Course & Versions> {
  return toCourse(await getCourseRow(db, id), now);
}

export async function withSessions(db: Reader, courses: Course[]): Promise<FullCourse[]> {
  const sessions = await listSessions(db, ...courses.map(({ id }) => id));
  const byCourse = groupBy(sessions, ({ courseId }) => courseId);
  return courses.map((course) => ({ ...course, sessions: byCourse.get(course.id) ?? [] }));
}

export async function getFullCourse(
  db: Reader,
  id: string,
  now: Instant,
): Promise<FullCourse & Versions> {
  return { ...(await getCourse(db, id, now)), sessions: await listSessions(db, id) };
}

export async function getLiveCourse(
  db: Reader,
  id: string,
  now: Instant,
): Promise<FullCourse & Versions> {
  const course = await getFullCourse(db, id, now);
  if (course.cancelled) throw noLongerApplies('This course has been cancelled.');
  return course;
}

export async function publishCourse(
  trx: Trx,
  { sessions, ...fields }: CourseFields,
): Promise<string> {
  await requirePicture(trx, fields.pictureId);
  const id = randomUUID();
  await trx
    .insertInto('courses')
    .values({
      ...fields,
      ...summarise(sessions),
      ...FIRST_VERSION,
      id,
      enrolledCount: 0,
      cancelled: 0,
    })
    .execute();
  await saveSessions(trx, id, sessions);
  return id;
}

export async function editCourse(
  trx: Trx,
  stored: FullCourse & Versions,
  { sessions, ...fields }: CourseFields,
  { now, isSpelling }: Editing,
  zone: string,
): Promise<void> {
  await requirePicture(trx, fields.pictureId);
  const { id } = stored;
  const [before, after] = [termsOf(stored), termsOf({ sessions, fee: fields.feeCents / 100 })];
  await trx
    .updateTable('courses')
    .set({ ...fields, ...summarise(sessions), ...nextVersion(stored, before, after) })
    .where('id', '=', id)
    .execute();
  await saveSessions(trx, id, sessions);
  await refuseIfMarksMoved(trx, id, stored.sessions, zone);
  await tellOfChange(trx, await courseSubject(trx, id), { before, after, isSpelling }, now);
  await fillSeats(trx, id, now);
}

/** Someone who was erased after a course ended still counts, so that its total stands. */
export async function deleteCourse(trx: Trx, id: string): Promise<void> {
  const { enrolledCount } = await getCourseRow(trx, id);
  if (enrolledCount > 0 || (await countWaiting(trx, id)) > 0) {
    throw noLongerApplies('Someone is enrolled or waiting. Remove them first.');
  }
  const sessionIds = (await listSessions(trx, id)).map((session) => session.id);
  if (await hasMarks(trx, sessionIds))
    throw noLongerApplies('Attendance was taken at this course, so it stays.');
  await trx.deleteFrom('courses').where('id', '=', id).execute();
}
