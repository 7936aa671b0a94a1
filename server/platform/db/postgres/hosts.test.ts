import { basename } from 'node:path';

import { PASSWORD, TICKET } from '../../../testing/client';
import {
  command,
  newHub,
  serveSettings,
  startCharity,
  startCommand,
} from '../../../testing/command';
import { removeFolders } from '../../../testing/machine';
import { startRelay } from '../../../testing/relay';
import { ask, storedBytes } from '../../../testing/storage';
import { openDatabase } from '../open';
import { connectPool } from './connection';

// What a managed host does that a database of one's own does not.

const cleanUps = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  removeFolders();
});

async function serving(overrides?) {
  const server = await startCharity(overrides);
  cleanUps.push(() => server.stop('SIGKILL'));
  return server;
}

/** Settings for a plain user who is only a member of the role that owns the database. */
async function asMember(env) {
  const name = basename(env.DATA_DIR).toLowerCase().replace(/\W/g, '_');
  await ask(
    env,
    `create role ${name}_owner login; create role ${name} login in role ${name}_owner;
    alter database "${basename(env.DATA_DIR)}" owner to ${name}_owner`,
  );
  const as = (user) => ({ ...env, DATABASE_URL: env.DATABASE_URL.replace('//hub@', `//${user}@`) });
  return { name, owner: as(`${name}_owner`), member: as(name) };
}

async function scrub(env) {
  const db = await openDatabase(env);
  await db.scrub().finally(db.close);
}

/** Erased, after the planner has taken its samples. */
async function addAndErase(env, between = async () => {}) {
  await ask(
    env,
    `insert into profiles (id, "fullName", "searchName", language, "createdAt")
    select name, name, name, 'en', '' from unnest(array['Erasable', 'Sample A', 'Sample B']) as name; analyze profiles`,
  );
  await between();
  await ask(env, `delete from profiles where id = 'Erasable'`);
}

const isOnDisk = async (env) => (await storedBytes(env.DATA_DIR)).includes('Erasable');

test('a schema that is made later does not hide the hub', async () => {
  const server = await serving();
  await server.worker({ fullName: 'Sample Kept' });
  await ask(server.env, 'create schema hub');
  expect((await command(['export'], server.env)).output).toContain('Sample Kept');
  expect(await ask(server.env, `select from pg_tables where schemaname = 'hub'`)).toEqual([]);
});

test('the scrub reaches the planner’s samples, as a member of the owner and past a time limit', async () => {
  const settings = await serveSettings();
  const { name, owner, member } = await asMember(settings);
  const env = await newHub(owner);
  await addAndErase(env);
  expect(await isOnDisk(env)).toBe(true);
  await ask(settings, `alter role ${name} set statement_timeout = 200`);
  await ask(settings, 'create table slow as select 1 as one');
  await ask(
    settings,
    `create function dawdle(integer) returns integer immutable language sql as 'select $1 from pg_sleep(0.3)';
    create index on slow (public.dawdle(one)); alter table slow owner to ${name}_owner`,
  );
  await scrub(member);
  expect(await isOnDisk(env)).toBe(false);
});

test('the scrub fails for a user who cannot rewrite the tables', async () => {
  const env = await newHub();
  const { name, member } = await asMember(env);
  await ask(env, `grant all on all tables in schema public to ${name}`);
  await expect(scrub(member)).rejects.toThrow('does not own');
});

test('the scrub is not done while a transaction that holds no lock could still read her', async () => {
  const env = await newHub();
  const reader = connectPool(env.DATABASE_URL);
  await addAndErase(env, () => reader.query('begin isolation level repeatable read; select 1'));
  await expect(scrub(env).finally(() => reader.end())).rejects.toThrow('is reading');
  expect(await isOnDisk(env)).toBe(true);
  await scrub(env);
  expect(await isOnDisk(env)).toBe(false);
});

test('connections that go silent answer 503, and are replaced', async () => {
  const env = await serveSettings();
  const relay = await startRelay(env.DATABASE_URL);
  cleanUps.push(relay.stop);
  const server = await serving({ ...env, DATABASE_URL: relay.url });
  const her = await server.worker();

  relay.silence();
  // More than there are connections, so that each is found out.
  const asked = await Promise.all(Array.from({ length: 20 }, () => server.guest.get('/health')));
  expect(asked.map(({ status }) => status)).toContain(503);
  while ((await her.post('/me/tickets', TICKET)).status !== 201);
  expect(await server.stop()).toBe(0);
});

test('a read-only database is read, and fails the health check', async () => {
  const env = await newHub();
  await ask(
    env,
    `alter database "${basename(env.DATA_DIR)}" set default_transaction_read_only = on`,
  );
  const { guest, stop } = await startCommand('serve', env);
  cleanUps.push(stop);
  const answers = [await guest.get('/activities'), await guest.get('/health')];
  expect(answers.map(({ status }) => status)).toEqual([200, 503]);
});

test('an operator’s slip is refused in one line', async () => {
  const env = await serveSettings();
  const add = async (settings) =>
    command(['staff', 'add', 'a@example.org', '--role', 'admin'], settings, PASSWORD);
  const refusal = (cause) => ({
    code: 1,
    output: expect.stringMatching(new RegExp(`^.*${cause}.*\n$`)),
  });
  const withAddress = (DATABASE_URL) => ({ ...env, DATABASE_URL });

  for (const password of ['p#1', 'p/1', 'p@ss/w?'])
    expect(await add(withAddress(`postgres://hub:${password}@127.0.0.1/hub`))).toEqual(
      refusal('percent-encoded'),
    );
  expect(await add(withAddress(`${env.DATABASE_URL}?options=-csearch_path%3Dmistyped`))).toEqual(
    refusal('no schema'),
  );
  await ask(env, 'create table migrations (id integer)');
  expect(await add(env)).toEqual(refusal('another program'));
});
