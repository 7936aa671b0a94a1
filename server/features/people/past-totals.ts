import { dateInZone, type PlainDate } from '@contract/dates';

import type { Hub } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import type { Tables, TicketRow } from '../../platform/db/tables';
import { BOOKED } from '../listings/news';
import { figuresOf, selectTicketFacts } from '../support/figures';
import { updateTicket } from '../support/tickets';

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
  const waits = await trx
    .selectFrom('waitlist')
    .select('activityId')
    .where('profileId', '=', profileId)
    .execute();
  return [
    ...waits.map(({ activityId }) => ({ meetingId: activityId, outcome: 'Waited' as const })),
    ...bookings.map(({ activityId, attendance }) => ({
      meetingId: activityId,
      outcome: attendance ?? ('Booked' as const),
    })),
    ...(await marks.execute()),
    ...completed.map(({ courseId }) => ({ meetingId: courseId, outcome: 'Completed' as const })),
  ];
}

/** Before an erasure. What is kept names nobody, and has only days and codes. */
export async function keepPastTotals(ctx: Hub, trx: Trx, profileId: string): Promise<void> {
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
  const cases = trx
    .selectFrom('tickets')
    .select(['id', 'profileId'])
    .where('profileId', '=', profileId);
  for (const ticket of await cases.execute()) await keepCaseTotals(ctx, trx, ticket);
}

/** A report counts her once. So each case keeps the day of the last before it in which she was helped. */
export async function keepCaseTotals(
  { charity }: Hub,
  trx: Trx,
  { id, profileId }: Pick<TicketRow, 'id' | 'profileId'>,
): Promise<void> {
  const hers = selectTicketFacts(trx).where(profileId ? 'profileId' : 'id', '=', profileId ?? id);
  let lastHelpedOn: PlainDate = '';
  for (const ticket of await hers.orderBy('createdAt').orderBy('id').execute()) {
    const [figures, createdOn] = [
      figuresOf(ticket),
      dateInZone(ticket.createdAt, charity.timeZone),
    ];
    if ((ticket.helpedBeforeOn ?? '') > lastHelpedOn) lastHelpedOn = ticket.helpedBeforeOn ?? '';
    const helpedBeforeOn = lastHelpedOn || null;
    if (ticket.id === id)
      await trx
        .insertInto('erasedTickets')
        .values({ ...figures, createdOn, helpedBeforeOn })
        .execute();
    else if (helpedBeforeOn !== ticket.helpedBeforeOn)
      await updateTicket(trx, ticket.id, { helpedBeforeOn });
    if (figures.isHelped) lastHelpedOn = createdOn;
  }
}
