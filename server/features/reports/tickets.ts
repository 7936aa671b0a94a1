import type { Reader } from '../../platform/db/database';
import { inKeyOrder } from '../../platform/db/in-key-order';
import { codesIn } from '../../platform/db/lists';
import { figuresOf, selectTicketFacts, type TicketFigures } from '../support/figures';
import type { Period } from './period';

const TICKETS_PER_STEP = 1000;

/** Under null where none is recorded. */
type Counts = Map<string | null, number>;

export interface TicketTotals {
  total: number;
  byCategory: Counts;
  byOutcome: Counts;
  byProblem: Counts;
  minutesToReply: number[];
  peopleHelped: number;
  claimedCents: number;
  recoveredCents: number;
}

function addTo(totals: TicketTotals, ticket: TicketFigures, isHerFirst: boolean): void {
  const count = (counts: Counts, key: string | null): unknown =>
    counts.set(key, (counts.get(key) ?? 0) + 1);
  totals.total++;
  count(totals.byCategory, ticket.category);
  count(totals.byOutcome, ticket.outcome);
  for (const problem of codesIn(ticket.problems) ?? [null]) count(totals.byProblem, problem);
  if (ticket.minutesToReply !== null) totals.minutesToReply.push(ticket.minutesToReply);
  if (ticket.isHelped && isHerFirst) totals.peopleHelped++;
  totals.claimedCents += ticket.claimedCents ?? 0;
  totals.recoveredCents += ticket.recoveredCents ?? 0;
}

/** Those opened in the period, of erased people too. */
export async function countTickets(
  db: Reader,
  { from, to, startAt, endAt }: Period,
): Promise<TicketTotals> {
  const totals: TicketTotals = {
    total: 0,
    byCategory: new Map(),
    byOutcome: new Map(),
    byProblem: new Map(),
    minutesToReply: [],
    peopleHelped: 0,
    claimedCents: 0,
    recoveredCents: 0,
  };
  const erased = db
    .selectFrom('erasedTickets')
    .selectAll()
    .where((eb) => eb.between('createdOn', from, to));
  for (const ticket of await erased.execute())
    addTo(totals, ticket, (ticket.helpedBeforeOn ?? '') < from);

  const helped = new Set<string>();
  const kept = selectTicketFacts(db).where('createdAt', '<', endAt);
  for await (const step of inKeyOrder(kept, { createdAt: startAt, id: '' }, TICKETS_PER_STEP)) {
    for (const ticket of step) {
      const [figures, person] = [figuresOf(ticket), ticket.profileId ?? ticket.id];
      addTo(totals, figures, !helped.has(person) && (ticket.helpedBeforeOn ?? '') < from);
      if (figures.isHelped) helped.add(person);
    }
  }
  return totals;
}

export function median(values: number[]): number {
  const sorted = Float64Array.from(values).sort();
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
}
