import type { ReactElement } from 'react';

import type { Ticket } from '@contract/support';

import { List, Row, Tag, type Tone } from '../../backoffice/parts';
import { showTime } from '../../backoffice/times';
import type { TicketLine } from './casework';
import { isInQueue } from './tickets';

export const STATUSES: Record<Ticket['status'], { name: string; tone: Tone }> = {
  Open: { name: 'Open', tone: 'waiting' },
  InProgress: { name: 'In progress', tone: 'waiting' },
  AwaitingUser: { name: 'Awaiting her reply', tone: 'plain' },
  Resolved: { name: 'Resolved', tone: 'good' },
  Closed: { name: 'Closed', tone: 'plain' },
};

export function TicketTags({
  ticket,
}: {
  ticket: Pick<Ticket, 'urgency' | 'status'> & { unreadForStaff?: number };
}): ReactElement {
  const { name, tone } = STATUSES[ticket.status];
  return (
    <>
      {Boolean(ticket.unreadForStaff) && <Tag tone="new">Unread</Tag>}{' '}
      {ticket.urgency === 'Urgent' && <Tag tone="danger">Urgent</Tag>} <Tag tone={tone}>{name}</Tag>
    </>
  );
}

export function TicketList(props: {
  tickets: TicketLine[];
  zone: string;
  empty: string;
}): ReactElement {
  const when = (ticket: TicketLine): string =>
    isInQueue(ticket)
      ? `Waiting since ${showTime(ticket.waitingSince, props.zone)}`
      : `Updated ${showTime(ticket.updatedAt, props.zone)}`;
  return (
    <List empty={props.empty}>
      {props.tickets.map((ticket) => (
        <Row
          key={ticket.id}
          href={`/staff/tickets/${ticket.id}`}
          title={ticket.subject}
          detail={`${ticket.fullName} · ${ticket.category} · ${when(ticket)}`}
        >
          <TicketTags ticket={ticket} />
        </Row>
      ))}
    </List>
  );
}
