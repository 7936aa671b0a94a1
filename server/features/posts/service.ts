import { type Expression, sql, type SqlBool } from 'kysely';

import type { PlainDate } from '@contract/dates';
import type { Post } from '@contract/posts';

import { type Hub, today } from '../../platform/context';
import { compiled } from '../../platform/db/compiled';
import type { Reader } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import { rowById } from '../../platform/db/row-by-id';
import type { PostRow } from '../../platform/db/tables';
import { presentationOf } from '../listings/words';
import { IS_LATEST } from '../membership/service';

export const getPostRow = rowById('posts');

export function toPost({ translations, pictureId, ...row }: PostRow): Post {
  return {
    ...row,
    ...presentationOf({ translations, pictureId }),
    membersOnly: row.membersOnly === 1,
    until: row.until ?? undefined,
    activityId: row.activityId ?? undefined,
    courseId: row.courseId ?? undefined,
  };
}

export function isShown(day: PlainDate | Expression<PlainDate>): Expression<SqlBool> {
  return sql`("withdrawn" = 0 and ("until" is null or "until" >= ${day}))`;
}

/** For a query of profiles. */
export function isMember(day: PlainDate): Expression<SqlBool> {
  return sql`exists (select 1 from "terms" where "profileId" = "profiles"."id" and ${IS_LATEST} and "expiresAt" >= ${day})`;
}

const shownPosts = compiled<{ day: PlainDate }, Pick<PostRow, 'id' | 'membersOnly'>>((db, slot) =>
  db
    .selectFrom('posts')
    .select(['id', 'membersOnly'])
    .where(isShown(slot('day'))),
);

async function membersAmong(db: Reader, profileIds: string[], day: PlainDate): Promise<string[]> {
  const members = db.selectFrom('profiles').select('id').where(isIn('id', profileIds));
  return (await members.where(isMember(day)).execute()).map(({ id }) => id);
}

/** The posts that each of these may read today. A guest's id is empty. */
export async function postIdsForEach(
  hub: Hub,
  profileIds: string[],
): Promise<(profileId: string) => string[]> {
  const [db, day] = [hub.db.read, today(hub)];
  const posts = await shownPosts(db, { day });
  const members = posts.some(({ membersOnly }) => membersOnly)
    ? await membersAmong(db, profileIds, day)
    : [];
  return (profileId) =>
    posts
      .filter(({ membersOnly }) => !membersOnly || members.includes(profileId))
      .map(({ id }) => id);
}

export async function postIdsFor(hub: Hub, profileId: string): Promise<string[]> {
  return (await postIdsForEach(hub, [profileId]))(profileId);
}

/** The newest first. */
export async function listPosts(hub: Hub, profileId: string): Promise<Post[]> {
  const rows = await hub.db.read
    .selectFrom('posts')
    .selectAll()
    .where(isIn('id', await postIdsFor(hub, profileId)))
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(toPost);
}
