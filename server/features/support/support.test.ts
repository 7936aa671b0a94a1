import { DAY, TICKET } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { refusal, serverForEachTest, START } from '../../testing/harness';

const server = serverForEachTest();
let her;
beforeEach(async () => void (her = await server.worker()));

const raise = async (changes = {}) =>
  (await her.post('/me/tickets', { ...TICKET, ...changes })).body.id;
const read = async (id) => (await her.get(`/tickets/${id}`)).body;
const write = (id, body = 'Thank you', headers = {}) =>
  her.post(`/tickets/${id}/messages`, { body }, headers);
const open = (id) => server.staff.form(`/tickets/${id}`, `/tickets/${id}/reply`);
const answer = async (id, body = 'We can help') => (await open(id)).send({ body });
const isUnread = async () => (await server.staff.get('/tickets')).text.includes('>Unread<');
const queue = async () =>
  [...(await server.staff.get('/tickets')).text.matchAll(/href="\/staff\/tickets\/([\w-]+)"/g)].map(
    ([, id]) => id,
  );

test('replies move the status back and forth, and reading the thread clears the unread count', async () => {
  const id = await raise();
  expect(await read(id)).toEqual({
    ...TICKET,
    id,
    profileId: her.id,
    contactMethod: 'App',
    status: 'Open',
    unreadForUser: 0,
    createdAt: START,
    updatedAt: START,
  });
  await server.staff.must(`/tickets/${id}/status`, { status: 'InProgress' });
  expect((await read(id)).status).toBe('InProgress');
  await answer(id, 'First');
  await answer(id, 'Second');
  expect((await her.get('/me/tickets')).body).toMatchObject([
    { status: 'AwaitingUser', unreadForUser: 2 },
  ]);
  await write(id, 'Third');
  expect(
    (await her.get(`/tickets/${id}/messages`)).body.map(({ author, body }) => `${author} ${body}`),
  ).toEqual(['Staff First', 'Staff Second', 'User Third']);
  expect(await read(id)).toMatchObject({ status: 'Open', unreadForUser: 0 });
});

test('her list has the last updated first', async () => {
  const first = await raise();
  server.tick(1);
  const second = await raise();
  server.tick(1);
  await answer(first);
  expect((await her.get('/me/tickets')).body.map(({ id }) => id)).toEqual([first, second]);
});

test('a ticket closes 14 days after it was last resolved, and no other status closes', async () => {
  const [id, untouched] = [await raise(), await raise()];
  await her.post(`/tickets/${id}/resolve`);
  await server.travelTo(Date.parse(START) + 13 * DAY, her);
  await answer(id);
  expect((await read(id)).status).toBe('AwaitingUser');
  await her.post(`/tickets/${id}/resolve`);
  await write(id);
  expect((await read(id)).status).toBe('Open');
  await server.staff.must(`/tickets/${id}/status`, { status: 'Resolved' });

  await server.travelTo(Date.parse(START) + 27 * DAY - 1, her);
  expect((await read(id)).status).toBe('Resolved');
  const form = await open(id);
  server.tick(1);
  expect([(await read(id)).status, (await read(untouched)).status]).toEqual(['Closed', 'Open']);
  expect(refusal(await write(id))).toEqual([409, 'CLOSED']);
  expect(refusal(await her.post(`/tickets/${id}/resolve`))).toEqual([409, 'CLOSED']);
  const late = await form.send({ body: 'A long careful answer' });
  expect([late.status, late.text]).toEqual([409, expect.stringContaining('A long careful answer')]);
});

