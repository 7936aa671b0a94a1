import { z } from 'zod';

import type { Activity } from './activities';
import { problem } from './fields';
import type { TimeSpan } from './schedule';

/** `version` is the activity's or course's, as she saw it. */
export const joiningInput = z.object({ version: z.int(problem('INVALID')).optional() });

/** What she agrees to by booking or enrolling. */
export interface Terms {
  fee: number;
  meetings: (TimeSpan & { venue: string })[];
}

export function termsOf(
  listing:
    | Pick<Activity, 'fee' | 'startAt' | 'endAt' | 'venue'>
    | { fee: number; sessions?: Terms['meetings'] },
): Terms {
  const meetings = 'venue' in listing ? [listing] : (listing.sessions ?? []);
  return {
    fee: listing.fee,
    meetings: meetings.map(({ startAt, endAt, venue }) => ({ startAt, endAt, venue })),
  };
}

/** The meetings of `terms` that `other` lacks. */
export function meetingsOnlyIn(terms: Terms, other: Terms): Terms['meetings'] {
  const keyOf = ({ startAt, endAt, venue }: Terms['meetings'][number]): string =>
    [startAt, endAt, venue].join();
  const others = new Set(other.meetings.map(keyOf));
  return terms.meetings.filter((meeting) => !others.has(keyOf(meeting)));
}

export function termsDiffer(before: Terms, after: Terms): boolean {
  return (
    before.fee !== after.fee ||
    meetingsOnlyIn(before, after).length + meetingsOnlyIn(after, before).length > 0
  );
}
