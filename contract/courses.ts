import { z } from 'zod';

import type { Instant } from './dates';
import { listingLookFields } from './translations';

const courseRecord = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  membersOnly: z.boolean(),
  capacity: z.number(),
  enrolledCount: z.number(),
  fee: z.number(),
  prerequisites: z.string(),
  enrollClosesAt: z.string(),
  status: z.enum(['Open', 'Full', 'Closed']),
  cancelled: z.boolean(),
  /** These two leave out sessions that were cancelled one by one. */
  sessionsCount: z.number(),
  startAt: z.string(),
  version: z.number(),
  ...listingLookFields,
});
export type Course = z.infer<typeof courseRecord>;

export const sessionRecord = z.object({
  id: z.string(),
  courseId: z.string(),
  startAt: z.string(),
  endAt: z.string(),
  venue: z.string(),
  cancelled: z.boolean(),
});
export type CourseSession = z.infer<typeof sessionRecord>;

export const enrollmentRecord = z.object({
  id: z.string(),
  courseId: z.string(),
  profileId: z.string(),
  status: z.enum(['Enrolled', 'Waitlisted', 'Withdrawn', 'Completed']),
  waitlistPos: z.number().nullable(),
  /** The ids of the sessions where she was marked as here. */
  attended: z.string().array().optional(),
  createdAt: z.string(),
});
export type Enrollment = z.infer<typeof enrollmentRecord>;

const fullCourseRecord = courseRecord.extend({ sessions: z.array(sessionRecord) });
export type FullCourse = z.infer<typeof fullCourseRecord>;

/** A list gives the sessions only when it is asked to. */
export const listedCourseRecord = fullCourseRecord.partial({ sessions: true });
export type ListedCourse = z.infer<typeof listedCourseRecord>;

export const courseDetailRecord = fullCourseRecord.extend({
  myEnrollment: enrollmentRecord.nullable(),
  /** When staff took her seat away, if she has not enrolled again. */
  removedAt: z.string().optional(),
  /** If she has no seat now: the ids of the sessions that she came to while she had one. */
  attendedBefore: z.string().array().optional(),
});
export type CourseDetail = z.infer<typeof courseDetailRecord>;

export function courseStatus(
  course: Pick<Course, 'enrollClosesAt' | 'enrolledCount' | 'capacity'> & {
    cancelled: boolean | number;
  },
  now: Instant,
): Course['status'] {
  if (course.cancelled || now >= course.enrollClosesAt) return 'Closed';
  return course.enrolledCount >= course.capacity ? 'Full' : 'Open';
}

/** A seat is kept once the course starts; a place on the waitlist can always be given up. */
export function canWithdraw(
  enrollment: Pick<Enrollment, 'status'>,
  course: { startAt: Instant },
  now: Instant,
): boolean {
  return enrollment.status === 'Waitlisted' || now < course.startAt;
}

export function holdsSeat(enrollment: Pick<Enrollment, 'status'> | null | undefined): boolean {
  return enrollment?.status === 'Enrolled' || enrollment?.status === 'Completed';
}

export function isCourseOver({ sessions }: ListedCourse, now: Instant): boolean {
  return sessions?.every(({ endAt }) => endAt <= now) ?? false;
}

/**
 * The first session that is on, if they all share its weekday and hours. `slotOf` gives those, in
 * whichever zone they are to be read.
 */
export function weeklySession<Session extends Pick<CourseSession, 'cancelled'>>(
  sessions: Session[],
  slotOf: (session: Session) => string,
): Session | undefined {
  const [first, ...rest] = sessions.filter(({ cancelled }) => !cancelled);
  return first && rest.length > 0 && rest.every((session) => slotOf(session) === slotOf(first))
    ? first
    : undefined;
}

/** The ids of the sessions that she came to, whether or not she still has a seat. */
export function sessionsAttended({ myEnrollment, attendedBefore }: CourseDetail): string[] {
  return attendedBefore ?? myEnrollment?.attended ?? [];
}
