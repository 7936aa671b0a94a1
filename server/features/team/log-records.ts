import { type AliasedRawBuilder, sql } from 'kysely';

import { nameOf } from '../../backoffice/viewer';
import type { Reader } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';

/** What a line of the log is about, other than a person. */
export interface LoggedRecord {
  id: string;
  name: string;
  page: string;
}

/** By id, leaving out what is gone. A booking, session or enrollment goes by its activity or course. */
export async function findLoggedRecords(
  db: Reader,
  ids: string[],
): Promise<Map<string, LoggedRecord>> {
  const pageOf = (section: string, id: string): AliasedRawBuilder<string, 'page'> =>
    sql<string>`${sql.lit(`/staff/${section}/`)} || ${sql.ref(id)}`.as('page');
  const [activity, course] = [
    ['title as name', pageOf('activities', 'activities.id')],
    ['title as name', pageOf('courses', 'courses.id')],
  ] as const;
  const found = await Promise.all([
    db
      .selectFrom('activities')
      .select(['id', ...activity])
      .where(isIn('id', ids))
      .execute(),
    db
      .selectFrom('bookings')
      .innerJoin('activities', 'activities.id', 'activityId')
      .select(['bookings.id', ...activity])
      .where(isIn('bookings.id', ids))
      .execute(),
    db
      .selectFrom('courses')
      .select(['id', ...course])
      .where(isIn('id', ids))
      .execute(),
    db
      .selectFrom('enrollments')
      .innerJoin('courses', 'courses.id', 'courseId')
      .select(['enrollments.id', ...course])
      .where(isIn('enrollments.id', ids))
      .execute(),
    db
      .selectFrom('courseSessions')
      .innerJoin('courses', 'courses.id', 'courseId')
      .select(['courseSessions.id', ...course])
      .where(isIn('courseSessions.id', ids))
      .execute(),
    db
      .selectFrom('posts')
      .select(['id', 'title as name', pageOf('posts', 'id')])
      .where(isIn('id', ids))
      .execute(),
    db
      .selectFrom('tickets')
      .select(['id', sql<string>`'Case ' || "number"`.as('name'), pageOf('tickets', 'id')])
      .where(isIn('id', ids))
      .execute(),
    db
      .selectFrom('staff')
      .select(['id', 'name', 'email', pageOf('team', 'id')])
      .where(isIn('id', ids))
      .execute()
      .then((team) => team.map((colleague) => ({ ...colleague, name: nameOf(colleague) }))),
  ]);
  return new Map(found.flat().map((record) => [record.id, record]));
}
