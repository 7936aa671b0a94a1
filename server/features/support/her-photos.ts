import type { Instant } from '@contract/dates';
import type { TicketMessage } from '@contract/support';

import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import type { TicketRow } from '../../platform/db/tables';
import { Refusal } from '../../platform/errors';
import { UnusableImage } from '../../platform/image-files';
import { countAttempt } from '../../platform/rate-limits';
import { sha256 } from '../../platform/secrets';
import { addHerMessage, findRepeat, hashRequest } from './her-messages';
import { cleanPhoto } from './photos';
import { getOwnRow, type OwnTicket } from './service';
import { refuseIfClosed, refuseIfFullOfPhotos } from './tickets';

/** On all her tickets together: ten full ones, or 80 MB. */
const MAX_PHOTOS_OF_AN_ACCOUNT = 200;

async function refuseIfNoRoom(db: Reader, row: TicketRow, now: Instant): Promise<void> {
  refuseIfClosed(row, now);
  await refuseIfFullOfPhotos(db, { ticketId: row.id, author: 'User' });
  const hers = await db
    .selectFrom('tickets')
    .innerJoin('ticketMessages', 'ticketId', 'tickets.id')
    .select('photoId')
    .where('profileId', '=', row.profileId)
    .where('author', '=', 'User')
    .where('photoId', 'is not', null)
    .execute();
  if (hers.length >= MAX_PHOTOS_OF_AN_ACCOUNT) {
    throw new Refusal('TOO_MANY_PHOTOS', {
      message: `An account can send ${MAX_PHOTOS_OF_AN_ACCOUNT} photos in all. Words can still be sent.`,
    });
  }
}

export async function sendPhoto(
  ctx: Context,
  own: OwnTicket,
  sent: Buffer,
  idempotencyKey?: string,
): Promise<TicketMessage> {
  const requestHash = hashRequest(idempotencyKey, sha256(sent));

  /** Gives a repeat's message. Asked before decoding, and again after, since that takes a while. */
  async function check(db: Reader): Promise<TicketMessage | undefined> {
    const row = await getOwnRow(db, own);
    const earlier = await findRepeat(db, row.id, requestHash);
    if (!earlier) await refuseIfNoRoom(db, row, ctx.now());
    return earlier;
  }

  const earlier = await check(ctx.db.read);
  if (earlier) return earlier;
  // Counted first, since a damaged file costs as much work as a sound one.
  await ctx.db.write((trx) => countAttempt(trx, 'photo', own.profileId, ctx.now()));
  const photo = await cleanPhoto(sent).catch((error: Error) => {
    throw error instanceof UnusableImage
      ? new Refusal('VALIDATION', { message: error.message, fields: { photo: 'INVALID' } })
      : error;
  });
  return ctx.db.write(
    async (trx) =>
      (await check(trx)) ??
      addHerMessage(trx, await getOwnRow(trx, own), { body: '', photo, requestHash }, ctx.now()),
  );
}
