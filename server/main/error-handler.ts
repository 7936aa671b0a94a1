import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { ErrorBody } from '@contract/errors';

import { showRefusal } from '../backoffice/render';
import { Refusal } from '../platform/errors';
import { toRefusal } from '../platform/http/to-refusal';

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
