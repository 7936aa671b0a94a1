import {
  addDays,
  addMs,
  addYears,
  dateInZone,
  daysBetween,
  type Instant,
  type PlainDate,
} from '@contract/dates';
import type { TimeSpan } from '@contract/schedule';

import { inZone } from '../../backoffice/times';

// The one weekly rule, for a series of activities and for a course's sessions.

export const WEEK_DAYS = 7;

/** The same time on the charity's clocks, whatever daylight saving has done meanwhile. */
export function shiftTime(instant: Instant, days: number, zone: string): Instant {
  return days === 0 ? instant : inZone(instant, zone).plus({ days }).toJSDate().toISOString();
}

export function shiftSpan(span: TimeSpan, days: number, zone: string): TimeSpan {
  const [startAt, endAt] = [shiftTime(span.startAt, days, zone), shiftTime(span.endAt, days, zone)];
  // A start in the hour that clocks skip moves on by an hour, which may take it past its end.
  const length = Date.parse(span.endAt) - Date.parse(span.startAt);
  return { startAt, endAt: endAt > startAt ? endAt : addMs(startAt, length) };
}

/** How many days to add to `day` to reach the first same weekday that is later than `after`. */
export function wholeWeeksPast(day: PlainDate, after: PlainDate): number {
  return (Math.floor(daysBetween(day, after) / WEEK_DAYS) + 1) * WEEK_DAYS;
}

export interface Repeat {
  /** Which of the given starts this repeats. */
  index: number;
  days: number;
  day: PlainDate;
}

/** The starts of the last week among `starts`, in each later week through `until`. In order. */
export function weeklyRepeats(starts: Instant[], until: PlainDate, zone: string): Repeat[] {
  const days = starts.map((start) => dateInZone(start, zone));
  const last = days.toSorted().at(-1) ?? until;
  return days
    .flatMap((first, index) => {
      const weeks =
        daysBetween(first, last) < WEEK_DAYS
          ? Math.floor(daysBetween(first, until) / WEEK_DAYS)
          : 0;
      return Array.from({ length: Math.max(weeks, 0) }, (_, week) => {
        const days = (week + 1) * WEEK_DAYS;
        return { index, days, day: addDays(first, days) };
      });
    })
    .sort((a, b) => daysBetween(b.day, a.day));
}

/** Why `until` cannot be meant, if it cannot. */
export function untilProblem(
  starts: Instant[],
  until: PlainDate,
  zone: string,
): string | undefined {
  const last = dateInZone(starts.toSorted().at(-1) ?? until, zone);
  if (until < last) return 'This is before the start. Check the year.';
  if (until > addYears(last, 1)) return 'This is over a year after the start. Check the year.';
  return undefined;
}
