import { addDays, addYears, type PlainDate } from '@contract/dates';

import { showDate } from '../../backoffice/times';
import type { Term } from '../../platform/db/tables';
import { invalid } from '../../platform/errors';

// Her terms are in order and never overlap. Each function gives them as a decision leaves them.

export const LONGEST_TERM_YEARS = 5;
/** An import that adds more than this to her term renews it. */
const LONGEST_CORRECTION_DAYS = 31;
const EARLIEST_DAY = '1970-01-01';

export type Days = Pick<Term, 'startsAt' | 'expiresAt'>;

/** One that was ended on its first day has none. It is kept for its reason. */
export function hasDays({ startsAt, expiresAt }: Days): boolean {
  return (startsAt ?? '') <= expiresAt;
}

export function withNewTerm(terms: Term[], { startsAt, expiresAt }: Days): Term[] {
  return [...terms.filter(hasDays), { startsAt, expiresAt, endReason: null }];
}

/** Terms that would begin after `lastDay` go, and the last of the rest runs until then. */
export function withLastDay(terms: Term[], expiresAt: PlainDate): Term[] {
  const begun = terms.filter((term) => hasDays({ ...term, expiresAt }));
  const startsAt = begun.pop()?.startsAt ?? null;
  return withNewTerm(begun, { startsAt, expiresAt });
}

/** It becomes the start of the first term that reaches it. */
export function withFirstDay(terms: Term[], startsAt: PlainDate): Term[] {
  const reaching = terms.find(({ expiresAt }) => expiresAt >= startsAt);
  return terms.map((term) => (term === reaching ? { ...term, startsAt } : term));
}

/** Yesterday becomes her last day, and a renewal that has not begun goes. */
export function ended(terms: Term[], today: PlainDate, endReason: string): Term[] {
  const expiresAt = addDays(today, -1);
  const begun = terms.filter((term) => hasDays({ ...term, expiresAt }));
  const running = (begun.at(-1)?.expiresAt ?? '') >= expiresAt ? begun.pop() : undefined;
  return [...begun, { startsAt: running ? running.startsAt : today, expiresAt, endReason }];
}

/** For an imported last day that is later than hers. Days for which she had lapsed stay so, unless the row says otherwise. */
export function extended(terms: Term[], { startsAt, expiresAt }: Days, today: PlainDate): Term[] {
  const last = terms.at(-1);
  if (!last || (startsAt && startsAt > last.expiresAt))
    return withNewTerm(terms, { startsAt, expiresAt });
  if (expiresAt <= addDays(last.expiresAt, LONGEST_CORRECTION_DAYS))
    return withLastDay(terms, expiresAt);
  // Where her start is unknown, one of over a year ago is taken for the day on which she first joined.
  if (startsAt && startsAt > (last.startsAt ?? addDays(expiresAt, -366 - LONGEST_CORRECTION_DAYS)))
    return withNewTerm(withLastDay(terms, addDays(startsAt, -1)), { startsAt, expiresAt });
  const next = addDays(last.expiresAt, 1);
  const hadLapsed = next < today && today <= expiresAt;
  return withNewTerm(terms, { startsAt: hadLapsed ? today : next, expiresAt });
}

/** Where it overlaps some of `terms`, it is the same membership recorded twice, and only widens them. */
function including(terms: Term[], added: Term): Term[] {
  const startOf = ({ startsAt }: Term): string => startsAt ?? '';
  const earlier = terms.filter(({ expiresAt }) => expiresAt < startOf(added));
  const later = terms.filter((term) => startOf(term) > added.expiresAt);
  const overlapped = terms.filter((term) => !earlier.includes(term) && !later.includes(term));
  const widened = overlapped.map((term, index) => {
    const takesStart = index === 0 && startOf(added) < startOf(term);
    // An ending that staff decided stands.
    const takesEnd =
      index === overlapped.length - 1 &&
      (added.expiresAt > term.expiresAt ? !term.endReason : Boolean(added.endReason));
    return { ...(takesEnd ? added : term), startsAt: (takesStart ? added : term).startsAt };
  });
  return [...earlier, ...(widened.length > 0 ? widened : [added]), ...later];
}

/** For two records of one person. */
export function united(one: Term[], other: Term[]): Term[] {
  const [fuller, rest] = one.length >= other.length ? [one, other] : [other, one];
  const all = rest.reduce(including, fuller);
  return all.filter((term) => hasDays(term) || term === all.at(-1));
}

/** The commonest slip is the year. */
export function checkLastDay({ startsAt, expiresAt }: Days, today: PlainDate): void {
  const from = startsAt && startsAt > today ? startsAt : today;
  const problem = !hasDays({ startsAt, expiresAt })
    ? `The term starts on ${showDate(startsAt)}, so it cannot end earlier.`
    : expiresAt > addYears(from, LONGEST_TERM_YEARS)
      ? `This is over ${LONGEST_TERM_YEARS} years ahead. Check the year.`
      : expiresAt < EARLIEST_DAY && 'Check the year.';
  if (problem) throw invalid({ expiresAt: problem });
}

function checkFirstDay(startsAt: PlainDate, previous: Term | undefined, today: PlainDate): void {
  const earliest = previous ? addDays(previous.expiresAt, 1) : EARLIEST_DAY;
  if (startsAt < earliest) {
    const overlap = `Her term before this one runs through ${showDate(addDays(earliest, -1))}.`;
    throw invalid({ startsAt: previous ? overlap : 'Check the year.' });
  }
  // Or her card would be valid on days that no term has.
  if (startsAt > today && startsAt !== earliest)
    throw invalid({ startsAt: 'A term can start after today only if it follows straight on.' });
}

/** Gives new days to the term at `index`. A first day that is left out stays. */
export function corrected(
  terms: Term[],
  index: number,
  given: { startsAt?: PlainDate; expiresAt: PlainDate },
  today: PlainDate,
): Term[] {
  const [previous, term, next] = [terms[index - 1], terms[index], terms[index + 1]];
  if (!term) throw invalid({ term: 'She has no such term.' });
  const { startsAt = term.startsAt, expiresAt } = given;
  if (startsAt && startsAt !== term.startsAt) checkFirstDay(startsAt, previous, today);
  else if (startsAt && startsAt > today && expiresAt < startsAt && expiresAt >= today) {
    // A last day before a renewal has begun takes the renewal back.
    if (previous) return corrected(terms.slice(0, index), index - 1, { expiresAt }, today);
    return corrected(terms, index, { startsAt: today, expiresAt }, today);
  }
  const isSameEnd = expiresAt === term.expiresAt;
  if (!isSameEnd || !hasDays({ startsAt, expiresAt })) checkLastDay({ startsAt, expiresAt }, today);
  const all = terms.with(index, {
    startsAt,
    expiresAt,
    endReason: isSameEnd ? term.endReason : null,
  });
  if (!next?.startsAt) return all;

  const following = {
    ...next,
    startsAt: next.startsAt > today ? addDays(expiresAt, 1) : next.startsAt,
  };
  const leavesGap = next.startsAt > today && following.startsAt < today;
  if (leavesGap || following.startsAt <= expiresAt || (hasDays(next) && !hasDays(following)))
    throw invalid({ expiresAt: `Her next term starts on ${showDate(next.startsAt)}.` });
  return all.with(index + 1, following);
}
