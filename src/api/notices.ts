import type { InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';

import { NEWS_POLL_MS } from '@/constants/timing';
import { useScreenInView } from '@/device/status';
import { useSession } from '@/session/store';
import type { PagedRemote } from '@/types/remote';
import { MAX_PAGE_SIZE } from '@contract/limits';
import { NOTICE_KINDS } from '@contract/notice-kinds';
import type { Notice } from '@contract/notices';

import { api } from './client';
import { ownKey } from './keys';
import { refetch, updateCached, usePages } from './queries';
import { queryClient } from './query-client';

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

/** A push says that something has changed, but not what. */
export function refetchAfterPush(): void {
  void queryClient.invalidateQueries();
}

/** Asks for the newest alone, which costs her little. */
async function lookForNews(): Promise<void> {
  const { data } = await api.get<Notice[]>('/me/notices', { params: { limit: 1 } });
  const known = queryClient.getQueryData<Pages>(ownKey('notices'))?.pages[0]?.[0];
  if (Number(data[0]?.id) > Number(known?.id ?? 0)) refetchAfterPush();
}

/** For a phone that gets no pushes, while a screen stays in view. */
export function useLookingForNews(): void {
  const { status } = useSession();
  const isLooking = useScreenInView() && status === 'signedIn';
  useEffect(() => {
    if (!isLooking) return undefined;
    const timer = setInterval(() => void lookForNews().catch(() => undefined), NEWS_POLL_MS);
    return () => clearInterval(timer);
  }, [isLooking]);
}
