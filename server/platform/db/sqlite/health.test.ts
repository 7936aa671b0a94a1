import { copyFileSync, renameSync, rmSync } from 'node:fs';

import { TICKET } from '../../../testing/client';
import { refusal, startServer } from '../../../testing/harness';
import { expectHealthy, expectUnhealthy, IMPATIENT } from '../../../testing/health';
import { removeFolders } from '../../../testing/machine';
import { connect, databaseFile } from './connection';

let server;
afterEach(async () => {
  await server.stop();
  removeFolders();
});

test('while another program holds the lock, reads go on and health fails', async () => {
  server = await startServer({ patience: IMPATIENT });
  const her = await server.worker();
  const other = connect(server.folder).exec('begin immediate');
  await expectUnhealthy(server, /holding the lock on charity.db/);
  expect(refusal(await her.post('/me/tickets', TICKET))).toEqual([503, 'UNAVAILABLE']);
  other.close();
  await expectHealthy(server, her);
});

test('a write that waits for the lock keeps no read waiting', async () => {
  server = await startServer();
  const other = connect(server.folder).exec('begin immediate');
  const write = server.ctx.db.write(async () => 'written');
  expect((await server.guest.get('/activities')).status).toBe(200);
  other.close();
  expect(await write).toBe('written');
});

const LOSSES = {
  'charity.db is deleted': (file) => rmSync(file),
  'its log is deleted': (file) => rmSync(`${file}-wal`),
  'the whole folder is deleted': () => rmSync(server.folder, { recursive: true }),
  'another file takes its place': (file) => {
    copyFileSync(file, `${file}.new`);
    renameSync(`${file}.new`, file);
  },
};

for (const [name, lose] of Object.entries(LOSSES)) {
  test(`nothing is acknowledged once ${name}`, async () => {
    server = await startServer();
    const her = await server.worker();
    await expectHealthy(server, her);
    lose(databaseFile(server.folder));
    expect(refusal(await her.post('/me/tickets', TICKET))).toEqual([503, 'UNAVAILABLE']);
    await expectUnhealthy(server, /deleted, moved or replaced/);
  });
}

test('health notices a moved file with no write to show it, and its return', async () => {
  server = await startServer({ patience: IMPATIENT });
  const [her, file] = [await server.worker(), databaseFile(server.folder)];
  renameSync(file, `${file}.moved`);
  await expectUnhealthy(server, /charity.db in DATA_DIR was deleted/);
  renameSync(`${file}.moved`, file);
  await expectHealthy(server, her);
});

test('a write during which the file goes is not acknowledged', async () => {
  server = await startServer();
  const write = server.ctx.db.write(async () => rmSync(databaseFile(server.folder)));
  await expect(write).rejects.toThrow('deleted');
});
