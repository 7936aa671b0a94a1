import { z } from 'zod';

import {
  type Activity,
  activityDetailRecord,
  activityRecord,
  bookingRecord,
  otherDateRecord,
  waitlistPlaceRecord,
} from '@contract/activities';
import { anyText } from '@contract/fields';
import { joiningInput } from '@contract/listings';

import type { Context } from '../../platform/context';
import { instant } from '../../platform/http/instant-field';
import { keptLists } from '../../platform/http/kept-lists';
import { GUESTS_TOO, PUBLIC } from '../../platform/http/route-options';
import { type Api, BY_ID } from '../../platform/http/typed-routes';
import { optional } from '../../platform/optional-field';
import { pageQuery } from '../../platform/paging';
import { sendCalendar } from '../listings/calendar';
import { languageQuery } from '../listings/words';
import { book, cancelOwnBooking, sayCannotCome, takeBackCannotCome } from './bookings';
import { getActivityDetail } from './her-activities';
import { findPage, getActivity, listActivityDays, listOtherDates } from './service';
import { joinWaitlist, leaveWaitlist } from './waitlist';

const activityQuery = pageQuery.extend({
  ...languageQuery.shape,
  from: optional(instant),
  to: optional(instant),
  endsAfter: optional(instant),
  category: optional(anyText),
});

export function activityRoutes(api: Api, ctx: Context): void {
  const answerPage = keptLists<Activity>();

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

  api.get(
    '/activities/:id/dates',
    { ...PUBLIC, schema: { params: BY_ID, response: { 200: otherDateRecord.array() } } },
    async ({ params }) => listOtherDates(ctx.db.read, params.id, ctx.now()),
  );

  api.post(
    '/activities/:id/waitlist',
    {
      schema: {
        params: BY_ID,
        body: joiningInput,
        response: { 200: waitlistPlaceRecord, 201: waitlistPlaceRecord },
      },
    },
    async ({ params, profileId, body }, reply) => {
      const seat = { activityId: params.id, profileId };
      const { position, isNew } = await joinWaitlist(ctx, seat, body.version);
      reply.code(isNew ? 201 : 200);
      return { position };
    },
  );

  api.delete(
    '/activities/:id/waitlist',
    { schema: { params: BY_ID } },
    async ({ params, profileId }, reply) => {
      await leaveWaitlist(ctx, { activityId: params.id, profileId });
      reply.code(204);
    },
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
