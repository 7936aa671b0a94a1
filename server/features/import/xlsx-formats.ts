import { DateTime } from 'luxon';

import { attributesOf, tagsIn } from './xml';

// The workbook's reader gives a cell's value and not its format. Yet 123 that shows as M00123 is a
// member number, and a day that shows as Dec-27 is only a month.

/** What a number or a date shows as. Both are as XML has them. */
export type Show = (value: string) => string;

/** Those that show a date. From 27 they differ by country, in East Asia and Thailand. */
const BUILT_IN: Partial<Record<string, string>> = {
  ...Object.fromEntries(
    [14, 15, 22, 27, 28, 29, 30, 31, 36, 50, 51, 54, 57, 58, 71, 72, 77, 81].map((id) => [
      id,
      'd/m/yy',
    ]),
  ),
  16: 'd-mmm',
  17: 'mmm-yy',
};
const TOKEN = /"[^"]*"|\[[^\]]*\]|[\\_*].|&[#\w]+;|general|d+|m+|y+|./gi;
const DATE_TOKENS: Partial<Record<string, string>> = {
  d: 'd',
  dd: 'dd',
  ddd: 'ccc',
  dddd: 'cccc',
  m: 'L',
  mm: 'LL',
  mmm: 'LLL',
  mmmm: 'LLLL',
  yy: 'yy',
  yyyy: 'yyyy',
};
const SECONDS_PER_DAY = 86_400;
const TO_THE_MINUTE = 'YYYY-MM-DDTHH:MM'.length;

/** Colours, languages and padding show nothing. */
function literal(token: string): string {
  return /^[[_*]/.test(token) ? '' : token.replace(/^\\|"/g, '');
}

/** It is the sheet's own clock time, so it gets no zone. Its fraction of a day can fall just short. */
function dateOf(value: string, epoch: string): DateTime {
  const seconds = Math.round(Number(value) * SECONDS_PER_DAY);
  return Number.isNaN(seconds)
    ? DateTime.fromISO(value.slice(0, TO_THE_MINUTE), { zone: 'utc' })
    : DateTime.fromMillis(Date.parse(epoch) + seconds * 1000, { zone: 'utc' });
}

function showDate(tokens: string[], epoch: string): Show {
  const has = (code: RegExp): boolean => tokens.some((token) => code.test(token));
  const isWhole = has(/^dd?$/i) && has(/^m/i) && has(/^[ye]/i);
  return (value) => {
    const date = dateOf(value, epoch);
    if (isWhole) return date.toISO()?.slice(0, TO_THE_MINUTE) ?? 'Not a date';
    const shown = tokens.map((token) => {
      const code = DATE_TOKENS[token.toLowerCase()];
      return code ? date.toFormat(code, { locale: 'en-US' }) : literal(token);
    });
    return shown.join('');
  };
}

/** For formats such as 00000, "M"0000 and +## #### ####, which are filled from the right. */
function showDigits(tokens: string[]): Show | undefined {
  const isPlace = (token: string): boolean => /^([0#]|general)$/i.test(token);
  const first = tokens.findIndex(isPlace);
  if (first < 0 || tokens.some((token) => /^([.,%?e]$|\[[<>=&])/i.test(token))) return undefined;
  return (value) => {
    const number = String(Number(value));
    if (!/^\d+$/.test(number)) return value;
    const digits = [...number];
    return tokens.reduceRight((shown, token, index) => {
      if (!isPlace(token)) return literal(token) + shown;
      const taken = digits.splice(index === first ? 0 : -1).join('');
      return (taken || (token === '0' ? '0' : '')) + shown;
    }, '');
  };
}

function showFor(format: string, epoch: string): Show | undefined {
  const all = format.replace(/&quot;|&#34;/g, '"').match(TOKEN) ?? [];
  // What follows a semicolon is for negative numbers and text.
  const tokens = all.slice(0, [...all, ';'].indexOf(';'));
  const isDate = tokens.some((token) => /^(d|y|mmm)/i.test(token));
  return isDate ? showDate(tokens, epoch) : showDigits(tokens);
}

/** By a cell's style. */
export function readFormats(styles: string, isFrom1904: boolean): (Show | undefined)[] {
  const epoch = isFrom1904 ? '1904-01-01' : '1899-12-30';
  const section = (name: string): string =>
    styles.split(new RegExp(`</?(?:\\w+:)?${name}\\b`))[1] ?? '';
  const formats = { ...BUILT_IN };
  for (const { numFmtId = '', formatCode } of tagsIn(section('numFmts'), 'numFmt').map(
    attributesOf,
  ))
    formats[numFmtId] = formatCode;
  return (section('cellXfs').match(/<(\w+:)?xf\b[^>]*>/g) ?? []).map((tag) =>
    showFor(formats[attributesOf(tag).numFmtId ?? ''] ?? '', epoch),
  );
}
