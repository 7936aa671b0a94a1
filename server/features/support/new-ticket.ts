import { randomUUID } from 'node:crypto';

import { addMs, HOUR_MS, type Instant } from '@contract/dates';
import { CHANGED_REQUEST } from '@contract/phrases';
import { byUrgency, type Problem } from '@contract/problems';
import type { Ticket } from '@contract/support';

import type { Context, Hub } from '../../platform/context';
import { increment } from '../../platform/db/counters';
import type { Trx } from '../../platform/db/database';
import { codesIn } from '../../platform/db/lists';
import type { TicketRow } from '../../platform/db/tables';
import { countAttempt } from '../../platform/rate-limits';
import { getProfileRow } from '../accounts/service';
import { type CaseEvent, NEW_CASE } from './attention';
import { clockOf, recordEvents } from './case-events';
import { indexCase } from './case-search';
import { addHerMessage, findRepeat, hashRequest } from './her-messages';
import { saying } from './phrase-book';
import { contentOf, problemsOf, type SentTicket, subjectFor } from './problems';
import { type Content, getTicketRow, statusAt, toTicket, updateTicket } from './tickets';

const LONGEST_KEY = 200;
const ATTACHING_LOCKED_MS = HOUR_MS;

export function newTicketRow(
  her: Pick<TicketRow, 'profileId' | 'phoneThen'>,
  ticket: SentTicket,
  now: Instant,
): TicketRow {
  return {
    ...NEW_CASE,
    ...contentOf(ticket),
    ...her,
    id: randomUUID(),
    number: 0,
    about: null,
    attachUntil: null,
    unreadForUser: 0,
    requestHash: null,
    requestKey: null,
    alertedAt: null,
    openedBy: null,
    hidden: 0,
    outcome: null,
    title: null,
    caseProblems: null,
    referredTo: null,
    claimedCents: null,
    recoveredCents: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** Gives it its number. `events` are how it began. */
export async function addTicket(
  hub: Hub,
  trx: Trx,
  fresh: TicketRow,
  ...events: CaseEvent[]
): Promise<TicketRow> {
  const row = { ...fresh, number: await increment(trx, 'caseNo') };
  await trx.insertInto('tickets').values(row).execute();
  await indexCase(trx, row.id);
  return recordEvents(trx, clockOf(hub), row, ...events);
}

function whatIsNew(row: TicketRow, { subject, description, problems }: TicketRow): Content {
  if (!problems)
    return { body: subject === row.subject ? description : `${subject}\n\n${description}` };
  return description && description !== row.description
    ? { body: description }
    : saying(CHANGED_REQUEST);
}

/** She could not know that her first try arrived, and has changed it since. */
async function followUp(hub: Hub, trx: Trx, row: TicketRow, again: TicketRow): Promise<TicketRow> {
  const { category, contactMethod, safe, safeTimes, requestHash, urgency } = again;
  if (await findRepeat(trx, row.id, requestHash)) return row;
  // Nothing that she has reported is taken back, and the urgency is never lowered.
  const before = codesIn<Problem>(row.problems) ?? [];
  const added = (codesIn<Problem>(again.problems) ?? []).filter((one) => !before.includes(one));
  const problems = byUrgency([...before, ...added]);
  await updateTicket(trx, row.id, {
    ...{ category, contactMethod, safe, safeTimes },
    ...(again.problems && { subject: subjectFor(problems), problems: problems.join() }),
    ...(row.caseProblems !== null && {
      caseProblems: byUrgency([...problemsOf(row), ...added]).join(),
    }),
  });
  await addHerMessage(hub, trx, row, {
    ...whatIsNew(row, again),
    requestHash,
    isUrgent: urgency === 'Urgent',
  });
  return getTicketRow(trx, row.id);
}

async function storeOnce(
  hub: Hub,
  trx: Trx,
  profileId: string,
  fresh: TicketRow,
): Promise<TicketRow> {
  const { requestHash, requestKey, createdAt: now } = fresh;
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
  if (open) return followUp(hub, trx, open, fresh);
  await countAttempt(trx, 'ticket', profileId, now);
  return addTicket(hub, trx, fresh, { kind: 'SheWrote' });
}

interface Sending {
  idempotencyKey?: string;
  /** Other content under a key that was used before adds to that ticket. */
  amend?: boolean;
  isLocked?: boolean;
}

export function createTicket(
  ctx: Context,
  profileId: string,
  ticket: SentTicket,
  { idempotencyKey, amend, isLocked }: Sending = {},
): Promise<Ticket> {
  const request = {
    requestHash: hashRequest(idempotencyKey, ticket),
    requestKey: (amend && idempotencyKey?.slice(0, LONGEST_KEY)) || null,
  };
  return ctx.db.write(async (trx) => {
    const [now, { phone: phoneThen }] = [ctx.now(), await getProfileRow(trx, profileId)];
    const fresh = newTicketRow({ profileId, phoneThen }, ticket, now);
    const stored = await storeOnce(ctx, trx, profileId, { ...fresh, ...request });
    if (!isLocked) return toTicket(stored, now);
    await updateTicket(trx, stored.id, { attachUntil: addMs(now, ATTACHING_LOCKED_MS) });
    // A key that was used before would otherwise give back an earlier ticket's words.
    return toTicket({ ...fresh, id: stored.id }, now);
  });
}
