import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

import { unguarded } from '../server/platform/csv';

/** Burmese and Tamil can be told by their letters, and every text has all four translations. */
const SCRIPTS = { Burmese: /[\u1000-\u109f]/, Tamil: /[\u0b80-\u0bff]/ };
/** Tests, sample data, and the words by which an import knows a language. */
const NOT_SHOWN = /\.test\.|testing|demo|import.rows/;

const sheets = {};

beforeAll(() => {
  const folder = mkdtempSync(join(tmpdir(), 'charity-sheets-'));
  execFileSync(process.execPath, ['scripts/translations.mjs', folder]);
  for (const file of readdirSync(folder))
    sheets[file.replace('.csv', '')] = readFileSync(join(folder, file), 'utf8');
  rmSync(folder, { recursive: true });
});

const rowsOf = (name) => parse(sheets[name], { bom: true, from: 2 });

test.each(['Indonesian', 'Tagalog', 'Burmese', 'Tamil'])(
  'the %s sheet opens in Excel, is whole, and starts with safety',
  (name) => {
    expect(sheets[name][0]).toBe('\ufeff');
    const rows = rowsOf(name);
    expect(
      rows.filter(([, where, english, its, fix]) => !where || !english || !its || fix),
    ).toEqual([]);
    expect(rows[0].at(-1)).toBe('dangerNotice');
    const first = rows.slice(
      0,
      rows.findIndex(([mark]) => !mark),
    );
    expect(first.map((row) => row.at(-1))).toEqual(
      expect.arrayContaining(['problems.Hurt', 'phrases.AreYouSafe', 'quickExit', 'fallback.why']),
    );
  },
);

test.each(Object.entries(SCRIPTS))('no %s text in the source is missed', (name, script) => {
  const texts = ['contract', 'server', 'src', 'worker']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => /\.tsx?$/.test(file) && !NOT_SHOWN.test(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/(['"`])(.*?)\1/g)])
    .map(([, , text]) => text)
    .filter((text) => script.test(text));
  const shown = rowsOf(name).flatMap((row) => unguarded(row[3]).split('\n'));
  expect(texts.length).toBeGreaterThan(400);
  expect(texts.filter((text) => !shown.includes(text))).toEqual([]);
});
