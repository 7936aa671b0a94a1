import { HOUR_MS, MINUTE_MS } from '@contract/dates';

import { resetMailJob } from '../features/accounts/jobs';
import { announceRenewals } from '../features/membership/jobs';
import { filingJob } from '../features/notices/outbox';
import { receiptsJob } from '../features/notices/receipts';
import { refusalJob } from '../features/notices/refusals';
import { pushJob } from '../features/notices/sender';
import { scrubJob } from '../features/people/jobs';
import { deleteUnusedPictures } from '../features/pictures/service';
import { remindOfTomorrow } from '../features/schedule/jobs';
import { readNewsToPush } from '../features/schedule/news';
import { staffLinkJob } from '../features/staff/jobs';
import { dutyMailJob, dutyRepeatJob, escalationJob, repeatAlerts } from '../features/support/jobs';
import { deleteUnsentAttachments } from '../features/support/attachments';
import { bringBackWhatIsDue } from '../features/support/queue';
import { deleteExpired } from '../platform/db/expired';
import type { Lane, Sweep } from '../platform/jobs/jobs';

const PUSHES_WAIT = 'They are tried again, and she still sees her updates in the app.';

export const LANES: Lane[] = [
  {
    trouble:
      'Mail is not going out, so alerts, invitations and password resets are late. It is kept, and tried again.',
    kinds: [dutyMailJob, dutyRepeatJob, escalationJob, resetMailJob, staffLinkJob],
    firstPauseMs: 1000,
    longestPauseMs: MINUTE_MS,
  },
  {
    trouble: `Pushes are not being queued. ${PUSHES_WAIT}`,
    kinds: [filingJob],
    firstPauseMs: 1000,
    longestPauseMs: MINUTE_MS,
  },
  {
    trouble: `Pushes are not reaching phones. ${PUSHES_WAIT}`,
    kinds: [pushJob('expo', readNewsToPush)],
    firstPauseMs: 1000,
    longestPauseMs: MINUTE_MS,
  },
  {
    trouble: `Pushes are not reaching some browsers. ${PUSHES_WAIT}`,
    kinds: [pushJob('web', readNewsToPush)],
    firstPauseMs: 1000,
    longestPauseMs: MINUTE_MS,
  },
  {
    trouble: 'Pushes of the last day may not have reached phones.',
    kinds: [receiptsJob],
    firstPauseMs: MINUTE_MS,
    longestPauseMs: HOUR_MS,
  },
  {
    trouble:
      'A push was refused in the last day, and is not tried again. She still sees her updates in the app.',
    kinds: [refusalJob],
    firstPauseMs: MINUTE_MS,
    longestPauseMs: HOUR_MS,
  },
  {
    trouble: 'Traces of erased records could not yet be removed from the disk. It is tried again.',
    kinds: [scrubJob],
    firstPauseMs: MINUTE_MS,
    longestPauseMs: HOUR_MS,
  },
];

export const SWEEPS: Sweep[] = [
  (ctx) => deleteExpired(ctx.db, ctx.now()),
  remindOfTomorrow,
  announceRenewals,
  deleteUnusedPictures,
  repeatAlerts,
  bringBackWhatIsDue,
  deleteUnsentAttachments,
];
