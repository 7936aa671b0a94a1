import { z } from 'zod';

import {
  type Activity,
  activityDetailRecord,
  activityRecord,
  bookingRecord,
} from '@contract/activities';
import { anyText, problem } from '@contract/fields';
import { joiningInput } from '@contract/listings';

import type { Context } from '../../platform/context';
import { keptAnswers } from '../../platform/http/kept-answers';
import { GUESTS_TOO, PUBLIC } from '../../platform/http/route-options';
import { type Api, BY_ID } from '../../platform/http/typed-routes';
import { optional } from '../../platform/optional-field';
import { pageQuery } from '../../platform/paging';
import { sendCalendar } from '../listings/calendar';
import { languageQuery } from '../listings/words';
import { sayCannotCome, takeBackCannotCome } from './attendance';
import { book, cancelOwnBooking, getActivityDetail } from './bookings';
import { findPage, getActivity, listActivityDays } from './service';

const instant = z.iso
  .datetime({ offset: true, ...problem('INVALID_DATE') })
  .transform((typed) => new Date(typed).toISOString())
  // An offset can push a time past year 9999, whose text no longer sorts.
  .refine((utc) => /^\d/.test(utc), problem('INVALID_DATE'));

const activityQuery = pageQuery.extend({
  ...languageQuery.shape,
  from: optional(instant),
  to: optional(instant),
  endsAfter: optional(instant),
  category: optional(anyText),
});

export function activityRoutes(api: Api, ctx: Context): void {
  const answerPage = keptAnswers<Activity[]>();

  api.get(
    '/activities',
    {
      ...GUESTS_TOO,
      compress: false,
      schema: { querystring: activityQuery, response: { 200: activityRecord.array() } },
    },
    async ({ query }, reply) => answerPage(reply, () => findPage(ctx, query)),
  );

  api.get(
    '/activity-days',
    { ...PUBLIC, schema: { response: { 200: z.string().array() } } },
    async () => listActivityDays(ctx),
  );

  api.get(
    '/activities/:id/calendar',
    { ...PUBLIC, schema: { params: BY_ID, querystring: languageQuery } },
    async ({ params, query }, reply) => {
      const listing = await getActivity(ctx.db.read, params.id);
      const entries = [{ ...listing, cancelled: listing.status === 'Cancelled' }];
      const url = `${ctx.publicUrl}/activities/${listing.id}`;
      return sendCalendar(reply, { ...query, listing, entries, url }, ctx.now());
    },
  );

  api.get(
    '/activities/:id',
    { ...GUESTS_TOO, schema: { params: BY_ID, response: { 200: activityDetailRecord } } },
    async ({ params, profileId }) =>
      getActivityDetail(ctx.db.read, { activityId: params.id, profileId }),
  );

  api.post(
    '/activities/:id/bookings',
    {
      schema: {
        params: BY_ID,
        body: joiningInput,
        response: { 200: bookingRecord, 201: bookingRecord },
      },
    },
    async ({ params, profileId, body }, reply) => {
      const { booking, isNew } = await book(
        ctx,
        { activityId: params.id, profileId },
        body.version,
      );
      reply.code(isNew ? 201 : 200);
      return booking;
    },
  );

  api.post(
    '/bookings/:id/cannot-come',
    { schema: { params: BY_ID } },
    async ({ params, profileId }, reply) => {
      await sayCannotCome(ctx, profileId, params.id);
      reply.code(204);
    },
  );

  api.delete(
    '/bookings/:id/cannot-come',
    { schema: { params: BY_ID } },
    async ({ params, profileId }, reply) => {
      await takeBackCannotCome(ctx, profileId, params.id);
      reply.code(204);
    },
  );

  api.delete(
    '/bookings/:id',
    { schema: { params: BY_ID } },
    async ({ params, profileId }, reply) => {
      await cancelOwnBooking(ctx, profileId, params.id);
      reply.code(204);
    },
  );
}
