import sharp from 'sharp';

import { MINUTE, PIN, TICKET } from '../server/testing/client';
import { smallPhoto } from '../server/testing/photos';
import { TEXTS } from '../src/testing/texts';
import { expect, test } from './fixtures';

const { en } = TEXTS;

async function inThread(phone, server, { hasPin = false } = {}) {
  const her = await server.worker();
  const ticket = `/tickets/${(await her.post('/me/tickets', TICKET)).body.id}`;
  if (hasPin) await her.put('/me/pin', { pin: PIN });
  const open = hasPin ? await her.unlock() : undefined;
  await phone.signIn(her, { hasPin });
  await phone.open(ticket);
  if (hasPin) await phone.enterPin();
  await phone.sees(TICKET.description);
  return {
    her,
    ticket,
    sent: async () => (await her.get(`${ticket}/messages`, undefined, open)).body,
  };
}

/** A slow line. Gives the way to let the next upload reach the server. */
async function holdUploads(page) {
  const held = [];
  await page.route(/\/(photos|voice\?.*)$/, (route) => void held.push(route));
  return async () => {
    await expect.poll(() => held.length).toBeGreaterThan(0);
    await held.shift().continue();
  };
}

/** Gives the way to count what is playing and recording. */
async function watchSound(page) {
  await page.addInitScript(() => {
    const [players, tracks] = [[], []];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      players.push(Object.assign(this, { loop: true }));
      return play.call(this);
    };
    const { getUserMedia } = MediaDevices.prototype;
    MediaDevices.prototype.getUserMedia = async function (wanted) {
      const stream = await getUserMedia.call(this, wanted);
      tracks.push(...stream.getTracks());
      return stream;
    };
    window.sound = () => ({
      playing: players.filter(({ paused }) => !paused).length,
      recording: tracks.filter(({ readyState }) => readyState === 'live').length,
    });
  });
  return () => page.evaluate(() => window.sound());
}

