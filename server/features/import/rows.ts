import { plainDate } from '@contract/fields';
import type { Language } from '@contract/languages';

import { showCount } from '../../backoffice/parts';
import { type Hub, today } from '../../platform/context';
import { inSteps } from '../../platform/in-steps';
import {
  FIELDS,
  type PersonField,
  type PersonFields,
  type Problems,
  readFields,
} from '../people/fields';
import { type Column, COLUMNS, type Columns, faultIn } from './columns';
import { type Calendar, type DateOrder, looksSwapped, readDate, weighDates } from './dates';
import { ROWS_PER_STEP } from './limits';
import { discreetly, type Table, type TableRow } from './table';

export interface Row extends TableRow {
  fields: Partial<PersonFields>;
  problems: Problems;
  /** Why it is refused. Empty for a good row. */
  reasons: string[];
}

/** What staff have said of a file, or what was guessed. */
export interface Choices {
  columns: Columns;
  order?: DateOrder;
}

export type Reading =
  | { rows: Row[]; order?: DateOrder; notes: string[]; question?: undefined }
  | { question: { about: 'columns' | 'dates'; text: string } };

/** What people and spreadsheets write for "nothing". */
const BLANK = /^([-–—.?]+|n[/.]a\.?|nil|none|null|unknown|tb[acd]|pending)$/i;

