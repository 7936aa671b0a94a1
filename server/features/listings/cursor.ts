import type { Instant } from '@contract/dates';

import type { Reader } from '../../platform/db/database';
import { invalid } from '../../platform/errors';

/** A place in a list that is ordered by start and then by id. */
export interface Cursor {
  startAt: Instant;
  id: string;
}

export async function cursorAfter(
  db: Reader,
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
