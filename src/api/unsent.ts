import { z } from 'zod';

import { getSession } from '@/session/store';

import { keptKey, ownKey } from './keys';
import { allUnsent } from './outbox';
import { useCached } from './queries';
import { queryClient } from './query-client';

/** Whether memory holds anything that staff do not have: of one ticket, or of any. */
export function hasUnsent(...ticketId: [string] | []): boolean {
  return (['unsentReply', 'outbox'] as const).some((name) =>
    queryClient
      .getQueriesData<{ length: number }>({ queryKey: ownKey(name, ...ticketId) })
      .some(([, held]) => held?.length),
  );
}

export function useHasUnsent(ticketId: string): boolean {
  return useCached(() => hasUnsent(ticketId));
}

/** Of the outbox only these two numbers are saved, so that the next start knows what closing cost her. */
export const tallyRecord = z.object({ waiting: z.number(), lost: z.number() });
type Tally = z.infer<typeof tallyRecord>;

function getTally(): Tally {
  return queryClient.getQueryData<Tally>(keptKey('tally')) ?? { waiting: 0, lost: 0 };
}

function changeTally(changes: Partial<Tally>): void {
  const tally = { ...getTally(), ...changes };
  const queryKey = keptKey('tally');
  if (tally.waiting + tally.lost === 0) queryClient.removeQueries({ queryKey });
  else if (getSession().accountId) queryClient.setQueryData(queryKey, tally);
}

export function noteLost(count: number): void {
  changeTally({ lost: getTally().lost + count });
}

export function dismissLost(): void {
  changeTally({ lost: 0 });
}

export function useLostCount(): number {
  return useCached(() => getTally().lost);
}

/** Whether anything in the outbox needs her, or was lost from it. */
export function useHasStranded(): boolean {
  return useCached(() => getTally().lost > 0 || allUnsent().some(([, item]) => item.error));
}

/** Call it at a start, when whatever was waiting is gone. */
export function keepTally(): () => void {
  const { waiting, lost } = getTally();
  changeTally({ waiting: 0, lost: lost + waiting });
  return queryClient.getQueryCache().subscribe(({ query }) => {
    if (query.queryKey[1] === 'outbox') changeTally({ waiting: allUnsent().length });
  });
}
