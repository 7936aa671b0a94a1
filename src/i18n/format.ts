import { now } from '@/device/clock';
import type { Instant, PlainDate } from '@contract/dates';
import type { Language } from '@contract/languages';
import type { TimeSpan } from '@contract/schedule';

import { textsIn, translator, useLanguage } from './translate';

// Month and day names come from our translations: not every engine has them for Burmese.

export interface Format {
  parts(instant: Instant): { weekday: string; day: number; month: string; year: number };
  day(instant: Instant): string;
  dayAndTime(instant: Instant): string;
  hours(span: TimeSpan): string;
  span(span: TimeSpan): string;
  date(date: PlainDate): string;
  weekday(date: PlainDate): string;
  fee(amount: number, currency?: string): string;
}

const NO_BREAK_SPACE = '\u00a0';

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Moments are shown in the phone's zone. Plain dates are shown as they are. */
export function formatter(language: Language): Format {
  const t = translator(language);
  const { weekdays, months } = textsIn(language);

  const parts: Format['parts'] = (instant) => {
    const date = new Date(instant);
    return {
      weekday: weekdays[date.getDay()] ?? '',
      day: date.getDate(),
      month: months[date.getMonth()] ?? '',
      year: date.getFullYear(),
    };
  };
  const day = (instant: Instant): string => {
    const values = parts(instant);
    return values.year === parts(now()).year
      ? t('formatDay', values)
      : `${values.weekday} ${t('formatDate', values)}`;
  };
  const time = (instant: Instant): string => {
    const date = new Date(instant);
    const hour = date.getHours();
    return t(hour < 12 ? 'formatMorning' : hour < 18 ? 'formatAfternoon' : 'formatEvening', {
      hour12: hour % 12 || 12,
      hour24: twoDigits(hour),
      minute: twoDigits(date.getMinutes()),
    }).replace(' ', NO_BREAK_SPACE);
  };
  const dayAndTime = (instant: Instant): string => `${day(instant)}, ${time(instant)}`;
  const hours = ({ startAt, endAt }: TimeSpan): string =>
    `${time(startAt)} – ${day(startAt) === day(endAt) ? time(endAt) : dayAndTime(endAt)}`;

  return {
    parts,
    day,
    dayAndTime,
    hours,
    span: (span) => `${day(span.startAt)}, ${hours(span)}`,
    date: (date) => {
      const [year = 0, month = 0, dayOfMonth = 0] = date.split('-').map(Number);
      return t('formatDate', { year, month: months[month - 1] ?? '', day: dayOfMonth });
    },
    // With no Z, it is read in the phone's zone.
    weekday: (date) => day(`${date}T12:00:00`),
    fee: (amount, currency = '') =>
      amount === 0
        ? t('free')
        : `${currency} ${amount.toFixed(Number.isInteger(amount) ? 0 : 2)} · ${t('payAtVenue')}`.trim(),
  };
}

export function useFormat(): Format {
  return formatter(useLanguage());
}
