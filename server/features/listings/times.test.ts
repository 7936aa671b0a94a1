import { DAY, HOUR } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest } from '../../testing/harness';

// The clock starts at noon on Saturday 12 June, in Singapore.
const server = serverForEachTest();

const read = async (path) => (await server.guest.get(path)).body;
const edit = async (path, fields) => (await server.staff.form(path)).send(fields);
const hoursOf = ({ startAt, endAt }) => (Date.parse(endAt) - Date.parse(startAt)) / HOUR;

test('hours that have passed today cannot be published or moved to, but what is under way can', async () => {
  const form = await server.staff.form('/activities/new', '/activities');
  const morning = { startAt: '2027-06-12T08:00', endAt: '2027-06-12T10:00' };
  const path = `/activities/${await server.staff.activity({ startsIn: -HOUR })}`;
  for (const answer of [await form.send(server.activityForm(morning)), await edit(path, morning)])
    expect([answer.status, wordsOf(answer.text)]).toEqual([
      422,
      expect.stringContaining('already passed'),
    ]);
});

test.each([
  ['a day back', 2, '2027-06-14T12:00', 2],
  ['to the afternoon before', 2, '2027-06-14T16:00', 2],
  ['a week on', 2, '2027-06-22T12:00', 2],
  ['an hour back', 2, '2027-06-15T11:00', 3],
  ['a day back, for a camp', 48, '2027-06-14T12:00', 48],
  ['a week on, for a camp', 48, '2027-06-22T12:00', 48],
])(
  'an end that is left as it was, with the start moved %s',
  async (_how, hours, startAt, expected) => {
    const path = `/activities/${await server.staff.activity({ endAt: server.typed(3 * DAY + hours * HOUR) })}`;
    expect((await edit(path, { startAt })).status).toBe(303);
    expect(hoursOf(await read(path))).toBe(expected);
  },
);

test('a session’s end follows its start too', async () => {
  const path = `/courses/${await server.staff.course()}`;
  await edit(path, { sessionStartAt: [server.typed(3 * DAY), server.typed(9 * DAY)] });
  expect((await read(path)).sessions.map(hoursOf)).toEqual([1, 1]);
});

test('a finished course is lengthened only by days that are still to come', async () => {
  const path = `/courses/${await server.staff.course()}`;
  await server.travelTo('2027-07-07T04:00:00Z');
  const refused = await edit(path, { repeatUntil: '2027-07-20' });
  expect(wordsOf(refused.text)).toContain('already over, up to Tue 6 Jul 2027');
  await server.staff.formIn(refused, path).send({ keptDay: ['2027-07-13', '2027-07-20'] });
  expect((await read(path)).sessionsCount).toBe(4);
});

test.each([0, DAY])(
  'enrollment that closes %d ms ahead moves with a cancelled first session',
  async (lead) => {
    const path = `/courses/${await server.staff.course({ enrollClosesAt: server.typed(3 * DAY - lead) })}`;
    const { sessions } = await read(path);
    await server.staff.must(`/sessions/${sessions[0].id}/cancel`);
    expect(Date.parse((await read(path)).enrollClosesAt)).toBe(
      Date.parse(sessions[1].startAt) - lead,
    );
  },
);

test('endsAfter finds a camp by its second day, and from still bounds the start', async () => {
  const id = await server.staff.activity({ endAt: server.typed(5 * DAY) });
  await server.staff.activity();
  const [from, to] = ['2027-06-15T16:00:00Z', '2027-06-16T15:59:59Z'];
  expect(await read(`/activities?endsAfter=${from}&to=${to}`)).toMatchObject([{ id }]);
  expect(await read(`/activities?from=${from}&to=${to}`)).toEqual([]);
});

test('a session that moves into a cancelled one’s hours takes its own end along', async () => {
  const path = `/courses/${await server.staff.course()}`;
  const [first] = (await read(path)).sessions;
  await server.staff.must(`/sessions/${first.id}/cancel`);
  await edit(path, { sessionStartAt: server.typed(3 * DAY) });
  expect((await read(path)).sessions).toMatchObject([{ endAt: first.endAt }]);
});
