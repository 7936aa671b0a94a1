import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';

import { LANGUAGES } from '@contract/languages';

import { APPLICATION, HOUR, PASSWORD } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest, startServer } from '../../testing/harness';
import { selectRecords } from '../people/records';
import { planImport } from './plan';
import { saveImport } from './saving';

const charity = { callingCode: '+65' };
const server = serverForEachTest({ charity });

const HEADINGS = 'Name,Mobile No.,Email,Member ID,Expiry date,DOB\n';
const people = (hub = server) => selectRecords(hub.ctx.db.read).orderBy('searchName').execute();
const said = ({ text }) => /role="(status|alert)"[^>]*>(<p>)?([^<]*)/.exec(text)?.[3];
const bring = async (rows, typed?) => said(await server.staff.import(HEADINGS + rows, typed));
const previewOf = async (rows) => wordsOf((await server.staff.preview(HEADINGS + rows)).text);
const stored = () =>
  Promise.all(
    ['profiles', 'memberships', 'terms', 'membershipDecisions', 'applications'].map(server.rows),
  );

test('the preview spells out what will happen, and saves nothing', async () => {
  await server.staff.addPerson({ fullName: 'Sample Known', phone: '81110000' });
  const before = await stored();
  const preview = await previewOf(
    'Sample New,81230000,,007,31/12/2027,01/02/90\nsample known,81110000,,,1/2/28,\nSample Bad,123,,,,',
  );
  expect(preview).toMatch(/To add 1 To update 1 Unchanged 0 Refused 1/);
  expect(preview).toMatch(/Row 4: Sample Bad Phone is not one whole phone number/);
  expect(preview).toMatch(/Row 3: Sample Known .*Member through: 1 Feb 2028/);
  expect(preview).toMatch(
    /Row 2: Sample New .*Member number: 007 · Member through: 31 Dec 2027 · Date of birth: 1 Feb 1990/,
  );
  expect(await stored()).toEqual(before);
});

test('a bad row stops all, until staff leave it out', async () => {
  const rows = 'Sample A,81230000,,1,,\nSample B,6.59E+09,,2,,';
  expect(await bring(rows)).toMatch(/Nothing was imported/);
  expect(await people()).toEqual([]);
  expect(await bring(rows, { leaveOut: 'on' })).toBe(
    'Imported: 1 added, 0 updated, 0 unchanged, 1 refused.',
  );
});

test('staff correct the columns and settle the dates, and what they have not previewed is not imported', async () => {
  const asked = await server.staff.preview('Who,Reach,Until when\nSample A,81230000,03/04/2028');
  expect(wordsOf(asked.text)).toContain('No column is “Name”');
  const send = (page, typed) => server.staff.formIn(page, '/import').send(typed);
  const mapped = await send(asked, { column: ['fullName', 'phone', 'expiresAt'] });
  expect(wordsOf(mapped.text)).toContain('03/04/2028 could have its day first');
  const settled = await send(mapped, { dates: 'day-first' });
  expect(wordsOf(settled.text)).toContain('3 Apr 2028');
  const changed = await send(settled, { dates: 'month-first' });
  expect([changed.status, await people()]).toEqual([409, []]);
  await Promise.all([send(changed, {}), send(changed, {})]);
  expect(await people()).toMatchObject([
    { fullName: 'Sample A', expiresAt: '2028-03-04', memberNo: 'M00001' },
  ]);
});

test('a colleague’s import of the same people, or two hours, sends the form back', async () => {
  const rows = 'Sample A,81230000,,1,,';
  const form = server.staff.formIn(await server.staff.preview(HEADINGS + rows), '/import');
  await bring(rows);
  expect(said(await form.send())).toMatch(/changed meanwhile/);
  server.tick(2 * HOUR);
  expect(said(await form.send())).toMatch(/Choose the file/);
  await server.catchUp();
  expect(await server.rows('importDrafts')).toEqual([]);
});

test('of two colleagues who import one file at once, one does', async () => {
  const file = `${HEADINGS}Sample A,81230000,,,,`;
  const colleagues = [server.staff, await server.staffAs('coordinator')];
  const forms = await Promise.all(
    colleagues.map(async (staff) => staff.formIn(await staff.preview(file), '/import')),
  );
  expect(
    (await Promise.all(forms.map((form) => form.send()))).map(({ status }) => status).sort(),
  ).toEqual([303, 409]);
  expect(await people()).toHaveLength(1);
});

test('a plan is not carried out once someone in it has changed', async () => {
  const fields = { fullName: 'Sample Renamed', email: 'hers@example.org' };
  const plan = await planImport(server.ctx, [
    { number: 2, cells: [], fields, problems: {}, reasons: [] },
  ]);
  await server.worker({ email: fields.email });
  await expect(
    server.ctx.db.write((trx) =>
      saveImport(server.ctx, trx, plan, { skipped: new Set(), numbers: [] }),
    ),
  ).rejects.toThrow('changed meanwhile');
});

