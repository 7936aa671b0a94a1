import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { type Hub, today } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import { asTable, isIn, upsert } from '../../platform/db/lists';
import type { Term } from '../../platform/db/tables';
import { noLongerApplies } from '../../platform/errors';
import { inSteps } from '../../platform/in-steps';
import { searchable } from '../accounts/search-name';
import { notePhoneChange, shutOutOldMailbox } from '../accounts/service';
import { type Decided, saveDecisions } from '../membership/history';
import { hasNumberIn, reserveMemberNos, takeMemberNos } from '../membership/numbers';
import { APPLIED_DETAILS, NO_MEMBERSHIP, readStates, settledWith } from '../membership/state';
import { fieldsIn, type PersonField, type PersonFields } from './fields';
import { type PersonRecord, selectRecords } from './records';

/** Between steps, other requests get their turn. */
const PEOPLE_PER_STEP = 400;

export interface PersonChange {
  /** Left out, she is new. */
  before?: PersonRecord;
  changes: Partial<PersonFields>;
  /** All her terms, if an import changes them. */
  terms?: Term[];
  /** By which a later import finds her. */
  importKey?: string;
}

type Identified = PersonChange & { id: string };

export function getsNewNumber({ before, changes, terms }: PersonChange): boolean {
  return Boolean(terms) && !changes.memberNo && !before?.memberNo;
}

function changedIn(people: Identified[], fields: PersonField[]): Identified[] {
  return people.filter(({ changes }) => fields.some((field) => field in changes));
}

async function saveDetails(ctx: Hub, trx: Trx, people: Identified[]): Promise<void> {
  const [ofProfile, ofMembership] = [fieldsIn('profiles'), fieldsIn('memberships')];
  const profiles = changedIn(people, ofProfile).map(({ id, before, changes }) => {
    const after = { language: 'en', ...before, ...changes } as PersonFields;
    return { ...after, id, createdAt: ctx.now(), searchName: searchable(after.fullName) };
  });
  await upsert(trx, 'profiles', profiles, {
    key: 'id',
    once: ['createdAt'],
    columns: ['searchName', ...ofProfile],
  });

  // Once she has a term, her first day is kept there.
  const withFirstDay = changedIn(people, ['startsAt']).filter(({ before }) => !before?.expiresAt);
  const changed = new Set([...changedIn(people, [...ofMembership, 'memberNo']), ...withFirstDay]);
  const memberships = [...changed].map(({ id, before, changes, terms }) => {
    const after = { ...before, ...changes };
    const joinedOn = terms || after.expiresAt ? null : after.startsAt;
    // Whoever was here already gets her number by a decision, which can be undone.
    return { ...after, id, profileId: id, joinedOn, memberNo: before ? null : changes.memberNo };
  });
  await upsert(trx, 'memberships', memberships, {
    key: 'profileId',
    once: ['id', 'memberNo'],
    columns: ['joinedOn', ...ofMembership],
  });
  for (const { id, before, changes } of people.filter((each) => each.before?.isApplying)) {
    const replaced = APPLIED_DETAILS.filter((field) => before?.[field] && field in changes);
    await correctApplication(
      trx,
      id,
      Object.fromEntries(replaced.map((field) => [field, changes[field]])),
    );
  }
  const redialled = people.filter(
    ({ before, changes }) => before?.phone && 'phone' in changes && changes.phone !== before.phone,
  );
  if (redialled.length > 0)
    await notePhoneChange(
      trx,
      redialled.map(({ id }) => id),
      'staff',
      ctx.now(),
    );
  await shutOutOldMailbox(
    trx,
    changedIn(people, ['email']).flatMap(({ before }) => (before?.email ? before.id : [])),
  );
}

async function saveImportKeys(trx: Trx, people: Identified[]): Promise<void> {
  const keyed = people.filter(({ importKey }) => importKey);
  await sql`insert into "importedRows" ("key", "profileId")
    select * from ${asTable(keyed, ['importKey', 'id'])} where true on conflict do nothing`.execute(
    trx,
  );
}

