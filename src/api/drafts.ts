import type { QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

import { getSession } from '@/session/store';
import {
  CONTACT_METHODS,
  type Ticket,
  TICKET_CATEGORIES,
  ticketInput,
  URGENCIES,
} from '@contract/support';

import { ownKey } from './keys';
import { useCached } from './queries';
import { queryClient } from './query-client';

export const draftRecord = z.object({
  /** Names the draft. It is saved with the text, so that sending again after a restart still makes one ticket. */
  requestKey: z.string(),
  category: z.enum(TICKET_CATEGORIES).optional(),
  subject: z.string(),
  description: z.string(),
  urgency: z.enum(URGENCIES),
  contactMethod: z.enum(CONTACT_METHODS),
});
export type Draft = z.infer<typeof draftRecord>;

/** Needs only to differ from this account's other keys. */
export function newRequestKey(): string {
  return `${Date.now()}-${Math.random().toString(36).slice(2)}`;
}

export function blankDraft(): Draft {
  return {
    requestKey: newRequestKey(),
    subject: '',
    description: '',
    urgency: 'Normal',
    contactMethod: 'App',
  };
}

/** Each is saved apart, so that no send, and no other tab, can touch another. */
function savedDrafts(): [QueryKey, Draft | undefined][] {
  return queryClient.getQueriesData<Draft>({ queryKey: ownKey('draft') });
}

function keyOf(requestKey: string): QueryKey {
  return (
    savedDrafts().find(([, draft]) => draft?.requestKey === requestKey)?.[0] ??
    ownKey('draft', requestKey)
  );
}

function hasText({ subject, description }: Draft): boolean {
  return (subject + description).trim() !== '';
}

/** The newest first. */
export function useDrafts(): Draft[] {
  return useCached(() =>
    savedDrafts()
      .flatMap(([, draft]) => (draft && hasText(draft) ? [draft] : []))
      .sort((a, b) => (a.requestKey < b.requestKey ? 1 : -1)),
  );
}

export function findDraft(requestKey: string): Draft | undefined {
  return queryClient.getQueryData<Draft>(keyOf(requestKey));
}

export function discardDraft(requestKey: string): void {
  queryClient.removeQueries({ queryKey: keyOf(requestKey), exact: true });
  queryClient.removeQueries({ queryKey: ownKey('unsentPhotos', requestKey) });
}

export function saveDraft(draft: Draft): void {
  if (getSession().status !== 'signedIn') return;
  if (hasText(draft)) queryClient.setQueryData(keyOf(draft.requestKey), draft);
  else queryClient.removeQueries({ queryKey: keyOf(draft.requestKey), exact: true });
}

/** Drops drafts that staff turn out to have, word for word, from a send whose answer was lost. */
export function discardArrived(tickets: Ticket[]): void {
  for (const { requestKey, ...ticket } of tickets) {
    const draft = requestKey && ticketInput.safeParse(findDraft(requestKey)).data;
    if (draft && JSON.stringify(draft) === JSON.stringify(ticketInput.parse(ticket)))
      discardDraft(requestKey);
  }
}
