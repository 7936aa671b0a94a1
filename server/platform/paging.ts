import { z } from 'zod';

import { anyText, problem } from '@contract/fields';
import { MAX_PAGE_SIZE, PAGE_SIZE } from '@contract/limits';

import { optional } from './optional-field';

export const pageQuery = z.object({
  limit: optional(
    z.coerce
      .number(problem('INVALID'))
      .refine(
        (limit) => Number.isInteger(limit) && limit >= 1 && limit <= MAX_PAGE_SIZE,
        problem('INVALID'),
      ),
  ).transform((limit) => limit ?? PAGE_SIZE),
  after: optional(anyText),
});

export interface PageQuery {
  limit: number;
  after?: string;
}

/** One page of a staff list. It is read with one row extra, to learn whether more follow. */
export interface Slice {
  limit: number;
  offset: number;
}
