// Which records have outlived the time for which an admin keeps them.

import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import { addYears, type PlainDate } from '@contract/dates';

import { type Hub, today } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import type { Tables } from '../../platform/db/tables';
import { erase, eraseCase } from '../people/erasure';

export interface OldRecord {
  id: string;
  name: string;
  /** A time or a day. */
  since: string;
}

export interface RecordKind {
  title: string;
  table: 'tickets' | 'profiles';
  setting: 'keepCasesYears' | 'keepPeopleYears';
  /** What makes one due, as a sentence. */
  rule(years: string): string;
  select(db: Reader): SelectQueryBuilder<Tables, 'tickets' | 'profiles', OldRecord>;
  isQuietSince(day: PlainDate): Expression<SqlBool>;
  erase(hub: Hub, trx: Trx, id: string): Promise<void>;
  pageOf(id: string): string;
  /** What `since` is. */
  sinceLabel: string;
}

const hers = (table: string, condition: Expression<SqlBool> = sql`true`): Expression<SqlBool> =>
  sql`exists (select 1 from ${sql.table(table)} where ${sql.ref(`${table}.profileId`)} = "profiles"."id" and ${condition})`;

function contactsSince(day: PlainDate): Expression<SqlBool>[] {
  const endsLater = (table: string, key: string): Expression<SqlBool> =>
    sql`("createdAt" >= ${day} or exists (select 1 from ${sql.table(table)} as "listing" where "listing"."id" = ${sql.ref(key)} and "endAt" >= ${day}))`;
  return [
    sql`"profiles"."createdAt" >= ${day}`,
    sql`coalesce("lastSeenOn", '') >= ${day}`,
    hers('terms', sql`"expiresAt" >= ${day}`),
    hers('applications', sql`("appliedAt" >= ${day} or "rejectReason" is null)`),
    hers('bookings', endsLater('activities', 'activityId')),
    hers('waitlist', endsLater('activities', 'activityId')),
    hers('enrollments', endsLater('courses', 'courseId')),
    ...['refreshTokens', 'claimCodes'].map((table) => hers(table)),
    // Erasing her would take it along, before its own time or in spite of a hold.
    hers('tickets'),
  ];
}

export const RECORD_KINDS = {
  cases: {
    title: 'Closed cases',
    table: 'tickets',
    setting: 'keepCasesYears',
    rule: (years) =>
      `A case is due once it is resolved, and has had no message or note for ${years}.`,
    select: (db) =>
      db
        .selectFrom('tickets')
        .select([
          'id',
          'updatedAt as since',
          sql<string>`'Case ' || "number" || ': ' || coalesce("title", "subject")`.as('name'),
        ]),
    isQuietSince: (day) => sql`"status" = 'Resolved' and "dueAt" is null and "updatedAt" < ${day}
      and not exists (select 1 from "ticketNotes" where "ticketId" = "tickets"."id" and "writtenAt" >= ${day})`,
    erase: eraseCase,
    pageOf: (id) => `/staff/tickets/${id}`,
    sinceLabel: 'Last changed',
  },
  people: {
    title: 'People',
    table: 'profiles',
    setting: 'keepPeopleYears',
    rule: (years) =>
      `Someone is due after ${years} with no membership, booking, course or use of the app. She is not while she has a case, so erase old cases first.`,
    select: (db) =>
      db.selectFrom('profiles').select(['id', 'fullName as name', 'createdAt as since']),
    isQuietSince: (day) => sql`not (${sql.join(contactsSince(day), sql` or `)})`,
    erase,
    pageOf: (id) => `/staff/people/${id}`,
    sinceLabel: 'On record since',
  },
} as Record<'cases' | 'people', RecordKind>;

/** None, while its time is not set. */
export function selectDue(
  hub: Hub,
  db: Reader,
  kind: RecordKind,
): ReturnType<RecordKind['select']> {
  const years = hub.charity[kind.setting];
  return kind
    .select(db)
    .where('isHeld', '=', 0)
    .where(years ? kind.isQuietSince(addYears(today(hub), -years)) : sql.lit(false));
}
