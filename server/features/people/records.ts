import { randomUUID } from 'node:crypto';

import { type SelectQueryBuilder, sql } from 'kysely';

import type { Instant } from '@contract/dates';

import { type Hub, today } from '../../platform/context';
import { compiledWrite } from '../../platform/db/compiled';
import type { Reader, Trx } from '../../platform/db/database';
import { isIn } from '../../platform/db/is-in';
import type { Flag, MembershipRow, OrNull, Tables } from '../../platform/db/tables';
import { found } from '../../platform/errors';
import { searchable } from '../accounts/search-name';
import { dropResetLinks } from '../accounts/service';
import { addDecision, settleApplication } from '../membership/decisions';
import { reserveMemberNos, takeMemberNos } from '../membership/numbers';
import { PERSON_FIELDS, type PersonFields } from './fields';

/** A person as staff see her: her profile and her membership in one. */
export interface PersonRecord
  extends PersonFields, OrNull<Pick<MembershipRow, 'status' | 'rejectReason'>> {
  id: string;
  searchName: string;
  usesApp: Flag;
}

export type Records = SelectQueryBuilder<Tables, 'profiles' | 'memberships', PersonRecord>;

export function selectRecords(db: Reader): Records {
  return db
    .selectFrom('profiles')
    .leftJoin('memberships', 'memberships.profileId', 'profiles.id')
    .select(['profiles.id', 'searchName', 'memberships.status', 'rejectReason', ...PERSON_FIELDS])
    .select(sql<Flag>`case when "passwordHash" is null then 0 else 1 end`.as('usesApp')) as Records;
}

export async function getRecord(db: Reader, id: string): Promise<PersonRecord> {
  return found(await selectRecords(db).where('profiles.id', '=', id).executeTakeFirst());
}

/** In the order of `ids`. */
export async function listRecords(db: Reader, ids: string[]): Promise<PersonRecord[]> {
  const records = await selectRecords(db).where(isIn('profiles.id', ids)).execute();
  return records.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

const IN_PROFILE = ['fullName', 'phone', 'email', 'nationality', 'language'] as const;
export const IN_APPLICATION = [
  'dateOfBirth',
  'employerDistrict',
  'permitLast4',
  'emergencyName',
  'emergencyPhone',
] as const;
const IN_MEMBERSHIP = ['memberNo', 'startsAt', 'expiresAt', ...IN_APPLICATION] as const;

function fromExcluded(columns: readonly string[]): object {
  return Object.fromEntries(columns.map((name) => [name, sql.ref(`excluded.${name}`)]));
}

const saveProfile = compiledWrite<PersonRecord & { createdAt: Instant }>((db, slot) =>
  db
    .insertInto('profiles')
    .values({ ...slot.all('id', 'createdAt', 'searchName', ...IN_PROFILE), pinFailures: 0 })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(fromExcluded(['searchName', ...IN_PROFILE])),
    ),
);

const saveMembership = compiledWrite<PersonRecord>((db, slot) =>
  db
    .insertInto('memberships')
    .values({
      ...slot.all('id', 'rejectReason', ...IN_MEMBERSHIP),
      profileId: slot('id'),
      status: sql`coalesce(${slot('status')}, 'None')`,
    })
    .onConflict((conflict) =>
      conflict
        .column('profileId')
        .doUpdateSet(fromExcluded(['status', 'rejectReason', ...IN_MEMBERSHIP])),
    ),
);

const NOBODY = {
  ...Object.fromEntries(PERSON_FIELDS.map((field) => [field, null])),
  language: 'en',
  status: null,
  rejectReason: null,
  usesApp: 0,
} as PersonRecord;

export interface PersonChange {
  /** Left out, she is new. */
  before?: PersonRecord;
  changes: Partial<PersonFields>;
}

/** Adds and changes people, tens of thousands at once if need be, and tells nobody. Gives their ids. */
export async function savePeople(
  ctx: Hub,
  trx: Trx,
  people: PersonChange[],
  staffId: string | null,
): Promise<string[]> {
  const [now, day] = [ctx.now(), today(ctx)];
  await reserveMemberNos(
    trx,
    people.flatMap(({ changes }) => changes.memberNo ?? []),
  );
  const unnumbered = people.filter(
    ({ before, changes }) => changes.expiresAt && !changes.memberNo && !before?.memberNo,
  );
  const numbers = (await takeMemberNos(trx, unnumbered.length)).reverse();
  // In order, so that each index by id is written from one end to the other.
  const newIds = people.map(() => randomUUID()).sort();

  const ids: string[] = [];
  for (const [index, { before, changes }] of people.entries()) {
    const id = before?.id ?? newIds[index] ?? '';
    const after = { ...(before ?? NOBODY), ...changes, id, createdAt: now };
    const { expiresAt } = changes;
    if (changes.fullName) after.searchName = searchable(changes.fullName);
    if (expiresAt) {
      after.memberNo ??= numbers.pop() ?? null;
      if (after.status !== 'Pending' || expiresAt >= day) after.status = 'Active';
      if (after.startsAt && after.startsAt > expiresAt) after.startsAt = null;
      after.rejectReason = null;
    }
    if (IN_PROFILE.some((field) => field in changes)) await saveProfile(trx, after);
    if (IN_MEMBERSHIP.some((field) => field in changes)) await saveMembership(trx, after);
    // Whoever reads the old mailbox must not keep a way in.
    if (before?.email && 'email' in changes) await dropResetLinks(trx, id);
    if (expiresAt) {
      const term = { startsAt: after.startsAt, expiresAt, reason: null };
      await addDecision(trx, { ...term, profileId: id, staffId, kind: 'Imported', decidedAt: now });
      if (after.usesApp) await settleApplication(ctx, trx, id);
    }
    ids.push(id);
  }
  return ids;
}
