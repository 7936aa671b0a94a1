import { sql } from 'kysely';

import type { Notice, NoticeDetails, NoticeKind } from '@contract/notices';

import type { Context } from '../../platform/context';
import { compiled, compiledWrite } from '../../platform/db/compiled';
import type { Reader, Trx } from '../../platform/db/database';
import type { EventRow, NoticeRow } from '../../platform/db/tables';
import { invalid } from '../../platform/errors';
import type { PageQuery } from '../../platform/paging';

export const NOTICE_COLUMNS = [
  'notices.id',
  'notices.read',
  'events.kind',
  'events.activityId',
  'events.courseId',
  'events.ticketId',
  'events.details',
  'notices.createdAt',
] as const;

// Always true. It lets a search by person use the index that starts with this column.
const FILED_OR_NOT = sql<boolean>`"filed" in (0, 1)`;

type StoredNotice = Pick<NoticeRow, 'id' | 'read' | 'createdAt'> &
  Pick<EventRow, 'kind' | 'activityId' | 'courseId' | 'ticketId' | 'details'>;

export function toNotice(row: StoredNotice): Notice {
  return {
    id: String(row.id),
    kind: row.kind,
    read: row.read === 1,
    createdAt: row.createdAt,
    activityId: row.activityId ?? undefined,
    courseId: row.courseId ?? undefined,
    ticketId: row.ticketId ?? undefined,
    ...(JSON.parse(row.details) as NoticeDetails),
  };
}

interface Asker {
  profileId: string;
  isLocked: boolean;
}

/** Locked, nothing tells that she has a ticket. */
function kindLeftOut(isLocked: boolean): NoticeKind {
  return (isLocked ? 'TicketReply' : '') as NoticeKind;
}

/** Zero, which no notice has, for anything that is not an id. */
export function noticeNumber(id: string): number {
  return /^\d{1,15}$/.test(id) ? Number(id) : 0;
}

const noticesBefore = compiled<
  { profileId: string; id: number; limit: number; leftOut: NoticeKind },
  StoredNotice
>((db, slot) =>
  db
    .selectFrom('notices')
    .innerJoin('events', 'events.id', 'eventId')
    .select(NOTICE_COLUMNS)
    .where(FILED_OR_NOT)
    .where('profileId', '=', slot('profileId'))
    .where('notices.id', '<', slot('id'))
    .where('kind', '<>', slot('leftOut'))
    .orderBy('notices.id', 'desc')
    .limit(slot('limit')),
);

export async function listNotices(
  db: Reader,
  { profileId, isLocked }: Asker,
  { after, limit }: PageQuery,
): Promise<Notice[]> {
  const id = after === undefined ? Number.MAX_SAFE_INTEGER : noticeNumber(after);
  if (id === 0) throw invalid({ after: 'INVALID' });
  return (await noticesBefore(db, { profileId, id, limit, leftOut: kindLeftOut(isLocked) })).map(
    toNotice,
  );
}

const markRead = compiledWrite<{ id: number; profileId: string; leftOut: NoticeKind }>((db, slot) =>
  db
    .updateTable('notices')
    .set({ read: 1 })
    .where('id', '=', slot('id'))
    .where((eb) =>
      eb(
        eb.selectFrom('events').select('kind').whereRef('events.id', '=', 'eventId'),
        '<>',
        slot('leftOut'),
      ),
    )
    .where('profileId', '=', slot('profileId')),
);

/** Ids that are not hers are passed over. */
export async function markNoticesRead(
  ctx: Context,
  { profileId, isLocked }: Asker,
  ids: string[],
): Promise<void> {
  await ctx.db.write(async (trx) => {
    for (const id of ids)
      await markRead(trx, { id: noticeNumber(id), profileId, leftOut: kindLeftOut(isLocked) });
  });
}

export async function forgetNotices(trx: Trx, profileId: string): Promise<void> {
  await trx.deleteFrom('notices').where(FILED_OR_NOT).where('profileId', '=', profileId).execute();
}

/** For two records of one person. */
export async function moveNotices(trx: Trx, from: string, to: string): Promise<void> {
  const known = trx
    .selectFrom('notices')
    .select('eventId')
    .where(FILED_OR_NOT)
    .where('profileId', '=', to);
  await trx
    .updateTable('notices')
    .set({ profileId: to })
    .where(FILED_OR_NOT)
    .where('profileId', '=', from)
    .where('eventId', 'not in', known)
    .execute();
  await forgetNotices(trx, from);
  await trx.updateTable('events').set({ aboutId: to }).where('aboutId', '=', from).execute();
}

/** All but the last `unread` replies of a ticket have been shown to her. */
export async function markRepliesRead(
  trx: Trx,
  { profileId, ticketId }: { profileId: string; ticketId: string },
  unread: number,
): Promise<void> {
  const replies = trx
    .selectFrom('events')
    .select('id')
    .where('aboutId', '=', profileId)
    .where('ticketId', '=', ticketId);
  await trx
    .updateTable('notices')
    .set({ read: 1 })
    .where('eventId', 'in', replies)
    .where('eventId', 'not in', replies.orderBy('id', 'desc').limit(unread))
    .execute();
}
