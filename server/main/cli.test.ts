import { randomUUID } from 'node:crypto';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CHARITY, PASSWORD, TICKET } from '../testing/client';
import { command, newHub, serveSettings, startCharity, startCommand } from '../testing/command';
import { emptyFolder, removeFolders } from '../testing/machine';
import { ask } from '../testing/storage';

let server;
afterEach(async () => {
  await server?.stop();
  removeFolders();
});

test.each([
  ['DATA_DIR', ''],
  ['DATA_DIR', '/no/such/folder'],
  ['DATABASE_URL', 'mysql://db.example.org/hub'],
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'http://hub.example.org'],
  ['PUBLIC_URL', 'https://example.org/hub'],
  ['SMTP_URL', 'mail.example.org'],
  ['MAIL_FROM', ''],
  ['TRUST_PROXY', 'true'],
])('serve refuses %s=%j by name', async (name, value) => {
  const { code, output } = await command(['serve'], { ...(await serveSettings()), [name]: value });
  expect([code, output]).toEqual([1, expect.stringMatching(new RegExp(`^${name}\\b.*\n$`))]);
});

test.each([
  [JSON.stringify({ ...CHARITY, timeZone: 'Singapore time' }), 'timeZone must be'],
  [JSON.stringify({ ...CHARITY, timeZone: 'PST' }), 'timeZone must be'],
  [JSON.stringify({ ...CHARITY, timeZone: 'ist' }), 'timeZone must be'],
  [JSON.stringify({ ...CHARITY, benefits: { id: [] } }), 'benefits.en is missing'],
  [
    JSON.stringify({ ...CHARITY, accountDeletionUrl: 'javascript:void(0)' }),
    'accountDeletionUrl must be',
  ],
  ['{ "name": "Sample", }', 'must be JSON'],
])('serve names what is wrong in charity.json (%#)', async (text, message) => {
  const env = await serveSettings();
  writeFileSync(join(env.DATA_DIR, 'charity.json'), text);
  expect(await command(['serve'], env)).toEqual({
    code: 1,
    output: expect.stringContaining(message),
  });
});

test('a new hub starts empty, from a charity.json saved on Windows', async () => {
  const env = await newHub({ TRUST_PROXY: '127.0.0.1, 10.0.0.0/8' });
  writeFileSync(
    join(env.DATA_DIR, 'charity.json'),
    `\ufeff${JSON.stringify(CHARITY, null, 2).replaceAll('\n', '\r\n')}`,
  );
  server = await startCommand('serve', env);
  expect((await server.guest.get('/activities')).body).toEqual([]);
  expect(await command(['serve'], await newHub({ PORT: env.PORT }))).toEqual({
    code: 1,
    output: expect.stringContaining('PORT'),
  });
});

test.each([
  [{ PUBLIC_URL: 'https://hub.example.org' }, 204],
  [{ PUBLIC_URL: 'https://hub.example.org', TRUST_PROXY: '10.0.0.1' }, 429],
  [{}, 429],
])(
  'with %j, a proxy’s second visitor gets %i once its first is at the limit',
  async (settings, status) => {
    server = await startCharity(settings);
    const forget = async (address) =>
      (
        await server.guest.post(
          '/auth/forgot-password',
          { email: `${randomUUID()}@example.org` },
          { 'x-forwarded-for': address },
        )
      ).status;
    for (let round = 0; round < 12; round++)
      await Promise.all(Array.from({ length: 100 }, () => forget('192.0.2.1')));
    expect([await forget('192.0.2.1'), await forget('192.0.2.2')]).toEqual([429, status]);
  },
);

test('a mail setting that cannot work is reported at start, and the hub still serves', async () => {
  server = await startCharity();
  await server.printed(/Mail cannot be sent.*SMTP_URL/);
  expect((await server.guest.get('/health')).status).toBe(200);
});

test('a database from a newer release is refused by name', async () => {
  server = await startCharity();
  await server.stop();
  await ask(server.env, `insert into migrations values ('9999-later', '9.0.0')`);
  expect(await command(['serve'], server.env)).toEqual({
    code: 1,
    output: expect.stringContaining('newer release, 9.0.0'),
  });
});

