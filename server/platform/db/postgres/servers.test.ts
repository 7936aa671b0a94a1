import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { startPostgres } from '../../../../scripts/postgres.js';
import { CHARITY, TICKET } from '../../../testing/client';
import {
  command,
  serveSettings,
  startCharity,
  startCommand,
  startPair,
} from '../../../testing/command';
import { everyoneIsAlerted, startInbox } from '../../../testing/inbox';
import { emptyFolder, freePort, removeFolders } from '../../../testing/machine';
import { startPushService } from '../../../testing/push-service';
import { ask, expectKept } from '../../../testing/storage';
import { connectPool } from './connection';

let servers = [];
afterEach(async () => {
  await Promise.all(servers.splice(0).map((server) => server.stop('SIGKILL')));
  removeFolders();
});

const as = (her) => ({ authorization: `Bearer ${her.accessToken}` });

test('a database with no hub is refused, with what to do', async () => {
  expect(await command(['serve'], await serveSettings())).toEqual({
    code: 1,
    output: expect.stringMatching(/has no hub.*"restore".*"copy".*"staff add"/),
  });
});

test('a database that cannot be reached is named, without its password', async () => {
  const DATABASE_URL = `postgres://hub:secret@127.0.0.1:${await freePort()}/hub`;
  const { code, output } = await command(['serve'], { ...(await serveSettings()), DATABASE_URL });
  expect([code, output]).toEqual([1, expect.stringContaining('DATABASE_URL cannot be used')]);
  expect(output).not.toContain('secret');
});

test('servers that start together migrate once', async () => {
  const env = await serveSettings();
  await ask(env, 'create table migrations (name text primary key, release text not null)');
  servers = await Promise.all(
    [1, 2, 3].map(async () => startCommand('serve', { ...env, PORT: String(await freePort()) })),
  );
  for (const { guest } of servers) expect((await guest.get('/activities')).body).toEqual([]);
});

test('each server shows at once what the other changed', async () => {
  const pair = await startPair();
  ({ servers } = pair);
  const [id, her] = [await pair.staff.activity(), await pair.worker()];
  const listed = async () => (await servers[1].guest.get('/activities')).body;
  expect(await listed()).toMatchObject([{ bookedCount: 0 }]);
  await her.post(`/activities/${id}/bookings`);
  expect(await listed()).toMatchObject([{ bookedCount: 1 }]);
  await pair.staff.must(`/activities/${id}/cancel`);
  expect(await listed()).toMatchObject([{ status: 'Cancelled' }]);
});

test('a change of settings reaches the other server, and a backup is made once in their shared folder', async () => {
  const pair = await startPair({ BACKUP_DIR: emptyFolder() });
  ({ servers } = pair);
  await ask(pair.env, `update staff set role = 'admin'`);
  await pair.staff.must('/settings/helplines', { name: 'Night line', number: '1800' });
  const helplines = async () => (await servers[1].guest.get('/charity')).body.helplines ?? [];
  while ((await helplines()).length === 0);
  expect(await helplines()).toMatchObject([{ name: { en: 'Night line' }, number: '1800' }]);

  await command(['backup-key'], pair.env);
  await pair.staff.mustBare('/backups/now');
  while ((await ask(pair.env, `select 1 from jobs where kind = 'backup'`)).length > 0);
  expect(readdirSync(pair.env.BACKUP_DIR).sort()).toEqual([
    expect.stringMatching(/^charity-.*\.age$/),
    'revocations.txt',
  ]);
});

