import { currentChanges } from './current-changes';
import { addMs, DAY_MS, type Instant, type PlainDate } from './dates';
import { isSameTime, type Meeting, termsOf, toMeeting } from './listings';
import { canApply, type MembershipCard } from './membership';
import { type Claim, NOTICES } from './notice-kinds';
import { listingOf, type Notice, type Update } from './notices';
import { isUpcoming, type ScheduleItem } from './schedule';
import type { Translations } from './translations';

// Updates is her history. Anywhere else, news shows only while the record still bears it out and
// its day is not over. Her screens, her pushes and the staff's lists all ask here.

/** For news that is about no day. */
export const NEWS_LASTS_MS = 7 * DAY_MS;

/** An activity or course, as it stands for her. An activity is one session. */
export interface Standing {
  title: string;
  translations?: Translations;
  fee: number;
  /** Soonest first. */
  sessions: (Meeting & { cancelled?: boolean })[];
  cancelled: boolean;
  /** She is booked, enrolled or waiting. */
  hasPlace: boolean;
  hasSeat: boolean;
}

/** Leave out a part, and no news about that part is shown. */
export interface Records {
  now: Instant;
  standingOf?(listingId: string): Standing | undefined;
  /** On a phone, a notice can arrive before the listings that it changed. It is then believed. */
  isAheadOfListings?(notice: Notice): boolean;
  membership?: MembershipCard & { today: PlainDate };
  plansOn?(day: PlainDate): ScheduleItem[];
  /** Those that she may read today. */
  postIds?: string[];
}

/** `formerly` are the times that it was moved from, without her knowing. */
type Expected = Standing & { formerly: Meeting[] };

/** Gives what to put in place of the notice's own details, if it still holds. */
type Test = (notice: Notice, records: Records, standing?: Expected) => Partial<Update> | false;

function isRecent({ createdAt }: Notice, now: Instant): boolean {
  return now < addMs(createdAt, NEWS_LASTS_MS);
}

function isOn({ sessions }: Standing, now: Instant): boolean {
  return sessions.some((session) => isUpcoming(session, now));
}

/** The next time that it is held. */
function nextOf(standing: Standing, now: Instant): Meeting[] {
  return termsOf(standing)
    .meetings.filter((meeting) => isUpcoming(meeting, now))
    .slice(0, 1);
}

function holdsIf(isTrue: unknown, details: Partial<Update> = {}): Partial<Update> | false {
  return Boolean(isTrue) && details;
}

/** News that she should not come lasts while she might, on a day that it has or had. */
function notToCome(notice: Notice, standing: Expected, now: Instant): Partial<Update> | false {
  const days = [...standing.formerly, ...(notice.meetings ?? []), ...standing.sessions]
    .filter((day, index, all) => all.findIndex((other) => isSameTime(day, other)) === index)
    .filter((day) => isUpcoming(day, now))
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
  return holdsIf(days.length > 0, notice.activityId ? { meetings: days.map(toMeeting) } : {});
}

const TESTS: Record<Claim, Test> = {
  cancelled: (notice, { now }, standing) =>
    standing
      ? standing.cancelled && notToCome(notice, standing, now)
      : holdsIf(isRecent(notice, now)),
  takenOff(notice, { now }, standing) {
    // Nothing is kept of a place on a waitlist, or of a course that was then deleted.
    if (!standing) return holdsIf(isRecent(notice, now));
    const details = !standing.hasPlace && notToCome(notice, standing, now);
    if (!details || !standing.cancelled) return details;
    // Its own wording says that only her place is cancelled.
    const kind = notice.activityId ? 'ActivityCancelled' : 'CourseCancelled';
    return { ...details, kind, reason: undefined, text: undefined };
  },
  seated(_notice, { now }, standing) {
    const meetings = standing?.hasSeat && !standing.cancelled ? nextOf(standing, now) : [];
    return holdsIf(meetings.length > 0, { meetings, fee: standing?.fee });
  },
  // What is left of each is worked out from them all, by `currentChanges`.
  changed: (_notice, _records, standing) => holdsIf(standing?.hasPlace && !standing.cancelled),
  // One that was sent afterwards, such as of a bag that was found, is about no day.
  message: (notice, { now }, standing) =>
    holdsIf(
      standing?.hasPlace &&
        (isOn(standing, notice.createdAt) ? isOn(standing, now) : isRecent(notice, now)),
    ),
  approved: (_notice, { membership }) => holdsIf(membership?.status === 'Active'),
  rejected: (_notice, { membership }) => holdsIf(membership?.rejectReason),
  cardChanged: (notice, { now, membership }) => holdsIf(membership && isRecent(notice, now)),
  renewable: (_notice, { membership }) =>
    holdsIf(membership?.status === 'Active' && canApply(membership, membership.today)),
  plans({ day = '' }, { now, plansOn }) {
    const plans = plansOn?.(day).filter((plan) => isUpcoming(plan, now));
    return holdsIf(plans?.length, { plans });
  },
  posted: ({ postId = '' }, { postIds }) => holdsIf(postIds?.includes(postId)),
  // Opening the ticket marks it as read, so an unread one always holds.
  reply: () => ({}),
};

