import { APPLICATION, DAY, HOUR, PASSWORD, TICKET } from '../testing/client';
import { wordsOf } from '../testing/forms';
import { serverForEachTest, START } from '../testing/harness';

const server = serverForEachTest();
const EMAIL = 'caseworker@example.org';
const read = async (path) => (await server.guest.get(path)).body;
const logged = async () =>
  (await server.rows('staffLog')).filter(({ action }) => !/^staff\.|\.open$/.test(action));
let her;
beforeEach(async () => void (her = await server.worker()));

async function openTicket() {
  const path = `/tickets/${(await her.post('/me/tickets', TICKET)).body.id}`;
  return { path, form: await server.staff.form(path, `${path}/reply`) };
}

describe('a double click is one action, shown as success', () => {
  const CLICKS = {
    'activity.publish': async () => [
      '/activities/new',
      '/activities',
      server.activityForm(),
      'Published',
    ],
    'course.publish': async () => ['/courses/new', '/courses', server.courseForm(), 'Published'],
    async 'ticket.reply'() {
      const { path } = await openTicket();
      return [path, `${path}/reply`, { body: 'Private words' }, 'Your reply is sent'];
    },
    async 'membership.approve'() {
      await her.post('/me/membership', APPLICATION);
      return [`/people/${her.id}`, `/people/${her.id}/approve`, {}, 'Sample Worker is approved'];
    },
    async 'enrollment.remove'() {
      const path = `/courses/${await server.staff.course()}`;
      const { id } = (await her.post(`${path}/enrollments`)).body;
      return [path, `/enrollments/${id}/remove`, {}, 'She is removed'];
    },
    async 'course.delete'() {
      const path = `/courses/${await server.staff.course()}`;
      return [path, `${path}/delete`, {}, 'is deleted'];
    },
    'person.erase': async () => [
      `/people/${her.id}`,
      `/people/${her.id}/erase`,
      { confirmEmail: her.email },
      'She is erased',
    ],
  };

  test.each(Object.keys(CLICKS))('%s', async (name) => {
    const [page, action, typed, says] = await CLICKS[name]();
    const form = await server.staff.form(page, action);
    const answers = [
      ...(await Promise.all([form.send(typed), form.send(typed)])),
      await form.send(typed),
    ];
    expect(new Set(answers.map(({ status, location }) => `${status} ${location}`))).toEqual(
      new Set([`303 ${answers[0].location}`]),
    );
    expect((await logged()).filter(({ action }) => action === name)).toHaveLength(1);
    expect((await server.staff.follow(answers[2])).text).toContain(says);
    expect((await server.staff.follow(answers[2])).text).not.toContain(says);
  });
});

test('the same page sent again with other text is a new action', async () => {
  const form = await server.staff.form('/activities/new', '/activities');
  for (const title of ['One', 'One', 'Two']) await form.send(server.activityForm({ title }));
  expect((await read('/activities')).map(({ title }) => title).sort()).toEqual(['One', 'Two']);
});

test('the log says who did what to which record and when, and nothing that was typed or refused', async () => {
  const { path, form } = await openTicket();
  await form.send({ body: '' });
  await form.send({ body: 'Private words' });
  const [{ id: staffId }] = await server.rows('staff');
  expect(await logged()).toEqual([
    {
      id: expect.any(String),
      sealedMessage: null,
      summary: null,
      staffId,
      action: 'ticket.reply',
      recordId: path.split('/')[2],
      profileId: her.id,
      requestHash: expect.stringMatching(/^[\w-]{43}$/),
      at: START,
    },
  ]);
});

