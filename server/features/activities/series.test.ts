import fc from 'fast-check';
import { DateTime } from 'luxon';

import { wordsOf } from '../../testing/forms';
import { serverForEachTest } from '../../testing/harness';
import { shiftSpan, weeklyRepeats } from '../listings/weekly';

// Clocks there go back on 31 October 2027.
const ZONE = 'Europe/London';
const server = serverForEachTest({ timeZone: ZONE });

const FIRST = { startAt: '2027-10-17T10:00', endAt: '2027-10-17T12:00' };
const clock = (instant, zone = ZONE) => DateTime.fromISO(instant, { zone }).toFormat('MM-dd HH:mm');
const all = async () => (await server.guest.get('/activities')).body;
const column = async (name) => (await all()).map((activity) => activity[name]);
const edit = async ({ id }, fields) => (await server.staff.form(`/activities/${id}`)).send(fields);
const said = async (answer) =>
  wordsOf(/role="status">(.*?)<\/p>/.exec((await server.staff.follow(answer)).text)[1]);

async function fourWeeks(fields = {}) {
  const id = await server.staff.activity({ ...FIRST, repeatUntil: '2027-11-07', ...fields });
  const weeks = await all();
  expect(weeks[0].id).toBe(id);
  return weeks;
}

test('a series keeps its clock times across daylight saving, and leaves out unticked days', async () => {
  const days = { offeredDay: ['2027-10-24', '2027-10-31'], keptDay: '2027-10-31' };
  const weeks = await fourWeeks({ ...days, bookingClosesAt: '2027-10-16T20:00' });
  expect(
    weeks.map((week) =>
      [week.bookingClosesAt, week.startAt, week.endAt].map((time) => clock(time)),
    ),
  ).toEqual([
    ['10-16 20:00', '10-17 10:00', '10-17 12:00'],
    ['10-30 20:00', '10-31 10:00', '10-31 12:00'],
    ['11-06 20:00', '11-07 10:00', '11-07 12:00'],
  ]);
});

test('without script, the days are offered by a post that saves nothing', async () => {
  const form = await server.staff.form('/activities/new', '/activities');
  const drawn = await form.send({
    ...server.activityForm(FIRST),
    repeatUntil: '2027-11-07',
    showDays: 'on',
  });
  const again = server.staff.formIn(drawn, '/activities');
  expect([again.fields.keptDay, await all()]).toEqual([
    ['2027-10-24', '2027-10-31', '2027-11-07'],
    [],
  ]);
  await again.send({ keptDay: '2027-11-07' });
  expect(await all()).toHaveLength(2);
});

test.each([
  ['2027-10-16', 'before the start'],
  ['2028-11-07', 'over a year after'],
  ['7 Nov', 'real date'],
])('repeating until %s is refused', async (repeatUntil, cause) => {
  const { status, text } = await server.staff.post(
    '/activities',
    server.activityForm({ ...FIRST, repeatUntil }),
  );
  expect([status, text.includes(cause), await all()]).toEqual([422, true, []]);
});

test('an edit of this and later ones carries over only what changed, and tells each of her own', async () => {
  const weeks = await fourWeeks();
  const [early, late, both] = [await server.worker(), await server.worker(), await server.worker()];
  for (const [her, week] of [
    [early, 0],
    [late, 3],
    [both, 1],
    [both, 2],
  ])
    await her.post(`/activities/${weeks[week].id}/bookings`);
  await edit(weeks[0], { capacity: '9' });
  await edit(weeks[3], { venue: 'Garden', sameVenue: 'on' });
  expect(wordsOf((await server.staff.get(`/activities/${weeks[1].id}`)).text)).toContain(
    'This and the 2 later ones (2 people booked)',
  );

  const moved = {
    startAt: '2027-10-23T14:00',
    endAt: '2027-10-23T15:00',
    title_id: 'Judul',
    applyTo: 'later',
  };
  expect((await server.staff.follow(await edit(weeks[1], moved))).text).toContain(
    'telling 2 people',
  );
  expect((await column('startAt')).map((time) => clock(time))).toEqual([
    '10-17 10:00',
    '10-23 14:00',
    '10-30 14:00',
    '11-06 14:00',
  ]);
  expect(await column('bookingClosesAt')).toEqual(await column('startAt'));
  expect([await column('venue'), await column('capacity')]).toEqual([
    ['Hall', 'Hall', 'Hall', 'Garden'],
    [9, 20, 20, 20],
  ]);
  expect((await column('translations')).map((words) => words?.id.title)).toEqual([
    undefined,
    'Judul',
    'Judul',
    'Judul',
  ]);
  const toldOf = async (her) =>
    (await her.notices()).map(({ activityId }) => weeks.findIndex(({ id }) => id === activityId));
  expect([await toldOf(early), await toldOf(late), await toldOf(both)]).toEqual([[], [3], [2, 1]]);
});

