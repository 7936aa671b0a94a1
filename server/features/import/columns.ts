import { searchable } from '../accounts/search-name';
import { FIELD_LABELS, type PersonField } from '../people/fields';

export const COLUMN_LABELS = { ...FIELD_LABELS, givenName: 'First name', familyName: 'Last name' };

export type Column = PersonField | 'givenName' | 'familyName';

/** What each column of a file holds. Empty for one that is not imported. */
export type Columns = (Column | '')[];

const NUMBER = '(no|nos|nr|num|number)';
const HER = '(members?|membership|workers?|fdws?|mdws?|helpers?|clients?)?';
const PHONE = '(mobile|hp|handphone|cell|cellphone|mobilephone)';
const OTHER_PHONE = '(phone|tel|telephone|contact|contactphone|whatsapp)';
const KIN = '(emergency|emergencycontact|nextofkin|nok)';
const PERMIT = '(work)?(permit|wp|fin|nric)';

// Whole headings, so that "Employer name" and "Permit expiry" are not taken for hers.
// Where two headings fit one field, the earlier line wins.
const HEADINGS: [Column, string][] = [
  ['fullName', `${HER}(full)?name(asin\\w+|ofmember|ofworker)?|nama(lengkap)?`],
  ['givenName', '(first|given)names?'],
  ['familyName', '(last|family|sur)name'],
  ['phone', `${HER}${PHONE}${NUMBER}?1?`],
  ['phone', `${HER}${OTHER_PHONE}${NUMBER}?1?`],
  ['email', `${HER}email(address|id)?1?`],
  ['nationality', 'nationality|citizenship'],
  ['nationality', '(home)?country(oforigin)?'],
  ['language', '(preferred)?language'],
  ['memberNo', `(member|membership|mem|membercard|membershipcard)(${NUMBER}|id)`],
  ['startsAt', `startsat|${HER}(start(s|date)?|since|from|validfrom)`],
  ['startsAt', 'join(ed|date|edon|ingdate|eddate)|date(of)?join(ed|ing)'],
  [
    'expiresAt',
    `expiresat|${HER}(exp(iry|ires|iration)?(date|on)?|dateofexpiry|valid(until|till|to|through|thru)|through|until)`,
  ],
  ['expiresAt', `${HER}(end(s|date)?|lastday|renewal(date|due))`],
  ['dateOfBirth', 'dob|dateofbirth|birth(date|day)|born'],
  ['employerDistrict', '(employers?)?(district|area)'],
  ['permitLast4', `${PERMIT}(${PERMIT})?${NUMBER}?(last(4|four)(digits|characters)?|endsin)?`],
  ['emergencyName', `${KIN}(name|person)`],
  ['emergencyPhone', `${KIN}(${PHONE}|phone|tel)${NUMBER}?|${KIN}${NUMBER}`],
  ['emergencyName', KIN],
];
const PATTERNS = HEADINGS.map(([column, pattern]) => ({
  column,
  pattern: new RegExp(`^(${pattern})$`),
}));

const HARMLESS_REMARK =
  /\(([dmy./ -]+|\+?\d+|sg|local|full|optional|required|if any|whatsapp|mobile|years?|last \w+( \w+)?|as (in|per) [^)]*|with [^)]*code)\)/g;

/** Its place among the patterns, or -1. Only a remark that cannot mean somebody else's is dropped. */
function rankOf(heading: string): number {
  const plain = searchable(heading.slice(0, 100))
    .replace(HARMLESS_REMARK, '')
    .replace('#', 'no')
    .replace(/[^a-z\d]/g, '');
  return PATTERNS.findIndex(({ pattern }) => pattern.test(plain));
}

export function countHeadings(row: string[]): number {
  return row.filter((cell) => cell && rankOf(cell) >= 0).length;
}

export function guessColumns(headings: string[]): Columns {
  const ranks = headings.map(rankOf);
  const columns = ranks.map((rank) => {
    const column = PATTERNS[rank]?.column ?? '';
    return ranks.some((other) => other < rank && PATTERNS[other]?.column === column) ? '' : column;
  });
  // The parts of her name are not needed beside the whole.
  const [hasWhole, hasGiven] = [columns.includes('fullName'), columns.includes('givenName')];
  if (hasWhole && hasGiven)
    return columns.map((column) =>
      column === 'givenName' || column === 'familyName' ? '' : column,
    );
  return columns;
}

/** Why rows cannot be read with these columns, if they cannot. */
export function faultIn(columns: Columns): string | undefined {
  const twice = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (twice) return `Two columns are both “${COLUMN_LABELS[twice]}”.`;
  if (!columns.includes('fullName') && !columns.includes('givenName'))
    return 'No column is “Name”.';
  if (!columns.some((column) => column === 'phone' || column === 'email' || column === 'memberNo'))
    return 'No column is “Phone”, “Email” or “Member number”.';
  return undefined;
}
