import type { FileHandle } from 'node:fs/promises';

import { Unavailable } from '../unavailable';

// A page of a table or an index has a header, a list of where its cells start, unused space, and
// then the cells. See "B-tree Pages" in https://www.sqlite.org/fileformat.html.

/** By a page's first byte: inner pages of an index and of a table, then their leaves. */
const HEADER_BYTES: Record<number, number> = { 2: 12, 5: 12, 10: 8, 13: 8 };
const PAGES_AT_ONCE = 64;

interface Layout {
  unused: Buffer;
  children: number[];
}

function layoutOf(page: Buffer): Layout {
  const header = HEADER_BYTES[page.readUInt8(0)];
  const listEnd = (header ?? 0) + 2 * page.readUInt16BE(3);
  const cellsStart = page.readUInt16BE(5) || 65_536;
  const damaged = (): Error => new Unavailable('charity.db is damaged.');
  if (!header || listEnd > cellsStart || cellsStart > page.length) throw damaged();

  const isInner = header === 12;
  const children = isInner ? [page.readUInt32BE(8)] : [];
  for (let at = header; at < listEnd; at += 2) {
    const cell = page.readUInt16BE(at);
    if (cell < cellsStart) throw damaged();
    if (isInner) children.push(page.readUInt32BE(cell));
  }
  return { unused: page.subarray(listEnd, cellsStart), children };
}

/**
 * Zeroes the unused space in each page of one table or index. It writes no byte that SQLite reads,
 * so a reader or a crash meanwhile is harmless. Nothing else may write to the file until it ends.
 * A photo's bytes are on overflow pages, which it never visits.
 */
export async function wipeUnusedSpace(
  file: FileHandle,
  pageSize: number,
  root: number,
): Promise<void> {
  const zeros = Buffer.alloc(pageSize);
  const buffers = Array.from({ length: PAGES_AT_ONCE }, () => Buffer.alloc(pageSize));
  const waiting = [root];

  async function wipe(number: number, index: number): Promise<void> {
    const [page, position] = [buffers[index] as Buffer, (number - 1) * pageSize];
    await file.read(page.fill(0), 0, pageSize, position);
    const { unused, children } = layoutOf(page);
    waiting.push(...children);
    if (unused.compare(zeros, 0, unused.length) !== 0)
      await file.write(zeros, 0, unused.length, position + unused.byteOffset - page.byteOffset);
  }

  while (waiting.length > 0) {
    // All must end before a failure gives the lock up.
    const results = await Promise.allSettled(waiting.splice(-PAGES_AT_ONCE).map(wipe));
    for (const result of results) if (result.status === 'rejected') throw result.reason;
  }
}
