import { MINUTE, PIN, TICKET } from '../server/testing/client';
import { CAMERA, phonePhoto, smallPhoto } from '../server/testing/photos';
import { sampleRecording } from '../server/testing/recordings';
import { TEXTS } from '../src/testing/texts';
import { expect, phoneOn, test } from './fixtures';

const LOCKED = 'Enter your PIN';
const WORDS = /salary|not paid|We can help|TicketReply/;

async function withTicket(server, { hasPin = true } = {}) {
  const her = await server.worker();
  const ticket = `/tickets/${(await her.post('/me/tickets', TICKET)).body.id}`;
  await server.staff.must(`${ticket}/reply`, { body: 'We can help' });
  if (hasPin) await her.put('/me/pin', { pin: PIN });
  return { her, ticket };
}

test('locked, the app reads the same with unread replies as with no ticket', async ({
  phone,
  otherPhone,
  server,
}) => {
  const { her, ticket } = await withTicket(server);
  const other = await server.worker();
  await other.put('/me/pin', { pin: PIN });
  await phone.signIn(her, { hasPin: true });
  await otherPhone.signIn(other, { hasPin: true });
  const asked = [];
  phone.page.on('request', (request) => asked.push(request.url()));
  const unlocked = { '/home': 'Nothing booked yet', '/updates': TEXTS.en.noUpdates };
  for (const path of ['/home', '/updates', '/support', ticket, '/support/pin']) {
    const [hers, theirs] = await Promise.all(
      [phone, otherPhone].map(async ({ page, sees }) => {
        await page.goto(server.url + path, { waitUntil: 'networkidle' });
        // On a busy machine the network can be idle before the app has drawn anything.
        await sees(unlocked[path] ?? LOCKED);
        return page.locator('body').ariaSnapshot();
      }),
    );
    expect(hers, path).toBe(theirs);
    expect(hers).toMatch(/Support/);
  }
  expect(asked.filter((url) => /api.*tickets/.test(url))).toEqual([]);
  const open = await her.unlock();
  expect((await her.get(ticket, undefined, open)).body.unreadForUser).toBe(1);

  await phone.open(ticket);
  await phone.enterPin();
  await phone.sees('We can help');
  await phone.open('/support');
  await phone.enterPin();
  await expect(phone.card(TICKET.subject)).toBeVisible();
  expect(await phone.storage()).not.toMatch(WORDS);
  expect(await phone.storage()).not.toContain(ticket.split('/')[2]);
});

for (const hasPin of [true, false])
  test(`${hasPin ? 'behind a PIN, no problem,' : 'with no PIN, no'} phrase or voice note is saved or shown outside Support`, async ({
    phone,
    server,
    page,
  }) => {
    const her = await server.worker();
    const { id } = (await her.post('/me/tickets', { problems: ['LockedIn'], safe: 'No' })).body;
    const ticket = `/tickets/${id}`;
    await her.post(`${ticket}/voice`, sampleRecording(), { 'content-type': 'audio/wav' });
    await her.post(`${ticket}/messages`, { phrase: 'ItIsWorse' });
    await server.staff.must(`${ticket}/reply`, { phrase: 'WhoHasPassport' });
    if (hasPin) await her.put('/me/pin', { pin: PIN });
    const everything = /locked in|worse|passport|Voice note|data:audio/i;
    const drawn = () => page.locator('#root').innerHTML();
    await phone.signIn(her, { hasPin });
    for (const path of ['/home', '/updates', ...(hasPin ? ['/support', ticket] : [])]) {
      await page.goto(server.url + path, { waitUntil: 'networkidle' });
      expect(await drawn(), path).not.toMatch(everything);
    }

    if (hasPin) await phone.enterPin();
    else await phone.open(ticket);
    await phone.choose(TEXTS.en.phrases.EmployerHasIt);
    await phone.tap('Listen');
    await page.getByRole('dialog').getByRole('button', { name: 'Listen' }).click();
    await phone.record();
    expect(await phone.storage()).not.toMatch(/worse|passport|EmployerHasIt|voiceId|[\w+/]{200}/i);
    if (!hasPin) return;
    expect(await phone.storage()).not.toMatch(/locked ?in/i);
    await phone.setHidden(true);
    await phone.setHidden(false);
    await phone.sees(LOCKED);
    expect(await drawn()).not.toMatch(everything);
  });

for (const where of ['this', 'another'])
  test(`a PIN that is set on ${where} phone takes the saved tickets off this one`, async ({
    phone,
    server,
  }) => {
    const { her } = await withTicket(server, { hasPin: false });
    await phone.signIn(her);
    expect(await phone.storage()).toMatch(WORDS);
    if (where === 'another') {
      await her.put('/me/pin', { pin: PIN });
      await phone.tab('Support');
      await phone.sees(LOCKED);
    } else {
      await phone.tab('Profile');
      await phone.card('PIN for Support').click();
      for (const pin of [PIN, '1111']) await phone.enterPin('Continue', pin);
      await phone.sees('The two were not the same. Start again.');
      for (const pin of [PIN, PIN]) await phone.enterPin('Continue', pin);
      await expect(phone.button('Change PIN')).toBeVisible();
    }
    await expect.poll(phone.storage).not.toMatch(WORDS);
  });

