import { DAY } from '../../testing/client';
import { refusal, serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();

const KINDS = {
  activity: ['activities', 'bookings'],
  course: ['courses', 'enrollments'],
};

test.each([
  ['activity', { title: 'Renamed', capacity: '9', description: 'Other' }, 201],
  ['activity', { fee: '30' }, 409],
  ['activity', { venue: 'Park' }, 409],
  ['activity', { startsIn: 5 * DAY }, 409],
  ['course', { title: 'Renamed', capacity: '9' }, 201],
  ['course', { fee: '30' }, 409],
  ['course', { sessionVenue: ['Room 1', 'Park'] }, 409],
  ['course', { startsIn: 5 * DAY }, 409],
])('joining an %s as she saw it before the edit %j gives %i', async (kind, edit, status) => {
  const [list, places] = KINDS[kind];
  const [her, other, path] = [
    await server.worker(),
    await server.worker(),
    `/${list}/${await server.staff[kind]()}`,
  ];
  const versionNow = async () => (await her.get(path)).body.version;
  const join = (person, version) => person.post(`${path}/${places}`, { version });
  const seen = await versionNow();
  // Twice, so that a harmless edit cannot hide the one before it.
  for (const title of ['Once', 'Twice'])
    await server.staff.must(path, server[`${kind}Form`]({ ...edit, title }));

  expect(refusal(await join(her, seen))).toEqual([status, status === 409 ? 'CHANGED' : undefined]);
  expect((await join(her, await versionNow())).status).toBe(status === 409 ? 201 : 200);
  expect([(await join(her, seen)).status, (await join(other, undefined)).status]).toEqual([
    200, 201,
  ]);
});
