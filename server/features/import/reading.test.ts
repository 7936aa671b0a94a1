import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { DateTime } from 'luxon';

import { CHARITY } from '../../testing/client';
import { formatted, workbook } from '../../testing/workbooks';
import { readPhone } from '../people/phones';
import { guessColumns } from './columns';
import { readDate } from './dates';
import { parseTable } from './parse-table';
import { readRows } from './rows';

const hub = { charity: { ...CHARITY, callingCode: '+65' }, now: () => '2027-06-12T04:00:00.000Z' };

async function reading(file, order?) {
  const table = await parseTable(Buffer.from(file));
  return readRows(hub, table, { columns: guessColumns(table.headings), order });
}

/** Each row's fields, or why it is refused. */
async function read(file, order?) {
  const { rows, question } = await reading(file, order);
  return (
    question?.text ??
    rows.map(({ number, fields, reasons }) =>
      reasons.length > 0 ? `${number}: ${reasons.join(' ')}` : fields,
    )
  );
}

const CLEAN = `Name,Mobile No.,Member ID,Expiry date,DOB
Sample Peña,8123 4567,00417,31/12/2027,15/04/1990
နမူနာ,+95 9 212 3456,A-12,01/02/2028,03/11/1968
`;
const EXPECTED = [
  {
    fullName: 'Sample Peña',
    phone: '+6581234567',
    memberNo: '00417',
    expiresAt: '2027-12-31',
    dateOfBirth: '1990-04-15',
  },
  {
    fullName: 'နမူနာ',
    phone: '+9592123456',
    memberNo: 'A-12',
    expiresAt: '2028-02-01',
    dateOfBirth: '1968-11-03',
  },
];
const day = (date) => new Date(date);
const HEADINGS = CLEAN.split('\n')[0].split(',');

test.each(
  Object.entries({
    clean: CLEAN,
    semicolons: `sep=;\n${CLEAN.replaceAll(',', ';')}`,
    tabs: CLEAN.replaceAll(',', '\t'),
    'a byte order mark and CRLF': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
    totals: `${CLEAN}Total members,,2,,\nGrand total: 2,,,,\n,SUBTOTAL,"1,250.00",,\n`,
    'titles and empty rows': `Members, 2027; all\n\n,,,,\n${CLEAN.replaceAll('\n', '\n,,,,\n\n')}`,
    'headings on each page': CLEAN.replace('\nန', `\n${HEADINGS}\nန`),
    'quotes and padding': CLEAN.replace(/[^,\n]+/g, ' " $&\u00a0"'),
    'other columns': CLEAN.replace('Name', 'Employer name,Permit expiry,No.,NAME ').replace(
      /^(?=Sample|န)/gm,
      'Sample Employer,01/01/2030,1,',
    ),
    'short dates': CLEAN.replace('31/12/2027,15/04/1990', '31-Dec-27,15-APR-90').replace(
      '01/02/2028,03/11/1968',
      '"February 1, 2028",3 Nov 68',
    ),
    'month first': CLEAN.replace('31/12/2027,15/04/1990', '12/31/27,4/15/90').replace(
      '01/02/2028,03/11/1968',
      '2/1/28 0:00,11/3/68',
    ),
    'Excel’s serial days': CLEAN.replace('31/12/2027', '46752').replace(
      '8123 4567',
      '6581234567.0',
    ),
    'decomposed accents': CLEAN.normalize('NFD'),
    'a workbook': workbook({
      Hidden: [HEADINGS, ['Sample Old', 81230000]],
      Cover: [['Our members']],
      List: [
        ['As of today'],
        [],
        HEADINGS,
        [
          'Sample Peña',
          81234567,
          formatted(417, '00000'),
          day('2027-12-31T17:00Z'),
          day('1990-04-15'),
        ],
        ['နမူနာ', '+95 9 212 3456', formatted(12, '"A-"00'), day('2028-02-01'), '3 Nov 1968'],
      ],
    }),
    'a workbook that LibreOffice saved': readFileSync(`${__dirname}/fixtures/sample-members.xlsx`),
  }),
)('a file with %s gives the same people', async (_, file) =>
  expect(await read(file)).toEqual(EXPECTED),
);