test('Support locks when she leaves and when she is idle, and keeps a half-typed reply', async ({
  phone,
  server,
  page,
}) => {
  const { her, ticket } = await withTicket(server);
  await page.clock.install();
  await phone.signIn(her, { hasPin: true });
  await phone.open(ticket);
  await phone.enterPin();
  await phone.fill({ 'Your reply': 'She took my pass' });
  async function expectLockThenReply() {
    await phone.sees(LOCKED);
    expect(await page.locator('#root').innerHTML()).not.toMatch(/salary|We can help|my pass/);
    await phone.enterPin();
    await expect(phone.field('Your reply')).toHaveValue('She took my pass');
    await phone.sees('We can help');
  }
  await phone.setHidden(true);
  await expect(page.locator('body')).toHaveCSS('opacity', '0');
  await phone.setHidden(false);
  await expectLockThenReply();
  await page.clock.fastForward(4 * MINUTE);
  await phone.sees('We can help');
  await page.clock.fastForward(MINUTE);
  await expectLockThenReply();
});

test('quick exit shows Activities, keeps her draft behind the PIN, and Back does not return', async ({
  phone,
  server,
  page,
}) => {
  const { her } = await withTicket(server);
  await phone.signIn(her, { hasPin: true });
  await phone.tab('Support');
  await phone.enterPin();
  await phone.tap('New ticket');
  await phone.writeTicket('Unsent words');
  await phone.tap('Quick exit');
  await expect(page.getByRole('heading', { name: 'Activities' })).toBeVisible();
  for (let step = 0; step < 4 && page.url().startsWith(server.url); step++) {
    expect(await page.locator('body').innerText()).not.toMatch(/Unsent|Quick exit|salary/);
    await page.goBack({ waitUntil: 'networkidle' });
  }
  await phone.open('/support');
  await phone.sees(LOCKED);
  await expect(phone.text('Not sent yet')).toHaveCount(0);
  await phone.enterPin();
  await phone.tap('Finish');
  await expect(phone.field('Subject')).toHaveValue('Unsent words');
});

test('locked, she sends a ticket from a blank form, and the numbers show even offline', async ({
  phone,
  server,
}) => {
  const { her } = await withTicket(server);
  await phone.signIn(her, { hasPin: true });
  await phone.tab('Support');
  await phone.tap('New ticket');
  await phone.choose('Health');
  await expect(phone.field('Subject')).toHaveValue('About: Health');
  await phone.addPhoto(await smallPhoto());
  await phone.fill({ Description: 'I have had a fever for days.' });
  await phone.tap('Send');
  await phone.sees('We have your message. The reply will come here.');
  const open = await her.unlock();
  const tickets = (await her.get('/me/tickets', undefined, open)).body;
  expect(tickets).toHaveLength(2);
  await expect
    .poll(async () => (await her.get(`/tickets/${tickets[0].id}/messages`, undefined, open)).body)
    .toMatchObject([{ photoId: expect.any(String) }]);
  await expect.poll(phone.storage).not.toMatch(/fever|About: Health/);
  await phone.loseSignal();
  await phone.open('/support');
  await phone.sees(LOCKED);
  await expect(phone.card(/999/)).toBeEnabled();
});

test('wrong PINs say so, then how long to wait, and a caseworker’s clearing opens Support', async ({
  phone,
  server,
}) => {
  const { her } = await withTicket(server);
  await phone.signIn(her, { hasPin: true });
  await phone.tab('Support');
  for (let tries = 0; tries < 5; tries++) {
    await phone.enterPin('Unlock', '1111');
    await phone.sees('This PIN is incorrect.');
  }
  await phone.enterPin();
  await phone.sees('Too many wrong tries. Try again in 1 min.');
  await server.staff.must(`/people/${her.id}/clear-pin`);
  await phone.enterPin();
  await expect(phone.card(TICKET.subject)).toBeVisible();
});

test('a photo whose answer is lost keeps the ticket, is stored once, and stays off the phone', async ({
  phone,
  server,
  page,
}) => {
  const her = await server.worker();
  await phone.signIn(her);
  await phone.open('/support/new');
  await phone.writeTicket();
  await phone.addPhoto(await phonePhoto(4000, 3000));
  const uploads = [];
  await page.route('**/photos', async (route) => {
    if (uploads.push(route.request().postDataBuffer()) > 1) return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await phone.tap('Send');
  await phone.sees(TICKET.description);
  await phone.tap('Try again');
  await expect(phone.button('Discard')).toHaveCount(0);
  await phone.tap('Show photo');
  await expect(page.getByRole('img', { name: 'Photo' }).first()).toBeVisible();
  const [{ id }] = (await her.get('/me/tickets')).body;
  expect((await her.get(`/tickets/${id}/messages`)).body).toHaveLength(1);
  expect(uploads.map((bytes) => bytes.includes(CAMERA))).toEqual([false, false]);
  expect(await phone.storage()).not.toContain('/9j/');
  const cached = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => url);
  });
  expect(cached.filter((url) => url.includes('photos'))).toEqual([]);
});

