import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import { noLongerApplies } from '../../platform/errors';
import { forgetPlaces } from '../../platform/known-places';
import { noteRevocation } from '../../platform/revocations';
import { getProfileRow } from '../accounts/service';
import { moveBookings } from '../activities/her-activities';
import { moveEnrollments } from '../courses/enrollments';
import { moveMembership } from '../membership/joining';
import { moveNotices } from '../notices/service';
import { storePin } from '../support/pin';
import { fieldsIn, type PersonFields } from './fields';
import { getRecord, type PersonRecord } from './records';
import { savePerson } from './saving';

export interface JoinOutcome {
  kept: PersonRecord;
  removed: PersonRecord;
  memberNo: string | null;
}

/**
 * The record with an account stays, and takes the other's number, which is on her old card.
 * If both have an account, or neither, `hers` stays, whose page it is.
 */
export function planJoin(hers: PersonRecord, other: PersonRecord): JoinOutcome {
  const [kept, removed] = other.usesApp && !hers.usesApp ? [other, hers] : [hers, other];
  const [first, second] = kept.usesApp && !removed.usesApp ? [removed, kept] : [kept, removed];
  return { kept, removed, memberNo: first.memberNo ?? second.memberNo };
}

/** What the kept record lacks. An emergency contact's name and phone stay together. */
function missingDetails({ kept, removed }: JoinOutcome): Partial<PersonFields> {
  const hasContact = Boolean(kept.emergencyName ?? kept.emergencyPhone);
  const fields = fieldsIn('profiles', 'memberships').filter(
    (field) =>
      !kept[field] &&
      removed[field] &&
      !(hasContact && field.startsWith('emergency')) &&
      // Whoever reads that mailbox could then sign in as her.
      !(kept.usesApp && field === 'email'),
  );
  if (!kept.startsAt && !kept.expiresAt && !removed.expiresAt) fields.push('startsAt');
  return Object.fromEntries(
    fields.flatMap((field) => (removed[field] ? [[field, removed[field]]] : [])),
  );
}

async function moveTheRest(trx: Trx, from: string, to: string): Promise<void> {
  await trx.updateTable('tickets').set({ profileId: to }).where('profileId', '=', from).execute();
  await trx.updateTable('payments').set({ profileId: to }).where('profileId', '=', from).execute();
  // Those about a ticket. A mail to the removed account's address goes with it.
  await trx
    .updateTable('jobs')
    .set({ profileId: to })
    .where('profileId', '=', from)
    .where('recordId', 'is not', null)
    .execute();
  await sql`insert into "importedRows" select "key", ${to} from "importedRows" where "profileId" = ${from}
    on conflict do nothing`.execute(trx);
  await trx
    .updateTable('staffLog')
    .set({
      profileId: to,
      recordId: sql`case when "recordId" = ${from} then ${to} else "recordId" end`,
    })
    .where('profileId', '=', from)
    .execute();
}

/** Makes one record of two. Gives the id of the one that stays. */
export async function joinRecords(
  ctx: Context,
  trx: Trx,
  ids: { hers: string; other: string },
  staffId: string,
): Promise<string> {
  if (ids.hers === ids.other) throw noLongerApplies('A record cannot be joined to itself.');
  const outcome = planJoin(await getRecord(trx, ids.hers), await getRecord(trx, ids.other));
  const [from, to] = [outcome.removed.id, outcome.kept.id];

  await moveBookings(trx, from, to, ctx.now());
  await moveEnrollments(trx, from, to, ctx.now());
  await moveNotices(trx, from, to);
  await moveMembership(ctx, trx, from, { profileId: to, staffId }, outcome.memberNo);
  await moveTheRest(trx, from, to);
  // Tickets that were behind a PIN stay so.
  const { pinHash, isHeld } = await getProfileRow(trx, from);
  if (pinHash && !(await getProfileRow(trx, to)).pinHash) await storePin(trx, to, pinHash);
  if (isHeld) await trx.updateTable('profiles').set({ isHeld }).where('id', '=', to).execute();
  await forgetPlaces(trx, from);
  await noteRevocation(trx, 'joined', from, to);
  await trx.deleteFrom('profiles').where('id', '=', from).execute();

  const kept = await getRecord(trx, to);
  await savePerson(ctx, trx, { before: kept, changes: missingDetails({ ...outcome, kept }) });
  return to;
}
