import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  watch,
  writeFileSync,
} from 'node:fs';
import { once } from 'node:events';
import { join } from 'node:path';

import { codeAt } from '../testing/authenticator';
import { PASSWORD, PIN, TICKET } from '../testing/client';
import { command, startCharity, startCommand } from '../testing/command';
import { emptyFolder, removeFolders } from '../testing/machine';
import { smallPhoto } from '../testing/photos';
import { scanAll } from '../testing/qr-codes';
import { ask, storageOf } from '../testing/storage';

let server, admin, key, BACKUP_DIR;

const backups = () => readdirSync(BACKUP_DIR).filter((name) => name.endsWith('.age'));

async function addColleague(name, role) {
  await command(['staff', 'add', `${name}@example.org`, '--role', role], server.env, PASSWORD);
  const browser = server.browser();
  await browser.signIn(`${name}@example.org`);
  const [{ id }] = await ask(
    server.env,
    `select id from staff where email = '${name}@example.org'`,
  );
  return Object.assign(browser, { id });
}

beforeEach(async () => {
  BACKUP_DIR = emptyFolder();
  server = await startCharity({ BACKUP_DIR });
  admin = await addColleague('admin', 'admin');
});
afterEach(async () => {
  await server.stop('SIGKILL');
  removeFolders();
});

async function until(isTrue, folder = BACKUP_DIR) {
  const watcher = watch(folder);
  while (!isTrue()) await once(watcher, 'change');
  watcher.close();
}

async function askForBackup() {
  [key] = /AGE-SECRET-KEY-\w+/.exec((await command(['backup-key'], server.env)).output);
  await admin.mustBare('/backups/now');
}

async function backUp() {
  await askForBackup();
  await until(() => backups().length > 0);
}

/** Takes these files to a new machine, and restores there. */
async function restoreElsewhere(names, keyText = key) {
  const [carried, storage] = [emptyFolder(), await storageOf(emptyFolder())];
  storage.DATA_DIR = join(storage.DATA_DIR, 'new');
  for (const name of names) copyFileSync(join(BACKUP_DIR, name), join(carried, name));
  writeFileSync(join(carried, 'key.txt'), keyText);
  const args = ['restore', join(carried, names[0]), '--key', join(carried, 'key.txt')];
  return { storage, ...(await command(args, storage)) };
}

