import { addMs, addYears, dateInZone, DAY_MS, daysBetween, type Instant } from '@contract/dates';
import type { TimeSpan } from '@contract/schedule';

import { FormCheck, type Unchecked } from '../../backoffice/form-check';
import { editable, type Shown } from '../../backoffice/shown';
import { localTime, showTime, toInputValue } from '../../backoffice/times';
import { type Context, today } from '../../platform/context';
import { optional } from '../../platform/optional-field';
import { shiftTime } from './weekly';

// The commonest slip is the year, so a time that was just typed must be a likely one.
// A time that the record already has is never refused: an old record must stay editable.

const YEARS_AHEAD = 3;
const LONGEST_MS = 364 * DAY_MS;
const CLOSED_AT_MOST_DAYS_AGO = 31;

interface SpanFields {
  /** The names of its two fields. */
  start: string;
  end: string;
  /** What was typed, for fields that repeat. */
  typed?: [start: string | undefined, end: string | undefined];
}

function unlikely(ctx: Context, time: Instant): string | undefined {
  const day = dateInZone(time, ctx.charity.timeZone);
  if (day < today(ctx)) return 'This is before today. Check the year.';
  if (day > addYears(today(ctx), YEARS_AHEAD))
    return `This is over ${YEARS_AHEAD} years ahead. Check the year.`;
  return undefined;
}

export function daysApart(from: Instant, to: Instant, zone: string): number {
  return daysBetween(dateInZone(from, zone), dateInZone(to, zone));
}

/** `time`, moved as far on the charity's clocks as a start is moved from `from` to `to`. */
function movedAlong(time: Instant, from: Instant, to: Instant, zone: string): Instant {
  const days = daysApart(from, to, zone);
  const rest = Date.parse(to) - Date.parse(shiftTime(from, days, zone));
  return addMs(shiftTime(time, days, zone), rest);
}

/** An end that was left alone follows a start that moved to another day. */
function endFollowing({ startAt, endAt }: TimeSpan, stored: TimeSpan[], zone: string): Instant {
  const was = stored.find((span) => span.endAt === endAt);
  const isNewDay = was && daysApart(was.startAt, startAt, zone) !== 0;
  return isNewDay ? movedAlong(endAt, was.startAt, startAt, zone) : endAt;
}

/** `stored` has the times that this activity or session has now, unless it is new. */
export function readSpan(
  ctx: Context,
  form: FormCheck,
  { start, end, typed }: SpanFields,
  stored: TimeSpan[],
): Unchecked<TimeSpan> {
  const time = localTime(ctx.charity.timeZone);
  const startAt = form.read(start, time, typed?.[0]);
  let endAt = form.read(end, time, typed?.[1]);
  const sameStart = stored.filter((span) => span.startAt === startAt);
  const problem = startAt && sameStart.length === 0 && unlikely(ctx, startAt);
  if (problem) {
    form.refuse(start, problem);
    // The times that hang on it are then judged alone.
    const endProblem =
      endAt && !stored.some((span) => span.endAt === endAt) && unlikely(ctx, endAt);
    if (endProblem) form.refuse(end, endProblem);
    return { startAt: undefined, endAt };
  }
  if (startAt && endAt && !sameStart.some((span) => span.endAt === endAt)) {
    const isNewStart = sameStart.length === 0;
    if (isNewStart) endAt = endFollowing({ startAt, endAt }, stored, ctx.charity.timeZone);
    if (endAt <= startAt) form.refuse(end, 'The end must be after the start.');
    else if (isNewStart && endAt <= ctx.now())
      form.refuse(start, 'These hours have already passed. Check the day, and am or pm.');
    if (endAt > addMs(startAt, LONGEST_MS))
      form.refuse(end, 'This is a year or more after the start. Check the year.');
  }
  return { startAt, endAt };
}

interface Closing {
  startAt: Instant;
  closesAt: Instant;
}

export function movedClosing(
  { startAt, closesAt }: Closing,
  newStart: Instant,
  zone: string,
): Instant {
  const moved = movedAlong(closesAt, startAt, newStart, zone);
  return moved < newStart ? moved : newStart;
}

/** Empty means the start. Left as it was, it moves as far as the start has. */
export function readClosing(
  ctx: Context,
  form: FormCheck,
  name: string,
  startAt: Instant | undefined,
  stored?: Closing,
): Instant | undefined {
  const closesAt = form.read(name, optional(localTime(ctx.charity.timeZone)));
  if (!closesAt) return startAt;
  if (closesAt === stored?.closesAt)
    return startAt && movedClosing(stored, startAt, ctx.charity.timeZone);
  if (closesAt < addMs(ctx.now(), -CLOSED_AT_MOST_DAYS_AGO * DAY_MS))
    form.refuse(name, 'This is over a month ago. Check the year.');
  if (startAt && closesAt > startAt) form.refuse(name, 'This cannot be later than the start.');
  if (startAt && startAt > addMs(closesAt, LONGEST_MS))
    form.refuse(name, 'This is a year or more before the start. Check the year.');
  return closesAt;
}

export function timeFact(name: string, label: string, instant: Instant, zone: string): Shown {
  return editable(name, label, showTime(instant, zone), toInputValue(instant, zone));
}

export function closingFact(
  name: string,
  label: string,
  { startAt, closesAt }: Closing,
  zone: string,
): Shown {
  return closesAt === startAt
    ? editable(name, label, 'At the start', '')
    : timeFact(name, label, closesAt, zone);
}
