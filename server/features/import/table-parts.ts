import { setImmediate } from 'node:timers/promises';

import type { Table, TableRow } from './table';

// A table as lines of JSON, none of which takes long to make, read, encrypt or store.

const PART_LENGTH = 500_000;

type Head = Omit<Table, 'rows'> & { rowCount: number };

export function* toParts({ rows, ...rest }: Table): Generator<string> {
  yield JSON.stringify({ ...rest, rowCount: rows.length } satisfies Head);
  let part = '';
  for (const row of rows) {
    part += (part && ',') + JSON.stringify(row);
    if (part.length < PART_LENGTH) continue;
    yield `[${part}]`;
    part = '';
  }
  if (part) yield `[${part}]`;
}

/** Undefined if some are missing. Lets other requests in between them. */
export async function fromParts(
  parts: Iterable<string> | AsyncIterable<string>,
): Promise<Table | undefined> {
  let head: Head | undefined;
  const rows: TableRow[] = [];
  for await (const part of parts) {
    if (head) rows.push(...(JSON.parse(part) as TableRow[]));
    else head = JSON.parse(part) as Head;
    if (rows.length === head.rowCount) return { headings: head.headings, rows, notes: head.notes };
    await setImmediate();
  }
  return undefined;
}
