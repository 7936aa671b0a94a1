import type { Reader } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import { groupBy } from '../../platform/group-by';
import { readTerms } from '../membership/state';
import { NO_PAST, type Past } from './changes';
import type { Finder } from './finder';
import type { Match } from './matching';

async function listPasts(db: Reader, ids: string[]): Promise<[string, Past][]> {
  const terms = await readTerms(db, ids);
  const given = await db
    .selectFrom('membershipDecisions')
    .select(['profileId', 'expiresAt'])
    .where(isIn('profileId', ids))
    // An undone import still counts, or the same file would do it again.
    .where((eb) => eb('undoneAt', 'is', null).or('kind', '=', 'Imported'))
    .orderBy('profileId')
    .orderBy('sequence')
    .execute();
  const byPerson = groupBy(given, ({ profileId }) => profileId);
  return ids.map((id) => {
    const givenDays = byPerson.get(id)?.flatMap(({ expiresAt }) => expiresAt ?? []) ?? [];
    return [id, { terms: terms.get(id) ?? [], givenDays }];
  });
}

/** Only for those whose row gives other days than their record has. */
export async function readPasts(finder: Finder, matches: Match[]): Promise<Map<string, Past>> {
  const ids = matches.flatMap(({ before, row: { fields } }) => {
    const { startsAt = before?.startsAt, expiresAt = before?.expiresAt } = fields;
    return before && (startsAt !== before.startsAt || expiresAt !== before.expiresAt)
      ? before.id
      : [];
  });
  return new Map(await finder.lookUp(ids, listPasts));
}

export function pastOf({ before }: Match, pasts: Map<string, Past>): Past {
  if (!before) return NO_PAST;
  const { id, startsAt, expiresAt } = before;
  if (!expiresAt) return pasts.get(id) ?? NO_PAST;
  return pasts.get(id) ?? { terms: [{ startsAt, expiresAt, endReason: null }], givenDays: [] };
}
