import { DAY, HOUR } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { refusal, serverForEachTest, START, startServer } from '../../testing/harness';

const server = serverForEachTest();
const titles = async (query = '') =>
  (await server.guest.get(`/activities${query}`)).body.map(({ title }) => title);
const read = async (id) => (await server.guest.get(`/activities/${id}`)).body;

test('staff type times in the charity’s zone, and the API gives UTC', async () => {
  const id = await server.staff.activity({
    description: 'One\r\nTwo',
    startAt: '2027-06-20T07:30',
    endAt: '2027-06-20 09:00',
    fee: ' 12.5',
    membersOnly: 'on',
  });
  expect(await read(id)).toEqual({
    id,
    title: 'Sample activity',
    category: 'Social',
    description: 'One\nTwo',
    startAt: '2027-06-19T23:30:00.000Z',
    endAt: '2027-06-20T01:00:00.000Z',
    venue: 'Hall',
    capacity: 20,
    bookedCount: 0,
    membersOnly: true,
    fee: 12.5,
    bookingClosesAt: '2027-06-19T23:30:00.000Z',
    status: 'Open',
    version: 1,
    myBooking: null,
    myWaitlistPos: null,
  });
  expect((await server.staff.get(`/activities/${id}`)).text).toContain('value="2027-06-20T07:30"');
});

test('a time that the clocks skip is refused', async () => {
  const london = await startServer({ timeZone: 'Europe/London' });
  const form = london.activityForm({ startAt: '2028-03-26T01:30', endAt: '2028-03-26T05:00' });
  const { status, text } = await london.staff.post('/activities', form);
  await london.stop();
  expect([status, text]).toEqual([422, expect.stringContaining('skip this time')]);
});

test.each([
  [{ title: ' ' }, 'Fill this in'],
  [{ capacity: '0' }, 'whole number'],
  [{ capacity: '1e3' }, 'whole number'],
  [{ fee: '12,50' }, 'dot for cents'],
  [{ fee: '-1' }, 'dot for cents'],
  [{ category: 'Unknown' }, 'one of the categories'],
  [{ startAt: '2027-02-30T10:00' }, 'real date'],
  [{ endAt: '2027-06-13T10:00' }, 'after the start'],
  [{ startAt: '2027-06-11T23:59' }, 'before today'],
  [{ startAt: '2026-06-15T12:00' }, 'before today'],
  [{ startAt: '2030-06-13T00:00', endAt: '2030-06-13T01:00' }, 'over 3 years ahead'],
  [{ startAt: '2207-06-15T12:00' }, 'over 3 years ahead'],
  [{ endAt: '2028-06-15T14:00' }, 'a year or more after'],
  [{ bookingClosesAt: '2026-06-14T10:00' }, 'over a month ago'],
  [{ startsIn: 360 * DAY, bookingClosesAt: '2027-06-01T10:00' }, 'a year or more before'],
  [{ bookingClosesAt: '2028-01-01T10:00' }, 'later than the start'],
])('the form %j comes back with what was typed', async (fields, message) => {
  const { status, text } = await server.staff.post(
    '/activities',
    server.activityForm({ venue: '<b>"Hall"', ...fields }),
  );
  expect(status).toBe(422);
  expect(text).toContain(message);
  expect(text).toContain('value="&lt;b&gt;&quot;Hall&quot;"');
  expect(await titles()).toEqual([]);
});

test('all of a form’s errors show at once', async () => {
  const id = await server.staff.activity();
  for (const her of [await server.worker(), await server.worker()])
    await her.post(`/activities/${id}/bookings`);
  const bad = {
    title: '',
    capacity: '1',
    endAt: '2027-06-13T10:00',
    bookingClosesAt: '2028-01-01T10:00',
  };
  const { text } = await server.staff.post(`/activities/${id}`, server.activityForm(bad));
  expect(text).toMatch(/Fill this in.*after the start.*seats taken \(2\).*later than the start/s);
  const lastYear = server.activityForm({
    startsIn: -360 * DAY,
    bookingClosesAt: server.typed(-361 * DAY),
  });
  expect(
    (await server.staff.post('/activities', lastYear)).text.match(/Check the year/g),
  ).toHaveLength(3);
});

test('an activity may start earlier today, and one that is over can still be corrected', async () => {
  const path = `/activities/${await server.staff.activity({ startAt: '2027-06-12T00:00', bookingClosesAt: '2027-06-11T00:00' })}`;
  await server.travelTo('2028-01-01T00:00:00Z');
  expect((await (await server.staff.form(path)).send({ title: 'Corrected' })).status).toBe(303);
});

