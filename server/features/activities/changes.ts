import { randomUUID } from 'node:crypto';

import type { Activity } from '@contract/activities';
import { type Instant, MINUTE_MS } from '@contract/dates';
import { termsOf, toMeeting } from '@contract/listings';

import type { Reader, Trx } from '../../platform/db/database';
import type { ActivityRow, Versions } from '../../platform/db/tables';
import { refuseToCancelIfAttended } from '../listings/marks';
import { type Editing, newsOf, placeHolders, type Reason, tellOfChange } from '../listings/news';
import { FIRST_VERSION, nextVersion } from '../listings/versions';
import { tellAll } from '../notices/tell';
import { requirePicture } from '../pictures/service';
import { NO_COUNTS } from './booking-state';
import { fillSeats } from './seats';
import { type ActivityFields, activitySubject, getActivity, getLiveActivity } from './service';
import { countTurnout } from './turnout';

function withLength(fields: ActivityFields): ActivityFields & { minutes: number } {
  const minutes = Math.ceil((Date.parse(fields.endAt) - Date.parse(fields.startAt)) / MINUTE_MS);
  return { ...fields, minutes };
}

export async function publishActivity(
  trx: Trx,
  fields: ActivityFields,
  seriesId: string | null = null,
): Promise<string> {
  await requirePicture(trx, fields.pictureId);
  const id = randomUUID();
  await trx
    .insertInto('activities')
    .values({ ...withLength(fields), ...FIRST_VERSION, id, seriesId, ...NO_COUNTS, cancelled: 0 })
    .execute();
  return id;
}

export async function editActivity(
  trx: Trx,
  stored: Activity & Versions,
  fields: ActivityFields,
  { now, isSpelling }: Editing,
): Promise<void> {
  await requirePicture(trx, fields.pictureId);
  const [before, after] = [termsOf(stored), termsOf({ ...fields, fee: fields.feeCents / 100 })];
  await trx
    .updateTable('activities')
    .set({ ...withLength(fields), ...nextVersion(stored, before, after) })
    .where('id', '=', stored.id)
    .execute();
  if (fields.endAt !== stored.endAt) {
    await trx
      .updateTable('bookings')
      .set({ endsAt: fields.endAt })
      .where('activityId', '=', stored.id)
      .execute();
  }
  const subject = activitySubject(await getActivity(trx, stored.id));
  await tellOfChange(trx, subject, { before, after, isSpelling }, now);
  await fillSeats(trx, stored.id, now);
}

/** Its bookings stay as they are, so that it keeps its place in her schedule. */
export async function cancelActivity(
  trx: Trx,
  id: string,
  reason: Reason,
  now: Instant,
): Promise<void> {
  const activity = await getLiveActivity(trx, id);
  await refuseToCancelIfAttended(trx, [id]);
  await trx
    .updateTable('activities')
    .set({ cancelled: 1, version: activity.version + 1 })
    .where('id', '=', id)
    .execute();
  const subject = activitySubject(activity);
  const news = newsOf(subject, 'ActivityCancelled', { ...reason, meetings: [toMeeting(activity)] });
  await tellAll(trx, placeHolders(trx, subject.ref), news, now);
}

/** Someone whose booking staff cancelled counts too: her schedule must go on saying so. */
export async function wasBooked(db: Reader, { id }: ActivityRow): Promise<boolean> {
  const takenOff = db
    .selectFrom('bookings')
    .select('id')
    .where('activityId', '=', id)
    .where('cancelledByOrganiser', '=', 1)
    .limit(1);
  const { booked, waiting } = await countTurnout(db, id);
  return booked + waiting > 0 || (await takenOff.executeTakeFirst()) !== undefined;
}

/** Only for one that `wasBooked` denies. */
export async function deleteActivity(trx: Trx, id: string): Promise<void> {
  await trx.deleteFrom('bookings').where('activityId', '=', id).execute();
  await trx.deleteFrom('activities').where('id', '=', id).execute();
}
