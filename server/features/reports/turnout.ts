import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import { isBookingClosed } from '@contract/activities';
import { dateInZone } from '@contract/dates';

import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import { inKeyOrder } from '../../platform/db/in-key-order';
import type { ActivityRow } from '../../platform/db/tables';
import { isIn } from '../../platform/db/lists';
import { groupBy } from '../../platform/group-by';
import { inSteps } from '../../platform/in-steps';
import { folded } from '../../platform/folding';
import { countTurnouts, NO_TURNOUT, type Turnout } from '../activities/turnout';
import type { Period } from './period';

const SEATS_PER_STEP = 4000;
const LISTINGS_PER_STEP = 100;
const IDS_PER_STEP = 1000;

export interface ActivityTurnout extends Turnout {
  category: string;
  /** YYYY-MM. */
  month: string;
}

export interface CourseFigures {
  completed: number;
  attendances: number;
  absences: number;
}

const COUNT = sql<number>`count(*)`.as('count');
const PEOPLE = sql<
  string | null
>`string_agg('"' || "profileId" || '"', ',') filter (where "attendance" = 'Attended')`.as('people');

/** Parsed and not split, because a part of a split text keeps the whole of it in memory. */
function addPeople(served: Set<string>, people: string | null): void {
  for (const profileId of JSON.parse(`[${people ?? ''}]`) as string[]) served.add(profileId);
}

function erasedAt(
  db: Reader,
  ids: string[],
): Promise<{ meetingId: string; outcome: string; count: number }[]> {
  return db.selectFrom('erasedPlaces').selectAll().where(isIn('meetingId', ids)).execute();
}

type Held = Pick<ActivityRow, 'id' | 'category' | 'startAt' | 'bookedCount' | 'bookingClosesAt'>;

/** Those held in the period, in parts of about so many seats, however those are spread. */
async function* activitiesIn(db: Reader, { startAt, endAt }: Period): AsyncGenerator<Held[]> {
  const held = db
    .selectFrom('activities')
    .select(['id', 'category', 'startAt', 'bookedCount', 'bookingClosesAt'])
    .where('startAt', '<', endAt)
    .where('cancelled', '=', 0);
  let [part, seats]: [Held[], number] = [[], 0];
  for await (const step of inKeyOrder(held, { startAt, id: '' }, LISTINGS_PER_STEP)) {
    for (const activity of step) {
      part.push(activity);
      seats += activity.bookedCount + 1;
      if (seats < SEATS_PER_STEP) continue;
      yield part;
      [part, seats] = [[], 0];
      await setImmediate();
    }
  }
  yield part;
}

/** One for each month and category. Whoever attended is added to `served`. */
export async function countActivities(
  ctx: Context,
  period: Period,
  served: Set<string>,
): Promise<ActivityTurnout[]> {
  const db = ctx.db.read;
  const turnouts = new Map<string, ActivityTurnout>();
  function turnoutOf({ category, startAt }: Held): ActivityTurnout {
    const month = dateInZone(startAt, ctx.charity.timeZone).slice(0, 7);
    const key = `${month} ${category}`;
    const turnout = turnouts.get(key) ?? { category, month, ...NO_TURNOUT };
    turnouts.set(key, turnout);
    return turnout;
  }

  for await (const part of activitiesIn(db, period)) {
    const ids = part.map(({ id }) => id);
    const counted = await countTurnouts(db, ids);
    for (const activity of part) {
      const [sum, { booked, here, absent, waiting } = NO_TURNOUT] = [
        turnoutOf(activity),
        counted.get(activity.id),
      ];
      sum.booked += booked;
      sum.here += here;
      sum.absent += absent;
      if (isBookingClosed(activity, ctx.now())) sum.waiting += waiting;
    }
    const { people } = await db
      .selectFrom('bookings')
      .select(PEOPLE)
      .where(isIn('activityId', ids))
      .where('attendance', '=', sql.lit('Attended'))
      .executeTakeFirstOrThrow();
    addPeople(served, people);
  }
  return [...turnouts.values()];
}

async function* idsInSteps(query: {
  execute(): Promise<{ id: string }[]>;
}): AsyncGenerator<string[]> {
  yield* inSteps(
    (await query.execute()).map(({ id }) => id),
    LISTINGS_PER_STEP,
  );
}

/** Whoever attended is added to `served`. */
export async function countCourses(
  ctx: Context,
  { startAt, endAt }: Period,
  served: Set<string>,
): Promise<CourseFigures> {
  const db = ctx.db.read;
  const counted: { outcome: string; count: number }[] = [];
  const ended = db
    .selectFrom('courses')
    .select('id')
    .where('endAt', '>', startAt)
    .where('endAt', '<=', endAt);
  for await (const ids of idsInSteps(ended)) {
    const { count } = await db
      .selectFrom('enrollments')
      .select(COUNT)
      .where(isIn('courseId', ids))
      .where('completed', '=', 1)
      .executeTakeFirstOrThrow();
    counted.push({ outcome: 'Completed', count }, ...(await erasedAt(db, ids)));
  }
  const sessions = db
    .selectFrom('courseSessions')
    .select('id')
    .where('startAt', '>=', startAt)
    .where('startAt', '<', endAt)
    .where('cancelled', '=', 0);
  for await (const ids of idsInSteps(sessions)) {
    const marks = await db
      .selectFrom('sessionMarks')
      .innerJoin('enrollments', 'enrollments.id', 'enrollmentId')
      .select(['attendance as outcome', COUNT, PEOPLE])
      .where(isIn('sessionId', ids))
      .groupBy('attendance')
      .execute();
    for (const { outcome, count, people } of marks) {
      counted.push({ outcome, count });
      addPeople(served, people);
    }
    counted.push(...(await erasedAt(db, ids)));
  }
  const total = (wanted: string): number =>
    counted.reduce((sum, { outcome, count }) => sum + (outcome === wanted ? count : 0), 0);
  return {
    completed: total('Completed'),
    attendances: total('Attended'),
    absences: total('NoShow'),
  };
}

/** Most first. Spellings that differ only in case or accents are one, under the commonest. */
export async function countNationalities(
  db: Reader,
  people: Set<string>,
): Promise<[string, number][]> {
  const spellings = new Map<string, number>();
  for await (const ids of inSteps([...people], IDS_PER_STEP)) {
    const counts = await db
      .selectFrom('profiles')
      .select(['nationality', COUNT])
      .where(isIn('id', ids))
      .groupBy('nationality')
      .execute();
    for (const { nationality, count } of counts) {
      const name = nationality ?? 'Not recorded';
      spellings.set(name, (spellings.get(name) ?? 0) + count);
    }
  }
  const mostFirst = (a: [string, number], b: [string, number]): number =>
    b[1] - a[1] || (a[0] < b[0] ? -1 : 1);
  return [...groupBy([...spellings].sort(mostFirst), ([name]) => folded(name)).values()]
    .map((alike): [string, number] => [
      alike[0]?.[0] ?? '',
      alike.reduce((sum, [, count]) => sum + count, 0),
    ])
    .sort(mostFirst);
}
