import { anyText } from '@contract/fields';
import { PAST_PAGE_SIZE } from '@contract/limits';
import { placesRecord, scheduleItemRecord } from '@contract/schedule';
import { onlyIn } from '@contract/translations';

import type { Context } from '../../platform/context';
import { instant } from '../../platform/http/instant-field';
import type { Api } from '../../platform/http/typed-routes';
import { optional } from '../../platform/optional-field';
import { listHerActivities, listHerPastActivities } from '../activities/her-activities';
import { END_OF_TIME } from '../activities/service';
import { listHerCourses } from '../courses/enrollments';
import { languageQuery } from '../listings/words';
import { lastNoticeId } from '../notices/service';
import { getSchedule } from './service';

/** Sorts after every id. */
const LAST_ID = '~';

const placesQuery = languageQuery.extend({ from: optional(instant) });
const pastQuery = languageQuery.extend({ to: optional(instant), after: optional(anyText) });

export function scheduleRoutes(api: Api, ctx: Context): void {
  api.get(
    '/me/schedule',
    { schema: { response: { 200: scheduleItemRecord.array() } } },
    async ({ profileId }) => getSchedule(ctx.db.read, profileId),
  );

  api.get(
    '/me/places',
    { schema: { querystring: placesQuery, response: { 200: placesRecord } } },
    async ({ profileId, query: { language, from = '' } }) => {
      const [db, now] = [ctx.db.read, ctx.now()];
      const ending = { startAt: from, endAt: END_OF_TIME };
      return {
        // First, so that the rest is at least as new.
        asOfNotice: await lastNoticeId(db),
        activities: onlyIn(await listHerActivities(db, profileId, from, now), language),
        courses: onlyIn(await listHerCourses(db, profileId, ending, now), language),
      };
    },
  );

  api.get(
    '/me/past',
    { schema: { querystring: pastQuery, response: { 200: placesRecord } } },
    async ({ profileId, query: { language, to = ctx.now(), after } }) => {
      const db = ctx.db.read;
      const cursor = { endAt: to, id: after ?? LAST_ID };
      const activities = await listHerPastActivities(db, profileId, cursor, PAST_PAGE_SIZE);
      const courses = after
        ? []
        : await listHerCourses(db, profileId, { startAt: '', endAt: to }, ctx.now());
      return { activities: onlyIn(activities, language), courses: onlyIn(courses, language) };
    },
  );
}
