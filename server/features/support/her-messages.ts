import type { Instant } from '@contract/dates';
import type { TicketMessage } from '@contract/support';

import type { Reader, Trx } from '../../platform/db/database';
import type { MessageRow, TicketRow } from '../../platform/db/tables';
import { addJob } from '../../platform/jobs/jobs';
import { countAttempt } from '../../platform/rate-limits';
import { sha256 } from '../../platform/secrets';
import { dutyMailJob } from './jobs';
import type { TicketContent } from './problems';
import {
  appendMessage,
  type Content,
  isInQueue,
  refuseIfClosed,
  toMessage,
  updateTicket,
} from './tickets';

/** The same key with the same content is a repeat; with other content it is a new request. */
export function hashRequest(idempotencyKey: string | undefined, content: unknown): string | null {
  return idempotencyKey ? sha256(JSON.stringify([idempotencyKey, content])) : null;
}

function oldestUnseen(db: Reader, profileId: string): Promise<{ id: string } | undefined> {
  return db
    .selectFrom('tickets')
    .select('id')
    .where('profileId', '=', profileId)
    .where('alertingSince', 'is not', null)
    .orderBy('alertingSince')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
}

/** One alert at a time for each person: while a ticket of hers is unseen, her others wait their turn. */
export async function alertDuty(
  trx: Trx,
  { id, profileId, urgency, alertingSince }: TicketRow,
  now: Instant,
): Promise<void> {
  if (urgency !== 'Urgent' || alertingSince) return;
  const unseen = await oldestUnseen(trx, profileId);
  await updateTicket(trx, id, { alertingSince: now, alertedAt: now });
  if (!unseen) await addJob(trx, dutyMailJob, now, { recordId: id, profileId });
}

/** A caseworker has seen it. If another urgent ticket of hers is unseen, that one's alert goes now. */
export async function endAlert(
  trx: Trx,
  { id, profileId, alertingSince }: TicketRow,
  now: Instant,
): Promise<void> {
  if (!alertingSince) return;
  await updateTicket(trx, id, { alertingSince: null, alertedAt: null });
  const next = await oldestUnseen(trx, profileId);
  if (next) await addJob(trx, dutyMailJob, now, { recordId: next.id, profileId });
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
  /** What else she changes with it. */
  changes?: Partial<TicketContent>;
}

/** A repeat gives the message that is already stored. */
export async function addHerMessage(
  trx: Trx,
  row: TicketRow,
  { changes, ...message }: HerMessage,
  now: Instant,
): Promise<TicketMessage> {
  const ticketId = row.id;
  const earlier = await findRepeat(trx, ticketId, message.requestHash);
  if (earlier) return earlier;

  refuseIfClosed(row, now);
  if (!message.attachmentId) await countAttempt(trx, 'reply', row.profileId, now);
  await updateTicket(trx, ticketId, {
    ...changes,
    status: 'Open',
    resolvedAt: null,
    outcome: null,
    unansweredSince: null,
    // Writing again while she waits must not send her to the back of the queue.
    waitingSince: isInQueue(row) ? row.waitingSince : now,
    unreadForStaff: row.unreadForStaff + 1,
    updatedAt: now,
  });
  await alertDuty(trx, { ...row, ...changes }, now);
  return appendMessage(trx, { ...message, ticketId, author: 'User', staffId: null, sentAt: now });
}
