import { type Instant, MINUTE_MS } from '@contract/dates';
import type { Translations } from '@contract/translations';

import { inZone } from '../../backoffice/times';
import { daysApart, movedClosing } from '../listings/times';
import { shiftSpan, shiftTime, WEEK_DAYS } from '../listings/weekly';
import { presentationOf, storedTranslations, translationFields } from '../listings/words';
import { openingTime, opensDaysBefore } from './opening';
import type { ActivityFields } from './service';

// An edit carries each changed value to the later weeks that still had the old one.

type Times = Pick<ActivityFields, 'startAt' | 'endAt' | 'bookingOpensAt' | 'bookingClosesAt'>;

/** One thing that a week can have of its own. */
interface Value {
  label: string;
  /** Equal in weeks that are alike in this. */
  of(week: ActivityFields, zone: string): unknown;
  /** What `week` needs to be like `model` in this. */
  copy(model: ActivityFields, week: ActivityFields, zone: string): Partial<ActivityFields>;
}

export function shiftActivity(fields: ActivityFields, days: number, zone: string): ActivityFields {
  const span = shiftSpan(fields, days, zone);
  const closesAt = shiftTime(fields.bookingClosesAt, days, zone);
  return {
    ...fields,
    ...span,
    bookingOpensAt: fields.bookingOpensAt && shiftTime(fields.bookingOpensAt, days, zone),
    bookingClosesAt: closesAt < span.startAt ? closesAt : span.startAt,
  };
}

/** By the charity's clocks, so that weeks are alike on both sides of daylight saving. */
function minutesOnClock(from: Instant, to: Instant, zone: string): number {
  const onClock = (instant: Instant): number =>
    inZone(instant, zone).setZone('utc', { keepLocalTime: true }).toMillis();
  return (onClock(to) - onClock(from)) / MINUTE_MS;
}

/** The model's hours, on the week's own day. */
function onDayOf(week: ActivityFields, model: ActivityFields, zone: string): Times {
  return shiftActivity(model, daysApart(model.startAt, week.startAt, zone), zone);
}

/** As long before `startAt` as it is in `times`. */
function closingLike(times: Times, startAt: Instant, zone: string): Instant {
  return movedClosing({ ...times, closesAt: times.bookingClosesAt }, startAt, zone);
}

const PLAIN: Record<Exclude<keyof ActivityFields, keyof Times | 'translations'>, string> = {
  title: 'title',
  description: 'description',
  category: 'category',
  venue: 'venue',
  capacity: 'capacity',
  feeCents: 'fee',
  membersOnly: 'choice of who may join',
  pictureId: 'photo',
  drawing: 'picture',
};

function translationsOf(week: ActivityFields): Translations {
  return presentationOf(week).translations ?? {};
}

/** The day is apart, since it is moved and not copied. Hours come before the closing, which hangs on them. */
const VALUES: Value[] = [
  ...(Object.keys(PLAIN) as (keyof typeof PLAIN)[]).map((name): Value => ({
    label: PLAIN[name],
    of: (week) => week[name],
    copy: (model) => ({ [name]: model[name] }),
  })),
  ...translationFields().map(({ language, part, label }): Value => {
    const of = (week: ActivityFields): string | undefined => translationsOf(week)[language]?.[part];
    return {
      label,
      of,
      copy(model, week) {
        const all = translationsOf(week);
        const words = { ...all[language], [part]: of(model) };
        return { translations: storedTranslations({ ...all, [language]: words }) };
      },
    };
  }),
  {
    label: 'hours',
    of: ({ startAt, endAt }, zone) =>
      `${inZone(startAt, zone).toFormat('HH:mm')} ${minutesOnClock(startAt, endAt, zone)}`,
    copy(model, week, zone) {
      const { startAt, endAt } = onDayOf(week, model, zone);
      return { startAt, endAt, bookingClosesAt: closingLike(week, startAt, zone) };
    },
  },
  {
    label: 'opening time',
    of: opensDaysBefore,
    copy: (model, week, zone) => ({
      bookingOpensAt: openingTime(week.startAt, opensDaysBefore(model, zone), zone),
    }),
  },
  {
    label: 'closing time',
    of: ({ startAt, bookingClosesAt }, zone) => minutesOnClock(bookingClosesAt, startAt, zone),
    copy: (model, week, zone) => ({
      bookingClosesAt: closingLike(onDayOf(week, model, zone), week.startAt, zone),
    }),
  },
];

function withValues(
  week: ActivityFields,
  values: Value[],
  model: ActivityFields,
  zone: string,
): ActivityFields {
  return values.reduce((fields, { copy }) => ({ ...fields, ...copy(model, fields, zone) }), week);
}

/** Like `model` in all but its day. */
export function madeAlike(
  week: ActivityFields,
  model: ActivityFields,
  zone: string,
): ActivityFields {
  return withValues(week, VALUES, model, zone);
}

export interface Carried {
  fields: ActivityFields;
  /** What was changed, and the week has of its own, in words for staff. */
  kept: string[];
}

export function carryOver(
  { before, after }: Record<'before' | 'after', ActivityFields>,
  week: ActivityFields,
  zone: string,
): Carried {
  const isAlike = (value: Value, other: ActivityFields): boolean =>
    value.of(week, zone) === value.of(other, zone);
  const changed = VALUES.filter((value) => value.of(before, zone) !== value.of(after, zone));
  const kept = changed.filter((value) => !isAlike(value, before) && !isAlike(value, after));

  const days = daysApart(before.startAt, after.startAt, zone);
  const hasWeekdayOf = (other: Times): boolean =>
    daysApart(other.startAt, week.startAt, zone) % WEEK_DAYS === 0;
  const moved = shiftActivity(week, hasWeekdayOf(before) ? days : 0, zone);
  const keepsDay = days !== 0 && !hasWeekdayOf(before) && !hasWeekdayOf(after);
  return {
    fields: withValues(
      moved,
      changed.filter((value) => isAlike(value, before)),
      after,
      zone,
    ),
    kept: [...(keepsDay ? ['day'] : []), ...kept.map(({ label }) => label)],
  };
}
