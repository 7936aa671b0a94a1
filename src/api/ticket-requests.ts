import type { AxiosRequestConfig } from 'axios';

import type { Ticket, TicketMessage } from '@contract/support';

import { IN_SUPPORT } from './client';
import { ownKey } from './keys';
import { updateCached } from './queries';

export interface Thread {
  ticket: Ticket;
  messages: TicketMessage[];
}

export function ticketPath(id: string): string {
  return `/tickets/${encodeURIComponent(id)}`;
}

/** Needs only to differ from this account's other keys. */
export function newRequestKey(): string {
  return `${Date.now()}-${Math.random().toString(36).slice(2)}`;
}

export function once(requestKey: string): AxiosRequestConfig {
  return { ...IN_SUPPORT, headers: { 'Idempotency-Key': requestKey } };
}

/** Shows a message of hers that has arrived, if its thread is open. */
export function addToThread(message: TicketMessage): void {
  updateCached<Thread>(
    ownKey('thread', message.ticketId),
    (thread) =>
      thread && {
        ticket: { ...thread.ticket, status: 'Open' },
        messages: thread.messages.some(({ id }) => id === message.id)
          ? thread.messages
          : [...thread.messages, message],
      },
  );
}