test('the closing time moves with the start, unless it was edited too', async () => {
  const on = (day) => ({ startAt: `2027-${day}T10:00`, endAt: `2027-${day}T12:00` });
  const id = await server.staff.activity({ ...on('06-20'), bookingClosesAt: '2027-06-18T18:00' });
  const closingAfter = async (typed) => {
    await (await server.staff.form(`/activities/${id}`)).send(typed);
    return (await read(id)).bookingClosesAt;
  };
  expect(await closingAfter(on('07-11'))).toBe('2027-07-09T10:00:00.000Z');
  expect(await closingAfter(on('06-27'))).toBe('2027-06-25T10:00:00.000Z');
  expect(await closingAfter({ ...on('07-04'), bookingClosesAt: '2027-07-01T08:00' })).toBe(
    '2027-07-01T00:00:00.000Z',
  );
});

test('the list is what is not over, by start, and filters by dates and category', async () => {
  await server.staff.activity({ title: 'later', startsIn: 9 * DAY, category: 'Sport' });
  await server.staff.activity({ title: 'soon', startsIn: HOUR });
  await server.staff.activity({
    title: 'past',
    startsIn: -5 * HOUR,
    endAt: server.typed(HOUR / 2),
  });
  server.tick(HOUR / 2);
  expect(await titles()).toEqual(['soon', 'later']);
  expect(await titles('?category=&from=&limit=')).toEqual(['soon', 'later']);
  expect(await titles('?category=Sport')).toEqual(['later']);
  expect(await titles('?from=2027-01-01T00:00:00Z')).toEqual(['past', 'soon', 'later']);
  expect(await titles('?to=2027-06-12T13:00:00%2B08:00')).toEqual(['soon']);
});

test('an activity is listed until it ends, for her and for staff, also behind a longer one', async () => {
  await server.staff.activity({
    title: 'camp',
    startAt: '2027-06-13T08:00',
    endAt: '2027-06-20T08:00',
  });
  await server.staff.activity({
    title: 'fair',
    startAt: '2027-06-15T09:00',
    endAt: '2027-06-15T17:00',
  });
  const forStaff = async (query) =>
    wordsOf((await server.staff.get(`/activities${query}`)).text).match(/camp|fair/g);
  const lists = async () => [await titles(), await titles('?category=Social'), await forStaff('')];
  await server.travelTo('2027-06-15T16:59:59.999+08:00');
  expect([await lists(), await forStaff('?view=past')]).toEqual([
    Array(3).fill(['camp', 'fair']),
    null,
  ]);
  server.tick(1);
  expect([await lists(), await forStaff('?view=past')]).toEqual([
    Array(3).fill(['camp']),
    ['fair'],
  ]);
});

test('the list follows every booking, edit and cancellation at once', async () => {
  const id = await server.staff.activity({ capacity: '1' });
  const listed = async () => (await server.guest.get('/activities')).body[0];
  expect(await listed()).toMatchObject({ status: 'Open', bookedCount: 0 });
  await (await server.worker()).post(`/activities/${id}/bookings`);
  expect(await listed()).toMatchObject({ status: 'Full', bookedCount: 1 });
  await server.staff.must(`/activities/${id}`, server.activityForm({ title: 'Renamed' }));
  expect(await listed()).toMatchObject({ status: 'Open', title: 'Renamed' });
  await server.staff.must(`/activities/${id}/cancel`);
  expect(await listed()).toMatchObject({ status: 'Cancelled' });
});

test('paging gives each activity once, also when they start together', async () => {
  const ids = await Promise.all(Array.from({ length: 53 }, () => server.staff.activity()));
  const first = (await server.guest.get('/activities')).body;
  const second = (await server.guest.get(`/activities?after=${first.at(-1).id}`)).body;
  expect(first).toHaveLength(50);
  expect((await server.guest.get('/activities')).headers.get('content-encoding')).toBe('gzip');
  expect([...first, ...second].map(({ id }) => id)).toEqual(ids.sort());
  expect(
    (await server.staff.get('/activities?page=2')).text.match(/Sample activity/g),
  ).toHaveLength(3);
});

test.each(['limit=201', 'limit=0', 'limit=x', 'from=tomorrow', 'after=nothing', 'category=%00'])(
  'the query %s is refused by name',
  async (query) => {
    const { status, body } = await server.guest.get(`/activities?${query}`);
    expect([status, Object.keys(body.fields)]).toEqual([422, [query.split('=')[0]]]);
  },
);

