import type { z } from 'zod';

import { plainCharacters, plainDate, text } from '@contract/fields';
import { LANGUAGES } from '@contract/languages';
import type { LengthLimit } from '@contract/limits';

import { readPhone } from './phones';

// How each kind of value is read, as staff type it or a spreadsheet saves it.

/** Singapore's: the number on a pass or card, and a work permit's own. An email address named after one is left alone. */
const PERMIT_NUMBER =
  /(?:(?<![a-z\d])|(?<=fin|nric))[STFGM](?:[ -]?\d){7}[ -]?[A-Z](?![a-z\d]|\S*@)|(?<=(?:wp|permit)\D{0,6})\d(?: ?\d){8}(?!\d)|^0 \d{8}$/gi;
export const MASK = '•••••';

export function withoutPermitNumbers(words: string): string {
  if (!/\d{3}/.test(words)) return words;
  return words.replace(PERMIT_NUMBER, (number) => MASK + number.replace(/[ -]/g, '').slice(-4));
}

export function tidy(typed: string): string {
  if (/^[!-~]+( [!-~]+)*$/.test(typed)) return typed;
  return typed
    .normalize()
    .replace(/\s+/g, ' ')
    .replace(/^[ \u200b-\u200f]+|[ \u200b-\u200f]+$/g, '');
}

/** Starts a cell of which only the end may be shown. */
export const CUT = '…';

type Reading = string | { problem: string };
export type Read = (typed: string, callingCode: string | undefined) => Reading;

const SHORTENED = /^\d([.,]\d+)?E\+\d+$/i;
const SHORTENED_PROBLEM = {
  problem:
    'was shortened by Excel, and has lost digits. In the original, format the column as Text, and save again',
};

export function by(schema: z.ZodType<string>, problem: string): Read {
  return (typed) => schema.safeParse(typed).data ?? { problem };
}

export function words(limit: LengthLimit): Read {
  const read = by(text(limit), `must be text of up to ${limit.max} characters`);
  return (typed) =>
    typed.startsWith(CUT)
      ? { problem: 'was cut short in the list of refused rows. Type it again' }
      : /\?\?|\ufffd/.test(typed)
        ? { problem: 'has lost its letters. Save the original as xlsx, or as CSV UTF-8' }
        : read(typed, undefined);
}

export const phoneNumber: Read = (typed, callingCode) => {
  if (SHORTENED.test(typed)) return SHORTENED_PROBLEM;
  const cure = callingCode
    ? `For one outside ${callingCode}, start with + and its country code`
    : 'Start it with + and its country code, or have callingCode set in charity.json';
  return readPhone(typed, callingCode) ?? { problem: `is not one whole phone number. ${cure}` };
};

/** Of a whole number, only its end is kept. A word or a date in its place is no number. */
export const permitEnd: Read = (typed) => {
  const plain = plainCharacters(typed).toUpperCase();
  const isDate = /^\d{1,4}([-/.])\d\d?\1\d{1,4}\b/.test(plain);
  const [end] = /^[A-Z\d]{4}$|\d{3}[A-Z\d]$/.exec(plain.replace(/[\s()./-]/g, '')) ?? [];
  return end && !isDate ? end : { problem: 'must be the number, or its last 4 letters and digits' };
};

const numberText = words({ min: 1, max: 40 });

export const memberNumber: Read = (typed) =>
  SHORTENED.test(typed) ? SHORTENED_PROBLEM : numberText(plainCharacters(typed), undefined);

export const date = by(plainDate, 'is not a real date');

export const languageCode: Read = (typed) =>
  LANGUAGES.find((code) => code === typed) ?? { problem: 'is not one of the app’s' };
