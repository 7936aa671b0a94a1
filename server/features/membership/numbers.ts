import { type Expression, sql, type SqlBool } from 'kysely';

import { increment } from '../../platform/db/counters';
import type { Reader, Trx } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import { invalid } from '../../platform/errors';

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

/** Moves the counter past those of a charity's own numbers that look like ours. A longer one, such as a phone typed by mistake, is never reached. */
export async function reserveMemberNos(trx: Trx, memberNos: string[]): Promise<void> {
  const highest = memberNos.reduce(
    (most, memberNo) => Math.max(most, Number(/^M0*(\d{1,6})$/i.exec(memberNo)?.[1] ?? 0)),
    0,
  );
  await increment(trx, 'memberNo', Math.max(highest - (await increment(trx, 'memberNo', 0)), 0));
}

/** Excel drops leading zeros, so 417 is the same as 00417. */
export function withoutZeros(memberNo: string): string {
  return numberKey(memberNo).replace(/^0+/, '');
}

const LONGEST_NUMBER = 10;

/** As it is written and, if it is all digits, with any other count of leading zeros. */
export function spellingsOf(memberNo: string): string[] {
  const digits = /^0*(\d+)$/.exec(memberNo)?.[1];
  if (!digits) return [memberNo];
  const lengths = Array.from({ length: LONGEST_NUMBER }, (_, index) => index + 1);
  return [memberNo, ...lengths.map((length) => digits.padStart(length, '0'))];
}

/** Anyone but `profileId` who has this number. */
export function findHolder(
  db: Reader,
  memberNo: string,
  profileId = '',
): Promise<{ fullName: string; memberNo: string | null } | undefined> {
  return db
    .selectFrom('profiles')
    .innerJoin('memberships', 'memberships.profileId', 'profiles.id')
    .select(['fullName', 'memberNo'])
    .where(hasNumberIn(spellingsOf(memberNo)))
    .where('profiles.id', '<>', profileId)
    .executeTakeFirst();
}

/** For a number that staff typed. Refuses one that is taken. */
export async function claimMemberNo(trx: Trx, memberNo: string, profileId?: string): Promise<void> {
  const holder = await findHolder(trx, memberNo, profileId);
  if (holder) throw invalid({ memberNo: `${holder.fullName} has the number ${holder.memberNo}.` });
  await reserveMemberNos(trx, [memberNo]);
}
