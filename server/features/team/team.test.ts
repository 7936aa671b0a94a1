import { DAY, HOUR, PASSWORD, TICKET } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest } from '../../testing/harness';
import { addStaff, removeStaff } from './service';

const server = serverForEachTest();

const NEW_PASSWORD = 'another horse 2';
let admin;
beforeEach(async () => void (admin = await server.staffAs('admin')));

const idOf = async (role) =>
  (await server.rows('staff')).find(({ email }) => email.startsWith(role)).id;
const linkTo = async (email) => /http\S+#token=\S+/.exec((await server.inbox.take(email)).text)[0];
const isSignedIn = async (browser) => (await browser.get('/account')).status === 200;
const follow = (token, browser = server.browser(), typed = {}) =>
  browser.post('/new-password', {
    token,
    password: NEW_PASSWORD,
    repeatedPassword: NEW_PASSWORD,
    ...typed,
  });

test('an invited colleague chooses a password from her mail, once, within a week', async () => {
  const invitation = { email: 'New@Example.org', name: 'Sample Newcomer', role: 'coordinator' };
  await admin.must('/team', invitation);
  expect((await admin.post('/team', invitation)).status).toBe(422);
  const link = await linkTo('new@example.org');
  expect((await server.bytes()).includes(link.split('=')[1])).toBe(false);
  expect(wordsOf((await admin.get('/team')).text)).toMatch(/Sample Newcomer.*Invited.*Coordinator/);
  expect((await server.browser().signIn('new@example.org', '')).status).toBe(422);

  server.tick(7 * DAY);
  expect((await follow(link)).status).toBe(422);
  server.tick(-1);
  const her = server.browser();
  const mistyped = await follow(link, her, { repeatedPassword: 'other horse 3' });
  expect([mistyped.status, mistyped.text.includes('horse')]).toEqual([422, false]);
  expect((await follow(link, her)).location).toBe('/staff');
  expect((await her.get('/people')).status).toBe(200);
  expect((await follow(link)).status).toBe(422);
});

test('staff reset their own password, which tells nobody who is on the team', async () => {
  const ask = (email) => server.browser().post('/forgot-password', { email });
  expect(wordsOf((await ask('caseworker@example.org')).text)).toBe(
    wordsOf((await ask('nobody@example.org')).text),
  );
  const link = await linkTo('caseworker@example.org');
  expect(await isSignedIn(server.staff)).toBe(true);
  server.tick(HOUR - 1);
  await follow(link);
  expect(await isSignedIn(server.staff)).toBe(false);
  expect((await server.staff.signIn('caseworker@example.org', NEW_PASSWORD)).status).toBe(303);
  await server.catchUp();
  expect(server.inbox.mails).toEqual([]);
});

test('a change of password needs the old one, ends her other sessions, and is never kept', async () => {
  const [here, elsewhere] = [await server.staffAs('volunteer'), server.browser()];
  await elsewhere.signIn('volunteer@example.org');
  const form = await here.form('/account');
  const typed = {
    currentPassword: PASSWORD,
    password: NEW_PASSWORD,
    repeatedPassword: NEW_PASSWORD,
  };
  expect((await form.send({ ...typed, currentPassword: 'wrong horse 1' })).status).toBe(422);
  expect(
    (await Promise.all([form.send(typed), form.send(typed)])).map(({ status }) => status),
  ).toEqual([303, 303]);
  expect([await isSignedIn(here), await isSignedIn(elsewhere)]).toEqual([true, false]);

  const { text } = await elsewhere.postBare('/account', { ...form.fields, ...typed });
  const kept = Buffer.from(/name="kept" value="(.*?)"/.exec(text)[1], 'base64url');
  expect(`${text} ${kept}`).toMatch(/_form/);
  expect(`${text} ${kept}`).not.toMatch(/horse/);
});

