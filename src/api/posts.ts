import { useIsFocused } from '@react-navigation/native';
import { type InfiniteData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { POSTS_FRESH_MS } from '@/constants/timing';
import { useLanguage } from '@/i18n/translate';
import type { Remote } from '@/types/remote';
import { type MembershipCard, statusOn } from '@contract/membership';
import type { Notice } from '@contract/notices';
import { isShownOn, type Post } from '@contract/posts';
import { translated } from '@contract/translations';

import { api } from './client';
import { ownKey } from './keys';
import { useCharityToday } from './membership';
import { useCached } from './queries';
import { queryClient } from './query-client';

function cachedCard(): MembershipCard | undefined {
  return queryClient.getQueryData(ownKey('membership'));
}

function newestAnnounced(): string | undefined {
  const notices = queryClient.getQueryData<InfiniteData<Notice[]>>(ownKey('notices'));
  return notices?.pages[0]?.find(({ postId }) => postId)?.postId;
}

/** Her membership and newest news when posts were last asked for. A change in either outdates them. */
let askedWith: string | undefined;

/** Those that she may read today, in her language, newest first. */
export function usePosts(staleTime = POSTS_FRESH_MS): Remote<Post[]> & { isFetching: boolean } {
  const [language, today, isFocused] = [useLanguage(), useCharityToday(), useIsFocused()];
  const card = useCached(cachedCard);
  const isMember = card !== undefined && statusOn(card, today) === 'Active';
  const isOutsider = card !== undefined && !isMember;
  const { data, error, refetch, isFetching } = useQuery({
    queryKey: ownKey('posts'),
    queryFn: async () => (await api.get<Post[]>('/posts', { params: { language } })).data,
    staleTime,
    subscribed: isFocused,
  });
  const known = [isMember, useCached(newestAnnounced)].join();
  useEffect(() => {
    if (!isFocused || askedWith === known) return;
    askedWith = known;
    void refetch({ cancelRefetch: false });
  }, [isFocused, known, refetch]);
  return {
    data: data
      ?.filter((post) => isShownOn(post, today) && !(post.membersOnly && isOutsider))
      .map((post) => translated(post, language)),
    error,
    refetch,
    isFetching,
  };
}

/** Null if it is withdrawn, over, or not for her. */
export function usePost(id: string, staleTime?: number): Remote<Post | null> {
  const { data, error, refetch, isFetching } = usePosts(staleTime);
  const isMissing = data !== undefined && !isFetching && !error;
  const post = data?.find((each) => each.id === id);
  return { data: post ?? (isMissing ? null : undefined), error, refetch };
}
