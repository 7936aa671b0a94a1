import { anyText, plainCharacters } from '@contract/fields';

/** A form field for an amount, which gives cents, or null if it is empty. */
export const amount = anyText
  .overwrite(plainCharacters)
  .regex(/^(\d{1,9}|\d{0,9}\.\d{1,2})?$/, 'Give only the amount, with a dot for cents: 12.50.')
  .transform((typed) => (typed ? Math.round(Number(typed) * 100) : null));

export function showMoney(cents: number, currency: string): string {
  return `${currency} ${(cents / 100).toLocaleString('en', { minimumFractionDigits: 2 })}`;
}
