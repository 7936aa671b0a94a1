import { APPLICATION, DAY, HOUR, MINUTE } from '../../testing/client';
import { withoutIds, wordsOf } from '../../testing/forms';
import { refusal, serverForEachTest, START } from '../../testing/harness';

const server = serverForEachTest({ charity: { callingCode: '+65' } });

const words = async (path, staff = server.staff) => wordsOf((await staff.get(path)).text);
const why = ({ status, text }) => [
  status,
  wordsOf(/role="alert".*?<\/p>/.exec(text)?.[0].replace(/.*?>/, '') ?? '').trim(),
];
const later = (ms, ...people) => server.travelTo(Date.parse(server.ctx.now()) + ms, ...people);

/** An activity with these many people booked. */
async function crowd(count, fields = {}) {
  const id = await server.staff.activity({ startsIn: HOUR, ...fields });
  const people = [];
  while (people.length < count) {
    const her = await server.worker({ fullName: `Sample ${'ABCD'[people.length]}` });
    const booking = `/bookings/${(await her.post(`/activities/${id}/bookings`)).body.id}`;
    people.push(
      Object.assign(her, {
        booking,
        mine: async () => (await her.get(`/activities/${id}`)).body.myBooking,
      }),
    );
  }
  return { id, path: `/activities/${id}`, people };
}
const mark = ({ booking }, status, fields = {}) =>
  server.staff.post(`${booking}/attendance`, { status, ...fields });

test('Today has what is on in the charity’s day, and leads the overview', async () => {
  await server.staff.activity({ title: 'Early', startsIn: -12 * HOUR, endAt: server.typed(HOUR) });
  for (const [title, startsIn] of [
    ['Late', 12 * HOUR - MINUTE],
    ['Tomorrow', 12 * HOUR],
  ])
    await server.staff.activity({ title, startsIn });
  await server.staff.course({ startsIn: HOUR });
  expect((await words('/today')).match(/Early|Late|Tomorrow|Sample course/g)).toEqual([
    'Early',
    'Sample course',
    'Late',
  ]);
  expect(await words('')).toMatch(/Go on call.* Today Early.*In figures/);
  expect(await words('/today?day=2027-06-13')).toMatch(/Late.*Tomorrow/);
});

test('marks reach her booking, can be undone, and can be corrected days later', async () => {
  const {
    path,
    people: [her, other],
  } = await crowd(2, { fee: '2' });
  await mark(her, 'Attended');
  await server.staff.must(`${her.booking}/paid`, { paid: 'on' });
  expect(await words(`${path}/door`)).toContain('1 of 2 here · 1 paid');
  expect([(await her.mine()).status, (await her.get('/me/schedule')).body[0].attended]).toEqual([
    'Attended',
    true,
  ]);
  expect((await server.staff.postBare(`${path}/rest-absent`)).status).toBe(409);
  await later(HOUR, her, other);
  await server.staff.must(`${path}/rest-absent`);
  expect([(await her.mine()).status, (await other.mine()).status]).toEqual(['Attended', 'NoShow']);
  await later(9 * DAY, her, other);
  await mark(her, 'Booked');
  await mark(other, 'Attended');
  expect([(await her.mine()).status, (await other.mine()).status]).toEqual(['Booked', 'Attended']);
});

test('a list that has not shown a colleague’s Here cannot overrule it, and next week’s takes no marks', async () => {
  const {
    people: [her],
  } = await crowd(1);
  await mark(her, 'Attended');
  expect(why(await mark(her, 'NoShow', { was: 'Booked' }))).toEqual([
    409,
    'A colleague has marked her as here.',
  ]);
  expect((await mark(her, 'Attended', { was: 'Booked' })).status).toBe(303);
  expect((await mark((await crowd(1, { startsIn: 7 * DAY })).people[0], 'Attended')).status).toBe(
    409,
  );
});

