import { zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/universal';

import type { Cell } from './xlsx-cells';

// read-excel-file fills in every cell up to the farthest, and holds several copies of a workbook.
// So it is given small workbooks of one column, each with the next cells that hold something.

const BATCH_LENGTH = 100_000;
const WORKSHEET = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';

export interface Value extends Pick<Cell, 'row' | 'column'> {
  text: string;
}

async function readBatch(cells: Cell[], texts: Map<number, string>): Promise<Value[]> {
  const places = new Map([...texts.keys()].map((shared, place) => [shared, place]));
  const rows = cells.map(({ type, content, shared }, index) => {
    const xml = shared === undefined ? content : `<v>${places.get(shared)}</v>`;
    return `<row><c r="A${index + 1}" t="${type}">${xml}</c></row>`;
  });
  const parts = {
    'xl/workbook.xml': Buffer.from('<workbook><sheet name="Cells" id="1"/></workbook>'),
    'xl/_rels/workbook.xml.rels': Buffer.from(
      `<Relationship Id="1" Type="${WORKSHEET}" Target="cells.xml"/>`,
    ),
    'xl/sharedStrings.xml': Buffer.from(`<sst>${[...texts.values()].join('')}</sst>`),
    'xl/cells.xml': Buffer.from(`<sheetData>${rows.join('')}</sheetData>`),
  };
  const values = await readSheet(zipSync(parts, { level: 0 }).buffer as ArrayBuffer);
  return cells.map(({ row, column }, index) => ({
    row,
    column,
    text: String(values[index]?.[0] ?? ''),
  }));
}

export async function* valuesOf(
  cells: Iterable<Cell>,
  sharedText: (index: number) => string,
): AsyncGenerator<Value[]> {
  let [batch, texts, length] = [[] as Cell[], new Map<number, string>(), 0];
  for (const cell of cells) {
    batch.push(cell);
    length += cell.content.length;
    if (cell.shared !== undefined && !texts.has(cell.shared)) {
      const text = sharedText(cell.shared);
      texts.set(cell.shared, text);
      length += text.length;
    }
    if (length < BATCH_LENGTH) continue;
    yield await readBatch(batch, texts);
    [batch, texts, length] = [[], new Map(), 0];
  }
  yield await readBatch(batch, texts);
}
