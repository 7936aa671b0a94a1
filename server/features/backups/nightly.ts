import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rename } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { text } from 'node:stream/consumers';

import { addMs, DAY_MS, HOUR_MS, type Instant } from '@contract/dates';

import { type Context, localNow } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import { type HubFacts, readHubFacts, saveHubFacts } from '../../platform/db/hub-facts';
import { databaseFile, PRIVATE_FOLDER } from '../../platform/db/sqlite/connection';
import { addJob, type JobKind, nextJob, type Sweep } from '../../platform/jobs/jobs';
import { givesUpOnLink } from '../../platform/mail';
import { backupFolder, copyRevocations } from '../../platform/revocations';
import { backupName, pruneBackups, UNFINISHED } from './files';
import type { Sealing } from './sealed-file';
import { flushWhile, removeGently } from './sparing-the-disk';

/** Before the scrub, which would have to give way to it. */
export const BACKUP_HOUR = 2;

const LATE_AFTER_MS = 30 * HOUR_MS;
const SEALER = join(__dirname, 'backup-sealer.js');

async function seal(sealing: Sealing, signal: AbortSignal): Promise<void> {
  const child = fork(SEALER, {
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    execArgv: [],
    signal,
    killSignal: 'SIGKILL',
  });
  child.send(sealing);
  const [[code], cause] = await Promise.all([
    once(child, 'close'),
    child.stderr ? text(child.stderr) : '',
  ]);
  if (code !== 0) throw new Error(cause || 'The program that makes it was stopped.');
}

async function listUnfinished(folder: string): Promise<string[]> {
  const names = (await readdir(folder)).filter((name) => name.startsWith(UNFINISHED));
  return names.map((name) => join(folder, name));
}

async function remove(paths: string[]): Promise<void> {
  for (const path of paths) await removeGently(path);
}

export const backupJob: JobKind = {
  name: 'backup',
  async run(ctx, _job, signal) {
    const [{ storage }, at] = [ctx, ctx.now()];
    const [{ backupKey: publicHalf }, folder] = [
      await readHubFacts(ctx.db.read),
      backupFolder(storage),
    ];
    if (!publicHalf) return;
    await remove(await listUnfinished(storage.DATA_DIR));
    await mkdir(folder, { recursive: true, mode: PRIVATE_FOLDER });
    await copyRevocations(ctx.db, storage, { evenIfNone: true });
    await remove(await listUnfinished(folder));
    // The plain copy is never among the backups, which may be copied elsewhere at any moment.
    const workFolder = await mkdtemp(join(storage.DATA_DIR, UNFINISHED));
    // Its own name, or a server that froze could wake and take another's half file for whole.
    const file = join(folder, `${basename(workFolder)}.part`);
    try {
      const sealing = seal({ storage, workFolder, publicHalf, file }, signal);
      await flushWhile(sealing, [databaseFile(workFolder), file]);
      await rename(file, join(folder, backupName(at)));
    } finally {
      await remove([workFolder, file]);
    }
    await pruneBackups(folder, ctx.charity.timeZone);
    await ctx.db.write((trx) => saveHubFacts(trx, { backupAt: at }));
  },
};

/** In place of one that is pausing after a failure. One that is under way may have begun before her last change. */
export async function askForBackup(trx: Trx, now: Instant): Promise<void> {
  await trx
    .deleteFrom('jobs')
    .where('kind', '=', backupJob.name)
    .where('lease', 'is', null)
    .execute();
  await addJob(trx, backupJob, now, {});
}

export function isLate({ backupAt, backupKeyAt }: HubFacts, now: Instant): boolean {
  const since = backupAt ?? backupKeyAt;
  return since !== undefined && now > addMs(since, LATE_AFTER_MS);
}

export const lateBackupMailJob: JobKind = {
  name: 'lateBackupMail',
  async run(ctx, { recordId }, signal) {
    const admin = await ctx.db.read
      .selectFrom('staff')
      .select('email')
      .where('id', '=', recordId)
      .executeTakeFirst();
    if (!isLate(await readHubFacts(ctx.db.read), ctx.now())) return;
    const text = `No backup has been made for over a day. This page says why:\n\n${ctx.publicUrl}/staff/backups\n`;
    await ctx.mailer.send(
      { to: admin?.email ?? ctx.charity.dutyEmail, subject: 'The hub’s backup is late', text },
      signal,
    );
  },
  givesUp: givesUpOnLink,
};

/** Each admin once a day or, with none, the duty address. */
async function warnOfLateBackup(trx: Trx, now: Instant): Promise<void> {
  const admins = await trx
    .selectFrom('staff')
    .select('id')
    .where('role', '=', 'admin')
    .where('passwordHash', '<>', '')
    .execute();
  for (const { id } of admins.length > 0 ? admins : [{ id: '' }])
    await addJob(trx, lateBackupMailJob, now, {
      recordId: id,
      key: `${lateBackupMailJob.name} ${id}`,
    });
  await saveHubFacts(trx, { backupWarnedAt: now });
}

/** One is due each night, at once after a night that was missed, and as soon as there is a new key. */
export const startBackups: Sweep = async (ctx: Context) => {
  const [facts, now] = [await readHubFacts(ctx.db.read), ctx.now()];
  const { backupAt = '', backupKeyAt, backupWarnedAt = '' } = facts;
  if (!backupKeyAt) return;
  const lastNight = localNow(ctx)
    .minus({ hours: BACKUP_HOUR })
    .set({ hour: BACKUP_HOUR })
    .startOf('hour');
  const isDue = backupAt < backupKeyAt || backupAt < lastNight.toJSDate().toISOString();
  // Listed first, so that none is of a job that starts meanwhile.
  const leftOver = await listUnfinished(ctx.storage.DATA_DIR);
  const job = await nextJob(ctx.db.read, backupJob);
  // The server whose plain copy a power cut has left may not be the one that tries again.
  if (!job) await remove(leftOver);
  if (isDue && !job)
    await ctx.db.write((trx) => addJob(trx, backupJob, now, { key: backupJob.name }));
  // Not before it has had its chance, as after a server was stopped for days.
  const hasBeenTried = job && (job.failures > 0 || job.createdAt < addMs(now, -HOUR_MS));
  if (hasBeenTried && isLate(facts, now) && backupWarnedAt < addMs(now, -DAY_MS))
    await ctx.db.write((trx) => warnOfLateBackup(trx, now));
};