test('an open list is sent again only when it has changed', async () => {
  const {
    path,
    people: [her],
  } = await crowd(1);
  const [, version] = /data-version="(.*?)"/.exec((await server.staff.get(`${path}/door`)).text);
  const poll = async () => (await server.staff.get(`${path}/door?version=${version}`)).status;
  expect(await poll()).toBe(204);
  await mark(her, 'Attended');
  expect(await poll()).toBe(200);
});

test('the last tap of a list wins, whatever was lost and in whatever order they arrive', async () => {
  const {
    people: [her],
  } = await crowd(1);
  const tap = (number, status, listId = 'one') =>
    mark(her, status, { was: 'Booked', listId, tap: number });
  await tap(1, 'Attended');
  await tap(2, 'Booked');
  await tap(1, 'Attended');
  expect((await her.mine()).status).toBe('Booked');
  await tap(1, 'Attended', 'other');
  expect(why(await tap(4, 'Booked'))).toEqual([409, 'A colleague has marked her as here.']);
});

test('a walk-in goes past capacity once staff confirm, and a late Here is never refused', async () => {
  const {
    id,
    path,
    people: [late, excused],
  } = await crowd(2, { capacity: '2', fee: '2' });
  await excused.post(`${excused.booking}/cannot-come`);
  await later(HOUR + MINUTE, late, excused);
  await server.staff.must(`${path}/rest-absent`);
  await server.staff.must(`${path}/bookings`, {
    profileId: await server.staff.addPerson(),
    doorId: id,
  });
  const asked = await server.staff.post(`${path}/bookings`, {
    fullName: 'Sample Walker',
    phone: '8123 4567',
    doorId: id,
  });
  expect(why(asked)).toEqual([409, expect.stringContaining('All 2 seats are taken')]);
  expect(await server.rows('profiles')).toHaveLength(3);
  expect((await server.staff.formIn(asked, `${path}/bookings`).send()).location).toMatch(
    /door#line-/,
  );
  for (const her of [late, excused]) await mark(her, 'Attended', { was: 'Booked' });
  expect(await words(`${path}/door`)).toMatch(
    /4 of 4 here 2 over capacity.*Sample Walker Phone …4567 Walk-in/,
  );
  await server.staff.must(path, { title: 'Renamed' });
  expect((await server.staff.post(path, { capacity: '1' })).status).toBe(422);

  const booking = `/bookings/${(await server.rows('bookings')).find((row) => row.walkIn).id}`;
  await server.staff.must(`${booking}/paid`, { paid: 'on' });
  await mark({ booking }, 'Booked');
  await server.staff.must(`${booking}/take-back`);
  expect(await server.rows('payments')).toEqual([]);
  expect((await server.staff.postBare(`${late.booking}/take-back`)).status).toBe(409);
});

test('a Here from a list that still showed her outlasts the cancelling of her booking', async () => {
  const {
    people: [her],
  } = await crowd(1);
  await server.staff.must(`${her.booking}/cancel`);
  const tap = (fields) =>
    server.staff.postBare(`${her.booking}/attendance`, { status: 'Attended', ...fields });
  expect([(await tap()).status, (await tap({ was: 'Booked' })).status]).toEqual([409, 303]);
  expect((await her.get('/me/schedule')).body).toMatchObject([
    { attended: true, cancelledByOrganiser: false },
  ]);
});

test('Today, the door list and the report give one count', async () => {
  const {
    path,
    people: [here, absent, excused, erased],
  } = await crowd(4);
  await excused.post(`${excused.booking}/cannot-come`);
  await later(HOUR);
  await server.staff.must(`${path}/rest-absent`);
  for (const her of [here, erased]) await mark(her, 'Attended');
  for (const her of [absent, erased])
    await server.staff.must(`/people/${her.id}/erase`, { confirmEmail: her.email });
  expect(await words('/today')).toContain('1 can’t come 2 here, 4 booked');
  expect(await words('/activities')).toMatch(/3 of \d+ seats/);
  expect(await words(`${path}/door`)).toContain('2 of 4 here · 1 absent · 1 can’t come');
  expect(await words('/reports')).toMatch(/Bookings 4 .*Attendances 2 .*No-shows 1 /);
});

