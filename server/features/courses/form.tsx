import { type ReactElement, use } from 'react';
import { z } from 'zod';

import type { Course } from '@contract/courses';
import { text } from '@contract/fields';

import { Form, Input, TextArea } from '../../backoffice/form-parts';
import { allValues, CurrentForm, type FormValues } from '../../backoffice/form-state';
import { localTime, toInputValue } from '../../backoffice/times';
import { invalid, parseInput } from '../../platform/errors';
import { optional } from '../../platform/optional-field';
import type { CharitySettings } from '../../platform/settings';
import {
  CLOSES_TOO_LATE,
  closingValue,
  ENDS_TOO_EARLY,
  line,
  listingFields,
  listingValues,
  SeatFields,
  TitleFields,
} from '../listings/form';
import { type CourseFields, type SessionFields, summarise } from './service';

const MAX_PREREQUISITES = 1000;
const SESSION_FIELDS = ['sessionStartAt', 'sessionEndAt', 'sessionVenue'] as const;
const ROWS_ADDED = 3;

function typedRows(values: FormValues): string[][] {
  const columns = SESSION_FIELDS.map((name) => allValues(values, name));
  const length = Math.max(...columns.map((column) => column.length));
  return Array.from({ length }, (_, row) => columns.map((column) => column[row] ?? ''));
}

function readSessions(values: FormValues, zone: string): SessionFields[] {
  const rowSchema = z
    .tuple([localTime(zone), localTime(zone), line])
    .transform(([startAt, endAt, venue]) => ({ startAt, endAt, venue }))
    .refine(({ startAt, endAt }) => endAt > startAt, { path: [1], error: ENDS_TOO_EARLY });
  const sessions: SessionFields[] = [];
  const errors: Record<string, string> = {};
  typedRows(values).forEach((row, index) => {
    if (row.every((cell) => cell.trim() === '')) return;
    const result = rowSchema.safeParse(row);
    if (result.success) sessions.push(result.data);
    for (const { path, message } of result.error?.issues ?? []) {
      errors[`${SESSION_FIELDS[Number(path[0])]}.${index}`] ??= message;
    }
  });
  if (Object.keys(errors).length > 0) throw invalid(errors);
  if (sessions.length === 0) throw invalid({ 'sessionStartAt.0': 'Add at least one session.' });
  return sessions;
}

export function readCourseForm(values: FormValues, zone: string): CourseFields {
  const schema = z.object({
    ...listingFields,
    prerequisites: text({ min: 0, max: MAX_PREREQUISITES }).default(''),
    enrollClosesAt: optional(localTime(zone)),
  });
  const { fee, ...fields } = parseInput(schema, values);
  const sessions = readSessions(values, zone);
  const { startAt } = summarise(sessions);
  const { enrollClosesAt = startAt } = fields;
  if (enrollClosesAt > startAt) throw invalid({ enrollClosesAt: CLOSES_TOO_LATE });
  return { ...fields, enrollClosesAt, feeCents: fee, sessions };
}

export function courseValues(course: Course, sessions: SessionFields[], zone: string): FormValues {
  return {
    ...listingValues(course),
    prerequisites: course.prerequisites,
    enrollClosesAt: closingValue(course.enrollClosesAt, course.startAt, zone),
    sessionStartAt: sessions.map(({ startAt }) => toInputValue(startAt, zone)),
    sessionEndAt: sessions.map(({ endAt }) => toInputValue(endAt, zone)),
    sessionVenue: sessions.map(({ venue }) => venue),
  };
}

/** The pages have no script, so more rows come from posting the form without saving it. */
export function wantsMoreSessions(values: FormValues): boolean {
  return values.moreSessions !== undefined;
}

export function CourseForm(props: { charity: CharitySettings; course?: Course }): ReactElement {
  const { charity, course } = props;
  const { values } = use(CurrentForm);
  const typed = typedRows(values).length;
  const rows = typed + (typed === 0 || wantsMoreSessions(values) ? ROWS_ADDED : 0);
  const action = course ? `/staff/courses/${course.id}` : '/staff/courses';
  return (
    <Form
      action={action}
      button={course ? 'Save changes' : 'Publish'}
      otherButton={
        <button
          className="outline"
          name="moreSessions"
          value="on"
          formAction={`${action}#sessions`}
          formNoValidate
        >
          Add more sessions
        </button>
      }
    >
      <TitleFields />
      <TextArea
        name="prerequisites"
        label="Prerequisites"
        rows={2}
        hint={`Leave empty if there are none. Up to ${MAX_PREREQUISITES} characters.`}
      />
      <SeatFields currency={charity.currency} />
      <Input
        name="enrollClosesAt"
        label="Enrollment closes"
        type="datetime-local"
        hint="Leave empty to close when the first session starts."
      />
      <p id="sessions">Times are in {charity.timeZone}. To remove a session, empty its fields.</p>
      {Array.from({ length: rows }, (_, index) => (
        <div className="grid" key={index}>
          <Input
            name="sessionStartAt"
            index={index}
            label={`Session ${index + 1} starts`}
            type="datetime-local"
          />
          <Input
            name="sessionEndAt"
            index={index}
            label={`Session ${index + 1} ends`}
            type="datetime-local"
          />
          <Input name="sessionVenue" index={index} label={`Session ${index + 1} venue`} />
        </div>
      ))}
    </Form>
  );
}
