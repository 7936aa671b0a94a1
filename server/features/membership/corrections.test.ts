import { APPLICATION, MINUTE } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest } from '../../testing/harness';

// Everyday slips, and how staff put them right.

const server = serverForEachTest();
let her;
beforeEach(async () => void (her = await server.worker()));

const mine = async () => (await her.get('/me/membership')).body;
const herPage = async () => wordsOf((await server.staff.get(`/people/${her.id}`)).text);
const post = (action, fields = {}) => server.staff.post(`/people/${her.id}/${action}`, fields);
const decide = (action, fields = {}) => server.staff.must(`/people/${her.id}/${action}`, fields);
const edit = (fields) => server.staff.must(`/people/${her.id}`, fields);
const goTo = (date) => server.travelTo(`${date}T12:00:00+08:00`, her);
const kindsTold = async () => (await her.notices()).map(({ kind }) => kind);
const importTerm = (days) =>
  server.staff.import(`Name,Email,From,Through\n${her.fullName},${her.email},${days}`);

function apply(changes = {}) {
  server.tick(MINUTE);
  return her.post('/me/membership', { ...APPLICATION, ...changes });
}

test.each([
  ['joined in 2018', '2018-03-01'],
  ['has no known start', null],
])('the last day of a member who %s is corrected, and she is told', async (_, startsAt) => {
  await importTerm(`${startsAt ?? ''},2027-12-31`);
  await decide('last-day', { expiresAt: '2028-01-31' });
  expect(await mine()).toMatchObject({ startsAt, expiresAt: '2028-01-31' });
  expect(await kindsTold()).toEqual(['MembershipChanged']);
  await decide('last-day', { startsAt: '2019-03-01' });
  expect(await mine()).toMatchObject({ startsAt: '2019-03-01', expiresAt: '2028-01-31' });
  expect(await kindsTold()).toHaveLength(1);
});

test('an earlier term is corrected, but never into another, and leaves no gap ahead', async () => {
  await importTerm('2026-07-01,2027-06-30');
  await decide('admit');
  for (const [action, fields, cause] of [
    ['last-day', { startsAt: '2027-06-30' }, 'runs through 30 Jun 2027'],
    ['last-day', { startsAt: '2027-08-01' }, 'only if it follows straight on'],
    ['terms/1', { startsAt: '1926-07-01' }, 'year'],
    ['last-day', { expiresAt: '2026-07-31' }, 'cannot end earlier'],
    ['terms/1', { expiresAt: '2026-07-31' }, 'Her next term starts on 1 Jul 2027'],
    ['terms/1', { expiresAt: '2028-06-30' }, 'Her next term starts on 1 Jul 2027'],
  ]) {
    const { status, text } = await post(action, fields);
    expect([status, wordsOf(text)]).toEqual([422, expect.stringContaining(cause)]);
  }
  await decide('terms/1', { expiresAt: '2027-06-20' });
  expect(await mine()).toMatchObject({ startsAt: '2027-06-21', expiresAt: '2028-06-30' });
});

test('an ending by mistake is undone, with the application that she sent since', async () => {
  await server.staff.admit(her);
  await goTo('2027-08-01');
  const before = await mine();
  await decide('end-membership', { reason: 'Wrong person' });
  await apply({ employerDistrict: 'Jurong' });
  expect(await herPage()).toMatch(
    /member through 11 Jun 2028. What she sent on .* is taken back too/,
  );
  await decide('undo');
  expect(await mine()).toEqual(before);
  expect(await kindsTold()).toEqual([
    'MembershipChanged',
    'MembershipChanged',
    'MembershipApproved',
  ]);
  expect(await herPage()).toMatch(/Ended: Wrong person .* Undone by Sample caseworker/);
});

test('a lapsed member who was renewed by mistake is lapsed again', async () => {
  await importTerm('2025-01-01,2025-12-31');
  const before = await mine();
  await decide('admit');
  await decide('undo');
  expect(await mine()).toEqual({ ...before, status: 'Expired' });
});

test('undoing an approval lets the application wait again, with what staff corrected since', async () => {
  await importTerm('2026-07-01,2027-06-30');
  await edit({ employerDistrict: 'Bedok', permitLast4: '111A' });
  await apply({ employerDistrict: 'Jurong', permitLast4: '222B' });
  await decide('approve');
  await edit({ permitLast4: '333C' });
  await decide('undo');
  expect(await mine()).toMatchObject({
    renewalPending: true,
    expiresAt: '2027-06-30',
    employerDistrict: 'Bedok',
    permitLast4: '333C',
    lastSent: { employerDistrict: 'Jurong', permitLast4: '333C' },
  });
});