test('a new machine serves the hub from one file and the printed key, and reopens nothing', async () => {
  const names = ['same', 'password', 'pin', 'email', 'erased', 'double', 'kept'];
  const her = Object.fromEntries(
    await Promise.all(names.map(async (name) => [name, await server.worker()])),
  );
  const [left, lowered] = [
    await addColleague('left', 'caseworker'),
    await addColleague('lowered', 'caseworker'),
  ];
  const cases = [];
  for (const person of [her.same, her.same, her.pin])
    cases.push((await person.post('/me/tickets', TICKET)).body.id);
  await admin.mustBare('/settings', { name: 'From the page' });
  await admin.uploadBare('/settings/logo', {}, await smallPhoto(), 'logo.jpg', 'logo');
  await her.same.post('/me/password', { currentPassword: PASSWORD, password: `${PASSWORD}!` });
  await backUp();

  await her.password.post('/me/password', {
    currentPassword: PASSWORD,
    password: 'another horse 2',
  });
  await her.email.patch('/me/profile', { email: 'safe@example.org', currentPassword: PASSWORD });
  await admin.mustBare(`/people/${her.erased.id}/join`, { recordId: her.double.id });
  await admin.mustBare(`/people/${her.erased.id}/erase`, { confirmEmail: her.erased.email });
  await admin.mustBare(`/tickets/${cases[0]}/erase`, { confirmNumber: '1' });
  await admin.mustBare(`/team/${left.id}/disable`);
  await admin.mustBare(`/team/${lowered.id}`, { role: 'coordinator' });
  await server.staff.mustBare('/account', {
    currentPassword: PASSWORD,
    password: 'another horse 2',
  });
  await her.pin.put('/me/pin', { pin: PIN });
  await server.stop('SIGKILL');
  expect(readFileSync(join(BACKUP_DIR, 'revocations.txt'), 'utf8')).not.toMatch(/@|Sample|argon/);

  const asTyped = `\ufeff${key.toLowerCase().replace(/.{10}/g, '$& ')}\r\n`;
  const { code, output, storage } = await restoreElsewhere(
    [backups()[0], 'revocations.txt'],
    asTyped,
  );
  expect([code, output]).toEqual([0, expect.stringContaining('People erased again: 2.')]);
  const { BACKUP_DIR: _old, ...env } = server.env;
  server = await startCommand('serve', { ...env, ...storage });
  expect((await server.guest.get('/charity')).body).toMatchObject({
    name: 'From the page',
    logoId: expect.any(String),
  });

  const signIn = async ({ email }, password = PASSWORD) =>
    (await server.guest.post('/auth/login', { email, password })).status;
  const outcomes = {};
  for (const name of names) {
    expect([
      (await her[name].get('/me/profile')).status,
      (await server.guest.post('/auth/refresh', her[name])).status,
    ]).toEqual([401, 401]);
    outcomes[name] = await signIn(her[name], name === 'same' ? `${PASSWORD}!` : PASSWORD);
  }
  expect(outcomes).toEqual({
    same: 200,
    password: 401,
    pin: 200,
    email: 401,
    erased: 401,
    double: 401,
    kept: 200,
  });
  await her.pin.signInAgain();
  expect((await her.pin.get('/me/tickets')).status).toBe(403);
  expect(
    (await ask(storage, 'select id from tickets order by number')).map(({ id }) => id),
  ).toEqual(cases.slice(1));

  const seesTickets = async (name) => {
    const browser = server.browser();
    await browser.signIn(`${name}@example.org`);
    return (await browser.get('/tickets')).status === 200;
  };
  expect(await Promise.all(['admin', 'left', 'lowered', 'caseworker'].map(seesTickets))).toEqual([
    true,
    false,
    false,
    false,
  ]);
  await admin.signIn('admin@example.org');
  const claim = {
    code: await admin.codeFor(her.password.id),
    password: 'another horse 2',
    consent: true,
  };
  expect((await server.guest.post('/auth/claim', claim)).status).toBe(200);
});

test('twice in a row, it erases old records again, and gives no way in to a mailbox or a lone password', async () => {
  const [old, kept, double] = [await server.worker(), await server.worker(), await server.worker()];
  await ask(
    server.env,
    `update profiles set "createdAt" = '2001', "lastSeenOn" = null where id = '${old.id}'`,
  );
  await ask(server.env, `delete from "refreshTokens" where "profileId" = '${old.id}'`);
  await backUp();
  const [[name], list] = [backups(), join(BACKUP_DIR, 'revocations.txt')];
  const downloadedFirst = readFileSync(list);

  await admin.mustBare(`/people/${kept.id}/join`, { recordId: double.id });
  await admin.mustBare('/settings', { keepPeopleYears: '1' });
  await admin.mustBare('/old-records/erase', { kind: 'people', due: old.id });
  await admin.mustBare('/settings', { staffTwoStep: 'on' });
  const [link] = await scanAll((await server.staff.get('/second-step')).text);
  await server.staff.mustBare('/second-step', { code: codeAt(link, Date.now()) });
  await server.stop();
  copyFileSync(list, join(BACKUP_DIR, 'revocations (1).txt'));
  writeFileSync(list, downloadedFirst);

  const first = await restoreElsewhere([name, 'revocations.txt', 'revocations (1).txt']);
  expect(first.output).toMatch(/joined again: 1.*erased again: 1.*second step had changed.*: 1/s);
  BACKUP_DIR = emptyFolder();
  server = await startCommand('serve', { ...server.env, ...first.storage, BACKUP_DIR });
  await until(() => backups().length > 0);
  await server.stop();
  const { storage, output } = await restoreElsewhere([backups()[0], 'revocations.txt']);
  expect(output).not.toContain('again:');

  const emails = (await ask(storage, 'select email from profiles')).map(({ email }) => email);
  expect(emails.sort()).toEqual([kept.email, null].sort());
  server = await startCommand('serve', { ...server.env, ...storage });
  expect((await server.browser().signIn('caseworker@example.org')).status).toBe(422);
});

