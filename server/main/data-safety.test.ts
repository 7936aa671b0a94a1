import { once } from 'node:events';
import { statSync } from 'node:fs';
import { connect as connectSocket } from 'node:net';
import { join } from 'node:path';

import { databaseFile } from '../platform/db/sqlite/connection';
import { CHARITY, TICKET } from '../testing/client';
import { command, startCharity, startCommand } from '../testing/command';
import { everyoneIsAlerted, startDrippingServer, startInbox } from '../testing/inbox';
import { emptyFolder, removeFolders } from '../testing/machine';
import { ask, everyRow, expectKept } from '../testing/storage';

let server;
let inbox;
let people;
let acknowledged;
let tickets;

beforeEach(async () => {
  inbox = await startInbox();
  server = await startCharity({ SMTP_URL: inbox.url });
  people = await Promise.all(Array.from({ length: 20 }, () => server.worker()));
  acknowledged = [];
  tickets = [];
});
afterEach(async () => {
  await server.stop();
  await inbox.stop();
  removeFolders();
});

/** Everyone books and writes at once, until `goOn` says no or the server is gone. */
async function startRush(activityCount, goOn, urgency = 'Normal') {
  const activities = await Promise.all(
    Array.from({ length: activityCount }, () => server.staff.activity({ capacity: '15' })),
  );
  const note = ({ status, body }) => status === 201 && acknowledged.push(body.id);
  const finished = Promise.allSettled(
    people.map(async (her) => {
      for (const id of activities) {
        if (!goOn()) return;
        note(await her.post(`/activities/${id}/bookings`));
        const ticket = await her.post('/me/tickets', { ...TICKET, urgency });
        if (note(ticket)) tickets.push(ticket.body.id);
      }
    }),
  );
  return { finished };
}

async function expectSound(storage, ids) {
  if (!storage.DATABASE_URL) {
    expect(await ask(storage, 'pragma integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(await ask(storage, 'pragma foreign_key_check')).toEqual([]);
  }
  await expectKept(storage, ids);
}

test('SIGKILL during a rush, five times, loses nothing that was acknowledged, nor anyone’s duty mail', async () => {
  const { staff, env } = server;
  for (let round = 1; round <= 5; round++) {
    const killAt = acknowledged.length + 30 + round * 17;
    const { finished } = await startRush(
      10,
      () => {
        if (acknowledged.length >= killAt) void server.stop('SIGKILL');
        return true;
      },
      'Urgent',
    );
    expect((await finished).some(({ status }) => status === 'rejected')).toBe(true);
    expect(await server.stop('SIGKILL')).toBeNull();
    server = { ...(await startCommand('serve', env)), staff };
    await expectSound(env, acknowledged);
  }
  expect(tickets.length).toBeGreaterThan(100);
  const stored = await ask(env, 'select id, "profileId" from tickets');
  await inbox.until((mails) => everyoneIsAlerted(mails, stored));
});

test('a backup taken under writes is whole, and can be served', async () => {
  const target = join(emptyFolder(), 'backup');
  await (
    await startRush(2, () => true)
  ).finished;
  const before = [...acknowledged];
  let isBackingUp = true;
  const { finished } = await startRush(300, () => isBackingUp);
  const { code } = await command(['backup', target], server.env);
  isBackingUp = false;
  await finished;
  expect([code, acknowledged.length > before.length]).toEqual([0, true]);
  expect(statSync(databaseFile(target)).mode & 0o777).toBe(0o600);
  await expectSound({ DATA_DIR: target }, before);
  expect(await command(['backup', target], server.env)).toEqual({
    code: 1,
    output: expect.stringContaining('not empty'),
  });

  const quiet = emptyFolder();
  await command(['backup', quiet], server.env);
  expect(await everyRow({ DATA_DIR: quiet })).toEqual(await everyRow(server.env));
  const schedule = (await people[0].get('/me/schedule')).body;
  await server.stop();
  server = await startCommand('serve', { ...server.env, DATA_DIR: quiet, DATABASE_URL: undefined });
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
  expect(await ask(server.env, 'select subject from tickets')).toEqual([
    { subject: TICKET.subject },
  ]);
});

test('SIGTERM ends the server beside a mail server that never finishes', async () => {
  const dripping = await startDrippingServer();
  await server.stop();
  server = await startCommand('serve', { ...server.env, SMTP_URL: dripping.url });
  const { id } = (await people[0].post('/me/tickets', { ...TICKET, urgency: 'Urgent' })).body;
  await dripping.connections(2);
  expect(await server.stop().finally(dripping.stop)).toBe(0);
  server = await startCommand('serve', { ...server.env, SMTP_URL: inbox.url });
  expect((await inbox.take(CHARITY.dutyEmail)).text).toContain(id);
});
