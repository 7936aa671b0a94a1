import { addDays } from '@contract/dates';

import { type Context, today } from '../../platform/context';
import { inKeyOrder } from '../../platform/db/in-key-order';
import { IS_LATEST } from '../membership/service';
import { readTerms } from '../membership/state';
import { type Days, hasDays } from '../membership/terms';
import type { Period } from './period';

const MEMBERS_PER_STEP = 1000;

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

  const latest = db.selectFrom('terms').select(['expiresAt', 'profileId']).where(IS_LATEST);
  const fromEve = { expiresAt: eve, profileId: '' };
  for await (const members of inKeyOrder(latest, fromEve, MEMBERS_PER_STEP)) {
    const ids = members.map(({ profileId }) => profileId);
    for (const all of (await readTerms(db, ids)).values()) {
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
