import { type Expression, sql, type SqlBool } from 'kysely';

import { DAY_MS, type PlainDate } from '@contract/dates';
import type { Language } from '@contract/languages';
import type { PushAddress } from '@contract/notices';
import type { ScheduleItem } from '@contract/schedule';

import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import type { CarrierName, Tables } from '../../platform/db/tables';
import type { JobKind } from '../../platform/jobs/jobs';
import { failureAmong, type Outcome, type Push, PUSHES_AT_ONCE } from '../../platform/push/carrier';
import { dropDevice } from './devices';
import { PUSH_JOBS } from './outbox';
import { pushText, voiceOf } from './push-text';
import { awaitReceipts, type Receipt } from './receipts';
import { NOTICE_COLUMNS, toNotice } from './service';

/** The longest that Apple, Google and the browser makers keep a push. */
const LONGEST_TTL_MS = 28 * DAY_MS;

/** What a reminder for `day` should list now. Her schedule is read by a feature above this one. */
export type Reminding = (
  ctx: Context,
  her: { profileId: string; language: Language },
  day: PlainDate,
) => Promise<ScheduleItem[]>;

type Waiting = Tables['pushes'];

interface Ready extends Waiting {
  hash: string;
  push: Push;
}

function between(first: Waiting, last: Waiting): Expression<SqlBool> {
  return sql`"pushes"."carrier" = ${first.carrier} and "noticeId" between ${first.noticeId} and ${last.noticeId}
    and ("noticeId", "pushes"."sessionId")
    between (${first.noticeId}, ${first.sessionId}) and (${last.noticeId}, ${last.sessionId})`;
}

function nextWaiting(db: Reader, after: Waiting): Promise<Waiting[]> {
  return db
    .selectFrom('pushes')
    .selectAll()
    .where('carrier', '=', after.carrier)
    .where((eb) =>
      eb(eb.refTuple('noticeId', 'sessionId'), '>', eb.tuple(after.noticeId, after.sessionId)),
    )
    .orderBy('noticeId')
    .orderBy('sessionId')
    .limit(PUSHES_AT_ONCE)
    .execute();
}

/** Worded only now, and left out if she has signed out, has read it, or it is over. */
async function stillDue(
  ctx: Context,
  range: Expression<SqlBool>,
  reminding: Reminding,
): Promise<Ready[]> {
  const now = ctx.now();
  const rows = await ctx.db.read
    .selectFrom('pushes')
    .innerJoin('notices', 'notices.id', 'noticeId')
    .innerJoin('events', 'events.id', 'eventId')
    .innerJoin('pushDevices as device', 'device.sessionId', 'pushes.sessionId')
    .innerJoin('profiles', 'profiles.id', 'notices.profileId')
    .select([...NOTICE_COLUMNS, 'pushes.carrier', 'pushes.sessionId', 'events.expiresAt'])
    .select(['notices.profileId', 'language', 'hash', 'address'])
    .where(range)
    .whereRef('device.carrier', '=', 'pushes.carrier')
    .where('read', '=', 0)
    .where('events.expiresAt', '>', now)
    .orderBy('noticeId')
    .execute();
  const ready: Ready[] = [];
  for (const row of rows) {
    const notice = toNotice(row);
    const plans = notice.day ? await reminding(ctx, row, notice.day) : undefined;
    if (plans?.length === 0) continue;
    const ttlMs = Math.min(
      Date.parse(plans?.[0]?.startAt ?? row.expiresAt) - Date.parse(now),
      LONGEST_TTL_MS,
    );
    const push = {
      ...pushText({ ...notice, plans }, voiceOf(row.language, ctx.charity.timeZone)),
      to: JSON.parse(row.address) as PushAddress,
      data: { noticeId: notice.id },
      ttlSeconds: Math.floor(ttlMs / 1000),
    };
    ready.push({
      carrier: row.carrier,
      noticeId: row.id,
      sessionId: row.sessionId,
      hash: row.hash,
      push,
    });
  }
  return ready;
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
    await awaitReceipts(trx, receipts, ctx.now());
  });
}

/** Sends all that waits for one carrier. A device that fails holds up no other. */
export function pushJob(carrier: CarrierName, reminding: Reminding): JobKind {
  return {
    ...PUSH_JOBS[carrier],
    async run(ctx, _job, signal) {
      let failure: string | undefined;
      for (let after: Waiting = { carrier, noticeId: 0, sessionId: '' }; ;) {
        signal.throwIfAborted();
        const waiting = await nextWaiting(ctx.db.read, after);
        const [first, last] = [waiting[0], waiting.at(-1)];
        if (!first || !last) break;
        const range = between(first, last);
        const ready = await stillDue(ctx, range, reminding);
        const outcomes =
          ready.length > 0
            ? await ctx.carriers[carrier].send(
                ready.map(({ push }) => push),
                signal,
              )
            : [];
        await settle(ctx, range, ready, outcomes);
        failure ??= failureAmong(outcomes);
        after = last;
      }
      if (failure) throw new Error(failure);
    },
  };
}
