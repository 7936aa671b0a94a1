import { COUNTRIES, type ListedCountry, NO_CODE } from '@/constants/countries';
import { plainCharacters, withoutPhoneSeparators } from '@contract/fields';

/** What a phone field shows: a calling code, and the text beside it. */
export interface PhoneEntry {
  code: string;
  text: string;
}

const INTERNATIONAL = /^(\+|00(?=[1-9]))/;

export function countryOf(number: string): ListedCountry | undefined {
  return COUNTRIES.find(({ code }) => number.startsWith(code));
}

export function homeCodeOf(nationality: string | undefined): string {
  return COUNTRIES.find(({ people }) => people.test(nationality ?? ''))?.code ?? NO_CODE;
}

function fits(digits: string, { digits: [fewest, most] }: ListedCountry): boolean {
  return digits.length >= fewest && digits.length <= most;
}

/** Leaves out a 0 that is dialled only at home, and a calling code that she typed again. */
function nationalPart(digits: string, code: string): string {
  const withoutZero = (part: string): string => part.replace(/^0/, '');
  const country = countryOf(code);
  if (!country) return withoutZero(digits);
  const tidy = (part: string): string =>
    country.hasTrunkZero || fits(withoutZero(part), country) ? withoutZero(part) : part;
  const afterCode = `+${digits}`.startsWith(code) ? tidy(digits.slice(code.length - 1)) : '';
  return fits(afterCode, country) ? afterCode : tidy(digits);
}

/** The number to send. A whole one in the text overrules the code beside it. */
export function toNumber({ code, text }: PhoneEntry): string {
  const typed = withoutPhoneSeparators(text).replace(INTERNATIONAL, '+');
  if (typed === '' || (code === NO_CODE && !typed.startsWith('+'))) return typed;
  if (!typed.startsWith('+')) return code + nationalPart(typed, code);
  const own = countryOf(typed)?.code;
  return own ? own + nationalPart(typed.slice(own.length), own) : typed;
}

/** `offered` is the code for an empty field, and need not be a listed country's. */
export function toEntry(number: string, offered: string): PhoneEntry {
  if (number === '') return { code: offered, text: '' };
  const code = countryOf(number)?.code ?? (number.startsWith(offered) ? offered : NO_CODE);
  return { code, text: number.slice(code.length) };
}

export function isWhole({ text }: PhoneEntry): boolean {
  return INTERNATIONAL.test(plainCharacters(text).replace(/^\(/, ''));
}

/** Its country, if that is a listed one whose mobile numbers are longer or shorter. */
export function countryThatDoubts(number: string): ListedCountry | undefined {
  const country = countryOf(number);
  return country && !fits(number.slice(country.code.length), country) ? country : undefined;
}
