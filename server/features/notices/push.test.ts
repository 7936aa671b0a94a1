import { createPublicKey, verify } from 'node:crypto';

import { LANGUAGES } from '@contract/languages';

import { TEXTS } from '../../../src/testing/texts';
import { APPLICATION, DAY, PASSWORD, TICKET } from '../../testing/client';
import { startCharity, startCommand } from '../../testing/command';
import { refusal, serverForEachTest } from '../../testing/harness';
import { newSubscription, startPushService } from '../../testing/push-service';

const MINUTE = 60_000;
const server = serverForEachTest();

const withPhone = async (details?) => (await server.worker(details)).allowPush();
const sentTo = () => server.push.sent.map(({ to }) => to).sort();
const tokensOf = (people) => people.map(({ token }) => token).sort();
const overview = async () => (await server.staff.get('')).text;
const devices = async () =>
  (await server.rows('pushDevices')).map(({ address }) => JSON.parse(address).token);

async function after(ms) {
  server.tick(ms);
  await server.catchUp();
}

async function bookedBy(people, fields?, { staff } = server) {
  const path = `/activities/${await staff.activity(fields)}`;
  for (const her of people) await her.post(`${path}/bookings`);
  return path;
}

async function cancelFor(people) {
  await server.staff.must(`${await bookedBy(people)}/cancel`, { reason: 'Weather' });
  await after(0);
}

async function withBrowser(host?) {
  const [her, subscription] = [await server.worker({ language: 'id' }), newSubscription(host)];
  expect((await her.post('/me/push-token', subscription.address)).status).toBe(204);
  return Object.assign(her, subscription, { token: subscription.address.token });
}

test('a cancellation reaches exactly those booked, in their languages, until the activity would have ended', async () => {
  const people = await Promise.all(LANGUAGES.map((language) => withPhone({ language })));
  await withPhone();
  await cancelFor([...people, await server.worker()]);
  expect(sentTo()).toEqual(tokensOf(people));
  for (const her of people) {
    expect(server.push.sent.find(({ to }) => to === her.token)).toMatchObject({
      title: `${TEXTS[her.language].cancelledByOrganiser}: Sample activity`,
      body: expect.stringMatching(
        new RegExp(`15.*12[:.]00.*\n${TEXTS[her.language].reasonWeather}$`),
      ),
      data: { noticeId: (await her.notices())[0].id },
      ttl: 74 * 3600,
      channelId: 'updates',
    });
  }
});

test('a change gives the old value', async () => {
  const path = await bookedBy([await withPhone()]);
  await (await server.staff.form(path)).send({ venue: 'Garden' });
  await after(0);
  expect(server.push.sent[0].body).toMatch(/^Tue, 15 Jun.*\nNow: Garden\nBefore: Hall$/);
});

test.each(['မြို့', '😀', '"'])(
  'the longest message of %s fits in a push, with whole letters and its ending',
  async (letter) => {
    const most = (length) => letter.repeat(length / [...letter].length);
    const people = [await withPhone({ language: 'my' }), await withBrowser()];
    const path = await bookedBy(people, { title: most(200) });
    await cancelFor(people);
    await server.staff.must(`${path}/message`, { body: most(2000) });
    await after(0);
    const [words, ending] = server.push.sent[1].body.split('\n').slice(-2);
    expect(words).toMatch(new RegExp(`^(${letter}){70,}…$`));
    expect(ending).toBe(TEXTS.my.moreInUpdates.replace('%{count}', 1));
    expect(server.push.webPushes[1].body.length).toBeLessThan(4096);
  },
);

test('a push ends with how many more wait, and counts nothing private, read or no longer true', async () => {
  const her = await withPhone();
  const lastLine = () => server.push.sent.at(-1).body.split('\n').at(-1);
  const moved = await bookedBy([her]);
  for (const venue of ['Garden', 'Roof']) await (await server.staff.form(moved)).send({ venue });
  await cancelFor([her]);
  // The second move has taken the place of the first.
  expect(lastLine()).toBe('1 more in Updates.');

  const ticket = (await her.post('/me/tickets', TICKET)).body;
  await server.staff.must(`/tickets/${ticket.id}/reply`, { body: 'Private' });
  await after(0);
  expect(server.push.sent.at(-1).body).toBe('There is something new in the app.');
  await her.post('/me/membership', APPLICATION);
  await server.staff.must(`/people/${her.id}/reject`, { rejectReason: 'Private' });
  await cancelFor([her]);
  expect(lastLine()).toBe('2 more in Updates.');
  await server.staff.admit(her);
  await cancelFor([her]);
  expect(lastLine()).toBe('4 more in Updates.');

  await her.post('/me/notices/read', { ids: (await her.notices()).map(({ id }) => id) });
  await cancelFor([her]);
  expect(lastLine()).toBe('Because of the weather.');
});

