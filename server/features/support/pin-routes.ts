import type { FastifyRequest } from 'fastify';

import { pinInput, SUPPORT_TOKEN_HEADER, unlockedRecord } from '@contract/support';

import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { WORKS_LOCKED } from '../../platform/http/route-options';
import type { Api } from '../../platform/http/typed-routes';
import { type Caller, changePin, isLocked, unlock } from './pin';

function callerOf({ profileId, sessionId, headers }: FastifyRequest): Caller {
  return { profileId, sessionId, supportToken: String(headers[SUPPORT_TOKEN_HEADER] ?? '') };
}

/** Before the body is read or a record looked for, so that the answer is the same whatever she has. */
export function guardWithPin(api: Api, ctx: Context): void {
  api.addHook('onRequest', async (request) => {
    request.isLocked = await isLocked(ctx.db.read, callerOf(request), ctx.now());
    const { worksLocked } = request.routeOptions.config;
    if (!request.isLocked || worksLocked === true || (await worksLocked?.(request))) return;
    throw new Refusal('PIN_REQUIRED');
  });
}

export function pinRoutes(api: Api, ctx: Context): void {
  api.put('/me/pin', { schema: { body: pinInput } }, async (request, reply) => {
    await changePin(ctx, callerOf(request), request.body.pin);
    reply.code(204);
  });

  api.delete('/me/pin', async (request, reply) => {
    await changePin(ctx, callerOf(request));
    reply.code(204);
  });

  api.post(
    '/me/pin/unlock',
    { ...WORKS_LOCKED, schema: { body: pinInput, response: { 200: unlockedRecord } } },
    async (request) => ({ supportToken: await unlock(ctx, request, request.body.pin) }),
  );
}
