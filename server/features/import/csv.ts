import { isUtf8 } from 'node:buffer';
import { pipeline } from 'node:stream/promises';

import { CsvError, type InfoRecord, type Options, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';

import { countHeadings } from './columns';
import { MAX_LINES, MB, TITLE_ROWS, tooHeavy, tooLarge, unreadable } from './limits';
import { Sheet } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const BYTES_PER_STEP = 256 * 1024;
/** The parser holds a whole row, and each comma in it is a cell. */
const MAX_ROW_MB = 4;
const SAVE_AS = 'In Excel, choose Save As, and then “Excel Workbook (xlsx)” or “CSV UTF-8”.';

function optionsFor(delimiter: string): Options {
  // Quotes stay strict, or one that is never closed would swallow the rows after it.
  return {
    delimiter,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_empty_lines: true,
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

export async function readCsv(bytes: Buffer): Promise<Sheet> {
  // UTF-16 of plain letters is valid UTF-8, with a NUL in every other byte.
  if (!isUtf8(bytes) || bytes.includes(0))
    throw unreadable(`This file is not UTF-8 text, so its names could be misread. ${SAVE_AS}`);
  const sheet = new Sheet();
  let lastRowEnd = 0;
  function keep(cells: string[], info: InfoRecord): null {
    if (info.records > MAX_LINES) throw tooLarge();
    sheet.add({ number: info.records + info.empty_lines, cells, width: cells.length });
    lastRowEnd = info.bytes;
    return null;
  }
  const options = optionsFor(findDelimiter(bytes.subarray(0, BYTES_PER_STEP)));
  const parser = parse({ ...options, on_record: keep });
  function* inParts(): Generator<Buffer> {
    for (let start = 0; start < bytes.length; start += BYTES_PER_STEP) {
      if (start - lastRowEnd > MAX_ROW_MB * MB)
        throw tooHeavy(`has a row of over ${MAX_ROW_MB} MB`);
      yield bytes.subarray(start, start + BYTES_PER_STEP);
    }
  }
  try {
    await pipeline(inParts, parser.resume());
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // Not the parser's own words, which quote the cell.
    throw unreadable(
      `Row ${Number(error.records) + Number(error.empty_lines) + 1} has a quotation mark (") out of place. Remove it, or open the file in Excel and save it again.`,
    );
  }
  return sheet;
}
