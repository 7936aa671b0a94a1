import { randomUUID } from 'node:crypto';

import type { Instant } from '@contract/dates';
import type { NewTicket, Ticket, TicketMessage } from '@contract/support';

import type { Context } from '../../platform/context';
import { compiled } from '../../platform/db/compiled';
import type { Reader, Trx } from '../../platform/db/database';
import type { TicketRow } from '../../platform/db/tables';
import { Refusal } from '../../platform/errors';
import { addJob } from '../../platform/jobs/jobs';
import { countAttempt } from '../../platform/rate-limits';
import { sha256 } from '../../platform/secrets';
import { dutyMailJob } from './jobs';
import {
  appendMessage,
  type FullTicket,
  getTicketRow,
  isInQueue,
  listMessages,
  readAndMark,
  refuseIfClosed,
  setStatus,
  toTicket,
  updateTicket,
} from './tickets';

export interface OwnTicket {
  profileId: string;
  ticketId: string;
}

/** The same key with the same content is a repeat; with other content it is a new request. */
function hashRequest(idempotencyKey: string | undefined, content: unknown): string | null {
  return idempotencyKey ? sha256(JSON.stringify([idempotencyKey, content])) : null;
}

async function getOwnRow(db: Reader, { profileId, ticketId }: OwnTicket): Promise<TicketRow> {
  const row = await getTicketRow(db, ticketId);
  if (row.profileId !== profileId) throw new Refusal('NOT_FOUND');
  return row;
}

/** Once, until a caseworker has looked. */
async function alertDuty(
  trx: Trx,
  { id, profileId, urgency, dutyAlerted }: TicketRow,
  now: Instant,
): Promise<void> {
  if (urgency !== 'Urgent' || dutyAlerted) return;
  await updateTicket(trx, id, { dutyAlerted: 1 });
  await addJob(trx, dutyMailJob, now, { recordId: id, profileId });
}

const ticketsOf = compiled<{ profileId: string }, TicketRow>((db, slot) =>
  db
    .selectFrom('tickets')
    .selectAll()
    .where('profileId', '=', slot('profileId'))
    .orderBy('updatedAt', 'desc'),
);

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

export function createTicket(
  ctx: Context,
  profileId: string,
  ticket: NewTicket,
  idempotencyKey?: string,
): Promise<Ticket> {
  const requestHash = hashRequest(idempotencyKey, ticket);
  return ctx.db.write(async (trx) => {
    const earlier =
      requestHash &&
      (await trx
        .selectFrom('tickets')
        .selectAll()
        .where((eb) => eb.and({ profileId, requestHash }))
        .executeTakeFirst());
    if (earlier) return toTicket(earlier, ctx.now());

    const now = ctx.now();
    await countAttempt(trx, 'ticket', profileId, now);
    const created: TicketRow = {
      ...ticket,
      id: randomUUID(),
      profileId,
      status: 'Open',
      unreadForUser: 0,
      requestHash,
      waitingSince: now,
      unreadForStaff: 1,
      dutyAlerted: 0,
      resolvedAt: null,
      createdAt: now,
      updatedAt: now,
    };
    await trx.insertInto('tickets').values(created).execute();
    await alertDuty(trx, created, now);
    return toTicket(created, now);
  });
}

export async function readThread(ctx: Context, own: OwnTicket): Promise<TicketMessage[]> {
  const { unreadForUser } = await getOwnRow(ctx.db.read, own);
  const read = (db: Reader): Promise<TicketMessage[]> => listMessages(db, own);
  if (unreadForUser === 0) return read(ctx.db.read);
  return readAndMark(ctx, read, (trx) => updateTicket(trx, own.ticketId, { unreadForUser: 0 }));
}

export function sendReply(
  ctx: Context,
  own: OwnTicket,
  body: string,
  idempotencyKey?: string,
): Promise<TicketMessage> {
  const { ticketId, profileId } = own;
  const requestHash = hashRequest(idempotencyKey, body);
  return ctx.db.write(async (trx) => {
    const row = await getOwnRow(trx, own);
    const earlier =
      requestHash &&
      (await trx
        .selectFrom('ticketMessages')
        .selectAll()
        .where((eb) => eb.and({ ticketId, requestHash }))
        .executeTakeFirst());
    if (earlier) return earlier;

    const now = ctx.now();
    refuseIfClosed(row, now);
    await countAttempt(trx, 'reply', profileId, now);

    await updateTicket(trx, ticketId, {
      status: 'Open',
      resolvedAt: null,
      // Writing again while she waits must not send her to the back of the queue.
      waitingSince: isInQueue(row) ? row.waitingSince : now,
      unreadForStaff: row.unreadForStaff + 1,
      updatedAt: now,
    });
    await alertDuty(trx, row, now);
    return appendMessage(trx, { ticketId, author: 'User', body, requestHash, sentAt: now });
  });
}

export function resolveTicket(ctx: Context, own: OwnTicket): Promise<Ticket> {
  return ctx.db.write(async (trx) => {
    await setStatus(trx, await getOwnRow(trx, own), 'Resolved', ctx.now());
    return toTicket(await getOwnRow(trx, own), ctx.now());
  });
}
