import { dateInZone, type PlainDate } from '@contract/dates';

import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import type { Tables } from '../../platform/db/tables';
import { BOOKED } from '../listings/news';
import { figuresOf, selectTicketFacts } from '../support/figures';

type ErasedPlace = Omit<Tables['erasedPlaces'], 'count'>;

async function listOutcomes(trx: Trx, profileId: string): Promise<ErasedPlace[]> {
  const bookings = await trx
    .selectFrom('bookings')
    .select(['activityId', 'attendance'])
    .where('profileId', '=', profileId)
    .where('status', '=', BOOKED)
    .execute();
  const enrollments = trx.selectFrom('enrollments').where('profileId', '=', profileId);
  const marks = enrollments
    .innerJoin('sessionMarks', 'enrollmentId', 'enrollments.id')
    .select(['sessionId as meetingId', 'attendance as outcome']);
  const completed = await enrollments.select('courseId').where('completed', '=', 1).execute();
  return [
    ...bookings.map(({ activityId, attendance }) => ({
      meetingId: activityId,
      outcome: attendance ?? ('Booked' as const),
    })),
    ...(await marks.execute()),
    ...completed.map(({ courseId }) => ({ meetingId: courseId, outcome: 'Completed' as const })),
  ];
}

/** Before an erasure. What is kept names nobody, and has only days and codes. */
export async function keepPastTotals(ctx: Context, trx: Trx, profileId: string): Promise<void> {
  for (const place of await listOutcomes(trx, profileId)) {
    await trx
      .insertInto('erasedPlaces')
      .values({ ...place, count: 1 })
      .onConflict((conflict) =>
        conflict
          .columns(['meetingId', 'outcome'])
          .doUpdateSet((eb) => ({ count: eb('erasedPlaces.count', '+', 1) })),
      )
      .execute();
  }
  let helpedBeforeOn: PlainDate | null = null;
  for (const ticket of await selectTicketFacts(trx)
    .where('profileId', '=', profileId)
    .orderBy('createdAt')
    .execute()) {
    const [figures, createdOn] = [
      figuresOf(ticket),
      dateInZone(ticket.createdAt, ctx.charity.timeZone),
    ];
    await trx
      .insertInto('erasedTickets')
      .values({ ...figures, createdOn, helpedBeforeOn })
      .execute();
    if (figures.isHelped) helpedBeforeOn = createdOn;
  }
}

export async function countErasedAttendances(db: Reader, meetingIds: string[]): Promise<number> {
  const places = await db
    .selectFrom('erasedPlaces')
    .select('count')
    .where(isIn('meetingId', meetingIds))
    .where('outcome', '=', 'Attended')
    .execute();
  return places.reduce((sum, { count }) => sum + count, 0);
}
