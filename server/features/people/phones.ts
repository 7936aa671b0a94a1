import examples from 'libphonenumber-js/examples.mobile.json';
import {
  getExampleNumber,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';

import { phone, withoutPhoneSeparators } from '@contract/fields';

/** `isValid` lags behind new ranges, so a number as long as its country's mobiles counts too. */
function couldBeLocal(number: PhoneNumber): boolean {
  const isAsLongAsMobile = number
    .getPossibleCountries()
    .some(
      (country) =>
        getExampleNumber(country, examples)?.nationalNumber.length === number.nationalNumber.length,
    );
  return isAsLongAsMobile || (number.isValid() && number.getType() !== 'TOLL_FREE');
}

/** A spreadsheet drops the + of a foreign mobile. One that starts with 8 may be Indonesian, less its 0. */
function withLostPlus(digits: string): PhoneNumber | undefined {
  const number = /^[1-79]\d{9,}$/.test(digits)
    ? parsePhoneNumberFromString(`+${digits}`)
    : undefined;
  return number?.getType() === 'MOBILE' ? number : undefined;
}

/** As staff type it or a spreadsheet saves it. Undefined unless it is surely one whole number. */
export function readPhone(typed: string, callingCode: string | undefined): string | undefined {
  if (/\d{4}\s*\/\s*\+?\d{4}.*\d{4}/.test(typed)) return undefined;
  const plain = withoutPhoneSeparators(typed.replace(/\.0$|,(?=\d{3}(,|\.0$|$))/g, '')).replace(
    /^00(?=[1-9])/,
    '+',
  );
  if (!/^\d+$/.test(plain)) return phone.safeParse(plain).data;
  const local =
    callingCode &&
    parsePhoneNumberFromString(plain, { defaultCallingCode: callingCode.slice(1), extract: false });
  return phone.safeParse(local && couldBeLocal(local) ? local.number : withLostPlus(plain)?.number)
    .data;
}

const lengths = new Map<string, boolean>();

/** Only the charity's own country is judged. The answer is kept for each length, since asking is slow. */
export function hasWrongLength(
  number: string | null | undefined,
  callingCode: string | undefined,
): boolean {
  if (!number || !callingCode || !number.startsWith(callingCode)) return false;
  const key = `${number.slice(0, callingCode.length + 2)} ${number.length}`;
  if (lengths.get(key)) return false;
  const parsed = parsePhoneNumberFromString(number);
  const isRight = parsed !== undefined && couldBeLocal(parsed);
  lengths.set(key, isRight);
  return !isRight;
}
