import { APPLICATION, DAY, HOUR, PASSWORD } from '../server/testing/client';
import { expect, test } from './fixtures';

test('the mailed link sets a new password, once', async ({ phone, server, page }) => {
  const her = await server.worker();
  await phone.open('/sign-in');
  await phone.tap('Forgot password');
  await phone.fill({ Email: her.email });
  await phone.tap('Send link');
  const [link] = /http\S+/.exec((await server.inbox.take(her.email)).text);
  const addresses = [];
  page.on('request', (request) => addresses.push(request.url(), request.headers().referer));
  const setPassword = async () => {
    await page.goto('about:blank');
    await page.goto(link);
    await phone.fill({ Password: 'another one 2' });
    await phone.tap('Save');
  };
  await setPassword();
  await phone.tap('Sign in');
  await phone.enterAs(her, 'another one 2');
  await phone.sees('Hello, Sample Worker');
  await page.goto(link);
  await phone.sees('This link is old or already used. Ask for a new one.');
  expect(addresses.join()).toContain('/reset-password');
  expect(addresses.join()).not.toContain(link.split('=')[1]);
});

test('creating an account returns to the course that sent her', async ({ phone, server, page }) => {
  const [taken, id] = [await server.worker(), await server.staff.course()];
  await phone.open(`/courses/${id}`);
  await phone.tap('Enroll');
  await phone.tap('Create account');
  await phone.fill({
    'Full name': 'Sample',
    'Mobile number': '+6500000000',
    Nationality: 'Indian',
    Email: taken.email,
    Password: 'not hers 123',
    'Repeat password': 'not hers 123',
  });
  await page.getByRole('checkbox').click();
  await phone.tap('Create account');
  await phone.sees('This email already has an account.');
  await expect(phone.button('Forgot password')).toBeVisible();
  await phone.fill({ Email: 'new@example.org' });
  await phone.tap('Create account');
  await phone.tap('Enroll');
  await phone.sees('Enroll in this course?');
});

test('she edits her details, and is asked before typed text is lost', async ({ phone, server }) => {
  await phone.signIn(await server.worker());
  await phone.tab('Profile');
  await phone.tap('Edit my details');
  await phone.fill({ 'Mobile number': '9123', Email: 'changed@example.org' });
  await phone.tap('Back');
  await phone.tap('Keep writing');
  await phone.tap('Save');
  await phone.sees('This is not a phone number. Please check it.');
  await phone.fill({ 'Mobile number': '+65 9123 4567', 'Your password': 'wrong' });
  await phone.tap('Save');
  await phone.sees('This password is incorrect.');
  await phone.fill({ 'Your password': PASSWORD });
  await phone.tap('Save');
  await phone.sees('+6591234567');
  await phone.sees('changed@example.org');

  await phone.tap('Edit my details');
  await phone.fill({ Nationality: 'Indian' });
  await phone.tap('Back');
  await phone.tap('Leave');
  await phone.sees('Filipino');
});

test.describe('on a phone set to Filipino', () => {
  test.use({ locale: 'fil-PH' });

  test('a guest’s choice lasts, and after sign-in the profile’s language rules', async ({
    phone,
    server,
    page,
  }) => {
    const her = await server.worker({ language: 'id' });
    await phone.open();
    await phone.sees('Gumawa ng account');
    await phone.choose('English');
    await page.reload();
    await phone.tap('Sign in');
    await phone.enterAs(her);
    await phone.sees('Halo, Sample Worker');
    await phone.tab('Profil');
    await phone.choose('தமிழ்');
    await phone.sees('முகப்பு');
    await expect(page.locator('html')).toHaveAttribute('lang', 'ta');
    await expect.poll(async () => (await her.get('/me/profile')).body.language).toBe('ta');
  });
});

test.describe('on a phone in another zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('times follow the phone, and dates without a time do not', async ({ phone, server }) => {
    const her = await server.worker();
    await server.staff.admit(her);
    await server.staff.activity();
    server.sql(`update terms set expiresAt = '2090-03-01';
      update activities set startAt = '2090-01-01T02:00:00.000Z', endAt = '2090-01-01T04:00:00.000Z'`);
    await phone.signIn(her);
    await phone.card(/^Membership/).click();
    await phone.sees('1 Mar 2090');
    await phone.open('/activities');
    await phone.card('Sample activity').click();
    await phone.sees('Sat 31 Dec 2089');
    await phone.sees('6:00 pm – 8:00 pm');
  });
});

