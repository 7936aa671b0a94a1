import { PASSWORD, TICKET } from '../server/testing/client';
import { expect, test } from './fixtures';

// Every write in the app, with its answer lost and the signal gone until she has seen that.

const NO_CONNECTION = 'No connection, try again';
const NEW_PASSWORD = 'another one 2';

async function losingAnswer(phone, url, send) {
  await phone.loseAnswerTo(url);
  await send();
  await phone.sees(NO_CONNECTION);
  await phone.regainSignal();
}

test.describe('signed in', () => {
  let her;
  test.beforeEach(async ({ phone, server }) => {
    her = await server.worker();
    await phone.signIn(her);
  });
  const read = async (path) => (await her.get(path)).body;

  for (const [kind, list, places, join, joined, leave, count] of [
    [
      'activity',
      'activities',
      'bookings',
      ['Book', 'Yes, book'],
      'You are booked',
      ['Cancel booking', 'Yes, cancel'],
      'bookedCount',
    ],
    [
      'course',
      'courses',
      'enrollments',
      ['Enroll', 'Yes, enroll'],
      'Enrolled',
      ['Withdraw', 'Yes, withdraw'],
      'enrolledCount',
    ],
  ]) {
    test(`joining and leaving: ${kind}`, async ({ phone, server }) => {
      const path = `/${list}/${await server.staff[kind]()}`;
      const confirming =
        ([action, yes]) =>
        () =>
          phone.tap(action).then(() => phone.tap(yes));
      // Or a read that is still on its way could bring her the write's result.
      await phone.page.goto(server.url + path, { waitUntil: 'networkidle' });
      await losingAnswer(phone, places, confirming(join));
      await phone.sees(joined);
      expect((await read(path))[count]).toBe(1);
      await phone.page.reload({ waitUntil: 'networkidle' });
      await losingAnswer(phone, places, confirming(leave));
      await expect(phone.button(join[0])).toBeEnabled();
      await expect(phone.text(NO_CONNECTION)).toHaveCount(0);
      expect((await read(path))[count]).toBe(0);
    });
  }

  test('a ticket is one ticket, even across a restart', async ({ phone, page }) => {
    await phone.open('/support/new');
    await phone.writeTicket();
    await losingAnswer(phone, 'me/tickets', () => phone.tap('Send'));
    await page.reload();
    await phone.tap('Send');
    await phone.sees('Open');
    const tickets = await read('/me/tickets');
    expect([tickets.length, await read(`/tickets/${tickets[0].id}/messages`)]).toEqual([1, []]);
    expect(await phone.storage()).not.toContain('not paid');
  });

  test('a ticket that turns out to have arrived is no longer “Not sent yet”', async ({ phone }) => {
    await phone.tab('Support');
    await phone.tap('New ticket');
    await phone.writeTicket();
    await losingAnswer(phone, 'me/tickets', () => phone.tap('Send'));
    await phone.tap('Back');
    await phone.sees('Open');
    await expect(phone.text('Not sent yet')).toHaveCount(0);
  });

  test('a detail that she then types back as it was is saved as she typed it', async ({
    phone,
  }) => {
    await phone.open('/profile/edit');
    await phone.fill({ Nationality: 'Indian' });
    await phone.loseAnswerTo('me/profile');
    await phone.tap('Save');
    await phone.sees(NO_CONNECTION);
    await phone.fill({ Nationality: 'Filipino' });
    await phone.regainSignal();
    await expect.poll(phone.storage).toContain('Indian');
    await phone.tap('Save');
    await expect(phone.button('Save')).toHaveCount(0);
    await phone.sees('Filipino');
    expect((await read('/me/profile')).nationality).toBe('Filipino');
  });

  test('a ticket that she then adds to is one ticket, with a follow-up', async ({ phone }) => {
    await phone.open('/support/new');
    await phone.writeTicket();
    await losingAnswer(phone, 'me/tickets', () => phone.tap('Send'));
    await phone.sees('You are connected again. Please try again.');
    await expect(phone.text(NO_CONNECTION)).toHaveCount(0);
    await phone.fill({ Description: 'I was not paid last month. Help.' });
    await phone.choose('Urgent');
    await phone.tap('Send');
    for (const text of ['Open', 'I was not paid last month.', 'I was not paid last month. Help.'])
      await phone.sees(text);
    expect(await read('/me/tickets')).toMatchObject([{ urgency: 'Urgent' }]);
  });

  test('a reply is one reply, the same words can be sent again later, and resolving shows', async ({
    phone,
  }) => {
    const { id } = (await her.post('/me/tickets', TICKET)).body;
    await phone.open(`/tickets/${id}`);
    await phone.fill({ 'Your reply': 'Yes' });
    await losingAnswer(phone, 'messages', () => phone.tap('Send'));
    await expect(phone.field('Your reply')).toHaveValue('');
    await expect(phone.page.getByRole('alert')).toHaveCount(0);

    // This time the thread does not load either, so she has to try again.
    await phone.page.route('**/messages?*', () => {});
    await phone.fill({ 'Your reply': 'Yes' });
    await losingAnswer(phone, 'messages', () => phone.tap('Send'));
    await phone.tap('Send');
    await expect(phone.field('Your reply')).toHaveValue('');
    expect(await read(`/tickets/${id}/messages`)).toHaveLength(2);
    await phone.page.unrouteAll();
    await phone.tap('Mark resolved');
    await losingAnswer(phone, 'resolve', () => phone.tap('Yes, it is solved'));
    await phone.sees('Resolved');
    await expect(phone.text(NO_CONNECTION)).toHaveCount(0);
  });

  test('a reply from staff is read only once she has been shown it', async ({
    phone,
    server,
    page,
  }) => {
    const { id } = (await her.post('/me/tickets', TICKET)).body;
    await server.staff.must(`/tickets/${id}/reply`, { body: 'We can help' });
    const unread = async () => (await read(`/tickets/${id}`)).unreadForUser;
    const answered = await phone.delayAnswerFrom('tickets/*/messages*');
    await phone.open(`/tickets/${id}`);
    await answered();
    await phone.open('/home');
    await phone.sees('New reply');
    expect(await unread()).toBe(1);

    await phone.loseAnswerTo('/read');
    await phone.tap('New reply');
    await phone.sees('We can help');
    await expect.poll(unread).toBe(0);
    await phone.tap('Back');
    await expect(page.getByText('New reply')).toHaveCount(0);
  });

  test('an application, and then a new emergency contact', async ({ phone, page }) => {
    await phone.open('/membership');
    await phone.fill({
      Day: '15',
      Month: '4',
      Year: '1990',
      'Employer’s district': 'Tampines',
      'Work permit: last 4 characters': '567A',
      'Emergency contact name': 'Sample Contact',
      'Emergency contact phone': '+6500000001',
    });
    await page.getByRole('checkbox').click();
    await losingAnswer(phone, 'me/membership', () => phone.tap('Apply'));
    await phone.sees('Pending');

    await phone.open('/profile');
    await phone.tap('Emergency contact');
    await expect(phone.field('Emergency contact name')).toHaveValue('Sample Contact');
    await phone.fill({ 'Emergency contact phone': '+65 0000 0002' });
    await her.patch('/me/emergency-contact', { emergencyName: 'From another phone' });
    await losingAnswer(phone, 'emergency-contact', () => phone.tap('Save'));
    await phone.tap('Save');
    await phone.sees('Saved');
    expect(await read('/me/membership')).toMatchObject({
      emergencyName: 'From another phone',
      emergencyPhone: '+6500000002',
    });
    expect(await phone.storage()).not.toContain('00000002');
  });

  test('her details, her language and her password', async ({ phone, server }) => {
    await phone.open('/profile/edit');
    await phone.fill({ Email: 'changed@example.org', 'Your password': PASSWORD });
    await losingAnswer(phone, 'me/profile', () => phone.tap('Save'));
    await phone.tap('Save');
    await phone.sees('changed@example.org');

    await phone.tap('Change my password');
    await phone.fill({
      'Your password': PASSWORD,
      'New password': NEW_PASSWORD,
      'Repeat password': NEW_PASSWORD,
    });
    await losingAnswer(phone, 'me/password', () => phone.tap('Save'));
    await phone.tap('Save');
    await phone.sees('Your password is changed. Other phones are signed out.');
    expect(
      (
        await server.guest.post('/auth/login', {
          email: 'changed@example.org',
          password: NEW_PASSWORD,
        })
      ).status,
    ).toBe(200);

    await phone.tap('Back');
    await losingAnswer(phone, 'me/profile', () => phone.choose('Bahasa Indonesia'));
    await phone.sees('Keluar dari akun');
    await expect(phone.page.getByRole('alert')).toHaveCount(0);
  });

  for (const fault of ['with no signal', 'with its answer lost']) {
    test(`signing out ${fault} ends the session when the signal returns`, async ({
      phone,
      server,
      page,
    }) => {
      const { accessToken } = JSON.parse(JSON.parse(await phone.storage()).tokens);
      const status = async () =>
        (
          await server.guest.get('/me/profile', undefined, {
            authorization: `Bearer ${accessToken}`,
          })
        ).status;
      await (fault === 'with no signal' ? phone.loseSignal() : phone.loseAnswerTo('logout'));
      await phone.signOut();
      await page.reload();
      await phone.sees('Offline — showing saved data');
      await expect.poll(status).toBe(fault === 'with no signal' ? 200 : 401);
      await phone.regainSignal();
      await expect
        .poll(async () => Object.keys(JSON.parse(await phone.storage())))
        .not.toContain('left');
      expect(await status()).toBe(401);
    });
  }
});

