import type { FastifyInstance } from 'fastify';
import { type ReactElement, use } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { z } from 'zod';

import type { PlainDate } from '@contract/dates';
import { plainDate } from '@contract/fields';
import type { TimeSpan } from '@contract/schedule';

import { Checkboxes, Input, Select } from '../../backoffice/fields';
import { RedrawButton } from '../../backoffice/form';
import { FormCheck } from '../../backoffice/form-check';
import { allValues, CurrentForm, type FormValues, readForm } from '../../backoffice/form-state';
import { localTime, showDay } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { optional } from '../../platform/optional-field';
import {
  type Repeat,
  type Rhythm,
  shiftTime,
  untilProblem,
  WEEK_DAYS,
  weeklyRepeats,
} from './weekly';

// Each day that was offered is posted beside those still ticked. So a day is left out only if
// someone unticked it, also when the dates have changed since the list was drawn.
const START_FIELDS = ['startAt', 'sessionStartAt'];
const SOURCES = [
  ...START_FIELDS,
  'repeatUntil',
  'repeatEvery',
  'repeatWeek',
  'offeredDay',
  'keptDay',
  'cancelledDay',
];

const EVERY = { week: 'Every week', second: 'Every second week' };
const WEEKS_OF_MONTH = { 1: 'First', 2: 'Second', 3: 'Third', 4: 'Fourth', 5: 'Fifth' };

function untickedDays(values: FormValues): string[] {
  const kept = allValues(values, 'keptDay');
  return [...allValues(values, 'offeredDay'), ...allValues(values, 'cancelledDay')].filter(
    (day) => !kept.includes(day),
  );
}

function readRhythm(form: FormCheck): Rhythm {
  const every = form.read(
    'repeatEvery',
    optional(z.enum(['week', 'second'], 'Choose one of these.')),
  );
  const ticked = allValues(form.values, 'repeatWeek');
  const weeksOfMonth = Object.keys(WEEKS_OF_MONTH)
    .filter((week) => ticked.includes(week))
    .map(Number);
  if (every === 'second' && weeksOfMonth.length > 0)
    form.refuse('repeatEvery', 'Choose every second week, or weeks of the month, and not both.');
  return { isEverySecond: every === 'second', weeksOfMonth };
}

export function rhythmValues({ isEverySecond, weeksOfMonth }: Rhythm): FormValues {
  return { repeatEvery: isEverySecond ? 'second' : 'week', repeatWeek: weeksOfMonth.map(String) };
}

/** None without `repeatUntil`, or while a start is bad. */
export function readRepeats(form: FormCheck, spans: Partial<TimeSpan>[], zone: string): Repeat[] {
  const until = form.read('repeatUntil', optional(plainDate));
  const starts = spans.flatMap(({ startAt }) => startAt ?? []);
  const rhythm = readRhythm(form);
  if (!form.values.repeatUntil && (rhythm.isEverySecond || rhythm.weeksOfMonth.length > 0))
    form.refuse('repeatUntil', 'Give the last day, since you have chosen how it repeats.');
  if (!until || starts.length === 0 || starts.length < spans.length) return [];
  const isTooLong = spans.some(
    ({ startAt = '', endAt }) => endAt && endAt > shiftTime(startAt, WEEK_DAYS, zone),
  );
  const problem = isTooLong
    ? 'This cannot repeat weekly, since it lasts over a week. Give the end of the first one above.'
    : untilProblem(starts, until, zone);
  if (problem) form.refuse('repeatUntil', problem);
  const unticked = untickedDays(form.values);
  return problem
    ? []
    : weeklyRepeats(starts, until, zone, rhythm).filter(({ day }) => !unticked.includes(day));
}

function Days({ values, zone }: { values: FormValues; zone: string }): ReactElement | null {
  const time = localTime(zone);
  const starts = START_FIELDS.flatMap((name) => allValues(values, name)).flatMap(
    (typed) => time.safeParse(typed).data ?? [],
  );
  const repeats = readRepeats(
    new FormCheck({ ...values, offeredDay: [], cancelledDay: [] }),
    starts.map((startAt) => ({ startAt })),
    zone,
  );
  const days = [...new Set(repeats.map(({ day }) => day))];
  const unticked = untickedDays(values);
  if (days.length === 0) return null;
  return (
    <fieldset className="days">
      <legend>Also on these days. Untick any that you leave out.</legend>
      {days.map((day) => (
        <div key={day}>
          <input type="hidden" name="offeredDay" value={day} />
          <label>
            <input
              type="checkbox"
              name="keptDay"
              value={day}
              defaultChecked={!unticked.includes(day)}
            />
            {showDay(day, 'utc')}
          </label>
        </div>
      ))}
    </fieldset>
  );
}

interface WeeklyProps {
  zone: string;
  hint: string;
  /** They are offered unticked. */
  cancelledDays?: PlainDate[];
}

export function WeeklyFields({ zone, hint, cancelledDays = [] }: WeeklyProps): ReactElement {
  const { values } = use(CurrentForm);
  return (
    <>
      <div className="grid">
        <Input name="repeatUntil" label="Repeat weekly until" type="date" hint={hint} />
        <Select name="repeatEvery" label="How often" options={EVERY} />
      </div>
      <Checkboxes
        name="repeatWeek"
        label="Or only in these weeks of the month"
        options={WEEKS_OF_MONTH}
        layout="row"
        hint="For the first and third Sunday, start on a Sunday and tick First and Third."
      />
      {cancelledDays.map((day, index) => (
        <input key={index} type="hidden" name="cancelledDay" value={day} />
      ))}
      <div id="days" data-live="/staff/weeks" data-from={SOURCES.join(' ')}>
        <Days values={values} zone={zone} />
      </div>
    </>
  );
}

/** Without script, the days come from posting the form without saving it. */
export function ShowDaysButton({ action }: { action: string }): ReactElement {
  return (
    <noscript>
      <RedrawButton action={action} name="showDays" anchor="days">
        Choose days to leave out
      </RedrawButton>
    </noscript>
  );
}

export function wantsDays(values: FormValues): boolean {
  return values.showDays !== undefined;
}

export function weekLists(staff: FastifyInstance, ctx: Context): void {
  staff.get('/weeks', (request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .send(
        renderToStaticMarkup(<Days values={readForm(request.query)} zone={ctx.charity.timeZone} />),
      ),
  );
}
