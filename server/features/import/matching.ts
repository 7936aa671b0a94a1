import type { Reader } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import { groupBy } from '../../platform/group-by';
import { mapInSteps } from '../../platform/in-steps';
import { sha256 } from '../../platform/secrets';
import { isSameName, searchable } from '../accounts/search-name';
import { hasNumberIn, numberKey, withoutZeros } from '../membership/numbers';
import { PERSON_FIELDS, type PersonFields } from '../people/fields';
import { tidy } from '../people/readers';
import { type PersonRecord, selectRecords } from '../people/records';
import { type Finder, recordsWhere } from './finder';
import type { Row } from './rows';

// Works out whom each row is about: by member number with name, then email, then name with phone.

export interface Match {
  row: Row;
  searchName: string;
  importKey: string;
  /** Left out, she is new. */
  before?: PersonRecord;
  /** An earlier import had this row's name, phone and email for her. */
  isKnown?: boolean;
  /** Someone else, who has the row's member number. */
  numberHolder?: PersonRecord;
  /** If she is new, those here who have her phone or her name. */
  neighbours: PersonRecord[];
  /** Another row says all that it has to say. */
  isRepeat?: boolean;
  refusal?: string;
}

/** Bounds the work for a file in which thousands share one name or phone. */
const RIVALS_KEPT = 20;
/** 96 bits. A longer key would make a large import slower. */
const KEY_LENGTH = 16;

type Fields = Partial<PersonFields>;

const numberOf = ({ memberNo }: Fields): string | undefined =>
  memberNo ? numberKey(memberNo) : undefined;
const emailOf = ({ email }: Fields): string | null | undefined => email;

export function hasOtherNumber(one: Fields, other: Fields): boolean {
  if (!one.memberNo || !other.memberNo) return false;
  return withoutZeros(one.memberNo) !== withoutZeros(other.memberNo);
}

function isExportOf(record: PersonRecord, fields: Fields): boolean {
  return PERSON_FIELDS.every((field) => tidy(record[field] ?? '') === (fields[field] ?? ''));
}

function areToldApart(one: Fields, other: Fields): boolean {
  return [numberOf, emailOf].some(
    (keyOf) => keyOf(one) && keyOf(other) && keyOf(one) !== keyOf(other),
  );
}

/** Who the row says that she is. Stored keys depend on this form, so it cannot change. */
function importKeyOf({ fullName, phone, email, memberNo }: Fields): string {
  const who = phone || email ? `${phone} ${email}` : memberNo;
  return sha256(`${fullName} ${who}`).slice(0, KEY_LENGTH);
}

function isRepeatOf(row: Row, earlier: Row): boolean {
  return JSON.stringify(row.fields) === JSON.stringify(earlier.fields);
}

/** Of rows that share a number or an email and differ, nothing tells which is right. */
async function refuseTwins(groups: Map<string, Match[]>, what: string): Promise<void> {
  await mapInSteps([...groups.values()], ([first, ...others]) => {
    const rival = first && others.find(({ row }) => !isRepeatOf(row, first.row));
    if (first && rival) first.refusal ??= `Row ${rival.row.number} has the same ${what}.`;
    for (const other of others) {
      if (rival) other.refusal ??= `Row ${first?.row.number} has the same ${what}.`;
      else other.isRepeat = true;
    }
  });
}

const isOpen = ({ before, isRepeat, refusal }: Match): boolean => !before && !isRepeat && !refusal;

interface Matching {
  finder: Finder;
  matches: Match[];
  /** The row that each stored person is matched to. */
  claims: Map<string, Match>;
  /** Those whom earlier imports saved, by the key of their row. */
  imported: Map<string, PersonRecord[]>;
}

function wasImportedAs({ imported }: Matching, match: Match, { id }: PersonRecord): boolean {
  return imported.get(match.importKey)?.some((record) => record.id === id) ?? false;
}

/** Two rows that earlier imports saved apart, and staff then joined. That with the later last day stands. */
function areJoined(matching: Matching, one: Match, other: Match, record: PersonRecord): boolean {
  return (
    one.importKey !== other.importKey &&
    [one, other].every((match) => wasImportedAs(matching, match, record))
  );
}

function claim(matching: Matching, match: Match, record: PersonRecord): void {
  const earlier = matching.claims.get(record.id);
  if (earlier && !areJoined(matching, earlier, match, record)) {
    match.refusal ??= `Row ${earlier.row.number} is about ${record.fullName} too.`;
    return;
  }
  if (earlier) {
    const isLater = (match.row.fields.expiresAt ?? '') > (earlier.row.fields.expiresAt ?? '');
    (isLater ? earlier : match).isRepeat = true;
    if (!isLater) return;
  }
  Object.assign(match, { before: record, isKnown: wasImportedAs(matching, match, record) });
  matching.claims.set(record.id, match);
}

/** A number can be mistyped, or given to a walk-in meanwhile, so something else must agree too. */
async function matchByNumber(matching: Matching): Promise<void> {
  const byNumber = groupBy(matching.matches, ({ row }) => numberOf(row.fields));
  await refuseTwins(byNumber, 'member number');
  const holders = await matching.finder.lookUp(byNumber.keys(), recordsWhere(hasNumberIn));
  await mapInSteps(holders, (record) => {
    const [match] = byNumber.get(numberOf(record) ?? '') ?? [];
    if (!match) return;
    const { fullName = '', phone, email } = match.row.fields;
    const isHers =
      match.searchName === record.searchName ||
      (isSameName(fullName, record.fullName) && !(phone && record.phone)) ||
      (email && email === record.email) ||
      (phone && phone === record.phone) ||
      wasImportedAs(matching, match, record);
    if (isHers) claim(matching, match, record);
    else match.numberHolder = record;
  });
}

