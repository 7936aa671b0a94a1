import { sql } from 'kysely';

import { NOTICE_KINDS, showsWithoutPin } from '@contract/notice-kinds';
import type { Notice, NoticeDetails } from '@contract/notices';

import type { Context } from '../../platform/context';
import { asLimit, compiled, compiledWrite } from '../../platform/db/compiled';
import type { Reader, Trx } from '../../platform/db/database';
import { isInJson } from '../../platform/db/lists';
import type { EventRow, NoticeRow } from '../../platform/db/tables';
import { invalid } from '../../platform/errors';
import type { PageQuery } from '../../platform/paging';

export const NOTICE_COLUMNS = [
  'notices.id',
  'notices.read',
  'notices.told',
  'events.kind',
  'events.activityId',
  'events.courseId',
  'events.ticketId',
  'events.postId',
  'events.details',
  'notices.createdAt',
] as const;

// Always true. It lets a search by person use the index that starts with this column.
export const FILED_OR_NOT = sql<boolean>`"filed" in (0, 1)`;

type StoredNotice = Pick<NoticeRow, 'id' | 'read' | 'told' | 'createdAt'> &
  Pick<EventRow, 'kind' | 'activityId' | 'courseId' | 'ticketId' | 'postId' | 'details'>;

export function toNotice(row: StoredNotice): Notice {
  return {
    id: String(row.id),
    kind: row.kind,
    read: row.read === 1,
    told: row.told > 0 || undefined,
    createdAt: row.createdAt,
    activityId: row.activityId ?? undefined,
    courseId: row.courseId ?? undefined,
    ticketId: row.ticketId ?? undefined,
    postId: row.postId ?? undefined,
    ...(JSON.parse(row.details) as NoticeDetails),
  };
}

interface Asker {
  profileId: string;
  isLocked: boolean;
}

const WITHOUT_PIN = NOTICE_KINDS.filter((kind) => showsWithoutPin({ kind }));

/** As a JSON list. Locked, nothing tells that she has a ticket. */
function kindsShown(isLocked: boolean): string {
  return JSON.stringify(isLocked ? WITHOUT_PIN : NOTICE_KINDS);
}

/** Zero, which no notice has, for anything that is not an id. */
export function noticeNumber(id: string): number {
  return /^\d{1,15}$/.test(id) ? Number(id) : 0;
}

const noticesBefore = compiled<
  { profileId: string; id: number; limit: number; kinds: string; postIds: string },
  StoredNotice
>((db, slot) =>
  db
    .selectFrom('notices')
    .innerJoin('events', 'events.id', 'eventId')
    .select(NOTICE_COLUMNS)
    .where(FILED_OR_NOT)
    .where('profileId', '=', slot('profileId'))
    .where('notices.id', '<', slot('id'))
    .where(isInJson('kind', slot('kinds')))
    .where((eb) => eb.or([eb('postId', 'is', null), isInJson('postId', slot('postIds'))]))
    .orderBy('notices.id', 'desc')
    .limit(asLimit(slot('limit'))),
);

/** `postIds` are the posts that she may read today. News of any other is left out. */
export async function listNotices(
  db: Reader,
  { profileId, isLocked }: Asker,
  { after, limit }: PageQuery,
  postIds: string[],
): Promise<Notice[]> {
  const id = after === undefined ? Number.MAX_SAFE_INTEGER : noticeNumber(after);
  if (id === 0) throw invalid({ after: 'INVALID' });
  const shown = { kinds: kindsShown(isLocked), postIds: JSON.stringify(postIds) };
  return (await noticesBefore(db, { profileId, id, limit, ...shown })).map(toNotice);
}

const markRead = compiledWrite<{ id: number; profileId: string; kinds: string }>((db, slot) =>
  db
    .updateTable('notices')
    .set({ read: 1 })
    .where('id', '=', slot('id'))
    .where((eb) =>
      isInJson(
        eb.selectFrom('events').select('kind').whereRef('events.id', '=', 'eventId'),
        slot('kinds'),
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
      await markRead(trx, { id: noticeNumber(id), profileId, kinds: kindsShown(isLocked) });
  });
}

const noticeCounter = compiled<object, { value: number }>((db) =>
  db.selectFrom('counters').select('value').where('name', '=', 'notice'),
);

/** Whatever is read after this reflects every notice up to that id. */
export async function lastNoticeId(db: Reader): Promise<string> {
  return String((await noticeCounter(db, {}))[0]?.value ?? 0);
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
