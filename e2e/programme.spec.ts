import { readFileSync } from 'node:fs';

import { CHARITY, DAY, HOUR, PASSWORD } from '../server/testing/client';
import { phonePhoto } from '../server/testing/photos';
import { TEXTS } from '../src/testing/texts';
import { expect, test } from './fixtures';

const dayOf = (server, offset) => server.typed(offset).slice(0, 10);

test('from a phone, a 13-week series with a photo takes one form, and so does an 18-week course', async ({
  server,
  office,
}) => {
  const { page } = office;
  const at = (time) => `${dayOf(server, 3 * DAY)}T${time}`;
  await office.follow('Publish an activity');
  // Fields can be filled before the script that lists the days has run.
  await page.waitForLoadState();
  await office.fill({
    Title: 'Dance',
    Venue: 'Hall',
    Starts: at('10:00'),
    Ends: at('12:00'),
    Capacity: '30',
  });
  const days = page.locator('.days').getByRole('checkbox');
  await office.fill({ 'Repeat weekly until': dayOf(server, 87 * DAY) });
  await days.nth(1).uncheck();
  await office.fill({ 'Repeat weekly until': dayOf(server, 94 * DAY) });
  await expect(days).toHaveCount(13);
  await office.follow('Courses');
  await page.goBack();
  await expect(days).toHaveCount(13);
  await expect(days.nth(1)).not.toBeChecked();
  await page
    .getByLabel('Cover photo')
    .setInputFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await phonePhoto() });
  await page.getByText('Translations').click();
  await office.fill({ 'Indonesian title': 'Tari' });
  await page.getByRole('button', { name: 'Publish' }).dblclick();
  await expect(page.getByRole('status')).toContainText('Published on 13 days');
  const week = { pictureId: expect.any(String), translations: { id: { title: 'Tari' } } };
  expect((await server.guest.get('/activities')).body).toMatchObject(Array(13).fill(week));

  await office.follow('Edit');
  await office.fill({ Venue: 'Garden' });
  await office.follow('Series');
  await expect(page.getByLabel('Venue')).toBeHidden();
  await office.follow('Edit');
  await expect(page.getByLabel('Venue')).toHaveValue('Garden');

  await office.follow('Courses');
  await office.follow('New course');
  await office.fill({
    Title: 'English',
    'Session 1 starts': at('13:00'),
    'Session 1 ends': at('15:00'),
    'Session 1 venue': 'Room',
    'Repeat weekly until': dayOf(server, (3 + 17 * 7) * DAY),
    Capacity: '20',
  });
  // Add more sessions comes earlier in the form than Publish.
  await page.getByLabel('Capacity').press('Enter');
  await expect(page.getByRole('status')).toContainText('Published');
  expect((await server.guest.get('/courses')).body).toMatchObject([{ sessionsCount: 18 }]);
});

test('a list fetches thumbnails only for cards in view, and tapping its tab returns to the top', async ({
  phone,
  server,
  page,
}) => {
  for (let index = 0; index < 12; index++) {
    const form = server.activityForm({ title: `Number ${index}.`, startsIn: (2 + index) * DAY });
    await server.staff.upload('/activities', form, await phonePhoto(100 + index, 100));
  }
  const fetched = new Set();
  page.on(
    'request',
    (request) => request.url().includes('/pictures/') && fetched.add(request.url()),
  );
  await phone.open('/activities');
  await expect(phone.card('Number 2.').locator('img')).toHaveCount(1);
  await page.waitForLoadState('networkidle');
  const inView = await phone
    .card('Number')
    .evaluateAll(
      (cards) => cards.filter((card) => card.getBoundingClientRect().top < innerHeight).length,
    );
  expect([...fetched].every((url) => url.endsWith('/thumbnail'))).toBe(true);
  expect([inView < 9, fetched.size <= inView]).toEqual([true, true]);

  await phone.card('Number 9.').scrollIntoViewIfNeeded();
  await expect(phone.card('Number 9.').locator('img')).toHaveCount(1);
  await phone.tab('Activities');
  await expect(page.getByRole('heading', { name: 'Activities' })).toBeInViewport();
});

test('with no signal a photo gives way to its category’s art, and comes when the signal does', async ({
  phone,
  server,
  page,
}) => {
  await server.staff.upload('/activities', server.activityForm(), await phonePhoto(200, 200));
  await page.route('**/pictures/**', (route) => route.abort());
  await Promise.all([page.waitForEvent('requestfailed'), phone.open('/activities')]);
  await expect(phone.card('Sample activity').locator('svg pattern')).toHaveCount(1);
  await expect(phone.card('Sample activity').locator('img')).toHaveCount(0);
  await page.context().setOffline(true);
  await phone.sees(TEXTS.en.offlineBanner);
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(phone.card('Sample activity').locator('img')).toHaveCount(1);
});

