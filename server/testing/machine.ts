import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { CHARITY } from './client';

const folders: string[] = [];

export function emptyFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'charity-test-')));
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
  return Buffer.concat(readdirSync(folder).map((name) => readFileSync(join(folder, name))));
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
