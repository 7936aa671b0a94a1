import { NO_BREAK_SPACE } from '@/constants/languages';
import { localDate, startOfDay, twoDigits } from '@/device/calendar';
import { useNow } from '@/device/clock';
import { type CourseSession, weeklySession } from '@contract/courses';
import { daysBetween, type Instant, type PlainDate } from '@contract/dates';
import type { Language } from '@contract/languages';
import { showPrice } from '@contract/listings';
import type { TimeSpan } from '@contract/schedule';

import { textsIn, translator, useLanguage } from './translate';

// Month and day names come from our translations: not every engine has them for Burmese.

export interface Format {
  parts(instant: Instant): { weekday: string; day: number; month: string; year: number };
  day(instant: Instant): string;
  dayAndTime(instant: Instant): string;
  /** As a chat has it: with the day, unless that is today. */
  stamp(instant: Instant): string;
  hours(span: TimeSpan): string;
  span(span: TimeSpan): string;
  date(date: PlainDate): string;
  weekday(date: PlainDate): string;
  /** Today, tomorrow, or in how many days. */
  distance(instant: Instant): string;
  /** Such as "Sundays", if the sessions share a weekday and hours. */
  rhythm(sessions: CourseSession[] | undefined): { days: string; hours: string } | undefined;
  /** "Starts" or "Started", with the day. */
  start(instant: Instant): string;
  price(amount: number, currency?: string): string;
  fee(amount: number, currency?: string): string;
}

/** Moments are shown in the phone's zone. Plain dates are shown as they are. */
export function formatter(language: Language, now: Instant): Format {
  const t = translator(language);
  const { weekdays, everyWeekday, months } = textsIn(language);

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
    const written = t(values.year === parts(now).year ? 'formatDay' : 'formatDayInYear', values);
    return written.replace(/(\d) /, `$1${NO_BREAK_SPACE}`);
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
  const hours = ({ startAt, endAt }: TimeSpan): string => {
    const [from, to] = [
      time(startAt),
      day(startAt) === day(endAt) ? time(endAt) : dayAndTime(endAt),
    ];
    // Burmese and Tamil put the part of the day first, and say it once.
    const part = from.slice(0, from.search(/\d/));
    return `${from}${NO_BREAK_SPACE}– ${to.startsWith(part) ? to.slice(part.length) : to}`;
  };

  const price: Format['price'] = (amount, currency) => showPrice(amount, currency, t('free'));

  return {
    parts,
    day,
    dayAndTime,
    stamp: (instant) => (day(instant) === day(now) ? time(instant) : dayAndTime(instant)),
    hours,
    span: (span) => `${day(span.startAt)}, ${hours(span)}`,
    date: (date) => {
      const [year = 0, month = 0, dayOfMonth = 0] = date.split('-').map(Number);
      return t('formatDate', { year, month: months[month - 1] ?? '', day: dayOfMonth });
    },
    weekday: (date) => day(startOfDay(date)),
    distance(instant) {
      const days = daysBetween(localDate(now), localDate(instant));
      return days > 1 ? t('inDays', { days }) : t(days === 1 ? 'tomorrow' : 'today');
    },
    rhythm(sessions = []) {
      const weekdayOf = ({ startAt }: TimeSpan): number => new Date(startAt).getDay();
      const first = weeklySession(sessions, (session) => `${weekdayOf(session)} ${hours(session)}`);
      return first && { days: everyWeekday[weekdayOf(first)] ?? '', hours: hours(first) };
    },
    start: (instant) => t(instant > now ? 'startsOn' : 'startedOn', { day: day(instant) }),
    price,
    fee: (amount, currency) =>
      price(amount, currency) + (amount === 0 ? '' : ` · ${t('payAtVenue')}`),
  };
}

export function useFormat(): Format {
  return formatter(useLanguage(), useNow());
}
