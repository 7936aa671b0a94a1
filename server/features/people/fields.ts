import type { z } from 'zod';

import type { PlainDate } from '@contract/dates';
import { email, plainCharacters, plainDate, text } from '@contract/fields';
import { type Language, LANGUAGES } from '@contract/languages';
import { type LengthLimit, LENGTHS } from '@contract/limits';
import { MINIMUM_AGE } from '@contract/membership';

import { LANGUAGE_NAMES } from '../../backoffice/parts';
import { showDate } from '../../backoffice/times';
import type { OrNull } from '../../platform/db/tables';
import { hasWrongLength, readPhone } from './phones';

// What staff may say of a person, in a form or a spreadsheet, and how each part is read.

/** In the order of an export's columns, with the names that staff read. */
export const FIELD_LABELS = {
  fullName: 'Name',
  phone: 'Phone',
  email: 'Email',
  nationality: 'Nationality',
  language: 'Language',
  memberNo: 'Member number',
  startsAt: 'Member from',
  expiresAt: 'Member through',
  dateOfBirth: 'Date of birth',
  employerDistrict: 'Employer district',
  permitLast4: 'Work permit ends in',
  emergencyName: 'Emergency contact',
  emergencyPhone: 'Emergency phone',
} as const;

export type PersonField = keyof typeof FIELD_LABELS;
export const PERSON_FIELDS = Object.keys(FIELD_LABELS) as PersonField[];
export const DATE_FIELDS: PersonField[] = ['startsAt', 'expiresAt', 'dateOfBirth'];
export const TERM_FIELDS: PersonField[] = ['memberNo', 'startsAt', 'expiresAt'];

export type PersonFields = OrNull<Record<Exclude<PersonField, 'fullName' | 'language'>, string>> & {
  fullName: string;
  language: Language;
};

/** Each completes a sentence that starts with the field's label. */
export type Problems = Partial<Record<PersonField, string>>;

export function showField(field: PersonField, value: string | null): string {
  if (field === 'language') return LANGUAGE_NAMES[value as Language];
  return (DATE_FIELDS.includes(field) ? showDate(value) : value) ?? '';
}

/** Singapore's: the number on a pass or card, and a work permit's own. An email address named after one is left alone. */
const PERMIT_NUMBER =
  /(?:(?<![a-z\d])|(?<=fin|nric))[STFGM](?:[ -]?\d){7}[ -]?[A-Z](?![a-z\d]|\S*@)|(?<=(?:wp|permit)\D{0,6})\d(?: ?\d){8}(?!\d)|^0 \d{8}$/gi;
const MASK = '•••••';

export function withoutPermitNumbers(words: string): string {
  if (!/\d{3}/.test(words)) return words;
  return words.replace(PERMIT_NUMBER, (number) => MASK + number.replace(/[ -]/g, '').slice(-4));
}

export function tidy(typed: string): string {
  if (/^[!-~]+( [!-~]+)*$/.test(typed)) return typed;
  return typed
    .normalize()
    .replace(/\s+/g, ' ')
    .replace(/^[ \u200b-\u200f]+|[ \u200b-\u200f]+$/g, '');
}

/** Starts a cell of which only the end may be shown. */
export const CUT = '…';

type Reading = string | { problem: string };
type Read = (typed: string, callingCode: string | undefined) => Reading;

const SHORTENED = /^\d([.,]\d+)?E\+\d+$/i;
const SHORTENED_PROBLEM = {
  problem:
    'was shortened by Excel, and has lost digits. In the original, format the column as Text, and save again',
};

function by(schema: z.ZodType<string>, problem: string): Read {
  return (typed) => schema.safeParse(typed).data ?? { problem };
}

function words(limit: LengthLimit): Read {
  const read = by(text(limit), `must be text of up to ${limit.max} characters`);
  return (typed) =>
    typed.startsWith(CUT)
      ? { problem: 'was cut short in the list of refused rows. Type it again' }
      : /\?\?|\ufffd/.test(typed)
        ? { problem: 'has lost its letters. Save the original as xlsx, or as CSV UTF-8' }
        : read(typed, undefined);
}

