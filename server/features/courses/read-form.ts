import type { CourseSession, FullCourse } from '@contract/courses';
import { text } from '@contract/fields';

import { FormCheck, type Unchecked } from '../../backoffice/form-check';
import { type FormRow, type FormValues, rowsOf } from '../../backoffice/form-state';
import { editable, type Fact, type Shown } from '../../backoffice/shown';
import { showSpan, toInputValue } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { CharitySettings } from '../../platform/settings';
import { line, listingFacts, readListing } from '../listings/form';
import { closingFact, readClosing, readSpan } from '../listings/times';
import type { CourseFields } from './service';
import type { SessionFields } from './sessions';

export const MAX_PREREQUISITES = 1000;
const MAX_SESSIONS = 1000;

const SESSION_FIELDS = ['sessionId', 'sessionStartAt', 'sessionEndAt', 'sessionVenue'];

/** The pages have no script, so more rows come from posting the form without saving it. */
export function wantsMoreSessions(values: FormValues): boolean {
  return values.moreSessions !== undefined;
}

export function sessionRows(values: FormValues): FormRow[] {
  const rows = rowsOf(values, SESSION_FIELDS);
  // Refused for drawing as well as for saving, since both would take long.
  if (rows.length > MAX_SESSIONS)
    throw new Refusal('TOO_LARGE', {
      message: `A course can have ${MAX_SESSIONS} sessions at most.`,
    });
  return rows;
}

function readSessions(
  ctx: Context,
  form: FormCheck,
  stored: CourseSession[],
): Unchecked<SessionFields>[] {
  const rows = sessionRows(form.values);
  const firstRowWith = new Map<string, number>();
  const sessions = rows.flatMap(
    ({ sessionId, sessionStartAt, sessionEndAt, sessionVenue }, index) => {
      if (`${sessionStartAt}${sessionEndAt}${sessionVenue}`.trim() === '') return [];
      const [start, end] = [`sessionStartAt.${index}`, `sessionEndAt.${index}`];
      const span = readSpan(
        ctx,
        form,
        { start, end, typed: [sessionStartAt, sessionEndAt] },
        stored,
      );
      const venue = form.read(`sessionVenue.${index}`, line, sessionVenue);

      const identity = `${span.startAt} ${venue?.toLowerCase()}`;
      const twin = firstRowWith.get(identity);
      if (twin === undefined) firstRowWith.set(identity, index);
      else if (span.startAt && venue)
        form.refuse(start, `Session ${twin + 1} has the same start and venue.`);
      return { ...span, venue, id: 'sessionId' in form.values ? sessionId : undefined };
    },
  );
  if (sessions.length === 0) form.refuse('sessionStartAt.0', 'Add at least one session.');
  return sessions;
}

export function readCourseForm(
  ctx: Context,
  values: FormValues,
  stored?: FullCourse,
): CourseFields {
  const form = new FormCheck(values);
  const sessions = readSessions(ctx, form, stored?.sessions ?? []);
  const [startAt] = sessions.map((session) => session.startAt).sort();
  const closing = stored && { ...stored, closesAt: stored.enrollClosesAt };
  return form.finish<CourseFields>({
    ...readListing(form, stored?.enrolledCount),
    prerequisites: form.read('prerequisites', text({ min: 0, max: MAX_PREREQUISITES }).default('')),
    enrollClosesAt: readClosing(ctx, form, 'enrollClosesAt', startAt, closing),
    sessions,
  });
}

export function courseFacts(course: FullCourse, charity: CharitySettings): Shown {
  const { startAt, enrollClosesAt: closesAt } = course;
  const zone = charity.timeZone;
  const sessions = course.sessions
    .filter(({ cancelled }) => !cancelled)
    .map((session, index): [string, Fact] => [
      session.id,
      {
        label: `Session ${index + 1}`,
        text: `${showSpan(session, zone)}, ${session.venue}`,
        row: {
          sessionId: session.id,
          sessionStartAt: toInputValue(session.startAt, zone),
          sessionEndAt: toInputValue(session.endAt, zone),
          sessionVenue: session.venue,
        },
      },
    ]);
  return {
    ...listingFacts(course, charity),
    ...editable('prerequisites', 'Prerequisites', course.prerequisites),
    ...closingFact('enrollClosesAt', 'Enrollment closes', { startAt, closesAt }, zone),
    sessionsCount: { label: 'Number of sessions', text: String(sessions.length) },
    ...Object.fromEntries(sessions),
  };
}