test('staff add resets an account and staff remove ends its sessions, while serving', async () => {
  server = await startCharity({ PUBLIC_URL: 'https://hub.example.org' });
  const run = (args, input?) => command(['staff', ...args], server.env, input);
  const add = ['add', 'Caseworker@example.org', '--role', 'coordinator'];
  expect(await run(add, 'short\n')).toEqual({
    code: 1,
    output: expect.stringContaining('letter and a digit'),
  });
  expect((await run([...add, '--name', ' Sample Colleague '], PASSWORD)).code).toBe(0);
  expect((await run(add, 'new password 2\r\n')).code).toBe(0);
  expect((await server.staff.get('')).status).toBe(303);
  const { headers } = await server.staff.signIn('caseworker@example.org', 'new password 2');
  expect(headers.get('set-cookie')).toContain('Secure');
  const { status, text } = await server.staff.get('/tickets');
  expect([status, text]).toEqual([403, expect.stringContaining('>Sample Colleague<')]);
  expect((await run(['remove', 'caseworker@example.org'])).code).toBe(0);
  expect((await server.staff.get('')).status).toBe(303);
  expect((await run(['remove', 'caseworker@example.org'])).code).toBe(1);
  expect((await server.staff.signIn('caseworker@example.org', 'new password 2')).status).toBe(422);

  const log = await ask(
    server.env,
    'select name, action from "staffLog" join staff on staff.id = "staffId"',
  );
  expect(log).toEqual(Array(2).fill({ name: 'Sample Colleague', action: 'staff.signIn' }));
});

test('logs hold no password, token, ticket text or search term', async () => {
  server = await startCharity();
  const her = await server.worker();
  await her.post('/me/tickets', { ...TICKET, urgency: 'Urgent' });
  await server.guest.post('/auth/forgot-password', { email: her.email });
  await server.send('POST', '/api/auth/login', {}, `{"password": "${PASSWORD}`);
  for (const path of [
    '/reset-password?token=private-word',
    '/missing.js?private-word',
    '/api/no?private-word',
    '/%E0?private-word',
  ]) {
    await server.send('GET', path, {});
  }
  await ask(server.env, 'drop table memberships');
  expect((await server.staff.get('/people?q=private-word')).status).toBe(500);
  await server.printed(/dutyMail failed/);
  await server.printed(/resetMail failed/);
  await server.stop();
  expect(server.output()).toMatch(/no such table|does not exist/);
  for (const secret of [PASSWORD, her.accessToken, her.email, 'salary', 'private-word'])
    expect(server.output()).not.toContain(secret);
});

test('the demo has its own folder, prints mail, and keeps a booking over a restart', async () => {
  const [cwd, env] = [emptyFolder(), await serveSettings()];
  server = await startCommand('demo', env, cwd);
  const activities = (await server.guest.get('/activities')).body;
  expect(new Set(activities.map(({ status }) => status))).toEqual(
    new Set(['Open', 'Full', 'Cancelled']),
  );
  expect(activities.some(({ membersOnly }) => membersOnly)).toBe(true);
  const password = /Password +(\S+)/.exec(server.output())[1];
  for (const host of ['localhost', '127.0.0.1']) {
    expect(
      (
        await server
          .browser(`http://${host}:${env.PORT}`)
          .signIn('caseworker@example.org', password)
      ).status,
    ).toBe(303);
  }
  await server.guest.post('/auth/forgot-password', { email: 'member@example.org' });
  await server.printed(/reset-password#token=/);

  const her = await server.worker();
  const { id } = activities.findLast(
    ({ status, membersOnly }) => status === 'Open' && !membersOnly,
  );
  await her.post(`/activities/${id}/bookings`);
  await server.stop();
  server = await startCommand('demo', env, cwd);
  expect((await her.get('/me/schedule')).body).toMatchObject([{ activityId: id }]);
  expect(readdirSync(env.DATA_DIR)).toEqual(['charity.json']);
});
