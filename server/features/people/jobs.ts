import { type Hub, localNow } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import { addJob, type JobKind } from '../../platform/jobs/jobs';

const SCRUB_HOUR = 4;

export const scrubJob: JobKind = { name: 'scrub', run: (ctx) => ctx.db.scrub() };

/** A scrub goes through the whole database, so one at night serves all of a day's erasures. */
export function scheduleScrub(ctx: Hub, trx: Trx): Promise<void> {
  const now = localNow(ctx);
  const day = now.hour < SCRUB_HOUR ? now : now.plus({ days: 1 });
  const runAt = day.set({ hour: SCRUB_HOUR }).startOf('hour').toJSDate().toISOString();
  return addJob(trx, scrubJob, ctx.now(), { runAt, key: `scrub ${runAt}` });
}
