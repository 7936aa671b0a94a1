import type { z } from 'zod';

import type { PlainDate } from '@contract/dates';
import { email, plainCharacters, plainDate, text } from '@contract/fields';
import { type Language, LANGUAGES } from '@contract/languages';
import { type LengthLimit, LENGTHS } from '@contract/limits';
import { MINIMUM_AGE } from '@contract/membership';

import { LANGUAGE_NAMES } from '../../backoffice/parts';
import { showDate } from '../../backoffice/times';
import type { OrNull } from '../../platform/db/tables';
import { readPhone } from './phones';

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

/** Singapore's permits and identity cards. An email address that is named after one is left alone. */
const PERMIT_NUMBER = /(?<![a-z\d])[STFGM] ?\d{4}(\d{3}) ?([A-Z])(?![a-z\d]|\S*@)/gi;
const MASK = '•••••';

export function withoutPermitNumbers(words: string): string {
  if (!/\d{7}/.test(words)) return words;
  return words.replace(PERMIT_NUMBER, `${MASK}$1$2`);
}

export function tidy(typed: string): string {
  if (/^[!-~]+( [!-~]+)*$/.test(typed)) return typed;
  return typed
    .normalize()
    .replace(/\s+/g, ' ')
    .replace(/^[ \u200b-\u200f]+|[ \u200b-\u200f]+$/g, '');
}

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
    /\?\?|\ufffd/.test(typed)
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
  // Of a whole number, only its end is kept.
  permitLast4: (typed) =>
    /[A-Z\d]{4}$/.exec(
      plainCharacters(typed)
        .toUpperCase()
        .replace(/[\s()./-]/g, ''),
    )?.[0] ?? {
      problem: 'needs the last 4 letters and digits',
    },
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
): Problems {
  const problems: Problems = {};
  const { dateOfBirth, startsAt, expiresAt } = changes;
  if (dateOfBirth && yearsLater(dateOfBirth, MINIMUM_AGE) > today)
    problems.dateOfBirth = `is ${showDate(dateOfBirth)}, and she must be ${MINIMUM_AGE}. Check the year`;
  if (dateOfBirth && yearsLater(dateOfBirth, OLDEST_AGE) < today)
    problems.dateOfBirth = `is ${showDate(dateOfBirth)}. Check the year`;
  if (expiresAt && (expiresAt.slice(0, 4) > LAST_YEAR || expiresAt < '1970'))
    problems.expiresAt = `is ${showDate(expiresAt)}. Check the year`;
  const lastDay = expiresAt ?? before?.expiresAt;
  if (startsAt && lastDay && startsAt > lastDay)
    problems.startsAt = `is ${showDate(startsAt)}, after her last day, ${showDate(lastDay)}`;
  return problems;
}
