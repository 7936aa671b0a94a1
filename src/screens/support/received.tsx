import type { ReactElement } from 'react';

import { useCharity } from '@/api/charity';
import { Callout } from '@/components/basics/callout';
import { Screen } from '@/components/frames/screen';
import { DangerCallout } from '@/components/support/danger-callout';
import { ReplyHours } from '@/components/support/helplines';
import { useT } from '@/i18n/translate';
import type { Ticket } from '@contract/support';

import { Outbox } from './outbox';

/** Stands in for the thread of a ticket that she has sent while Support is locked. */
export function Received({ ticket }: { ticket: Ticket }): ReactElement {
  const t = useT();
  const charity = useCharity();
  return (
    <Screen hasBack title={t('newTicket')}>
      <Callout tone="good" text={t('ticketReceived')} spoken />
      {ticket.urgency === 'Urgent' && <DangerCallout number={charity?.emergencyNumber} />}
      <Outbox id={ticket.id} />
      <ReplyHours />
    </Screen>
  );
}
