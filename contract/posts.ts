import { z } from 'zod';

import type { PlainDate } from './dates';
import { presentationFields } from './translations';

export const POST_KINDS = ['News', 'Guide'] as const;

export const postRecord = z.object({
  id: z.string(),
  kind: z.enum(POST_KINDS),
  title: z.string(),
  body: z.string(),
  ...presentationFields,
  membersOnly: z.boolean(),
  /** Its last day, on the charity's calendar. */
  until: z.string().optional(),
  /** What it points to. */
  activityId: z.string().optional(),
  courseId: z.string().optional(),
  createdAt: z.string(),
});
export type Post = z.infer<typeof postRecord>;

export function isShownOn({ until }: { until?: PlainDate | null }, today: PlainDate): boolean {
  return !until || today <= until;
}
