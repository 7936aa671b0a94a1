import { placesRecord, scheduleItemRecord } from '@contract/schedule';
import { onlyIn } from '@contract/translations';

import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/typed-routes';
import { listHerActivities } from '../activities/bookings';
import { listHerCourses } from '../courses/enrollments';
import { languageQuery } from '../listings/words';
import { lastNoticeId } from '../notices/service';
import { getSchedule } from './service';

export function scheduleRoutes(api: Api, ctx: Context): void {
  api.get(
    '/me/schedule',
    { schema: { response: { 200: scheduleItemRecord.array() } } },
    async ({ profileId }) => getSchedule(ctx.db.read, profileId),
  );

  api.get(
    '/me/places',
    { schema: { querystring: languageQuery, response: { 200: placesRecord } } },
    async ({ profileId, query: { language } }) => ({
      // First, so that the rest is at least as new.
      asOfNotice: await lastNoticeId(ctx.db.read),
      activities: onlyIn(await listHerActivities(ctx.db.read, profileId), language),
      courses: onlyIn(await listHerCourses(ctx.db.read, profileId, ctx.now()), language),
    }),
  );
}
