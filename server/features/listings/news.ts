import { sql } from 'kysely';

import type { Instant } from '@contract/dates';
import { plainCharacters } from '@contract/fields';
import { type Meeting, meetingsOnlyIn, type Terms, toMeeting } from '@contract/listings';
import type { NoticeKind } from '@contract/notice-kinds';
import type { NoticeDetails } from '@contract/notices';
import { isUpcoming } from '@contract/schedule';
import type { Translations } from '@contract/translations';

import type { Reader, Trx } from '../../platform/db/database';
import { noLongerApplies } from '../../platform/errors';
import { type Audience, type News, tellAll } from '../notices/tell';

// What those who have a place at an activity or course are told.

export const BOOKED = sql.lit('Booked' as const);
// Written into the SQL, because a partial index is not used for a bound value.
export const LIVE = sql<boolean>`"enrollments"."status" <> 'Withdrawn'`;

export type ListingRef =
  { activityId: string; courseId?: never } | { courseId: string; activityId?: never };

export type Reason = Pick<NoticeDetails, 'reason' | 'text'>;

/** An activity or course, as its notices name it. */
export interface Subject {
  ref: ListingRef;
  title: string;
  translations?: Translations;
  endAt: Instant;
}

export function seatHolders(db: Reader, { activityId, courseId }: ListingRef): Audience {
  return activityId === undefined
    ? db
        .selectFrom('enrollments')
        .select('profileId')
        .where('courseId', '=', courseId)
        .where(LIVE)
        .where('status', '=', 'Enrolled')
    : db
        .selectFrom('bookings')
        .select('profileId')
        .where('activityId', '=', activityId)
        .where('status', '=', BOOKED);
}

/** Those with a seat, and those who wait for one. */
export function placeHolders(db: Reader, ref: ListingRef): Audience {
  return ref.activityId === undefined
    ? db
        .selectFrom('enrollments')
        .select('profileId')
        .where('courseId', '=', ref.courseId)
        .where(LIVE)
    : seatHolders(db, ref).union(
        db.selectFrom('waitlist').select('profileId').where('activityId', '=', ref.activityId),
      );
}

export function newsOf(subject: Subject, kind: NoticeKind, details?: NoticeDetails): News {
  const { ref, title, endAt } = subject;
  const titles = Object.entries(subject.translations ?? {}).flatMap(([language, words]) =>
    words.title ? [[language, { title: words.title }]] : [],
  );
  const translations = titles.length > 0 ? Object.fromEntries(titles) : undefined;
  return { ...ref, kind, details: { title, translations, ...details }, expiresAt: endAt };
}

/** Capitals, spaces and punctuation make no other place. */
function wordsOf(venue: string): string {
  return String(
    plainCharacters(venue)
      .toLowerCase()
      .match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? venue,
  );
}

export interface Editing {
  now: Instant;
  /** Staff say that the place is the same, and only its name was wrong. */
  isSpelling?: boolean;
}

interface Change extends Reason, Pick<Editing, 'isSpelling'> {
  before: Terms;
  after: Terms;
}

function inOrder(meetings: Meeting[]): Meeting[] {
  return meetings.map(toMeeting).sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
}

/** Tells of the times, venues and fee that differ, unless all that they are about is over. */
export async function tellOfChange(
  trx: Trx,
  subject: Subject,
  { before, after, isSpelling, ...reason }: Change,
  now: Instant,
): Promise<void> {
  const nameOf = isSpelling ? (): string => '' : wordsOf;
  const gone = inOrder(meetingsOnlyIn(before.meetings, after.meetings, nameOf));
  const added = inOrder(meetingsOnlyIn(after.meetings, before.meetings, nameOf));
  const next = inOrder(after.meetings).find((meeting) => isUpcoming(meeting, now));
  const say = async (details: NoticeDetails, endAt: Instant): Promise<void> => {
    const kind = subject.ref.activityId ? 'ActivityChanged' : 'CourseChanged';
    const news = newsOf({ ...subject, endAt }, kind, details);
    // Whoever waits may be given a seat on the new terms. A session that is off asks nothing of her.
    const audience = details.meetings?.length ? placeHolders : seatHolders;
    await tellAll(trx, audience(trx, subject.ref), news, now);
  };
  const fees = next && before.fee !== after.fee && { fee: after.fee, feeBefore: before.fee };
  const ends = [...gone, ...added].map(({ endAt }) => endAt);
  // With a fee, a notice needs a meeting that is on, or it would read as a cancellation.
  const isOneNotice = fees && added.length > 0;
  if (isOneNotice) ends.push(subject.endAt);
  const endAt = ends.sort().at(-1);
  if (endAt)
    await say({ ...reason, before: gone, meetings: added, ...(isOneNotice && fees) }, endAt);
  if (fees && !isOneNotice) await say({ ...fees, before: [next], meetings: [next] }, subject.endAt);
}

/** For a seat that staff or the waitlist gave her, on terms that she may never have seen. */
export function seatNews(
  subject: Subject,
  kind: 'Booked' | 'Promoted',
  { fee, meetings }: Terms,
  now: Instant,
): News {
  const next = meetings.filter((meeting) => isUpcoming(meeting, now)).slice(0, 1);
  return newsOf(subject, kind, { meetings: next, fee });
}

export async function sendMessage(
  trx: Trx,
  subject: Subject,
  text: string,
  now: Instant,
): Promise<number> {
  const news = newsOf(subject, 'Message', { text });
  // Afterwards there may still be something to say, such as that a bag was found.
  if (subject.endAt <= now) delete news.expiresAt;
  const told = await tellAll(trx, seatHolders(trx, subject.ref), news, now);
  if (told === 0) throw noLongerApplies('Nobody has a seat, so there is nobody to send this to.');
  return told;
}
