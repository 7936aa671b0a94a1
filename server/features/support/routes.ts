import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { oneOf, problem } from '@contract/fields';
import {
  messageRecord,
  phraseInput,
  picturedTicketInput,
  readUpToInput,
  replyInput,
  ticketInput,
  ticketRecord,
} from '@contract/support';

import type { Context } from '../../platform/context';
import { WORKS_LOCKED } from '../../platform/http/route-options';
import { type Api, BY_ID, eitherBody } from '../../platform/http/typed-routes';
import { optional } from '../../platform/optional-field';
import { createTicket } from './new-ticket';
import {
  getTicket,
  listTickets,
  markReadUpTo,
  type OwnTicket,
  readThread,
  resolveTicket,
  sendPhrase,
  sendReply,
} from './service';

const threadQuery = z.object({ markRead: optional(oneOf(['true', 'false'])) });

const amend = z.boolean(problem('INVALID')).optional();
const { safe, safeTimes } = picturedTicketInput.shape;
const ticketBody = eitherBody('problems', {
  with: picturedTicketInput.extend({ amend }),
  without: ticketInput.extend({ safe, safeTimes, amend }),
});

const messageBody = eitherBody('phrase', {
  // Words that came with a phrase would be lost.
  with: phraseInput.extend({ body: z.literal('', problem('INVALID')).optional() }),
  without: replyInput,
});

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
        body: ticketBody,
        response: { 201: ticketRecord },
      },
    },
    async (request, reply) => {
      reply.code(201);
      const { amend, ...ticket } = request.body;
      return createTicket(ctx, request.profileId, ticket, {
        amend,
        idempotencyKey: idempotencyKey(request),
        isLocked: request.isLocked,
      });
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
    { schema: { params: BY_ID, body: messageBody, response: { 201: messageRecord } } },
    async (request, reply) => {
      reply.code(201);
      const [{ body }, own, key] = [request, ownTicket(request), idempotencyKey(request)];
      return 'phrase' in body
        ? sendPhrase(ctx, own, body, key)
        : sendReply(ctx, own, body.body, key);
    },
  );

  api.post(
    '/tickets/:id/resolve',
    { schema: { params: BY_ID, response: { 200: ticketRecord } } },
    async (request) => resolveTicket(ctx, ownTicket(request)),
  );
}
