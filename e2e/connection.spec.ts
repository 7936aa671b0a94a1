import { DAY, TICKET } from '../server/testing/client';
import { expect, test } from './fixtures';

const BANNER = 'Offline — showing saved data';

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
    .toHaveLength(5);
  expect(answers.filter((answer) => answer.startsWith('401'))).toHaveLength(6);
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
    // Or the next look for a connection could take the banner away at once.
    await page.route('**/api/health', (route) => route.abort());
    await page.reload();
    await phone.sees(BANNER);
    await phone.sees('Hello, Sample Worker');
    await page.unroute('**/auth/refresh');
    await page.unroute('**/api/health');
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

test('the saved copy lasts 30 days, but a valid card, an unsent ticket and the emergency number stay', async ({
  phone,
  server,
  page,
}) => {
  await server.staff.activity({ startsIn: 40 * DAY });
  await server.staff.activity({ startsIn: 40 * DAY, title: 'Running', category: 'Sport' });
  const her = await server.worker();
  await server.staff.admit(her);
  await phone.signIn(her);
  await phone.tab('Activities');
  await phone.sees('Sample activity');
  await phone.open('/support/new');
  await phone.writeTicket();
  await page.route('**/api/**', (route) => route.abort());

  await page.clock.setSystemTime(Date.now() + 7 * DAY);
  await phone.open('/activities');
  await phone.sees(BANNER);
  await phone.choose('Sport');
  await phone.sees('Running');
  await expect(phone.text('Sample activity')).toHaveCount(0);
  await phone.tab('Support');
  await expect(phone.button('New ticket')).toBeDisabled();
  await phone.tap('Finish');
  await expect(phone.field('Subject')).toHaveValue('My salary is late');
  await expect(phone.button('Send')).toBeDisabled();

  await page.clock.setSystemTime(Date.now() + 31 * DAY);
  await page.reload();
  await expect(phone.field('Subject')).toHaveValue('My salary is late');
  await phone.choose('Urgent');
  await phone.tap('Call 999');
  await phone.sees('If the call does not start, dial 999 yourself.');
  expect(await phone.storage()).not.toContain('Sample activity');
  await phone.open('/membership');
  for (const text of ['M00001', 'Sample Worker', 'Active']) await phone.sees(text);

  await page.clock.setSystemTime(Date.now() + 400 * DAY);
  await page.reload();
  await phone.sees('No connection, try again');
  expect(await phone.storage()).not.toMatch(/M00001|Sample Worker/);
});

test('offline lists drop what is over', async ({ phone, server, page }) => {
  for (const [title, startsIn] of [
    ['Soon', DAY],
    ['Later', 20 * DAY],
  ]) {
    await server.staff.activity({ title, startsIn });
    await server.staff.course({ title, startsIn });
  }
  for (const path of ['/activities', '/courses']) {
    await phone.open(path);
    await phone.sees('Soon');
  }
  await phone.loseSignal();
  await page.clock.setSystemTime(Date.now() + 10 * DAY);
  for (const path of ['/activities', '/courses']) {
    await phone.open(path);
    await phone.sees('Later');
    await expect(phone.text('Soon')).toHaveCount(0);
  }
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
    ['/profile/password', 'Save'],
  ];
  for (const [path, action] of actions) {
    await phone.open(path);
    if (action === 'Send') await phone.fill({ 'Your reply': 'Hello' });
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
    // At the next start, since this page may yet save a late answer.
    await page.addInitScript((text) => {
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

test('Home asks for everything in one round', async ({ phone, server, page }) => {
  await phone.signIn(await server.worker());
  // At the next start, since this page may yet save a late answer.
  await page.addInitScript(() =>
    Object.keys(localStorage).forEach(
      (name) => name.startsWith('saved:') && localStorage.removeItem(name),
    ),
  );
  const held = [];
  await page.route('**/api/**', (route) => void held.push(route));
  await page.reload();
  const asked = () => held.map((route) => new URL(route.request().url()).pathname).sort();
  const all = [
    'activities',
    'charity',
    'me/membership',
    'me/notices',
    'me/places',
    'me/profile',
    'me/tickets',
    'posts',
  ].map((path) => `/api/${path}`);
  await expect.poll(asked).toEqual(all);
  await Promise.all(held.map((route) => route.continue()));
  await phone.sees('Nothing booked yet');
  await phone.sees('None');
  await phone.sees('Hello, Sample Worker');
  expect(asked()).toEqual(all);
});
