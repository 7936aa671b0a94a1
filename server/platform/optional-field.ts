import { z } from 'zod';

/** An empty form field or query value, as in `?category=`, means the same as none. */
export function optional<Output>(schema: z.ZodType<Output>): z.ZodType<Output | undefined> {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();
}

/** For a field that an empty value clears, and that stays as it is when left out. */
export function orNone<Output>(schema: z.ZodType<Output>): z.ZodType<Output | null | undefined> {
  return z
    .preprocess((value) => (value === '' ? null : value), schema.nullable().optional())
    .optional();
}
