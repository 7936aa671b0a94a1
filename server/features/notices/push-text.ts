import type { Language } from '@contract/languages';
import { NOTICES } from '@contract/notice-kinds';
import { noticesEn, type NoticeTexts } from '@contract/notice-texts/en';
import { noticesId } from '@contract/notice-texts/id';
import { noticesMy } from '@contract/notice-texts/my';
import { noticesTa } from '@contract/notice-texts/ta';
import { noticesTl } from '@contract/notice-texts/tl';
import {
  FEW_MEETINGS,
  type Voice,
  type Wordable,
  type Wording,
  wordTogether,
} from '@contract/notice-wording';

import type { Push } from '../../platform/push/carrier';
import type { CharitySettings } from '../../platform/settings';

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

// A push may hold 4,096 bytes, and a letter may take four.
const LONGEST_TITLE = 150;
const LONGEST_BODY = 500;

type Locale = Pick<CharitySettings, 'timeZone' | 'currency'>;

const voices = new Map<string, Voice>();

function makeVoice(language: Language, { timeZone, currency }: Locale): Voice {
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
    currency,
    t: (key) => TEXTS[language][key],
    hours,
    span: (span) => `${day.format(new Date(span.startAt))}, ${hours(span)}`,
    weekday: (date) => plainDay.format(new Date(date)),
  };
}

/** Times are the charity's: the server does not know her phone's zone. */
export function voiceOf(language: Language, charity: Locale): Voice {
  const key = `${language} ${charity.timeZone} ${charity.currency}`;
  const voice = voices.get(key) ?? makeVoice(language, charity);
  voices.set(key, voice);
  return voice;
}

function clip(text: string, longest: number): string {
  const letters = Array.from(text);
  return letters.length > longest ? `${letters.slice(0, longest).join('')}…` : text;
}

export function asText({ headline, subject, lines }: Wording): string {
  return [`${headline}: ${subject}`, ...lines].join('\n');
}

export function pushText(news: Wordable[], voice: Voice): Pick<Push, 'title' | 'body'> {
  const [first, ...others] = wordTogether(news, voice, FEW_MEETINGS);
  if (!first || news.some(({ kind }) => NOTICES[kind].shows !== 'onLockScreen'))
    return { title: DISCREET_TITLE, body: voice.t('somethingNew') };
  const { headline, subject } = first;
  const lines = [...first.lines, ...others.map(asText)];
  if (!subject) return { title: DISCREET_TITLE, body: headline };
  if (lines.length === 0) return { title: clip(subject, LONGEST_TITLE), body: headline };
  return {
    title: clip(`${headline}: ${subject}`, LONGEST_TITLE),
    body: clip(lines.join('\n'), LONGEST_BODY),
  };
}
