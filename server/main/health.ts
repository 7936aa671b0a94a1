import type { Context } from '../platform/context';
import { PUBLIC } from '../platform/http/route-options';
import type { Api } from '../platform/http/typed-routes';

/** 200 means that a ticket can be stored. The cause of a 503 is for staff and the log only. */
export function healthRoute(api: Api, ctx: Context): void {
  api.get('/health', { ...PUBLIC, exposeHeadRoute: true }, async () => {
    await Promise.all([
      ctx.db.read.selectFrom('counters').select('name').limit(1).execute(),
      ctx.db.checkWrites(),
    ]);
    return { status: 'ok' };
  });
}

/** For the overview: why nothing can be saved, if that is so. */
export function storageTroubles(ctx: Context): Promise<string[]> {
  return ctx.db.checkWrites().then(
    () => [],
    (error: Error) => [`Nothing can be saved. ${error.message}`],
  );
}
