import { dateInZone, type PlainDate } from '@contract/dates';

import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import { noLongerApplies, Refusal } from '../../platform/errors';
import { cancelActivity } from '../activities/changes';
import { activitySubject, getActivity } from '../activities/service';
import { cancelCourse, cancelSession } from '../courses/cancelling';
import { courseSubject, getCourseRow } from '../courses/subject';
import { newsOf, type Reason, seatHolders } from '../listings/news';
import { tellAll } from '../notices/tell';
import { type Door, listDoors } from './doors';

/** What starts on that day, cancelled or not. A camp that began earlier is not the day's to close. */
export async function listDay(ctx: Context, db: Reader, day: PlainDate): Promise<Door[]> {
  const doors = await listDoors(ctx, db, day);
  return doors.filter(({ startAt }) => dateInZone(startAt, ctx.charity.timeZone) === day);
}

export function isStillOn(ctx: Context, { cancelled, endAt }: Door): boolean {
  return !cancelled && endAt > ctx.now();
}

/** The activities and courses that go with these, or went. A course outlasts one of its several sessions. */
export async function listingsEndingWith(db: Reader, doors: Door[]): Promise<string[]> {
  const ids: string[] = [];
  for (const { kind, listingId, cancelled } of doors) {
    const course = kind === 'sessions' && (await getCourseRow(db, listingId));
    if (!course || (cancelled ? course.cancelled : course.sessionsCount === 1)) ids.push(listingId);
  }
  return ids;
}

async function cancelOne(ctx: Context, trx: Trx, door: Door, reason: Reason): Promise<void> {
  if (door.kind === 'activities') return cancelActivity(trx, door.id, reason, ctx.now());
  const { sessionsCount } = await getCourseRow(trx, door.listingId);
  return sessionsCount === 1
    ? cancelCourse(trx, door.listingId, reason, ctx.now())
    : cancelSession(trx, door.id, reason, ctx.now(), ctx.charity.timeZone);
}

/** All of them, or none. A course goes with its only session. */
export async function cancelAll(
  ctx: Context,
  trx: Trx,
  doors: Door[],
  reason: Reason,
): Promise<void> {
  for (const door of doors) {
    try {
      await cancelOne(ctx, trx, door, reason);
    } catch (error) {
      throw error instanceof Refusal ? noLongerApplies(`${door.title}: ${error.message}`) : error;
    }
  }
}

/** Someone who has a seat at several gets it once, under the first of hers. */
export async function messageAll(
  ctx: Context,
  trx: Trx,
  doors: Door[],
  text: string,
): Promise<void> {
  const told = new Set<string>();
  for (const { kind, listingId, endAt } of doors) {
    const subject =
      kind === 'activities'
        ? activitySubject(await getActivity(trx, listingId))
        : await courseSubject(trx, listingId);
    const holders = await seatHolders(trx, subject.ref).execute();
    const ids = holders.map(({ profileId }) => profileId).filter((id) => !told.has(id));
    if (ids.length === 0) continue;
    for (const id of ids) told.add(id);
    const audience = trx.selectFrom('profiles').select('id as profileId').where(isIn('id', ids));
    await tellAll(trx, audience, newsOf({ ...subject, endAt }, 'Message', { text }), ctx.now());
  }
  if (told.size === 0)
    throw noLongerApplies('Nobody has a seat, so there is nobody to send this to.');
}