test('one server killed again and again in a rush loses nothing, oversells nothing, and everyone is told', async () => {
  const [inbox, push] = [await startInbox(), await startPushService()];
  const pair = await startPair({ SMTP_URL: inbox.url, ...push.env });
  ({ servers } = pair);
  const people = await Promise.all(
    Array.from({ length: 20 }, async () => (await pair.worker()).allowPush()),
  );
  const acknowledged = [];
  let cutOff = 0;

  for (let round = 1; round <= 4; round++) {
    const ids = await Promise.all([1, 2, 3, 4].map(() => pair.staff.activity({ capacity: '15' })));
    const killAt = acknowledged.length + 10 + round * 13;
    async function send(her, index, path, body?) {
      if (acknowledged.length >= killAt) void servers[1].stop('SIGKILL');
      const headers = { ...as(her), 'idempotency-key': randomUUID() };
      const expected = [201, 409];
      const answer = await servers[index % 2].guest.post(path, body, headers).catch(() => {
        cutOff++;
        // The server may have died after its commit, and then she has the booking already.
        expected.push(200);
        return servers[0].guest.post(path, body, headers);
      });
      expect(expected).toContain(answer.status);
      if (answer.status !== 409) acknowledged.push(answer.body.id);
    }
    await Promise.all(
      people.map(async (her, index) => {
        for (const id of ids) await send(her, index, `/activities/${id}/bookings`);
        await send(her, index, '/me/tickets', { ...TICKET, urgency: 'Urgent' });
      }),
    );
    await pair.staff.must(`/activities/${ids[0]}/cancel`);
    await servers[1].stop('SIGKILL');
    await expectKept(pair.env, acknowledged);
    servers[1] = await startCommand('serve', servers[1].env);
  }

  expect(cutOff).toBeGreaterThan(0);
  // Each seat and ticket is there once, and its owner was told of it.
  const stored = await ask(pair.env, 'select id from bookings union all select id from tickets');
  expect(stored.map(({ id }) => id).sort()).toEqual(acknowledged.sort());
  expect(acknowledged).toHaveLength(4 * (4 * 15 + people.length));
  const told = () => new Set(push.sent.map(({ data }) => data.noticeId)).size;
  await push.until(() => told() === 4 * 15);
  expect(await ask(pair.env, 'select count(*) from notices')).toEqual([{ count: 4 * 15 }]);
  const tickets = await ask(pair.env, 'select id, "profileId" from tickets');
  await inbox.until((mails) => everyoneIsAlerted(mails, tickets));
  await Promise.all([inbox.stop(), push.stop()]);
}, 120_000);

test('two servers send each mail and push once', async () => {
  const [inbox, push] = [await startInbox(), await startPushService()];
  const pair = await startPair({ SMTP_URL: inbox.url, ...push.env });
  ({ servers } = pair);
  const id = await pair.staff.activity();
  const people = await Promise.all(
    Array.from({ length: 10 }, async () => (await pair.worker()).allowPush()),
  );
  for (const [index, her] of people.entries()) {
    await her.post(`/activities/${id}/bookings`);
    await servers[index % 2].guest.post('/me/tickets', { ...TICKET, urgency: 'Urgent' }, as(her));
  }
  await pair.staff.must(`/activities/${id}/cancel`);
  await push.until(() => push.sent.length >= 10);
  const links = () => inbox.mails.flatMap(({ text }) => text.match(/http\S+/g));
  await inbox.until(() => links().length >= 10);
  await Promise.all(servers.map((server) => server.stop()));
  expect(push.sent.map(({ to }) => to).sort()).toEqual(people.map(({ token }) => token).sort());
  expect([links().length, new Set(links()).size]).toEqual([10, 10]);
  expect(new Set(inbox.mails.map(({ to }) => to))).toEqual(new Set([CHARITY.dutyEmail]));
  await Promise.all([inbox.stop(), push.stop()]);
});

test('a server that freezes in a write does not stop the other, and its write is not half done', async () => {
  const pair = await startPair();
  ({ servers } = pair);
  const [id, a, b] = [
    await pair.staff.activity({ capacity: '1' }),
    await pair.worker(),
    await pair.worker(),
  ];
  // Holds the second server inside its write, until it is frozen there.
  const gate = connectPool(pair.env.DATABASE_URL);
  await gate.query('begin; lock table bookings in exclusive mode');
  const frozen = servers[1].guest.post(`/activities/${id}/bookings`, undefined, as(a));
  const waiting = `select 1 from pg_locks where not granted and relation = 'bookings'::regclass`;
  while ((await ask(pair.env, waiting)).length === 0);
  process.kill(servers[1].pid, 'SIGSTOP');
  await gate.end();

  expect((await b.post(`/activities/${id}/bookings`)).status).toBe(201);
  process.kill(servers[1].pid, 'SIGCONT');
  expect((await frozen).status).toBe(503);
  const again = await servers[1].guest.post(`/activities/${id}/bookings`, undefined, as(a));
  expect(again.body.code).toBe('FULL');
  await expectKept(pair.env, []);
});

test('a server outlives a crash of the database, and says so meanwhile', async () => {
  const postgres = startPostgres(await freePort(), { durable: true });
  try {
    const server = await startCharity({ DATABASE_URL: `${postgres.url}/postgres` });
    servers = [server];
    const her = await server.worker();
    const { id } = (await her.post('/me/tickets', TICKET)).body;
    postgres.crash();
    const answers = [
      await her.post('/me/tickets', TICKET),
      await her.get('/me/tickets'),
      await server.guest.get('/health'),
      await server.staff.get(''),
    ];
    expect(answers.map(({ status }) => status)).toEqual([503, 503, 503, 503]);
    postgres.start();
    expect((await her.get('/me/tickets')).body).toMatchObject([{ id }]);
    expect((await her.post('/me/tickets', TICKET)).status).toBe(201);
  } finally {
    postgres.remove();
  }
});
