import type { FastifyReply } from 'fastify';

import { logoPath, PHOTO_SIZES, photoPath } from '@contract/pictures';

import type { Context } from '../../platform/context';
import { found } from '../../platform/errors';
import { PUBLIC } from '../../platform/http/route-options';
import { type Api, BY_ID } from '../../platform/http/typed-routes';
import { getPicture } from './service';

function sendForGood(reply: FastifyReply, image: Buffer): FastifyReply {
  return reply
    .header('cache-control', 'public, max-age=31536000, immutable')
    .type('image/webp')
    .send(image);
}

export function pictureRoutes(api: Api, ctx: Context): void {
  for (const size of PHOTO_SIZES) {
    api.get(
      photoPath(':id', size),
      { ...PUBLIC, schema: { params: BY_ID } },
      async ({ params }, reply) =>
        sendForGood(reply, await getPicture(ctx.db.read, params.id, size)),
    );
  }

  api.get(logoPath(':id'), { ...PUBLIC, schema: { params: BY_ID } }, async ({ params }, reply) =>
    sendForGood(reply, found(params.id === ctx.logo?.id ? ctx.logo.bytes : undefined)),
  );
}
