import type { Instant } from '@contract/dates';
import type { Phrase } from '@contract/phrases';
import type { NewTicket } from '@contract/support';

import { log } from '../../backoffice/log';
import { nameOf } from '../../backoffice/viewer';
import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import { nextSequence } from '../../platform/db/sequence';
import type { TicketRow } from '../../platform/db/tables';
import { invalid, noLongerApplies } from '../../platform/errors';
import type { TypedBytes } from '../../platform/http/ranges';
import { getProfileRow, hasAccount } from '../accounts/service';
import { tell } from '../notices/tell';
import { type AttachmentName, getAttachment } from './attachments';
import { questionOf, type Standing, standingOf } from './her-answers';
import { endAlert } from './her-messages';
import { newTicketRow } from './new-ticket';
import { bringBack, caseworkers } from './queue';
import {
  appendMessage,
  type Content,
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

export interface CaseEntry extends Content {
  /** Names it on the page. */
  key: string;
  kind: 'User' | 'Staff' | 'note';
  body: string;
  at: Instant;
  staffName?: string | null;
  /** The question that it answers. */
  question?: Phrase;
  /** A message of hers that no caseworker has been shown. */
  isUnread?: boolean;
}

export interface CaseFile {
  ticket: FullTicket;
  /** The description, messages and notes, in order. */
  thread: CaseEntry[];
  standing: Standing;
}

/** Who acts on which ticket. */
export interface Acting {
  ticketId: string;
  staffId: string;
  now: Instant;
}

export async function getCaseFile(db: Reader, id: string, now: Instant): Promise<CaseFile> {
  const row = await getTicketRow(db, id);
  const [ticket, sent] = [toTicket(row, now), await listMessages(db, { ticketId: id })];
  const messages: CaseEntry[] = [
    { key: 'm0', kind: row.openedBy ? 'Staff' : 'User', body: row.description, at: row.createdAt },
    ...sent.map((message) => ({
      ...message,
      question: questionOf(message, sent),
      key: `m${message.sequence}`,
      kind: message.author,
      at: message.sentAt,
    })),
  ];
  const hers = messages.filter(({ kind }) => kind === 'User');
  for (const message of hers.slice(hers.length - row.unreadForStaff)) message.isUnread = true;
  const notes = await db
    .selectFrom('ticketNotes')
    .innerJoin('staff', 'staff.id', 'staffId')
    .select(['sequence', 'body', 'writtenAt', 'name', 'email'])
    .where('ticketId', '=', id)
    .orderBy('sequence')
    .execute();
  const noted = notes.map((note): CaseEntry => ({
    key: `n${note.sequence}`,
    kind: 'note',
    body: note.body,
    at: note.writtenAt,
    staffName: nameOf(note),
  }));
  return {
    ticket,
    standing: standingOf(ticket, sent),
    thread: [...messages, ...noted].sort((a, b) => Date.parse(a.at) - Date.parse(b.at)),
  };
}

/** For showing to a caseworker, which is logged. Nothing else marks her messages as read. */
export function openCaseFile(ctx: Context, id: string, staffId: string): Promise<CaseFile> {
  return readAndMark(
    ctx,
    (db) => getCaseFile(db, id, ctx.now()),
    async (trx, { ticket: { profileId } }) => {
      await endAlert(trx, await getTicketRow(trx, id), ctx.now());
      await updateTicket(trx, id, { unreadForStaff: 0 });
      await log(trx, { staffId, action: 'ticket.open', recordId: id, profileId, at: ctx.now() });
    },
  );
}

export function openAttachment(
  ctx: Context,
  which: AttachmentName,
  staffId: string,
): Promise<TypedBytes> {
  return readAndMark(
    ctx,
    (db) => getAttachment(db, which),
    async (trx) => {
      const { profileId } = await getTicketRow(trx, which.ticketId);
      await log(trx, {
        staffId,
        action: `${which.kind}.open`,
        recordId: which.id,
        profileId,
        at: ctx.now(),
      });
    },
  );
}

/** Whoever first replies takes the ticket. */
export async function replyAsStaff(
  trx: Trx,
  { ticketId, staffId, now }: Acting,
  ...messages: Content[]
): Promise<void> {
  const row = await getTicketRow(trx, ticketId);
  refuseIfClosed(row, now);
  if (row.hidden)
    throw noLongerApplies('This case is not in her app, so a reply cannot reach her.');
  await updateTicket(trx, ticketId, {
    status: 'AwaitingUser',
    unreadForUser: row.unreadForUser + messages.length,
    ownerId: row.ownerId ?? staffId,
    unansweredSince: now,
    cameBack: null,
    outcome: null,
    resolvedAt: null,
    updatedAt: now,
  });
  for (const message of messages)
    await appendMessage(trx, {
      ...message,
      ticketId,
      author: 'Staff',
      requestHash: null,
      staffId,
      sentAt: now,
    });
  await tell(trx, row.profileId, { kind: 'TicketReply', ticketId }, now);
}

export async function markAsStaff(
  trx: Trx,
  { ticketId, now }: Acting,
  status: 'InProgress' | 'Resolved',
  outcome?: string,
): Promise<void> {
  await setStatus(trx, await getTicketRow(trx, ticketId), status, now);
  const settled = status === 'Resolved' ? { outcome, unansweredSince: null } : { outcome: null };
  await updateTicket(trx, ticketId, { ...settled, cameBack: null });
}

/** It leaves `updatedAt` alone, which she can see. */
export async function addNote(
  trx: Trx,
  { ticketId, staffId, now }: Acting,
  body: string,
): Promise<void> {
  await getTicketRow(trx, ticketId);
  const sequence = await nextSequence(trx, 'ticketNotes', ticketId);
  await trx
    .insertInto('ticketNotes')
    .values({ ticketId, sequence, staffId, body, writtenAt: now })
    .execute();
}

/** An urgent one that she still does not answer returns again a day later. */
export async function dealWith(trx: Trx, { ticketId, now }: Acting): Promise<void> {
  const { status, unansweredSince } = await getTicketRow(trx, ticketId);
  await updateTicket(trx, ticketId, {
    cameBack: null,
    unansweredSince: unansweredSince ?? (status === 'AwaitingUser' ? now : null),
  });
}

export type Triage = Partial<Pick<TicketRow, 'urgency' | 'category' | 'ownerId' | 'followUpOn'>>;

export async function triage(
  ctx: Context,
  trx: Trx,
  acting: Acting,
  changes: Triage,
): Promise<void> {
  const { ticketId, staffId, now } = acting;
  const row = await getTicketRow(trx, ticketId);
  if (
    changes.ownerId &&
    !(await caseworkers(trx).select('id').where('id', '=', changes.ownerId).executeTakeFirst())
  ) {
    throw invalid({ ownerId: 'Choose a caseworker.' });
  }
  if (changes.followUpOn && changes.followUpOn !== row.followUpOn) await dealWith(trx, acting);
  if (Object.values(changes).some((value) => value !== undefined))
    await updateTicket(trx, ticketId, changes);
  // Or its new owner would not know of it.
  const isHandedOver = changes.ownerId && ![row.ownerId, staffId].includes(changes.ownerId);
  if (isHandedOver && !isInQueue(await getTicketRow(trx, ticketId)))
    await updateTicket(trx, ticketId, { cameBack: 'HandedOver', waitingSince: now });
  await bringBack(ctx, trx);
}

/** For a case that came some other way. Gives its id. */
export async function openCase(
  trx: Trx,
  profileId: string,
  ticket: NewTicket,
  { staffId, now }: Omit<Acting, 'ticketId'>,
): Promise<string> {
  const row = newTicketRow(await getProfileRow(trx, profileId), ticket, now);
  await trx
    .insertInto('tickets')
    .values({
      ...row,
      status: 'InProgress',
      unreadForStaff: 0,
      ownerId: staffId,
      openedBy: staffId,
      hidden: 1,
    })
    .execute();
  return row.id;
}

export async function showInApp(trx: Trx, { ticketId }: Acting): Promise<void> {
  const { hidden, profileId } = await getTicketRow(trx, ticketId);
  if (!hidden) throw noLongerApplies('It is in her app already.');
  // Until she has an account, a coordinator can get into her record with a code.
  if (!hasAccount(await getProfileRow(trx, profileId)))
    throw noLongerApplies('She does not use the app yet, so the case cannot be shown there.');
  await updateTicket(trx, ticketId, { hidden: 0 });
}
