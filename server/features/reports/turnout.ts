import { sql } from 'kysely';

import { isBookingClosed } from '@contract/activities';

import { inZone } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import { inKeyOrder } from '../../platform/db/in-key-order';
import { isIn } from '../../platform/db/lists';
import { inSteps } from '../../platform/in-steps';
import { NO_TURNOUT, selectTurnouts, type Turnout } from '../activities/turnout';
import type { Period } from './period';

const ACTIVITIES_PER_STEP = 1000;
const LISTINGS_PER_STEP = 100;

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
function erasedAt(
  db: Reader,
  ids: string[],
): Promise<{ meetingId: string; outcome: string; count: number }[]> {
  return db.selectFrom('erasedPlaces').selectAll().where(isIn('meetingId', ids)).execute();
}

/** One for each month and category. */
export async function countActivities(
  ctx: Context,
  { startAt, endAt }: Period,
): Promise<ActivityTurnout[]> {
  const held = selectTurnouts(ctx.db.read)
    .select(['id', 'category', 'startAt', 'bookingClosesAt'])
    .where('startAt', '<', endAt)
    .where('cancelled', '=', 0);
  const sums = new Map<string, ActivityTurnout>();
  const now = ctx.now();
  // They come in order, so the charity's clocks are asked once a month.
  let [month, monthEnd] = ['', ''];
  for await (const step of inKeyOrder(held, { startAt, id: '' }, ACTIVITIES_PER_STEP)) {
    for (const activity of step) {
      if (activity.startAt >= monthEnd) {
        const start = inZone(activity.startAt, ctx.charity.timeZone).startOf('month');
        [month, monthEnd] = [
          start.toFormat('yyyy-MM'),
          start.plus({ months: 1 }).toJSDate().toISOString(),
        ];
      }
      const { category, booked, here, absent, waiting } = activity;
      const sum = sums.get(`${month} ${category}`) ?? { category, month, ...NO_TURNOUT };
      sums.set(`${month} ${category}`, sum);
      sum.booked += booked;
      sum.here += here;
      sum.absent += absent;
      if (isBookingClosed(activity, now)) sum.waiting += waiting;
    }
  }
  return [...sums.values()];
}

async function* idsInSteps(query: {
  execute(): Promise<{ id: string }[]>;
}): AsyncGenerator<string[]> {
  yield* inSteps(
    (await query.execute()).map(({ id }) => id),
    LISTINGS_PER_STEP,
  );
}

export async function countCourses(
  ctx: Context,
  { startAt, endAt }: Period,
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
      .select(['attendance as outcome', COUNT])
      .where(isIn('sessionId', ids))
      .groupBy('attendance')
      .execute();
    counted.push(...marks, ...(await erasedAt(db, ids)));
  }
  const total = (wanted: string): number =>
    counted.reduce((sum, { outcome, count }) => sum + (outcome === wanted ? count : 0), 0);
  return {
    completed: total('Completed'),
    attendances: total('Attended'),
    absences: total('NoShow'),
  };
}
