import { folded } from '../../platform/folding';
import { type FieldRules, FIELDS, type PersonField } from '../people/fields';

export type Column = PersonField | 'givenName' | 'familyName';

export const COLUMNS: Record<Column, Pick<FieldRules, 'label' | 'headings' | 'type'>> = {
  ...FIELDS,
  givenName: { label: 'First name', headings: ['(first|given)names?'] },
  familyName: { label: 'Last name', headings: ['(last|family|sur)name'] },
};

/** What each column of a file holds. Empty for one that is not imported. */
export type Columns = (Column | '')[];

// Whole headings, so that "Employer name" and "Permit expiry" are not taken for hers.
const PATTERNS = (Object.keys(COLUMNS) as Column[]).flatMap((column) =>
  COLUMNS[column].headings.map((pattern) => ({ column, pattern: new RegExp(`^(${pattern})$`) })),
);

const HARMLESS_REMARK =
  /\(([dmy./ -]+|\+?\d+|sg|local|full|optional|required|if any|whatsapp|mobile|years?|last \w+( \w+)?|as (in|per) [^)]*|with [^)]*code)\)/g;

/** Its place among the patterns, or -1. Only a remark that cannot mean somebody else's is dropped. */
function rankOf(heading: string): number {
  const plain = folded(heading.slice(0, 100))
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
  if (twice) return `Two columns are both “${COLUMNS[twice].label}”.`;
  if (!columns.includes('fullName') && !columns.includes('givenName'))
    return 'No column is “Name”.';
  if (!columns.some((column) => column === 'phone' || column === 'email' || column === 'memberNo'))
    return 'No column is “Phone”, “Email” or “Member number”.';
  return undefined;
}
