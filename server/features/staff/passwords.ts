import type { PasswordReset } from '@contract/accounts';
import type { Instant } from '@contract/dates';

import { findLogged, log } from '../../backoffice/log';
import { getStaffRow } from '../../backoffice/viewer';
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
import { dropUnsentLink, staffLinkJob } from './jobs';

/** It takes the place of one that failed. */
export async function mailLink(trx: Trx, staffId: string, now: Instant): Promise<void> {
  await dropUnsentLink(trx, staffId);
  await addJob(trx, staffLinkJob, now, { recordId: staffId, key: `staffLink ${staffId}` });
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

function ownerOf(db: Reader, token: string, now: Instant): Promise<StaffRow | undefined> {
  return db
    .selectFrom('staffTokens')
    .innerJoin('staff', 'staff.id', 'staffId')
    .selectAll('staff')
    .where('hash', '=', sha256(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

/** Gives her email. The same page may send it twice, which `pageKey` shows: the second time changes nothing. */
export async function resetStaffPassword(
  ctx: Context,
  { token, password, pageKey }: PasswordReset & { pageKey: string | undefined },
  visitor: Visitor,
): Promise<string> {
  const requestHash = pageKey && sha256(JSON.stringify([pageKey, token, password]));
  async function whoseRepeat(db: Reader): Promise<string> {
    const staffId = requestHash && (await findLogged(db, requestHash))?.staffId;
    if (staffId) return (await getStaffRow(db, staffId)).email;
    throw invalid({ token: 'This link is used, or too old. Ask for a new one below.' });
  }
  // A made-up token is turned away before it can cost a hash.
  if (!(await ownerOf(ctx.db.read, token, ctx.now()))) return whoseRepeat(ctx.db.read);
  const passwordHash = await hashPassword(password);
  return ctx.db.write(async (trx) => {
    const account = await ownerOf(trx, token, ctx.now());
    if (!account) return whoseRepeat(trx);
    await storePassword(trx, account, passwordHash);
    await rememberPlaces(trx, account.id, visitor, ctx.now());
    const action = 'staff.resetPassword';
    await log(trx, { staffId: account.id, action, at: ctx.now(), requestHash });
    return account.email;
  });
}
