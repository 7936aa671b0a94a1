import type { Language } from '@contract/languages';
import { noticesEn, type NoticeTexts } from '@contract/notice-texts/en';
import { noticesId } from '@contract/notice-texts/id';
import { noticesMy } from '@contract/notice-texts/my';
import { noticesTa } from '@contract/notice-texts/ta';
import { noticesTl } from '@contract/notice-texts/tl';
import { FEW_MEETINGS, type Voice, type Wordable, wordNotice } from '@contract/notice-wording';
import type { NoticeKind } from '@contract/notices';

import type { Push } from '../../platform/push/carrier';

const TEXTS: Record<Language, NoticeTexts> = {
  en: noticesEn,
  id: noticesId,
  tl: noticesTl,
  my: noticesMy,
  ta: noticesTa,
};
const LOCALES: Record<Language, string> = { en: 'en-SG', id: 'id', tl: 'fil', my: 'my', ta: 'ta' };

/** The name under the app's icon, which says nothing of the charity. */
const DISCREET_TITLE = 'Community Hub';

// Others read her lock screen. A rejection shares the text, so that it does not give a ticket away.
const DISCREET: NoticeKind[] = ['TicketReply', 'MembershipRejected'];

// A push may hold 4,096 bytes, and a letter may take four.
const LONGEST_TITLE = 150;
const LONGEST_BODY = 500;

const voices = new Map<string, Voice>();

function makeVoice(language: Language, timeZone: string): Voice {
  const format = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(LOCALES[language], { timeZone, numberingSystem: 'latn', ...options });
  const DAY = { weekday: 'short', day: 'numeric', month: 'short' } as const;
  const [day, plainDay, time] = [
    format(DAY),
    format({ ...DAY, timeZone: 'UTC' }),
    format({ timeStyle: 'short' }),
  ];
  const hours: Voice['hours'] = ({ startAt, endAt }) => {
    const [start, end] = [new Date(startAt), new Date(endAt)];
    const endDay = day.format(end) === day.format(start) ? '' : `${day.format(end)}, `;
    return `${time.format(start)} – ${endDay}${time.format(end)}`;
  };
  return {
    language,
    t: (key) => TEXTS[language][key],
    hours,
    span: (span) => `${day.format(new Date(span.startAt))}, ${hours(span)}`,
    weekday: (date) => plainDay.format(new Date(date)),
  };
}

/** Times are the charity's: the server does not know her phone's zone. */
export function voiceOf(language: Language, timeZone: string): Voice {
  const key = `${language} ${timeZone}`;
  const voice = voices.get(key) ?? makeVoice(language, timeZone);
  voices.set(key, voice);
  return voice;
}

function clip(text: string, longest: number): string {
  const letters = Array.from(text);
  return letters.length > longest ? `${letters.slice(0, longest).join('')}…` : text;
}

export function pushText(notice: Wordable, voice: Voice): Pick<Push, 'title' | 'body'> {
  if (DISCREET.includes(notice.kind))
    return { title: DISCREET_TITLE, body: voice.t('somethingNew') };
  const { headline, subject, lines } = wordNotice(notice, voice, FEW_MEETINGS);
  if (!subject) return { title: DISCREET_TITLE, body: headline };
  if (lines.length === 0) return { title: clip(subject, LONGEST_TITLE), body: headline };
  return {
    title: clip(`${headline}: ${subject}`, LONGEST_TITLE),
    body: clip(lines.join('\n'), LONGEST_BODY),
  };
}
