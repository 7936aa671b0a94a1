import { addMs, DAY_MS } from '@contract/dates';
import type { PhotoSize } from '@contract/pictures';

import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import { found, invalid } from '../../platform/errors';
import type { Frame } from '../../platform/image-encoding';
import { fillFrames } from '../../platform/images';
import type { Sweep } from '../../platform/jobs/jobs';
import { sha256 } from '../../platform/secrets';

const COVER: Frame = { width: 960, height: 540, bytes: 60_000 };
const THUMBNAIL: Frame = { width: 216, height: 216, bytes: 10_000 };

/** Long enough for a form that was refused, or left over a session's end, to be sent again. */
const UNUSED_KEPT_MS = DAY_MS;

/** Stored ahead of the form that it came with, so that it is not lost if that is refused. Gives its id. */
export async function storePhoto(ctx: Context, photo: Buffer): Promise<string> {
  const [cover, thumbnail] = (await fillFrames(photo, [COVER, THUMBNAIL])) as [Buffer, Buffer];
  const [id, uploadedAt] = [sha256(cover).slice(0, 22), ctx.now()];
  await ctx.db.write((trx) =>
    trx
      .insertInto('pictures')
      .values({ id, uploadedAt, thumbnail, cover })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ uploadedAt }))
      .execute(),
  );
  return id;
}

export async function getPicture(db: Reader, id: string, size: PhotoSize): Promise<Buffer> {
  return found(
    await db.selectFrom('pictures').select(size).where('id', '=', id).executeTakeFirst(),
  )[size];
}

export async function requirePicture(db: Reader, id: string | null): Promise<void> {
  if (
    id &&
    !(await db.selectFrom('pictures').select('id').where('id', '=', id).executeTakeFirst())
  ) {
    throw invalid({ photo: 'This photo is no longer here. Choose it again, or remove it.' });
  }
}

export const deleteUnusedPictures: Sweep = async (ctx) => {
  let unused = ctx.db.read
    .selectFrom('pictures')
    .select('id')
    .where('uploadedAt', '<', addMs(ctx.now(), -UNUSED_KEPT_MS));
  for (const table of ['activities', 'courses', 'posts'] as const) {
    unused = unused.where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom(table).select('pictureId').whereRef('pictureId', '=', 'pictures.id'))),
    );
  }
  if (await unused.executeTakeFirst()) {
    await ctx.db.write((trx) => trx.deleteFrom('pictures').where('id', 'in', unused).execute());
  }
};
