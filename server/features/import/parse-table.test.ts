import { edited, formatted, raw, workbook } from '../../testing/workbooks';
import { MAX_CELL_LENGTH, MAX_COLUMNS, MB } from './limits';
import { parseTable } from './parse-table';

const [BOOK, RELATIONS, SHEET] = [
  'xl/workbook.xml',
  'xl/_rels/workbook.xml.rels',
  'xl/worksheets/sheet0.xml',
];
const HEADINGS = ['Name', 'Phone'];
const PERSON = ['Sample', '81230000'];
const ONE_PERSON = { headings: HEADINGS, rows: [{ number: 2, cells: PERSON }], notes: [] };
/** 31 Dec 2027, as a workbook counts it. */
const LAST_DAY = 46_752;

const read = (file) => parseTable(Buffer.from(file));
const list = (...rows) => workbook({ List: [HEADINGS, ...rows] });
const listWith = (cell) =>
  workbook({
    List: [
      [...HEADINGS, 'Other'],
      [...PERSON, cell],
    ],
  });
const otherIn = async (file) => (await read(file)).rows[0].cells[2];
const relation = (kind, target) => (xml) =>
  xml.replace(
    '</',
    `<Relationship Id="${kind}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${kind}" Target="${target}"/></`,
  );
const shared = (index) => raw('s', `<v>${index}</v>`);
const sharing = (file, texts) =>
  edited(file, {
    [RELATIONS]: relation('sharedStrings', '/xl/sharedStrings.xml'),
    'xl/sharedStrings.xml': () => `<sst>${texts.join('')}</sst>`,
  });

test.each([
  [LAST_DAY, 14, '2027-12-31T00:00'],
  [LAST_DAY + 0.5, 'yyyymmdd', '2027-12-31T12:00'],
  [LAST_DAY, '[$-F800]dddd\\,\\ mmmm\\ dd\\,\\ yyyy;@', '2027-12-31T00:00'],
  [LAST_DAY, 17, 'Dec-27'],
  [LAST_DAY - 1e-9, 14, '2027-12-31T00:00'],
  [LAST_DAY, 16, '31-Dec'],
  [LAST_DAY, '[$-409]MMMM\\ YYYY;@', 'December 2027'],
  [LAST_DAY, 'mm/yyyy', '12/2027'],
  [417, '00000', '00417'],
  [123_456, '"M"0000', 'M123456'],
  [417, '"R&D-"General', 'R&D-417'],
  [9_171_234_567, '"+63 "###\\ ###\\ ####', '+63 917 123 4567'],
  [81_234_567, '#,##0.00_);[Red](#,##0.00)', '81234567'],
  [6_581_234_567, '0.00E+00', '6581234567'],
  [1.5, '000', '1.5'],
])('%d with the format %s is read as %s', async (value, format, text) =>
  expect(await otherIn(listWith(formatted(value, format)))).toBe(text),
);

test.each([
  ['e', '<f>NA()</f><v>#N/A</v>', '#N/A'],
  ['e', '<v>#REF!</v>', '#REF!'],
  ['n', '<f>B2+1</f><v>7</v>', '7'],
  ['n', '<f>B2+1</f><v/>', '#N/A'],
  ['str', '<f>""</f><v></v>', undefined],
  ['d', '<v>2027-12-31T00:00:00</v>', '2027-12-31T00:00:00'],
  ['inlineStr', '<is><r><t>Nur</t></r><r><t>&apos;aini</t></r></is>', "Nur'aini"],
])('a cell of type %s with %s is read as %s', async (type, xml, text) =>
  expect(await otherIn(listWith(raw(type, xml)))).toBe(text),
);

test('a date that a strict workbook spells out shows as its format says', async () => {
  const strict = (format) =>
    edited(listWith(formatted('2027-12-31T00:00:00', format)), {
      [SHEET]: (xml) => xml.replace('s="1"', '$& t="d"'),
    });
  expect([await otherIn(strict(14)), await otherIn(strict(17))]).toEqual([
    '2027-12-31T00:00',
    'Dec-27',
  ]);
});

test.each([
  ['true', '2027-12-31T00:00'],
  ['1', '2027-12-31T00:00'],
  ['false', '2023-12-30T00:00'],
])('with date1904="%s", a day is %s', async (flag, text) => {
  const file = edited(listWith(formatted(45_290, 14)), {
    [BOOK]: (xml) => xml.replace('<sheets>', `<workbookPr date1904="${flag}"/>$&`),
  });
  expect(await otherIn(file)).toBe(text);
});