test('the order of day and month is settled for the whole file, or asked for', async () => {
  const unclear = 'Name,Phone,Expires\nSample,81234567,03/04/2028\n';
  expect(await read(unclear)).toBe('03/04/2028 could have its day first, or its month.');
  expect(await read(unclear, 'month-first')).toMatchObject([{ expiresAt: '2028-03-04' }]);
  expect(await read(`${unclear}Sample B,81234567,13/04/2028`)).toMatchObject([
    { expiresAt: '2028-04-03' },
    {},
  ]);
  expect(await read(unclear.replace('03/04', '04/04'))).toMatchObject([
    { expiresAt: '2028-04-04' },
  ]);
  const mixed = `${unclear}Sample B,81234567,13/04/2028\nSample C,81234567,04/13/2028`;
  expect(await read(mixed)).toBe('13/04/2028 has its day first, and 04/13/2028 its month.');
  expect((await read(mixed, 'day-first'))[2]).toMatch(
    /^4: Member through “04\/13\/2028” is not a real/,
  );
});

test('dates that Excel has half swapped are questioned', async () => {
  const dates = [...[2, 3, 4, 5, 6].map((date) => day(`2028-01-0${date}`)), '31/12/2027'];
  const file = (cells) =>
    workbook({
      List: [['Name', 'Phone', 'Expiry'], ...cells.map((cell) => ['Sample', 81234567, cell])],
    });
  expect(await read(file(dates))).toMatch(/swapped day and month in some cells of “Expiry”/);
  expect(await read(file([...dates, day('2028-01-20')]))).toHaveLength(7);
});

test('any day, in any usual format, is read as that day', () => {
  const formats = [
    'yyyy-MM-dd',
    'yyyy/M/d',
    'yyyyMMdd',
    'dd/MM/yyyy',
    'd.M.yy',
    'd-MMM-yy',
    'ddMMMyyyy',
    'cccc, d MMMM yyyy',
    'MMM d, yyyy',
    'dd/MM/yyyy HH:mm',
  ];
  const calendar = { order: 'day-first', today: '2027-06-12', zone: CHARITY.timeZone };
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 36_000 }),
      fc.constantFrom(...formats),
      (daysAgo, format) => {
        const born = DateTime.fromISO(calendar.today, { zone: 'utc', locale: 'en-US' }).minus({
          days: daysAgo,
        });
        expect(readDate(born.toFormat(format), 'past', calendar)).toBe(born.toISODate());
      },
    ),
    { seed: 13, numRuns: 1000 },
  );
  expect(readDate('2027-12-30T16:00:00Z', 'end', calendar)).toBe('2027-12-31');
  for (const unclear of ['31-Dec-99', 'Dec 2027', '2027', '31/12', 'soon'])
    expect(readDate(unclear, 'end', calendar)).toBeUndefined();
});

test.each([
  ['8123-4567', '+6581234567'],
  ['(65) 8123 4567', '+6581234567'],
  ['65123456', '+6565123456'],
  ['81,234,567', '+6581234567'],
  ['0065 8123 4567', '+6581234567'],
  ['639171234567', '+639171234567'],
  ['၈၁၂၃၄၅၆၇', '+6581234567'],
  // Home numbers with no country code, also once Excel has dropped their 0.
  ['09171234567', undefined],
  ['9171234567', undefined],
  ['8123456789', undefined],
  ['85251234567', undefined],
  ['8123 4567 / 9123 4567', undefined],
  ['+65 8123 4567/9123 4567', undefined],
  ['8123456', undefined],
])('the phone %s is read as %s', (typed, number) => expect(readPhone(typed, '+65')).toBe(number));

