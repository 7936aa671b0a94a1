import { DAY } from '../../testing/client';
import { refusal, serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();

const BURMESE = { title: 'မနက်ခင်း အကသင်တန်း', description: 'လွယ်ကူသော အက။ '.repeat(12).trim() };
const WORDS = {
  title_my: BURMESE.title,
  description_my: BURMESE.description,
  title_id: ' Kelas tari ',
};

test.each(['activity', 'course'])(
  'an %s keeps its English fields, and a list gives only her language if asked',
  async (kind) => {
    const list = kind === 'course' ? '/courses' : '/activities';
    const path = `${list}/${await server.staff[kind](WORDS)}`;
    // As a program written for 0.1.0 would edit it.
    await server.staff.mustBare(path, server[`${kind}Form`]());
    const translationsIn = async (query) =>
      (await server.guest.get(list + query)).body[0].translations;
    expect((await server.guest.get(path)).body).toMatchObject({
      title: `Sample ${kind}`,
      description: 'Sample description',
    });
    expect([
      await translationsIn('?language=my'),
      await translationsIn('?language=ta'),
      await translationsIn(''),
    ]).toEqual([{ my: BURMESE }, undefined, { id: { title: 'Kelas tari' }, my: BURMESE }]);
    expect(refusal(await server.guest.get(`${list}?language=xx`))).toEqual([
      422,
      { language: 'INVALID' },
    ]);
    await (await server.staff.form(path)).send({ title_my: '', description_my: '', title_id: '' });
    expect(await translationsIn('')).toBeUndefined();
  },
);

test('a push, and a reminder, name it in her language', async () => {
  const her = await (await server.worker({ language: 'my' })).allowPush();
  const path = `/activities/${await server.staff.activity({ ...WORDS, startsIn: DAY })}`;
  await her.post(`${path}/bookings`);
  await server.staff.must(`${path}/message`, { body: 'Hello' });
  await server.travelTo('2027-06-12T11:00Z', her);
  await server.catchUp();
  expect(server.push.sent.map(({ title, body }) => (title + body).includes(BURMESE.title))).toEqual(
    [true, true],
  );
  expect((await her.notices())[1].translations).toEqual({
    id: { title: 'Kelas tari' },
    my: { title: BURMESE.title },
  });
  expect((await her.get('/me/schedule')).body[0].title).toBe('Sample activity');
});

test('a calendar file has every session, in her language, with typed text kept as text', async () => {
  const id = await server.staff.course({
    ...WORDS,
    sessionVenue: ['Room 1; left, top\nEND:VEVENT', 'Room 2'],
  });
  const { sessions } = (await server.guest.get(`/courses/${id}`)).body;
  await server.staff.must(`/sessions/${sessions[1].id}/cancel`);
  const { text, headers } = await server.guest.get(`/courses/${id}/calendar?language=my`);
  expect(headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(
    Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line))),
  ).toBeLessThanOrEqual(75);
  const lines = text.replaceAll('\r\n ', '').split('\r\n');
  expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(2);
  expect(lines).toEqual(
    expect.arrayContaining([
      `UID:${sessions[0].id}`,
      'DTSTART:20270615T040000Z',
      `SUMMARY:${BURMESE.title}`,
      `DESCRIPTION:${BURMESE.description}`,
      'LOCATION:Room 1\\; left\\, top\\nEND:VEVENT',
      'STATUS:CANCELLED',
    ]),
  );
});

test('the days that have something on are the charity’s, without what is over', async () => {
  for (const [startAt, endAt] of [
    ['12T09:00', '12T12:30'],
    ['13T00:00', '13T01:00'],
    ['13T23:00', '14T01:00'],
    ['20T07:00', '20T08:00'],
  ])
    await server.staff.activity({ startAt: `2027-06-${startAt}`, endAt: `2027-06-${endAt}` });
  await server.travelTo('2027-06-12T12:30:00+08:00');
  expect((await server.guest.get('/activity-days')).body).toEqual([
    '2027-06-12T16:00:00.000Z',
    '2027-06-19T23:00:00.000Z',
  ]);
});
