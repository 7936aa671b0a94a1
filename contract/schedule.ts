import { z } from 'zod';

import { activityDetailRecord } from './activities';
import { courseDetailRecord } from './courses';
import { addDays, dateInZone, type Instant, type PlainDate } from './dates';

export const scheduleItemRecord = z.object({
  kind: z.enum(['Activity', 'CourseSession']),
  activityId: z.string().optional(),
  courseId: z.string().optional(),
  title: z.string(),
  startAt: z.string(),
  endAt: z.string(),
  venue: z.string(),
  cancelledByOrganiser: z.boolean(),
  attended: z.boolean().optional(),
  cannotCome: z.boolean().optional(),
});
export type ScheduleItem = z.infer<typeof scheduleItemRecord>;

/** All that she has booked, joined or waits for. One with no place of hers is one that she has left, or was taken off. */
export const placesRecord = z.object({
  activities: activityDetailRecord.array(),
  courses: courseDetailRecord.array(),
  /** They reflect every notice up to this id. */
  asOfNotice: z.string().optional(),
});
export type Places = z.infer<typeof placesRecord>;

export interface TimeSpan {
  startAt: Instant;
  endAt: Instant;
}

/** One ending just as the other starts is no overlap. */
export function overlaps(first: TimeSpan, second: TimeSpan): boolean {
  return first.startAt < second.endAt && second.startAt < first.endAt;
}

/** Neither cancelled nor given up. */
export function isOn({ cancelledByOrganiser, cannotCome }: ScheduleItem): boolean {
  return !cancelledByOrganiser && !cannotCome;
}

export function findClashes(schedule: ScheduleItem[], spans: TimeSpan[]): ScheduleItem[] {
  return schedule.filter((item) => isOn(item) && spans.some((span) => overlaps(item, span)));
}

export function isUpcoming(item: TimeSpan, now: Instant): boolean {
  return item.endAt > now;
}

/** Whether she is booked or enrolled. A session from before she left a course does not count. */
export function hasSeat(
  schedule: (ScheduleItem & { isFormer?: boolean })[] | undefined,
  id: string,
): boolean {
  return (schedule ?? []).some(
    (item) =>
      (item.activityId ?? item.courseId) === id && !item.cancelledByOrganiser && !item.isFormer,
  );
}

/** What she has that starts on this day, and is still on. */
export function plansOn<Item extends ScheduleItem>(
  schedule: Item[],
  day: PlainDate,
  zone: string,
): Item[] {
  // No zone is a day from UTC, so most of a long history is spared the costly look at its date.
  const [from, to] = [addDays(day, -1), addDays(day, 2)];
  return schedule.filter(
    (item) =>
      isOn(item) &&
      item.startAt > from &&
      item.startAt < to &&
      dateInZone(item.startAt, zone) === day,
  );
}
