import { MINUTE, PASSWORD, registration, TICKET } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { refusal, serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();

const PHONE = '+6591234567';
const OTHER_PASSWORD = 'another horse 2';
const ELSEWHERE = { 'x-forwarded-for': '203.0.113.9' };

const byPhone = (details = {}) => ({ email: undefined, phone: PHONE, ...details });
const register = (details, headers?) =>
  server.guest.post('/auth/register', registration(byPhone(details)), headers);
const signIn = (password = PASSWORD, phone = PHONE, headers = {}) =>
  server.guest.post('/auth/login', { phone, password }, headers);
const whoIs = async (...given) => (await signIn(...given)).body.profile?.id;

test('she makes an account with no email, signs in by phone as it is typed, and adds an email later', async () => {
  const her = await server.worker(byPhone());
  expect(her.email).toBe('');
  expect(await whoIs(PASSWORD, '+65 9123-၄၅၆၇')).toBe(her.id);
  expect((await her.patch('/me/profile', { email: '', fullName: 'Mended' })).status).toBe(200);

  const email = 'hers@example.org';
  expect(refusal(await her.patch('/me/profile', { email }))).toEqual([
    422,
    { currentPassword: 'REQUIRED' },
  ]);
  await her.patch('/me/profile', { email, currentPassword: PASSWORD });
  expect((await server.guest.post('/auth/login', { email, password: PASSWORD })).status).toBe(200);
  expect(await whoIs()).toBe(her.id);
  expect(refusal(await her.patch('/me/profile', { email: '' }))).toEqual([
    422,
    { email: 'REQUIRED' },
  ]);
  expect(refusal(await server.guest.post('/auth/login', { password: PASSWORD }))).toEqual([
    422,
    { email: 'REQUIRED' },
  ]);
});

test('the form sent again, also while the first is under way, makes one account', async () => {
  const answers = [...(await Promise.all([register(), register(), register()])), await register()];
  expect(answers.map(({ status }) => status)).toEqual([201, 201, 201, 201]);
  expect(await server.rows('profiles')).toHaveLength(1);
});

test('two women who share a phone each reach only their own account', async () => {
  const first = await server.worker(byPhone({ fullName: 'Sample Ann' }));
  expect(refusal(await register({ fullName: 'Sample Bea' }))).toEqual([
    422,
    { password: 'PASSWORD_TAKEN' },
  ]);
  const second = await server.worker(byPhone({ fullName: 'Sample Bea', password: OTHER_PASSWORD }));
  for (const headers of [{}, ELSEWHERE])
    expect([
      await whoIs(PASSWORD, PHONE, headers),
      await whoIs(OTHER_PASSWORD, PHONE, headers),
    ]).toEqual([first.id, second.id]);

  const change = { currentPassword: OTHER_PASSWORD, password: PASSWORD };
  expect(refusal(await second.post('/me/password', change))).toEqual([
    422,
    { password: 'PASSWORD_TAKEN' },
  ]);
  const code = await server.staff.codeFor(await server.staff.addPerson({ phone: PHONE }));
  const claim = (password) => server.guest.post('/auth/claim', { code, password, consent: true });
  expect(refusal(await claim(PASSWORD))).toEqual([422, { password: 'PASSWORD_TAKEN' }]);
  expect((await claim('a third horse 3')).body.profile.email).toBe('');
});

test('a password that fits two accounts of one phone opens neither', async () => {
  await server.worker({ phone: PHONE });
  await server.worker({ phone: PHONE });
  for (const headers of [{}, ELSEWHERE])
    expect(refusal(await signIn(PASSWORD, PHONE, headers))).toEqual([401, 'INVALID_CREDENTIALS']);
});

test('no answer tells whether a number is known, and guesses are limited by phone', async () => {
  await server.worker(byPhone());
  const answersFor = async (phone) => {
    const answers = [];
    for (let guess = 0; guess < 11; guess++)
      answers.push((await signIn('wrong 1', phone, ELSEWHERE)).text);
    return answers;
  };
  const answers = await answersFor(PHONE);
  expect(answers).toEqual(await answersFor('+6599999999'));
  expect(answers.at(-1)).toContain('RATE_LIMITED');
  expect((await signIn(PASSWORD, PHONE, ELSEWHERE)).status).toBe(429);
  expect((await register({}, ELSEWHERE)).status).toBe(429);
  expect((await signIn()).status).toBe(200);
  server.tick(15 * MINUTE);
  expect((await signIn(PASSWORD, PHONE, ELSEWHERE)).status).toBe(200);
});

test('an account of his own with her number gives a guesser no more guesses', async () => {
  await server.worker(byPhone());
  await server.guest.post(
    '/auth/register',
    registration({ phone: PHONE, password: OTHER_PASSWORD }),
    ELSEWHERE,
  );
  const stranger = { 'x-forwarded-for': '203.0.113.10' };
  for (let guess = 0; guess < 10; guess++) await signIn('wrong 1', PHONE, stranger);
  expect((await signIn(PASSWORD, PHONE, ELSEWHERE)).status).toBe(429);
});

test('without an email, a new phone needs her password, or a caseworker', async () => {
  const [her, coordinator] = [await server.worker(byPhone()), await server.staffAs('coordinator')];
  const phone = '+6590000001';
  expect(refusal(await her.patch('/me/profile', { phone }))).toEqual([
    422,
    { currentPassword: 'REQUIRED' },
  ]);
  await her.patch('/me/profile', { phone, currentPassword: PASSWORD });
  expect([await whoIs(), await whoIs(PASSWORD, phone)]).toEqual([undefined, her.id]);

  const edit = async (browser, fields) => (await browser.post(`/people/${her.id}`, fields)).status;
  expect(await edit(coordinator, { phone: PHONE })).toBe(403);
  expect(await edit(coordinator, { email: 'mine@example.org' })).toBe(403);
  expect(await edit(coordinator, { fullName: 'Mended' })).toBe(303);
  expect(await edit(server.staff, { phone: '' })).toBe(422);
  expect(await edit(server.staff, { phone: PHONE })).toBe(303);
  expect(await whoIs()).toBe(her.id);
});

test('a caseworker can take away an email that she invented', async () => {
  const her = await server.worker({ phone: PHONE });
  await server.staff.must(`/people/${her.id}`, { email: '' });
  expect((await signIn()).body.profile).toMatchObject({ id: her.id, email: '' });
});

test('neither an import nor a join gives her account an email or another phone', async () => {
  const her = await server.worker(byPhone());
  await server.staff.admit(her);
  const row = 'Name,Phone,Email,Member no\nSample Worker,+6590000002,theirs@example.org,M00001';
  await server.staff.import(row, { replace: 'on' });
  const recordId = await server.staff.addPerson({ email: 'also-theirs@example.org' });
  await server.staff.must(`/people/${her.id}/join`, { recordId });
  expect((await her.get('/me/profile')).body).toMatchObject({ email: '', phone: PHONE });
});

test('the staff’s pages, an export, its import and her erasure all work without an email', async () => {
  const her = await server.worker(byPhone());
  await server.staff.admit(her);
  const { id } = (await her.post('/me/tickets', TICKET)).body;
  await server.staff.codeFor(her.id);
  for (const page of ['/people', `/people/${her.id}`, `/people/${her.id}/data`, `/tickets/${id}`]) {
    const { status, text } = await server.staff.get(page);
    expect([page, status, /null|undefined/.test(wordsOf(text))]).toEqual([page, 200, false]);
  }
  const before = await server.rows('profiles');
  await server.staff.import((await server.staff.get('/people.csv')).text);
  expect(await server.rows('profiles')).toEqual(before);
  await server.staff.must(`/people/${her.id}/erase`, { confirmEmail: 'sample worker' });
  expect((await signIn()).status).toBe(401);
});

test('Profile lists where she is signed in, and signs out the others', async () => {
  const her = await server.worker(byPhone());
  server.tick(MINUTE);
  const other = (await signIn(PASSWORD, PHONE, { 'user-agent': 'okhttp/4.12.0' })).body;
  const signedInAt = server.ctx.now();
  server.tick(MINUTE);
  const refreshed = (await server.guest.post('/auth/refresh', other)).body;
  expect((await her.get('/me/sign-ins')).body).toMatchObject([
    { device: 'Android', isThisOne: false, signedInAt, lastUsedAt: server.ctx.now() },
    { isThisOne: true },
  ]);
  await her.delete('/me/sign-ins');
  expect((await her.get('/me/sign-ins')).body).toMatchObject([{ isThisOne: true }]);
  expect((await server.guest.post('/auth/refresh', refreshed)).status).toBe(401);
});
