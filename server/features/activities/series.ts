import { randomUUID } from 'node:crypto';

import { addMs, dateInZone, DAY_MS, daysBetween, type PlainDate } from '@contract/dates';
import { isUpcoming } from '@contract/schedule';

import { showDay } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import type { ActivityRow } from '../../platform/db/tables';
import { invalid, noLongerApplies } from '../../platform/errors';
import { changesDay, refuseToMoveIfMarked } from '../listings/marks';
import { BOOKED, type Editing, type Reason } from '../listings/news';
import { type Repeat, shiftSpan, shiftTime, WEEK_DAYS } from '../listings/weekly';
import { forgetCannotCome } from './attendance';
import {
  cancelActivity,
  deleteActivity,
  editActivity,
  publishActivity,
  wasBooked,
} from './changes';
import { type ActivityFields, getActivityRow, toActivity } from './service';

const ALMOST_A_YEAR_MS = 330 * DAY_MS;

export type Reach = 'this' | 'later';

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

export async function within(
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
      isIn(
        'activityId',
        activities.map(({ id }) => id),
      ),
    )
    .where('status', '=', BOOKED)
    .executeTakeFirstOrThrow();
  return count;
}

type Times = Pick<ActivityFields, 'startAt' | 'endAt' | 'bookingClosesAt'>;

function leadOf({ startAt, bookingClosesAt }: Times): number {
  return Date.parse(startAt) - Date.parse(bookingClosesAt);
}

/** The edited one's times, on the later one's day or, if the day was changed, in its week. */
function timesFor(
  from: ActivityRow,
  edited: ActivityFields,
  later: ActivityRow,
  zone: string,
): Times {
  const dayOf = ({ startAt }: Times): PlainDate => dateInZone(startAt, zone);
  const apart = daysBetween(dayOf(from), dayOf(later));
  const days =
    dayOf(edited) === dayOf(from) ? apart : Math.max(Math.round(apart / WEEK_DAYS), 1) * WEEK_DAYS;
  const { startAt, endAt, bookingClosesAt } = shiftActivity(edited, days, zone);
  return { startAt, endAt, bookingClosesAt };
}

/**
 * Carries over only what was changed, so that a week with its own venue keeps it when the title is
 * mended. With nothing changed, she can only mean that the later ones should be like this one.
 */
function carryOver(
  from: ActivityRow,
  edited: ActivityFields,
  later: ActivityRow,
  zone: string,
): ActivityFields {
  const names = Object.keys(edited) as (keyof ActivityFields)[];
  const changed = names.filter((name) => edited[name] !== from[name]);
  const times = timesFor(from, edited, later, zone);
  if (changed.length === 0) return { ...edited, ...times };
  const fields = Object.fromEntries(
    names.map((name) => [name, (changed.includes(name) ? edited : later)[name]]),
  ) as ActivityFields;
  const { startAt, endAt } =
    changed.includes('startAt') || changed.includes('endAt') ? times : later;
  const lead = leadOf(leadOf(edited) === leadOf(from) ? later : times);
  return { ...fields, startAt, endAt, bookingClosesAt: addMs(startAt, -lead) };
}

/** This and the next give how many later ones they reached. */
export async function editSeries(
  ctx: Context,
  trx: Trx,
  id: string,
  edited: ActivityFields,
  { reach, ...editing }: Editing & { reach: Reach },
): Promise<number> {
  const zone = ctx.charity.timeZone;
  const [first, ...later] = await within(trx, id, reach);
  const isYearLater =
    edited.startAt > addMs(first.startAt, ALMOST_A_YEAR_MS) && isUpcoming(first, ctx.now());
  if (isYearLater && [first, ...later].some(({ bookedCount }) => bookedCount > 0)) {
    throw invalid({
      startAt: 'This moves people who have booked by about a year. Check the year.',
    });
  }
  const edits = later.map((row) => ({ row, fields: carryOver(first, edited, row, zone) }));
  const overfull = edits.filter(({ row, fields }) => row.bookedCount > fields.capacity);
  if (overfull.length > 0) {
    const named = overfull.map(({ row }) => `${showDay(row.startAt, zone)} (${row.bookedCount})`);
    throw invalid({
      capacity: `Nothing was changed. Capacity cannot be below the seats taken on ${named.join(', ')}.`,
    });
  }
  for (const { row, fields } of [{ row: first, fields: edited }, ...edits]) {
    if (changesDay(row, fields.startAt, zone)) {
      await refuseToMoveIfMarked(trx, row, zone);
      await forgetCannotCome(trx, row.id);
    }
    await editActivity(trx, toActivity(row), fields, editing);
  }
  return later.length;
}

export async function cancelSeries(
  ctx: Context,
  trx: Trx,
  id: string,
  reason: Reason,
  reach: Reach,
): Promise<number> {
  const rows = await within(trx, id, reach);
  for (const row of rows) await cancelActivity(trx, row.id, reason, ctx.now());
  return rows.length - 1;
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
