import { MINUTE, PASSWORD } from '../server/testing/client';
import { command } from '../server/testing/command';
import { ask } from '../server/testing/storage';
import { expect, test } from './fixtures';

const nameOf = (index) => `Sample Guest ${String(index).padStart(2, '0')}`;
const pagesIn = (pdf) => pdf.toString('latin1').match(/\/Type \/Page\b/g).length;

const phones = [];
test.afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.close())));

async function crowd(server, count, fields = {}) {
  const id = await server.staff.activity({
    startsIn: -MINUTE,
    capacity: '80',
    fee: '2',
    ...fields,
  });
  for (let index = 0; index < count; index++) {
    const profileId = await server.staff.addPerson({
      fullName: nameOf(index),
      phone: `+658000${1000 + index}`,
    });
    await server.staff.must(`/activities/${id}/bookings`, { profileId });
  }
  return id;
}

async function volunteerAt(browser, server, name, options = {}) {
  const email = `${name}@example.org`;
  await command(['staff', 'add', email, '--role', 'volunteer'], server.env, PASSWORD);
  const phone = await browser.newContext({
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    ...options,
  });
  phones.push(phone);
  return openDoor(await phone.newPage(), server, email);
}

async function openDoor(page, server, email) {
  const self = {
    page,
    button: (label) => page.getByRole('button', { name: label, exact: true }),
    here: (index) => self.button(`Here: ${nameOf(index)}`),
    tally: page.locator('.tally'),
    async signIn() {
      await page.getByLabel('Email').fill(email);
      await page.getByLabel('Password').fill(PASSWORD);
      await self.button('Sign in').click();
    },
  };
  await page.goto(`${server.url}/staff`);
  await self.signIn();
  await page.getByRole('link', { name: 'Sample activity' }).click();
  await page.waitForURL('**/door');
  return self;
}

test('two volunteers check in 40 people and a walk-in, one of them losing the signal', async ({
  browser,
  server,
}) => {
  test.slow();
  const id = await crowd(server, 72);
  await server.staff.addPerson({ fullName: 'Sample Walker', memberNo: '00417' });
  const [one, other] = [
    await volunteerAt(browser, server, 'one'),
    await volunteerAt(browser, server, 'other'),
  ];
  await one.page.evaluate(() => (window.isSamePage = true));

  await one.here(30).scrollIntoViewIfNeeded();
  const place = await one.here(30).boundingBox();
  await one.here(30).dblclick();
  await expect(other.here(30)).toHaveAttribute('aria-pressed', 'true');
  expect(await one.here(30).boundingBox()).toEqual(place);
  for (let index = 31; index < 40; index++) await one.here(index).tap();
  await expect(other.tally).toHaveText('10 of 72 here');

  await one.page.context().setOffline(true);
  for (let index = 0; index < 12; index++) await one.here(index).tap();
  await expect(one.page.getByText('Not sent', { exact: true })).toHaveCount(12);
  await one.button('Send again').tap();
  await expect(one.page.getByRole('status')).toContainText('12 taps are not sent');

  // Two of these are also among the taps that wait on the other phone.
  for (let index = 10; index < 30; index++) {
    await other.page
      .getByLabel('Find on this list')
      .fill(`${['', 'GUEST ', '8000 ', '+65 8000-'][index % 4]}${1000 + index}`);
    await expect(other.page.getByRole('listitem')).toHaveCount(1);
    await other.here(index).tap();
  }
  await other.page.getByLabel('Find on this list').fill('');
  await other.here(50).tap();
  await other.button(`Paid: ${nameOf(10)}`).tap();
  await other.here(50).tap();
  await other.page.getByLabel('Find on this list').fill('00417');
  await other.page.getByRole('link', { name: 'Walk-in' }).click();
  await other.button('Let her in').tap();
  await expect(other.tally).toHaveText('31 of 73 here · 1 paid');

  await one.page.context().setOffline(false);
  for (const { tally } of [one, other]) await expect(tally).toHaveText('41 of 73 here · 1 paid');
  await expect(one.page.getByText('Not sent', { exact: true })).toHaveCount(0);
  expect(await one.page.evaluate(() => window.isSamePage)).toBe(true);
  expect(
    (await server.staff.get(`/activities/${id}/list.csv`)).text.match(/Attended/g),
  ).toHaveLength(41);

  await other.page.getByText('Mark the rest absent').click();
  await other.button('Yes, mark them absent').tap();
  await expect(one.tally).toHaveText('41 of 73 here · 32 absent · 1 paid');
  await one.page.getByLabel('Find on this list').fill('walker');
  expect(
    pagesIn(await one.page.pdf({ format: 'A4', path: test.info().outputPath('list.pdf') })),
  ).toBe(2);
});

