import { readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { PASSWORD, TICKET } from '../../../testing/client';
import { command, newHub, startCharity, startCommand } from '../../../testing/command';
import { emptyFolder, removeFolders } from '../../../testing/machine';
import { smallPhoto } from '../../../testing/photos';
import { everyRow, storageOf } from '../../../testing/storage';

let server;
afterEach(async () => {
  await server?.stop();
  removeFolders();
});

test('copy moves a stopped hub whole, once, with everyone still signed in', async () => {
  server = await startCharity({ DATABASE_URL: undefined });
  const { staff, env } = server;
  const her = await server.worker({ fullName: 'နမူနာ Sample' });
  await staff.admit(her);
  const ticket = `/tickets/${(await her.post('/me/tickets', TICKET)).body.id}`;
  const photo = `${ticket}/photos/${(await her.post(`${ticket}/photos`, await smallPhoto())).body.photoId}`;
  const { bytes } = await her.get(photo);
  const storage = await storageOf(env.DATA_DIR);
  const copy = () => command(['copy', storage.DATABASE_URL], env);

  expect(await copy()).toEqual({ code: 1, output: expect.stringContaining('Stop that server') });
  await server.stop();
  const rows = await everyRow(env);
  expect((await copy()).code).toBe(0);
  expect(await everyRow(storage)).toEqual(rows);

  const another = await newHub({ DATABASE_URL: undefined });
  expect(await command(['copy', storage.DATABASE_URL], another)).toEqual({
    code: 1,
    output: expect.stringContaining('has a hub already'),
  });
  expect((await command(['export'], another)).code).toBe(0);

  server = await startCommand('serve', { ...env, ...storage });
  await server.printed(/The database is PostgreSQL/);
  expect((await her.get(photo)).bytes).toEqual(bytes);
  expect((await staff.get(ticket)).text).toContain('နမူနာ Sample');
  const next = await server.worker();
  await staff.admit(next);
  expect((await next.get('/me/membership')).body.memberNo).toBe('M00002');
});

test('after copy, every command without DATABASE_URL refuses with the cause', async () => {
  const env = await newHub({ DATABASE_URL: undefined });
  const { DATABASE_URL } = await storageOf(env.DATA_DIR);
  const [backup, email] = [emptyFolder(), 'caseworker@example.org'];
  const inFolder = (name) => join(env.DATA_DIR, name);
  await command(['backup', backup], env);
  expect((await command(['copy', DATABASE_URL], env)).output).toContain('charity.retired.db');
  // As if the operator had deleted it.
  const kept = join(emptyFolder(), 'kept.db');
  renameSync(inFolder('charity.retired.db'), kept);

  const commands = [
    ['serve'],
    ['staff', 'add', email, '--role', 'admin'],
    ['staff', 'remove', email],
    ['import', 'members.csv'],
    ['export'],
    ['backup', emptyFolder()],
    ['restore', backup],
    ['copy', DATABASE_URL],
    ['test-mail', email],
    ['test-push', email],
  ];
  const refusal = {
    code: 1,
    output: expect.stringMatching(/^DATABASE_URL is not set.*"copy".*\n$/),
  };
  expect(await Promise.all(commands.map((args) => command(args, env, PASSWORD)))).toEqual(
    commands.map(() => refusal),
  );
  expect(readdirSync(env.DATA_DIR).filter((name) => name.includes('.db'))).toEqual([]);

  // The way back that the note describes.
  renameSync(kept, inFolder('charity.db'));
  rmSync(inFolder('moved-to-postgresql.txt'));
  expect((await command(['staff', 'remove', email], env)).output).toContain('is removed');
});
