import { PASSWORD } from '../../testing/client';
import { refusal, serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();

const WRONG = [422, { currentPassword: 'WRONG_PASSWORD' }];
const NEW_PASSWORD = 'another horse 2';
const change = (her, currentPassword, password) =>
  her.post('/me/password', { currentPassword, password });
const otherPhone = async ({ email }, password) =>
  (await server.guest.post('/auth/login', { email, password })).body;
const isSignedIn = async (phone) =>
  (await server.guest.post('/auth/refresh', phone)).status === 200;

test('a wrong current password is refused when the new one is her real one, also just after a change', async () => {
  const her = await server.worker();
  expect(refusal(await change(her, 'wrong horse 1', PASSWORD))).toEqual(WRONG);
  await change(her, PASSWORD, NEW_PASSWORD);
  expect(refusal(await change(her, 'wrong horse 1', NEW_PASSWORD))).toEqual(WRONG);
});

test('a repeat succeeds, at once or later, and signs out a phone that came in between', async () => {
  const her = await server.worker();
  const send = async () => (await change(her, PASSWORD, NEW_PASSWORD)).status;
  expect(await Promise.all([send(), send()])).toEqual([204, 204]);
  const other = await otherPhone(her, NEW_PASSWORD);
  expect([await send(), await isSignedIn(other), await isSignedIn(her)]).toEqual([
    204,
    false,
    true,
  ]);
});

test('a change is no longer a repeat once another has followed it', async () => {
  const her = await server.worker();
  await change(her, PASSWORD, NEW_PASSWORD);
  await change(her, NEW_PASSWORD, 'a third one 3');
  expect(refusal(await change(her, PASSWORD, NEW_PASSWORD))).toEqual(WRONG);
});

test('staff are refused too', async () => {
  const form = await server.staff.form('/account');
  const typed = {
    currentPassword: 'wrong horse 1',
    password: PASSWORD,
    repeatedPassword: PASSWORD,
  };
  const { status, text } = await form.send(typed);
  expect([status, text.includes('is changed')]).toEqual([422, false]);
});
