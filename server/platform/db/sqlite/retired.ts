import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { SetupError } from '../../errors';

export const RETIRED_FILE = 'charity.retired.db';

/** It outlasts the retired file, so that no command starts a new hub in the old one's place. */
const NOTE = 'moved-to-postgresql.txt';

const NOTE_TEXT = `The command "copy" moved this hub to PostgreSQL. Every command now needs DATABASE_URL.

${RETIRED_FILE} is the hub as it was then. No erasure reaches it, so delete it once all is well.
To go back to it, and lose all that was saved since, rename it to charity.db and delete this note.
`;

/** Takes a database that is closed out of use. */
export function retire(dataDir: string, database: string): void {
  writeFileSync(join(dataDir, NOTE), NOTE_TEXT, { flush: true });
  renameSync(database, join(dataDir, RETIRED_FILE));
  // These are left only if another program has it open.
  for (const ending of ['-wal', '-shm']) rmSync(database + ending, { force: true });
}

export function refuseRetired(dataDir: string): void {
  if (!existsSync(join(dataDir, NOTE))) return;
  throw new SetupError(
    `DATABASE_URL is not set, but "copy" moved the hub in ${dataDir} to PostgreSQL. ` +
      `Set DATABASE_URL, or see ${NOTE} in that folder.`,
  );
}
