import type { SelectQueryBuilder } from 'kysely';

import { MINUTE_MS } from '@contract/dates';

import type { Reader } from '../../platform/db/database';
import type { Tables, TicketRow } from '../../platform/db/tables';

/** The index `ticketsByCreation` has them all. */
const COLUMNS = [
  'id',
  'profileId',
  'createdAt',
  'category',
  'outcome',
  'openedBy',
  'problems',
  'caseProblems',
  'claimedCents',
  'recoveredCents',
  'helpedBeforeOn',
  'repliedAt',
] as const;

/** All of a ticket that a report may use. */
export type TicketFacts = Pick<TicketRow, (typeof COLUMNS)[number]>;

/** What a report counts of one ticket, which is also what is kept of it after an erasure. */
export type TicketFigures = Omit<Tables['erasedTickets'], 'createdOn' | 'helpedBeforeOn'>;

export function selectTicketFacts(db: Reader): SelectQueryBuilder<Tables, 'tickets', TicketFacts> {
  return db.selectFrom('tickets').select(COLUMNS);
}

export function figuresOf(ticket: TicketFacts): TicketFigures {
  const { category, outcome, claimedCents, recoveredCents, createdAt, repliedAt, openedBy } =
    ticket;
  // Nobody was waiting for a reply to a case that staff opened.
  const waitedMs = repliedAt && !openedBy ? Date.parse(repliedAt) - Date.parse(createdAt) : null;
  return {
    category,
    outcome,
    claimedCents,
    recoveredCents,
    problems: ticket.caseProblems ?? ticket.problems,
    minutesToReply: waitedMs && Math.round(waitedMs / MINUTE_MS),
    isHelped: repliedAt || openedBy || outcome ? 1 : 0,
  };
}