/** A formula that failed, or a column too narrow when it was saved. Something was meant to be there. */
const CELL_ERROR =
  /^(#(n\/a|name\?|getting_data|(ref|value|div\/0|num|null|spill|calc)!|#{2,})|err:\d{3})$/i;

const LANGUAGE_WORDS: [Language, RegExp][] = [
  ['en', /^(en\b|eng|inggris)/i],
  ['id', /^(id\b|indo|bahasa( indo|$))/i],
  ['tl', /^(tl\b|fil|tagalog|pilipino)/i],
  ['my', /^(my\b|burm|myanmar|မြန်မာ)/i],
  ['ta', /^(ta\b|tamil|தமிழ்)/i],
];

const DATE_KINDS = { dateOfBirth: 'past', startsAt: 'start', expiresAt: 'end' } as const;

function isBlank(cell: string, column: Column): boolean {
  // Nil and Na are names too.
  return !column.endsWith('Name')
    ? BLANK.test(cell) || /^na$/i.test(cell)
    : /^(-+|n\/a)$/i.test(cell);
}

export function reasonsFor(problems: Problems): string[] {
  return Object.entries(problems).map(
    ([field, problem]) => `${FIELDS[field as PersonField].label} ${problem}.`,
  );
}

export function isShifted({ cells }: TableRow, columns: Columns): boolean {
  return cells.slice(columns.length).some(Boolean);
}

function readRow(
  row: TableRow,
  columns: Columns,
  calendar: Calendar,
  callingCode?: string,
): Row & { otherLanguage?: string } {
  if (isShifted(row, columns)) {
    const reason =
      'It has more cells than there are headings. Look for a comma in a cell that is not in quotation marks.';
    return { ...row, fields: {}, problems: {}, reasons: [reason] };
  }
  const typed: Partial<Record<Column, string>> = {};
  const errors: string[] = [];
  columns.forEach((column, index) => {
    const cell = row.cells[index];
    if (!column || !cell) return;
    if (CELL_ERROR.test(cell))
      errors.push(`${COLUMNS[column].label} is the error ${cell}. Mend the cell, or empty it.`);
    else if (!isBlank(cell, column)) typed[column] = cell;
  });
  const { givenName = '', familyName = '', fullName = givenName, language } = typed;
  const dateProblems: Problems = {};
  const cleaned = {
    ...typed,
    fullName:
      fullName.includes(familyName) && fullName !== givenName
        ? fullName
        : `${fullName} ${familyName}`,
    language: language && LANGUAGE_WORDS.find(([, words]) => words.test(language))?.[0],
    memberNo: typed.memberNo?.replace(/^(\d+)\.0$/, '$1'),
  };
  for (const field of ['dateOfBirth', 'startsAt', 'expiresAt'] as const) {
    const cell = typed[field];
    if (!cell) continue;
    cleaned[field] = plainDate.safeParse(readDate(cell, DATE_KINDS[field], calendar)).data;
    if (!cleaned[field])
      dateProblems[field] =
        `“${discreetly(cell).slice(0, 40)}” is not a real, whole date. Write it like 31 Dec 2027`;
  }
  const { fields, problems } = readFields(cleaned, callingCode);
  Object.assign(problems, dateProblems);
  if (/^\d{4}-\d\d-\d\dT/.test(fields.memberNo ?? ''))
    problems.memberNo = 'was made a date by Excel. Format the column as Text, and type it again';

  const reasons = [...errors, ...reasonsFor(problems)];
  if (!fields.fullName && !problems.fullName) reasons.push('It has no name.');
  if (!typed.phone && !typed.email && !typed.memberNo)
    reasons.push('It needs a phone, an email or a member number.');
  return {
    ...row,
    fields,
    problems,
    reasons,
    otherLanguage: cleaned.language ? undefined : language,
  };
}

/** Reads every row, unless something must be asked first. */
export async function readRows(
  ctx: Hub,
  table: Table,
  { columns, order: chosen }: Choices,
): Promise<Reading> {
  const fault = faultIn(columns);
  if (fault) return { question: { about: 'columns', text: fault } };
  const numberColumn = columns.indexOf('memberNo');
  const couldBePermits =
    /^\W*(card|no\W*kartu)/i.test(table.headings[numberColumn] ?? '') &&
    table.rows.some(({ cells }) => /^\d{8,9}$/.test(cells[numberColumn] ?? ''));
  if (couldBePermits) {
    const text = `“${table.headings[numberColumn]}” could hold work permit numbers, which are never kept whole. If they are member numbers, name the column “Member no.” in the file.`;
    return { question: { about: 'columns', text } };
  }
  const dates = new Set<string>();
  for (const [index, column] of columns.entries()) {
    if (!column || COLUMNS[column].type !== 'date') continue;
    const cells = table.rows.map((row) => row.cells[index] ?? '');
    for (const cell of [table.headings[index] ?? '', ...cells]) dates.add(cell);
    if (!chosen && looksSwapped([...new Set(cells)])) {
      const text = `Excel seems to have swapped day and month in some cells of “${table.headings[index]}”: some are dates and some are text. Check them in the file before you go on.`;
      return { question: { about: 'dates', text } };
    }
  }
  const { order = chosen, doubt } = chosen ? {} : weighDates(dates);
  if (doubt) return { question: { about: 'dates', text: doubt } };

  const calendar = { order, today: today(ctx), zone: ctx.charity.timeZone };
  const rows = [];
  for await (const step of inSteps(table.rows, ROWS_PER_STEP))
    rows.push(...step.map((row) => readRow(row, columns, calendar, ctx.charity.callingCode)));

  const used = columns.flatMap((column, index) =>
    column ? `“${table.headings[index]}” as ${COLUMNS[column].label}` : [],
  );
  const unused = table.headings.filter(
    (_, index) => !columns[index] && table.rows.some(({ cells }) => cells[index]),
  );
  const otherLanguages = rows.filter(({ otherLanguage }) => otherLanguage).length;
  const notes = [
    ...table.notes,
    `Columns: ${used.join(', ')}.`,
    unused.length > 0 && `Columns that are not imported: ${unused.join(', ')}.`,
    !columns.includes('expiresAt') && 'No column gives a last day, so this makes nobody a member.',
    order && `Dates in figures are read ${order === 'day-first' ? 'day' : 'month'} first.`,
    otherLanguages > 0 &&
      `Rows with a language that the app lacks, for which English stands in: ${showCount(otherLanguages)}.`,
  ];
  return { rows, order, notes: notes.filter((note) => typeof note === 'string') };
}
