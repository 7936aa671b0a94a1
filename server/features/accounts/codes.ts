import type { Claim, SignedIn } from '@contract/accounts';
import { addMs, DAY_MS, type Instant } from '@contract/dates';
import { CODE_DIGITS } from '@contract/limits';

import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import type { ProfileRow } from '../../platform/db/tables';
import { invalid } from '../../platform/errors';
import type { Visitor } from '../../platform/known-places';
import { hashPassword } from '../../platform/passwords';
import { countAttempt, refuseAtLimit } from '../../platform/rate-limits';
import { sha256 } from '../../platform/secrets';
import { languageFor } from './own-choices';
import { regainAccount } from './passwords';
import { admit, getProfileRow, refuseTakenEmail } from './service';

const CODE_LASTS_MS = DAY_MS;

/** Digits alone, which can be read aloud in any language. `secret` must be random. */
export function codeFrom(secret: string): string {
  const number = Buffer.from(sha256(`code ${secret}`), 'base64url').readBigUInt64BE();
  return String(number).padStart(CODE_DIGITS, '0').slice(-CODE_DIGITS);
}

/** It takes the place of her earlier one. */
export async function storeCode(
  trx: Trx,
  { profileId, staffId }: { profileId: string; staffId: string },
  code: string,
  now: Instant,
): Promise<void> {
  const stored = { hash: sha256(code), staffId, expiresAt: addMs(now, CODE_LASTS_MS) };
  await trx
    .insertInto('claimCodes')
    .values({ ...stored, profileId })
    .onConflict((conflict) => conflict.column('profileId').doUpdateSet(stored))
    .execute();
}

export async function dropCodesGivenBy(trx: Trx, staffId: string): Promise<void> {
  await trx.deleteFrom('claimCodes').where('staffId', '=', staffId).execute();
}

export function findCode(
  db: Reader,
  code: string,
  now: Instant,
): Promise<{ profileId: string; expiresAt: Instant } | undefined> {
  return db
    .selectFrom('claimCodes')
    .select(['profileId', 'expiresAt'])
    .where('hash', '=', sha256(code))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

/** A guess is at everyone's code at once, so wrong ones are counted by address and overall. */
function isGoodGuess(ctx: Context, code: string, address: string): Promise<boolean> {
  return ctx.db.write(async (trx) => {
    const isGood = (await findCode(trx, code, ctx.now())) !== undefined;
    const count = isGood ? refuseAtLimit : countAttempt;
    await count(trx, 'wrongCode', address, ctx.now());
    await count(trx, 'allWrongCodes', '', ctx.now());
    return isGood;
  });
}

export async function claim(
  ctx: Context,
  { code, email, password, consent, ...inUse }: Claim,
  visitor: Visitor,
): Promise<SignedIn> {
  const wrong = invalid({ code: 'WRONG_CODE' });
  if (!(await isGoodGuess(ctx, code, visitor.address))) throw wrong;
  const passwordHash = await hashPassword(password);
  return ctx.db.write(async (trx) => {
    const now = ctx.now();
    const { profileId } = (await findCode(trx, code, now)) ?? {};
    if (!profileId) throw wrong;
    await refuseTakenEmail(trx, email, profileId);
    const her = (): Promise<ProfileRow> => getProfileRow(trx, profileId);
    await trx
      .updateTable('profiles')
      .set({ email, language: languageFor(await her(), inUse) })
      .where('id', '=', profileId)
      .execute();
    await regainAccount(trx, await her(), { passwordHash, consent }, now);
    return admit(trx, await her(), visitor, now);
  });
}
