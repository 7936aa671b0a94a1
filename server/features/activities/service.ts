import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { Activity } from '@contract/activities';
import { addMs, type Instant, MINUTE_MS } from '@contract/dates';
import { PAGE_SIZE } from '@contract/limits';
import { termsOf, toMeeting } from '@contract/listings';

import type { Context } from '../../platform/context';
import { compiled, type Query } from '../../platform/db/compiled';
import type { Database, Reader, Trx } from '../../platform/db/database';
import { rowById } from '../../platform/db/row-by-id';
import type { ActivityRow, Versions } from '../../platform/db/tables';
import { noLongerApplies, Refusal } from '../../platform/errors';
import type { PageQuery, Slice } from '../../platform/paging';
import { type Cursor, cursorAfter } from '../listings/cursor';
import {
  type Editing,
  newsOf,
  type Reason,
  seatHolders,
  type Subject,
  tellOfChange,
} from '../listings/news';
import { FIRST_VERSION, nextVersion } from '../listings/versions';
import { tellAll } from '../notices/tell';

export type ActivityFields = Omit<
  ActivityRow,
  'id' | 'bookedCount' | 'cancelled' | 'minutes' | keyof Versions
>;

export interface ActivityFilter extends PageQuery {
  from?: Instant;
  to?: Instant;
  category?: string;
}

const CANCELLED = sql.lit('Cancelled' as const);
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
async function earliestStartUnderWay(db: Reader, now: Instant): Promise<Instant> {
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

const getActivityRow = rowById('activities');

export async function getActivity(db: Reader, id: string): Promise<Activity & Versions> {
  return toActivity(await getActivityRow(db, id));
}

export async function getLiveActivity(db: Reader, id: string): Promise<Activity & Versions> {
  const activity = await getActivity(db, id);
  if (activity.status === 'Cancelled') throw new Refusal('CANCELLED');
  return activity;
}

function withLength(fields: ActivityFields): ActivityFields & { minutes: number } {
  const minutes = Math.ceil((Date.parse(fields.endAt) - Date.parse(fields.startAt)) / MINUTE_MS);
  return { ...fields, minutes };
}

export async function publishActivity(trx: Trx, fields: ActivityFields): Promise<string> {
  const id = randomUUID();
  await trx
    .insertInto('activities')
    .values({ ...withLength(fields), ...FIRST_VERSION, id, bookedCount: 0, cancelled: 0 })
    .execute();
  return id;
}

export function activitySubject({ id, title, endAt }: Activity): Subject {
  return { ref: { activityId: id }, title, endAt };
}

/** Gives how many were told. */
export async function editActivity(
  trx: Trx,
  stored: Activity & Versions,
  fields: ActivityFields,
  { now, isSpelling }: Editing,
): Promise<number> {
  const [before, after] = [termsOf(stored), termsOf({ ...fields, fee: fields.feeCents / 100 })];
  await trx
    .updateTable('activities')
    .set({ ...withLength(fields), ...nextVersion(stored, before, after) })
    .where('id', '=', stored.id)
    .execute();
  const subject = activitySubject(await getActivity(trx, stored.id));
  return tellOfChange(
    trx,
    subject,
    { before: before.meetings, after: after.meetings, isSpelling },
    now,
  );
}

/** Its bookings stay as they are, so that it keeps its place in her schedule. Gives how many were told. */
export async function cancelActivity(
  trx: Trx,
  id: string,
  reason: Reason,
  now: Instant,
): Promise<number> {
  const activity = await getLiveActivity(trx, id);
  await trx
    .updateTable('activities')
    .set({ cancelled: 1, version: activity.version + 1 })
    .where('id', '=', id)
    .execute();
  const subject = activitySubject(activity);
  const news = newsOf(subject, 'ActivityCancelled', { ...reason, meetings: [toMeeting(activity)] });
  return tellAll(trx, seatHolders(trx, subject.ref), news, now);
}

/** Someone whose booking staff cancelled counts too: her schedule must go on saying so. */
export async function wasBooked(db: Reader, { id, bookedCount }: Activity): Promise<boolean> {
  const takenOff = db
    .selectFrom('bookings')
    .select('id')
    .where('activityId', '=', id)
    .where('status', '=', CANCELLED)
    .where('cancelledByOrganiser', '=', 1)
    .limit(1);
  return bookedCount > 0 || (await takenOff.executeTakeFirst()) !== undefined;
}

export async function deleteActivity(trx: Trx, id: string): Promise<void> {
  if (await wasBooked(trx, await getActivity(trx, id))) {
    throw noLongerApplies('Someone has booked this. Cancel it instead, so that she is told.');
  }
  await trx
    .deleteFrom('bookings')
    .where('activityId', '=', id)
    .where('status', '=', CANCELLED)
    .execute();
  await trx.deleteFrom('activities').where('id', '=', id).execute();
}
