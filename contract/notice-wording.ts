import type { PlainDate } from './dates';
import type { Language } from './languages';
import { type Meeting, meetingLines } from './listings';
import type { NoticeTexts } from './notice-texts/en';
import type { NoticeDetails, NoticeKind } from './notices';
import type { ScheduleItem, TimeSpan } from './schedule';
import { translated } from './translations';

/** A language, and its way of writing times. */
export interface Voice {
  language: Language;
  t(key: keyof NoticeTexts): string;
  span(span: TimeSpan): string;
  hours(span: TimeSpan): string;
  weekday(date: PlainDate): string;
}

/** For where there is little room. */
export const FEW_MEETINGS = 3;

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

export function isSessionCancelled({ kind, meetings }: Wordable): boolean {
  return kind === 'CourseChanged' && !meetings?.length;
}

function headlineOf(notice: Wordable): keyof NoticeTexts {
  if (!isSessionCancelled(notice)) return HEADLINES[notice.kind];
  return notice.before?.length === 1 ? 'sessionCancelled' : 'cancelledByOrganiser';
}

function timeLines(notice: Wordable, { t, span }: Voice, most: number): string[] {
  const { meetings = [], before } = notice;
  const rest = (all: Meeting[]): string[] => (all.length > most ? [`+${all.length - most}`] : []);
  if (!before || isSessionCancelled(notice)) {
    const all = before ?? meetings;
    return [...all.slice(0, most).map(span), ...rest(all)];
  }
  const side = (label: string, these: Meeting[], others: Meeting[]): string[] => {
    // Among a course's sessions, it takes the time as well as the venue to tell which is meant.
    const shared = notice.kind === 'ActivityChanged' ? others : [];
    const lines = [...meetingLines(these.slice(0, most), span, shared), ...rest(these)];
    return lines.length > 0 ? [`${label}: ${lines.join(' · ')}`] : [];
  };
  // If only its venue differs, its time says which week's is meant.
  const sameTime =
    notice.kind === 'ActivityChanged'
      ? meetings.map(span).filter((time) => before.map(span).includes(time))
      : [];
  return [...sameTime, ...side(t('now'), meetings, before), ...side(t('before'), before, meetings)];
}

/** The one wording of a notice, for the app, a push and the staff's pages. It names `most` meetings at most. */
export function wordNotice(notice: Wordable, voice: Voice, most = Infinity): Wording {
  const { kind, title, translations, day, reason, text, plans = [] } = notice;
  const { t } = voice;
  const explanation = EXPLANATIONS[kind];
  return {
    headline: t(headlineOf(notice)),
    subject: day
      ? voice.weekday(day)
      : title && translated({ title, translations }, voice.language).title,
    lines: [
      ...timeLines(notice, voice, most),
      ...plans.map((plan) => `${voice.hours(plan)} · ${plan.title} · ${plan.venue}`),
      explanation && t(explanation),
      reason && t(`reason${reason}`),
      text,
    ].flatMap((line) => line || []),
  };
}
