import { setImmediate } from 'node:timers/promises';

import { type Expression, sql, type SqlBool } from 'kysely';

import type { Reader } from '../../platform/db/database';
import { folded } from '../../platform/folding';
import { groupBy } from '../../platform/group-by';
import type { Period } from './period';

const PEOPLE_PER_STEP = 1000;

/** It stops at her first mark, so a long range costs no more than a short one. */
function cameIn({ startAt, endAt }: Period): Expression<SqlBool> {
  const isInPeriod = sql`"startAt" >= ${startAt} and "startAt" < ${endAt} and "cancelled" = 0`;
  return sql`(exists (
    select 1 from "bookings"
    where "profileId" = "profiles"."id" and "endsAt" > ${startAt} and "attendance" = 'Attended'
      and exists (select 1 from "activities" where "id" = "activityId" and ${isInPeriod})
  ) or exists (
    select 1 from "enrollments" join "sessionMarks" on "enrollmentId" = "enrollments"."id"
    where "profileId" = "profiles"."id" and "attendance" = 'Attended'
      and exists (select 1 from "courseSessions" where "id" = "sessionId" and ${isInPeriod})
  ))`;
}

async function countBySpelling(db: Reader, period: Period): Promise<Map<string, number>> {
  const spellings = new Map<string, number>();
  for (let from = ''; ; await setImmediate()) {
    const rest = db.selectFrom('profiles').where('id', '>=', from);
    const next = await rest
      .select('id')
      .orderBy('id')
      .limit(1)
      .offset(PEOPLE_PER_STEP)
      .executeTakeFirst();
    const counts = await (next ? rest.where('id', '<', next.id) : rest)
      .select(['nationality', sql<number>`count(*)`.as('count')])
      .where(cameIn(period))
      .groupBy('nationality')
      .execute();
    for (const { nationality, count } of counts) {
      const name = nationality ?? 'Not recorded';
      spellings.set(name, (spellings.get(name) ?? 0) + count);
    }
    if (!next) return spellings;
    from = next.id;
  }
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
