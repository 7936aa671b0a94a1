import { randomUUID } from 'node:crypto';

import { type RawBuilder, sql } from 'kysely';

import { addDays, addYears, type PlainDate } from '@contract/dates';
import {
  canApply,
  hasTerm,
  type Membership,
  nextTerm,
  RENEWAL_WINDOW_DAYS,
} from '@contract/membership';

import { showDate } from '../../backoffice/times';
import { type Hub, today } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import { asTable, isIn } from '../../platform/db/lists';
import type { ApplicationRow, DecisionRow, MembershipRow } from '../../platform/db/tables';
import { invalid, noLongerApplies } from '../../platform/errors';
import { getProfile } from '../accounts/service';
import { tell } from '../notices/tell';
import { takeMemberNos } from './numbers';
import { getMembership } from './service';

export const LONGEST_TERM_YEARS = 5;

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
  ctx: Hub,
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

/** Who decides about whom. Nobody is known for a command on the server. */
export type Case = Pick<DecisionRow, 'profileId' | 'staffId'>;

/** The statement that adds one for each of `terms`, which names nobody twice. */
export function newDecisions(
  terms: Pick<DecisionRow, 'profileId' | 'startsAt' | 'expiresAt'>[],
  {
    kind,
    staffId,
    reason,
    decidedAt,
  }: Pick<DecisionRow, 'kind' | 'staffId' | 'reason' | 'decidedAt'>,
): RawBuilder<unknown> {
  return sql`insert into "membershipDecisions" ("profileId", "startsAt", "expiresAt", "kind", "staffId", "reason", "decidedAt", "sequence")
    select "given".*, ${kind}, ${staffId}, ${reason}, ${decidedAt},
      (select coalesce(max("sequence"), 0) + 1 from "membershipDecisions" where "profileId" = "given"."profileId")
    from ${asTable(terms, ['profileId', 'startsAt', 'expiresAt'])}`;
}

async function record(
  ctx: Hub,
  trx: Trx,
  about: Case,
  kind: DecisionRow['kind'],
  changes: Partial<MembershipRow>,
): Promise<void> {
  await trx
    .insertInto('memberships')
    .values({ id: randomUUID(), profileId: about.profileId, status: 'None', ...changes })
    .onConflict((conflict) => conflict.column('profileId').doUpdateSet(changes))
    .execute();
  const { rejectReason: reason = null, startsAt = null, expiresAt = null } = changes;
  await newDecisions([{ ...about, startsAt, expiresAt }], {
    ...about,
    kind,
    reason,
    decidedAt: ctx.now(),
  }).execute(trx);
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

async function startTerm(
  ctx: Hub,
  trx: Trx,
  about: Case,
  lastDay: PlainDate | undefined,
  application?: ApplicationRow,
): Promise<string> {
  const membership = await getMembership(ctx, trx, about.profileId);
  const term = nextTerm(membership.expiresAt, today(ctx));
  const expiresAt = lastDay ?? term.expiresAt;
  checkTerm(term.startsAt, expiresAt);
  const memberNo = membership.memberNo ?? (await takeMemberNos(trx, 1)).join();
  await record(ctx, trx, about, 'Approved', {
    ...application,
    status: 'Active',
    memberNo,
    startsAt: term.startsAt,
    expiresAt,
    rejectReason: null,
  });
  await tell(trx, about.profileId, { kind: 'MembershipApproved' }, ctx.now());
  return memberNo;
}

/** Gives her member number. */
export async function approve(
  ctx: Hub,
  trx: Trx,
  about: Case,
  lastDay?: PlainDate,
): Promise<string> {
  return startTerm(ctx, trx, about, lastDay, await takeApplication(trx, about.profileId));
}

/** At the desk, with no application, whenever she could have sent one. Gives her member number. */
export async function admitMember(
  ctx: Hub,
  trx: Trx,
  about: Case,
  lastDay?: PlainDate,
): Promise<string> {
  if (!canApply(await getMembership(ctx, trx, about.profileId), today(ctx)))
    throw noLongerApplies('She has an application waiting, or it is too early to renew.');
  return startTerm(ctx, trx, about, lastDay);
}

/** For when she turns out to have a term already. Near its end, her application stays, as a renewal. */
export async function settleApplications(ctx: Hub, trx: Trx, profileIds: string[]): Promise<void> {
  const settled = await trx
    .selectFrom('applications')
    .innerJoin('memberships', 'memberships.profileId', 'applications.profileId')
    .select('applications.profileId')
    .where(isIn('applications.profileId', profileIds))
    .where('expiresAt', '>', addDays(today(ctx), RENEWAL_WINDOW_DAYS))
    .execute();
  for (const { profileId } of settled) {
    const application = await takeApplication(trx, profileId);
    await trx
      .updateTable('memberships')
      .set(application)
      .where('profileId', '=', profileId)
      .execute();
  }
}

/** A rejected renewal leaves the running term, and the approved details, alone. */
export async function reject(ctx: Hub, trx: Trx, about: Case, rejectReason: string): Promise<void> {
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
  ctx: Hub,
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
  ctx: Hub,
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
