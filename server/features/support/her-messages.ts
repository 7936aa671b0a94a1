import type { TicketMessage } from '@contract/support';

import type { Hub } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import type { MessageRow, TicketRow } from '../../platform/db/tables';
import { countAttempt } from '../../platform/rate-limits';
import { sha256 } from '../../platform/secrets';
import { clockOf, recordEvents } from './case-events';
import { indexCase } from './case-search';
import { appendMessage, type Content, refuseIfClosed, toMessage, updateTicket } from './tickets';

/** The same key with the same content is a repeat; with other content it is a new request. */
export function hashRequest(idempotencyKey: string | undefined, content: unknown): string | null {
  return idempotencyKey ? sha256(JSON.stringify([idempotencyKey, content])) : null;
}

/** The message that an earlier try of this request stored. */
export async function findRepeat(
  db: Reader,
  ticketId: string,
  requestHash: string | null,
): Promise<TicketMessage | undefined> {
  if (!requestHash) return undefined;
  const earlier = await db
    .selectFrom('ticketMessages')
    .selectAll()
    .where((eb) => eb.and({ ticketId, requestHash }))
    .executeTakeFirst();
  return earlier && toMessage(earlier);
}

interface HerMessage extends Content, Pick<MessageRow, 'requestHash'> {
  isUrgent?: boolean;
}

/** A repeat gives the message that is already stored. */
export async function addHerMessage(
  hub: Hub,
  trx: Trx,
  row: TicketRow,
  { isUrgent, ...message }: HerMessage,
): Promise<TicketMessage> {
  const [ticketId, now] = [row.id, hub.now()];
  const earlier = await findRepeat(trx, ticketId, message.requestHash);
  if (earlier) return earlier;

  refuseIfClosed(row, now);
  if (!message.attachmentId) await countAttempt(trx, 'reply', row.profileId ?? '', now);
  await recordEvents(trx, clockOf(hub), row, { kind: 'SheWrote', isUrgent });
  await updateTicket(trx, ticketId, { updatedAt: now });
  const stored = await appendMessage(trx, {
    ...message,
    ticketId,
    author: 'User',
    staffId: null,
    sentAt: now,
  });
  await indexCase(trx, ticketId);
  return stored;
}
