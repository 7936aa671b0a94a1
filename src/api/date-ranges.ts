import type { DateRange } from '@/constants/app';
import { localDate, startOfDay } from '@/device/calendar';
import { addDays, addMs, daysBetween, type Instant, type PlainDate } from '@contract/dates';
import type { TimeSpan } from '@contract/schedule';

export interface Period {
  from?: Instant;
  to?: Instant;
}

/** In the phone's zone. Weeks end on Sunday, the usual rest day. No `from` means from now. */
export function periodOf(range: DateRange | PlainDate, now: Instant): Period {
  const today = new Date(now);
  const midnight = (day: number, monthsAhead = 0): Date =>
    new Date(today.getFullYear(), today.getMonth() + monthsAhead, day);
  const between = (start: Date | undefined, end: Date): Period => ({
    from: start?.toISOString(),
    to: new Date(end.getTime() - 1).toISOString(),
  });
  const nextMonday = today.getDate() + ((7 - today.getDay()) % 7) + 1;

  switch (range) {
    case 'anyDate':
      return {};
    case 'today':
      return between(undefined, midnight(today.getDate() + 1));
    case 'thisWeek':
      return between(undefined, midnight(nextMonday));
    case 'nextWeek':
      return between(midnight(nextMonday), midnight(nextMonday + 7));
    case 'thisMonth':
      return between(undefined, midnight(1, 1));
    case 'nextMonth':
      return between(midnight(1, 1), midnight(1, 2));
    default:
      // Today is from now, so that it takes in what is under way.
      return between(
        range > localDate(now) ? new Date(startOfDay(range)) : undefined,
        new Date(startOfDay(addDays(range, 1))),
      );
  }
}

/** The days, from now, on which any of it falls. */
export function daysOf({ startAt, endAt }: TimeSpan, now: Instant): PlainDate[] {
  const first = localDate(startAt > now ? startAt : now);
  const count = daysBetween(first, localDate(addMs(endAt, -1))) + 1;
  return Array.from({ length: count }, (_, index) => addDays(first, index));
}
