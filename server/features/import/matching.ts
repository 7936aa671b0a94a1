import { isIn } from '../../platform/db/lists';
import { groupBy } from '../../platform/group-by';
import { sha256 } from '../../platform/secrets';
import { searchable } from '../accounts/search-name';
import { hasNumberIn, numberKey } from '../membership/numbers';
import { PERSON_FIELDS, type PersonFields, tidy } from '../people/fields';
import type { PersonRecord } from '../people/records';
import type { Finder } from './finder';
import type { Row } from './rows';

// Works out whom each row is about: by member number, then email, then name with phone.

export interface Match {
  row: Row;
  /** Left out, she is new. */
  before?: PersonRecord;
  /** It says only what an earlier row says. */
  isRepeat?: boolean;
  refusal?: string;
}

/** Bounds the work for a file in which thousands share one name and phone. */
const RIVALS_KEPT = 20;
/** 96 bits. A longer key would make a large import slower. */
const KEY_LENGTH = 16;

type Fields = Partial<PersonFields>;

const numberOf = ({ memberNo }: Fields): string | undefined =>
  memberNo ? numberKey(memberNo) : undefined;
const emailOf = ({ email }: Fields): string | null | undefined => email;
const nameOf = ({ fullName = '' }: Fields): string => searchable(fullName);

/** Excel drops leading zeros, so 417 does not contradict 00417. */
const withoutZeros = (fields: Fields): string | undefined => numberOf(fields)?.replace(/^0+/, '');

function hasOtherNumber(one: Fields, other: Fields): boolean {
  return Boolean(one.memberNo && other.memberNo) && withoutZeros(one) !== withoutZeros(other);
}

function isExportOf(record: PersonRecord, fields: Fields): boolean {
  return PERSON_FIELDS.every((field) => tidy(record[field] ?? '') === (fields[field] ?? ''));
}

function areToldApart(one: Fields, other: Fields): boolean {
  return [numberOf, emailOf].some(
    (keyOf) => keyOf(one) && keyOf(other) && keyOf(one) !== keyOf(other),
  );
}

/** Who the row says that she is. It finds her again after any of that has been corrected here. */
export function importKeyOf({ fullName, phone, email }: Fields): string | undefined {
  return phone || email ? sha256(`${fullName} ${phone} ${email}`).slice(0, KEY_LENGTH) : undefined;
}

function isRepeatOf(row: Row, earlier: Row): boolean {
  return JSON.stringify(row.fields) === JSON.stringify(earlier.fields);
}

/** Of rows that share a number or an email and differ, nothing tells which is right. */
function refuseTwins(groups: Map<string, Match[]>, what: string): void {
  for (const [first, ...others] of groups.values()) {
    const rival = first && others.find(({ row }) => !isRepeatOf(row, first.row));
    if (first && rival) first.refusal ??= `Row ${rival.row.number} has the same ${what}.`;
    for (const other of others) {
      if (rival) other.refusal ??= `Row ${first?.row.number} has the same ${what}.`;
      else other.isRepeat = true;
    }
  }
}

const isOpen = ({ before, isRepeat, refusal }: Match): boolean => !before && !isRepeat && !refusal;

function numberClash({ fullName, memberNo }: PersonRecord, by: string): string {
  return `${fullName} has this ${by} and the member number ${memberNo}, which never changes. If this is someone else, leave out the ${by.split(' ').at(-1)}.`;
}

/** The row that each stored person is matched to. */
type Claims = Map<string, Match>;

function claim(claims: Claims, match: Match, record: PersonRecord): void {
  const earlier = claims.get(record.id);
  if (earlier) match.refusal ??= `Row ${earlier.row.number} is about ${record.fullName} too.`;
  else claims.set(record.id, Object.assign(match, { before: record }));
}

