import { APPLICATION } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest } from '../../testing/harness';
import { selectRecords } from '../people/records';

// An import, crossed with what staff put right before and after it.

const server = serverForEachTest({ charity: { callingCode: '+65' } });

const people = () => selectRecords(server.ctx.db.read).orderBy('searchName').execute();
const column = async (field) => (await people()).map((person) => person[field]);
const said = ({ text }) => /role="(status|alert)"[^>]*>(<p>)?([^<]*)/.exec(text)?.[3];
const bring = async (file, typed?) => said(await server.staff.import(file, typed));
const previewOf = async (file) => wordsOf((await server.staff.preview(file)).text);
const days = async () =>
  (await server.rows('terms'))
    .sort((a, b) => a.sequence - b.sequence)
    .map(({ startsAt, expiresAt }) => `${startsAt} ${expiresAt}`);

test('every number in the file is reserved, also of rows that are refused or left out', async () => {
  const file = (phone) => `Name,Phone,Member no,Expiry
Sample A,81110000,M00108,2027-12-31
Sample B,81110001,,2027-12-31
Sample C,${phone},M00109,2027-12-31
Sample D,81110003,M00110,2027-12-31
${phone === 'bad' ? 'Sample, E' : 'Sample E'},81110004,M00111,2027-12-31`;
  expect(await previewOf(file('bad'))).toContain(
    'a new member number, because the file gives none: 1',
  );
  expect(await bring(file('bad'), { leaveOut: 'on', skipRow: '5' })).toBe(
    'Imported: 2 added, 0 updated, 0 unchanged, 2 refused, 1 left out.',
  );
  await server.staff.addPerson({ fullName: 'Sample Walk-in', isMember: 'on' });
  await bring(file('81110002'));
  expect(await column('memberNo')).toEqual(
    [108, 112, 109, 110, 111, 113].map((serial) => `M00${serial}`),
  );
  const log = await (await server.staffAs('admin')).get('/log');
  expect(wordsOf(log.text)).toContain('Imported people 3 added, 0 updated, 2 unchanged, 0 refused');
});

test('a row that the preview does not list is left out by its number', async () => {
  const rows = Array.from({ length: 30 }, (_, index) => `Sample ${index + 2},${81110000 + index}`);
  const file = `Name,Phone\n${rows.join('\n')}`;
  expect(wordsOf((await server.staff.import(file, { skipRows: '30, 99' })).text)).toContain(
    '“99” is not the number of a row',
  );
  await bring(file, { skipRows: '30, 31' });
  expect((await column('fullName')).filter((name) => /3\d/.test(name))).toEqual([]);
  expect(await people()).toHaveLength(28);
});

test('numbers that a first import missed are put right, even where people change places', async () => {
  const file = (heading) =>
    `Name,Phone,${heading},Expiry\nSample A,81110000,M00002,2027-12-31\nSample B,81110001,M00001,2027-12-31\nSample C,81110002,0417,2027-12-31`;
  await bring(file('Ref'));
  expect(await previewOf(file('Card No.'))).toContain('file’s (Member number: 3)');
  expect(await bring(file('Card No.'), { replace: 'on', skipRow: '3' })).toMatch(
    /Sample B would still have the number M00002/,
  );
  await bring(file('Card No.'), { replace: 'on' });
  expect(await column('memberNo')).toEqual(['M00002', 'M00001', '0417']);
  await server.staff.must(`/people/${(await column('id'))[2]}/undo`);
  expect((await column('memberNo'))[2]).toBe('M00003');
});

test('a card number that could be a work permit’s is asked about', async () => {
  expect(await previewOf('Name,Phone,Card No.\nSample A,81110000,087654321')).toContain(
    'could hold work permit numbers',
  );
});

const WITH_CONTACT =
  'Name,Phone,Member no,Emergency name,Emergency phone,Expiry\nSample A,81110000,7,Sample Kin,82220000,2027-12-31';

