import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { databaseFile } from '../platform/db/sqlite/connection';
import { charityFile } from '../platform/settings';
import { CHARITY, PIN, TICKET } from '../testing/client';
import { command, startCharity, startCommand } from '../testing/command';
import { bytesOf, dataFolder, emptyFolder, removeFolders } from '../testing/machine';
import { smallPhoto } from '../testing/photos';
import { onSqlite, storageOf } from '../testing/storage';

let server;
let backup;
let her;

beforeEach(async () => {
  server = await startCharity();
  her = await server.worker();
  await server.staff.admit(her);
  backup = emptyFolder();
  await command(['backup', backup], server.env);
});
afterEach(async () => {
  await server.stop();
  removeFolders();
});

/** With a data folder that is not there yet. */
async function newStorage() {
  const storage = await storageOf(emptyFolder());
  return { ...storage, DATA_DIR: join(storage.DATA_DIR, 'new') };
}

async function admitAnother(staff) {
  const person = await server.worker();
  await staff.admit(person);
  return (await person.get('/me/membership')).body.memberNo;
}

test('restore leaves the backup alone, signs everyone out, lists them, and gives no number twice', async () => {
  const { staff, env } = server;
  expect(await admitAnother(staff)).toBe('M00002');
  await server.stop();
  const before = bytesOf(backup);
  const storage = await newStorage();
  expect(await command(['restore', backup], storage)).toEqual({
    code: 0,
    output: expect.stringMatching(/M01002.*staff remove.*caseworker@example.org \(caseworker\)/s),
  });
  const modeOf = (name) => statSync(join(storage.DATA_DIR, name)).mode & 0o777;
  expect(new Set(readdirSync(storage.DATA_DIR).map(modeOf))).toEqual(new Set([0o600]));

  server = await startCommand('serve', { ...env, ...storage });
  expect((await her.get('/me/membership')).status).toBe(401);
  await her.signInAgain();
  expect((await her.get('/me/membership')).body.memberNo).toBe('M00001');
  expect((await staff.get('')).location).toBe('/staff/login');
  await staff.signIn('caseworker@example.org');
  expect(await admitAnother(staff)).toBe('M01002');
  expect(bytesOf(backup).equals(before)).toBe(true);
});

onSqlite('restore fills a folder that lost its database, and keeps its charity.json', async () => {
  const { env } = server;
  await admitAnother(server.staff);
  await server.stop('SIGKILL');
  rmSync(databaseFile(env.DATA_DIR));
  writeFileSync(charityFile(env.DATA_DIR), JSON.stringify({ ...CHARITY, name: 'Renamed' }));
  expect((await command(['restore', backup], env)).code).toBe(0);
  server = await startCommand('serve', env);
  expect((await server.guest.get('/charity')).body.name).toBe('Renamed');
  await her.signInAgain();
  expect((await her.get('/me/membership')).body.memberNo).toBe('M00001');
});

test('restore refuses a folder with a database, and a backup that is not whole', async () => {
  const refusalOf = async (from, storage) => {
    const { code, output } = await command(['restore', from], storage);
    return `${code} ${output}`;
  };
  const target = await storageOf(emptyFolder());
  expect(await refusalOf(backup, server.env)).toMatch(/^1 .*has a (database|hub) already/);
  expect(await refusalOf(dataFolder(), target)).toMatch(/^1 .*not a whole backup/);
  writeFileSync(databaseFile(backup), readFileSync(databaseFile(backup)).subarray(0, 100_000));
  expect(await refusalOf(backup, target)).toMatch(/^1 .*is damaged/);
  expect(readdirSync(target.DATA_DIR)).toEqual([]);
});

test('photos, private notes and her PIN come back from a backup', async () => {
  const ticket = `/tickets/${(await her.post('/me/tickets', TICKET)).body.id}`;
  const { photoId } = (await her.post(`${ticket}/photos`, await smallPhoto())).body;
  const { bytes } = await her.get(`${ticket}/photos/${photoId}`);
  await server.staff.must(`${ticket}/reply`, { note: 'Called the agency' });
  await her.put('/me/pin', { pin: PIN });
  const [{ env, staff }, later, storage] = [server, emptyFolder(), await newStorage()];
  await command(['backup', later], env);
  await server.stop();
  await command(['restore', later], storage);
  server = await startCommand('serve', { ...env, ...storage });
  await her.signInAgain();
  expect((await her.get(ticket)).status).toBe(403);
  const photo = await her.get(`${ticket}/photos/${photoId}`, undefined, await her.unlock());
  expect([photo.status, photo.bytes]).toEqual([200, bytes]);
  await staff.signIn('caseworker@example.org');
  expect((await staff.get(ticket)).text).toContain('Called the agency');
});
