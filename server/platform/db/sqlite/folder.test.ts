import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { PASSWORD } from '../../../testing/client';
import { command, serveSettings, startCharity, startCommand } from '../../../testing/command';
import { emptyFolder, freePort, removeFolders } from '../../../testing/machine';
import { connect, databaseFile } from './connection';

let server;
afterEach(async () => {
  await server?.stop();
  removeFolders();
});

test('its files are private', async () => {
  server = await startCharity();
  const { DATA_DIR } = server.env;
  const files = readdirSync(DATA_DIR).filter((name) => name.startsWith('charity.db'));
  expect(files.map((name) => statSync(join(DATA_DIR, name)).mode & 0o777)).toEqual([
    0o600, 0o600, 0o600,
  ]);
});

test('a second server is refused, until the first is gone, even if it was killed', async () => {
  server = await startCharity();
  const env = { ...server.env, PORT: String(await freePort()) };
  expect(await command(['serve'], env)).toEqual({
    code: 1,
    output: expect.stringMatching(/^DATA_DIR.*PostgreSQL/),
  });
  await server.stop('SIGKILL');
  server = await startCommand('serve', env);
  expect((await server.guest.get('/health')).status).toBe(200);
});

test.each([
  ['missing', () => undefined],
  ['empty', (folder) => writeFileSync(databaseFile(folder), '')],
  ['without tables', (folder) => connect(folder).close()],
])('with the database %s, only staff add makes a new one', async (_, spoil) => {
  const env = await serveSettings();
  spoil(env.DATA_DIR);
  const [before, target] = [readdirSync(env.DATA_DIR), emptyFolder()];
  for (const args of [['serve'], ['backup', target], ['staff', 'remove', 'a@example.org']]) {
    expect(await command(args, env)).toEqual({
      code: 1,
      output: expect.stringMatching(/missing or empty.*"restore".*"staff add"/),
    });
  }
  expect([readdirSync(env.DATA_DIR), readdirSync(target)]).toEqual([before, []]);
  const { output } = await command(
    ['staff', 'add', 'a@example.org', '--role', 'caseworker'],
    env,
    PASSWORD,
  );
  expect(output).toContain('new, empty database');
  server = await startCommand('serve', env);
});

test('a damaged database is named, with what to do', async () => {
  const env = await serveSettings();
  writeFileSync(databaseFile(env.DATA_DIR), 'not a database'.repeat(100));
  expect(await command(['serve'], env)).toEqual({
    code: 1,
    output: expect.stringMatching(/charity.db is damaged.*"restore"/),
  });
});
