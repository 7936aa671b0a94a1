import { useIsFocused } from '@react-navigation/native';
import { type InfiniteData, useQuery } from '@tanstack/react-query';

import { type DateRange, MOST_DAYS_OF_ONE_ACTIVITY } from '@/constants/app';
import { localDate } from '@/device/calendar';
import { useNow } from '@/device/clock';
import type { PagedRemote, Remote } from '@/types/remote';
import type { Activity, Booking } from '@contract/activities';
import type { Instant, PlainDate } from '@contract/dates';
import { PAGE_SIZE } from '@contract/limits';
import { isUpcoming, type Places } from '@contract/schedule';

import { api, publicApi } from './client';
import { daysOf, periodOf } from './date-ranges';
import { sharedKey } from './keys';
import { inOrder, useListing, useListings, usePlaceWrite } from './listings';
import type { Write } from './queries';
import { queryClient } from './query-client';
import { replacePlace } from './schedule';

export interface ActivityFilter {
  /** A range, or one day. */
  range: DateRange | PlainDate;
  /** Empty for all categories. */
  category: string;
}

function matching(
  activities: Activity[],
  { range, category }: ActivityFilter,
  now: Instant,
): Activity[] {
  const { from = now, to } = periodOf(range, now);
  return activities
    .filter((activity) => isUpcoming(activity, from) && (!to || activity.startAt <= to))
    .filter((activity) => !category || activity.category === category);
}

export const ALL_ACTIVITIES: ActivityFilter = { range: 'anyDate', category: '' };

export function isFiltered({ range, category }: ActivityFilter): boolean {
  return range !== 'anyDate' || category !== '';
}

function savedActivities(): Activity[] | undefined {
  const saved = queryClient.getQueryData<InfiniteData<Activity[]>>(sharedKey('activities'));
  return saved && inOrder(saved.pages);
}

/** Filtered here too: saved ones end, and one may have moved since the server picked it. */
export function useActivities(filter: ActivityFilter, freshMs = 0): PagedRemote<Activity> {
  const now = useNow();
  const { from, to } = periodOf(filter.range, now);
  const category = filter.category || undefined;
  const list = useListings<Activity>(
    'activity',
    isFiltered(filter)
      ? sharedKey('filteredActivities', from, to, category)
      : sharedKey('activities'),
    () => ({ endsAfter: from, to, category }),
    freshMs,
  );
  if (list.data) return { ...list, data: matching(list.data, filter, now) };
  // The saved list stands in until the server answers, but cannot say that there is nothing past its end.
  const saved = savedActivities();
  const standIn = saved && matching(saved, filter, now);
  return {
    ...list,
    data: standIn?.length === 0 && saved && saved.length >= PAGE_SIZE ? undefined : standIn,
  };
}

/** The days that have something on. Those of the saved list stand in while the server cannot say. */
export function useActivityDays(): PlainDate[] {
  const now = useNow();
  const today = localDate(now);
  const { data = [] } = useQuery({
    queryKey: sharedKey('activityDays', today),
    queryFn: async () => (await publicApi.get<Instant[]>('/activity-days')).data,
    subscribed: useIsFocused(),
  });
  const saved = savedActivities()?.filter((activity) => isUpcoming(activity, now)) ?? [];
  const days = [
    ...data.map(localDate),
    ...saved.flatMap((activity) => daysOf(activity, now).slice(0, MOST_DAYS_OF_ONE_ACTIVITY)),
  ];
  return [...new Set(days)].filter((day) => day >= today).sort();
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

/** Says that she cannot come or, given a booking that says so, takes it back. */
export function useCannotCome(activity: Activity): Write<Booking> {
  return usePlaceWrite('activity', activity.id, async (booking: Booking) => {
    const cannotCome = !booking.cannotCome;
    await api[cannotCome ? 'post' : 'delete'](`/bookings/${booking.id}/cannot-come`);
    replacePlace(activity.id, {
      activities: [{ ...activity, myBooking: { ...booking, cannotCome, seatGiven: false } }],
    });
  });
}

export function bookingIn({ activities }: Places, activityId: string): Booking | undefined {
  return activities.find(({ id }) => id === activityId)?.myBooking ?? undefined;
}
