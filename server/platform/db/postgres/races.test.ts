import { randomUUID } from 'node:crypto';

import { APPLICATION, HOUR, MINUTE, PASSWORD, TICKET } from '../../../testing/client';
import { startPair } from '../../../testing/command';
import { removeFolders } from '../../../testing/machine';
import { ask } from '../../../testing/storage';
import { connectPool } from './connection';

let pair;
let pool;
afterEach(async () => {
  await pool.end();
  await Promise.all(pair.servers.map((server) => server.stop()));
  removeFolders();
});

const count = async (rows) => (await ask(pair.env, `select count(*) from ${rows}`))[0].count;
const statuses = (answers) => answers.map(({ status }) => status).sort();

const WAITING = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** One request to each server, with every change slowed, so that two transactions that may overlap always do. */
async function atOnce(send) {
  await pool.query('update pace set seconds = 0.1');
  // Neither makes its first change until the other has come as far as it can, however late that is.
  const gate = await pool.connect();
  await gate.query('begin; lock table pace');
  let answered = 0;
  const requests = pair.servers.map((server, index) =>
    send(server, index).finally(() => answered++),
  );
  while (answered + (await pool.query(WAITING)).rowCount < requests.length);
  await gate.query('commit').finally(() => gate.release());
  const answers = await Promise.all(requests);
  await pool.query('update pace set seconds = 0');
  return answers;
}

/** With one person, both requests are hers. */
const together = (method, path, people, body?, headers?) =>
  atOnce(({ guest }, index) =>
    guest[method](path, body, {
      ...headers,
      authorization: `Bearer ${people[index % people.length].accessToken}`,
    }),
  );

const seatsTaken = async (id) => (await pair.guest.get(`/activities/${id}`)).body.bookedCount;

/** Each gives what happened, and what should have. */
const RACES = {
  async 'the last seat'([a, b]) {
    const id = await pair.staff.activity({ capacity: '1' });
    const answers = await together('post', `/activities/${id}/bookings`, [a, b]);
    return [
      [statuses(answers), await seatsTaken(id)],
      [[201, 409], 1],
    ];
  },
  async 'booking twice'([a]) {
    const id = await pair.staff.activity();
    const answers = await together('post', `/activities/${id}/bookings`, [a]);
    return [
      [statuses(answers), await seatsTaken(id)],
      [[200, 201], 1],
    ];
  },
  async 'cancelling a booking twice'([a, b]) {
    const id = await pair.staff.activity();
    await b.post(`/activities/${id}/bookings`);
    const { body } = await a.post(`/activities/${id}/bookings`);
    await together('delete', `/bookings/${body.id}`, [a]);
    return [await seatsTaken(id), 1];
  },
  async 'waiting together'([a, b, c]) {
    const id = await pair.staff.activity({ capacity: '1' });
    await c.post(`/activities/${id}/bookings`);
    const answers = await together('post', `/activities/${id}/waitlist`, [a, b]);
    return [answers.map(({ body }) => body.position).sort(), [1, 2]];
  },
  async 'a freed seat, and someone who does not wait'([a, b, c]) {
    const path = `/activities/${await pair.staff.activity({ capacity: '1', startsIn: 2 * HOUR })}`;
    const { id } = (await a.post(`${path}/bookings`)).body;
    await b.post(`${path}/waitlist`);
    const answers = await atOnce(({ guest }, index) =>
      guest.post([`/bookings/${id}/cannot-come`, `${path}/bookings`][index], undefined, {
        authorization: `Bearer ${[a, c][index].accessToken}`,
      }),
    );
    return [
      [statuses(answers), (await b.get(path)).body.myBooking?.fromWaitlist],
      [[204, 409], true],
    ];
  },
  async 'two seats freed together'([a, b, c, d]) {
    const id = await pair.staff.activity({ capacity: '2' });
    const held = [];
    for (const her of [a, b]) held.push((await her.post(`/activities/${id}/bookings`)).body.id);
    for (const her of [c, d]) await her.post(`/activities/${id}/waitlist`);
    await atOnce((_, index) => pair.desks[index].postBare(`/bookings/${held[index]}/cancel`));
    return [
      [await seatsTaken(id), await count(`waitlist where "activityId" = '${id}'`)],
      [2, 0],
    ];
  },
  async 'two walk-ins for the last seat'(people) {
    const id = await pair.staff.activity({ capacity: '1', startsIn: -MINUTE });
    const answers = await atOnce((_, index) =>
      pair.desks[index].postBare(`/activities/${id}/bookings`, {
        profileId: people[index].id,
        doorId: id,
      }),
    );
    return [
      [statuses(answers), await seatsTaken(id)],
      [[303, 409], 1],
    ];
  },
  async 'enrolling together'([a, b]) {
    const id = await pair.staff.course({ capacity: '1' });
    const answers = await together('post', `/courses/${id}/enrollments`, [a, b]);
    return [answers.map(({ body }) => body.status).sort(), ['Enrolled', 'Waitlisted']];
  },
  async 'withdrawing together'(people) {
    const id = await pair.staff.course({ capacity: '2' });
    const places = [];
    for (const her of people) places.push((await her.post(`/courses/${id}/enrollments`)).body.id);
    await atOnce(({ guest }, index) =>
      guest.delete(`/enrollments/${places[index]}`, undefined, {
        authorization: `Bearer ${people[index].accessToken}`,
      }),
    );
    return [await count(`enrollments where "courseId" = '${id}' and status = 'Enrolled'`), 2];
  },
  async 'replying together'([a]) {
    const { id } = (await a.post('/me/tickets', TICKET)).body;
    const answers = await together('post', `/tickets/${id}/messages`, [a], { body: 'Hello' });
    return [statuses(answers), [201, 201]];
  },
  async 'a repeated key'([a]) {
    const headers = { 'idempotency-key': randomUUID() };
    const answers = await together('post', '/me/tickets', [a], TICKET, headers);
    return [
      [statuses(answers), answers[0].body.id],
      [[201, 201], answers[1].body.id],
    ];
  },
  async 'a rate limit'() {
    const her = await pair.worker();
    for (let sent = 0; sent < 59; sent++) await her.post('/me/tickets', TICKET);
    return [statuses(await together('post', '/me/tickets', [her], TICKET)), [201, 429]];
  },
  async 'approving twice'() {
    const her = await pair.worker();
    await her.post('/me/membership', APPLICATION);
    await atOnce((_, index) => pair.desks[index].postBare(`/people/${her.id}/approve`));
    return [await count(`"membershipDecisions" where "profileId" = '${her.id}'`), 1];
  },
};

