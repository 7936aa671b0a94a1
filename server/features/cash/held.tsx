import { Fragment, type ReactElement } from 'react';

import { dateInZone, type Instant } from '@contract/dates';

import { showMoney } from '../../backoffice/money';
import { showDay } from '../../backoffice/times';
import type { Hub } from '../../platform/context';
import { isIn } from '../../platform/db/lists';

/** The sheet of the day when it was paid, which is where a payment is undone. */
export function sheetOf(takenAt: Instant, zone: string): string {
  return `/staff/cash?day=${dateInZone(takenAt, zone)}`;
}

/** For what is cancelled, or is about to be. Null if no cash is held for any of `listingIds`. */
export async function heldCashNotice(
  { db, charity: { currency, timeZone } }: Hub,
  listingIds: string[],
  what: string,
): Promise<ReactElement | null> {
  if (listingIds.length === 0) return null;
  const payments = await db.read
    .selectFrom('payments')
    .select(['cents', 'takenAt'])
    .where(isIn('forId', listingIds))
    .where('waived', '=', 0)
    .where('returnedAt', 'is', null)
    .orderBy('takenAt')
    .execute();
  if (payments.length === 0) return null;
  const held = payments.reduce((sum, { cents }) => sum + cents, 0);
  const sheets = new Map(payments.map(({ takenAt }) => [sheetOf(takenAt, timeZone), takenAt]));
  return (
    <p className="notice waiting">
      <strong>{`${showMoney(held, currency)} in cash is held for ${what}.`}</strong> Cancelling does
      not give it back. When you hand it back, undo each payment on the cash sheet of{' '}
      {[...sheets].map(([href, takenAt], index) => (
        <Fragment key={href}>
          {index > 0 && ' or '}
          <a href={href}>{showDay(takenAt, timeZone)}</a>
        </Fragment>
      ))}
      .
    </p>
  );
}
