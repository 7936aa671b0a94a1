import { randomUUID } from 'node:crypto';

import type { Tokens } from '@contract/accounts';
import { addMs, DAY_MS, HOUR_MS, type Instant } from '@contract/dates';

import type { Context } from '../../platform/context';
import { compiled } from '../../platform/db/compiled';
import type { Trx } from '../../platform/db/database';
import { Refusal } from '../../platform/errors';
import { newToken, sha256 } from '../../platform/secrets';

const ACCESS_TOKEN_MS = HOUR_MS;
const REFRESH_TOKEN_MS = 180 * DAY_MS;
const SESSION_TABLES = ['accessTokens', 'refreshTokens', 'pushDevices', 'supportTokens'] as const;

// Past these totals the oldest go. A refusal would let a flood from one phone lock her out of another.
const MAX_SESSIONS = 20;
const MAX_TOKENS_OF_A_KIND = 20;

export interface Session {
  profileId: string;
  sessionId: string;
}

/** Call it before a session gets another token. `inUse` is the hash of one that must stay. */
export async function makeRoomForToken(
  trx: Trx,
  table: 'accessTokens' | 'refreshTokens' | 'supportTokens',
  session: Session,
  inUse = '',
): Promise<void> {
  const kept = trx
    .selectFrom(table)
    .select('hash')
    .where((eb) => eb.and(session))
    .orderBy((eb) => eb('hash', '=', inUse), 'desc')
    .orderBy('expiresAt', 'desc')
    .limit(MAX_TOKENS_OF_A_KIND - 1);
  await trx
    .deleteFrom(table)
    .where((eb) => eb.and(session))
    .where('hash', 'not in', kept)
    .execute();
}

async function issueTokens(
  trx: Trx,
  session: Session,
  parentHash: string | null,
  now: Instant,
): Promise<Tokens> {
  const accessToken = newToken();
  const refreshToken = newToken();
  await trx
    .insertInto('accessTokens')
    .values({ ...session, hash: sha256(accessToken), expiresAt: addMs(now, ACCESS_TOKEN_MS) })
    .execute();
  await trx
    .insertInto('refreshTokens')
    .values({
      ...session,
      hash: sha256(refreshToken),
      parentHash,
      expiresAt: addMs(now, REFRESH_TOKEN_MS),
    })
    .execute();
  return { accessToken, refreshToken };
}

function findSession(trx: Trx, hash: string, now: Instant): Promise<Session | undefined> {
  return trx
    .selectFrom('refreshTokens')
    .select(['profileId', 'sessionId'])
    .where('hash', '=', hash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function startSession(trx: Trx, profileId: string, now: Instant): Promise<Tokens> {
  // A phone that gets her pushes may lie unopened for weeks, and outlasts any private tab.
  const dearestFirst = await trx
    .selectFrom('refreshTokens as token')
    .leftJoin('pushDevices', 'pushDevices.sessionId', 'token.sessionId')
    .select('token.sessionId')
    .where('token.profileId', '=', profileId)
    .groupBy('token.sessionId')
    .orderBy((eb) => eb(eb.fn.count('carrier'), '>', 0), 'desc')
    .orderBy((eb) => eb.fn.max('token.expiresAt'), 'desc')
    .execute();
  for (const { sessionId } of dearestFirst.slice(MAX_SESSIONS - 1))
    await endSessions(trx, { profileId, sessionId });
  return issueTokens(trx, { profileId, sessionId: randomUUID() }, null, now);
}

/** The token stays good until one issued for it is used, since this answer may never arrive. */
export function refreshSession(ctx: Context, refreshToken: string): Promise<Tokens> {
  const hash = sha256(refreshToken);
  return ctx.db.write(async (trx) => {
    const session = await findSession(trx, hash, ctx.now());
    if (!session) throw new Refusal('UNAUTHORIZED');
    await trx
      .deleteFrom('refreshTokens')
      .where((eb) => eb.and(session))
      .where('hash', '<>', hash)
      .where('parentHash', 'is distinct from', hash)
      .execute();
    await trx
      .updateTable('pushDevices')
      .set({ expiresAt: addMs(ctx.now(), REFRESH_TOKEN_MS) })
      .where('sessionId', '=', session.sessionId)
      .execute();
    await makeRoomForToken(trx, 'accessTokens', session);
    await makeRoomForToken(trx, 'refreshTokens', session, hash);
    return issueTokens(trx, session, hash, ctx.now());
  });
}

export function endSession(ctx: Context, refreshToken: string): Promise<void> {
  return ctx.db.write(async (trx) => {
    const session = await findSession(trx, sha256(refreshToken), ctx.now());
    if (session) await endSessions(trx, session);
  });
}

/** Ends one of her sessions or, without `sessionId`, all of them. */
export async function endSessions(
  trx: Trx,
  which: { profileId: string; sessionId?: string },
): Promise<void> {
  for (const table of SESSION_TABLES) {
    await trx
      .deleteFrom(table)
      .where((eb) => eb.and(which))
      .execute();
  }
}

export async function endOtherSessions(trx: Trx, { profileId, sessionId }: Session): Promise<void> {
  for (const table of SESSION_TABLES) {
    await trx
      .deleteFrom(table)
      .where('profileId', '=', profileId)
      .where('sessionId', '<>', sessionId)
      .execute();
  }
}

const ownerOfAccessToken = compiled<{ hash: string; now: Instant }, Session>((db, slot) =>
  db
    .selectFrom('accessTokens')
    .select(['profileId', 'sessionId'])
    .where('hash', '=', slot('hash'))
    .where('expiresAt', '>', slot('now')),
);

export async function authenticate(ctx: Context, accessToken: string): Promise<Session> {
  const [owner] = await ownerOfAccessToken(ctx.db.read, {
    hash: sha256(accessToken),
    now: ctx.now(),
  });
  if (!owner) throw new Refusal('UNAUTHORIZED');
  return owner;
}
