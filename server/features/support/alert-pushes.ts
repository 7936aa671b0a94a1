import type { SelectQueryBuilder } from 'kysely';

import { addMs, HOUR_MS, type Instant } from '@contract/dates';
import type { AlertPushContent, PushAddress } from '@contract/notices';

import type { Trx } from '../../platform/db/database';
import type { AlertPhoneRow, Tables } from '../../platform/db/tables';
import { addJob, type JobKind } from '../../platform/jobs/jobs';
import { failureAmong, type Outcome } from '../../platform/push/carrier';
import { alertingByPerson } from './alerting';

/** For a phone that is off, and for a test that cannot be sent. */
const WORTH_SENDING_MS = HOUR_MS;

const TEST_ALERT: AlertPushContent = {
  title: 'Test alert',
  body: 'Alerts reach this phone.',
  data: { path: '/staff/on-call' },
};

/** It shows on a lock screen, so it holds nothing about her or what she wrote. */
function wordAlert(people: number, oldestId: string): AlertPushContent {
  return {
    title: people === 1 ? 'An urgent ticket is waiting' : `${people} urgent tickets are waiting`,
    body: 'Open it, then reply or press “I have this”.',
    data: { path: `/staff/tickets/${oldestId}` },
  };
}

async function settle(
  trx: Trx,
  phone: AlertPhoneRow,
  outcome: Outcome | undefined,
  now: Instant,
): Promise<void> {
  const { hash, owed } = phone;
  if (outcome?.status === 'dead')
    return void (await trx.deleteFrom('alertPhones').where('hash', '=', hash).execute());
  const tried = outcome && { triedAt: now, failure: 'cause' in outcome ? outcome.cause : null };
  await trx
    .updateTable('alertPhones')
    .set((eb) => ({
      ...tried,
      ...(outcome?.status !== 'failed' && { owed: eb('owed', '-', owed), testAskedAt: null }),
    }))
    .where('hash', '=', hash)
    // A job that ran twice would otherwise take the next alert off the count too.
    .where('owed', '>=', owed)
    .execute();
}

/** One push to each phone that is owed any, worded only now. A phone that fails holds up no other. */
export const alertPushJob: JobKind = {
  name: 'alertPush',
  async run(ctx, _job, signal) {
    const owed = await ctx.db.read
      .selectFrom('alertPhones')
      .selectAll()
      .where('owed', '>', 0)
      .execute();
    const waiting = await alertingByPerson(ctx.db.read);
    const alert = waiting[0] && wordAlert(waiting.length, waiting[0][0].id);
    const due = owed.filter(
      ({ testAskedAt }) => alert || (testAskedAt ?? '') > addMs(ctx.now(), -WORTH_SENDING_MS),
    );
    const pushes = due.map(({ address }) => ({
      ...(alert ?? TEST_ALERT),
      to: JSON.parse(address) as PushAddress,
      ttlSeconds: WORTH_SENDING_MS / 1000,
    }));
    const outcomes = pushes.length > 0 ? await ctx.carriers.web.send(pushes, signal) : [];
    await ctx.db.write(async (trx) => {
      for (const phone of owed) await settle(trx, phone, outcomes[due.indexOf(phone)], ctx.now());
    });
    const failure = failureAmong(outcomes);
    if (failure) throw new Error(failure);
  },
};

export async function owePushes(
  trx: Trx,
  staffIds: string[] | SelectQueryBuilder<Tables, 'staff', { id: string }>,
  now: Instant,
  test: { testAskedAt?: Instant } = {},
): Promise<void> {
  const phones = await trx
    .updateTable('alertPhones')
    .set((eb) => ({ ...test, owed: eb('owed', '+', 1) }))
    .where('staffId', 'in', staffIds)
    .returning('hash')
    .execute();
  if (phones.length === 0) return;
  // In place of any that is pausing after a failure, so that a new alert goes at once.
  await trx
    .deleteFrom('jobs')
    .where('kind', '=', alertPushJob.name)
    .where('lease', 'is', null)
    .execute();
  await addJob(trx, alertPushJob, now, {});
}
