import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { Instant, PlainDate } from '@contract/dates';
import {
  type Application,
  canApply,
  type EmergencyContact,
  type Membership,
  statusOn,
} from '@contract/membership';

import { type Hub, today } from '../../platform/context';
import { compiled } from '../../platform/db/compiled';
import type { Reader } from '../../platform/db/database';
import type { MembershipRow } from '../../platform/db/tables';
import { Refusal } from '../../platform/errors';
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

const membershipOf = compiled<
  { profileId: string },
  MembershipRow & { waitingSince: Instant | null }
>((db, slot) =>
  db
    .selectFrom('memberships')
    .leftJoin('applications', 'applications.profileId', 'memberships.profileId')
    .selectAll('memberships')
    .select('applications.appliedAt as waitingSince')
    .where('memberships.profileId', '=', slot('profileId')),
);

export async function getMembership(ctx: Hub, db: Reader, profileId: string): Promise<Membership> {
  const [row] = await membershipOf(db, { profileId });
  if (!row) return { ...NOT_APPLIED, profileId };
  const renewalPending = row.waitingSince !== null && row.status === 'Active';
  return { ...row, status: statusOn(row, today(ctx)), renewalPending };
}

export async function requireMember(ctx: Hub, db: Reader, profileId: string): Promise<void> {
  const { status } = await getMembership(ctx, db, profileId);
  if (status !== 'Active') throw new Refusal('MEMBERS_ONLY');
}

export function apply(
  ctx: Hub,
  profileId: string,
  { agreeToTerms: _, ...details }: Application,
): Promise<Membership> {
  return ctx.db.write(async (trx) => {
    const current = await getMembership(ctx, trx, profileId);
    if (!canApply(current, today(ctx))) throw new Refusal('NOT_ALLOWED');
    const sent = { appliedAt: ctx.now(), termsAgreedAt: ctx.now() };
    await trx
      .insertInto('applications')
      .values({ ...details, ...sent, profileId })
      .execute();

    const standing = {
      ...sent,
      status: current.status === 'Active' ? 'Active' : 'Pending',
      rejectReason: null,
    } as const;
    // Details that staff have approved stand until they approve others.
    const changes = current.expiresAt ? standing : { ...standing, ...details };
    await trx
      .insertInto('memberships')
      .values({ ...standing, ...details, id: randomUUID(), profileId })
      .onConflict((conflict) => conflict.column('profileId').doUpdateSet(changes))
      .execute();
    return getMembership(ctx, trx, profileId);
  });
}

/** Needs no approval: staff must be able to reach whom she names now. */
export function changeEmergencyContact(
  ctx: Hub,
  profileId: string,
  changes: Partial<EmergencyContact>,
): Promise<Membership> {
  return ctx.db.write(async (trx) => {
    const membership = { ...(await getMembership(ctx, trx, profileId)), ...changes };
    const { id, emergencyName, emergencyPhone } = membership;
    if (!id || !emergencyName || !emergencyPhone) throw new Refusal('NOT_ALLOWED');
    for (const table of ['memberships', 'applications'] as const) {
      await trx
        .updateTable(table)
        .set({ emergencyName, emergencyPhone })
        .where('profileId', '=', profileId)
        .execute();
    }
    return membership;
  });
}

export interface Applicant extends Contact {
  appliedAt: Instant;
  expiresAt: PlainDate | null;
}

export function listApplicants(db: Reader, { limit, offset }: Slice): Promise<Applicant[]> {
  return db
    .selectFrom('applications')
    .innerJoin('memberships', 'memberships.profileId', 'applications.profileId')
    .innerJoin('profiles', 'profiles.id', 'applications.profileId')
    .select([...CONTACT_COLUMNS, 'applications.appliedAt', 'expiresAt'])
    .orderBy('applications.appliedAt')
    .orderBy('applications.profileId')
    .limit(limit)
    .offset(offset)
    .execute();
}

/** The application after hers or, from the last, the first. She need no longer be waiting. */
export async function nextApplicant(db: Reader, profileId: string): Promise<string | undefined> {
  const [hers] = await membershipOf(db, { profileId });
  const next = await db
    .selectFrom('applications')
    .select('profileId')
    .orderBy(sql`("appliedAt", "profileId") < (${hers?.appliedAt ?? ''}, ${profileId})`)
    .orderBy('appliedAt')
    .orderBy('profileId')
    .limit(1)
    .executeTakeFirst();
  return next?.profileId;
}
