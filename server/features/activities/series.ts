import { randomUUID } from 'node:crypto';

import { dateInZone, daysBetween } from '@contract/dates';

import { showDay } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import type { ActivityRow } from '../../platform/db/tables';
import { invalid, noLongerApplies } from '../../platform/errors';
import { BOOKED, type Editing, type Reason } from '../listings/news';
import { type Repeat, shiftSpan, shiftTime } from '../listings/weekly';
import {
  cancelActivity,
  deleteActivity,
  editActivity,
  publishActivity,
  wasBooked,
} from './changes';
import { type ActivityFields, getActivityRow, toActivity } from './service';

export type Reach = 'this' | 'later';

const CLOCK_FIELDS: (keyof ActivityFields)[] = ['startAt', 'endAt', 'bookingClosesAt'];

export function shiftActivity(fields: ActivityFields, days: number, zone: string): ActivityFields {
  const span = shiftSpan(fields, days, zone);
  const closesAt = shiftTime(fields.bookingClosesAt, days, zone);
  return { ...fields, ...span, bookingClosesAt: closesAt < span.startAt ? closesAt : span.startAt };
}

/** Gives the id of the first. */
export async function publishSeries(
  trx: Trx,
  first: ActivityFields,
  repeats: Repeat[],
  zone: string,
): Promise<string> {
  const seriesId = repeats.length > 0 ? randomUUID() : null;
  const id = await publishActivity(trx, first, seriesId);
  for (const { days } of repeats)
    await publishActivity(trx, shiftActivity(first, days, zone), seriesId);
  return id;
}

/** In order. One that is in no series gives none. */
export async function listSeries(db: Reader, { seriesId }: ActivityRow): Promise<ActivityRow[]> {
  if (!seriesId) return [];
  return db
    .selectFrom('activities')
    .selectAll()
    .where('seriesId', '=', seriesId)
    .orderBy('startAt')
    .orderBy('id')
    .execute();
}

export function laterIn(series: ActivityRow[], { startAt }: ActivityRow): ActivityRow[] {
  return series.filter((other) => other.startAt > startAt && !other.cancelled);
}

async function within(
  db: Reader,
  id: string,
  reach: Reach,
): Promise<[ActivityRow, ...ActivityRow[]]> {
  const row = await getActivityRow(db, id);
  return [row, ...(reach === 'later' ? laterIn(await listSeries(db, row), row) : [])];
}

export async function countBookers(db: Reader, activities: ActivityRow[]): Promise<number> {
  const { count } = await db
    .selectFrom('bookings')
    .select((eb) => eb.fn.count<number>('profileId').distinct().as('count'))
    .where(
      'activityId',
      'in',
      activities.map(({ id }) => id),
    )
    .where('status', '=', BOOKED)
    .executeTakeFirstOrThrow();
  return count;
}

/** Carries over only what was changed, so that a week with its own venue keeps it when the title is mended. */
function carryOver(
  from: ActivityRow,
  edited: ActivityFields,
  later: ActivityRow,
  zone: string,
): ActivityFields {
  const days = daysBetween(dateInZone(from.startAt, zone), dateInZone(later.startAt, zone));
  const shifted = shiftActivity(edited, days, zone);
  const hasChanged = (name: keyof ActivityFields): boolean =>
    (CLOCK_FIELDS.includes(name) ? CLOCK_FIELDS : [name]).some(
      (each) => edited[each] !== from[each],
    );
  const names = Object.keys(edited) as (keyof ActivityFields)[];
  return Object.fromEntries(
    names.map((name) => [name, (hasChanged(name) ? shifted : later)[name]]),
  ) as ActivityFields;
}

export async function editSeries(
  ctx: Context,
  trx: Trx,
  id: string,
  edited: ActivityFields,
  { reach, ...editing }: Editing & { reach: Reach },
): Promise<void> {
  const zone = ctx.charity.timeZone;
  const [first, ...later] = await within(trx, id, reach);
  const edits = later.map((row) => ({ row, fields: carryOver(first, edited, row, zone) }));
  const overfull = edits.filter(({ row, fields }) => row.bookedCount > fields.capacity);
  if (overfull.length > 0) {
    const named = overfull.map(({ row }) => `${showDay(row.startAt, zone)} (${row.bookedCount})`);
    throw invalid({
      capacity: `Nothing was changed. Capacity cannot be below the seats taken on ${named.join(', ')}.`,
    });
  }
  for (const { row, fields } of [{ row: first, fields: edited }, ...edits]) {
    await editActivity(trx, toActivity(row), fields, editing);
  }
}

export async function cancelSeries(
  ctx: Context,
  trx: Trx,
  id: string,
  reason: Reason,
  reach: Reach,
): Promise<void> {
  for (const row of await within(trx, id, reach))
    await cancelActivity(trx, row.id, reason, ctx.now());
}

export async function deleteSeries(
  ctx: Context,
  trx: Trx,
  id: string,
  reach: Reach,
): Promise<void> {
  for (const row of await within(trx, id, reach)) {
    if (await wasBooked(trx, row)) {
      const day = showDay(row.startAt, ctx.charity.timeZone);
      throw noLongerApplies(
        `Nothing was deleted, because someone has booked ${day}. Cancel instead, so that she is told.`,
      );
    }
    await deleteActivity(trx, row.id);
  }
}
