import { type SelectQueryBuilder, sql } from 'kysely';

import type { Reader } from '../../platform/db/database';
import type { Tables } from '../../platform/db/tables';

export interface Turnout {
  /** Every booking that is not cancelled, whether she came or not. */
  booked: number;
  here: number;
  absent: number;
  waiting: number;
}

export const NO_TURNOUT: Turnout = { booked: 0, here: 0, absent: 0, waiting: 0 };

const WAITING = sql<number>`(select count(*) from "waitlist" where "activityId" = "activities"."id")
  + coalesce((select "count" from "erasedPlaces" where "meetingId" = "activities"."id" and "outcome" = 'Waited'), 0)`;

/** The one count behind Today, the overview and the report. It includes erased people. */
export function selectTurnouts(db: Reader): SelectQueryBuilder<Tables, 'activities', Turnout> {
  return db
    .selectFrom('activities')
    .select([
      'listedCount as booked',
      'hereCount as here',
      'absentCount as absent',
      WAITING.as('waiting'),
    ]);
}

export function countTurnout(db: Reader, activityId: string): Promise<Turnout> {
  return selectTurnouts(db).where('id', '=', activityId).executeTakeFirstOrThrow();
}
