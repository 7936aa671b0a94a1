import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { THREAD_POLL_MS } from '@/constants/timing';
import { useScreenInView } from '@/device/status';
import { trackChanges } from '@/session/changes';
import { getSession, useSession } from '@/session/store';
import type { Remote } from '@/types/remote';
import type { Ticket, TicketMessage, TicketSummary } from '@contract/support';

import { api, IN_SUPPORT } from './client';
import { keptKey, ownKey } from './keys';
import { useIsLocked } from './pin';
import { refetch, updateCached, type Write } from './queries';
import { queryClient } from './query-client';
import { recordInList } from './support';
import { addToThread, newRequestKey, once, type Thread, ticketPath } from './ticket-requests';

/** The oldest first. */
export function unreadIds({ ticket, messages }: Thread): string[] {
  const replies = messages.filter(({ author }) => author === 'Staff').map(({ id }) => id);
  return replies.slice(Math.max(0, replies.length - ticket.unreadForUser));
}

/** Up to the first that she has not seen, since the server takes all before a message as read. */
async function markRead(thread: Thread, seenIds: string[]): Promise<void> {
  const { ticket } = thread;
  const unread = unreadIds(thread);
  const firstUnseen = unread.findIndex((id) => !seenIds.includes(id));
  const read = firstUnseen < 0 ? unread : unread.slice(0, firstUnseen);
  if (read.length === 0) return;
  updateCached<TicketSummary[]>(ownKey('tickets'), (tickets) =>
    tickets?.map((listed) =>
      listed.id === ticket.id && listed.updatedAt <= ticket.updatedAt
        ? { ...listed, unreadForUser: unread.length - read.length }
        : listed,
    ),
  );
  await api.post(`${ticketPath(ticket.id)}/read`, { messageId: read.at(-1) }, IN_SUPPORT);
  // A list that was fetched meanwhile still had it unread.
  await refetch(ownKey('tickets'), ownKey('notices'));
}

/** A reply is marked read once it is among `seenIds`, and not by being fetched. */
export function useThread(id: string, seenIds: string[]): Remote<Thread> {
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
    if (isInView && data) markRead(data, seenIds).catch(() => undefined);
  }, [isInView, data, dataUpdatedAt, seenIds]);
  return { data: isOpen ? data : undefined, error, refetch: fetchAgain };
}

interface Unconfirmed {
  requestKey: string;
  body: string;
  /** Undefined if the thread had not loaded. */
  messagesBefore: number | undefined;
}

/** What she typed is cleared once it is sent, or once it shows up in the thread after a lost answer. */
export function useReply(
  id: string,
  messages: TicketMessage[] | undefined,
): Write<{ body: string }> {
  // Kept until a send is known to have arrived, so that trying again stores one reply.
  const key = ownKey('unconfirmedReply', id);
  const unconfirmed = (): Unconfirmed | undefined => queryClient.getQueryData(key);
  const confirm = (body: string): void => {
    queryClient.removeQueries({ queryKey: key });
    // On a slow connection she may have typed on; that part is not yet sent.
    const typed = unsentReply(id).trimStart();
    keepUnsentReply(id, typed.startsWith(body) ? typed.slice(body.length).trim() : typed);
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
      addToThread(data);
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

const typing = trackChanges();

/** In memory alone, across a quick exit, a lock and an expired session. */
export function keepUnsentReply(ticketId: string, body: string): void {
  if (getSession().accountId) queryClient.setQueryData(keptKey('unsentReply', ticketId), body);
  typing.announce();
}

function unsentReply(ticketId: string): string {
  return queryClient.getQueryData<string>(keptKey('unsentReply', ticketId)) ?? '';
}

/** The cache tells of a change a moment later, which would move an input's caret. */
export function useUnsentReply(ticketId: string): string {
  return useSyncExternalStore(typing.subscribe, () => unsentReply(ticketId));
}
