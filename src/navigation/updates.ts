import type { NavigationProp } from '@react-navigation/native';

import { markNoticesRead, refetchAfterPush } from '@/api/notices';
import { watchPushes } from '@/device/push';
import { NOTICES, type NoticeScreen } from '@contract/notice-kinds';
import type { Notice } from '@contract/notices';

import { navigator } from './moves';
import type { RootRoutes } from './routes';

type Opener = (navigation: Pick<NavigationProp<RootRoutes>, 'navigate'>, notice: Notice) => void;

/** Each screen marks it read, once she has been shown what changed. */
const OPENERS: Record<NoticeScreen, Opener> = {
  listing(navigation, notice) {
    if (notice.activityId) navigation.navigate('Activity', { id: notice.activityId });
    else if (notice.courseId) navigation.navigate('Course', { id: notice.courseId });
    // It has been deleted, and its row says all that there is.
    else markNoticesRead([notice]);
  },
  membership: (navigation) => navigation.navigate('Membership'),
  post: (navigation, { postId = '' }) => navigation.navigate('Post', { id: postId }),
  schedule(navigation, notice) {
    markNoticesRead([notice]);
    // Going back to the tabs would close a form that the push has interrupted.
    const pop = navigator
      .getRootState()
      ?.routes.every(({ name }) => name === 'Tabs' || name === 'Updates');
    navigation.navigate('Tabs', { screen: 'HomeTab', params: { screen: 'Schedule' } }, { pop });
  },
  ticket: (navigation, { ticketId = '' }) => navigation.navigate('Ticket', { id: ticketId }),
};

export const openUpdate: Opener = (navigation, notice) =>
  OPENERS[NOTICES[notice.kind].screen](navigation, notice);

/** A push names only a notice. Updates looks for it among hers, so another account's opens nothing. */
export function followPushes(): () => void {
  return watchPushes({
    onTap: (noticeId) => navigator.navigate('Updates', { open: noticeId }),
    onArrival: refetchAfterPush,
  });
}
