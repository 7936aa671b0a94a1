import { addMs, DAY_MS, type Instant } from '@contract/dates';

import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import { noLongerApplies, Refusal } from '../../platform/errors';
import { getMembership } from '../membership/service';

export function isFarAhead({ startAt }: { startAt: Instant }, now: Instant): boolean {
  return startAt > addMs(now, DAY_MS);
}

/** A mark so early is on the wrong week's list. */
export function refuseIfFarAhead(meeting: { startAt: Instant }, now: Instant): void {
  if (isFarAhead(meeting, now))
    throw noLongerApplies('This is more than a day ahead, so nobody can be marked yet.');
}

/** In words for staff. */
export async function requireMemberAtDesk(
  ctx: Context,
  db: Reader,
  profileId: string,
): Promise<void> {
  const { status } = await getMembership(ctx, db, profileId);
  if (status === 'Active') return;
  const why = status === 'Expired' ? 'her membership has lapsed' : 'she is not a member';
  throw new Refusal('MEMBERS_ONLY', { message: `This is for members only, and ${why}.` });
}

export interface Admission {
  /** She stands at the door, and is about to be marked as here. */
  isAtDoor?: boolean;
  /** Staff have confirmed that she may come in although all seats are taken. */
  isOverCapacity?: boolean;
}

/** At the door it is a question, which staff answer by sending the form again. */
export function refuseIfFull(taken: number, capacity: number, admission: Admission): void {
  if (taken < capacity || (admission.isAtDoor && admission.isOverCapacity)) return;
  const [seats, allTaken] =
    capacity === 1
      ? ['only seat', 'The only seat is taken.']
      : [`${capacity} seats`, `All ${capacity} seats are taken.`];
  const full = taken > capacity ? `${taken} people have the ${seats}.` : allTaken;
  const next = admission.isAtDoor
    ? 'She is not on the list yet. You can still let her in, if there is room.'
    : 'A coordinator can raise the capacity, and at the door you can let her in as a walk-in.';
  throw new Refusal('FULL', { message: `${full} ${next}` });
}
