import type { Activity } from '@contract/activities';
import { addMs, type Instant, MINUTE_MS } from '@contract/dates';
import { PAGE_SIZE } from '@contract/limits';

import { inZone } from '../../backoffice/times';
import { type Context, localNow } from '../../platform/context';
import { compiled, type Query } from '../../platform/db/compiled';
import type { Database, Reader } from '../../platform/db/database';
import { rowById } from '../../platform/db/row-by-id';
import type { ActivityRow, Versions } from '../../platform/db/tables';
import { Refusal } from '../../platform/errors';
import type { PageQuery, Slice } from '../../platform/paging';
import { type Cursor, cursorAfter } from '../listings/cursor';
import { presentationOf } from '../listings/words';

export type ActivityFields = Omit<
  ActivityRow,
  'id' | 'seriesId' | 'bookedCount' | 'cancelled' | 'minutes' | keyof Versions
>;

export interface ActivityFilter extends PageQuery {
  from?: Instant;
  to?: Instant;
  category?: string;
}

const DAYS_LISTED = 30;
const END_OF_TIME = '9999-12-31T23:59:59.999Z';

export function toActivity(row: ActivityRow): Activity & Versions {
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
    version: row.version,
    termsVersion: row.termsVersion,
    ...presentationOf(row),
  };
}

type ListValues = Cursor & { to: Instant; endsAfter: Instant; limit: number; category: string };

function listQuery(inCategory: boolean): Query<ListValues, ActivityRow> {
  return compiled((db, slot) =>
    db
      .selectFrom('activities')
      .selectAll()
      .$if(inCategory, (query) => query.where('category', '=', slot('category')))
      .where((eb) => eb(eb.refTuple('startAt', 'id'), '>', eb.tuple(slot('startAt'), slot('id'))))
      .where('startAt', '<=', slot('to'))
      .where('endAt', '>', slot('endsAfter'))
      .orderBy('startAt')
      .orderBy('id')
      .limit(slot('limit')),
  );
}
const listAll = listQuery(false);
const listInCategory = listQuery(true);

const longestActivity = compiled<object, { minutes: number | null }>((db) =>
  db.selectFrom('activities').select((eb) => eb.fn.max('minutes').as('minutes')),
);

/** Nothing that started before this can still be on, so a list need not read the whole past. */
export async function earliestStartUnderWay(db: Reader, now: Instant): Promise<Instant> {
  const [longest] = await longestActivity(db, {});
  return addMs(now, -(longest?.minutes ?? 0) * MINUTE_MS);
}

async function readList(db: Reader, filter: ActivityFilter, now: Instant): Promise<Activity[]> {
  const { to = END_OF_TIME, category = '', limit } = filter;
  const from = filter.from ?? (await earliestStartUnderWay(db, now));
  const last = await cursorAfter(db, 'activities', filter.after);
  const cursor = last.startAt < from ? { startAt: from, id: '' } : last;
  const list = category ? listInCategory : listAll;
  const endsAfter = filter.from ? '' : now;
  return (await list(db, { ...cursor, to, endsAfter, category, limit })).map(toActivity);
}

const openingPages = new WeakMap<
  Database,
  { commit: number; from: Instant; until: Instant; page: Activity[] }
>();

/** Everyone opens on the same page. It is kept until a write, or until one on it ends. */
async function openingPage(ctx: Context): Promise<Activity[]> {
  const commit = ctx.db.commitCount();
  const now = ctx.now();
  const kept = openingPages.get(ctx.db);
  if (kept?.commit === commit && kept.from <= now && now < kept.until) return kept.page;
  const page = await readList(ctx.db.read, { limit: PAGE_SIZE }, now);
  const until = page.map(({ endAt }) => endAt).sort()[0] ?? END_OF_TIME;
  openingPages.set(ctx.db, { commit, from: now, until, page });
  return page;
}

export function listActivities(ctx: Context, filter: ActivityFilter): Promise<Activity[]> {
  const { limit, ...narrowing } = filter;
  const isOpeningPage = limit === PAGE_SIZE && !Object.values(narrowing).some(Boolean);
  return isOpeningPage ? openingPage(ctx) : readList(ctx.db.read, filter, ctx.now());
}

const firstStartFrom = compiled<{ from: Instant; now: Instant }, { startAt: Instant }>((db, slot) =>
  db
    .selectFrom('activities')
    .select('startAt')
    .where('startAt', '>=', slot('from'))
    .where('endAt', '>', slot('now'))
    .orderBy('startAt')
    .limit(1),
);

/** The first start on each of the next days that have one, leaving out what is over. */
export async function listActivityDays(ctx: Context): Promise<Instant[]> {
  const days: Instant[] = [];
  for (let from = localNow(ctx).startOf('day'); days.length < DAYS_LISTED;) {
    const [next] = await firstStartFrom(ctx.db.read, {
      from: from.toJSDate().toISOString(),
      now: ctx.now(),
    });
    if (!next) break;
    days.push(next.startAt);
    from = inZone(next.startAt, ctx.charity.timeZone).plus({ days: 1 }).startOf('day');
  }
  return days;
}

/** Those not yet over soonest first, or finished ones latest first. */
export async function activitiesForStaff(
  ctx: Context,
  past: boolean,
  { limit, offset }: Slice,
): Promise<Activity[]> {
  const now = ctx.now();
  const direction = past ? 'desc' : 'asc';
  const rows = await ctx.db.read
    .selectFrom('activities')
    .selectAll()
    .where('startAt', past ? '<' : '>=', past ? now : await earliestStartUnderWay(ctx.db.read, now))
    .where('endAt', past ? '<=' : '>', now)
    .orderBy('startAt', direction)
    .orderBy('id', direction)
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(toActivity);
}

export const getActivityRow = rowById('activities');

export async function getActivity(db: Reader, id: string): Promise<Activity & Versions> {
  return toActivity(await getActivityRow(db, id));
}

export async function getLiveActivity(db: Reader, id: string): Promise<Activity & Versions> {
  const activity = await getActivity(db, id);
  if (activity.status === 'Cancelled') throw new Refusal('CANCELLED');
  return activity;
}
