import type { FastifyInstance, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';

import { Refusal } from '../errors';

/** More than any photo from the app, which therefore never waits for a large file. */
const SMALL_BYTES = 512 * 1024;
const AT_ONCE = { small: 100, large: 2 };
/** Leaves most of a request's minute for its body. */
const LONGEST_WAIT_MS = 20_000;

/** Call it before the body is read. False if the turn did not come in time. */
export type TakeTurn = (request: FastifyRequest, accountId: string) => Promise<boolean>;

/**
 * Bounds the uploads that `scope` holds in memory: one for each account, and few that are large.
 * One that waits has not been read. A turn ends with the answer, and not when the sender hangs up,
 * since the work on her file goes on.
 */
export function uploadTurns(scope: FastifyInstance, longestWaitMs = LONGEST_WAIT_MS): TakeTurn {
  const [small, large] = [pLimit(AT_ONCE.small), pLimit(AT_ONCE.large)];
  const lastOfAccount = new Map<string, Promise<void>>();
  const endTurnOf = new WeakMap<FastifyRequest, () => void>();

  scope.addHook('onSend', (request, _reply, _payload, done) => {
    endTurnOf.get(request)?.();
    done();
  });

  return async (request, accountId) => {
    const room = Number(request.headers['content-length']) <= SMALL_BYTES ? small : large;
    const hasTurn = await new Promise<boolean>((resolve) => {
      let isLate = false;
      const timer = setTimeout(() => {
        isLate = true;
        resolve(false);
      }, longestWaitMs);
      const hold = (): Promise<void> =>
        new Promise((end) => {
          if (isLate) return end();
          clearTimeout(timer);
          endTurnOf.set(request, end);
          resolve(true);
        });
      const turn: Promise<void> = (lastOfAccount.get(accountId) ?? Promise.resolve())
        .then(() => room(hold))
        .then(() => {
          if (lastOfAccount.get(accountId) === turn) lastOfAccount.delete(accountId);
        });
      lastOfAccount.set(accountId, turn);
    });
    // She hung up while she waited. Reading her body would never end, and nor would her turn.
    if (request.raw.destroyed) throw new Refusal('BAD_REQUEST');
    return hasTurn;
  };
}

export function turnDidNotCome(): Refusal {
  return new Refusal('RATE_LIMITED', {
    message: 'Other files are being read. Send yours again in a minute.',
    retryAfterSeconds: 60,
  });
}
