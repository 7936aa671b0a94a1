import { z } from 'zod';

import type { FieldCode } from './errors';
import { type LengthLimit, LENGTHS } from './limits';

const BURMESE_ZERO = 0x1040;
const TAMIL_ZERO = 0x0be6;

// NUL and half of a surrogate pair would not come back from a database as they went in.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

// Chat apps and Burmese keyboards leave these marks in copied numbers and addresses.
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

/** Ties a schema's message to the codes that the app can translate. */
export function problem(code: FieldCode): { error: FieldCode } {
  return { error: code };
}

function missingOrInvalid({ input }: { input: unknown }): FieldCode {
  return input === undefined || input === null || input === '' ? 'REQUIRED' : 'INVALID';
}

function codePoints(value: string): number {
  return Array.from(value).length;
}

/** For codes and numbers, never for prose: full-width, Burmese and Tamil digits become ASCII. */
export function plainCharacters(typed: string): string {
  if (/^[ -~]*$/.test(typed)) return typed.trim();
  return typed
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(/[\u1040-\u1049\u0be6-\u0bef]/g, (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - (code >= BURMESE_ZERO ? BURMESE_ZERO : TAMIL_ZERO));
    })
    .trim();
}

export function withoutPhoneSeparators(typed: string): string {
  const plain = plainCharacters(typed).replace(/[\s.()[\]\p{Dash}]/gu, '');
  // In "6123 4567/8" the slash joins two numbers, so it stays and the number is refused.
  return /^[^/]+\/\d\d?$/.test(plain) ? plain : plain.replace(/\//g, '');
}

export const anyText = z
  .string({ error: missingOrInvalid })
  .refine((value) => !UNSTORABLE.test(value), problem('BAD_CHARACTER'));

export const requiredText = anyText.min(1, problem('REQUIRED'));

export function text({ min, max }: LengthLimit): z.ZodString {
  return anyText
    .trim()
    .refine((value) => min === 0 || value.replace(INVISIBLE, '') !== '', problem('REQUIRED'))
    .refine((value) => codePoints(value) >= min, problem('TOO_SHORT'))
    .refine((value) => codePoints(value) <= max, problem('TOO_LONG'));
}

export function oneOf<const Values extends readonly string[]>(
  values: Values,
): z.ZodEnum<z.core.util.ToEnum<Values[number]>> {
  return z.enum(values, { error: missingOrInvalid });
}

/** Empty for someone who has none. */
export const emailOrNone = text({ ...LENGTHS.email, min: 0 })
  .overwrite((value) => plainCharacters(value).toLowerCase())
  .refine(
    (value) => !value || (value.length <= LENGTHS.email.max && z.regexes.email.test(value)),
    problem('INVALID_EMAIL'),
  );

export const email = emailOrNone.min(1, problem('REQUIRED'));

export const newPassword = requiredText
  .refine(
    (value) =>
      codePoints(value) >= LENGTHS.password.min && /\p{L}/u.test(value) && /\p{Nd}/u.test(value),
    problem('WEAK_PASSWORD'),
  )
  .refine((value) => codePoints(value) <= LENGTHS.password.max, problem('TOO_LONG'));

export const phone = anyText
  .overwrite(withoutPhoneSeparators)
  .min(1, problem('REQUIRED'))
  .refine((value) => !/^(\d+|\+0\d*)$/.test(value), problem('NEEDS_COUNTRY_CODE'))
  .regex(/^\+\d{8,15}$/, problem('INVALID_PHONE'));

export const agreement = z.boolean(problem('MUST_AGREE')).refine(Boolean, problem('MUST_AGREE'));

export const plainDate = anyText
  .overwrite(plainCharacters)
  .min(1, problem('REQUIRED'))
  .refine((value) => z.regexes.date.test(value) && value >= '1900', {
    ...problem('INVALID_DATE'),
    abort: true,
  });
