import { readdirSync, readFileSync } from 'node:fs';

import { CHARITY, MINUTE, TICKET } from '../server/testing/client';
import { smallPhoto } from '../server/testing/photos';
import { TEXTS } from '../src/testing/texts';
import { asOldestBrowser, tooNewInScript, tooNewInStyle } from './compatibility';
import { expect, signInAsStaff, test } from './fixtures';

/** Named in the app's bundle, and harmless. Look at each use before adding a name. */
const IN_THE_APP = {
  addedByPolyfills: ['at', 'findLast', 'findLastIndex', 'Object.hasOwn'],
  lookedForFirst: [
    ...['reportError', 'navigation', 'randomUUID', 'maximize', 'URL.canParse'],
    ...[
      'Error.captureStackTrace',
      'captureStackTrace',
      'requestIdleCallback',
      'cancelIdleCallback',
    ],
  ],
  onlyWherePushWorks: ['Notification', 'requestPermission', 'getNotifications'],
  onlyOnAPhone: ['setImmediate', 'clearImmediate'],
  aLibrarysOwn: ['when', 'union', 'toArray', 'number', 'dispose', 'in', 'percent', 'isVisible'],
};

/** Without these a page looks plainer, and works. */
const ORNAMENTS = ['user-select', 'resize', 'scrollbar-width'];
const IN_STAFF_STYLE = {
  alsoWrittenAnOlderWay: [':is', ':where', 'appearance', 'text-size-adjust', 'padding-block'],
  ornaments: [
    ...[
      'accent-color',
      'text-underline-offset',
      'aspect-ratio',
      'backdrop-filter',
      'scroll-behavior',
    ],
    ...[
      'size',
      ':focus-visible',
      ':has',
      ':selection',
      ':file-selector-button',
      ':marker',
      ...ORNAMENTS,
    ],
  ],
};

const except = (found, allowed) => found.filter((name) => !allowed.includes(name));

test('the built files need nothing that Safari 15 or Chrome 85 lacks', () => {
  const scripts = readdirSync('dist/web', { recursive: true }).filter((name) => /\.js$/.test(name));
  expect(scripts).toEqual(expect.arrayContaining(['door.js', 'back-office.js']));
  for (const name of scripts) {
    // A service worker gets no push in a browser that cannot show one.
    const allowed = name.startsWith('_expo')
      ? Object.values(IN_THE_APP).flat()
      : ['showNotification', ...(name === 'on-call.js' ? IN_THE_APP.onlyWherePushWorks : [])];
    const found = tooNewInScript(readFileSync(`dist/web/${name}`, 'utf8'));
    expect.soft(except(found, allowed), name).toEqual([]);
  }
  const css = readFileSync('dist/web/back-office.css', 'utf8');
  expect(except(tooNewInStyle(css), Object.values(IN_STAFF_STYLE).flat())).toEqual([]);
});

test('that check knows what is too new', () => {
  const code = 'new RegExp("(?<!a)"); AbortSignal.timeout(1); a.toSorted(); structuredClone(a)';
  expect(tooNewInScript(`${code}; class A { static {} }`)).toHaveLength(5);
  expect(tooNewInStyle('@media (width >= 1px) { a:has(b) { inset: 0; top: 0 } }')).toHaveLength(3);
});

test('without all that they lack, she books, and sends a ticket with a photo', async ({
  phone,
  server,
  page,
}) => {
  await asOldestBrowser(page);
  await page.addInitScript(() => {
    const { insertRule } = CSSStyleSheet.prototype;
    window.rules = [];
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      window.rules.push(rule);
      return insertRule.call(this, rule, index);
    };
  });
  await server.staff.activity({ description: 'See example.org/more' });
  await phone.signIn(await server.worker());
  expect(await page.evaluate(() => [typeof structuredClone, typeof [].toSorted])).toEqual([
    'undefined',
    'undefined',
  ]);
  await phone.tab('Activities');
  await phone.card('Sample activity').click();
  await phone.book();
  await phone.sees(TEXTS.en.youAreBooked);
  await page.goBack();
  await phone.tab('Support');
  await phone.tap('New ticket');
  await phone.writeTicket();
  await phone.addPhoto(await smallPhoto());
  await phone.tap('Send');
  await phone.tap('Show photo');
  await expect(phone.button(TEXTS.en.openPhoto)).toBeVisible();
  const rules = await page.evaluate(() => window.rules.join(''));
  expect(except(tooNewInStyle(rules), ORNAMENTS)).toEqual([]);
  // Chromium writes an element's top, right, bottom and left as inset.
  expect(except(tooNewInStyle(await page.innerHTML('#root')), ['inset'])).toEqual([]);
});

