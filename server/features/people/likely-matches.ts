import { type Expression, sql, type SqlBool } from 'kysely';

import type { Reader } from '../../platform/db/database';
import { contains } from '../../platform/db/lists';
import { searchable, wordsOf } from '../accounts/search-name';
import type { PersonFields } from './fields';
import { listRecords, type PersonRecord } from './records';

const MATCHES_WEIGHED = 100;
const MATCHES_SHOWN = 5;
/** Sorts after every character of a name. */
const LAST_CHARACTER = '\u{10ffff}';

export interface LikelyMatch extends PersonRecord {
  /** What the two have in common, in words. */
  alike: string[];
}

type Her = Partial<PersonFields> & { id?: string };

function endsOf(name: string): [first: string, last: string] {
  const words = wordsOf(name);
  return [words[0] ?? '', words.at(-1) ?? ''];
}

/** The same but for spacing, or one has the first and last word of the other. */
function isSimilar(one: string, other: string): boolean {
  const hasEndsOf = (name: string, whole: string): boolean =>
    wordsOf(name).length > 1 && endsOf(name).every((word) => wordsOf(whole).includes(word));
  return searchable(one) === searchable(other) || hasEndsOf(one, other) || hasEndsOf(other, one);
}

/** What makes it likely that the two are one person. Nothing, if it is not. */
export function whatIsAlike(her: Her, other: Her): string[] {
  const [name, otherName] = [her.fullName ?? '', other.fullName ?? ''];
  const isSame = (field: keyof PersonFields): boolean =>
    Boolean(her[field]) && her[field] === other[field];
  const isOtherAge = Boolean(her.dateOfBirth && other.dateOfBirth) && !isSame('dateOfBirth');
  const common = {
    'similar name': !isOtherAge && isSimilar(name, otherName),
    'same phone': isSame('phone'),
    'same email': isSame('email'),
    // Many share a birthday, so it takes something more.
    'same date of birth':
      isSame('dateOfBirth') &&
      (isSame('permitLast4') ||
        isSame('phone') ||
        isSimilar(name, otherName) ||
        wordsOf(name).some((word) => wordsOf(otherName).includes(word))),
  };
  return Object.entries(common).flatMap(([what, holds]) => (holds ? what : []));
}

/** Each of these can use an index, since every person's page asks. */
function waysToFind({ fullName = '', phone, email, dateOfBirth }: Her): Expression<SqlBool>[] {
  const startingWith = (start: string, rest: string): Expression<SqlBool> =>
    sql`"searchName" >= ${start} and "searchName" < ${start + LAST_CHARACTER} and ${contains('searchName', rest)}`;
  const [first, last] = endsOf(fullName);
  const second = wordsOf(fullName)[1] ?? last;
  return [
    sql`"phone" = ${phone ?? ''}`,
    sql`"email" = ${email ?? ''}`,
    sql`"searchName" in (${searchable(fullName)}, ${first + second})`,
    ...(wordsOf(fullName).length > 1 ? [startingWith(first, last), startingWith(last, first)] : []),
    sql`"id" in (select "profileId" from "memberships" where "dateOfBirth" = ${dateOfBirth ?? ''})`,
  ];
}

/** Other records that may be hers, the likeliest first. */
export async function findLikelyMatches(db: Reader, her: Her): Promise<LikelyMatch[]> {
  const ids = new Set<string>();
  for (const way of waysToFind(her)) {
    const rows = await db
      .selectFrom('profiles')
      .select('id')
      .where(way)
      .limit(MATCHES_WEIGHED)
      .execute();
    for (const { id } of rows) if (id !== her.id) ids.add(id);
  }
  return (await listRecords(db, [...ids]))
    .map((other) => ({ ...other, alike: whatIsAlike(her, other) }))
    .filter(({ alike }) => alike.length > 0)
    .sort((a, b) => b.alike.length - a.alike.length)
    .slice(0, MATCHES_SHOWN);
}
