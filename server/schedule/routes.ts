import type { FastifyInstance } from 'fastify';

import { scheduleItemRecord } from '@contract/schedule';

import type { Context } from '../context';
import { answers } from '../http/route-options';
import { getSchedule } from './service';

export function scheduleRoutes(api: FastifyInstance, ctx: Context): void {
  api.get('/me/schedule', answers(scheduleItemRecord.array()), async (request) =>
    getSchedule(ctx.db.read, request.profileId),
  );
}
