import { found } from '../errors';
import { compiled } from './compiled';
import type { Reader } from './database';
import type { Tables } from './tables';

type Table =
  | 'profiles'
  | 'activities'
  | 'bookings'
  | 'courses'
  | 'courseSessions'
  | 'enrollments'
  | 'tickets'
  | 'payments'
  | 'posts'
  | 'staff';

/** Makes a reader of whole rows that refuses an unknown id with NOT_FOUND. */
export function rowById<Name extends Table>(
  table: Name,
): (db: Reader, id: string) => Promise<Tables[Name]> {
  const query = compiled<{ id: string }>((db, slot) =>
    db.selectFrom<Table>(table).selectAll().where('id', '=', slot('id')),
  );
  return async (db, id) => found((await query(db, { id }))[0]) as Tables[Name];
}
