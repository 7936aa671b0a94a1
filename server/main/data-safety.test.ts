import { once } from 'node:events';
import { statSync } from 'node:fs';
import { connect as connectSocket } from 'node:net';
import { join } from 'node:path';

import { connect, databaseFile } from '../platform/db/connection';
import { TICKET } from '../testing/client';
import { command, startCharity, startCommand } from '../testing/command';
import { emptyFolder, removeFolders } from '../testing/machine';

let server;
let people;
let acknowledged;

beforeEach(async () => {
  server = await startCharity();
  people = await Promise.all(Array.from({ length: 20 }, () => server.worker()));
  acknowledged = [];
});
afterEach(async () => {
  await server.stop();
  removeFolders();
});

/** Everyone books and writes at once, until `goOn` says no or the server is gone. */
async function startRush(activityCount, goOn) {
  const activities = await Promise.all(
    Array.from({ length: activityCount }, () => server.staff.activity({ capacity: '15' })),
  );
  const note = ({ status, body }) => status === 201 && acknowledged.push(body.id);
  const finished = Promise.allSettled(
    people.map(async (her) => {
      for (const id of activities) {
        if (!goOn()) return;
        note(await her.post(`/activities/${id}/bookings`));
        note(await her.post('/me/tickets', TICKET));
      }
    }),
  );
  return { finished };
}

function inspect(folder, read) {
  const sqlite = connect(folder);
  try {
    return read((sql) => sqlite.prepare(sql).pluck().all(), sqlite);
  } finally {
    sqlite.close();
  }
}

function expectSound(folder, ids) {
  inspect(folder, (column) => {
    expect(column('pragma integrity_check')).toEqual(['ok']);
    expect(column('pragma foreign_key_check')).toEqual([]);
    const stored = new Set(column('select id from bookings union select id from tickets'));
    expect(ids.filter((id) => !stored.has(id))).toEqual([]);
    expect(
      column(`select id from activities where bookedCount <>
        (select count(*) from bookings where activityId = activities.id and status = 'Booked')`),
    ).toEqual([]);
  });
}

function everyRow(folder) {
  return inspect(folder, (column, sqlite) =>
    column(`select name from sqlite_schema where type = 'table' order by name`).map((table) => [
      table,
      sqlite.prepare(`select * from "${table}" order by 1, 2`).all(),
    ]),
  );
}

test('SIGKILL during a rush, five times, loses nothing that was acknowledged', async () => {
  const { staff, env } = server;
  for (let round = 1; round <= 5; round++) {
    const killAt = acknowledged.length + 30 + round * 17;
    const { finished } = await startRush(10, () => {
      if (acknowledged.length >= killAt) void server.stop('SIGKILL');
      return true;
    });
    expect((await finished).some(({ status }) => status === 'rejected')).toBe(true);
    expect(await server.stop('SIGKILL')).toBeNull();
    server = { ...(await startCommand('serve', env)), staff };
    expectSound(env.DATA_DIR, acknowledged);
  }
});

test('a backup taken under writes is whole, and serves when restored', async () => {
  const target = join(emptyFolder(), 'backup');
  await (
    await startRush(2, () => true)
  ).finished;
  const before = [...acknowledged];
  let isBackingUp = true;
  const { finished } = await startRush(300, () => isBackingUp);
  const { code } = await command(['backup', target], { DATA_DIR: server.env.DATA_DIR });
  isBackingUp = false;
  await finished;
  expect([code, acknowledged.length > before.length]).toEqual([0, true]);
  expect(statSync(databaseFile(target)).mode & 0o777).toBe(0o600);
  expectSound(target, before);
  expect(await command(['backup', target], server.env)).toEqual({
    code: 1,
    output: expect.stringContaining('not empty'),
  });

  const quiet = emptyFolder();
  await command(['backup', quiet], server.env);
  expect(everyRow(quiet)).toEqual(everyRow(server.env.DATA_DIR));
  const schedule = (await people[0].get('/me/schedule')).body;
  await server.stop();
  server = await startCommand('serve', { ...server.env, DATA_DIR: quiet });
  expect((await people[0].get('/me/schedule')).body).toEqual(schedule);
});

test('SIGTERM finishes an open request before the server exits', async () => {
  const body = JSON.stringify(TICKET);
  // Browsers open spare connections that never send anything.
  await once(connectSocket(Number(server.env.PORT), '127.0.0.1'), 'connect');
  const socket = connectSocket(Number(server.env.PORT), '127.0.0.1');
  socket.write(
    `POST /api/me/tickets HTTP/1.1\r\nHost: hub\r\nAuthorization: Bearer ${people[0].accessToken}\r\n` +
      `Content-Type: application/json\r\nContent-Length: ${body.length}\r\nExpect: 100-continue\r\n\r\n`,
  );
  await once(socket, 'data');
  const exited = server.stop('SIGTERM');
  await server.printed(/Stopping/);
  socket.write(body);
  expect(String(await once(socket, 'data'))).toMatch(/^HTTP\/1.1 201/);
  expect(await exited).toBe(0);
  expect(inspect(server.env.DATA_DIR, (column) => column('select subject from tickets'))).toEqual([
    TICKET.subject,
  ]);
});