function chatScreenshot() {
  const lines = Array.from({ length: 80 }, (_, line) => {
    const y = 20 + line * 120;
    return `<rect x="40" y="${y}" width="1000" height="100" rx="24" fill="#dcf8c6"/>
      <text x="70" y="${y + 64}" font-size="42" font-family="sans-serif">Sample line ${line + 1}: I will pay you next month</text>`;
  });
  const svg = `<svg width="1080" height="9600"><rect width="1080" height="9600" fill="#ece5dd"/>${lines.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

test('she sees a long screenshot before it goes, and it is still wide enough to read', async ({
  phone,
  server,
  page,
}) => {
  const { sent } = await inThread(phone, server);
  await phone.addPhoto(await chatScreenshot());
  await expect(phone.button('Open the photo')).toBeInViewport({ ratio: 0.99 });
  await phone.sees('Not sent yet');
  expect(await sent()).toEqual([]);
  await phone.tap('Send');
  const [answer] = await Promise.all([
    page.waitForResponse('**/photos/*'),
    phone.tap('Show photo'),
  ]);
  expect((await sharp(await answer.body()).metadata()).width).toBeGreaterThanOrEqual(600);
  await phone.tap('Open the photo');
  const whole = phone.button(en.enlargePhoto);
  await expect.poll(async () => (await whole.boundingBox()).height).toBeGreaterThan(2900);
  await expect(phone.button('Close')).toBeInViewport();
});

test('what she has sent goes on behind the lock, and what closing loses is counted', async ({
  phone,
  server,
  page,
}) => {
  const { sent } = await inThread(phone, server, { hasPin: true });
  const letOneThrough = await holdUploads(page);
  for (let photos = 0; photos < 3; photos++) {
    await phone.addPhoto(await smallPhoto());
    await phone.tap('Send');
  }
  await phone.record();
  await phone.tap('Send');
  await phone.tap('Ready messages');
  await phone.tap('It is worse now.');
  await expect.poll(sent).toMatchObject([{ phrase: 'ItIsWorse' }]);
  await phone.tap('Quick exit');
  for (let photos = 0; photos < 2; photos++) await letOneThrough();
  await expect.poll(sent).toHaveLength(3);
  await expect.poll(phone.storage).toContain('waiting\\":2');
  expect(await phone.storage()).not.toMatch(/[\w+/]{200}/);

  await phone.open('/support');
  await phone.sees('Enter your PIN');
  expect(await phone.words()).not.toContain('closed');
  await page.reload();
  await phone.enterPin();
  await phone.sees(en.lostAtClosing.other.replace('%{count}', '2'));
  await phone.tap('Close');
  await expect.poll(phone.storage).not.toContain('tally');
});

test('a first ticket’s attachments arrive while she sets the PIN that is offered', async ({
  phone,
  server,
  page,
}) => {
  const her = await server.worker();
  await phone.signIn(her);
  await phone.open('/support/pictures');
  await phone.tick('I am sick');
  await phone.tap('Continue');
  await phone.record();
  await phone.addPhoto(await smallPhoto());
  const letOneThrough = await holdUploads(page);
  await phone.tap('Send');
  await expect(phone.button('Set a PIN')).toBeInViewport({ ratio: 0.99 });
  await phone.tap('Set a PIN');
  for (const pin of [PIN, PIN]) await phone.enterPin('Continue', pin);
  await phone.sees(en.pinIsSet);
  // It left before there was a PIN, and is refused.
  await Promise.all([page.waitForRequest('**/voice?*'), letOneThrough()]);
  await phone.sees(en.pinIsSet);
  await phone.tap('Quick exit');
  for (let uploads = 0; uploads < 2; uploads++) await letOneThrough();
  const open = await her.unlock();
  const [{ id }] = (await her.get('/me/tickets', undefined, open)).body;
  await expect
    .poll(async () => (await her.get(`/tickets/${id}/messages`, undefined, open)).body)
    .toMatchObject([{ voiceId: expect.any(String) }, { photoId: expect.any(String) }]);
});

test('a voice note plays only when she asks, after a reminder, and leaving stops all sound', async ({
  phone,
  server,
  page,
}) => {
  const sound = await watchSound(page);
  const { sent } = await inThread(phone, server, { hasPin: true });
  async function exitAndReturn() {
    await phone.tap('Quick exit');
    expect(await sound()).toEqual({ playing: 0, recording: 0 });
    await phone.tab('Support');
    await phone.enterPin();
    await phone.card(TICKET.subject).click();
  }
  await phone.tap('Record a voice note');
  await expect(page.getByText(/Recording 0:0[1-9]/)).toBeVisible();
  expect(await sound()).toEqual({ playing: 0, recording: 1 });
  await exitAndReturn();
  await phone.sees('Not sent yet');
  expect(await sent()).toEqual([]);
  await phone.tap('Send');
  await expect.poll(sent).toMatchObject([{ seconds: expect.any(Number) }]);
  await expect(phone.text(en.sending)).toHaveCount(0);

  async function listen() {
    await phone.tap('Listen');
    await phone.sees(en.othersMayHear);
    expect(await sound()).toEqual({ playing: 0, recording: 0 });
    await page.getByRole('dialog').getByRole('button', { name: 'Listen' }).click();
    await expect.poll(sound).toEqual({ playing: 1, recording: 0 });
  }
  await listen();
  await exitAndReturn();
  await listen();
  await phone.setHidden(true);
  expect(await sound()).toEqual({ playing: 0, recording: 0 });
});

test('a recording ends at two minutes, and one that she discards is gone', async ({
  phone,
  server,
  page,
}) => {
  await page.clock.install();
  const sound = await watchSound(page);
  await inThread(phone, server);
  await phone.tap('Record a voice note');
  await phone.tap('Discard');
  await expect(phone.field('Your reply')).toBeVisible();
  await expect(phone.button('Listen')).toHaveCount(0);
  await phone.tap('Record a voice note');
  await expect(page.getByText(/Recording 0:0[1-9]/)).toBeVisible();
  await page.clock.fastForward(2 * MINUTE);
  await phone.sees('Voice note · 2:00');
  expect(await sound()).toEqual({ playing: 0, recording: 0 });
});

test('a double tap discards one note, and one whose answer or session is lost arrives once', async ({
  phone,
  server,
  page,
}) => {
  await page.clock.install();
  const { her, ticket, sent } = await inThread(phone, server);
  for (let notes = 0; notes < 3; notes++) await phone.record();
  await expect(phone.button('Listen')).toHaveCount(3);
  const discard = phone.button('Discard').last();
  await discard.click({ trial: true });
  // The taps are 100 ms apart, however slow this machine is.
  await page.clock.pauseAt(Date.now() + MINUTE);
  const { x, y, width, height } = await discard.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(100);
  await expect(phone.button('Listen')).toHaveCount(2);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
  await phone.loseAnswerTo('/voice');
  await expect(phone.button('Listen')).toHaveCount(2);
  await phone.button('Send').first().click();
  await expect(phone.button('Try again')).toBeVisible();
  await phone.regainSignal();
  await phone.tap('Try again');
  await expect(phone.text(en.notSent)).toHaveCount(1);
  await expect(phone.text(en.sending)).toHaveCount(0);
  expect(await sent()).toHaveLength(1);

  const letOneThrough = await holdUploads(page);
  await phone.tap('Send');
  server.expireSessions();
  await letOneThrough();
  await phone.enterAs(her);
  await phone.tap('Try again');
  await letOneThrough();
  await expect(page.getByText(/Not sent yet|Sending/)).toHaveCount(0);
  await phone.open(ticket);
  await expect(phone.button('Listen')).toHaveCount(2);
});

test('Support locks if she leaves while the browser asks about the microphone', async ({
  phone,
  server,
  page,
}) => {
  await inThread(phone, server, { hasPin: true });
  await page.evaluate(() => {
    MediaDevices.prototype.getUserMedia = () => new Promise(() => undefined);
  });
  await phone.tap('Record a voice note');
  await phone.setHidden(true);
  await phone.setHidden(false);
  await phone.sees('Enter your PIN');
});

test('a refused microphone says what to do, and so does a note that cannot be played', async ({
  phone,
  server,
  page,
}) => {
  await inThread(phone, server);
  await phone.record();
  await phone.tap('Send');
  await expect(page.getByText(/Not sent yet|Sending/)).toHaveCount(0);
  await page.route('**/voice/*', (route) =>
    route.fulfill({ contentType: 'audio/ogg', body: 'Unknown' }),
  );
  await phone.tap('Listen');
  await page.getByRole('dialog').getByRole('button', { name: 'Listen' }).click();
  await phone.sees(en.cannotPlay);
  await page.evaluate(() => {
    MediaDevices.prototype.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await phone.tap('Record a voice note');
  await expect(phone.text(en.microphoneRefused)).toBeInViewport();
});
