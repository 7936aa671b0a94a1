import { spawnSync } from 'node:child_process';
import {
  existsSync,
  linkSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';

import fc from 'fast-check';

import { DAY, HOUR, MINUTE, PIN, TICKET } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest, START } from '../../testing/harness';
import { bytesOf, emptyFolder } from '../../testing/machine';
import { toKeep } from './files';

const server = serverForEachTest();

let admin;
beforeEach(async () => void (admin = await server.staffAs('admin')));

const folder = () => join(server.folder, 'backups');
const backups = () => readdirSync(folder()).filter((name) => name.endsWith('.age'));
const overview = async () => wordsOf((await admin.get('')).text);

async function makeKey(ending?) {
  const page = await admin.get('/backups/key');
  const [key] = /AGE-SECRET-KEY-\w+/.exec(page.text);
  await admin.formIn(page, '/backups/key').send({ ending: ending ?? key.slice(-6).toLowerCase() });
  await server.catchUp();
  return key;
}

async function at(instant) {
  await server.travelTo(instant);
  await admin.signIn('admin@example.org');
  await server.catchUp();
}

test('the overview asks for the key, which counts once she has kept it, and is never stored', async () => {
  await (await server.worker()).post('/me/tickets', TICKET);
  expect((await admin.postBare('/backups/now')).status).toBe(409);
  await makeKey('wrong1');
  expect(await overview()).toContain('No backups are being made.');
  const key = await makeKey();
  expect(await overview()).toContain('The last backup was made 1 min ago.');
  expect((await server.bytes()).includes(key.slice(16))).toBe(false);
  expect(readdirSync(folder()).sort()).toEqual([
    'charity-2027-06-12T040000Z.age',
    'revocations.txt',
  ]);
  expect(readdirSync(server.folder).filter((name) => /unfinished/.test(name))).toEqual([]);
  expect(bytesOf(folder()).includes(TICKET.subject)).toBe(false);
  expect(
    (await admin.get('/backups/latest')).bytes.equals(readFileSync(join(folder(), backups()[0]))),
  ).toBe(true);
});

test('the paper has the key in groups, under the name by which Backups knows it', async () => {
  const page = await admin.get('/backups/key');
  const [key] = /AGE-SECRET-KEY-\w+/.exec(page.text);
  const [, onPaper] = /secret on-paper">([^<]+)/.exec(page.text);
  const groups = onPaper.split(/\s+/);
  expect([groups.join(''), groups.length, groups.at(-1)]).toEqual([key, 11, key.slice(-6)]);
  await admin.formIn(page, '/backups/key').send({ ending: groups.at(-1) });
  const [, name] = /<h1>Recovery key (\w+)/.exec(page.text);
  expect(wordsOf((await admin.get('/backups')).text)).toContain(`are headed ${name}`);
});

test('a double click makes one key, and a second admin does not unknowingly replace it', async () => {
  async function showKey() {
    const page = await admin.get('/backups/key');
    const ending = /AGE-SECRET-KEY-\w+/.exec(page.text)[0].slice(-6);
    return async () => (await admin.formIn(page, '/backups/key').send({ ending })).status;
  }
  const [first, second] = [await showKey(), await showKey()];
  expect([await first(), await first(), await second()]).toEqual([303, 303, 409]);
});

test('a large one that is pruned goes whole, and another name for it is left as it was', async () => {
  await makeKey();
  const [first, second] = ['05', '06'].map((hour) =>
    join(folder(), `charity-2027-06-12T${hour}0000Z.age`),
  );
  for (const file of [first, second]) writeFileSync(file, Buffer.alloc(20e6));
  const copy = join(server.folder, 'copy');
  linkSync(second, copy);
  await at('2027-06-12T18:00:00Z');
  expect([readdirSync(folder()).length, statSync(copy).size]).toEqual([3, 20e6]);
});