test('a week’s own day and time outlast what is not about them, and a slip can be made up for', async () => {
  const weeks = await fourWeeks();
  const starts = async () => (await column('startAt')).map((time) => clock(time));
  await edit(weeks[0], { startAt: '2027-10-16T10:00', endAt: '2027-10-16T12:00' });
  await edit(weeks[0], {
    startAt: '2027-10-17T11:00',
    endAt: '2027-10-17T12:00',
    applyTo: 'later',
  });
  await edit(weeks[2], { startAt: '2027-10-31T15:00', endAt: '2027-10-31T17:00' });
  await edit(weeks[0], { bookingClosesAt: '2027-10-17T09:00', applyTo: 'later' });
  expect(await starts()).toEqual(['10-17 11:00', '10-24 11:00', '10-31 15:00', '11-07 11:00']);
  expect(clock((await column('bookingClosesAt'))[2])).toBe('10-31 13:00');

  await edit(weeks[1], { venue: 'Garden' });
  expect(await said(await edit(weeks[1], { applyTo: 'later' }))).toContain('You changed nothing');
  expect(await column('venue')).toEqual(['Hall', 'Garden', 'Hall', 'Hall']);
  const page = `/activities/${weeks[1].id}`;
  const alike = await (await server.staff.form(page, `${page}/make-alike`)).send();
  expect(await said(alike)).toContain('That changed 2 days');
  expect(await column('venue')).toEqual(['Hall', 'Garden', 'Garden', 'Garden']);
  expect(await starts()).toEqual(['10-17 11:00', '10-24 11:00', '10-31 11:00', '11-07 11:00']);
});

test('mending a venue’s spelling leaves a week’s own venue alone, and says so, also to a double click', async () => {
  const weeks = await fourWeeks();
  await edit(weeks[2], { venue: 'Garden' });
  const form = await server.staff.form(`/activities/${weeks[0].id}`);
  for (let click = 0; click < 2; click++) {
    expect(
      await said(await form.send({ venue: 'Main hall', sameVenue: 'on', applyTo: 'later' })),
    ).toBe('Your changes are saved, for 3 days. Left with its own venue: 31 Oct.');
  }
  expect(await column('venue')).toEqual(['Main hall', 'Main hall', 'Garden', 'Main hall']);
});

test('each language is a value of its own', async () => {
  const weeks = await fourWeeks({ title_my: 'အက' });
  await edit(weeks[2], { title_my: 'ပွဲ' });
  await edit(weeks[0], { title_tl: 'Sayaw', applyTo: 'later' });
  await edit(weeks[1], { title_my: '', applyTo: 'later' });
  const tl = { title: 'Sayaw' };
  expect(await column('translations')).toEqual([
    { tl, my: { title: 'အက' } },
    { tl },
    { tl, my: { title: 'ပွဲ' } },
    { tl },
  ]);
});

test('a postponed week stays when the series changes its day, and no two weeks meet on one', async () => {
  const weeks = await fourWeeks({ bookingClosesAt: '2027-10-16T20:00' });
  const on = (day) => ({ startAt: `2027-${day}T10:00`, endAt: `2027-${day}T12:00` });
  await edit(weeks[1], on('10-30'));
  const refused = await edit(weeks[0], { ...on('10-16'), applyTo: 'later' });
  expect(wordsOf(refused.text)).toContain('two of the series would be on Sat 30 Oct 2027');

  await edit(weeks[1], on('10-28'));
  expect(await said(await edit(weeks[0], { ...on('10-16'), applyTo: 'later' }))).toContain(
    'Left with its own day: 28 Oct.',
  );
  expect((await column('startAt')).map((time) => clock(time))).toEqual([
    '10-16 10:00',
    '10-28 10:00',
    '10-30 10:00',
    '11-06 10:00',
  ]);
  expect((await column('bookingClosesAt')).map((time) => clock(time)).slice(2)).toEqual([
    '10-29 20:00',
    '11-05 20:00',
  ]);
});

