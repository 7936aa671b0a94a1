import { z } from 'zod';

import type { Activity } from './activities';
import { isCourseOver, type ListedCourse } from './courses';
import type { Instant } from './dates';
import { problem } from './fields';
import { isUpcoming, type TimeSpan } from './schedule';

export function showPrice(amount: number, currency: string | undefined, free: string): string {
  if (amount === 0) return free;
  return `${currency ?? ''} ${amount.toFixed(Number.isInteger(amount) ? 0 : 2)}`.trim();
}

/** `version` is the activity's or course's, as she saw it. */
export const joiningInput = z.object({ version: z.int(problem('INVALID')).optional() });

export const meetingRecord = z.object({
  startAt: z.string(),
  endAt: z.string(),
  venue: z.string(),
});
/** An activity, or one session of a course. */
export type Meeting = z.infer<typeof meetingRecord>;

/** What she agrees to by booking or enrolling. */
export interface Terms {
  fee: number;
  meetings: Meeting[];
}

export function toMeeting({ startAt, endAt, venue }: Meeting): Meeting {
  return { startAt, endAt, venue };
}

export function isSameTime(first: TimeSpan | undefined, second: TimeSpan | undefined): boolean {
  return first?.startAt === second?.startAt && first?.endAt === second?.endAt;
}

export function isSameMeeting(first: Meeting | undefined, second: Meeting | undefined): boolean {
  return isSameTime(first, second) && first?.venue === second?.venue;
}

export function termsOf(
  listing: { fee: number } & (Meeting | { sessions?: (Meeting & { cancelled?: boolean })[] }),
): Terms {
  const meetings =
    'venue' in listing ? [listing] : (listing.sessions ?? []).filter(({ cancelled }) => !cancelled);
  return { fee: listing.fee, meetings: meetings.map(toMeeting) };
}

/** `nameOf` gives what counts of a venue. */
export function meetingsOnlyIn(
  meetings: Meeting[],
  others: Meeting[],
  nameOf = (venue: string): string => venue,
): Meeting[] {
  const keyOf = ({ startAt, endAt, venue }: Meeting): string =>
    [startAt, endAt, nameOf(venue)].join();
  const otherKeys = new Set(others.map(keyOf));
  return meetings.filter((meeting) => !otherKeys.has(keyOf(meeting)));
}

/** Times and venues to read, less those that `sharedWith` has too. */
export function meetingLines(
  meetings: Meeting[],
  span: (span: TimeSpan) => string,
  sharedWith: Meeting[] = [],
): string[] {
  const linesOf = (all: Meeting[]): string[] =>
    all.flatMap((meeting) => [span(meeting), meeting.venue]);
  const shared = linesOf(sharedWith);
  return linesOf(meetings).filter((line) => !shared.includes(line));
}

export function termsDiffer({ fee, meetings }: Terms, after: Terms): boolean {
  return (
    fee !== after.fee ||
    meetingsOnlyIn(meetings, after.meetings).length +
      meetingsOnlyIn(after.meetings, meetings).length >
      0
  );
}

export function isCancelled(listing: Activity | ListedCourse): boolean {
  return 'cancelled' in listing ? listing.cancelled : listing.status === 'Cancelled';
}

export function isOver(listing: Activity | ListedCourse, now: Instant): boolean {
  return 'endAt' in listing ? !isUpcoming(listing, now) : isCourseOver(listing, now);
}
