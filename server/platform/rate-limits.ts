import { addMs, HOUR_MS, type Instant, MINUTE_MS } from '@contract/dates';

import type { Reader, Trx } from './db/database';
import { Refusal } from './errors';
import { sha256 } from './secrets';

const RATE_LIMITS = {
  wrongPassword: { max: 10, windowMs: 15 * MINUTE_MS },
  wrongStaffPassword: { max: 10, windowMs: 15 * MINUTE_MS },
  allWrongPasswords: { max: 10_000, windowMs: 15 * MINUTE_MS },
  allWrongStaffPasswords: { max: 300, windowMs: 15 * MINUTE_MS },
  // Hundreds may share one Wi-Fi address, and each may need several tries.
  address: { max: 3000, windowMs: 10 * MINUTE_MS },
  staffAddress: { max: 300, windowMs: 10 * MINUTE_MS },
  resetMail: { max: 10, windowMs: HOUR_MS },
  resetAddress: { max: 1200, windowMs: HOUR_MS },
  // A volunteer's, at the door: two or three tries for each of 40 walk-ins.
  lookUp: { max: 100, windowMs: HOUR_MS },
  lookUpInADay: { max: 250, windowMs: 24 * HOUR_MS },
  staffResetMail: { max: 5, windowMs: HOUR_MS },
  wrongSecondStep: { max: 10, windowMs: 15 * MINUTE_MS },
  wrongSecondStepInADay: { max: 30, windowMs: 24 * HOUR_MS },
  wrongCode: { max: 30, windowMs: 10 * MINUTE_MS },
  allWrongCodes: { max: 1000, windowMs: 15 * MINUTE_MS },
  ticket: { max: 60, windowMs: HOUR_MS },
  reply: { max: 300, windowMs: HOUR_MS },
  // Apart from replies, so that these never use up her words.
  photo: { max: 100, windowMs: HOUR_MS },
  voice: { max: 100, windowMs: HOUR_MS },
} as const;

export type Limit = keyof typeof RATE_LIMITS;

/** With a `place`, the count is kept apart from the subject's other counts. */
export type Subject = string | { name: string; place: string };

// Hashed, so that the table holds no email or network address.
function keyOf(limit: Limit, subject: Subject): string {
  if (typeof subject === 'string') return sha256(`${limit}:${subject}`);
  return `${keyOf(limit, subject.name)}:${subject.place}`;
}

export async function refuseAtLimit(
  db: Reader,
  limit: Limit,
  subject: Subject,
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
  subject: Subject,
  now: Instant,
): Promise<void> {
  await refuseAtLimit(trx, limit, subject, now);
  await trx
    .insertInto('attempts')
    .values({ key: keyOf(limit, subject), expiresAt: addMs(now, RATE_LIMITS[limit].windowMs) })
    .execute();
}

/** Clears the counts of all its places too. */
export async function clearAttempts(trx: Trx, limit: Limit, subject: string): Promise<void> {
  const key = keyOf(limit, subject);
  await trx.deleteFrom('attempts').where('key', '>=', key).where('key', '<', `${key};`).execute();
}
