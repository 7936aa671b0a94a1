import { readFileSync, statSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { Command, Option } from 'commander';
import type { z } from 'zod';

import { email as emailField, newPassword, text as textField } from '@contract/fields';
import { LENGTHS } from '@contract/limits';

import { version } from '../../package.json';
import { log } from '../backoffice/log';
import { importFile } from '../features/import/command';
import { DATE_ORDERS, type DateOrder } from '../features/import/dates';
import { MAX_BYTES } from '../features/import/limits';
import { peopleCsv } from '../features/people/exports';
import { PASSWORD_RULE } from '../features/staff/password-pages';
import { addStaff, removeStaff } from '../features/team/service';
import { type Hub, systemClock, today } from '../platform/context';
import { backUp } from '../platform/db/backup';
import { hasDatabase } from '../platform/db/connection';
import { openDatabase } from '../platform/db/database';
import { blameDisk, DiskFull } from '../platform/db/disk';
import { STAFF_ROLES, type StaffRole } from '../platform/db/tables';
import { SetupError } from '../platform/errors';
import { readLogo } from '../platform/images';
import { smtpMailer } from '../platform/mail';
import { expoCarrier } from '../platform/push/expo';
import { webCarrier } from '../platform/push/web';
import {
  folderSettings,
  newFolderSettings,
  readCharity,
  readEnvironment,
  serveSettings,
} from '../platform/settings';
import { serveDemo } from './demo/serve-demo';
import { listen } from './listen';
import { restore } from './restore';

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

async function serve(): Promise<void> {
  const settings = readEnvironment(serveSettings);
  const charity = readCharity(settings.DATA_DIR);
  const logo = await readLogo(settings.DATA_DIR, charity);
  await listen(settings.HOST, settings.PORT, {
    staffOrigins: [settings.PUBLIC_URL],
    // An https address means a proxy in front, which is most often on this machine.
    trustProxy:
      settings.TRUST_PROXY ?? (settings.PUBLIC_URL.startsWith('https:') ? ['loopback'] : []),
    logLevel: 'info',
    makeContext(log) {
      const db = openDatabase(settings.DATA_DIR, { report: (message) => log.info(message) });
      return {
        db,
        charity,
        logo,
        publicUrl: settings.PUBLIC_URL,
        mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
        carriers: {
          expo: expoCarrier(settings.EXPO_ACCESS_TOKEN),
          web: webCarrier(db, settings.PUBLIC_URL, settings.WEB_PUSH_BASE_URL),
        },
        log,
        now: systemClock,
      };
    },
  });
}

const program = new Command('charity-membership').version(version);

program.command('demo').description('serve a sample charity').action(serveDemo);

program.command('serve').description('serve the charity in DATA_DIR').action(serve);

const staff = program.command('staff').description('add and remove staff accounts');

staff
  .command('add <email>')
  .description('add a staff account, or reset its password and role')
  .addOption(new Option('--role <role>').choices(STAFF_ROLES).makeOptionMandatory())
  .option('--name <name>', 'what colleagues see')
  .action(async (typed: string, { role, name }: { role: StaffRole; name?: string }) => {
    const { DATA_DIR } = readEnvironment(folderSettings);
    const account = {
      email: checkedEmail(typed),
      role,
      name: name === undefined ? name : checkedName(name),
      password: await readPassword(),
    };
    const isNewHub = !hasDatabase(DATA_DIR);
    const db = openDatabase(DATA_DIR, { create: true });
    await addStaff(db, account).finally(db.close);
    if (isNewHub) console.log(`Made a new, empty database in ${DATA_DIR}.`);
    console.log(`${account.email} can now sign in as ${role === 'admin' ? 'an' : 'a'} ${role}.`);
  });

staff
  .command('remove <email>')
  .description('remove a staff account and end its sessions')
  .action(async (typed: string) => {
    const email = checkedEmail(typed);
    const db = openDatabase(readEnvironment(folderSettings).DATA_DIR);
    await removeStaff(db, email).finally(db.close);
    console.log(`${email} is removed.`);
  });

/** For commands that work on a charity's records, and send nothing. */
async function withRecords(work: (ctx: Hub) => Promise<void>): Promise<void> {
  const { DATA_DIR } = readEnvironment(folderSettings);
  const charity = readCharity(DATA_DIR);
  const db = openDatabase(DATA_DIR);
  await work({ db, charity, now: systemClock }).finally(db.close);
}

program
  .command('import <file>')
  .description('import members from CSV or xlsx, all or nothing')
  .option('--dry-run', 'say what it would do, and save nothing')
  .addOption(new Option('--dates <order>', 'how to read 03/04/2027').choices(DATE_ORDERS))
  .action((file: string, options: { dryRun?: boolean; dates?: DateOrder }) =>
    withRecords(async (ctx) => {
      const bytes = statSync(file).size > MAX_BYTES ? 'tooLarge' : readFileSync(file);
      console.log(await importFile(ctx, bytes, options));
    }),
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
  .action((target: string) => {
    backUp(readEnvironment(folderSettings).DATA_DIR, target);
    console.log(`Backed up to ${target}.`);
  });

program
  .command('restore <dir>')
  .description('copy a backup into a DATA_DIR that has no database')
  .action(async (backup: string) =>
    console.log(await restore(readEnvironment(newFolderSettings).DATA_DIR, backup)),
  );

program.parseAsync().catch((cause: unknown) => {
  const error = blameDisk(cause) as Error;
  // A system error (no such folder, no permission, disk full) explains itself too.
  const isPlain = error instanceof SetupError || error instanceof DiskFull || 'code' in error;
  console.error(isPlain ? error.message : error);
  process.exitCode = 1;
});
