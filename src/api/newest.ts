import { type InfiniteData, replaceEqualDeep } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { QueryName } from '@/constants/storage';
import { trackChanges } from '@/session/changes';
import type { Activity, ActivityDetail } from '@contract/activities';
import type { CourseDetail, ListedCourse } from '@contract/courses';
import type { Places } from '@contract/schedule';

import { queryClient } from './query-client';

// An activity or course arrives in lists, alone and among her places, and each is cached and saved
// apart. Whatever is learned of it is written into every copy, so that no two screens can disagree.

export type Listing = Activity | ListedCourse;

type Change = <Copy extends Listing>(copies: Copy[]) => Copy[];

/** Applies a change to the listings in a query's data. */
type Holder = (data: never, change: Change) => unknown;

const inPages = (data: InfiniteData<Listing[]>, change: Change): unknown => ({
  ...data,
  pages: data.pages.map(change),
});
const alone = (data: Listing, change: Change): unknown => change([data])[0] ?? null;
const inPlaces = (data: Places, change: Change): unknown => ({
  ...data,
  activities: change(data.activities),
  courses: change(data.courses),
});

const HOLDERS: Partial<Record<QueryName, Holder>> = {
  activities: inPages,
  filteredActivities: inPages,
  courses: inPages,
  activity: alone,
  course: alone,
  schedule: inPlaces,
  past: (data: InfiniteData<Places>, change) => ({
    ...data,
    pages: data.pages.map((page) => inPlaces(page, change)),
  }),
};

/** A null record is one that the server no longer has. */
const newest = new Map<string, { turn: number; record: Listing | null }>();
const changed = trackChanges();
let turns = 0;

/** Taken before asking, so that a slow answer cannot undo a later one. A phone's clock can jump. */
export function nextTurn(): number {
  return ++turns;
}

const toNewest: Change = (copies) =>
  copies.flatMap((copy) => {
    const record = newest.get(copy.id)?.record;
    return record === null ? [] : [{ ...copy, ...record }];
  });

function upToDate(name: QueryName, data: unknown): unknown {
  const holder = HOLDERS[name];
  return holder && data ? holder(data as never, toNewest) : data;
}

/** A query's option, which corrects an answer that was overtaken while on its way. */
export function keptUpToDate(name: QueryName): {
  structuralSharing(old: unknown, data: unknown): unknown;
} {
  return { structuralSharing: (old, data) => replaceEqualDeep(old, upToDate(name, data)) };
}

function updateEveryCopy(): void {
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    const data = replaceEqualDeep(state.data, upToDate(queryKey[1] as QueryName, state.data));
    // Its age stays, since the rest of it is no fresher.
    if (data !== state.data)
      queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
  }
  changed.announce();
}

type HerPart = Omit<ActivityDetail, keyof Activity> & Omit<CourseDetail, keyof ListedCourse>;

function forEveryone(copy: Listing & Partial<HerPart>): Listing {
  const { myBooking, myWaitlistPos, myEnrollment, removedAt, attendedBefore, ...listing } = copy;
  // An answer leaves these out when there are none, and that must replace one that staff removed.
  const none = {
    pictureId: undefined,
    drawing: undefined,
    translations: undefined,
    bookingOpensAt: undefined,
  };
  return { ...none, ...listing };
}

function note(id: string, copy: Listing | null, turn: number): void {
  const known = newest.get(id);
  if (known && known.turn > turn) return;
  const record =
    copy && replaceEqualDeep(known?.record, { ...known?.record, ...forEveryone(copy) });
  newest.set(id, { turn, record });
}

export function learn(listings: Listing[], turn: number): void {
  for (const listing of listings) note(listing.id, listing, turn);
  updateEveryCopy();
}

export function learnGone(id: string, turn: number): void {
  note(id, null, turn);
  updateEveryCopy();
}

/** Starts again from what is cached, where the copy that was saved last counts as the newest. */
export function learnFromCache(): void {
  newest.clear();
  const queries = queryClient.getQueryCache().getAll();
  for (const { queryKey, state } of queries.sort(
    (a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt,
  )) {
    const turn = nextTurn();
    if (!state.data) continue;
    HOLDERS[queryKey[1] as QueryName]?.(state.data as never, (copies) => {
      for (const copy of copies) note(copy.id, copy, turn);
      return copies;
    });
  }
  updateEveryCopy();
}

/** Undefined if the phone has never heard of it, and null if it is gone. */
export function useNewest(id: string): Listing | null | undefined {
  return useSyncExternalStore(changed.subscribe, () => newest.get(id)?.record);
}
