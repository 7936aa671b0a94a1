import { randomUUID } from 'node:crypto';

import type { Activity } from '@contract/activities';
import type { Instant } from '@contract/dates';
import { PAGE_SIZE } from '@contract/limits';

import type { Context } from '../../platform/context';
import { compiled, type Query } from '../../platform/db/compiled';
import type { Database, Reader } from '../../platform/db/database';
import { rowById } from '../../platform/db/row-by-id';
import type { ActivityRow } from '../../platform/db/tables';
import { Refusal } from '../../platform/errors';
import type { PageQuery, Slice } from '../../platform/paging';
import { type Cursor, cursorAfter } from '../listings/cursor';
import { refuseCapacityBelow } from '../listings/rules';

export type ActivityFields = Omit<ActivityRow, 'id' | 'bookedCount' | 'cancelled'>;

export interface ActivityFilter extends PageQuery {
  from?: Instant;
  to?: Instant;
  category?: string;
}

const END_OF_TIME = '9999-12-31T23:59:59.999Z';

function toActivity(row: ActivityRow): Activity {
  const seatStatus = row.bookedCount < row.capacity ? 'Open' : 'Full';
  return {
    id: row.id,
    title: row.title,
    category: row.category,
    description: row.description,
    startAt: row.startAt,
    endAt: row.endAt,
    venue: row.venue,
    capacity: row.capacity,
    bookedCount: row.bookedCount,
    membersOnly: row.membersOnly === 1,
    fee: row.feeCents / 100,
    bookingClosesAt: row.bookingClosesAt,
    status: row.cancelled ? 'Cancelled' : seatStatus,
  };
}

type ListValues = Cursor & { to: Instant; limit: number; category: string };

function listQuery(inCategory: boolean): Query<ListValues, ActivityRow> {
  return compiled((db, slot) =>
    db
      .selectFrom('activities')
      .selectAll()
      .$if(inCategory, (query) => query.where('category', '=', slot('category')))
      .where((eb) => eb(eb.refTuple('startAt', 'id'), '>', eb.tuple(slot('startAt'), slot('id'))))
      .where('startAt', '<=', slot('to'))
      .orderBy('startAt')
      .orderBy('id')
      .limit(slot('limit')),
  );
}
const listAll = listQuery(false);
const listInCategory = listQuery(true);

async function readList(ctx: Context, filter: ActivityFilter): Promise<Activity[]> {
  const { from = ctx.now(), to = END_OF_TIME, category = '', limit } = filter;
  const last = await cursorAfter(ctx.db.read, 'activities', filter.after);
  const cursor = last.startAt < from ? { startAt: from, id: '' } : last;
  const list = category ? listInCategory : listAll;
  return (await list(ctx.db.read, { ...cursor, to, category, limit })).map(toActivity);
}

const openingPages = new WeakMap<Database, { commit: number; from: Instant; page: Activity[] }>();

/** Everyone opens on the same page. It is kept until a write, or until its first activity starts. */
async function openingPage(ctx: Context): Promise<Activity[]> {
  const commit = ctx.db.commitCount();
  const from = ctx.now();
  const kept = openingPages.get(ctx.db);
  const goodUntil = kept?.page[0]?.startAt ?? END_OF_TIME;
  if (kept?.commit === commit && kept.from <= from && from <= goodUntil) return kept.page;
  const page = await readList(ctx, { from, limit: PAGE_SIZE });
  openingPages.set(ctx.db, { commit, from, page });
  return page;
}

export function listActivities(ctx: Context, filter: ActivityFilter): Promise<Activity[]> {
  const { limit, ...narrowing } = filter;
  const isOpeningPage = limit === PAGE_SIZE && !Object.values(narrowing).some(Boolean);
  return isOpeningPage ? openingPage(ctx) : readList(ctx, filter);
}

/** Upcoming ones soonest first, or those that have started latest first. */
export async function activitiesForStaff(
  ctx: Context,
  past: boolean,
  { limit, offset }: Slice,
): Promise<Activity[]> {
  const direction = past ? 'desc' : 'asc';
  const rows = await ctx.db.read
    .selectFrom('activities')
    .selectAll()
    .where('startAt', past ? '<' : '>=', ctx.now())
    .orderBy('startAt', direction)
    .orderBy('id', direction)
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(toActivity);
}

const getActivityRow = rowById('activities');

export async function getActivity(db: Reader, id: string): Promise<Activity> {
  return toActivity(await getActivityRow(db, id));
}

export async function getLiveActivity(db: Reader, id: string): Promise<Activity> {
  const activity = await getActivity(db, id);
  if (activity.status === 'Cancelled') throw new Refusal('CANCELLED');
  return activity;
}

export function publishActivity(ctx: Context, fields: ActivityFields): Promise<string> {
  return ctx.db.write(async (trx) => {
    const id = randomUUID();
    await trx
      .insertInto('activities')
      .values({ ...fields, id, bookedCount: 0, cancelled: 0 })
      .execute();
    return id;
  });
}

export function editActivity(ctx: Context, id: string, fields: ActivityFields): Promise<void> {
  return ctx.db.write(async (trx) => {
    refuseCapacityBelow((await getLiveActivity(trx, id)).bookedCount, fields.capacity);
    await trx.updateTable('activities').set(fields).where('id', '=', id).execute();
  });
}

/** Its bookings stay as they are: they are the list of people to tell. */
export function cancelActivity(ctx: Context, id: string): Promise<void> {
  return ctx.db.write(async (trx) => {
    await getLiveActivity(trx, id);
    await trx.updateTable('activities').set({ cancelled: 1 }).where('id', '=', id).execute();
  });
}