describe('bookings', () => {
  const book = (her, id) => her.post(`/activities/${id}/bookings`);
  const schedule = async (her) => (await her.get('/me/schedule')).body;

  test('when 200 people race for 20 seats, exactly 20 win', async () => {
    const id = await server.staff.activity();
    const people = await Promise.all(Array.from({ length: 200 }, () => server.worker()));
    const answers = await Promise.all(people.map((her) => book(her, id)));
    expect(answers.filter(({ status }) => status === 201)).toHaveLength(20);
    expect(
      answers.filter(({ status, body }) => status === 409 && body.code === 'FULL'),
    ).toHaveLength(180);
    expect(await read(id)).toMatchObject({ bookedCount: 20, status: 'Full' });
  });

  test('booking twice gives the same booking, even when now full or closed', async () => {
    const [her, id] = [
      await server.worker(),
      await server.staff.activity({ capacity: '1', bookingClosesAt: server.typed(60_000) }),
    ];
    const first = await book(her, id);
    expect([first.status, first.body]).toEqual([
      201,
      {
        id: expect.any(String),
        activityId: id,
        profileId: her.id,
        status: 'Booked',
        createdAt: START,
      },
    ]);
    server.tick(60_000);
    const second = await book(her, id);
    expect([second.status, second.body]).toEqual([200, first.body]);
    expect((await her.get(`/activities/${id}`)).body.myBooking).toEqual(first.body);
  });

  test('refusals come in the order cancelled, members only, closed, full', async () => {
    const [first, member, other] = await Promise.all([
      server.worker(),
      server.worker(),
      server.worker(),
    ]);
    for (const her of [first, member]) await server.staff.admit(her);
    const id = await server.staff.activity({
      capacity: '1',
      membersOnly: 'on',
      bookingClosesAt: server.typed(60_000),
    });
    await book(first, id);
    server.tick(59_999);
    expect(refusal(await book(member, id))).toEqual([409, 'FULL']);
    server.tick(1);
    expect(refusal(await book(member, id))).toEqual([409, 'CLOSED']);
    expect(refusal(await book(other, id))).toEqual([403, 'MEMBERS_ONLY']);
    await server.staff.must(`/activities/${id}/cancel`);
    for (const her of [first, other])
      expect(refusal(await book(her, id))).toEqual([409, 'CANCELLED']);
  });

  test('she may cancel until 24 hours before the start, and it leaves her schedule', async () => {
    const [early, late] = [await server.worker(), await server.worker()];
    const id = await server.staff.activity({ startsIn: DAY });
    const [first, second] = [(await book(early, id)).body, (await book(late, id)).body];
    expect((await early.delete(`/bookings/${first.id}`)).status).toBe(204);
    server.tick(1);
    expect((await early.delete(`/bookings/${first.id}`)).status).toBe(204);
    expect(refusal(await late.delete(`/bookings/${second.id}`))).toEqual([409, 'TOO_LATE']);
    expect([await schedule(early), (await read(id)).bookedCount]).toEqual([[], 1]);
  });

  test('a cancellation by staff stays in her schedule until she books again', async () => {
    const [her, id] = [await server.worker(), await server.staff.activity({ startsIn: HOUR })];
    const booking = (await book(her, id)).body;
    expect(await server.staff.must(`/bookings/${booking.id}/cancel`)).toBe(id);
    expect((await server.staff.postBare(`/bookings/${booking.id}/cancel`)).status).toBe(409);
    const { title, startAt, endAt, venue } = await read(id);
    const item = { kind: 'Activity', activityId: id, title, startAt, endAt, venue };
    expect(await schedule(her)).toEqual([{ ...item, cancelledByOrganiser: true }]);
    await book(her, id);
    expect(await schedule(her)).toEqual([{ ...item, cancelledByOrganiser: false }]);
  });

  test('a cancelled activity stays in her schedule, and staff get the people to tell', async () => {
    const [her, id] = [
      await server.worker({ phone: '+6500001234' }),
      await server.staff.activity(),
    ];
    const booking = (await book(her, id)).body;
    await server.staff.must(`/activities/${id}/cancel`);
    await her.delete(`/bookings/${booking.id}`);
    expect(await schedule(her)).toMatchObject([{ cancelledByOrganiser: true }]);
    expect((await server.staff.get(`/activities/${id}`)).text).toMatch(
      /People to tell.*\+6500001234/s,
    );
    expect((await server.staff.postBare(`/activities/${id}/cancel`)).status).toBe(409);
    expect((await server.staff.postBare(`/activities/${id}`, server.activityForm())).status).toBe(
      409,
    );
  });

  test('capacity cannot drop below the seats taken', async () => {
    const id = await server.staff.activity();
    for (const her of [await server.worker(), await server.worker()]) await book(her, id);
    const edit = async (capacity) =>
      (await server.staff.post(`/activities/${id}`, server.activityForm({ capacity }))).status;
    expect([await edit('1'), await edit('2')]).toEqual([422, 303]);
  });
});
