import { sql } from 'kysely';

import type { Instant } from '@contract/dates';
import { plainCharacters } from '@contract/fields';
import { type Meeting, meetingsOnlyIn, toMeeting } from '@contract/listings';
import type { NoticeDetails, NoticeKind } from '@contract/notices';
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
  before: Meeting[];
  after: Meeting[];
}

/** Tells of the times and venues that differ and are not over. */
export async function tellOfChange(
  trx: Trx,
  subject: Subject,
  { before, after, isSpelling, ...reason }: Change,
  now: Instant,
): Promise<void> {
  const nameOf = isSpelling ? (): string => '' : wordsOf;
  const [gone, added] = [
    meetingsOnlyIn(before, after, nameOf),
    meetingsOnlyIn(after, before, nameOf),
  ];
  const endAt = [...gone, ...added]
    .map((meeting) => meeting.endAt)
    .sort()
    .at(-1);
  if (!endAt) return;
  const inOrder = (meetings: Meeting[]): Meeting[] =>
    meetings.map(toMeeting).sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
  const kind = subject.ref.activityId ? 'ActivityChanged' : 'CourseChanged';
  const news = newsOf({ ...subject, endAt }, kind, {
    ...reason,
    before: inOrder(gone),
    meetings: inOrder(added),
  });
  await tellAll(trx, seatHolders(trx, subject.ref), news, now);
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
