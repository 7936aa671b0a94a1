import type { ReactElement } from 'react';

import type { Instant } from '@contract/dates';
import type { Ticket } from '@contract/support';

import { LANGUAGE_NAMES, List, Row, Tag, type Tone } from '../../backoffice/parts';
import { showAge, showTime } from '../../backoffice/times';
import type { TicketLine } from './queue';
import { type FullTicket, isInQueue } from './tickets';

export const STATUSES: Record<Ticket['status'], { name: string; tone: Tone }> = {
  Open: { name: 'Open', tone: 'waiting' },
  InProgress: { name: 'In progress', tone: 'waiting' },
  AwaitingUser: { name: 'Awaiting her reply', tone: 'plain' },
  Resolved: { name: 'Resolved', tone: 'good' },
  Closed: { name: 'Closed', tone: 'plain' },
};

export const COMEBACKS = {
  FollowUp: 'Follow up',
  NoAnswer: 'No answer for a day',
  HandedOver: 'Handed over',
  SheResolved: 'Resolved on her phone',
};

type Tagged = Pick<TicketLine, 'urgency' | 'status' | 'unreadForStaff' | 'cameBack' | 'hidden'>;

export function TicketTags({ ticket }: { ticket: Tagged }): ReactElement {
  const { name, tone } = STATUSES[ticket.status];
  return (
    <>
      {Boolean(ticket.unreadForStaff) && <Tag tone="new">Unread</Tag>}{' '}
      {ticket.cameBack && <Tag tone="new">{COMEBACKS[ticket.cameBack]}</Tag>}{' '}
      {ticket.urgency === 'Urgent' && <Tag tone="danger">Urgent</Tag>} <Tag tone={tone}>{name}</Tag>{' '}
      {Boolean(ticket.hidden) && <Tag tone="plain">Not in her app</Tag>}
    </>
  );
}

export function TicketList({
  tickets,
  now,
  empty,
}: {
  tickets: TicketLine[];
  now: Instant;
  empty: string;
}): ReactElement {
  const detailOf = (ticket: TicketLine): (string | false)[] => [
    ticket.fullName,
    LANGUAGE_NAMES[ticket.language],
    ticket.category,
    isInQueue(ticket)
      ? `Waiting ${showAge(ticket.waitingSince, now)}`
      : `Updated ${showAge(ticket.updatedAt, now)} ago`,
    ticket.owner ? `With ${ticket.owner}` : 'No owner',
    Boolean(ticket.others) && `${ticket.others} more of hers in the queue`,
  ];
  return (
    <List empty={empty}>
      {tickets.map((ticket) => (
        <Row
          key={ticket.id}
          tone={ticket.urgency === 'Urgent' && isInQueue(ticket) ? 'danger' : undefined}
          href={`/staff/tickets/${ticket.id}`}
          title={ticket.subject}
          detail={detailOf(ticket).filter(Boolean).join(' · ')}
        >
          <TicketTags ticket={ticket} />
        </Row>
      ))}
    </List>
  );
}

/** One person's, on a page that already says who she is. */
export function HerTickets({
  tickets,
  zone,
  empty,
}: {
  tickets: FullTicket[];
  zone: string;
  empty: string;
}): ReactElement {
  return (
    <List empty={empty}>
      {tickets.map((ticket) => (
        <Row
          key={ticket.id}
          href={`/staff/tickets/${ticket.id}`}
          title={ticket.subject}
          detail={[ticket.category, ticket.outcome, `Updated ${showTime(ticket.updatedAt, zone)}`]
            .filter(Boolean)
            .join(' · ')}
        >
          <TicketTags ticket={ticket} />
        </Row>
      ))}
    </List>
  );
}
