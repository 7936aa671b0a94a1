// What caseworkers do to a case.

import type { Instant, PlainDate } from '@contract/dates';
import type { NewTicket } from '@contract/support';

import type { Hub } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import { nextSequence } from '../../platform/db/sequence';
import type { TicketRow } from '../../platform/db/tables';
import { invalid, noLongerApplies } from '../../platform/errors';
import { getProfileRow, hasAccount } from '../accounts/service';
import { tell } from '../notices/tell';
import { type CaseEvent, chosenDay } from './attention';
import { clockOf, recordEvents } from './case-events';
import { indexCase } from './case-search';
import { caseworkers } from './caseworkers';
import { addTicket, newTicketRow } from './new-ticket';
import { appendMessage, type Content, getTicketRow, refuseIfClosed, updateTicket } from './tickets';

/** Who acts on which ticket. */
export interface Acting {
  ticketId: string;
  staffId: string;
}

export type CaseDetails = Pick<
  TicketRow,
  | 'title'
  | 'about'
  | 'category'
  | 'caseProblems'
  | 'referredTo'
  | 'claimedCents'
  | 'recoveredCents'
  | 'outcome'
>;

/** What is left out stays as it is. */
export interface CaseUpdate {
  messages?: Content[];
  note?: string;
  status?: 'InProgress' | 'Resolved';
  urgency?: TicketRow['urgency'];
  ownerId?: string | null;
  day?: PlainDate | null;
  details?: Partial<CaseDetails>;
}

async function addReply(
  hub: Hub,
  trx: Trx,
  row: TicketRow,
  staffId: string,
  messages: Content[],
): Promise<void> {
  const [{ id: ticketId, profileId }, now] = [row, hub.now()];
  if (row.hidden || !profileId)
    throw noLongerApplies('This case is not in her app, so a reply cannot reach her.');
  for (const message of messages)
    await appendMessage(trx, {
      ...message,
      ticketId,
      author: 'Staff',
      requestHash: null,
      staffId,
      sentAt: now,
    });
  await updateTicket(trx, ticketId, {
    unreadForUser: row.unreadForUser + messages.length,
    updatedAt: now,
  });
  await tell(trx, profileId, { kind: 'TicketReply', ticketId }, now);
}

async function addNote(hub: Hub, trx: Trx, acting: Acting, body: string): Promise<void> {
  const sequence = await nextSequence(trx, 'ticketNotes', acting.ticketId);
  await trx
    .insertInto('ticketNotes')
    .values({ ...acting, sequence, body, writtenAt: hub.now() })
    .execute();
}

/** In the order in which they build on each other. An owner or day that is as it was is no event. */
function eventsOf(hub: Hub, row: TicketRow, by: string, update: CaseUpdate): CaseEvent[] {
  const { messages = [], status, urgency, ownerId = row.ownerId, day } = update;
  const isNewDay = day !== undefined && day !== chosenDay(row, clockOf(hub));
  const events: (CaseEvent | false | null | undefined)[] = [
    isNewDay && { kind: 'DayChosen', day: null },
    urgency && { kind: 'UrgencyChanged', urgency },
    messages.length > 0 && { kind: 'Replied', by },
    status && { kind: status === 'Resolved' ? status : 'Started', by },
    ownerId !== row.ownerId && { kind: 'HandedOver', to: ownerId, by },
    isNewDay && day !== null && { kind: 'DayChosen', day },
  ];
  return events.filter((event) => !!event);
}

export async function updateCase(
  hub: Hub,
  trx: Trx,
  acting: Acting,
  update: CaseUpdate,
): Promise<void> {
  const { messages = [], note, status, ownerId, details = {} } = update;
  const row = await getTicketRow(trx, acting.ticketId);
  if (messages.length > 0 || status) refuseIfClosed(row, hub.now());
  if (
    ownerId &&
    !(await caseworkers(trx).select('id').where('id', '=', ownerId).executeTakeFirst())
  )
    throw invalid({ ownerId: 'Choose a caseworker.' });
  if (messages.length > 0) await addReply(hub, trx, row, acting.staffId, messages);
  if (note) await addNote(hub, trx, acting, note);
  if (Object.values(details).some((value) => value !== undefined))
    await updateTicket(trx, row.id, details);
  await recordEvents(trx, clockOf(hub), row, ...eventsOf(hub, row, acting.staffId, update));
  await indexCase(trx, row.id);
}

export type NewCase = NewTicket &
  Partial<Pick<TicketRow, 'profileId' | 'about' | 'phoneThen' | 'caseProblems'>>;

/** For a case that came some other way. Gives its id. */
export async function openCase(hub: Hub, trx: Trx, newCase: NewCase, by: string): Promise<string> {
  const {
    profileId = null,
    about = null,
    caseProblems = null,
    phoneThen = null,
    ...ticket
  } = newCase;
  const her = {
    profileId,
    phoneThen: profileId ? (await getProfileRow(trx, profileId)).phone : phoneThen,
  };
  const fresh = {
    ...newTicketRow(her, ticket, hub.now()),
    about,
    caseProblems,
    openedBy: by,
    hidden: 1 as const,
  };
  return (await addTicket(hub, trx, fresh, { kind: 'Taken', by }, { kind: 'Started', by })).id;
}

/** Only while she cannot have seen it, which also lets a wrong choice be put right. */
export async function moveCase(
  hub: Hub,
  trx: Trx,
  acting: Acting,
  profileId: string | null,
): Promise<void> {
  const { ticketId } = acting;
  const row = await getTicketRow(trx, ticketId);
  if (!row.hidden) throw noLongerApplies('This case is in her app, so it stays on her record.');
  const her = profileId ? await getProfileRow(trx, profileId) : undefined;
  // A number that came with the report is kept. One from another person's record is not.
  const reported = row.profileId ? null : row.phoneThen;
  await updateTicket(trx, ticketId, { profileId, phoneThen: her?.phone ?? reported });
  if (her && reported)
    await addNote(hub, trx, acting, `The report gave her number as ${reported}.`);
  await indexCase(trx, ticketId);
  await trx
    .updateTable('staffLog')
    .set({ profileId })
    .where((eb) => eb.and({ profileId: row.profileId, recordId: ticketId }))
    .execute();
}

export async function showInApp(trx: Trx, ticketId: string): Promise<string> {
  const { hidden, profileId } = await getTicketRow(trx, ticketId);
  if (!hidden) throw noLongerApplies('It is in her app already.');
  // Until she has an account, a coordinator can get into her record with a code.
  if (!profileId || !hasAccount(await getProfileRow(trx, profileId)))
    throw noLongerApplies('She does not use the app yet, so the case cannot be shown there.');
  await updateTicket(trx, ticketId, { hidden: 0 });
  return profileId;
}

/** For someone who is no longer a caseworker. Each open case of hers comes before the others. */
export async function leaveCasework(trx: Trx, staffId: string, now: Instant): Promise<void> {
  const open = trx
    .selectFrom('tickets')
    .selectAll()
    .where('ownerId', '=', staffId)
    .where('dueAt', 'is not', null);
  // A command may not have the charity's time zone, and a handover sets no day.
  for (const row of await open.execute())
    await recordEvents(trx, { now, zone: 'utc' }, row, { kind: 'HandedOver', to: null });
  await trx.updateTable('tickets').set({ ownerId: null }).where('ownerId', '=', staffId).execute();
  await trx.updateTable('staff').set({ onCallUntil: null }).where('id', '=', staffId).execute();
  await trx.deleteFrom('alertPhones').where('staffId', '=', staffId).execute();
}
