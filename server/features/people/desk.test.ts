import { sql } from 'kysely';

import { APPLICATION, DAY, PIN, TICKET } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest } from '../../testing/harness';
import { smallPhoto } from '../../testing/photos';
import { onSqlite } from '../../testing/storage';
import { getRecord } from './records';

const server = serverForEachTest({ charity: { callingCode: '+65' } });

const words = async (path, staff = server.staff) => wordsOf((await staff.get(path)).text);
const record = (id) => getRecord(server.ctx.db.read, id);

test('staff add her with a name and a local number, and make her a member on the spot', async () => {
  const form = await server.staff.form('/people/new', '/people');
  const typed = { fullName: ' Sample  Visitor ', phone: '8123 4567', isMember: 'on' };
  const [first, second] = await Promise.all([form.send(typed), form.send(typed)]);
  expect(second.location).toBe(first.location);
  expect(await record(first.location.split('/').at(-1))).toMatchObject({
    fullName: 'Sample Visitor',
    phone: '+6581234567',
    email: null,
    memberNo: 'M00001',
    expiresAt: '2028-06-11',
    usesApp: 0,
  });
});

test('likely matches are shown first, and she can still be added', async () => {
  await server.staff.addPerson({ fullName: 'Peña, Sample Luz', phone: '81110000' });
  await server.staff.addPerson({ fullName: 'Other Name', phone: '82220000' });
  await server.staff.addPerson({ fullName: 'Sample Stranger', phone: '83330000' });
  const asked = await (
    await server.staff.form('/people/new', '/people')
  ).send({ fullName: 'Sample Pena', phone: '8222 0000', isMember: 'on' });
  expect(wordsOf(asked.text)).toMatch(
    /Is she one of these.*Other Name.*same phone.*Peña, Sample Luz.*similar name/,
  );
  expect(asked.text).not.toContain('Stranger');
  expect(await server.rows('profiles')).toHaveLength(3);
  const added = await server.staff.formIn(asked, '/people').send();
  expect(wordsOf((await server.staff.follow(added)).text)).toMatch(/Sample Pena.*M00001/);
});

test.each([
  [{ phone: '' }, 'Give her phone'],
  [{ phone: '0917 123 4567' }, 'start with + and its country code'],
  [{ dateOfBirth: '2090-04-15' }, 'Check the year'],
  [{ phone: '+65 9123 456' }, 'too few digits'],
  [{ expiresAt: '2208-01-01' }, 'Check the year'],
  [{ email: 'TAKEN@example.org' }, 'Someone else here has this email'],
  [{ memberNo: 'a7' }, 'Sample Visitor has the number A7'],
])('adding %j is refused, and what was typed stays', async (fields, cause) => {
  await server.staff.addPerson({ email: 'taken@example.org', memberNo: 'A7' });
  const { status, text } = await server.staff.post('/people', {
    fullName: 'Typed Name',
    phone: '81230000',
    ...fields,
  });
  expect([status, text.includes(cause), text.includes('Typed Name')]).toEqual([422, true, true]);
});

test('a correction keeps a colleague’s, outlasts her approval, and can empty a field', async () => {
  const her = await server.worker();
  await her.post('/me/membership', APPLICATION);
  const form = await server.staff.form(`/people/${her.id}`);
  await server.staff.must(`/people/${her.id}`, { phone: '8999 0000' });
  const stale = await form.send({ dateOfBirth: '1991-01-01', nationality: '' });
  expect(stale.status).toBe(409);
  await server.staff.formIn(stale, `/people/${her.id}`).send();
  await server.staff.must(`/people/${her.id}/approve`);
  expect((await her.get('/me/profile')).body).toMatchObject({
    phone: '+6589990000',
    nationality: '',
    email: her.email,
  });
  expect((await her.get('/me/membership')).body).toMatchObject({
    permitLast4: '567A',
    dateOfBirth: '1991-01-01',
  });
});

