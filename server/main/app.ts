import Fastify, { type FastifyInstance, type FastifyServerOptions, LogController } from 'fastify';

import { MINUTE_MS } from '@contract/dates';

import { copyBeforeAnswering } from '../features/backups/noting';
import type { Context, Log } from '../platform/context';
import { refuseUnknown } from '../platform/errors';
import { webApp } from '../platform/http/web-app';
import { jobRunner, type Runner } from '../platform/jobs/runner';
import { takeSettingsFile } from '../platform/live-settings';
import { apiRoutes } from './api';
import { handleError } from './error-handler';
import { helplinesFallback } from './fallback';
import { LANES, SWEEPS } from './jobs';
import { linkPreview } from './link-preview';
import { staffPages } from './pages';

const BODY_LIMIT_BYTES = 64 * 1024;

export interface AppOptions {
  webFolder: string;
  /** Where staff forms may be posted from. */
  staffOrigins: string[];
  trustProxy: string[];
  logger: FastifyServerOptions['logger'];
  makeContext(log: Log): Context;
}

export function buildApp(options: AppOptions): { app: FastifyInstance; jobs: Runner } {
  const app = Fastify({
    logger: options.logger,
    // Fastify's own request lines hold query strings, and so the staff's searches.
    logController: new LogController({ disableRequestLogging: true }),
    // A logger for each request would add only an id, which no other line shares.
    childLoggerFactory: (logger) => logger,
    trustProxy: options.trustProxy.length > 0 && options.trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: MINUTE_MS,
    // Longer than a proxy keeps a connection, or it would send a request as we close one.
    keepAliveTimeout: 3 * MINUTE_MS,
    // Reading a ticket marks it read, which a HEAD request must not do.
    exposeHeadRoutes: false,
    frameworkErrors: handleError,
  });
  const ctx = options.makeContext(app.log);

  for (const name of ['profileId', 'sessionId'] as const) app.decorateRequest(name, '');
  for (const name of ['staff', 'frame', 'returned', 'done'] as const)
    app.decorateRequest(name, null);
  app.decorateRequest('isLocked', false);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(refuseUnknown);

  copyBeforeAnswering(app, ctx);
  app.addHook('onReady', () => takeSettingsFile(ctx));

  void app.register((api) => apiRoutes(api, ctx), { prefix: '/api' });
  void app.register((staff) => staffPages(staff, ctx, options), { prefix: '/staff' });
  void app.register((web) =>
    webApp(web, options.webFolder, helplinesFallback(ctx), (path, query) =>
      linkPreview(ctx, path, query),
    ),
  );

  const jobs = jobRunner(ctx, LANES, SWEEPS);
  app.addHook('onListen', async () => {
    jobs.start();
    // Only reported: she must be able to ask for help while mail is down.
    ctx.mailer
      .check()
      .catch((error: Error) => ctx.log.error(`Mail cannot be sent. ${error.message}`));
  });
  app.addHook('onClose', async () => {
    await jobs.stop();
    ctx.mailer.close();
    await ctx.db.close();
  });
  return { app, jobs };
}
