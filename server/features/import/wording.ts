import { showCount } from '../../backoffice/parts';
import type { Term } from '../../platform/db/tables';
import { describeDays } from '../membership/facts';
import { FIELDS, type PersonField, type PersonFields, showField } from '../people/fields';
import type { PersonRecord } from '../people/records';
import { getsNewNumber } from '../people/saving';
import { differencesIn, type Plan, type Planned } from './plan';

// For the preview and the command alike.

const NUMBERS_NAMED = 10;

export function nameIn({ before, row }: Planned): string | undefined {
  return (before ?? row.fields).fullName;
}

function describe(
  before: PersonRecord | undefined,
  changes: Partial<PersonFields>,
  was: string,
  terms: Term[] = [],
): string[] {
  return (Object.entries(changes) as [PersonField, string | null][])
    .filter(([field]) => before ?? field !== 'fullName')
    .map(([field, value]) => {
      // Her record has the start of her latest term, and it may be another's that changes.
      const term =
        field === 'startsAt' &&
        terms.length > 1 &&
        terms.find(({ startsAt }) => startsAt === value);
      if (term) return `A term from ${describeDays(term)}`;
      const stored = before?.[field] ? ` (${was} ${showField(field, before[field])})` : '';
      return `${FIELDS[field].label}: ${value ? showField(field, value) : 'none'}${stored}`;
    });
}

/** With dates spelled out. */
export function describeFilling({ before, filling }: Planned): string[] {
  const number = getsNewNumber({ before, ...filling }) ? ['Gets a new member number'] : [];
  return [...describe(before, filling.changes, 'was', filling.terms), ...number];
}

export function describeDifferences(planned: Planned): string[] {
  return describe(planned.before, differencesIn(planned), 'here:', planned.replacing?.terms);
}

/** Such as "Phone: 12, Name: 3". */
export function countDifferences(rows: Planned[]): string {
  const counts = new Map<string, number>();
  for (const planned of rows.filter(({ replacing }) => replacing)) {
    for (const field of Object.keys(differencesIn(planned)) as PersonField[])
      counts.set(FIELDS[field].label, (counts.get(FIELDS[field].label) ?? 0) + 1);
  }
  return [...counts].map(([label, count]) => `${label}: ${showCount(count)}`).join(', ');
}

export function notesOn({ rows, erased }: Plan): string[] {
  const numbered = rows.filter(({ before, filling }) => getsNewNumber({ before, ...filling }));
  const doubtful = rows.filter(({ doubt }) => doubt).length;
  const named = erased
    .slice(0, NUMBERS_NAMED)
    .map((row) => [`row ${row.number}`, row.fields.memberNo].filter(Boolean).join(', number '));
  if (erased.length > NUMBERS_NAMED)
    named.push(`and ${showCount(erased.length - NUMBERS_NAMED)} more`);
  return [
    numbered.length > 0 &&
      `People who get a new member number, because the file gives none: ${showCount(numbered.length)}.`,
    doubtful > 0 && `Rows that are marked for you to check: ${showCount(doubtful)}.`,
    erased.length > 0 &&
      `Left out, because the person, or the number’s holder, was erased: ${named.join('; ')}.`,
  ].filter((note) => note !== false);
}
