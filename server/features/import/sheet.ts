import { unguarded } from '../../platform/csv';
import { CUT, tidy, withoutPermitNumbers } from '../people/readers';
import { countHeadings } from './columns';
import {
  MAX_CELL_LENGTH,
  MAX_COLUMNS,
  MAX_ROWS,
  MB,
  TITLE_ROWS,
  tooHeavy,
  tooLarge,
} from './limits';
import type { TableRow } from './table';

/** What the server will hold: the text, and something for each cell however short. */
const MAX_TABLE_BYTES = 40 * MB;
const BYTES_PER_CELL = 5;

export interface SheetRow extends TableRow {
  /** How many columns the file gave it, empty or not. */
  width: number;
}

function cleanCell(cell: string): string {
  // With room to spare, so that a permit number is hidden before the cut can halve it.
  const start = cell.slice(0, 2 * MAX_CELL_LENGTH);
  const text = start && withoutPermitNumbers(unguarded(tidy(start)));
  const isWhole = start === cell && text.length <= MAX_CELL_LENGTH;
  return isWhole ? text : text.slice(0, MAX_CELL_LENGTH) + CUT;
}

/** The rows that hold something, from a file of either kind. It refuses to grow past the limits. */
export class Sheet {
  readonly rows: SheetRow[] = [];
  /** The first row with a value further right than is read. */
  tooWideAt?: number;
  private size = 0;

  add({ number, cells, width }: SheetRow): void {
    const end = cells.findLastIndex(Boolean) + 1;
    if (end > MAX_COLUMNS) this.tooWideAt ??= number;
    const clean = cells.slice(0, Math.min(end, MAX_COLUMNS)).map(cleanCell);
    clean.length = clean.findLastIndex(Boolean) + 1;
    if (clean.length === 0) return;
    const json = JSON.stringify(clean);
    this.size += Buffer.byteLength(json) + BYTES_PER_CELL * clean.length;
    if (this.size > MAX_TABLE_BYTES) throw tooHeavy();
    if (this.rows.length === MAX_ROWS + TITLE_ROWS) throw tooLarge();
    // A copy, since a string that was cut from a longer one keeps all of that in memory.
    this.rows.push({ number, width, cells: JSON.parse(json) as string[] });
  }

  /** The one near the top with the most known headings, if any has two. */
  get headingRow(): SheetRow | undefined {
    const counts = this.rows.slice(0, TITLE_ROWS).map(({ cells }) => countHeadings(cells));
    return this.rows[counts.indexOf(Math.max(2, ...counts))];
  }
}