test('a tap outlasts the end of her session, and a refused one says why and is undone', async ({
  browser,
  server,
}) => {
  const id = await crowd(server, 2, { capacity: '2' });
  const her = await volunteerAt(browser, server, 'one');
  await her.page.context().clearCookies();
  await her.button(`Absent: ${nameOf(0)}`).tap();
  await her.page.getByRole('link', { name: 'Sign in again' }).click();
  await her.signIn();
  await expect
    .poll(async () => (await server.staff.get(`/activities/${id}/list.csv`)).text)
    .toContain('Absent');

  await server.staff.must(`/activities/${id}/bookings`, {
    fullName: 'Sample Walker',
    phone: '+6580000001',
    doorId: id,
    overCapacity: 'on',
  });
  await her.page.context().setOffline(true);
  await her.button(`Absent: ${nameOf(1)}`).tap();
  const [{ id: bookingId }] = await ask(
    server.env,
    `select bookings.id from bookings join profiles on profiles.id = profileId where fullName = '${nameOf(1)}'`,
  );
  await server.staff.must(`/bookings/${bookingId}/attendance`, { status: 'Attended' });
  await her.page.context().setOffline(false);
  await expect(her.page.getByRole('alert')).toHaveText('A colleague has marked her as here.');
  await expect(her.tally).toHaveText('2 of 3 here · 1 absent');
});

test('a Here without signal stands, though a colleague has marked her absent and let in a walk-in', async ({
  browser,
  server,
}) => {
  await crowd(server, 1, { capacity: '1' });
  const [one, other] = [
    await volunteerAt(browser, server, 'one'),
    await volunteerAt(browser, server, 'other'),
  ];
  await one.page.context().setOffline(true);
  await one.here(0).tap();
  await one.button(`Paid: ${nameOf(0)}`).tap();
  await other.page.getByText('Mark the rest absent').click();
  await other.button('Yes, mark them absent').tap();
  await expect(other.tally).toHaveText('0 of 1 here · 1 absent');
  await other.page.getByRole('link', { name: 'Walk-in' }).click();
  await other.page.getByLabel('Name', { exact: true }).fill('Sample Walker');
  await other.page.getByLabel('Phone', { exact: true }).fill('+6580000001');
  await other.button('Add her, and let her in').tap();
  await expect(other.page.getByRole('alert')).toContainText('The only seat is taken.');
  await other.button('Add her, and let her in, over capacity').tap();
  await expect(other.tally).toHaveText('1 of 2 here · 1 absent');
  await one.page.context().setOffline(false);
  for (const { tally, page } of [one, other]) {
    await expect(tally).toHaveText('2 of 2 here · 1 paid');
    await expect(page.getByText('1 over capacity')).toBeVisible();
  }
});

test('taps outlast their tab, and are sent only for whoever made them', async ({
  browser,
  server,
}) => {
  await crowd(server, 2);
  const her = await volunteerAt(browser, server, 'one');
  const phone = her.page.context();
  await phone.setOffline(true);
  await her.here(0).tap();
  await her.button(`Paid: ${nameOf(0)}`).tap();
  // First, since a page gets its signal back while it is being closed.
  await phone.clearCookies();
  await her.page.close();
  await phone.setOffline(false);

  await command(['staff', 'add', 'other@example.org', '--role', 'volunteer'], server.env, PASSWORD);
  const other = await openDoor(await phone.newPage(), server, 'other@example.org');
  await other.here(1).tap();
  await expect(other.page.locator('.unsent')).toHaveCount(0);
  await expect(other.tally).toHaveText('1 of 2 here');
  expect(await other.page.evaluate(() => JSON.stringify({ ...localStorage }))).not.toMatch(
    /sample/i,
  );
  await other.page.close();

  await phone.clearCookies();
  const again = await openDoor(await phone.newPage(), server, 'one@example.org');
  await expect(again.tally).toHaveText('2 of 2 here · 1 paid');
  await expect(again.page.locator('.unsent')).toHaveCount(0);
  expect(
    await ask(server.env, 'select email from payments join staff on staff.id = takenBy'),
  ).toEqual([{ email: 'one@example.org' }]);
});

