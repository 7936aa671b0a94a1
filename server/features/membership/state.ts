import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { sql } from 'kysely';

import { addDays, type PlainDate } from '@contract/dates';
import { RENEWAL_WINDOW_DAYS } from '@contract/membership';

import type { Reader, Trx } from '../../platform/db/database';
import { asTable, isIn, upsert } from '../../platform/db/lists';
import type { ApplicationRow, MembershipRow, Term } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';

/** What she sends for staff to approve. Her emergency contact needs no approval. */
export const APPLIED_DETAILS = ['dateOfBirth', 'employerDistrict', 'permitLast4'] as const;
const OWN_COLUMNS = ['memberNo', 'appliedAt', 'termsAgreedAt', ...APPLIED_DETAILS] as const;

export type AppliedDetails = Pick<MembershipRow, (typeof APPLIED_DETAILS)[number]>;
export type SentApplication = Omit<ApplicationRow, 'profileId'>;

/** All that a decision can change, and so all that Undo puts back. */
export interface MembershipState extends Pick<MembershipRow, (typeof OWN_COLUMNS)[number]> {
  terms: Term[];
  /** Her last, while it waits or stands rejected. */
  application: SentApplication | null;
}

export interface StateChange {
  profileId: string;
  before: MembershipState;
  after: MembershipState;
}

export const NO_MEMBERSHIP: MembershipState = {
  memberNo: null,
  appliedAt: null,
  termsAgreedAt: null,
  dateOfBirth: null,
  employerDistrict: null,
  permitLast4: null,
  terms: [],
  application: null,
};

export function detailsOf({
  dateOfBirth,
  employerDistrict,
  permitLast4,
}: AppliedDetails): AppliedDetails {
  return { dateOfBirth, employerDistrict, permitLast4 };
}

export function waitingIn({ application }: MembershipState): SentApplication | undefined {
  return application && application.rejectReason === null ? application : undefined;
}

/** By her id. */
export async function readTerms(db: Reader, profileIds: string[]): Promise<Map<string, Term[]>> {
  const rows = await db
    .selectFrom('terms')
    .select(['profileId', 'startsAt', 'expiresAt', 'endReason'])
    .where(isIn('profileId', profileIds))
    .orderBy('profileId')
    .orderBy('sequence')
    .execute();
  return new Map(
    [...groupBy(rows, ({ profileId }) => profileId)].map(([id, terms]) => [
      id,
      terms.map(({ profileId: _, ...term }) => term),
    ]),
  );
}

/** By her id. Someone who has never had to do with membership is left out. */
export async function readStates(db: Reader, ids: string[]): Promise<Map<string, MembershipState>> {
  const isHers = isIn('profileId', ids);
  const rows = await db
    .selectFrom('memberships')
    .select(['profileId', ...OWN_COLUMNS])
    .where(isHers)
    .execute();
  const sent = await db.selectFrom('applications').selectAll().where(isHers).execute();
  const applications = new Map(sent.map(({ profileId, ...each }) => [profileId, each]));
  const terms = await readTerms(db, ids);
  return new Map(
    rows.map(({ profileId, ...own }) => [
      profileId,
      {
        ...own,
        terms: terms.get(profileId) ?? [],
        application: applications.get(profileId) ?? null,
      },
    ]),
  );
}

export async function readState(db: Reader, profileId: string): Promise<MembershipState> {
  return (await readStates(db, [profileId])).get(profileId) ?? NO_MEMBERSHIP;
}

async function saveTerms(trx: Trx, changes: StateChange[]): Promise<void> {
  const replaced = changes.flatMap(({ profileId, before }) => (before.terms[0] ? profileId : []));
  await trx.deleteFrom('terms').where(isIn('profileId', replaced)).execute();
  const rows = changes.flatMap(({ profileId, after: { terms } }) =>
    terms.map((term, index) => ({
      ...term,
      profileId,
      sequence: index + 1,
      isLatest: Number(index === terms.length - 1),
    })),
  );
  const given = asTable(rows, [
    'profileId',
    'sequence',
    'startsAt',
    'expiresAt',
    'endReason',
    'isLatest',
  ]);
  await sql`insert into "terms" ("profileId", "sequence", "startsAt", "expiresAt", "endReason", "isLatest")
    select "profileId", cast("sequence" as integer), "startsAt", "expiresAt", "endReason", cast("isLatest" as integer)
    from ${given}`.execute(trx);
}

/** The one way to write terms and applications. It writes only what differs. */
export async function saveStates(trx: Trx, changes: StateChange[]): Promise<void> {
  const own = changes
    .filter(
      ({ before, after }) =>
        before === NO_MEMBERSHIP || OWN_COLUMNS.some((name) => before[name] !== after[name]),
    )
    .map(({ profileId, after }) => ({ ...after, profileId, id: randomUUID() }));
  await upsert(trx, 'memberships', own, { key: 'profileId', once: ['id'], columns: OWN_COLUMNS });
  await saveTerms(
    trx,
    changes.filter(({ before, after }) => before.terms !== after.terms),
  );
  for (const { profileId, before, after } of changes) {
    if (isDeepStrictEqual(before.application, after.application)) continue;
    await trx.deleteFrom('applications').where('profileId', '=', profileId).execute();
    if (after.application)
      await trx
        .insertInto('applications')
        .values({ ...after.application, profileId })
        .execute();
  }
}

/** Hers, with the application's in place of any that are empty. */
export function filledFrom(own: AppliedDetails, application: AppliedDetails): AppliedDetails {
  const filled = APPLIED_DETAILS.map((field) => [field, own[field] ?? application[field]]);
  return Object.fromEntries(filled) as AppliedDetails;
}

/**
 * Gives her these terms, and drops an application that they make moot. That is a rejected one, or
 * one that waits for what she now has: a membership, or a further term, with over 30 days to run.
 */
export function settledWith(
  state: MembershipState,
  terms: Term[],
  today: PlainDate,
): MembershipState {
  const [waiting, lastDay] = [waitingIn(state), terms.at(-1)?.expiresAt ?? ''];
  if (!waiting) return { ...state, terms, application: null };
  const isGranted = !waiting.isRenewal || terms.length > state.terms.length;
  if (isGranted && lastDay > addDays(today, RENEWAL_WINDOW_DAYS))
    return { ...state, ...filledFrom(state, waiting), terms, application: null };
  return { ...state, terms, application: lastDay < today ? waiting : { ...waiting, isRenewal: 1 } };
}
