import { randomUUID } from 'node:crypto';

import { addMs, DAY_MS, type Instant } from '@contract/dates';
import { MAX_ATTACHMENTS } from '@contract/limits';
import type { Ticket, TicketMessage } from '@contract/support';

import type { Context } from '../../platform/context';
import { compiled } from '../../platform/db/compiled';
import type { Reader, Trx } from '../../platform/db/database';
import { rowById } from '../../platform/db/row-by-id';
import { nextSequence } from '../../platform/db/sequence';
import type { MessageRow, TicketRow } from '../../platform/db/tables';
import { Unavailable } from '../../platform/db/unavailable';
import { Refusal } from '../../platform/errors';
import { photoIsGone } from '../pictures/service';

const CLOSES_AFTER_MS = 14 * DAY_MS;

/** With the columns that only staff see. A route's record keeps them from her. */
export type FullTicket = Ticket & Omit<TicketRow, 'status' | 'requestKey'>;

export function statusAt(
  { status, resolvedAt }: Pick<TicketRow, 'status' | 'resolvedAt'>,
  now: Instant,
): Ticket['status'] {
  const isClosed = status === 'Resolved' && resolvedAt && now >= addMs(resolvedAt, CLOSES_AFTER_MS);
  return isClosed ? 'Closed' : status;
}

export function toTicket(row: TicketRow, now: Instant): FullTicket {
  return {
    ...row,
    status: statusAt(row, now),
    requestKey: row.requestKey ?? undefined,
    openedByStaff: row.openedBy ? true : undefined,
  };
}

/** Whatever its status: someone else may have marked it resolved, on her phone. */
export function isInQueue(
  ticket: Pick<Ticket, 'status'> & Pick<TicketRow, 'unreadForStaff' | 'cameBack'>,
): boolean {
  return (
    ticket.status === 'Open' ||
    ticket.status === 'InProgress' ||
    ticket.unreadForStaff > 0 ||
    ticket.cameBack !== null
  );
}

export function refuseIfClosed(row: TicketRow, now: Instant): void {
  if (statusAt(row, now) === 'Closed') {
    throw new Refusal('CLOSED', { message: 'This ticket is closed.' });
  }
}

export const getTicketRow = rowById('tickets');

export async function updateTicket(
  trx: Trx,
  id: string,
  changes: Partial<TicketRow>,
): Promise<void> {
  await trx.updateTable('tickets').set(changes).where('id', '=', id).execute();
}

/** Setting the status it already has changes nothing, so a repeated request does no harm. */
export async function setStatus(
  trx: Trx,
  row: TicketRow,
  status: 'InProgress' | 'Resolved',
  now: Instant,
): Promise<void> {
  refuseIfClosed(row, now);
  if (row.status === status) return;
  const resolvedAt = status === 'Resolved' ? now : null;
  await updateTicket(trx, row.id, { status, resolvedAt, updatedAt: now });
}

export type AuthoredMessage = MessageRow & { staffName: string | null };

export const listMessages = compiled<{ ticketId: string }, AuthoredMessage>((db, slot) =>
  db
    .selectFrom('ticketMessages')
    .leftJoin('staff', 'staff.id', 'staffId')
    .selectAll('ticketMessages')
    .select('name as staffName')
    .where('ticketId', '=', slot('ticketId'))
    .orderBy('sequence'),
);

/** She gets a first name alone, and none for an account that has only an email. */
export function toMessage(row: MessageRow & { staffName?: string | null }): TicketMessage {
  return { ...row, authorName: row.staffName?.split(/\s/)[0], photoId: row.photoId ?? undefined };
}

export async function refuseIfFullOfPhotos(
  db: Reader,
  { ticketId, author }: Pick<MessageRow, 'ticketId' | 'author'>,
): Promise<void> {
  const photos = (await listMessages(db, { ticketId })).filter(
    (each) => each.photoId && each.author === author,
  );
  if (photos.length >= MAX_ATTACHMENTS.photo) throw new Refusal('TOO_MANY_PHOTOS');
}

async function markPhotoSent(
  trx: Trx,
  { ticketId, author }: Pick<MessageRow, 'ticketId' | 'author'>,
  id: string,
): Promise<void> {
  await refuseIfFullOfPhotos(trx, { ticketId, author });
  const kept = await trx
    .updateTable('ticketPhotos')
    .set({ unsentSince: null })
    .where((eb) => eb.and({ id, ticketId }))
    .returning('id')
    .executeTakeFirst();
  if (!kept) throw photoIsGone();
}

export async function appendMessage(
  trx: Trx,
  message: Omit<MessageRow, 'id' | 'sequence'>,
): Promise<TicketMessage> {
  if (message.photoId) await markPhotoSent(trx, message, message.photoId);
  const sequence = await nextSequence(trx, 'ticketMessages', message.ticketId);
  const row = { ...message, id: randomUUID(), sequence };
  await trx.insertInto('ticketMessages').values(row).execute();
  return toMessage(row);
}

/**
 * One write, so that a message arriving now is either in the result or still unread.
 * While nothing can be written the thread is still given, and stays unread.
 */
export async function readAndMark<Thread>(
  ctx: Context,
  read: (db: Reader) => Promise<Thread>,
  mark: (trx: Trx, thread: Thread) => Promise<void>,
): Promise<Thread> {
  try {
    return await ctx.db.write(async (trx) => {
      const thread = await read(trx);
      await mark(trx, thread);
      return thread;
    });
  } catch (error) {
    if (!(error instanceof Unavailable)) throw error;
    ctx.log.error(error.message);
    return read(ctx.db.read);
  }
}