const phoneNumber: Read = (typed, callingCode) => {
  if (SHORTENED.test(typed)) return SHORTENED_PROBLEM;
  const cure = callingCode
    ? `For one outside ${callingCode}, start with + and its country code`
    : 'Start it with + and its country code, or have callingCode set in charity.json';
  return readPhone(typed, callingCode) ?? { problem: `is not one whole phone number. ${cure}` };
};

/** Of a whole number, only its end is kept. A word or a date in its place is no number. */
const permitEnd: Read = (typed) => {
  const plain = plainCharacters(typed).toUpperCase();
  const isDate = /^\d{1,4}([-/.])\d\d?\1\d{1,4}\b/.test(plain);
  const [end] = /^[A-Z\d]{4}$|\d{3}[A-Z\d]$/.exec(plain.replace(/[\s()./-]/g, '')) ?? [];
  return end && !isDate ? end : { problem: 'must be the number, or its last 4 letters and digits' };
};

const memberNo = words({ min: 1, max: 40 });
const date = by(plainDate, 'is not a real date');

const READERS: Record<PersonField, Read> = {
  fullName: words(LENGTHS.fullName),
  phone: phoneNumber,
  email: by(email, 'is not an email address'),
  nationality: words(LENGTHS.nationality),
  language: (typed) =>
    LANGUAGES.find((code) => code === typed) ?? { problem: 'is not one of the app’s' },
  memberNo: (typed) =>
    SHORTENED.test(typed) ? SHORTENED_PROBLEM : memberNo(plainCharacters(typed), undefined),
  startsAt: date,
  expiresAt: date,
  dateOfBirth: date,
  employerDistrict: words(LENGTHS.employerDistrict),
  permitLast4: permitEnd,
  emergencyName: words(LENGTHS.emergencyName),
  emergencyPhone: phoneNumber,
};

/** What is empty is left out. */
export function readFields(
  typed: Partial<Record<PersonField, string>>,
  callingCode: string | undefined,
): { fields: Partial<PersonFields>; problems: Problems } {
  const [fields, problems]: [Record<string, string>, Problems] = [{}, {}];
  for (const field of PERSON_FIELDS) {
    const value = tidy(typed[field] ?? '');
    if (!value) continue;
    const reading =
      field !== 'permitLast4' && withoutPermitNumbers(value).includes(MASK)
        ? { problem: 'holds a full permit number, which is never kept. Take it out' }
        : READERS[field](value, callingCode);
    if (typeof reading === 'string') fields[field] = reading;
    else problems[field] = reading.problem;
  }
  return { fields, problems };
}

const LAST_YEAR = '2099';
const OLDEST_AGE = 110;

/** Good for comparing alone, since it may give 29 February in any year. It is far quicker than a `Date`. */
function yearsLater(date: PlainDate, years: number): string {
  return `${Math.min(parseInt(date) + years, 9999)}${date.slice(4)}`;
}

/** Only what changes is judged, so that what is stored never stands in the way. */
export function implausible(
  changes: Partial<PersonFields>,
  before: Partial<PersonFields> | undefined,
  today: PlainDate,
  callingCode: string | undefined,
): Problems {
  const problems: Problems = {};
  for (const field of ['phone', 'emergencyPhone'] as const) {
    if (hasWrongLength(changes[field], callingCode))
      problems[field] = 'has too few digits, or too many';
  }
  const { dateOfBirth, startsAt, expiresAt } = changes;
  if (dateOfBirth && yearsLater(dateOfBirth, MINIMUM_AGE) > today)
    problems.dateOfBirth = `is ${showDate(dateOfBirth)}, and she must be ${MINIMUM_AGE}. Check the year`;
  if (dateOfBirth && yearsLater(dateOfBirth, OLDEST_AGE) < today)
    problems.dateOfBirth = `is ${showDate(dateOfBirth)}. Check the year`;
  if (expiresAt && (expiresAt.slice(0, 4) > LAST_YEAR || expiresAt < '1970'))
    problems.expiresAt = `is ${showDate(expiresAt)}. Check the year`;
  if (startsAt && startsAt > yearsLater(today, 2))
    problems.startsAt = `is ${showDate(startsAt)}. Check the year`;
  const lastDay = expiresAt ?? before?.expiresAt;
  if (startsAt && lastDay && startsAt > lastDay)
    problems.startsAt = `is ${showDate(startsAt)}, after her last day, ${showDate(lastDay)}`;
  return problems;
}
