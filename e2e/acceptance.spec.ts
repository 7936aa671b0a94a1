import { APPLICATION, CHARITY, DAY, HOUR, PASSWORD, PIN } from '../server/testing/client';
import { expect, test } from './fixtures';

async function fillAccount(phone, password) {
  await phone.open();
  await phone.tap('Create account');
  await phone.fill({
    'Full name': 'Sample',
    'Mobile number': '+65 0000-0000',
    Nationality: 'Filipino',
    Email: 'New@example.org ',
    Password: password,
    'Repeat password': password,
  });
  await phone.page.getByRole('checkbox').click();
  await phone.tap('Create account');
}

test('1. New account', async ({ phone }) => {
  await fillAccount(phone, PASSWORD);
  await phone.sees('Hello, Sample');
  await expect(phone.card('Membership')).toContainText('None');
  await phone.sees('Nothing booked yet');
});

test('2. Invalid password', async ({ phone, page }) => {
  const posts = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));
  await fillAccount(phone, 'abc');
  await expect(page.getByRole('alert')).toHaveText(
    'Use at least 8 characters, with a letter and a number.',
  );
  await expect(phone.field('Password')).toBeFocused();
  await expect(phone.field('Full name')).toHaveValue('Sample');
  expect(posts).toEqual([]);
});

test('3. Guest redirect', async ({ phone, server, page }) => {
  const [her, id] = [await server.worker(), await server.staff.activity()];
  await phone.open();
  await phone.tap('Browse as guest');
  await phone.tab('Activities');
  await phone.card('Sample activity').click();
  await phone.tap('Book');
  await phone.enterAs(her, 'not her password');
  await phone.sees('Email or password is incorrect');
  await phone.enterAs(her);
  await expect(page).toHaveURL(`${server.url}/activities/${id}`);
  await phone.book();
  await phone.sees('You are booked');
});

test('4. Membership application', async ({ phone, server, office, page }) => {
  await phone.signIn(await server.worker());
  await phone.card('Membership').click();
  await phone.fill({
    Day: '၅',
    Month: '4',
    Year: '1990',
    'Employer’s district': 'Tampines',
    'Work permit: last 4 characters': 'G1234567a',
    'Emergency contact name': 'Sample Contact',
    'Emergency contact phone': '+65 0000 0001',
  });
  await page.getByRole('checkbox').click();
  await phone.tap('Apply');
  await phone.sees('Write only the last 4 letters or numbers.');
  await phone.fill({ 'Work permit: last 4 characters': '567a' });
  await phone.tap('Apply');
  await phone.sees('Pending');
  await expect(phone.button('Apply')).toHaveCount(0);
  await phone.tap('Back');
  await expect(phone.card('Membership')).toContainText('Pending');

  await office.follow('Overview');
  await office.follow('Sample Worker');
  await expect(office.page.getByRole('main')).toContainText(/5 Apr 1990.*567A/);
  await office.press('Approve');
  await phone.card('Membership').click();
  await phone.sees('M00001');
  await phone.sees('Members-only outings');
});

test('5. Members-only block', async ({ phone, server }) => {
  const [her, id] = [await server.worker(), await server.staff.activity({ membersOnly: 'on' })];
  await her.post('/me/membership', APPLICATION);
  await phone.signIn(her);
  await phone.open(`/activities/${id}`);
  await phone.tap('Book');
  await phone.sees('Members only — apply for membership');
  await phone.tap('Membership');
  await phone.sees('Pending');
  expect((await her.get('/me/schedule')).body).toEqual([]);
});

test('6. Booking and cancel', async ({ phone, server, office }) => {
  await office.follow('Activities');
  await office.follow('New activity');
  await office.fill({
    Title: 'Picnic',
    Venue: 'Park',
    Starts: server.typed(3 * DAY),
    Ends: server.typed(3 * DAY + HOUR),
    Capacity: '20',
  });
  await office.press('Publish');

  await phone.signIn(await server.worker());
  await phone.tab('Activities');
  await phone.card('Picnic').click();
  await phone.sees('20 seats left');
  await phone.book();
  await phone.sees('19 seats left');
  await phone.tap('Back');
  await expect(phone.card('Picnic')).toContainText('19 seats left');
  await office.page.reload();
  await expect(office.page.getByRole('link', { name: '+6500000000' })).toBeVisible();

  await phone.tab('Home');
  await phone.tap('My Schedule');
  await phone.card('Picnic').click();
  await phone.tap('Cancel booking');
  await phone.tap('Yes, cancel');
  await phone.sees('20 seats left');
  await phone.tap('Back');
  await phone.sees('Nothing booked yet');
});

