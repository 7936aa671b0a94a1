import { HOUR_MS, MINUTE_MS } from '@contract/dates';

import { resetMailJob } from '../features/accounts/jobs';
import { scrubJob } from '../features/people/jobs';
import { dutyMailJob } from '../features/support/jobs';
import { deleteExpired } from '../platform/db/expired';
import type { Lane, Sweep } from '../platform/jobs/jobs';

export const LANES: Lane[] = [
  {
    trouble:
      'Mail is not going out, so alerts and password resets are late. It is kept, and tried again.',
    kinds: [dutyMailJob, resetMailJob],
    firstPauseMs: 1000,
    longestPauseMs: MINUTE_MS,
  },
  {
    trouble: 'Traces of erased records could not yet be removed from the disk. It is tried again.',
    kinds: [scrubJob],
    firstPauseMs: MINUTE_MS,
    longestPauseMs: HOUR_MS,
  },
];

export const SWEEPS: Sweep[] = [
  (ctx) => ctx.db.checkRoom(),
  (ctx) => deleteExpired(ctx.db, ctx.now()),
];
