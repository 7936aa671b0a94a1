import type { PlainDate } from '@contract/dates';

import { isSameName } from '../accounts/search-name';
import { whatIsAlike } from '../people/likely-matches';
import type { Change, Past } from './changes';
import type { Match } from './matching';

// Why staff should look at a row that is not refused.

export function doubtAboutTerm(
  past: Past,
  { terms, changes }: Change,
  day: PlainDate,
  farAhead: PlainDate,
): string | undefined {
  if (!terms || !changes.expiresAt) return undefined;
  const { endReason } = past.terms.at(-1) ?? {};
  if (endReason)
    return `Staff ended her membership (${endReason}), and this makes her a member again`;
  if (changes.expiresAt > farAhead) return 'Check the year of her last day';
  const hasBegun = terms.some(
    ({ startsAt, expiresAt }) => (startsAt ?? '') <= day && expiresAt >= day,
  );
  return !hasBegun && changes.expiresAt >= day
    ? 'Her first day is still to come, but her card is valid at once'
    : undefined;
}

export function doubtAboutWho({ before, isKnown, neighbours, row }: Match): string | undefined {
  const { fullName = '' } = row.fields;
  if (before && !isKnown && !isSameName(fullName, before.fullName))
    return `Same person? The row says ${fullName}`;
  for (const other of neighbours) {
    const alike = whatIsAlike(row.fields, other);
    if (alike.length > 0) return `May be here already, as ${other.fullName}: ${alike.join(', ')}`;
  }
  return undefined;
}
