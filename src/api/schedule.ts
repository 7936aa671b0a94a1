import { useMemo } from 'react';

import type { Remote } from '@/types/remote';
import type { Places, ScheduleItem } from '@contract/schedule';

import { api } from './client';
import { ownKey } from './keys';
import { learn, nextTurn } from './newest';
import { updateCached, useOwnQuery } from './queries';

export interface KnownPlaces extends Places {
  /** A schedule that release 0.1.0 saved, without the records, until the server first answers. */
  bare?: ScheduleItem[];
}

const NO_PLACES: KnownPlaces = { activities: [], courses: [] };

async function fetchPlaces(): Promise<KnownPlaces> {
  const turn = nextTurn();
  const { data } = await api.get<Places>('/me/places');
  learn([...data.activities, ...data.courses], turn);
  return data;
}

function scheduleOf({ activities, courses, bare = [] }: KnownPlaces): ScheduleItem[] {
  const booked = activities.map(
    ({ id, title, startAt, endAt, venue, status, myBooking }): ScheduleItem => ({
      kind: 'Activity',
      activityId: id,
      title,
      startAt,
      endAt,
      venue,
      cancelledByOrganiser: status === 'Cancelled' || !myBooking,
    }),
  );
  const enrolled = courses
    .filter(({ myEnrollment }) => myEnrollment?.status === 'Enrolled')
    .flatMap(({ title, sessions }) =>
      sessions.map((session): ScheduleItem => ({
        ...session,
        kind: 'CourseSession',
        title,
        cancelledByOrganiser: false,
      })),
    );
  return [...booked, ...enrolled, ...bare].sort(
    (a, b) => Date.parse(a.startAt) - Date.parse(b.startAt),
  );
}

/** The one source of what she has booked, joined or waits for, on every screen. */
export function useSchedule(): Remote<ScheduleItem[]> & { places: KnownPlaces } {
  const { data, ...remote } = useOwnQuery('schedule', fetchPlaces);
  return {
    ...remote,
    data: useMemo(() => data && scheduleOf(data), [data]),
    places: data ?? NO_PLACES,
  };
}

/** Saved at once, since the signal may be gone before anything can be fetched again. */
export function replacePlace(
  id: string,
  { activities = [], courses = [] }: Partial<Places> = {},
): void {
  updateCached<KnownPlaces>(ownKey('schedule'), (places = NO_PLACES) => ({
    activities: [...places.activities.filter((activity) => activity.id !== id), ...activities],
    courses: [...places.courses.filter((course) => course.id !== id), ...courses],
    bare: places.bare?.filter((item) => (item.activityId ?? item.courseId) !== id),
  }));
}
