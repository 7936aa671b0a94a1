import type { NavigationProp } from '@react-navigation/native';

import { markNoticesRead, refetchAfterPush } from '@/api/notices';
import { watchPushes } from '@/device/push';
import type { Notice, NoticeKind } from '@contract/notices';

import { navigator } from './moves';
import type { RootRoutes } from './routes';

type Opener = (navigation: Pick<NavigationProp<RootRoutes>, 'navigate'>, notice: Notice) => void;

/** Its screen marks it read, once she has been shown what changed. */
const toListing: Opener = (navigation, notice) => {
  if (notice.activityId) navigation.navigate('Activity', { id: notice.activityId });
  else if (notice.courseId) navigation.navigate('Course', { id: notice.courseId });
  // It has been deleted, and its row says all that there is.
  else markNoticesRead([notice]);
};

const toMembership: Opener = (navigation) => navigation.navigate('Membership');

const OPENERS: Record<NoticeKind, Opener> = {
  ActivityCancelled: toListing,
  ActivityChanged: toListing,
  BookingCancelled: toListing,
  CourseCancelled: toListing,
  CourseChanged: toListing,
  EnrollmentRemoved: toListing,
  Promoted: toListing,
  Message: toListing,
  MembershipApproved: toMembership,
  MembershipRejected: toMembership,
  RenewalOpen: toMembership,
  Reminder(navigation, notice) {
    markNoticesRead([notice]);
    // Going back to the tabs would close a form that the push has interrupted.
    const pop = navigator
      .getRootState()
      ?.routes.every(({ name }) => name === 'Tabs' || name === 'Updates');
    navigation.navigate('Tabs', { screen: 'HomeTab', params: { screen: 'Schedule' } }, { pop });
  },
  TicketReply: (navigation, { ticketId = '' }) => navigation.navigate('Ticket', { id: ticketId }),
};

export const openUpdate: Opener = (navigation, notice) => OPENERS[notice.kind](navigation, notice);

/** A push names only a notice. Updates looks for it among hers, so another account's opens nothing. */
export function followPushes(): () => void {
  return watchPushes({
    onTap: (noticeId) => navigator.navigate('Updates', { open: noticeId }),
    onArrival: refetchAfterPush,
  });
}
