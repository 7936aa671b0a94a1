import { setImmediate } from 'node:timers/promises';

import { type Expression, type ExpressionBuilder, sql, type SqlBool } from 'kysely';

import { withoutPhoneSeparators } from '@contract/fields';

import type { Reader } from '../../platform/db/database';
import type { MembershipRow, Tables } from '../../platform/db/tables';
import type { Slice } from '../../platform/paging';
import { type Contact, CONTACT_COLUMNS } from '../accounts/contact';
import { searchable } from '../accounts/search-name';
import { formatMemberNo } from '../membership/service';

const PEOPLE_PER_STEP = 5000;
const MAX_WORDS = 8;

export interface Person extends Contact {
  email: string;
  memberNo: MembershipRow['memberNo'];
}

function contains(column: 'searchName' | 'email' | 'phone', part: string): Expression<SqlBool> {
  return sql`${sql.ref(column)} like ${`%${part.replace(/[\\%_]/g, '\\$&')}%`} escape '\\'`;
}

function matches(eb: ExpressionBuilder<Tables, 'profiles'>, term: string): Expression<SqlBool> {
  const words = searchable(term).split(/[\s,]+/, MAX_WORDS);
  const ways = [
    eb.and(words.map((word) => contains('searchName', word))),
    contains('email', searchable(term)),
  ];
  // People write a local number with a leading 0 that the stored number lacks.
  const digits = /^\+?0*(\d{3,})$/.exec(withoutPhoneSeparators(term))?.[1];
  if (digits) ways.push(contains('phone', digits));
  return eb.or(ways);
}

async function findByMemberNo(db: Reader, term: string): Promise<string[]> {
  const serial = /^m?(\d+)$/i.exec(withoutPhoneSeparators(term))?.[1];
  if (!serial) return [];
  const rows = await db
    .selectFrom('memberships')
    .select('profileId')
    .where('memberNo', '=', formatMemberNo(Number(serial)))
    .execute();
  return rows.map(({ profileId }) => profileId);
}

/** Reads the name index in steps, and lets other requests in between them. */
async function findIds(db: Reader, term: string, wanted: number): Promise<string[]> {
  const ids = new Set(await findByMemberNo(db, term));
  const inOrder = db
    .selectFrom('profiles')
    .select(['searchName', 'id'])
    .orderBy('searchName')
    .orderBy('id');
  const place = sql`("searchName", "id")`;
  let from = { searchName: '', id: '' };
  for (;;) {
    const rest = inOrder.where(place, '>=', sql`(${from.searchName}, ${from.id})`);
    const next = await rest.limit(1).offset(PEOPLE_PER_STEP).executeTakeFirst();
    const step = next ? rest.where(place, '<', sql`(${next.searchName}, ${next.id})`) : rest;
    const rows = await step
      .where((eb) => matches(eb, term))
      .limit(wanted)
      .execute();
    for (const { id } of rows) ids.add(id);
    if (!next || ids.size >= wanted) return [...ids].slice(0, wanted);
    from = next;
    await setImmediate();
  }
}

/** Finds people by any part of their name, email or phone, or by member number. */
export async function searchPeople(
  db: Reader,
  term: string,
  { limit, offset }: Slice,
): Promise<Person[]> {
  const ids = (await findIds(db, term, offset + limit)).slice(offset);
  const people = await db
    .selectFrom('profiles')
    .leftJoin('memberships', 'memberships.profileId', 'profiles.id')
    .select([...CONTACT_COLUMNS, 'email', 'memberNo'])
    .where('profiles.id', 'in', ids)
    .execute();
  return people.sort((a, b) => ids.indexOf(a.profileId) - ids.indexOf(b.profileId));
}
