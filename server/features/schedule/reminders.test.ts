import fc from 'fast-check';
import { DateTime } from 'luxon';

import { APPLICATION } from '../../testing/client';
import { startServer } from '../../testing/harness';
import { removeFolders } from '../../testing/machine';

// The clock starts at noon on Saturday 12 June, in Singapore.
let server;
let her;

async function start(options?) {
  server = await startServer(options);
  her = await (await server.worker()).allowPush();
}

afterEach(async () => {
  await server.stop();
  removeFolders();
});

const instantOf = (time, zone = 'Asia/Singapore') =>
  DateTime.fromISO(time, { zone }).toJSDate().toISOString();
const ofKind = async (wanted) => (await her.notices()).filter(({ kind }) => kind === wanted);
const remindedOf = async () => (await ofKind('Reminder')).map(({ day }) => day).reverse();
const reminders = () => server.push.sent.filter(({ title }) => title.startsWith('Reminder'));
const from = (day, hour) => ({
  startAt: `2027-06-${day}T${hour}:00`,
  endAt: `2027-06-${day}T${hour}:45`,
});

async function at(time, zone?) {
  await server.travelTo(instantOf(time, zone), her);
  await server.catchUp();
}

async function booked(title, times) {
  const path = `/activities/${await server.staff.activity({ title, ...times })}`;
  return { path, booking: (await her.post(`${path}/bookings`)).body.id };
}

async function restartAt(time) {
  await server.stop();
  server = await startServer({ folder: server.folder, at: instantOf(time) });
  await server.catchUp();
}

const stored = async () =>
  (await server.rows('events')).filter(({ kind }) => kind === 'Reminder').length;

test('one reminder at 7 pm covers all of tomorrow, from midnight to midnight', async () => {
  await start();
  for (const [title, times] of [
    ['Tonight', from(12, 23)],
    ['Early', from(13, '00')],
    ['Late', from(13, 23)],
    ['Monday', from(14, '00')],
  ])
    await booked(title, times);
  await her.post(`/courses/${await server.staff.course({ startsIn: 24 * 3_600_000 })}/enrollments`);
  await at('2027-06-12T18:59:59');
  expect(await remindedOf()).toEqual([]);
  for (const time of ['12T19:00', '12T19:01', '12T23:59', '13T00:00']) await at(`2027-06-${time}`);
  expect(await remindedOf()).toEqual(['2027-06-13']);
  expect(reminders()).toMatchObject([
    {
      title: 'Reminder: Sun, 13 Jun',
      body: expect.stringMatching(
        /^12:00\sam.*Early · Hall\n12:00\spm.*Sample course · Room 1\n11:00\spm.*Late · Hall$/,
      ),
      ttl: 5 * 3600,
    },
  ]);
});

test('nothing that is cancelled, moved away or only waited for is reminded of', async () => {
  await start();
  const [cancelled, moved, takenOff] = [
    await booked('A', from(13, 10)),
    await booked('B', from(13, 12)),
    await booked('C', from(13, 14)),
  ];
  await server.staff.must(`${cancelled.path}/cancel`);
  await (await server.staff.form(moved.path)).send(from(14, 12));
  await server.staff.must(`/bookings/${takenOff.booking}/cancel`);
  const [full, off] = [
    await server.staff.course({ startsIn: 86_400_000, capacity: 1 }),
    await server.staff.course({ startsIn: 86_400_000 }),
  ];
  await (await server.worker()).post(`/courses/${full}/enrollments`);
  for (const id of [full, off]) await her.post(`/courses/${id}/enrollments`);
  await server.staff.must(
    `/sessions/${(await her.get(`/courses/${off}`)).body.sessions[0].id}/cancel`,
  );
  await at('2027-06-12T19:00');
  await at('2027-06-13T19:00');
  expect(await remindedOf()).toEqual(['2027-06-14']);
  expect(reminders()).toHaveLength(1);
});

