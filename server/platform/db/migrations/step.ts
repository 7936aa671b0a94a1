import { readCharity } from '../../settings';

/** For what SQL cannot work out: `read` is run once, and `write` for each list of values. */
export interface Rewrite<Row = never> {
  read: string;
  write: string;
  /** `timeZone` reads the charity's settings, which a new hub may not have yet. */
  values(rows: Row[], timeZone: () => string): unknown[][];
}

/** A step is handed no connection, so it cannot be one that only one engine runs. */
export type Step = string | Rewrite;

export function valuesFor(step: Rewrite, rows: never[], dataDir: string): unknown[][] {
  let timeZone: string | undefined;
  return step.values(rows, () => (timeZone ??= readCharity(dataDir).timeZone));
}