test('a colleague’s change to a later one, a mistyped year and a span over a week each stop the form', async () => {
  const weeks = await fourWeeks();
  await (await server.worker()).post(`/activities/${weeks[3].id}/bookings`);
  const form = await server.staff.form(`/activities/${weeks[0].id}`);
  await edit(weeks[2], { venue: 'Library' });
  const before = await all();
  const answers = [
    await form.send({ venue: 'Garden', applyTo: 'later' }),
    await edit(weeks[0], {
      startAt: '2028-10-17T10:00',
      endAt: '2028-10-17T12:00',
      applyTo: 'later',
    }),
    await server.staff.post(
      '/activities',
      server.activityForm({ ...FIRST, endAt: '2027-11-07T12:00', repeatUntil: '2027-11-07' }),
    ),
  ];
  expect(answers.map(({ text }) => wordsOf(text))).toEqual(
    [/Sun 31 Oct 2027: .*Library/, /by about a year/, /lasts over a week/].map((words) =>
      expect.stringMatching(words),
    ),
  );
  expect(await all()).toEqual(before);
});

test('a change that cannot apply to one of them names it, and changes nothing', async () => {
  const weeks = await fourWeeks();
  const people = [await server.worker(), await server.worker()];
  for (const her of people) await her.post(`/activities/${weeks[2].id}/bookings`);
  const before = await all();
  const edited = await edit(weeks[0], { capacity: '1', venue: 'Garden', applyTo: 'later' });
  const deleted = await server.staff.post(`/activities/${weeks[0].id}/delete`, {
    applyTo: 'later',
  });
  expect([edited.status, deleted.status]).toEqual([422, 409]);
  expect(edited.text).toContain('seats taken on Sun 31 Oct 2027 (2)');
  expect(deleted.text).toContain('someone has booked Sun 31 Oct 2027');
  expect([await all(), await people[0].notices()]).toEqual([before, []]);
});

test('cancelling and deleting reach this one, or the later ones too, and no other series', async () => {
  const weeks = await fourWeeks();
  await server.staff.activity({ startAt: '2027-11-14T10:00', endAt: '2027-11-14T11:00' });
  const her = await server.worker();
  await her.post(`/activities/${weeks[3].id}/bookings`);
  await server.staff.must(`/activities/${weeks[2].id}/cancel`);
  await server.staff.must(`/activities/${weeks[1].id}/cancel`, {
    applyTo: 'later',
    reason: 'TooFew',
  });
  expect(await column('status')).toEqual(['Open', 'Cancelled', 'Cancelled', 'Cancelled', 'Open']);
  expect(await her.notices()).toMatchObject([{ activityId: weeks[3].id, reason: 'TooFew' }]);
  await server.staff.must(`/activities/${weeks[0].id}/delete`, { applyTo: 'later' });
  expect(await all()).toHaveLength(4);
});

test('a copy starts the week after its series, with everything but its people', async () => {
  const [first] = await fourWeeks({ title_my: 'အက', fee: '2.5', membersOnly: 'on' });
  await (await server.staff.form(`/activities/new?copy=${first.id}`, '/activities')).send();
  const { id, startAt, endAt, bookingClosesAt, ...same } = first;
  expect(await all()).toHaveLength(8);
  expect((await all())[4]).toMatchObject({ ...same, startAt: '2027-11-14T10:00:00.000Z' });
});

