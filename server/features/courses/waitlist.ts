import type { Instant } from '@contract/dates';
import { termsOf } from '@contract/listings';

import { compiled, compiledWrite } from '../../platform/db/compiled';
import type { Reader, Trx } from '../../platform/db/database';
import type { EnrollmentRow } from '../../platform/db/tables';
import { seatNews } from '../listings/news';
import { tell } from '../notices/tell';
import { listSessions } from './sessions';
import { courseSubject, getCourseRow } from './subject';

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

/** False when the course is full, cancelled or has started. */
export async function takeSeat(trx: Trx, courseId: string, now: Instant): Promise<boolean> {
  return (await seatIfFree(trx, { courseId, now })).length > 0;
}

export async function countSeats(trx: Trx, courseId: string, change: 1 | -1): Promise<void> {
  await trx
    .updateTable('courses')
    .set((eb) => ({ enrolledCount: eb('enrolledCount', '+', change) }))
    .where('id', '=', courseId)
    .execute();
}

/** She is told of its next session. */
export async function tellOfSeat(
  trx: Trx,
  { courseId, profileId }: Pick<EnrollmentRow, 'courseId' | 'profileId'>,
  kind: 'Booked' | 'Promoted',
  now: Instant,
  telling?: { isAtDoor?: boolean },
): Promise<void> {
  const { feeCents } = await getCourseRow(trx, courseId);
  const terms = termsOf({ fee: feeCents / 100, sessions: await listSessions(trx, courseId) });
  const news = seatNews(await courseSubject(trx, courseId), kind, terms, now);
  await tell(trx, profileId, news, now, telling);
}

/** For a seat that has been taken for her. */
export async function promote(trx: Trx, id: string, now: Instant): Promise<void> {
  await trx
    .updateTable('enrollments')
    .set({ status: 'Enrolled', promotedAt: now })
    .where('id', '=', id)
    .execute();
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
    await promote(trx, enrollment.id, now);
    await tellOfSeat(trx, enrollment, 'Promoted', now);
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
