import { randomUUID } from 'node:crypto';

import { addMs, HOUR_MS, type Instant } from '@contract/dates';
import { CHANGED_REQUEST } from '@contract/phrases';
import { byUrgency, type Problem } from '@contract/problems';
import type { Ticket } from '@contract/support';

import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import type { ProfileRow, TicketRow } from '../../platform/db/tables';
import { countAttempt } from '../../platform/rate-limits';
import { getProfileRow } from '../accounts/service';
import { addHerMessage, alertDuty, hashRequest } from './her-messages';
import { saying } from './phrase-book';
import { codesIn, contentOf, type SentTicket, subjectFor, type TicketContent } from './problems';
import { type Content, getTicketRow, statusAt, toTicket, updateTicket } from './tickets';

const LONGEST_KEY = 200;
const ATTACHING_LOCKED_MS = HOUR_MS;

interface Sending {
  idempotencyKey?: string;
  /** Other content under a key that was used before adds to that ticket. */
  amend?: boolean;
  isLocked?: boolean;
}

function whatIsNew(row: TicketRow, { subject, description, problems }: TicketContent): Content {
  if (!problems)
    return { body: subject === row.subject ? description : `${subject}\n\n${description}` };
  return description && description !== row.description
    ? { body: description }
    : saying(CHANGED_REQUEST);
}

/** She could not know that her first try arrived, and has changed it since. */
async function followUp(
  trx: Trx,
  row: TicketRow,
  content: TicketContent,
  requestHash: string | null,
  now: Instant,
): Promise<TicketRow> {
  const { category, contactMethod, safe, safeTimes } = content;
  // Nothing that she has reported is taken back, and the urgency is never lowered.
  const problems = byUrgency(
    [row, content].flatMap((each) => codesIn<Problem>(each.problems) ?? []),
  );
  const changes = {
    ...{ category, contactMethod, safe, safeTimes },
    ...(content.problems && { subject: subjectFor(problems), problems: problems.join() }),
    urgency: row.urgency === 'Urgent' ? row.urgency : content.urgency,
  };
  await addHerMessage(trx, row, { ...whatIsNew(row, content), requestHash, changes }, now);
  return getTicketRow(trx, row.id);
}

export function newTicketRow(
  { id: profileId, phone }: Pick<ProfileRow, 'id' | 'phone'>,
  ticket: SentTicket,
  now: Instant,
): TicketRow {
  return {
    ...contentOf(ticket),
    phoneThen: phone,
    attachUntil: null,
    id: randomUUID(),
    profileId,
    status: 'Open',
    unreadForUser: 0,
    requestHash: null,
    requestKey: null,
    waitingSince: now,
    unreadForStaff: 1,
    alertingSince: null,
    alertedAt: null,
    ownerId: null,
    openedBy: null,
    hidden: 0,
    outcome: null,
    followUpOn: null,
    unansweredSince: null,
    cameBack: null,
    resolvedAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

async function storeOnce(
  trx: Trx,
  fresh: TicketRow,
  ticket: SentTicket,
  { idempotencyKey, amend }: Sending,
): Promise<TicketRow> {
  const { profileId, createdAt: now } = fresh;
  const requestHash = hashRequest(idempotencyKey, ticket);
  const requestKey = (amend && idempotencyKey?.slice(0, LONGEST_KEY)) || null;
  const earlier = requestHash
    ? await trx
        .selectFrom('tickets')
        .selectAll()
        .where('profileId', '=', profileId)
        .where((eb) => eb.or({ requestHash, requestKey }))
        .execute()
    : [];
  const same = earlier.find((row) => row.requestHash === requestHash);
  if (same) return same;
  const open = requestKey && earlier.find((row) => statusAt(row, now) !== 'Closed');
  if (open) return followUp(trx, open, fresh, requestHash, now);

  await countAttempt(trx, 'ticket', profileId, now);
  const created = { ...fresh, requestHash, requestKey };
  await trx.insertInto('tickets').values(created).execute();
  await alertDuty(trx, created, now);
  return created;
}

export function createTicket(
  ctx: Context,
  profileId: string,
  ticket: SentTicket,
  sending: Sending = {},
): Promise<Ticket> {
  return ctx.db.write(async (trx) => {
    const now = ctx.now();
    const fresh = newTicketRow(await getProfileRow(trx, profileId), ticket, now);
    const stored = await storeOnce(trx, fresh, ticket, sending);
    if (!sending.isLocked) return toTicket(stored, now);
    await updateTicket(trx, stored.id, { attachUntil: addMs(now, ATTACHING_LOCKED_MS) });
    // A key that was used before would otherwise give back an earlier ticket's words.
    return toTicket({ ...fresh, id: stored.id }, now);
  });
}
