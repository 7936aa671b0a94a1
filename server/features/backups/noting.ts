import { setTimeout } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

import type { Context } from '../../platform/context';
import type { Sweep } from '../../platform/jobs/jobs';
import { copyRevocations } from '../../platform/revocations';

const REVOKING = /^\/staff|password$|pin$|claim$|profile$/;

/** The folder may be on a network disk that has stopped answering. */
const LONGEST_WAIT_MS = 1000;

/** For those that another server or a command has noted. */
export const followRevocations: Sweep = (ctx) => copyRevocations(ctx.db, ctx.storage);

/** What a request revokes is beside the backups before it is answered. If that fails, the sweep tries again. */
export function copyBeforeAnswering(app: FastifyInstance, ctx: Context): void {
  const copy = (): Promise<void> =>
    Promise.race([
      followRevocations(ctx).catch(() => undefined),
      setTimeout(LONGEST_WAIT_MS, undefined, { ref: false }),
    ]);
  app.addHook('onRoute', (route) => {
    if (route.method !== 'GET' && REVOKING.test(route.url))
      route.onSend = [route.onSend ?? [], copy].flat();
  });
}
