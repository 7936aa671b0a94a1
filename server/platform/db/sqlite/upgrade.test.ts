import { copyFileSync } from 'node:fs';

import { wordsOf } from '../../../testing/forms';
import { startServer } from '../../../testing/harness';
import { bytesOf, dataFolder, removeFolders } from '../../../testing/machine';
import { MIGRATIONS } from '../migrations/index';
import { connect, databaseFile } from './connection';
import { migrate } from './open';

afterEach(removeFolders);

test('a failed migration leaves the database as it was', () => {
  const sqlite = connect(dataFolder());
  migrate(sqlite);
  const broken = {
    name: 'broken',
    release: '9.0.0',
    steps: ['create table half (id text); not sql'],
  };
  expect(() => migrate(sqlite, [...MIGRATIONS, broken])).toThrow('syntax error');
  expect(sqlite.pragma('table_info(half)')).toEqual([]);
  expect(() => migrate(sqlite)).not.toThrow();
  sqlite.close();
});

test('what was under way in 0.1.0 carries on: unseen messages, applications, reasons and a scrub', async () => {
  const folder = dataFolder();
  copyFileSync(`${__dirname}/../fixtures/0.1.0.db`, databaseFile(folder));
  const old = connect(folder);
  old.exec(`
    insert into ticketMessages
      select 'm', id, 2, 'User', 'I am locked in', null, '2027-06-12T00:00:00.000Z' from tickets where status = 'AwaitingUser';
    update tickets set status = 'Resolved', resolvedAt = '2027-06-12T00:01:00.000Z' where status = 'AwaitingUser';
    update memberships set rejectReason = 'An old reason' where memberNo is not null;
    update activities set startAt = '2027-06-10T00:00:00.000Z', endAt = '2027-06-13T00:00:00.000Z' where title like 'Batik%';
    update profiles set searchName = 'sample per\u00adson a' where email = 'a@example.org';
    update counters set value = 1 where name = 'erasuresToScrub';
    insert into profiles select 'erased', 'erased@example.org', '', '', '', '', '', 'en', '', '';
    pragma secure_delete = off;
    delete from profiles where id = 'erased';
  `);
  const tables = [
    'profiles',
    'memberships',
    'activities',
    'bookings',
    'courses',
    'courseSessions',
    'enrollments',
    'tickets',
    'ticketMessages',
  ];
  const before = tables.map((table) =>
    old
      .prepare(`select * from ${table}`)
      .all()
      .map(({ waiting, waitingSince, openedByStaffAt, searchName, ...row }) => row)
      .map(({ status, startsAt, expiresAt, rejectReason, ...row }) =>
        table === 'memberships' ? row : { ...row, ...(status && { status }) },
      ),
  );
  old.close();
  expect(bytesOf(folder).includes('erased@example.org')).toBe(true);

  const server = await startServer({ folder });
  try {
    expect(await Promise.all(tables.map(server.rows))).toMatchObject(before);
    const words = async (path) => wordsOf((await server.staff.get(path)).text);
    const idOf = (table, column, value) =>
      before[tables.indexOf(table)].find((row) => row[column] === value).id;
    expect(await words('')).toMatch(
      /My salary is late[^U]*Unread Resolved.*Sample Applicant.*New application/,
    );
    expect(await words(`/tickets/${idOf('tickets', 'status', 'Resolved')}`)).toMatch(
      /New I am locked in/,
    );
    expect(await words(`/people/${idOf('profiles', 'fullName', 'Sample Member')}`)).toMatch(
      /Rejected: An old reason.*Approved, 5 Jan 2027 through 4 Jan 2028/,
    );
    expect(await words('/people?q=person')).toContain('Sample Person A');
    expect(await words('/activities')).toMatch(/Batik painting.*Under way/);
    await server.staff.must(`/people/${idOf('profiles', 'fullName', 'Sample Applicant')}/approve`);
    await server.catchUp();
    expect(bytesOf(folder).includes('erased@example.org')).toBe(false);
  } finally {
    await server.stop();
  }
});
