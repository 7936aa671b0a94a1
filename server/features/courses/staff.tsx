import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';

import { EMPTY_FORM, type FormState, readForm } from '../../backoffice/form-state';
import { Pager, readListQuery, readPage, Views } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { List, Row } from '../../backoffice/parts';
import { show, submit, submitTo } from '../../backoffice/render';
import { showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import type { ById } from '../../platform/http/route-options';
import { coursePage, CourseTags } from './course-page';
import { getEnrollment, removeEnrollment } from './enrollments';
import { CourseForm, readCourseForm, wantsMoreSessions } from './form';
import { coursesForStaff, deleteCourse, editCourse, publishCourse } from './service';

export function coursePages(staff: FastifyInstance, ctx: Context): void {
  const zone = ctx.charity.timeZone;
  const change = submitTo('/staff/courses', (id, form) => coursePage(ctx, id, form));

  const newPage = (form: FormState): ReactElement => (
    <Page title="New course" form={form}>
      <section>
        <CourseForm charity={ctx.charity} />
      </section>
    </Page>
  );

  staff.get('/courses', async (request, reply) => {
    const query = readListQuery(request.query);
    const { rows, hasMore } = await readPage(query.page, (slice) =>
      coursesForStaff(ctx, query.view === 'past', slice),
    );
    return show(
      reply,
      <Page title="Courses" action={{ label: 'New course', href: '/staff/courses/new' }}>
        <Views views={{ '': 'Upcoming and running', past: 'Finished' }} current={query.view} />
        <section>
          <List empty="No courses here.">
            {rows.map((course) => (
              <Row
                key={course.id}
                href={`/staff/courses/${course.id}`}
                title={course.title}
                detail={`From ${showTime(course.startAt, zone)} · ${course.enrolledCount} of ${course.capacity} enrolled`}
              >
                <CourseTags course={course} />
              </Row>
            ))}
          </List>
        </section>
        <Pager query={query} hasMore={hasMore} />
      </Page>,
    );
  });

  staff.get('/courses/new', (_request, reply) => show(reply, newPage(EMPTY_FORM)));

  staff.post('/courses', (request, reply) => {
    const values = readForm(request.body);
    if (wantsMoreSessions(values)) return show(reply, newPage({ values, errors: {} }));
    return submit(reply, newPage, async () => {
      const id = await publishCourse(ctx, readCourseForm(values, zone));
      return `/staff/courses/${id}`;
    });
  });

  staff.get<ById>('/courses/:id', async ({ params }, reply) =>
    show(reply, await coursePage(ctx, params.id, EMPTY_FORM)),
  );

  staff.post<ById>('/courses/:id', async ({ params: { id }, body }, reply) => {
    const values = readForm(body);
    if (wantsMoreSessions(values))
      return show(reply, await coursePage(ctx, id, { values, errors: {} }));
    return change(reply, id, () => editCourse(ctx, id, readCourseForm(values, zone)));
  });

  staff.post<ById>('/courses/:id/delete', ({ params: { id } }, reply) =>
    submit(
      reply,
      (form) => coursePage(ctx, id, form),
      () => deleteCourse(ctx, id).then(() => '/staff/courses'),
    ),
  );

  staff.post<ById>('/enrollments/:id/remove', async ({ params: { id } }, reply) => {
    const { courseId } = await getEnrollment(ctx.db.read, id);
    return change(reply, courseId, () => removeEnrollment(ctx, id));
  });
}
