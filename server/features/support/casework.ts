import { sql } from 'kysely';

import type { Instant } from '@contract/dates';
import type { Ticket } from '@contract/support';

import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import type { MessageRow, TicketRow } from '../../platform/db/tables';
import type { Slice } from '../../platform/paging';
import { tell } from '../notices/tell';
import {
  appendMessage,
  getTicketRow,
  listMessages,
  readAndMark,
  refuseIfClosed,
  statusAt,
  toTicket,
  updateTicket,
} from './tickets';

export type TicketView = 'queue' | 'AwaitingUser' | 'Resolved';

export interface TicketLine
  extends
    Pick<Ticket, 'id' | 'subject' | 'category' | 'urgency' | 'status'>,
    Pick<TicketRow, 'waitingSince' | 'updatedAt' | 'unreadForStaff'> {
  fullName: string;
}

// `isInQueue`, in the words of the ticketsQueue index, which is used only while they match.
export const IN_QUEUE = sql<boolean>`("status" in ('Open', 'InProgress') or "unreadForStaff" > 0)`;

export async function listTicketsForStaff(
  ctx: Context,
  view: TicketView,
  { limit, offset }: Slice,
): Promise<TicketLine[]> {
  const all = ctx.db.read
    .selectFrom('tickets')
    .innerJoin('profiles', 'profiles.id', 'tickets.profileId')
    .select(['tickets.id', 'subject', 'category', 'urgency', 'status', 'resolvedAt'])
    .select(['waitingSince', 'updatedAt', 'unreadForStaff', 'fullName']);
  const ordered =
    view === 'queue'
      ? all.where(IN_QUEUE).orderBy('urgency', 'desc').orderBy('waitingSince').orderBy('tickets.id')
      : all.where('status', '=', view).orderBy('updatedAt', 'desc').orderBy('tickets.id', 'desc');
  const now = ctx.now();
  const rows = await ordered.limit(limit).offset(offset).execute();
  return rows.map((row) => ({ ...row, status: statusAt(row, now) }));
}

export interface CaseMessage extends Pick<MessageRow, 'sequence' | 'author' | 'body' | 'sentAt'> {
  /** No caseworker has been shown it. */
  isUnread: boolean;
}

export interface CaseFile {
  ticket: Ticket;
  /** With her description first. */
  thread: CaseMessage[];
}

export async function getCaseFile(db: Reader, id: string, now: Instant): Promise<CaseFile> {
  const row = await getTicketRow(db, id);
  const messages = [
    { sequence: 0, author: 'User', body: row.description, sentAt: row.createdAt } as const,
    ...(await listMessages(db, { ticketId: id })),
  ];
  const hers = messages.filter(({ author }) => author === 'User');
  const unread = new Set(hers.slice(hers.length - row.unreadForStaff));
  return {
    ticket: toTicket(row, now),
    thread: messages.map((message) => ({ ...message, isUnread: unread.has(message) })),
  };
}

/** For showing to a caseworker. Nothing else marks her messages as read. */
export async function openCaseFile(ctx: Context, id: string): Promise<CaseFile> {
  const read = (db: Reader): Promise<CaseFile> => getCaseFile(db, id, ctx.now());
  const file = await read(ctx.db.read);
  if (!file.thread.some(({ isUnread }) => isUnread)) return file;
  return readAndMark(ctx, read, (trx) =>
    updateTicket(trx, id, { unreadForStaff: 0, dutyAlerted: 0 }),
  );
}

export async function replyAsStaff(
  trx: Trx,
  ticketId: string,
  body: string,
  now: Instant,
): Promise<void> {
  const row = await getTicketRow(trx, ticketId);
  refuseIfClosed(row, now);
  await updateTicket(trx, ticketId, {
    status: 'AwaitingUser',
    unreadForUser: row.unreadForUser + 1,
    resolvedAt: null,
    updatedAt: now,
  });
  await appendMessage(trx, { ticketId, author: 'Staff', body, requestHash: null, sentAt: now });
  await tell(trx, row.profileId, { kind: 'TicketReply', ticketId }, now);
}
