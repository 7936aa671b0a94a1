/** For what SQL cannot work out: `read` is run once, and `write` for each list of values. */
export interface Rewrite<Row = never> {
  read: string;
  write: string;
  values(rows: Row[]): unknown[][];
}

/** A step is handed no connection, so it cannot be one that only one engine runs. */
export type Step = string | Rewrite;
