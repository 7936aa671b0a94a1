import { anyText, plainCharacters } from '@contract/fields';

const CURRENCY = /^(?:[A-Z]{0,3}\p{Currency_Symbol}|[A-Z]{3}) ?(?=[\d.])/u;
const THOUSANDS = /^[1-9]\d{0,2}(?:,\d{3})+(?=\.|$)/;

/** A form field for an amount, which gives cents, or null if it is empty. */
export const amount = anyText
  .overwrite(plainCharacters)
  .overwrite((typed) =>
    typed.replace(CURRENCY, '').replace(THOUSANDS, (all) => all.replaceAll(',', '')),
  )
  .regex(/^(\d{1,9}|\d{0,9}\.\d{1,2})?$/, 'Give only the amount, with a dot for cents: 12.50.')
  .transform((typed) => (typed ? Math.round(Number(typed) * 100) : null));

export function showMoney(cents: number, currency: string): string {
  return `${currency} ${(cents / 100).toLocaleString('en', { minimumFractionDigits: 2 })}`;
}
