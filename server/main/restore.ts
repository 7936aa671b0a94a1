import { mkdirSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { askForBackup } from '../features/backups/nightly';
import { keyName, readKeyFile } from '../features/backups/recovery-key';
import { openSealed } from '../features/backups/sealed-file';
import { formatMemberNo } from '../features/membership/numbers';
import { listStaff } from '../features/staff/accounts';
import { refuseIfInUse, restoreInto, RESTORING } from '../platform/db/backup';
import { increment } from '../platform/db/counters';
import type { Storage } from '../platform/db/database';
import { readHubFacts } from '../platform/db/hub-facts';
import { PRIVATE_FOLDER } from '../platform/db/sqlite/connection';
import { SetupError } from '../platform/errors';
import {
  backupFolder,
  readRevocations,
  type Revocation,
  REVOCATIONS_FILE,
} from '../platform/revocations';
import { shutAgain } from './shutting';

/** More than a charity gives out between two backups. */
const MEMBER_NUMBERS_SKIPPED = 1000;

/** Any of these may have been ended or used since the backup was taken. */
const WAYS_IN = [
  'accessTokens',
  'refreshTokens',
  'pushDevices',
  'supportTokens',
  'resetTokens',
  'claimCodes',
  'staffSessions',
  'staffTokens',
  'rememberedBrowsers',
] as const;

async function pathsIn(folder: string, isWanted: (name: string) => boolean): Promise<string[]> {
  return (await readdir(folder).catch(() => [])).filter(isWanted).map((name) => join(folder, name));
}

/** Every copy, since a browser saves the newer download as "revocations (1).txt". */
async function readLists(folders: string[]): Promise<Revocation[][]> {
  const files = folders.map((folder) =>
    pathsIn(folder, (name) => /^revocations.*\.txt$/i.test(name)),
  );
  return Promise.all((await Promise.all(files)).flat().map(readRevocations));
}

/** `noteFolders` are where the list of revocations may be. */
async function restoreFolder(
  storage: Storage,
  backup: string,
  noteFolders: string[],
): Promise<string> {
  const lists = await readLists([...noteFolders, backup]);
  return restoreInto(storage, backup, async (hub, trx) => {
    for (const table of WAYS_IN) await trx.deleteFrom(table).execute();
    // The backup holds the job that made it.
    await trx.deleteFrom('jobs').where('kind', '=', 'backup').execute();
    const { backupKey } = await readHubFacts(trx);
    if (backupKey) await askForBackup(trx, hub.now());
    const shut = await shutAgain(hub, trx, lists.flat());
    const skippedTo = await increment(trx, 'memberNo', MEMBER_NUMBERS_SKIPPED);
    const accounts = (await listStaff(trx)).map(({ email, role, name }) =>
      `  ${email} (${role}) ${name ?? ''}`.trimEnd(),
    );
    const lastNoted = lists.flat().reduce((last, { at }) => (at > last ? at : last), '');
    const knowledge =
      lists.length > 0
        ? `It read ${REVOCATIONS_FILE}, ${lastNoted ? `whose last entry is from ${lastNoted}` : 'which is empty'}, and cannot know of anything later.`
        : `There is no ${REVOCATIONS_FILE} in ${noteFolders.join(' or ')}. So it could not know who has been erased or disabled since the backup, ` +
          'nor whose password, PIN or email has changed: all those are back as they were. ' +
          'If you can find that file, put it there and restore again, into a new folder. If not, erase them again, and tell the workers.';
    return [
      `Restored into ${storage.DATABASE_URL ? 'DATABASE_URL' : storage.DATA_DIR}. The backup is unchanged, and all workers and staff are signed out.`,
      knowledge,
      ...shut,
      `New member numbers start at ${formatMemberNo(skippedTo + 1)}.`,
      'These are the staff. Use "staff remove" for anyone who has left, and "staff add" if no admin can sign in:',
      ...accounts,
      'The settings are as they were at the backup, so have an admin check them.',
      backupKey
        ? `The server makes a backup when it starts, for recovery key ${keyName(backupKey)}. If a newer key had taken its place, make another.`
        : 'This hub has no recovery key, so no backups are made until an admin makes one.',
    ].join('\n');
  });
}

async function restoreSealed(
  storage: Storage,
  file: string,
  keyFile: string,
  noteFolders: string[],
): Promise<string> {
  const secret = await readKeyFile(keyFile);
  const made = mkdirSync(storage.DATA_DIR, { recursive: true, mode: PRIVATE_FOLDER });
  const opened = mkdtempSync(join(storage.DATA_DIR, RESTORING));
  try {
    await openSealed(file, secret, opened);
    return await restoreFolder(storage, opened, noteFolders);
  } catch (error) {
    if (made) rmSync(made, { recursive: true });
    throw error;
  } finally {
    rmSync(opened, { recursive: true, force: true });
  }
}

/** Restores a backup, undoes what it would wrongly bring back, and gives what to tell the operator. */
export async function restore(storage: Storage, backup: string, keyFile?: string): Promise<string> {
  refuseIfInUse(storage);
  // A restore that was killed has left a plain copy, with those who were erased since.
  for (const path of await pathsIn(storage.DATA_DIR, (name) => name.startsWith(RESTORING)))
    rmSync(path, { recursive: true });
  const isFile = statSync(backup, { throwIfNoEntry: Boolean(keyFile) })?.isFile();
  if (keyFile && !isFile)
    throw new SetupError(`${backup} is a folder. With --key, name one file that ends in .age.`);
  const noteFolders = [...new Set([dirname(backup), backupFolder(storage)])];
  if (!isFile) return restoreFolder(storage, backup, noteFolders);
  if (!keyFile)
    throw new SetupError(
      `${backup} needs the recovery key. Put that in a file, and add --key FILE.`,
    );
  return restoreSealed(storage, backup, keyFile, noteFolders);
}
