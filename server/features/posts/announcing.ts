// Telling everyone of news, a few at a time, so that nothing more pressing waits behind it.

import { setImmediate } from 'node:timers/promises';

import type { SelectQueryBuilder } from 'kysely';

import type { Instant } from '@contract/dates';
import type { NoticeDetails } from '@contract/notices';
import { isShownOn } from '@contract/posts';
import { TRANSLATED } from '@contract/translations';

import { type Context, type Hub, today } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import type { PostRow, Tables } from '../../platform/db/tables';
import { addJob, type JobKind } from '../../platform/jobs/jobs';
import { presentationOf } from '../listings/words';
import { IS_LATEST } from '../membership/service';
import { fileNotices } from '../notices/outbox';
import { type Audience, tellAll } from '../notices/tell';
import { getPostRow, isMember } from './service';

const TOLD_PER_WRITE = 200;

function audienceOf(
  hub: Hub,
  db: Reader,
  { membersOnly }: Pick<PostRow, 'membersOnly'>,
): SelectQueryBuilder<Tables, 'profiles', object> {
  const accounts = db.selectFrom('profiles').where('passwordHash', 'is not', null);
  return membersOnly ? accounts.where(isMember(today(hub))) : accounts;
}

export interface Reach {
  people: number;
  /** Of those. */
  byPush: number;
}

export type Reaches = Record<'everyone' | 'members', Reach>;

/** Leaving out the few who are not reached takes half the time of looking up each of the many who are. */
export async function countReaches(hub: Hub): Promise<Reaches> {
  const db = hub.db.read;
  const profiles = db.selectFrom('profiles').select('id');
  const withoutApp = profiles.where('passwordHash', 'is', null);
  const unpushed = profiles.where((eb) => eb('passwordHash', 'is', null).or('newsPushes', '=', 0));
  const devices = db.selectFrom('pushDevices').select('profileId');
  const members = db
    .selectFrom('terms')
    .select('profileId')
    .where(IS_LATEST)
    .where('expiresAt', '>=', today(hub));
  const count = async (people: Audience): Promise<number> => {
    await setImmediate();
    const counted = db
      .selectFrom(people.as('people'))
      .select((eb) => eb.fn.countAll<number>().as('count'));
    return (await counted.executeTakeFirstOrThrow()).count;
  };
  return {
    everyone: {
      people: await count(audienceOf(hub, db, { membersOnly: 0 }).select('id as profileId')),
      byPush: await count(devices.distinct().where('profileId', 'not in', unpushed)),
    },
    members: {
      people: await count(members.where('profileId', 'not in', withoutApp)),
      byPush: await count(
        members
          .where((eb) => eb.exists(devices.where('profileId', '=', eb.ref('terms.profileId'))))
          .where('profileId', 'not in', unpushed),
      ),
    },
  };
}

const keyOf = ({ id }: PostRow): string => `News ${id}`;

function detailsOf(post: PostRow): NoticeDetails {
  const { translations } = presentationOf(post);
  const titles = TRANSLATED.flatMap((language) => {
    const title = translations?.[language]?.title;
    return title ? [[language, { title }]] : [];
  });
  return {
    title: post.title,
    translations: titles.length > 0 ? Object.fromEntries(titles) : undefined,
  };
}

/** Gives whether there may be more to tell. */
async function tellNextFew(hub: Hub, trx: Trx, postId: string): Promise<boolean> {
  const post = await getPostRow(trx, postId);
  if (post.withdrawn || !isShownOn(post, today(hub))) return false;
  const next = audienceOf(hub, trx, post)
    .select('id as profileId')
    .where('id', '>', post.toldUpTo)
    .orderBy('id')
    .limit(TOLD_PER_WRITE);
  const toldUpTo = (await next.execute()).at(-1)?.profileId;
  if (!toldUpTo) return false;
  await tellAll(
    trx,
    next,
    { kind: 'News', postId, key: keyOf(post), details: detailsOf(post) },
    hub.now(),
  );
  await trx.updateTable('posts').set({ toldUpTo }).where('id', '=', postId).execute();
  return true;
}

export async function tellEveryone(
  ctx: Context,
  postId: string,
  signal?: AbortSignal,
): Promise<void> {
  while (await ctx.db.write((trx) => tellNextFew(ctx, trx, postId))) {
    // Notices are filed in order, so none of these is left in the way of a later one.
    await fileNotices(ctx);
    signal?.throwIfAborted();
  }
}

export const announceJob: JobKind = {
  name: 'announce',
  run: (ctx, { recordId }, signal) => tellEveryone(ctx, recordId ?? '', signal),
};

export async function announce(trx: Trx, post: PostRow, now: Instant): Promise<void> {
  if (post.kind === 'News') await addJob(trx, announceJob, now, { recordId: post.id });
}

/** A corrected title reaches Updates, and any push that has not yet gone. Nobody is told again. */
export async function rewordNotices(trx: Trx, post: PostRow): Promise<void> {
  await trx
    .updateTable('events')
    .set({ details: JSON.stringify(detailsOf(post)) })
    .where('key', '=', keyOf(post))
    .execute();
}
