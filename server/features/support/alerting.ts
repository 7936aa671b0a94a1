import type { SelectQueryBuilder } from 'kysely';

import type { Instant } from '@contract/dates';

import type { Reader } from '../../platform/db/database';
import type { Tables, TicketRow } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';

type Alerting = Pick<TicketRow, 'id' | 'profileId' | 'alertedAt'> & { alertingSince: Instant };

/** The cases with an urgent message that nobody has taken, the longest waiting first. */
export function alerting(db: Reader): SelectQueryBuilder<Tables, 'tickets', Alerting> {
  return db
    .selectFrom('tickets')
    .select(['id', 'profileId', 'alertingSince', 'alertedAt'])
    .where('alertingSince', 'is not', null)
    .orderBy('alertingSince')
    .orderBy('number')
    .$narrowType<{ alertingSince: Instant }>();
}

export async function alertingByPerson(db: Reader): Promise<[Alerting, ...Alerting[]][]> {
  return [...groupBy(await alerting(db).execute(), ({ profileId }) => profileId).values()];
}