test('the same key and content store one record; other content or another account is new', async () => {
  const key = { 'idempotency-key': 'one' };
  const send = (person, changes = {}) =>
    person.post('/me/tickets', { ...TICKET, urgency: 'Urgent', ...changes }, key);
  const [first, repeat] = await Promise.all([send(her), send(her)]);
  expect([repeat.status, repeat.body]).toEqual([201, first.body]);
  await server.catchUp();
  expect(server.inbox.mails).toHaveLength(1);
  const others = [
    await send(her, { subject: 'Something else' }),
    await send(await server.worker()),
  ];
  expect(new Set([first, ...others].map(({ body }) => body.id)).size).toBe(3);

  const { id } = first.body;
  for (const body of ['Same', 'Same', 'Different'])
    expect((await write(id, body, key)).status).toBe(201);
  expect((await her.get(`/tickets/${id}/messages`)).body).toMatchObject([
    { body: 'Same' },
    { body: 'Different' },
  ]);
});

test('with amend, other content under a used key is one follow-up, and can make the ticket urgent', async () => {
  const send = (changes) =>
    her.post('/me/tickets', { ...TICKET, amend: true, ...changes }, { 'idempotency-key': 'one' });
  const { id } = (await send()).body;
  const more = { subject: 'Locked in', description: 'I cannot go out now.', urgency: 'Urgent' };
  for (const changes of [more, more, {}])
    expect((await send(changes)).body).toMatchObject({ id, urgency: 'Urgent' });
  expect((await send({ contactMethod: 'Phone' })).body).toMatchObject({
    id,
    urgency: 'Urgent',
    contactMethod: 'Phone',
  });
  expect((await her.get(`/tickets/${id}/messages`)).body.map(({ body }) => body)).toEqual([
    'Locked in\n\nI cannot go out now.',
    TICKET.description,
  ]);
  await server.catchUp();
  expect(server.inbox.mails).toHaveLength(1);

  await her.post(`/tickets/${id}/resolve`);
  await server.travelTo(Date.parse(START) + 14 * DAY, her);
  const late = await send({ description: 'It has happened again.' });
  expect([late.status, late.body.id === id]).toEqual([201, false]);
});

test('a thread can be fetched without being read, and then marked read up to what she was shown', async () => {
  const id = await raise();
  for (const body of ['First', 'Second']) await answer(id, body);
  const [first, second] = (await her.get(`/tickets/${id}/messages?markRead=false`)).body;
  await answer(id, 'Third');
  const unreadAfter = async ({ id: messageId }) => {
    await her.post(`/tickets/${id}/read`, { messageId });
    return (await read(id)).unreadForUser;
  };
  expect([
    await unreadAfter({ id: 'other' }),
    await unreadAfter(second),
    await unreadAfter(first),
  ]).toEqual([3, 1, 1]);
});

test('the queue has urgent tickets first, then the longest waiting, however often she writes', async () => {
  const ids = [];
  for (const urgency of ['Normal', 'Normal', 'Normal', 'Urgent']) {
    ids.push(await raise({ urgency }));
    server.tick(1000);
  }
  await answer(ids[0]);
  expect(await queue()).toEqual([ids[3], ids[1], ids[2]]);
  await write(ids[0]);
  await write(ids[1]);
  expect(await queue()).toEqual([ids[3], ids[1], ids[2], ids[0]]);
});

test('an urgent ticket stays in the queue until a caseworker deals with it, even once closed', async () => {
  const id = await raise({ urgency: 'Urgent' });
  await her.post(`/tickets/${id}/resolve`);
  await server.travelTo(Date.parse(START) + 20 * DAY);
  expect(await queue()).toEqual([id]);
  await (await server.staff.form(`/tickets/${id}`, `/tickets/${id}/dealt-with`)).send();
  expect(await queue()).toEqual([]);
});

