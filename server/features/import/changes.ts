import type { PlainDate } from '@contract/dates';

import type { Term } from '../../platform/db/tables';
import { type Days, extended, withFirstDay, withLastDay } from '../membership/terms';
import { fieldsIn, type PersonField, type PersonFields } from '../people/fields';
import { tidy } from '../people/readers';
import { type PersonRecord, waysIn } from '../people/records';
import type { PersonChange } from '../people/saving';
import { hasOtherNumber } from './matching';

// An import adds people, fills empty fields and extends terms. Any other difference is replaced
// only if staff ask for that.

type Fields = Partial<PersonFields>;

export type Change = Pick<PersonChange, 'changes' | 'terms'>;

/** What is known of her membership beyond her record. */
export interface Past {
  terms: Term[];
  /** Each last day that she has ever been given. Staff may have taken it back since. */
  givenDays: PlainDate[];
}

export const NO_PAST: Past = { terms: [], givenDays: [] };

interface Options {
  isReplacing: boolean;
  /** An earlier import had this row's name, phone and email for her. */
  isKnown?: boolean;
  today: PlainDate;
}

const DETAILS = fieldsIn('profiles', 'memberships');

function differs(stored: string | null, given: string | null | undefined): boolean {
  return Boolean(given) && given !== stored && given !== tidy(stored ?? '');
}

/** A contact's name and phone are replaced together, so that one person's name never has another's number. */
function namesOtherContact(before: PersonRecord, given: Fields): boolean {
  const { emergencyName: name, emergencyPhone: phone } = before;
  if (name && given.emergencyName) return differs(name, given.emergencyName);
  return Boolean(phone && given.emergencyName) && differs(phone, given.emergencyPhone);
}

/** An empty field that may have been emptied on purpose, or whose value may be someone else's, is not filled. */
function mayFill(
  field: PersonField,
  before: PersonRecord,
  given: Fields,
  { isKnown }: Options,
): boolean {
  if (before[field]) return false;
  if (field === 'emergencyPhone') return !before.emergencyName || Boolean(given.emergencyName);
  // Whoever reads an email can sign in as her.
  return !isKnown || (field !== 'email' && field !== 'phone');
}

function detailChanges(before: PersonRecord, given: Fields, options: Options): Fields {
  const { isReplacing } = options;
  const isOtherContact = namesOtherContact(before, given);
  const changes: Partial<Record<PersonField, string | null>> = {};
  for (const field of DETAILS) {
    const value = given[field] ?? null;
    if (isOtherContact && field.startsWith('emergency')) {
      if (isReplacing && value !== before[field]) changes[field] = value;
    } else if (differs(before[field], value)) {
      const isFixed = waysIn(before).includes(field);
      if (!isFixed && (isReplacing || mayFill(field, before, given, options)))
        changes[field] = value;
    }
  }
  const takesNumber = before.memberNo
    ? isReplacing && hasOtherNumber(before, given)
    : given.memberNo;
  if (takesNumber) changes.memberNo = given.memberNo;
  return changes as Fields;
}

/** A file does not undo what staff have corrected, undone or ended. */
function wasTakenBack({ terms, givenDays }: Past, lastDay: PlainDate): boolean {
  return givenDays.some((day) => (terms.at(-1)?.endReason ? day >= lastDay : day === lastDay));
}

function termsAfter(
  past: Past,
  { startsAt = null, expiresAt }: Partial<Record<keyof Days, string | null>>,
  isReplacing: boolean,
  today: PlainDate,
): Term[] {
  const { terms } = past;
  const lastDay = terms.at(-1)?.expiresAt ?? '';
  let after = terms;
  if (expiresAt && expiresAt > lastDay && (isReplacing || !wasTakenBack(past, expiresAt)))
    after = extended(terms, { startsAt, expiresAt }, today);
  // A row that ends before her latest term is only out of date.
  else if (expiresAt && expiresAt < (terms.at(-1)?.startsAt ?? '')) return terms;
  else if (expiresAt && expiresAt < lastDay && isReplacing) after = withLastDay(terms, expiresAt);

  // A file may give the day on which she first joined, or that on which she last renewed.
  const reaching = startsAt && after.find((term) => term.expiresAt >= startsAt);
  const takesStart =
    reaching && reaching.startsAt !== startsAt && (isReplacing || !reaching.startsAt);
  return takesStart ? withFirstDay(after, startsAt) : after;
}

export function changeFor(
  before: PersonRecord | undefined,
  past: Past,
  given: Fields,
  options: Options,
): Change {
  const { isReplacing, today } = options;
  const changes = before ? detailChanges(before, given, options) : { ...given };
  // A first day that came with no last day has waited for one.
  const joinedOn = before?.expiresAt ? null : before?.startsAt;
  const startsAt = (isReplacing ? given.startsAt : joinedOn) ?? given.startsAt ?? joinedOn;
  const isInOrder = !startsAt || !given.expiresAt || startsAt <= given.expiresAt;
  const days = { startsAt: isInOrder ? startsAt : null, expiresAt: given.expiresAt };
  const terms = termsAfter(past, days, isReplacing, today);
  if (terms === past.terms) {
    if (terms.length === 0 && startsAt && startsAt !== before?.startsAt)
      changes.startsAt = startsAt;
    return { changes };
  }

  const newStart = terms.findLast(
    (term) => !past.terms.some((old) => old.startsAt === term.startsAt),
  );
  if (newStart?.startsAt && newStart.startsAt !== before?.startsAt)
    changes.startsAt = newStart.startsAt;
  const expiresAt = terms.at(-1)?.expiresAt;
  if (expiresAt !== before?.expiresAt) changes.expiresAt = expiresAt;
  return { changes, terms };
}
