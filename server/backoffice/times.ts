import { DateTime } from 'luxon';
import { z } from 'zod';

import { addDays, DAY_MS, HOUR_MS, type Instant, MINUTE_MS, type PlainDate } from '@contract/dates';
import { plainCharacters, plainDate, requiredText } from '@contract/fields';
import type { TimeSpan } from '@contract/schedule';

import { zoneNamed } from '../platform/zones';

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";
const DAY_FORMAT = 'ccc d LLL yyyy';
const TYPED_TIME = /^([12]\d{3}-\d\d-\d\d)[T ](\d\d:\d\d)(:00(\.0+)?)?$/;

export function inZone(instant: Instant, zone: string): DateTime {
  return DateTime.fromMillis(Date.parse(instant), { zone: zoneNamed(zone), locale: 'en-US' });
}

/** From the first day's first moment, up to and not including that of the day after the last. */
export function spanOfDays(from: PlainDate, to: PlainDate, zone: string): TimeSpan {
  const startOf = (day: PlainDate): Instant =>
    DateTime.fromISO(day, { zone: zoneNamed(zone) })
      .toJSDate()
      .toISOString();
  return { startAt: startOf(from), endAt: startOf(addDays(to, 1)) };
}

export function toInputValue(instant: Instant, zone: string): string {
  return inZone(instant, zone).toFormat(INPUT_FORMAT);
}

/** As a spreadsheet reads a time. */
export function toCellValue(instant: Instant, zone: string): string {
  return inZone(instant, zone).toFormat('yyyy-MM-dd HH:mm');
}

export function showTime(instant: Instant, zone: string): string {
  return inZone(instant, zone).toFormat(`${DAY_FORMAT}, HH:mm`);
}

export function showDay(instant: Instant, zone: string): string {
  return inZone(instant, zone).toFormat(DAY_FORMAT);
}

export function showSpan({ startAt, endAt }: TimeSpan, zone: string): string {
  const [startDay, startTime] = showTime(startAt, zone).split(', ');
  const [endDay, endTime] = showTime(endAt, zone).split(', ');
  return `${startDay}, ${startTime} – ${endDay === startDay ? '' : `${endDay}, `}${endTime}`;
}

/** A span, for under a heading that gives its day. */
export function showHours(span: TimeSpan, zone: string): string {
  return showSpan(span, zone).replace(/^.*?, /, '');
}

export function showDate(date: PlainDate | null): string | null {
  return date && inZone(date, 'utc').toFormat('d LLL yyyy');
}

/** A form field for a time on the charity's clocks. */
export function localTime(zone: string): z.ZodType<Instant> {
  return requiredText.transform((typed, check) => {
    const [, day, time] = TYPED_TIME.exec(plainCharacters(typed)) ?? [];
    const parsed = DateTime.fromISO(`${day}T${time}`, { zone: zoneNamed(zone) });
    if (parsed.isValid && parsed.toFormat(INPUT_FORMAT) === `${day}T${time}`) {
      return parsed.toJSDate().toISOString();
    }
    check.addIssue(
      parsed.isValid
        ? `Clocks in ${zone} skip this time. Choose another.`
        : 'Give a real date and time, as YYYY-MM-DD HH:mm.',
    );
    return z.NEVER;
  });
}

/** A field for a day to look at. */
export const knownDay = plainDate.refine((day) => day >= '2000' && day < '2100', 'Check the year.');

/** How long ago, in its largest unit, and at least a minute. */
export function showAge(instant: Instant, now: Instant): string {
  const ms = Date.parse(now) - Date.parse(instant);
  const [unit, length] =
    ms >= 2 * DAY_MS ? ['days', DAY_MS] : ms >= HOUR_MS ? ['h', HOUR_MS] : ['min', MINUTE_MS];
  return `${Math.max(Math.floor(ms / length), 1)} ${unit}`;
}
