import { posix } from 'node:path';

import { unzipSync } from 'fflate';

import { Refusal } from '../../platform/errors';
import { MAX_COLUMNS, MB, TITLE_ROWS, tooHeavy, unreadable } from './limits';
import { Sheet, type SheetRow } from './sheet';
import { cellsIn, indexTexts } from './xlsx-cells';
import { readFormats, type Show } from './xlsx-formats';
import { valuesOf } from './xlsx-values';
import { attributesOf, tagsIn, unescaped } from './xml';

/** Unpacked. These are buffers, which the limit on the heap does not count. */
const MAX_PART_MB = { sheet: 100, other: 32 };
const MAX_SHEETS = 100;
const SHEETS_NAMED = 5;
const LONGEST_SHEET_NAME = 31;

interface Tab {
  name: string;
  path: string;
}

interface Workbook {
  bytes: Buffer;
  /** Without charts, and those that are hidden. */
  tabs: Tab[];
  formats: (Show | undefined)[];
  sharedText(index: number): string;
}

function unpack(bytes: Buffer, path: string, maxMb = MAX_PART_MB.other): Buffer {
  const { [path]: part } = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (name === path && originalSize > maxMb * MB) throw tooHeavy();
      return name === path;
    },
  });
  if (!part) throw new Error(`There is no ${path}.`);
  return Buffer.from(part.buffer, part.byteOffset, part.length);
}

function openWorkbook(bytes: Buffer): Workbook {
  const book = String(unpack(bytes, 'xl/workbook.xml'));
  const sheets = tagsIn(book, 'sheet').map(attributesOf);
  if (sheets.length > MAX_SHEETS) throw tooHeavy(`has over ${MAX_SHEETS} sheets`);
  const parts = tagsIn(String(unpack(bytes, 'xl/_rels/workbook.xml.rels')), 'Relationship')
    .map(attributesOf)
    .map(({ Id, Type = '', Target = '' }) => ({
      id: Id,
      kind: posix.basename(Type),
      path: posix.resolve('/xl', Target).slice(1),
    }));
  function optional(kind: string): Buffer {
    const part = parts.find((each) => each.kind === kind);
    return part ? unpack(bytes, part.path) : Buffer.alloc(0);
  }
  return {
    bytes,
    tabs: sheets.flatMap(({ id, name = '', state = 'visible' }) => {
      const { kind, path = '' } = parts.find((part) => part.id === id) ?? {};
      return kind === 'worksheet' && state === 'visible' ? { name: unescaped(name), path } : [];
    }),
    formats: readFormats(String(optional('styles')), /date1904=["'](true|1)/.test(book)),
    sharedText: indexTexts(optional('sharedStrings')),
  };
}

/** Stops once the sheet has `enough` rows. */
async function readTab(workbook: Workbook, { path }: Tab, enough = Infinity): Promise<Sheet> {
  const cells = cellsIn(unpack(workbook.bytes, path, MAX_PART_MB.sheet), workbook.formats);
  const sheet = new Sheet();
  // Every row of a workbook has all its columns.
  let current: SheetRow = { number: 0, cells: [], width: Infinity };
  for await (const values of valuesOf(cells, workbook.sharedText)) {
    for (const { row, column, text } of values) {
      if (row !== current.number) {
        sheet.add(current);
        if (sheet.rows.length === enough) return sheet;
        current = { ...current, number: row, cells: [] };
      }
      // All that is too far right shares one place.
      const place = Math.min(column - 1, MAX_COLUMNS);
      while (current.cells.length <= place) current.cells.push('');
      current.cells[place] ||= text;
    }
  }
  sheet.add(current);
  return sheet;
}

/** The first sheet that has headings or, failing that, anything. Only their tops are read for this. */
async function chooseTab(workbook: Workbook): Promise<{ tab?: Tab; note?: string }> {
  if (workbook.tabs.length <= 1) return { tab: workbook.tabs[0] };
  const [filled, headed]: [Tab[], Tab[]] = [[], []];
  for (const each of workbook.tabs) {
    const top = await readTab(workbook, each, TITLE_ROWS);
    if (top.rows.length > 0) filled.push(each);
    if (top.headingRow) headed.push(each);
  }
  const tab = headed[0] ?? filled[0];
  if (!tab || filled.length === 1) return { tab };
  const quoted = ({ name }: Tab): string => `“${name.slice(0, LONGEST_SHEET_NAME)}”`;
  const others = filled.filter((other) => other !== tab).map(quoted);
  const rest = others.length > SHEETS_NAMED ? `the other ${others.length}` : others.join(' or ');
  return { tab, note: `Only the sheet ${quoted(tab)} is read, and not ${rest}.` };
}

export async function readXlsx(bytes: Buffer): Promise<{ sheet: Sheet; note?: string }> {
  try {
    const workbook = openWorkbook(bytes);
    const { tab, note } = await chooseTab(workbook);
    return { sheet: tab ? await readTab(workbook, tab) : new Sheet(), note };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable(
      'This is not an Excel workbook, or it is damaged. Open it, and save it as xlsx or CSV UTF-8.',
    );
  }
}
