import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import type { Reader } from '../../platform/db/database';
import type { Tables } from '../../platform/db/tables';
import { minutesToReply, selectTicketFacts, type TicketFacts } from '../support/figures';
import type { Period } from './period';

const TICKETS_PER_STEP = 1000;

export type CountedTicket = Omit<Tables['erasedTickets'], 'createdOn'>;

/** Those opened in the period, of erased people too. */
export async function listTicketsIn(
  db: Reader,
  { from, to, startAt, endAt }: Period,
): Promise<CountedTicket[]> {
  const tickets: CountedTicket[] = await db
    .selectFrom('erasedTickets')
    .selectAll()
    .where((eb) => eb.between('createdOn', from, to))
    .execute();
  for (
    let last: Pick<TicketFacts, 'createdAt' | 'id'> | undefined = { createdAt: startAt, id: '' };
    last;
    await setImmediate()
  ) {
    const step: TicketFacts[] = await selectTicketFacts(db)
      .where(sql`("createdAt", "id")`, '>', sql`(${last.createdAt}, ${last.id})`)
      .where('createdAt', '<', endAt)
      .orderBy('createdAt')
      .orderBy('id')
      .limit(TICKETS_PER_STEP)
      .execute();
    for (const ticket of step)
      tickets.push({
        category: ticket.category,
        outcome: ticket.outcome,
        minutesToReply: minutesToReply(ticket),
      });
    last = step.at(-1);
  }
  return tickets;
}

export function median(values: number[]): number {
  const sorted = Float64Array.from(values).sort();
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
}
