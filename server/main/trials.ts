import { setTimeout as pause } from 'node:timers/promises';

import type { PushAddress } from '@contract/notices';

import type { Context } from '../platform/context';
import { saveHubFacts } from '../platform/db/hub-facts';
import { SetupError } from '../platform/errors';
import { sendTestMail } from '../platform/mail';
import type { Carrier, Outcome } from '../platform/push/carrier';

// For the operator, to see whether the settings work. Each gives what to print.

const PUSH_LASTS_SECONDS = 600;
const RECEIPT_TRIES = 30;
const RECEIPT_PAUSE_MS = 1000;
const NEVER = new AbortController().signal;

export async function tryMail(ctx: Context, to: string): Promise<string> {
  await sendTestMail(ctx, to).catch((error: Error) =>
    Promise.reject(new SetupError(error.message)),
  );
  await ctx.db.write((trx) => saveHubFacts(trx, { testMailAt: ctx.now() }));
  return `The mail server has taken a mail for ${to}. Check that it arrives, and not as spam.`;
}

/** Undefined if it has not come after half a minute. */
async function awaitReceipt(carrier: Carrier, id: string): Promise<Outcome | undefined> {
  for (let tries = 0; tries < RECEIPT_TRIES; tries++) {
    const [receipt] = (await carrier.receipts?.([id], NEVER)) ?? [];
    if (receipt) return receipt;
    await pause(RECEIPT_PAUSE_MS);
  }
  return undefined;
}

/** Throws with the cause, unless the push got as far as its service can tell. */
async function pushTo(carrier: Carrier, to: PushAddress): Promise<void> {
  const content = { title: 'A test', body: 'Pushes work.', data: { noticeId: '0' } };
  let [outcome] = await carrier.send([{ ...content, to, ttlSeconds: PUSH_LASTS_SECONDS }], NEVER);
  // Expo takes a push even when it lacks Apple's or Google's key, and says so only in the receipt.
  if (outcome?.status === 'sent' && outcome.receiptId)
    outcome = await awaitReceipt(carrier, outcome.receiptId);
  if (!outcome)
    throw new Error('Expo has taken the push, but has no receipt yet. Try again in a few minutes.');
  if (outcome.status === 'dead') throw new Error('Its service no longer knows it.');
  if (outcome.status !== 'sent') throw new Error(outcome.cause);
}

export async function tryPush(ctx: Context, email: string): Promise<string> {
  const devices = await ctx.db.read
    .selectFrom('pushDevices')
    .innerJoin('profiles', 'profiles.id', 'profileId')
    .select(['carrier', 'address'])
    .where('email', '=', email)
    .execute();
  if (devices.length === 0)
    throw new SetupError(
      `${email} has no phone that takes pushes. Sign in to the app, and turn them on under Profile.`,
    );
  const lines: string[] = [];
  let hasFailed = false;
  for (const { carrier, address } of devices) {
    const kind = carrier === 'expo' ? 'A phone' : 'A browser';
    try {
      await pushTo(ctx.carriers[carrier], JSON.parse(address) as PushAddress);
      const taker = carrier === 'expo' ? 'Apple or Google' : 'Its service';
      lines.push(`${kind}: ${taker} has taken the push. Check that it arrives.`);
    } catch (error) {
      hasFailed = true;
      lines.push(`${kind}: ${(error as Error).message}`);
    }
  }
  if (hasFailed) throw new SetupError(lines.join('\n'));
  return lines.join('\n');
}
