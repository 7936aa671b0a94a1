import { z } from 'zod';

import { ATTENDANCES } from './attendance';
import { addMs, DAY_MS, type Instant } from './dates';
import { presentationFields } from './translations';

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
  bookingClosesAt: z.string(),
  status: z.enum(['Open', 'Full', 'Cancelled']),
  version: z.number(),
  ...presentationFields,
});
export type Activity = z.infer<typeof activityRecord>;

export const bookingRecord = z.object({
  id: z.string(),
  activityId: z.string(),
  profileId: z.string(),
  status: z.enum(['Booked', 'Cancelled', ...ATTENDANCES]),
  /** She has said so, and has not come after all. */
  cannotCome: z.boolean().optional(),
  seatGiven: z.boolean().optional(),
  createdAt: z.string(),
});
export type Booking = z.infer<typeof bookingRecord>;

export const activityDetailRecord = activityRecord.extend({ myBooking: bookingRecord.nullable() });
export type ActivityDetail = z.infer<typeof activityDetailRecord>;

export function cancelDeadline(activity: { startAt: Instant }): Instant {
  return addMs(activity.startAt, -DAY_MS);
}

export function canCancel(activity: { startAt: Instant }, now: Instant): boolean {
  return now <= cancelDeadline(activity);
}

export function isBookingClosed(activity: { bookingClosesAt: Instant }, now: Instant): boolean {
  return now >= activity.bookingClosesAt;
}
