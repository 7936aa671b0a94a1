import type { Instant } from '@contract/dates';
import { toMeeting } from '@contract/listings';
import { isUpcoming } from '@contract/schedule';

import { compiled, compiledWrite } from '../../platform/db/compiled';
import type { Reader, Trx } from '../../platform/db/database';
import type { EnrollmentRow } from '../../platform/db/tables';
import { newsOf } from '../listings/news';
import { tell } from '../notices/tell';
import { listSessions } from './sessions';
import { courseSubject } from './subject';

const seatIfFree = compiledWrite<{ courseId: string; now: Instant }>((db, slot) =>
  db
    .updateTable('courses')
    .set((eb) => ({ enrolledCount: eb('enrolledCount', '+', 1) }))
    .where('id', '=', slot('courseId'))
    .where('startAt', '>', slot('now'))
    .where('cancelled', '=', 0)
    .whereRef('enrolledCount', '<', 'capacity')
    .returning('enrolledCount'),
);

/** False when the course is full, cancelled or started before `now`. Staff leave that out. */
export async function takeSeat(trx: Trx, courseId: string, now: Instant = ''): Promise<boolean> {
  return (await seatIfFree(trx, { courseId, now })).length > 0;
}

/** For a seat that has been taken for her. She is told of its next session. */
export async function promote(
  trx: Trx,
  { id, courseId, profileId }: Pick<EnrollmentRow, 'id' | 'courseId' | 'profileId'>,
  now: Instant,
): Promise<void> {
  await trx
    .updateTable('enrollments')
    .set({ status: 'Enrolled', promotedAt: now })
    .where('id', '=', id)
    .execute();
  const meetings = (await listSessions(trx, courseId))
    .filter((session) => !session.cancelled && isUpcoming(session, now))
    .slice(0, 1)
    .map(toMeeting);
  await tell(
    trx,
    profileId,
    newsOf(await courseSubject(trx, courseId), 'Promoted', { meetings }),
    now,
  );
}

/** Gives free seats to the front of the waitlist. Whatever frees a seat calls this. */
export async function fillSeats(trx: Trx, courseId: string, now: Instant): Promise<void> {
  const waiting = await trx
    .selectFrom('enrollments')
    .select(['id', 'courseId', 'profileId'])
    .where('courseId', '=', courseId)
    .where('status', '=', 'Waitlisted')
    .orderBy('sequence')
    .execute();
  for (const enrollment of waiting) {
    if (!(await takeSeat(trx, courseId, now))) return;
    await promote(trx, enrollment, now);
  }
}

const countWaitingUpTo = compiled<{ courseId: string; sequence: number }, { position: number }>(
  (db, slot) =>
    db
      .selectFrom('enrollments')
      .select((eb) => eb.fn.countAll<number>().as('position'))
      .where('courseId', '=', slot('courseId'))
      .where('status', '=', 'Waitlisted')
      .where('sequence', '<=', slot('sequence')),
);

/** Up to an enrollment's `sequence`, this is its position. Counted when read, so there are no gaps. */
export async function countWaiting(
  db: Reader,
  courseId: string,
  sequence = Number.MAX_SAFE_INTEGER,
): Promise<number> {
  const [row] = await countWaitingUpTo(db, { courseId, sequence });
  return row?.position ?? 0;
}