async function matchByEmail(matching: Matching): Promise<void> {
  const byEmail = groupBy(matching.matches, ({ row }) => emailOf(row.fields));
  await refuseTwins(byEmail, 'email');
  const unknown = [...byEmail].flatMap(([email, [match]]) =>
    match.before?.email === email ? [] : email,
  );
  const owners = await matching.finder.lookUp(
    unknown,
    recordsWhere((step) => isIn('email', step)),
  );
  await mapInSteps(owners, (record) => {
    const [match] = byEmail.get(record.email ?? '') ?? [];
    if (!match) return;
    const { fields } = match.row;
    if (match.before)
      match.refusal ??= `Its member number is that of ${match.before.fullName}, but its email is that of ${record.fullName}.`;
    else if (isSameName(fields.fullName ?? '', record.fullName)) claim(matching, match, record);
    else if (wasImportedAs(matching, match, record)) claim(matching, match, record);
    else if (
      hasOtherNumber(record, fields) ||
      (fields.phone && record.phone && fields.phone !== record.phone)
    )
      match.refusal ??= `Its email is that of ${record.fullName}, who has another name and number. If this is someone else, leave out the email.`;
    else claim(matching, match, record);
  });
}

/** `alike` are those stored with her name and phone, and `rivals` the new rows that have them. */
function chooseAmong(
  matching: Matching,
  match: Match,
  alike: PersonRecord[],
  rivals: Match[],
): void {
  const { fields } = match.row;
  const free = alike.filter(({ id }) => !matching.claims.has(id));
  const fitting = free.filter((record) => !hasOtherNumber(record, fields));
  const [only, another] = fitting.length > 0 ? fitting : free;
  const her = another ? fitting.find((record) => isExportOf(record, fields)) : only;
  const twin = [...rivals, ...alike.flatMap(({ id }) => matching.claims.get(id) ?? [])].find(
    ({ row }) => !areToldApart(row.fields, fields),
  );
  const hers =
    her ??
    matching.imported.get(match.importKey)?.find((record) => {
      const earlier = matching.claims.get(record.id);
      return earlier && areJoined(matching, earlier, match, record);
    });
  if (hers) claim(matching, match, hers);
  else if (another)
    match.refusal = 'Several people here have this name and phone. Add her member number or email.';
  else if (twin && isRepeatOf(match.row, twin.row)) match.isRepeat = true;
  else if (twin) match.refusal = `Row ${twin.row.number} has the same name and phone.`;
}

async function matchByName(matching: Matching): Promise<void> {
  const { finder, imported } = matching;
  const open = matching.matches.filter(isOpen);
  const namesakes = await finder.lookUp(
    new Set(open.map(({ searchName }) => searchName)),
    recordsWhere((step) => isIn('searchName', step)),
  );
  const sharers = await finder.lookUp(
    new Set(open.flatMap(({ row }) => row.fields.phone ?? [])),
    recordsWhere((step) => isIn('phone', step)),
  );
  const withDigits = (name: string, { memberNo }: Fields): string =>
    memberNo ? `${name} ${withoutZeros(memberNo)}` : '';
  const byDigits = groupBy(namesakes, (record) => withDigits(record.searchName, record));
  const byBoth = groupBy(sharers, ({ searchName, phone }) => `${searchName} ${phone}`);
  const byName = groupBy(namesakes, ({ searchName }) => searchName);
  const byPhone = groupBy(sharers, ({ phone }) => phone);

  const newcomers = new Map<string, Match[]>();
  await mapInSteps(open, (match) => {
    const { searchName, importKey, row } = match;
    const both = `${searchName} ${row.fields.phone}`;
    const alike =
      byDigits.get(withDigits(searchName, row.fields)) ??
      byBoth.get(both) ??
      imported.get(importKey);
    const rivals = newcomers.get(both) ?? [];
    chooseAmong(matching, match, alike ?? [], rivals);
    if (!isOpen(match)) return;
    if (row.fields.phone) newcomers.set(both, [...rivals.slice(-RIVALS_KEPT), match]);
    match.neighbours = [byPhone.get(row.fields.phone ?? ''), byName.get(searchName)].flatMap(
      (records) => records?.slice(0, RIVALS_KEPT) ?? [],
    );
  });
}

function listImported(db: Reader, keys: string[]): Promise<(PersonRecord & { key: string })[]> {
  return selectRecords(db)
    .innerJoin('importedRows', 'importedRows.profileId', 'profiles.id')
    .select('key')
    .where(isIn('key', keys))
    .orderBy('key')
    .orderBy('profiles.id')
    .execute();
}

export async function matchRows(finder: Finder, rows: Row[]): Promise<Match[]> {
  const matches = await mapInSteps(rows, (row): Match => ({
    row,
    searchName: searchable(row.fields.fullName ?? ''),
    importKey: importKeyOf(row.fields),
    neighbours: [],
  }));
  const known = await finder.lookUp(new Set(matches.map((each) => each.importKey)), listImported);
  const imported = groupBy(known, ({ key }) => key);
  const matching = { finder, matches, imported, claims: new Map<string, Match>() };
  for (const pass of [matchByNumber, matchByEmail, matchByName]) await pass(matching);
  return matches;
}
