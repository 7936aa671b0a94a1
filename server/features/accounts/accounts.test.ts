import { readResetToken } from '@contract/reset-token';

import { DAY, HOUR, PASSWORD, registration } from '../../testing/client';
import { refusal, serverForEachTest, START } from '../../testing/harness';

const server = serverForEachTest();
const login = (email, password = PASSWORD) => server.guest.post('/auth/login', { email, password });
const refresh = (refreshToken) => server.guest.post('/auth/refresh', { refreshToken });

async function resetToken(email) {
  await server.guest.post('/auth/forgot-password', { email });
  return /reset-password#token=(\S+)/.exec((await server.inbox.take(email)).text)[1];
}
const reset = (token) =>
  server.guest.post('/auth/reset-password', { token, password: 'another one 2' });

describe('accounts', () => {
  test('registering stores clean details and the time of consent, and no secret', async () => {
    const her = await server.worker({
      fullName: ' နမူနာ ',
      email: ' Her@Example.ORG',
      phone: '+65 (9123) ၄၅၆၇',
    });
    expect((await her.get('/me/profile')).body).toEqual({
      id: her.id,
      authUserId: her.id,
      hasPin: false,
      newsPushes: true,
      fullName: 'နမူနာ',
      email: 'her@example.org',
      phone: '+6591234567',
      nationality: 'Filipino',
      language: 'en',
      createdAt: START,
    });
    const row = await server.ctx.db.read.selectFrom('profiles').selectAll().executeTakeFirst();
    expect(row).toMatchObject({
      consentedAt: START,
      passwordHash: expect.stringMatching(/^\$argon2id\$/),
    });
    const bytes = await server.bytes();
    expect(
      [her.email, PASSWORD, her.accessToken, her.refreshToken].filter((text) =>
        bytes.includes(text),
      ),
    ).toEqual([her.email]);
  });

  test('every bad field is named', async () => {
    const bad = registration({
      fullName: 'a\0',
      password: 'abc',
      phone: '91234567',
      language: 'fr',
      consent: false,
    });
    expect(refusal(await server.guest.post('/auth/register', bad))).toEqual([
      422,
      {
        fullName: 'BAD_CHARACTER',
        password: 'WEAK_PASSWORD',
        phone: 'NEEDS_COUNTRY_CODE',
        language: 'INVALID',
        consent: 'MUST_AGREE',
      },
    ]);
  });

  test('an email gets one account, whatever its case and however close the requests', async () => {
    const answers = await Promise.all(
      ['same@example.org', 'SAME@example.org'].map((email) =>
        server.guest.post('/auth/register', registration({ email })),
      ),
    );
    expect(answers.map(refusal).sort()).toEqual([
      [201, undefined],
      [422, { email: 'EMAIL_TAKEN' }],
    ]);
    expect((await login(' Same@Example.org ')).status).toBe(200);
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    const her = await server.worker();
    const wrong = await login(her.email, 'wrong password 1');
    expect(refusal(wrong)).toEqual([401, 'INVALID_CREDENTIALS']);
    expect((await login('nobody@example.org')).text).toBe(wrong.text);
  });

  test('details change freely, but a new email needs her password', async () => {
    const [her, other] = [await server.worker(), await server.worker()];
    const change = (body) => her.patch('/me/profile', body);
    expect(
      (await change({ language: 'ta', email: her.email.toUpperCase(), id: 'x' })).body,
    ).toMatchObject({ id: her.id, language: 'ta' });
    expect((await change({})).status).toBe(200);
    const email = 'new@example.org';
    expect(refusal(await change({ email }))).toEqual([422, { currentPassword: 'REQUIRED' }]);
    expect(refusal(await change({ email, currentPassword: 'no' }))).toEqual([
      422,
      { currentPassword: 'WRONG_PASSWORD' },
    ]);
    expect(refusal(await change({ email: other.email, currentPassword: PASSWORD }))).toEqual([
      422,
      { email: 'EMAIL_TAKEN' },
    ]);

    const mailedEarlier = await resetToken(her.email);
    expect((await change({ email, currentPassword: PASSWORD })).body.email).toBe(email);
    expect((await reset(mailedEarlier)).status).toBe(422);
  });
});

