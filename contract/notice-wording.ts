import type { PlainDate } from './dates';
import { type Meeting, meetingLines } from './listings';
import type { NoticeTexts } from './notice-texts/en';
import type { NoticeDetails, NoticeKind } from './notices';
import type { ScheduleItem, TimeSpan } from './schedule';

/** A language, and its way of writing times. */
export interface Voice {
  t(key: keyof NoticeTexts): string;
  span(span: TimeSpan): string;
  hours(span: TimeSpan): string;
  weekday(date: PlainDate): string;
}

export interface Wording {
  headline: string;
  subject: string | undefined;
  lines: string[];
}

export interface Wordable extends NoticeDetails {
  kind: NoticeKind;
  /** For a reminder: what she still has on its day. */
  plans?: ScheduleItem[];
}

const HEADLINES: Record<NoticeKind, keyof NoticeTexts> = {
  ActivityCancelled: 'cancelledByOrganiser',
  ActivityChanged: 'noticeChanged',
  BookingCancelled: 'cancelledByOrganiser',
  CourseCancelled: 'cancelledByOrganiser',
  CourseChanged: 'noticeChanged',
  EnrollmentRemoved: 'cancelledByOrganiser',
  Promoted: 'noticePromoted',
  MembershipApproved: 'noticeApproved',
  MembershipRejected: 'noticeRejected',
  RenewalOpen: 'noticeRenewal',
  Reminder: 'noticeReminder',
  Message: 'noticeMessage',
  TicketReply: 'newReply',
};

const EXPLANATIONS: Partial<Record<NoticeKind, keyof NoticeTexts>> = {
  BookingCancelled: 'placeCancelledActivity',
  EnrollmentRemoved: 'placeCancelledCourse',
};

const MEETINGS_NAMED = 3;

export function isSessionCancelled({ kind, meetings }: Wordable): boolean {
  return kind === 'CourseChanged' && !meetings?.length;
}

function timeLines(notice: Wordable, { t, span }: Voice): string[] {
  const { meetings = [], before } = notice;
  const rest = (all: Meeting[]): string[] =>
    all.length > MEETINGS_NAMED ? [`+${all.length - MEETINGS_NAMED}`] : [];
  if (!before || isSessionCancelled(notice)) {
    const all = before ?? meetings;
    return [...all.slice(0, MEETINGS_NAMED).map(span), ...rest(all)];
  }
  const side = (label: string, these: Meeting[], others: Meeting[]): string[] => {
    // Among a course's sessions, it takes the time as well as the venue to tell which is meant.
    const shared = notice.kind === 'ActivityChanged' ? others : [];
    const lines = [...meetingLines(these.slice(0, MEETINGS_NAMED), span, shared), ...rest(these)];
    return lines.length > 0 ? [`${label}: ${lines.join(' · ')}`] : [];
  };
  // If only its venue differs, its time says which week's is meant.
  const sameTime =
    notice.kind === 'ActivityChanged'
      ? meetings.map(span).filter((time) => before.map(span).includes(time))
      : [];
  return [...sameTime, ...side(t('now'), meetings, before), ...side(t('before'), before, meetings)];
}

/** The one wording of a notice, for the app, a push and the staff's pages. */
export function wordNotice(notice: Wordable, voice: Voice): Wording {
  const { kind, title, day, reason, text, plans = [] } = notice;
  const { t } = voice;
  const explanation = EXPLANATIONS[kind];
  return {
    headline: t(isSessionCancelled(notice) ? 'sessionCancelled' : HEADLINES[kind]),
    subject: day ? voice.weekday(day) : title,
    lines: [
      ...timeLines(notice, voice),
      ...plans.map((plan) => `${voice.hours(plan)} · ${plan.title} · ${plan.venue}`),
      explanation && t(explanation),
      reason && t(`reason${reason}`),
      text,
    ].flatMap((line) => line || []),
  };
}