test('members-only holds at the door, unless staff make her a member there', async () => {
  const path = `/activities/${await server.staff.activity({ membersOnly: 'on' })}/bookings`;
  expect(why(await server.staff.post(path, { profileId: await server.staff.addPerson() }))).toEqual(
    [403, 'This is for members only, and she is not a member.'],
  );
  await server.staff.must(path, { fullName: 'Sample New', phone: '81230000', isMember: 'on' });
});

test('a volunteer has today’s lists alone, with no whole phone, and finds only by a whole number', async () => {
  const volunteer = await server.staffAs('volunteer');
  const [
    {
      id,
      path,
      people: [her],
    },
    tomorrow,
  ] = [await crowd(1), await crowd(1, { startsIn: 13 * HOUR })];
  await her.post('/me/membership', APPLICATION);
  const walker = await server.staff.addPerson({
    fullName: 'Sample Walker',
    phone: '81234567',
    memberNo: '00417',
    dateOfBirth: '1971-03-04',
  });
  expect((await volunteer.get('')).location).toBe('/staff/today');
  for (const page of [`${tomorrow.path}/door`, `${tomorrow.path}/add`, '/today?day=2027-06-13'])
    expect((await volunteer.get(page)).status).toBe(403);
  const tap = `${tomorrow.people[0].booking}/attendance`;
  expect((await volunteer.postBare(tap, { status: 'Attended' })).status).toBe(403);
  expect(
    (await volunteer.postBare(`${tomorrow.path}/bookings`, { profileId: walker })).status,
  ).toBe(403);

  const finds = async (q) =>
    (await words(`${path}/add?door=${id}&q=${q}`, volunteer)).includes('Sample Walker');
  expect(
    await Promise.all(['00417', '8123 4567', '417', 'Walker', '4567', '41'].map(finds)),
  ).toEqual([true, true, false, false, false, false]);
  await server.staff.addPerson({ fullName: 'Sample Walker', memberNo: 'M00001' });
  expect(await Promise.all(['m00001', 'M1', '1'].map(finds))).toEqual([true, false, false]);
  expect(await words(`${path}/add?q=Walker`, volunteer)).toContain(
    'Ask her for her whole member or phone number.',
  );
  const asked = await (
    await volunteer.form(`${path}/add?door=${id}`, `${path}/bookings`)
  ).send({ fullName: 'Other', phone: '81234567' });
  expect(wordsOf(asked.text)).toMatch(/Is she one of these\? Sample Walker/);
  await volunteer.formIn(asked, `${path}/bookings?person=${walker}`).send();
  await volunteer.mustBare(`${path}/bookings`, {
    fullName: 'Sample New',
    phone: '89990000',
    isMember: 'on',
    expiresAt: '2028-01-01',
    email: 'mine@example.org',
  });
  expect(
    (await server.rows('profiles')).find(({ fullName }) => fullName === 'Sample New').email,
  ).toBeNull();
  expect(await server.rows('terms')).toEqual([]);
  const { text } = await volunteer.get(`${path}/door`);
  expect(wordsOf(text)).toMatch(/1 of 3 here.*Phone …0000.*No. 00417/);
  expect(withoutIds(text)).not.toMatch(/1234567|00000000|1971-|Apr 1990|staff\/people/);
});

