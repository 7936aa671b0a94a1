import { addMs, DAY_MS, type Instant } from '@contract/dates';
import { type AttachmentKind, MAX_ATTACHMENTS } from '@contract/limits';

import type { Reader, Trx } from '../../platform/db/database';
import type { MessageRow } from '../../platform/db/tables';
import { found, invalid, Refusal } from '../../platform/errors';
import type { TypedBytes } from '../../platform/http/ranges';
import type { Sweep } from '../../platform/jobs/jobs';
import { sha256 } from '../../platform/secrets';
import { ATTACHMENT_KINDS } from './attachment-kinds';

export interface AttachmentName {
  id: string;
  ticketId: string;
  kind: AttachmentKind;
}

const MEDIA_TYPES: Record<AttachmentKind, string> = { photo: 'image/%', voice: 'audio/%' };

/** Unsent, until a message names it. Its id comes from its content, so a repeat stores nothing more. */
export async function keepAttachment(
  trx: Trx,
  ticketId: string,
  { type, bytes }: TypedBytes,
  now: Instant,
): Promise<string> {
  const id = sha256(ticketId + sha256(bytes)).slice(0, 22);
  await trx
    .insertInto('attachments')
    .values({ id, ticketId, unsentSince: now, type, bytes })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  return id;
}

/** With `unsentSince: null`, only one that has been sent, which is all that she may have. */
export async function getAttachment(
  db: Reader,
  { kind, ...which }: AttachmentName & { unsentSince?: null },
): Promise<TypedBytes> {
  return found(
    await db
      .selectFrom('attachments')
      .select(['type', 'bytes'])
      .where((eb) => eb.and(which))
      .where('type', 'like', MEDIA_TYPES[kind])
      .executeTakeFirst(),
  );
}

export async function refuseIfTicketIsFull(
  db: Reader,
  { ticketId, author }: Pick<MessageRow, 'ticketId' | 'author'>,
  attachmentKind: AttachmentKind,
): Promise<void> {
  const sent = await db
    .selectFrom('ticketMessages')
    .select('id')
    .where((eb) => eb.and({ ticketId, author, attachmentKind }))
    .execute();
  if (sent.length >= MAX_ATTACHMENTS[attachmentKind])
    throw new Refusal(ATTACHMENT_KINDS[attachmentKind].tooMany);
}

export async function markSent(
  trx: Trx,
  { id, ticketId, kind }: AttachmentName,
  author: MessageRow['author'],
): Promise<void> {
  await refuseIfTicketIsFull(trx, { ticketId, author }, kind);
  const kept = await trx
    .updateTable('attachments')
    .set({ unsentSince: null })
    .where((eb) => eb.and({ id, ticketId }))
    .where('type', 'like', MEDIA_TYPES[kind])
    .returning('id')
    .executeTakeFirst();
  if (kept) return;
  const { noun } = ATTACHMENT_KINDS[kind];
  throw invalid({ [kind]: `This ${noun} is no longer here. Choose it again, or remove it.` });
}

export const deleteUnsentAttachments: Sweep = async (ctx) => {
  const old = ctx.db.read
    .selectFrom('attachments')
    .select('id')
    .where('unsentSince', '<', addMs(ctx.now(), -DAY_MS));
  if (await old.executeTakeFirst()) {
    await ctx.db.write((trx) => trx.deleteFrom('attachments').where('id', 'in', old).execute());
  }
};
