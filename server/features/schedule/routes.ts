import { placesRecord, scheduleItemRecord } from '@contract/schedule';

import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/typed-routes';
import { listHerActivities } from '../activities/bookings';
import { listHerCourses } from '../courses/enrollments';
import { getSchedule } from './service';

export function scheduleRoutes(api: Api, ctx: Context): void {
  api.get(
    '/me/schedule',
    { schema: { response: { 200: scheduleItemRecord.array() } } },
    async ({ profileId }) => getSchedule(ctx.db.read, profileId),
  );

  api.get('/me/places', { schema: { response: { 200: placesRecord } } }, async ({ profileId }) => ({
    activities: await listHerActivities(ctx.db.read, profileId),
    courses: await listHerCourses(ctx.db.read, profileId, ctx.now()),
  }));
}
