import { type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';

import { plainCharacters, text, withoutPhoneSeparators } from '@contract/fields';
import { LENGTHS } from '@contract/limits';

import type { Reader } from '../../platform/db/database';
import { stretchesOf } from '../../platform/db/in-key-order';
import { contains } from '../../platform/db/lists';
import type { Tables } from '../../platform/db/tables';
import { optional } from '../../platform/optional-field';
import { folded } from '../../platform/folding';
import { wordsOf } from '../accounts/search-name';
import { formatMemberNo, hasNumberIn, spellingsOf } from '../membership/numbers';
import { selectRecords } from './records';

const PEOPLE_PER_STEP = 2000;

export const searchFilter = z.object({ q: optional(text({ min: 0, max: LENGTHS.email.max })) });

function matches(eb: ExpressionBuilder<Tables, 'profiles'>, term: string): Expression<SqlBool> {
  const [ways, words] = [[contains('email', folded(term))], wordsOf(term)];
  if (words.length > 0) ways.push(eb.and(words.map((word) => contains('searchName', word))));
  // People write a local number with a leading 0 that the stored number lacks.
  const digits = /^\+?0*(\d{3,})$/.exec(withoutPhoneSeparators(term))?.[1];
  if (digits) ways.push(contains('phone', digits));
  return eb.or(ways);
}

export async function findByExactMemberNo(db: Reader, term: string): Promise<string[]> {
  const rows = await selectRecords(db)
    .where(hasNumberIn([plainCharacters(term)]))
    .execute();
  return rows.map(({ id }) => id);
}

/** As it is written, or with other leading zeros. Bare digits also find one that starts with M. */
async function findByMemberNo(db: Reader, term: string): Promise<string[]> {
  const exact = await findByExactMemberNo(db, term);
  const [, prefix, digits] = /^(m?)0*(\d+)$/i.exec(withoutPhoneSeparators(term)) ?? [];
  if (exact.length > 0 || !digits) return exact;
  const rows = await selectRecords(db)
    .where(hasNumberIn([formatMemberNo(Number(digits)), ...(prefix ? [] : spellingsOf(digits))]))
    .execute();
  return rows.map(({ id }) => id);
}

async function scan(db: Reader, term: string, wanted: number): Promise<string[]> {
  const ids: string[] = [];
  for await (const stretch of stretchesOf(db, 'profiles', ['searchName', 'id'], PEOPLE_PER_STEP)) {
    const rows = await db
      .selectFrom('profiles')
      .select('id')
      .where(stretch)
      .where((eb) => matches(eb, term))
      .orderBy('searchName')
      .orderBy('id')
      .limit(wanted)
      .execute();
    if (ids.push(...rows.map(({ id }) => id)) >= wanted) break;
  }
  return ids;
}

/** Finds people by any part of their name, email or phone, or by member number. */
export async function findPeople(db: Reader, term: string, wanted: number): Promise<string[]> {
  const ids = [...(await findByMemberNo(db, term)), ...(await scan(db, term, wanted))];
  return [...new Set(ids)].slice(0, wanted);
}

export async function findByPhone(db: Reader, phone: string, wanted: number): Promise<string[]> {
  const rows = await db
    .selectFrom('profiles')
    .select('id')
    .where('phone', '=', phone)
    .orderBy('id')
    .limit(wanted)
    .execute();
  return rows.map(({ id }) => id);
}
