import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { ErrorBody } from '@contract/errors';

import { showRefusal } from '../backoffice/render';
import { Refusal } from '../platform/errors';

function toRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('TOO_LARGE');
  if (status === 404 || status === 414) return new Refusal('NOT_FOUND');
  if (status < 500) return new Refusal('BAD_REQUEST');
  // The route's pattern, never its URL: a query string may hold a token or a search.
  request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'Request failed');
  return new Refusal('INTERNAL');
}

export function handleError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toRefusal(error, request);
  if (/^\/staff\b/.test(request.url)) {
    showRefusal(reply, refusal);
    return;
  }
  const { code, message, details } = refusal;
  const body: ErrorBody = { code, message, fields: details.fields };
  void reply.code(refusal.status).headers(refusal.headers).send(body);
}