describe('an activity', () => {
  const move = (path, startsIn) =>
    server.staff.post(path, server.activityForm({ startsIn, capacity: '2' }));

  test.each(['Attended', 'NoShow'])(
    'with someone marked %s moves only within its day',
    async (status) => {
      const {
        path,
        people: [her],
      } = await crowd(1);
      await mark(her, status);
      expect((await move(path, 2 * HOUR)).status).toBe(303);
      expect(why(await move(path, 7 * DAY))).toEqual([
        409,
        expect.stringContaining('cannot move to another day'),
      ]);
      await mark(her, 'Booked');
      expect((await move(path, 7 * DAY)).status).toBe(303);
    },
  );

  test('that moves to another day forgets “I can’t come”, while seats are free', async () => {
    const {
      path,
      people: [kept, lost],
    } = await crowd(2, { capacity: '2' });
    await lost.post(`${lost.booking}/cannot-come`);
    await server.staff.must(`${path}/bookings`, { profileId: await server.staff.addPerson() });
    await kept.post(`${kept.booking}/cannot-come`);
    await move(path, 2 * HOUR);
    expect((await kept.mine()).cannotCome).toBe(true);
    await move(path, 7 * DAY);
    expect((await kept.mine()).cannotCome).toBeUndefined();
    expect(await lost.mine()).toMatchObject({ cannotCome: true });
  });

  test('offers the undo of a mark, however far ahead it now is', async () => {
    const {
      path,
      people: [here, absent],
    } = await crowd(2, { startsIn: 14 * HOUR });
    await mark(here, 'Attended');
    await mark(absent, 'NoShow');
    expect((await move(path, 30 * HOUR)).status).toBe(303);
    const { text } = await server.staff.get(`${path}/door`);
    expect(text.match(/<button[^>]*aria-pressed="true"[^>]*>/g)).toEqual([
      expect.not.stringContaining('disabled'),
      expect.not.stringContaining('disabled'),
    ]);
    for (const her of [here, absent]) expect((await mark(her, 'Booked')).status).toBe(303);
  });

  test('cannot be cancelled while someone is marked as here', async () => {
    const {
      path,
      people: [her],
    } = await crowd(1);
    await mark(her, 'Attended');
    expect(why(await server.staff.post(`${path}/cancel`))).toEqual([
      409,
      expect.stringContaining('Nothing was cancelled'),
    ]);
    await mark(her, 'Booked');
    await server.staff.must(`${path}/cancel`);
  });

  test('keeps its count on the overview after an erasure', async () => {
    const {
      people: [her],
    } = await crowd(1);
    await mark(her, 'Attended');
    await server.staff.must(`/people/${her.id}/erase`, { confirmEmail: her.email });
    expect(await words('')).toMatch(/1 here, 1 booked.*Activity attendances, last 7 days 1/);
  });

  test('keeps Paid when two records of hers are joined', async () => {
    const {
      path,
      people: [her],
    } = await crowd(1, { fee: '2' });
    const recordId = await server.staff.addPerson();
    await server.staff.must(`${path}/bookings`, { profileId: recordId });
    const { id } = (await server.rows('bookings')).find(({ profileId }) => profileId === recordId);
    await server.staff.must(`/bookings/${id}/paid`, { paid: 'on' });
    await server.staff.must(`/people/${her.id}/join`, { recordId });
    expect(await words(`${path}/door`)).toContain('0 of 1 here · 1 paid');
  });
});

describe('“I can’t come”', () => {
  test('is for the last 24 hours, tells staff, stops her reminder and is no absence', async () => {
    const {
      path,
      people: [her, other],
    } = await crowd(2, { startsIn: 25 * HOUR });
    const say = () => her.post(`${her.booking}/cannot-come`);
    expect(refusal(await say())).toEqual([409, 'NOT_ALLOWED']);
    await later(2 * HOUR, her);
    expect([
      (await her.delete(her.booking)).status,
      (await say()).status,
      (await say()).status,
    ]).toEqual([409, 204, 204]);
    expect(await words(path)).toMatch(/Seats taken 1 of 20.*Sample A .*Can’t come/);
    await server.travelTo('2027-06-12T19:00:00+08:00', her, other);
    await server.catchUp();
    expect([await her.notices(), await other.notices()]).toMatchObject([
      [],
      [{ kind: 'Reminder' }],
    ]);
    await server.travelTo(Date.parse(START) + 25 * HOUR, her, other);
    expect(refusal(await other.post(`${other.booking}/cannot-come`))).toEqual([409, 'TOO_LATE']);
    await server.staff.must(`${path}/rest-absent`);
    expect((await mark(her, 'NoShow')).status).toBe(409);
    expect(await her.mine()).toMatchObject({ status: 'Booked', cannotCome: true });
    expect(await words(`${path}/door`)).toMatch(
      /0 of 2 here · 1 absent · 1 can’t come.*Sample A .*Can’t come/,
    );
  });

  test('frees her seat, and can be taken back while one is free', async () => {
    const {
      path,
      people: [her],
    } = await crowd(1, { capacity: '1' });
    const cannotCome = `${her.booking}/cannot-come`;
    await her.post(cannotCome);
    expect((await her.delete(cannotCome)).status).toBe(204);
    await her.post(cannotCome);
    expect((await (await server.worker()).post(`${path}/bookings`)).status).toBe(201);
    expect(refusal(await her.delete(cannotCome))).toEqual([409, 'FULL']);
    expect(await her.mine()).toMatchObject({ cannotCome: true });
  });
});

