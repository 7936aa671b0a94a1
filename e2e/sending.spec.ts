import { HOUR, PASSWORD, TICKET } from '../server/testing/client';
import { TEXTS } from '../src/testing/texts';
import { expect, test } from './fixtures';

test('a form is locked while it sends', async ({ phone, server, page }) => {
  await phone.signIn(await server.worker());
  await phone.open('/support/new');
  await phone.writeTicket();
  const answered = await phone.delayAnswerFrom('me/tickets');
  await phone.tap('Send');
  const letThrough = await answered();
  await expect(phone.field('Description')).not.toBeEditable();
  await expect(page.getByRole('radio', { name: 'Urgent' })).toBeDisabled();
  await letThrough();
  await phone.sees('Open');
});

test('going back during a slow sign-in still ends on Home', async ({ phone, server }) => {
  await phone.open();
  await phone.tap('Sign in');
  const answered = await phone.delayAnswerFrom('auth/login');
  await phone.enterAs(await server.worker());
  const letThrough = await answered();
  await phone.tap('Back');
  await phone.sees('Browse as guest');
  await letThrough();
  await phone.sees('Hello, Sample Worker');
  await phone.open('/welcome');
  await phone.sees('Hello, Sample Worker');
});

test('Edit my details does not undo what another phone changed', async ({ phone, server }) => {
  const her = await server.worker();
  await phone.signIn(her);
  await phone.open('/profile/edit');
  await phone.fill({ Nationality: 'Indian' });
  await her.patch('/me/profile', { phone: '+6500009999' });
  await phone.tap('Save');
  await phone.sees('+6500009999');
  await phone.sees('Indian');
  expect((await her.get('/me/profile')).body).toMatchObject({
    nationality: 'Indian',
    phone: '+6500009999',
  });
});

test('a second tap on Book answers nothing in the dialog', async ({ phone, server, page }) => {
  const id = await server.staff.activity();
  await page.clock.install();
  await phone.signIn(await server.worker());
  await phone.open(`/activities/${id}`);
  const { x, y, height } = await phone.button('Book').boundingBox();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.click(x + 50, y + height / 2);
  await page.clock.runFor(200);
  await expect(page.getByRole('dialog')).toHaveCount(1);
  // On Go back, on Yes, and beside the dialog.
  for (const top of [y + height / 2, y - height / 2, 5]) await page.mouse.click(x + 50, top);
  await page.clock.resume();
  await phone.tap('Go back');
  await phone.sees('20 seats left');
});

test('unsent tickets are listed, to finish or discard, and a send takes only its own', async ({
  phone,
  server,
  page,
}) => {
  const her = await server.worker();
  await phone.signIn(her);
  await phone.tab('Support');
  for (const subject of ['First draft', 'Second draft', 'Third draft']) {
    await phone.tap('New ticket');
    await expect(phone.field('Subject')).toHaveValue('');
    await phone.writeTicket(subject);
    await phone.tap('Back');
  }
  await page.reload();
  await expect(phone.text('Not sent yet')).toHaveCount(3);
  await phone.button('Discard').first().click();
  await phone.tap('Yes, discard');

  // She leaves a slow send, and writes on in the same draft.
  await phone.button('Finish').first().click();
  const held = [];
  await page.route('**/api/me/tickets', (route) => void held.push(route), { times: 1 });
  await phone.tap('Send');
  await expect.poll(() => held).toHaveLength(1);
  await phone.tap('Back');
  await phone.button('Finish').first().click();
  await phone.fill({ Description: 'And my passport was taken.' });
  await held[0].continue();
  await expect.poll(async () => (await her.get('/me/tickets')).body).toHaveLength(1);
  await phone.tap('Back');
  await expect(phone.card('Second draft')).toContainText('Open');
  await phone.button('Finish').first().click();
  await phone.tap('Send');
  await phone.sees('I was not paid last month.');
  await phone.sees('And my passport was taken.');
  await phone.tap('Back');
  await expect
    .poll(phone.words)
    .toMatch(/there.\s+First draft\s+Not sent yet\s+Finish\s+Discard\s+Second draft\s+Employment/);
  expect((await her.get('/me/tickets')).body).toHaveLength(1);
});

test('a used reset link says so at once, in her language', async ({ phone, server, page }) => {
  const her = await server.worker({ language: 'id' });
  await server.guest.post('/auth/forgot-password', { email: her.email });
  const [link, token] = /http\S+token=(\S+)/.exec((await server.inbox.take(her.email)).text);
  await server.guest.post('/auth/reset-password', { token, password: PASSWORD });
  await page.goto(link);
  await phone.sees(TEXTS.id.fieldLINK_EXPIRED);
});

test.describe('at 320 by 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  const isWhole = (locator) => expect(locator).toBeInViewport({ ratio: 0.99 });

  test('a form’s first error is in view, after each try', async ({ phone, server, page }) => {
    await phone.open('/create-account');
    await phone.fill({
      'Full name': 'Sample',
      'Mobile number': '+6500000000',
      Nationality: 'Indian',
      Email: 'a@example.org',
    });
    const firstError = page.getByRole('alert').first();
    for (const [typed, message] of [
      [{}, 'Please fill this in.'],
      [{ Password: PASSWORD, 'Repeat password': PASSWORD }, 'Please tick this box to continue.'],
      [
        { 'Mobile number': '1', 'Repeat password': PASSWORD },
        'This is not a phone number. Please check it.',
      ],
    ]) {
      await phone.fill(typed);
      await phone.tap('Create account');
      await expect(firstError).toHaveText(message);
      await isWhole(firstError);
    }
    await phone.signIn(await server.worker());
    await phone.open('/support/new');
    await phone.choose('Health');
    await phone.fill({ Subject: 'A long enough subject' });
    await phone.tap('Send');
    await isWhole(firstError);
  });

  test('a long dialog’s buttons are in view', async ({ phone, server }) => {
    const her = await server.worker();
    const ids = await Promise.all(
      [1, 2, 3, 4].map(() => server.staff.activity({ startsIn: 2 * HOUR })),
    );
    for (const id of ids.slice(1)) await her.post(`/activities/${id}/bookings`);
    await phone.signIn(her);
    await phone.open(`/activities/${ids[0]}`);
    await phone.tap('Book');
    for (const name of ['Yes, book', 'Go back']) await isWhole(phone.button(name));
  });

  test('the danger notice and its call button stay in view, with the last reply', async ({
    phone,
    server,
  }) => {
    const her = await server.worker();
    const { id } = (await her.post('/me/tickets', { ...TICKET, urgency: 'Urgent' })).body;
    for (const body of ['One', 'Two', 'Three', 'Last'])
      await server.staff.must(`/tickets/${id}/reply`, { body });
    await phone.signIn(her);
    await phone.open(`/tickets/${id}`);
    for (const part of [
      phone.text('Last'),
      phone.button('Call 999'),
      phone.text(TEXTS.en.dangerNotice),
      phone.field('Your reply'),
    ])
      await isWhole(part);
  });
});
