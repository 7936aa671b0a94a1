import type { FastifyError, FastifyRequest } from 'fastify';

import { Unavailable } from '../db/unavailable';
import { Refusal } from '../errors';

/** What to answer for any error. A fault of ours is logged on the way. */
export function toRefusal(error: unknown, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof Unavailable) {
    request.log.error(error.message);
    return new Refusal('UNAVAILABLE');
  }
  const { statusCode: status = 500, stack } = error as FastifyError;
  if (status === 413) return new Refusal('TOO_LARGE');
  if (status === 404 || status === 414) return new Refusal('NOT_FOUND');
  if (status < 500) return new Refusal('BAD_REQUEST');
  // The route's pattern, never its URL: a query string may hold a token or a search.
  request.log.error({ route: request.routeOptions.url, stack }, 'Request failed');
  return new Refusal('INTERNAL');
}
