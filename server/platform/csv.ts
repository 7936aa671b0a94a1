import { stringify } from 'csv-stringify/sync';

export type CsvRow = (string | number | null | undefined)[];

/** Excel would drop the zeros of 00123, and make a number or a date of 12E3 and 3-12. */
const REWRITTEN_BY_EXCEL =
  /^(?!\d{4}-\d\d-\d\d$)(0\d+|\d{12,}|\d+e\d+|\d+([-/.,:]\d+)+|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[-/]\d+)$/i;

const GUARD = /^'(?=['=+\-@\d\uff1d\uff0b\uff0d\uff20])/;

/**
 * With a byte order mark, by which Excel knows UTF-8. An apostrophe guards whatever would be taken
 * as a formula and, `forExcel`, as a number.
 */
export async function* toCsv(
  headings: readonly string[],
  pages: AsyncIterable<CsvRow[]> | Iterable<CsvRow[]>,
  { forExcel = true } = {},
): AsyncGenerator<string> {
  const string = (text: string): string =>
    text.startsWith("'") || (forExcel && REWRITTEN_BY_EXCEL.test(text)) ? `'${text}` : text;
  const options = {
    escape_formulas: true,
    record_delimiter: 'windows',
    // Where Excel splits on semicolons, what follows one must not become a cell, and so a formula.
    quoted_match: /[;\t\r\n]/,
    cast: { string },
  } as const;
  yield stringify([headings], { ...options, bom: true });
  for await (const rows of pages) yield stringify(rows, options);
}

/** Takes off the apostrophe that `toCsv`, or a person, put before a cell. */
export function unguarded(cell: string): string {
  if (!cell.startsWith("'")) return cell;
  return REWRITTEN_BY_EXCEL.test(cell.slice(1)) ? cell.slice(1) : cell.replace(GUARD, '');
}
