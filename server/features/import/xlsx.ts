import { setImmediate } from 'node:timers/promises';

import { unzipSync, zipSync } from 'fflate';

import { Refusal } from '../../platform/errors';
import { MAX_BYTES, MAX_LINES, tooLarge, unreadable } from './limits';

const MAX_UNPACKED_BYTES = 8 * MAX_BYTES;
const MAX_CELLS = 10_000_000;

export interface Sheet {
  name: string;
  rows: string[][];
}

type Parts = Record<string, Uint8Array>;

function textOf(part: Uint8Array | undefined): string {
  return new TextDecoder().decode(part);
}

function unpack(bytes: Buffer): Parts {
  let size = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/^xl\/(_rels\/|worksheets\/)?[^/]+\.(xml|rels)$/.test(name)) return false;
      if ((size += originalSize) > MAX_UNPACKED_BYTES) throw tooLarge();
      return true;
    },
  });
}

/** The reader fills in every cell up to the farthest, so one stray value could take all memory. */
function refuseIfVast(sheet: string): void {
  let [rows, columns] = [0, 0];
  for (const [, letters = '', row] of sheet.matchAll(/ r="([A-Z]+)(\d+)"[^>]*(?<!\/)>/g)) {
    rows = Number(row);
    columns = Math.max(
      columns,
      [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  if (rows > MAX_LINES || rows * columns > MAX_CELLS) throw tooLarge();
}

/** By style: how a format such as 00000 or "M"0000 shows a number. */
function paddedStyles(styles: string): (((digits: string) => string) | undefined)[] {
  const attribute = (tag: string, name: string): string | undefined =>
    new RegExp(` ${name}="(.*?)"`).exec(tag)?.[1];
  const formats = new Map(
    styles
      .match(/<numFmt [^>]*>/g)
      ?.map((tag) => [attribute(tag, 'numFmtId'), attribute(tag, 'formatCode')]),
  );
  return (/<cellXfs.*?<\/cellXfs>/s.exec(styles)?.[0].match(/<xf\b[^>]*>/g) ?? []).map((tag) => {
    const format = formats.get(attribute(tag, 'numFmtId')) ?? '';
    const [, prefix = '', zeros] =
      /^((?:&quot;[\w /-]*&quot;|\\[\w /-]|-)*)(00+)$/.exec(format) ?? [];
    return zeros
      ? (digits) => prefix.replace(/&quot;|\\/g, '') + digits.padStart(zeros.length, '0')
      : undefined;
  });
}

/** The reader gives 123 for a cell that shows 00123, and not its format. So such cells become text first. */
async function withNumbersAsShown(parts: Parts): Promise<Parts> {
  const styles = paddedStyles(textOf(parts['xl/styles.xml']));
  for (const name of Object.keys(parts).filter((each) => each.startsWith('xl/worksheets/'))) {
    await setImmediate();
    const sheet = textOf(parts[name]);
    refuseIfVast(sheet);
    if (!styles.some(Boolean)) continue;
    const shown = sheet.replace(
      /<c (r="\w+") s="(\d+)"(?: t="n")?>(?:<f[^>]*\/>|<f[^<]*<\/f>)?<v>(\d+)<\/v>/g,
      (cell, address: string, style: string, digits: string) => {
        const pad = styles[Number(style)];
        return pad ? `<c ${address} t="str"><v>${pad(digits)}</v>` : cell;
      },
    );
    parts[name] = Buffer.from(shown);
  }
  return parts;
}

/** A date is the sheet's own clock time, so it gets no zone. Its fraction of a day can fall just short. */
function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  return new Date(Math.round(cell.getTime() / 1000) * 1000).toJSON()?.slice(0, 16) ?? 'Not a date';
}

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  // Loaded only here, so that a server which never imports does not hold it in memory.
  const { default: readSheets } = await import('read-excel-file/node');
  try {
    const parts = await withNumbersAsShown(unpack(bytes));
    const tags = textOf(parts['xl/workbook.xml']).match(/<(\w+:)?sheet [^>]*>/g) ?? [];
    const plain = zipSync(parts, { level: 0 });
    const sheets = await readSheets(Buffer.from(plain.buffer, plain.byteOffset, plain.length));
    return sheets
      .filter((_, index) => !/state="(veryH|h)idden"/.test(tags[index] ?? ''))
      .map(({ sheet, data }) => ({
        name: sheet,
        rows: data.map((row) => row.map(cellText)),
      }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable(
      'This is not an Excel workbook, or it is damaged. Open it, and save it as xlsx or CSV UTF-8.',
    );
  }
}
