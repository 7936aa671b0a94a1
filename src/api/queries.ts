import { useIsFocused } from '@react-navigation/native';
import {
  notifyManager,
  replaceEqualDeep,
  useInfiniteQuery,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';

import type { QueryName } from '@/constants/storage';
import { useSession } from '@/session/store';
import type { PagedRemote, Remote } from '@/types/remote';
import { PAGE_SIZE } from '@contract/limits';

import { api } from './client';
import type { ApiError } from './errors';
import { type Key, ownKey } from './keys';
import { keptUpToDate } from './newest';
import { queryClient } from './query-client';

export type Write<Input, Result = unknown> = UseMutationResult<Result, ApiError, Input>;

// A screen follows a query only while it is in view, and so fetches again on coming back.

export function useOwnQuery<Data>(
  name: QueryName,
  source: string | (() => Promise<Data>),
  { enabled = true, refetchInterval }: { enabled?: boolean; refetchInterval?: number } = {},
): Remote<Data> {
  const { status } = useSession();
  const { data, error, refetch } = useQuery({
    ...keptUpToDate(name),
    queryKey: ownKey(name),
    queryFn: async (context) =>
      typeof source === 'string'
        ? (await api.get<Data>(source, { signal: context.signal })).data
        : source(),
    enabled: enabled && status === 'signedIn',
    refetchInterval,
    subscribed: useIsFocused(),
  });
  return { data, error, refetch };
}

/** A list that comes in pages, each after the last id of the one before. */
export function usePages<Item extends { id: string }>(
  queryKey: Key,
  fetchPage: (after: string | undefined) => Promise<Item[]>,
  options: { enabled?: boolean; staleTime?: number } = {},
): Omit<PagedRemote<Item>, 'data'> & { pages: Item[][] | undefined } {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...keptUpToDate(queryKey[1]),
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1)?.id : undefined),
    ...options,
    subscribed: useIsFocused(),
  });
  const loadMore = hasNextPage ? () => fetchNextPage({ cancelRefetch: false }) : undefined;
  return { pages: data?.pages, error, refetch, loadMore };
}

/** Reads the cache without fetching, also from outside any screen. */
export function useCached<Value>(read: () => Value): Value {
  useSession();
  const last = useRef<Value>(undefined);
  return useSyncExternalStore(
    onCacheChange,
    () => (last.current = replaceEqualDeep(last.current, read())),
  );
}

function onCacheChange(listener: () => void): () => void {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));
}

/** Shows a write's result at once. An older answer still on its way must not undo it. */
export function updateCached<Data>(
  queryKey: Key,
  change: (data: Data | undefined) => Data | undefined,
): void {
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Data>(queryKey, change);
}

/** Resolves when each has been answered, or has failed. */
export async function refetch(...keys: Key[]): Promise<void> {
  await Promise.all(
    keys.map((queryKey) => queryClient.invalidateQueries({ queryKey, refetchType: 'all' })),
  );
}