test.each([
  [{ fullName: 'Corrected Name' }],
  [{ emergencyPhone: '+6583330000' }],
  [{ emergencyName: 'Other Kin', emergencyPhone: '' }],
])('the correction %j stays, whether it is made before or after a preview', async (corrected) => {
  await bring(WITH_CONTACT);
  const [{ id }] = await people();
  const later = WITH_CONTACT.replace('2027', '2028');
  const form = server.staff.formIn(await server.staff.preview(later), '/import');
  await server.staff.must(`/people/${id}`, corrected);
  const [before] = await people();
  expect(said(await form.send())).toMatch(/changed meanwhile/);
  expect(await previewOf(later)).toContain('Differs:');
  await bring(later);
  expect(await people()).toEqual([{ ...before, startsAt: '2028-01-01', expiresAt: '2028-12-31' }]);
  await bring(later, { replace: 'on' });
  expect(await people()).toMatchObject([
    { fullName: 'Sample A', emergencyName: 'Sample Kin', emergencyPhone: '+6582220000' },
  ]);
});

test('a corrected number stays, also for a row that has nothing else to know her by', async () => {
  const file = 'Name,Member no\nSample A,7';
  await bring(file);
  await server.staff.must(`/people/${(await column('id'))[0]}/member-no`, { memberNo: '70' });
  await bring(file);
  expect(await column('memberNo')).toEqual(['70']);
});

test('Replace never changes the email that she signs in with', async () => {
  const her = await server.worker({ phone: '+6581110000' });
  await her.post('/me/membership', APPLICATION);
  await bring('Name,Phone,Email,District\nSample Worker,81110000,other@example.org,Jurong', {
    replace: 'on',
  });
  expect(await people()).toMatchObject([{ email: her.email, employerDistrict: 'Jurong' }]);
});

test('an erased person does not come back with the same file', async () => {
  const file = (number) => `Name,Phone,Member no\nSample A,81110000,${number}\nSample B,81110001,8`;
  await bring(file('007'));
  await server.staff.must(`/people/${(await column('id'))[0]}/erase`, { confirmEmail: 'Sample A' });
  const longer = `${file('7')}\nSample C,81110002,9`;
  expect(await previewOf(longer)).toContain('holder, was erased: row 2, number 7');
  await bring(longer);
  expect(await column('fullName')).toEqual(['Sample B', 'Sample C']);
});

test('the preview points out who may be here already', async () => {
  await server.staff.addPerson({ fullName: 'Sample Luz', phone: '81110000' });
  await server.staff.addPerson({ fullName: 'Nwe Nwe Sample', phone: '82220000' });
  expect(
    await previewOf(
      'Name,Phone\nSample Luz Longer,81110000\nNweNwe Sample,83330000\nSample X,83330000',
    ),
  ).toMatch(
    /as Sample Luz: similar name, same phone.*as Nwe Nwe Sample: similar name.*Row 3 has the same phone/,
  );
});

test.each([
  ['a few days move her last day', ',2028-01-15', ['2027-01-01 2028-01-15']],
  ['more renew her', ',2028-12-31', ['2027-01-01 2027-12-31', '2028-01-01 2028-12-31']],
  ['her first start', '2027-01-01,2028-12-31', ['2027-01-01 2027-12-31', '2028-01-01 2028-12-31']],
  [
    'a start within it',
    '2027-12-01,2028-11-30',
    ['2027-01-01 2027-11-30', '2027-12-01 2028-11-30'],
  ],
  [
    'a start after a gap',
    '2028-03-01,2029-02-28',
    ['2027-01-01 2027-12-31', '2028-03-01 2029-02-28'],
  ],
])('extending a term: %s, and the same file then has nothing to say', async (_, given, terms) => {
  const file = (dates) => `Name,Member no,From,Through\nSample A,7,${dates}`;
  await bring(file('2027-01-01,2027-12-31'));
  await bring(file(given));
  expect(await days()).toEqual(terms);
  expect(await previewOf(file(given))).toMatch(/To update 0 Unchanged 1(?!.*Differs)/);
});

test('a first day that came alone is kept until a last day comes', async () => {
  await bring('Name,Member no,Joined\nSample A,7,2018-03-01');
  expect(await people()).toMatchObject([{ startsAt: '2018-03-01', expiresAt: null }]);
  await bring('Name,Member no,Expiry\nSample A,7,2027-12-31');
  expect(await days()).toEqual(['2018-03-01 2027-12-31']);
});

