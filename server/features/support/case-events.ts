import type { Hub } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import type { TicketRow } from '../../platform/db/tables';
import { followAlert } from './alerts';
import { type CaseEvent, type CaseState, type Clock, NEW_CASE, nextState } from './attention';
import { updateTicket } from './tickets';

export function clockOf(hub: Hub): Clock {
  return { now: hub.now(), zone: hub.charity.timeZone };
}

/** The only way to change a case's status, owner, day or alert. Gives the case as it then is. */
export async function recordEvents(
  trx: Trx,
  clock: Clock,
  before: TicketRow,
  ...events: CaseEvent[]
): Promise<TicketRow> {
  const after = events.reduce((state, event) => nextState(state, event, clock), before);
  const changed = (Object.keys(NEW_CASE) as (keyof CaseState)[]).filter(
    (name) => after[name] !== before[name],
  );
  if (changed.length === 0) return before;
  const changes: Partial<TicketRow> = Object.fromEntries(
    changed.map((name) => [name, after[name]]),
  );
  // She can see this time, so nothing private moves it.
  if (changes.status) changes.updatedAt = clock.now;
  await updateTicket(trx, before.id, changes);
  if (changed.includes('alertingSince')) await followAlert(trx, after, clock.now);
  return { ...after, ...changes };
}
