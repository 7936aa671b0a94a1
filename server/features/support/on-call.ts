// Who is on call, and the phones that their alerts go to.

import type { Instant } from '@contract/dates';
import type { PushAddress } from '@contract/notices';

import type { Reader, Trx } from '../../platform/db/database';
import type { AlertPhoneRow } from '../../platform/db/tables';
import { noLongerApplies } from '../../platform/errors';
import { sha256 } from '../../platform/secrets';
import { owePushes } from './alert-pushes';

const MOST_PHONES = 10;

export function listPhones(db: Reader, staffId: string): Promise<AlertPhoneRow[]> {
  return db
    .selectFrom('alertPhones')
    .selectAll()
    .where('staffId', '=', staffId)
    .orderBy('addedAt')
    .orderBy('hash')
    .execute();
}

export async function sendTestAlert(trx: Trx, staffId: string, now: Instant): Promise<void> {
  if ((await listPhones(trx, staffId)).length === 0)
    throw noLongerApplies('Turn on alerts on a phone first.');
  await owePushes(trx, [staffId], now, { testAskedAt: now });
}

/** A browser belongs to whoever last turned on alerts in it. */
export async function addPhone(
  trx: Trx,
  staffId: string,
  address: PushAddress,
  now: Instant,
): Promise<void> {
  const hash = sha256(address.token);
  await trx.deleteFrom('alertPhones').where('hash', '=', hash).execute();
  if ((await listPhones(trx, staffId)).length >= MOST_PHONES)
    throw noLongerApplies(
      `You have ${MOST_PHONES} phones already. Turn off one that you no longer use.`,
    );
  await trx
    .insertInto('alertPhones')
    .values({ hash, staffId, address: JSON.stringify(address), addedAt: now, owed: 0 })
    .execute();
}

export async function removePhone(
  trx: Trx,
  phone: { staffId: string; hash: string },
): Promise<void> {
  await trx
    .deleteFrom('alertPhones')
    .where((eb) => eb.and(phone))
    .execute();
}

export async function setOnCall(trx: Trx, staffId: string, onCallUntil: Instant): Promise<void> {
  await trx.updateTable('staff').set({ onCallUntil }).where('id', '=', staffId).execute();
}
