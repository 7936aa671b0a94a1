import { z } from 'zod';

/** An empty form field or query value, as in `?category=`, means the same as none. */
export function optional<Output>(schema: z.ZodType<Output>): z.ZodType<Output | undefined> {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();
}