describe('she writes “I am locked in” while a caseworker has the ticket open', () => {
  let id;
  let form;
  beforeEach(async () => {
    id = await raise();
    form = await open(id);
    expect(await isUnread()).toBe(false);
    await write(id, 'I am locked in');
  });

  test.each([
    ['reply', {}],
    ['status', { status: 'Resolved' }],
  ])(
    'the caseworker’s %s is held back, with her message marked and the reply kept',
    async (button, fields) => {
      // A colleague's look must not let it through.
      await open(id);
      const held = await form.send({ body: 'All the best', ...fields }, `/tickets/${id}/${button}`);
      expect([held.status, (await read(id)).status, await queue()]).toEqual([409, 'Open', [id]]);
      expect(wordsOf(held.text).match(/ New I .{12}/g)).toEqual([' New I am locked in']);
      const again = server.staff.formIn(held, `/tickets/${id}/reply`);
      expect([again.fields.body, (await again.send()).status]).toEqual(['All the best', 303]);
    },
  );

  test.each([
    [
      'a reply that no page led to',
      () => server.staff.mustBare(`/tickets/${id}/reply`, { body: 'Bye' }),
    ],
    [
      'a resolving that no page led to',
      () => server.staff.mustBare(`/tickets/${id}/status`, { status: 'Resolved' }),
    ],
    ['Mark resolved on her phone', () => her.post(`/tickets/${id}/resolve`)],
  ])('after %s it stays in the queue, Unread, until it is shown', async (_, act) => {
    await act();
    expect([await queue(), await isUnread()]).toEqual([[id], true]);
    expect(wordsOf((await server.staff.get(`/tickets/${id}`)).text)).toContain(
      'New I am locked in',
    );
    expect(await queue()).toEqual([]);
  });

  test('she is not erased from a page that was shown before she wrote again', async () => {
    const erasure = await server.staff.form(`/people/${her.id}`, `/people/${her.id}/erase`);
    await write(id, 'I did not ask for this');
    expect((await erasure.send({ confirmEmail: her.email })).status).toBe(409);
  });
});

test('a reply that is typed goes with Mark resolved', async () => {
  const id = await raise();
  const done = await (
    await open(id)
  ).send({ body: 'Goodbye', status: 'Resolved' }, `/tickets/${id}/status`);
  expect((await server.staff.follow(done)).text).toContain(
    'Your reply is sent, and the ticket is marked resolved',
  );
  expect(await read(id)).toMatchObject({ status: 'Resolved', unreadForUser: 1 });
  expect((await her.get(`/tickets/${id}/messages`)).body).toMatchObject([{ body: 'Goodbye' }]);
});

test('her reply on an urgent ticket tells the duty address, once until staff have looked', async () => {
  const [id, normal] = [await raise({ urgency: 'Urgent' }), await raise()];
  const alertsAfter = async (...tickets) => {
    for (const ticket of tickets) await write(ticket);
    await server.catchUp();
    return server.inbox.mails.length;
  };
  expect(await alertsAfter(id, normal)).toBe(1);
  for (const ticket of [id, normal]) await open(ticket);
  expect(await alertsAfter(id, id, normal)).toBe(2);
});

test('the duty address gets a link to an urgent ticket, and nothing else', async () => {
  await raise();
  const id = await raise({ urgency: 'Urgent' });
  await server.catchUp();
  expect(server.inbox.mails).toMatchObject([
    { to: 'duty@example.org', text: expect.stringContaining(`${server.url}/staff/tickets/${id}`) },
  ]);
  expect(JSON.stringify(server.inbox.mails)).not.toMatch(/salary|paid|Sample Worker|Employment/);
});

test('the staff page gives her language and contact wish, and her text stays text', async () => {
  await her.patch('/me/profile', { language: 'my' });
  const { text } = await server.staff.get(
    `/tickets/${await raise({ subject: '<script>x</script>', contactMethod: 'Phone' })}`,
  );
  expect(text).toMatch(/&lt;script&gt;x.*Phone call.*Burmese/s);
  expect(text).not.toContain('<script>');
});

test('new tickets and replies are limited for each account', async () => {
  const refused = async (count, send) =>
    (await Promise.all(Array.from({ length: count }, send))).filter(({ status }) => status === 429)
      .length;
  const id = await raise();
  expect(await refused(60, () => her.post('/me/tickets', TICKET))).toBe(1);
  expect(await refused(301, () => write(id))).toBe(1);
  expect((await (await server.worker()).post('/me/tickets', TICKET)).status).toBe(201);
});
