import { ownKey } from './keys';
import { useCached } from './queries';
import { queryClient } from './query-client';

/** Whether memory holds a reply or a photo that staff do not have: of one ticket, or of any. */
export function hasUnsent(...ticketId: [string] | []): boolean {
  return (['unsentReply', 'unsentPhotos'] as const).some((name) =>
    queryClient
      .getQueriesData<{ length: number }>({ queryKey: ownKey(name, ...ticketId) })
      .some(([, held]) => held?.length),
  );
}

export function useHasUnsent(ticketId: string): boolean {
  return useCached(() => hasUnsent(ticketId));
}
