import { randomUUID } from 'node:crypto';

import type { Credentials } from '@contract/accounts';
import type { Instant } from '@contract/dates';

import { getStaffRow, hasRole } from '../../backoffice/viewer';
import { systemClock } from '../../platform/context';
import type { Database, Reader, Trx } from '../../platform/db/database';
import type { StaffRole, StaffRow } from '../../platform/db/tables';
import { invalid, noLongerApplies } from '../../platform/errors';
import { hashPassword } from '../../platform/passwords';
import { noteRevocation } from '../../platform/revocations';
import { dropCodesGivenBy } from '../accounts/codes';
import { findStaff, storePassword } from '../staff/accounts';
import { mailLink } from '../staff/passwords';
import { removeSecondStep } from '../staff/second-step';
import { leaveCasework } from '../support/casework';

interface Colleague {
  email: string;
  role: StaffRole;
  /** Left out, an account keeps the name that it has. */
  name?: string;
}

/** Those who have left come last. */
export function listTeam(db: Reader): Promise<StaffRow[]> {
  return db.selectFrom('staff').selectAll().orderBy('removed').orderBy('email').execute();
}

/** An invitation that nobody has followed may never be, so it does not count. */
function isWorkingAdmin({ role, passwordHash, removed }: StaffRow): boolean {
  return role === 'admin' && passwordHash !== '' && !removed;
}

/** The only way to change a role or remove someone. */
export async function changeColleague(
  trx: Trx,
  id: string,
  changes: Partial<Pick<StaffRow, 'name' | 'role' | 'removed'>>,
  now: Instant = systemClock(),
): Promise<void> {
  const before = await getStaffRow(trx, id);
  await trx.updateTable('staff').set(changes).where('id', '=', id).execute();
  if (isWorkingAdmin(before) && !(await listTeam(trx)).some(isWorkingAdmin))
    throw noLongerApplies(`${before.email} is the last admin. Make someone else an admin first.`);
  const after = await getStaffRow(trx, id);
  if (after.removed) await storePassword(trx, after, '');
  if (after.removed) await noteRevocation(trx, 'disabled', id);
  if (!hasRole(after, before.role)) await noteRevocation(trx, 'demoted', id);
  if (after.removed || !hasRole(after, 'caseworker')) await leaveCasework(trx, id, now);
  if (after.removed || !hasRole(after, before.role)) await dropCodesGivenBy(trx, id);
}

/** An account with this email keeps its id, also if it was removed. */
async function enlist(trx: Trx, { email, role, name }: Colleague): Promise<string> {
  await trx
    .insertInto('staff')
    .values({ id: randomUUID(), email, role, passwordHash: '', removed: 0 })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .execute();
  const { id } = await trx
    .selectFrom('staff')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  await changeColleague(trx, id, { role, name, removed: 0 });
  return id;
}

export async function invite(trx: Trx, colleague: Colleague, now: Instant): Promise<string> {
  if (await findStaff(trx, colleague.email))
    throw invalid({ email: 'This address is on the team already.' });
  const id = await enlist(trx, colleague);
  await mailLink(trx, id, now);
  return id;
}

/** For the command line. An account that exists loses its sessions and its second step. Gives the id. */
export async function addStaff(
  db: Database,
  { password, ...colleague }: Colleague & Credentials,
): Promise<string> {
  const passwordHash = await hashPassword(password);
  return db.write(async (trx) => {
    const id = await enlist(trx, colleague);
    await storePassword(trx, { id, email: colleague.email }, passwordHash);
    await removeSecondStep(trx, id);
    return id;
  });
}

export function removeStaff(db: Database, email: string): Promise<void> {
  return db.write(async (trx) => {
    const account = await findStaff(trx, email);
    if (!account) throw noLongerApplies(`${email} has no staff account.`);
    await changeColleague(trx, account.id, { removed: 1 });
  });
}
