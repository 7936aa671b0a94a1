import { setTimeout as pause } from 'node:timers/promises';

import type { Expo, ExpoPushMessage, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';

import { PUSH_CHANNEL } from '@contract/notices';

import { withDeadline } from '../deadline';
import { ANSWER_WITHIN_MS, type Carrier, type Outcome, type Push } from './carrier';

/** Expo takes 600 a second. This makes 500. */
const MS_PER_PUSH = 2;

class ExpoFailure extends Error {
  constructor(readonly status: number | undefined) {
    super(
      status === undefined
        ? 'Expo’s push service cannot be reached, or does not answer in time.'
        : `Expo’s push service refuses ${status === 401 || status === 403 ? 'EXPO_ACCESS_TOKEN' : 'the request'} (${status}).`,
    );
  }
}

function toMessage({ to, title, body, data, ttlSeconds }: Push): ExpoPushMessage {
  return {
    to: to.token,
    title,
    body,
    data,
    ttl: ttlSeconds,
    channelId: PUSH_CHANNEL,
    // A sleeping Android phone holds back any other.
    priority: 'high',
    sound: 'default',
    // One that is sent again, after a lost answer, takes the place of the first.
    ...('noticeId' in data && { collapseId: data.noticeId, tag: data.noticeId }),
  };
}

function toOutcome(answer: ExpoPushTicket | ExpoPushReceipt | undefined): Outcome {
  if (answer?.status !== 'error') {
    return { status: 'sent', receiptId: answer && 'id' in answer ? answer.id : undefined };
  }
  const code = answer.details?.error;
  if (code === 'DeviceNotRegistered') return { status: 'dead' };
  if (code === 'InvalidCredentials') {
    return {
      status: 'failed',
      cause: `The Expo project lacks Apple’s or Google’s push key (${code}).`,
    };
  }
  const cause = `Expo’s push service refuses a push (${code ?? 'no code'}).`;
  return { status: code === 'MessageTooBig' || !code ? 'refused' : 'failed', cause };
}

export function expoCarrier(accessToken: string | undefined): Carrier {
  let readyAt = 0;

  async function ask<Answer>(
    stop: AbortSignal,
    request: (expo: Expo) => Promise<Answer>,
  ): Promise<Answer> {
    // On first use, so that a hub with no store build never holds them in memory.
    const [sdk, { Agent }] = await Promise.all([import('expo-server-sdk'), import('undici')]);
    // The SDK takes neither a timeout nor a signal. Destroying its agent ends a request.
    const httpAgent = new Agent();
    return withDeadline(ANSWER_WITHIN_MS, stop, (signal) => {
      signal.addEventListener('abort', () => void httpAgent.destroy());
      return request(new sdk.Expo({ accessToken, httpAgent }));
    })
      .catch(({ statusCode }: { statusCode?: number }) => {
        throw new ExpoFailure(statusCode);
      })
      .finally(() => httpAgent.destroy());
  }

  async function send(pushes: Push[], stop: AbortSignal): Promise<Outcome[]> {
    await pause(Math.max(0, readyAt - performance.now()));
    try {
      const tickets = await ask(stop, (expo) =>
        expo.sendPushNotificationsAsync(pushes.map(toMessage)),
      ).finally(() => (readyAt = performance.now() + pushes.length * MS_PER_PUSH));
      return tickets.map(toOutcome);
    } catch (error) {
      if (!(error instanceof ExpoFailure) || error.status !== 400) throw error;
      // One token, such as another app's, gets a whole request refused. Halving sets it apart.
      if (pushes.length === 1) return [{ status: 'refused', cause: error.message }];
      const outcomes: Outcome[] = [];
      for (const half of [pushes.slice(0, pushes.length >> 1), pushes.slice(pushes.length >> 1)]) {
        const allFail = ({ message: cause }: Error): Outcome[] =>
          half.map(() => ({ status: 'failed', cause }));
        outcomes.push(...(await send(half, stop).catch(allFail)));
      }
      return outcomes;
    }
  }

  return {
    send,
    async receipts(ids, stop) {
      const receipts = await ask(stop, (expo) => expo.getPushNotificationReceiptsAsync(ids));
      return ids.map((id) => receipts[id] && toOutcome(receipts[id]));
    },
  };
}
