import { execFile, type ExecFileException } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import pLimit from 'p-limit';

import { CUT } from '../people/readers';
import { MAX_BYTES, READER_LIMITS, tooHeavy, tooLarge, unreadable } from './limits';
import { fromParts } from './table-parts';

export interface TableRow {
  /** As a spreadsheet shows it. */
  number: number;
  /** Up to the last that is not empty. */
  cells: string[];
}

/** A file of either kind, without its titles and empty rows. */
export interface Table {
  headings: string[];
  rows: TableRow[];
  /** What staff should know of how it was read. */
  notes: string[];
}

/** The reader's exit code when what it printed is why the file cannot be used. */
export const REFUSED = 65;

const READER = join(__dirname, 'table-reader.js');
/** Each holds its file in memory meanwhile. */
const MAX_WAITING = 1;
const oneAtATime = pLimit(1);

const DATE_LIKE = /^(\d{4}-\d\d-\d\d|\d{1,4}([-/.])\d\d?\2\d{1,4}\b)/;
const FEWEST_PERMIT_DIGITS = 6;

/** For a cell that is not known to be anything else. It could be a permit number of any country. */
export function discreetly(cell: string): string {
  const isLong = cell.replace(/\D/g, '').length >= FEWEST_PERMIT_DIGITS;
  return isLong && !DATE_LIKE.test(cell) ? CUT + cell.slice(-4) : cell;
}

/** A process, since a thread that runs out of memory can take the server with it. */
async function runReader(
  bytes: Buffer,
  { seconds, heapMb }: typeof READER_LIMITS,
): Promise<Buffer> {
  const running = promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${heapMb}`, '--max-semi-space-size=4', READER],
    { encoding: 'buffer', maxBuffer: Infinity, timeout: seconds * 1000 },
  );
  // The pipe breaks if the reader ends early, and its exit says why.
  running.child.stdin?.on('error', () => {}).end(bytes);
  try {
    return (await running).stdout;
  } catch (error) {
    const { code, killed, signal, stdout } = error as ExecFileException;
    if (code === REFUSED) throw unreadable(String(stdout));
    if (killed) throw tooHeavy(`takes over ${seconds} seconds to read`);
    throw signal ? tooHeavy('takes too much memory to read') : error;
  }
}

function* linesOf(output: Buffer): Generator<string> {
  for (let start = 0, end; (end = output.indexOf('\n', start)) >= 0; start = end + 1)
    yield output.toString('utf8', start, end);
}

export async function readTable(
  bytes: Buffer | 'tooLarge',
  limits = READER_LIMITS,
): Promise<Table> {
  if (bytes === 'tooLarge' || bytes.length > MAX_BYTES) throw tooLarge();
  if (oneAtATime.activeCount + oneAtATime.pendingCount > MAX_WAITING)
    throw unreadable('Other files are being read. Choose yours again in a minute.');
  const table = await oneAtATime(async () => fromParts(linesOf(await runReader(bytes, limits))));
  if (!table) throw new Error('The reader gave only part of a table.');
  return table;
}
