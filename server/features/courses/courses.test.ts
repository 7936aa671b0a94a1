import { DAY, HOUR, PASSWORD } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { refusal, serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();
const enroll = (her, id) => her.post(`/courses/${id}/enrollments`);
const place = async (her, id) => {
  const { myEnrollment } = (await her.get(`/courses/${id}`)).body;
  return myEnrollment?.waitlistPos ?? myEnrollment?.status;
};

async function fullCourse(count) {
  const id = await server.staff.course({ capacity: '1' });
  const people = await Promise.all(Array.from({ length: count }, () => server.worker()));
  for (const her of people) her.leave = `/enrollments/${(await enroll(her, id)).body.id}`;
  const { startAt } = (await server.guest.get(`/courses/${id}`)).body;
  return { id, people, startAt, places: () => Promise.all(people.map((her) => place(her, id))) };
}

test('a course is listed until its last session ends, with its sessions in order', async () => {
  const id = await server.staff.course({
    sessionStartAt: ['2027-07-08T10:00', '', '2027-07-01T10:00'],
    sessionEndAt: ['2027-07-08T12:00', '', '2027-07-01T12:00'],
    sessionVenue: ['Second', '', 'First'],
  });
  expect(
    (await server.guest.get(`/courses/${id}`)).body.sessions.map(({ venue }) => venue),
  ).toEqual(['First', 'Second']);
  await server.travelTo('2027-07-08T03:59:59.999Z');
  expect((await server.guest.get('/courses')).body).toMatchObject([
    { id, sessionsCount: 2, startAt: '2027-07-01T02:00:00.000Z', status: 'Closed' },
  ]);
  server.tick(1);
  expect((await server.guest.get('/courses')).body).toEqual([]);
});

test.each([
  [{ sessionVenue: ['Room 1', ''] }, 'Fill this in'],
  [{ sessionEndAt: ['2027-01-01T10:00', '2027-12-01T10:00'] }, 'after the start'],
  [{ sessionStartAt: ['2027-06-15T12:00', '2026-06-22T12:00'] }, 'before today'],
  [
    { sessionStartAt: ['2027-06-15T12:00', '2027-06-15T12:00'], sessionVenue: ['Hall', 'hall '] },
    'Session 1 has the same start',
  ],
  [{ sessionStartAt: [], sessionEndAt: [], sessionVenue: [] }, 'at least one session'],
  [{ enrollClosesAt: '2027-06-16T10:00' }, 'later than the start'],
])('the form %j comes back with what was typed', async (fields, message) => {
  const { status, text } = await server.staff.post(
    '/courses',
    server.courseForm({ title: 'Typed title', ...fields }),
  );
  expect([status, text.includes(message), text.includes('value="Typed title"')]).toEqual([
    422,
    true,
    true,
  ]);
});

test('errors in the sessions show together with the others', async () => {
  const { text } = await server.staff.post(
    '/courses',
    server.courseForm({ fee: 'x', sessionVenue: ['Hall', ''] }),
  );
  expect(text).toMatch(/Fill this in.*dot for cents/s);
});

test('an edit keeps the sessions’ ids, and the closing time moves with the first', async () => {
  const path = `/courses/${await server.staff.course({ enrollClosesAt: '2027-06-14T12:00' })}`;
  const read = async () => (await server.guest.get(path)).body;
  const ids = async () => (await read()).sessions.map(({ id }) => id);
  const [first, second] = await ids();
  const form = await server.staff.form(path);
  await form.send({
    sessionStartAt: ['2027-06-29T12:00', '2027-06-22T12:00'],
    sessionEndAt: ['2027-06-29T13:00', '2027-06-22T13:00'],
  });
  expect([await ids(), (await read()).enrollClosesAt]).toEqual([
    [second, first],
    '2027-06-21T04:00:00.000Z',
  ]);

  // With no ids in the post, a session is known by its start, or else by its place.
  await server.staff.mustBare(path, server.courseForm({ startsIn: 17 * DAY }));
  expect(await ids()).toEqual([first, second]);
});

test('a course of 200 sessions in Burmese is published, and edited after the session has ended', async () => {
  const days = Array.from({ length: 200 }, (_, index) => (index + 1) * DAY);
  const id = await server.staff.course({
    description: 'မ'.repeat(4000),
    sessionStartAt: days.map((day) => server.typed(day)),
    sessionEndAt: days.map((day) => server.typed(day + HOUR)),
    sessionVenue: days.map(() => 'မ'.repeat(200)),
  });
  const form = await server.staff.form(`/courses/${id}`);
  server.tick(12 * HOUR);
  const signedIn = await server.staff
    .formIn(await form.send({ capacity: '9' }), '/login')
    .send({ email: 'caseworker@example.org', password: PASSWORD });
  await server.staff.formIn(await server.staff.follow(signedIn), `/courses/${id}`).send();
  expect((await server.guest.get(`/courses/${id}`)).body).toMatchObject({
    sessionsCount: 200,
    capacity: 9,
  });
});

test('a form past its limits is refused with the limit', async () => {
  const answerTo = async (fields) => {
    const { status, text } = await server.staff.post('/courses', server.courseForm(fields));
    return `${status} ${wordsOf(text)}`;
  };
  expect(await answerTo({ sessionVenue: Array(1001).fill('Hall') })).toMatch(
    /^413 .*1000 sessions at most.*Sample course/,
  );
  expect(await answerTo({ description: 'x'.repeat(1024 * 1024) })).toMatch(/^413 .*1 MiB/);
});

test('enrolling twice gives the same place, and only a seat puts sessions in her schedule', async () => {
  const {
    id,
    people: [seated, waiting],
  } = await fullCourse(2);
  const again = await enroll(waiting, id);
  expect([again.status, again.body]).toMatchObject([200, { status: 'Waitlisted', waitlistPos: 1 }]);
  expect((await waiting.get('/me/schedule')).body).toEqual([]);
  await seated.post(`/activities/${await server.staff.activity({ startsIn: 5 * DAY })}/bookings`);
  expect((await seated.get('/me/schedule')).body).toMatchObject([
    { kind: 'CourseSession', courseId: id, venue: 'Room 1' },
    { kind: 'Activity' },
    { kind: 'CourseSession', courseId: id, venue: 'Room 2' },
  ]);
});

test('a withdrawal promotes the first in line, and who returns goes to the back', async () => {
  const { id, people, places } = await fullCourse(3);
  server.tick(HOUR / 2);
  await people[0].delete(people[0].leave);
  await enroll(people[0], id);
  expect((await people[0].delete(people[0].leave)).status).toBe(204);
  expect(await places()).toEqual([2, 'Enrolled', 1]);
  expect((await server.staff.get(`/courses/${id}`)).text).toContain(
    'Promoted Sat 12 Jun 2027, 12:30',
  );
});

test('from the first session on a seat is kept and nobody moves up, but she may leave the list', async () => {
  const { id, people, places, startAt } = await fullCourse(4);
  await server.travelTo(Date.parse(startAt) - 1, ...people);
  expect((await people[0].delete(people[0].leave)).status).toBe(204);
  server.tick(1);
  expect(refusal(await people[1].delete(people[1].leave))).toEqual([409, 'TOO_LATE']);
  expect(refusal(await enroll(people[0], id))).toEqual([409, 'CLOSED']);
  expect((await people[2].delete(people[2].leave)).status).toBe(204);
  await server.staff.must(`${people[1].leave}/remove`);
  expect(await places()).toEqual([undefined, undefined, undefined, 1]);
});

test('membership is checked when she enrolls, and not again when she moves up', async () => {
  const id = await server.staff.course({ capacity: '1', membersOnly: 'on' });
  const [first, second] = [await server.worker(), await server.worker()];
  expect(refusal(await enroll(second, id))).toEqual([403, 'MEMBERS_ONLY']);
  for (const her of [first, second]) await server.staff.admit(her, { expiresAt: '2027-06-12' });
  const seat = (await enroll(first, id)).body;
  await enroll(second, id);
  await server.travelTo('2027-06-14T00:00:00Z', first, second);
  await first.delete(`/enrollments/${seat.id}`);
  expect(await place(second, id)).toBe('Enrolled');
});

test('only an empty course can be deleted', async () => {
  const {
    id,
    people: [her],
  } = await fullCourse(1);
  expect((await server.staff.postBare(`/courses/${id}/delete`)).status).toBe(409);
  await server.staff.must(`${her.leave}/remove`);
  expect((await server.staff.postBare(`${her.leave}/remove`)).status).toBe(409);
  expect((await server.staff.postBare(`/courses/${id}/delete`)).location).toBe('/staff/courses');
  expect((await her.get(`/courses/${id}`)).status).toBe(404);
});