test('booking warns of an overlap and of no cancelling, and keeps focus in its dialog', async ({
  phone,
  server,
  page,
}) => {
  const her = await server.worker();
  await her.post(`/courses/${await server.staff.course({ startsIn: 5 * HOUR })}/enrollments`);
  const id = await server.staff.activity({ startsIn: 4 * HOUR, fee: '12.5' });
  await phone.signIn(her);
  await phone.open(`/activities/${id}`);
  await phone.tap('Book');
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(
    /SGD 12.50 · Pay at the venue.*something else at this time.*Sample course.*cannot cancel/s,
  );
  for (let presses = 0; presses < 6; presses++) {
    await page.keyboard.press('Tab');
    await expect(dialog.locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(phone.button('Book')).toBeFocused();
  await phone.book();
  await phone.sees('You are booked');
  await expect(phone.button('Cancel booking')).toHaveCount(0);
});

test('My Schedule keeps the organiser’s cancellation, and moves what is over to Past', async ({
  phone,
  server,
  office,
  page,
}) => {
  const her = await server.worker();
  for (const fields of [
    { title: 'Tomorrow', startsIn: DAY },
    { title: 'Called off', startsIn: 9 * DAY },
  ]) {
    await her.post(`/activities/${await server.staff.activity(fields)}/bookings`);
  }
  await office.follow('Activities');
  await office.follow('Called off');
  await office.page.getByText('Cancel this activity').click();
  await office.press('Yes, cancel the activity');
  await expect(office.page.getByRole('heading', { name: 'People to tell' })).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 2 * DAY);
  await phone.signIn(her);
  await phone.tap('My Schedule');
  await expect(phone.card('Called off')).toContainText('Cancelled by organiser');
  await expect(phone.card('Tomorrow')).toHaveCount(0);
  await phone.choose('Past');
  await phone.sees('Tomorrow');
});

test('a long list is virtualised, pages as she scrolls, and filters by date', async ({
  phone,
  server,
  page,
}) => {
  await Promise.all(
    Array.from({ length: 120 }, (_, index) =>
      server.staff.activity({ title: `Number ${index}`, startsIn: 2 * DAY + index * HOUR }),
    ),
  );
  await phone.open('/activities');
  await phone.card('Number 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await phone.text('Number 119').count()).toBe(1);
  }).toPass({ intervals: [50] });
  await expect.poll(() => phone.card('Number').count()).toBeLessThan(100);
  await phone.card('Number 119').click();
  await phone.tap('Back');
  await expect(phone.card('Number 119')).toBeInViewport();
  await phone.card('Date').click();
  await phone.choose('Today');
  await phone.sees('No upcoming activities');

  await phone.tab('Courses');
  for (let presses = 0; presses < 8; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
});

test('a rejected applicant sees why and applies again, and a member renews', async ({
  phone,
  server,
  office,
  page,
}) => {
  const her = await server.worker();
  await her.post('/me/membership', APPLICATION);
  await office.follow('People');
  await office.follow('Sample Worker');
  await office.fill({ 'Reason for rejecting': 'Check your permit.' });
  await office.press('Reject');
  const sendForm = async (opener, button) => {
    await phone.tap(opener);
    await expect(phone.field('Year')).toHaveValue('1990');
    await page.getByRole('checkbox').click();
    await phone.tap(button);
  };
  await phone.signIn(her);
  await phone.card('Not approved').click();
  await phone.sees('Check your permit.');
  await sendForm('Apply again', 'Apply');
  await phone.sees('Pending');

  await server.staff.must(`/people/${her.id}/approve`, {
    expiresAt: server.typed(10 * DAY).slice(0, 10),
  });
  await page.reload();
  await sendForm('Renew', 'Renew');
  await phone.sees('We have your renewal. Staff will check it.');
  await phone.sees('Active');
});

test('Renew has what she last sent, also when her details arrive after she has begun', async ({
  phone,
  server,
  page,
}) => {
  const her = await server.worker();
  await server.staff.admit(her, { expiresAt: server.typed(10 * DAY).slice(0, 10) });
  await her.post('/me/membership', {
    ...APPLICATION,
    dateOfBirth: '1985-01-02',
    permitLast4: '999Z',
  });
  await server.staff.must(`/people/${her.id}/reject`, { rejectReason: 'Check your district.' });
  await phone.signIn(her);
  await phone.card(/^Membership/).click();
  await phone.sees('Check your district.');

  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/api/me/membership', (route) => released.then(() => route.continue()));
  await page.reload();
  await phone.tap('Renew');
  await expect(phone.field('Year')).toHaveValue('');
  await page.getByLabel(/district/i).fill('Jurong');
  release();
  await expect(phone.field('Year')).toHaveValue('1985');
  await page.getByRole('checkbox').click();
  await phone.tap('Renew');
  await phone.sees('We have your renewal. Staff will check it.');
  expect((await her.get('/me/membership')).body.lastSent).toEqual({
    dateOfBirth: '1985-01-02',
    employerDistrict: 'Jurong',
    permitLast4: '999Z',
  });
});

test('a caseworker finds a person and erases her', async ({ server, office }) => {
  const her = await server.worker();
  await office.follow('People');
  await office.fill({ 'Name, phone or number': 'worker' });
  await office.press('Search');
  await office.follow('Sample Worker');
  await office.follow('Her data');
  await office.page.getByText('Erase this person').click();
  await office.fill({ 'Type her email to confirm': her.email });
  await office.press('Erase everything about her');
  await expect(office.page).toHaveURL(`${server.url}/staff/people`);
  expect((await her.get('/me/profile')).status).toBe(401);
});
