import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';

import type { QueryName } from '@/constants/storage';
import { useSession } from '@/session/store';
import type { PagedRemote, Remote } from '@/types/remote';
import { PAGE_SIZE } from '@contract/limits';

import { api, publicApi } from './client';
import type { ApiError } from './errors';
import { type Key, ownKey, sharedKey } from './keys';
import { queryClient } from './query-client';

export type Write<Input, Result = unknown> = UseMutationResult<Result, ApiError, Input>;

// A screen follows a query only while it is in view, and so fetches again on coming back.

export function useOwnQuery<Data>(name: QueryName, path: string): Remote<Data> {
  const { status } = useSession();
  const { data, error, refetch } = useQuery({
    queryKey: ownKey(name),
    queryFn: async ({ signal }) => (await api.get<Data>(path, { signal })).data,
    enabled: status === 'signedIn',
    subscribed: useIsFocused(),
  });
  return { data, error, refetch };
}

interface Listed {
  id: string;
}

export function usePagedQuery<Item extends Listed>(
  queryKey: Key,
  path: string,
  params: () => object = () => ({}),
): PagedRemote<Item> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam }) =>
      (
        await publicApi.get<Item[]>(path, {
          params: { ...params(), after: pageParam || undefined },
        })
      ).data,
    initialPageParam: '',
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1)?.id : undefined),
    subscribed: useIsFocused(),
  });
  const loadMore = hasNextPage ? () => fetchNextPage({ cancelRefetch: false }) : undefined;
  return { data: data?.pages.flat(), error, refetch, loadMore };
}

function findListed<Item extends Listed>(
  lists: QueryName[],
  id: string,
  since: number,
): Item | undefined {
  return lists
    .flatMap((name) => queryClient.getQueryCache().findAll({ queryKey: sharedKey(name) }))
    .filter(({ state }) => state.dataUpdatedAt > since)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<Item[]>).pages.flat())
    .find((item) => item.id === id);
}

/** Until the detail arrives, and wherever a list is newer, gives what the lists know. */
export function useDetailQuery<Item extends Listed, Detail extends Item>(
  name: QueryName,
  lists: QueryName[],
  path: string,
  id: string,
): Remote<Item & Partial<Detail>> {
  // The key depends on who is signed in, so a change must draw the screen again.
  useSession();
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: ownKey(name, id),
    queryFn: async ({ signal }) =>
      (await api.get<Detail>(`${path}/${encodeURIComponent(id)}`, { signal })).data,
    subscribed: useIsFocused(),
  });
  const listed = findListed<Item>(lists, id, dataUpdatedAt);
  return {
    data: listed ? ({ ...data, ...listed } as Item & Partial<Detail>) : data,
    error,
    refetch,
  };
}

/** Shows a write's result at once. An older answer still on its way must not undo it. */
export function updateCached<Data>(
  queryKey: Key,
  change: (data: Data | undefined) => Data | undefined,
): void {
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Data>(queryKey, change);
}

export function refetch(...keys: Key[]): void {
  for (const queryKey of keys) void queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
}
