import { type SelectQueryBuilder, sql } from 'kysely';

import type { Reader } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import type { Flag, Tables } from '../../platform/db/tables';
import { found } from '../../platform/errors';
import { FIRST_DAY, IS_LATEST, IS_WAITING } from '../membership/service';
import { PERSON_FIELDS, type PersonField, type PersonFields } from './fields';

/** A person as staff see her: her profile, her membership and her latest term in one. */
export interface PersonRecord extends PersonFields {
  id: string;
  searchName: string;
  usesApp: Flag;
  isApplying: Flag;
}

export type Records = SelectQueryBuilder<
  Tables,
  'profiles' | 'memberships' | 'terms',
  PersonRecord
>;

const IS_APPLYING = sql<Flag>`(select count(*) from "applications" where "applications"."profileId" = "profiles"."id" and ${IS_WAITING})`;

export function selectRecords(db: Reader): Records {
  return db
    .selectFrom('profiles')
    .leftJoin('memberships', 'memberships.profileId', 'profiles.id')
    .leftJoin('terms', (join) => join.onRef('terms.profileId', '=', 'profiles.id').on(IS_LATEST))
    .select(['profiles.id', 'searchName', ...PERSON_FIELDS.filter((field) => field !== 'startsAt')])
    .select([FIRST_DAY.as('startsAt'), IS_APPLYING.as('isApplying')])
    .select(sql<Flag>`case when "passwordHash" is null then 0 else 1 end`.as('usesApp')) as Records;
}

/**
 * The fields of an account that only she or a caseworker may change. Whoever reads an email there can
 * sign in as her, and without an email another phone locks her out.
 */
export function waysIn({ usesApp, email }: PersonRecord): PersonField[] {
  if (!usesApp) return [];
  return email ? ['email'] : ['email', 'phone'];
}

export async function getRecord(db: Reader, id: string): Promise<PersonRecord> {
  return found(await selectRecords(db).where('profiles.id', '=', id).executeTakeFirst());
}

/** In the order of `ids`. */
export async function listRecords(db: Reader, ids: string[]): Promise<PersonRecord[]> {
  const records = await selectRecords(db).where(isIn('profiles.id', ids)).execute();
  return records.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}
