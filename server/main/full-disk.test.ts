import { execFileSync, spawn } from 'node:child_process';
import { openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { clientFor, TICKET } from '../testing/client';
import { CLI, newHub } from '../testing/command';
import { refusal } from '../testing/harness';
import { removeFolders } from '../testing/machine';

// A limit on the size of a process's files makes its writes fail as a full disk does, without root.
const onLinux = process.platform === 'linux' ? test : test.skip;

let child;
afterEach(() => {
  child?.kill('SIGKILL');
  removeFolders();
});

onLinux(
  'with no room for the database or the log, reading works, and all recovers with room',
  async () => {
    const env = await newHub();
    const log = join(env.DATA_DIR, 'server.log');
    child = spawn(process.execPath, [CLI, 'serve'], {
      env,
      stdio: ['ignore', openSync(log, 'a'), 'ignore'],
    });
    const limitFilesTo = (size) =>
      execFileSync('prlimit', [`--pid=${child.pid}`, `--fsize=${size}:`]);
    const server = clientFor(env.PUBLIC_URL);
    const health = async () => (await server.guest.get('/health').catch(() => ({}))).status;
    while (!(await health())) expect(child.exitCode).toBeNull();

    const [her, staff] = [await server.worker(), server.browser()];
    await staff.signIn('caseworker@example.org');
    const raise = () => her.post('/me/tickets', TICKET);
    const [answered, unread] = [(await raise()).body.id, (await raise()).body.id];
    await staff.must(`/tickets/${answered}/reply`, { body: 'We can help' });

    limitFilesTo(1);
    expect(refusal(await raise())).toEqual([503, 'UNAVAILABLE']);
    expect(await health()).toBe(503);
    expect((await her.get(`/tickets/${answered}/messages`)).body).toMatchObject([
      { body: 'We can help' },
    ]);
    expect((await staff.get(`/tickets/${unread}`)).text).toContain(TICKET.description);
    expect((await staff.get('')).text).toMatch(/Nothing can be saved.*Unread/s);
    const kept = await staff.post(`/tickets/${unread}/reply`, { body: 'A careful answer' });
    expect([kept.status, kept.text]).toEqual([
      503,
      expect.stringMatching(/disk is full.*A careful answer/s),
    ]);

    limitFilesTo('unlimited');
    expect([await health(), (await raise()).status]).toEqual([200, 201]);
    expect(readFileSync(log, 'utf8')).toMatch(/works again.*DATA_DIR is full/);
  },
);
