import { formatMemberNo } from '../features/membership/numbers';
import { listStaff } from '../features/staff/accounts';
import { restoreInto } from '../platform/db/backup';
import { increment } from '../platform/db/counters';
import type { Storage } from '../platform/db/database';

/** More than a charity gives out between two backups. */
const MEMBER_NUMBERS_SKIPPED = 1000;

const WAYS_IN = [
  'staffSessions',
  'staffTokens',
  'resetTokens',
  'claimCodes',
  'supportTokens',
] as const;

/** Restores a backup, undoes what it would wrongly bring back, and gives what to tell the operator. */
export function restore(storage: Storage, backup: string): Promise<string> {
  return restoreInto(storage, backup, async (trx) => {
    // Any of these may have been ended or used since the backup was taken.
    for (const table of WAYS_IN) await trx.deleteFrom(table).execute();
    // A phone may have changed hands. Each registers again when the app next starts.
    await trx.deleteFrom('pushDevices').execute();
    const skippedTo = await increment(trx, 'memberNo', MEMBER_NUMBERS_SKIPPED);
    const accounts = (await listStaff(trx)).map(({ email, role, name }) =>
      `  ${email} (${role}) ${name ?? ''}`.trimEnd(),
    );
    return [
      `Restored into ${storage.DATABASE_URL ? 'DATABASE_URL' : storage.DATA_DIR}. The backup is unchanged, and all staff are signed out.`,
      `New member numbers start at ${formatMemberNo(skippedTo + 1)}.`,
      'These staff can sign in, with the passwords they had then. Use "staff remove" for anyone who has left:',
      ...accounts,
      'Workers stay signed in as they were then: a later sign-out or new password is undone. Tell them.',
      'Erase again whoever was erased since the backup. Then take a new backup.',
    ].join('\n');
  });
}
