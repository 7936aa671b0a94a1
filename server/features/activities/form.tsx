import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';

import type { Activity } from '@contract/activities';
import { dateInZone, daysBetween } from '@contract/dates';

import { Input, Radios, Select } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { FormCheck } from '../../backoffice/form-check';
import type { FormValues } from '../../backoffice/form-state';
import { editable, type Shown, valuesOf } from '../../backoffice/shown';
import { showDay, showHours } from '../../backoffice/times';
import { type Context, today } from '../../platform/context';
import type { ActivityRow } from '../../platform/db/tables';
import { parseInput } from '../../platform/errors';
import { optional } from '../../platform/optional-field';
import type { CharitySettings } from '../../platform/settings';
import { listingFacts, readListing, PictureFields, SeatFields } from '../listings/form';
import { headcount } from '../listings/telling-forms';
import { closingFact, readClosing, readSpan, timeFact } from '../listings/times';
import { nextDays, type Repeat, rhythmOf } from '../listings/weekly';
import { readRepeats, rhythmValues, ShowDaysButton, WeeklyFields } from '../listings/weekly-fields';
import { line, LINE_HINT, TitleFields, TranslationFields } from '../listings/words';
import { shiftActivity } from './carrying';
import { openingFact, readOpening } from './opening';
import type { Reach } from './series';
import { type ActivityFields, toActivity } from './service';

/** An activity keeps its category even after the charity stops offering it. */
function categoriesFor(charity: CharitySettings, activity?: Activity): string[] {
  return [...new Set([...charity.categories, ...(activity ? [activity.category] : [])])];
}

export function readActivityForm(
  ctx: Context,
  values: FormValues,
  stored?: Activity,
): { fields: ActivityFields; repeats: Repeat[] } {
  const form = new FormCheck(values);
  const category = z.enum(categoriesFor(ctx.charity, stored), 'Choose one of the categories.');
  const span = readSpan(ctx, form, { start: 'startAt', end: 'endAt' }, stored ? [stored] : []);
  const closing = stored && { ...stored, closesAt: stored.bookingClosesAt };
  const repeats = stored ? [] : readRepeats(form, [span], ctx.charity.timeZone);
  const closesAt = readClosing(ctx, form, 'bookingClosesAt', span.startAt, closing);
  const fields = form.finish<ActivityFields>({
    ...readListing(form, stored, stored?.bookedCount),
    ...span,
    category: form.read('category', line.pipe(category)),
    venue: form.read('venue', line),
    bookingOpensAt: readOpening(form, { ...span, closesAt }, stored, ctx.charity.timeZone),
    bookingClosesAt: closesAt,
  });
  return { fields, repeats };
}

const reachForm = z.object({
  applyTo: optional(z.enum(['this', 'later'], 'Choose one of these.')),
});

export function readReach(values: FormValues): Reach {
  return parseInput(reachForm, values).applyTo ?? 'this';
}

/** How many activities a choice covers, and how many people have booked any of them. */
export interface Reaches {
  later: number;
  bookers: Record<Reach, number>;
}

export function ReachField({
  later,
  bookers,
  hint,
}: Reaches & { hint?: string }): ReactElement | null {
  if (later === 0) return null;
  const booked = (reach: Reach): string =>
    bookers[reach] > 0 ? ` (${headcount(bookers[reach])} booked)` : '';
  const options = {
    this: `Only this one${booked('this')}`,
    later: `This and the ${later === 1 ? 'later one' : `${later} later ones`}${booked('later')}`,
  };
  return <Radios name="applyTo" label="Apply to" options={options} hint={hint} />;
}

export function activityFacts(activity: Activity, charity: CharitySettings): Shown {
  const { startAt, endAt, bookingClosesAt: closesAt } = activity;
  const zone = charity.timeZone;
  return {
    ...listingFacts(activity, charity),
    ...editable('category', 'Category', activity.category),
    ...editable('venue', 'Venue', activity.venue),
    ...timeFact('startAt', 'Starts', startAt, zone),
    ...timeFact('endAt', 'Ends', endAt, zone),
    ...openingFact(activity, zone),
    ...closingFact('bookingClosesAt', 'Booking closes', { startAt, closesAt }, zone),
  };
}

/** So that an edit of later ones does not undo, unseen, what a colleague did to one of them. */
export function weekFacts(weeks: ActivityRow[], { timeZone }: CharitySettings): Shown {
  return Object.fromEntries(
    weeks.map((week) => [
      week.id,
      {
        label: showDay(week.startAt, timeZone),
        text: `${week.title}, ${showHours(week, timeZone)}, ${week.venue} (edit ${week.version - 1})`,
      },
    ]),
  );
}

/** On the same weekday and in the same rhythm, after the last of its series and after today. */
export function activityCopy(ctx: Context, row: ActivityRow, series: ActivityRow[]): FormValues {
  const zone = ctx.charity.timeZone;
  const day = dateInZone(row.startAt, zone);
  const held = series.map(({ startAt }) => dateInZone(startAt, zone));
  const [last = day, rhythm] = [held.at(-1), rhythmOf(held)];
  const [first = day, ...later] = nextDays(
    day,
    rhythm,
    last > today(ctx) ? last : today(ctx),
    held.length || 1,
  );
  const copy = toActivity({ ...row, ...shiftActivity(row, daysBetween(day, first), zone) });
  return {
    ...valuesOf(activityFacts(copy, ctx.charity)),
    ...rhythmValues(rhythm),
    repeatUntil: later.at(-1),
  };
}

interface Props {
  charity: CharitySettings;
  initial?: FormValues;
  activity?: Activity;
  /** For an edit: the later ones of its series, and how many have booked. */
  later?: ActivityRow[];
  reaches?: Reaches;
  /** Ends an edit form. */
  children?: ReactNode;
}

export function ActivityForm({
  charity,
  initial,
  activity,
  later = [],
  reaches,
  children,
}: Props): ReactElement {
  const action = activity ? `/staff/activities/${activity.id}` : '/staff/activities';
  return (
    <Form
      action={action}
      button={activity ? 'Save changes' : 'Publish'}
      shown={activity && { ...activityFacts(activity, charity), ...weekFacts(later, charity) }}
      initial={initial}
      otherButtons={!activity && <ShowDaysButton action={action} />}
      hasFile
    >
      {reaches && (
        <ReachField
          {...reaches}
          hint="Later ones get each thing that you change, unless they have their own."
        />
      )}
      <TitleFields />
      <div className="grid">
        <Select name="category" label="Category" options={categoriesFor(charity, activity)} />
        <Input
          name="venue"
          label="Venue"
          hint={`With the street or building, for her map. ${LINE_HINT}`}
          required
        />
      </div>
      <div className="grid">
        <Input
          name="startAt"
          label="Starts"
          type="datetime-local"
          hint={`Times are in ${charity.timeZone}.`}
          required
        />
        <Input
          name="endAt"
          label="Ends"
          type="datetime-local"
          hint={activity && 'Unless you change it, it follows the start to another day.'}
          required
        />
      </div>
      {!activity && <WeeklyFields zone={charity.timeZone} hint="Leave empty for a single day." />}
      <SeatFields currency={charity.currency} />
      <div className="grid">
        <Input
          name="opensDaysBefore"
          label="Booking opens, days before"
          inputMode="numeric"
          hint="At 9 pm on that day. Leave empty to open at once."
        />
        <Input
          name="bookingClosesAt"
          label="Booking closes"
          type="datetime-local"
          hint="Leave empty to close at the start. Unless you change it, it moves with the start."
        />
      </div>
      <PictureFields />
      <TranslationFields />
      {children}
    </Form>
  );
}
