import type { PlainDate } from './dates';
import type { Language } from './languages';
import { isSameMeeting, type Meeting, meetingLines, showPrice } from './listings';
import { type NoticeKind, NOTICES } from './notice-kinds';
import type { NoticeTexts } from './notice-texts/en';
import type { NoticeDetails, Update } from './notices';
import type { TimeSpan } from './schedule';
import { translated } from './translations';

/** A language, and its way of writing times. */
export interface Voice {
  language: Language;
  currency: string | undefined;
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

export interface Wordable extends NoticeDetails, Pick<Update, 'plans'> {
  kind: NoticeKind;
}

export function isSessionCancelled({ kind, meetings }: Wordable): boolean {
  return kind === 'CourseChanged' && !meetings?.length;
}

function headlineOf(notice: Wordable): keyof NoticeTexts {
  const { kind, before = [], meetings = [], feeBefore } = notice;
  if (isSessionCancelled(notice))
    return before.length === 1 ? 'sessionCancelled' : 'cancelledByOrganiser';
  const isFeeAlone = feeBefore !== undefined && isSameMeeting(before[0], meetings[0]);
  return isFeeAlone ? 'noticeFee' : NOTICES[kind].headline;
}

function termLines(notice: Wordable, { t, span, currency }: Voice, most: number): string[] {
  const { meetings = [], before, fee, feeBefore } = notice;
  const price = (amount?: number): string[] =>
    amount === undefined ? [] : [showPrice(amount, currency, t('free'))];
  const rest = (all: Meeting[]): string[] => (all.length > most ? [`+${all.length - most}`] : []);
  if (NOTICES[notice.kind].claim === 'seated')
    return [...meetingLines(meetings, span), ...price(fee || undefined)];
  if (!before || isSessionCancelled(notice)) {
    const all = before ?? meetings;
    return [...all.slice(0, most).map(span), ...rest(all)];
  }
  // Among several sessions, it takes the time as well as the venue to tell which is meant.
  const isOneMove = before.length === 1 && meetings.length === 1;
  const side = (label: string, these: Meeting[], others: Meeting[], amount?: number): string[] => {
    const differing = meetingLines(these.slice(0, most), span, isOneMove ? others : []);
    const lines = [...differing, ...rest(these), ...price(amount)];
    return lines.length > 0 ? [`${label}: ${lines.join(' · ')}`] : [];
  };
  // If its time is the same, that says which week's is meant.
  const sameTime = meetings.map(span).filter((time) => isOneMove && before.map(span)[0] === time);
  return [
    ...sameTime,
    ...side(t('now'), meetings, before, fee),
    ...side(t('before'), before, meetings, feeBefore),
  ];
}

/** The one wording of a notice, for the app, a push and the staff's pages. It names `most` meetings at most. */
export function wordNotice(notice: Wordable, voice: Voice, most = Infinity): Wording {
  const { kind, title, translations, day, reason, text, plans = [] } = notice;
  const { t } = voice;
  const { explanation } = NOTICES[kind];
  return {
    headline: t(headlineOf(notice)),
    subject: day
      ? voice.weekday(day)
      : title && translated({ title, translations }, voice.language).title,
    lines: [
      ...termLines(notice, voice, most),
      ...plans.map((plan) => `${voice.hours(plan)} · ${plan.title} · ${plan.venue}`),
      explanation && t(explanation),
      reason && t(`reason${reason}`),
      text,
    ].flatMap((line) => line || []),
  };
}

/** For news of several weeks. What they have in common is said once, after their days. */
export function wordTogether(notices: Wordable[], voice: Voice, most = Infinity): Wording[] {
  const together: Wording[] = [];
  let shared: string[] = [];
  for (const wording of notices.map((notice) => wordNotice(notice, voice, most))) {
    const last = together.at(-1);
    const rest = wording.lines.slice(1);
    if (last?.headline === wording.headline && last.subject === wording.subject) {
      if (String(rest) === String(shared)) last.lines.length -= shared.length;
      last.lines.push(...wording.lines);
    } else together.push(wording);
    shared = rest;
  }
  return together;
}
