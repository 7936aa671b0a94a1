import { type Expression, sql, type SqlBool } from 'kysely';

import { DAY_MS } from '@contract/dates';
import type { Language } from '@contract/languages';
import type { Notice, PushAddress, Update } from '@contract/notices';

import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import type { CarrierName, Flag, Tables } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import type { JobKind } from '../../platform/jobs/jobs';
import { failureAmong, type Outcome, type Push, PUSHES_AT_ONCE } from '../../platform/push/carrier';
import { isDaytime } from './daytime';
import { dropDevice } from './devices';
import { PUSH_JOBS } from './outbox';
import { pushText, voiceOf } from './push-text';
import { awaitReceipts, type Receipt } from './receipts';
import { noteRefusal } from './refusals';
import { NOTICE_COLUMNS, toNotice } from './service';
import { unreadToCount } from './unread';

/** The longest that Apple, Google and the browser makers keep a push. */
const LONGEST_TTL_MS = 28 * DAY_MS;

/** Then the job ends, so that a cancellation which failed is tried again before the rest of the news. */
const MOST_NEWS_AFTER_FAILURE = 5;

export interface Recipient {
  profileId: string;
  language: Language;
  /** Newest first. */
  notices: Notice[];
}

/** Gives each recipient's notices that still hold, most pressing first. Her records are read by a feature above this one. */
export type NewsReader = (ctx: Context, recipients: Recipient[]) => Promise<Update[][]>;

type Waiting = Tables['pushes'];

interface Ready extends Waiting {
  hash: string;
  push: Push;
}

function between(first: Waiting, last: Waiting): Expression<SqlBool> {
  return sql`"pushes"."carrier" = ${first.carrier} and "isNews" = ${first.isNews}
    and "noticeId" between ${first.noticeId} and ${last.noticeId}
    and ("noticeId", "pushes"."sessionId")
    between (${first.noticeId}, ${first.sessionId}) and (${last.noticeId}, ${last.sessionId})`;
}

function nextWaiting(db: Reader, after: Waiting): Promise<Waiting[]> {
  return db
    .selectFrom('pushes')
    .selectAll()
    .where('carrier', '=', after.carrier)
    .where('isNews', '=', after.isNews)
    .where((eb) =>
      eb(eb.refTuple('noticeId', 'sessionId'), '>', eb.tuple(after.noticeId, after.sessionId)),
    )
    .orderBy('noticeId')
    .orderBy('sessionId')
    .limit(PUSHES_AT_ONCE)
    .execute();
}

/** For each push, how many of her other unread notices still hold. */
async function countMore(
  ctx: Context,
  recipients: Recipient[],
  readNews: NewsReader,
): Promise<number[]> {
  const profileIds = recipients.map(({ profileId }) => profileId);
  const unreadOf = await unreadToCount(ctx.db.read, profileIds, ctx.now());
  const news = await readNews(
    ctx,
    recipients.map((her) => ({ ...her, notices: unreadOf(her.profileId) })),
  );
  return recipients.map(({ notices }, index) => {
    const pushed = new Set(notices.map(({ id }) => id));
    return news[index]?.filter(({ id }) => !pushed.has(id)).length ?? 0;
  });
}

