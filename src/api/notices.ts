import type { InfiniteData } from '@tanstack/react-query';

import { now } from '@/device/clock';
import { useSession } from '@/session/store';
import type { PagedRemote } from '@/types/remote';
import type { Update } from '@/types/updates';
import { currentNews, listingOf } from '@contract/current-news';
import { MAX_PAGE_SIZE } from '@contract/limits';
import { type Notice, NOTICE_KINDS } from '@contract/notices';
import { isUpcoming, plansOn, type ScheduleItem } from '@contract/schedule';

import { useCharity } from './charity';
import { api } from './client';
import { ownKey } from './keys';
import { refetch, updateCached, usePages } from './queries';
import { queryClient } from './query-client';
import { useSchedule } from './schedule';

type Pages = InfiniteData<Notice[]>;

async function fetchPage(after: string | undefined): Promise<Notice[]> {
  const { data } = await api.get<Notice[]>('/me/notices', { params: { after } });
  return data;
}

/** Newest first. */
export function useNotices(): PagedRemote<Notice> {
  const { status } = useSession();
  const { pages, ...remote } = usePages(ownKey('notices'), fetchPage, {
    enabled: status === 'signedIn',
  });
  // A newer server may send kinds that this version cannot word.
  return { ...remote, data: pages?.flat().filter(({ kind }) => NOTICE_KINDS.includes(kind)) };
}

/** Her notices, ready to show. A reminder lists what is still on, and goes once nothing is. */
export function useUpdates(): PagedRemote<Update> {
  const notices = useNotices();
  const schedule = useSchedule();
  const zone = useCharity()?.timeZone ?? 'UTC';
  const upcoming = schedule.data?.filter((item) => isUpcoming(item, now())) ?? [];
  return {
    ...notices,
    data: notices.data
      ?.map((notice): Update =>
        notice.day ? { ...notice, plans: plansOn(upcoming, notice.day, zone) } : notice,
      )
      // A reply that she has read leaves no trace outside Support.
      .filter(({ plans, kind, read }) => plans?.length !== 0 && !(kind === 'TicketReply' && read)),
    refetch: () => Promise.all([notices.refetch(), schedule.refetch()]),
  };
}

/** At once on the phone. If the server is not told, they come back unread, and she reads them twice. */
export function markNoticesRead(notices: Notice[]): void {
  const ids = notices.filter(({ read }) => !read).map(({ id }) => id);
  if (ids.length === 0) return;
  const mark = (notice: Notice): Notice =>
    ids.includes(notice.id) ? { ...notice, read: true } : notice;
  updateCached<Pages>(
    ownKey('notices'),
    (data) => data && { ...data, pages: data.pages.map((page) => page.map(mark)) },
  );
  for (let start = 0; start < ids.length; start += MAX_PAGE_SIZE) {
    api.post('/me/notices/read', { ids: ids.slice(start, start + MAX_PAGE_SIZE) }).then(
      // A list that was fetched meanwhile still had them unread.
      () => refetch(ownKey('notices')),
      () => undefined,
    );
  }
}

/** What leads Home. News that could cost her a journey comes first, the soonest at the top. A reply has its row from her tickets. */
export function mostPressing(updates: Update[]): Update[] {
  const rank = (update: Update): number =>
    Number(update.kind === 'Message' || update.title === undefined);
  const startOf = ({ before, meetings }: Update): number =>
    Date.parse((before?.[0] ?? meetings?.[0])?.startAt ?? '') || 0;
  return currentNews(updates.filter(({ read, kind }) => !read && kind !== 'TicketReply')).sort(
    (a, b) => rank(a) - rank(b) || startOf(a) - startOf(b),
  );
}

/** Whether it has moved, and she has not yet seen that. */
export function hasUnseenChange(notices: Notice[] | undefined, item: ScheduleItem): boolean {
  return (notices ?? []).some(
    (notice) =>
      !notice.read &&
      notice.before &&
      listingOf(notice) === (item.activityId ?? item.courseId) &&
      (item.activityId || notice.meetings?.some(({ startAt }) => startAt === item.startAt)),
  );
}

/** A push says that something has changed, but not what. */
export function refetchAfterPush(): void {
  void queryClient.invalidateQueries();
}
