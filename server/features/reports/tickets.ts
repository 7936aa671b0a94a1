import type { Reader } from '../../platform/db/database';
import { inKeyOrder } from '../../platform/db/in-key-order';
import type { Tables } from '../../platform/db/tables';
import { minutesToReply, selectTicketFacts } from '../support/figures';
import type { Period } from './period';

const TICKETS_PER_STEP = 1000;

export interface TicketFigures {
  total: number;
  byCategory: Map<string, number>;
  /** Under null where none is recorded. */
  byOutcome: Map<string | null, number>;
  minutesToReply: number[];
}

/** Those opened in the period, of erased people too. */
export async function countTickets(
  db: Reader,
  { from, to, startAt, endAt }: Period,
): Promise<TicketFigures> {
  const figures: TicketFigures = {
    total: 0,
    byCategory: new Map(),
    byOutcome: new Map(),
    minutesToReply: [],
  };
  function count(
    { category, outcome }: Pick<Tables['erasedTickets'], 'category' | 'outcome'>,
    minutes: number | null,
  ): void {
    figures.total++;
    figures.byCategory.set(category, (figures.byCategory.get(category) ?? 0) + 1);
    figures.byOutcome.set(outcome, (figures.byOutcome.get(outcome) ?? 0) + 1);
    if (minutes !== null) figures.minutesToReply.push(minutes);
  }

  const erased = db
    .selectFrom('erasedTickets')
    .selectAll()
    .where((eb) => eb.between('createdOn', from, to));
  for (const ticket of await erased.execute()) count(ticket, ticket.minutesToReply);
  const kept = selectTicketFacts(db).where('createdAt', '<', endAt);
  for await (const step of inKeyOrder(kept, { createdAt: startAt, id: '' }, TICKETS_PER_STEP))
    for (const ticket of step) count(ticket, minutesToReply(ticket));
  return figures;
}

export function median(values: number[]): number {
  const sorted = Float64Array.from(values).sort();
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
}
