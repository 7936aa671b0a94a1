import type { SelectQueryBuilder } from 'kysely';

import type { Instant } from '@contract/dates';

import { rolesFrom } from '../../backoffice/viewer';
import type { Reader } from '../../platform/db/database';
import type { StaffRow, Tables } from '../../platform/db/tables';

export type Caseworker = Pick<StaffRow, 'id' | 'email' | 'name' | 'languages' | 'onCallUntil'> & {
  /** Where she has turned on alerts. */
  phones: number;
};

/** Those who can own a ticket. */
export function caseworkers(db: Reader): SelectQueryBuilder<Tables, 'staff', object> {
  return db
    .selectFrom('staff')
    .where('role', 'in', rolesFrom('caseworker'))
    .where('removed', '=', 0);
}

export async function listCaseworkers(db: Reader): Promise<Caseworker[]> {
  const rows = await caseworkers(db)
    .select(['id', 'email', 'name', 'languages', 'onCallUntil'])
    .select((eb) =>
      eb
        .selectFrom('alertPhones')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('staffId', '=', 'staff.id')
        .as('phones'),
    )
    .orderBy('name')
    .orderBy('email')
    .execute();
  return rows.map((row) => ({ ...row, phones: row.phones ?? 0 }));
}

export function isOnCall({ onCallUntil }: Pick<Caseworker, 'onCallUntil'>, now: Instant): boolean {
  return (onCallUntil ?? '') > now;
}
