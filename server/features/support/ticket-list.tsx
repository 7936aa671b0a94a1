import type { ReactElement } from 'react';

import type { Instant } from '@contract/dates';
import type { Ticket } from '@contract/support';

import { LANGUAGE_NAMES, List, Row, Tag, type Tone } from '../../backoffice/parts';
import { showAge, showTime } from '../../backoffice/times';
import { isToCheck, needsAttention } from './attention';
import type { CaseLine } from './caseload';
import type { FullTicket } from './tickets';

export const STATUSES: Record<Ticket['status'], { name: string; tone: Tone }> = {
  Open: { name: 'Open', tone: 'waiting' },
  InProgress: { name: 'In progress', tone: 'waiting' },
  AwaitingUser: { name: 'Awaiting her reply', tone: 'plain' },
  Resolved: { name: 'Resolved', tone: 'good' },
  Closed: { name: 'Closed', tone: 'plain' },
};

export const NOT_ON_RECORD = 'Someone not on record';

const OTHER_SCRIPT = /[^\P{Letter}\p{Script=Latin}]/u;

/** Until staff give it one, her subject, if they can at least read its letters. */
export function titleOf({ title, subject, category }: FullTicket): string {
  return title ?? (OTHER_SCRIPT.test(subject) ? `${category}: ${subject}` : subject);
}

export function isPressing(ticket: FullTicket, now: Instant): boolean {
  return ticket.urgency === 'Urgent' && needsAttention(ticket, now);
}

/** Only where its status does not say why. */
function whyItWaits(ticket: FullTicket, now: Instant): string | undefined {
  if (ticket.unreadForStaff > 0) return 'Unread';
  if (ticket.alertingSince) return 'Not taken';
  if (ticket.mustBeOpened) return ticket.ownerId ? 'Handed over' : 'Needs an owner';
  if (isToCheck(ticket)) return 'To check';
  return ticket.parkedUntil && needsAttention(ticket, now) ? 'Its day has come' : undefined;
}

export function TicketTags({ ticket, now }: { ticket: FullTicket; now: Instant }): ReactElement {
  const [{ name, tone }, why] = [STATUSES[ticket.status], whyItWaits(ticket, now)];
  return (
    <>
      {why && <Tag tone="new">{why}</Tag>}{' '}
      {ticket.urgency === 'Urgent' && <Tag tone="danger">Urgent</Tag>} <Tag tone={tone}>{name}</Tag>{' '}
      {Boolean(ticket.hidden) && <Tag tone="plain">Not in her app</Tag>}
    </>
  );
}

/** For the overview. */
export function WaitingCases({ cases, now }: { cases: CaseLine[]; now: Instant }): ReactElement {
  const detailOf = (line: CaseLine): (string | false | null)[] => [
    line.fullName ?? NOT_ON_RECORD,
    line.language && LANGUAGE_NAMES[line.language],
    `Waiting ${showAge(line.dueAt ?? now, now)}`,
    line.owner ? `With ${line.owner}` : 'No owner',
    Boolean(line.others) && `${line.others} more of hers in the queue`,
  ];
  return (
    <List empty="No ticket is waiting.">
      {cases.map((line) => (
        <Row
          key={line.id}
          tone={isPressing(line, now) ? 'danger' : undefined}
          href={`/staff/tickets/${line.id}`}
          title={titleOf(line)}
          detail={detailOf(line).filter(Boolean).join(' · ')}
        >
          <TicketTags ticket={line} now={now} />
        </Row>
      ))}
    </List>
  );
}

/** One person's, on a page that already says who she is. */
export function HerTickets(props: {
  tickets: FullTicket[];
  zone: string;
  now: Instant;
  empty: string;
}): ReactElement {
  return (
    <List empty={props.empty}>
      {props.tickets.map((ticket) => (
        <Row
          key={ticket.id}
          href={`/staff/tickets/${ticket.id}`}
          title={titleOf(ticket)}
          detail={[
            `Case ${ticket.number}`,
            ticket.outcome,
            `Updated ${showTime(ticket.updatedAt, props.zone)}`,
          ]
            .filter(Boolean)
            .join(' · ')}
        >
          <TicketTags ticket={ticket} now={props.now} />
        </Row>
      ))}
    </List>
  );
}
