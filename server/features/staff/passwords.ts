import type { PasswordReset } from '@contract/accounts';
import type { Instant } from '@contract/dates';

import { log } from '../../backoffice/log';
import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import type { StaffRow } from '../../platform/db/tables';
import { invalid } from '../../platform/errors';
import { addJob } from '../../platform/jobs/jobs';
import { rememberPlaces, type Visitor } from '../../platform/known-places';
import { hashPassword } from '../../platform/passwords';
import { countAttempt } from '../../platform/rate-limits';
import { sha256 } from '../../platform/secrets';
import { findStaff, storePassword } from './accounts';
import { staffLinkJob } from './jobs';

export function mailLink(trx: Trx, staffId: string, now: Instant): Promise<void> {
  return addJob(trx, staffLinkJob, now, { recordId: staffId, key: `staffLink ${staffId}` });
}

/** Answers and counts alike for every email, so nobody learns who is on the team. */
export function requestStaffReset(ctx: Context, email: string, address: string): Promise<void> {
  return ctx.db.write(async (trx) => {
    await countAttempt(trx, 'staffAddress', address, ctx.now());
    await countAttempt(trx, 'staffResetMail', email, ctx.now());
    const account = await findStaff(trx, email);
    if (account) await mailLink(trx, account.id, ctx.now());
  });
}

async function ownerOf(db: Reader, token: string, now: Instant): Promise<StaffRow> {
  const owner = await db
    .selectFrom('staffTokens')
    .innerJoin('staff', 'staff.id', 'staffId')
    .selectAll('staff')
    .where('hash', '=', sha256(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!owner) throw invalid({ token: 'This link is used, or too old. Ask for a new one below.' });
  return owner;
}

/** Gives her email. */
export async function resetStaffPassword(
  ctx: Context,
  { token, password }: PasswordReset,
  visitor: Visitor,
): Promise<string> {
  // A made-up token is turned away before it can cost a hash.
  await ownerOf(ctx.db.read, token, ctx.now());
  const passwordHash = await hashPassword(password);
  return ctx.db.write(async (trx) => {
    const account = await ownerOf(trx, token, ctx.now());
    await storePassword(trx, account, passwordHash);
    await rememberPlaces(trx, account.id, visitor, ctx.now());
    await log(trx, { staffId: account.id, action: 'staff.resetPassword', at: ctx.now() });
    return account.email;
  });
}
