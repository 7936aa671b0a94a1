import { markNoticesRead, refetchAfterPush } from '@/api/notices';
import { watchPushes } from '@/device/push';
import type { Notice, NoticeKind } from '@contract/notices';

import { navigator } from './moves';

type Opener = (notice: Notice) => void;

/** Its screen marks it read, once she has been shown what changed. */
const toListing: Opener = (notice) => {
  if (notice.activityId) navigator.navigate('Activity', { id: notice.activityId });
  else if (notice.courseId) navigator.navigate('Course', { id: notice.courseId });
  // It has been deleted, and its row says all that there is.
  else markNoticesRead([notice]);
};

const toMembership: Opener = () => navigator.navigate('Membership');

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
  Reminder(notice) {
    markNoticesRead([notice]);
    // Going back to the tabs would close a form that the push has interrupted.
    const pop = navigator
      .getRootState()
      ?.routes.every(({ name }) => name === 'Tabs' || name === 'Updates');
    navigator.navigate('Tabs', { screen: 'HomeTab', params: { screen: 'Schedule' } }, { pop });
  },
  TicketReply: ({ ticketId = '' }) => navigator.navigate('Ticket', { id: ticketId }),
};

export function openUpdate(notice: Notice): void {
  OPENERS[notice.kind](notice);
}

/** A push names only a notice. Updates looks for it among hers, so another account's opens nothing. */
export function followPushes(): () => void {
  return watchPushes({
    onTap: (noticeId) => navigator.navigate('Updates', { open: noticeId }),
    onArrival: refetchAfterPush,
  });
}
