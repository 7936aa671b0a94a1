import { sql } from 'kysely';
import type { DateTime } from 'luxon';

import type { Instant } from '@contract/dates';

import { type Context, localNow } from '../../platform/context';
import type { Sweep } from '../../platform/jobs/jobs';
import { IS_EXPECTED } from '../activities/booking-state';
import { tellOnce } from '../notices/tell';

const REMINDER_HOUR = 19;

/** The day that reminders are about, from 7 pm until midnight. At other times none is due. */
export function dayToRemindOf(ctx: Context): DateTime | undefined {
  const now = localNow(ctx);
  return now.hour >= REMINDER_HOUR ? now.plus({ days: 1 }).startOf('day') : undefined;
}

export const remindOfTomorrow: Sweep = async (ctx) => {
  const start = dayToRemindOf(ctx);
  const day = start?.toISODate();
  if (!start || !day) return;
  const [from, to] = [start.toJSDate().toISOString(), start.endOf('day').toJSDate().toISOString()];
  const { read } = ctx.db;
  const booked = read
    .selectFrom('activities')
    .innerJoin('bookings', 'bookings.activityId', 'activities.id')
    .select(['profileId', 'createdAt as since'])
    .where((eb) => eb.between('startAt', from, to))
    .where('cancelled', '=', 0)
    .where(IS_EXPECTED);
  const enrolled = read
    .selectFrom('courseSessions')
    .innerJoin('enrollments', 'enrollments.courseId', 'courseSessions.courseId')
    .select(['profileId', sql<Instant>`coalesce("promotedAt", "createdAt")`.as('since')])
    .where((eb) => eb.between('startAt', from, to))
    .where('cancelled', '=', 0)
    .where('status', '=', 'Enrolled');
  const plans = read.selectFrom(booked.unionAll(enrolled).as('plans')).groupBy('profileId');
  const key = `Reminder ${day}`;

  // Where all that her reminder was about has gone, what she has booked since needs a new one.
  const outdated = read
    .selectFrom('events')
    .innerJoin('notices', 'eventId', 'events.id')
    .innerJoin(
      plans.select((eb) => ['profileId', eb.fn.min('since').as('since')]).as('hers'),
      'hers.profileId',
      'notices.profileId',
    )
    .select('notices.id')
    .where('key', '=', key)
    .whereRef('notices.createdAt', '<', 'hers.since');
  if (await outdated.limit(1).executeTakeFirst())
    await ctx.db.write((trx) => trx.deleteFrom('notices').where('id', 'in', outdated).execute());
  await tellOnce(ctx, plans.select('profileId'), { kind: 'Reminder', key, details: { day } });
};