test('and the door list takes taps, with and without a signal', async ({ page, server }) => {
  const id = await server.staff.activity({ startsIn: -MINUTE, fee: '2' });
  const profileId = await server.staff.addPerson({ fullName: 'Sample Guest' });
  await server.staff.must(`/activities/${id}/bookings`, { profileId });
  await asOldestBrowser(page);
  await signInAsStaff(page, server.url);
  await page.goto(`${server.url}/staff/activities/${id}/door`);
  await page.getByLabel('Find on this list').fill('guest');
  await page.context().setOffline(true);
  await page.getByLabel('Here: Sample Guest').click();
  await page.getByLabel('Paid: Sample Guest').click();
  await expect(page.getByRole('alert')).toHaveText('Not sent');
  await page.context().setOffline(false);
  await expect(page.locator('.unsent')).toHaveCount(0);
  await page.reload();
  await expect(page.locator('[aria-pressed=true]')).toHaveText(['Paid', 'Here']);
});

async function showsNumbers(page, url) {
  await page.goto(`${url}/support`);
  await expect(page.getByText('The app cannot open here.')).toBeVisible();
  await expect(page.getByRole('link', { name: /^999/ })).toHaveAttribute('href', 'tel:999');
}

test.describe('where the app cannot start, the page says so and has the numbers', () => {
  test('in an older browser', async ({ page, server }) => {
    await page.addInitScript(() => delete String.prototype.replaceAll);
    await showsNumbers(page, server.url);
  });

  test('in one that cannot read the script', async ({ page, server }) => {
    await page.route('**/index-*.js', (route) =>
      route.fulfill({ contentType: 'text/javascript', body: '?' }),
    );
    await showsNumbers(page, server.url);
  });

  test('with no script', async ({ browser, server }) => {
    const page = await browser.newPage({ javaScriptEnabled: false });
    await showsNumbers(page, server.url);
    await page.close();
  });

  test('but not while the script is on its way', async ({ page, phone, server }) => {
    const asked = new Promise((resolve) => page.route('**/index-*.js', resolve));
    await page.goto(server.url, { waitUntil: 'commit' });
    await expect(page.locator('#root')).toBeAttached();
    await expect(page.getByText('The app cannot open here.')).toBeHidden();
    await (await asked).continue();
    await phone.sees('Browse as guest');
    await expect(page.getByText('The app cannot open here.')).toHaveCount(0);
  });
});

test('with site data blocked, Support has the numbers, and she can send a ticket', async ({
  phone,
  page,
  server,
}) => {
  await page.addInitScript(() => {
    const get = () => {
      throw new DOMException('Access is denied for this document.', 'SecurityError');
    };
    for (const name of ['localStorage', 'sessionStorage', 'caches'])
      Object.defineProperty(window, name, { get });
  });
  await phone.open('/support');
  await phone.sees(`Call · ${CHARITY.emergencyNumber}`);
  await phone.tap('Quick exit');
  await phone.tab('Support');
  await phone.tap('Sign in');
  await phone.enterAs(await server.worker());
  await phone.tap('New ticket');
  await phone.writeTicket();
  await phone.tap('Send');
  await phone.sees(TEXTS.en.ticketReceived);
});

test('a page that was killed behind the camera says that the photo was not sent', async ({
  phone,
  page,
  server,
}) => {
  const her = await server.worker();
  await her.post('/me/tickets', TICKET);
  await phone.signIn(her);
  await phone.tab('Support');
  await phone.card(TICKET.subject).click();
  await phone.tap('Add a photo');
  await Promise.all([page.waitForEvent('filechooser'), phone.tap('Take a photo')]);
  await page.reload();
  await expect(page.getByText('The app closed before it sent 1 photo')).toBeInViewport();
});
