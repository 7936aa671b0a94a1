import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { activityDetailRecord, activityRecord, bookingRecord } from '@contract/activities';
import { anyText, problem } from '@contract/fields';

import type { Context } from '../../platform/context';
import { parseInput } from '../../platform/errors';
import { answers, type ById, GUESTS_TOO } from '../../platform/http/route-options';
import { optional } from '../../platform/optional-field';
import { pageQuery } from '../../platform/paging';
import { book, cancelOwnBooking, getActivityDetail } from './bookings';
import { listActivities } from './service';

const instant = z.iso
  .datetime({ offset: true, ...problem('INVALID_DATE') })
  .transform((typed) => new Date(typed).toISOString())
  // An offset can push a time past year 9999, whose text no longer sorts.
  .refine((utc) => /^\d/.test(utc), problem('INVALID_DATE'));

const activityQuery = pageQuery.extend({
  from: optional(instant),
  to: optional(instant),
  category: optional(anyText),
});

export function activityRoutes(api: FastifyInstance, ctx: Context): void {
  api.get('/activities', { ...GUESTS_TOO, ...answers(activityRecord.array()) }, async (request) =>
    listActivities(ctx, parseInput(activityQuery, request.query)),
  );

  api.get<ById>(
    '/activities/:id',
    { ...GUESTS_TOO, ...answers(activityDetailRecord) },
    async ({ params, profileId }) =>
      getActivityDetail(ctx.db.read, { activityId: params.id, profileId }),
  );

  api.post<ById>(
    '/activities/:id/bookings',
    answers(bookingRecord),
    async ({ params, profileId }, reply) => {
      const { booking, isNew } = await book(ctx, { activityId: params.id, profileId });
      reply.code(isNew ? 201 : 200);
      return booking;
    },
  );

  api.delete<ById>('/bookings/:id', async ({ params, profileId }, reply) => {
    await cancelOwnBooking(ctx, profileId, params.id);
    reply.code(204);
  });
}
