import { addDays, addYears, type PlainDate } from '@contract/dates';
import { hasTerm, type Membership, nextTerm } from '@contract/membership';

import { showDate } from '../../backoffice/times';
import { type Context, today } from '../../platform/context';
import { increment } from '../../platform/db/counters';
import type { Reader, Trx } from '../../platform/db/database';
import { nextSequence } from '../../platform/db/sequence';
import type { ApplicationRow, DecisionRow, MembershipRow } from '../../platform/db/tables';
import { invalid, noLongerApplies } from '../../platform/errors';
import { getProfile } from '../accounts/service';
import { tell } from '../notices/tell';
import { formatMemberNo, getMembership } from './service';

const LONGEST_TERM_YEARS = 5;

export type Decision = DecisionRow & { staffName: string | null; staffEmail: string | null };

/** All that staff decide by. */
export interface MembershipFile {
  membership: Membership;
  /** The one that waits, if one does. */
  application: ApplicationRow | undefined;
  /** Latest first. */
  decisions: Decision[];
}

export async function getMembershipFile(
  ctx: Context,
  db: Reader,
  profileId: string,
): Promise<MembershipFile> {
  await getProfile(db, profileId);
  return {
    membership: await getMembership(ctx, db, profileId),
    application: await db
      .selectFrom('applications')
      .selectAll()
      .where('profileId', '=', profileId)
      .executeTakeFirst(),
    decisions: await db
      .selectFrom('membershipDecisions')
      .leftJoin('staff', 'staff.id', 'staffId')
      .selectAll('membershipDecisions')
      .select(['name as staffName', 'email as staffEmail'])
      .where('profileId', '=', profileId)
      .orderBy('sequence', 'desc')
      .execute(),
  };
}

/** Who decides about whom. */
export interface Case {
  profileId: string;
  staffId: string;
}

async function record(
  ctx: Context,
  trx: Trx,
  { profileId, staffId }: Case,
  kind: DecisionRow['kind'],
  changes: Partial<MembershipRow>,
): Promise<void> {
  await trx.updateTable('memberships').set(changes).where('profileId', '=', profileId).execute();
  const sequence = await nextSequence(trx, 'membershipDecisions', profileId);
  const { rejectReason: reason, startsAt, expiresAt } = changes;
  await trx
    .insertInto('membershipDecisions')
    .values({
      profileId,
      staffId,
      kind,
      reason,
      startsAt,
      expiresAt,
      sequence,
      decidedAt: ctx.now(),
    })
    .execute();
}

async function takeApplication(trx: Trx, profileId: string): Promise<ApplicationRow> {
  const application = await trx
    .deleteFrom('applications')
    .where('profileId', '=', profileId)
    .returningAll()
    .executeTakeFirst();
  if (!application) throw noLongerApplies('No application of hers is waiting.');
  return application;
}

function checkTerm(startsAt: PlainDate, expiresAt: PlainDate): void {
  const start = `The term starts on ${showDate(startsAt)}`;
  if (expiresAt < startsAt) throw invalid({ expiresAt: `${start}, so it cannot end earlier.` });
  if (expiresAt > addYears(startsAt, LONGEST_TERM_YEARS)) {
    throw invalid({
      expiresAt: `${start}, and cannot be over ${LONGEST_TERM_YEARS} years long. Check the year.`,
    });
  }
}

export async function approve(
  ctx: Context,
  trx: Trx,
  about: Case,
  lastDay?: PlainDate,
): Promise<void> {
  const membership = await getMembership(ctx, trx, about.profileId);
  const application = await takeApplication(trx, about.profileId);
  const term = nextTerm(membership.expiresAt, today(ctx));
  const expiresAt = lastDay ?? term.expiresAt;
  checkTerm(term.startsAt, expiresAt);
  await record(ctx, trx, about, 'Approved', {
    ...application,
    status: 'Active',
    // From a counter, so that an erased member's number is never given out again.
    memberNo: membership.memberNo ?? formatMemberNo(await increment(trx, 'memberNo')),
    startsAt: term.startsAt,
    expiresAt,
    rejectReason: null,
  });
  await tell(trx, about.profileId, { kind: 'MembershipApproved' }, ctx.now());
}

/** A rejected renewal leaves the running term, and the approved details, alone. */
export async function reject(
  ctx: Context,
  trx: Trx,
  about: Case,
  rejectReason: string,
): Promise<void> {
  const { status } = await getMembership(ctx, trx, about.profileId);
  await takeApplication(trx, about.profileId);
  await record(ctx, trx, about, 'Rejected', {
    rejectReason,
    ...(status === 'Pending' && { status: 'Rejected' }),
  });
  await tell(trx, about.profileId, { kind: 'MembershipRejected' }, ctx.now());
}

/** Also takes back an ending, or a renewal that was approved by mistake. */
export async function correctLastDay(
  ctx: Context,
  trx: Trx,
  about: Case,
  expiresAt: PlainDate,
): Promise<void> {
  const { membership, decisions } = await getMembershipFile(ctx, trx, about.profileId);
  if (!hasTerm(membership.status)) throw noLongerApplies('She has no term to correct.');
  const start = membership.startsAt ?? today(ctx);
  const startsAt = expiresAt < start && start > today(ctx) ? today(ctx) : start;
  checkTerm(startsAt, expiresAt);
  const wasEnded = decisions[0]?.kind === 'Ended';
  await record(ctx, trx, about, 'Corrected', {
    startsAt,
    expiresAt,
    ...(wasEnded && { rejectReason: null }),
  });
}

/** Yesterday becomes her last day, so she is Expired at once and may apply again. */
export async function endMembership(
  ctx: Context,
  trx: Trx,
  about: Case,
  reason: string,
): Promise<void> {
  const { status, startsAt } = await getMembership(ctx, trx, about.profileId);
  if (status !== 'Active') throw noLongerApplies('She is not a member now.');
  const expiresAt = addDays(today(ctx), -1);
  await record(ctx, trx, about, 'Ended', {
    startsAt: startsAt && startsAt < expiresAt ? startsAt : expiresAt,
    expiresAt,
    rejectReason: reason,
  });
}
