import { z } from 'zod';

import type { QueryName } from '@/constants/storage';
import { profileRecord } from '@contract/accounts';
import { activityDetailRecord, activityRecord } from '@contract/activities';
import { charityRecord } from '@contract/charity';
import { courseDetailRecord, listedCourseRecord, sessionRecord } from '@contract/courses';
import { membershipCardRecord } from '@contract/membership';
import { noticeRecord } from '@contract/notices';
import { postRecord } from '@contract/posts';
import { hasSeat, placesRecord, scheduleItemRecord } from '@contract/schedule';
import { ticketSummaryRecord } from '@contract/support';

import { draftRecord } from './drafts';
import { tallyRecord } from './unsent';

// Release 0.1.0 saved no versions. The server takes 0 as changed, so she is asked again.
const VERSION = { version: z.number().default(0) };

const savedActivity = activityRecord.extend(VERSION);
// Nor could a course or session be cancelled.
const CANCELLED = { cancelled: z.boolean().default(false) };
const sessions = sessionRecord.extend(CANCELLED).array();
const savedCourse = listedCourseRecord.extend({
  ...VERSION,
  ...CANCELLED,
  sessions: sessions.optional(),
});
const savedEnrollment = courseDetailRecord.extend({ ...VERSION, ...CANCELLED, sessions });

function pagesOf(record: z.ZodType): z.ZodType {
  return z.object({ pages: record.array().array(), pageParams: z.string().array() });
}

/** Only these queries reach the phone's storage, and of each only the fields named here. */
export const SAVED: Record<string, z.ZodType> = {
  charity: charityRecord,
  activities: pagesOf(savedActivity),
  activity: savedActivity,
  courses: pagesOf(savedCourse),
  course: savedCourse,
  schedule: placesRecord.extend({
    // Release 0.2.0 had no waitlist for activities.
    activities: activityDetailRecord
      .extend({ myWaitlistPos: z.number().nullable().default(null) })
      .array(),
    courses: savedEnrollment.array(),
    bare: scheduleItemRecord.array().optional(),
  }),
  // Only the first page, which has all her courses, so that what is saved does not grow with the years.
  past: z.object({
    pages: placesRecord.array().transform((pages) => pages.slice(0, 1)),
    pageParams: z
      .unknown()
      .array()
      .transform(() => [null]),
  }),
  notices: pagesOf(noticeRecord.extend({ kind: z.string() })),
  profile: profileRecord.extend({ hasPin: z.boolean().default(false) }),
  membership: membershipCardRecord,
  posts: postRecord.array(),
  tickets: ticketSummaryRecord.array(),
  draft: draftRecord,
  tally: tallyRecord,
} satisfies Partial<Record<QueryName, z.ZodType>>;

export const entryRecord = z.object({
  key: z.string().array(),
  savedAt: z.number(),
  data: z.unknown(),
});
export type Entry = z.infer<typeof entryRecord>;

/** Release 0.1.0 saved her schedule as bare items, and a waitlist place only with its course. */
export function inTodaysFormat(entry: Entry, all: Entry[]): Entry {
  const [owner, name] = entry.key;
  const bare = name === 'schedule' && scheduleItemRecord.array().safeParse(entry.data).data;
  if (!bare) return entry;
  const courses = all
    .flatMap(({ key, data }) => (key[0] === owner && savedEnrollment.safeParse(data).data) || [])
    .filter(({ id, myEnrollment }) => myEnrollment?.status === 'Waitlisted' && !hasSeat(bare, id));
  return { ...entry, data: { activities: [], courses, bare } };
}
