import { serverForEachTest } from '../../testing/harness';
import { keepDraft, openDraft } from './drafts';
import { READER_LIMITS } from './limits';
import { readTable } from './table';

const server = serverForEachTest();

const fileOf = (count, remarks = 1) =>
  Buffer.from(
    `Name,Phone${',Remark'.repeat(remarks)}\n` +
      Array.from(
        { length: count },
        (_, index) => `Sample ${index},81230000${`,နမူနာ ${index}`.repeat(remarks)}\n`,
      ).join(''),
  );

test('a long table comes whole from the reader and from its draft, or not at all', async () => {
  const table = await readTable(fileOf(20_000));
  expect(table.rows).toHaveLength(20_000);
  expect(table.rows.at(-1)).toEqual({
    number: 20_001,
    cells: ['Sample 19999', '81230000', 'နမူနာ 19999'],
  });
  const key = await keepDraft(server.ctx, table);
  expect(await openDraft(server.ctx, key)).toEqual(table);

  const parts = await server.rows('importDrafts');
  expect(parts.length).toBeGreaterThan(2);
  const [largest] = parts.sort((a, b) => b.sealed.length - a.sealed.length);
  await server.ctx.db.write((trx) =>
    trx.deleteFrom('importDrafts').where('hash', '=', largest.hash).execute(),
  );
  expect(await openDraft(server.ctx, key)).toBeUndefined();
});

test('a reader past its time or memory is stopped, and the next file is read', async () => {
  await expect(readTable(fileOf(1), { ...READER_LIMITS, seconds: 0.001 })).rejects.toThrow(
    /takes over .* seconds to read. Copy only/,
  );
  await expect(readTable(fileOf(40_000, 20), { ...READER_LIMITS, heapMb: 16 })).rejects.toThrow(
    /takes too much memory to read. Copy only/,
  );
  await expect(readTable(Buffer.from('\n'))).rejects.toThrow('This file is empty.');
});

test('a second file waits its turn, and a third is sent away', async () => {
  const results = await Promise.allSettled([1, 2, 3].map((count) => readTable(fileOf(count))));
  expect(results.map(({ value, reason }) => value?.rows.length ?? reason.message)).toEqual([
    1,
    2,
    'Other files are being read. Choose yours again in a minute.',
  ]);
});
