import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { Instant, PlainDate } from '@contract/dates';
import {
  type Application,
  canApply,
  type Membership,
  nextTerm,
  statusOn,
} from '@contract/membership';

import { type Context, today } from '../../platform/context';
import { compiled } from '../../platform/db/compiled';
import { increment } from '../../platform/db/counters';
import type { Reader, Trx } from '../../platform/db/database';
import type { MembershipRow } from '../../platform/db/tables';
import { invalid, noLongerApplies, Refusal } from '../../platform/errors';
import type { Slice } from '../../platform/paging';
import { type Contact, CONTACT_COLUMNS } from '../accounts/contact';

const NOT_APPLIED: Omit<Membership, 'profileId'> = {
  id: null,
  status: 'None',
  renewalPending: false,
  memberNo: null,
  dateOfBirth: null,
  employerDistrict: null,
  permitLast4: null,
  emergencyName: null,
  emergencyPhone: null,
  appliedAt: null,
  startsAt: null,
  expiresAt: null,
  rejectReason: null,
};

const membershipOf = compiled<{ profileId: string }, MembershipRow>((db, slot) =>
  db.selectFrom('memberships').selectAll().where('profileId', '=', slot('profileId')),
);

export async function getMembership(
  ctx: Context,
  db: Reader,
  profileId: string,
): Promise<Membership> {
  const [row] = await membershipOf(db, { profileId });
  if (!row) return { ...NOT_APPLIED, profileId };
  const renewalPending = row.waiting === 1 && row.status === 'Active';
  return { ...row, status: statusOn(row, today(ctx)), renewalPending };
}

export async function requireMember(ctx: Context, db: Reader, profileId: string): Promise<void> {
  const { status } = await getMembership(ctx, db, profileId);
  if (status !== 'Active') throw new Refusal('MEMBERS_ONLY');
}

export function apply(
  ctx: Context,
  profileId: string,
  application: Application,
): Promise<Membership> {
  const { dateOfBirth, employerDistrict, permitLast4, emergencyName, emergencyPhone } = application;
  return ctx.db.write(async (trx) => {
    const current = await getMembership(ctx, trx, profileId);
    if (!canApply(current, today(ctx))) throw new Refusal('NOT_ALLOWED');
    const now = ctx.now();
    const changes = {
      dateOfBirth,
      employerDistrict,
      permitLast4,
      emergencyName,
      emergencyPhone,
      status: current.status === 'Active' ? 'Active' : 'Pending',
      waiting: 1,
      appliedAt: now,
      termsAgreedAt: now,
      rejectReason: null,
    } as const;
    await trx
      .insertInto('memberships')
      .values({ ...changes, id: randomUUID(), profileId })
      .onConflict((conflict) => conflict.column('profileId').doUpdateSet(changes))
      .execute();
    return getMembership(ctx, trx, profileId);
  });
}

export function formatMemberNo(serial: number): string {
  return `M${String(serial).padStart(5, '0')}`;
}

function decide(
  ctx: Context,
  profileId: string,
  outcome: (row: MembershipRow, trx: Trx) => Promise<Partial<MembershipRow>>,
): Promise<void> {
  return ctx.db.write(async (trx) => {
    const [row] = await membershipOf(trx, { profileId });
    if (!row?.waiting) throw noLongerApplies('No application of hers is waiting.');
    await trx
      .updateTable('memberships')
      .set({ ...(await outcome(row, trx)), waiting: 0 })
      .where('id', '=', row.id)
      .execute();
  });
}

export function approve(ctx: Context, profileId: string, expiresAt?: PlainDate): Promise<void> {
  return decide(ctx, profileId, async (row, trx) => {
    const term = nextTerm(row.expiresAt, today(ctx));
    if (expiresAt && expiresAt < term.startsAt) {
      throw invalid({
        expiresAt: `The term starts on ${term.startsAt}, so it cannot end earlier.`,
      });
    }
    return {
      status: 'Active',
      // From a counter, so that an erased member's number is never given out again.
      memberNo: row.memberNo ?? formatMemberNo(await increment(trx, 'memberNo')),
      startsAt: term.startsAt,
      expiresAt: expiresAt ?? term.expiresAt,
    };
  });
}

/** A rejected renewal leaves the running term alone. */
export function reject(ctx: Context, profileId: string, rejectReason: string): Promise<void> {
  return decide(ctx, profileId, async ({ status }) => ({
    status: status === 'Pending' ? 'Rejected' : status,
    rejectReason,
  }));
}

export interface Applicant extends Contact {
  appliedAt: Instant;
  memberNo: string | null;
}

export function listApplicants(db: Reader, { limit, offset }: Slice): Promise<Applicant[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('profiles', 'profiles.id', 'memberships.profileId')
    .select([...CONTACT_COLUMNS, 'appliedAt', 'memberNo'])
    .where('waiting', '=', sql.lit(1))
    .orderBy('appliedAt')
    .orderBy('memberships.id')
    .limit(limit)
    .offset(offset)
    .execute();
}
