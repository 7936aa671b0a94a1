import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { THREAD_POLL_MS } from '@/constants/timing';
import { useScreenInView } from '@/device/status';
import { useSession } from '@/session/store';
import type { Remote } from '@/types/remote';
import type { NewTicket, Ticket, TicketMessage, TicketSummary } from '@contract/support';

import { api, IN_SUPPORT } from './client';
import { discardArrived, discardDraft, findDraft, newRequestKey } from './drafts';
import { ApiError } from './errors';
import { ownKey } from './keys';
import { isLocked } from './lock-state';
import { sendAttached } from './photos';
import { useIsLocked } from './pin';
import { refetch, updateCached, useOwnQuery, type Write } from './queries';
import { queryClient } from './query-client';
import { once, ticketPath } from './ticket-requests';

export interface Thread {
  ticket: Ticket;
  messages: TicketMessage[];
}

function recordInList(ticket: TicketSummary): void {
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

async function markRead({ ticket, messages }: Thread): Promise<void> {
  updateCached<TicketSummary[]>(ownKey('tickets'), (tickets) =>
    tickets?.map((listed) =>
      listed.id === ticket.id && listed.updatedAt <= ticket.updatedAt
        ? { ...listed, unreadForUser: 0 }
        : listed,
    ),
  );
  await api.post(`${ticketPath(ticket.id)}/read`, { messageId: messages.at(-1)?.id }, IN_SUPPORT);
  // A list that was fetched meanwhile still had it unread.
  await refetch(ownKey('tickets'), ownKey('notices'));
}

/** A reply is marked read once it has been drawn in front of her, and not by being fetched. */
export function useThread(id: string): Remote<Thread> {
  const { status } = useSession();
  const isOpen = !useIsLocked() && status === 'signedIn';
  const isInView = useScreenInView() && isOpen;
  const {
    data,
    dataUpdatedAt,
    error,
    refetch: fetchAgain,
  } = useQuery({
    queryKey: ownKey('thread', id),
    queryFn: async ({ signal }): Promise<Thread> => {
      const [ticket, messages] = await Promise.all([
        api.get<Ticket>(ticketPath(id), { ...IN_SUPPORT, signal }),
        api.get<TicketMessage[]>(`${ticketPath(id)}/messages`, {
          ...IN_SUPPORT,
          signal,
          params: { markRead: false },
        }),
      ]);
      recordInList(ticket.data);
      return { ticket: ticket.data, messages: messages.data };
    },
    enabled: isInView,
    refetchInterval: THREAD_POLL_MS,
    gcTime: 0,
  });
  useEffect(() => {
    // If this fails, the next poll finds it unread and tries again.
    if (isInView && data?.ticket.unreadForUser) markRead(data).catch(() => undefined);
  }, [isInView, data, dataUpdatedAt]);
  return { data: isOpen ? data : undefined, error, refetch: fetchAgain };
}

export function useCreateTicket(requestKey: string): Write<NewTicket, Ticket> {
  return useMutation({
    mutationFn: async (ticket) => {
      const sent = findDraft(requestKey);
      // If an earlier try arrived unanswered, what she has changed since follows up on it.
      const { data } = await api.post<Ticket>(
        '/me/tickets',
        { ...ticket, amend: true },
        once(requestKey),
      );
      sendAttached(requestKey, data.id);
      // She may have left, opened the draft again and added to it.
      if (findDraft(requestKey) === sent) discardDraft(requestKey);
      recordInList(data);
      return data;
    },
  });
}

interface Unconfirmed {
  requestKey: string;
  body: string;
  /** Undefined if the thread had not loaded. */
  messagesBefore: number | undefined;
}

/** `onSent` also runs when a reply whose answer was lost shows up in the thread. */
export function useReply(
  id: string,
  messages: TicketMessage[] | undefined,
  onSent: (body: string) => void,
): Write<{ body: string }> {
  // Kept until a send is known to have arrived, so that trying again stores one reply.
  const key = ownKey('unconfirmedReply', id);
  const unconfirmed = (): Unconfirmed | undefined => queryClient.getQueryData(key);
  const confirm = (body: string): void => {
    queryClient.removeQueries({ queryKey: key });
    onSent(body);
  };
  const write: Write<{ body: string }> = useMutation({
    mutationFn: async ({ body }) => {
      const requestKey = unconfirmed()?.requestKey ?? newRequestKey();
      queryClient.setQueryData<Unconfirmed>(key, {
        requestKey,
        body,
        messagesBefore: messages?.length,
      });
      const path = `${ticketPath(id)}/messages`;
      const { data } = await api.post<TicketMessage>(path, { body }, once(requestKey));
      confirm(body);
      updateCached<Thread>(
        ownKey('thread', id),
        (thread) =>
          thread && {
            ticket: { ...thread.ticket, status: 'Open' },
            messages: [...thread.messages.filter((message) => message.id !== data.id), data],
          },
      );
    },
    onSettled: () => void refetch(ownKey('thread', id)),
  });
  useEffect(() => {
    const sent = unconfirmed();
    if (write.isPending || !sent) return;
    const since = messages?.slice(sent.messagesBefore ?? Infinity) ?? [];
    if (!since.some(({ author, body }) => author === 'User' && body === sent.body)) return;
    write.reset();
    confirm(sent.body);
  });
  return write;
}

export function useResolve(id: string): Write<void> {
  return useMutation({
    mutationFn: async () => {
      const { data: ticket } = await api.post<Ticket>(
        `${ticketPath(id)}/resolve`,
        undefined,
        IN_SUPPORT,
      );
      updateCached<Thread>(ownKey('thread', id), (thread) => thread && { ...thread, ticket });
      recordInList(ticket);
    },
    onError: () => void refetch(ownKey('thread', id)),
  });
}

/** In memory alone, across a quick exit. */
export function keepUnsentReply(ticketId: string, body: string): void {
  queryClient.setQueryData(ownKey('unsentReply', ticketId), body);
}

export function unsentReply(ticketId: string): string {
  return queryClient.getQueryData<string>(ownKey('unsentReply', ticketId)) ?? '';
}
