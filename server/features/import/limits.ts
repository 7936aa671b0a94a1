import { showCount } from '../../backoffice/parts';
import { Refusal } from '../../platform/errors';

export const MAX_ROWS = 50_000;
/** With the empty ones between: all that a spreadsheet has. */
export const MAX_LINES = 2 ** 20;
export const MB = 1024 * 1024;
export const MAX_MB = 20;
export const MAX_BYTES = MAX_MB * MB;

/** Those further right are not read. */
export const MAX_COLUMNS = 100;
/** Beyond what any field takes, so that a cell which was cut is never imported. */
export const MAX_CELL_LENGTH = 300;

/** For the process that reads a file. Its buffers are bounded by the limits on what it unpacks. */
export const READER_LIMITS = { seconds: 45, heapMb: 128 };

/** Between steps, other requests get their turn. */
export const ROWS_PER_STEP = 500;

/** How far down the headings are looked for. */
export const TITLE_ROWS = 30;

/** The whole file cannot be used. `reason` gives the cause and the cure. */
export function unreadable(reason: string): Refusal {
  return new Refusal('VALIDATION', { message: reason });
}

export function tooLarge(): Refusal {
  return unreadable(
    `The limit is ${showCount(MAX_ROWS)} rows and ${MAX_MB} MB. Split the file, and import each part.`,
  );
}

/** For a file that is small only because it is packed, or that is mostly something else than a list. */
export function tooHeavy(cause = 'holds too much to be read'): Refusal {
  return unreadable(
    `This file ${cause}. Copy only the rows and columns that you need into a new file, and save that as CSV UTF-8.`,
  );
}
