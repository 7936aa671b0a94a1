import { PASSWORD, PIN, TICKET } from '../../testing/client';
import { serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();

const signIn = async ({ email }) =>
  (await server.guest.post('/auth/login', { email, password: PASSWORD })).body;
const refresh = ({ refreshToken }) => server.guest.post('/auth/refresh', { refreshToken });
const count = async (table) => (await server.rows(table)).length;
const askForHelp = async ({ accessToken }) =>
  (await server.guest.post('/me/tickets', TICKET, { authorization: `Bearer ${accessToken}` }))
    .status;

async function repeat(times, step) {
  let last;
  for (let done = 0; done < times; done++) {
    server.tick(1);
    last = await step(last);
  }
  return last;
}

test('refreshing without end keeps 20 tokens of a kind, is never refused, and leaves her other phone alone', async () => {
  const her = await server.worker();
  const flooding = await signIn(her);
  const again = async () => (await refresh(flooding)).body;
  await repeat(19, again);
  expect(await askForHelp(flooding)).toBe(201);
  await repeat(1, again);
  expect(await askForHelp(flooding)).toBe(401);

  const last = await repeat(40, again);
  expect([await count('accessTokens'), await count('refreshTokens')]).toEqual([1 + 20, 1 + 20]);
  const chained = await repeat(40, async (tokens = last) => (await refresh(tokens)).body);
  expect([await count('accessTokens'), await count('refreshTokens')]).toEqual([1 + 20, 1 + 2]);
  expect([await askForHelp(chained), await askForHelp(her)]).toEqual([201, 201]);
});

test('a 21st sign-in ends the one that was used longest ago', async () => {
  const her = await server.worker();
  const forgotten = await repeat(1, () => signIn(her));
  await repeat(1, () => refresh(her));
  await repeat(18, () => signIn(her));
  expect(await askForHelp(forgotten)).toBe(201);
  const newest = await signIn(her);
  expect(await Promise.all([forgotten, her, newest].map(askForHelp))).toEqual([401, 201, 201]);
});

test('unlocking without end keeps 20 unlocks', async () => {
  const her = await server.worker();
  await her.put('/me/pin', { pin: PIN });
  const unlocked = await repeat(21, () => her.unlock());
  expect(await count('supportTokens')).toBe(20);
  expect((await her.get('/me/tickets', undefined, unlocked)).status).toBe(200);
});

test('a phone that gets her pushes outlasts any number of sign-ins that do not', async () => {
  const her = await (await server.worker()).allowPush();
  await repeat(21, () => signIn(her));
  expect([await askForHelp(her), await count('pushDevices')]).toEqual([201, 1]);
});
