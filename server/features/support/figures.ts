import type { SelectQueryBuilder } from 'kysely';

import { type Instant, MINUTE_MS } from '@contract/dates';

import type { Reader } from '../../platform/db/database';
import type { Tables, TicketRow } from '../../platform/db/tables';

/** All of a ticket that a report may use. */
export interface TicketFacts extends Pick<
  TicketRow,
  'id' | 'createdAt' | 'category' | 'outcome' | 'openedBy'
> {
  repliedAt: Instant | null;
}

export function selectTicketFacts(db: Reader): SelectQueryBuilder<Tables, 'tickets', TicketFacts> {
  return db
    .selectFrom('tickets')
    .select(['id', 'createdAt', 'category', 'outcome', 'openedBy'])
    .select((eb) =>
      eb
        .selectFrom('ticketMessages')
        .select('sentAt')
        .whereRef('ticketId', '=', 'tickets.id')
        .where('author', '=', 'Staff')
        .orderBy('sequence')
        .limit(1)
        .as('repliedAt'),
    );
}

/** Null with no reply yet, and for a case that staff opened, where nobody was waiting. */
export function minutesToReply({ createdAt, repliedAt, openedBy }: TicketFacts): number | null {
  return repliedAt && !openedBy
    ? Math.round((Date.parse(repliedAt) - Date.parse(createdAt)) / MINUTE_MS)
    : null;
}
