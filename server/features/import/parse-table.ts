import { readCsv } from './csv';
import { MAX_COLUMNS, MAX_ROWS, TITLE_ROWS, tooLarge, unreadable } from './limits';
import type { Sheet, SheetRow } from './sheet';
import { discreetly, type Table, type TableRow } from './table';
import { readXlsx } from './xlsx';

const ZIP = 'PK\x03\x04';
const OLD_OFFICE = '\xd0\xcf\x11\xe0';
/** Its cells that are not empty: a label, and counts or sums too short to be a phone. */
const TOTAL_ROW = /^((grand |sub[ -]?)?totals?|jumlah)\b[^\t@]*(\t\$?\d{1,3}(,?\d{3})?(\.\d+)?)*$/i;

async function readSheet(bytes: Buffer): Promise<{ sheet: Sheet; note?: string }> {
  const signature = bytes.toString('latin1', 0, 4);
  if (signature === OLD_OFFICE)
    throw unreadable(
      'This is an old xls file, or it has a password. Save it as xlsx, with no password.',
    );
  return signature === ZIP ? readXlsx(bytes) : { sheet: await readCsv(bytes) };
}

/** The row that the list starts with. In a file with no headings that is a person. */
function findStart({ rows, headingRow: known }: Sheet): { first: SheetRow; isHeadings: boolean } {
  const first =
    known ??
    rows.slice(0, TITLE_ROWS).find(({ cells }) => cells.filter(Boolean).length >= 2) ??
    rows[0];
  if (!first) throw unreadable('This file is empty.');
  const isHeadings = first === known || !first.cells.some((cell) => /@|\d{4}/.test(cell));
  return { first, isHeadings };
}

/** Slow, and as greedy as the file makes it. The server calls `readTable` instead. */
export async function parseTable(bytes: Buffer): Promise<Table> {
  const { sheet, note } = await readSheet(bytes);
  const { first, isHeadings } = findStart(sheet);
  const list = sheet.rows.slice(sheet.rows.indexOf(first));
  // A printed list repeats its headings on each page.
  const headingRow = isHeadings && first.cells.join();

  const rows: TableRow[] = [];
  const totals: number[] = [];
  for (const { number, cells } of list) {
    if (cells.join() === headingRow) continue;
    if (TOTAL_ROW.test(cells.filter(Boolean).join('\t'))) totals.push(number);
    else rows.push({ number, cells });
  }
  if (rows.length > MAX_ROWS) throw tooLarge();

  const widest = list.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const headings = Array.from(
    // A row that is wider than the first has had a cell split in two, and must stay wider.
    { length: Math.min(first.width, widest) },
    (_, column) => (isHeadings && discreetly(first.cells[column] ?? '')) || `Column ${column + 1}`,
  );
  const notes = [
    note,
    sheet.tooWideAt !== undefined &&
      `Only the first ${MAX_COLUMNS} columns are read. Row ${sheet.tooWideAt} has something beyond them.`,
    totals.length > 0 &&
      `Rows that are totals, and are passed over: ${totals.length}, the first being row ${totals[0]}.`,
  ].filter((each) => typeof each === 'string');
  return { headings, rows, notes };
}
