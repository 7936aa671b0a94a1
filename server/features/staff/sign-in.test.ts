import { HOUR, PASSWORD } from '../../testing/client';
import { serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();
const EMAIL = 'caseworker@example.org';

test('the session is a protected cookie that lasts 12 hours', async () => {
  const { location, headers } = await server.staff.signIn(' CaseWorker@example.org');
  expect(location).toBe('/staff');
  expect(headers.getSetCookie()[0]).toMatch(/Max-Age=43200; Path=\/staff; HttpOnly; SameSite=Lax$/);
  server.tick(12 * HOUR - 1);
  const page = await server.staff.get('');
  expect(Object.fromEntries(page.headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'same-origin',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
  expect(page.status).toBe(200);
  server.tick(1);
  expect((await server.staff.get('')).location).toBe('/staff/login');
});

test('signing out ends the session on the server', async () => {
  const session = server.staff.cookies.get('staff_session');
  await server.staff.post('/logout');
  server.staff.cookies.set('staff_session', session);
  expect((await server.staff.get('')).status).toBe(303);
});

test('signing in leads to the page that was asked for, and never off the staff pages', async () => {
  const browser = server.browser();
  await browser.get('/tickets/abc');
  expect((await browser.signIn(EMAIL)).location).toBe('/staff/tickets/abc');
  browser.cookies.set('staff_return', '//other.example');
  expect((await browser.signIn(EMAIL)).location).toBe('/staff');
});

test('a wrong password keeps the email and not the password, and ten lock the account', async () => {
  const browser = server.browser();
  for (let tries = 0; tries < 10; tries++) {
    const { status, text } = await browser.signIn(EMAIL, 'wrong-guess');
    expect([status, text.includes(EMAIL), text.includes('wrong-guess')]).toEqual([
      422,
      true,
      false,
    ]);
  }
  const { status, headers } = await browser.signIn(EMAIL);
  expect([status, headers.get('retry-after')]).toEqual([429, '900']);
});

test('workers and staff have separate accounts', async () => {
  expect((await server.browser().signIn((await server.worker()).email)).status).toBe(422);
  expect(
    (await server.guest.post('/auth/login', { email: EMAIL, password: PASSWORD })).status,
  ).toBe(401);
});
