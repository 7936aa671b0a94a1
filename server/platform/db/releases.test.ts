import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import { getMembership } from '../../features/membership/service';
import { countMembers } from '../../features/reports/members';
import { wordsOf } from '../../testing/forms';
import { command } from '../../testing/command';
import { startServer } from '../../testing/harness';
import { dataFolder, removeFolders } from '../../testing/machine';
import { ask, everyRow, onSqlite, storageOf } from '../../testing/storage';
import { MIGRATIONS } from './migrations/index';
import { openDatabase } from './open';
import { copyToPostgres } from './postgres/transfer';
import { connect, databaseFile } from './sqlite/connection';

afterEach(removeFolders);

function fromRelease(release) {
  const folder = dataFolder();
  copyFileSync(`${__dirname}/fixtures/${release}.db`, databaseFile(folder));
  return folder;
}

/** On PostgreSQL the rows first go into that release's own tables, so that the upgrade runs there. */
async function asReleased(folder) {
  const storage = await storageOf(folder);
  if (storage.DATABASE_URL) {
    const sqlite = connect(folder);
    await copyToPostgres(sqlite, storage.DATABASE_URL).finally(() => sqlite.close());
  }
  return storage;
}

async function upgraded(folder) {
  const released = await ask({ DATA_DIR: folder }, 'select * from migrations');
  const storage = await asReleased(folder);
  const applied = async () => (await ask(storage, 'select * from migrations')).length;
  expect(await applied()).toBe(released.length);
  await (await openDatabase(storage)).close();
  expect(await applied()).toBe(MIGRATIONS.length);
  return storage;
}

test('a database from release 0.1.0 opens whole', async () => {
  const server = await startServer({ folder: (await upgraded(fromRelease('0.1.0'))).DATA_DIR });
  try {
    await server.travelTo('2027-01-06T00:00:00Z');
    const { body } = await server.guest.post('/auth/login', {
      email: 'member@example.org',
      password: 'sample123',
    });
    const read = async (path) =>
      (await server.guest.get(path, undefined, { authorization: `Bearer ${body.accessToken}` }))
        .body;
    expect(body.profile.fullName).toBe('Sample Member');
    expect(await read('/me/membership')).toMatchObject({
      status: 'Active',
      memberNo: 'M00001',
      expiresAt: '2028-01-04',
      permitLast4: '000A',
    });
    expect((await read('/activities')).map(({ bookedCount }) => bookedCount)).toEqual([
      2, 0, 3, 1, 2, 0, 0,
    ]);
    expect(
      (await read('/me/schedule')).map(({ cancelledByOrganiser }) => cancelledByOrganiser),
    ).toEqual([false, false, true, false, false, false]);
    const [ticket] = await read('/me/tickets');
    expect(ticket).toMatchObject({
      subject: 'My salary is late',
      status: 'AwaitingUser',
      unreadForUser: 1,
    });
    expect(await read(`/tickets/${ticket.id}/messages`)).toMatchObject([
      { author: 'Staff', body: expect.stringContaining('We can help') },
    ]);

    const coordinator = server.browser();
    await coordinator.signIn('coordinator@example.org', 'sample123');
    const full = (await read('/courses')).find(({ status }) => status === 'Full');
    expect((await coordinator.get(`/courses/${full.id}`)).text).toMatch(
      /Sample Applicant.*Position 1.*Sample Person B.*Position 2/s,
    );
  } finally {
    await server.stop();
  }
});

test('a database from release 0.2.0 keeps every row', async () => {
  const folder = fromRelease('0.2.0');
  const { migrations, ticketPhotos, ...before } = await everyRow({ DATA_DIR: folder });
  expect(before.sessionMarks.length).toBeGreaterThan(0);
  const after = await everyRow(await upgraded(folder));

  // What these columns held is in other tables now, and the next test reads it there.
  const without = (rows, names) =>
    rows.map((row) =>
      Object.fromEntries(Object.entries(row).filter(([name]) => !names.includes(name))),
    );
  const waiting = after.applications.filter(({ rejectReason }) => !rejectReason);
  const messages = after.ticketMessages.map((row) => ({ ...row, photoId: row.attachmentId }));
  const counters = after.counters.filter(({ name }) => name !== 'caseNo');
  expect(ticketPhotos.length).toBeGreaterThan(0);
  expect({ ...after, applications: waiting, ticketMessages: messages, counters }).toMatchObject({
    ...before,
    attachments: ticketPhotos,
    activities: without(before.activities, ['bookedCount']),
    bookings: without(before.bookings, ['paid', 'seatGiven']),
    enrollments: without(before.enrollments, ['paid']),
    tickets: without(before.tickets, ['waitingSince', 'unansweredSince', 'cameBack', 'followUpOn']),
    profiles: without(before.profiles, ['searchName', 'importedAs']),
    memberships: without(before.memberships, ['status', 'startsAt', 'expiresAt', 'rejectReason']),
    applications: without(before.applications, ['emergencyName', 'emergencyPhone']),
  });
});

