import { sql } from 'kysely';

import type { Reader } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import { BOOKED } from '../listings/news';

export interface Turnout {
  /** Every booking that is not cancelled, whether she came or not. */
  booked: number;
  here: number;
  absent: number;
  waiting: number;
}

export const NO_TURNOUT: Turnout = { booked: 0, here: 0, absent: 0, waiting: 0 };

const COUNT = sql<number>`count(*)`.as('count');

const ERASED_COUNT_AS: Record<string, (keyof Turnout)[]> = {
  Booked: ['booked'],
  Attended: ['booked', 'here'],
  NoShow: ['booked', 'absent'],
  Waited: ['waiting'],
};

/** What erased people add, by the id of the activity or session. */
export async function countErased(db: Reader, ids: string[]): Promise<Map<string, Turnout>> {
  const turnouts = new Map<string, Turnout>();
  const places = db.selectFrom('erasedPlaces').selectAll().where(isIn('meetingId', ids));
  for (const { meetingId, outcome, count } of await places.execute())
    for (const figure of ERASED_COUNT_AS[outcome] ?? []) add(turnouts, meetingId, figure, count);
  return turnouts;
}

function add(
  turnouts: Map<string, Turnout>,
  id: string,
  figure: keyof Turnout,
  count: number,
): void {
  const turnout = turnouts.get(id) ?? { ...NO_TURNOUT };
  turnout[figure] += count;
  turnouts.set(id, turnout);
}

/** The one count behind Today, the door, the overview and the report. By id, with erased people. */
export async function countTurnouts(
  db: Reader,
  activityIds: string[],
): Promise<Map<string, Turnout>> {
  const turnouts = await countErased(db, activityIds);
  const isWanted = isIn('activityId', activityIds);
  const bookings = db
    .selectFrom('bookings')
    .select(['activityId', COUNT])
    .where(isWanted)
    .groupBy('activityId');
  const waits = db
    .selectFrom('waitlist')
    .select(['activityId', COUNT])
    .where(isWanted)
    .groupBy('activityId');
  // Apart, since each is then read from an index alone.
  const counts: Record<
    keyof Turnout,
    { execute(): Promise<{ activityId: string; count: number }[]> }
  > = {
    booked: bookings.where('status', '=', BOOKED),
    here: bookings.where('attendance', '=', sql.lit('Attended')),
    absent: bookings.where('attendance', '=', sql.lit('NoShow')),
    waiting: waits,
  };
  for (const [figure, query] of Object.entries(counts))
    for (const { activityId, count } of await query.execute())
      add(turnouts, activityId, figure as keyof Turnout, count);
  return turnouts;
}

export async function countTurnout(db: Reader, activityId: string): Promise<Turnout> {
  return (await countTurnouts(db, [activityId])).get(activityId) ?? NO_TURNOUT;
}