test('the list counts and filters, by her last day in the charity’s zone', async () => {
  await server.staff.import(
    'Name,Member no,Expiry\nSample Lapsed,1,2027-06-11\nSample Today,2,2027-06-12\nSample Soon,3,2027-07-12\nSample Later,4,2027-07-13',
  );
  await (await server.worker({ fullName: 'Sample Applicant' })).post('/me/membership', APPLICATION);
  expect(await words('/people')).toContain(
    'Everyone 5 Members 3 Ending soon 2 Lapsed 1 Applicants 1 No app 4',
  );
  const names = async (view) =>
    [
      ...(await server.staff.get(`/people?view=${view}`)).text.matchAll(
        /people\/[\w-]+">Sample (\w+)/g,
      ),
    ]
      .map(([, name]) => name)
      .join();
  expect(
    await Promise.all(['', 'members', 'ending', 'lapsed', 'applicants', 'noApp'].map(names)),
  ).toEqual([
    'Applicant,Lapsed,Later,Soon,Today',
    'Later,Soon,Today',
    'Today,Soon',
    'Lapsed',
    'Applicant',
    'Lapsed,Later,Soon,Today',
  ]);
});

test('she is found by an imported number, with or without its zeros', async () => {
  await server.staff.addPerson({ fullName: 'Sample Zeros', memberNo: '00417', phone: '' });
  await server.staff.addPerson({ fullName: 'Sample Letters', memberNo: 'Fa/12', phone: '' });
  for (const [q, name] of [
    ['417', 'Zeros'],
    ['00417', 'Zeros'],
    ['fA/12', 'Letters'],
  ])
    expect(await words(`/people?q=${q}`)).toContain(`Sample ${name}`);
});

test('“Approve and next” goes through the waiting, and back to one that was passed over', async () => {
  const waiting = [];
  while (waiting.length < 3) {
    waiting.push(await server.worker());
    await waiting.at(-1).post('/me/membership', APPLICATION);
    server.tick(1000);
  }
  const next = async ({ id }) =>
    (await server.staff.post(`/people/${id}/approve`, { andNext: 'on' })).location
      .split('/')
      .at(-1);
  expect([await next(waiting[1]), await next(waiting[2]), await next(waiting[0])]).toEqual([
    waiting[2].id,
    waiting[0].id,
    'people?view=applicants',
  ]);
});

test('staff renew someone who has no app, only when she could', async () => {
  const id = await server.staff.addPerson({ expiresAt: '2027-07-13' });
  expect((await server.staff.postBare(`/people/${id}/admit`)).status).toBe(409);
  await server.travelTo(Date.parse(server.ctx.now()) + DAY);
  await server.staff.must(`/people/${id}/admit`);
  expect(await record(id)).toMatchObject({
    memberNo: 'M00001',
    startsAt: '2027-07-14',
    expiresAt: '2028-07-13',
  });
});