test.each(
  Object.entries({
    'a chart on a sheet of its own': edited(list(PERSON), {
      [BOOK]: (xml) => xml.replace('<sheets>', '$&<sheet name="Chart" r:id="chartsheet"/>'),
      [RELATIONS]: relation('chartsheet', 'chartsheets/sheet1.xml'),
    }),
    'a prefix on its tags': edited(list(PERSON), {
      [SHEET]: (xml) => xml.replace(/<\/?/g, '$&x:'),
    }),
    'shared texts': sharing(list([shared(2), shared(1)]), [
      '<si/>',
      '<si><t>81230000</t></si>',
      '<si><t>Sample</t></si>',
    ]),
    'formatted empty rows to its end': edited(list(PERSON), {
      [SHEET]: (xml) =>
        xml.replace('</sheetData>', '<row r="1048576" s="0"><c r="XFD1048576" s="0"/></row>$&'),
    }),
    'commas out to the last column': [HEADINGS, PERSON]
      .map((row) => row + ','.repeat(16_382))
      .join('\n'),
  }),
)('a file with %s gives its one person', async (_, file) =>
  expect(await read(file)).toEqual(ONE_PERSON),
);

test('a value far to the right is passed over, with a word', async () => {
  const row = Object.assign([...PERSON], { 16_383: 'Stray' });
  const notes = ['Only the first 100 columns are read. Row 2 has something beyond them.'];
  for (const file of [list(row), `${HEADINGS}\n${row}`])
    expect(await read(file)).toEqual({ ...ONE_PERSON, notes });
});

test('a column with no heading is numbered, but a cell too many in a CSV gets none', async () => {
  const row = [...PERSON, 'More'];
  const headingsOf = async (file) => (await read(file)).headings;
  expect(await headingsOf(list(row))).toEqual([...HEADINGS, 'Column 3']);
  expect(await headingsOf(`${HEADINGS},,\n${row},`)).toEqual([...HEADINGS, 'Column 3']);
  expect(await headingsOf(`${HEADINGS}\n${row}`)).toEqual(HEADINGS);
});

test('rows keep their numbers, however far down', async () => {
  const far = workbook({ List: Object.assign([], { 50: HEADINGS, 999_999: PERSON }) });
  expect((await read(far)).rows).toEqual([{ number: 1_000_000, cells: PERSON }]);
  const csv = `${'\n'.repeat(50)}${HEADINGS}\n,\n"Two\nlines",1\n\n${PERSON}`;
  expect((await read(csv)).rows.map(({ number }) => number)).toEqual([53, 55]);
  await expect(read(`${csv}\n\n"Sample`)).rejects.toThrow('Row 57 has a quotation mark');
});

test('of many sheets with a far cell each, the list is read and the rest are counted', async () => {
  const far = Object.assign([], { 9000: Object.assign([], { [MAX_COLUMNS - 1]: 1 }) });
  const others = Array.from({ length: 60 }, (_, index) => [`Other ${index}`, far]);
  expect(
    await read(workbook({ ...Object.fromEntries(others), 'Now &amp; then': [HEADINGS, PERSON] })),
  ).toEqual({
    ...ONE_PERSON,
    notes: ['Only the sheet “Now & then” is read, and not the other 60.'],
  });
});

test('every row of a long list has its own shared texts', async () => {
  const names = Array.from({ length: 5000 }, (_, index) => `Sample ${index}`);
  const file = list(...names.map((_, index) => [shared(names.length - 1 - index), index]));
  const { rows } = await read(
    sharing(
      file,
      names.map((name) => `<si><t>${name}</t></si>`),
    ),
  );
  expect(rows.map(({ cells }) => cells)).toEqual(
    names.reverse().map((name, index) => [name, String(index)]),
  );
});

test('a long text is cut, and the cut lays no permit number bare', async () => {
  const start = 'a'.repeat(MAX_CELL_LENGTH - 9);
  expect(await otherIn(listWith(`${start} G1234567X ${'b'.repeat(30_000)}`))).toBe(
    `${start} •••••567…`,
  );
});

test('what is too much to hold is refused, with its cause and cure', async () => {
  const refuses = (file, cause) =>
    expect(read(file)).rejects.toThrow(new RegExp(`${cause}.*CSV UTF-8`));
  const sheets = Array.from({ length: 101 }, (_, index) => [`Sheet ${index}`, []]);
  await refuses(workbook(Object.fromEntries(sheets)), 'over 100 sheets');
  await refuses(`${HEADINGS}\n${'a'.repeat(5 * MB)}`, 'a row of over 4 MB');
  await refuses(listWith('a'.repeat(2 * MB)), 'holds too much');
  const wordy = list(...Array(500).fill(Array(MAX_COLUMNS).fill(shared(0))));
  await refuses(
    sharing(wordy, [`<si><t>${'န'.repeat(MAX_CELL_LENGTH)}</t></si>`]),
    'holds too much',
  );
  await refuses(sharing(list(PERSON), [' '.repeat(33 * MB)]), 'holds too much');
});

test.each([
  ['is cut short', (xml) => xml.slice(0, xml.indexOf('<c r="B2"'))],
  ['has a cell with no address', (xml) => xml.replace('<c r="B2"', '<c')],
  ['has a bare cell', (xml) => xml.replace(/<c r="B2"[^>]*/, '<c')],
])('a sheet that %s is refused, and not read in part', (_, edit) =>
  expect(read(edited(list(PERSON), { [SHEET]: edit }))).rejects.toThrow('damaged'),
);
