import type { FastifyInstance } from 'fastify';

import { scheduleItemRecord } from '@contract/schedule';

import type { Context } from '../../platform/context';
import { answers } from '../../platform/http/route-options';
import { getSchedule } from './service';

export function scheduleRoutes(api: FastifyInstance, ctx: Context): void {
  api.get('/me/schedule', answers(scheduleItemRecord.array()), async (request) =>
    getSchedule(ctx.db.read, request.profileId),
  );
}
