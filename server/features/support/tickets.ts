import { randomUUID } from 'node:crypto';

import { addMs, DAY_MS, type Instant } from '@contract/dates';
import type { Problem, SafeTime } from '@contract/problems';
import type { Ticket, TicketMessage } from '@contract/support';

import type { Context } from '../../platform/context';
import { compiled } from '../../platform/db/compiled';
import type { Reader, Trx } from '../../platform/db/database';
import { codesIn } from '../../platform/db/lists';
import { rowById } from '../../platform/db/row-by-id';
import { nextSequence } from '../../platform/db/sequence';
import type { MessageRow, TicketRow } from '../../platform/db/tables';
import { Unavailable } from '../../platform/db/unavailable';
import { Refusal } from '../../platform/errors';
import { markSent } from './attachments';
import { describe, problemsOf } from './problems';

const CLOSES_AFTER_MS = 14 * DAY_MS;

/** With the columns that only staff see. A route's record keeps them from her. */
export type FullTicket = Ticket &
  Omit<TicketRow, keyof Ticket | 'caseProblems'> & { caseProblems: Problem[] };

export function statusAt(
  { status, resolvedAt }: Pick<TicketRow, 'status' | 'resolvedAt'>,
  now: Instant,
): Ticket['status'] {
  const isClosed = status === 'Resolved' && resolvedAt && now >= addMs(resolvedAt, CLOSES_AFTER_MS);
  return isClosed ? 'Closed' : status;
}

export function toTicket(row: TicketRow, now: Instant): FullTicket {
  const problems = codesIn<Problem>(row.problems);
  return {
    ...row,
    profileId: row.profileId ?? '',
    problems,
    description: problems ? describe(problems, row.description) : row.description,
    caseProblems: problemsOf(row),
    words: (problems && row.description) || undefined,
    safe: row.safe ?? undefined,
    safeTimes: codesIn<SafeTime>(row.safeTimes),
    status: statusAt(row, now),
    requestKey: row.requestKey ?? undefined,
    openedByStaff: row.openedBy ? true : undefined,
  };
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
export function firstName(staffName: string | null | undefined): string | undefined {
  return staffName?.split(/\s/)[0];
}

export function toMessage(row: MessageRow & { staffName?: string | null }): TicketMessage {
  const { attachmentId, attachmentKind } = row;
  return {
    ...row,
    ...(attachmentKind && { [`${attachmentKind}Id`]: attachmentId }),
    authorName: firstName(row.staffName),
    seconds: row.seconds ?? undefined,
    phrase: row.phrase ?? undefined,
    questionId: row.questionId ?? undefined,
  };
}

/** Words, a phrase or an attachment. A photo from staff may have words with it. */
export type Content = Partial<
  Pick<MessageRow, 'body' | 'phrase' | 'questionId' | 'attachmentId' | 'attachmentKind' | 'seconds'>
>;

export async function appendMessage(
  trx: Trx,
  message: Content & Pick<MessageRow, 'ticketId' | 'author' | 'staffId' | 'requestHash' | 'sentAt'>,
): Promise<TicketMessage> {
  const { ticketId, author, attachmentId: id, attachmentKind: kind } = message;
  if (id && kind) await markSent(trx, { id, ticketId, kind }, author);
  if (author === 'Staff') {
    await trx
      .updateTable('tickets')
      .set({ repliedAt: message.sentAt })
      .where('id', '=', ticketId)
      .where('repliedAt', 'is', null)
      .execute();
  }
  const sequence = await nextSequence(trx, 'ticketMessages', ticketId);
  const row = await trx
    .insertInto('ticketMessages')
    .values({ body: '', ...message, id: randomUUID(), sequence })
    .returningAll()
    .executeTakeFirstOrThrow();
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
