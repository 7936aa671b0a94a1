import { setImmediate as nextTurn } from 'node:timers/promises';

import pLimit from 'p-limit';
import type { PushSubscription, RequestDetails } from 'web-push';

import type { Database, Reader } from '../db/database';
import type { Tables } from '../db/tables';
import { withDeadline } from '../deadline';
import { ANSWER_WITHIN_MS, type Carrier, type Outcome } from './carrier';

const REQUESTS_AT_ONCE = 8;

// Chrome, Chromium, Firefox, Safari and Edge. Any other address would let her choose whom we call.
const PUSH_HOSTS =
  /^(fcm\.googleapis\.com|jmt17\.google\.com|updates\.push\.services\.mozilla\.com|[\w-]+\.(push\.apple|notify\.windows)\.com)$/;

export function isWebPushAddress(address: string): boolean {
  const url = URL.parse(address);
  return url?.protocol === 'https:' && PUSH_HOSTS.test(url.host) && !url.username && !url.password;
}

/** Made when first needed, and then kept: browsers tie their subscriptions to the public one. */
export async function webPushKeys(db: Database): Promise<Tables['webPushKeys']> {
  const find = (from: Reader): Promise<Tables['webPushKeys'] | undefined> =>
    from.selectFrom('webPushKeys').selectAll().executeTakeFirst();
  const stored = await find(db.read);
  if (stored) return stored;
  const keys = (await import('web-push')).generateVAPIDKeys();
  return db.write(
    async (trx) =>
      (await find(trx)) ??
      trx.insertInto('webPushKeys').values(keys).returningAll().executeTakeFirstOrThrow(),
  );
}

function toOutcome(host: string, status: number): Outcome {
  if (status < 300) return { status: 'sent' };
  if (status === 404 || status === 410) return { status: 'dead' };
  const cause = `${host} refuses a push (${status}).`;
  return { status: status === 429 || status >= 500 ? 'failed' : 'refused', cause };
}

/** With `standInUrl`, every push goes there, under its own host's name. */
export function webCarrier(
  db: Database,
  publicUrl: string,
  standInUrl: string | undefined,
): Carrier {
  async function post(
    { endpoint, headers, body }: RequestDetails,
    signal: AbortSignal,
  ): Promise<number> {
    // fetch sets it too, and once Expo's SDK is loaded it refuses a second one.
    delete headers['Content-Length'];
    const response = await fetch(standInUrl ? endpoint.replace('https:/', standInUrl) : endpoint, {
      method: 'POST',
      headers,
      body: body && new Uint8Array(body),
      redirect: 'manual',
      signal,
    });
    await response.body?.cancel();
    return response.status;
  }

  return {
    async send(pushes, stop) {
      const { generateRequestDetails } = await import('web-push');
      const vapidDetails = {
        subject: publicUrl.replace(/^http:/, 'https:'),
        ...(await webPushKeys(db)),
      };
      // So that one browser maker's outage costs the others one wait, and not one for each push.
      const silent = new Map<string, Outcome>();
      return pLimit(REQUESTS_AT_ONCE).map(pushes, async ({ to, ttlSeconds, ...content }) => {
        // Encrypting takes a few milliseconds, so other requests go in between.
        await nextTurn();
        const { host } = new URL(to.token);
        const known = silent.get(host);
        if (known) return known;
        const request = generateRequestDetails(
          { endpoint: to.token, keys: to.keys } as PushSubscription,
          JSON.stringify(content),
          { vapidDetails, TTL: ttlSeconds, urgency: 'high' },
        );
        try {
          return toOutcome(
            host,
            await withDeadline(ANSWER_WITHIN_MS, stop, (signal) => post(request, signal)),
          );
        } catch {
          const failed: Outcome = {
            status: 'failed',
            cause: `${host} cannot be reached, or does not answer in time.`,
          };
          silent.set(host, failed);
          return failed;
        }
      });
    },
  };
}
