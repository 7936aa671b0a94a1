import { TICKET } from '../../../testing/client';
import { command, startCharity, startCommand } from '../../../testing/command';
import { removeFolders } from '../../../testing/machine';
import { smallPhoto } from '../../../testing/photos';
import { everyRow, storageOf } from '../../../testing/storage';

let server;
afterEach(async () => {
  await server.stop();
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
  expect((await copy()).code).toBe(0);
  expect(await everyRow(storage)).toEqual(await everyRow(env));
  expect(await copy()).toEqual({ code: 1, output: expect.stringContaining('has a hub already') });

  server = await startCommand('serve', { ...env, ...storage });
  await server.printed(/The database is PostgreSQL/);
  expect((await her.get(photo)).bytes).toEqual(bytes);
  expect((await staff.get(ticket)).text).toContain('နမူနာ Sample');
  const next = await server.worker();
  await staff.admit(next);
  expect((await next.get('/me/membership')).body.memberNo).toBe('M00002');
});
