import { type Expression, sql, type SqlBool } from 'kysely';

import { increment } from '../../platform/db/counters';
import type { Trx } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';

export function formatMemberNo(serial: number): string {
  return `M${String(serial).padStart(5, '0')}`;
}

/** Letter case makes no other number. Only a-z, which is all that SQLite's `upper` knows. */
export function numberKey(memberNo: string): string {
  return memberNo.replace(/[a-z]+/g, (letters) => letters.toUpperCase());
}

/** For a query of profiles. A subquery, since the index is not used through a left join. */
export function hasNumberIn(memberNos: string[]): Expression<SqlBool> {
  const isListed = isIn(sql`upper("memberNo")`, memberNos.map(numberKey));
  return sql`"profiles"."id" in (select "profileId" from "memberships" where ${isListed})`;
}

/** From a counter, so that an erased member's number is never given out again. */
export async function takeMemberNos(trx: Trx, count: number): Promise<string[]> {
  const last = await increment(trx, 'memberNo', count);
  return Array.from({ length: count }, (_, index) => formatMemberNo(last - count + index + 1));
}

/** Moves the counter past those of a charity's own numbers that look like ours. */
export async function reserveMemberNos(trx: Trx, memberNos: string[]): Promise<void> {
  const highest = memberNos.reduce(
    (most, memberNo) => Math.max(most, Number(/^M(\d{1,12})$/i.exec(memberNo)?.[1] ?? 0)),
    0,
  );
  await increment(trx, 'memberNo', Math.max(highest - (await increment(trx, 'memberNo', 0)), 0));
}
