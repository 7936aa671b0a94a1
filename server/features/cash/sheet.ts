import { setImmediate } from 'node:timers/promises';

import { type SelectQueryBuilder, sql } from 'kysely';

import { addMs, DAY_MS, type Instant, type PlainDate } from '@contract/dates';
import type { TimeSpan } from '@contract/schedule';

import { spanOfDays } from '../../backoffice/times';
import type { Hub } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import type { PaymentRow, Tables } from '../../platform/db/tables';

/** A payment or a waiver, or the undoing of one on a later day, whose `cents` are negative. */
export interface Entry extends Pick<
  PaymentRow,
  'id' | 'kind' | 'forId' | 'title' | 'cents' | 'waived' | 'profileId' | 'returnedAt'
> {
  at: Instant;
  isUndo: number;
  staffId: string | null;
}

const OF_PAYMENT = ['id', 'kind', 'forId', 'title', 'waived', 'profileId', 'returnedAt'] as const;

/** The one definition of what a span of time took in. */
function selectEntries(
  db: Reader,
  { startAt, endAt }: TimeSpan,
): SelectQueryBuilder<Tables & { entry: Entry }, 'entry', object> {
  const side = (
    verb: 'taken' | 'returned',
    sign: 1 | -1,
  ): SelectQueryBuilder<Tables, 'payments', Entry> =>
    db
      .selectFrom('payments')
      .select([
        ...OF_PAYMENT,
        sql<number>`"cents" * ${sql.lit(sign)}`.as('cents'),
        sql.lit(Number(sign < 0)).as('isUndo'),
        sql.ref<Instant>(`${verb}At`).as('at'),
        sql.ref<string | null>(`${verb}By`).as('staffId'),
      ])
      .where(`${verb}At`, '>=', startAt)
      .where(`${verb}At`, '<', endAt);
  return db.selectFrom(side('taken', 1).unionAll(side('returned', -1)).as('entry'));
}

const DAYS_PER_STEP = 14;

/** For a payment from before collectors were recorded. */
const NOBODY = 'Not recorded';
const COLLECTOR = sql<string>`coalesce("staff"."name", "staff"."email", ${sql.lit(NOBODY)})`.as(
  'collector',
);

export type NamedEntry = Entry & {
  collector: string;
  fullName: string | null;
  memberNo: string | null;
};

/** In order. Someone who was erased has no name. */
export function listEntries(db: Reader, span: TimeSpan): Promise<NamedEntry[]> {
  return selectEntries(db, span)
    .leftJoin('staff', 'staff.id', 'entry.staffId')
    .leftJoin('profiles', 'profiles.id', 'entry.profileId')
    .leftJoin('memberships', 'memberships.profileId', 'entry.profileId')
    .selectAll('entry')
    .select([COLLECTOR, 'fullName', 'memberNo'])
    .orderBy('at')
    .orderBy('entry.id')
    .execute();
}

export interface Takings {
  cents: number;
  /** How many paid, and how many fees were waived, less those undone. */
  paid: number;
  waived: number;
}

export type Subtotal = Takings & Pick<NamedEntry, 'kind' | 'staffId' | 'collector'>;

export function sumOf(parts: Takings[]): Takings {
  const sum = (name: keyof Takings): number => parts.reduce((all, part) => all + part[name], 0);
  return { cents: sum('cents'), paid: sum('paid'), waived: sum('waived') };
}

export function takingsOf(
  { cents, waived, isUndo }: Pick<Entry, 'cents' | 'waived' | 'isUndo'>,
  count = 1,
): Takings {
  const net = isUndo ? -count : count;
  return { cents: cents * count, paid: waived ? 0 : net, waived: waived ? net : 0 };
}

/** For each kind of fee and each collector, in steps, so that other requests get in between. */
export async function listSubtotals(db: Reader, { startAt, endAt }: TimeSpan): Promise<Subtotal[]> {
  const staff = await db.selectFrom('staff').select(['id', COLLECTOR]).execute();
  const subtotals: Subtotal[] = [];
  for (let from = startAt; from < endAt; await setImmediate()) {
    const next = addMs(from, DAYS_PER_STEP * DAY_MS);
    const groups = await selectEntries(db, { startAt: from, endAt: next < endAt ? next : endAt })
      .select(['kind', 'staffId', 'waived', 'isUndo', 'cents', sql<number>`count(*)`.as('count')])
      .groupBy(['kind', 'staffId', 'waived', 'isUndo', 'cents'])
      .execute();
    for (const { kind, staffId, count, ...entry } of groups) {
      const collector = staff.find(({ id }) => id === staffId)?.collector ?? NOBODY;
      subtotals.push({ kind, staffId, collector, ...takingsOf(entry, count) });
    }
    from = next;
  }
  return subtotals;
}

/** What one collector should have in hand, in cents. */
export async function takenOn(
  { db, charity }: Hub,
  day: PlainDate,
  staffId: string,
): Promise<number> {
  const subtotals = await listSubtotals(db.read, spanOfDays(day, day, charity.timeZone));
  return sumOf(subtotals.filter((each) => each.staffId === staffId)).cents;
}