test('a reminder that an outage held up lists only what is still on, and is dropped at midnight', async () => {
  await start();
  const { path } = await booked('Rained off', from(13, 10));
  await booked('Still on', from(13, 14));
  await booked('Monday', from(14, 14));
  server.push.answer = () => 500;
  await at('2027-06-12T19:00');
  await server.staff.must(`${path}/cancel`);
  // Or a try that is failing as the clock moves would pause until after 19:05.
  await server.catchUp();
  server.push.answer = () => undefined;
  await at('2027-06-12T19:05');
  expect(reminders().map(({ body }) => /Rained off/.test(body))).toEqual([false]);

  server.push.answer = () => 500;
  await at('2027-06-13T23:00');
  server.push.answer = () => undefined;
  await at('2027-06-14T00:00');
  expect([(await remindedOf()).length, reminders().length, await server.rows('pushes')]).toEqual([
    2,
    1,
    [],
  ]);
});

test('a booking that takes the place of all that she was reminded of gets a reminder of its own', async () => {
  await start();
  const { path } = await booked('Rained off', from(13, 10));
  await at('2027-06-12T19:00');
  await server.staff.must(`${path}/cancel`);
  await at('2027-06-12T20:00');
  await booked('Instead', from(13, 14));
  await at('2027-06-12T20:01');
  await booked('As well', from(13, 16));
  await at('2027-06-12T20:02');
  expect(reminders().map(({ body }) => body.split(' · ')[1])).toEqual(['Rained off', 'Instead']);
  expect(await ofKind('Reminder')).toMatchObject([{ read: false }]);
});

test('a restart makes up for 7 pm until midnight, and never repeats', async () => {
  await start();
  await booked('Sunday', from(13, 10));
  await booked('Monday', from(14, 10));
  await restartAt('2027-06-12T21:00');
  expect(reminders()).toHaveLength(1);
  await restartAt('2027-06-12T21:30');
  expect(reminders()).toHaveLength(0);
  await restartAt('2027-06-14T00:10');
  expect([reminders().length, await stored(), (await server.rows('notices')).length]).toEqual([
    0, 1, 1,
  ]);
});

test('whenever the clock is looked at, across a change to winter time, she is reminded on the eve and once', async () => {
  const zone = 'Europe/London';
  await start({ timeZone: zone });
  const days = ['2027-10-30', '2027-10-31', '2027-11-01'];
  for (const day of days) await booked(day, { startAt: `${day}T23:30`, endAt: `${day}T23:45` });
  const looks = fc.sample(fc.integer({ min: 0, max: 4 * 24 * 60 }), {
    seed: 20271031,
    numRuns: 40,
  });
  const expected = new Set();
  for (const minutes of looks.sort((a, b) => a - b)) {
    const now = DateTime.fromISO('2027-10-29', { zone }).plus({ minutes });
    server.tick(now.toMillis() - Date.parse(server.ctx.now()));
    await server.catchUp();
    const tomorrow = now.plus({ days: 1 }).toISODate();
    if (now.hour >= 19 && days.includes(tomorrow)) expected.add(tomorrow);
    expect(reminders().map(({ body }) => /\d{4}-\d\d-\d\d/.exec(body)[0])).toEqual([...expected]);
  }
  expect(expected.size).toBeGreaterThan(1);
});

test('she is told once that renewal is open, by day, unless she has already renewed', async () => {
  await start();
  const early = await server.worker();
  for (const person of [her, early]) await server.staff.admit(person, { expiresAt: '2027-07-20' });
  const counts = [];
  for (const time of ['19T12:00', '20T00:00', '20T08:59', '20T09:00', '21T12:00']) {
    await at(`2027-06-${time}`);
    counts.push((await ofKind('RenewalOpen')).length);
    await early.signInAgain();
    await early.post('/me/membership', APPLICATION);
  }
  expect(counts).toEqual([0, 0, 0, 1, 1]);
  expect((await early.notices()).map(({ kind }) => kind)).toEqual(['MembershipApproved']);
  expect(server.push.sent.at(-1).body).toBe('You can renew your membership now');
});
