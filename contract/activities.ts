import { z } from 'zod';

import { ATTENDANCES } from './attendance';
import { addMs, DAY_MS, type Instant } from './dates';
import { listingLookFields } from './translations';

export const activityRecord = z.object({
  id: z.string(),
  title: z.string(),
  category: z.string(),
  description: z.string(),
  startAt: z.string(),
  endAt: z.string(),
  venue: z.string(),
  capacity: z.number(),
  bookedCount: z.number(),
  membersOnly: z.boolean(),
  fee: z.number(),
  bookingOpensAt: z.string().optional(),
  bookingClosesAt: z.string(),
  status: z.enum(['Open', 'Full', 'Cancelled']),
  version: z.number(),
  ...listingLookFields,
});
export type Activity = z.infer<typeof activityRecord>;

export const bookingRecord = z.object({
  id: z.string(),
  activityId: z.string(),
  profileId: z.string(),
  status: z.enum(['Booked', 'Cancelled', ...ATTENDANCES]),
  /** She has said so, and has not come after all. Her seat is then free for others. */
  cannotCome: z.boolean().optional(),
  fromWaitlist: z.boolean().optional(),
  createdAt: z.string(),
});
export type Booking = z.infer<typeof bookingRecord>;

export const activityDetailRecord = activityRecord.extend({
  myBooking: bookingRecord.nullable(),
  myWaitlistPos: z.number().nullable(),
});
export type ActivityDetail = z.infer<typeof activityDetailRecord>;

export const waitlistPlaceRecord = z.object({ position: z.number() });

/** Another day on which an activity is held. */
export const otherDateRecord = activityRecord.omit({
  description: true,
  translations: true,
  pictureId: true,
  drawing: true,
});
export type OtherDate = z.infer<typeof otherDateRecord>;

export function cancelDeadline(activity: { startAt: Instant }): Instant {
  return addMs(activity.startAt, -DAY_MS);
}

export function canCancel(activity: { startAt: Instant }, now: Instant): boolean {
  return now <= cancelDeadline(activity);
}

/** A seat from the waitlist may come when she has other plans, so she can give it back until the start. */
export function canGiveBack(
  booking: Pick<Booking, 'status' | 'fromWaitlist'>,
  activity: { startAt: Instant },
  now: Instant,
): boolean {
  return booking.fromWaitlist === true && booking.status !== 'Attended' && now < activity.startAt;
}

export function isBeforeOpening(activity: { bookingOpensAt?: Instant }, now: Instant): boolean {
  return now < (activity.bookingOpensAt ?? '');
}

export function isBookingClosed(activity: { bookingClosesAt: Instant }, now: Instant): boolean {
  return now >= activity.bookingClosesAt;
}
