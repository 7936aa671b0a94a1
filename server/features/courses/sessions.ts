import { randomUUID } from 'node:crypto';

import type { CourseSession } from '@contract/courses';

import { compiled } from '../../platform/db/compiled';
import type { Trx } from '../../platform/db/database';

export interface SessionFields extends Omit<CourseSession, 'id' | 'courseId'> {
  /** The session that this edits, or empty for a new one. Left out, it is worked out. */
  id?: string;
}

export const listSessions = compiled<{ courseId: string }, CourseSession>((db, slot) =>
  db
    .selectFrom('courseSessions')
    .selectAll()
    .where('courseId', '=', slot('courseId'))
    .orderBy('startAt')
    .orderBy('id'),
);

/** Tried in this order, each on what is left. */
const SAME_SESSION: ((typed: SessionFields, stored: CourseSession) => boolean)[] = [
  (typed, stored) => typed.id === stored.id,
  (typed, stored) => typed.id === undefined && typed.startAt === stored.startAt,
  (typed) => typed.id === undefined,
];

/** Updates sessions in place, so that each keeps its id. */
export async function saveSessions(
  trx: Trx,
  courseId: string,
  sessions: SessionFields[],
): Promise<void> {
  const left = await listSessions(trx, { courseId });
  const ids = new Map<SessionFields, string | undefined>();
  for (const isSame of SAME_SESSION) {
    for (const typed of sessions.filter((session) => !ids.has(session))) {
      const index = left.findIndex((stored) => isSame(typed, stored));
      if (index >= 0) ids.set(typed, left.splice(index, 1)[0]?.id);
    }
  }
  for (const { id } of left) await trx.deleteFrom('courseSessions').where('id', '=', id).execute();
  for (const session of sessions) {
    const { startAt, endAt, venue } = session;
    await trx
      .insertInto('courseSessions')
      .values({ id: ids.get(session) ?? randomUUID(), courseId, startAt, endAt, venue })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ startAt, endAt, venue }))
      .execute();
  }
}