test('importing again changes nothing, also after a renewal, and tells nobody', async () => {
  const her = await (await server.worker({ fullName: 'Sample User' })).allowPush();
  const rows = `Sample A,81230000,a@example.org,007,30/06/2027,\nSample B,81230000,,,31/12/2027,\nSample B,81230000,,,31/12/2027,\nSample User,,${her.email},,31/12/2027,`;
  expect(await bring(rows)).toBe('Imported: 2 added, 1 updated, 1 unchanged, 0 refused.');
  expect([await server.rows('jobs'), await server.rows('notices')]).toEqual([[], []]);
  await server.staff.must(`/people/${(await people())[0].id}/admit`);
  const before = await stored();
  expect(await previewOf(rows)).toMatch(/To add 0 To update 0 Unchanged 4 Refused 0/);
  await bring(rows);
  expect(await stored()).toEqual(before);
});

test('a file does not undo what staff decided, unless it goes beyond it', async () => {
  const id = await server.staff.addPerson({
    fullName: 'Sample A',
    phone: '81230000',
    expiresAt: '2027-12-31',
  });
  await server.staff.must(`/people/${id}/end-membership`, { reason: 'Sample' });
  for (const day of ['30/11/2027', '31/12/2027'])
    expect(await previewOf(`Sample A,81230000,,,${day},`)).toMatch(
      /To update 0 Unchanged 1.*Differs:.*Member through: .*here: 11 Jun 2027/,
    );
  await bring('Sample A,81230000,,,31/12/2028,');
  expect(
    await previewOf('Sample A,81230000,,,30/11/2028,\nSample B,81230001,,,30/11/2072,'),
  ).toMatch(/Differs: Member through: 30 Nov 2028 .here: 31 Dec 2028.*Check the year/);
});

test.each([
  ['a phone', ['81110000,,', '82220000,,']],
  ['an email', [',a@exmaple.org,', ',b@example.org,']],
  ['a number too', ['81110000,a@exmaple.org,1', '82220000,b@example.org,2']],
])(
  'a row with %s is known again after a correction, which stays, and after a join',
  async (_, ways) => {
    const rows = (year) => `Sample A,${ways[0]},31/12/${year},\nSample B,${ways[1]},31/12/${year},`;
    await bring(rows(2027));
    const [first, second] = await people();
    const corrected = { fullName: 'Corrected Name', phone: '+6589990000', email: 'a@example.org' };
    await server.staff.must(`/people/${first.id}`, corrected);
    const her = await server.worker({ fullName: 'Other Name' });
    await server.staff.must(`/people/${her.id}/join`, { recordId: second.id });
    expect(await previewOf(rows(2027))).toMatch(/To add 0 To update 0 Unchanged 2 Refused 0/);
    await bring(rows(2028));
    expect(await people()).toMatchObject([
      { ...corrected, expiresAt: '2028-12-31' },
      { id: her.id, expiresAt: '2028-12-31' },
    ]);
  },
);

test('a name that the file mends is taken if staff tick Replace', async () => {
  await bring('sample pena,81110000,,,,');
  await bring('Sample Peña,81110000,,,,');
  expect(await people()).toMatchObject([{ fullName: 'sample pena' }]);
  await bring('Sample Peña,81110000,,,,', { replace: 'on' });
  expect(await people()).toMatchObject([{ fullName: 'Sample Peña' }]);
});

test('a row about someone else does not change the term of an account that has its number', async () => {
  await server.staff.admit(await server.worker());
  expect(await previewOf('Other Name,81110000,,M00001,31/12/2029,')).toMatch(
    /To update 0 Unchanged 0 Refused 1.*number is that of Sample Worker, who has another name/,
  );
});

test('rows match by number, then email, then name with phone, and an empty cell erases nothing', async () => {
  await bring(
    'Sample A,81110000,,a1,,01/01/1990\nSample B,82220000,b@example.org,,,\nSample C,83330000,,,,\nSample D,,,0042,,',
  );
  const next =
    'Sample A Renamed,,,A1,,\nSample B,89990000,B@Example.org,,,\nSAMPLE  C,+65 8333 0000,c@example.org,,,\nSample D,84440000,,42,,\nSample Friend,83330000,,,,';
  expect(await bring(next, { replace: 'on' })).toBe(
    'Imported: 1 added, 4 updated, 0 unchanged, 0 refused.',
  );
  expect(
    (await people()).map(({ fullName, phone, email, memberNo, dateOfBirth }) => [
      fullName,
      phone,
      email,
      memberNo,
      dateOfBirth,
    ]),
  ).toEqual([
    ['Sample A Renamed', '+6581110000', null, 'a1', '1990-01-01'],
    ['Sample B', '+6589990000', 'b@example.org', null, null],
    ['SAMPLE C', '+6583330000', 'c@example.org', null, null],
    ['Sample D', '+6584440000', null, '0042', null],
    ['Sample Friend', '+6583330000', null, null, null],
  ]);
  expect(await previewOf('Other Name,81110000,,A1,,')).toContain(
    'Same person? The row says Other Name',
  );
});