test('days and categories filter the list, and what is under way or next year says so', async ({
  phone,
  server,
  page,
}) => {
  await server.staff.activity({
    title: 'Now on',
    startAt: `${dayOf(server, 0)}T00:00`,
    endAt: server.typed(2 * HOUR),
  });
  await server.staff.activity({ title: 'Football', category: 'Sport' });
  await server.staff.activity({ title: 'Far off', startsIn: 400 * DAY });
  await phone.open('/activities');
  await expect(phone.card('Now on')).toContainText('On now');
  await expect(phone.card('Far off')).toContainText(dayOf(server, 400 * DAY).slice(0, 4));
  const cards = phone.card(/Now on|Football|Far off/);
  const days = page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio');
  // Late in the evening each of them runs into a second day.
  await days.last().click();
  await expect(cards).toHaveText([/Far off/]);
  await days.nth(0).click();
  await expect(cards).toHaveText([/Now on/]);
  await phone.choose('Sport');
  await phone.sees('No upcoming activities');
  await days.nth(0).click();
  await expect(cards).toHaveText([/Football/]);
});

test('a detail offers its links, a map and sharing, and once booked a stub with a calendar file', async ({
  phone,
  server,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => {
    const { open } = window;
    window.open = (url, ...rest) =>
      url.startsWith('/') ? open(url, ...rest) : (window.opened = url);
  });
  const opened = () => page.evaluate(() => window.opened);
  const path = `/activities/${await server.staff.activity({ description: 'See www.example.org/a.', venue: 'Hall & park #2' })}`;
  await phone.signIn(await server.worker());
  await phone.open(path);
  await page.getByRole('link', { name: 'www.example.org/a' }).click();
  expect(await opened()).toBe('https://www.example.org/a');
  await phone.tap('Map');
  expect(new URL(await opened()).searchParams.get('query')).toBe('Hall & park #2');
  await phone.tap('Share');
  await phone.sees('Link copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(server.url + path);

  await phone.book();
  await expect(phone.text('You are booked')).toBeInViewport();
  const [download] = await Promise.all([
    context.waitForEvent('download'),
    phone.tap('Add to calendar'),
  ]);
  expect(download.suggestedFilename()).toMatch(/\.ics$/);
  expect(readFileSync(await download.path(), 'utf8')).toContain('SUMMARY:Sample activity');
});

test('titles follow her language in lists, My Schedule and Updates, and offline', async ({
  phone,
  server,
}) => {
  const her = await server.worker();
  const path = `/activities/${await server.staff.activity({ title_id: 'Kelas tari', description_id: 'Bawa air' })}`;
  await her.post(`${path}/bookings`);
  await server.staff.must(`${path}/message`, { body: 'Hello' });
  await phone.signIn(her);
  await phone.tab('Profile');
  await phone.choose('Bahasa Indonesia');
  await phone.tab(TEXTS.id.home);
  await expect(phone.card('Kelas tari')).toHaveCount(2);
  await phone.tab(TEXTS.id.activities);
  await phone.sees('Kelas tari');
  await phone.loseSignal();
  for (const screen of ['/activities', '/schedule', '/updates', path]) {
    await phone.open(screen);
    await phone.sees('Kelas tari');
  }
  await phone.sees('Bawa air');
});

test('Create account starts her number with the charity’s code, and takes any nationality', async ({
  phone,
  server,
  page,
}) => {
  await page.route('**/api/charity', (route) =>
    route.fulfill({ json: { ...CHARITY, callingCode: '+65' } }),
  );
  await phone.open('/create-account');
  const number = phone.field('Mobile number');
  await phone.sees('+65');
  await number.fill('8000 0000');
  await phone.choose('Other');
  const [email, password] = ['her@example.org', PASSWORD];
  await phone.fill({
    'Full name': 'Sample Worker',
    'Your nationality': 'Cambodian',
    Email: email,
    Password: password,
    'Repeat password': password,
  });
  await page.getByRole('checkbox').click();
  await phone.tap('Create account');
  await phone.sees('Nothing booked yet');
  const { profile } = (await server.guest.post('/auth/login', { email, password })).body;
  expect(profile).toMatchObject({ phone: '+6580000000', nationality: 'Cambodian' });
});

test('Home offers only what she could book, and says when she can renew; an expired card says so', async ({
  phone,
  server,
}) => {
  const [her, other] = [await server.worker(), await server.worker()];
  await server.staff.admit(her, { expiresAt: dayOf(server, 10 * DAY) });
  await her.post(`/activities/${await server.staff.activity({ title: 'Hers' })}/bookings`);
  await server.staff.activity({ title: 'Clashing' });
  await other.post(
    `/activities/${await server.staff.activity({ title: 'Taken', capacity: '1', startsIn: 4 * DAY })}/bookings`,
  );
  await server.staff.activity({
    title: 'Weekly',
    startsIn: 5 * DAY,
    repeatUntil: dayOf(server, 30 * DAY),
  });
  await phone.signIn(her);
  await expect(phone.card(/Hers|Clashing|Taken|Weekly/)).toHaveText([/In 3 days.*Hers/, /Weekly/]);
  await server.staff.must(`/people/${her.id}/end-membership`, { reason: 'Sample reason' });
  await phone.card('You can renew your membership now').last().click();
  for (const text of ['Expired', 'Ended on']) await phone.sees(text);
});

test('a day past the end of the saved list is not called empty while there is no signal', async ({
  phone,
  server,
  page,
}) => {
  await server.staff.activity({ repeatUntil: dayOf(server, 360 * DAY) });
  await server.staff.activity({ title: 'Football', category: 'Sport', startsIn: 365 * DAY });
  await phone.open('/activities');
  await phone.sees('Sample activity');
  await phone.loseSignal();
  await phone.choose('Sport');
  await phone.sees('No connection, try again');
  await page.unrouteAll();
  await phone.sees('Football');
});
