import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import { addDays, type PlainDate } from '@contract/dates';
import { RENEWAL_WINDOW_DAYS } from '@contract/membership';

import type { Reader } from '../../platform/db/database';
import { inKeyOrder } from '../../platform/db/in-key-order';
import type { Tables } from '../../platform/db/tables';
import type { Slice } from '../../platform/paging';
import { IS_LATEST, IS_WAITING } from '../membership/service';
import { type PersonRecord, selectRecords } from './records';

interface View {
  name: string;
  /** The one table that it can be counted in. */
  table: 'profiles' | 'terms' | 'applications';
  holds(today: PlainDate): Expression<SqlBool>;
  /** Left out, by name. */
  order?: 'asc' | 'desc';
}

const EVERY_ROW = (): Expression<SqlBool> => sql`true`;

export const PEOPLE_VIEWS = {
  '': { name: 'Everyone', table: 'profiles', holds: EVERY_ROW },
  members: {
    name: 'Members',
    table: 'terms',
    holds: (today) => sql`${IS_LATEST} and "expiresAt" >= ${today}`,
  },
  ending: {
    name: 'Ending soon',
    table: 'terms',
    holds: (today) =>
      sql`${IS_LATEST} and "expiresAt" between ${today} and ${addDays(today, RENEWAL_WINDOW_DAYS)}`,
    order: 'asc',
  },
  lapsed: {
    name: 'Lapsed',
    table: 'terms',
    holds: (today) => sql`${IS_LATEST} and "expiresAt" < ${today}`,
    order: 'desc',
  },
  applicants: { name: 'Applicants', table: 'applications', holds: () => IS_WAITING },
  noApp: { name: 'No app', table: 'profiles', holds: () => sql`"passwordHash" is null` },
} satisfies Record<string, View>;

export type PeopleView = keyof typeof PEOPLE_VIEWS;

export function viewNamed(name: string): PeopleView {
  return Object.hasOwn(PEOPLE_VIEWS, name) ? (name as PeopleView) : '';
}

export async function countIn(db: Reader, view: PeopleView, today: PlainDate): Promise<number> {
  const { table, holds }: View = PEOPLE_VIEWS[view];
  const rows: SelectQueryBuilder<Tables, never, object> = db.selectFrom(table);
  const { count } = await rows
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .$if(holds !== EVERY_ROW, (query) => query.where(holds(today)))
    .executeTakeFirstOrThrow();
  return count;
}

/** For a query of profiles. It is a subquery, so that the name index can lead and nothing is sorted. */
export function isInView(view: PeopleView, today: PlainDate): Expression<SqlBool> {
  const { table, holds }: View = PEOPLE_VIEWS[view];
  if (table === 'profiles') return holds(today);
  return sql`exists (
    select 1 from ${sql.table(table)} as "hers" where "hers"."profileId" = "profiles"."id" and ${holds(today)} limit 1 offset 0
  )`;
}

export function listIn(
  db: Reader,
  view: PeopleView,
  today: PlainDate,
  { limit, offset }: Slice,
): Promise<PersonRecord[]> {
  const { holds, order }: View = PEOPLE_VIEWS[view];
  const ordered = order
    ? selectRecords(db)
        .where(holds(today))
        .orderBy('expiresAt', order)
        .orderBy('terms.profileId', order)
    : selectRecords(db).where(isInView(view, today)).orderBy('searchName').orderBy('profiles.id');
  return ordered.limit(limit).offset(offset).execute();
}

const EXPORTED_PER_STEP = 500;

/** By name. */
export function everyoneIn(
  db: Reader,
  view: PeopleView,
  today: PlainDate,
): AsyncGenerator<PersonRecord[]> {
  return inKeyOrder(
    selectRecords(db).where(isInView(view, today)),
    { searchName: '', 'profiles.id': '' },
    EXPORTED_PER_STEP,
  );
}
