import type { ReactElement } from 'react';

import { Form } from '../../backoffice/form';
import { showMoney } from '../../backoffice/money';
import { Section, Tag } from '../../backoffice/parts';
import { showTime } from '../../backoffice/times';
import type { Hub } from '../../platform/context';
import { type Charge, listPayments, showPayment, stands } from '../cash/payments';
import type { MembershipFile } from './history';
import { waitingIn } from './state';

/** For the term that she has applied for or, if none waits, her latest. Undefined if she has neither. */
export function membershipCharge(
  { charity }: Hub,
  { membership, state }: MembershipFile,
): Charge | undefined {
  const term = state.terms.length + (waitingIn(state) ? 1 : 0);
  if (term === 0) return undefined;
  return {
    profileId: membership.profileId,
    kind: 'Membership',
    forId: `term ${term}`,
    title: 'Membership',
    cents: Math.round((charity.membershipFee ?? 0) * 100),
  };
}

export async function feeSection(hub: Hub, file: MembershipFile): Promise<ReactElement | null> {
  const charge = membershipCharge(hub, file);
  if (!charge) return null;
  const { profileId, forId, cents } = charge;
  const payment = (await listPayments(hub.db.read, { profileId, forId })).findLast(stands);
  if (!payment && cents === 0) return null;
  const { currency, timeZone } = hub.charity;
  const action = `/staff/people/${profileId}/fee`;
  return (
    <Section title={waitingIn(file.state) ? 'Fee for this application' : 'Fee for her latest term'}>
      {payment ? (
        <Form action={action} button="Undo" tone="outline">
          <input type="hidden" name="paid" value="" />
          <p>
            <Tag tone="good">{`${payment.waived ? '' : 'Paid '}${showPayment(payment, currency)}`}</Tag>{' '}
            {[payment.collector, showTime(payment.takenAt, timeZone)].filter(Boolean).join(', ')}
          </p>
        </Form>
      ) : (
        <Form
          action={action}
          button={`She has paid ${showMoney(cents, currency)}`}
          tone="outline"
          otherButtons={
            <button className="outline" name="waive" value="on">
              Waive it
            </button>
          }
        >
          <input type="hidden" name="paid" value="on" />
          <p className="quiet">No payment is recorded. Her membership does not depend on it.</p>
        </Form>
      )}
    </Section>
  );
}
