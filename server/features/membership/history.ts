import { sql } from 'kysely';

import type { Instant } from '@contract/dates';
import type { Membership } from '@contract/membership';

import type { Hub } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import { asTable } from '../../platform/db/lists';
import type { DecisionRow } from '../../platform/db/tables';
import { getProfile } from '../accounts/service';
import { getMembership } from './service';
import { type MembershipState, readState, saveStates, type StateChange } from './state';
import type { Days } from './terms';

export interface Decision extends DecisionRow {
  staffName: string | null;
  staffEmail: string | null;
  undoerName: string | null;
  undoerEmail: string | null;
}

/** All that staff decide by. */
export interface MembershipFile {
  membership: Membership;
  state: MembershipState;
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
    state: await readState(db, profileId),
    decisions: await db
      .selectFrom('membershipDecisions')
      .leftJoin('staff', 'staff.id', 'staffId')
      .leftJoin('staff as undoer', 'undoer.id', 'undoneBy')
      .selectAll('membershipDecisions')
      .select(['staff.name as staffName', 'staff.email as staffEmail'])
      .select(['undoer.name as undoerName', 'undoer.email as undoerEmail'])
      .where('profileId', '=', profileId)
      .orderBy('sequence', 'desc')
      .execute(),
  };
}

export interface Decided extends StateChange, Pick<DecisionRow, 'kind'> {
  reason?: string;
  /** The days that it gave, for her history. */
  days?: Days;
}

const NOTED = [
  'profileId',
  'kind',
  'reason',
  'startsAt',
  'expiresAt',
  'memberNo',
  'before',
] as const;

/** Saves what was decided, with what it replaced. At most one for each person. */
export async function saveDecisions(
  trx: Trx,
  decided: Decided[],
  { staffId, now }: { staffId: string | null; now: Instant },
): Promise<void> {
  await saveStates(trx, decided);
  const rows = decided.map(({ profileId, kind, reason, days, before, after }) => ({
    profileId,
    kind,
    reason,
    startsAt: days?.startsAt,
    expiresAt: days?.expiresAt,
    memberNo: after.memberNo === before.memberNo ? null : after.memberNo,
    before: kind === 'Joined' ? null : JSON.stringify(before),
  }));
  await sql`insert into "membershipDecisions" (${sql.join(NOTED.map((name) => sql.id(name)))}, "staffId", "decidedAt", "sequence")
    select "given".*, ${staffId}, ${now},
      (select coalesce(max("sequence"), 0) + 1 from "membershipDecisions" where "profileId" = "given"."profileId")
    from ${asTable(rows, NOTED)}`.execute(trx);
}

/** For two records of one person. Gives whether either had any. */
export async function moveHistory(trx: Trx, from: string, to: string): Promise<boolean> {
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
      .values({ ...decision, profileId: to, sequence: index + 1, before: null })
      .execute();
  return both.length > 0;
}