test('seats from release 0.2.0 follow the seat rule, and each Paid becomes a payment', async () => {
  const folder = fromRelease('0.2.0');
  const old = connect(folder);
  old.exec(`update bookings set seatGiven = 1 where id in (
      select min(id) from bookings where attendance = 'NoShow' union select min(id) from bookings where cannotCome = 1);
    update activities set bookedCount = bookedCount - (select sum(seatGiven) from bookings where activityId = activities.id)
      where id in (select activityId from bookings);
    update enrollments set paid = 1 where id = (select min(enrollments.id) from enrollments join courses on courses.id = courseId where feeCents = 3000);
    insert into staffLog (id, staffId, action, recordId, profileId, at)
      select 'tick', (select min(id) from staff), 'attendance.pay', id, profileId, '2027-01-03T02:00:00.000Z' from enrollments where paid = 1`);
  const paid = old.prepare('select count(*) from bookings where paid = 1').pluck().get();
  old.close();

  const { activities, bookings, payments, staff } = await everyRow(await upgraded(folder));
  for (const { id, bookedCount, listedCount, hereCount, endAt } of activities) {
    const hers = bookings.filter(
      ({ activityId, status }) => activityId === id && status === 'Booked',
    );
    expect(hers.filter(({ cannotCome, attendance }) => attendance || !cannotCome)).toHaveLength(
      bookedCount,
    );
    expect(hers).toHaveLength(listedCount);
    expect(hers.filter(({ attendance }) => attendance === 'Attended')).toHaveLength(hereCount);
    expect(hers.filter(({ endsAt }) => endsAt !== endAt)).toEqual([]);
  }
  expect(paid).toBeGreaterThan(10);
  expect(payments.filter(({ kind, cents }) => kind === 'Activity' && cents === 200)).toHaveLength(
    paid,
  );
  expect(payments.filter(({ kind }) => kind === 'Course')).toMatchObject([
    { cents: 3000, takenBy: staff[0].id, takenAt: '2027-01-03T02:00:00.000Z' },
  ]);
});

test('the queue of release 0.2.0 is as it was, and cases that were out of sight come back a few a day', async () => {
  const folder = fromRelease('0.2.0');
  const old = connect(folder);
  const awaiting = old.prepare(`select * from tickets where status = 'AwaitingUser'`).get();
  const insert = old.prepare(
    `insert into tickets values (${Object.keys(awaiting).map((name) => `@${name}`)})`,
  );
  const quiet = { ...awaiting, urgency: 'Normal', requestHash: null, requestKey: null };
  Object.assign(quiet, { cameBack: null, unreadForStaff: 0, followUpOn: null });
  for (let count = 0; count < 60; count++) insert.run({ ...quiet, id: `quiet ${count}` });
  insert.run({ ...quiet, id: 'chosen', followUpOn: '2099-01-02' });
  const queue = old
    .prepare(
      `select id from tickets where status in ('Open', 'InProgress') or unreadForStaff > 0 or cameBack is not null`,
    )
    .pluck()
    .all();
  old.close();

  const { tickets, caseTexts } = await everyRow(await upgraded(folder));
  const [parked, due] = [true, false].map((hasDay) =>
    tickets.filter(
      ({ dueAt, parkedUntil }) =>
        dueAt && hasDay === dueAt.endsWith('T16:00:00.000Z') && (!hasDay || parkedUntil),
    ),
  );
  expect(due.map(({ id }) => id).sort()).toEqual(queue.sort());
  expect(parked.length).toBeGreaterThan(60);
  for (const { parkedUntil } of parked)
    expect(parked.filter((each) => each.parkedUntil === parkedUntil).length).toBeLessThan(11);
  expect(parked.find(({ id }) => id === 'chosen').dueAt).toBe('2099-01-01T16:00:00.000Z');
  expect(new Set(caseTexts.map(({ number }) => number)).size).toBe(tickets.length);
});

