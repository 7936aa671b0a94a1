import { useMemo } from 'react';

import { useLanguage } from '@/i18n/translate';
import type { Remote } from '@/types/remote';
import type { Plan } from '@/types/updates';
import { type CourseDetail, holdsSeat } from '@contract/courses';
import type { Language } from '@contract/languages';
import { isUpcoming, type Places, type ScheduleItem } from '@contract/schedule';
import { translated } from '@contract/translations';

import { api } from './client';
import { ownKey } from './keys';
import { learn, nextTurn } from './newest';
import { updateCached, useOwnQuery } from './queries';

export interface KnownPlaces extends Places {
  /** A schedule that release 0.1.0 saved, without the records, until the server first answers. */
  bare?: ScheduleItem[];
}

const NO_PLACES: KnownPlaces = { activities: [], courses: [], asOfNotice: '0' };

async function fetchPlaces(language: Language): Promise<KnownPlaces> {
  const turn = nextTurn();
  const { data } = await api.get<Places>('/me/places', { params: { language } });
  learn([...data.activities, ...data.courses], turn);
  return data;
}

function sessionsOf(course: CourseDetail): Plan[] {
  const { title, sessions, myEnrollment, removedAt, cancelled } = course;
  if (!holdsSeat(myEnrollment) && !removedAt) return [];
  return sessions
    .filter((session) => !removedAt || isUpcoming(session, removedAt))
    .map((session) => ({
      ...session,
      kind: 'CourseSession',
      title,
      cancelledByOrganiser: session.cancelled || removedAt !== undefined,
      isPlaceOnly: removedAt !== undefined && !cancelled,
      attended: myEnrollment?.attended?.includes(session.id),
      pictured: course,
    }));
}

function scheduleOf({ activities, courses, bare = [] }: KnownPlaces, language: Language): Plan[] {
  const booked = activities.map((activity): Plan => {
    const { id, title, startAt, endAt, venue, status, myBooking } = translated(activity, language);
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
  });
  return [
    ...booked,
    ...courses.flatMap((course) => sessionsOf(translated(course, language))),
    ...bare,
  ].sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
}

/** The one source of what she has booked, joined or waits for, on every screen. */
export function useSchedule(): Remote<Plan[]> & { places: KnownPlaces } {
  const language = useLanguage();
  const { data, ...remote } = useOwnQuery('schedule', () => fetchPlaces(language));
  return {
    ...remote,
    data: useMemo(() => data && scheduleOf(data, language), [data, language]),
    places: data ?? NO_PLACES,
  };
}

/** Saved at once, since the signal may be gone before anything can be fetched again. */
export function replacePlace(
  id: string,
  { activities = [], courses = [] }: Partial<Places> = {},
): void {
  updateCached<KnownPlaces>(ownKey('schedule'), (places = NO_PLACES) => ({
    ...places,
    activities: [...places.activities.filter((activity) => activity.id !== id), ...activities],
    courses: [...places.courses.filter((course) => course.id !== id), ...courses],
    bare: places.bare?.filter((item) => (item.activityId ?? item.courseId) !== id),
  }));
}
