import { z } from 'zod';

import { messageRecord } from '@contract/support';

import type { Context } from '../../platform/context';
import { type Api, BY_ID } from '../../platform/http/typed-routes';
import { turnDidNotCome, uploadTurns } from '../../platform/http/upload-turns';
import { sendPhoto } from './her-photos';
import { getPhoto } from './photos';
import { idempotencyKey, ownTicket } from './routes';
import { getOwnRow } from './service';

const PHOTO_LIMIT_BYTES = 10 * 1024 * 1024;

/** In a scope of its own, where a body is bytes whatever it is labelled. */
export function ticketPhotoRoutes(api: Api, ctx: Context): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  const takeTurn = uploadTurns(api);

  api.post(
    '/tickets/:id/photos',
    {
      bodyLimit: PHOTO_LIMIT_BYTES,
      schema: { params: BY_ID, response: { 201: messageRecord } },
      async preParsing(request) {
        if (!(await takeTurn(request, request.profileId))) throw turnDidNotCome();
      },
    },
    async (request, reply) => {
      reply.code(201);
      return sendPhoto(
        ctx,
        ownTicket(request),
        (request.body as Buffer | undefined) ?? Buffer.alloc(0),
        idempotencyKey(request),
      );
    },
  );

  api.get(
    '/tickets/:id/photos/:photoId',
    { schema: { params: BY_ID.extend({ photoId: z.string() }) } },
    async (request, reply) => {
      const { id: ticketId } = await getOwnRow(ctx.db.read, ownTicket(request));
      const photo = await getPhoto(ctx.db.read, {
        id: request.params.photoId,
        ticketId,
        unsentSince: null,
      });
      return reply.type('image/jpeg').send(photo);
    },
  );
}
