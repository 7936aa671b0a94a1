import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';

import { type StaffAction, staffAction } from '../../backoffice/action';
import { Form } from '../../backoffice/form';
import type { FormValues } from '../../backoffice/form-state';
import { showMoney } from '../../backoffice/money';
import { List, Row, Section, Tag } from '../../backoffice/parts';
import type { Shown } from '../../backoffice/shown';
import { showDay, showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import { noLongerApplies } from '../../platform/errors';
import { getProfileRow } from '../accounts/service';
import { sheetOf } from '../cash/held';
import {
  type Charge,
  listPayments,
  type Payment,
  type Settlement,
  settle,
  showPayment,
  standingPayment,
} from '../cash/payments';
import { termKey } from './paid-terms';
import type { FeeSections } from './sections';
import { readState, waitingIn } from './state';

interface Fee {
  charge: Charge;
  payment: Payment | undefined;
  isForApplication: boolean;
  shown: Shown;
}

/** For the term that she has applied for or, if none waits, her latest. Undefined if she has neither. */
async function readFee(
  { charity }: Context,
  db: Reader,
  profileId: string,
): Promise<Fee | undefined> {
  const state = await readState(db, profileId);
  const isForApplication = Boolean(waitingIn(state));
  const term = state.terms.length + Number(isForApplication);
  if (term === 0) return undefined;
  const [forId, cents] = [termKey(term), Math.round((charity.membershipFee ?? 0) * 100)];
  const payment = await standingPayment(db, { profileId, forId });
  const text = payment
    ? `${showPayment(payment, charity.currency)}, recorded by ${payment.collector}`
    : `${showMoney(cents, charity.currency)}, not paid`;
  return {
    charge: { profileId, kind: 'Membership', forId, title: 'Membership', cents },
    payment,
    isForApplication,
    shown: { fee: { label: 'Her fee', text: `Term ${term}: ${text}` } },
  };
}

function feeDue(ctx: Context, profileId: string, fee: Fee | undefined): ReactElement | null {
  if (!fee || (!fee.payment && fee.charge.cents === 0)) return null;
  const [{ charge, payment, shown }, { currency, timeZone }] = [fee, ctx.charity];
  const form = { action: `/staff/people/${profileId}/fee`, tone: 'outline', shown } as const;
  const waive = (
    <button className="outline" name="waive" value="on">
      Waive it
    </button>
  );
  return (
    <Section title={fee.isForApplication ? 'Fee for this application' : 'Fee for her latest term'}>
      {payment ? (
        <Form {...form} button="Undo">
          <p>
            <Tag tone="good">{`${payment.waived ? '' : 'Paid '}${showPayment(payment, currency)}`}</Tag>{' '}
            {`${payment.collector}, ${showTime(payment.takenAt, timeZone)}`}
          </p>
        </Form>
      ) : (
        <Form
          {...form}
          button={`She has paid ${showMoney(charge.cents, currency)}`}
          otherButtons={waive}
        >
          <input type="hidden" name="paid" value="on" />
          <p className="quiet">No payment is recorded. Her membership does not depend on it.</p>
        </Form>
      )}
    </Section>
  );
}

/** Every payment of hers shows, whatever has become of the application or term that it was for. */
export async function feeSections(ctx: Context, profileId: string): Promise<FeeSections> {
  const [db, { currency, timeZone }] = [ctx.db.read, ctx.charity];
  const fee = await readFee(ctx, db, profileId);
  const others = (await listPayments(db, { profileId }))
    .filter(({ id, kind }) => kind === 'Membership' && id !== fee?.payment?.id)
    .reverse();
  return {
    fee: feeDue(ctx, profileId, fee),
    payments: others.length > 0 && (
      <Section title={fee?.payment ? 'Her other membership payments' : 'Her membership payments'}>
        <List empty="">
          {others.map((payment) => (
            <Row
              key={payment.id}
              href={sheetOf(payment.takenAt, timeZone)}
              title={showPayment(payment, currency)}
              detail={[payment.collector, showTime(payment.takenAt, timeZone)]
                .filter(Boolean)
                .join(', ')}
            >
              {payment.returnedAt && (
                <Tag tone="plain">{`Undone ${showDay(payment.returnedAt, timeZone)}`}</Tag>
              )}
            </Row>
          ))}
        </List>
        <p className="quiet">Each opens its day’s cash sheet, where you can undo it.</p>
      </Section>
    ),
  };
}

function wantedIn({ paid, waive }: FormValues): Settlement | null {
  return waive ? 'Waived' : paid ? 'Paid' : null;
}

const OUTCOMES = {
  Paid: { name: 'attendance.pay', says: 'Her payment is on today’s cash sheet.' },
  Waived: { name: 'attendance.waive', says: 'Her fee is waived.' },
  undone: { name: 'attendance.unpay', says: 'That is undone.' },
};

export function feeForm(staff: FastifyInstance, ctx: Context, page: StaffAction['page']): void {
  staffAction(staff, ctx, '/people/:id/fee', {
    outcome: (values) => OUTCOMES[wantedIn(values) ?? 'undone'],
    shown: async (db, id) => (await readFee(ctx, db, id))?.shown ?? {},
    async run(trx, { id: profileId, values, staff: me }) {
      await getProfileRow(trx, profileId);
      const fee = await readFee(ctx, trx, profileId);
      if (!fee) throw noLongerApplies('She has no application and no term to pay for.');
      await settle(ctx, trx, fee.charge, wantedIn(values), me.id);
      return { profileId };
    },
    next: (id) => `/staff/people/${id}`,
    page,
  });
}
