import {
  type Activity,
  type ActivityDetail,
  canCancel,
  canGiveBack,
  isBookingClosed,
} from '@contract/activities';
import type { Instant } from '@contract/dates';

export type NextStep = 'book' | 'giveBack' | 'cannotCome' | 'leaveWaitlist';

/** The one action at the foot of an activity that is still on. A plain Cancel booking is not one. */
export function nextStep(
  activity: Activity,
  {
    isBooked,
    place,
  }: { isBooked?: boolean; place?: Pick<ActivityDetail, 'myBooking' | 'myWaitlistPos'> },
  now: Instant,
): NextStep | undefined {
  const booking = place?.myBooking;
  if (place?.myWaitlistPos && !isBookingClosed(activity, now)) return 'leaveWaitlist';
  if (!isBooked) return 'book';
  if (booking?.cannotCome) return 'cannotCome';
  if (booking && canGiveBack(booking, activity, now)) return 'giveBack';
  const isLastDay = !canCancel(activity, now) && now < activity.startAt;
  return isLastDay && booking?.status !== 'Attended' ? 'cannotCome' : undefined;
}
