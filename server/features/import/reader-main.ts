import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';

import { Refusal } from '../../platform/errors';
import { parseTable } from './parse-table';
import { REFUSED } from './table';
import { toParts } from './table-parts';

// The program that `readTable` starts. It takes a file as its input, and prints its table.

const STANDARD_INPUT = 0;

async function main(): Promise<void> {
  try {
    const table = await parseTable(readFileSync(STANDARD_INPUT));
    Readable.from(toParts(table))
      .map((part: string) => `${part}\n`)
      .pipe(process.stdout);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    process.stdout.write(error.message);
    process.exitCode = REFUSED;
  }
}

void main();
