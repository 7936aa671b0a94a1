import type { Instant, PlainDate } from '@contract/dates';

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** On the phone's calendar. */
export function localDate(instant: Instant): PlainDate {
  const date = new Date(instant);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

export function startOfDay(date: PlainDate): Instant {
  // With no Z, it is read in the phone's zone.
  return new Date(`${date}T00:00:00`).toISOString();
}