test('a file that is no photo says so, and a caseworker’s photo reaches her', async ({
  phone,
  server,
  office,
}) => {
  const { her, ticket } = await withTicket(server, { hasPin: false });
  await phone.signIn(her);
  await phone.open(ticket);
  await phone.tap('Add a photo');
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Choose from gallery'),
  ]);
  await chooser.setFiles({
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('A letter'),
  });
  await expect(phone.page.getByRole('alert')).toContainText('This photo cannot be used.');
  await phone.tap('Close');
  await office.page.goto(`${server.url}/staff${ticket}`);
  await office.page
    .getByLabel('Photo', { exact: true })
    .setInputFiles({ name: 'map.jpg', mimeType: 'image/jpeg', buffer: await smallPhoto() });
  await office.press('Send');
  await phone.tap('Show photo');
  await phone.tap('Open the photo');
  const photo = phone.button('Make the photo larger or smaller');
  const fitted = await photo.boundingBox();
  await photo.click();
  expect((await photo.boundingBox()).width).toBeGreaterThan(2 * fitted.width);
});

test('the list notices a reply while it is open', async ({ phone, server, page }) => {
  const { her, ticket } = await withTicket(server, { hasPin: false });
  await page.clock.install();
  await phone.signIn(her);
  await page.goto(`${server.url}/support`, { waitUntil: 'networkidle' });
  await expect(phone.card(TICKET.subject)).toContainText('1 new');
  await server.staff.must(`${ticket}/reply`, { body: 'Are you there?' });
  await page.clock.fastForward(MINUTE);
  await expect(phone.card(TICKET.subject)).toContainText('2 new');
});

test('a draft’s photo outlasts a quick exit, a lost answer and a lock', async ({
  phone,
  server,
  page,
}) => {
  const { her } = await withTicket(server);
  const photosSent = async () => {
    const open = await her.unlock();
    const [{ id }] = (await her.get('/me/tickets', undefined, open)).body;
    return (await her.get(`/tickets/${id}/messages`, undefined, open)).body.filter(
      ({ photoId }) => photoId,
    ).length;
  };
  async function writeWithPhoto(subject) {
    await phone.tap('New ticket');
    await phone.writeTicket(subject);
    await phone.addPhoto(await smallPhoto());
  }
  await phone.signIn(her, { hasPin: true });
  await phone.tab('Support');
  await phone.enterPin();
  await writeWithPhoto('First matter');
  await phone.tap('Quick exit');
  await phone.tab('Support');
  await phone.enterPin();
  await phone.tap('Finish');
  await phone.loseAnswerTo('me/tickets');
  await phone.tap('Send');
  await expect(
    page
      .getByRole('alert')
      .filter({ hasText: /connection/i })
      .first(),
  ).toBeVisible();
  await phone.regainSignal();
  await phone.tap('Back');
  await expect.poll(photosSent).toBe(1);

  await writeWithPhoto('Second matter');
  const answered = await phone.delayAnswerFrom('me/tickets');
  await phone.tap('Send');
  const letThrough = await answered();
  await phone.tap('Quick exit');
  await letThrough();
  await expect.poll(photosSent).toBe(1);
});

test('a reply that is not sent is marked after a quick exit, and one that arrived is not doubled', async ({
  phone,
  server,
}) => {
  const { her, ticket } = await withTicket(server, { hasPin: false });
  await phone.signIn(her);
  await phone.open(ticket);
  await phone.sees('We can help');
  await phone.fill({ 'Your reply': 'She hit me' });
  await phone.loseAnswerTo('messages');
  await phone.tap('Send');
  await phone.sees('Offline — showing saved data');
  await phone.tap('Quick exit');
  await phone.regainSignal();
  await phone.tab('Support');
  await expect(phone.card(TICKET.subject)).toContainText('Not sent yet');
  await phone.card(TICKET.subject).click();
  await expect(phone.field('Your reply')).toHaveValue('');
  await phone.sees('She hit me');
  expect((await her.get(`${ticket}/messages`)).body).toHaveLength(2);
});

test('a PIN that is set in another tab locks this one, even offline', async ({
  phone,
  server,
  context,
}) => {
  const { her, ticket } = await withTicket(server, { hasPin: false });
  await phone.signIn(her);
  await phone.open(ticket);
  await phone.sees('We can help');
  await phone.loseSignal();
  const otherTab = phoneOn(await context.newPage(), server.url);
  await otherTab.open('/support/pin');
  for (const pin of [PIN, PIN]) await otherTab.enterPin('Continue', pin);
  await phone.sees(LOCKED);
});
