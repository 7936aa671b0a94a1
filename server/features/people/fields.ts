import { email } from '@contract/fields';
import type { Language } from '@contract/languages';
import { LENGTHS } from '@contract/limits';

import { LANGUAGE_NAMES } from '../../backoffice/parts';
import { showDate } from '../../backoffice/times';
import type { OrNull } from '../../platform/db/tables';
import { invalid } from '../../platform/errors';
import {
  by,
  date,
  languageCode,
  MASK,
  memberNumber,
  permitEnd,
  phoneNumber,
  type Read,
  tidy,
  withoutPermitNumbers,
  words,
} from './readers';

// What staff may say of a person. Her record, its form, the import, the export and Her data all
// follow this table, so a new field is an entry here and a column in its home.

export interface FieldRules {
  label: string;
  read: Read;
  /** The table that has it. A number and a term's days change only by a decision. */
  home: 'profiles' | 'memberships' | 'decisions';
  /** Patterns for a whole heading, less its case, spaces and punctuation. The earlier wins. */
  headings: string[];
  /** Its input in a form. Left out, text. */
  type?: 'tel' | 'email' | 'date';
  hint?: string;
}

const NUMBER = '(no|nos|nr|num|number)';
const HER = '(members?|membership|workers?|fdws?|mdws?|helpers?|clients?)?';
const MOBILE = '(mobile|hp|handphone|cell|cellphone|mobilephone)';
const OTHER_PHONE = '(phone|tel|telephone|contact|contactphone|whatsapp)';
const KIN = '(emergency|emergencycontact|nextofkin|nok)';
const PERMIT = '(work)?(permit|wp|fin|nric)';

/** In the order of an export's columns. */
const TABLE = {
  fullName: {
    label: 'Name',
    read: words(LENGTHS.fullName),
    home: 'profiles',
    headings: [`${HER}(full)?name(asin\\w+|ofmember|ofworker)?|nama(lengkap)?`],
  },
  phone: {
    label: 'Phone',
    read: phoneNumber,
    home: 'profiles',
    headings: [`${HER}${MOBILE}${NUMBER}?1?`, `${HER}${OTHER_PHONE}${NUMBER}?1?`],
    type: 'tel',
  },
  email: {
    label: 'Email',
    read: by(email, 'is not an email address'),
    home: 'profiles',
    headings: [`${HER}email(address|id)?1?`],
    type: 'email',
    hint: 'Hers alone: whoever reads it can sign in as her.',
  },
  nationality: {
    label: 'Nationality',
    read: words(LENGTHS.nationality),
    home: 'profiles',
    headings: ['nationality|citizenship', '(home)?country(oforigin)?'],
  },
  language: {
    label: 'Language',
    read: languageCode,
    home: 'profiles',
    headings: ['(preferred)?language'],
  },
  memberNo: {
    label: 'Member number',
    read: memberNumber,
    home: 'decisions',
    headings: [
      `(member|membership|mem|membercard|membershipcard)(${NUMBER}|id)`,
      `card(${NUMBER}|id)|no(anggota|kartu)`,
    ],
  },
  startsAt: {
    label: 'Member from',
    read: date,
    home: 'decisions',
    headings: [
      `startsat|${HER}(start(s|date)?|since|from|validfrom)`,
      'join(ed|date|edon|ingdate|eddate)|date(of)?join(ed|ing)',
    ],
    type: 'date',
  },
  expiresAt: {
    label: 'Member through',
    read: date,
    home: 'decisions',
    headings: [
      `expiresat|${HER}(exp(iry|ires|iration)?(date|on)?|dateofexpiry|valid(until|till|to|through|thru)|through|until)`,
      `${HER}(end(s|date)?|lastday|renewal(date|due))`,
    ],
    type: 'date',
  },
  dateOfBirth: {
    label: 'Date of birth',
    read: date,
    home: 'memberships',
    headings: ['dob|dateofbirth|birth(date|day)|born'],
    type: 'date',
  },
  employerDistrict: {
    label: 'Employer district',
    read: words(LENGTHS.employerDistrict),
    home: 'memberships',
    headings: ['(employers?)?(district|area)'],
  },
  permitLast4: {
    label: 'Work permit ends in',
    read: permitEnd,
    home: 'memberships',
    headings: [`${PERMIT}(${PERMIT})?${NUMBER}?(last(4|four)(digits|characters)?|endsin)?`],
    hint: 'Its last 4 characters only.',
  },
  emergencyName: {
    label: 'Emergency contact',
    read: words(LENGTHS.emergencyName),
    home: 'memberships',
    headings: [`${KIN}(name|person)`, KIN],
  },
  emergencyPhone: {
    label: 'Emergency phone',
    read: phoneNumber,
    home: 'memberships',
    headings: [`${KIN}(${MOBILE}|phone|tel)${NUMBER}?|${KIN}${NUMBER}`],
    type: 'tel',
  },
} satisfies Record<string, FieldRules>;

export type PersonField = keyof typeof TABLE;
export const FIELDS: Record<PersonField, FieldRules> = TABLE;
export const PERSON_FIELDS = Object.keys(FIELDS) as PersonField[];

export function fieldsIn(...homes: FieldRules['home'][]): PersonField[] {
  return PERSON_FIELDS.filter((field) => homes.includes(FIELDS[field].home));
}

export type PersonFields = OrNull<Record<Exclude<PersonField, 'fullName' | 'language'>, string>> & {
  fullName: string;
  language: Language;
};

/** Each completes a sentence that starts with the field's label. */
export type Problems = Partial<Record<PersonField, string>>;

export function showField(field: PersonField, value: string | null): string {
  if (field === 'language') return LANGUAGE_NAMES[value as Language];
  return (FIELDS[field].type === 'date' ? showDate(value) : value) ?? '';
}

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
        : FIELDS[field].read(value, callingCode);
    if (typeof reading === 'string') fields[field] = reading;
    else problems[field] = reading.problem;
  }
  return { fields, problems };
}

/** For a form that has this one field. */
export function requireField(field: PersonField, typed: string | undefined): string {
  const { fields, problems } = readFields({ [field]: typed }, undefined);
  const value = fields[field];
  if (value) return value;
  throw invalid({ [field]: problems[field] ? `This ${problems[field]}.` : 'REQUIRED' });
}
