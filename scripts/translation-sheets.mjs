// Every translated text of the product, as the rows of a sheet. translations.mjs builds and runs it.
import { readFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';

import { noticesEn } from '../contract/notice-texts/en';
import { resetMail } from '../server/features/accounts/reset-mail';
import { SLIP_TEXTS } from '../server/features/people/slip-texts';
import { FALLBACK_TEXTS } from '../server/main/fallback';
import { toCsv } from '../server/platform/csv';
import { LANGUAGE_NAMES } from '../src/constants/languages';
import { en } from '../src/i18n/en';
import { id } from '../src/i18n/id';
import { my } from '../src/i18n/my';
import { ta } from '../src/i18n/ta';
import { tl } from '../src/i18n/tl';

export const SHEET_NAMES = { id: 'Indonesian', tl: 'Tagalog', my: 'Burmese', ta: 'Tamil' };

/** The app's texts include those of contract/notice-texts and contract/phrase-texts. */
const APP_TEXTS = { en, id, tl, my, ta };

/** The texts of safety, the most pressing first, by key or by the start of one. */
const SAFETY = [
  ['Support: the danger notice', ['dangerNotice', 'emergency', 'call', 'dialYourself']],
  ['Support: under the pictures of her problems', ['problems']],
  ['Support: phrases that she and a caseworker send', ['phrases']],
  ['Welcome: the way to the helplines', ['getHelp']],
  ['Her lock screen, when Support has replied', ['somethingNew']],
  ['The page with helplines, where the app cannot open', ['fallback']],
];

const OUTSIDE_THE_APP = {
  slip: 'A printed slip',
  passwordMail: 'Mail: a new password',
  accountMail: 'Mail: a new account',
};

function textsIn(language) {
  const mail = (typed) => resetMail({ language, typed }, '%{link}');
  return {
    ...APP_TEXTS[language],
    languageName: LANGUAGE_NAMES[language],
    fallback: FALLBACK_TEXTS[language],
    slip: SLIP_TEXTS[language],
    passwordMail: mail(undefined),
    accountMail: mail({}),
  };
}

/** Gives `[key, text]` for each text, with keys such as `problems.Hurt`. */
function flatten(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value.trim()]] : flatten(value, `${prefix}${key}.`),
  );
}

/** Each key's part of the app, which is the comment that heads its group in the English file. */
const PARTS = Object.fromEntries(
  readFileSync('src/i18n/en.ts', 'utf8')
    .split(/\n\n {2}\/\/ |\n {2}\/\/ (?=Dates\n)/)
    .slice(1)
    .flatMap((group) => {
      const part = /^[^,\n]*/.exec(group)[0];
      return [...group.matchAll(/^ {2}(\w+):/gm)].map(([, key]) => [key, part]);
    }),
);

function placeOf(key) {
  const [name] = key.split('.');
  const rank = SAFETY.findIndex(([, names]) => names.includes(name));
  if (rank >= 0) return { rank, where: SAFETY[rank][0] };
  const where =
    name in noticesEn ? 'Updates and pushes' : (OUTSIDE_THE_APP[name] ?? PARTS[name] ?? 'Accounts');
  return { rank: SAFETY.length + (where === 'Support' ? 0 : 1), where };
}

export function sheetFor(language) {
  const translated = new Map(flatten(textsIn(language)));
  const rows = flatten(textsIn('en'))
    .map(([key, english]) => ({ key, english, ...placeOf(key) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ key, english, rank, where }) => [
      rank <= SAFETY.length ? 'Safety' : '',
      where,
      english,
      translated.get(key),
      '',
      key,
    ]);
  const headings = [
    'Check first',
    'Where it shows',
    'English',
    `${SHEET_NAMES[language]} (model-written)`,
    'Your correction',
    'Key',
  ];
  return text(toCsv(headings, [rows]));
}
