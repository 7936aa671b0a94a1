import type { Instant } from '@contract/dates';
import type { PhraseReply, Ticket, TicketMessage } from '@contract/support';

import type { Context } from '../../platform/context';
import { compiled } from '../../platform/db/compiled';
import type { Reader, Trx } from '../../platform/db/database';
import type { TicketRow } from '../../platform/db/tables';
import { invalid, Refusal } from '../../platform/errors';
import { markRepliesRead } from '../notices/service';
import { findQuestion, meaningOf } from './her-answers';
import { addHerMessage, hashRequest } from './her-messages';
import { saying } from './phrase-book';
import {
  type FullTicket,
  getTicketRow,
  listMessages,
  readAndMark,
  setStatus,
  toMessage,
  toTicket,
  updateTicket,
} from './tickets';

export interface OwnTicket {
  profileId: string;
  ticketId: string;
}

export async function getOwnRow(
  db: Reader,
  { profileId, ticketId }: OwnTicket,
): Promise<TicketRow> {
  const row = await getTicketRow(db, ticketId);
  if (row.profileId !== profileId || row.hidden) throw new Refusal('NOT_FOUND');
  return row;
}

const ticketsOf = compiled<{ profileId: string }, TicketRow>((db, slot) =>
  db
    .selectFrom('tickets')
    .selectAll()
    .where('profileId', '=', slot('profileId'))
    .orderBy('updatedAt', 'desc'),
);

/** Hidden cases too. */
export async function listTickets(
  db: Reader,
  profileId: string,
  now: Instant,
): Promise<FullTicket[]> {
  return (await ticketsOf(db, { profileId })).map((row) => toTicket(row, now));
}

export async function getTicket(ctx: Context, own: OwnTicket): Promise<Ticket> {
  return toTicket(await getOwnRow(ctx.db.read, own), ctx.now());
}

async function leaveUnread(trx: Trx, own: OwnTicket, unreadForUser: number): Promise<void> {
  await updateTicket(trx, own.ticketId, { unreadForUser });
  await markRepliesRead(trx, own, unreadForUser);
}

/** Unless `markRead` is false, its replies count as read from now on. */
export async function readThread(
  ctx: Context,
  own: OwnTicket,
  markRead: boolean,
): Promise<TicketMessage[]> {
  const { unreadForUser } = await getOwnRow(ctx.db.read, own);
  const read = async (db: Reader): Promise<TicketMessage[]> =>
    (await listMessages(db, own)).map(toMessage);
  if (unreadForUser === 0 || !markRead) return read(ctx.db.read);
  return readAndMark(ctx, read, (trx) => leaveUnread(trx, own, 0));
}

/** A reply that came after this message stays unread. */
export function markReadUpTo(ctx: Context, own: OwnTicket, messageId: string): Promise<void> {
  return ctx.db.write(async (trx) => {
    const { unreadForUser } = await getOwnRow(trx, own);
    const messages = await listMessages(trx, own);
    const index = messages.findIndex(({ id }) => id === messageId);
    if (index < 0) throw invalid({ messageId: 'INVALID' });
    const later = messages.slice(index + 1).filter(({ author }) => author === 'Staff');
    await leaveUnread(trx, own, Math.min(unreadForUser, later.length));
  });
}

export function sendReply(
  ctx: Context,
  own: OwnTicket,
  body: string,
  idempotencyKey?: string,
): Promise<TicketMessage> {
  return ctx.db.write(async (trx) =>
    addHerMessage(
      trx,
      await getOwnRow(trx, own),
      { body, requestHash: hashRequest(idempotencyKey, body) },
      ctx.now(),
    ),
  );
}

export function sendPhrase(
  ctx: Context,
  own: OwnTicket,
  reply: PhraseReply,
  idempotencyKey?: string,
): Promise<TicketMessage> {
  return ctx.db.write(async (trx) => {
    const [row, thread] = [await getOwnRow(trx, own), await listMessages(trx, own)];
    const said = { ...saying(reply.phrase), questionId: findQuestion(reply, thread) };
    const changes = meaningOf(said, thread).isAlarming && { urgency: 'Urgent' as const };
    const requestHash = hashRequest(idempotencyKey, reply);
    return addHerMessage(trx, row, { ...said, changes, requestHash }, ctx.now());
  });
}

export function resolveTicket(ctx: Context, own: OwnTicket): Promise<Ticket> {
  return ctx.db.write(async (trx) => {
    const row = await getOwnRow(trx, own);
    await setStatus(trx, row, 'Resolved', ctx.now());
    // It may not have been she who tapped.
    if (row.urgency === 'Urgent' && (row.status === 'Open' || row.status === 'InProgress'))
      await updateTicket(trx, row.id, { cameBack: 'SheResolved' });
    return toTicket(await getOwnRow(trx, own), ctx.now());
  });
}
