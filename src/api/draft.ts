import { z } from 'zod';

import { getSession } from '@/session/store';
import { CONTACT_METHODS, TICKET_CATEGORIES, URGENCIES } from '@contract/support';

import { ownKey } from './keys';
import { queryClient } from './query-client';

export const draftRecord = z.object({
  /** Saved with the text, so that sending again after a restart still makes one ticket. */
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

export function readDraft(): Draft {
  return (
    queryClient.getQueryData<Draft>(ownKey('draft')) ?? {
      requestKey: newRequestKey(),
      subject: '',
      description: '',
      urgency: 'Normal',
      contactMethod: 'App',
    }
  );
}

export function saveDraft(draft: Draft): void {
  if (getSession().status === 'signedIn') queryClient.setQueryData(ownKey('draft'), draft);
}

export function discardDraft(): void {
  queryClient.removeQueries({ queryKey: ownKey('draft') });
}
