import { meetingsOnlyIn, termsDiffer } from './listings';
import type { Notice, NoticeKind } from './notices';

/** After one of these, what she was told earlier of her place or its times no longer holds. */
const DECISIVE: NoticeKind[] = [
  'ActivityCancelled',
  'BookingCancelled',
  'CourseCancelled',
  'EnrollmentRemoved',
  'Promoted',
];

export function listingOf(notice: Notice): string | undefined {
  return notice.activityId ?? notice.courseId;
}

/** Two changes to one meeting, as one. Undefined if they are about different ones. */
function joined(older: Notice, newer: Notice): Notice | undefined {
  const [between, replaced] = [older.meetings ?? [], newer.before ?? []];
  const untouched = meetingsOnlyIn(between, replaced);
  const isActivity = older.kind === 'ActivityChanged';
  if (!older.before || (!isActivity && untouched.length === between.length)) return undefined;
  // An activity is one meeting, even if its venue's spelling was mended between the two.
  const before = isActivity
    ? older.before
    : [...older.before, ...meetingsOnlyIn(replaced, between)];
  const meetings = [...(isActivity ? [] : untouched), ...(newer.meetings ?? [])];
  const isMovedBack = !termsDiffer({ fee: 0, meetings: before }, { fee: 0, meetings });
  return isMovedBack ? newer : { ...newer, before, meetings };
}

/** Of notices that are newest first, what still holds. */
export function currentNews<News extends Notice>(notices: News[]): News[] {
  const current: News[] = [];
  for (const notice of notices) {
    const listing = notice.kind !== 'Message' && listingOf(notice);
    const later = current.filter((other) => listing && listingOf(other) === listing);
    if (later.some(({ kind }) => DECISIVE.includes(kind))) continue;
    const newer = later.find((other) => other.before && joined(notice, other));
    if (newer) current[current.indexOf(newer)] = { ...newer, ...joined(notice, newer) };
    else current.push(notice);
  }
  return current;
}
