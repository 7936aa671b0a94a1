import { sql } from 'kysely';

import { type Context, today } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import { noLongerApplies } from '../../platform/errors';
import { moveBookings } from '../activities/bookings';
import { moveEnrollments } from '../courses/enrollments';
import { settleApplications } from '../membership/decisions';
import { moveNotices } from '../notices/service';
import { getRecord, type PersonRecord } from './records';
import { IN_APPLICATION, savePerson } from './saving';

/** Her account takes the record's number, the later of their terms, and whatever details it lacks. */
async function joinDetails(
  ctx: Context,
  trx: Trx,
  hers: PersonRecord,
  old: PersonRecord,
): Promise<void> {
  const { startsAt, expiresAt } = (old.expiresAt ?? '') > (hers.expiresAt ?? '') ? old : hers;
  const isWaiting = hers.status === 'Pending' && (expiresAt ?? '') < today(ctx);
  const before: PersonRecord = {
    ...hers,
    startsAt,
    expiresAt,
    status: expiresAt && !isWaiting ? 'Active' : hers.status,
  };
  const details = ['phone', 'nationality', ...IN_APPLICATION] as const;
  const changes = {
    ...Object.fromEntries(details.map((field) => [field, hers[field] ?? old[field]])),
    memberNo: old.memberNo ?? hers.memberNo,
  };
  await savePerson(ctx, trx, { before, changes, importedAs: old.importedAs });
  await settleApplications(ctx, trx, [hers.id]);
}

async function joinHistories(trx: Trx, from: string, to: string): Promise<void> {
  const both = await trx
    .deleteFrom('membershipDecisions')
    .where('profileId', 'in', [from, to])
    .returningAll()
    .execute();
  const inOrder = both.sort(
    (a, b) => (a.decidedAt ?? '').localeCompare(b.decidedAt ?? '') || a.sequence - b.sequence,
  );
  for (const [index, decision] of inOrder.entries())
    await trx
      .insertInto('membershipDecisions')
      .values({ ...decision, profileId: to, sequence: index + 1 })
      .execute();
}

/** Moves everything of a record without an account to her account, and removes the record. */
export async function joinRecord(ctx: Context, trx: Trx, from: string, to: string): Promise<void> {
  const [old, hers] = [await getRecord(trx, from), await getRecord(trx, to)];
  if (!hers.usesApp) throw noLongerApplies('A record can only be joined to an account.');
  if (old.usesApp)
    throw noLongerApplies(`${old.fullName} has an account, and two accounts cannot be joined.`);

  await moveBookings(trx, from, to);
  await moveEnrollments(trx, from, to, ctx.now());
  await moveNotices(trx, from, to);
  await joinHistories(trx, from, to);
  await trx.updateTable('tickets').set({ profileId: to }).where('profileId', '=', from).execute();
  await trx
    .updateTable('staffLog')
    .set({
      profileId: to,
      recordId: sql`case when "recordId" = ${from} then ${to} else "recordId" end`,
    })
    .where('profileId', '=', from)
    .execute();
  await trx.deleteFrom('profiles').where('id', '=', from).execute();
  await joinDetails(ctx, trx, hers, old);
}
