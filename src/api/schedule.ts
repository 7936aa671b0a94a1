import { useMemo } from 'react';

import { RECENT_PLACES_MS } from '@/constants/timing';
import { useNow } from '@/device/clock';
import { useLanguage } from '@/i18n/translate';
import type { Remote } from '@/types/remote';
import type { Plan } from '@/types/updates';
import { addMs } from '@contract/dates';
import type { Places } from '@contract/schedule';

import { api } from './client';
import { ownKey } from './keys';
import { learn, nextTurn } from './newest';
import { type KnownPlaces, scheduleOf } from './plans';
import { updateCached, useOwnQuery } from './queries';

const NO_PLACES: KnownPlaces = { activities: [], courses: [], asOfNotice: '0' };

export async function fetchPlaces(path: string, params: object): Promise<Places> {
  const turn = nextTurn();
  const { data } = await api.get<Places>(path, { params });
  learn([...data.activities, ...data.courses], turn);
  return data;
}

/** The one source of what she has booked, joined or waits for, on every screen. What is long over is in `usePast`. */
export function useSchedule(): Remote<Plan[]> & { places: KnownPlaces } {
  const language = useLanguage();
  const from = addMs(useNow(), -RECENT_PLACES_MS);
  const { data, ...remote } = useOwnQuery('schedule', () =>
    fetchPlaces('/me/places', { language, from }),
  );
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
