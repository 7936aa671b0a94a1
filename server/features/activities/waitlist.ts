import type { Instant } from '@contract/dates';

import type { Context } from '../../platform/context';
import { compiled } from '../../platform/db/compiled';
import type { Reader, Trx } from '../../platform/db/database';
import { nextSequence } from '../../platform/db/sequence';
import { noLongerApplies, Refusal } from '../../platform/errors';
import type { Slice } from '../../platform/paging';
import { type Contact, CONTACT_COLUMNS } from '../accounts/contact';
import { holdsSeat } from './booking-state';
import { requireBookable } from './bookings';
import {
  forgetOrganiserCancellation,
  hasFreeSeat,
  liveBooking,
  type Seat,
  stopWaiting,
} from './seats';
import { getActivity, getLiveActivity } from './service';

const countUpToHer = compiled<Seat, { position: number }>((db, slot) =>
  db
    .selectFrom('waitlist as hers')
    .innerJoin('waitlist as ahead', 'ahead.activityId', 'hers.activityId')
    .select((eb) => eb.fn.countAll<number>().as('position'))
    .where('hers.profileId', '=', slot('profileId'))
    .where('hers.activityId', '=', slot('activityId'))
    .whereRef('ahead.sequence', '<=', 'hers.sequence'),
);

/** Counted when read, so there are no gaps. Null if she does not wait. */
export async function positionOf(db: Reader, seat: Seat): Promise<number | null> {
  return (await countUpToHer(db, seat))[0]?.position || null;
}

export async function addToWaitlist(trx: Trx, seat: Seat, now: Instant): Promise<void> {
  const sequence = await nextSequence(trx, 'waitlist', seat.activityId);
  await trx
    .insertInto('waitlist')
    .values({ ...seat, sequence, createdAt: now })
    .execute();
}

export function joinWaitlist(
  ctx: Context,
  seat: Seat,
  versionSeen?: number,
): Promise<{ position: number; isNew: boolean }> {
  return ctx.db.write(async (trx) => {
    const activity = await getLiveActivity(trx, seat.activityId);
    const earlier = await positionOf(trx, seat);
    if (earlier) return { position: earlier, isNew: false };
    const [booking] = await liveBooking(trx, seat);
    if (booking && holdsSeat(booking)) throw noLongerApplies('You have a seat already.');
    await requireBookable(ctx, trx, activity, seat.profileId, versionSeen);
    if (hasFreeSeat(activity)) throw noLongerApplies('A seat is free, so book it.');

    await forgetOrganiserCancellation(trx, { ...seat, endsAt: activity.endAt });
    await addToWaitlist(trx, seat, ctx.now());
    return { position: (await positionOf(trx, seat)) ?? 0, isNew: true };
  });
}

export function leaveWaitlist(ctx: Context, seat: Seat): Promise<void> {
  return ctx.db.write(async (trx) => {
    const { endAt } = await getActivity(trx, seat.activityId);
    if (!(await positionOf(trx, seat))) return;
    // The report counts those who never got a seat.
    if (endAt <= ctx.now()) throw new Refusal('TOO_LATE');
    await stopWaiting(trx, seat);
  });
}

/** From the front. */
export function listWaiting(
  db: Reader,
  activityId: string,
  { limit, offset }: Slice,
): Promise<(Contact & { memberNo: string | null })[]> {
  return db
    .selectFrom('waitlist')
    .innerJoin('profiles', 'profiles.id', 'waitlist.profileId')
    .leftJoin('memberships', 'memberships.profileId', 'profiles.id')
    .select([...CONTACT_COLUMNS, 'memberNo'])
    .where('activityId', '=', activityId)
    .orderBy('sequence')
    .limit(limit)
    .offset(offset)
    .execute();
}

/** For two records of one person. She keeps the better place, and waits for nothing where either has a seat. */
export async function moveWaits(trx: Trx, from: string, to: string): Promise<void> {
  const waits = await trx
    .selectFrom('waitlist')
    .selectAll()
    .where('profileId', 'in', [from, to])
    .orderBy('sequence')
    .execute();
  await trx.deleteFrom('waitlist').where('profileId', 'in', [from, to]).execute();
  for (const wait of waits) {
    const bookings = [
      ...(await liveBooking(trx, { ...wait, profileId: from })),
      ...(await liveBooking(trx, { ...wait, profileId: to })),
    ];
    if (bookings.some(holdsSeat)) continue;
    await trx
      .insertInto('waitlist')
      .values({ ...wait, profileId: to })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
