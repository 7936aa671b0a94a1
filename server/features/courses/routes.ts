import { courseDetailRecord, courseRecord, enrollmentRecord } from '@contract/courses';

import type { Context } from '../../platform/context';
import { GUESTS_TOO } from '../../platform/http/route-options';
import { type Api, BY_ID } from '../../platform/http/typed-routes';
import { pageQuery } from '../../platform/paging';
import { enroll, getCourseDetail, withdraw } from './enrollments';
import { listCourses } from './service';

export function courseRoutes(api: Api, ctx: Context): void {
  api.get(
    '/courses',
    { ...GUESTS_TOO, schema: { querystring: pageQuery, response: { 200: courseRecord.array() } } },
    async ({ query }) => listCourses(ctx, query),
  );

  api.get(
    '/courses/:id',
    { ...GUESTS_TOO, schema: { params: BY_ID, response: { 200: courseDetailRecord } } },
    async ({ params, profileId }) => getCourseDetail(ctx, { courseId: params.id, profileId }),
  );

  api.post(
    '/courses/:id/enrollments',
    { schema: { params: BY_ID, response: { 200: enrollmentRecord, 201: enrollmentRecord } } },
    async ({ params, profileId }, reply) => {
      const { enrollment, isNew } = await enroll(ctx, { courseId: params.id, profileId });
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
