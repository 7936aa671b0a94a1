import { type CourseSession, type FullCourse, weeklySession } from '@contract/courses';
import { addMs, dateInZone, type Instant, type PlainDate } from '@contract/dates';
import { text } from '@contract/fields';
import { isUpcoming } from '@contract/schedule';

import { FormCheck, type Unchecked } from '../../backoffice/form-check';
import { type FormRow, type FormValues, rowsOf } from '../../backoffice/form-state';
import { editable, type Fact, type Shown, valuesOf } from '../../backoffice/shown';
import { inZone, showDay, showHours, showSpan, toInputValue } from '../../backoffice/times';
import { type Context, today } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { CharitySettings } from '../../platform/settings';
import { listingFacts, readListing } from '../listings/form';
import { closingFact, readClosing, readSpan } from '../listings/times';
import { shiftSpan, shiftTime, WEEK_DAYS, wholeWeeksPast } from '../listings/weekly';
import { readRepeats } from '../listings/weekly-fields';
import { line } from '../listings/words';
import type { CourseFields } from './service';
import type { SessionFields } from './sessions';

export const MAX_PREREQUISITES = 1000;
const MAX_SESSIONS = 1000;

const TOO_MANY = `A course can have ${MAX_SESSIONS} sessions at most.`;
const SESSION_FIELDS = ['sessionId', 'sessionStartAt', 'sessionEndAt', 'sessionVenue'];

/** More rows come from posting the form without saving it. */
export function wantsMoreSessions(values: FormValues): boolean {
  return values.moreSessions !== undefined;
}

export function sessionRows(values: FormValues): FormRow[] {
  const rows = rowsOf(values, SESSION_FIELDS);
  // Refused for drawing as well as for saving, since both would take long.
  if (rows.length > MAX_SESSIONS)
    throw new Refusal('TOO_LARGE', {
      message: TOO_MANY,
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
      // A program may post sessions without their ids. Any stored one may then be meant.
      const own = stored.filter(({ id }) => id === sessionId || !('sessionId' in form.values));
      const span = readSpan(ctx, form, { start, end, typed: [sessionStartAt, sessionEndAt] }, own);
      if (own.some(({ id, cancelled }) => id === sessionId && cancelled))
        form.refuse(start, 'This session has been cancelled. Empty its row.');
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

  const zone = ctx.charity.timeZone;
  const repeats = readRepeats(form, sessions, zone).flatMap(({ index, days }) => {
    const { startAt, endAt, venue } = sessions[index] ?? {};
    return startAt && endAt ? { ...shiftSpan({ startAt, endAt }, days, zone), venue, id: '' } : [];
  });
  const passed = repeats.filter((repeat) => !isUpcoming(repeat, ctx.now())).at(-1);
  if (passed)
    form.refuse(
      'repeatUntil',
      `This would add sessions that are already over, up to ${showDay(passed.startAt, zone)}. Untick those days.`,
    );
  if (sessions.length + repeats.length > MAX_SESSIONS) form.refuse('repeatUntil', TOO_MANY);
  return [...sessions, ...repeats];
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
    ...readListing(form, stored, stored?.enrolledCount),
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
  const cancelled = course.sessions
    .filter((session) => session.cancelled)
    .map((session): [string, Fact] => [
      session.id,
      { label: `The session of ${showSpan(session, zone)}`, text: 'Cancelled' },
    ]);
  return {
    ...listingFacts(course, charity),
    ...editable('prerequisites', 'Prerequisites', course.prerequisites),
    ...closingFact('enrollClosesAt', 'Enrollment closes', { startAt, closesAt }, zone),
    sessionsCount: { label: 'Number of sessions', text: String(sessions.length) },
    ...Object.fromEntries([...sessions, ...cancelled]),
  };
}

/** Moved by whole weeks, to after its last session and after today. A weekly course becomes one row and its rule. */
export function courseCopy(ctx: Context, course: FullCourse): FormValues {
  const zone = ctx.charity.timeZone;
  const dayOf = (instant: Instant = course.startAt): PlainDate => dateInZone(instant, zone);
  const last = dayOf(course.sessions.at(-1)?.startAt);
  const days = wholeWeeksPast(
    dayOf(course.sessions[0]?.startAt),
    last > today(ctx) ? last : today(ctx),
  );
  const sessions = course.sessions.map((session) => ({
    ...session,
    ...shiftSpan(session, days, zone),
    cancelled: false,
  }));
  const weekly = weeklySession(
    sessions,
    (session) =>
      `${inZone(session.startAt, zone).weekday} ${showHours(session, zone)} ${session.venue}`,
  );
  const startAt = sessions[0]?.startAt ?? course.startAt;
  const lead = Date.parse(course.startAt) - Date.parse(course.enrollClosesAt);
  const copy = {
    ...course,
    startAt,
    enrollClosesAt: addMs(startAt, -lead),
    sessions: weekly ? [weekly] : sessions,
  };
  return {
    ...valuesOf(courseFacts(copy, ctx.charity)),
    sessionId: [],
    // The weeks that it skipped were that term's holidays, so as many sessions follow on without a gap.
    repeatUntil: weekly && dayOf(shiftTime(startAt, WEEK_DAYS * (sessions.length - 1), zone)),
  };
}
