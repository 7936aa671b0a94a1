import type { Instant } from '@contract/dates';
import type { AttachmentKind } from '@contract/limits';
import type { TicketMessage } from '@contract/support';

import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import type { TicketRow } from '../../platform/db/tables';
import { Refusal, UnusableFile } from '../../platform/errors';
import { countAttempt } from '../../platform/rate-limits';
import { sha256 } from '../../platform/secrets';
import { ATTACHMENT_KINDS } from './attachment-kinds';
import { keepAttachment, refuseIfTicketIsFull } from './attachments';
import { addHerMessage, findRepeat, hashRequest } from './her-messages';
import { getOwnRow, type OwnTicket } from './service';
import { refuseIfClosed } from './tickets';

async function refuseIfNoRoom(
  db: Reader,
  row: TicketRow,
  kind: AttachmentKind,
  now: Instant,
): Promise<void> {
  refuseIfClosed(row, now);
  await refuseIfTicketIsFull(db, { ticketId: row.id, author: 'User' }, kind);
  const hers = await db
    .selectFrom('tickets')
    .innerJoin('ticketMessages', 'ticketId', 'tickets.id')
    .select('attachmentId')
    .where('profileId', '=', row.profileId)
    .where('author', '=', 'User')
    .where('attachmentKind', '=', kind)
    .execute();
  const { mostOfAnAccount, tooMany, noun } = ATTACHMENT_KINDS[kind];
  if (hers.length >= mostOfAnAccount) {
    throw new Refusal(tooMany, {
      message: `An account can send ${mostOfAnAccount} ${noun}s in all. Words can still be sent.`,
    });
  }
}

interface Sent {
  kind: AttachmentKind;
  bytes: Buffer;
  seconds?: number;
  idempotencyKey?: string;
}

export async function sendAttachment(
  ctx: Context,
  own: OwnTicket,
  { kind, bytes, seconds, idempotencyKey }: Sent,
): Promise<TicketMessage> {
  const requestHash = hashRequest(idempotencyKey, sha256(bytes));

  /** Gives a repeat's message. Asked before decoding, and again after, since that takes a while. */
  async function check(db: Reader): Promise<TicketMessage | undefined> {
    const row = await getOwnRow(db, own);
    const earlier = await findRepeat(db, row.id, requestHash);
    if (!earlier) await refuseIfNoRoom(db, row, kind, ctx.now());
    return earlier;
  }

  const earlier = await check(ctx.db.read);
  if (earlier) return earlier;
  // Counted first, since a damaged file costs as much work as a sound one.
  await ctx.db.write((trx) => countAttempt(trx, kind, own.profileId, ctx.now()));
  const file = await ATTACHMENT_KINDS[kind].accept(bytes).catch((error: Error) => {
    throw error instanceof UnusableFile
      ? new Refusal('VALIDATION', { message: error.message, fields: { [kind]: 'INVALID' } })
      : error;
  });
  return ctx.db.write(async (trx) => {
    const repeat = await check(trx);
    if (repeat) return repeat;
    const attachmentId = await keepAttachment(trx, own.ticketId, file, ctx.now());
    const message = { attachmentId, attachmentKind: kind, seconds, requestHash };
    return addHerMessage(trx, await getOwnRow(trx, own), message, ctx.now());
  });
}

/** True for a little while after she has sent this ticket from a locked Support. */
export async function takesAttachmentsLocked(
  ctx: Context,
  { profileId, ticketId }: OwnTicket,
): Promise<boolean> {
  const ticket = await ctx.db.read
    .selectFrom('tickets')
    .select('id')
    .where((eb) => eb.and({ id: ticketId, profileId }))
    .where('attachUntil', '>', ctx.now())
    .executeTakeFirst();
  return ticket !== undefined;
}