describe('when a colleague was first', () => {
  test('her move is shown and stands, and sending again keeps both changes', async () => {
    const path = `/activities/${await server.staff.activity({ description: 'One\nTwo', membersOnly: 'on' })}`;
    const [first, second] = [await server.staff.form(path), await server.staff.form(path)];
    await first.send({
      startAt: '2027-06-20T10:00',
      endAt: '2027-06-20T12:00',
      venue: 'Park',
      membersOnly: [],
    });
    const moved = await read(path);

    const held = await second.send({ capacity: '35', description: 'One\r\nTwo' });
    expect([held.status, await read(path)]).toEqual([409, moved]);
    expect(wordsOf(held.text)).toMatch(
      /page was open: Members only: No Venue: Park Starts: Sun 20 Jun 2027, 10:00 Ends: [^:]*:00 What you typed/,
    );
    expect((await server.staff.formIn(held, path).send()).status).toBe(303);
    expect(await read(path)).toEqual({ ...moved, capacity: 35, version: 3 });
  });

  test('a form that came back with an error, or with more rows, is still checked', async () => {
    const path = `/courses/${await server.staff.course()}`;
    const form = await server.staff.form(path);
    const withError = server.staff.formIn(await form.send({ capacity: '0' }), path);
    await server.staff.must(path, server.courseForm({ title: 'Renamed' }));
    const withRows = server.staff.formIn(
      await withError.send({ capacity: '5', moreSessions: 'on' }),
      path,
    );
    expect([withRows.fields.sessionVenue.length, (await withRows.send()).status]).toEqual([5, 409]);
  });

  test('edits to different sessions are both kept, with the sessions that she added and removed', async () => {
    const sessions = (days, venues) => ({
      sessionStartAt: days.map((day) => day && `2027-07-${day}T10:00`),
      sessionEndAt: days.map((day) => day && `2027-07-${day}T12:00`),
      sessionVenue: venues,
    });
    const path = `/courses/${await server.staff.course(sessions([11, 12, 13], ['A', 'B', 'C']))}`;
    const [first, second] = [await server.staff.form(path), await server.staff.form(path)];
    await first.send(sessions([10, 12, '', 20], ['Moved', 'B', '', 'Added']));
    const held = await second.send({ sessionVenue: ['A', 'Mine', 'C'] });
    expect(wordsOf(held.text)).toMatch(/Session 1: Sat 10 Jul.*Moved Session 3: Tue 20 Jul.*Added/);
    await server.staff.formIn(held, path).send();
    expect((await read(path)).sessions.map(({ venue }) => venue)).toEqual([
      'Moved',
      'Mine',
      'Added',
    ]);
  });

  test('her move of a session and another’s change of its venue are both kept', async () => {
    const path = `/courses/${await server.staff.course()}`;
    const [first, second] = [await server.staff.form(path), await server.staff.form(path)];
    await first.send(server.courseForm({ startsIn: 4 * DAY }));
    const [moved] = (await read(path)).sessions;
    await server.staff.formIn(await second.send({ sessionVenue: ['Park', 'Room 2'] }), path).send();
    expect((await read(path)).sessions[0]).toEqual({ ...moved, venue: 'Park' });
  });

  test('a booking that arrives meanwhile does not hold up an edit', async () => {
    const path = `/activities/${await server.staff.activity()}`;
    const form = await server.staff.form(path);
    await her.post(`${path}/bookings`);
    expect((await form.send({ capacity: '35' })).status).toBe(303);
  });

  test('an application that the page did not show is not approved', async () => {
    const person = `/people/${her.id}`;
    await her.post('/me/membership', APPLICATION);
    const form = await server.staff.form(person, `${person}/approve`);
    await (
      await server.staffAs('coordinator')
    ).must(`${person}/reject`, { rejectReason: 'Wrong permit' });
    await her.post('/me/membership', { ...APPLICATION, permitLast4: '999Z' });
    const held = await form.send({ expiresAt: '2027-12-31' });
    expect([held.status, (await her.get('/me/membership')).body.status]).toEqual([409, 'Pending']);
    expect(wordsOf(held.text)).toMatch(
      /was open: Sample coordinator.*Rejected: Wrong permit Work permit ends in: 999Z/,
    );
    expect(server.staff.formIn(held, `${person}/approve`).fields.expiresAt).toBe('2027-12-31');
  });

  test('someone who has just been given a seat is not removed as if she were waiting', async () => {
    const path = `/courses/${await server.staff.course({ capacity: '1' })}`;
    const other = await server.worker();
    const [seat, place] = [
      (await other.post(`${path}/enrollments`)).body,
      (await her.post(`${path}/enrollments`)).body,
    ];
    const form = await server.staff.form(path, `/enrollments/${place.id}/remove`);
    await other.delete(`/enrollments/${seat.id}`);
    expect(wordsOf((await form.send()).text)).toContain('Her place: Enrolled');
  });

  test('what was typed is shown even if its form, or its record, is gone', async () => {
    const [activity, course] = [
      `/activities/${await server.staff.activity()}`,
      `/courses/${await server.staff.course()}`,
    ];
    const forms = [await server.staff.form(activity), await server.staff.form(course)];
    await server.staff.must(`${activity}/cancel`);
    await server.staff.must(`${course}/delete`);
    const answers = await Promise.all(
      forms.map((form) => form.send({ description: 'An hour’s <work>' })),
    );
    expect(answers.map(({ status }) => status)).toEqual([409, 404]);
    for (const { text } of answers)
      expect(wordsOf(text)).toMatch(/What you typed.*Description An hour’s <work>/);
  });
});

describe('after the session has ended', () => {
  const signInFrom = (page, password = PASSWORD) =>
    server.staff.formIn(page, '/login').send({ email: EMAIL, password });

  test('a form is kept through a wrong password and a right one, and is sent only by her', async () => {
    const { path, form } = await openTicket();
    server.tick(12 * HOUR);
    const body = 'A long "careful"\nreply, နမူနာ';
    const asked = await form.send({ body });
    expect([asked.status, await server.rows('ticketMessages')]).toEqual([401, []]);
    expect((await server.bytes()).includes(server.staff.formIn(asked, '/login').fields.kept)).toBe(
      false,
    );

    const signedIn = await signInFrom(await signInFrom(asked, 'mistyped'));
    expect(signedIn.location).toBe(`/staff${path}`);
    const page = await server.staff.follow(signedIn);
    expect(page.text).toContain('has not been sent yet');
    expect((await server.rows('staffSessions')).filter(({ keptForm }) => keptForm)).toEqual([]);
    await server.staff.formIn(page, `${path}/reply`).send();
    expect(await server.rows('ticketMessages')).toMatchObject([{ body }]);
  });

  test('the kept form is still stale if the record has changed', async () => {
    const path = `/activities/${await server.staff.activity()}`;
    const form = await server.staff.form(path);
    await server.staff.must(path, server.activityForm({ venue: 'Park' }));
    server.tick(12 * HOUR);
    const page = await server.staff.follow(await signInFrom(await form.send({ capacity: '35' })));
    expect((await server.staff.formIn(page, path).send()).status).toBe(409);
  });

  test('a kept form cannot lead off the staff pages', async () => {
    const { form } = await openTicket();
    server.tick(12 * HOUR);
    const signedIn = await signInFrom(
      await form.send({ body: 'My words', _page: '//other.example' }),
    );
    expect(signedIn.location).toBe('/staff');
    expect(wordsOf((await server.staff.follow(signedIn)).text)).toMatch(/What you typed.*My words/);
  });
});
