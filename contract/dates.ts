/** A date with no time or zone, as YYYY-MM-DD. Such strings sort in date order. */
export type PlainDate = string;

/** A moment, as UTC ISO 8601 with milliseconds. Such strings sort in time order. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMs(instant: Instant, ms: number): Instant {
  return new Date(Date.parse(instant) + ms).toISOString();
}

export function addDays(date: PlainDate, days: number): PlainDate {
  return addMs(date, days * DAY_MS).slice(0, 10);
}

export function daysBetween(from: PlainDate, to: PlainDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 29 February becomes 1 March in a year that lacks it. */
export function addYears(date: PlainDate, years: number): PlainDate {
  const later = new Date(date);
  later.setUTCFullYear(later.getUTCFullYear() + years);
  return later.toISOString().slice(0, 10);
}

// Building a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function dateInZone(instant: Instant, timeZone: string): PlainDate {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formatters.set(timeZone, formatter);
  }
  const [month, day, year] = formatter.format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}
