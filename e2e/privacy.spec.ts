import { PASSWORD, TICKET } from '../server/testing/client';
import { expect, phoneOn, test } from './fixtures';

const HERS = /First Person|salary|Private draft/;

async function firstPerson(server) {
  const her = await server.worker({ fullName: 'First Person' });
  her.ticket = (await her.post('/me/tickets', TICKET)).body.id;
  return her;
}

async function expectNothingOfHers(phone, her) {
  const everything = (await phone.storage()) + (await phone.page.content());
  expect(everything).not.toMatch(HERS);
  expect(everything).not.toContain(her.id);
}

test('messages, membership details and her password are never saved on the phone', async ({
  phone,
  server,
}) => {
  const her = await firstPerson(server);
  await server.staff.admit(her);
  await server.staff.must(`/tickets/${her.ticket}/reply`, { body: 'A private answer' });
  await phone.signIn(her);
  await phone.tap('New reply');
  await phone.sees('A private answer');
  const storage = await phone.storage();
  expect(storage).toMatch(/M00001/);
  expect(storage).toContain(TICKET.subject);
  for (const secret of [
    TICKET.description,
    'private answer',
    '1990-04-15',
    '567A',
    'Sample Contact',
    '00000001',
    PASSWORD,
  ]) {
    expect(storage).not.toContain(secret);
  }
});

test('a thread is not fetched, and so not marked read, while the app is hidden', async ({
  phone,
  server,
  page,
}) => {
  const her = await firstPerson(server);
  await page.clock.install();
  await phone.signIn(her);
  await phone.open(`/tickets/${her.ticket}`);
  await phone.sees(TICKET.description);
  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await setVisibility('hidden');
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await server.staff.must(`/tickets/${her.ticket}/reply`, { body: 'While hidden' });
  await page.clock.runFor(60_000);
  expect(requests.filter((url) => url.includes('/tickets/'))).toEqual([]);
  expect((await her.get(`/tickets/${her.ticket}`)).body.unreadForUser).toBe(1);
  await setVisibility('visible');
  await phone.sees('While hidden');
});

test('signing out wipes everything of hers, also offline', async ({ phone, server, context }) => {
  const her = await firstPerson(server);
  await phone.signIn(her);
  await phone.open('/support/new');
  await phone.writeTicket('Private draft');
  await phone.tap('Back');
  await context.setOffline(true);
  await phone.signOut();
  await expectNothingOfHers(phone, her);
  expect(await phone.storage()).not.toContain('Token');
});

test('signing out in one tab clears the others', async ({ phone, server, context }) => {
  await phone.signIn(await firstPerson(server));
  const second = phoneOn(await context.newPage(), server.url);
  await second.open('/support');
  await second.sees(TICKET.subject);
  await phone.signOut();
  await second.sees('Browse as guest');
});

test.describe('after her session expires', () => {
  let her;
  test.beforeEach(async ({ phone, server }) => {
    her = await firstPerson(server);
    await phone.signIn(her);
    await phone.tab('Support');
    await phone.tap('New ticket');
    await phone.writeTicket('Private draft');
    server.expireSessions();
    await phone.tap('Send');
    await phone.sees('Please sign in again to continue.');
  });

  test('she gets her screen and draft back', async ({ phone }) => {
    await phone.enterAs(her);
    await expect(phone.field('Subject')).toHaveValue('Private draft');
    await phone.tap('Send');
    await phone.sees('Open');
  });

  test('going back shows nothing of hers', async ({ phone, page }) => {
    await phone.tap('Back');
    await phone.sees('Sign in to book, learn and ask for help.');
    expect(await page.content()).not.toMatch(HERS);
  });

  test('another account gets Home and nothing of hers', async ({ phone, server }) => {
    await phone.enterAs(await server.worker({ fullName: 'Second Person' }));
    await phone.sees('Hello, Second Person');
    await expectNothingOfHers(phone, her);
  });
});

test('a half-written reply survives an expiry', async ({ phone, server }) => {
  const her = await firstPerson(server);
  await phone.signIn(her);
  // Or one of the page's own requests could meet the expiry before her tap does.
  await phone.page.goto(`${server.url}/tickets/${her.ticket}`, { waitUntil: 'networkidle' });
  await phone.fill({ 'Your reply': 'Half written' });
  server.expireSessions();
  await phone.tap('Send');
  await phone.enterAs(her);
  await expect(phone.field('Your reply')).toHaveValue('Half written');
});

for (const slow of ['me/tickets', 'auth/refresh', 'me/profile']) {
  test(`a slow answer from ${slow} never reaches the next person`, async ({
    phone,
    server,
    page,
  }) => {
    const her = await firstPerson(server);
    await phone.signIn(her);
    await phone.tab('Profile');
    await phone.sees(her.email);
    const held = [];
    const isWrite = slow === 'me/profile';
    await page.route(`**/api/${slow}*`, async (route) => {
      if (held.length > 0 || (isWrite && route.request().method() === 'GET'))
        return route.fallback();
      const response = await route.fetch();
      held.push(() => route.fulfill({ response }));
    });
    if (slow === 'auth/refresh') server.expireAccessTokens();
    await (isWrite ? phone.choose('English') : phone.tab('Support'));
    await expect.poll(() => held).toHaveLength(1);

    await phone.signOut();
    await phone.tap('Sign in');
    await phone.enterAs(await server.worker({ fullName: 'Second Person' }));
    await phone.sees('Hello, Second Person');
    await held[0]();
    await phone.tab('Support');
    await phone.sees('No tickets — tap New ticket to ask for help');
    await expectNothingOfHers(phone, her);
    await phone.open('/profile');
    await phone.sees('Second Person');
  });
}
