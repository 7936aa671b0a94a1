import { type Expression, sql, type SqlBool } from 'kysely';

import type { Reader } from '../../platform/db/database';
import { stretchesOf } from '../../platform/db/in-key-order';
import { isIn } from '../../platform/db/lists';
import { folded } from '../../platform/folding';
import { groupBy } from '../../platform/group-by';
import type { Period } from './period';

const PEOPLE_PER_STEP = 2000;

function heldIn({ startAt, endAt }: Period): Expression<SqlBool> {
  return sql`("startAt" >= ${startAt} and "startAt" < ${endAt} and "cancelled" = 0)`;
}

/**
 * Whether a booking is for an activity of the period, told from its index alone. That has its end,
 * so the few other activities that end among these are left out by name.
 */
async function isBookedIn(db: Reader, period: Period): Promise<Expression<SqlBool>> {
  const marked = db.selectFrom('activities').where('hereCount', '>', 0);
  const { lastEnd } = await marked
    .select(sql<string>`coalesce(max("endAt"), '')`.as('lastEnd'))
    .where(heldIn(period))
    .executeTakeFirstOrThrow();
  const endsAmong = (end: string): Expression<SqlBool> =>
    sql`${sql.ref(end)} > ${period.startAt} and ${sql.ref(end)} <= ${lastEnd}`;
  const others = await marked
    .select('id')
    .where(endsAmong('endAt'))
    .where((eb) => eb.not(heldIn(period)))
    .execute();
  const isOther = isIn(
    'activityId',
    others.map(({ id }) => id),
  );
  return sql`${endsAmong('endsAt')} and not ${isOther}`;
}

async function countBySpelling(db: Reader, period: Period): Promise<Map<string, number>> {
  // It stops at her first mark, so a long range costs no more than a short one.
  const came = sql<SqlBool>`(exists (
    select 1 from "bookings"
    where "profileId" = "profiles"."id" and "attendance" = 'Attended' and ${await isBookedIn(db, period)}
  ) or exists (
    select 1 from "enrollments" join "sessionMarks" on "enrollmentId" = "enrollments"."id"
    where "profileId" = "profiles"."id" and "attendance" = 'Attended'
      and exists (select 1 from "courseSessions" where "id" = "sessionId" and ${heldIn(period)})
  ))`;
  const spellings = new Map<string, number>();
  for await (const stretch of stretchesOf(db, 'profiles', ['id'], PEOPLE_PER_STEP)) {
    const counts = await db
      .selectFrom('profiles')
      .select(['nationality', sql<number>`count(*)`.as('count')])
      .where(stretch)
      .where(came)
      .groupBy('nationality')
      .execute();
    for (const { nationality, count } of counts) {
      const name = nationality ?? 'Not recorded';
      spellings.set(name, (spellings.get(name) ?? 0) + count);
    }
  }
  return spellings;
}

/** Those who came, by nationality, most first. Spellings that differ only in case or accents are one, under the commonest. */
export async function countServed(db: Reader, period: Period): Promise<[string, number][]> {
  const mostFirst = (a: [string, number], b: [string, number]): number =>
    b[1] - a[1] || (a[0] < b[0] ? -1 : 1);
  const spellings = [...(await countBySpelling(db, period))].sort(mostFirst);
  return [...groupBy(spellings, ([name]) => folded(name)).values()]
    .map((alike): [string, number] => [
      alike[0][0],
      alike.reduce((sum, [, count]) => sum + count, 0),
    ])
    .sort(mostFirst);
}
