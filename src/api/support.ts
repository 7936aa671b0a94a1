import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { useRef } from 'react';

import { THREAD_POLL_MS } from '@/constants/timing';
import { useAppInView } from '@/device/status';
import { useSession } from '@/session/store';
import type { Remote } from '@/types/remote';
import type { NewTicket, Ticket, TicketMessage, TicketSummary } from '@contract/support';

import { api } from './client';
import { discardDraft, newRequestKey } from './draft';
import { ownKey } from './keys';
import { refetch, updateCached, useOwnQuery, type Write } from './queries';
import { queryClient } from './query-client';

export interface Thread {
  ticket: Ticket;
  messages: TicketMessage[];
}

function ticketPath(id: string): string {
  return `/tickets/${encodeURIComponent(id)}`;
}

function once(requestKey: string): AxiosRequestConfig {
  return { headers: { 'Idempotency-Key': requestKey } };
}

function recordInList(ticket: TicketSummary): void {
  updateCached<TicketSummary[]>(ownKey('tickets'), (tickets = []) =>
    [ticket, ...tickets.filter(({ id }) => id !== ticket.id)].sort(
      (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
    ),
  );
}

export function useTickets(): Remote<TicketSummary[]> {
  return useOwnQuery('tickets', '/me/tickets');
}

export function listedTicket(id: string): TicketSummary | undefined {
  const tickets = queryClient.getQueryData<TicketSummary[]>(ownKey('tickets'));
  return tickets?.find((ticket) => ticket.id === id);
}

/** Fetching marks the replies read, so it happens only while she can see them. */
export function useThread(id: string): Remote<Thread> {
  const { status } = useSession();
  const isFocused = useIsFocused();
  const isAppInView = useAppInView();
  const {
    data,
    error,
    refetch: fetchAgain,
  } = useQuery({
    queryKey: ownKey('thread', id),
    queryFn: async ({ signal }): Promise<Thread> => {
      const [ticket, messages] = await Promise.all([
        api.get<Ticket>(ticketPath(id), { signal }),
        api.get<TicketMessage[]>(`${ticketPath(id)}/messages`, { signal }),
      ]);
      recordInList({ ...ticket.data, unreadForUser: 0 });
      return { ticket: ticket.data, messages: messages.data };
    },
    enabled: status === 'signedIn' && isFocused && isAppInView,
    refetchInterval: THREAD_POLL_MS,
    gcTime: 0,
  });
  return { data, error, refetch: fetchAgain };
}

export function useCreateTicket(requestKey: string): Write<NewTicket, Ticket> {
  return useMutation({
    mutationFn: async (ticket) => {
      const { data } = await api.post<Ticket>('/me/tickets', ticket, once(requestKey));
      discardDraft();
      recordInList(data);
      return data;
    },
  });
}

export function useReply(id: string): Write<{ body: string }> {
  // Kept until a send succeeds, so that trying again after a lost answer stores one reply.
  const requestKey = useRef<string>(undefined);
  return useMutation({
    mutationFn: async (reply) => {
      requestKey.current ??= newRequestKey();
      const path = `${ticketPath(id)}/messages`;
      const { data } = await api.post<TicketMessage>(path, reply, once(requestKey.current));
      requestKey.current = undefined;
      updateCached<Thread>(
        ownKey('thread', id),
        (thread) =>
          thread && {
            ticket: { ...thread.ticket, status: 'Open' },
            messages: [...thread.messages.filter((message) => message.id !== data.id), data],
          },
      );
    },
    onSettled: () => refetch(ownKey('thread', id)),
  });
}

export function useResolve(id: string): Write<void> {
  return useMutation({
    mutationFn: async () => {
      const { data: ticket } = await api.post<Ticket>(`${ticketPath(id)}/resolve`);
      updateCached<Thread>(ownKey('thread', id), (thread) => thread && { ...thread, ticket });
      recordInList(ticket);
    },
  });
}
