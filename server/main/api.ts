import type { FastifyInstance } from 'fastify';

import { charityRecord } from '@contract/charity';

import { accountRoutes } from '../features/accounts/routes';
import { authenticate } from '../features/accounts/sessions';
import { activityRoutes } from '../features/activities/routes';
import { courseRoutes } from '../features/courses/routes';
import { membershipRoutes } from '../features/membership/routes';
import { noticeRoutes, pushRoutes } from '../features/notices/routes';
import { pictureRoutes } from '../features/pictures/routes';
import { scheduleRoutes } from '../features/schedule/routes';
import { attachmentRoutes } from '../features/support/attachment-routes';
import { guardWithPin, pinRoutes } from '../features/support/pin-routes';
import { supportRoutes } from '../features/support/routes';
import type { Context } from '../platform/context';
import { Refusal, refuseUnknown } from '../platform/errors';
import { gzipAnswers } from '../platform/http/compression';
import { PUBLIC } from '../platform/http/route-options';
import { type Api, withZodSchemas } from '../platform/http/typed-routes';
import { healthRoute } from './health';

/** Clients label an empty body with all sorts of types; any other body must be JSON. */
function acceptJsonOrNothing(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
}

export async function apiRoutes(scope: FastifyInstance, ctx: Context): Promise<void> {
  acceptJsonOrNothing(scope);
  const api = withZodSchemas(scope);
  // She pays for every byte.
  await gzipAnswers(scope);

  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    const { access } = request.routeOptions.config;
    const { authorization } = request.headers;
    if (request.is404 || access === 'public') return;
    if (access === 'guestsToo' && !authorization) return;
    const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
    if (!token) throw new Refusal('UNAUTHORIZED');
    Object.assign(request, await authenticate(ctx, token));
  });
  api.setNotFoundHandler(refuseUnknown);

  healthRoute(api, ctx);
  api.get('/charity', { ...PUBLIC, schema: { response: { 200: charityRecord } } }, async () => ({
    ...ctx.charity,
    logoId: ctx.logo?.id,
  }));

  accountRoutes(api, ctx);
  activityRoutes(api, ctx);
  courseRoutes(api, ctx);
  membershipRoutes(api, ctx);
  pushRoutes(api, ctx);
  pictureRoutes(api, ctx);
  scheduleRoutes(api, ctx);
  await api.register(async (guarded: Api) => {
    guardWithPin(guarded, ctx);
    noticeRoutes(guarded, ctx);
    pinRoutes(guarded, ctx);
    supportRoutes(guarded, ctx);
    await guarded.register(async (uploads: Api) => attachmentRoutes(uploads, ctx));
  });
}
