// The settings in force are one row. charity.json gives a new hub its values, and a key that has
// changed in the file since it was last read is taken at start.

import { isDeepStrictEqual } from 'node:util';

import type { Context } from './context';
import type { Reader, Trx } from './db/database';
import { Unavailable } from './db/unavailable';
import type { Logo } from './images';
import type { Sweep } from './jobs/jobs';
import type { CharitySettings } from './settings';

export type StoredSettings = CharitySettings & { logoId?: string };

const LOOK_EVERY_MS = 2000;

const versionsInUse = new WeakMap<Context, number>();

interface SettingsFile {
  file: StoredSettings;
  logo: Logo | undefined;
}

/** A changed file waits here while nothing can be written, so that the server can still start. */
const filesToStore = new WeakMap<Context, SettingsFile>();

/** As it is stored, without keys that are undefined. */
const asStored = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value)) as Value;

async function readRow(
  db: Reader,
): Promise<Record<'values' | 'fileValues', Partial<StoredSettings>>> {
  const { values = '{}', fileValues = '{}' } =
    (await db.selectFrom('settings').select(['values', 'fileValues']).executeTakeFirst()) ?? {};
  return { values: JSON.parse(values), fileValues: JSON.parse(fileValues) };
}

async function changesIn(db: Reader, file: StoredSettings): Promise<Partial<StoredSettings>> {
  const { fileValues } = await readRow(db);
  const keys = Object.keys({ ...fileValues, ...file }) as (keyof StoredSettings)[];
  const changed = keys.filter((key) => !isDeepStrictEqual(asStored(file)[key], fileValues[key]));
  return Object.fromEntries(changed.map((key) => [key, file[key]]));
}

/** For inside a write, where a server's own copy may be a moment behind. */
export async function readSettings(db: Reader): Promise<StoredSettings> {
  return (await readRow(db)).values as StoredSettings;
}

/** For a command: what a server that started now would use. It stores nothing. */
export async function settingsAtStart(db: Reader, file: CharitySettings): Promise<CharitySettings> {
  return { ...(await readSettings(db)), ...(await changesIn(db, file)) };
}

/** A key that is given as undefined is removed, as is a `logo` of null. */
export async function saveSettings(
  trx: Trx,
  changes: Partial<CharitySettings>,
  logo?: Logo | null,
): Promise<void> {
  const values = { ...(await readSettings(trx)), ...changes };
  if (logo !== undefined) values.logoId = logo?.id;
  await trx
    .updateTable('settings')
    .set((eb) => ({ version: eb('version', '+', 1), values: JSON.stringify(values) }))
    .$if(logo !== undefined, (update) => update.set({ logo: logo?.bytes ?? null }))
    .execute();
}

export const followSettings: Sweep = Object.assign(
  async (ctx: Context) => {
    const changed = filesToStore.get(ctx);
    if (changed) await storeFile(ctx, changed);
    const inUse = (): number => versionsInUse.get(ctx) ?? 0;
    const row = await ctx.db.read
      .selectFrom('settings')
      .selectAll()
      .where('version', '>', inUse())
      .executeTakeFirst();
    if (!row || row.version <= inUse()) return;
    versionsInUse.set(ctx, row.version);
    const { logoId, ...values } = JSON.parse(row.values) as StoredSettings;
    for (const key of Object.keys(ctx.charity)) Reflect.deleteProperty(ctx.charity, key);
    Object.assign(ctx.charity, values);
    ctx.logo = logoId && row.logo ? { id: logoId, bytes: row.logo } : undefined;
  },
  { everyMs: LOOK_EVERY_MS },
);

async function storeFile(ctx: Context, { file, logo }: SettingsFile): Promise<void> {
  try {
    await ctx.db.write(async (trx) => {
      await trx
        .insertInto('settings')
        .values({ id: 1, version: 0, values: '{}', fileValues: '{}' })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      const changes = await changesIn(trx, file);
      await saveSettings(trx, changes, 'logoId' in changes ? (logo ?? null) : undefined);
      await trx
        .updateTable('settings')
        .set({ fileValues: JSON.stringify(file) })
        .execute();
    });
    filesToStore.delete(ctx);
  } catch (error) {
    if (!(error instanceof Unavailable)) throw error;
  }
}

/** For a context that holds the file's settings. It then holds those in force. */
export async function takeSettingsFile(ctx: Context): Promise<void> {
  const file: StoredSettings = { ...ctx.charity, logoId: ctx.logo?.id };
  if (Object.keys(await changesIn(ctx.db.read, file)).length > 0)
    filesToStore.set(ctx, { file, logo: ctx.logo });
  await followSettings(ctx);
}
