import type { QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

import { getSession } from '@/session/store';
import { PROBLEMS, SAFE_ANSWERS, SAFE_TIMES } from '@contract/problems';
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
import { newRequestKey } from './ticket-requests';

export const draftRecord = z.object({
  /** Names the draft. It is saved with the text, so that sending again after a restart still makes one ticket. */
  requestKey: z.string(),
  category: z.enum(TICKET_CATEGORIES).optional(),
  subject: z.string(),
  description: z.string(),
  urgency: z.enum(URGENCIES),
  contactMethod: z.enum(CONTACT_METHODS),
  /** Of one that she tells with pictures, which has no category, subject or urgency of its own. */
  problems: z.enum(PROBLEMS).array().optional(),
  safe: z.enum(SAFE_ANSWERS).optional(),
  safeTimes: z.enum(SAFE_TIMES).array().optional(),
});
export type Draft = z.infer<typeof draftRecord>;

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

function hasContent({ subject, description, problems = [] }: Draft): boolean {
  return problems.length > 0 || (subject + description).trim() !== '';
}

/** The newest first. */
export function useDrafts(): Draft[] {
  return useCached(() =>
    savedDrafts()
      .flatMap(([, draft]) => (draft && hasContent(draft) ? [draft] : []))
      .sort((a, b) => (a.requestKey < b.requestKey ? 1 : -1)),
  );
}

export function findDraft(requestKey: string): Draft | undefined {
  return queryClient.getQueryData<Draft>(keyOf(requestKey));
}

export function discardDraft(requestKey: string): void {
  queryClient.removeQueries({ queryKey: keyOf(requestKey), exact: true });
  queryClient.removeQueries({ queryKey: ownKey('outbox', requestKey) });
}

export function saveDraft(draft: Draft): void {
  if (getSession().status !== 'signedIn') return;
  if (hasContent(draft)) queryClient.setQueryData(keyOf(draft.requestKey), draft);
  else queryClient.removeQueries({ queryKey: keyOf(draft.requestKey), exact: true });
}

/** The same for a draft and for the ticket that was made from it. */
function gist(request: Draft | Ticket, words = ''): string {
  const { problems, safe, safeTimes = [], contactMethod } = request;
  return JSON.stringify(
    problems
      ? [[...problems].sort(), safe, [...safeTimes].sort(), contactMethod, words.trim()]
      : ticketInput.safeParse(request).data,
  );
}

/** Drops drafts that staff turn out to have, word for word, from a send whose answer was lost. */
export function discardArrived(tickets: Ticket[]): void {
  for (const ticket of tickets) {
    const draft = ticket.requestKey && findDraft(ticket.requestKey);
    if (draft && gist(draft, draft.description) === gist(ticket, ticket.words))
      discardDraft(draft.requestKey);
  }
}
