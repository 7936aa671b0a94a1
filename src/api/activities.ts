import { useIsFocused } from '@react-navigation/native';
import { type InfiniteData, useQuery } from '@tanstack/react-query';

import { type DateRange, MOST_DAYS_OF_ONE_ACTIVITY } from '@/constants/app';
import { localDate } from '@/device/calendar';
import { useNow } from '@/device/clock';
import type { PagedRemote, Remote } from '@/types/remote';
import type { Activity, ActivityDetail, Booking, OtherDate } from '@contract/activities';
import type { Instant, PlainDate } from '@contract/dates';
import { PAGE_SIZE } from '@contract/limits';
import { isUpcoming, type Places } from '@contract/schedule';

import { api, publicApi } from './client';
import { daysOf, periodOf } from './date-ranges';
import { sharedKey } from './keys';
import { inOrder, listingPath, useListing, useListings, usePlaceWrite } from './listings';
import type { Write } from './queries';
import { queryClient } from './query-client';
import { replacePlace, useSchedule } from './schedule';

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

/** Soonest first. Those of the saved list stand in while the server cannot say. */
export function useOtherDates(activity: Activity | undefined): OtherDate[] {
  const now = useNow();
  const id = activity?.id ?? '';
  const { data } = useQuery({
    queryKey: sharedKey('otherDates', id),
    queryFn: async () =>
      (await publicApi.get<OtherDate[]>(`${listingPath('activity', id)}/dates`)).data,
    enabled: activity !== undefined,
    subscribed: useIsFocused(),
  });
  const dates = data ?? savedActivities()?.filter(({ title }) => title === activity?.title) ?? [];
  return dates.filter(
    (date) => date.id !== id && date.startAt > now && date.status !== 'Cancelled',
  );
}

/** Asks for a seat, or else a place on the waitlist. Takes the version that she agreed to. */
export function useBook(activity: Activity, isForWaitlist: boolean): Write<number> {
  const { id } = activity;
  const myBooking = bookingIn(useSchedule().places, id) ?? null;
  return usePlaceWrite('activity', id, async (version: number) => {
    if (isForWaitlist) {
      const { data } = await api.post<{ position: number }>(`/activities/${id}/waitlist`, {
        version,
      });
      keepPlace(activity, myBooking, data.position);
    } else {
      const { data } = await api.post<Booking>(`/activities/${id}/bookings`, { version });
      keepPlace(activity, data);
    }
  });
}

function keepPlace(
  activity: Activity,
  myBooking: Booking | null,
  myWaitlistPos: number | null = null,
): void {
  const hasPlace = myBooking !== null || myWaitlistPos !== null;
  replacePlace(activity.id, {
    activities: hasPlace ? [{ ...activity, myBooking, myWaitlistPos }] : [],
  });
}

export function useLeaveWaitlist(activityId: string): Write<ActivityDetail> {
  return usePlaceWrite('activity', activityId, async (place: ActivityDetail) => {
    await api.delete(`/activities/${activityId}/waitlist`);
    keepPlace(place, place.myBooking);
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
  const send = async (booking: Booking): Promise<void> => {
    const cannotCome = !booking.cannotCome;
    await api[cannotCome ? 'post' : 'delete'](`/bookings/${booking.id}/cannot-come`);
    keepPlace(activity, { ...booking, cannotCome });
  };
  // What she is offered next depends on whether her seat went to someone who waited.
  return usePlaceWrite('activity', activity.id, send, { waitsForSeats: true });
}

export function activityIn({ activities }: Places, activityId: string): ActivityDetail | undefined {
  return activities.find(({ id }) => id === activityId);
}

export function bookingIn(places: Places, activityId: string): Booking | undefined {
  return activityIn(places, activityId)?.myBooking ?? undefined;
}
