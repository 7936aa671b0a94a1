import { z } from 'zod';

import { noticeRecord, readNoticesInput } from '@contract/notices';

import type { Context, Hub } from '../../platform/context';
import { WORKS_LOCKED } from '../../platform/http/route-options';
import type { Api } from '../../platform/http/typed-routes';
import { pageQuery } from '../../platform/paging';
import { webPushKeys } from '../../platform/push/web';
import { dropDevice, pushAddressInput, registerDevice } from './devices';
import { listNotices, markNoticesRead } from './service';

/** Posts are read by a feature above this one. */
export function noticeRoutes(
  api: Api,
  ctx: Context,
  postIdsFor: (hub: Hub, profileId: string) => Promise<string[]>,
): void {
  api.get(
    '/me/notices',
    {
      ...WORKS_LOCKED,
      schema: { querystring: pageQuery, response: { 200: noticeRecord.array() } },
    },
    async (request) =>
      listNotices(ctx.db.read, request, request.query, await postIdsFor(ctx, request.profileId)),
  );

  api.post(
    '/me/notices/read',
    { ...WORKS_LOCKED, schema: { body: readNoticesInput } },
    async (request, reply) => {
      await markNoticesRead(ctx, request, request.body.ids);
      reply.code(204);
    },
  );
}

export function pushRoutes(api: Api, ctx: Context): void {
  api.get(
    '/me/push-key',
    { schema: { response: { 200: z.object({ publicKey: z.string() }) } } },
    async () => {
      const { publicKey } = await webPushKeys(ctx.db);
      return { publicKey };
    },
  );

  api.post(
    '/me/push-token',
    { schema: { body: pushAddressInput } },
    async ({ profileId, sessionId, body }, reply) => {
      await registerDevice(ctx, { profileId, sessionId }, body);
      reply.code(204);
    },
  );

  api.delete('/me/push-token', async ({ sessionId }, reply) => {
    await ctx.db.write((trx) => dropDevice(trx, { sessionId }));
    reply.code(204);
  });
}
