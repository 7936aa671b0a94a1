import type { FastifyInstance } from 'fastify';

import { courseDetailRecord, courseRecord, enrollmentRecord } from '@contract/courses';

import type { Context } from '../../platform/context';
import { parseInput } from '../../platform/errors';
import { answers, type ById, GUESTS_TOO } from '../../platform/http/route-options';
import { pageQuery } from '../../platform/paging';
import { enroll, getCourseDetail, withdraw } from './enrollments';
import { listCourses } from './service';

export function courseRoutes(api: FastifyInstance, ctx: Context): void {
  api.get('/courses', { ...GUESTS_TOO, ...answers(courseRecord.array()) }, async (request) =>
    listCourses(ctx, parseInput(pageQuery, request.query)),
  );

  api.get<ById>(
    '/courses/:id',
    { ...GUESTS_TOO, ...answers(courseDetailRecord) },
    async ({ params, profileId }) => getCourseDetail(ctx, { courseId: params.id, profileId }),
  );

  api.post<ById>(
    '/courses/:id/enrollments',
    answers(enrollmentRecord),
    async ({ params, profileId }, reply) => {
      const { enrollment, isNew } = await enroll(ctx, { courseId: params.id, profileId });
      reply.code(isNew ? 201 : 200);
      return enrollment;
    },
  );

  api.delete<ById>('/enrollments/:id', async ({ params, profileId }, reply) => {
    await withdraw(ctx, profileId, params.id);
    reply.code(204);
  });
}