test('a ticket’s push cannot be told from a rejection’s, and holds only the notice’s id', async () => {
  const her = await withPhone();
  await server.staff.must(`/tickets/${(await her.post('/me/tickets', TICKET)).body.id}/reply`, {
    body: 'Private',
  });
  await her.post('/me/membership', APPLICATION);
  await server.staff.must(`/people/${her.id}/reject`, { rejectReason: 'Private' });
  await after(0);
  const [reply, rejection] = server.push.sent.map(({ data, tag, collapseId, ...rest }) => rest);
  expect(reply).toEqual(rejection);
  expect(reply).toMatchObject({
    title: 'Community Hub',
    body: 'There is something new in the app.',
  });
  expect(server.push.sent[0].data).toEqual({ noticeId: (await her.notices())[1].id });
});

test.each([
  [429, /refuses the request \(429\)/],
  [500, /refuses the request \(500\)/],
  [401, /refuses EXPO_ACCESS_TOKEN/],
  ['hang', /does not answer in time/],
])('after a %s, staff are shown why, and it arrives once', async (status, cause) => {
  const people = [await withPhone(), await withPhone()];
  server.push.answer = () => status;
  const path = await bookedBy(people);
  await server.staff.must(`${path}/cancel`);
  await after(0);
  expect(await overview()).toMatch(cause);
  server.push.answer = () => undefined;
  await after(1000);
  expect(sentTo()).toEqual(tokensOf(people));
  expect(await overview()).not.toContain('Pushes');
  expect(server.logs.join()).not.toContain('PushToken');
});

test('after a SIGKILL in the middle of sending, it arrives', async () => {
  const push = await startPushService();
  const hub = await startCharity({ ...push.env, EXPO_ACCESS_TOKEN: 'secret' });
  let again;
  try {
    const her = await (await hub.worker()).allowPush();
    push.answer = () => 'hang';
    await hub.staff.must(`${await bookedBy([her], {}, hub)}/cancel`);
    await push.until(() => push.asked > 0);
    await hub.stop('SIGKILL');
    push.answer = () => undefined;
    again = await startCommand('serve', hub.env);
    await push.until(() => push.sent.length > 0);
    expect([push.sent.map(({ to }) => to), push.authorization]).toEqual([
      [her.token],
      'Bearer secret',
    ]);
  } finally {
    await (again ?? hub).stop('SIGKILL');
    push.stop();
  }
});

test('news that waited out an outage says what holds now, without what is over or read', async () => {
  const [her, reader] = [await withPhone(), await withPhone()];
  server.push.answer = () => 500;
  const [soon, later] = [
    await bookedBy([her], { startsIn: 5 * MINUTE }),
    await bookedBy([her, reader]),
  ];
  await server.staff.must(`${soon}/cancel`);
  for (const venue of ['Garden', 'Roof']) {
    await (await server.staff.form(later)).send({ venue });
    for (let tries = 0; tries < 4; tries++) await after(MINUTE);
  }
  await reader.post('/me/notices/read', { ids: (await reader.notices()).map(({ id }) => id) });
  server.push.answer = () => undefined;
  await after(180 * MINUTE);
  expect(server.push.sent.map(({ body }) => body)).toEqual([
    expect.stringMatching(/^Tue, 15 Jun.*\nNow: Roof\nBefore: Hall$/),
  ]);
  expect(await server.rows('pushes')).toEqual([]);
});

