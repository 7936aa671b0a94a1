import { addDays, dateInZone, type PlainDate } from '@contract/dates';
import { plainCharacters } from '@contract/fields';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** English and Indonesian, by how they start. */
const MONTHS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'ma[yi]|mei',
  'jun',
  'jul',
  'aug|ag[su]',
  'sep',
  'o[ck]t',
  'nov',
  'de[cs]',
].map((start) => new RegExp(`^(${start})`));
const EXCEL_EPOCH = '1899-12-30';
/** A last day with a two-digit year beyond this could be of either century. */
const YEARS_AHEAD = 20;

interface Parts {
  year: string;
  month: number;
  day: number;
  /** `day` and `month` are as written, and may be the other way round. */
  isInFigures?: boolean;
}

function partsOf(cell: string): Parts | undefined {
  const words = plainCharacters(cell)
    .toLowerCase()
    .replace(/[t ,]+\d\d?:\d\d.*$/, '')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b/g, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d{5})(\.\d+)?$/, (_, serial: string) => addDays(EXCEL_EPOCH, Number(serial)))
    .match(/\d+|[^\d\s,./\p{Dash}']+/gu);
  if (words?.length !== 3) return undefined;
  const [first = '', second = '', third = ''] = words;
  const month = (word: string): number =>
    Number(word) || MONTHS.findIndex((name) => name.test(word)) + 1;
  if (/^\d{4}$/.test(first)) return { year: first, month: month(second), day: Number(third) };
  if (!/^(\d\d|\d{4})$/.test(third)) return undefined;
  if (/^\D/.test(first)) return { year: third, month: month(first), day: Number(second) };
  return { year: third, month: month(second), day: Number(first), isInFigures: /^\d/.test(second) };
}

export interface DateEvidence {
  /** The order that the file's own dates prove, if they prove one. */
  order?: DateOrder;
  /** Set if it takes an order to read them. */
  doubt?: string;
}

/** A heading such as "Expiry (DD/MM/YYYY)" counts as one of the cells. */
export function weighDates(cells: Iterable<string>): DateEvidence {
  const examples: Partial<Record<DateOrder | 'either', string>> = {};
  for (const cell of cells) {
    if (/\bdd?[-/. ]mm?[-/. ]yy/i.test(cell)) examples['day-first'] ??= cell;
    if (/\bmm?[-/. ]dd?[-/. ]yy/i.test(cell)) examples['month-first'] ??= cell;
    const { day = 0, month = 0, isInFigures } = partsOf(cell) ?? {};
    if (!isInFigures || day === month || Math.min(day, month) > 12 || Math.max(day, month) > 31)
      continue;
    examples[day > 12 ? 'day-first' : month > 12 ? 'month-first' : 'either'] ??= cell;
  }
  const { 'day-first': dayFirst, 'month-first': monthFirst, either } = examples;
  if (dayFirst && monthFirst)
    return { doubt: `${dayFirst} has its day first, and ${monthFirst} its month.` };
  if (dayFirst ?? monthFirst) return { order: dayFirst ? 'day-first' : 'month-first' };
  return { doubt: either && `${either} could have its day first, or its month.` };
}

const EXCEL_DATE = /^\d{4}-(\d\d)-(\d\d)T\d\d:\d\d$/;
const SWAPS_BEYOND_CHANCE = 5;

/**
 * Excel with another country's settings makes 3/4/2027 the wrong date, and leaves 31/12/2027 as
 * text. What is left is real dates with no day past 12, beside text that has only such days.
 */
export function looksSwapped(column: string[]): boolean {
  const real = column.flatMap((cell) => (EXCEL_DATE.test(cell) && partsOf(cell)) || []);
  if (
    real.some(({ day }) => day > 12) ||
    real.filter(({ day, month }) => day !== month).length < SWAPS_BEYOND_CHANCE
  )
    return false;
  const typed = column
    .flatMap((cell) => partsOf(cell) ?? [])
    .filter(({ isInFigures }) => isInFigures);
  return typed.length > 0 && typed.every(({ day, month }) => Math.max(day, month) > 12);
}

export interface Calendar {
  order: DateOrder | undefined;
  today: PlainDate;
  zone: string;
}

/** As YYYY-MM-DD, which may still be no real day. Undefined for what is no date, or has no clear year. */
export function readDate(
  cell: string,
  kind: 'past' | 'start' | 'end',
  { order, today, zone }: Calendar,
): string | undefined {
  // A moment from another program, such as midnight here given in UTC.
  if (/^\d{4}-\d\d-\d\dT(?!00:00|23:59).*Z$/.test(cell) && Date.parse(cell))
    return dateInZone(cell, zone);
  const parts = partsOf(cell);
  if (!parts) return undefined;
  const [month, day] =
    parts.isInFigures && order === 'month-first'
      ? [parts.day, parts.month]
      : [parts.month, parts.day];
  const rest = [month, day].map((part) => String(part).padStart(2, '0')).join('-');
  if (parts.year.length === 4) return `${parts.year}-${rest}`;
  const [late, early] = [`20${parts.year}-${rest}`, `19${parts.year}-${rest}`];
  if (kind === 'past') return late <= today ? late : early;
  if (parseInt(late) <= parseInt(today) + YEARS_AHEAD) return late;
  return kind === 'start' ? early : undefined;
}
