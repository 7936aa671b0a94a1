import fc from 'fast-check';

import { APPLICATION, DAY, HOUR } from '../server/testing/client';
import { expect, test } from './fixtures';

for (const seed of [20270612, 20270613]) {
  test(`every screen shows the newest that the phone knows, whatever happens (seed ${seed})`, async ({
    phone,
    server,
    page,
  }) => {
    test.setTimeout(240_000);
    const { staff } = server;
    const [her, other] = [await server.worker(), await server.worker()];
    const activity = `/activities/${await staff.activity({ venue: 'Hall-0' })}`;
    const course = `/courses/${await staff.course({ capacity: '1', sessionVenue: ['Room-0', 'Room-0'] })}`;
    await other.post(`${course}/enrollments`);
    let edits = 0;
    const hers = async (path) => (await her.get(path)).body;
    const CHANGES = {
      moveActivity: () =>
        staff.post(
          activity,
          server.activityForm({ venue: `Hall-${++edits}`, startsIn: 3 * DAY + edits * HOUR }),
        ),
      moveCourse: () =>
        staff.post(
          course,
          server.courseForm({
            capacity: '1',
            sessionVenue: Array(2).fill(`Room-${++edits}`),
            startsIn: 4 * DAY + edits * HOUR,
          }),
        ),
      async book() {
        const { myBooking } = await hers(activity);
        await (myBooking
          ? staff.post(`/bookings/${myBooking.id}/cancel`)
          : her.post(`${activity}/bookings`));
      },
      async enroll() {
        const { myEnrollment } = await hers(course);
        await (myEnrollment
          ? staff.post(`/enrollments/${myEnrollment.id}/remove`)
          : her.post(`${course}/enrollments`));
      },
      async promote() {
        await staff.post(`/enrollments/${(await other.get(course)).body.myEnrollment.id}/remove`);
        await other.post(`${course}/enrollments`);
      },
    };

    // What each screen's answers tell the phone. All of them bring her places too.
    const TEACHES = {
      '/home': [],
      '/activities': [activity],
      [activity]: [activity],
      '/courses': [course],
      [course]: [course],
    };
    const known = {};
    async function refresh(screen) {
      await phone.regainSignal();
      // On a busy machine the network can be idle before the app has asked for anything.
      const answers = ['/me/places', ...(screen === '/home' ? [] : [screen])].map((path) =>
        page
          .waitForResponse((answer) => new URL(answer.url()).pathname === `/api${path}`)
          .then((answer) => answer.finished()),
      );
      await page.goto(server.url + screen, { waitUntil: 'networkidle' });
      await Promise.all(answers);
      const { activities, courses } = await hers('/me/places');
      known.booking = activities[0] && (activities[0].myBooking ? 'booked' : 'removed');
      known.place = courses[0] && (courses[0].myEnrollment?.status ?? 'removed');
      for (const path of [...TEACHES[screen], activities[0] && activity, courses[0] && course])
        if (path) known[path] = await hers(path);
      await phone.loseSignal();
    }

    async function expectScreensToAgree(story) {
      const {
        booking,
        place,
        [activity]: { venue, bookedCount },
      } = known;
      const room = known[course].sessions[0].venue;
      const seats = `${20 - bookedCount} seats left`;
      const isSeated = place === 'Enrolled';
      const status = { Enrolled: 'Enrolled', Waitlisted: 'Waitlisted' }[place];
      const removed = booking === 'removed' && 'Cancelled by organiser';
      const dropped = place === 'removed' && 'Cancelled by organiser';
      const onSchedule = [booking && venue, removed, (isSeated || dropped) && room, dropped];
      const expected = {
        '/home': [
          ...onSchedule,
          place === 'Waitlisted' && status,
          ...(booking ? [] : [venue, seats]),
        ],
        '/schedule': onSchedule,
        '/activities': [venue, seats, booking === 'booked' && 'Booked'],
        [activity]: [venue, seats, booking === 'booked' && 'You are booked', removed],
        '/courses': [status],
        [course]: [room, status, dropped],
      };
      for (const [screen, facts] of Object.entries(expected)) {
        await phone.open(screen);
        await phone.sees('Offline — showing saved data');
        const shown = (await phone.words()).match(
          /(Hall|Room)-\d+|\d\d seats left|You are booked|Booked|Cancelled by organiser|Enrolled|Waitlisted/g,
        );
        expect(new Set(shown), `${screen} after ${story}`).toEqual(new Set(facts.filter(Boolean)));
      }
    }

    await phone.signIn(her);
    // An update tells of the past, so it may rightly name a venue that has changed again.
    await page.route('**/api/me/notices*', (route) => route.fulfill({ json: [] }));
    // Or the page that is being left could find the signal first, and learn more than `known` has.
    await page.route('**/api/health', (route) => route.abort());
    for (const screen of Object.keys(TEACHES)) await refresh(screen);
    const step = fc.tuple(
      fc.subarray(Object.keys(CHANGES), { minLength: 1 }),
      fc.constantFrom(...Object.keys(TEACHES), null),
    );
    for (const [changes, screen] of fc.sample(step, { seed, numRuns: 14, unbiased: true })) {
      for (const change of changes) await CHANGES[change]();
      if (screen) await refresh(screen);
      await expectScreensToAgree(`${changes} and ${screen}`);
    }
  });
}

