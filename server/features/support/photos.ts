import { addMs, DAY_MS, type Instant } from '@contract/dates';

import type { Reader, Trx } from '../../platform/db/database';
import { found } from '../../platform/errors';
import type { Frame } from '../../platform/image-encoding';
import { fillFrames } from '../../platform/images';
import type { Sweep } from '../../platform/jobs/jobs';
import { sha256 } from '../../platform/secrets';

/** Enough to read a payslip. */
const FRAME: Frame = { width: 2000, height: 2000, bytes: 400_000, isWhole: true };

/** Upright, and with no trace of where or on what it was taken. */
export async function cleanPhoto(photo: Buffer): Promise<Buffer> {
  return (await fillFrames(photo, [FRAME]))[0] as Buffer;
}

/** Unsent, until a message names it. Its id comes from its content, so a repeat stores nothing more. */
export async function keepPhoto(
  trx: Trx,
  ticketId: string,
  bytes: Buffer,
  now: Instant,
): Promise<string> {
  const id = sha256(ticketId + sha256(bytes)).slice(0, 22);
  await trx
    .insertInto('ticketPhotos')
    .values({ id, ticketId, unsentSince: now, bytes })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  return id;
}

/** A photo is hers to see only once it has been sent. */
export async function getPhoto(
  db: Reader,
  which: { id: string; ticketId: string; unsentSince?: null },
): Promise<Buffer> {
  return found(
    await db
      .selectFrom('ticketPhotos')
      .select('bytes')
      .where((eb) => eb.and(which))
      .executeTakeFirst(),
  ).bytes;
}

export const deleteUnsentPhotos: Sweep = async (ctx) => {
  const old = ctx.db.read
    .selectFrom('ticketPhotos')
    .select('id')
    .where('unsentSince', '<', addMs(ctx.now(), -DAY_MS));
  if (await old.executeTakeFirst()) {
    await ctx.db.write((trx) => trx.deleteFrom('ticketPhotos').where('id', 'in', old).execute());
  }
};
