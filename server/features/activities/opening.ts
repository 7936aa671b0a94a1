import { z } from 'zod';

import type { Instant } from '@contract/dates';
import { anyText, plainCharacters } from '@contract/fields';

import type { FormCheck } from '../../backoffice/form-check';
import { editable, type Shown } from '../../backoffice/shown';
import { inZone, showTime } from '../../backoffice/times';
import { daysApart } from '../listings/times';

/** By then most workers have finished for the day, and have their phones. */
const OPENING_HOUR = 21;
const MOST_DAYS_BEFORE = 365;

interface Opening {
  startAt: Instant;
  bookingOpensAt?: Instant | null;
}

export function opensDaysBefore({ startAt, bookingOpensAt }: Opening, zone: string): number | null {
  return bookingOpensAt ? daysApart(bookingOpensAt, startAt, zone) : null;
}

export function openingTime(startAt: Instant, days: number | null, zone: string): Instant | null {
  if (days === null) return null;
  const day = inZone(startAt, zone).minus({ days });
  return day.set({ hour: OPENING_HOUR }).startOf('hour').toJSDate().toISOString();
}

const PROBLEM = `Give a whole number of days, up to ${MOST_DAYS_BEFORE}.`;

const daysField = anyText
  .overwrite(plainCharacters)
  .regex(/^(\d{1,3}( days?)?)?$/i, PROBLEM)
  .transform((typed) => (typed ? parseInt(typed, 10) : null))
  .pipe(z.number().max(MOST_DAYS_BEFORE, PROBLEM).nullable());

/** A post without the field keeps the days that are stored. */
export function readOpening(
  form: FormCheck,
  { startAt, closesAt }: { startAt?: Instant; closesAt?: Instant },
  stored: Opening | undefined,
  zone: string,
): Instant | null {
  const kept = stored ? opensDaysBefore(stored, zone) : null;
  const days = form.read('opensDaysBefore', daysField.default(kept)) ?? null;
  const opensAt = startAt ? openingTime(startAt, days, zone) : null;
  if (opensAt && closesAt && opensAt >= closesAt)
    form.refuse('opensDaysBefore', 'Booking would close before it opens. Give more days.');
  return opensAt;
}

export function openingFact(activity: Opening, zone: string): Shown {
  const { bookingOpensAt: opensAt } = activity;
  const days = String(opensDaysBefore(activity, zone) ?? '');
  return editable(
    'opensDaysBefore',
    'Booking opens',
    opensAt ? showTime(opensAt, zone) : 'At once',
    days,
  );
}