test('the same rule fills in a course, once or twice a week, and a copy of it follows on', async () => {
  const sessionsOf = async (id) =>
    (await server.guest.get(`/courses/${id}`)).body.sessions.map(({ startAt }) => clock(startAt));
  const sunday = { sessionStartAt: FIRST.startAt, sessionEndAt: FIRST.endAt, sessionVenue: 'Room' };
  const id = await server.staff.course({
    ...sunday,
    repeatUntil: '2027-11-07',
    offeredDay: '2027-10-24',
  });
  expect(await sessionsOf(id)).toEqual(['10-17 10:00', '10-31 10:00', '11-07 10:00']);
  await (await server.staff.form(`/courses/${id}`)).send({ repeatUntil: '2027-11-14' });
  expect((await sessionsOf(id)).slice(2)).toEqual(['11-07 10:00', '11-14 10:00']);
  const copy = await (await server.staff.form(`/courses/new?copy=${id}`, '/courses')).send();
  expect(await sessionsOf(copy.location.split('/').at(-1))).toEqual([
    '11-21 10:00',
    '11-28 10:00',
    '12-05 10:00',
    '12-12 10:00',
  ]);

  const { sessions } = (await server.guest.get(`/courses/${id}`)).body;
  await server.staff.must(`/sessions/${sessions.at(-1).id}/cancel`);
  await (await server.staff.form(`/courses/${id}`)).send({ repeatUntil: '2027-11-21' });
  expect((await server.guest.get(`/courses/${id}`)).body.sessions.slice(3)).toMatchObject([
    { cancelled: true },
    { cancelled: false },
  ]);

  const twice = await server.staff.course({
    sessionStartAt: ['2027-10-16T18:00', FIRST.startAt],
    sessionEndAt: ['2027-10-16T19:00', FIRST.endAt],
    repeatUntil: '2027-10-30',
  });
  expect(await sessionsOf(twice)).toEqual([
    '10-16 18:00',
    '10-17 10:00',
    '10-23 18:00',
    '10-24 10:00',
    '10-30 18:00',
  ]);
});

test('in any zone, every repeat is on the same weekday, has a length, and keeps its clock time if there is one', () => {
  const zones = fc.constantFrom(ZONE, 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Singapore');
  const check = (zone, quarterHours, minutes, weeks) => {
    const first = DateTime.fromISO('2027-01-03', { zone }).plus({ minutes: 15 * quarterHours });
    const span = { startAt: first.toUTC().toISO(), endAt: first.plus({ minutes }).toUTC().toISO() };
    const repeats = weeklyRepeats([span.startAt], first.plus({ weeks, days: 3 }).toISODate(), zone);
    expect(repeats).toHaveLength(weeks);
    for (const { days, day } of repeats) {
      const { startAt, endAt } = shiftSpan(span, days, zone);
      const [start, wanted] = [DateTime.fromISO(startAt, { zone }), first.toFormat('HH:mm')];
      const exists = DateTime.fromISO(`${day}T${wanted}`, { zone }).toFormat('HH:mm') === wanted;
      expect([start.toISODate(), start.weekday, endAt > startAt]).toEqual([
        day,
        first.weekday,
        true,
      ]);
      expect(start.toFormat('HH:mm') === wanted).toBe(exists);
    }
  };
  fc.assert(fc.property(zones, fc.nat(20), fc.integer({ min: 5, max: 180 }), fc.nat(52), check), {
    seed: 20271017,
    numRuns: 60,
  });
});

test('a move across daylight saving keeps the closing at its hour', async () => {
  const weeks = await fourWeeks({
    startAt: '2027-10-30T10:00',
    endAt: '2027-10-30T12:00',
    bookingClosesAt: '2027-10-29T18:00',
  });
  await edit(weeks[0], { startAt: '2027-10-31T10:00', applyTo: 'later' });
  expect((await column('bookingClosesAt')).map((time) => clock(time))).toEqual([
    '10-30 18:00',
    '11-06 18:00',
  ]);
});

test('no week is moved onto another, or into the past, and what was held stays as it was', async () => {
  const weeks = await fourWeeks();
  for (const applyTo of ['this', 'later']) {
    const refused = await edit(weeks[1], { startAt: FIRST.startAt, applyTo });
    expect(wordsOf(refused.text)).toContain('would be on Sun 17 Oct 2027 at the same time');
  }
  await edit(weeks[2], { startAt: '2027-10-31T18:00', endAt: '2027-10-31T20:00' });
  await server.travelTo('2027-10-31T14:00:00Z');
  const path = `/activities/${weeks[0].id}`;
  const refused = await (await server.staff.form(path, `${path}/make-alike`)).send({});
  expect(wordsOf(refused.text)).toContain('the one on Sun 31 Oct 2027 would already be over');

  await edit(weeks[0], { venue: 'Garden', applyTo: 'later' });
  const venueOf = async ({ id }) => (await server.guest.get(`/activities/${id}`)).body.venue;
  expect(await Promise.all(weeks.map(venueOf))).toEqual([
    'Garden',
    weeks[1].venue,
    'Garden',
    'Garden',
  ]);
});
