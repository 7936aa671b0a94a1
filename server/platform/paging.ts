import { z } from 'zod';

import type { Instant } from '@contract/dates';
import { anyText, problem } from '@contract/fields';
import { MAX_PAGE_SIZE, PAGE_SIZE } from '@contract/limits';

import type { Queries } from './db/database';
import { invalid } from './errors';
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

/** A place in a list that is ordered by start and then by id. */
export interface Cursor {
  startAt: Instant;
  id: string;
}

export async function cursorAfter(
  db: Queries,
  table: 'activities' | 'courses',
  id: string | undefined,
): Promise<Cursor> {
  if (id === undefined) return { startAt: '', id: '' };
  const cursor = await db
    .selectFrom(table)
    .select(['startAt', 'id'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!cursor) throw invalid({ after: 'INVALID' });
  return cursor;
}

/** One page of a staff list. It is read with one row extra, to learn whether more follow. */
export interface Slice {
  limit: number;
  offset: number;
}
