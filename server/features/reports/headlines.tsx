import type { ReactElement } from 'react';

import { addDays } from '@contract/dates';

import { Figures, showCount } from '../../backoffice/parts';
import { spanOfDays } from '../../backoffice/times';
import { type Context, today } from '../../platform/context';
import { isIn } from '../../platform/db/lists';
import { WEEK_DAYS } from '../listings/weekly';
import { countErasedAttendances } from '../people/past-totals';
import { countIn } from '../people/views';

/** For the overview. Each leads to what it counts. */
export async function headlines(ctx: Context): Promise<ReactElement> {
  const [db, day, zone] = [ctx.db.read, today(ctx), ctx.charity.timeZone];
  const [weekAgo, inAWeek] = [addDays(day, 1 - WEEK_DAYS), addDays(day, WEEK_DAYS - 1)];
  const activitiesIn = (
    from: string,
    to: string,
  ): Promise<{ id: string; bookedCount: number }[]> => {
    const { startAt, endAt } = spanOfDays(from, to, zone);
    return db
      .selectFrom('activities')
      .select(['id', 'bookedCount'])
      .where('startAt', '>=', startAt)
      .where('startAt', '<', endAt)
      .where('cancelled', '=', 0)
      .execute();
  };
  const held = (await activitiesIn(weekAgo, day)).map(({ id }) => id);
  const { marked } = await db
    .selectFrom('bookings')
    .select((eb) => eb.fn.countAll<number>().as('marked'))
    .where(isIn('activityId', held))
    .where('attendance', '=', 'Attended')
    .executeTakeFirstOrThrow();
  const attended = marked + (await countErasedAttendances(db, held));
  const booked = (await activitiesIn(day, inAWeek)).reduce(
    (sum, { bookedCount }) => sum + bookedCount,
    0,
  );
  const link = (count: number, page: string): ReactElement => (
    <a href={`/staff/${page}`}>{showCount(count)}</a>
  );
  return (
    <Figures
      figures={{
        Members: link(await countIn(db, 'members', day), 'people?view=members'),
        'Ending soon': link(await countIn(db, 'ending', day), 'people?view=ending'),
        'Attendances, last 7 days': link(attended, `reports?from=${weekAgo}&to=${day}`),
        'Bookings, next 7 days': link(booked, 'activities'),
      }}
    />
  );
}
