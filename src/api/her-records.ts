import { holdsSeat } from '@contract/courses';
import type { Records, Standing } from '@contract/current-news';
import { isSameTime } from '@contract/listings';
import { NOTICES } from '@contract/notice-kinds';
import { listingOf, type Notice } from '@contract/notices';
import type { Places, ScheduleItem } from '@contract/schedule';

/** Her places, as news is checked against them. */
export function recordsOf({
  activities,
  courses,
  asOfNotice,
}: Places): Pick<Records, 'standingOf' | 'isAheadOfListings'> {
  function standingOf(listingId: string): Standing | undefined {
    const activity = activities.find(({ id }) => id === listingId);
    if (activity) {
      const { status, myBooking, myWaitlistPos } = activity;
      return {
        ...activity,
        sessions: [activity],
        cancelled: status === 'Cancelled',
        hasPlace: myBooking !== null || myWaitlistPos !== null,
        hasSeat: myBooking !== null && !myBooking.cannotCome,
      };
    }
    const course = courses.find(({ id }) => id === listingId);
    return (
      course && {
        ...course,
        hasPlace: course.myEnrollment !== null,
        hasSeat: holdsSeat(course.myEnrollment),
      }
    );
  }
  // What release 0.2.0 saved does not say how new it is, and counts as up to date.
  return { standingOf, isAheadOfListings: ({ id }) => Number(id) > Number(asOfNotice ?? id) };
}

/** Whether her current news has a change to this day of hers. */
export function isChangedIn(news: Notice[], item: ScheduleItem): boolean {
  return news.some(
    (notice) =>
      NOTICES[notice.kind].claim === 'changed' &&
      listingOf(notice) === listingOf(item) &&
      notice.meetings?.some((meeting) => isSameTime(meeting, item)),
  );
}
