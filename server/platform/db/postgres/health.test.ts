import { basename } from 'node:path';

import { startPostgres } from '../../../../scripts/postgres.js';
import { TICKET } from '../../../testing/client';
import { refusal, startServer } from '../../../testing/harness';
import { expectHealthy, expectUnhealthy, IMPATIENT } from '../../../testing/health';
import { freePort, removeFolders } from '../../../testing/machine';
import { askPostgres, dropDatabases, storeOnPostgres } from '../../../testing/storage';
import { connectPool } from './connection';

// A PostgreSQL of their own, since a setting that makes commits hang is the whole server's.
let postgres;
beforeAll(async () => storeOnPostgres((postgres = startPostgres(await freePort()))));
afterAll(() => postgres.remove());

let server;
let her;
let url;
beforeEach(async () => {
  server = await startServer({ patience: IMPATIENT });
  her = await server.worker();
  url = `${postgres.url}/${basename(server.folder)}`;
});
afterEach(async () => {
  await server.stop();
  await dropDatabases();
  removeFolders();
});

async function awaitStandby(name) {
  await askPostgres(url, `alter system set synchronous_standby_names = '${name}'`);
  await askPostgres(url, 'select pg_reload_conf()');
}

test('health fails while commits hang', async () => {
  await awaitStandby('absent');
  try {
    const hanging = `select from pg_stat_activity where wait_event = 'SyncRep'`;
    while ((await askPostgres(url, hanging)).length === 0) await server.guest.get('/health');
    await expectUnhealthy(server, /commits hang/);
  } finally {
    await awaitStandby('');
  }
  await expectHealthy(server, her);
});

test('health fails while another program holds the tickets', async () => {
  const other = connectPool(url);
  await other.query('begin; lock table tickets in share mode');
  await expectUnhealthy(server, /nother program.* is holding/).finally(() => other.end());
  await expectHealthy(server, her);
});

// A full disk cannot be made without root. This refuses what one does: a new row or file, and no update.
const FILL_DISK = `
  create function "noRoom"() returns trigger language plpgsql as
    $$ begin raise disk_full using message = 'No space left on device'; end $$;
  create function "noFile"() returns event_trigger language plpgsql as
    $$ begin raise disk_full using message = 'No space left on device'; end $$;
  create trigger "full" before insert on tickets execute function "noRoom"();
  create event trigger "full" on ddl_command_start when tag in ('CREATE TABLE AS') execute function "noFile"()`;

test('health fails while the disk is full', async () => {
  await askPostgres(url, FILL_DISK);
  expect((await server.guest.get('/health')).status).toBe(503);
  expect(refusal(await her.post('/me/tickets', TICKET))).toEqual([503, 'UNAVAILABLE']);
  await expectUnhealthy(server, /No space left/);
  await askPostgres(url, 'drop function "noRoom", "noFile" cascade');
  await expectHealthy(server, her);
});
