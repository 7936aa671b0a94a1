// A commit waits for whatever the disk has in hand. So a backup gives it gigabytes a little at a time.

import { open, readdir, rm, stat, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

const FLUSH_EVERY_MS = 20;
const FREED_AT_ONCE_BYTES = 16e6;

async function flush(file: string): Promise<void> {
  const handle = await open(file, 'r+');
  await handle.datasync().finally(() => handle.close());
}

/** Flushes these files again and again until `writing` ends. They need not be there yet. */
export async function flushWhile(writing: Promise<void>, files: string[]): Promise<void> {
  const ended = writing.then(
    () => true,
    () => true,
  );
  while (!(await Promise.race([ended, pause(FLUSH_EVERY_MS, false)])))
    await Promise.allSettled(files.map(flush));
  return writing;
}

/** A file, or a folder with all that it holds. It need not be there. */
export async function removeGently(path: string): Promise<void> {
  const found = await stat(path).catch(() => undefined);
  if (found?.isDirectory())
    for (const name of await readdir(path)) await removeGently(join(path, name));
  // Another name for it may be someone's copy.
  const bytes = found?.isFile() && found.nlink === 1 ? found.size : 0;
  for (let left = bytes - FREED_AT_ONCE_BYTES; left > 0; left -= FREED_AT_ONCE_BYTES) {
    await truncate(path, left);
    await flush(path);
  }
  await rm(path, { recursive: true, force: true });
}
