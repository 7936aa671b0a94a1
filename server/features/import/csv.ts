import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';

import { countHeadings } from './columns';
import { MAX_LINES, MAX_ROWS, TITLE_ROWS, tooLarge, unreadable } from './limits';

const DELIMITERS = [',', ';', '\t', '|'];
const BYTES_PER_STEP = 64 * 1024;
const SAVE_AS = 'In Excel, choose Save As, and then “Excel Workbook (xlsx)” or “CSV UTF-8”.';

function optionsFor(delimiter: string): Options {
  // Quotes stay strict, or one that is never closed would swallow the rows after it.
  return {
    delimiter,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    trim: delimiter !== '\t',
  };
}

/** The one that splits a row into the most headings or, failing that, the most cells. Titles mislead a count of characters. */
function findDelimiter(start: Buffer): string {
  const scored = DELIMITERS.map((delimiter) => {
    const rows = parseAtOnce(start, {
      ...optionsFor(delimiter),
      relax_quotes: true,
      skip_records_with_error: true,
      to: TITLE_ROWS,
    });
    return {
      delimiter,
      headings: Math.max(0, ...rows.map(countHeadings)),
      cells: rows.flat().length,
    };
  });
  return scored.sort((a, b) => b.headings - a.headings || b.cells - a.cells)[0]?.delimiter ?? ',';
}

/** Empty rows stay, so that each row has the number that a spreadsheet shows. */
export async function readCsv(bytes: Buffer): Promise<string[][]> {
  // UTF-16 of plain letters is valid UTF-8, with a NUL in every other byte.
  if (!isUtf8(bytes) || bytes.includes(0))
    throw unreadable(`This file is not UTF-8 text, so its names could be misread. ${SAVE_AS}`);
  async function* inParts(): AsyncGenerator<Buffer> {
    for (let start = 0; start < bytes.length; start += BYTES_PER_STEP) {
      yield bytes.subarray(start, start + BYTES_PER_STEP);
      await setImmediate();
    }
  }
  const parser = parse(optionsFor(findDelimiter(bytes.subarray(0, BYTES_PER_STEP))));
  const rows: string[][] = [];
  let filled = 0;
  try {
    for await (const row of Readable.from(inParts()).pipe(parser) as AsyncIterable<string[]>) {
      rows.push(row);
      if (row.some(Boolean)) filled++;
      if (filled > MAX_ROWS + TITLE_ROWS || rows.length > MAX_LINES) throw tooLarge();
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // Not the parser's own words, which quote the cell.
    throw unreadable(
      `Row ${Number(error.records) + 1} has a quotation mark (") out of place. Remove it, or open the file in Excel and save it again.`,
    );
  }
  return rows;
}
