import { z } from 'zod';

import { problem } from './fields';
import { MAX_PAGE_SIZE } from './limits';
import { meetingRecord } from './listings';
import { NOTICE_KINDS } from './notice-kinds';
import type { ScheduleItem } from './schedule';
import { translationsRecord } from './translations';

export const REASONS = ['Weather', 'TooFew', 'TrainerAway', 'Holiday'] as const;

/** The Android channel that the app makes and every push names. */
export const PUSH_CHANNEL = 'updates';

/** As things were when it happened, so that a notice outlasts a later edit or a deletion. */
const detailsRecord = z.object({
  title: z.string().optional(),
  /** Of the title alone. */
  translations: translationsRecord.optional(),
  /** What it is about. After a change, what holds now. */
  meetings: meetingRecord.array().optional(),
  /** What a change replaced. */
  before: meetingRecord.array().optional(),
  /** What a seat costs, and what it cost before a change. */
  fee: z.number().optional(),
  feeBefore: z.number().optional(),
  reason: z.enum(REASONS).optional(),
  /** The staff's own words: a message, or a reason. */
  text: z.string().optional(),
  /** A reminder's day, in the charity's zone. */
  day: z.string().optional(),
});
export type NoticeDetails = z.infer<typeof detailsRecord>;

export const noticeRecord = detailsRecord.extend({
  id: z.string(),
  kind: z.enum(NOTICE_KINDS),
  read: z.boolean(),
  /** Staff have reached her with it some other way. */
  told: z.boolean().optional(),
  createdAt: z.string(),
  activityId: z.string().optional(),
  courseId: z.string().optional(),
  ticketId: z.string().optional(),
  postId: z.string().optional(),
});
export type Notice = z.infer<typeof noticeRecord>;

/** A notice, ready to show. */
export interface Update extends Notice {
  /** For a reminder: what she still has on its day. */
  plans?: ScheduleItem[];
}

export function listingOf(about: {
  activityId?: string | null;
  courseId?: string | null;
}): string | undefined {
  return about.activityId ?? about.courseId ?? undefined;
}

export const readNoticesInput = z.object({
  ids: z
    .array(z.string(problem('INVALID')), problem('INVALID'))
    .max(MAX_PAGE_SIZE, problem('TOO_LONG')),
});

/** A phone's Expo push token, or a browser's push address with its keys. */
export interface PushAddress {
  token: string;
  keys?: { p256dh: string; auth: string };
}

/** What a web push holds, once decrypted. */
export interface WebPushContent {
  title: string;
  body: string;
  data: { noticeId: string };
}

/** A caseworker's alert, which opens a staff page. */
export interface AlertPushContent extends Omit<WebPushContent, 'data'> {
  data: { path: string };
}

/** What the service worker tells an open app. */
export interface WorkerMessage {
  type: 'arrived' | 'tapped';
  noticeId: string;
}