describe('sessions', () => {
  test('an access token lasts an hour, and a refresh token 180 days', async () => {
    const her = await server.worker();
    server.tick(HOUR - 1);
    expect((await her.get('/me/profile')).status).toBe(200);
    server.tick(1);
    expect(refusal(await her.get('/me/profile'))).toEqual([401, 'UNAUTHORIZED']);
    expect((await her.get('/activities')).status).toBe(401);
    expect((await her.get('/charity')).status).toBe(200);
    server.tick(180 * DAY - HOUR - 1);
    expect((await refresh(her.refreshToken)).status).toBe(200);
    server.tick(1);
    expect((await refresh(her.refreshToken)).status).toBe(401);
  });

  test('a refresh survives a lost answer, until a token issued for it is used', async () => {
    const her = await server.worker();
    const otherPhone = (await login(her.email)).body;
    const lost = (await refresh(her.refreshToken)).body;
    const received = (await refresh(her.refreshToken)).body;
    expect((await refresh(received.refreshToken)).status).toBe(200);
    const statuses = [];
    for (const { refreshToken } of [her, lost, received, otherPhone])
      statuses.push((await refresh(refreshToken)).status);
    expect(statuses).toEqual([401, 401, 200, 200]);
  });

  test('expired tokens and counts are swept away, also of someone who never comes back', async () => {
    await resetToken((await server.worker()).email);
    const tables = [
      'accessTokens',
      'refreshTokens',
      'resetTokens',
      'staffSessions',
      'knownPlaces',
      'attempts',
    ];
    const filled = async () => {
      await server.catchUp();
      const rows = await Promise.all(tables.map(server.rows));
      return tables.filter((_, index) => rows[index].length > 0);
    };
    expect(await filled()).toEqual(tables);
    server.tick(DAY);
    expect(await filled()).toEqual(['refreshTokens', 'knownPlaces']);
    server.tick(179 * DAY);
    expect(await filled()).toEqual([]);
  });

  test('signing out ends that sign-in and no other', async () => {
    const her = await server.worker();
    const otherPhone = (await login(her.email)).body;
    const rotated = (await refresh(her.refreshToken)).body;
    expect(
      (await server.guest.post('/auth/logout', { refreshToken: her.refreshToken })).status,
    ).toBe(204);
    expect((await her.get('/me/profile')).status).toBe(401);
    expect((await refresh(rotated.refreshToken)).status).toBe(401);
    expect((await refresh(otherPhone.refreshToken)).status).toBe(200);
  });
});

describe('password reset', () => {
  test('the mail is in her language, and an unknown email gets the same answer and no mail', async () => {
    const her = await server.worker({ language: 'my' });
    for (const email of ['nobody@example.org', her.email]) {
      const answer = await server.guest.post(
        '/auth/forgot-password',
        { email },
        { 'x-forwarded-host': 'other.example' },
      );
      expect(answer.status).toBe(204);
    }
    await server.catchUp();
    expect(server.inbox.mails).toEqual([
      {
        to: her.email,
        subject: 'စကားဝှက်အသစ် သတ်မှတ်ပါ',
        text: expect.stringContaining(`${server.url}/reset-password#token=`),
      },
    ]);
  });

  test('the link works once, and ends all her sessions', async () => {
    const her = await server.worker();
    const token = await resetToken(her.email);
    server.tick(HOUR - 1);
    expect(
      (await Promise.all([reset(token), reset(token)])).map(({ status }) => status).sort(),
    ).toEqual([204, 422]);
    expect((await her.get('/me/profile')).status).toBe(401);
    expect((await refresh(her.refreshToken)).status).toBe(401);
    expect((await login(her.email)).status).toBe(401);
    expect((await login(her.email, 'another one 2')).status).toBe(200);
  });

  test('a link can be checked without being used, and names her language', async () => {
    const token = await resetToken((await server.worker({ language: 'ta' })).email);
    const check = () => server.guest.post('/auth/check-reset', { token });
    expect([
      readResetToken(token).language,
      (await check()).status,
      (await reset(token)).status,
    ]).toEqual(['ta', 204, 204]);
    expect(refusal(await check())).toEqual([422, { token: 'LINK_EXPIRED' }]);
  });

  test('changing her password needs the old one, ends her other sessions and links, and may be repeated', async () => {
    const her = await server.worker();
    const [otherPhone, token] = [(await login(her.email)).body, await resetToken(her.email)];
    const change = (currentPassword) =>
      her.post('/me/password', { currentPassword, password: 'a third one 3' });
    expect(refusal(await change('wrong'))).toEqual([422, { currentPassword: 'WRONG_PASSWORD' }]);
    const answers = [
      await change(PASSWORD),
      await change(PASSWORD),
      await refresh(her.refreshToken),
      await refresh(otherPhone.refreshToken),
      await reset(token),
      await login(her.email),
      await login(her.email, 'a third one 3'),
    ];
    expect(answers.map(({ status }) => status)).toEqual([204, 204, 200, 401, 422, 401, 200]);
  });

  test('the link stops after an hour', async () => {
    const token = await resetToken((await server.worker()).email);
    server.tick(HOUR);
    expect(refusal(await reset(token))).toEqual([422, { token: 'LINK_EXPIRED' }]);
  });
});

describe('limits', () => {
  const guessMany = (email) =>
    Promise.all(Array.from({ length: 14 }, () => login(email, 'wrong 1234')));

  test('ten wrong passwords lock an email for 15 minutes, even when sent at once', async () => {
    const [her, other] = [await server.worker(), await server.worker()];
    expect((await guessMany(her.email)).filter(({ status }) => status === 401)).toHaveLength(10);
    server.tick(15 * 60_000 - 1000);
    const locked = await login(her.email);
    expect([...refusal(locked), locked.headers.get('retry-after')]).toEqual([
      429,
      'RATE_LIMITED',
      '1',
    ]);
    expect((await login(other.email)).status).toBe(200);
    server.tick(1000);
    expect((await login(her.email)).status).toBe(200);
  });

  test('a reset clears the lock', async () => {
    const her = await server.worker();
    await guessMany(her.email);
    await reset(await resetToken(her.email));
    expect((await login(her.email, 'another one 2')).status).toBe(200);
  });

  test('reset mails are limited for each email', async () => {
    const { email } = await server.worker();
    const answers = await Promise.all(
      Array.from({ length: 12 }, () => server.guest.post('/auth/forgot-password', { email })),
    );
    await server.catchUp();
    expect([
      answers.filter(({ status }) => status === 429).length,
      server.inbox.mails.length,
    ]).toEqual([2, 10]);
  });
});
