import { type AliasedRawBuilder, type RawBuilder, sql } from 'kysely';

import type { Activity, OtherDate } from '@contract/activities';
import { addMs, type Instant, MINUTE_MS } from '@contract/dates';
import type { Language } from '@contract/languages';
import { onlyIn } from '@contract/translations';

import { inZone } from '../../backoffice/times';
import { type Context, localNow } from '../../platform/context';
import { asLimit, compiled, type Query } from '../../platform/db/compiled';
import type { Reader } from '../../platform/db/database';
import { contains, isInJson } from '../../platform/db/lists';
import { rowById } from '../../platform/db/row-by-id';
import type { ActivityRow, BookingCounts, Versions } from '../../platform/db/tables';
import { Refusal } from '../../platform/errors';
import type { Source } from '../../platform/http/kept-lists';
import type { PageQuery, Slice } from '../../platform/paging';
import { type Cursor, cursorAfter } from '../listings/cursor';
import type { Subject } from '../listings/news';
import { presentationOf } from '../listings/words';

export type ActivityFields = Omit<
  ActivityRow,
  'id' | 'seriesId' | 'cancelled' | 'minutes' | keyof BookingCounts | keyof Versions
>;

export interface ActivityFilter extends PageQuery {
  from?: Instant;
  to?: Instant;
  endsAfter?: Instant;
  category?: string;
  language?: Language;
}

const DAYS_LISTED = 30;
const OTHER_DATES_LISTED = 26;
export const END_OF_TIME = '9999-12-31T23:59:59.999Z';

export function fieldsOf(row: ActivityRow): ActivityFields {
  const { bookedCount, listedCount, hereCount, absentCount, ...stored } = row;
  const { id, seriesId, cancelled, minutes, version, termsVersion, ...fields } = stored;
  return fields;
}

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
    bookingOpensAt: row.bookingOpensAt ?? undefined,
    bookingClosesAt: row.bookingClosesAt,
    status: row.cancelled ? 'Cancelled' : seatStatus,
    version: row.version,
    termsVersion: row.termsVersion,
    drawing: row.drawing ?? undefined,
    ...presentationOf(row),
  };
}

export function activitySubject({ id, title, translations, endAt }: Activity): Subject {
  return { ref: { activityId: id }, title, translations, endAt };
}

type ListValues = Cursor & {
  to: Instant;
  endsAfter: Instant;
  limit: number;
  category: string;
  language: string;
};

/** Changes with anything that a list in this language shows of an activity. */
function stampIn(language: RawBuilder<string>): AliasedRawBuilder<string, 'stamp'> {
  return sql<string>`"id" || ':' || "version" || ':' || "bookedCount" ||
    case when "translations" is null then '' else cast(${language} as text) end`.as('stamp');
}

function stampsOfPage(inCategory: boolean): Query<ListValues, { stamps: string | null }> {
  return compiled((db, slot) => {
    const page = db
      .selectFrom('activities')
      .select(stampIn(slot('language')))
      .$if(inCategory, (query) => query.where('category', '=', slot('category')))
      .where((eb) => eb(eb.refTuple('startAt', 'id'), '>', eb.tuple(slot('startAt'), slot('id'))))
      .where('startAt', '<=', slot('to'))
      .where('endAt', '>', slot('endsAfter'))
      .orderBy('startAt')
      .orderBy('id')
      .limit(asLimit(slot('limit')));
    return db
      .selectFrom(page.as('page'))
      .select(sql<string | null>`string_agg("stamp", ' ')`.as('stamps'));
  });
}
const PAGES = { all: stampsOfPage(false), inCategory: stampsOfPage(true) };

const stampedRows = compiled<{ ids: string; language: string }, ActivityRow & { stamp: string }>(
  (db, slot) =>
    db
      .selectFrom('activities')
      .selectAll()
      .select(stampIn(slot('language')))
      .where(isInJson('id', slot('ids'))),
);

/** A newer count of seats leaves an activity where it is in a list, and a newer version may not. */
async function readStamped(
  db: Reader,
  stamps: string[],
  language?: Language,
): ReturnType<Source<Activity>['read']> {
  const wanted = stamps.map((stamp) => stamp.split(':'));
  const ids = JSON.stringify(wanted.map(([id]) => id));
  const byId = new Map(
    (await stampedRows(db, { ids, language: language ?? '' })).map((row) => [row.id, row]),
  );
  const rows = wanted.flatMap(([id = '', version]) => {
    const row = byId.get(id);
    return row?.version === Number(version) ? [row] : [];
  });
  if (rows.length < stamps.length) return undefined;
  return rows.map((row) => ({
    stamp: row.stamp,
    item: onlyIn([toActivity(row)], language)[0] as Activity,
  }));
}

const longestActivity = compiled<object, { minutes: number | null }>((db) =>
  db.selectFrom('activities').select((eb) => eb.fn.max('minutes').as('minutes')),
);

/** Nothing that started before this can still be on, so a list need not read the whole past. */
export async function earliestStartUnderWay(db: Reader, now: Instant): Promise<Instant> {
  const [longest] = await longestActivity(db, {});
  return addMs(now, -(longest?.minutes ?? 0) * MINUTE_MS);
}

/** One page of the list. All that can change on it shows in its stamps. */
export async function findPage(ctx: Context, filter: ActivityFilter): Promise<Source<Activity>> {
  const db = ctx.db.read;
  const { endsAfter = filter.from ? '' : ctx.now() } = filter;
  const { to = END_OF_TIME, category = '', limit, language } = filter;
  const from = filter.from ?? (await earliestStartUnderWay(db, endsAfter));
  const last = await cursorAfter(db, 'activities', filter.after);
  const { startAt, id } = last.startAt < from ? { startAt: from, id: '' } : last;
  const values = { startAt, id, to, endsAfter, category, limit, language: language ?? '' };
  const [page] = await PAGES[category ? 'inCategory' : 'all'](db, values);
  return { stamps: page?.stamps ?? '', read: (stamps) => readStamped(db, stamps, language) };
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

/** Those to come in its series or under its title, so that a copy of a series that has ended counts too. */
export async function listOtherDates(db: Reader, id: string, now: Instant): Promise<OtherDate[]> {
  const { seriesId, title } = await getActivityRow(db, id);
  const rows = await db
    .selectFrom('activities')
    .selectAll()
    .where('startAt', '>', now)
    .where('id', '<>', id)
    .where('cancelled', '=', 0)
    .where((eb) => eb('title', '=', title).or('seriesId', '=', seriesId ?? ''))
    .orderBy('startAt')
    .orderBy('id')
    .limit(OTHER_DATES_LISTED)
    .execute();
  return rows.map(toActivity);
}

// Both engines change the case of ASCII letters alone.
const SEARCHED = sql`lower("title" || ' ' || "venue" || ' ' || "category")`;

/** Those not yet over soonest first, or finished ones latest first, that have every word of `search`. */
export async function activitiesForStaff(
  ctx: Context,
  { past, search }: { past: boolean; search: string },
  { limit, offset }: Slice,
): Promise<Activity[]> {
  const now = ctx.now();
  const direction = past ? 'desc' : 'asc';
  const words = search.replace(/[A-Z]/g, (letter) => letter.toLowerCase()).match(/\S+/g) ?? [];
  const rows = await ctx.db.read
    .selectFrom('activities')
    .selectAll()
    .where('startAt', past ? '<' : '>=', past ? now : await earliestStartUnderWay(ctx.db.read, now))
    .where('endAt', past ? '<=' : '>', now)
    .where((eb) => eb.and(words.map((word) => contains(SEARCHED, word))))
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
