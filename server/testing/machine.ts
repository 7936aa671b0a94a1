import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';

import { scratchFolder } from '../../scripts/scratch.js';
import { CHARITY } from './client';

const folders: string[] = [];

export function emptyFolder() {
  folders.push(scratchFolder('charity-test-'));
  return folders.at(-1);
}

export function dataFolder() {
  const folder = emptyFolder();
  writeFileSync(join(folder, 'charity.json'), JSON.stringify(CHARITY));
  return folder;
}

export function removeFolders() {
  for (const folder of folders.splice(0)) rmSync(folder, { recursive: true, force: true });
}

export function bytesOf(folder) {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true }).filter((each) =>
    each.isFile(),
  );
  return Buffer.concat(files.map(({ parentPath, name }) => readFileSync(join(parentPath, name))));
}

// A port is chosen some time before it is used. So each worker has a block of its own, below those
// that the system hands out, and no other test can take one meanwhile.
const PORTS_IN_BLOCK = 100;
const WORKER = Number(process.env.JEST_WORKER_ID ?? process.env.TEST_PARALLEL_INDEX ?? 0);
// Jest and Playwright may run at once, and both number their workers from the start.
const FIRST_BLOCK = process.env.TEST_PARALLEL_INDEX ? 21_000 : 11_000;
const FIRST_PORT = FIRST_BLOCK + ((process.ppid + WORKER) % 100) * PORTS_IN_BLOCK;
let portsGiven = 0;

export async function freePort() {
  for (let tries = 0; tries < PORTS_IN_BLOCK; tries++) {
    const port = FIRST_PORT + (portsGiven++ % PORTS_IN_BLOCK);
    const server = createServer().listen(port, '127.0.0.1');
    if (!(await once(server, 'listening').catch(() => false))) continue;
    await once(server.close(), 'close');
    return port;
  }
  throw new Error(`No port is free among the ${PORTS_IN_BLOCK} from ${FIRST_PORT}.`);
}