test('backups that have gone from their folder are missed', async () => {
  await makeKey();
  rmSync(folder(), { recursive: true });
  expect((await admin.get('/backups')).text).toContain('no longer on this server');
});

test('a plain copy that a power cut left is removed, also when no backup is due here', async () => {
  await makeKey();
  const left = join(server.folder, 'unfinished-backup-left');
  mkdirSync(left);
  await server.catchUp();
  expect(existsSync(left)).toBe(false);
});

test('she can set a PIN while the backups’ disk does not answer', async () => {
  const [her, list] = [await server.worker(), join(folder(), 'revocations.txt')];
  mkdirSync(folder(), { recursive: true });
  // Reading a pipe waits until it is written to.
  spawnSync('mkfifo', [list]);
  expect((await her.put('/me/pin', { pin: PIN })).status).toBeLessThan(300);
  const pipe = await open(list, 'w');
  rmSync(list);
  await pipe.close();
  await server.catchUp();
  expect(readFileSync(list, 'utf8')).toContain(' pin ');
});

const hasAge = spawnSync('age', ['--version']).status === 0 || process.env.CI;
(hasAge ? test : test.skip)('the standard age tool opens it', async () => {
  await (await server.worker()).post('/me/tickets', TICKET);
  const keyFile = join(emptyFolder(), 'key');
  writeFileSync(keyFile, await makeKey());
  const { stdout } = spawnSync('age', ['-d', '-i', keyFile, join(folder(), backups()[0])], {
    maxBuffer: 1e8,
  });
  expect([stdout.toString('latin1', 0, 15), stdout.includes(TICKET.subject)]).toEqual([
    'SQLite format 3',
    true,
  ]);
});

test('one is made each night at two, and when an admin asks', async () => {
  await makeKey();
  await at('2027-06-12T17:59:59Z');
  expect(backups()).toHaveLength(1);
  await at('2027-06-12T18:00:00Z');
  for (const hour of ['19', '20']) {
    await at(`2027-06-12T${hour}:00:00Z`);
    await admin.must('/backups/now');
    await server.catchUp();
  }
  expect(backups().map((name) => name.slice(19, 21))).toEqual(['04', '18', '20']);
});

test('a failing backup is shown, and once it is late is mailed daily, until it works', async () => {
  await makeKey();
  rmSync(folder(), { recursive: true });
  writeFileSync(folder(), 'In the way');
  const mailsAt = async (ms) => {
    await at(Date.parse(START) + ms);
    return server.inbox.mails.splice(0).map(({ to, subject }) => `${to} ${subject}`);
  };
  expect(await mailsAt(DAY)).toEqual([]);
  expect(await overview()).toContain('The backup failed');
  expect((await admin.get('/backups')).text).toContain('EEXIST');
  const late = ['admin@example.org The hub’s backup is late'];
  expect([await mailsAt(31 * HOUR), await mailsAt(32 * HOUR), await mailsAt(56 * HOUR)]).toEqual([
    late,
    [],
    late,
  ]);
  expect(await overview()).toContain('The backup is late.');
  rmSync(folder());
  await mailsAt(57 * HOUR + MINUTE);
  expect(await overview()).not.toMatch(/backup (failed|is late)/);
});

test('however nights are missed, seven days and four weeks before them are kept', () =>
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 50 }), { minLength: 150, maxLength: 150 }),
      (gaps) => {
        let [kept, time] = [[], Date.parse(START)];
        for (const hours of gaps) {
          const all = [{ at: new Date((time += hours * HOUR)).toISOString() }, ...kept];
          kept = all.filter((file) => toKeep(all, 'Asia/Singapore').includes(file));
        }
        expect([11, 12]).toContain(kept.length);
        expect(Date.parse(kept[0].at)).toBe(time);
        expect(time - Date.parse(kept.at(-1).at)).toBeGreaterThan(25 * DAY);
      },
    ),
    { seed: 26, numRuns: 5 },
  ));
