import { addMs, HOUR_MS, type Instant, MINUTE_MS } from '@contract/dates';

import type { Context } from '../../platform/context';
import { compiled } from '../../platform/db/compiled';
import type { Reader, Trx } from '../../platform/db/database';
import { invalid, noLongerApplies, Refusal } from '../../platform/errors';
import { hashPassword, passwordMatches } from '../../platform/passwords';
import { noteRevocation } from '../../platform/revocations';
import { newToken, sha256 } from '../../platform/secrets';
import { getProfileRow } from '../accounts/service';
import { makeRoomForToken, type Session } from '../accounts/sessions';

const FREE_TRIES = 5;
const FIRST_WAIT_MS = MINUTE_MS;
// Any longer, and whoever holds her phone could keep her out for good.
const LONGEST_WAIT_MS = 4 * HOUR_MS;
/** The app forgets it far sooner. This bounds a copy that was taken. */
const TOKEN_MS = HOUR_MS;

const NO_FAILURES = { pinFailures: 0, pinWaitsUntil: null };

const lockOf = compiled<
  Session & { hash: string; now: Instant },
  { pinHash: string | null; hash: string | null }
>((db, slot) =>
  db
    .selectFrom('profiles')
    .leftJoin('supportTokens as token', (join) =>
      join
        .onRef('token.profileId', '=', 'profiles.id')
        .on('token.hash', '=', slot('hash'))
        .on('token.sessionId', '=', slot('sessionId'))
        .on('token.expiresAt', '>', slot('now')),
    )
    .select(['pinHash', 'token.hash'])
    .where('profiles.id', '=', slot('profileId')),
);

export interface Caller extends Session {
  supportToken: string;
}

export async function isLocked(
  db: Reader,
  { profileId, sessionId, supportToken }: Caller,
  now: Instant,
): Promise<boolean> {
  const [lock] = await lockOf(db, { profileId, sessionId, hash: sha256(supportToken), now });
  return Boolean(lock?.pinHash) && !lock?.hash;
}

/** Ends every unlock but the one that `keptToken` names. */
export async function storePin(
  trx: Trx,
  profileId: string,
  pinHash: string | null,
  keptToken = '',
): Promise<void> {
  await trx
    .updateTable('profiles')
    .set({ pinHash, ...NO_FAILURES })
    .where('id', '=', profileId)
    .execute();
  await noteRevocation(trx, 'pin', profileId);
  await trx
    .deleteFrom('supportTokens')
    .where('profileId', '=', profileId)
    .where('hash', '<>', sha256(keptToken))
    .execute();
}

/** With no `pin`, removes it. */
export async function changePin(ctx: Context, caller: Caller, pin?: string): Promise<void> {
  const pinHash = pin ? await hashPassword(pin) : null;
  await ctx.db.write(async (trx) => {
    // Again, since another phone may have set one while this was being hashed.
    if (await isLocked(trx, caller, ctx.now())) throw new Refusal('PIN_REQUIRED');
    await storePin(trx, caller.profileId, pinHash, pin && caller.supportToken);
  });
}

/** Counted before it is checked, so that guesses sent together cannot all be tried. Gives the hash to check. */
async function countTry(trx: Trx, profileId: string, now: Instant): Promise<string> {
  const { pinHash, pinFailures: before, pinWaitsUntil } = await getProfileRow(trx, profileId);
  if (!pinHash) throw noLongerApplies('No PIN is set.');
  if (pinWaitsUntil && pinWaitsUntil > now) {
    const retryAfterSeconds = Math.ceil((Date.parse(pinWaitsUntil) - Date.parse(now)) / 1000);
    throw new Refusal('RATE_LIMITED', { retryAfterSeconds });
  }
  const pinFailures = before + 1;
  const waitMs = Math.min(FIRST_WAIT_MS * 2 ** (pinFailures - FREE_TRIES), LONGEST_WAIT_MS);
  await trx
    .updateTable('profiles')
    .set({ pinFailures, pinWaitsUntil: pinFailures < FREE_TRIES ? null : addMs(now, waitMs) })
    .where('id', '=', profileId)
    .execute();
  return pinHash;
}

export async function unlock(
  ctx: Context,
  { profileId, sessionId }: Session,
  pin: string,
): Promise<string> {
  const pinHash = await ctx.db.write((trx) => countTry(trx, profileId, ctx.now()));
  const matches = await passwordMatches(pinHash, pin);
  return ctx.db.write(async (trx) => {
    if (!matches || (await getProfileRow(trx, profileId)).pinHash !== pinHash)
      throw invalid({ pin: 'WRONG_PIN' });
    const token = newToken();
    await trx.updateTable('profiles').set(NO_FAILURES).where('id', '=', profileId).execute();
    await makeRoomForToken(trx, 'supportTokens', { profileId, sessionId });
    await trx
      .insertInto('supportTokens')
      .values({ hash: sha256(token), profileId, sessionId, expiresAt: addMs(ctx.now(), TOKEN_MS) })
      .execute();
    return token;
  });
}
