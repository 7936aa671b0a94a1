import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

import { clientFor, PASSWORD } from './client';
import { dataFolder, freePort } from './machine';
import { ask, storageOf, templateMadeBy } from './storage';

export const CLI = resolve('dist/cli.js');

function launch(args, env, cwd?) {
  const child = spawn(process.execPath, [CLI, ...args], { env, cwd });
  const run = { child, output: '', exited: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (data) => (run.output += data));
  return run;
}

/** Runs the built command to its end. */
export async function command(args, env = {}, input = '') {
  const run = launch(args, env);
  run.child.stdin.end(input);
  return { code: await run.exited, output: run.output };
}

export async function serveSettings(overrides = {}) {
  const PORT = String(await freePort());
  const nowhere = `http://127.0.0.1:${await freePort()}`;
  return {
    PORT,
    ...(await storageOf(overrides.DATA_DIR ?? dataFolder())),
    PUBLIC_URL: `http://127.0.0.1:${PORT}`,
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    // Closed too, so that no test can reach a real push service.
    EXPO_BASE_URL: nowhere,
    WEB_PUSH_BASE_URL: nowhere,
    MAIL_FROM: 'hub@example.org',
    ...overrides,
  };
}

/** Starts the built `serve` or `demo`, and waits until it says that it is up. */
export async function startCommand(name, env, cwd?) {
  const run = launch([name], env, cwd);
  async function printed(pattern) {
    while (!pattern.test(run.output)) {
      const exited = run.exited.then(() => true);
      const spoke = once(run.child.stdout, 'data').then(() => false);
      if (await Promise.race([spoke, exited])) throw new Error(`${name} stopped: ${run.output}`);
    }
  }
  await printed(/listening|Ctrl\+C/);
  return {
    ...clientFor(`http://127.0.0.1:${env.PORT}`, Date.now, (sql) => ask(env, sql)),
    env,
    printed,
    pid: run.child.pid,
    output: () => run.output,
    stop(signal = 'SIGTERM') {
      run.child.kill(signal);
      return run.exited;
    },
  };
}

async function addCaseworker(storage) {
  const add = ['staff', 'add', 'caseworker@example.org', '--role', 'caseworker'];
  const { code, output } = await command(add, storage, PASSWORD);
  if (code !== 0) throw new Error(`Could not make a hub: ${output}`);
}

/** A copy of it saves starting the command again. */
let firstHub;

/** Settings for a new hub that has a caseworker. */
export async function newHub({ DATA_DIR = dataFolder(), ...overrides } = {}) {
  const isElsewhere = 'DATABASE_URL' in overrides;
  if (!isElsewhere)
    await storageOf(DATA_DIR, await (firstHub ??= templateMadeBy('hub', addCaseworker)));
  const env = await serveSettings({ DATA_DIR, ...overrides });
  if (isElsewhere) await addCaseworker(env);
  return env;
}

/** The built server on a new hub, with its caseworker signed in. */
export async function startCharity(overrides = {}) {
  const env = await newHub(overrides);
  const server = await startCommand('serve', env);
  const staff = server.browser(env.PUBLIC_URL);
  await staff.signIn('caseworker@example.org');
  return { ...server, staff };
}

/** Two servers on one PostgreSQL database. What `startCharity` gives is the first. */
export async function startPair(overrides = {}) {
  const first = await startCharity(overrides);
  const second = await startCommand('serve', { ...first.env, PORT: String(await freePort()) });
  return { ...first, servers: [first, second] };
}
