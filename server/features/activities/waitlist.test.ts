import { DAY, HOUR } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { refusal, serverForEachTest, START } from '../../testing/harness';

const server = serverForEachTest();

const words = async (path) => wordsOf((await server.staff.get(path)).text);
const read = async (path, her = server.guest) => (await her.get(path)).body;

/** One seat, its holder, and two who wait. */
async function queue(fields = {}) {
  const id = await server.staff.activity({ capacity: '1', ...fields });
  const path = `/activities/${id}`;
  const people = [];
  for (const name of 'ABC') people.push(await server.worker({ fullName: `Sample ${name}` }));
  const booking = `/bookings/${(await people[0].post(`${path}/bookings`)).body.id}`;
  for (const her of people.slice(1)) await her.post(`${path}/waitlist`);
  return { id, path, people, booking };
}

describe('the waitlist', () => {
  test('gives her a position, in her places too, and is no booking', async () => {
    const {
      path,
      people: [holder, , last],
    } = await queue();
    const newcomer = await server.worker();
    expect(await newcomer.post(`${path}/waitlist`)).toMatchObject({
      status: 201,
      body: { position: 3 },
    });
    expect(await last.post(`${path}/waitlist`)).toMatchObject({
      status: 200,
      body: { position: 2 },
    });
    expect(refusal(await holder.post(`${path}/waitlist`))).toEqual([409, 'NOT_ALLOWED']);
    expect((await read('/me/places', last)).activities).toMatchObject([
      { myBooking: null, myWaitlistPos: 2 },
    ]);
    expect(await read('/me/schedule', last)).toEqual([]);
    expect(await words(path)).toMatch(/Sample B.*Position 1.*Sample C.*Position 2/);
    expect(await words(`${path}/door`)).toMatch(/3 waiting.*1\. Sample B.*2\. Sample C/);
    expect((await server.staff.get(`${path}/list.csv`)).text).toMatch(/Sample C.*Waitlisted/);
  });

  test('tells her of her seat, which she can give back inside 24 hours', async () => {
    const {
      path,
      booking,
      people: [holder, next, last],
    } = await queue({ startsIn: 3 * HOUR });
    await holder.post(`${booking}/cannot-come`);
    expect(await next.notices()).toMatchObject([{ kind: 'Promoted', fee: 0 }]);
    expect(await words(path)).toMatch(/People to tell.*Sample B/);
    expect((await next.delete(`/bookings/${(await read(path, next)).myBooking.id}`)).status).toBe(
      204,
    );
    expect((await read(path, last)).myBooking).toMatchObject({ fromWaitlist: true });
    expect(await words(path)).not.toMatch(/People to tell.*Sample B/);
  });

  test('is told of a new fee and a cancellation, and keeps its activity from being deleted', async () => {
    const {
      path,
      people: [, next],
    } = await queue();
    expect((await server.staff.postBare(`${path}/delete`)).status).toBe(409);
    expect(await words(path)).toContain('3 people will be told');
    await server.staff.must(path, { fee: '5' });
    expect(await next.notices()).toMatchObject([{ kind: 'ActivityChanged', fee: 5, feeBefore: 0 }]);
    expect((await words(path)).match(/Sample .(?= \S+ · English · Has no seat)/g)).toEqual([
      'Sample B',
      'Sample C',
    ]);
    await server.staff.must(`${path}/cancel`);
    expect((await next.notices())[0]).toMatchObject({ kind: 'ActivityCancelled' });
  });

  test('of a course is told of a new fee, and not of a session that is off', async () => {
    const path = `/courses/${await server.staff.course({ capacity: '1' })}`;
    const [holder, next] = [await server.worker(), await server.worker()];
    for (const her of [holder, next]) await her.post(`${path}/enrollments`);
    await server.staff.must(`/sessions/${(await read(path)).sessions[1].id}/cancel`);
    await server.staff.must(path, { fee: '5' });
    expect(await next.notices()).toMatchObject([{ kind: 'CourseChanged', fee: 5, feeBefore: 0 }]);
  });

  test('moves on an erasure and a join', async () => {
    const {
      path,
      people: [holder, next, last],
    } = await queue();
    await server.staff.must(`/people/${last.id}/join`, { recordId: next.id });
    expect((await read(path, last)).myWaitlistPos).toBe(1);
    await server.staff.must(`/people/${holder.id}/erase`, { confirmEmail: holder.email });
    expect(await read(path, last)).toMatchObject({
      myWaitlistPos: null,
      myBooking: { status: 'Booked' },
    });
  });

  test('moves again when staff reopen booking', async () => {
    const {
      path,
      booking,
      people: [, next],
    } = await queue({ bookingClosesAt: server.typed(HOUR) });
    await server.travelTo(Date.parse(START) + 2 * HOUR, next);
    await server.staff.must(`${booking}/cancel`);
    expect((await read(path, next)).myWaitlistPos).toBe(1);
    await server.staff.must(path, { bookingClosesAt: '' });
    expect(await next.notices()).toMatchObject([{ kind: 'Promoted' }]);
  });

  test('is counted in the report once booking has closed, also after an erasure', async () => {
    const {
      id,
      path,
      people: [, next, last],
    } = await queue({ startsIn: HOUR });
    await last.delete(`${path}/waitlist`);
    await last.post(`${path}/waitlist`);
    expect(await words('/reports')).toContain('Never got a seat 0');
    await server.travelTo(Date.parse(START) + 4 * HOUR, next, last);
    expect(refusal(await last.delete(`${path}/waitlist`))).toEqual([409, 'TOO_LATE']);
    expect((await read('/me/places', last)).activities).toEqual([]);
    await server.staff.must(`/people/${last.id}/erase`, { confirmEmail: last.email });
    expect(await words('/reports')).toMatch(/Bookings 1 .*Never got a seat 2/);
    await server.staff.mustBare(`${path}/bookings`, {
      profileId: next.id,
      doorId: id,
      overCapacity: 'on',
    });
    expect(await words('/reports')).toMatch(/Bookings 2 .*Never got a seat 1/);

    // She was let in by mistake.
    const walkIn = `/bookings/${(await read(path, next)).myBooking.id}`;
    await server.staff.must(`${walkIn}/attendance`, { status: 'Booked' });
    await server.staff.must(`${walkIn}/take-back`);
    expect(await read(path, next)).toMatchObject({ myBooking: null, myWaitlistPos: 1 });
  });
});

