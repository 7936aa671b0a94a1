import type { Instant } from '@contract/dates';
import type { Phrase } from '@contract/phrases';

import { log } from '../../backoffice/log';
import { getStaffRow, nameOf } from '../../backoffice/viewer';
import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import type { TypedBytes } from '../../platform/http/ranges';
import { type AttachmentName, getAttachment } from './attachments';
import { clockOf, recordEvents } from './case-events';
import { questionOf, type Standing, standingOf } from './her-answers';
import {
  type Content,
  type FullTicket,
  getTicketRow,
  listMessages,
  readAndMark,
  toTicket,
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

export async function getCaseFile(db: Reader, id: string, now: Instant): Promise<CaseFile> {
  const row = await getTicketRow(db, id);
  const [ticket, sent] = [toTicket(row, now), await listMessages(db, { ticketId: id })];
  const opener = row.openedBy ? await getStaffRow(db, row.openedBy) : undefined;
  const messages: CaseEntry[] = [
    {
      key: 'm0',
      kind: opener ? 'Staff' : 'User',
      staffName: opener?.name,
      body: row.description,
      at: row.createdAt,
    },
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
    async (trx, file) => {
      const row = await recordEvents(trx, clockOf(ctx), await getTicketRow(trx, id), {
        kind: 'Opened',
        by: staffId,
      });
      const { profileId } = row;
      file.ticket = toTicket(row, ctx.now());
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
