import type { Claim, SignedIn } from '@contract/accounts';
import { addMs, DAY_MS, type Instant } from '@contract/dates';
import { CODE_DIGITS, SLIP_CODE_DIGITS } from '@contract/limits';

import { log } from '../../backoffice/log';
import type { Context } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import { upsert } from '../../platform/db/lists';
import type { ProfileRow } from '../../platform/db/tables';
import { invalid } from '../../platform/errors';
import type { Visitor } from '../../platform/known-places';
import { hashPassword } from '../../platform/passwords';
import { countAttempt, refuseAtLimit } from '../../platform/rate-limits';
import { sha256 } from '../../platform/secrets';
import { languageFor } from './own-choices';
import { regainAccount } from './passwords';
import { getProfileRow, refuseTakenEmail, shutOutOldMailbox } from './service';
import { refuseSharedPassword } from './shared-phones';
import { admit } from './signing-in';

export const CODE_LASTS_MS = DAY_MS;
export const SLIP_LASTS_MS = 30 * DAY_MS;

/** Digits alone, which can be read aloud in any language. `secret` must be random. */
export function codeFrom(secret: string, digits: number = CODE_DIGITS): string {
  const number = BigInt(`0x${Buffer.from(sha256(`code ${secret}`), 'base64url').toString('hex')}`);
  return String(number).padStart(digits, '0').slice(-digits);
}

const isSlip = (code: string): boolean => code.length === SLIP_CODE_DIGITS;

/** Each takes the place of her earlier one. */
export async function storeCodes(
  trx: Trx,
  codes: { profileId: string; code: string }[],
  staffId: string,
  now: Instant,
): Promise<void> {
  const rows = codes.map(({ profileId, code }) => ({
    ...{ profileId, staffId, hash: sha256(code) },
    expiresAt: addMs(now, isSlip(code) ? SLIP_LASTS_MS : CODE_LASTS_MS),
  }));
  const columns = ['hash', 'staffId', 'expiresAt'] as const;
  await upsert(trx, 'claimCodes', rows, { key: 'profileId', once: [], columns });
}

export async function dropCodesGivenBy(trx: Trx, staffId: string): Promise<void> {
  await trx.deleteFrom('claimCodes').where('staffId', '=', staffId).execute();
}

export function findCode(
  db: Reader,
  code: string,
  now: Instant,
): Promise<{ profileId: string; staffId: string; expiresAt: Instant } | undefined> {
  return db
    .selectFrom('claimCodes')
    .select(['profileId', 'staffId', 'expiresAt'])
    .where('hash', '=', sha256(code))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

/** A guess is at everyone's code at once, so wrong ones are counted by address and overall. */
function guessCode(ctx: Context, code: string, address: string): Promise<ProfileRow | undefined> {
  return ctx.db.write(async (trx) => {
    const found = await findCode(trx, code, ctx.now());
    const count = found ? refuseAtLimit : countAttempt;
    await count(trx, 'wrongCode', address, ctx.now());
    await count(trx, 'allWrongCodes', '', ctx.now());
    return found && getProfileRow(trx, found.profileId);
  });
}

/** Without an email, she keeps any that her record has. */
export async function claim(
  ctx: Context,
  { code, email, password, consent, ...inUse }: Claim,
  visitor: Visitor,
): Promise<SignedIn> {
  const wrong = invalid({ code: 'WRONG_CODE' });
  const record = await guessCode(ctx, code, visitor.address);
  if (!record) throw wrong;
  if (!email) await refuseSharedPassword(ctx, record, password);
  const passwordHash = await hashPassword(password);
  return ctx.db.write(async (trx) => {
    const now = ctx.now();
    const { profileId, staffId } = (await findCode(trx, code, now)) ?? {};
    if (!profileId || !staffId) throw wrong;
    if (email) await refuseTakenEmail(trx, email, profileId);
    if (email && record.email && email !== record.email) await shutOutOldMailbox(trx, [profileId]);
    const her = (): Promise<ProfileRow> => getProfileRow(trx, profileId);
    await trx
      .updateTable('profiles')
      .set({ email, language: languageFor(await her(), inUse) })
      .where('id', '=', profileId)
      .execute();
    // Printing is one line for hundreds, so this is where her own history learns of it.
    if (isSlip(code)) await log(trx, { staffId, action: 'person.slip', profileId, at: now });
    await regainAccount(trx, await her(), { passwordHash, consent }, now);
    return admit(trx, await her(), visitor, now);
  });
}