test('a tap whose answer is lost is undone by the next', async ({ browser, server }) => {
  await crowd(server, 2);
  const her = await volunteerAt(browser, server, 'one', { serviceWorkers: 'block' });
  const marked = async () =>
    (await ask(server.env, `select id from bookings where attendance is not null`)).length;
  await her.page.route('**/attendance', (route) => route.fetch().then(() => route.abort()));
  await her.here(0).tap();
  await expect(her.page.getByText('Not sent', { exact: true })).toBeVisible();
  expect(await marked()).toBe(1);
  await her.button(`Waived: ${nameOf(0)}`).tap();
  await her.here(0).tap();
  await her.page.unrouteAll({ behavior: 'wait' });
  await expect(her.page.locator('.unsent')).toHaveCount(0);
  await expect(her.tally).toHaveText('0 of 2 here');
  expect([await marked(), await ask(server.env, 'select waived from payments')]).toEqual([
    0,
    [{ waived: 1 }],
  ]);
});

test('with no signal, a list outlasts Walk-in and a reload, and is not kept past signing out', async ({
  browser,
  server,
}) => {
  await crowd(server, 2);
  const her = await volunteerAt(browser, server, 'one');
  const [door, context] = [her.page.url(), her.page.context()];
  await her.page.evaluate(() => navigator.serviceWorker.ready);
  await her.here(0).tap();
  await expect(her.page.locator('.unsent')).toHaveCount(0);
  const cutOff = async () => {
    await context.setOffline(true);
    await context.route('**', (route) => route.abort());
  };
  await cutOff();
  await her.page.getByRole('link', { name: 'Walk-in' }).click();
  await expect(her.page.getByRole('alert')).toContainText('This needs a connection');
  await her.page.reload();
  await expect(her.page.getByRole('status')).toContainText('No connection');
  await her.here(1).tap();
  await expect(her.tally).toHaveText('2 of 2 here');
  await context.unrouteAll();
  await context.setOffline(false);
  await expect(her.page.locator('.unsent')).toHaveCount(0);
  expect(
    await ask(server.env, `select id from bookings where attendance = 'Attended'`),
  ).toHaveLength(2);

  await her.button('Sign out').click();
  await expect(her.button('Sign in')).toBeVisible();
  await cutOff();
  await her.page.goto(door);
  await expect(her.page.locator('body')).toHaveText('No connection. Try again');
});

/** Holds back every tap. Gives the way to let them through. */
async function holdTaps(page) {
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await page.route('**/attendance', (route) => held.then(() => route.continue()));
  return letThrough;
}

test('a tap and its undo without signal leave a colleague’s Here alone', async ({
  browser,
  server,
}) => {
  await crowd(server, 2);
  const [one, other] = [
    await volunteerAt(browser, server, 'one'),
    await volunteerAt(browser, server, 'other'),
  ];
  await one.page.context().setOffline(true);
  for (const index of [0, 1, 0]) await one.here(index).tap();
  await expect(one.page.getByRole('status')).toContainText('2 taps are not sent');
  await other.here(0).tap();
  await expect(other.page.locator('.unsent')).toHaveCount(0);
  await one.page.context().setOffline(false);
  for (const { tally } of [one, other]) await expect(tally).toHaveText('2 of 2 here');
});

test('a tap that hangs says so, warns before leaving, and goes before the rest are absent', async ({
  browser,
  server,
}) => {
  await crowd(server, 2);
  const her = await volunteerAt(browser, server, 'one');
  const letThrough = await holdTaps(her.page);
  await her.page.getByText('Mark the rest absent').click();
  await her.here(0).tap();
  await expect(her.page.getByRole('listitem').first()).toContainText('Sending…');
  expect(
    await her.page.evaluate(() => dispatchEvent(new Event('beforeunload', { cancelable: true }))),
  ).toBe(false);
  await her.button('Yes, mark them absent').tap();
  letThrough();
  await expect(her.tally).toHaveText('1 of 2 here · 1 absent');
});

test('the rest are not marked absent while a tap is not sent, and she is told', async ({
  browser,
  server,
}) => {
  await crowd(server, 2);
  const her = await volunteerAt(browser, server, 'one');
  await her.page.route('**/attendance', (route) => route.abort());
  await her.here(0).tap();
  await her.page.getByText('Mark the rest absent').click();
  await her.button('Yes, mark them absent').tap();
  await expect(her.page.getByText('Nobody was marked absent')).toBeVisible();
});