test('members from release 0.2.0 keep their cards, and past reports their figures', async () => {
  // Random histories that were played on that release, with what it then gave for them.
  const { now, rows, cards, reports } = JSON.parse(
    readFileSync(`${__dirname}/fixtures/0.2.0-members.json`, 'utf8'),
  );
  const folder = fromRelease('0.2.0');
  const old = connect(folder);
  old.exec('delete from memberships; delete from applications; delete from membershipDecisions');
  for (const [table, [columns, ...values]] of Object.entries(rows)) {
    const insert = old.prepare(
      `insert into ${table} (${columns}) values (${columns.map(() => '?')})`,
    );
    for (const row of values) insert.run(row);
  }
  old.close();

  const server = await startServer({ folder: (await upgraded(folder)).DATA_DIR });
  try {
    await server.travelTo(now);
    const cardOf = ({ profileId }) => getMembership(server.ctx, server.ctx.db.read, profileId);
    expect(await Promise.all(cards.map(cardOf))).toMatchObject(cards);
    for (const { from, to, ...figures } of reports)
      expect({ from, ...(await countMembers(server.ctx, { from, to })) }).toEqual({
        from,
        ...figures,
      });

    expect(wordsOf((await server.staff.get('/people?q=nuraini')).text)).toContain('Nur’aini');
    const ended = cards.find(({ rejectReason }) => rejectReason === 'Sample ending');
    await server.staff.must(`/people/${ended.profileId}/undo`);
    expect((await cardOf(ended)).expiresAt > ended.expiresAt).toBe(true);
  } finally {
    await server.stop();
  }
});

test('a database from release 0.3.0 opens whole', async () => {
  const folder = fromRelease('0.3.0');
  const { migrations, ...before } = await everyRow({ DATA_DIR: folder });
  expect(migrations.at(-1).name).toBe(
    MIGRATIONS.findLast(({ release }) => release === '0.3.0').name,
  );
  for (const table of ['terms', 'payments', 'waitlist', 'posts', 'caseTexts', 'attachments'])
    expect([table, before[table].length > 0]).toEqual([table, true]);
  // A later migration may add tables and columns. One that moves a value must say here where to.
  expect(await everyRow(await upgraded(folder))).toMatchObject(before);

  const her = before.profiles.find(({ email }) => email === 'member@example.org');
  const hers = (rows) => rows.filter(({ profileId }) => profileId === her.id);
  const madeAt = before.staffLog.map(({ at }) => at).sort();
  const server = await startServer({ folder, at: madeAt.at(-1) });
  try {
    const { body } = await server.guest.post('/auth/login', {
      email: her.email,
      password: 'sample123',
    });
    const read = async (path) =>
      (await server.guest.get(path, undefined, { authorization: `Bearer ${body.accessToken}` }))
        .body;
    expect(await read('/me/membership')).toMatchObject({
      status: 'Active',
      memberNo: hers(before.memberships)[0].memberNo,
    });
    expect((await read('/me/places')).activities).toContainEqual(
      expect.objectContaining({ id: hers(before.waitlist)[0].activityId, myWaitlistPos: 2 }),
    );
    const tickets = await read('/me/tickets');
    expect(tickets).toHaveLength(hers(before.tickets).length);
    const { id } = tickets.find(({ subject }) => subject === 'My salary is late');
    expect(await read(`/tickets/${id}/messages`)).toContainEqual(
      expect.objectContaining({ author: 'Staff', body: expect.stringContaining('We can help') }),
    );
    expect(wordsOf((await server.staff.get(`/people/${her.id}`)).text)).toContain(her.fullName);
  } finally {
    await server.stop();
  }
});

onSqlite('a database from each release ends with the tables of a new one', async () => {
  async function tablesIn(DATA_DIR) {
    await (await openDatabase({ DATA_DIR }, { create: true })).close();
    return ask({ DATA_DIR }, 'select name, sql from sqlite_schema order by name');
  }
  const fresh = await tablesIn(dataFolder());
  for (const release of ['0.1.0', '0.2.0', '0.3.0'])
    expect({ release, tables: await tablesIn(fromRelease(release)) }).toEqual({
      release,
      tables: fresh,
    });
});

test('a step that works its values out in code runs on either engine', async () => {
  const folder = fromRelease('0.1.0');
  await ask({ DATA_DIR: folder }, `update profiles set searchName = 'sam\u00adple'`);
  const { profiles, activities } = await everyRow(await upgraded(folder));
  expect(new Set(profiles.map(({ searchName }) => searchName))).toEqual(new Set(['sample']));
  expect(activities.map(({ minutes }) => minutes)).toEqual(
    activities.map(({ startAt, endAt }) => (Date.parse(endAt) - Date.parse(startAt)) / 60_000 + 1),
  );
});

test.each(['0.1.0', '0.2.0'])(
  'a dry run of an import leaves a database from %s as it is',
  async (release) => {
    const storage = await asReleased(fromRelease(release));
    const [file, sheet] = [databaseFile(storage.DATA_DIR), `${storage.DATA_DIR}/members.csv`];
    writeFileSync(sheet, 'Name,Phone\nSample A,+6580000001');
    const [rows, bytes] = [await everyRow(storage), readFileSync(file)];
    expect(await command(['import', sheet, '--dry-run'], storage)).toEqual({
      code: 1,
      output: expect.stringMatching(/earlier release.*"serve"/),
    });
    expect(readFileSync(file).equals(bytes)).toBe(true);
    expect(await everyRow(storage)).toEqual(rows);
  },
);
