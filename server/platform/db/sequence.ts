import type { Trx } from './database';

/** Tables whose rows are numbered from 1 within their parent, and the column that names it. */
const PARENT = {
  enrollments: 'courseId',
  waitlist: 'activityId',
  ticketMessages: 'ticketId',
  ticketNotes: 'ticketId',
} as const;

export async function nextSequence(
  trx: Trx,
  table: keyof typeof PARENT,
  parentId: string,
): Promise<number> {
  const last = await trx
    .selectFrom(table)
    .select((eb) => eb.fn.max('sequence').as('sequence'))
    .where(PARENT[table], '=', parentId)
    .executeTakeFirst();
  return (last?.sequence ?? 0) + 1;
}
