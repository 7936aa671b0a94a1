import type { FastifyInstance, FastifyRequest } from 'fastify';

import { messageRecord, replyInput, ticketInput, ticketRecord } from '@contract/support';

import type { Context } from '../../platform/context';
import { parseInput } from '../../platform/errors';
import { answers, type ById } from '../../platform/http/route-options';
import {
  createTicket,
  getTicket,
  listTickets,
  type OwnTicket,
  readThread,
  resolveTicket,
  sendReply,
} from './service';

function ownTicket({ profileId, params }: FastifyRequest<ById>): OwnTicket {
  return { profileId, ticketId: params.id };
}

function idempotencyKey(request: FastifyRequest): string | undefined {
  return request.headers['idempotency-key']?.toString();
}

export function supportRoutes(api: FastifyInstance, ctx: Context): void {
  api.get('/me/tickets', answers(ticketRecord.array()), async (request) =>
    listTickets(ctx, request.profileId),
  );

  api.post('/me/tickets', answers(ticketRecord), async (request, reply) => {
    const ticket = parseInput(ticketInput, request.body);
    reply.code(201);
    return createTicket(ctx, request.profileId, ticket, idempotencyKey(request));
  });

  api.get<ById>('/tickets/:id', answers(ticketRecord), async (request) =>
    getTicket(ctx, ownTicket(request)),
  );

  api.get<ById>('/tickets/:id/messages', answers(messageRecord.array()), async (request) =>
    readThread(ctx, ownTicket(request)),
  );

  api.post<ById>('/tickets/:id/messages', answers(messageRecord), async (request, reply) => {
    const { body } = parseInput(replyInput, request.body);
    reply.code(201);
    return sendReply(ctx, ownTicket(request), body, idempotencyKey(request));
  });

  api.post<ById>('/tickets/:id/resolve', answers(ticketRecord), async (request) =>
    resolveTicket(ctx, ownTicket(request)),
  );
}
