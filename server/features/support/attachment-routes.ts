import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { problem } from '@contract/fields';
import { VOICE_NOTE } from '@contract/limits';
import { messageRecord } from '@contract/support';

import type { Context } from '../../platform/context';
import { sendInRanges } from '../../platform/http/ranges';
import type { ById } from '../../platform/http/route-options';
import { type Api, BY_ID } from '../../platform/http/typed-routes';
import { turnDidNotCome, uploadTurns } from '../../platform/http/upload-turns';
import { optional } from '../../platform/optional-field';
import { ATTACHMENT_KINDS, attachmentPath, EVERY_KIND } from './attachment-kinds';
import { getAttachment } from './attachments';
import { sendAttachment, takesAttachmentsLocked } from './her-attachments';
import { idempotencyKey, ownTicket } from './routes';
import { getOwnRow } from './service';

/** It is only shown, so a recorder that stops a moment late costs her nothing. */
const seconds = z.coerce
  .number(problem('INVALID'))
  .min(0, problem('INVALID'))
  .overwrite((given) => Math.min(Math.round(given), VOICE_NOTE.seconds));

/** In a scope of its own, where a body is bytes whatever it is labelled. */
export function attachmentRoutes(api: Api, ctx: Context): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  const takeTurn = uploadTurns(api);
  const worksLocked = (request: FastifyRequest): Promise<boolean> =>
    takesAttachmentsLocked(ctx, ownTicket(request as FastifyRequest<ById>));

  for (const kind of EVERY_KIND) {
    const { path, maxBytes } = ATTACHMENT_KINDS[kind];
    api.post(
      `/tickets/:id/${path}`,
      {
        bodyLimit: maxBytes,
        config: { worksLocked },
        schema: {
          params: BY_ID,
          querystring: z.object({ seconds: optional(seconds) }),
          response: { 201: messageRecord },
        },
        async preParsing(request) {
          if (!(await takeTurn(request, request.profileId))) throw turnDidNotCome();
        },
      },
      async (request, reply) => {
        reply.code(201);
        return sendAttachment(ctx, ownTicket(request), {
          kind,
          bytes: (request.body as Buffer | undefined) ?? Buffer.alloc(0),
          seconds: kind === 'voice' ? request.query.seconds : undefined,
          idempotencyKey: idempotencyKey(request),
        });
      },
    );

    api.get(
      attachmentPath(':id', kind, ':attachmentId'),
      { schema: { params: BY_ID.extend({ attachmentId: z.string() }) } },
      async (request, reply) => {
        const { id: ticketId } = await getOwnRow(ctx.db.read, ownTicket(request));
        const which = { id: request.params.attachmentId, ticketId, kind, unsentSince: null };
        return sendInRanges(reply, await getAttachment(ctx.db.read, which));
      },
    );
  }
}