test('a local phone follows the charity’s country, and needs one', () => {
  expect([readPhone('012-345 6789', '+60'), readPhone('123456789', '+60')]).toEqual([
    '+60123456789',
    '+60123456789',
  ]);
  expect(readPhone('81234567', undefined)).toBeUndefined();
});

test.each([
  ['Sample,6.59E+09,1', /Phone was shortened by Excel.*format the column as Text/],
  ['Sample,81234567,1.2E+11', /Member number was shortened by Excel/],
  ['???? ??,81234567,1', /Name has lost its letters.*UTF-8/],
  ['Sample,Second,81234567,1', /more cells than there are headings/],
  [',81234567,1', /no name/],
  ['Sample,N/A,-', /needs a phone, an email or a member number/],
  ['Sample (FING 123 4567-X),81234567,1', /Name holds a full permit number/],
  ['Sample,81234567,WP 0 12345678', /Member number holds a full permit number/],
  ['…7890,81234567,1', /Name was cut short/],
  ['Sample,81234567,G1234567X', /Member number holds a full permit number/],
])('the row %s is refused with its cause', async (row, cause) => {
  expect(await read(`Title\n\nName,Phone,Member no\n${row}`)).toEqual([
    expect.stringMatching(new RegExp(`^4: .*${cause.source}`)),
  ]);
});

test.each([
  [Buffer.from(CLEAN, 'latin1'), /not UTF-8.*CSV UTF-8/],
  [Buffer.from('Name,Phone\nSample,81234567', 'utf16le'), /not UTF-8/],
  [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old xls file/],
  [workbook({ List: [HEADINGS] }).subarray(0, 200), /damaged/],
  [CLEAN.replace('Sample', '"Sample'), /Row 2 has a quotation mark/],
  ['\n,,\n', /empty/],
  [`Name,Phone\n${'a,1\n'.repeat(50_001)}`, /limit is 50,000 rows and 20 MB/],
])('file %# is refused whole, with its cause', (file, cause) =>
  expect(read(file)).rejects.toThrow(cause),
);

test('names in two columns are joined, and what is not read is said', async () => {
  const file = workbook({
    Now: [
      ['First name', 'Surname', 'Phone', 'Mobile', 'Language', 'FIN', 'Remarks'],
      ['Sample', 'Peña', 61234567, 81234567, 'Sinhala', 'g1234567x', 'Kind'],
    ],
    Before: [['Name', 'Phone']],
  });
  const { rows, notes } = await reading(file);
  expect(rows[0].fields).toEqual({
    fullName: 'Sample Peña',
    phone: '+6581234567',
    permitLast4: '567X',
  });
  expect(notes.join(' ')).toMatch(
    /and not “Before”.*not imported: Phone, Remarks.*nobody a member.*English stands in: 1/,
  );
});

test('a heading that may be about somebody else, or about her permit, is not guessed', () => {
  const headings = [
    'Name (as in passport)',
    'Phone 1',
    'Mobile (NOK)',
    'Email (Sponsor)',
    'Expiry date (WP)',
    'Renewal date (dd/mm/yy)',
    'Permit card No',
  ];
  expect(guessColumns(headings)).toEqual(['fullName', 'phone', '', '', '', 'expiresAt', '']);
});

test('a heading’s own order of dates settles it, and one slip against it is questioned', async () => {
  const file = 'Name,Phone,Expiry (DD/MM/YYYY)\nSample,81234567,01/03/2028';
  expect(await read(file)).toMatchObject([{ expiresAt: '2028-03-01' }]);
  expect(await read(`${file}\nSample B,81234567,01/13/2028`)).toMatch(
    /has its day first, and 01\/13\/2028 its month/,
  );
});

test.each(['Valid', 'G1234567N (expired)', '31/12/2027', '123'])(
  'the permit %s is refused',
  async (cell) =>
    expect(await read(`Name,Phone,Work permit\nSample,81234567,${cell}`)).toEqual([
      expect.stringContaining('last 4'),
    ]),
);
