import { addMs, DAY_MS, type Instant } from '@contract/dates';

import type { Reader, Trx } from './db/database';
import { sha256 } from './secrets';

// The browsers and network addresses where an account has signed in. Wrong passwords are counted
// for each of them apart, so that a stranger's guesses cannot lock its owner out of them.

export const KNOWN_FOR_MS = 90 * DAY_MS;
const KEPT_OF_EACH_KIND = 10;
const KINDS = ['browser', 'address'] as const;

export interface Visitor {
  address: string;
  /** The random value of its cookie. */
  browser: string;
  userAgent?: string;
}

export interface Place {
  kind: (typeof KINDS)[number];
  hash: string;
}

function placesOf(accountId: string, visitor: Visitor): Place[] {
  return KINDS.map((kind) => ({
    kind,
    hash: `${kind} ${sha256(`${accountId} ${visitor[kind]}`)}`,
  }));
}

/** The browser if it is known, since others may share the address. */
export async function knownPlace(
  db: Reader,
  accountId: string,
  visitor: Visitor,
  now: Instant,
): Promise<Place | undefined> {
  const known = await db
    .selectFrom('knownPlaces')
    .select('hash')
    .where('accountId', '=', accountId)
    .where('expiresAt', '>', now)
    .execute();
  return placesOf(accountId, visitor).find((place) =>
    known.some(({ hash }) => hash === place.hash),
  );
}

export async function rememberPlaces(
  trx: Trx,
  accountId: string,
  visitor: Visitor,
  now: Instant,
): Promise<void> {
  const expiresAt = addMs(now, KNOWN_FOR_MS);
  for (const { kind, hash } of placesOf(accountId, visitor)) {
    // A phone's address keeps changing, and each known place is another count to guess against.
    const others = trx
      .selectFrom('knownPlaces')
      .select('hash')
      .where('accountId', '=', accountId)
      .where('hash', 'like', `${kind} %`)
      .where('hash', '<>', hash);
    const newest = others.orderBy('expiresAt', 'desc').limit(KEPT_OF_EACH_KIND - 1);
    await trx
      .deleteFrom('knownPlaces')
      .where('hash', 'in', others)
      .where('hash', 'not in', newest)
      .execute();
    await trx
      .insertInto('knownPlaces')
      .values({ hash, accountId, expiresAt })
      .onConflict((conflict) => conflict.column('hash').doUpdateSet({ expiresAt }))
      .execute();
  }
}

export async function forgetPlaces(trx: Trx, accountId: string): Promise<void> {
  await trx.deleteFrom('knownPlaces').where('accountId', '=', accountId).execute();
}
