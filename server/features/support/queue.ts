import { type SelectQueryBuilder, sql } from 'kysely';

import { addMs, DAY_MS, type Instant } from '@contract/dates';
import type { Language } from '@contract/languages';
import type { Ticket } from '@contract/support';

import { rolesFrom } from '../../backoffice/viewer';
import { type Context, today } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import type { Tables, TicketRow } from '../../platform/db/tables';
import type { Sweep } from '../../platform/jobs/jobs';
import type { Slice } from '../../platform/paging';
import { listTickets } from './service';
import { isInQueue, statusAt } from './tickets';

export const TICKET_VIEWS = {
  '': 'Queue',
  mine: 'Mine',
  unassigned: 'Unassigned',
  AwaitingUser: 'Awaiting her reply',
  Resolved: 'Resolved and closed',
};
export type TicketView = keyof typeof TICKET_VIEWS;

export interface TicketLine
  extends
    Pick<Ticket, 'id' | 'subject' | 'category' | 'urgency' | 'status'>,
    Pick<
      TicketRow,
      'profileId' | 'waitingSince' | 'updatedAt' | 'unreadForStaff' | 'cameBack' | 'hidden'
    > {
  fullName: string;
  language: Language;
  owner: string | null;
  /** How many more of hers are in the queue. */
  others?: number;
}

// `isInQueue`, in the words of the ticketsQueue index, which is used only while they match.
export const IN_QUEUE = sql<boolean>`("status" in ('Open', 'InProgress') or "unreadForStaff" > 0 or "cameBack" is not null)`;

/** Those who can own a ticket. */
export function caseworkers(db: Reader): SelectQueryBuilder<Tables, 'staff', object> {
  return db
    .selectFrom('staff')
    .where('role', 'in', rolesFrom('caseworker'))
    .where('removed', '=', 0);
}

export async function freeTickets(trx: Trx, ownerId: string): Promise<void> {
  await trx.updateTable('tickets').set({ ownerId: null }).where('ownerId', '=', ownerId).execute();
}

interface Wanted extends Slice {
  view: TicketView;
  staffId: string;
  /** People to leave out. */
  without?: string[];
}

export async function listTicketsForStaff(
  ctx: Context,
  { view, staffId, without = [], limit, offset }: Wanted,
): Promise<TicketLine[]> {
  const { read } = ctx.db;
  const all = read
    .selectFrom('tickets')
    .innerJoin('profiles', 'profiles.id', 'tickets.profileId')
    .select([
      'tickets.id',
      'profileId',
      'subject',
      'category',
      'urgency',
      'status',
      'resolvedAt',
      'hidden',
    ])
    .select(['waitingSince', 'updatedAt', 'unreadForStaff', 'cameBack', 'fullName', 'language'])
    .select(
      read
        .selectFrom('staff')
        .select(sql<string>`coalesce("name", "staff"."email")`.as('name'))
        .where('staff.id', '=', sql.ref<string>('ownerId'))
        .as('owner'),
    );
  const ordered =
    view === 'AwaitingUser' || view === 'Resolved'
      ? all.where('status', '=', view).orderBy('updatedAt', 'desc').orderBy('tickets.id', 'desc')
      : all
          .where(IN_QUEUE)
          .$if(view === 'mine', (query) => query.where('ownerId', '=', staffId))
          .$if(view === 'unassigned', (query) => query.where('ownerId', 'is', null))
          .$if(without.length > 0, (query) => query.where('profileId', 'not in', without))
          .orderBy('urgency', 'desc')
          .orderBy('waitingSince')
          .orderBy('tickets.id');
  const now = ctx.now();
  return (await ordered.limit(limit).offset(offset).execute()).map((row) => ({
    ...row,
    status: statusAt(row, now),
  }));
}

/** Each person's most pressing, so that one person's many push nobody else off the page. */
export async function listOneEach(ctx: Context, limit: number): Promise<TicketLine[]> {
  const lines = new Map<string, TicketLine>();
  while (lines.size < limit) {
    const more = await listTicketsForStaff(ctx, {
      view: '',
      staffId: '',
      without: [...lines.keys()],
      limit,
      offset: 0,
    });
    if (more.length === 0) break;
    for (const line of more) if (!lines.has(line.profileId)) lines.set(line.profileId, line);
  }
  return Promise.all(
    [...lines.values()].slice(0, limit).map(async (line) => {
      const hers = await listTickets(ctx.db.read, line.profileId, ctx.now());
      return { ...line, others: hers.filter(isInQueue).length - 1 };
    }),
  );
}

const UNANSWERED_MS = DAY_MS;

/** Puts back in the queue what is due for a follow-up, and urgent tickets that she has left unanswered. */
export async function bringBack(ctx: Context, trx: Trx): Promise<void> {
  for (const { due, changes } of comebacks(ctx, trx)) {
    const waitingSince = sql<Instant>`case when ${IN_QUEUE} then "waitingSince" else ${ctx.now()} end`;
    await trx
      .updateTable('tickets')
      .set({ ...changes, waitingSince })
      .where('id', 'in', due)
      .execute();
  }
}

function comebacks(
  ctx: Context,
  db: Reader,
): { due: SelectQueryBuilder<Tables, 'tickets', { id: string }>; changes: Partial<TicketRow> }[] {
  const tickets = db.selectFrom('tickets').select('id');
  return [
    {
      due: tickets.where('followUpOn', '<=', today(ctx)),
      changes: { cameBack: 'FollowUp', followUpOn: null },
    },
    {
      due: tickets
        .where('urgency', '=', 'Urgent')
        .where('unansweredSince', '<=', addMs(ctx.now(), -UNANSWERED_MS)),
      changes: { cameBack: 'NoAnswer', unansweredSince: null },
    },
  ];
}

export const bringBackWhatIsDue: Sweep = async (ctx) => {
  for (const { due } of comebacks(ctx, ctx.db.read)) {
    if (await due.limit(1).executeTakeFirst()) await ctx.db.write((trx) => bringBack(ctx, trx));
  }
};
