import { DAY, MINUTE, PASSWORD, PIN, registration, TICKET } from '../../testing/client';
import { refusal, serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();

const WRONG = [422, { code: 'WRONG_CODE' }];
const claim = (code, fields = {}, headers?) =>
  server.guest.post(
    '/auth/claim',
    { code, email: 'hers@example.org', password: PASSWORD, consent: true, ...fields },
    headers,
  );
const cardOf = async ({ accessToken }) =>
  (await server.guest.get('/me/membership', undefined, { authorization: `Bearer ${accessToken}` }))
    .body;

test('a code gives her the record, once, however she types it', async () => {
  const coordinator = await server.staffAs('coordinator');
  const id = await coordinator.addPerson({ memberNo: '00417', isMember: 'on' });
  const code = await coordinator.codeFor(id);
  expect(code).toMatch(/^\d{4} \d{4} \d{4}$/);
  expect([
    (await server.bytes()).includes('00417'),
    (await server.bytes()).includes(code.replaceAll(' ', '')),
  ]).toEqual([true, false]);
  expect(refusal(await claim(code, { consent: false }))).toEqual([422, { consent: 'MUST_AGREE' }]);
  expect(refusal(await claim(code, { email: (await server.worker()).email }))).toEqual([
    422,
    { email: 'EMAIL_TAKEN' },
  ]);

  const inBurmese = code.replaceAll(' ', '-').replace(/\d/g, (digit) => '၀၁၂၃၄၅၆၇၈၉'[digit]);
  const answers = await Promise.all([
    claim(inBurmese, { language: 'my' }),
    claim(code, { language: 'my' }),
  ]);
  const [{ body }, second] = answers.sort((a, b) => a.status - b.status);
  expect(refusal(second)).toEqual(WRONG);
  expect(body.profile).toMatchObject({
    id,
    email: 'hers@example.org',
    language: 'my',
    nationality: '',
  });
  expect(await cardOf(body)).toMatchObject({ status: 'Active', memberNo: '00417' });
  expect((await server.rows('profiles')).every(({ consentedAt }) => consentedAt)).toBe(true);
});

test('it lasts a day, a new one ends it, and a double click shows the same one', async () => {
  const id = await server.staff.addPerson();
  const first = await server.staff.codeFor(id);
  const form = await server.staff.form(`/people/${id}`, `/people/${id}/code`);
  const [code, again] = (await Promise.all([form.send(), form.send()])).map(
    ({ text }) => /id="code"[^>]*>([^<]+)/.exec(text)[1],
  );
  expect(again).toBe(code);
  expect(refusal(await claim(first))).toEqual(WRONG);
  server.tick(DAY);
  expect(refusal(await claim(code))).toEqual(WRONG);
  server.tick(-1);
  expect((await claim(code)).status).toBe(200);
});

test('guessing is stopped, also with the right code, and only at that address', async () => {
  const code = await server.staff.codeFor(await server.staff.addPerson());
  const guesser = { 'x-forwarded-for': '203.0.113.9' };
  const guesses = await Promise.all(
    Array.from({ length: 40 }, (_, guess) => claim(String(guess), {}, guesser)),
  );
  expect(guesses.filter(({ status }) => status === 422)).toHaveLength(30);
  server.tick(9 * MINUTE);
  expect((await claim(code, {}, guesser)).status).toBe(429);
  expect((await claim(code)).status).toBe(200);
});

test('for an account only a caseworker gives a code or changes the email; it ends her sessions and leaves her PIN', async () => {
  const [her, coordinator] = [await server.worker(), await server.staffAs('coordinator')];
  await her.put('/me/pin', { pin: PIN });
  expect((await coordinator.postBare(`/people/${her.id}/code`)).status).toBe(403);
  expect((await coordinator.post(`/people/${her.id}`, { email: 'mine@example.org' })).status).toBe(
    403,
  );
  expect((await coordinator.post(`/people/${her.id}`, { email: '' })).status).toBe(403);
  await coordinator.must(`/people/${her.id}`, {
    email: her.email.toUpperCase(),
    fullName: 'Corrected',
  });
  await server.staff.must(`/people/${her.id}`, { email: 'mended@example.org' });
  expect((await her.get('/me/profile')).body).toMatchObject({
    email: 'mended@example.org',
    fullName: 'Corrected',
  });

  const { body } = await claim(await server.staff.codeFor(her.id));
  expect(body.profile).toMatchObject({ id: her.id, hasPin: true });
  expect((await her.get('/me/profile')).status).toBe(401);
  expect((await server.guest.post('/auth/refresh', her)).status).toBe(401);
});

test('a coordinator’s code reaches no ticket, and dies once she has an account', async () => {
  const coordinator = await server.staffAs('coordinator');
  const id = await coordinator.addPerson({ email: 'hers@example.org' });
  const ticket = await server.staff.must(`/people/${id}/tickets`, TICKET);
  expect((await server.staff.postBare(`/tickets/${ticket}/show`)).status).toBe(409);
  const code = await coordinator.codeFor(id);
  await server.guest.post('/auth/forgot-password', { email: 'hers@example.org' });
  const token = /token=(\S+)/.exec((await server.inbox.take('hers@example.org')).text)[1];
  await server.guest.post('/auth/reset-password', { token, password: PASSWORD });
  expect(refusal(await claim(code))).toEqual(WRONG);
});

test.each([
  ['/auth/forgot-password', 204, undefined],
  ['/auth/register', 422, { email: 'LINK_SENT' }],
])(
  'with an imported email, %s leads to her record through the mailbox alone',
  async (path, status, fields) => {
    const email = 'hers@example.org';
    await server.staff.import(
      `Name,Email,Member no,Expiry\nSample Imported,${email},00417,2027-12-31`,
    );
    const answer = await server.guest.post(path, registration({ email }));
    expect([answer.status, answer.body?.fields]).toEqual([status, fields]);
    const signIn = () => server.guest.post('/auth/login', { email, password: PASSWORD });
    expect((await signIn()).status).toBe(401);

    const token = /token=(\S+)/.exec((await server.inbox.take(email)).text)[1];
    expect(token).toMatch(/^en-first-/);
    await server.guest.post('/auth/reset-password', { token, password: PASSWORD, consent: true });
    expect(await cardOf((await signIn()).body)).toMatchObject({ memberNo: '00417' });
    expect(await server.rows('profiles')).toMatchObject([
      { fullName: fields ? 'Sample Worker' : 'Sample Imported', consentedAt: server.ctx.now() },
    ]);
  },
);

test('a code ends when its giver loses the role, and when she changes her password', async () => {
  const [her, other, admin] = [
    await server.worker(),
    await server.worker(),
    await server.staffAs('admin'),
  ];
  const codes = [await server.staff.codeFor(her.id), await admin.codeFor(other.id)];
  const { id } = (await server.rows('staff')).find(({ role }) => role === 'caseworker');
  await admin.must(`/team/${id}`, { role: 'coordinator' });
  await other.post('/me/password', { currentPassword: PASSWORD, password: 'another horse 2' });
  for (const code of codes) expect(refusal(await claim(code))).toEqual(WRONG);
});
