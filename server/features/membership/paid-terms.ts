import type { Trx } from '../../platform/db/database';
import type { Term } from '../../platform/db/tables';
import { listPayments } from '../cash/payments';

/** What a membership payment is for. Her first term is 1, and an application's is the one after her last. */
export function termKey(number: number): string {
  return `term ${number}`;
}

/** A join renumbers her terms, so each payment must follow the term, or the application, that it was for. */
export async function followTerms(
  trx: Trx,
  profileId: string,
  before: Term[],
  after: { terms: Term[]; application: number },
): Promise<void> {
  const payments = await listPayments(trx, { profileId });
  for (const { id, forId } of payments.filter(({ kind }) => kind === 'Membership')) {
    const term = before.find((_term, index) => termKey(index + 1) === forId);
    const number = term
      ? after.terms.findIndex(({ expiresAt }) => expiresAt >= term.expiresAt) + 1 ||
        after.terms.length
      : after.application;
    await trx
      .updateTable('payments')
      .set({ forId: termKey(number) })
      .where('id', '=', id)
      .execute();
  }
}
