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

/** Which weeks something is held in. */
export interface Rhythm {
  isEverySecond: boolean;
  /** Such as 1 and 3, for a month's first and third Sunday. Empty for all. */
  weeksOfMonth: number[];
}

const EVERY_WEEK: Rhythm = { isEverySecond: false, weeksOfMonth: [] };

function weekOfMonth(day: PlainDate): number {
  return Math.ceil(Number(day.slice(-2)) / WEEK_DAYS);
}

function isInRhythm(first: PlainDate, day: PlainDate, rhythm: Rhythm): boolean {
  const { isEverySecond, weeksOfMonth } = rhythm;
  if (isEverySecond) return daysBetween(first, day) % (2 * WEEK_DAYS) === 0;
  return weeksOfMonth.length === 0 || weeksOfMonth.includes(weekOfMonth(day));
}

/** The first `count` days after `after` that are on the weekday of `first`, and in its rhythm. */
export function nextDays(
  first: PlainDate,
  rhythm: Rhythm,
  after: PlainDate,
  count: number,
): PlainDate[] {
  const days: PlainDate[] = [];
  for (
    let day = addDays(first, wholeWeeksPast(first, after));
    days.length < count;
    day = addDays(day, WEEK_DAYS)
  )
    if (isInRhythm(first, day, rhythm)) days.push(day);
  return days;
}

/** The rhythm that gives exactly these days, which are in order. Weekly, if none does. */
export function rhythmOf(days: PlainDate[]): Rhythm {
  const [first] = days;
  if (!first) return EVERY_WEEK;
  const rhythms: Rhythm[] = [
    EVERY_WEEK,
    { ...EVERY_WEEK, isEverySecond: true },
    { ...EVERY_WEEK, weeksOfMonth: [...new Set(days.map(weekOfMonth))].sort() },
  ];
  const fits = (rhythm: Rhythm): boolean =>
    String(nextDays(first, rhythm, first, days.length - 1)) === String(days.slice(1));
  // With only one week missing, that week was more likely left out.
  const isSparse = daysBetween(first, days.at(-1) ?? first) > days.length * WEEK_DAYS;
  return (isSparse && rhythms.find(fits)) || EVERY_WEEK;
}

export interface Repeat {
  /** Which of the given starts this repeats. */
  index: number;
  days: number;
  day: PlainDate;
}

/** The starts of the last week among `starts`, in each later week of the rhythm through `until`. In order. */
export function weeklyRepeats(
  starts: Instant[],
  until: PlainDate,
  zone: string,
  rhythm = EVERY_WEEK,
): Repeat[] {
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
      }).filter(({ day }) => isInRhythm(first, day, rhythm));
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
