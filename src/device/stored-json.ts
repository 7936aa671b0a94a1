import type { z } from 'zod';

/** Gives undefined for whatever is missing or damaged. */
export function parseStored<Value>(
  schema: z.ZodType<Value>,
  text: string | null | undefined,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

/**
 * A phone whose storage is full or broken can still use the app; it only remembers less.
 * A read that fails gives undefined, and one that finds nothing gives null.
 */
export function ifStorageWorks<Value>(work: Promise<Value>): Promise<Value | undefined> {
  return work.catch(() => undefined);
}
