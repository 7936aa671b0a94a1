import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { oneOf, problem } from '@contract/fields';
import {
  messageRecord,
  readUpToInput,
  replyInput,
  ticketInput,
  ticketRecord,
} from '@contract/support';

import type { Context } from '../../platform/context';
import { WORKS_LOCKED } from '../../platform/http/route-options';
import { type Api, BY_ID } from '../../platform/http/typed-routes';
import { optional } from '../../platform/optional-field';
import { createTicket, newTicketRow } from './new-ticket';
import {
  getTicket,
  listTickets,
  markReadUpTo,
  type OwnTicket,
  readThread,
  resolveTicket,
  sendReply,
} from './service';
import { toTicket } from './tickets';

const threadQuery = z.object({ markRead: optional(oneOf(['true', 'false'])) });

export function ownTicket({
  profileId,
  params,
}: {
  profileId: string;
  params: { id: string };
}): OwnTicket {
  return { profileId, ticketId: params.id };
}

export function idempotencyKey(request: FastifyRequest): string | undefined {
  return request.headers['idempotency-key']?.toString();
}

export function supportRoutes(api: Api, ctx: Context): void {
  api.get(
    '/me/tickets',
    { schema: { response: { 200: ticketRecord.array() } } },
    async ({ profileId }) =>
      (await listTickets(ctx.db.read, profileId, ctx.now())).filter(({ hidden }) => !hidden),
  );

  api.post(
    '/me/tickets',
    {
      ...WORKS_LOCKED,
      schema: {
        body: ticketInput.extend({ amend: z.boolean(problem('INVALID')).optional() }),
        response: { 201: ticketRecord },
      },
    },
    async (request, reply) => {
      reply.code(201);
      const { amend, ...ticket } = request.body;
      const stored = await createTicket(ctx, request.profileId, ticket, {
        amend,
        idempotencyKey: idempotencyKey(request),
      });
      // A key that was used before would otherwise give back an earlier ticket's words.
      return request.isLocked
        ? toTicket(
            { ...newTicketRow(request.profileId, ticket, ctx.now()), id: stored.id },
            ctx.now(),
          )
        : stored;
    },
  );

  api.get(
    '/tickets/:id',
    { schema: { params: BY_ID, response: { 200: ticketRecord } } },
    async (request) => getTicket(ctx, ownTicket(request)),
  );

  api.get(
    '/tickets/:id/messages',
    {
      schema: { params: BY_ID, querystring: threadQuery, response: { 200: messageRecord.array() } },
    },
    async (request) => readThread(ctx, ownTicket(request), request.query.markRead !== 'false'),
  );

  api.post(
    '/tickets/:id/read',
    { schema: { params: BY_ID, body: readUpToInput } },
    async (request, reply) => {
      await markReadUpTo(ctx, ownTicket(request), request.body.messageId);
      reply.code(204);
    },
  );

  api.post(
    '/tickets/:id/messages',
    { schema: { params: BY_ID, body: replyInput, response: { 201: messageRecord } } },
    async (request, reply) => {
      reply.code(201);
      return sendReply(ctx, ownTicket(request), request.body.body, idempotencyKey(request));
    },
  );

  api.post(
    '/tickets/:id/resolve',
    { schema: { params: BY_ID, response: { 200: ticketRecord } } },
    async (request) => resolveTicket(ctx, ownTicket(request)),
  );
}
