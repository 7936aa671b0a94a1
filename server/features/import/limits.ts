import { showCount } from '../../backoffice/parts';
import { Refusal } from '../../platform/errors';

export const MAX_ROWS = 50_000;
/** With the empty ones between. */
export const MAX_LINES = 3 * MAX_ROWS;
export const MAX_MB = 20;
export const MAX_BYTES = MAX_MB * 1024 * 1024;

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
