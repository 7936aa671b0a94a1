import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import { dateInZone } from '@contract/dates';

import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import { groupBy } from '../../platform/group-by';
import { inSteps } from '../../platform/in-steps';
import { searchable } from '../accounts/search-name';
import { BOOKED } from '../listings/news';
import type { Period } from './period';

const SEATS_PER_STEP = 4000;
const SESSIONS_PER_STEP = 200;
const IDS_PER_STEP = 1000;

export interface Turnout {
  bookings: number;
  attendances: number;
  noShows: number;
}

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

const FIGURE_OF: Record<string, keyof Turnout> = { Attended: 'attendances', NoShow: 'noShows' };

const COUNT = sql<number>`count(*)`.as('count');
const PEOPLE = sql<
  string | null
>`string_agg("profileId", ' ') filter (where "attendance" = 'Attended')`.as('people');

function erasedAt(
  db: Reader,
  ids: string[],
): Promise<{ meetingId: string; outcome: string; count: number }[]> {
  return db.selectFrom('erasedPlaces').selectAll().where(isIn('meetingId', ids)).execute();
}

/** In parts of about so many seats, however those are spread. */
async function* inPartsBySeats<Item extends { bookedCount: number }>(
  activities: Item[],
): AsyncGenerator<Item[]> {
  let [part, seats]: [Item[], number] = [[], 0];
  for (const activity of activities) {
    part.push(activity);
    seats += activity.bookedCount + 1;
    if (seats < SEATS_PER_STEP) continue;
    yield part;
    [part, seats] = [[], 0];
    await setImmediate();
  }
  yield part;
}

/** One for each activity. Whoever attended is added to `served`. */
export async function countActivities(
  ctx: Context,
  { startAt, endAt }: Period,
  served: Set<string>,
): Promise<ActivityTurnout[]> {
  const db = ctx.db.read;
  const activities = await db
    .selectFrom('activities')
    .select(['id', 'category', 'startAt', 'bookedCount'])
    .where('startAt', '>=', startAt)
    .where('startAt', '<', endAt)
    .where('cancelled', '=', 0)
    .execute();
  const turnouts = new Map<string, ActivityTurnout>();
  function add(id: string, figure: keyof Turnout | undefined, count: number): void {
    const turnout = turnouts.get(id);
    if (turnout && figure) turnout[figure] += count;
  }
  const figureOf = (mark: string | null): keyof Turnout | undefined => FIGURE_OF[mark ?? ''];

  for await (const part of inPartsBySeats(activities)) {
    for (const { id, category, startAt: start } of part) {
      const month = dateInZone(start, ctx.charity.timeZone).slice(0, 7);
      turnouts.set(id, { category, month, bookings: 0, attendances: 0, noShows: 0 });
    }
    const ids = part.map(({ id }) => id);
    const bookings = db
      .selectFrom('bookings')
      .select(['activityId', COUNT])
      .where(isIn('activityId', ids))
      .groupBy('activityId');
    for (const { activityId, count } of await bookings.where('status', '=', BOOKED).execute())
      add(activityId, 'bookings', count);
    const marked = bookings
      .select(['attendance', PEOPLE])
      .where('attendance', 'is not', null)
      .groupBy('attendance');
    for (const { activityId, attendance, count, people } of await marked.execute()) {
      add(activityId, figureOf(attendance), count);
      for (const profileId of people?.split(' ') ?? []) served.add(profileId);
    }
    for (const { meetingId, outcome, count } of await erasedAt(db, ids)) {
      add(meetingId, 'bookings', count);
      add(meetingId, figureOf(outcome), count);
    }
  }
  return [...turnouts.values()];
}

/** Whoever attended is added to `served`. */
export async function countCourses(
  ctx: Context,
  { startAt, endAt }: Period,
  served: Set<string>,
): Promise<CourseFigures> {
  const db = ctx.db.read;
  const sessions = await db
    .selectFrom('courseSessions')
    .select('id')
    .where('startAt', '>=', startAt)
    .where('startAt', '<', endAt)
    .where('cancelled', '=', 0)
    .execute();
  const ended = (
    await db
      .selectFrom('courses')
      .select('id')
      .where('endAt', '>', startAt)
      .where('endAt', '<=', endAt)
      .execute()
  ).map(({ id }) => id);
  const completed = await db
    .selectFrom('enrollments')
    .select(COUNT)
    .where(isIn('courseId', ended))
    .where('completed', '=', 1)
    .executeTakeFirstOrThrow();

  const counted = [{ outcome: 'Completed', ...completed }, ...(await erasedAt(db, ended))];
  for await (const ids of inSteps(
    sessions.map(({ id }) => id),
    SESSIONS_PER_STEP,
  )) {
    const marks = await db
      .selectFrom('sessionMarks')
      .innerJoin('enrollments', 'enrollments.id', 'enrollmentId')
      .select(['attendance as outcome', COUNT, PEOPLE])
      .where(isIn('sessionId', ids))
      .groupBy('attendance')
      .execute();
    for (const profileId of marks.flatMap(({ people }) => people?.split(' ') ?? []))
      served.add(profileId);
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
  return [...groupBy([...spellings].sort(mostFirst), ([name]) => searchable(name)).values()]
    .map((alike): [string, number] => [
      alike[0]?.[0] ?? '',
      alike.reduce((sum, [, count]) => sum + count, 0),
    ])
    .sort(mostFirst);
}
