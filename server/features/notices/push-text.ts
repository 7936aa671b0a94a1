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

// A push may hold 4,096 bytes. Expo puts the text in twice, beside fields of its own.
const TITLE_BYTES = 400;
const BODY_BYTES = 1200;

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

/** As it travels, in JSON. A Burmese letter takes three, and a line break two. */
function bytesOf(text: string): number {
  return Buffer.byteLength(JSON.stringify(text));
}

const letters = new Intl.Segmenter();

/** Cuts between whole letters, so that none loses its marks. */
function clip(text: string, mostBytes: number): string {
  if (bytesOf(text) <= mostBytes) return text;
  let kept = '';
  for (const { segment } of letters.segment(text)) {
    if (bytesOf(`${kept}${segment}…`) > mostBytes) break;
    kept += segment;
  }
  return `${kept}…`;
}

export function asText({ headline, subject, lines }: Wording): string {
  return [`${headline}: ${subject}`, ...lines].join('\n');
}

type PushText = Pick<Push, 'title' | 'body'>;

/** Undefined if any of it is private. */
function wholeText(news: Wordable[], voice: Voice): PushText | undefined {
  const [first, ...others] = wordTogether(news, voice, FEW_MEETINGS);
  if (!first || news.some(({ kind }) => NOTICES[kind].shows !== 'onLockScreen')) return undefined;
  const { headline, subject } = first;
  const lines = [...first.lines, ...others.map(asText)];
  if (!subject) return { title: DISCREET_TITLE, body: headline };
  if (lines.length === 0) return { title: subject, body: headline };
  return { title: `${headline}: ${subject}`, body: lines.join('\n') };
}

/** `more` is how many other updates wait: a phone that was off may get only the last push. */
export function pushText(news: Wordable[], voice: Voice, more: number): PushText {
  const whole = wholeText(news, voice);
  // With no count, which an onlooker could compare with Updates to learn that something is hidden.
  if (!whole) return { title: DISCREET_TITLE, body: voice.t('somethingNew') };
  const { title, body } = whole;
  const ending = more > 0 ? `\n${voice.t('moreInUpdates').replace('%{count}', String(more))}` : '';
  return {
    title: clip(title, TITLE_BYTES),
    body: clip(body, BODY_BYTES - bytesOf(ending)) + ending,
  };
}
