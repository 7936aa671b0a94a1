import type { FastifyInstance } from 'fastify';

import { applicationInput, membershipRecord } from '@contract/membership';

import { type Context, today } from '../../platform/context';
import { parseInput } from '../../platform/errors';
import { answers } from '../../platform/http/route-options';
import { apply, getMembership } from './service';

export function membershipRoutes(api: FastifyInstance, ctx: Context): void {
  api.get('/me/membership', answers(membershipRecord), async (request) =>
    getMembership(ctx, ctx.db.read, request.profileId),
  );

  api.post('/me/membership', answers(membershipRecord), async (request, reply) => {
    reply.code(201);
    return apply(ctx, request.profileId, parseInput(applicationInput(today(ctx)), request.body));
  });
}
