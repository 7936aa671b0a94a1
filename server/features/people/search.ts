import { setImmediate } from 'node:timers/promises';

import { type Expression, type ExpressionBuilder, sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import { plainCharacters, text, withoutPhoneSeparators } from '@contract/fields';
import { LENGTHS } from '@contract/limits';

import type { Reader } from '../../platform/db/database';
import type { Tables } from '../../platform/db/tables';
import { optional } from '../../platform/optional-field';
import { searchable } from '../accounts/search-name';
import { formatMemberNo, hasNumberIn } from '../membership/numbers';
import type { PersonFields } from './fields';
import { listRecords, type PersonRecord, selectRecords } from './records';

const PEOPLE_PER_STEP = 2000;
const MAX_WORDS = 8;
const LONGEST_NUMBER = 10;
const MATCHES_WEIGHED = 100;
const MATCHES_SHOWN = 5;

export const searchFilter = z.object({ q: optional(text({ min: 0, max: LENGTHS.email.max })) });

type Condition = (eb: ExpressionBuilder<Tables, 'profiles'>) => Expression<SqlBool>;

function wordsOf(name: string): string[] {
  return searchable(name).split(/[\s,]+/, MAX_WORDS);
}

function contains(column: 'searchName' | 'email' | 'phone', part: string): Expression<SqlBool> {
  return sql`${sql.ref(column)} like ${`%${part.replace(/[\\%_]/g, '\\$&')}%`} escape '\\'`;
}

function matches(eb: ExpressionBuilder<Tables, 'profiles'>, term: string): Expression<SqlBool> {
  const ways = [
    eb.and(wordsOf(term).map((word) => contains('searchName', word))),
    contains('email', searchable(term)),
  ];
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

/** As it is written, or with other leading zeros. `orOurs` lets bare digits find one that starts with M. */
export async function findByMemberNo(
  db: Reader,
  term: string,
  { orOurs = true } = {},
): Promise<string[]> {
  const exact = await findByExactMemberNo(db, term);
  const [, prefix, digits] = /^(m?)0*(\d+)$/i.exec(withoutPhoneSeparators(term)) ?? [];
  if (exact.length > 0 || !digits) return exact;
  const padded = Array.from({ length: LONGEST_NUMBER }, (_, length) =>
    digits.padStart(length + 1, '0'),
  );
  const rows = await selectRecords(db)
    .where(
      hasNumberIn([
        ...(orOurs || prefix ? [formatMemberNo(Number(digits))] : []),
        ...(prefix ? [] : padded),
      ]),
    )
    .execute();
  return rows.map(({ id }) => id);
}

/** Reads the name index in steps, and lets other requests in between them. */
async function scan(db: Reader, isWanted: Condition, wanted: number): Promise<string[]> {
  const ids: string[] = [];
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
    const rows = await step.where(isWanted).limit(wanted).execute();
    ids.push(...rows.map(({ id }) => id));
    if (!next || ids.length >= wanted) return ids.slice(0, wanted);
    from = next;
    await setImmediate();
  }
}

/** Finds people by any part of their name, email or phone, or by member number. */
export async function findPeople(db: Reader, term: string, wanted: number): Promise<string[]> {
  const ids = [
    ...(await findByMemberNo(db, term)),
    ...(await scan(db, (eb) => matches(eb, term), wanted)),
  ];
  return [...new Set(ids)].slice(0, wanted);
}

export function findByPhone(db: Reader, phone: string, wanted: number): Promise<string[]> {
  return scan(db, (eb) => eb('phone', '=', phone), wanted);
}

export interface LikelyMatch extends PersonRecord {
  /** What the two have in common, in words. */
  alike: string[];
}

/** Those with her phone, her email, the first and last word of her name, or her birthday and something more. The likeliest first. */
export async function findLikelyMatches(
  db: Reader,
  her: Partial<PersonFields>,
  { withoutApp = false } = {},
): Promise<LikelyMatch[]> {
  const words = wordsOf(her.fullName ?? '');
  const ends = [words[0] ?? '', words.at(-1) ?? ''];
  const ids = await scan(
    db,
    (eb) =>
      eb
        .or([
          words.length > 1
            ? eb.and(ends.map((word) => contains('searchName', word)))
            : eb('searchName', '=', words.join()),
          eb('phone', '=', her.phone ?? ''),
          eb('email', '=', her.email ?? ''),
        ])
        .and(withoutApp ? eb('passwordHash', 'is', null) : eb.lit(true)),
    MATCHES_WEIGHED,
  );
  const sameAge = await selectRecords(db)
    .where(
      'profiles.id',
      'in',
      db
        .selectFrom('memberships')
        .select('profileId')
        .where('dateOfBirth', '=', her.dateOfBirth ?? ''),
    )
    .limit(MATCHES_WEIGHED)
    .execute();
  const related = sameAge.filter(
    (other) =>
      !ids.includes(other.id) &&
      !(withoutApp && other.usesApp) &&
      ((her.permitLast4 && her.permitLast4 === other.permitLast4) ||
        wordsOf(other.fullName).some((word) => words.includes(word))),
  );
  const weighed = [...(await listRecords(db, ids)), ...related].map((other) => {
    const isSame = (field: 'phone' | 'email' | 'dateOfBirth'): boolean =>
      Boolean(her[field]) && her[field] === other[field];
    const common = {
      'similar name': ends.every((word) => wordsOf(other.fullName).includes(word)),
      'same phone': isSame('phone'),
      'same email': isSame('email'),
      'same date of birth': isSame('dateOfBirth'),
    };
    return {
      ...other,
      alike: Object.entries(common).flatMap(([what, holds]) => (holds ? what : [])),
    };
  });
  return weighed
    .filter(({ alike }) => alike.length > 0)
    .sort((a, b) => b.alike.length - a.alike.length)
    .slice(0, MATCHES_SHOWN);
}