test('a list that was slow to arrive does not undo a cancellation', async ({ phone, server }) => {
  const id = await server.staff.activity();
  await phone.open('/activities');
  await phone.sees('20 seats left');
  const answered = await phone.delayAnswerFrom('activities?*');
  await phone.open('/activities');
  const letThrough = await answered();
  await server.staff.must(`/activities/${id}/cancel`);
  await phone.card('Sample activity').click();
  await phone.sees('Cancelled by organiser');
  await phone.loseSignal();
  await letThrough();
  await phone.tap('Back');
  await expect(phone.card('Sample activity')).toContainText('Cancelled by organiser');
  await phone.open('/activities');
  await expect(phone.card('Sample activity')).toContainText('Cancelled by organiser');
});

test('a course that turns out to be deleted leaves the saved list', async ({ phone, server }) => {
  const id = await server.staff.course();
  await phone.open('/courses');
  await phone.sees('Sample course');
  await server.staff.must(`/courses/${id}/delete`);
  await phone.card('Sample course').click();
  await phone.sees('We cannot find this. It may have been removed.');
  await phone.loseSignal();
  await phone.open('/courses');
  await phone.sees('No upcoming courses');
});

test('once Home has loaded, all that is hers opens whole offline', async ({ phone, server }) => {
  const [her, other] = [await server.worker(), await server.worker()];
  await her.post(`/activities/${await server.staff.activity()}/bookings`);
  await her.post(`/courses/${await server.staff.course({ title: 'Joined' })}/enrollments`);
  const full = await server.staff.course({ title: 'Awaited', capacity: '1' });
  for (const person of [other, her]) await person.post(`/courses/${full}/enrollments`);
  await phone.signIn(her);
  await phone.loseSignal();
  for (const [card, ...texts] of [
    ['Sample activity', 'Sample description', 'You are booked'],
    ['Joined', 'Room 2', 'Enrolled'],
    ['Awaited', 'Room 2', 'Waitlisted: position 1'],
  ]) {
    await phone.open('/home');
    await phone.card(card).first().click();
    for (const text of texts) await phone.sees(text);
  }
});

for (const [kind, list, join, yes, joined, edit] of [
  ['activity', 'activities', 'Book', 'Yes, book', 'You are booked', { venue: 'Park' }],
  ['course', 'courses', 'Enroll', 'Yes, enroll', 'Enrolled', { sessionVenue: ['Room 1', 'Park'] }],
]) {
  test(`she is shown what changed in the ${kind} under her dialog, and asked again`, async ({
    phone,
    server,
    page,
  }) => {
    const [her, path] = [await server.worker(), `/${list}/${await server.staff[kind]()}`];
    await phone.signIn(her);
    await page.goto(server.url + path, { waitUntil: 'networkidle' });
    await phone.tap(join);
    await (await server.staff.form(path)).send({ ...edit, fee: '30' });
    await phone.tap(yes);
    await expect(page.getByRole('dialog')).toContainText(
      /This has changed.*NowSGD 30.*ParkBeforeFree.*(Hall|Room 2)Sample/s,
    );
    expect((await her.get('/me/schedule')).body).toEqual([]);
    await phone.tap(yes);
    await phone.sees(joined);
  });
}

test.describe('a message goes with its cause', () => {
  let her;
  test.beforeEach(async ({ phone, server }) => {
    her = await server.worker();
    await phone.signIn(her);
  });

  test('“just filled up”, once a seat is free', async ({ phone, server, page }) => {
    const [other, path] = [
      await server.worker(),
      `/activities/${await server.staff.activity({ capacity: '1' })}`,
    ];
    await phone.open(path);
    await phone.tap('Book');
    const { id } = (await other.post(`${path}/bookings`)).body;
    await phone.tap('Yes, book');
    await phone.sees('This activity just filled up.');
    await other.delete(`/bookings/${id}`);
    await expect(phone.button('Book')).toBeEnabled();
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  test('“Members only”, which tells an applicant that she is waiting, once the rule is lifted', async ({
    phone,
    server,
  }) => {
    await her.post('/me/membership', APPLICATION);
    const path = `/activities/${await server.staff.activity({ membersOnly: 'on' })}`;
    await phone.open(path);
    await phone.tap('Book');
    await phone.sees('Members only — apply for membership');
    await phone.sees('Your application is waiting for staff. You can join when they approve it.');
    await server.staff.must(path, { membersOnly: [] });
    await phone.book();
    await phone.sees('You are booked');
  });

  test('talk of cancelling, once the activity is over', async ({ phone, server, page }) => {
    const path = `/activities/${await server.staff.activity({ startsIn: HOUR })}`;
    await her.post(`${path}/bookings`);
    await page.clock.setSystemTime(Date.now() + 4 * HOUR);
    await phone.open(path);
    await phone.sees('This is over.');
    expect(await phone.words()).not.toMatch(/cancel/i);
  });

  test('a rejected renewal says that her card is still valid', async ({ phone, server }) => {
    await server.staff.admit(her, { expiresAt: server.typed(5 * DAY).slice(0, 10) });
    await her.post('/me/membership', APPLICATION);
    await server.staff.must(`/people/${her.id}/reject`, { rejectReason: 'Check your permit.' });
    await phone.open('/membership');
    await phone.sees('Your card is still valid. Your renewal was not approved. The reason:');
  });
});
