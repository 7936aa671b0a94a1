import { NO_BREAK_SPACE, SCRIPTS } from '@/constants/languages';
import { TEXTS } from '@/testing/texts';

import { formatter } from './format';
import { errorText } from './problems';
import { loadLanguage, translator } from './translate';

const flat = (text) => (typeof text === 'string' ? text : Object.values(text).join(' '));
const slots = (text) => [...new Set(flat(text).match(/%\{\w+\}/g))].sort();
const sentences = Object.keys(TEXTS.en).filter((key) => !key.startsWith('format'));
const isPlaceName = (key) => /^country[A-Z]{2}$/.test(key);

test.each(['id', 'tl', 'my', 'ta'])(
  '%s has the slots of the English, and not its words',
  (language) => {
    const texts = TEXTS[language];
    for (const key of sentences)
      expect([key, slots(texts[key])]).toEqual([key, slots(TEXTS.en[key])]);
    const loanWords = { id: ['email'], tl: ['email', 'password', 'code'] }[language] ?? [];
    expect(
      sentences.filter((key) => !isPlaceName(key) && flat(texts[key]) === flat(TEXTS.en[key])),
    ).toEqual(loanWords);
    expect([texts.weekdays.length, texts.months.length]).toEqual([7, 12]);
  },
);

test.each([
  ['my', SCRIPTS.burmese],
  ['ta', SCRIPTS.tamil],
])('every %s text is in its own script', (language, script) => {
  expect(sentences.filter((key) => !script.test(flat(TEXTS[language][key])))).toEqual([]);
});

test.each([
  ['en', 13, 'Sun 1_Jan 2090, 12:05_am_– 1:00_pm'],
  ['id', 13, 'Min, 1_Jan 2090, 00.05_– 13.00'],
  ['ta', 13, 'ஞாயிறு, 1_ஜன. 2090, காலை_12:05_– பிற்பகல்_1:00'],
  ['ta', 9, 'ஞாயிறு, 1_ஜன. 2090, காலை_12:05_– 9:00'],
])(
  'a time span in %s until %i, with _ where no line may break',
  async (language, hour, expected) => {
    await loadLanguage(language);
    const span = {
      startAt: new Date(2090, 0, 1, 0, 5).toISOString(),
      endAt: new Date(2090, 0, 1, hour).toISOString(),
    };
    expect(formatter(language, '2027-06-12T04:00:00.000Z').span(span)).toBe(
      expected.replaceAll('_', NO_BREAK_SPACE),
    );
  },
);

test('counts, names with special characters and unknown error codes read properly', () => {
  const t = translator('en');
  expect([t('seatsLeft', { count: 1 }), t('seatsLeft', { count: 2 })]).toEqual([
    '1 seat left',
    '2 seats left',
  ]);
  expect(t('greeting', { name: '$& %{x}' })).toBe('Hello, $& %{x}');
  expect(errorText(t, 'FROM_A_NEWER_SERVER')).toBe(t('errorINTERNAL'));
});
