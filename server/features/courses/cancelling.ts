import type { Instant } from '@contract/dates';
import { termsOf } from '@contract/listings';

import type { Trx } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import { noLongerApplies } from '../../platform/errors';
import { refuseToCancelIfAttended } from '../listings/marks';
import { newsOf, placeHolders, type Reason, tellOfChange } from '../listings/news';
import { movedClosing } from '../listings/times';
import { nextVersion } from '../listings/versions';
import { tellAll } from '../notices/tell';
import { listGraduates } from './attendance';
import { getLiveCourse, summarise } from './service';
import { getSessionRow } from './sessions';
import { courseSubject } from './subject';
import { fillSeats } from './waitlist';

/** Enrollments stay as they are, and so do the sessions that have been held. */
export async function cancelCourse(
  trx: Trx,
  id: string,
  reason: Reason,
  now: Instant,
): Promise<void> {
  const { version, sessions } = await getLiveCourse(trx, id, now);
  const notOver = sessions
    .filter(({ cancelled, endAt }) => !cancelled && endAt > now)
    .map((session) => session.id);
  if (notOver.length === 0)
    throw noLongerApplies('This course is over, so it cannot be cancelled.');
  if ((await listGraduates(trx, id)).length > 0)
    throw noLongerApplies(
      'Nothing was cancelled, because someone has completed this course and would lose her certificate. Take that back first.',
    );
  await refuseToCancelIfAttended(trx, notOver);
  await trx
    .updateTable('courses')
    .set({ cancelled: 1, version: version + 1 })
    .where('id', '=', id)
    .execute();
  await trx
    .updateTable('courseSessions')
    .set({ cancelled: 1 })
    .where(isIn('id', notOver))
    .execute();
  await tellAll(
    trx,
    placeHolders(trx, { courseId: id }),
    newsOf(await courseSubject(trx, id), 'CourseCancelled', reason),
    now,
  );
}

export async function cancelSession(
  trx: Trx,
  id: string,
  reason: Reason,
  now: Instant,
  zone: string,
): Promise<void> {
  const session = await getSessionRow(trx, id);
  const course = await getLiveCourse(trx, session.courseId, now);
  if (session.cancelled) throw noLongerApplies('This session is already cancelled.');
  await refuseToCancelIfAttended(trx, [id]);
  const sessions = course.sessions.filter((other) => other.id !== id);
  const [before, after] = [termsOf(course), termsOf({ ...course, sessions })];
  if (after.meetings.length === 0)
    throw noLongerApplies('This is its only session. Cancel the course instead.');
  await trx.updateTable('courseSessions').set({ cancelled: 1 }).where('id', '=', id).execute();
  const summary = summarise(after.meetings);
  const enrollClosesAt = movedClosing(
    { ...course, closesAt: course.enrollClosesAt },
    summary.startAt,
    zone,
  );
  await trx
    .updateTable('courses')
    .set({ ...summary, enrollClosesAt, ...nextVersion(course, before, after) })
    .where('id', '=', course.id)
    .execute();
  await tellOfChange(trx, await courseSubject(trx, course.id), { ...reason, before, after }, now);
  // If it was the first, the course has not started after all.
  await fillSeats(trx, course.id, now);
}