test('a restore removes the plain copy that a killed one left', async () => {
  await backUp();
  const [storage, keyFile] = [await storageOf(emptyFolder()), join(emptyFolder(), 'key.txt')];
  storage.DATA_DIR = join(storage.DATA_DIR, 'new');
  mkdirSync(join(storage.DATA_DIR, 'restoring-left'), { recursive: true });
  writeFileSync(keyFile, key);
  await command(['restore', join(BACKUP_DIR, backups()[0]), '--key', keyFile], storage);
  expect(readdirSync(storage.DATA_DIR).filter((name) => !name.startsWith('charity.'))).toEqual([]);
});

test('an admin is let back in while BACKUP_DIR cannot be written, and is told of that', async () => {
  const env = { ...server.env, BACKUP_DIR: join(server.env.DATA_DIR, 'charity.json') };
  expect(
    await command(['staff', 'add', 'admin@example.org', '--role', 'admin'], env, PASSWORD),
  ).toEqual({ code: 0, output: expect.stringContaining('check BACKUP_DIR') });
});

test('a wrong key or a cut-off file changes nothing and says why, and without the list it says what it could not know', async () => {
  await backUp();
  const [[name], right] = [backups(), key];
  await server.stop();
  const [other] = /AGE-SECRET-KEY-\w+/.exec((await command(['backup-key'], server.env)).output);
  const whole = readFileSync(join(BACKUP_DIR, name));
  writeFileSync(join(BACKUP_DIR, 'cut'), whole.subarray(0, -20_000));
  for (const [file, keyText, why] of [
    [name, other, 'made for another recovery key'],
    [name, right.slice(0, -1), 'mistyped'],
    [name, 'age1public', 'holds no recovery key'],
    ['cut', right, 'cut short'],
  ]) {
    const { code, output, storage } = await restoreElsewhere([file], keyText);
    expect([code, output, existsSync(storage.DATA_DIR)]).toEqual([
      1,
      expect.stringContaining(why),
      false,
    ]);
  }
  expect(
    (await command(['restore', BACKUP_DIR, '--key', 'key.txt'], { DATA_DIR: emptyFolder() }))
      .output,
  ).toContain('name one file');
  const { code, output } = await restoreElsewhere([name], Buffer.from(`\ufeff${right}`, 'utf16le'));
  expect([code, output]).toEqual([
    0,
    expect.stringContaining('could not know who has been erased'),
  ]);
});

/** For NODE_OPTIONS. The program that makes a backup starts only once its server is dead, so no kill is too late. */
const HOLD_BACKUP = `
  if (!process.send) process.env.SERVER_PID = process.pid;
  while (process.ppid === Number(process.env.SERVER_PID))
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 5);`;

test('a kill during a backup leaves no file that looks whole and no plain copy, and the next start makes it', async () => {
  const { env } = server;
  const { DATA_DIR } = env;
  const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(HOLD_BACKUP)}`;
  await server.stop();
  server = await startCommand('serve', { ...env, NODE_OPTIONS });
  const isUnderWay = () => readdirSync(DATA_DIR).some((name) => name.startsWith('unfinished'));
  await Promise.all([until(isUnderWay, DATA_DIR), askForBackup()]);
  await server.stop('SIGKILL');
  expect(backups()).toEqual([]);
  await ask(env, `update jobs set "runAt" = '2000'`);
  server = await startCommand('serve', env);
  await until(() => backups().length > 0);
  await until(() => !isUnderWay(), DATA_DIR);
  expect((await restoreElsewhere(backups())).code).toBe(0);
});
