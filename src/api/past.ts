import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { PAST_FRESH_MS } from '@/constants/timing';
import { useNow } from '@/device/clock';
import { useLanguage } from '@/i18n/translate';
import { useSession } from '@/session/store';
import type { PagedRemote } from '@/types/remote';
import type { Plan } from '@/types/updates';
import type { Instant } from '@contract/dates';
import { PAST_PAGE_SIZE } from '@contract/limits';
import { isOver } from '@contract/listings';
import type { Places } from '@contract/schedule';

import { ownKey } from './keys';
import { keptUpToDate, type Listing } from './newest';
import { type KnownPlaces, scheduleOf, withPast } from './plans';
import { fetchPlaces, useSchedule } from './schedule';

/** The first page has none, and ends at the server's own time. */
type Cursor = { to: Instant; after: string } | null;

function cursorAfter({ activities }: Places): Cursor {
  const last = activities[PAST_PAGE_SIZE - 1];
  return last ? { to: last.endAt, after: last.id } : null;
}

interface Past extends PagedRemote<Plan> {
  places: KnownPlaces;
  /** False until the first page has come, or been read from the phone. */
  isKnown: boolean;
  /** Pages that have not come hold only what ended by then. */
  loadedBackTo?: Instant;
}

/** As `useSchedule`, with as much of her past as has been fetched. Unless it `isWanted`, with none. */
export function usePast(isWanted = true): Past {
  const [language, { status }, recent] = [useLanguage(), useSession(), useSchedule()];
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...keptUpToDate('past'),
    queryKey: ownKey('past'),
    queryFn: ({ pageParam }) => fetchPlaces('/me/past', { language, ...pageParam }),
    initialPageParam: null as Cursor,
    getNextPageParam: cursorAfter,
    staleTime: PAST_FRESH_MS,
    enabled: isWanted && status === 'signedIn',
    subscribed: useIsFocused(),
  });
  const pages = isWanted ? data?.pages : undefined;
  const places = useMemo(() => withPast(recent.places, pages ?? []), [recent.places, pages]);
  const plans = useMemo(() => scheduleOf(places, language), [places, language]);
  const lastPage = pages?.at(-1);
  return {
    data: recent.data || pages ? plans : undefined,
    error: (isWanted ? error : null) ?? recent.error,
    refetch: () => Promise.all([isWanted && refetch(), recent.refetch()]),
    loadMore: isWanted && hasNextPage ? () => fetchNextPage({ cancelRefetch: false }) : undefined,
    places,
    isKnown: pages !== undefined,
    loadedBackTo: lastPage && cursorAfter(lastPage)?.to,
  };
}

/** For the screen of one activity or course, which may be long over. */
export function usePlacesAround(listing: Listing | undefined): Past {
  const now = useNow();
  return usePast(listing !== undefined && isOver(listing, now));
}
