import { sql } from 'kysely';

import type { Instant, PlainDate } from '@contract/dates';
import {
  type Application,
  canApply,
  type EmergencyContact,
  type Membership,
  type MembershipCard,
} from '@contract/membership';

import { type Hub, today } from '../../platform/context';
import { compiled } from '../../platform/db/compiled';
import type { Reader, Trx } from '../../platform/db/database';
import type { ApplicationRow, Flag, MembershipRow, OrNull, Term } from '../../platform/db/tables';
import { Refusal } from '../../platform/errors';
import type { Slice } from '../../platform/paging';
import { type Contact, CONTACT_COLUMNS } from '../accounts/contact';
import { type AppliedDetails, detailsOf, readState, saveStates } from './state';

// Written into the SQL, because a partial index is not used for a bound value.
export const IS_LATEST = sql<boolean>`"isLatest" = 1`;
export const IS_WAITING = sql<boolean>`"rejectReason" is null`;

/** For a query of her membership and latest term. A term with no days has no first day. */
export const FIRST_DAY = sql<PlainDate | null>`case when "terms"."expiresAt" is null then "joinedOn"
  when "terms"."startsAt" <= "terms"."expiresAt" then "terms"."startsAt" end`;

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

interface Stored
  extends
    Omit<MembershipRow, 'joinedOn' | 'termsAgreedAt'>,
    OrNull<Term & Pick<ApplicationRow, 'isRenewal' | 'rejectReason'>> {
  sentDateOfBirth: string | null;
  sentDistrict: string | null;
  sentPermit: string | null;
}

const membershipOf = compiled<{ profileId: string }, Stored>((db, slot) =>
  db
    .selectFrom('memberships')
    .leftJoin('applications as sent', 'sent.profileId', 'memberships.profileId')
    .leftJoin('terms', (join) =>
      join.onRef('terms.profileId', '=', 'memberships.profileId').on(IS_LATEST),
    )
    .select(['id', 'memberships.profileId', 'memberNo', 'memberships.appliedAt'])
    .select(['memberships.dateOfBirth', 'memberships.employerDistrict', 'memberships.permitLast4'])
    .select(['emergencyName', 'emergencyPhone', FIRST_DAY.as('startsAt'), 'expiresAt', 'endReason'])
    .select(['isRenewal', 'rejectReason', 'sent.dateOfBirth as sentDateOfBirth'])
    .select(['sent.employerDistrict as sentDistrict', 'sent.permitLast4 as sentPermit'])
    .where('memberships.profileId', '=', slot('profileId')),
);

/** Her status is not stored. It follows from her latest term and her last application. */
function standingOn(
  { expiresAt, endReason, isRenewal, rejectReason }: Stored,
  day: PlainDate,
): Pick<MembershipCard, 'status' | 'renewalPending' | 'rejectReason'> {
  const isWaiting = isRenewal !== null && rejectReason === null;
  const isMember = expiresAt !== null && expiresAt >= day;
  if (!isMember && isRenewal === 0)
    return { status: isWaiting ? 'Pending' : 'Rejected', renewalPending: false, rejectReason };
  return {
    status: isMember ? 'Active' : expiresAt ? 'Expired' : 'None',
    renewalPending: isWaiting,
    rejectReason: rejectReason ?? endReason,
  };
}

export async function getMembership(ctx: Hub, db: Reader, profileId: string): Promise<Membership> {
  const [row] = await membershipOf(db, { profileId });
  if (!row) return { ...NOT_APPLIED, profileId };
  const lastSent: AppliedDetails = {
    dateOfBirth: row.sentDateOfBirth,
    employerDistrict: row.sentDistrict,
    permitLast4: row.sentPermit,
  };
  return {
    ...row,
    ...standingOn(row, today(ctx)),
    lastSent: row.isRenewal === null ? undefined : lastSent,
  };
}

export async function requireMember(ctx: Hub, db: Reader, profileId: string): Promise<void> {
  const { status } = await getMembership(ctx, db, profileId);
  if (status !== 'Active') throw new Refusal('MEMBERS_ONLY');
}

async function setEmergencyContact(
  trx: Trx,
  profileId: string,
  { emergencyName, emergencyPhone }: EmergencyContact,
): Promise<void> {
  await trx
    .updateTable('memberships')
    .set({ emergencyName, emergencyPhone })
    .where('profileId', '=', profileId)
    .execute();
}

export function apply(ctx: Hub, profileId: string, form: Application): Promise<Membership> {
  return ctx.db.write(async (trx) => {
    const current = await getMembership(ctx, trx, profileId);
    if (!canApply(current, today(ctx))) throw new Refusal('NOT_ALLOWED');
    const before = await readState(trx, profileId);
    const sent = { appliedAt: ctx.now(), termsAgreedAt: ctx.now() };
    const isRenewal: Flag = current.status === 'Active' ? 1 : 0;
    const after = {
      ...before,
      ...sent,
      // Details that staff have approved stand until they approve others.
      ...detailsOf(current.expiresAt ? before : form),
      application: { ...detailsOf(form), ...sent, isRenewal, rejectReason: null },
    };
    await saveStates(trx, [{ profileId, before, after }]);
    await setEmergencyContact(trx, profileId, form);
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
    await setEmergencyContact(trx, profileId, { emergencyName, emergencyPhone });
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
    .innerJoin('profiles', 'profiles.id', 'applications.profileId')
    .leftJoin('terms', (join) => join.onRef('terms.profileId', '=', 'profiles.id').on(IS_LATEST))
    .select([...CONTACT_COLUMNS, 'applications.appliedAt', 'expiresAt'])
    .where(IS_WAITING)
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
    .where(IS_WAITING)
    .orderBy(sql`("appliedAt", "profileId") < (${hers?.appliedAt ?? ''}, ${profileId})`)
    .orderBy('appliedAt')
    .orderBy('profileId')
    .limit(1)
    .executeTakeFirst();
  return next?.profileId;
}
