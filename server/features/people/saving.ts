import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { type RawBuilder, sql } from 'kysely';

import type { Instant, PlainDate } from '@contract/dates';

import { type Hub, today } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import { asTable } from '../../platform/db/lists';
import type { MembershipRow } from '../../platform/db/tables';
import { searchable } from '../accounts/search-name';
import { dropResetLinks } from '../accounts/service';
import { newDecisions, settleApplications } from '../membership/decisions';
import { reserveMemberNos, takeMemberNos } from '../membership/numbers';
import { PERSON_FIELDS, type PersonField, type PersonFields } from './fields';
import type { PersonRecord } from './records';

const IN_PROFILE = ['fullName', 'phone', 'email', 'nationality', 'language'] as const;
export const IN_APPLICATION = [
  'dateOfBirth',
  'employerDistrict',
  'permitLast4',
  'emergencyName',
  'emergencyPhone',
] as const;
const IN_MEMBERSHIP = ['memberNo', 'startsAt', 'expiresAt', ...IN_APPLICATION] as const;

export interface PersonChange {
  /** Left out, she is new. */
  before?: PersonRecord;
  changes: Partial<PersonFields>;
  importedAs?: string | null;
}

type Saved = PersonRecord &
  Pick<PersonChange, 'changes'> & {
    profileId: string;
    createdAt: Instant;
    status: MembershipRow['status'];
  };

function merged(
  { before, changes, importedAs }: PersonChange,
  id: string,
  now: Instant,
  day: PlainDate,
): Saved {
  const after = {
    changes,
    id,
    profileId: id,
    createdAt: now,
    usesApp: before?.usesApp ?? 0,
  } as Saved;
  const fields: Partial<Record<PersonField, string | null>> = after;
  for (const field of PERSON_FIELDS)
    fields[field] = (field in changes ? changes : before)?.[field] ?? null;
  after.language ??= 'en';
  after.searchName = before && !changes.fullName ? before.searchName : searchable(after.fullName);
  after.importedAs = importedAs ?? before?.importedAs ?? null;
  after.status = before?.status ?? 'None';
  after.rejectReason = before?.rejectReason ?? null;
  const { expiresAt } = changes;
  if (!expiresAt) return after;
  if (after.status !== 'Pending' || expiresAt >= day) after.status = 'Active';
  if (after.startsAt && after.startsAt > expiresAt) after.startsAt = null;
  after.rejectReason = null;
  return after;
}

/** Adds the rows that are not there, by `key`, and otherwise sets `changing`. */
function upsert(
  table: 'profiles' | 'memberships',
  rows: Saved[],
  [key, fixed]: [keyof Saved, keyof Saved],
  changing: (keyof Saved)[],
): RawBuilder<unknown> {
  const columns = [key, fixed, ...changing];
  const names = sql.join(columns.map((column) => sql.id(column)));
  const changes = sql.join(
    changing.map((column) => sql`${sql.id(column)} = "excluded".${sql.id(column)}`),
  );
  return sql`insert into ${sql.table(table)} (${names}) select * from ${asTable(rows, columns)} where true
    on conflict (${sql.id(key)}) do update set ${changes}`;
}

/** Gives the ids of those saved. */
export type Save = (trx: Trx) => Promise<string[]>;

/**
 * For adding and changing people, which tells nobody. With tens of thousands, call it before the
 * write, which is then left with only what the database must do.
 */
export function prepareSave(ctx: Hub, people: PersonChange[], staffId: string | null): Save {
  const [now, day] = [ctx.now(), today(ctx)];
  const saved = people.map((person) => merged(person, person.before?.id ?? randomUUID(), now, day));
  // So that each index by id is written from one end to the other.
  const inOrder = saved.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  const changedIn = (fields: readonly PersonField[]): Saved[] =>
    inOrder.filter(({ changes }) => fields.some((field) => field in changes));
  const withNewTerm = changedIn(['expiresAt']);
  const statements = [
    upsert(
      'profiles',
      // Its largest indexes are by name.
      changedIn(IN_PROFILE).sort((a, b) => (a.searchName < b.searchName ? -1 : 1)),
      ['id', 'createdAt'],
      ['searchName', 'importedAs', ...IN_PROFILE],
    ),
    upsert(
      'memberships',
      changedIn(IN_MEMBERSHIP),
      ['profileId', 'id'],
      ['status', 'rejectReason', ...IN_MEMBERSHIP],
    ),
    newDecisions(withNewTerm, { kind: 'Imported', staffId, reason: null, decidedAt: now }),
  ];
  const unnumbered = saved.filter(({ expiresAt, memberNo }) => expiresAt && !memberNo);

  return async (trx) => {
    for (const statement of statements) {
      await statement.execute(trx);
      // Lets reads in.
      if (people.length > 1) await setImmediate();
    }
    await reserveMemberNos(
      trx,
      people.flatMap(({ changes }) => changes.memberNo ?? []),
    );
    const numbers = await takeMemberNos(trx, unnumbered.length);
    unnumbered.forEach((person, index) => (person.memberNo = numbers[index] ?? null));
    await upsert('memberships', unnumbered, ['profileId', 'id'], ['status', 'memberNo']).execute(
      trx,
    );
    await settleApplications(
      ctx,
      trx,
      withNewTerm.flatMap(({ id, usesApp }) => (usesApp ? id : [])),
    );
    // Whoever reads the old mailbox must not keep a way in.
    await dropResetLinks(
      trx,
      people.flatMap(({ before, changes }) => (before && 'email' in changes ? before.id : [])),
    );
    return saved.map(({ id }) => id);
  };
}

/** Gives her id. */
export async function savePerson(ctx: Hub, trx: Trx, person: PersonChange): Promise<string> {
  return (await prepareSave(ctx, [person], null)(trx)).join();
}
