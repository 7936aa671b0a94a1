import type { ReactElement } from 'react';

import { addDays, type PlainDate } from '@contract/dates';

import { Figures, showCount } from '../../backoffice/parts';
import { spanOfDays } from '../../backoffice/times';
import { type Context, today } from '../../platform/context';
import { selectTurnouts, type Turnout } from '../activities/turnout';
import { WEEK_DAYS } from '../listings/weekly';
import { countIn } from '../people/views';

/** For the overview. Each leads to what it counts. */
export async function headlines(ctx: Context): Promise<ReactElement> {
  const [db, day, zone] = [ctx.db.read, today(ctx), ctx.charity.timeZone];
  const [weekAgo, inAWeek] = [addDays(day, 1 - WEEK_DAYS), addDays(day, WEEK_DAYS - 1)];
  async function total(figure: keyof Turnout, from: PlainDate, to: PlainDate): Promise<number> {
    const { startAt, endAt } = spanOfDays(from, to, zone);
    const held = await selectTurnouts(db)
      .where('startAt', '>=', startAt)
      .where('startAt', '<', endAt)
      .where('cancelled', '=', 0)
      .execute();
    return held.reduce((sum, turnout) => sum + turnout[figure], 0);
  }
  const [attended, booked] = [
    await total('here', weekAgo, day),
    await total('booked', day, inAWeek),
  ];
  const link = (count: number, page: string): ReactElement => (
    <a href={`/staff/${page}`}>{showCount(count)}</a>
  );
  return (
    <Figures
      figures={{
        Members: link(await countIn(db, 'members', day), 'people?view=members'),
        'Ending soon': link(await countIn(db, 'ending', day), 'people?view=ending'),
        'Activity attendances, last 7 days': link(attended, `reports?from=${weekAgo}&to=${day}`),
        'Bookings, next 7 days': link(booked, 'activities'),
      }}
    />
  );
}
