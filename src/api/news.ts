import { useEffect } from 'react';

import { MAX_UNREAD_NOTICES } from '@/constants/app';
import { useNow } from '@/device/clock';
import type { PagedRemote } from '@/types/remote';
import { currentNews, mostPressingFirst, type Records } from '@contract/current-news';
import { NOTICES } from '@contract/notice-kinds';
import type { Update } from '@contract/notices';
import { plansOn } from '@contract/schedule';

import { useCharity } from './charity';
import { recordsOf } from './her-records';
import { useLookingForNews, useNotices } from './notices';
import { usePosts } from './posts';
import { useSchedule } from './schedule';

/** What the phone knows now of her places and plans. */
export function useRecords(): Records {
  const { data: schedule = [], places } = useSchedule();
  const zone = useCharity()?.timeZone ?? 'UTC';
  useLookingForNews();
  return { now: useNow(), ...recordsOf(places), plansOn: (day) => plansOn(schedule, day, zone) };
}

function usePostIds(): string[] | undefined {
  return usePosts().data?.map(({ id }) => id);
}

/** What she has not opened and still holds, most pressing first. A reply has its row from her tickets. */
export function useUnreadNews(membership?: Records['membership']): Update[] {
  const records = { ...useRecords(), membership, postIds: usePostIds() };
  const { data = [], error, loadMore } = useNotices();
  // Edits of a long series can fill a page, and tomorrow's news may lie behind them.
  const mayHaveMore = data.at(-1)?.read === false && data.length < MAX_UNREAD_NOTICES && !error;
  useEffect(() => void (mayHaveMore && loadMore?.()), [mayHaveMore, loadMore]);
  const unread = data.filter(({ read, kind }) => !read && NOTICES[kind].screen !== 'ticket');
  return mostPressingFirst(currentNews(unread, records), records);
}

/** Her history. Only a reminder, which has no words of its own, lists what is still on and goes once nothing is. */
export function useUpdates(): PagedRemote<Update> {
  const [notices, schedule, records] = [useNotices(), useSchedule(), useRecords()];
  const postIds = usePostIds();
  return {
    ...notices,
    data: notices.data
      // A reply that she has read leaves no trace outside Support.
      ?.filter(({ kind, read }) => !(read && NOTICES[kind].shows === 'behindPin'))
      .filter(({ postId }) => !postId || !postIds || postIds.includes(postId))
      .flatMap((notice) => (notice.day ? currentNews([notice], records) : notice)),
    refetch: () => Promise.all([notices.refetch(), schedule.refetch()]),
  };
}
