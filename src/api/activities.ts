import type { InfiniteData } from '@tanstack/react-query';

import type { DateRange } from '@/constants/app';
import { now } from '@/device/clock';
import type { PagedRemote, Remote } from '@/types/remote';
import type { Activity, Booking } from '@contract/activities';
import { isUpcoming } from '@contract/schedule';

import { api } from './client';
import { periodOf } from './date-ranges';
import { sharedKey } from './keys';
import { inOrder, useListing, useListings, usePlaceWrite } from './listings';
import type { Write } from './queries';
import { queryClient } from './query-client';
import { replacePlace } from './schedule';

export interface ActivityFilter {
  range: DateRange;
  /** Empty for all categories. */
  category: string;
}

function matching(activities: Activity[], { range, category }: ActivityFilter): Activity[] {
  const moment = now();
  const { from = '', to } = periodOf(range, moment);
  return activities
    .filter(
      (activity) =>
        isUpcoming(activity, moment) && activity.startAt >= from && (!to || activity.startAt <= to),
    )
    .filter((activity) => !category || activity.category === category);
}

/** Filtered here too: saved ones end, and one may have moved since the server picked it. */
export function useActivities(filter: ActivityFilter): PagedRemote<Activity> {
  const { range, category } = filter;
  const isFiltered = range !== 'anyDate' || category !== '';
  const list = useListings<Activity>(
    'activity',
    isFiltered ? sharedKey('filteredActivities', range, category) : sharedKey('activities'),
    () => ({ ...periodOf(range, now()), category: category || undefined }),
  );
  const saved = queryClient.getQueryData<InfiniteData<Activity[]>>(sharedKey('activities'));
  const known = list.data ?? (saved && inOrder(saved.pages));
  return { ...list, data: known && matching(known, filter) };
}

export function useActivity(id: string): Remote<Activity> {
  return useListing('activity', id);
}

/** Takes the version that she agreed to. */
export function useBook(activity: Activity): Write<number> {
  const { id } = activity;
  return usePlaceWrite('activity', id, async (version: number) => {
    const { data: myBooking } = await api.post<Booking>(`/activities/${id}/bookings`, { version });
    replacePlace(id, { activities: [{ ...activity, myBooking }] });
  });
}

export function useCancelBooking(activityId: string): Write<Booking> {
  return usePlaceWrite('activity', activityId, async ({ id }: Booking) => {
    await api.delete(`/bookings/${id}`);
    replacePlace(activityId);
  });
}
