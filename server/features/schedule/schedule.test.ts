import { DAY } from '../../testing/client';
import { serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();

test('her places are the whole records of what she has booked, was taken off, joined or waits for', async () => {
  const [her, other] = [await server.worker(), await server.worker()];
  const paths = {};
  for (const [index, name] of ['booked', 'removed', 'left'].entries()) {
    paths[name] = `/activities/${await server.staff.activity({ startsIn: (index + 2) * DAY })}`;
    const { id } = (await her.post(`${paths[name]}/bookings`)).body;
    if (name === 'removed') await server.staff.must(`/bookings/${id}/cancel`);
    if (name === 'left') await her.delete(`/bookings/${id}`);
  }
  for (const [name, people] of Object.entries({
    joined: [her],
    waiting: [other, her],
    others: [other],
  })) {
    paths[name] = `/courses/${await server.staff.course({ capacity: '1' })}`;
    for (const person of people) await person.post(`${paths[name]}/enrollments`);
  }
  const details = (...names) =>
    Promise.all(names.map(async (name) => (await her.get(paths[name])).body));
  const { activities, courses } = (await her.get('/me/places')).body;
  expect(activities).toEqual(await details('booked', 'removed'));
  expect(new Set(courses)).toEqual(new Set(await details('joined', 'waiting')));
});

test('the course list has sessions only when asked', async () => {
  const { myEnrollment, sessions, ...course } = (
    await server.guest.get(`/courses/${await server.staff.course()}`)
  ).body;
  expect((await server.guest.get('/courses')).body).toEqual([course]);
  expect((await server.guest.get('/courses?with=sessions')).body).toEqual([
    { ...course, sessions },
  ]);
});
