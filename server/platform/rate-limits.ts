import { addMs, HOUR_MS, type Instant, MINUTE_MS } from '@contract/dates';

import type { Context } from './context';
import type { Reader, Trx } from './db/database';
import { Refusal } from './errors';
import { sha256 } from './secrets';

const RATE_LIMITS = {
  wrongPassword: { max: 10, windowMs: 15 * MINUTE_MS },
  wrongStaffPassword: { max: 10, windowMs: 15 * MINUTE_MS },
  resetMail: { max: 10, windowMs: HOUR_MS },
  // A whole class may sign up from one Wi-Fi address.
  address: { max: 1200, windowMs: 10 * MINUTE_MS },
  ticket: { max: 60, windowMs: HOUR_MS },
  reply: { max: 300, windowMs: HOUR_MS },
} as const;

type Limit = keyof typeof RATE_LIMITS;

// Hashed, so that the table holds no email or network address.
function keyOf(limit: Limit, subject: string): string {
  return sha256(`${limit}:${subject}`);
}

export async function refuseAtLimit(
  db: Reader,
  limit: Limit,
  subject: string,
  now: Instant,
): Promise<void> {
  const blocking = await db
    .selectFrom('attempts')
    .select('expiresAt')
    .where('key', '=', keyOf(limit, subject))
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .offset(RATE_LIMITS[limit].max - 1)
    .executeTakeFirst();
  if (!blocking) return;
  const retryAfterSeconds = Math.ceil((Date.parse(blocking.expiresAt) - Date.parse(now)) / 1000);
  throw new Refusal('RATE_LIMITED', { retryAfterSeconds });
}

export async function countAttempt(
  trx: Trx,
  limit: Limit,
  subject: string,
  now: Instant,
): Promise<void> {
  await refuseAtLimit(trx, limit, subject, now);
  await trx.deleteFrom('attempts').where('expiresAt', '<=', now).execute();
  await trx
    .insertInto('attempts')
    .values({ key: keyOf(limit, subject), expiresAt: addMs(now, RATE_LIMITS[limit].windowMs) })
    .execute();
}

export async function clearAttempts(trx: Trx, limit: Limit, subject: string): Promise<void> {
  await trx.deleteFrom('attempts').where('key', '=', keyOf(limit, subject)).execute();
}

export function countSignInFrom(ctx: Context, address: string): Promise<void> {
  return ctx.db.write((trx) => countAttempt(trx, 'address', address, ctx.now()));
}
