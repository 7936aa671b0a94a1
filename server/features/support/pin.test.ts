import { HOUR, MINUTE, PASSWORD, PIN, TICKET } from '../../testing/client';
import { refusal, serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();
const LOCKED = [403, 'PIN_REQUIRED'];
const WRONG = [422, { pin: 'WRONG_PIN' }];

let her;
const tickets = (headers?) => her.get('/me/tickets', undefined, headers);
const guess = (pin) => her.post('/me/pin/unlock', { pin });

beforeEach(async () => {
  her = await server.worker();
  await her.post('/me/tickets', TICKET, { 'idempotency-key': 'first-ticket' });
  await her.put('/me/pin', { pin: PIN });
});

test('the PIN opens Support for an hour, on the sign-in that gave it', async () => {
  expect((await her.get('/me/profile')).body.hasPin).toBe(true);
  expect((await server.rows('profiles'))[0].pinHash).not.toMatch(new RegExp(`^${PIN}$`));
  const open = await her.unlock();
  expect((await tickets(open)).body).toMatchObject([{ subject: TICKET.subject }]);
  const { accessToken, refreshToken } = her;
  await her.signInAgain();
  expect(refusal(await tickets(open))).toEqual(LOCKED);
  her.accessToken = accessToken;
  server.tick(HOUR);
  her.accessToken = (await server.guest.post('/auth/refresh', { refreshToken })).body.accessToken;
  expect(refusal(await tickets(open))).toEqual(LOCKED);
});

test.each(['123', '1234567', '12a4', 1234])('%p is no PIN', async (pin) => {
  const open = await her.unlock();
  expect((await her.put('/me/pin', { pin }, open)).status).toBe(422);
});

test('five wrong tries start growing waits, which the right PIN cannot skip', async () => {
  for (let tries = 0; tries < 5; tries++) expect(refusal(await guess('0000'))).toEqual(WRONG);
  for (const minutes of [1, 2, 4]) {
    const { status, headers } = await guess(PIN);
    expect([status, headers.get('retry-after')]).toEqual([429, String(minutes * 60)]);
    server.tick(minutes * MINUTE);
    if (minutes < 4) expect(refusal(await guess('0000'))).toEqual(WRONG);
  }
  expect((await guess(PIN)).status).toBe(200);
  expect(refusal(await guess('0000'))).toEqual(WRONG);
  expect((await guess(PIN)).status).toBe(200);
});

test('guesses sent together get no more tries', async () => {
  const answers = await Promise.all(Array.from({ length: 12 }, (_, n) => guess(String(1000 + n))));
  expect(answers.filter(({ status }) => status === 422)).toHaveLength(5);
});

test('changing or removing it needs the unlock, and a change locks her other phone', async () => {
  expect(refusal(await her.put('/me/pin', { pin: '1111' }))).toEqual(LOCKED);
  expect(refusal(await her.delete('/me/pin'))).toEqual(LOCKED);
  const [here, there] = [await her.unlock(), await her.unlock()];
  await her.put('/me/pin', { pin: '135790' }, here);
  expect(refusal(await tickets(there))).toEqual(LOCKED);
  expect(refusal(await guess(PIN))).toEqual(WRONG);
  await her.delete('/me/pin', undefined, await her.unlock('135790'));
  expect((await tickets()).body).toHaveLength(1);
});

test('locked, she can send a ticket, and an old key gives back none of the old words', async () => {
  const words = { ...TICKET, subject: 'Another matter', description: 'I have no rest day.' };
  expect((await her.post('/me/tickets', words)).body).toMatchObject(words);
  const again = await her.post('/me/tickets', words, { 'idempotency-key': 'first-ticket' });
  expect(again.text).not.toContain(TICKET.subject);
});

test('a password reset leaves the PIN, and a caseworker clears it', async () => {
  await server.guest.post('/auth/forgot-password', { email: her.email });
  await server.catchUp();
  const [, token] = /token=(\S+)/.exec((await server.inbox.take(her.email)).text);
  await server.guest.post('/auth/reset-password', { token, password: PASSWORD });
  await her.signInAgain();
  expect(refusal(await tickets())).toEqual(LOCKED);
  await server.staff.must(`/people/${her.id}/clear-pin`);
  expect((await tickets()).body).toHaveLength(1);
  expect(await server.rows('staffLog')).toContainEqual(
    expect.objectContaining({ action: 'pin.clear', profileId: her.id }),
  );
});
