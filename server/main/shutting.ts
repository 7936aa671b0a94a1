// After a restore, shuts again whatever was revoked since the backup was taken.

import { erase, eraseCase } from '../features/people/erasure';
import { storePassword } from '../features/staff/accounts';
import { removeSecondStep } from '../features/staff/second-step';
import { leaveCasework } from '../features/support/casework';
import { storePin } from '../features/support/pin';
import { getStaffRow } from '../backoffice/viewer';
import type { Hub } from '../platform/context';
import type { Trx } from '../platform/db/database';
import { hashPassword } from '../platform/passwords';
import {
  type Revocation,
  type RevocationKind,
  storeRevocation,
  subjectOf,
} from '../platform/revocations';
import { newToken } from '../platform/secrets';

interface Shutting {
  table: 'profiles' | 'tickets' | 'staff';
  /** Before how many there were, in what the operator is told. */
  label: string;
  /** `noMatch` is the hash of a password that nobody knows. */
  shut(hub: Hub, trx: Trx, id: string, noMatch: string): Promise<unknown>;
}

function shutAccount(
  trx: Trx,
  id: string,
  changes: { passwordHash: string; email?: null },
): Promise<unknown> {
  return trx
    .updateTable('profiles')
    .set({ ...changes, passwordChangeHash: null })
    .where('id', '=', id)
    .where('passwordHash', 'is not', null)
    .execute();
}

const shutStaffPassword: Shutting['shut'] = async (_hub, trx, id, noMatch) =>
  (await getStaffRow(trx, id)).passwordHash &&
  storePassword(trx, await getStaffRow(trx, id), noMatch);

/** In the order in which they are done. */
const SHUTTINGS: Record<RevocationKind, Shutting> = {
  password: {
    table: 'profiles',
    label: 'Workers whose password had changed, and who need a reset or a code',
    shut: (_hub, trx, id, passwordHash) => shutAccount(trx, id, { passwordHash }),
  },
  joined: {
    table: 'profiles',
    label: 'Records that had been joined to another, and must be joined again',
    // Its email too, since a reset would let in whoever reads the mailbox that she gave up.
    shut: (_hub, trx, id, passwordHash) => shutAccount(trx, id, { passwordHash, email: null }),
  },
  pin: {
    table: 'profiles',
    label:
      'Workers whose PIN had changed, and whose Support stays locked until a caseworker clears it',
    shut: (_hub, trx, id, noMatch) => storePin(trx, id, noMatch),
  },
  email: {
    table: 'profiles',
    label: 'People whose email had changed, and who now have none',
    shut: (_hub, trx, id) =>
      trx.updateTable('profiles').set({ email: null }).where('id', '=', id).execute(),
  },
  caseErased: { table: 'tickets', label: 'Cases erased again', shut: eraseCase },
  erased: { table: 'profiles', label: 'People erased again', shut: erase },
  staffPassword: {
    table: 'staff',
    label: 'Staff whose password had changed, and who need a reset',
    shut: shutStaffPassword,
  },
  recoveryCode: {
    table: 'staff',
    label: 'Staff who had used a recovery code, and now have none',
    shut: (_hub, trx, id) => trx.deleteFrom('recoveryCodes').where('staffId', '=', id).execute(),
  },
  secondStep: {
    table: 'staff',
    label: 'Staff whose second step had changed, and who need a reset',
    shut: (hub, trx, id, noMatch) =>
      removeSecondStep(trx, id).then(() => shutStaffPassword(hub, trx, id, noMatch)),
  },
  demoted: {
    table: 'staff',
    label: 'Staff whose role had been lowered, and who are now volunteers',
    async shut(hub, trx, id) {
      await trx.updateTable('staff').set({ role: 'volunteer' }).where('id', '=', id).execute();
      await leaveCasework(trx, id, hub.now());
    },
  },
  disabled: {
    table: 'staff',
    label: 'Staff disabled again',
    async shut(hub, trx, id) {
      await trx
        .updateTable('staff')
        .set({ removed: 1, passwordHash: '' })
        .where('id', '=', id)
        .execute();
      await leaveCasework(trx, id, hub.now());
    },
  },
};

/** The latest of each kind and subject, of those that the backup does not know. */
async function newerThanBackup(trx: Trx, noted: Revocation[]): Promise<Revocation[]> {
  const keyOf = ({ kind, subject }: Revocation): string => `${kind} ${subject}`;
  const known = new Map(
    (await trx.selectFrom('revocations').selectAll().execute()).map((row) => [keyOf(row), row.at]),
  );
  const newer = noted
    .filter((each) => each.at > (known.get(keyOf(each)) ?? ''))
    .sort((a, b) => a.at.localeCompare(b.at));
  return [...new Map(newer.map((each) => [keyOf(each), each])).values()];
}

/** A record that was joined to another is erased with that one. */
function subjectsByKind(revocations: Revocation[]): (kind: string) => Set<string> {
  const parts = (kind: string): string[][] =>
    revocations.filter((each) => each.kind === kind).map(({ subject }) => subject.split('+'));
  const erased = new Set(parts('erased').flat());
  for (const [went = '', stayed = ''] of parts('joined').reverse())
    if (erased.has(stayed)) erased.add(went);
  return (kind) => (kind === 'erased' ? erased : new Set(parts(kind).map(([first = '']) => first)));
}

/** Gives a line for each kind that it found. */
export async function shutAgain(hub: Hub, trx: Trx, noted: Revocation[]): Promise<string[]> {
  const newer = await newerThanBackup(trx, noted);
  const [subjectsOf, noMatch] = [subjectsByKind(newer), await hashPassword(newToken())];
  const lines: string[] = [];
  for (const [kind, { table, label, shut }] of Object.entries(SHUTTINGS)) {
    const subjects = subjectsOf(kind);
    const rows = subjects.size > 0 ? await trx.selectFrom(table).select('id').execute() : [];
    const ids = rows.map(({ id }) => id).filter((id) => subjects.has(subjectOf(id)));
    for (const id of ids) await shut(hub, trx, id, noMatch);
    if (ids.length > 0) lines.push(`${label}: ${ids.length}.`);
  }
  for (const revocation of newer) await storeRevocation(trx, revocation);
  return lines;
}
