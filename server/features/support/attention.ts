// The one rule for attention: a case needs it unless it is resolved, or parked until a day.

import { addDays, dateInZone, type Instant, type PlainDate } from '@contract/dates';

import { spanOfDays } from '../../backoffice/times';
import type { TicketRow } from '../../platform/db/tables';

export type CaseState = Pick<
  TicketRow,
  | 'status'
  | 'resolvedAt'
  | 'urgency'
  | 'ownerId'
  | 'parkedUntil'
  | 'isDayChosen'
  | 'unreadForStaff'
  | 'mustBeOpened'
  | 'alertingSince'
  | 'dueAt'
>;

export type CaseEvent =
  | { kind: 'SheWrote'; isUrgent?: boolean }
  | { kind: 'SheResolved' }
  | { kind: 'Opened' | 'Taken' | 'Replied' | 'Parked' | 'Started' | 'Resolved'; by: string }
  /** With no `by`, its owner has left the team. */
  | { kind: 'HandedOver'; to: string | null; by?: string }
  | { kind: 'DayChosen'; day: PlainDate | null }
  | { kind: 'UrgencyChanged'; urgency: CaseState['urgency'] };

export interface Clock {
  now: Instant;
  zone: string;
}

const PARKED_DAYS: Record<CaseState['urgency'], number> = { Normal: 7, Urgent: 1 };
const UNPARKED = { parkedUntil: null, isDayChosen: 0 } as const;

export const NEW_CASE: CaseState = {
  ...UNPARKED,
  status: 'Open',
  resolvedAt: null,
  urgency: 'Normal',
  ownerId: null,
  unreadForStaff: 0,
  mustBeOpened: 0,
  alertingSince: null,
  dueAt: null,
};

export function needsAttention({ dueAt }: Pick<CaseState, 'dueAt'>, now: Instant): boolean {
  return dueAt !== null && dueAt <= now;
}

type Day = Pick<CaseState, 'parkedUntil' | 'isDayChosen'>;

/** One that a caseworker chose, and that is still ahead. */
export function chosenDay(
  { parkedUntil, isDayChosen }: Day,
  { now, zone }: Clock,
): PlainDate | null {
  return isDayChosen && parkedUntil && parkedUntil > dateInZone(now, zone) ? parkedUntil : null;
}

/** It was resolved on her phone while it was urgent and waiting, and nobody has dealt with that. */
export function isToCheck(state: Day & Pick<CaseState, 'resolvedAt'>): boolean {
  return state.resolvedAt !== null && state.parkedUntil !== null && !state.isDayChosen;
}

/** Where a reply would park it. */
export function dayToPark(state: Day & Pick<CaseState, 'urgency'>, clock: Clock): PlainDate {
  return (
    chosenDay(state, clock) ??
    addDays(dateInZone(clock.now, clock.zone), PARKED_DAYS[state.urgency])
  );
}

function changesFor(state: CaseState, event: CaseEvent, clock: Clock): Partial<CaseState> {
  const { now, zone } = clock;
  const isResolved = state.status === 'Resolved';
  const keepsItsDay = chosenDay(state, clock) !== null;
  const unparked = keepsItsDay ? {} : UNPARKED;
  const parked = keepsItsDay ? {} : { ...UNPARKED, parkedUntil: dayToPark(state, clock) };
  const resolved = { status: 'Resolved', resolvedAt: state.resolvedAt ?? now } as const;
  const seenBy = (by: string): Partial<CaseState> =>
    (state.ownerId ?? by) === by ? { mustBeOpened: 0 } : {};
  const answeredBy = (by: string): Partial<CaseState> => ({
    ...seenBy(by),
    ownerId: state.ownerId ?? by,
    alertingSince: null,
  });

  switch (event.kind) {
    case 'SheWrote': {
      const urgency = event.isUrgent ? 'Urgent' : state.urgency;
      return {
        ...UNPARKED,
        status: 'Open',
        resolvedAt: null,
        urgency,
        unreadForStaff: state.unreadForStaff + 1,
        alertingSince: state.alertingSince ?? (urgency === 'Urgent' ? now : null),
      };
    }
    case 'SheResolved': {
      // It may not have been she who tapped, so its day to be checked is today.
      const isDoubtful = state.urgency === 'Urgent' && needsAttention(state, now);
      const toCheck = { ...UNPARKED, parkedUntil: dateInZone(now, zone) };
      return { ...(isDoubtful ? toCheck : unparked), ...resolved };
    }
    case 'Opened':
      return { ...seenBy(event.by), unreadForStaff: 0 };
    case 'Taken':
      return {
        ...(!isResolved && unparked),
        ownerId: event.by,
        mustBeOpened: 0,
        alertingSince: null,
      };
    case 'Replied':
      return { ...parked, ...answeredBy(event.by), status: 'AwaitingUser', resolvedAt: null };
    case 'Parked':
      return { ...(isResolved ? unparked : parked), ...answeredBy(event.by) };
    case 'Started':
      return { ...unparked, status: 'InProgress', resolvedAt: null };
    case 'Resolved':
      return { ...UNPARKED, ...resolved, ...answeredBy(event.by), mustBeOpened: 0 };
    case 'HandedOver':
      if (event.to === state.ownerId) return {};
      return { ownerId: event.to, mustBeOpened: event.to === event.by ? 0 : 1 };
    case 'DayChosen':
      if (event.day) return { parkedUntil: event.day, isDayChosen: 1 };
      return keepsItsDay ? UNPARKED : {};
    case 'UrgencyChanged': {
      const isRaised = event.urgency === 'Urgent' && state.urgency !== 'Urgent';
      return { ...(isRaised && unparked), urgency: event.urgency };
    }
  }
}

/** One that needs attention already keeps its place in the queue, however often she writes. */
function dueAtOf(state: CaseState, { now, zone }: Clock): Instant | null {
  const { parkedUntil, status, dueAt } = state;
  const comesBack = parkedUntil && spanOfDays(parkedUntil, parkedUntil, zone).startAt;
  const isUnseen = state.unreadForStaff > 0 || state.mustBeOpened || state.alertingSince;
  const isAtRest = comesBack ? comesBack > now : status === 'Resolved';
  if (isAtRest && !isUnseen) return comesBack;
  return needsAttention(state, now) ? dueAt : now;
}

export function nextState<State extends CaseState>(
  state: State,
  event: CaseEvent,
  clock: Clock,
): State {
  const changed = { ...state, ...changesFor(state, event, clock) };
  return { ...changed, dueAt: dueAtOf(changed, clock) };
}
