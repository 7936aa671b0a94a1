import { randomUUID } from 'node:crypto';

import type { SignInRecord, Tokens } from '@contract/accounts';
import { addMs, DAY_MS, HOUR_MS, type Instant } from '@contract/dates';

import type { Context } from '../../platform/context';
import { compiled } from '../../platform/db/compiled';
import type { Reader, Trx } from '../../platform/db/database';
import type { Tables } from '../../platform/db/tables';
import { Refusal } from '../../platform/errors';
import type { Visitor } from '../../platform/known-places';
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

/** Each refresh token hands this on to the next. */
type Origin = Pick<Tables['refreshTokens'], 'device' | 'signedInAt'>;

/** The store builds name their network libraries, and not the phone. */
function deviceOf(userAgent = ''): Origin['device'] {
  if (/Android|okhttp/.test(userAgent)) return 'Android';
  if (/iPhone|iPad|CFNetwork/.test(userAgent)) return 'iPhone';
  return /Windows|Macintosh|Linux|CrOS/.test(userAgent) ? 'Computer' : null;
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
  origin: Origin & { parentHash: string | null },
  now: Instant,
): Promise<Tokens> {
  const lastSeenOn = now.slice(0, 10);
  await trx
    .updateTable('profiles')
    .set({ lastSeenOn })
    .where('id', '=', session.profileId)
    .where('lastSeenOn', 'is distinct from', lastSeenOn)
    .execute();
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
      ...origin,
      hash: sha256(refreshToken),
      expiresAt: addMs(now, REFRESH_TOKEN_MS),
    })
    .execute();
  return { accessToken, refreshToken };
}

function findSession(
  trx: Trx,
  hash: string,
  now: Instant,
): Promise<(Session & Origin) | undefined> {
  return trx
    .selectFrom('refreshTokens')
    .select(['profileId', 'sessionId', 'device', 'signedInAt'])
    .where('hash', '=', hash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function startSession(
  trx: Trx,
  profileId: string,
  { userAgent }: Visitor,
  now: Instant,
): Promise<Tokens> {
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
  const origin = { device: deviceOf(userAgent), signedInAt: now, parentHash: null };
  return issueTokens(trx, { profileId, sessionId: randomUUID() }, origin, now);
}

/** The token stays good until one issued for it is used, since this answer may never arrive. */
export function refreshSession(ctx: Context, refreshToken: string): Promise<Tokens> {
  const hash = sha256(refreshToken);
  return ctx.db.write(async (trx) => {
    const found = await findSession(trx, hash, ctx.now());
    if (!found) throw new Refusal('UNAUTHORIZED');
    const { device, signedInAt, ...session } = found;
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
    return issueTokens(trx, session, { device, signedInAt, parentHash: hash }, ctx.now());
  });
}

export function endSession(ctx: Context, refreshToken: string): Promise<void> {
  return ctx.db.write(async (trx) => {
    const session = await findSession(trx, sha256(refreshToken), ctx.now());
    if (session)
      await endSessions(trx, { profileId: session.profileId, sessionId: session.sessionId });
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

/** The one that was used last comes first. */
export async function listSessions(
  db: Reader,
  { profileId, sessionId }: Session,
  now: Instant,
): Promise<SignInRecord[]> {
  const rows = await db
    .selectFrom('refreshTokens')
    .select((eb) => ['sessionId', 'device', 'signedInAt', eb.fn.max('expiresAt').as('until')])
    .where('profileId', '=', profileId)
    .where('expiresAt', '>', now)
    .groupBy(['sessionId', 'device', 'signedInAt'])
    .orderBy('until', 'desc')
    .execute();
  return rows.map((row) => ({
    id: row.sessionId,
    isThisOne: row.sessionId === sessionId,
    device: row.device ?? undefined,
    signedInAt: row.signedInAt ?? undefined,
    lastUsedAt: addMs(row.until, -REFRESH_TOKEN_MS),
  }));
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
