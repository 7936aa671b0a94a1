import { DateTime } from 'luxon';

import { plansOn } from '@contract/schedule';

import { type Context, localNow } from '../../platform/context';
import type { Sweep } from '../../platform/jobs/jobs';
import { BOOKED } from '../listings/news';
import type { Reminding } from '../notices/sender';
import { tellOnce } from '../notices/tell';
import { getSchedule } from './service';

const REMINDER_HOUR = 19;

/** The day that reminders are about, from 7 pm until midnight. At other times none is due. */
function dayToRemindOf(ctx: Context): DateTime | undefined {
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
    .select('profileId')
    .where((eb) => eb.between('startAt', from, to))
    .where('cancelled', '=', 0)
    .where('status', '=', BOOKED)
    .where('cannotCome', '=', 0);
  const enrolled = read
    .selectFrom('courseSessions')
    .innerJoin('enrollments', 'enrollments.courseId', 'courseSessions.courseId')
    .select('profileId')
    .where((eb) => eb.between('startAt', from, to))
    .where('cancelled', '=', 0)
    .where('status', '=', 'Enrolled');
  await tellOnce(ctx, booked.union(enrolled), {
    kind: 'Reminder',
    key: `Reminder ${day}`,
    details: { day },
  });
};

export const plansToRemindOf: Reminding = async (ctx, { profileId, language }, day) =>
  dayToRemindOf(ctx)?.toISODate() === day
    ? plansOn(await getSchedule(ctx.db.read, profileId, language), day, ctx.charity.timeZone)
    : [];