test('an import that was undone is not done again by the same file', async () => {
  const file = 'Name,Member no,Expiry\nSample A,7,2027-12-31';
  await bring(file);
  await server.staff.must(`/people/${(await column('id'))[0]}/undo`);
  await bring(file);
  expect(await people()).toMatchObject([{ memberNo: '7', expiresAt: null }]);
});

test('an erased person does not come back with a file that has no numbers', async () => {
  const file = 'Name,Phone\nSample A,81110000';
  await bring(file);
  await server.staff.must(`/people/${(await column('id'))[0]}/erase`, { confirmEmail: 'Sample A' });
  expect(await previewOf(file)).toMatch(/To add 0.*was erased: row 2/);
});

test('two rows whose records were joined stay one person, and either can renew her', async () => {
  const file = (year) =>
    `Name,Phone,Member no,Expiry\nSample A,81110000,7,2027-12-31\nSample A Longer,81110001,90,${year}-12-31`;
  await bring(file(2027));
  const [id, recordId] = await column('id');
  await server.staff.must(`/people/${id}/join`, { recordId });
  await bring(file(2028));
  expect(await people()).toMatchObject([{ id, memberNo: '7', expiresAt: '2028-12-31' }]);
});

const through = (day, phone = '81110000') => `Name,Phone,Expiry\nSample Worker,${phone},${day}`;

test('a mistyped year that staff corrected does not come back, or block her next renewal', async () => {
  await bring(through('2029-06-30'));
  await server.staff.must(`/people/${(await column('id'))[0]}/last-day`, {
    expiresAt: '2027-06-30',
  });
  await bring(through('2029-06-30'));
  expect(await column('expiresAt')).toEqual(['2027-06-30']);
  await bring(through('2028-06-30'));
  expect(await column('expiresAt')).toEqual(['2028-06-30']);
});

test('an old file takes away no renewal that was made at the desk, even with Replace', async () => {
  const file = (name) => `Name,Phone,Member no,Expiry\n${name},81110000,7,2027-06-01`;
  await bring(file('Sample A'));
  await server.staff.must(`/people/${(await column('id'))[0]}/admit`);
  await bring(file('Sample Anna'), { replace: 'on' });
  expect(await people()).toMatchObject([{ fullName: 'Sample Anna', expiresAt: '2028-06-11' }]);
});

test('a few more days leave her renewal waiting, and a further term approves none of its details', async () => {
  const her = await server.worker({ phone: '+6581110000' });
  await server.staff.admit(her, { expiresAt: '2027-06-30' });
  await her.post('/me/membership', { ...APPLICATION, employerDistrict: 'Jurong' });
  await bring(through('2027-07-20'));
  expect(await column('isApplying')).toEqual([1]);
  await bring(through('2028-07-20'));
  expect(await people()).toMatchObject([
    { isApplying: 0, employerDistrict: APPLICATION.employerDistrict },
  ]);
});

test('the preview warns before it makes an ended member one again', async () => {
  await bring(through('2027-12-31'));
  await server.staff.must(`/people/${(await column('id'))[0]}/end-membership`, { reason: 'Left' });
  expect(await previewOf(through('2028-12-31'))).toContain('Staff ended her membership (Left)');
});

test('a number does not join a row to someone who has a part of its name and another phone', async () => {
  await server.staff.addPerson({ fullName: 'Sample', phone: '82220000', isMember: 'on' });
  expect(await previewOf('Name,Phone,Member no\nSample Longer,81110000,M00001')).toContain(
    'Refused 1',
  );
});

test('an email that staff emptied is not filled again by the same row', async () => {
  const file = 'Name,Phone,Email\nSample A,81110000,employer@example.org';
  await bring(file);
  await server.staff.must(`/people/${(await column('id'))[0]}`, { email: '' });
  await bring(file);
  expect(await column('email')).toEqual([null]);
});

test('a renewal’s start does not become that of an earlier term whose own is unknown', async () => {
  await bring('Name,Member no,From,Through\nSample A,7,,2027-06-30');
  await bring('Name,Member no,From,Through\nSample A,7,2027-06-10,2028-06-09');
  expect(await days()).toEqual(['null 2027-06-09', '2027-06-10 2028-06-09']);
});