test('Create account gets her in, with what she corrected meanwhile', async ({ phone, page }) => {
  await phone.open('/create-account');
  await phone.fill({
    'Full name': 'Sampel',
    'Mobile number': '+6500000000',
    Nationality: 'Indian',
    Email: 'new@example.org',
    Password: PASSWORD,
    'Repeat password': PASSWORD,
  });
  await page.getByRole('checkbox').click();
  await losingAnswer(phone, 'register', () => phone.tap('Create account'));
  await phone.fill({ 'Full name': 'Sample' });
  await phone.tap('Create account');
  await phone.sees('Hello, Sample');
});

test('Forgot password, the new password and Sign in each have a way on', async ({
  phone,
  server,
  page,
}) => {
  const her = await server.worker();
  await phone.open('/forgot-password');
  await phone.fill({ Email: her.email });
  await losingAnswer(phone, 'forgot-password', () => phone.tap('Send link'));
  await page.goto(/http\S+/.exec((await server.inbox.take(her.email)).text)[0]);
  await phone.fill({ Password: NEW_PASSWORD });
  await losingAnswer(phone, 'reset-password', () => phone.tap('Save'));
  await phone.sees('Your new password may already be saved. Try to sign in with it.');
  await phone.tap('Sign in');
  await losingAnswer(phone, 'login', () => phone.enterAs(her, NEW_PASSWORD));
  await phone.tap('Sign in');
  await phone.sees('Hello, Sample Worker');
});
