import type { Plan } from '@/types/updates';
import type { ActivityDetail } from '@contract/activities';
import { type CourseDetail, holdsSeat, sessionsAttended } from '@contract/courses';
import type { Language } from '@contract/languages';
import { isUpcoming, type Places, type ScheduleItem } from '@contract/schedule';
import { translated } from '@contract/translations';

// Her schedule, worked out from her places.

export interface KnownPlaces extends Places {
  /** A schedule that release 0.1.0 saved, without the records, until the server first answers. */
  bare?: ScheduleItem[];
}

/** With no seat now, she keeps the sessions that she came to, and those from before staff removed her. */
function sessionsOf(course: CourseDetail): Plan[] {
  const { title, sessions, myEnrollment, removedAt, cancelled } = course;
  const [isSeated, attendedIds] = [holdsSeat(myEnrollment), sessionsAttended(course)];
  return sessions.flatMap((session): Plan | [] => {
    const attended = attendedIds.includes(session.id);
    if (!isSeated && !attended && !removedAt) return [];
    const isTakenOff = !attended && removedAt !== undefined && isUpcoming(session, removedAt);
    return {
      ...session,
      kind: 'CourseSession',
      title,
      cancelledByOrganiser: session.cancelled || isTakenOff,
      isPlaceOnly: isTakenOff && !cancelled,
      isFormer: !isSeated,
      attended,
      pictured: course,
    };
  });
}

/** A place on the waitlist is no plan yet. */
function bookingOf(activity: ActivityDetail): Plan | [] {
  const { id, title, startAt, endAt, venue, status, myBooking, myWaitlistPos } = activity;
  if (!myBooking && myWaitlistPos) return [];
  return {
    kind: 'Activity',
    activityId: id,
    title,
    startAt,
    endAt,
    venue,
    cancelledByOrganiser: status === 'Cancelled' || !myBooking,
    isPlaceOnly: status !== 'Cancelled' && !myBooking,
    attended: myBooking?.status === 'Attended',
    cannotCome: myBooking?.cannotCome,
    pictured: activity,
  };
}

export function scheduleOf(
  { activities, courses, bare = [] }: KnownPlaces,
  language: Language,
): Plan[] {
  return [
    ...activities.flatMap((activity) => bookingOf(translated(activity, language))),
    ...courses.flatMap((course) => sessionsOf(translated(course, language))),
    ...bare,
  ].sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
}

/** Her places are the newer, so they count where both have a record. */
export function withPast(places: KnownPlaces, pages: Places[]): KnownPlaces {
  const all = [...pages, places];
  const once = <Item extends { id: string }>(items: Item[]): Item[] => [
    ...new Map(items.map((item) => [item.id, item])).values(),
  ];
  return {
    activities: once(all.flatMap(({ activities }) => activities)),
    courses: once(all.flatMap(({ courses }) => courses)),
    bare: pages.length === 0 ? places.bare : undefined,
  };
}
