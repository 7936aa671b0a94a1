import { DAY, TICKET } from '../server/testing/client';
import { expect, test } from './fixtures';

const BANNER = 'Offline — showing saved data';

/** The server gets the next such request, and its answer never arrives. */
async function loseNextAnswer(page, url) {
  let isLost = false;
  await page.route(url, async (route) => {
    if (isLost || route.request().method() !== 'POST') return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

test.describe('a lost answer', () => {
  test('to a booking ends as one booking, shown as booked', async ({ phone, server, page }) => {
    const id = await server.staff.activity();
    await phone.signIn(await server.worker());
    await phone.open(`/activities/${id}`);
    await phone.sees('20 seats left');
    // Without the detail, the app cannot find out by itself, and she has to try again.
    await page.route(`**/api/activities/${id}`, (route) =>
      route.fulfill({ status: 500, json: { code: 'INTERNAL' } }),
    );
    await loseNextAnswer(page, '**/bookings');
    await phone.book();
    await phone.sees('No connection, try again');
    await phone.book();
    await phone.sees('You are booked');
    expect((await server.guest.get(`/activities/${id}`)).body.bookedCount).toBe(1);
  });

  test('to a ticket ends as one ticket, even across a restart', async ({ phone, server, page }) => {
    const her = await server.worker();
    await phone.signIn(her);
    await phone.open('/support/new');
    await phone.writeTicket();
    await loseNextAnswer(page, '**/me/tickets');
    await phone.tap('Send');
    await phone.sees('No connection, try again');
    await page.reload();
    await phone.tap('Send');
    await phone.sees('Open');
    expect((await her.get('/me/tickets')).body).toHaveLength(1);
    expect(await phone.storage()).not.toContain('not paid');
  });

  test('to a reply ends as one reply, and the same words can be sent again later', async ({
    phone,
    server,
    page,
  }) => {
    const her = await server.worker();
    const { id } = (await her.post('/me/tickets', TICKET)).body;
    await phone.signIn(her);
    await phone.open(`/tickets/${id}`);
    await loseNextAnswer(page, '**/messages');
    await phone.fill({ 'Your reply': 'Yes' });
    await phone.tap('Send');
    await phone.sees('No connection, try again');
    for (const count of [1, 2]) {
      await phone.fill({ 'Your reply': 'Yes' });
      await phone.tap('Send');
      await expect(phone.field('Your reply')).toHaveValue('');
      expect((await her.get(`/tickets/${id}/messages`)).body).toHaveLength(count);
    }
  });
});

test('requests that meet an expired token share one refresh', async ({ phone, server, page }) => {
  const her = await server.worker();
  await phone.signIn(her);
  await her.post(`/activities/${await server.staff.activity()}/bookings`);
  server.expireAccessTokens();
  const answers = [];
  page.on('response', (response) =>
    answers.push(`${response.status()} ${new URL(response.url()).pathname}`),
  );
  await page.reload();
  await phone.sees('Sample activity');
  await expect
    .poll(() => answers.filter((answer) => answer.startsWith('200 /api/me')))
    .toHaveLength(4);
  expect(answers.filter((answer) => answer.startsWith('401'))).toHaveLength(4);
  expect(answers.filter((answer) => answer.includes('refresh'))).toHaveLength(1);
});

const FAULTS = {
  'times out': () => {},
  'gives 503': (route) => route.fulfill({ status: 503, body: 'Unavailable' }),
};
for (const [fault, handle] of Object.entries(FAULTS)) {
  test(`she stays signed in when the refresh ${fault}`, async ({ phone, server, page }) => {
    const her = await server.worker();
    await phone.signIn(her);
    await her.post(`/activities/${await server.staff.activity()}/bookings`);
    server.expireAccessTokens();
    await page.route('**/auth/refresh', handle);
    await page.reload();
    await phone.sees(BANNER);
    await phone.sees('Hello, Sample Worker');
    await page.unroute('**/auth/refresh');
    await phone.sees('Sample activity');
  });
}

test('saved data is drawn while requests hang, and the banner follows', async ({
  phone,
  server,
  page,
}) => {
  await server.staff.activity();
  await phone.signIn(await server.worker());
  await phone.tab('Activities');
  await phone.sees('Sample activity');
  const ended = [];
  await page.route('**/api/**', () => {});
  await page.reload();
  page.on('requestfailed', (request) => ended.push(request.url()));
  await phone.sees('Sample activity');
  expect(ended).toEqual([]);
  await phone.sees(BANNER);
});

test('leaving a screen that is still loading does not count as being offline', async ({
  phone,
  server,
  page,
}) => {
  const her = await server.worker();
  await phone.signIn(her);
  await phone.tab('Support');
  await phone.sees('No tickets — tap New ticket to ask for help');
  // From here nothing answers, so no later answer can take a false banner away again.
  await page.route('**/api/**', () => {});
  const asked = page.waitForRequest('**/api/me/profile');
  await phone.tab('Profile');
  const slow = await asked;
  const dropped = page.waitForEvent('requestfailed', (request) => request === slow);
  await phone.tab('Support');
  await dropped;
  await phone.tap('New ticket');
  await expect(phone.button('Send')).toBeEnabled();
  await expect(phone.text(BANNER)).toHaveCount(0);
});

test('a carrier’s top-up page counts as no connection', async ({ phone, server, page }) => {
  await phone.signIn(await server.worker());
  await page.route('**/api/**', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<p>Top up</p>' }),
  );
  await page.reload();
  await phone.sees(BANNER);
  await phone.sees('Hello, Sample Worker');
});

test('the saved copy and draft last a week offline, but after 30 days only the emergency number is left', async ({
  phone,
  server,
  page,
}) => {
  await server.staff.activity({ startsIn: 40 * DAY });
  await server.staff.activity({ startsIn: 40 * DAY, title: 'Running', category: 'Sport' });
  await phone.signIn(await server.worker());
  await phone.tab('Activities');
  await phone.sees('Sample activity');
  await phone.open('/support/new');
  await phone.writeTicket();
  await page.route('**/api/**', (route) => route.abort());

  await page.clock.setSystemTime(Date.now() + 7 * DAY);
  await phone.open('/activities');
  await phone.sees(BANNER);
  await phone.card('Category').click();
  await phone.choose('Sport');
  await phone.sees('Running');
  await expect(phone.text('Sample activity')).toHaveCount(0);
  await phone.tab('Support');
  await expect(phone.button('New ticket')).toBeDisabled();
  await phone.tap('Write a draft');
  await expect(phone.field('Subject')).toHaveValue('My salary is late');
  await expect(phone.button('Send')).toBeDisabled();

  await page.clock.setSystemTime(Date.now() + 31 * DAY);
  await page.reload();
  await expect(phone.field('Subject')).toHaveValue('');
  await phone.choose('Urgent');
  await expect(phone.button('Call 999')).toBeEnabled();
  expect(await phone.storage()).not.toContain('Sample activity');
});

test('offline, every action that writes is disabled and says why', async ({
  phone,
  server,
  page,
}) => {
  const her = await server.worker();
  const [booked, joined, open] = [
    await server.staff.activity(),
    await server.staff.course(),
    await server.staff.course(),
  ];
  await her.post(`/activities/${booked}/bookings`);
  await her.post(`/courses/${joined}/enrollments`);
  const ticket = (await her.post('/me/tickets', TICKET)).body.id;
  await phone.signIn(her);
  const actions = [
    [`/activities/${booked}`, 'Cancel booking'],
    [`/courses/${joined}`, 'Withdraw'],
    [`/courses/${open}`, 'Enroll'],
    ['/membership', 'Apply'],
    [`/tickets/${ticket}`, 'Send'],
    [`/tickets/${ticket}`, 'Mark resolved'],
    ['/profile/edit', 'Save'],
  ];
  for (const [path, action] of actions) {
    await phone.open(path);
    await expect(phone.button(action)).toBeEnabled();
    await page.context().setOffline(true);
    await expect(phone.button(action)).toBeDisabled();
    await phone.sees('You need a connection to do this.');
    await page.context().setOffline(false);
  }
});

for (const damage of ['{"key":["every', 'null', 'wrong shape']) {
  test(`the app starts clean from a saved copy that is ${damage}`, async ({
    phone,
    server,
    page,
  }) => {
    await phone.signIn(await server.worker());
    await page.route('**/api/**', (route) => route.abort());
    await page.evaluate((text) => {
      for (const [name, value] of Object.entries(localStorage).filter(([key]) =>
        key.startsWith('saved:'),
      )) {
        localStorage[name] =
          text === 'wrong shape' ? JSON.stringify({ ...JSON.parse(value), data: [7] }) : text;
      }
    }, damage);
    await page.reload();
    await phone.sees('No connection, try again');
    expect(await phone.storage()).not.toContain('saved:');
    await page.unroute('**/api/**');
    await phone.sees('Nothing booked yet');
  });
}

test('the first load is at most 450 kB, and the next needs no script', async ({ phone, page }) => {
  const transferred = () =>
    page.evaluate(() =>
      performance.getEntries().reduce((sum, entry) => sum + (entry.transferSize ?? 0), 0),
    );
  await phone.open();
  await phone.sees('Sample Charity');
  const first = await transferred();
  expect(first).toBeGreaterThan(100_000);
  expect(first).toBeLessThanOrEqual(450_000);
  await phone.open('/home');
  await phone.sees('Hello');
  expect(await transferred()).toBeLessThan(20_000);
});

test('Home asks for everything in one round', async ({ phone, server, page }) => {
  await phone.signIn(await server.worker());
  await page.evaluate(() =>
    Object.keys(localStorage).forEach(
      (name) => name.startsWith('saved:') && localStorage.removeItem(name),
    ),
  );
  const held = [];
  await page.route('**/api/**', (route) => void held.push(route));
  await page.reload();
  await expect.poll(() => held).toHaveLength(5);
  await Promise.all(held.map((route) => route.continue()));
  await phone.sees('Nothing booked yet');
  await phone.sees('None');
  await phone.sees('Hello, Sample Worker');
  expect(held).toHaveLength(5);
});
