import { sql } from 'kysely';

import type { Attendance } from '@contract/attendance';
import type { Language } from '@contract/languages';
import type { ScheduleItem } from '@contract/schedule';
import { translated } from '@contract/translations';

import { compiled } from '../../platform/db/compiled';
import type { Reader } from '../../platform/db/database';
import { WAS_REMOVED } from '../courses/enrollments';
import { BOOKED } from '../listings/news';
import { presentationOf } from '../listings/words';

interface ScheduleRow extends Pick<ScheduleItem, 'kind' | 'title' | 'startAt' | 'endAt' | 'venue'> {
  id: string;
  cancelled: number;
  attendance: Attendance | null;
  cannotCome: number;
  translations: string | null;
}

const scheduleRows = compiled<{ profileId: string }, ScheduleRow>((db, slot) => {
  const booked = db
    .selectFrom('bookings')
    .innerJoin('activities', 'activities.id', 'activityId')
    .select([
      sql.lit<ScheduleItem['kind']>('Activity').as('kind'),
      'activityId as id',
      'title',
      'translations',
      'startAt',
      'endAt',
      'venue',
      sql<number>`"cancelled" + "cancelledByOrganiser"`.as('cancelled'),
      'attendance',
      sql<number>`"cannotCome"`.as('cannotCome'),
    ])
    .where('profileId', '=', slot('profileId'))
    .where((eb) => eb('status', '=', BOOKED).or('cancelledByOrganiser', '=', 1));
  const enrolled = db
    .selectFrom('enrollments')
    .innerJoin('courses', 'courses.id', 'enrollments.courseId')
    .innerJoin('courseSessions as session', 'session.courseId', 'courses.id')
    .leftJoin('sessionMarks', (join) =>
      join.onRef('sessionId', '=', 'session.id').onRef('enrollmentId', '=', 'enrollments.id'),
    )
    .select([
      sql.lit<ScheduleItem['kind']>('CourseSession').as('kind'),
      'courses.id as id',
      'title',
      'translations',
      'session.startAt as startAt',
      'session.endAt as endAt',
      'venue',
      sql<number>`case when "removedAt" is null then "session"."cancelled" else 1 end`.as(
        'cancelled',
      ),
      'attendance',
      sql.lit<number>(0).as('cannotCome'),
    ])
    .where('profileId', '=', slot('profileId'))
    .where((eb) =>
      eb('status', '=', sql.lit('Enrolled')).or(
        eb('session.endAt', '>', eb.ref('removedAt').$notNull()).and(WAS_REMOVED),
      ),
    );
  return booked.unionAll(enrolled).orderBy('startAt').orderBy('id');
});

export async function getSchedule(
  db: Reader,
  profileId: string,
  language: Language = 'en',
): Promise<ScheduleItem[]> {
  return (await scheduleRows(db, { profileId })).map((row) => ({
    kind: row.kind,
    activityId: row.kind === 'Activity' ? row.id : undefined,
    courseId: row.kind === 'CourseSession' ? row.id : undefined,
    title:
      language === 'en'
        ? row.title
        : translated({ title: row.title, ...presentationOf(row) }, language).title,
    startAt: row.startAt,
    endAt: row.endAt,
    venue: row.venue,
    cancelledByOrganiser: row.cancelled > 0,
    attended: row.attendance === 'Attended' || undefined,
    cannotCome: (row.cannotCome === 1 && !row.attendance) || undefined,
  }));
}
