import { text } from 'node:stream/consumers';

import { Command, Option } from 'commander';
import type { z } from 'zod';

import { email as emailField, newPassword } from '@contract/fields';
import { LENGTHS } from '@contract/limits';

import { version } from '../../package.json';
import { addStaff, removeStaff } from '../features/staff/service';
import { systemClock } from '../platform/context';
import { backUp } from '../platform/db/backup';
import { type Database, openDatabase } from '../platform/db/database';
import { STAFF_ROLES, type StaffRole } from '../platform/db/tables';
import { SetupError } from '../platform/errors';
import { smtpMailer } from '../platform/mail';
import { folderSettings, readCharity, readEnvironment, serveSettings } from '../platform/settings';
import { serveDemo } from './demo/serve-demo';
import { listen } from './listen';

const PASSWORD_RULE = `The password needs ${LENGTHS.password.min} to ${LENGTHS.password.max} characters, with a letter and a digit.`;

function checked(schema: z.ZodType<string>, value: string, complaint: string): string {
  const result = schema.safeParse(value);
  if (!result.success) throw new SetupError(complaint);
  return result.data;
}

function checkedEmail(typed: string): string {
  return checked(emailField, typed, `${typed} is not an email address.`);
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
  return checked(newPassword, typed, PASSWORD_RULE);
}

async function withDatabase(work: (db: Database) => Promise<void>): Promise<void> {
  const db = openDatabase(readEnvironment(folderSettings).DATA_DIR);
  await work(db).finally(db.close);
}

async function serve(): Promise<void> {
  const settings = readEnvironment(serveSettings);
  const charity = readCharity(settings.DATA_DIR);
  await listen(settings.HOST, settings.PORT, {
    staffOrigins: [settings.PUBLIC_URL],
    trustProxy: settings.TRUST_PROXY,
    logger: true,
    makeContext: (log) => ({
      db: openDatabase(settings.DATA_DIR),
      charity,
      publicUrl: settings.PUBLIC_URL,
      mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM, (why) => log.error(why)),
      now: systemClock,
    }),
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
  .action((typed: string, { role }: { role: StaffRole }) =>
    withDatabase(async (db) => {
      const email = checkedEmail(typed);
      await addStaff(db, { email, role, password: await readPassword() });
      console.log(`${email} can now sign in as a ${role}.`);
    }),
  );

staff
  .command('remove <email>')
  .description('remove a staff account and end its sessions')
  .action((typed: string) =>
    withDatabase(async (db) => {
      const email = checkedEmail(typed);
      if (!(await removeStaff(db, email))) throw new SetupError(`${email} has no staff account.`);
      console.log(`${email} is removed.`);
    }),
  );

program
  .command('backup <dir>')
  .description('write a complete data folder; safe while serving')
  .action((target: string) => {
    backUp(readEnvironment(folderSettings).DATA_DIR, target);
    console.log(`Backed up to ${target}. To restore, point DATA_DIR at it.`);
  });

program.parseAsync().catch((error: Error) => {
  // A system error (no such folder, no permission, disk full) explains itself too.
  console.error(error instanceof SetupError || 'code' in error ? error.message : error);
  process.exitCode = 1;
});
