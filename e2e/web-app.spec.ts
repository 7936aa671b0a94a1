import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CHARITY } from '../server/testing/client';
import { startServer } from '../server/testing/harness';
import { emptyFolder, removeFolders } from '../server/testing/machine';
import { TEXTS } from '../src/testing/texts';
import { expect, phoneOn, test } from './fixtures';

const keptFiles = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests
      .flat()
      .map(({ url }) => new URL(url).pathname.replace(/.*js\/web\/|-\w{32}\.js/g, ''));
  });

test('with the server stopped, a reload shows her card and schedule, in her language', async ({
  phone,
  server,
  page,
}) => {
  const her = await server.worker({ language: 'id' });
  await server.staff.admit(her);
  await her.post(`/activities/${await server.staff.activity()}/bookings`);
  await phone.signIn(her);
  await expect.poll(() => keptFiles(page)).toEqual(expect.arrayContaining(['id', 'rare-screens']));
  await page.goto(`${server.url}/staff/login`);
  await expect(page.getByRole('heading', { name: 'Staff sign-in' })).toBeVisible();
  // No answer of the API, no staff page, and no language that she has not used.
  expect((await keptFiles(page)).filter((name) => !name.startsWith('__')).sort()).toEqual([
    '/',
    'id',
    'index',
    'rare-screens',
  ]);

  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await server.stop('SIGKILL');
  await phone.open('/membership');
  for (const text of ['M00001', TEXTS.id.offlineBanner]) await phone.sees(text);
  await phone.open('/schedule');
  await phone.sees('Sample activity');
});

test.describe('with no service worker to keep them', () => {
  test.use({ serviceWorkers: 'block' });

  test('a language or screen that cannot be fetched says so, and then comes', async ({
    phone,
    page,
  }) => {
    await phone.open();
    await page.route(/\/(ta|rare-screens)-/, (route) => route.abort());
    await phone.tap('Create account');
    await phone.sees('No connection, try again');
    await phone.tap('Back');
    await phone.choose('தமிழ்');
    await phone.sees('You need a connection to do this.');
    await page.unrouteAll();
    await phone.tap(TEXTS.ta.createAccount);
    await phone.sees(TEXTS.ta.fullName);
  });
});

test('two tabs share her session and her drafts', async ({ phone, server, context }) => {
  await phone.signIn(await server.worker());
  await phone.open('/support/new');
  await phone.writeTicket('First words');
  await phone.open('/support');
  await phone.sees('First words');
  const other = phoneOn(await context.newPage(), server.url);
  // Twice, which ends the token that the idle tab holds.
  for (let round = 0; round < 2; round++) {
    server.expireAccessTokens();
    await other.page.goto(`${server.url}/support`, { waitUntil: 'networkidle' });
  }
  await other.tap('Finish');
  await other.fill({ Subject: 'Later words' });
  await phone.sees('Later words');
  await phone.tap('Finish');
  await phone.tap('Send');
  await phone.sees('Open');
});

test('Chromium finds nothing against installing it', async ({ phone, page }) => {
  await phone.open();
  const browser = await page.context().newCDPSession(page);
  const { errors, data } = await browser.send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);
  for (const { src } of JSON.parse(data).icons)
    expect((await page.request.get(new URL(src, page.url()).href)).headers()['content-type']).toBe(
      'image/png',
    );
});

test('a new release waits until nothing is being typed, and brings her language along', async ({
  page,
}) => {
  const web = join(emptyFolder(), 'web');
  cpSync('dist/web', web, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const server = await startServer({ webFolder: web });
  const phone = phoneOn(page, server.url);
  await page.clock.install();
  try {
    await phone.open();
    await phone.choose('Tagalog');
    await phone.tap(TEXTS.tl.signIn);
    await phone.fill({ Email: 'half@typed' });
    await expect.poll(() => keptFiles(page)).toContain('tl');

    // Every script gets a new name, as after a real change.
    const scripts = join(web, '_expo/static/js/web');
    const renamed = (text) => text.replace(/-\w\w(\w{30}\.js)/g, '-zz$1');
    for (const name of readdirSync(scripts)) {
      const text = readFileSync(join(scripts, name), 'utf8');
      rmSync(join(scripts, name));
      writeFileSync(join(scripts, renamed(name)), renamed(text));
    }
    writeFileSync(join(web, 'index.html'), renamed(readFileSync(join(web, 'index.html'), 'utf8')));
    await (await import('../scripts/service-worker.mjs')).buildServiceWorker(web);

    await page.evaluate(() => {
      document.dispatchEvent(new Event('visibilitychange'));
      return new Promise((resolve) =>
        navigator.serviceWorker.addEventListener('controllerchange', resolve),
      );
    });
    await page.clock.runFor(10_000);
    await expect(phone.field('Email')).toHaveValue('half@typed');
    await phone.tap(TEXTS.tl.forgotPassword);
    await phone.sees(TEXTS.tl.sendLink);
    await phone.tap(TEXTS.tl.back);
  } finally {
    await server.stop();
  }
  await phone.tap(TEXTS.tl.back);
  await expect(page.locator('script[src*="index-zz"]')).toHaveCount(1);
  await phone.sees(TEXTS.tl.browseAsGuest);
  removeFolders();
});

test('after a crash she has the emergency number, and can start again', async ({
  phone,
  server,
  page,
}) => {
  await phone.signIn(await server.worker());
  await phone.crashNext();
  await page.reload();
  await phone.sees('Sorry, something went wrong');
  await expect(phone.button('Call 999')).toBeEnabled();
  await phone.tap('Start again');
  await phone.sees('Hello, Sample Worker');
});

test('a guest can read Privacy and Terms', async ({ phone, context }) => {
  await context.route('https://example.org/**', (route) => route.fulfill({ body: 'The website' }));
  await phone.open('/profile');
  for (const [name, url] of Object.entries({
    Privacy: CHARITY.privacyUrl,
    Terms: CHARITY.termsUrl,
  })) {
    const opened = context.waitForEvent('page');
    await phone.tap(name);
    await expect(await opened).toHaveURL(url);
  }
});

test('the first load is at most 360 kB, and the next needs no script', async ({ phone, page }) => {
  const transferred = () =>
    page.evaluate(() =>
      performance.getEntries().reduce((sum, entry) => sum + (entry.transferSize ?? 0), 0),
    );
  await phone.open();
  await phone.sees('Sample Charity');
  const first = await transferred();
  expect(first).toBeGreaterThan(100_000);
  expect(first).toBeLessThanOrEqual(360_000);
  await phone.open('/home');
  await phone.sees('Hello');
  expect(await transferred()).toBeLessThan(20_000);
});
