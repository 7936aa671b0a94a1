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

/** A payment counts when it is taken, and against that when it is given back. */
const SIDES = [
  { at: 'takenAt', by: 'takenBy', isUndo: 0 },
  { at: 'returnedAt', by: 'returnedBy', isUndo: 1 },
] as const;

/** The one definition of what a span of time took in, a side at a time. */
function selectSide(
  db: Reader,
  { startAt, endAt }: TimeSpan,
  { at, by, isUndo }: (typeof SIDES)[number],
): SelectQueryBuilder<
  Tables,
  'payments',
  Pick<Entry, 'kind' | 'waived' | 'cents' | 'isUndo' | 'staffId'>
> {
  return db
    .selectFrom('payments')
    .select([
      'kind',
      'waived',
      sql<number>`"cents" * ${sql.lit(isUndo ? -1 : 1)}`.as('cents'),
      sql.lit<number>(isUndo).as('isUndo'),
      sql.ref<string | null>(by).as('staffId'),
    ])
    .where(at, '>=', startAt)
    .where(at, '<', endAt);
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
  const entriesOf = (side: (typeof SIDES)[number]): SelectQueryBuilder<Tables, 'payments', Entry> =>
    selectSide(db, span, side).select([
      ...(['id', 'forId', 'title', 'profileId', 'returnedAt'] as const),
      sql.ref<Instant>(side.at).as('at'),
    ]);
  return db
    .selectFrom(entriesOf(SIDES[0]).unionAll(entriesOf(SIDES[1])).as('entry'))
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
    for (const side of SIDES) {
      const groups = await selectSide(
        db,
        { startAt: from, endAt: next < endAt ? next : endAt },
        side,
      )
        .select(sql<number>`count(*)`.as('count'))
        .groupBy(['kind', side.by, 'waived', 'payments.cents'])
        .execute();
      for (const { kind, staffId, count, ...entry } of groups) {
        const collector = staff.find(({ id }) => id === staffId)?.collector ?? NOBODY;
        subtotals.push({ kind, staffId, collector, ...takingsOf(entry, count) });
      }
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
