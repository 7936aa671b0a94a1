import { useMutation } from '@tanstack/react-query';

import { getLock } from '@/session/support-lock';
import type { Remote } from '@/types/remote';
import type { NewTicket, PicturedTicket, Ticket, TicketSummary } from '@contract/support';

import { api, IN_SUPPORT } from './client';
import { discardArrived, discardDraft, findDraft } from './drafts';
import { ApiError } from './errors';
import { ownKey } from './keys';
import { isLocked } from './lock-state';
import { sendAttached } from './outbox';
import { useIsLocked } from './pin';
import { updateCached, useOwnQuery, type Write } from './queries';
import { queryClient } from './query-client';
import { once } from './ticket-requests';

export function recordInList(ticket: TicketSummary): void {
  if (isLocked()) return;
  updateCached<TicketSummary[]>(ownKey('tickets'), (tickets = []) =>
    [ticket, ...tickets.filter(({ id }) => id !== ticket.id)].sort(
      (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
    ),
  );
}

async function fetchTickets(): Promise<TicketSummary[]> {
  if (isLocked()) throw new ApiError('PIN_REQUIRED');
  const { data } = await api.get<Ticket[]>('/me/tickets', IN_SUPPORT);
  for (const { requestKey, id } of data) if (requestKey) sendAttached(requestKey, id);
  discardArrived(data);
  return data;
}

/** Nothing while Support is locked. With `refetchInterval`, it keeps asking while it is in view. */
export function useTickets(refetchInterval?: number): Remote<TicketSummary[]> {
  const enabled = !useIsLocked();
  const tickets = useOwnQuery('tickets', fetchTickets, { enabled, refetchInterval });
  return enabled ? tickets : { data: undefined, error: null, refetch: async () => undefined };
}

export function listedTicket(id: string): TicketSummary | undefined {
  const tickets = queryClient.getQueryData<TicketSummary[]>(ownKey('tickets'));
  return tickets?.find((ticket) => ticket.id === id);
}

export function useCreateTicket(requestKey: string): Write<NewTicket | PicturedTicket, Ticket> {
  return useMutation({
    mutationFn: async (ticket) => {
      const sent = findDraft(requestKey);
      // Support may have locked by the time that her attachments can follow.
      const { token } = getLock();
      // If an earlier try arrived unanswered, what she has changed since follows up on it.
      const { data } = await api.post<Ticket>(
        '/me/tickets',
        { ...ticket, amend: true },
        once(requestKey),
      );
      sendAttached(requestKey, data.id, token);
      // She may have left, opened the draft again and added to it.
      if (findDraft(requestKey) === sent) discardDraft(requestKey);
      recordInList(data);
      return data;
    },
  });
}
