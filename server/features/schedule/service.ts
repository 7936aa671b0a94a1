import { sql } from 'kysely';

import type { ScheduleItem } from '@contract/schedule';

import { compiled } from '../../platform/db/compiled';
import type { Reader } from '../../platform/db/database';
import { WAS_REMOVED } from '../courses/enrollments';
import { BOOKED } from '../listings/news';

interface ScheduleRow extends Pick<ScheduleItem, 'kind' | 'title' | 'startAt' | 'endAt' | 'venue'> {
  id: string;
  cancelled: number;
}

const scheduleRows = compiled<{ profileId: string }, ScheduleRow>((db, slot) => {
  const booked = db
    .selectFrom('bookings')
    .innerJoin('activities', 'activities.id', 'activityId')
    .select([
      sql.lit<ScheduleItem['kind']>('Activity').as('kind'),
      'activityId as id',
      'title',
      'startAt',
      'endAt',
      'venue',
      sql<number>`"cancelled" + "cancelledByOrganiser"`.as('cancelled'),
    ])
    .where('profileId', '=', slot('profileId'))
    .where((eb) => eb('status', '=', BOOKED).or('cancelledByOrganiser', '=', 1));
  const enrolled = db
    .selectFrom('enrollments')
    .innerJoin('courses', 'courses.id', 'enrollments.courseId')
    .innerJoin('courseSessions as session', 'session.courseId', 'courses.id')
    .select([
      sql.lit<ScheduleItem['kind']>('CourseSession').as('kind'),
      'courses.id as id',
      'title',
      'session.startAt as startAt',
      'session.endAt as endAt',
      'venue',
      sql<number>`case when "removedAt" is null then "session"."cancelled" else 1 end`.as(
        'cancelled',
      ),
    ])
    .where('profileId', '=', slot('profileId'))
    .where((eb) =>
      eb('status', '=', sql.lit('Enrolled')).or(
        eb('session.endAt', '>', eb.ref('removedAt').$notNull()).and(WAS_REMOVED),
      ),
    );
  return booked.unionAll(enrolled).orderBy('startAt');
});

export async function getSchedule(db: Reader, profileId: string): Promise<ScheduleItem[]> {
  return (await scheduleRows(db, { profileId })).map((row) => ({
    kind: row.kind,
    activityId: row.kind === 'Activity' ? row.id : undefined,
    courseId: row.kind === 'CourseSession' ? row.id : undefined,
    title: row.title,
    startAt: row.startAt,
    endAt: row.endAt,
    venue: row.venue,
    cancelledByOrganiser: row.cancelled > 0,
  }));
}
