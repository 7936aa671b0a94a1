import { addDays, dateInZone, type PlainDate } from '@contract/dates';

import { type Context, today } from '../../platform/context';
import { inKeyOrder } from '../../platform/db/in-key-order';
import { isIn } from '../../platform/db/lists';
import type { DecisionRow } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import type { Period } from './period';

const MEMBERS_PER_STEP = 1000;
/** An import that adds more than this to her term renews it. */
const LONGEST_CORRECTION_DAYS = 31;

interface Term {
  /** Empty where an import did not say. */
  start: PlainDate;
  end: PlainDate;
}

type Decided = Pick<DecisionRow, 'kind' | 'startsAt' | 'expiresAt' | 'decidedAt'>;

function endingOn(terms: Term[], end: PlainDate): Term[] {
  const begun = terms.filter(({ start }) => start <= end);
  return begun.map((term, index) =>
    index === begun.length - 1 || term.end > end ? { ...term, end } : term,
  );
}

/** A term that overlaps the last is the same membership recorded twice, as after a join. */
function withTerm(terms: Term[], { start, end }: Term): Term[] {
  const last = terms.at(-1);
  if (!last || start > last.end) return [...terms, { start, end }];
  return terms.with(-1, {
    start: start < last.start ? start : last.start,
    end: end > last.end ? end : last.end,
  });
}

/** Undefined where the decision only moves the end of her last term. */
function startOfNewTerm(
  { kind, startsAt, decidedAt }: Decided,
  end: PlainDate,
  last: Term | undefined,
  zone: string,
): PlainDate | undefined {
  const start = startsAt ?? '';
  if (kind === 'Approved' || !last) return kind === 'Ended' ? undefined : start;
  if (kind !== 'Imported') return undefined;
  if (start > last.start) return start;
  if (end <= addDays(last.end, LONGEST_CORRECTION_DAYS)) return undefined;
  // A renewal whose row gives no start. The days for which she had lapsed by then stay so.
  const [next, imported] = [addDays(last.end, 1), decidedAt ? dateInZone(decidedAt, zone) : ''];
  return imported > next && imported <= end ? imported : next;
}

/** Her terms as they turned out. `lastDay` is that of her membership now. */
function termsOf(decisions: Decided[], lastDay: PlainDate, zone: string): Term[] {
  let terms: Term[] = [];
  for (const decision of decisions) {
    const end = decision.expiresAt;
    if (!end) continue;
    const start = startOfNewTerm(decision, end, terms.at(-1), zone);
    terms = start === undefined ? endingOn(terms, end) : withTerm(terms, { start, end });
  }
  return endingOn(decisions.length > 0 ? terms : [{ start: '', end: lastDay }], lastDay);
}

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
  const startsInRange = ({ start }: Term): boolean => start >= from && start <= to;

  const memberships = db.selectFrom('memberships').select(['profileId', 'expiresAt']);
  for await (const members of inKeyOrder(memberships, { profileId: '' }, MEMBERS_PER_STEP)) {
    const lastDays = new Map(
      members.flatMap(({ profileId, expiresAt }) =>
        expiresAt && expiresAt >= eve ? [[profileId, expiresAt]] : [],
      ),
    );
    const decisions = await db
      .selectFrom('membershipDecisions')
      .select(['profileId', 'kind', 'startsAt', 'expiresAt', 'decidedAt'])
      .where(isIn('profileId', [...lastDays.keys()]))
      .orderBy('profileId')
      .orderBy('sequence')
      .execute();
    const histories = groupBy(decisions, ({ profileId }) => profileId);
    for (const [profileId, lastDay] of lastDays) {
      const terms = termsOf(histories.get(profileId) ?? [], lastDay, ctx.charity.timeZone);
      const isMemberAtEnd = terms.some(({ start, end }) => start <= until && end >= until);
      if (terms.some(({ start, end }) => start <= to && end >= from)) figures.active++;
      if (terms.slice(0, 1).some(startsInRange)) figures.new++;
      if (terms.slice(1).some(startsInRange)) figures.renewed++;
      if (!isMemberAtEnd && terms.some(({ end }) => end >= eve && end < until)) figures.lapsed++;
    }
  }
  return figures;
}