async function start() {
  pair = await startPair();
  pool = connectPool(pair.env.DATABASE_URL);
  pair.desks = pair.servers.map((server) => server.browser(pair.env.PUBLIC_URL));
  for (const desk of pair.desks) await desk.signIn('caseworker@example.org', PASSWORD);
  const people = await Promise.all(Array.from({ length: 4 }, () => pair.worker()));
  const slowed = 'activities enrollments tickets ticketMessages memberships attempts'.split(' ');
  const slowDown = `create table pace as select 0.0 as seconds;
    create function dawdle() returns trigger language plpgsql
    as 'begin perform pg_sleep(seconds) from pace; return null; end';
    ${slowed.map((table) => `create trigger slow before insert or update on "${table}" execute function dawdle()`).join(';')}`;
  await ask(pair.env, slowDown);
  return people;
}

test('races between two servers all end right', async () => {
  const people = await start();
  for (const [name, race] of Object.entries(RACES)) {
    const [got, wanted] = await race(people);
    expect([name, got]).toEqual([name, wanted]);
  }
});

test('without the lock, races go wrong', async () => {
  const people = await start();
  // A closer match for the number that the servers pass, so it is chosen over PostgreSQL's own.
  await ask(
    pair.env,
    `create function pg_advisory_xact_lock(integer) returns void language sql as ''`,
  );
  const wrong = [];
  for (const [name, race] of Object.entries(RACES)) {
    const [got, wanted] = await race(people);
    if (JSON.stringify(got) !== JSON.stringify(wanted)) wrong.push(name);
  }
  // The others are also held apart by a row that both change first.
  expect(wrong).toEqual(
    expect.arrayContaining([
      'booking twice',
      'cancelling a booking twice',
      'a repeated key',
      'a rate limit',
    ]),
  );
});
