import { TICKET } from '../../../testing/client';
import { startCharity, startCommand } from '../../../testing/command';
import { freePort, removeFolders } from '../../../testing/machine';
import { smallPhoto } from '../../../testing/photos';
import { startRelay } from '../../../testing/relay';
import { ask } from '../../../testing/storage';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

const cleanUps = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0)) await cleanUp();
  removeFolders();
});

function stopLater(server) {
  cleanUps.push(() => server.stop('SIGKILL'));
  return server;
}

/** Leaves PostgreSQL holding the write lock for a dead server, and waiting for the rest of a photo. */
async function loseServerInPhoto() {
  const kept = stopLater(await startCharity());
  const relay = stopLater(await startRelay(kept.env.DATABASE_URL));
  const env = { ...kept.env, DATABASE_URL: relay.url, PORT: String(await freePort()) };
  const lost = stopLater(await startCommand('serve', env));
  const her = await lost.worker();
  const other = await kept.worker();
  const { id } = (await her.post('/me/tickets', TICKET)).body;

  const silenced = relay.silenceAt(JPEG_START);
  const upload = her.post(`/tickets/${id}/photos`, await smallPhoto()).catch(() => undefined);
  await silenced;
  await lost.stop('SIGKILL');
  await upload;
  const holder = `select state from pg_locks join pg_stat_activity using (pid)
    where locktype = 'advisory' and granted and datname = current_database()`;
  expect(await ask(kept.env, holder)).toEqual([{ state: 'active' }]);
  return { kept, other };
}

// A write waits 10 seconds for the lock, so the first one's 201 shows that they resumed by then.
test('a server that is lost partway through a photo does not stop the other’s writes', async () => {
  const { kept, other } = await loseServerInPhoto();
  expect((await other.post('/me/tickets', TICKET)).status).toBe(201);
  expect((await kept.guest.get('/health')).status).toBe(200);
  expect(await ask(kept.env, 'select id from "attachments"')).toEqual([]);
});

test('nor does it keep a server from starting', async () => {
  const { kept, other } = await loseServerInPhoto();
  await kept.stop('SIGKILL');
  stopLater(await startCommand('serve', kept.env));
  expect((await other.post('/me/tickets', TICKET)).status).toBe(201);
});