describe('joining', () => {
  async function recordWithPlaces(paths) {
    await server.staff.import(
      'Name,Phone,Member no,Expiry\nSample Worker Senior,81110000,00417,2027-12-31',
    );
    const [{ id: profileId }] = await server.rows('profiles');
    for (const path of paths) await server.staff.must(path, { profileId });
    return profileId;
  }

  test('her account takes the record’s number, term and history, and no seat is held twice', async () => {
    const [both, onlyOld, course] = [
      await server.staff.activity(),
      await server.staff.activity({ title: 'Older booking' }),
      await server.staff.course({ capacity: '1' }),
    ];
    const shared = [`/activities/${both}/bookings`, `/courses/${course}/enrollments`];
    const recordId = await recordWithPlaces([...shared, `/activities/${onlyOld}/bookings`]);
    const ticket = await server.staff.must(`/people/${recordId}/tickets`, TICKET);
    const her = await server.worker();
    for (const path of shared) await her.post(path);
    await server.staff.must(`/activities/${both}/message`, { body: 'Hello' });
    await her.post('/me/membership', APPLICATION);

    const coordinator = await server.staffAs('coordinator');
    expect(await words(`/people/${her.id}`, coordinator)).toMatch(
      /ask a caseworker.*Sample Worker Senior.*00417/,
    );
    expect((await coordinator.postBare(`/people/${her.id}/join`, { recordId })).status).toBe(403);
    expect(await words(`/people/${her.id}`)).toMatch(/number 00417.*Not kept: \+6581110000\./);
    await (await server.staff.form(`/people/${her.id}`, `/people/${her.id}/join`)).send();

    expect((await her.notices()).map(({ kind }) => kind)).toContain('MembershipChanged');
    expect((await her.get('/me/membership')).body).toMatchObject({
      status: 'Active',
      renewalPending: false,
      memberNo: '00417',
      expiresAt: '2027-12-31',
      permitLast4: '567A',
    });
    expect((await her.get(`/activities/${both}`)).body).toMatchObject({
      bookedCount: 1,
      myBooking: { status: 'Booked' },
    });
    expect((await her.get(`/courses/${course}`)).body).toMatchObject({
      enrolledCount: 1,
      myEnrollment: { status: 'Enrolled' },
    });
    expect((await her.notices()).filter(({ kind }) => kind === 'Message')).toHaveLength(1);
    expect(await words(`/people/${her.id}`)).not.toMatch(/Cancelled|Withdrawn/);
    expect((await her.get('/me/tickets')).body).toEqual([]);
    expect(await server.rows('tickets')).toMatchObject([{ id: ticket, profileId: her.id }]);
    expect(await words(`/people/${her.id}`)).toMatch(
      /charity’s records, through 31 Dec 2027.*Older booking/,
    );
    expect(await server.rows('profiles')).toHaveLength(1);
    expect((await server.staff.postBare(`/people/${her.id}/join`, { recordId })).status).toBe(409);
  });

  test('a lapsed record leaves her application waiting, under her old number', async () => {
    await server.staff.import('Name,Member no,Expiry\nMaiden Name,00417,2026-01-01');
    const her = await server.worker();
    await her.post('/me/membership', APPLICATION);
    await (
      await server.staff.form(`/people/${her.id}/join?q=417`, `/people/${her.id}/join`)
    ).send();
    expect((await her.get('/me/membership')).body.status).toBe('Pending');
    await server.staff.must(`/people/${her.id}/approve`);
    expect((await her.get('/me/membership')).body).toMatchObject({
      status: 'Active',
      memberNo: '00417',
    });
  });

  test('a record is found by her birthday and one word of her name', async () => {
    await server.staff.addPerson({ fullName: 'Worker', dateOfBirth: APPLICATION.dateOfBirth });
    const her = await server.worker();
    await her.post('/me/membership', APPLICATION);
    expect(await words(`/people/${her.id}`)).toMatch(/may have another record.*same date of birth/);
  });

  const join = ({ id }, recordId) => server.staff.must(`/people/${id}/join`, { recordId });

  test('of two accounts, the page’s stays, and tickets that were behind a PIN stay so', async () => {
    const [her, other] = [await server.worker(), await server.worker()];
    await server.staff.admit(other);
    await her.post('/me/membership', { ...APPLICATION, emergencyName: 'Sample Kin' });
    await server.staff.must(`/people/${her.id}/reject`, { rejectReason: 'You are a member' });
    await other.post('/me/tickets', TICKET);
    await other.put('/me/pin', { pin: PIN });
    expect(await words(`/people/${her.id}`)).toContain(`The account of ${other.email} ends`);
    const self = await server.staff.postBare(`/people/${her.id}/join`, { recordId: her.id });
    expect(self.status).toBe(409);
    await join(her, other.id);

    expect((await her.get('/me/membership')).body).toMatchObject({
      status: 'Active',
      memberNo: 'M00001',
      rejectReason: null,
      emergencyName: 'Sample Kin',
    });
    expect((await her.get('/me/tickets')).body).not.toContainEqual(expect.objectContaining(TICKET));
    expect((await her.get('/me/profile')).body.hasPin).toBe(true);
    expect(await server.rows('tickets')).toMatchObject([{ profileId: her.id }]);
    expect((await other.get('/me/profile')).status).toBe(401);
    expect((await server.staff.postBare(`/people/${her.id}/undo`)).status).toBe(409);
  });

  test('from the page of a record with no account, it is the account that stays', async () => {
    const id = await server.staff.addPerson({ fullName: 'Sample Worker', memberNo: 'A7' });
    const her = await server.worker();
    expect(await join({ id }, her.id)).toBe(her.id);
    expect((await her.get('/me/membership')).body.memberNo).toBe('A7');
  });

  test('a walk-in is shown her imported record before she is made a member, and joined to it', async () => {
    await server.staff.import(
      'Name,Phone,Email,Member no,From,Through\nSample Nwe Nwe,81110000,a@example.org,7,2025-01-01,2025-12-31',
    );
    const [{ id: recordId }] = await server.rows('profiles');
    const id = await server.staff.addPerson({ fullName: 'Sample NweNwe', phone: '82220000' });
    expect(await words(`/people/${id}`)).toMatch(/Sample Nwe Nwe.*similar name.*Make her a member/);
    await server.staff.must(`/people/${id}/admit`);
    await join({ id: recordId }, id);
    expect(await server.rows('profiles')).toMatchObject([{ id: recordId, email: 'a@example.org' }]);
    expect(await words(`/people/${recordId}`)).toMatch(
      /Member number 7 .*12 Jun 2027 through 11 Jun 2028.*1 Jan 2025 through 31 Dec 2025/,
    );
  });
});

