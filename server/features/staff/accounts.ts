import { randomUUID } from 'node:crypto';

import type { Credentials } from '@contract/accounts';

import type { StaffMember } from '../../backoffice/viewer';
import type { Database, Reader, Trx } from '../../platform/db/database';
import type { StaffRole, StaffRow } from '../../platform/db/tables';
import { forgetPlaces } from '../../platform/known-places';
import { hashPassword } from '../../platform/passwords';
import { clearAttempts } from '../../platform/rate-limits';

interface NewAccount extends Credentials {
  role: StaffRole;
  /** Left out, an account keeps the name that it has. */
  name?: string;
}

async function shutOut(trx: Trx, staffId: string): Promise<void> {
  await trx.deleteFrom('staffSessions').where('staffId', '=', staffId).execute();
  await forgetPlaces(trx, staffId);
}

/** An account with this email keeps its id, and loses its sessions. Gives the id. */
export async function addStaff(
  db: Database,
  { password, ...account }: NewAccount,
): Promise<string> {
  const changes = { ...account, passwordHash: await hashPassword(password), removed: 0 } as const;
  return db.write(async (trx) => {
    const { id } = await trx
      .insertInto('staff')
      .values({ ...changes, id: randomUUID() })
      .onConflict((conflict) => conflict.column('email').doUpdateSet(changes))
      .returning('id')
      .executeTakeFirstOrThrow();
    await shutOut(trx, id);
    await clearAttempts(trx, 'wrongStaffPassword', account.email);
    return id;
  });
}

export function findStaff(db: Reader, email: string): Promise<StaffRow | undefined> {
  return db
    .selectFrom('staff')
    .selectAll()
    .where('email', '=', email)
    .where('removed', '=', 0)
    .executeTakeFirst();
}

/** False if there is no such account. */
export function removeStaff(db: Database, email: string): Promise<boolean> {
  return db.write(async (trx) => {
    const account = await findStaff(trx, email);
    if (!account) return false;
    await trx
      .updateTable('staff')
      .set({ removed: 1, passwordHash: '' })
      .where('id', '=', account.id)
      .execute();
    await shutOut(trx, account.id);
    return true;
  });
}

export function listStaff(db: Reader): Promise<StaffMember[]> {
  return db
    .selectFrom('staff')
    .select(['id', 'email', 'name', 'role'])
    .where('removed', '=', 0)
    .orderBy('email')
    .execute();
}
