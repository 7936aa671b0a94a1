import { unguarded } from '../../platform/csv';
import { inSteps } from '../../platform/in-steps';
import { CUT, tidy, withoutPermitNumbers } from '../people/fields';
import { countHeadings } from './columns';
import { readCsv } from './csv';
import { MAX_BYTES, MAX_ROWS, ROWS_PER_STEP, TITLE_ROWS, tooLarge, unreadable } from './limits';
import { readXlsx, type Sheet } from './xlsx';

export interface TableRow {
  /** As a spreadsheet shows it. */
  number: number;
  cells: string[];
}

/** A file of either kind, without its titles and empty rows. */
export interface Table {
  headings: string[];
  rows: TableRow[];
  /** What staff should know of how it was read. */
  notes: string[];
}

const ZIP = 'PK\x03\x04';
const OLD_OFFICE = '\xd0\xcf\x11\xe0';
const DATE_LIKE = /^(\d{4}-\d\d-\d\d|\d{1,4}([-/.])\d\d?\2\d{1,4}\b)/;
const FEWEST_PERMIT_DIGITS = 6;
/** Its cells that are not empty: a label, and counts or sums too short to be a phone. */
const TOTAL_ROW = /^((grand |sub[ -]?)?totals?|jumlah)\b[^\t@]*(\t\$?\d{1,3}(,?\d{3})?(\.\d+)?)*$/i;

/** For a cell that is not known to be anything else. It could be a permit number of any country. */
export function discreetly(cell: string): string {
  const isLong = cell.replace(/\D/g, '').length >= FEWEST_PERMIT_DIGITS;
  return isLong && !DATE_LIKE.test(cell) ? CUT + cell.slice(-4) : cell;
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const signature = bytes.toString('latin1', 0, 4);
  if (signature === OLD_OFFICE)
    throw unreadable(
      'This is an old xls file, or it has a password. Save it as xlsx, with no password.',
    );
  return signature === ZIP ? readXlsx(bytes) : [{ name: '', rows: await readCsv(bytes) }];
}

/** Where its data starts. A file with no headings has its columns numbered. */
function findHeadings(rows: string[][]): { headings: string[]; start: number } {
  const top = rows.slice(0, TITLE_ROWS);
  const counts = top.map(countHeadings);
  const best = Math.max(...counts);
  const index =
    best >= 2
      ? counts.indexOf(best)
      : Math.max(
          top.findIndex((row) => row.filter(Boolean).length >= 2),
          0,
        );
  const row = (top[index] ?? []).map(tidy);
  const isData = best < 2 && row.some((cell) => /@|\d{4}/.test(cell));
  return {
    headings: row.map((cell, column) => (!isData && discreetly(cell)) || `Column ${column + 1}`),
    start: isData ? index : index + 1,
  };
}

export async function readTable(bytes: Buffer | 'tooLarge'): Promise<Table> {
  if (bytes === 'tooLarge' || bytes.length > MAX_BYTES) throw tooLarge();
  const sheets = (await readSheets(bytes)).filter(({ rows }) =>
    rows.some((row) => row.some(Boolean)),
  );
  const sheet =
    sheets.find(({ rows }) => rows.slice(0, TITLE_ROWS).some((row) => countHeadings(row) >= 2)) ??
    sheets[0];
  if (!sheet) throw unreadable('This file is empty.');
  const { headings, start } = findHeadings(sheet.rows);
  // A printed list repeats its headings on each page.
  const headingRow = sheet.rows[start - 1]?.join();

  const rows: TableRow[] = [];
  const totals: number[] = [];
  let number = start;
  for await (const step of inSteps(sheet.rows.slice(start), ROWS_PER_STEP)) {
    for (const row of step) {
      number++;
      const cells = row.map((cell) => cell && withoutPermitNumbers(unguarded(tidy(cell))));
      const filled = cells.filter(Boolean).join('\t');
      if (TOTAL_ROW.test(filled)) totals.push(number);
      else if (filled && row.join() !== headingRow) rows.push({ number, cells });
    }
  }
  if (rows.length > MAX_ROWS) throw tooLarge();
  const others = sheets.filter((other) => other !== sheet).map(({ name }) => `“${name}”`);
  const notes = [
    others.length > 0 && `Only the sheet “${sheet.name}” is read, and not ${others.join(' or ')}.`,
    totals.length > 0 &&
      `Rows that are totals, and are passed over: ${totals.length}, the first being row ${totals[0]}.`,
  ].filter((note) => note !== false);
  return { headings, rows, notes };
}
