import { sql } from 'kysely';

import type { Language } from '@contract/languages';
import type { ScheduleItem } from '@contract/schedule';
import { translated } from '@contract/translations';

import { compiled } from '../../platform/db/compiled';
import type { Reader } from '../../platform/db/database';
import type { Flag } from '../../platform/db/tables';
import { type BookingFacts, stateOf } from '../activities/booking-state';
import { IS_ON_SESSION, WAS_REMOVED } from '../courses/enrollments';
import { BOOKED } from '../listings/news';
import { presentationOf } from '../listings/words';

interface ScheduleRow
  extends
    Pick<ScheduleItem, 'kind' | 'title' | 'startAt' | 'endAt' | 'venue'>,
    Omit<BookingFacts, 'status'> {
  id: string;
  cancelled: number;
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
      'cannotCome',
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
      sql<number>`case when ${IS_ON_SESSION} then "session"."cancelled" else 1 end`.as('cancelled'),
      'attendance',
      sql.lit<Flag>(0).as('cannotCome'),
    ])
    .where('profileId', '=', slot('profileId'))
    .where((eb) => eb.or([IS_ON_SESSION, WAS_REMOVED]));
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
    cannotCome:
      stateOf({ status: 'Booked', attendance: row.attendance, cannotCome: row.cannotCome }) ===
        'CannotCome' || undefined,
  }));
}
