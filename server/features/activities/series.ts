import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { addMs, DAY_MS, type Instant } from '@contract/dates';
import { isUpcoming, overlaps } from '@contract/schedule';

import { showDay } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import type { ActivityRow } from '../../platform/db/tables';
import { invalid, noLongerApplies, Refusal } from '../../platform/errors';
import { isTooFew } from '../listings/form';
import { changesDay, refuseToMoveIfMarked } from '../listings/marks';
import { BOOKED, type Editing, type Reason } from '../listings/news';
import type { Repeat } from '../listings/weekly';
import { forgetCannotCome } from './attendance';
import { carryOver, madeAlike, shiftActivity } from './carrying';
import {
  cancelActivity,
  deleteActivity,
  editActivity,
  publishActivity,
  wasBooked,
} from './changes';
import { type ActivityFields, fieldsOf, getActivityRow, toActivity } from './service';

const ALMOST_A_YEAR_MS = 330 * DAY_MS;

export type Reach = 'this' | 'later';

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

/** What is over stays as it was held. */
export function laterIn(series: ActivityRow[], row: ActivityRow, now: Instant): ActivityRow[] {
  return series.filter(
    (other) => other.startAt > row.startAt && !other.cancelled && isUpcoming(other, now),
  );
}

export async function within(
  db: Reader,
  id: string,
  reach: Reach,
  now: Instant,
): Promise<[ActivityRow, ...ActivityRow[]]> {
  const row = await getActivityRow(db, id);
  return [row, ...(reach === 'later' ? laterIn(await listSeries(db, row), row, now) : [])];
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

interface WeekEdit {
  row: ActivityRow;
  fields: ActivityFields;
}

/** Staff typed the times of one week at most, and have not seen where the others would land. */
async function refuseImpossibleMoves(
  db: Reader,
  edits: WeekEdit[],
  now: Instant,
  zone: string,
): Promise<void> {
  const moves = edits.filter(({ row, fields }) => row.startAt !== fields.startAt);
  if (!moves[0]) return;
  const series = (await listSeries(db, moves[0].row))
    .filter(({ cancelled }) => !cancelled)
    .map((week) => ({ ...week, ...edits.find(({ row }) => row.id === week.id)?.fields }));
  for (const { row, fields } of moves) {
    const day = showDay(fields.startAt, zone);
    const problem = !isUpcoming(fields, now)
      ? `the one on ${day} would already be over. Change that one by itself first`
      : series.some((other) => other.id !== row.id && overlaps(other, fields)) &&
        `two of the series would be on ${day} at the same time. Move or cancel one of them first`;
    if (problem)
      throw new Refusal('VALIDATION', { message: `Nothing was changed, because ${problem}.` });
  }
}

/** Saves those that differ, or none. Gives how many. */
async function saveWeeks(
  trx: Trx,
  all: WeekEdit[],
  editing: Editing,
  zone: string,
): Promise<number> {
  const edits = all.filter(({ row, fields }) => !isDeepStrictEqual(fieldsOf(row), fields));
  const overfull = edits.filter(({ row, fields }) =>
    isTooFew(fields.capacity, row.capacity, row.bookedCount),
  );
  if (overfull.length > 0) {
    const named = overfull.map(({ row }) => `${showDay(row.startAt, zone)} (${row.bookedCount})`);
    const message = `Nothing was changed. Capacity cannot be below the seats taken on ${named.join(', ')}.`;
    throw new Refusal('VALIDATION', { message });
  }
  const shut = edits.find(({ fields }) => (fields.bookingOpensAt ?? '') >= fields.bookingClosesAt);
  if (shut) {
    const message = `Nothing was changed. On ${showDay(shut.fields.startAt, zone)} booking would close before it opens.`;
    throw new Refusal('VALIDATION', { message });
  }
  await refuseImpossibleMoves(trx, edits, editing.now, zone);
  for (const { row, fields } of edits) {
    const isNewDay = changesDay(row, fields.startAt, zone);
    if (isNewDay) await refuseToMoveIfMarked(trx, row, zone);
    await editActivity(trx, toActivity(row), fields, editing);
    if (isNewDay) await forgetCannotCome(trx, row.id, editing.now);
  }
  return edits.length;
}

export interface SeriesOutcome {
  /** How many weeks were changed. */
  count: number;
  /** The later ones that kept a value of their own. */
  exceptions: { startAt: Instant; kept: string[] }[];
}

export async function editSeries(
  ctx: Context,
  trx: Trx,
  id: string,
  edited: ActivityFields,
  { reach, ...editing }: Editing & { reach: Reach },
): Promise<SeriesOutcome> {
  const zone = ctx.charity.timeZone;
  const [first, ...later] = await within(trx, id, reach, ctx.now());
  const isYearLater =
    edited.startAt > addMs(first.startAt, ALMOST_A_YEAR_MS) && isUpcoming(first, ctx.now());
  if (isYearLater && [first, ...later].some(({ bookedCount }) => bookedCount > 0)) {
    throw invalid({
      startAt: 'This moves people who have booked by about a year. Check the year.',
    });
  }
  const carried = later.map((row) => ({
    row,
    ...carryOver({ before: first, after: edited }, fieldsOf(row), zone),
  }));
  const edits = [{ row: first, fields: edited }, ...carried];
  return {
    count: await saveWeeks(trx, edits, editing, zone),
    exceptions: carried
      .filter(({ kept }) => kept.length > 0)
      .map(({ fields, kept }) => ({ startAt: fields.startAt, kept })),
  };
}

/** Gives how many differed. Each keeps its day. */
export async function makeLaterAlike(ctx: Context, trx: Trx, id: string): Promise<number> {
  const zone = ctx.charity.timeZone;
  const [model, ...later] = await within(trx, id, 'later', ctx.now());
  const edits = later.map((row) => ({ row, fields: madeAlike(fieldsOf(row), model, zone) }));
  return saveWeeks(trx, edits, { now: ctx.now() }, zone);
}

/** Gives how many later ones it reached. */
export async function cancelSeries(
  ctx: Context,
  trx: Trx,
  id: string,
  reason: Reason,
  reach: Reach,
): Promise<number> {
  const rows = await within(trx, id, reach, ctx.now());
  for (const row of rows) await cancelActivity(trx, row.id, reason, ctx.now());
  return rows.length - 1;
}

export async function deleteSeries(
  ctx: Context,
  trx: Trx,
  id: string,
  reach: Reach,
): Promise<void> {
  for (const row of await within(trx, id, reach, ctx.now())) {
    if (await wasBooked(trx, row)) {
      const day = showDay(row.startAt, ctx.charity.timeZone);
      throw noLongerApplies(
        `Nothing was deleted, because someone has booked ${day}. Cancel instead, so that she is told.`,
      );
    }
    await deleteActivity(trx, row.id);
  }
}