test('a list that is no longer today’s says so, and undoes a tap', async ({ browser, server }) => {
  const reason = 'A volunteer works only on today’s lists.';
  await crowd(server, 1);
  const her = await volunteerAt(browser, server, 'one');
  server.sql(
    `update activities set bookingClosesAt = '2020', startAt = '2020-01-05T02:00:00.000Z', endAt = '2020-01-05T03:00:00.000Z'`,
  );
  await expect(her.page.getByRole('status')).toHaveText(reason);
  await her.here(0).tap();
  await expect(her.page.getByRole('alert')).toHaveText(reason);
  await expect(her.here(0)).toHaveAttribute('aria-pressed', 'false');
});

test('the door list works without script', async ({ browser, server }) => {
  await crowd(server, 2);
  const her = await volunteerAt(browser, server, 'one', { javaScriptEnabled: false });
  await her.here(1).tap();
  // A tap does not wait for the page that it leads to.
  await expect(her.tally).toHaveText('1 of 2 here');
  await her.button(`Paid: ${nameOf(1)}`).tap();
  await expect(her.tally).toHaveText('1 of 2 here · 1 paid');
});

test('she sees what she attended and completed, and certificates print one to a page', async ({
  server,
  phone,
  office,
}) => {
  const [her, waiting] = [await server.worker({ fullName: 'နမူနာ အမည်' }), await server.worker()];
  const path = `/courses/${await server.staff.course()}`;
  const other = await server.worker({ fullName: 'மாதிரி பெயர்' });
  const ids = [];
  for (const person of [her, other, waiting])
    ids.push((await person.post(`${path}/enrollments`)).body.id);
  const [first] = (await her.get(path)).body.sessions;
  server.sql(`update courses set startAt = '2020-01-05T02:00:00.000Z', enrollClosesAt = '2020';
    update courseSessions set startAt = '2020-01-05T02:00:00.000Z', endAt = '2020-01-05T03:00:00.000Z' where id = '${first.id}'`);
  await server.staff.must(`/sessions/${first.id}/attendance`, {
    enrollmentId: ids[0],
    status: 'Attended',
  });
  await server.staff.must(`${path}/complete`, { enrollmentId: ids.slice(0, 2) });

  await phone.signIn(her);
  await phone.open('/schedule');
  await phone.choose('Past');
  await phone.sees('Attended');
  await phone.tab('Profile');
  await phone.card('Sample course').click();
  await phone.sees('You came to 1');
  await phone.tap('Back');
  await phone.signOut();
  await phone.signIn(waiting);
  await phone.open(path);
  await phone.sees('This course began without you. Staff may still give you a seat.');

  await office.page.goto(`${server.url}/staff${path}/certificates`);
  expect(
    pagesIn(
      await office.page.pdf({
        preferCSSPageSize: true,
        path: test.info().outputPath('certificates.pdf'),
      }),
    ),
  ).toBe(2);
});

test('the word that a walk-in is on the list goes when she is removed', async ({
  browser,
  server,
}) => {
  await crowd(server, 1);
  const her = await volunteerAt(browser, server, 'one');
  await her.page.getByRole('link', { name: 'Walk-in' }).click();
  await her.page.getByLabel('Name', { exact: true }).fill('Sample Walker');
  await her.page.getByLabel('Phone', { exact: true }).fill('+6580000001');
  await her.button('Add her, and let her in').tap();
  await expect(her.page.getByText('She is on the list')).toBeVisible();
  await her.button('Here: Sample Walker').tap();
  await her.button('Remove: Sample Walker').tap();
  await expect(her.tally).toHaveText('0 of 1 here');
  await expect(her.page.getByText('She is on the list')).toHaveCount(0);
});

test('on paper a list shows who is waived or absent, and has no Walk-in', async ({
  browser,
  server,
}) => {
  await crowd(server, 2);
  const her = await volunteerAt(browser, server, 'one');
  await her.here(0).tap();
  const marks = [`Waived: ${nameOf(0)}`, `Absent: ${nameOf(1)}`].map(her.button);
  for (const mark of marks) await mark.tap();
  await her.page.emulateMedia({ media: 'print' });
  for (const mark of marks) {
    await expect(mark).toBeVisible();
    await expect(mark).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  }
  await expect(her.page.getByRole('link', { name: 'Walk-in' })).toBeHidden();
});
