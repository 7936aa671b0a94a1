import { addDays } from '@contract/dates';

import { type Context, today } from '../../platform/context';
import { stretchesOf } from '../../platform/db/in-key-order';
import { groupBy } from '../../platform/group-by';
import { type Days, hasDays } from '../membership/terms';
import type { Period } from './period';

const TERMS_PER_STEP = 2000;

export interface MemberFigures {
  active: number;
  new: number;
  renewed: number;
  lapsed: number;
}

export async function countMembers(ctx: Context, { from, to }: Period): Promise<MemberFigures> {
  const db = ctx.db.read;
  const figures = { active: 0, new: 0, renewed: 0, lapsed: 0 };
  const [eve, until] = [addDays(from, -1), to < today(ctx) ? to : today(ctx)];
  const startOf = ({ startsAt }: Days): string => startsAt ?? '';
  const startsInRange = (term: Days): boolean => startOf(term) >= from && startOf(term) <= to;

  for await (const stretch of stretchesOf(db, 'terms', ['profileId'], TERMS_PER_STEP)) {
    const rows = await db
      .selectFrom('terms')
      .select(['profileId', 'startsAt', 'expiresAt'])
      .where(stretch)
      .orderBy('profileId')
      .orderBy('sequence')
      .execute();
    for (const all of groupBy(rows, ({ profileId }) => profileId).values()) {
      const terms = all.filter(hasDays);
      const isMemberAtEnd = terms.some((term) => startOf(term) <= until && term.expiresAt >= until);
      const hasEnded = terms.some(({ expiresAt }) => expiresAt >= eve && expiresAt < until);
      if (terms.some((term) => startOf(term) <= to && term.expiresAt >= from)) figures.active++;
      if (terms.slice(0, 1).some(startsInRange)) figures.new++;
      if (terms.slice(1).some(startsInRange)) figures.renewed++;
      if (hasEnded && !isMemberAtEnd) figures.lapsed++;
    }
  }
  return figures;
}
