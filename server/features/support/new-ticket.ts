import { randomUUID } from 'node:crypto';

import type { Instant } from '@contract/dates';
import type { NewTicket, Ticket } from '@contract/support';

import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import type { TicketRow } from '../../platform/db/tables';
import { countAttempt } from '../../platform/rate-limits';
import { addHerMessage, alertDuty, hashRequest } from './her-messages';
import { getTicketRow, statusAt, toTicket } from './tickets';

const LONGEST_KEY = 200;

interface Sending {
  idempotencyKey?: string;
  /** Other content under a key that was used before adds to that ticket. */
  amend?: boolean;
}

/** She could not know that her first try arrived, and has changed it since. */
async function followUp(
  trx: Trx,
  row: TicketRow,
  ticket: NewTicket,
  requestHash: string | null,
  now: Instant,
): Promise<TicketRow> {
  const { subject, description, category, contactMethod } = ticket;
  const body = subject === row.subject ? description : `${subject}\n\n${description}`;
  // Never lowered: the duty address has been told.
  const urgency = row.urgency === 'Urgent' ? row.urgency : ticket.urgency;
  await addHerMessage(
    trx,
    row,
    { body, requestHash, changes: { category, contactMethod, urgency } },
    now,
  );
  return getTicketRow(trx, row.id);
}

export function newTicketRow(profileId: string, ticket: NewTicket, now: Instant): TicketRow {
  return {
    ...ticket,
    id: randomUUID(),
    profileId,
    status: 'Open',
    unreadForUser: 0,
    requestHash: null,
    requestKey: null,
    waitingSince: now,
    unreadForStaff: 1,
    alertingSince: null,
    alertedAt: null,
    ownerId: null,
    openedBy: null,
    hidden: 0,
    outcome: null,
    followUpOn: null,
    unansweredSince: null,
    cameBack: null,
    resolvedAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

export function createTicket(
  ctx: Context,
  profileId: string,
  ticket: NewTicket,
  { idempotencyKey, amend }: Sending = {},
): Promise<Ticket> {
  const requestHash = hashRequest(idempotencyKey, ticket);
  const requestKey = (amend && idempotencyKey?.slice(0, LONGEST_KEY)) || null;
  return ctx.db.write(async (trx) => {
    const now = ctx.now();
    const earlier = requestHash
      ? await trx
          .selectFrom('tickets')
          .selectAll()
          .where('profileId', '=', profileId)
          .where((eb) => eb.or({ requestHash, requestKey }))
          .execute()
      : [];
    const same = earlier.find((row) => row.requestHash === requestHash);
    if (same) return toTicket(same, now);
    const open = requestKey && earlier.find((row) => statusAt(row, now) !== 'Closed');
    if (open) return toTicket(await followUp(trx, open, ticket, requestHash, now), now);

    await countAttempt(trx, 'ticket', profileId, now);
    const created = { ...newTicketRow(profileId, ticket, now), requestHash, requestKey };
    await trx.insertInto('tickets').values(created).execute();
    await alertDuty(trx, created, now);
    return toTicket(created, now);
  });
}
