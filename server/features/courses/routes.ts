import { courseDetailRecord, enrollmentRecord, listedCourseRecord } from '@contract/courses';
import { oneOf } from '@contract/fields';
import { joiningInput } from '@contract/listings';
import { onlyIn } from '@contract/translations';

import type { Context } from '../../platform/context';
import { GUESTS_TOO, PUBLIC } from '../../platform/http/route-options';
import { type Api, BY_ID } from '../../platform/http/typed-routes';
import { optional } from '../../platform/optional-field';
import { pageQuery } from '../../platform/paging';
import { sendCalendar } from '../listings/calendar';
import { languageQuery } from '../listings/words';
import { enroll, getCourseDetail, withdraw } from './enrollments';
import { getFullCourse, listCourses, withSessions } from './service';

const courseQuery = pageQuery.extend({
  ...languageQuery.shape,
  with: optional(oneOf(['sessions'])),
});

export function courseRoutes(api: Api, ctx: Context): void {
  api.get(
    '/courses',
    {
      ...GUESTS_TOO,
      schema: { querystring: courseQuery, response: { 200: listedCourseRecord.array() } },
    },
    async ({ query }) => {
      const courses = onlyIn(await listCourses(ctx, query), query.language);
      return query.with ? withSessions(ctx.db.read, courses) : courses;
    },
  );

  api.get(
    '/courses/:id',
    { ...GUESTS_TOO, schema: { params: BY_ID, response: { 200: courseDetailRecord } } },
    async ({ params, profileId }) => getCourseDetail(ctx, { courseId: params.id, profileId }),
  );

  api.get(
    '/courses/:id/calendar',
    { ...PUBLIC, schema: { params: BY_ID, querystring: languageQuery } },
    async ({ params, query }, reply) => {
      const listing = await getFullCourse(ctx.db.read, params.id, ctx.now());
      const url = `${ctx.publicUrl}/courses/${listing.id}`;
      return sendCalendar(reply, { ...query, listing, entries: listing.sessions, url }, ctx.now());
    },
  );

  api.post(
    '/courses/:id/enrollments',
    {
      schema: {
        params: BY_ID,
        body: joiningInput,
        response: { 200: enrollmentRecord, 201: enrollmentRecord },
      },
    },
    async ({ params, profileId, body }, reply) => {
      const { enrollment, isNew } = await enroll(
        ctx,
        { courseId: params.id, profileId },
        body.version,
      );
      reply.code(isNew ? 201 : 200);
      return enrollment;
    },
  );

  api.delete(
    '/enrollments/:id',
    { schema: { params: BY_ID } },
    async ({ params, profileId }, reply) => {
      await withdraw(ctx, profileId, params.id);
      reply.code(204);
    },
  );
}