test.each([
  ['/disable', {}, false],
  ['', { name: 'Sample', role: 'coordinator' }, true],
])('posting to a colleague’s “%s” frees her tickets for good', async (path, fields, staysIn) => {
  const her = await server.worker();
  const ticket = (await her.post('/me/tickets', TICKET)).body.id;
  await server.staff.must(`/tickets/${ticket}/reply`, { body: 'Hello' });
  await her.post(`/tickets/${ticket}/messages`, { body: 'Thank you' });
  await server.browser().post('/forgot-password', { email: 'caseworker@example.org' });
  const link = await linkTo('caseworker@example.org');
  expect((await admin.get('/tickets?view=unassigned')).text).not.toContain(ticket);

  await admin.must(`/team/${await idOf('caseworker')}${path}`, fields);
  expect(await isSignedIn(server.staff)).toBe(staysIn);
  expect((await server.staff.get(`/tickets/${ticket}`)).status).toBe(staysIn ? 403 : 303);
  expect((await follow(link)).status).toBe(staysIn ? 303 : 422);
  await server.staffAs('caseworker');
  expect((await admin.get('/tickets?view=unassigned')).text).toContain(ticket);
});

test('someone who was disabled comes back only through a new invitation', async () => {
  const id = await idOf('caseworker');
  await admin.must(`/team/${id}/disable`);
  await admin.must(`/team/${id}/link`);
  expect((await server.staff.signIn('caseworker@example.org')).status).toBe(422);
  await follow(await linkTo('caseworker@example.org'), server.staff);
  expect(await isSignedIn(server.staff)).toBe(true);
});

test('the last admin cannot be removed, by any way, nor by two who remove each other', async () => {
  const [id, email] = [await idOf('admin'), 'admin@example.org'];
  await admin.must('/team', { email: 'invited@example.org', name: 'Sample', role: 'admin' });
  expect((await admin.post(`/team/${id}/disable`)).status).toBe(409);
  expect((await admin.post(`/team/${id}`, { role: 'caseworker' })).status).toBe(409);
  await expect(removeStaff(server.ctx.db, email)).rejects.toThrow('last admin');
  await expect(
    addStaff(server.ctx.db, { email, role: 'volunteer', password: PASSWORD }),
  ).rejects.toThrow('last admin');

  const second = await idOf('caseworker');
  await admin.must(`/team/${second}`, { role: 'admin' });
  await Promise.all([
    admin.postBare(`/team/${second}/disable`),
    server.staff.postBare(`/team/${id}/disable`),
  ]);
  expect([await isSignedIn(admin), await isSignedIn(server.staff)].sort()).toEqual([false, true]);
});

test('an admin reads the log by person, colleague and the charity’s day', async () => {
  await server.travelTo('2027-06-12T23:59:00+08:00');
  const first = await server.staff.addPerson({ fullName: 'Sample First' });
  server.tick(60_000);
  await admin.signIn('admin@example.org');
  await admin.addPerson({ fullName: 'Sample Second' });
  const names = async (query) =>
    wordsOf((await admin.get(`/log?${query}`)).text)
      .match(/Added a person.*?Sample (First|Second)/g)
      ?.map((line) => line.split(' ').at(-1))
      .join();
  const queries = [
    '',
    `person=${first}`,
    'q=second',
    `colleague=${await idOf('admin')}`,
    'to=2027-06-12',
    'from=2027-06-13',
    'q=nobody',
  ];
  expect(await Promise.all(queries.map(names))).toEqual([
    'Second,First',
    'First',
    'Second',
    'Second',
    'First',
    'Second',
    undefined,
  ]);
  expect((await admin.get('/log?from=20277-01-01')).status).toBe(422);
});

test('a line of the log names its record, and says which mark was made', async () => {
  const [id, profileId] = [
    await server.staff.activity({ startsIn: 0 }),
    await server.staff.addPerson(),
  ];
  await server.staff.must(`/activities/${id}/bookings`, { profileId });
  const [booking] = await server.rows('bookings');
  for (const status of ['Attended', 'Booked', 'NoShow'])
    await server.staff.must(`/bookings/${booking.id}/attendance`, { status });
  await server.staff.must(`/courses/${await server.staff.course()}/enrollments`, { profileId });
  await admin.must('/team', {
    email: 'new@example.org',
    name: 'Sample Colleague',
    role: 'volunteer',
  });
  const { text } = await admin.get('/log');
  for (const line of [
    'Marked her as here: Sample activity',
    'Took back her mark: Sample activity',
    'Marked her absent: Sample activity',
    'Gave her a seat in a course: Sample course',
    'Invited a colleague: Sample Colleague',
  ])
    expect(wordsOf(text)).toContain(line);
  expect(text).toContain(`href="/staff/activities/${id}"`);
});
