import type { FastifyInstance } from 'fastify';

import type { Context } from '../../platform/context';
import type { Sweep } from '../../platform/jobs/jobs';
import { copyRevocations } from '../../platform/revocations';

const REVOKING = /^\/staff|password$|pin$|claim$|profile$/;

/** For those that another server or a command has noted. */
export const followRevocations: Sweep = (ctx) => copyRevocations(ctx.db, ctx.storage);

/** What a request revokes is beside the backups before it is answered. If that fails, the sweep tries again. */
export function copyBeforeAnswering(app: FastifyInstance, ctx: Context): void {
  const copy = (): Promise<void> => followRevocations(ctx).catch(() => undefined);
  app.addHook('onRoute', (route) => {
    if (route.method !== 'GET' && REVOKING.test(route.url))
      route.onSend = [route.onSend ?? [], copy].flat();
  });
}
