import { z } from 'zod';

import { problem } from '@contract/fields';

/** A time in a query, with any offset. Gives it in UTC. */
export const instant = z.iso
  .datetime({ offset: true, ...problem('INVALID_DATE') })
  .transform((typed) => new Date(typed).toISOString())
  // An offset can push a time past year 9999, whose text no longer sorts.
  .refine((utc) => /^\d/.test(utc), problem('INVALID_DATE'));