test('a change or a cancellation of six weeks is one push, and one line for staff to tick', async () => {
  await server.staff.activity({ repeatUntil: server.typed(38 * DAY).slice(0, 10) });
  const weeks = (await server.guest.get('/activities')).body.map(({ id }) => `/activities/${id}`);
  const [every, some] = [await withPhone(), await withPhone()];
  for (const week of weeks) await every.post(`${week}/bookings`);
  for (const week of weeks.slice(4)) await some.post(`${week}/bookings`);
  const pushesTo = (her) => server.push.sent.filter(({ to }) => to === her.token);

  await (await server.staff.form(weeks[0])).send({ venue: 'Garden', applyTo: 'later' });
  await after(0);
  await server.staff.must(`${weeks[0]}/cancel`, { reason: 'Weather', applyTo: 'later' });
  await after(0);
  const days = (count) => `^(Tue, .*\n){${count}}`;
  for (const [her, count] of [
    [every, 6],
    [some, 2],
  ]) {
    expect(pushesTo(her).map(({ body }) => body)).toEqual([
      expect.stringMatching(`${days(count)}Now: Garden\nBefore: Hall$`),
      expect.stringMatching(`${days(count)}Because of the weather.$`),
    ]);
  }

  const page = await server.staff.get(weeks[2]);
  const ticks = page.text.match(/(?<=action="\/staff)\/notices\/\d+\/told/g);
  expect(ticks).toHaveLength(2);
  for (const tick of ticks) await server.staff.formIn(page, tick).send();
  expect(await overview()).not.toContain('to tell');
});

test('bad tokens stop nobody else’s, and dead ones are dropped on tickets and on receipts', async () => {
  const [good, dead, deadLater, busy] = await Promise.all([1, 2, 3, 4].map(() => withPhone()));
  const foreign = await (await server.worker()).allowPush('ExpoPushToken[foreign]');
  server.push.tickets = {
    [dead.token]: 'DeviceNotRegistered',
    [busy.token]: 'MessageRateExceeded',
  };
  server.push.receipts = { [deadLater.token]: 'DeviceNotRegistered' };
  await cancelFor([good, dead, deadLater, busy, foreign]);
  expect(sentTo()).toEqual(tokensOf([good, deadLater, foreign]));
  server.push.tickets = {};
  await after(30 * MINUTE);
  expect(sentTo()).toEqual(tokensOf([good, deadLater, foreign, busy]));
  expect((await devices()).sort()).toEqual(tokensOf([good, foreign, busy]));
});

test('a missing Google or Apple key, which only receipts show, is on the overview for a day', async () => {
  const her = await withPhone();
  server.push.receipts = { [her.token]: 'InvalidCredentials' };
  await cancelFor([her]);
  await after(30 * MINUTE);
  expect(await overview()).toContain('lacks Apple’s or Google’s push key');
  await after(DAY);
  expect([await server.rows('jobs'), await server.rows('pushReceipts')]).toEqual([[], []]);
});

test.each([
  ['web.push.apple.com refuses a push (403)', () => (server.push.answer = () => 403)],
  ['refuses a push (MessageTooBig)', (to) => (server.push.tickets[to] = 'MessageTooBig')],
  ['refuses a push (MessageTooBig)', (to) => (server.push.receipts[to] = 'MessageTooBig')],
])('a refusal for good is on the overview for a day: %s', async (cause, refuse) => {
  const her = await (cause.includes('apple') ? withBrowser('web.push.apple.com') : withPhone());
  refuse(her.token);
  await cancelFor([her]);
  await after(30 * MINUTE);
  expect(await overview()).toContain(cause);
  await after(DAY);
  expect([await server.rows('jobs'), await server.rows('pushes')]).toEqual([[], []]);
});

test('a crowd is told within Expo’s limits', async () => {
  const path = await bookedBy([], { capacity: '900' });
  const her = await withPhone();
  const [profile] = await server.rows('profiles');
  const [device] = await server.rows('pushDevices');
  await server.ctx.db.write(async (trx) => {
    for (let index = 0; index < 850; index++) {
      const id = `crowd${index}`;
      await trx
        .insertInto('profiles')
        .values({ ...profile, id, email: id })
        .execute();
      const address = JSON.stringify({ token: `ExpoPushToken[${id}]` });
      await trx
        .insertInto('pushDevices')
        .values({ ...device, profileId: id, sessionId: id, hash: id, address })
        .execute();
      const booking = {
        id,
        profileId: id,
        status: 'Booked',
        cancelledByOrganiser: 0,
        createdAt: '',
      };
      await trx
        .insertInto('bookings')
        .values({ ...booking, activityId: path.split('/')[2] })
        .execute();
    }
  });
  await server.staff.must(`${path}/cancel`);
  await after(0);
  expect([new Set(sentTo()).size, sentTo().length, server.push.overLimit]).toEqual([
    850,
    850,
    false,
  ]);
  expect(sentTo()).not.toContain(her.token);
});

describe('a token belongs to one sign-in', () => {
  test('it ends with a sign-out, a reset, a new password elsewhere and her own switch, waiting pushes too', async () => {
    const people = await Promise.all([1, 2, 3, 4, 5].map(() => withPhone()));
    const [out, reset, changed, off, stays] = people;
    server.push.answer = () => 500;
    await cancelFor(people);
    await server.guest.post('/auth/logout', { refreshToken: out.refreshToken });
    await server.guest.post('/auth/forgot-password', { email: reset.email });
    const [, token] = /#token=(\S+)/.exec((await server.inbox.take(reset.email)).text);
    await server.guest.post('/auth/reset-password', { token, password: PASSWORD });
    await changed.signInAgain();
    await changed.post('/me/password', { currentPassword: PASSWORD, password: 'another one 2' });
    await off.delete('/me/push-token');
    server.push.answer = () => undefined;
    await after(MINUTE);
    expect([sentTo(), await devices()]).toEqual([[stays.token], [stays.token]]);
  });

  test('it moves to whoever signs in on that phone, and a new one replaces it', async () => {
    const [first, second] = [await withPhone(), await withPhone()];
    await second.allowPush(first.token);
    await cancelFor([first]);
    expect([sentTo(), await devices()]).toEqual([[], [first.token]]);
    await cancelFor([second]);
    expect(sentTo()).toEqual([first.token]);
  });

  test('it lasts as long as the sign-in does', async () => {
    const [active] = [await withPhone(), await withPhone()];
    server.tick(100 * DAY);
    await server.guest.post('/auth/refresh', { refreshToken: active.refreshToken });
    await after(100 * DAY);
    expect(await devices()).toEqual([active.token]);
  });
});

test('a web push decrypts to her notice, and is signed with the key that the app was given', async () => {
  const her = await withBrowser();
  const { publicKey } = (await her.get('/me/push-key')).body;
  await cancelFor([her]);
  const [push] = server.push.webPushes;
  expect(her.decrypt(push)).toEqual({
    title: `${TEXTS.id.cancelledByOrganiser}: Sample activity`,
    body: expect.stringContaining(TEXTS.id.reasonWeather),
    data: { noticeId: (await her.notices())[0].id },
  });
  expect([push.token, push.headers.ttl]).toEqual([her.token, String(74 * 3600)]);
  const [, signed, signature] = /t=(.*)\.([\w-]+),/.exec(push.headers.authorization);
  const point = Buffer.from(publicKey, 'base64url');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((part) =>
    part.toString('base64url'),
  );
  const key = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  expect(
    verify(
      'sha256',
      signed,
      { key, dsaEncoding: 'ieee-p1363' },
      Buffer.from(signature, 'base64url'),
    ),
  ).toBe(true);
});

test('one browser maker’s failure holds up no other’s, nor Expo’s, and a dead subscription is dropped', async () => {
  const [good, gone] = [await withBrowser(), await withBrowser()];
  const [down, phone] = [await withBrowser('web.push.apple.com'), await withPhone()];
  server.push.answer = (path) =>
    gone.token.endsWith(path) ? 410 : path.includes('apple') ? 503 : undefined;
  await cancelFor([good, gone, down, phone]);
  expect([tokensOf(server.push.webPushes), sentTo()]).toEqual([[good.token], [phone.token]]);
  expect(await overview()).toContain('web.push.apple.com refuses a push (503)');
  server.push.answer = () => undefined;
  await after(1000);
  expect(tokensOf(server.push.webPushes)).toEqual(tokensOf([good, down]));
  expect(await devices()).not.toContain(gone.token);
});

test('only a push token, or an address at a browser maker with sound keys, is taken', async () => {
  const her = await server.worker();
  const { token, keys } = newSubscription().address;
  const others = [
    'http://fcm.googleapis.com/a',
    'https://fcm.googleapis.com.example.org/a',
    'https://fcm.googleapis.com:8443/a',
    server.url,
  ];
  for (const body of [
    { token: 'word' },
    { token },
    ...others.map((other) => ({ token: other, keys })),
  ]) {
    expect(refusal(await her.post('/me/push-token', body))).toEqual([422, { token: 'INVALID' }]);
  }
  const offCurve = { ...keys, p256dh: `B${'A'.repeat(86)}` };
  expect(refusal(await her.post('/me/push-token', { token, keys: offCurve }))).toEqual([
    422,
    { 'keys.p256dh': 'INVALID' },
  ]);
  expect(await devices()).toEqual([]);
});