test.each([
  [
    'Sample X,,,9,,\nSample Y,,,9,,',
    /Row 2: Sample X Row 3 has the same member number.*Row 2 has the same/,
  ],
  ['Sample X,,x@example.org,8,,\nSample Y,,x@example.org,9,,', /Row 3 has the same email/],
  [
    'Sample X,81230000,,,31/12/2027,\nSample X,81230000,,,31/12/2028,',
    /Row 2 has the same name and phone/,
  ],
  ['Sample A,,b@example.org,1,,', /number is that of Sample A, but its email is that of Sample B/],
  ['Sample X,,b@example.org,9,,', /email is that of Sample B, who has another name/],
  ['Sample A,81110000,,2,,', /number is that of Sample B, who has another name/],
  ['Sample X,,,1,,', /number is that of Sample A, who has another name/],
  ['Sample X,,,9,#N/A,', /Refused 1.*Member through is the error #N\/A/],
  ['Sample X,#REF!,,9,,', /Refused 1.*Phone is the error #REF!/],
  ['Sample X,,,9,,01/01/2020', /Date of birth is 1 Jan 2020, and she must be 16/],
  ['Sample X,,,9,31/12/2207,', /Member through is 31 Dec 2207. Check the year/],
])('the doubtful rows %j are refused', async (rows, cause) => {
  await bring('Sample A,81110000,,1,,\nSample B,,b@example.org,2,,');
  expect(await previewOf(rows)).toMatch(cause);
});

test('a row keeps the details of someone with an account, and its term settles her application', async () => {
  const her = await server.worker({ phone: '+6581230000' });
  await her.post('/me/membership', APPLICATION);
  const [profile] = await server.rows('profiles');
  await bring('Sample Worker,81230000,other@example.org,0042,31/12/2027,01/01/1970');
  await bring(`Other Name,89990000,${her.email},0042,30/11/2027,01/01/1970`);
  expect(await server.rows('profiles')).toEqual([profile]);
  expect((await her.get('/me/membership')).body).toMatchObject({
    status: 'Active',
    renewalPending: false,
    memberNo: '0042',
    expiresAt: '2027-12-31',
    dateOfBirth: APPLICATION.dateOfBirth,
  });
});

test('she is a member through her last day, and no new number is one that was imported', async () => {
  await bring(
    'Sample A,,,m00002,12/06/2027,\nSample B,81230000,,,13/06/2027,\nSample C,,,M00007,,',
  );
  const [first, second, third] = await people();
  await server.staff.must(`/people/${third.id}/erase`, { confirmEmail: 'sample c' });
  await server.staff.addPerson({ fullName: 'Sample D', isMember: 'on' });
  expect([first.memberNo, second.memberNo, (await people())[2].memberNo]).toEqual([
    'm00002',
    'M00008',
    'M00009',
  ]);
  const claim = {
    code: await server.staff.codeFor(first.id),
    email: 'a@example.org',
    password: PASSWORD,
    consent: true,
  };
  await server.travelTo('2027-06-12T23:59:59+08:00');
  const authorization = `Bearer ${(await server.guest.post('/auth/claim', claim)).body.accessToken}`;
  const status = async () =>
    (await server.guest.get('/me/membership', undefined, { authorization })).body.status;
  expect(await status()).toBe('Active');
  server.tick(1000);
  expect(await status()).toBe('Expired');
});

test('a full permit number is on no page, in no download, and not on the disk', async () => {
  const file = `Name,Phone,Work permit no.,Document,DOB
Sample Findable,81230000,G7654321X,0 87654329,
Sample B,bad,0 87654322,,
Sample C G7654323X,81230001,,,
Sample D,WP87654324,,,087654325
Sample,E,81230002,087654326,x,y`;
  const preview = await server.staff.preview(file);
  const form = server.staff.formIn(preview, '/import');
  const refused = await form.send({}, '/import/refused.csv');
  expect(parse(refused.text).map((row) => row.slice(0, 5))).toEqual([
    ['Row', 'Reason', 'Name', 'Phone', 'Work permit no.'],
    ['3', expect.stringContaining('Phone'), 'Sample B', 'bad', '4322'],
    ['4', expect.stringContaining('permit number'), 'Sample C •••••323X', '81230001', ''],
    ['5', expect.stringContaining('Date of birth'), 'Sample D', '…4324', ''],
    ['6', expect.stringContaining('more cells'), 'Sample', 'E', "'0002"],
  ]);
  await form.send({ leaveOut: 'on' });
  expect(await people()).toMatchObject([{ permitLast4: '321X' }]);
  const everything = [preview.text, refused.text, server.logs, await server.bytes()].join();
  expect(everything).toContain('Sample Findable');
  expect(everything).not.toMatch(/765432/);
});

test('a file past the limit is refused on its page', async () => {
  const { status, text } = await server.staff.preview(Buffer.alloc(21 * 1024 * 1024, 'a'));
  expect([status, said({ text })]).toEqual([
    422,
    expect.stringContaining('The limit is 50,000 rows and 20 MB'),
  ]);
});

test('an export opens in Excel with no formula and no lost zero, and is logged', async () => {
  const her = await server.worker({ fullName: '=HYPERLINK("x");@နမூ' });
  await bring('Sample A,81230000,,00417,31/12/2027,');
  const [activity, course] = [await server.staff.activity(), await server.staff.course()];
  await her.post(`/activities/${activity}/bookings`);
  await her.post(`/courses/${course}/enrollments`);
  const files = [];
  for (const path of [
    '/people.csv',
    '/people.csv?view=members',
    `/activities/${activity}/list.csv`,
    `/courses/${course}/list.csv`,
  ]) {
    const { bytes, headers } = await server.staff.get(path);
    expect([bytes.toString('hex', 0, 3), headers.get('content-disposition')]).toEqual([
      'efbbbf',
      expect.stringMatching(/^attachment.*2027-06-12.csv/),
    ]);
    files.push(parse(bytes, { bom: true, columns: true }));
  }
  const [guarded, member] = [
    { fullName: `'${her.fullName}`, phone: "'+6500000000" },
    { memberNo: "'00417", expiresAt: '2027-12-31' },
  ];
  expect(files).toMatchObject([
    [guarded, member],
    [member],
    [{ ...guarded, status: 'Booked' }],
    [{ ...guarded, status: 'Enrolled' }],
  ]);
  expect(
    (await server.rows('staffLog')).filter(({ action }) => action.endsWith('.export')),
  ).toHaveLength(4);
});

test('export and then import changes nothing, and fills an empty hub with the same people', async () => {
  const words = fc
    .string({ unit: fc.constantFrom(...'aB\'"=+-@,;\t\n 01éန်மி＝'), minLength: 1, maxLength: 8 })
    .map((text) => `${text}z`);
  const date = (min, max) =>
    fc
      .date({ min: new Date(min), max: new Date(max), noInvalidDate: true })
      .map((each) => each.toISOString().slice(0, 10));
  const phone = fc.stringMatching(/^\+[1-9]\d{7,14}$/);
  const person = fc.record(
    {
      fullName: words,
      phone,
      email: fc.uuid().map((id) => `${id}@example.org`),
      nationality: words,
      language: fc.constantFrom(...LANGUAGES),
      memberNo: fc.stringMatching(/^[0M]{0,2}\d{1,3}([E/-]\d)?$/),
      expiresAt: date('2027-07-01', '2031-01-01'),
      dateOfBirth: date('1940-01-01', '2005-01-01'),
      employerDistrict: words,
      permitLast4: fc.stringMatching(/^[\dE]{4}$/),
      emergencyName: words,
      emergencyPhone: phone,
    },
    { requiredKeys: ['fullName', 'phone'] },
  );
  const samples = fc.sample(person, { seed: 13, numRuns: 300 });
  for (const fields of samples) await server.staff.postBare('/people', fields);
  for (const fullName of fc.sample(words, { seed: 14, numRuns: 10 }))
    await server.staff.admit(await server.worker({ fullName }));
  expect((await people()).length).toBeGreaterThan(250);

  const empty = await startServer({ charity });
  try {
    const exported = (await server.staff.get('/people.csv')).bytes;
    await empty.staff.import(exported);
    const tidied = async (hub) =>
      (await people(hub))
        .map(({ id, searchName, usesApp, ...fields }) =>
          JSON.stringify({ ...fields, fullName: fields.fullName.replace(/\s+/g, ' ') }),
        )
        .sort();
    expect(await tidied(empty)).toEqual(await tidied(server));
  } finally {
    await empty.stop();
  }

  for (const twice of [1, 2]) await server.staff.addPerson({ nationality: `Sample ${twice}` });
  const exported = (await server.staff.get('/people.csv')).bytes;
  const resaved = stringify(parse(exported, { bom: true }), { delimiter: ';', quoted: true });
  for (const file of [exported, resaved])
    expect(wordsOf((await server.staff.preview(file)).text)).toMatch(
      /To add 0 To update 0 Unchanged \d+ Refused 0/,
    );
});
