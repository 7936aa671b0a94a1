import {
  chmodSync,
  closeSync,
  copyFileSync,
  existsSync,
  fsyncSync,
  mkdirSync,
  openSync,
  readdirSync,
  renameSync,
} from 'node:fs';

import { SetupError } from '../errors';
import { charityFile } from '../settings';
import { connect, databaseFile, PRIVATE_FILE, PRIVATE_FOLDER } from './connection';

export function backUp(dataDir: string, target: string): void {
  if (!existsSync(databaseFile(dataDir))) {
    throw new SetupError(`DATA_DIR: there is no database in ${dataDir}.`);
  }
  mkdirSync(target, { recursive: true, mode: PRIVATE_FOLDER });
  if (readdirSync(target).length > 0) {
    throw new SetupError(`${target} is not empty. Choose a new or an empty folder.`);
  }

  // Until its last step, an interrupted backup does not look like a data folder.
  const unfinished = `${databaseFile(target)}.unfinished`;
  const descriptor = openSync(unfinished, 'wx', PRIVATE_FILE);
  const sqlite = connect(dataDir);
  try {
    sqlite.prepare('vacuum into ?').run(unfinished);
    fsyncSync(descriptor);
  } finally {
    sqlite.close();
    closeSync(descriptor);
  }
  renameSync(unfinished, databaseFile(target));
  copyFileSync(charityFile(dataDir), charityFile(target));
  chmodSync(charityFile(target), PRIVATE_FILE);
}
