import { DAY, HOUR } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();
const PAGE = '/days/2027-06-15';

const words = async (path) => wordsOf((await server.staff.get(path)).text);

/** Two activities, a course's first session and a course of one session, all of them hers. And one the day after. */
async function busyDay() {
  const { staff } = server;
  const her = await server.worker({ fullName: 'Sample Regular' });
  const activities = [];
  for (const [title, startsIn] of [
    ['Dance', 3 * DAY],
    ['Lunch', 3 * DAY + HOUR],
    ['Next day', 4 * DAY],
  ])
    activities.push(await staff.activity({ title, startsIn }));
  const once = {
    sessionStartAt: server.typed(3 * DAY),
    sessionEndAt: server.typed(3 * DAY + HOUR),
    sessionVenue: 'Room',
  };
  const courses = [await staff.course(), await staff.course({ title: 'Workshop', ...once })];
  for (const id of activities) await her.post(`/activities/${id}/bookings`);
  for (const id of courses) await her.post(`/courses/${id}/enrollments`);
  const cancelled = async () =>
    (await her.get('/me/schedule')).body
      .filter((item) => item.cancelledByOrganiser)
      .map(({ title }) => title)
      .sort();
  return { her, activities, cancelled };
}

test('a day is closed at once, with one push and one line to tell for each person', async () => {
  const { her, cancelled } = await busyDay();
  await her.allowPush();
  await server.staff.must(`${PAGE}/cancel`, { reason: 'Holiday' });
  expect(await cancelled()).toEqual(['Dance', 'Lunch', 'Sample course', 'Workshop']);
  const notices = await her.notices();
  expect(notices.map(({ reason }) => reason)).toEqual(Array(4).fill('Holiday'));
  await server.catchUp();
  expect(server.push.sent.filter(({ to }) => to === her.token)).toHaveLength(1);

  const page = await server.staff.get(PAGE);
  expect(wordsOf(page.text)).toMatch(
    /4 are cancelled\. The app is telling 1 person.*Not yet seen or told: 1 person/,
  );
  await server.staff.formIn(page, `/notices/${notices[0].id}/told`).send();
  expect(await words(PAGE)).toContain('Everyone has seen it, or has been told');
  expect(await words('')).not.toContain('People to tell');
  await (await server.staff.form(PAGE, `/notices/${notices[0].id}/untold`)).send();
  expect((await her.notices()).filter(({ told }) => told)).toEqual([]);
});

test('only what is ticked is cancelled, and a post that names nothing means all', async () => {
  const { activities, cancelled } = await busyDay();
  expect((await server.staff.post(`${PAGE}/cancel`, { ticked: [] })).status).toBe(409);
  await server.staff.must(`${PAGE}/cancel`, { ticked: [activities[0], activities[2]] });
  expect(await cancelled()).toEqual(['Dance']);
  await server.staff.mustBare(`${PAGE}/cancel`, { reason: 'Holiday' });
  expect(await cancelled()).toHaveLength(4);
});

test('nothing is cancelled if a colleague has added to the day, or someone has come since the page was opened', async () => {
  const { her, activities, cancelled } = await busyDay();
  const form = await server.staff.form(PAGE, `${PAGE}/cancel`);
  await server.staff.activity({ title: 'Added' });
  expect(await form.send()).toMatchObject({ status: 409, text: expect.stringContaining('Added') });
  await server.travelTo('2027-06-15T03:00:00Z', her);
  const { myBooking } = (await her.get(`/activities/${activities[1]}`)).body;
  const later = await server.staff.form(PAGE, `${PAGE}/cancel`);
  await server.staff.must(`/bookings/${myBooking.id}/attendance`, { status: 'Attended' });
  expect((await later.send()).text).toContain('Lunch: Nothing was cancelled');
  expect(await cancelled()).toEqual([]);
  expect(await words(PAGE)).toContain('Someone is marked as here at Lunch');
  await server.staff.must(`${PAGE}/cancel`);
  expect(await cancelled()).toEqual(['Dance', 'Sample course', 'Workshop']);
});

test('a message reaches each person once', async () => {
  const { her, activities } = await busyDay();
  const other = await server.worker();
  await other.post(`/activities/${activities[1]}/bookings`);
  await server.staff.must(`${PAGE}/message`, { body: 'Use the side door' });
  for (const person of [her, other])
    expect(await person.notices()).toMatchObject([{ kind: 'Message', text: 'Use the side door' }]);
});

test('each line to tell names what it is about, on the page and for WhatsApp', async () => {
  await busyDay();
  const course = (await server.rows('courses')).find(({ title }) => title === 'Sample course');
  const { id } = (await server.rows('enrollments')).find(({ courseId }) => courseId === course.id);
  await server.staff.mustBare(`/enrollments/${id}/remove`);
  await server.staff.must(`${PAGE}/cancel`);
  const { text } = await server.staff.get(PAGE);
  const forWhatsApp = decodeURIComponent(/wa\.me\/\d+\?text=([^"]+)/.exec(text)[1]);
  for (const title of ['Dance', 'Lunch', 'Workshop', 'Sample course'])
    for (const said of [wordsOf(text), forWhatsApp]) expect(said).toContain(`organiser: ${title}`);
});

test('closing one week reaches whoever waits, keeps its cash through a join and an erasure, and gives nobody its seat', async () => {
  const { staff } = server;
  const id = await staff.activity({
    title: 'Dance',
    startsIn: 3 * DAY,
    capacity: '1',
    fee: '2',
    repeatUntil: '2027-06-22',
  });
  const [closed, next] = (await server.rows('activities'))
    .sort((a, b) => a.startAt.localeCompare(b.startAt))
    .map((week) => `/activities/${week.id}`);
  const [holder, waiting] = [await server.worker(), await server.worker()];
  const onPaper = await staff.addPerson();
  await staff.must(`/activities/${id}/bookings`, { profileId: onPaper });
  await staff.mustBare(`/bookings/${(await server.rows('bookings'))[0].id}/paid`, { paid: 'on' });
  await holder.post(`${next}/bookings`);
  for (const path of [closed, next]) await waiting.post(`${path}/waitlist`);

  await staff.must(`${PAGE}/cancel`, { reason: 'Holiday' });
  expect(await waiting.notices()).toMatchObject([{ kind: 'ActivityCancelled' }]);
  expect(await words(PAGE)).toContain('Not yet seen or told: 2 people');
  await staff.must(`/people/${holder.id}/join`, { recordId: onPaper });
  await staff.must(`/people/${holder.id}/erase`, { confirmEmail: holder.email });
  expect(await words(PAGE)).toMatch(/SGD 2.00 in cash is held.*Not yet seen or told: 1 person/);
  await staff.must(next, { capacity: '5', applyTo: 'later' });
  expect((await waiting.get(closed)).body).toMatchObject({ status: 'Cancelled', myBooking: null });
  expect((await waiting.get(next)).body.myBooking).toMatchObject({ fromWaitlist: true });
});
