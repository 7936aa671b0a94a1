import { useIsFocused } from '@react-navigation/native';
import { type Query, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { QueryName } from '@/constants/storage';
import { RECHECK_MS } from '@/constants/timing';
import { useScreenInView } from '@/device/status';
import { useLanguage } from '@/i18n/translate';
import { useSession } from '@/session/store';
import type { PagedRemote, Remote } from '@/types/remote';

import { publicApi } from './client';
import { toApiError } from './errors';
import { type Key, ownKey } from './keys';
import { keptUpToDate, learn, learnGone, type Listing, nextTurn, useNewest } from './newest';
import { refetch, usePages, type Write } from './queries';
import { queryClient } from './query-client';

// What activities and courses share.

const PATHS = { activity: '/activities', course: '/courses' } as const;

export type ListingKind = keyof typeof PATHS;

/** In the API and in the app alike. */
export function listingPath(kind: ListingKind, id: string): string {
  return `${PATHS[kind]}/${encodeURIComponent(id)}`;
}

/** A listing may have moved since its page was fetched, and may then be on two. */
export function inOrder<Item extends Listing>(pages: Item[][]): Item[] {
  const byId = new Map(pages.flat().map((item) => [item.id, item]));
  return [...byId.values()].sort(
    (a, b) => Date.parse(a.startAt) - Date.parse(b.startAt) || (a.id < b.id ? -1 : 1),
  );
}

export function useListings<Item extends Listing>(
  kind: ListingKind,
  queryKey: Key,
  params: () => object,
  staleTime = 0,
): PagedRemote<Item> {
  const language = useLanguage();
  const { pages, ...remote } = usePages(
    queryKey,
    async (after) => {
      const turn = nextTurn();
      const page = await publicApi.get<Item[]>(PATHS[kind], {
        params: { ...params(), language, after },
      });
      learn(page.data, turn);
      return page.data;
    },
    { staleTime },
  );
  return { ...remote, data: pages && inOrder(pages) };
}

async function fetchListing(kind: ListingKind, id: string): Promise<Listing> {
  const turn = nextTurn();
  try {
    const { data } = await publicApi.get<Listing>(listingPath(kind, id));
    learn([data], turn);
    return data;
  } catch (error) {
    if (toApiError(error).code === 'NOT_FOUND') learnGone(id, turn);
    throw error;
  }
}

/** The newest that the phone knows of it, whichever answer brought that. */
export function useListing<Item extends Listing>(kind: ListingKind, id: string): Remote<Item> {
  // What she has opened is hers, and goes when she signs out.
  useSession();
  const { error, refetch } = useQuery({
    ...keptUpToDate(kind),
    queryKey: ownKey(kind, id),
    queryFn: () => fetchListing(kind, id),
    subscribed: useIsFocused(),
  });
  const known = useNewest(id);
  return {
    data: (known ?? undefined) as Item | undefined,
    error: known === null ? { code: 'NOT_FOUND' } : error,
    refetch,
  };
}

/** A write that takes or gives up a place. A refusal arrives together with what caused it. */
export function usePlaceWrite<Input>(
  kind: ListingKind,
  id: string,
  send: (input: Input) => Promise<void>,
  { waitsForSeats = false }: { waitsForSeats?: boolean } = {},
): Write<Input> {
  return useMutation({
    mutationFn: send,
    onSettled: async (_result, error) => {
      const keys = [ownKey(kind, id), ownKey('schedule')];
      if (error?.code === 'MEMBERS_ONLY') keys.push(ownKey('membership'));
      const fetching = refetch(...keys);
      if (error ? error.code !== 'NO_CONNECTION' : waitsForSeats) await fetching;
    },
  });
}

/** While she is being turned away, keeps asking whether that is still so. */
export function useRechecking(kind: ListingKind, id: string, isTurnedAway: boolean): void {
  const isWatching = useScreenInView() && isTurnedAway;
  useEffect(() => {
    if (!isWatching) return undefined;
    const check = (): void => void refetch(ownKey(kind, id), ownKey('membership'));
    check();
    const timer = setInterval(check, RECHECK_MS);
    return () => clearInterval(timer);
  }, [kind, id, isWatching]);
}

const TRANSLATED_QUERIES: unknown[] = [
  'activities',
  'filteredActivities',
  'courses',
  'schedule',
  'past',
  'posts',
] satisfies QueryName[];

/** Lists come in one language, so a new one needs them again. */
export async function refetchInNewLanguage(): Promise<void> {
  const lists = { predicate: ({ queryKey }: Query) => TRANSLATED_QUERIES.includes(queryKey[1]) };
  await queryClient.cancelQueries(lists);
  await queryClient.invalidateQueries(lists);
}
