import { type InfiniteData, useMutation } from '@tanstack/react-query';

import type { DateRange } from '@/constants/app';
import type { QueryName } from '@/constants/storage';
import { now } from '@/device/clock';
import type { PagedRemote, Remote } from '@/types/remote';
import type { Activity, ActivityDetail, Booking } from '@contract/activities';

import { api } from './client';
import { periodOf } from './date-ranges';
import { ownKey, sharedKey } from './keys';
import { refetch, updateCached, useDetailQuery, usePagedQuery, type Write } from './queries';
import { queryClient } from './query-client';
import { replaceInSchedule } from './schedule';

export interface ActivityFilter {
  range: DateRange;
  /** Empty for all categories. */
  category: string;
}

/** An activity known only from a list lacks `myBooking`. */
export type KnownActivity = Activity & Partial<ActivityDetail>;

function filterSavedList({ range, category }: ActivityFilter): Activity[] | undefined {
  const { from, to } = periodOf(range, now());
  return queryClient
    .getQueryData<InfiniteData<Activity[]>>(sharedKey('activities'))
    ?.pages.flat()
    .filter(
      ({ startAt, endAt }) => (from ? startAt >= from : endAt > now()) && (!to || startAt <= to),
    )
    .filter((activity) => !category || activity.category === category);
}

export function useActivities(filter: ActivityFilter): PagedRemote<Activity> {
  const { range, category } = filter;
  const isFiltered = range !== 'anyDate' || category !== '';
  const list = usePagedQuery<Activity>(
    isFiltered ? sharedKey('filteredActivities', range, category) : sharedKey('activities'),
    '/activities',
    () => ({ ...periodOf(range, now()), category: category || undefined }),
  );
  return { ...list, data: list.data ?? filterSavedList(filter) };
}

export function useActivity(id: string): Remote<KnownActivity> {
  const lists: QueryName[] = ['activities', 'filteredActivities'];
  return useDetailQuery<Activity, ActivityDetail>('activity', lists, '/activities', id);
}

// Saved at once, since the signal may be gone before anything can be fetched again.
function recordBooking(activity: KnownActivity, myBooking: Booking | null): void {
  const { id, title, startAt, endAt, venue } = activity;
  updateCached(ownKey('activity', id), () => ({ ...activity, myBooking }));
  replaceInSchedule(
    (item) => item.activityId === id,
    myBooking
      ? [
          {
            kind: 'Activity',
            activityId: id,
            title,
            startAt,
            endAt,
            venue,
            cancelledByOrganiser: false,
          },
        ]
      : [],
  );
}

function refetchAround({ id }: Activity): void {
  refetch(ownKey('activity', id), ownKey('schedule'));
}

export function useBook(activity: KnownActivity): Write<void> {
  return useMutation({
    mutationFn: async () => {
      const { data } = await api.post<Booking>(`/activities/${activity.id}/bookings`);
      recordBooking(activity, data);
    },
    onSettled: () => refetchAround(activity),
  });
}

export function useCancelBooking(activity: KnownActivity): Write<void> {
  return useMutation({
    mutationFn: async () => {
      await api.delete(`/bookings/${activity.myBooking?.id}`);
      recordBooking(activity, null);
    },
    onSettled: () => refetchAround(activity),
  });
}