test('7. Full activity', async ({ phone, otherPhone, server }) => {
  const id = await server.staff.activity({ capacity: '1' });
  const phones = [phone, otherPhone];
  for (const each of phones) {
    await each.signIn(await server.worker());
    await each.open(`/activities/${id}`);
    await each.tap('Book');
  }
  await Promise.all(phones.map((each) => each.tap('Yes, book')));
  const outcomes = await Promise.all(
    phones.map(({ page }) => page.getByRole('alert').textContent()),
  );
  expect(outcomes.sort()).toEqual(['This activity just filled up.', 'You are booked']);
});

test('8. Waitlist', async ({ phone, server, office }) => {
  await office.follow('Courses');
  await office.follow('New course');
  const session = (number) => ({
    [`Session ${number} starts`]: server.typed(number * DAY),
    [`Session ${number} ends`]: server.typed(number * DAY + HOUR),
    [`Session ${number} venue`]: `Room ${number}`,
  });
  await office.fill({ Title: 'First aid', Capacity: '1', ...session(1) });
  await office.press('Add more sessions');
  await office.fill(session(4));
  await office.press('Publish');

  const [first, second] = [await server.worker(), await server.worker()];
  const enroll = async (her) => {
    await phone.signIn(her);
    await phone.tab('Courses');
    await phone.card('First aid').click();
    await phone.tap('Enroll');
    await phone.tap('Yes, enroll');
  };
  await enroll(first);
  await phone.sees('Enrolled');
  await enroll(second);
  await phone.sees('Waitlisted: position 1');

  await phone.signIn(first);
  await phone.card('Room 1').click();
  await phone.tap('Withdraw');
  await phone.tap('Yes, withdraw');
  await expect(phone.button('Enroll')).toBeVisible();

  await phone.signIn(second);
  await phone.card('Room 4').click();
  await phone.sees('Enrolled');
  await office.page.reload();
  await expect(office.page.getByText(/Promoted \w/)).toBeVisible();
});

for (const hasPin of [false, true])
  test(`9. Ticket thread, ${hasPin ? 'with' : 'without'} a PIN`, async ({
    phone,
    server,
    office,
    page,
  }) => {
    const her = await server.worker();
    if (hasPin) await her.put('/me/pin', { pin: PIN });
    await phone.signIn(her, { hasPin });
    await phone.tab('Support');
    if (hasPin) await phone.enterPin();
    await phone.sees('No tickets — tap New ticket to ask for help');
    await phone.tap('New ticket');
    await phone.writeTicket();
    await phone.choose('Urgent');
    await phone.sees('If you are in danger, call emergency services now.');
    await expect(phone.button('Call 999')).toBeEnabled();
    await phone.tap('Send');
    await phone.sees('Open');
    await phone.tap('Back');

    await office.page.goto(/http\S+/.exec((await server.inbox.take(CHARITY.dutyEmail)).text)[0]);
    await office.fill({ Reply: 'We can help.' });
    await office.press('Send');

    await phone.tab('Home');
    await phone.sees('New reply');
    expect(await page.getByRole('main').innerText()).not.toMatch(/salary|Employment/);
    await phone.tab('Support');
    await expect(phone.card('My salary is late')).toContainText(/1 new.*Awaiting your reply/);
    await phone.card('My salary is late').click();
    await phone.sees('We can help.');
    await phone.fill({ 'Your reply': 'Thank you' });
    await phone.tap('Send');
    await phone.sees('Open');
    await expect(phone.field('Your reply')).toHaveValue('');

    await office.page.reload();
    await office.fill({ Reply: 'Come on Sunday.' });
    await office.press('Send');
    await phone.sees('Come on Sunday.');
    await phone.tap('Mark resolved');
    await phone.tap('Yes, it is solved');
    await phone.sees('If you reply within 14 days, it opens again.');
    await phone.sees('Resolved');
    await phone.tap('Back');
    await expect(phone.card('My salary is late')).not.toContainText('new');
  });

test('10. Offline', async ({ phone, server, context }) => {
  await server.staff.activity();
  await phone.signIn(await server.worker());
  await phone.tab('Activities');
  await phone.sees('Sample activity');
  await phone.tab('Home');

  await context.setOffline(true);
  await phone.tab('Activities');
  await phone.sees('Offline — showing saved data');
  await phone.card('Sample activity').click();
  await phone.sees('Sample description');
  await expect(phone.button('Book')).toBeDisabled();
  await phone.sees('You need a connection to do this.');

  await context.setOffline(false);
  await expect(phone.button('Book')).toBeEnabled();
  await expect(phone.text('Offline — showing saved data')).toHaveCount(0);
});

test('11. Account deletion', async ({ phone, server, context }) => {
  const her = await server.worker();
  await context.route(CHARITY.accountDeletionUrl, (route) =>
    route.fulfill({ body: 'The website' }),
  );
  await phone.signIn(her);
  await phone.tab('Profile');
  const opened = context.waitForEvent('page');
  await phone.card('Delete my account').click();
  await expect(await opened).toHaveURL(CHARITY.accountDeletionUrl);
  await phone.sees(her.email);
  expect((await her.get('/me/profile')).status).toBe(200);
});