test('every search of names ignores apostrophes and spaces', async () => {
  await server.staff.addPerson({ fullName: 'Sample Nur’aini' });
  const activity = await server.staff.activity();
  for (const page of ['/people?q=', `/activities/${activity}/add?q=`]) {
    for (const q of ['nuraini', 'nur aini', "Nur'Aini", 'samplenur'])
      expect(await words(page + encodeURIComponent(q))).toContain('Sample Nur’aini');
  }
  expect(await words('/people?q=-')).not.toContain('Sample Nur’aini');
});

test('her data has every kind of record, no secret, and nobody else', async () => {
  const [her, other] = [await server.worker(), await server.worker({ fullName: 'Somebody Else' })];
  await server.staff.admit(her);
  const activity = await server.staff.activity();
  for (const person of [her, other]) await person.post(`/activities/${activity}/bookings`);
  await her.post(`/courses/${await server.staff.course()}/enrollments`);
  await server.staff.must(`/activities/${activity}/message`, { body: 'Bring <b>water</b>' });
  const { id } = (await her.post('/me/tickets', TICKET)).body;
  await her.post(`/tickets/${id}/photos`, await smallPhoto());
  await server.staff.must(`/tickets/${id}/reply`, { note: 'A private note' });
  await her.allowPush();
  await her.put('/me/pin', { pin: PIN });

  const { text, headers } = await server.staff.get(`/people/${her.id}/data`);
  expect(headers.get('content-disposition')).toMatch(/^attachment/);
  for (const part of [
    her.email,
    '567A',
    'Approved',
    'Sample activity',
    'Sample course',
    TICKET.description,
    'data:image/jpeg',
    'A private note',
    'Bring &lt;b',
    'expo',
    'Signed in until',
    'Wrote a private note',
  ])
    expect(text).toContain(part);
  expect(text).not.toMatch(/argon2|Somebody Else|ExponentPushToken/);
  expect(await server.rows('staffLog')).toContainEqual(
    expect.objectContaining({ action: 'person.export', profileId: her.id }),
  );
});

onSqlite('no table about a person is unknown to her data, a join and an erasure', async () => {
  const { rows } = await sql`select t.name from sqlite_schema t, pragma_table_info(t.name) c
    where t.type = 'table' and c.name in ('profileId', 'aboutId') order by 1`.execute(
    server.ctx.db.read,
  );
  const records =
    'applications bookings enrollments events importedRows membershipDecisions memberships notices payments staffLog terms tickets waitlist';
  const waysIn = 'accessTokens claimCodes jobs pushDevices refreshTokens resetTokens supportTokens';
  expect(rows.map(({ name }) => name)).toEqual(`${records} ${waysIn}`.split(' ').sort());
});
