import { v7 as timeOrderedId } from 'uuid';

import { dateInZone, type Instant } from '@contract/dates';

import { showMoney } from '../../backoffice/money';
import { type Hub, today } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import { rowById } from '../../platform/db/row-by-id';
import type { PaymentRow } from '../../platform/db/tables';
import { noLongerApplies } from '../../platform/errors';

// Cash is recorded, never collected. A day's cash does not change once the day is over: a payment
// that is undone later stays, and counts as given back on the day of the undo.

/** Something that one person pays for once. */
export type Charge = Pick<PaymentRow, 'kind' | 'forId' | 'title' | 'cents'> & { profileId: string };

export type Settlement = 'Paid' | 'Waived';

export type Payment = PaymentRow & { collector: string | null };

export function settlementOf(payment: Pick<PaymentRow, 'waived'> | undefined): Settlement | null {
  return payment ? (payment.waived ? 'Waived' : 'Paid') : null;
}

export function showPayment(
  payment: Pick<PaymentRow, 'waived' | 'cents'>,
  currency: string,
): string {
  return payment.waived ? 'Waived' : showMoney(payment.cents, currency);
}

/** Of one person or for one thing, oldest first, with those that were given back. */
export function listPayments(
  db: Reader,
  of: Partial<Pick<Charge, 'profileId' | 'forId'>>,
): Promise<Payment[]> {
  return db
    .selectFrom('payments')
    .leftJoin('staff', 'staff.id', 'takenBy')
    .selectAll('payments')
    .select((eb) => eb.fn.coalesce('name', 'email').as('collector'))
    .where((eb) => eb.and(of))
    .orderBy('takenAt')
    .orderBy('payments.id')
    .execute();
}

export const getPayment = rowById('payments');

export function stands({ returnedAt }: PaymentRow): boolean {
  return returnedAt === null;
}

type ChargeKey = Pick<Charge, 'profileId' | 'forId'>;

export function paymentsOf(db: Reader, { profileId, forId }: ChargeKey): Promise<Payment[]> {
  return listPayments(db, { profileId, forId });
}

export async function standingPayment(db: Reader, charge: ChargeKey): Promise<Payment | undefined> {
  return (await paymentsOf(db, charge)).findLast(stands);
}

/** The payment that stands for each person, by her id. */
export async function paymentsFor(db: Reader, forId: string): Promise<Map<string | null, Payment>> {
  const payments = (await listPayments(db, { forId })).filter(stands);
  return new Map(payments.map((payment) => [payment.profileId, payment]));
}

function isToday(hub: Hub, instant: Instant | null): boolean {
  return instant !== null && dateInZone(instant, hub.charity.timeZone) === today(hub);
}

async function setReturned(
  trx: Trx,
  id: string,
  returnedBy: string | null,
  returnedAt: Instant | null,
): Promise<void> {
  await trx.updateTable('payments').set({ returnedBy, returnedAt }).where('id', '=', id).execute();
}

export async function undoPayment(
  hub: Hub,
  trx: Trx,
  payment: PaymentRow,
  staffId: string,
): Promise<void> {
  if (!stands(payment)) return;
  if (isToday(hub, payment.takenAt))
    await trx.deleteFrom('payments').where('id', '=', payment.id).execute();
  else await setReturned(trx, payment.id, staffId, hub.now());
}

/** Null undoes it. Asking for what already holds changes nothing. */
export async function settle(
  hub: Hub,
  trx: Trx,
  charge: Charge,
  wanted: Settlement | null,
  staffId: string,
): Promise<void> {
  const payments = await paymentsOf(trx, charge);
  if (settlementOf(payments.findLast(stands)) === wanted) return;
  for (const payment of payments) await undoPayment(hub, trx, payment, staffId);
  if (!wanted) return;
  const undoneToday = payments.findLast(
    (payment) => settlementOf(payment) === wanted && isToday(hub, payment.returnedAt),
  );
  if (undoneToday) return setReturned(trx, undoneToday.id, null, null);
  if (charge.cents === 0) throw noLongerApplies('This has no fee.');
  const waived = wanted === 'Waived' ? 1 : 0;
  await trx
    .insertInto('payments')
    .values({
      ...charge,
      id: timeOrderedId(),
      cents: waived ? 0 : charge.cents,
      waived,
      takenBy: staffId,
      takenAt: hub.now(),
    })
    .execute();
}

/** From the field `paid`, which is a box unless it says `waived`. */
export function readSettlement(paid: unknown): Settlement | null {
  return paid === 'waived' ? 'Waived' : paid ? 'Paid' : null;
}
