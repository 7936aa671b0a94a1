import { HOUR_MS, MINUTE_MS } from '@contract/dates';

import { resetMailJob } from '../features/accounts/jobs';
import { backupJob, lateBackupMailJob, startBackups } from '../features/backups/nightly';
import { followRevocations } from '../features/backups/noting';
import { announceRenewals } from '../features/membership/jobs';
import { deleteOldNotices } from '../features/notices/old-notices';
import { filingJob, resumeNewsPushes } from '../features/notices/outbox';
import { receiptsJob } from '../features/notices/receipts';
import { refusalJob } from '../features/notices/refusals';
import { pushJob } from '../features/notices/sender';
import { scrubJob } from '../features/people/jobs';
import { deleteUnusedPictures } from '../features/pictures/service';
import { announceJob } from '../features/posts/announcing';
import { remindOfTomorrow } from '../features/schedule/jobs';
import { readNewsToPush } from '../features/schedule/news';
import { staffLinkJob } from '../features/staff/jobs';
import {
  caseworkerMailJob,
  dutyMailJob,
  dutyRepeatJob,
  escalationJob,
} from '../features/support/alert-mails';
import { alertPushJob } from '../features/support/alert-pushes';
import { repeatAlerts } from '../features/support/alerts';
import { deleteUnsentAttachments } from '../features/support/attachments';
import { deleteExpired } from '../platform/db/expired';
import type { Lane, Sweep } from '../platform/jobs/jobs';
import { followSettings } from '../platform/live-settings';

const PUSHES_WAIT = 'They are tried again, and she still sees her updates in the app.';

export const LANES: Lane[] = [
  {
    trouble:
      'Mail is not going out, so alerts, invitations and password resets are late. It is kept, and tried again.',
    kinds: [
      dutyMailJob,
      dutyRepeatJob,
      escalationJob,
      caseworkerMailJob,
      resetMailJob,
      staffLinkJob,
      lateBackupMailJob,
    ],
    firstPauseMs: 1000,
    longestPauseMs: MINUTE_MS,
  },
  {
    trouble: 'Pushes are not reaching some of the team’s phones. They are tried again.',
    kinds: [alertPushJob],
    firstPauseMs: 1000,
    longestPauseMs: MINUTE_MS,
  },
  {
    trouble: 'News is not reaching Updates. It is tried again, and she still sees it on Home.',
    kinds: [announceJob],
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
    trouble: 'The backup failed, and is tried again.',
    kinds: [backupJob],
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
  followSettings,
  followRevocations,
  startBackups,
  deleteOldNotices,
  (ctx) => deleteExpired(ctx.db, ctx.now()),
  remindOfTomorrow,
  announceRenewals,
  resumeNewsPushes,
  deleteUnusedPictures,
  repeatAlerts,
  deleteUnsentAttachments,
];