describe('a course', () => {
  async function course(count, fields = {}) {
    const days = [0, 7, 14, 21].map((day) => day * DAY + HOUR);
    const form = {
      sessionStartAt: days.map(server.typed),
      sessionEndAt: days.map((ms) => server.typed(ms + HOUR)),
      sessionVenue: days.map(() => 'Room'),
      ...fields,
    };
    const path = `/courses/${await server.staff.course(form)}`;
    const people = [];
    while (people.length < count) {
      const her = await server.worker({
        fullName: ['နမူနာ <b>', 'Sample B', 'Sample C'][people.length],
      });
      const enrollmentId = (await her.post(`${path}/enrollments`)).body.id;
      people.push(
        Object.assign(her, {
          enrollmentId,
          mine: async () => (await her.get(path)).body.myEnrollment,
        }),
      );
    }
    const sessions = (await server.guest.get(path)).body.sessions.map(({ id }) => id);
    const attend = (week, { enrollmentId }, status = 'Attended') =>
      server.staff.must(`/sessions/${sessions[week]}/attendance`, { enrollmentId, status });
    return { path, people, sessions, attend };
  }

  test('that has started seats someone from its waitlist only when staff say so', async () => {
    const {
      path,
      people: [first, waiting, last],
      sessions,
    } = await course(3, { capacity: '1' });
    await later(DAY, waiting, last);
    const seat = ({ id }) => server.staff.post(`${path}/enrollments`, { profileId: id });
    expect(why(await seat(last))).toEqual([409, expect.stringContaining('A coordinator can')]);
    await server.staff.must(`/enrollments/${first.enrollmentId}/remove`);
    expect(await words(path)).toContain('Give her a seat');
    await seat(last);
    expect([await waiting.mine(), await last.mine()]).toMatchObject([
      { waitlistPos: 1 },
      { status: 'Enrolled' },
    ]);
    expect(await last.notices()).toMatchObject([
      { kind: 'Promoted', meetings: [{ startAt: '2027-06-19T05:00:00.000Z' }] },
    ]);
    await server.staff.must(`/sessions/${sessions[0]}/rest-absent`);
    expect(await server.rows('sessionMarks')).toEqual([]);
  });

  test('suggests who has completed it, and prints her certificate once staff confirm', async () => {
    const {
      path,
      people: [her, other],
      sessions,
      attend,
    } = await course(2);
    expect((await server.staff.postBare(`/enrollments/${her.enrollmentId}/complete`)).status).toBe(
      409,
    );
    await later(22 * DAY, her, other);
    for (const week of [0, 1, 2]) await attend(week, her);
    for (const week of [0, 3]) await attend(week, other);
    await server.staff.must(`/sessions/${sessions[3]}/rest-absent`);
    const form = await server.staff.form(path, `${path}/complete`);
    expect(form.fields.enrollmentId).toBe(her.enrollmentId);
    await form.send();
    expect([await her.mine(), await other.mine()]).toMatchObject([
      { status: 'Completed' },
      { status: 'Enrolled' },
    ]);
    expect((await her.mine()).attended.sort()).toEqual(sessions.slice(0, 3).sort());
    expect((await her.get('/me/schedule')).body.map(({ attended }) => attended)).toEqual([
      true,
      true,
      true,
      undefined,
    ]);
    const certificates = await words(`${path}/certificates`);
    expect(certificates).toMatch(
      /Sample Charity Certificate of completion နမူနာ <b> has completed the course Sample course 4 sessions, 12 June 2027 to 3 July 2027/,
    );
    expect(certificates).not.toContain('Sample B');
    await server.staff.must(`/enrollments/${her.enrollmentId}/uncomplete`);
    expect((await her.mine()).status).toBe('Enrolled');
  });

  test('neither moves nor cancels a session that someone came to', async () => {
    const {
      path,
      people: [her],
      sessions,
      attend,
    } = await course(1);
    await attend(0, her);
    const move = async () => {
      const { fields, send } = await server.staff.form(path);
      return send({
        sessionStartAt: fields.sessionStartAt.with(0, server.typed(2 * DAY)),
        sessionEndAt: fields.sessionEndAt.with(0, server.typed(2 * DAY + HOUR)),
      });
    };
    expect(why(await move())).toEqual([409, expect.stringContaining('cannot move to another day')]);
    for (const cancelled of [`/sessions/${sessions[0]}`, path])
      expect(why(await server.staff.post(`${cancelled}/cancel`))).toEqual([
        409,
        expect.stringContaining('Nothing was cancelled'),
      ]);
    await attend(0, her, 'Enrolled');
    expect((await move()).status).toBe(303);
  });

  test('keeps the past of a student who is removed, or withdraws after her mark', async () => {
    const {
      path,
      people: [removed, withdrawn],
      sessions,
      attend,
    } = await course(2);
    await attend(0, withdrawn);
    expect((await withdrawn.delete(`/enrollments/${withdrawn.enrollmentId}`)).status).toBe(204);
    await later(15 * DAY, removed, withdrawn);
    for (const week of [0, 2]) await attend(week, removed);
    await server.staff.must(`/enrollments/${removed.enrollmentId}/remove`);

    const tallies = sessions.map(
      async (id) => /\d of \d here/.exec(await words(`/sessions/${id}/door`))[0],
    );
    expect((await Promise.all(tallies)).join()).toBe(
      '2 of 2 here,0 of 1 here,1 of 1 here,0 of 0 here',
    );
    const past = async (her) =>
      (await her.get('/me/schedule')).body.map((item) =>
        item.attended ? 'came' : item.cancelledByOrganiser ? 'off' : 'held',
      );
    expect([await past(removed), await past(withdrawn)]).toEqual([
      ['came', 'held', 'came', 'off'],
      ['came'],
    ]);
    expect((await withdrawn.get('/me/places')).body.courses).toMatchObject([
      { myEnrollment: null, attendedBefore: [sessions[0]] },
    ]);
    expect(await words(path)).toMatch(/Sample B Left 1 of 2/);
    expect((await server.staff.get(`${path}/list.csv`)).text).toMatch(
      /Withdrawn,,,,,Attended,,Attended,\r/,
    );
    expect(await words('/reports')).toContain('Session attendances 3');
  });

  test('that is full takes a walk-in once staff confirm', async () => {
    const {
      path,
      sessions: [doorId],
    } = await course(2);
    await later(HOUR);
    await server.staff.must(`/sessions/${doorId}/rest-absent`);
    const profileId = await server.staff.addPerson();
    const asked = await server.staff.post(`${path}/enrollments`, { profileId, doorId });
    expect([asked.status, wordsOf(asked.text)]).toEqual([
      409,
      expect.stringContaining('Let her in, over capacity'),
    ]);
    await server.staff.formIn(asked, `${path}/enrollments?person=${profileId}`).send();
    expect(await words(`/sessions/${doorId}/door`)).toContain(
      '1 of 3 here · 2 absent 1 over capacity',
    );
  });

  test('of 110 students is completed by all of them at once', async () => {
    const { path, sessions } = await course(0, { capacity: '110' });
    await later(21 * DAY + HOUR);
    for (let count = 0; count < 110; count++)
      await server.staff.mustBare(`${path}/enrollments`, {
        fullName: `Sample ${count}`,
        phone: `+6580001${100 + count}`,
        doorId: sessions[3],
      });
    await server.staff.must(`${path}/complete`);
    expect((await server.rows('enrollments')).filter(({ completed }) => completed)).toHaveLength(
      110,
    );
  });

  test('gives her marks back to a student who is removed and enrolled again', async () => {
    const {
      path,
      people: [her],
      sessions,
      attend,
    } = await course(1, { fee: '2' });
    const session = `/sessions/${sessions[0]}`;
    await attend(0, her);
    await server.staff.must(`${session}/paid`, { enrollmentId: her.enrollmentId, paid: 'on' });
    await server.staff.must(`/enrollments/${her.enrollmentId}/remove`);
    expect(await words('/today')).toContain('1 here, 1 enrolled');
    await server.staff.must(`${path}/enrollments`, { profileId: her.id });
    expect(await words(`${session}/door`)).toContain('1 of 1 here · 1 paid');
    await attend(0, { enrollmentId: (await her.mine()).id });
    expect(await words('/reports')).toContain('Session attendances 1');
  });

  test('gives her the marks of a removed record that is joined to her account', async () => {
    const {
      path,
      people: [her],
      sessions,
      attend,
    } = await course(1);
    const recordId = await server.staff.addPerson();
    await server.staff.must(`${path}/enrollments`, { profileId: recordId });
    const { id } = (await server.rows('enrollments')).find(
      ({ profileId }) => profileId === recordId,
    );
    await attend(0, { enrollmentId: id });
    await server.staff.must(`/enrollments/${id}/remove`);
    await server.staff.must(`/people/${her.id}/join`, { recordId });
    expect((await her.mine()).attended).toEqual([sessions[0]]);
  });

  test('is either cancelled or completed, and never both', async () => {
    const {
      path,
      people: [her, other],
    } = await course(2);
    await later(DAY);
    await server.staff.mustBare(`/enrollments/${her.enrollmentId}/complete`);
    expect(await words(`${path}/certificates`)).toContain('Sample course 12 June 2027 Signed');
    expect(why(await server.staff.post(`${path}/cancel`))).toEqual([
      409,
      expect.stringContaining('would lose her certificate'),
    ]);
    await server.staff.must(`/enrollments/${her.enrollmentId}/uncomplete`);
    await server.staff.must(`${path}/cancel`);
    expect((await server.staff.get(`${path}/certificates`)).status).toBe(409);
    expect(
      (await server.staff.postBare(`/enrollments/${other.enrollmentId}/complete`)).status,
    ).toBe(409);
    expect(await words(path)).not.toMatch(/Print certificates|Who has completed/);
  });

  test('that is over cannot be cancelled', async () => {
    const { path } = await course(1);
    await later(100 * DAY);
    expect(why(await server.staff.postBare(`${path}/cancel`))).toEqual([
      409,
      expect.stringContaining('is over'),
    ]);
  });

  test('keeps its attendance through edits', async () => {
    const {
      path,
      people: [her],
      sessions,
      attend,
    } = await course(1);
    await attend(0, her);
    const form = await server.staff.form(path);
    const moved = {
      title: 'Renamed',
      sessionStartAt: form.fields.sessionStartAt.map((time) => time.replace('T13', 'T12')),
    };
    expect((await form.send(moved)).status).toBe(303);
    const again = await server.staff.form(path);
    const emptied = Object.fromEntries(
      ['sessionStartAt', 'sessionEndAt', 'sessionVenue'].map((name) => [
        name,
        again.fields[name].with(0, ''),
      ]),
    );
    expect(why(await again.send(emptied))).toEqual([
      409,
      expect.stringContaining('Attendance was taken'),
    ]);
    expect((await her.mine()).attended).toEqual([sessions[0]]);
  });
});
