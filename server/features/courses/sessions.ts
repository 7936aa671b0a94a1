import { randomUUID } from 'node:crypto';

import type { CourseSession } from '@contract/courses';
import { DAY_MS } from '@contract/dates';
import { type Meeting, toMeeting } from '@contract/listings';

import { compiled } from '../../platform/db/compiled';
import type { Reader, Trx } from '../../platform/db/database';
import { isIn, isInJson } from '../../platform/db/lists';
import { rowById } from '../../platform/db/row-by-id';
import type { SessionRow } from '../../platform/db/tables';
import { noLongerApplies } from '../../platform/errors';
import { changesDay, hasMarks, refuseToMoveIfMarked } from '../listings/marks';

export interface SessionFields extends Meeting {
  /** The session that this edits, or empty for a new one. Left out, it is worked out. */
  id?: string;
}

const sessionsOf = compiled<{ courseIds: string }, SessionRow>((db, slot) =>
  db
    .selectFrom('courseSessions')
    .selectAll()
    .where(isInJson('courseId', slot('courseIds')))
    .orderBy('startAt')
    .orderBy('id'),
);

/** Of all these courses, soonest first. */
export async function listSessions(db: Reader, ...courseIds: string[]): Promise<CourseSession[]> {
  return (await sessionsOf(db, { courseIds: JSON.stringify(courseIds) })).map((row) => ({
    ...row,
    cancelled: row.cancelled === 1,
  }));
}

export const getSessionRow = rowById('courseSessions');

/** Tried in this order, each on what is left. */
const SAME_SESSION: ((typed: SessionFields, stored: CourseSession) => boolean)[] = [
  (typed, stored) => typed.id === stored.id,
  (typed, stored) => typed.id === undefined && typed.startAt === stored.startAt,
  (typed, stored) =>
    typed.id === undefined &&
    Math.abs(Date.parse(typed.startAt) - Date.parse(stored.startAt)) < DAY_MS,
  (typed) => typed.id === undefined,
];

/** Updates sessions in place, so that each keeps its id. A cancelled one stays, unless another takes its time. */
export async function saveSessions(
  trx: Trx,
  courseId: string,
  sessions: SessionFields[],
): Promise<void> {
  const starts = new Set(sessions.map(({ startAt }) => startAt));
  const left = (await listSessions(trx, courseId)).filter(
    ({ cancelled, startAt }) => !cancelled || starts.has(startAt),
  );
  const ids = new Map<SessionFields, string | undefined>();
  for (const isSame of SAME_SESSION) {
    for (const typed of sessions.filter((session) => !ids.has(session))) {
      const index = left.findIndex((stored) => isSame(typed, stored));
      if (index >= 0) ids.set(typed, left.splice(index, 1)[0]?.id);
    }
  }
  const removed = left.map(({ id }) => id);
  if (await hasMarks(trx, removed))
    throw noLongerApplies(
      'Nothing was changed. Attendance was taken at a session that you removed, so put its row back.',
    );
  await trx.deleteFrom('courseSessions').where(isIn('id', removed)).execute();
  for (const session of sessions) {
    const changes = { ...toMeeting(session), cancelled: 0 } as const;
    await trx
      .insertInto('courseSessions')
      .values({ id: ids.get(session) ?? randomUUID(), courseId, ...changes })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
      .execute();
  }
}

/** For after `saveSessions`, which works out which session each row is. */
export async function refuseIfMarksMoved(
  db: Reader,
  courseId: string,
  before: CourseSession[],
  zone: string,
): Promise<void> {
  const starts = new Map(
    (await listSessions(db, courseId)).map(({ id, startAt }) => [id, startAt]),
  );
  for (const session of before) {
    if (changesDay(session, starts.get(session.id) ?? session.startAt, zone))
      await refuseToMoveIfMarked(db, session, zone);
  }
}
