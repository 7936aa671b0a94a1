import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

import ece from 'http_ece';

const refusal = (status, code) => [status, { errors: [{ code, message: 'Refused' }] }];
const problem = (error) => ({ status: 'error', message: 'Not sent', details: { error } });

/** A browser's push subscription, and its means of reading what is sent to it. */
export function newSubscription(host = 'fcm.googleapis.com') {
  const [privateKey, authSecret] = [
    createECDH('prime256v1'),
    randomBytes(16).toString('base64url'),
  ];
  const token = `https://${host}/send/${randomUUID()}`;
  return {
    address: { token, keys: { p256dh: privateKey.generateKeys('base64url'), auth: authSecret } },
    decrypt: ({ body }) =>
      JSON.parse(ece.decrypt(body, { version: 'aes128gcm', privateKey, authSecret })),
  };
}

/**
 * Stands in for Expo's push service, with its limits, and for the browser makers'.
 * `answer` gives a status with which to refuse a request, or 'hang'. `tickets` and `receipts` give
 * an error's name by token. A token with "foreign" in it is another Expo project's.
 * `lateReceipts` is how many requests for receipts find none yet.
 */
export async function startPushService() {
  const requests = new EventEmitter();
  let recent = [];

  function send(messages) {
    recent = recent.filter((time) => time > performance.now() - 1000);
    const overLimit = messages.length > 100 || recent.length + messages.length > 600;
    self.overLimit ||= overLimit;
    if (overLimit) return refusal(429, 'TOO_MANY_REQUESTS');
    recent.push(...messages.map(() => performance.now()));
    if (new Set(messages.map(({ to }) => to.includes('foreign'))).size > 1)
      return refusal(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS');
    const data = messages.map((message) => {
      // Expo hands the text to Google twice.
      if (Buffer.byteLength(JSON.stringify([message, message.title, message.body])) > 4096)
        return problem('MessageTooBig');
      if (self.tickets[message.to]) return problem(self.tickets[message.to]);
      return { status: 'ok', id: String(self.sent.push(message) - 1) };
    });
    return [200, { data }];
  }

  function getReceipts({ ids }) {
    if (self.lateReceipts-- > 0) return [200, { data: {} }];
    const receiptOf = (error) => (error ? problem(error) : { status: 'ok' });
    return [
      200,
      {
        data: Object.fromEntries(
          ids.map((id) => [id, receiptOf(self.receipts[self.sent[id]?.to])]),
        ),
      },
    ];
  }

  function respond({ url, headers }, body) {
    const status = self.answer(url);
    if (status) return status === 'hang' ? undefined : refusal(status, 'INTERNAL_SERVER_ERROR');
    if (!url.startsWith('/--/')) {
      self.webPushes.push({ token: `https:/${url}`, headers, body });
      return [201, {}];
    }
    self.authorization = headers.authorization;
    const json = JSON.parse(headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body);
    return { '/--/api/v2/push/send': send, '/--/api/v2/push/getReceipts': getReceipts }[url](json);
  }

  const server = createServer(async (request, response) => {
    const body = await buffer(request).catch(() => undefined);
    const [status, json] = (body && respond(request, body)) ?? [];
    self.asked++;
    if (status)
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(json));
    requests.emit('request');
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  const self = {
    url,
    /** Settings that send a built server's pushes here. */
    env: { EXPO_BASE_URL: url, WEB_PUSH_BASE_URL: url },
    reset() {
      recent = [];
      server.closeAllConnections();
      const blank = {
        sent: [],
        webPushes: [],
        tickets: {},
        receipts: {},
        lateReceipts: 0,
        asked: 0,
        overLimit: false,
      };
      return Object.assign(self, blank, { answer: (_path) => undefined });
    },
    async until(isEnough) {
      while (!isEnough()) await once(requests, 'request');
    },
    stop: () => void server.close().closeAllConnections(),
  };
  return self.reset();
}

let shared;

/** For servers in this process. Expo's SDK reads its address once, so they share one. */
export async function sharedPushService() {
  shared ??= await startPushService();
  process.env.EXPO_BASE_URL = shared.url;
  return shared.reset();
}
