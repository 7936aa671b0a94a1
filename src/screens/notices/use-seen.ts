import { useEffect, useState } from 'react';

import { markNoticesRead, useNotices } from '@/api/notices';
import { useScreenInView } from '@/device/status';
import type { Notice } from '@contract/notices';

/** Marks her notices of one screen read while it is in view. Gives them, as unread if they were on arrival. */
export function useSeen(isHere: (notice: Notice) => boolean): Notice[] {
  const notices = useNotices().data?.filter(isHere) ?? [];
  const isInView = useScreenInView();
  const [wereUnread, setWereUnread] = useState<string[]>([]);
  const fresh = notices.filter(({ id, read }) => !read && !wereUnread.includes(id));
  if (fresh.length > 0) setWereUnread([...wereUnread, ...fresh.map(({ id }) => id)]);
  useEffect(() => {
    if (isInView) markNoticesRead(notices);
  });
  return notices.map((notice) => ({ ...notice, read: !wereUnread.includes(notice.id) }));
}