describe('booking', () => {
  test('opens at 9 pm, so many days before each week, and follows a move', async () => {
    const her = await server.worker();
    const path = `/activities/${await server.staff.activity({ opensDaysBefore: '2', repeatUntil: '2027-06-22' })}`;
    const openings = async () =>
      (await read('/activities')).map(({ bookingOpensAt }) => bookingOpensAt);
    expect(await openings()).toEqual(['2027-06-13T13:00:00.000Z', '2027-06-20T13:00:00.000Z']);
    await server.travelTo('2027-06-13T12:59:59.999Z', her);
    for (const place of ['bookings', 'waitlist'])
      expect(refusal(await her.post(`${path}/${place}`))).toEqual([409, 'NOT_OPEN']);
    server.tick(1);
    expect((await her.post(`${path}/bookings`)).status).toBe(201);

    await server.staff.must(path, { opensDaysBefore: '5', applyTo: 'later' });
    await server.staff.mustBare(path, server.activityForm({ startsIn: 3 * DAY - 9 * HOUR }));
    expect(await openings()).toEqual(['2027-06-11T13:00:00.000Z', '2027-06-17T13:00:00.000Z']);
    await server.staff.must(path, { opensDaysBefore: '' });
    expect((await openings())[0]).toBeUndefined();
  });

  test.each([
    ['0', 'close before it opens'],
    ['400', 'up to 365'],
    ['-1', 'whole number'],
  ])('does not open %s days before', async (opensDaysBefore, why) => {
    const { status, text } = await server.staff.post(
      '/activities',
      server.activityForm({ opensDaysBefore }),
    );
    expect([status, text]).toEqual([422, expect.stringContaining(why)]);
  });
});

describe('a series', () => {
  const sunday = (fields) =>
    server.staff.activity({ startsIn: 8 * DAY, repeatUntil: '2027-08-31', ...fields });
  const days = async () =>
    (await read('/activities')).map(({ startAt }) => startAt.slice(5, 10)).join(' ');

  test.each([
    [
      { repeatEvery: 'second' },
      '06-20 07-04 07-18 08-01 08-15 08-29',
      '09-12 09-26 10-10 10-24 11-07 11-21',
    ],
    [
      { repeatWeek: ['1', '3'] },
      '06-20 07-04 07-18 08-01 08-15 09-05',
      '09-19 10-03 10-17 11-07 11-21 12-05',
    ],
  ])('repeats by %j, and so does its copy', async (rhythm, first, copied) => {
    const id = await sunday({
      ...rhythm,
      ...('repeatWeek' in rhythm && { repeatUntil: '2027-09-05' }),
    });
    expect(await days()).toBe(first);
    const copy = await server.staff.form(`/activities/new?copy=${id}`, '/activities');
    await copy.send();
    expect(await days()).toBe(`${first} ${copied}`);
  });

  test('shows its other dates, with those of its copy, and is found by any of its words', async () => {
    const id = await sunday({ title: 'Zumba 100%', repeatUntil: '2027-06-27', drawing: 'dance' });
    await server.staff.activity({ title: 'Zumba 100%', startsIn: 30 * DAY });
    await server.staff.activity({ title: 'Baking' });
    expect((await read(`/activities/${id}`)).drawing).toBe('dance');
    expect(
      (await read(`/activities/${id}/dates`)).map(({ startAt }) => startAt.slice(5, 10)),
    ).toEqual(['06-27', '07-12']);
    const found = async (q) =>
      (await words(`/activities?q=${encodeURIComponent(q)}`)).match(/Zumba|Baking/g) ?? [];
    expect(
      await Promise.all(
        ['hall ZUM', '%', '_', 'social bak'].map(async (q) => (await found(q)).length),
      ),
    ).toEqual([3, 3, 0, 1]);
  });
});

test('her places leave out what is over, and her past comes in pages', async () => {
  const her = await server.worker();
  for (let count = 0; count < 3; count++)
    await server.staff.activity({ startsIn: DAY, repeatUntil: '2027-08-08' });
  const all = await read('/activities');
  for (const { id } of all) await her.post(`/activities/${id}/bookings`);
  await her.post(`/courses/${await server.staff.course()}/enrollments`);
  await server.staff.must(`/activities/${all[0].id}`, server.activityForm({ startsIn: 100 * DAY }));
  await server.travelTo('2027-08-05T00:00:00Z', her);

  const places = await read(`/me/places?from=${server.ctx.now()}`, her);
  const first = await read('/me/past', her);
  const { id, endAt } = first.activities.at(-1);
  const second = await read(`/me/past?to=${endAt}&after=${id}`, her);
  const pages = [places, first, second];
  expect(pages.map(({ activities, courses }) => [activities.length, courses.length])).toEqual([
    [4, 0],
    [20, 1],
    [3, 0],
  ]);
  expect(pages.flatMap(({ activities }) => activities.map(({ id }) => id)).sort()).toEqual(
    all.map(({ id }) => id).sort(),
  );
  expect((await read('/me/places', her)).activities).toHaveLength(27);
});
