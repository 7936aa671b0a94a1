import type { Instant } from '@contract/dates';
import { NOTICE_KINDS, NOTICES } from '@contract/notice-kinds';
import type { Notice } from '@contract/notices';

import type { Reader } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import { groupBy } from '../../platform/group-by';
import { FILED_OR_NOT, NOTICE_COLUMNS, toNotice } from './service';

// With the others, an onlooker could compare a push's count with her Updates, and find a ticket.
const COUNTED = NOTICE_KINDS.filter((kind) => NOTICES[kind].shows === 'onLockScreen');

/** Each person's unread notices that a push may count, newest first. */
export async function unreadToCount(
  db: Reader,
  profileIds: string[],
  now: Instant,
): Promise<(profileId: string) => Notice[]> {
  const rows = await db
    .selectFrom('notices')
    .innerJoin('events', 'events.id', 'eventId')
    .select([...NOTICE_COLUMNS, 'profileId'])
    .where(FILED_OR_NOT)
    .where(isIn('profileId', profileIds))
    .where('read', '=', 0)
    .where('events.expiresAt', '>', now)
    .where(isIn('kind', COUNTED))
    .orderBy('notices.id', 'desc')
    .execute();
  const byPerson = groupBy(rows, ({ profileId }) => profileId);
  return (profileId) => byPerson.get(profileId)?.map(toNotice) ?? [];
}