test('Undo is refused on a page that a colleague has overtaken', async () => {
  await server.staff.admit(her);
  const form = await server.staff.form(`/people/${her.id}`, `/people/${her.id}/undo`);
  await decide('last-day', { expiresAt: '2028-01-31' });
  expect([(await form.send()).status, (await mine()).expiresAt]).toEqual([409, '2028-01-31']);
});

test('her number is corrected, but not to one that is held, and no new number is that one', async () => {
  await server.staff.admit(her);
  await server.staff.addPerson({ fullName: 'Sample Holder', memberNo: '007' });
  for (const [memberNo, cause] of [
    ['7', 'Sample Holder has the number 007'],
    [' ', 'Fill this in'],
    ['G7654321X', 'permit number'],
  ])
    expect(wordsOf((await post('member-no', { memberNo })).text)).toContain(cause);
  await decide('member-no', { memberNo: 'M00002' });
  expect((await mine()).memberNo).toBe('M00002');
  const next = await server.worker();
  await server.staff.admit(next);
  expect((await next.get('/me/membership')).body.memberNo).toBe('M00003');

  await server.staff.must(`/people/${next.id}/member-no`, { memberNo: 'M00001' });
  expect(wordsOf((await post('undo')).text)).toContain('M00001, now belongs to');
});

test('she has one emergency contact, whatever waits for approval', async () => {
  await apply();
  await edit({ emergencyName: '', emergencyPhone: '' });
  await decide('approve');
  expect(await mine()).toMatchObject({ emergencyName: null, emergencyPhone: null });

  await goTo('2028-06-01');
  await apply({ emergencyName: 'Sample Sister', emergencyPhone: '+639170000001' });
  await her.patch('/me/emergency-contact', { emergencyPhone: '+639170000002' });
  expect((await herPage()).match(/Emergency contact Sample \w+, \S+/g)).toEqual(
    Array(2).fill('Emergency contact Sample Sister, +639170000002'),
  );
  await decide('approve');
  expect(await mine()).toMatchObject({
    emergencyName: 'Sample Sister',
    emergencyPhone: '+639170000002',
  });
});

test('a rejected renewal keeps what she sent, and its reason goes once it is moot', async () => {
  await server.staff.admit(her);
  await goTo('2028-06-01');
  await apply({ employerDistrict: 'Jurong' });
  await decide('reject', { rejectReason: 'Check the permit' });
  expect(await mine()).toMatchObject({
    employerDistrict: APPLICATION.employerDistrict,
    lastSent: { employerDistrict: 'Jurong' },
  });
  await decide('last-day', { expiresAt: '2028-12-31' });
  expect(await mine()).toMatchObject({ status: 'Active', rejectReason: null });
});

async function joinRow(days) {
  await server.staff.import(`Name,Member no,From,Through\nOlder Record,7,${days}`);
  const { profileId } = (await server.rows('memberships')).find(({ memberNo }) => memberNo === '7');
  await decide('join', { recordId: profileId });
}

test('a join leaves an ending in force', async () => {
  await importTerm('2027-01-01,2027-12-31');
  await decide('end-membership', { reason: 'Left' });
  await joinRow('2027-02-01,2027-12-31');
  expect(await mine()).toMatchObject({ status: 'Expired', rejectReason: 'Left' });
});

test('a join with a term of unknown start leaves her gaps and renewals as they were', async () => {
  await importTerm('2024-01-01,2024-12-31');
  await importTerm('2026-07-01,2027-06-30');
  await joinRow(',2027-12-31');
  expect(await herPage()).toMatch(
    /Her terms 1 Jul 2026 through 31 Dec 2027 Now.* through 31 Dec 2024/,
  );
});

test('a join is refused once she would get another number than its page said', async () => {
  await server.staff.addPerson({ fullName: her.fullName });
  const [recordId] = (await server.rows('profiles')).flatMap(({ id }) => (id === her.id ? [] : id));
  const form = await server.staff.form(`/people/${her.id}`, `/people/${her.id}/join`);
  await server.staff.must(`/people/${recordId}/admit`);
  expect((await form.send()).status).toBe(409);
});

test('undoing a rejection brings back that application, and not the one that she sent since', async () => {
  await apply({ employerDistrict: 'Bedok' });
  const before = await mine();
  await decide('reject', { rejectReason: 'Wrong person' });
  await apply({ employerDistrict: 'Jurong' });
  await decide('undo');
  expect(await mine()).toEqual(before);
});
