import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyServerOptions,
  LogController,
} from 'fastify';

import { MINUTE_MS } from '@contract/dates';

import { finishErasures } from '../features/people/erasure';
import type { Context } from '../platform/context';
import { refuseUnknown } from '../platform/errors';
import { webApp } from '../platform/http/web-app';
import { apiRoutes } from './api';
import { handleError } from './error-handler';
import { staffPages } from './pages';

const BODY_LIMIT_BYTES = 64 * 1024;

export interface AppOptions {
  webFolder: string;
  /** Where staff forms may be posted from. */
  staffOrigins: string[];
  trustProxy: string[];
  logger: FastifyServerOptions['logger'];
  makeContext(log: FastifyBaseLogger): Context;
}

export function buildApp(options: AppOptions): FastifyInstance {
  const app = Fastify({
    logger: options.logger,
    // Fastify's own request lines hold query strings, and so reset tokens and searches.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustProxy.length > 0 && options.trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: MINUTE_MS,
    // Reading a ticket marks it read, which a HEAD request must not do.
    exposeHeadRoutes: false,
    frameworkErrors: handleError,
  });
  const ctx = options.makeContext(app.log);

  app.decorateRequest('profileId', '');
  app.decorateRequest('staff', null);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(refuseUnknown);

  void app.register((api) => apiRoutes(api, ctx), { prefix: '/api' });
  void app.register((staff) => staffPages(staff, ctx, options.staffOrigins), { prefix: '/staff' });
  void app.register((web) => webApp(web, options.webFolder));

  app.addHook('onListen', () => finishErasures(ctx.db));

  app.addHook('onClose', async () => {
    await ctx.mailer.idle();
    await ctx.db.close();
  });
  return app;
}
