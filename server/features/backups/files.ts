import { readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';

import type { Instant } from '@contract/dates';

import { inZone } from '../../backoffice/times';
import { groupBy } from '../../platform/group-by';
import { removeGently } from './sparing-the-disk';

export const KEPT = { days: 7, weeks: 4 };

/** How the name starts of whatever is not a whole backup. */
export const UNFINISHED = 'unfinished-backup-';

const NAME = /^charity-(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d)Z\.age$/;

export interface BackupFile {
  name: string;
  at: Instant;
}

export function backupName(at: Instant): string {
  return `charity-${at.slice(0, 19).replaceAll(':', '')}Z.age`;
}

/** The newest first, and none if the folder cannot be read. Only a whole one has such a name. */
export async function listBackups(folder: string): Promise<BackupFile[]> {
  return (await readdir(folder).catch(() => []))
    .filter((name) => NAME.test(name))
    .sort()
    .reverse()
    .map((name) => ({ name, at: name.replace(NAME, '$1T$2:$3:$4.000Z') }));
}

/** The latest, the first of each of the last days that have one, and the first of each of the weeks before those. */
export function toKeep(newestFirst: BackupFile[], zone: string): BackupFile[] {
  const firstOfEach = (files: BackupFile[], period: string, count: number): BackupFile[] =>
    [...groupBy(files, ({ at }) => inZone(at, zone).toFormat(period)).values()]
      .slice(0, count)
      .flatMap((ofPeriod) => ofPeriod.slice(-1));
  const daily = firstOfEach(newestFirst, 'yyyy-MM-dd', KEPT.days);
  const older = newestFirst.filter(({ at }) => at < (daily.at(-1)?.at ?? ''));
  return [...newestFirst.slice(0, 1), ...daily, ...firstOfEach(older, 'kkkk-WW', KEPT.weeks)];
}

export async function pruneBackups(folder: string, zone: string): Promise<void> {
  const files = await listBackups(folder);
  const kept = toKeep(files, zone);
  for (const { name } of files.filter((file) => !kept.includes(file))) {
    const going = join(folder, `${UNFINISHED}old`);
    await rename(join(folder, name), going);
    await removeGently(going);
  }
}
