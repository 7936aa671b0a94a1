import { getStaffRow, type StaffMember } from '../../backoffice/viewer';
import type { Reader, Trx } from '../../platform/db/database';
import type { StaffRow } from '../../platform/db/tables';
import { forgetPlaces } from '../../platform/known-places';
import { clearAttempts } from '../../platform/rate-limits';
import { noteRevocation } from '../../platform/revocations';
import { dropUnsentLink } from './jobs';

export function findStaff(db: Reader, email: string): Promise<StaffRow | undefined> {
  return db
    .selectFrom('staff')
    .selectAll()
    .where('email', '=', email)
    .where('removed', '=', 0)
    .executeTakeFirst();
}

export function listStaff(db: Reader): Promise<StaffMember[]> {
  return db
    .selectFrom('staff')
    .select(['id', 'email', 'name', 'role'])
    .where('removed', '=', 0)
    .orderBy('email')
    .execute();
}

/** Ends her mailed links and remembered browsers, and her sessions but the one with `keptSession` as its hash. */
export async function storePassword(
  trx: Trx,
  { id, email }: Pick<StaffRow, 'id' | 'email'>,
  passwordHash: string,
  keptSession = '',
): Promise<void> {
  if ((await getStaffRow(trx, id)).passwordHash) await noteRevocation(trx, 'staffPassword', id);
  await trx.updateTable('staff').set({ passwordHash }).where('id', '=', id).execute();
  for (const table of ['staffTokens', 'rememberedBrowsers'] as const)
    await trx.deleteFrom(table).where('staffId', '=', id).execute();
  await dropUnsentLink(trx, id);
  await trx
    .deleteFrom('staffSessions')
    .where('staffId', '=', id)
    .where('hash', '<>', keptSession)
    .execute();
  if (!keptSession) await forgetPlaces(trx, id);
  await clearAttempts(trx, 'wrongStaffPassword', email);
}
