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
import { fileNotices } from '../notices/outbox';
import { tellAll } from '../notices/tell';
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

export async function reachOf(hub: Hub, post: Pick<PostRow, 'membersOnly'>): Promise<Reach> {
  const audience = audienceOf(hub, hub.db.read, post);
  const withPushes = audience
    .where('newsPushes', '=', 1)
    .where('id', 'in', (eb) => eb.selectFrom('pushDevices').select('profileId'));
  const count = async (people: typeof audience): Promise<number> => {
    await setImmediate();
    return (
      await people.select((eb) => eb.fn.countAll<number>().as('count')).executeTakeFirstOrThrow()
    ).count;
  };
  return { people: await count(audience), byPush: await count(withPushes) };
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
