import { MB, tooHeavy } from './limits';
import type { Show } from './xlsx-formats';
import { attributesOf, prefixIn } from './xml';

// Finds the cells of a sheet that hold something, without making the whole sheet into text.

export interface Cell {
  row: number;
  /** From 1. */
  column: number;
  /** `type` and `content` are as a sheet's XML has them. */
  type: string;
  content: string;
  /** The number of the shared text that it shows. */
  shared?: number;
}

/** Many times what a spreadsheet lets a cell hold. */
const MAX_CELL_BYTES = MB;
const FORMULA = /<(?:\w+:)?f\b[^>]*(?:\/>|>[^<]*<\/[^>]*>)/;
const VALUE = /<(?:\w+:)?[vt]\b[^>]*(?<!\/)>([^<]+)/;
const NEVER_WORKED_OUT = '#N/A';

function textBetween(part: Buffer, start: number, end: number): string {
  if (end - start > MAX_CELL_BYTES) throw tooHeavy();
  return part.toString('utf8', start, end);
}

/** Gives the XML of a text that cells share, by its number. */
export function indexTexts(part: Buffer): (index: number) => string {
  const prefix = prefixIn(part);
  const open = Buffer.from(`<${prefix}si`);
  const starts: number[] = [];
  for (let at = part.indexOf(open); at >= 0; at = part.indexOf(open, at + 1)) starts.push(at);
  starts.push(part.lastIndexOf(`</${prefix}sst`));
  return (index) => {
    const [start, end] = [starts[index], starts[index + 1]];
    if (start === undefined || end === undefined) throw new Error('A shared text is missing.');
    return textBetween(part, start, end);
  };
}

function columnNumber(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
}

/** An error, a date or a number with a format becomes the text that it shows. */
function readCell(xml: string, formats: (Show | undefined)[]): Cell | undefined {
  const tagEnd = xml.indexOf('>') + 1;
  const { r: address = '', s: style = 0, t: type = 'n' } = attributesOf(xml.slice(0, tagEnd));
  const [, column, row] = /^([A-Z]+)(\d+)$/.exec(address) ?? [];
  if (!column) throw new Error('A cell has no address.');
  const cell = {
    row: Number(row),
    column: columnNumber(column),
    type,
    content: xml.slice(tagEnd).replace(FORMULA, ''),
  };
  const showing = (text: string): Cell => ({ ...cell, type: 'str', content: `<v>${text}</v>` });
  const value = VALUE.exec(cell.content)?.[1];
  if (value === undefined)
    return type !== 'str' && FORMULA.test(xml) ? showing(NEVER_WORKED_OUT) : undefined;
  if (type === 's') return { ...cell, shared: Number(value) };
  const show = (type === 'n' || type === 'd') && formats[Number(style)];
  if (show) return showing(show(value));
  // The library would drop an error, and read a date in the server's time zone.
  return type === 'e' || type === 'd' ? showing(value) : cell;
}

/** A cell that has only a format has no closing tag, so millions of them cost nothing. */
export function* cellsIn(sheet: Buffer, formats: (Show | undefined)[]): Generator<Cell> {
  const prefix = prefixIn(sheet);
  const [open, close] = [Buffer.from(`<${prefix}c `), Buffer.from(`</${prefix}c>`)];
  if (sheet.lastIndexOf(`</${prefix}worksheet`) < 0) throw new Error('The sheet has no end.');
  for (let last = 0, end; (end = sheet.indexOf(close, last + 1)) >= 0; last = end) {
    const start = sheet.lastIndexOf(open, end);
    if (start < last) throw new Error('A cell has no address.');
    const cell = readCell(textBetween(sheet, start, end), formats);
    if (cell) yield cell;
  }
}
