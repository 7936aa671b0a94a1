import { readFileSync, statSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { Command, Option } from 'commander';
import type { z } from 'zod';

import { email as emailField, newPassword, text as textField } from '@contract/fields';
import { LENGTHS } from '@contract/limits';

import { version } from '../../package.json';
import { log } from '../backoffice/log';
import { keepPublicHalf, keyName, makeRecoveryKey } from '../features/backups/recovery-key';
import { importFile, type ImportOptions } from '../features/import/command';
import { DATE_ORDERS } from '../features/import/dates';
import { MAX_BYTES } from '../features/import/limits';
import { peopleCsv } from '../features/people/exports';
import { PASSWORD_RULE } from '../features/staff/password-pages';
import { addStaff, removeStaff } from '../features/team/service';
import { type Hub, systemClock, today } from '../platform/context';
import { backUp, copyHub } from '../platform/db/backup';
import type { Database, OpenOptions, Storage } from '../platform/db/database';
import { describeStorage, openDatabase } from '../platform/db/open';
import { blameDisk } from '../platform/db/sqlite/disk';
import { RETIRED_FILE } from '../platform/db/sqlite/retired';
import { STAFF_ROLES, type StaffRole } from '../platform/db/tables';
import { Unavailable } from '../platform/db/unavailable';
import { SetupError } from '../platform/errors';
import { settingsAtStart } from '../platform/live-settings';
import { copyRevocations } from '../platform/revocations';
import {
  folderSettings,
  newFolderSettings,
  POSTGRES_RULE,
  postgresAddress,
  readCharity,
  readEnvironment,
  serveSettings,
} from '../platform/settings';
import { serveDemo } from './demo/serve-demo';
import { restore } from './restore';
import { openContext, serve } from './serve';
import { tryMail, tryPush } from './trials';

function checked(schema: z.ZodType<string>, value: string, complaint: string): string {
  const result = schema.safeParse(value);
  if (!result.success) throw new SetupError(complaint);
  return result.data;
}

function checkedEmail(typed: string): string {
  return checked(emailField, typed, `${typed} is not an email address.`);
}

function checkedName(typed: string): string {
  return checked(
    textField(LENGTHS.fullName),
    typed,
    `The name needs 1 to ${LENGTHS.fullName.max} characters.`,
  );
}

// Loaded only here, so that the server does not hold the prompt in memory.
async function askPassword(): Promise<string> {
  const { default: prompt } = await import('@inquirer/password');
  return prompt({ message: 'Password:' });
}

async function readPassword(): Promise<string> {
  const typed = process.stdin.isTTY
    ? await askPassword()
    : (await text(process.stdin)).replace(/\r?\n$/, '');
  return checked(newPassword, typed, `The password needs ${PASSWORD_RULE}`);
}

/** The change is made either way, and a server tries this again. */
function noteForRestores(db: Database, storage: Storage): Promise<void> {
  return copyRevocations(db, storage).catch(({ message }: Error) =>
    console.error(`This could not be noted beside the backups, so check BACKUP_DIR. ${message}`),
  );
}

const program = new Command('charity-membership').version(version);

program.command('demo').description('serve a sample charity').action(serveDemo);

program.command('serve').description('serve the charity in DATA_DIR').action(serve);

const staff = program.command('staff').description('add and remove staff accounts');

staff
  .command('add <email>')
  .description('add a staff account, or reset its password, role and second step')
  .addOption(new Option('--role <role>').choices(STAFF_ROLES).makeOptionMandatory())
  .option('--name <name>', 'what colleagues see')
  .action(async (typed: string, { role, name }: { role: StaffRole; name?: string }) => {
    const storage = readEnvironment(folderSettings);
    const account = {
      email: checkedEmail(typed),
      role,
      name: name === undefined ? name : checkedName(name),
      password: await readPassword(),
    };
    const db = await openDatabase(storage, { create: true, report: console.log });
    await addStaff(db, account)
      .then(() => noteForRestores(db, storage))
      .finally(db.close);
    console.log(`${account.email} can now sign in as ${role === 'admin' ? 'an' : 'a'} ${role}.`);
  });

staff
  .command('remove <email>')
  .description('remove a staff account and end its sessions')
  .action(async (typed: string) => {
    const email = checkedEmail(typed);
    const storage = readEnvironment(folderSettings);
    const db = await openDatabase(storage);
    await removeStaff(db, email)
      .then(() => noteForRestores(db, storage))
      .finally(db.close);
    console.log(`${email} is removed.`);
  });

/** For commands that work on a charity's records, and send nothing. */
async function withRecords(
  work: (ctx: Hub) => Promise<void>,
  options?: OpenOptions,
): Promise<void> {
  const storage = readEnvironment(folderSettings);
  const file = readCharity(storage.DATA_DIR);
  const db = await openDatabase(storage, options);
  try {
    await work({ db, charity: await settingsAtStart(db.read, file), now: systemClock });
  } finally {
    await db.close();
  }
}

program
  .command('import <file>')
  .description('import members from CSV or xlsx, all or nothing')
  .option('--dry-run', 'say what it would do, and save nothing')
  .option('--replace', 'also replace details that differ from those here')
  .addOption(new Option('--dates <order>', 'how to read 03/04/2027').choices(DATE_ORDERS))
  .action((file: string, options: ImportOptions) =>
    withRecords(
      async (ctx) => {
        const bytes = statSync(file).size > MAX_BYTES ? 'tooLarge' : readFileSync(file);
        console.log(await importFile(ctx, bytes, options));
      },
      { asItIs: options.dryRun },
    ),
  );

program
  .command('export')
  .description('write all people as CSV to standard output')
  .action(() =>
    withRecords(async (ctx) => {
      await ctx.db.write((trx) =>
        log(trx, { staffId: null, action: 'people.export', at: ctx.now() }),
      );
      await pipeline(peopleCsv(ctx.db.read, '', today(ctx), { forExcel: false }), process.stdout);
    }),
  );

program
  .command('backup <dir>')
  .description('write a complete data folder; safe while serving')
  .action(async (target: string) => {
    const storage = readEnvironment(folderSettings);
    await backUp(storage, target);
    console.log(`Backed up to ${target}, from ${describeStorage(storage)}.`);
  });

program
  .command('backup-key')
  .description('make the recovery key for nightly backups, and print it once')
  .action(() =>
    withRecords(async ({ db, now }) => {
      const { secret, publicHalf } = await makeRecoveryKey();
      await db.write(async (trx) => {
        await keepPublicHalf(trx, publicHalf, now());
        await log(trx, { staffId: null, action: 'backup.key', at: now() });
      });
      console.log(secret);
      console.error(
        `This is recovery key ${keyName(publicHalf)}. Keep it off the server. No backup from now on opens without it, and earlier ones still need theirs.`,
      );
    }),
  );

program
  .command('restore <backup>')
  .description('copy a backup into a DATA_DIR, or a DATABASE_URL, that has no hub')
  .option('--key <file>', 'the file with the recovery key, for a nightly backup')
  .action(async (backup: string, { key }: { key?: string }) =>
    console.log(await restore(readEnvironment(newFolderSettings), backup, key)),
  );

program
  .command('copy <url>')
  .description(
    'copy the SQLite database in DATA_DIR into an empty PostgreSQL database, and retire it',
  )
  .action(async (typed: string) => {
    const url = checked(postgresAddress, typed, `The address ${POSTGRES_RULE}.`);
    const rows = await copyHub(readEnvironment(folderSettings).DATA_DIR, url);
    console.log(
      `Copied ${rows} rows. Set DATABASE_URL to that address, and serve. Once all is well, delete ${RETIRED_FILE} from DATA_DIR.`,
    );
  });

/** Prints what `attempt` gives, with the settings that `serve` would have. */
async function tryOut(attempt: typeof tryMail, typed: string): Promise<void> {
  const email = checkedEmail(typed);
  const ctx = await openContext(readEnvironment(serveSettings));
  console.log(
    await attempt(ctx, email).finally(() => Promise.all([ctx.mailer.close(), ctx.db.close()])),
  );
}

program
  .command('test-mail <email>')
  .description('send a test mail to this address')
  .action((typed: string) => tryOut(tryMail, typed));

program
  .command('test-push <email>')
  .description('send a test push to the phones of this account')
  .action((typed: string) => tryOut(tryPush, typed));

program.parseAsync().catch((cause: unknown) => {
  const error = blameDisk(cause) as Error;
  // A system error (no such folder, no permission, disk full) explains itself too.
  const isPlain = error instanceof SetupError || error instanceof Unavailable || 'code' in error;
  console.error(isPlain ? error.message : error);
  // By itself, since a connection that failed halfway can stay open for a minute.
  process.stderr.write('', () => process.exit(1));
});
