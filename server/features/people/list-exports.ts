import { toCellValue } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { type CsvRow, toCsv } from '../../platform/csv';
import { inSteps } from '../../platform/in-steps';
import { STATE_COLUMNS, STATE_NAMES, stateOf } from '../activities/booking-state';
import { paymentsFor, settlementOf } from '../cash/payments';
import { listMarks } from '../courses/attendance';
import { listSessions } from '../courses/sessions';
import { BOOKED, LIVE } from '../listings/news';
import type { PersonField } from './fields';
import { ENROLLMENT_STATE } from './places';
import { type PersonRecord, selectRecords } from './records';

/** A list may end up at a venue's door, so it has no more than is needed there. */
const ON_A_LIST: PersonField[] = ['fullName', 'phone', 'language', 'nationality', 'memberNo'];
const OF_PAYMENT = ['paid', 'amount', 'takenBy', 'takenAt'];
const ROWS_PER_STEP = 500;

type Listed = PersonRecord & { place: string; marks?: string[] };

async function listCsv(
  ctx: Context,
  listingId: string,
  people: Listed[],
  sessions: string[] = [],
): Promise<AsyncIterable<string>> {
  const payments = await paymentsFor(ctx.db.read, listingId);
  const rows = people.map((person): CsvRow => {
    const payment = payments.get(person.id);
    return [
      ...ON_A_LIST.map((field) => person[field]),
      person.place,
      settlementOf(payment),
      payment && payment.cents / 100,
      payment?.collector,
      payment && toCellValue(payment.takenAt, ctx.charity.timeZone),
      ...(person.marks ?? []),
    ];
  });
  return toCsv([...ON_A_LIST, 'status', ...OF_PAYMENT, ...sessions], inSteps(rows, ROWS_PER_STEP));
}

/** By name, and then the waitlist in its order. */
export async function activityCsv(ctx: Context, id: string): Promise<AsyncIterable<string>> {
  const booked = await selectRecords(ctx.db.read)
    .innerJoin('bookings', 'bookings.profileId', 'profiles.id')
    .select(STATE_COLUMNS)
    .where('activityId', '=', id)
    .where('bookings.status', '=', BOOKED)
    .orderBy('searchName')
    .execute();
  const waiting = await selectRecords(ctx.db.read)
    .innerJoin('waitlist', 'waitlist.profileId', 'profiles.id')
    .where('activityId', '=', id)
    .orderBy('waitlist.sequence')
    .execute();
  return listCsv(ctx, id, [
    ...booked.map((person) => ({ ...person, place: STATE_NAMES[stateOf(person)] })),
    ...waiting.map((person) => ({ ...person, place: 'Waitlisted' })),
  ]);
}

/** With a column for each session, and with whoever left after she was marked. */
export async function courseCsv(ctx: Context, id: string): Promise<AsyncIterable<string>> {
  const db = ctx.db.read;
  const sessions = (await listSessions(db, id)).filter(({ cancelled }) => !cancelled);
  const marks = new Map(
    (await listMarks(db, id)).map((mark) => [
      `${mark.sessionId} ${mark.enrollmentId}`,
      STATE_NAMES[mark.attendance],
    ]),
  );
  const marked = db.selectFrom('sessionMarks').select('enrollmentId');
  const people = await selectRecords(db)
    .innerJoin('enrollments', 'enrollments.profileId', 'profiles.id')
    .select([ENROLLMENT_STATE.as('place'), 'enrollments.id as enrollmentId'])
    .where('courseId', '=', id)
    .where((eb) =>
      eb.or([LIVE, eb.exists(marked.where('enrollmentId', '=', eb.ref('enrollments.id')))]),
    )
    .orderBy('enrollments.status')
    .orderBy('enrollments.sequence')
    .execute();
  return listCsv(
    ctx,
    id,
    people.map((person) => ({
      ...person,
      marks: sessions.map((session) => marks.get(`${session.id} ${person.enrollmentId}`) ?? ''),
    })),
    sessions.map(({ startAt }) => toCellValue(startAt, ctx.charity.timeZone)),
  );
}
