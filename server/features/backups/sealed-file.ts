// A nightly backup is one SQLite file, which has the settings and logo too, encrypted as `age` does.

import { createReadStream, createWriteStream, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { refuseDamaged, snapshot } from '../../platform/db/backup';
import type { Storage } from '../../platform/db/database';
import { connect, databaseFile, PRIVATE_FILE } from '../../platform/db/sqlite/connection';
import type { Tables } from '../../platform/db/tables';
import { SetupError } from '../../platform/errors';
import type { StoredSettings } from '../../platform/live-settings';
import { charityFile } from '../../platform/settings';
import { loadAge } from './recovery-key';

export interface Sealing {
  storage: Storage;
  /** An empty folder for the plain copy, which the caller removes. */
  workFolder: string;
  publicHalf: string;
  file: string;
}

const read = (file: string): ReadableStream<Uint8Array> =>
  Readable.toWeb(createReadStream(file)) as ReadableStream<Uint8Array>;

function write(content: ReadableStream<Uint8Array>, file: string): Promise<void> {
  return pipeline(
    content as unknown as AsyncIterable<Uint8Array>,
    createWriteStream(file, { mode: PRIVATE_FILE, flush: true }),
  );
}

export async function writeSealed({
  storage,
  workFolder,
  publicHalf,
  file,
}: Sealing): Promise<void> {
  await snapshot(storage, workFolder);
  refuseDamaged(workFolder, workFolder);
  const encrypter = new (await loadAge()).Encrypter();
  encrypter.addRecipient(publicHalf);
  await write(await encrypter.encrypt(read(databaseFile(workFolder))), file);
}

function writeSettings(folder: string): void {
  const sqlite = connect(folder);
  const row = sqlite.prepare<[], Tables['settings']>('select * from "settings"').get();
  sqlite.close();
  const { logoId: _logoId, ...settings } = JSON.parse(row?.values ?? '{}') as StoredSettings;
  settings.logo = row?.logo ? 'logo.webp' : undefined;
  if (row?.logo) writeFileSync(join(folder, 'logo.webp'), row.logo);
  writeFileSync(charityFile(folder), `${JSON.stringify(settings, null, 2)}\n`);
}

/** Makes `folder` what the `backup` command would have written. */
export async function openSealed(file: string, secret: string, folder: string): Promise<void> {
  const decrypter = new (await loadAge()).Decrypter();
  decrypter.addIdentity(secret);
  try {
    await write(await decrypter.decrypt(read(file)), databaseFile(folder));
  } catch (error) {
    // A system error, such as a full disk, explains itself.
    if ('syscall' in (error as Error)) throw error;
    throw new SetupError(
      /no identity matched/.test((error as Error).message)
        ? `This key does not open ${file}. That backup was made for another recovery key.`
        : `${file} is cut short or damaged, or is not a backup. Copy it again, or take an earlier one.`,
    );
  }
  refuseDamaged(folder, folder);
  writeSettings(folder);
}
