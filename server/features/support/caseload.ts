// The lists of cases.

import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import type { Instant } from '@contract/dates';
import type { Language } from '@contract/languages';

import type { Hub } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import type { MessageRow, Tables } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import type { Slice } from '../../platform/paging';
import { type FullTicket, toTicket } from './tickets';

export const CASE_VIEWS = {
  '': 'Needs attention',
  mine: 'Mine',
  unassigned: 'Unassigned',
  parked: 'Parked',
  Resolved: 'Resolved',
};
export type CaseView = keyof typeof CASE_VIEWS;

export interface CaseLine extends FullTicket {
  fullName: string | null;
  language: Language | null;
  owner: string | null;
  lastContact: Pick<MessageRow, 'author' | 'sentAt'> | undefined;
  hasReply: boolean;
  /** How many more of hers need attention. */
  others?: number;
}

interface Asking {
  staffId: string;
  now: Instant;
}

function inView(view: CaseView, { staffId, now }: Asking): Expression<SqlBool> {
  const conditions: Record<CaseView, Expression<SqlBool>> = {
    '': sql`"dueAt" <= ${now}`,
    mine: sql`"dueAt" is not null and "ownerId" = ${staffId}`,
    unassigned: sql`"dueAt" is not null and "ownerId" is null`,
    parked: sql`"dueAt" > ${now}`,
    Resolved: sql`"status" = 'Resolved'`,
  };
  return conditions[view];
}

export async function countViews(db: Reader, asking: Asking): Promise<Record<CaseView, number>> {
  const counts = (Object.keys(CASE_VIEWS) as CaseView[]).map(async (view) => {
    const { count } = await db
      .selectFrom('tickets')
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .where(inView(view, asking))
      .executeTakeFirstOrThrow();
    return [view, count];
  });
  return Object.fromEntries(await Promise.all(counts));
}

/** What is urgent and needs attention is first. Then whatever has waited longest, or comes back soonest. */
function inOrder(
  db: Reader,
  view: CaseView,
  asking: Asking,
): SelectQueryBuilder<Tables, 'tickets', { id: string; profileId: string | null }> {
  const cases = db.selectFrom('tickets').select(['id', 'profileId']).where(inView(view, asking));
  if (view === 'Resolved') return cases.orderBy('updatedAt', 'desc').orderBy('id', 'desc');
  return cases
    .orderBy(sql`("dueAt" <= ${asking.now} and "urgency" = 'Urgent')`, 'desc')
    .orderBy('dueAt')
    .orderBy('number');
}

/** In the order of `ids`. */
export async function readLines(
  { db: { read: db }, now }: Hub,
  ids: string[],
): Promise<CaseLine[]> {
  const rows = await db
    .selectFrom('tickets')
    .leftJoin('profiles', 'profiles.id', 'tickets.profileId')
    .leftJoin('staff', 'staff.id', 'ownerId')
    .selectAll('tickets')
    .select([
      'fullName',
      'language',
      sql<string | null>`coalesce("name", "staff"."email")`.as('owner'),
    ])
    .where(isIn('tickets.id', ids))
    .execute();
  const lastOfEach = await db
    .selectFrom('ticketMessages')
    .select((eb) => ['ticketId', 'author', eb.fn.max('sentAt').as('sentAt')])
    .where(isIn('ticketId', ids))
    .groupBy(['ticketId', 'author'])
    .orderBy((eb) => eb.fn.max('sequence'))
    .execute();
  return rows
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map(({ fullName, language, owner, ...row }) => {
      const last = lastOfEach.filter(({ ticketId }) => ticketId === row.id);
      const opening = row.openedBy ? undefined : { author: 'User' as const, sentAt: row.createdAt };
      return {
        ...toTicket(row, now()),
        ...{ fullName, language, owner },
        lastContact: last.at(-1) ?? opening,
        hasReply: last.some(({ author }) => author === 'Staff'),
      };
    });
}

export async function listCases(
  hub: Hub,
  view: CaseView,
  staffId: string,
  { limit, offset }: Slice,
): Promise<CaseLine[]> {
  const cases = await inOrder(hub.db.read, view, { staffId, now: hub.now() })
    .limit(limit)
    .offset(offset)
    .execute();
  return readLines(
    hub,
    cases.map(({ id }) => id),
  );
}

/** Each person's most pressing, so that one person's many push nobody else off the page. */
export async function listOneEach(hub: Hub, limit: number): Promise<CaseLine[]> {
  const [db, asking] = [hub.db.read, { staffId: '', now: hub.now() }];
  let firsts: string[] = [];
  // Reads further only if a few people have all of the first cases.
  for (let depth = limit * 4; firsts.length < limit; depth *= 8) {
    const front = await inOrder(db, '', asking).limit(depth).execute();
    const people = groupBy(front, ({ id, profileId }) => profileId ?? id).values();
    firsts = [...people].slice(0, limit).map(([{ id }]) => id);
    if (front.length < depth) break;
  }
  const lines = await readLines(hub, firsts);
  const theirs = await db
    .selectFrom('tickets')
    .select(['id', 'profileId'])
    .where(
      isIn(
        'profileId',
        lines.flatMap(({ profileId }) => profileId ?? []),
      ),
    )
    .where(inView('', asking))
    .execute();
  return lines.map((line) => ({
    ...line,
    others: theirs.filter(({ id, profileId }) => profileId === line.profileId && id !== line.id)
      .length,
  }));
}
