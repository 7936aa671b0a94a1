import { sql } from 'kysely';

import type { Ticket } from '@contract/support';

import type { Context } from '../../platform/context';
import type { TicketRow } from '../../platform/db/tables';
import type { Slice } from '../../platform/paging';
import {
  appendMessage,
  getTicketRow,
  refuseIfClosed,
  setStatus,
  statusAt,
  toTicket,
  updateTicket,
} from './tickets';

export type TicketView = 'queue' | 'AwaitingUser' | 'Resolved';

export interface TicketLine
  extends
    Pick<Ticket, 'id' | 'subject' | 'category' | 'urgency' | 'status'>,
    Pick<TicketRow, 'waitingSince' | 'updatedAt' | 'openedByStaffAt'> {
  fullName: string;
}

// Someone else may have marked an urgent ticket resolved on her phone, so it stays until opened.
// These are the words of the ticketsQueue index, which is used only while they match.
const IN_QUEUE = sql<boolean>`("status" in ('Open', 'InProgress')
  or ("urgency" = 'Urgent' and "openedByStaffAt" is null))`;

export async function listTicketsForStaff(
  ctx: Context,
  view: TicketView,
  { limit, offset }: Slice,
): Promise<TicketLine[]> {
  const all = ctx.db.read
    .selectFrom('tickets')
    .innerJoin('profiles', 'profiles.id', 'tickets.profileId')
    .select(['tickets.id', 'subject', 'category', 'urgency', 'status', 'resolvedAt'])
    .select(['waitingSince', 'updatedAt', 'openedByStaffAt', 'fullName']);
  const ordered =
    view === 'queue'
      ? all.where(IN_QUEUE).orderBy('urgency', 'desc').orderBy('waitingSince').orderBy('tickets.id')
      : all.where('status', '=', view).orderBy('updatedAt', 'desc').orderBy('tickets.id', 'desc');
  const now = ctx.now();
  const rows = await ordered.limit(limit).offset(offset).execute();
  return rows.map((row) => ({ ...row, status: statusAt(row, now) }));
}

/** Gives the ticket to a caseworker, and records that one has seen it. */
export async function openTicket(ctx: Context, id: string): Promise<Ticket> {
  const row = await getTicketRow(ctx.db.read, id);
  if (!row.openedByStaffAt) {
    await ctx.db.write((trx) => updateTicket(trx, id, { openedByStaffAt: ctx.now() }));
  }
  return toTicket(row, ctx.now());
}

export function replyAsStaff(ctx: Context, ticketId: string, body: string): Promise<void> {
  return ctx.db.write(async (trx) => {
    const now = ctx.now();
    const row = await getTicketRow(trx, ticketId);
    refuseIfClosed(row, now);
    await updateTicket(trx, ticketId, {
      status: 'AwaitingUser',
      unreadForUser: row.unreadForUser + 1,
      openedByStaffAt: row.openedByStaffAt ?? now,
      resolvedAt: null,
      updatedAt: now,
    });
    await appendMessage(trx, { ticketId, author: 'Staff', body, requestHash: null, sentAt: now });
  });
}

export function setStatusAsStaff(
  ctx: Context,
  id: string,
  status: 'InProgress' | 'Resolved',
): Promise<void> {
  return ctx.db.write(async (trx) =>
    setStatus(trx, await getTicketRow(trx, id), status, ctx.now()),
  );
}