/** Notices with the same topic answer one question, such as whether she has a seat, so the newest is enough. */
function topicOf(notice: Notice): string {
  const { claim, screen } = NOTICES[notice.kind];
  if (screen === 'membership') return screen;
  const isOfHerPlace = claim === 'seated' || claim === 'takenOff';
  return (isOfHerPlace && listingOf(notice)) || notice.id;
}

function asItStands(notice: Notice, records: Records, formerly: Meeting[]): Update[] {
  const [id, { now }] = [listingOf(notice), records];
  if (id && records.isAheadOfListings?.(notice)) {
    const meetings = [...(notice.before ?? []), ...(notice.meetings ?? [])];
    const isOver = meetings.length > 0 && !meetings.some((meeting) => isUpcoming(meeting, now));
    return isOver ? [] : [notice];
  }
  const standing = id ? records.standingOf?.(id) : undefined;
  const details = TESTS[NOTICES[notice.kind].claim](
    notice,
    records,
    standing && { ...standing, formerly },
  );
  const words = standing && { title: standing.title, translations: standing.translations };
  return details ? [{ ...notice, ...words, ...details }] : [];
}

/** Of her notices, newest first, those that still hold, each with what the record says now. */
export function currentNews(notices: Notice[], records: Records): Update[] {
  const topics = new Set<string>();
  const changes = new Map<string, Notice[]>();
  const cancelled = new Set<string>();
  const news: Update[] = [];
  for (const notice of notices) {
    const [id, { claim }] = [listingOf(notice), NOTICES[notice.kind]];
    // A cancellation outdates all that was said before it, such as "See you on Sunday".
    if (topics.has(topicOf(notice)) || (id && cancelled.has(id))) continue;
    topics.add(topicOf(notice));
    if (id && claim === 'cancelled') cancelled.add(id);
    const formerly = notices.flatMap((other) =>
      listingOf(other) === id && !other.told ? (other.before ?? []) : [],
    );
    const current = asItStands(notice, records, formerly);
    if (id && claim === 'changed' && !records.isAheadOfListings?.(notice))
      changes.set(id, [...(changes.get(id) ?? []), ...current]);
    else news.push(...current);
  }
  for (const [id, ofListing] of changes) {
    const standing = records.standingOf?.(id);
    if (standing) news.push(...currentChanges(ofListing, termsOf(standing), records.now));
  }
  return news.sort((a, b) => Number(b.id) - Number(a.id));
}

/** `dueAt` is when it next matters, in milliseconds. */
export type Pressing = Update & { dueAt: number };

/** News that could cost her a journey comes first, the soonest at the top. The rest keeps its order. */
export function mostPressingFirst(news: Update[], { now, standingOf }: Records): Pressing[] {
  const dueAt = (update: Update): number => {
    const { claim, screen } = NOTICES[update.kind];
    if (screen !== 'listing' || claim === 'message') return Number.MAX_SAFE_INTEGER;
    const named = [...(update.before ?? []), ...(update.meetings ?? [])];
    const meetings = named.length > 0 ? named : standingOf?.(listingOf(update) ?? '')?.sessions;
    const starts = (meetings ?? [])
      .filter((meeting) => isUpcoming(meeting, now))
      .map(({ startAt }) => Date.parse(startAt));
    return Math.min(...starts, Number.MAX_SAFE_INTEGER - 1);
  };
  return news
    .map((update) => ({ ...update, dueAt: dueAt(update) }))
    .sort((a, b) => a.dueAt - b.dueAt);
}
