import type { NoticeTexts } from './notice-texts/en';

/** What a notice says of her records. `current-news.ts` has a test for each. */
export type Claim =
  | 'cancelled'
  | 'takenOff'
  | 'seated'
  | 'changed'
  | 'message'
  | 'approved'
  | 'rejected'
  | 'cardChanged'
  | 'renewable'
  | 'plans'
  | 'posted'
  | 'reply';

export type NoticeScreen = 'listing' | 'membership' | 'post' | 'schedule' | 'ticket';

interface KindRules {
  headline: keyof NoticeTexts;
  explanation?: keyof NoticeTexts;
  claim: Claim;
  /** Where a tap leads. */
  screen: NoticeScreen;
  /** Where it may be read: on her lock screen, in the app, or only once her PIN is given. */
  shows: 'onLockScreen' | 'inApp' | 'behindPin';
}

const OF_LISTING = { screen: 'listing', shows: 'onLockScreen' } as const;

const KINDS = {
  ActivityCancelled: { ...OF_LISTING, headline: 'cancelledByOrganiser', claim: 'cancelled' },
  ActivityChanged: { ...OF_LISTING, headline: 'noticeChanged', claim: 'changed' },
  Booked: { ...OF_LISTING, headline: 'noticeSeat', claim: 'seated' },
  BookingCancelled: {
    ...OF_LISTING,
    headline: 'cancelledByOrganiser',
    explanation: 'placeCancelledActivity',
    claim: 'takenOff',
  },
  CourseCancelled: { ...OF_LISTING, headline: 'cancelledByOrganiser', claim: 'cancelled' },
  CourseChanged: { ...OF_LISTING, headline: 'noticeChanged', claim: 'changed' },
  EnrollmentRemoved: {
    ...OF_LISTING,
    headline: 'cancelledByOrganiser',
    explanation: 'placeCancelledCourse',
    claim: 'takenOff',
  },
  Promoted: { ...OF_LISTING, headline: 'noticeSeat', claim: 'seated' },
  Message: { ...OF_LISTING, headline: 'noticeMessage', claim: 'message' },
  MembershipApproved: {
    headline: 'noticeApproved',
    claim: 'approved',
    screen: 'membership',
    shows: 'onLockScreen',
  },
  // Its push reads like that of a reply to a ticket, so that push proves nothing to an onlooker.
  MembershipRejected: {
    headline: 'noticeRejected',
    claim: 'rejected',
    screen: 'membership',
    shows: 'inApp',
  },
  MembershipChanged: {
    headline: 'noticeMembershipChanged',
    claim: 'cardChanged',
    screen: 'membership',
    shows: 'inApp',
  },
  RenewalOpen: {
    headline: 'noticeRenewal',
    claim: 'renewable',
    screen: 'membership',
    shows: 'onLockScreen',
  },
  Reminder: {
    headline: 'noticeReminder',
    claim: 'plans',
    screen: 'schedule',
    shows: 'onLockScreen',
  },
  News: { headline: 'noticeNews', claim: 'posted', screen: 'post', shows: 'onLockScreen' },
  TicketReply: { headline: 'newReply', claim: 'reply', screen: 'ticket', shows: 'behindPin' },
} satisfies Record<string, KindRules>;

export type NoticeKind = keyof typeof KINDS;

export const NOTICES: Record<NoticeKind, KindRules> = KINDS;
export const NOTICE_KINDS = Object.keys(KINDS) as NoticeKind[];

/** A kind that this release does not know is private. */
export function showsWithoutPin({ kind }: { kind: NoticeKind }): boolean {
  return kind in NOTICES && NOTICES[kind].shows !== 'behindPin';
}