async function saveMemberships(
  ctx: Hub,
  trx: Trx,
  people: Identified[],
  staffId: string | null,
): Promise<void> {
  const affected = people.filter(
    ({ before, changes, terms }) => terms || (before && changes.memberNo),
  );
  if (affected.length === 0) return;
  const states = await readStates(
    trx,
    affected.map(({ id }) => id),
  );
  const [numbers, day] = [
    await takeMemberNos(trx, affected.filter(getsNewNumber).length),
    today(ctx),
  ];
  const decided = affected.map((person): Decided => {
    const { id: profileId, changes, terms } = person;
    const stored = states.get(profileId) ?? NO_MEMBERSHIP;
    // `freeNumbers` may have emptied her number, and Undo must bring it back.
    const before = person.before?.memberNo
      ? { ...stored, memberNo: person.before.memberNo }
      : stored;
    const memberNo = getsNewNumber(person)
      ? numbers.shift()
      : (changes.memberNo ?? before.memberNo);
    const after = {
      ...(terms ? settledWith(before, terms, day) : before),
      memberNo: memberNo ?? null,
    };
    return {
      profileId,
      kind: terms ? 'Imported' : 'Renumbered',
      before,
      after,
      days: terms?.at(-1),
    };
  });
  await saveDecisions(trx, decided, { staffId, now: ctx.now() });
}

/** Numbers that are replaced are freed first, since people may be changing places. */
async function freeNumbers(trx: Trx, people: Identified[]): Promise<void> {
  const renumbered = people.filter(({ before, changes }) => before?.memberNo && changes.memberNo);
  if (renumbered.length === 0) return;
  for await (const step of inSteps(renumbered, PEOPLE_PER_STEP)) {
    const ids = step.map(({ id }) => id);
    await trx
      .updateTable('memberships')
      .set({ memberNo: null })
      .where(isIn('profileId', ids))
      .execute();
  }
}

async function refuseTakenNumbers(trx: Trx, people: Identified[]): Promise<void> {
  const wanted = people.flatMap(({ changes }) => changes.memberNo ?? []);
  const holder = await selectRecords(trx).where(hasNumberIn(wanted)).executeTakeFirst();
  if (holder)
    throw noLongerApplies(
      `Nothing was saved, because ${holder.fullName} would still have the number ${holder.memberNo}, which a row gives to someone else.`,
    );
}

/** Adds and changes people, which tells nobody. Gives their ids. */
export async function savePeople(
  ctx: Hub,
  trx: Trx,
  changes: PersonChange[],
  staffId: string | null,
): Promise<string[]> {
  // In order, so that each index by id is written from one end to the other.
  const newIds = changes
    .flatMap(({ before }) => (before ? [] : randomUUID()))
    .sort()
    .reverse();
  const people: Identified[] = [];
  for await (const step of inSteps(changes, PEOPLE_PER_STEP)) {
    people.push(...step.map((each) => ({ ...each, id: each.before?.id ?? newIds.pop() ?? '' })));
    await reserveMemberNos(
      trx,
      step.flatMap((each) => each.changes.memberNo ?? []),
    );
  }
  await freeNumbers(trx, people);
  for await (const step of inSteps(people, PEOPLE_PER_STEP)) {
    await refuseTakenNumbers(trx, step);
    await saveDetails(ctx, trx, step);
    await saveImportKeys(trx, step);
    await saveMemberships(ctx, trx, step, staffId);
  }
  return people.map(({ id }) => id);
}

/** Gives her id. */
export async function savePerson(ctx: Hub, trx: Trx, person: PersonChange): Promise<string> {
  return (await savePeople(ctx, trx, [person], null)).join();
}

/** Approval copies her application's details, which must then be the corrected ones. */
export async function correctApplication(
  trx: Trx,
  profileId: string,
  changes: Partial<PersonFields>,
): Promise<void> {
  for (const field of APPLIED_DETAILS.filter((each) => each in changes))
    await trx
      .updateTable('applications')
      .set({ [field]: changes[field] })
      .where('profileId', '=', profileId)
      .execute();
}