async function matchByNumber(finder: Finder, matches: Match[], claims: Claims): Promise<void> {
  const byNumber = groupBy(matches, ({ row }) => numberOf(row.fields));
  refuseTwins(byNumber, 'member number');
  for (const record of await finder.lookUp(byNumber.keys(), hasNumberIn)) {
    const [match] = byNumber.get(numberOf(record) ?? '') ?? [];
    if (match) claim(claims, match, record);
  }
}

async function matchByEmail(finder: Finder, matches: Match[], claims: Claims): Promise<void> {
  const byEmail = groupBy(matches, ({ row }) => emailOf(row.fields));
  refuseTwins(byEmail, 'email');
  const unknown = [...byEmail].flatMap(([email, [match]]) =>
    match?.before?.email === email ? [] : email,
  );
  for (const record of await finder.lookUp(unknown, (step) => isIn('email', step))) {
    const [match] = byEmail.get(record.email ?? '') ?? [];
    if (!match) continue;
    if (match.before)
      match.refusal ??= `Its member number is that of ${match.before.fullName}, but its email is that of ${record.fullName}.`;
    else if (hasOtherNumber(record, match.row.fields))
      match.refusal ??= numberClash(record, 'email');
    else claim(claims, match, record);
  }
}

/** `alike` are those stored with her name and phone, and `rivals` the new rows that have them. */
function chooseAmong(alike: PersonRecord[], rivals: Match[], match: Match, claims: Claims): void {
  const { fields } = match.row;
  const free = alike.filter(({ id }) => !claims.has(id));
  const fitting = free.filter((record) => !hasOtherNumber(record, fields));
  const her =
    fitting.length === 1 ? fitting[0] : fitting.find((record) => isExportOf(record, fields));
  const twin = [...rivals, ...alike.flatMap(({ id }) => claims.get(id) ?? [])].find(
    ({ row }) => !areToldApart(row.fields, fields),
  );
  if (her) claim(claims, match, her);
  else if (fitting.length > 1)
    match.refusal = 'Several people here have this name and phone. Add her member number or email.';
  else if (free[0]) match.refusal = numberClash(free[0], 'name and phone');
  else if (twin && isRepeatOf(match.row, twin.row)) match.isRepeat = true;
  else if (twin) match.refusal = `Row ${twin.row.number} has the same name and phone.`;
}

async function matchByName(finder: Finder, matches: Match[], claims: Claims): Promise<void> {
  const byName = groupBy(matches.filter(isOpen), ({ row }) => nameOf(row.fields));
  const stored = await finder.lookUp(byName.keys(), (step) => isIn('searchName', step));
  const byPhone = groupBy(stored, ({ searchName, phone }) => phone && `${searchName} ${phone}`);
  const byDigits = groupBy(
    stored,
    (record) => record.memberNo && `${record.searchName} ${withoutZeros(record)}`,
  );
  const open = [...byName.values()].flat();
  const known = await finder.lookUp(
    open.flatMap(({ row }) => importKeyOf(row.fields) ?? []),
    (step) => isIn('importedAs', step),
  );
  const byKey = groupBy(known, ({ importedAs }) => importedAs);
  for (const [name, namesakes] of byName) {
    const newcomers = new Map<unknown, Match[]>();
    for (const match of namesakes) {
      const { fields } = match.row;
      const alike =
        byDigits.get(`${name} ${withoutZeros(fields)}`) ??
        byPhone.get(`${name} ${fields.phone}`) ??
        byKey.get(importKeyOf(fields) ?? '') ??
        [];
      const rivals = newcomers.get(fields.phone) ?? [];
      chooseAmong(alike, rivals, match, claims);
      if (fields.phone && isOpen(match))
        newcomers.set(fields.phone, [...rivals.slice(-RIVALS_KEPT), match]);
    }
  }
}

export async function matchRows(finder: Finder, rows: Row[]): Promise<Match[]> {
  const matches: Match[] = rows.map((row) => ({ row }));
  const claims: Claims = new Map();
  for (const pass of [matchByNumber, matchByEmail, matchByName])
    await pass(finder, matches, claims);
  return matches;
}
