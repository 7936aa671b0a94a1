import { firstValue, type FormValues } from '../../backoffice/form-state';
import { log } from '../../backoffice/log';
import { hasRole, type StaffMember } from '../../backoffice/viewer';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { countAttempt, refuseAtLimit } from '../../platform/rate-limits';
import { matchesFor } from '../people/adding';
import { readPhone } from '../people/phones';
import { listRecords, type PersonRecord } from '../people/records';
import { findByExactMemberNo, findByPhone, findPeople } from '../people/search';

const MOST_FOUND = 10;

/** A volunteer cannot browse: she finds only someone whose whole number she has been told. */
export async function search(
  ctx: Context,
  staff: StaffMember | null,
  term: string,
): Promise<PersonRecord[]> {
  const db = ctx.db.read;
  if (hasRole(staff, 'coordinator')) return listRecords(db, await findPeople(db, term, MOST_FOUND));
  const phone = readPhone(term, ctx.charity.callingCode);
  return listRecords(db, [
    ...(await findByExactMemberNo(db, term)),
    ...(phone ? await findByPhone(db, phone, MOST_FOUND) : []),
  ]);
}

/** A volunteer who typed a name must not conclude that she is new, and add her twice. */
export function whenNobodyIsFound(staff: StaffMember | null, term = ''): string {
  if (hasRole(staff, 'coordinator')) return 'Nobody matches. Add her below.';
  return /\d/.test(term)
    ? 'Nobody has exactly this number. Check it with her, or add her below.'
    : 'You cannot search by name. Ask her for her whole member or phone number.';
}

/** Whom a new person might be. For a volunteer, only those with her phone. */
export function likelyMatches(
  ctx: Context,
  staff: StaffMember | null,
  values: FormValues,
): Promise<PersonRecord[]> {
  return hasRole(staff, 'coordinator')
    ? matchesFor(ctx, values)
    : search(
        ctx,
        staff,
        readPhone(firstValue(values, 'phone') ?? '', ctx.charity.callingCode) ?? '',
      );
}

const LIMITS = ['lookUp', 'lookUpInADay'] as const;

/** False if `work` is refused for being past a limit. */
async function isWithinLimits(work: () => Promise<void>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    if (error instanceof Refusal && error.code === 'RATE_LIMITED') return false;
    throw error;
  }
}

export function hasLookUpsLeft(ctx: Context, staff: StaffMember): Promise<boolean> {
  return isWithinLimits(async () => {
    for (const limit of hasRole(staff, 'coordinator') ? [] : LIMITS)
      await refuseAtLimit(ctx.db.read, limit, staff.id, ctx.now());
  });
}

/**
 * Call it before a volunteer is shown whom she found, since member numbers can be guessed one after
 * another. False once she has used up her look-ups.
 */
export async function countLookUp(
  ctx: Context,
  staff: StaffMember | null,
  found: PersonRecord[],
): Promise<boolean> {
  if (!staff || hasRole(staff, 'coordinator')) return true;
  const line = { staffId: staff.id, action: 'person.lookUp', at: ctx.now() };
  return isWithinLimits(() =>
    ctx.db.write(async (trx) => {
      for (const limit of LIMITS) await countAttempt(trx, limit, staff.id, line.at);
      for (const { id } of found) await log(trx, { ...line, profileId: id });
      if (found.length === 0) await log(trx, { ...line, summary: 'Nobody was found' });
    }),
  );
}