/** Worded only now, and left out if she has signed out or has read it, or if it no longer holds. */
async function stillDue(
  ctx: Context,
  range: Expression<SqlBool>,
  readNews: NewsReader,
): Promise<Ready[]> {
  const now = ctx.now();
  const rows = await ctx.db.read
    .selectFrom('pushes')
    .innerJoin('pushDevices as device', 'device.sessionId', 'pushes.sessionId')
    .innerJoin('notices as lead', 'lead.id', 'noticeId')
    .innerJoin('profiles', 'profiles.id', 'lead.profileId')
    .innerJoin('events as cause', 'cause.id', 'lead.eventId')
    .leftJoin('events as batched', 'batched.batch', 'cause.batch')
    .innerJoin('events', (join) =>
      join.on('events.id', '=', sql<number>`coalesce("batched"."id", "cause"."id")`),
    )
    .innerJoin('notices', (join) =>
      join
        .onRef('notices.eventId', '=', 'events.id')
        .onRef('notices.profileId', '=', 'lead.profileId'),
    )
    .select([...NOTICE_COLUMNS, 'events.expiresAt', 'notices.profileId', 'language'])
    .select(['pushes.carrier', 'isNews', 'noticeId', 'pushes.sessionId', 'hash', 'address'])
    .where(range)
    .whereRef('device.carrier', '=', 'pushes.carrier')
    .where('notices.read', '=', 0)
    .where((eb) => eb.or([eb('isNews', '=', 0), eb('newsPushes', '=', 1)]))
    .where('events.expiresAt', '>', now)
    .orderBy('noticeId')
    .orderBy('notices.id', 'desc')
    .execute();
  const pushes = [
    ...groupBy(rows, ({ noticeId, sessionId }) => `${noticeId} ${sessionId}`).values(),
  ];
  const recipients = pushes.map((batch) => ({ ...batch[0], notices: batch.map(toNotice) }));
  const news = await readNews(ctx, recipients);
  const more = await countMore(ctx, recipients, readNews);
  return pushes.flatMap((batch, index) => {
    const [{ carrier, isNews, noticeId, sessionId, hash, address, language }] = batch;
    const hers = news[index] ?? [];
    if (!hers[0]) return [];
    const lastsUntil = Math.max(...batch.map(({ expiresAt }) => Date.parse(expiresAt)));
    const endsAt = hers[0].plans?.[0] ? Date.parse(hers[0].plans[0].startAt) : lastsUntil;
    const push = {
      ...pushText(hers, voiceOf(language, ctx.charity), more[index] ?? 0),
      to: JSON.parse(address) as PushAddress,
      data: { noticeId: hers[0].id },
      ttlSeconds: Math.floor(Math.min(endsAt - Date.parse(now), LONGEST_TTL_MS) / 1000),
    };
    return { carrier, isNews, noticeId, sessionId, hash, push };
  });
}

/** Leaves in the outbox only what is to be tried again. */
function settle(
  ctx: Context,
  range: Expression<SqlBool>,
  sent: Ready[],
  outcomes: Outcome[],
): Promise<void> {
  return ctx.db.write(async (trx) => {
    await trx.deleteFrom('pushes').where(range).execute();
    const receipts: Receipt[] = [];
    for (const [index, { push, hash, ...waiting }] of sent.entries()) {
      const [outcome, device] = [outcomes[index], { sessionId: waiting.sessionId, hash }];
      if (outcome?.status === 'failed') await trx.insertInto('pushes').values(waiting).execute();
      if (outcome?.status === 'dead') await dropDevice(trx, device);
      if (outcome?.status === 'refused') ctx.log.error(`A push is given up. ${outcome.cause}`);
      if (outcome?.status === 'sent' && outcome.receiptId)
        receipts.push({ ...device, id: outcome.receiptId });
    }
    await noteRefusal(trx, outcomes, ctx.now());
    await awaitReceipts(trx, receipts, ctx.now());
  });
}

interface Queue {
  /** Sends the next few. False if none is left. */
  sendMore(): Promise<boolean>;
  /** Why one of those that stay for another try failed. */
  failure?: string;
}

function queueOf(ctx: Context, start: Waiting, readNews: NewsReader, signal: AbortSignal): Queue {
  let after = start;
  const queue: Queue = {
    async sendMore() {
      signal.throwIfAborted();
      const waiting = await nextWaiting(ctx.db.read, after);
      const [first, last] = [waiting[0], waiting.at(-1)];
      if (!first || !last) return false;
      const range = between(first, last);
      const ready = await stillDue(ctx, range, readNews);
      const pushes = ready.map(({ push }) => push);
      const outcomes =
        ready.length > 0 ? await ctx.carriers[start.carrier].send(pushes, signal) : [];
      await settle(ctx, range, ready, outcomes);
      queue.failure ??= failureAmong(outcomes);
      after = last;
      return true;
    },
  };
  return queue;
}

/** Sends all that waits for one carrier. The charity's news goes last, and only by day. A device that fails holds up no other. */
export function pushJob(carrier: CarrierName, readNews: NewsReader): JobKind {
  return {
    ...PUSH_JOBS[carrier],
    async run(ctx, _job, signal) {
      const queue = (isNews: Flag): Queue =>
        queueOf(ctx, { carrier, isNews, noticeId: 0, sessionId: '' }, readNews, signal);
      const [personal, news] = [queue(0), queue(1)];
      for (let newsAfterFailure = 0; newsAfterFailure < MOST_NEWS_AFTER_FAILURE;) {
        if (await personal.sendMore()) continue;
        if (!isDaytime(ctx) || !(await news.sendMore())) break;
        if (personal.failure) newsAfterFailure++;
      }
      const failure = personal.failure ?? news.failure;
      if (failure) throw new Error(failure);
    },
  };
}
