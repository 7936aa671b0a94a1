import { type SelectQueryBuilder, sql } from 'kysely';

import type { Reader } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import type { Flag, MembershipRow, OrNull, Tables } from '../../platform/db/tables';
import { found } from '../../platform/errors';
import { PERSON_FIELDS, type PersonFields } from './fields';

/** A person as staff see her: her profile and her membership in one. */
export interface PersonRecord
  extends PersonFields, OrNull<Pick<MembershipRow, 'status' | 'rejectReason'>> {
  id: string;
  searchName: string;
  importedAs?: string | null;
  usesApp: Flag;
}

export type Records = SelectQueryBuilder<Tables, 'profiles' | 'memberships', PersonRecord>;

export function selectRecords(db: Reader): Records {
  return db
    .selectFrom('profiles')
    .leftJoin('memberships', 'memberships.profileId', 'profiles.id')
    .select([
      'profiles.id',
      'searchName',
      'importedAs',
      'memberships.status',
      'rejectReason',
      ...PERSON_FIELDS,
    ])
    .select(sql<Flag>`case when "passwordHash" is null then 0 else 1 end`.as('usesApp')) as Records;
}

export async function getRecord(db: Reader, id: string): Promise<PersonRecord> {
  return found(await selectRecords(db).where('profiles.id', '=', id).executeTakeFirst());
}

/** In the order of `ids`. */
export async function listRecords(db: Reader, ids: string[]): Promise<PersonRecord[]> {
  const records = await selectRecords(db).where(isIn('profiles.id', ids)).execute();
  return records.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}
