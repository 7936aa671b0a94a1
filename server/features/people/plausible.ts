import type { PlainDate } from '@contract/dates';
import { MINIMUM_AGE } from '@contract/membership';

import { showDate } from '../../backoffice/times';
import type { PersonFields, Problems } from './fields';
import { hasWrongLength } from './phones';

const LAST_YEAR = '2099';
const OLDEST_AGE = 110;

/** Good for comparing alone, since it may give 29 February in any year. It is far quicker than a `Date`. */
function yearsLater(date: PlainDate, years: number): string {
  return `${Math.min(parseInt(date) + years, 9999)}${date.slice(4)}`;
}

/** Only what changes is judged, so that what is stored never stands in the way. */
export function implausible(
  changes: Partial<PersonFields>,
  before: Partial<PersonFields> | undefined,
  today: PlainDate,
  callingCode: string | undefined,
): Problems {
  const problems: Problems = {};
  for (const field of ['phone', 'emergencyPhone'] as const) {
    if (hasWrongLength(changes[field], callingCode))
      problems[field] = 'has too few digits, or too many';
  }
  const { dateOfBirth, startsAt, expiresAt } = changes;
  if (dateOfBirth && yearsLater(dateOfBirth, MINIMUM_AGE) > today)
    problems.dateOfBirth = `is ${showDate(dateOfBirth)}, and she must be ${MINIMUM_AGE}. Check the year`;
  if (dateOfBirth && yearsLater(dateOfBirth, OLDEST_AGE) < today)
    problems.dateOfBirth = `is ${showDate(dateOfBirth)}. Check the year`;
  if (expiresAt && (expiresAt.slice(0, 4) > LAST_YEAR || expiresAt < '1970'))
    problems.expiresAt = `is ${showDate(expiresAt)}. Check the year`;
  if (startsAt && startsAt > yearsLater(today, 2))
    problems.startsAt = `is ${showDate(startsAt)}. Check the year`;
  const lastDay = expiresAt ?? before?.expiresAt;
  if (startsAt && lastDay && startsAt > lastDay)
    problems.startsAt = `is ${showDate(startsAt)}, after her last day, ${showDate(lastDay)}`;
  return problems;
}
