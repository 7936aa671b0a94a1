import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';

import { type StaffAction, staffAction } from '../../backoffice/action';
import type { FormValues } from '../../backoffice/form-state';
import { Pager, readListQuery, readPage, Views } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { countOf, Fullness, List, Row } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import { showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import type { ById } from '../../platform/http/route-options';
import { messageAction } from '../listings/staff';
import { copiedId, COPY_NOTE } from '../listings/summary';
import { isSpellingOnly, readReason, telling } from '../listings/telling-forms';
import { wantsDays } from '../listings/weekly-fields';
import { coverUpload } from '../pictures/photo-field';
import { cancelCourse, cancelSession } from './cancelling';
import { coursePage, COURSES, CourseTags, placeFacts, sessionFacts } from './course-page';
import { getEnrollment, removeEnrollment } from './enrollments';
import { CourseForm } from './form';
import { courseCopy, courseFacts, readCourseForm, wantsMoreSessions } from './read-form';
import {
  coursesForStaff,
  deleteCourse,
  editCourse,
  getFullCourse,
  getLiveCourse,
  publishCourse,
} from './service';
import { getSessionRow } from './sessions';
import { courseSubject } from './subject';

export function coursePages(staff: FastifyInstance, ctx: Context): void {
  const zone = ctx.charity.timeZone;

  const newPage = (initial?: FormValues): ReactElement => (
    <Page title="New course" back={COURSES} intro={initial && COPY_NOTE}>
      <section>
        <CourseForm charity={ctx.charity} initial={initial} />
      </section>
    </Page>
  );

  staff.get('/courses', async (request, reply) => {
    const query = readListQuery(request);
    const { rows, hasMore } = await readPage(query.page, (slice) =>
      coursesForStaff(ctx, query.view === 'past', slice),
    );
    return show(
      reply,
      <Page
        title="Courses"
        actions={
          <a className="button" href="/staff/courses/new">
            New course
          </a>
        }
      >
        <Views views={{ '': 'Upcoming and running', past: 'Finished' }} current={query.view} />
        <section>
          <List
            empty={`No courses here. ${query.view ? '' : 'Start with New course: give its first session, and repeat it weekly.'}`}
          >
            {rows.map((course) => (
              <Row
                key={course.id}
                href={`/staff/courses/${course.id}`}
                title={course.title}
                detail={`From ${showTime(course.startAt, zone)} · ${countOf(course.sessionsCount, 'session')}`}
              >
                <CourseTags course={course} now={ctx.now()} isOver={query.view === 'past'} />
                <Fullness taken={course.enrolledCount} of={course.capacity} namesSeats />
              </Row>
            ))}
          </List>
        </section>
        <Pager query={query} hasMore={hasMore} />
      </Page>,
    );
  });

  staff.get('/courses/new', async (request, reply) => {
    const id = copiedId(request);
    return show(
      reply,
      newPage(id ? courseCopy(ctx, await getFullCourse(ctx.db.read, id, ctx.now())) : undefined),
    );
  });

  staff.get<ById>('/courses/:id', async (request, reply) =>
    show(reply, await coursePage(ctx, request.params.id, request)),
  );

  const onItsPage = {
    shown: async (db, id) => courseFacts(await getLiveCourse(db, id, ctx.now()), ctx.charity),
    next: (id) => `/staff/courses/${id}`,
    page: (id, request) => coursePage(ctx, id, request),
  } satisfies Partial<StaffAction>;

  const courseForm = {
    isRedraw: (values) => wantsMoreSessions(values) || wantsDays(values),
    upload: coverUpload(ctx),
  } satisfies Partial<StaffAction>;

  staffAction(staff, ctx, '/courses', {
    outcome: { name: 'course.publish', says: 'Published. It is in the app now.' },
    ...courseForm,
    async run(trx, { values }) {
      const course = readCourseForm(ctx, values);
      const { length } = course.sessions;
      return {
        recordId: await publishCourse(trx, course),
        says: length > 1 ? `Published, with ${length} sessions. It is in the app now.` : undefined,
      };
    },
    next: onItsPage.next,
    page: () => newPage(),
  });

  staffAction(staff, ctx, '/courses/:id', {
    ...onItsPage,
    ...courseForm,
    ...telling(
      { name: 'course.edit', says: 'Your changes are saved.' },
      async (trx, { id, values }) => {
        const stored = await getLiveCourse(trx, id, ctx.now());
        const editing = { now: ctx.now(), isSpelling: isSpellingOnly(values) };
        await editCourse(trx, stored, readCourseForm(ctx, values, stored), editing, zone);
      },
    ),
  });

  staffAction(staff, ctx, '/courses/:id/cancel', {
    ...onItsPage,
    ...telling({ name: 'course.cancel', says: 'The course is cancelled.' }, (trx, { id, values }) =>
      cancelCourse(trx, id, readReason(values), ctx.now()),
    ),
  });

  staffAction(staff, ctx, '/courses/:id/message', {
    ...onItsPage,
    ...messageAction(ctx, 'course.message', courseSubject),
  });

  staffAction(staff, ctx, '/courses/:id/delete', {
    ...onItsPage,
    outcome: { name: 'course.delete', says: 'The course is deleted.' },
    shown: async (db, id) => courseFacts(await getFullCourse(db, id, ctx.now()), ctx.charity),
    run: (trx, { id }) => deleteCourse(trx, id),
    next: () => '/staff/courses',
  });

  const onPageOf = (
    getPart: (db: Reader, id: string) => Promise<{ courseId: string }>,
  ): Pick<StaffAction, 'next' | 'page'> => ({
    next: async (id) => onItsPage.next((await getPart(ctx.db.read, id)).courseId),
    page: async (id, request) => onItsPage.page((await getPart(ctx.db.read, id)).courseId, request),
  });

  staffAction(staff, ctx, '/sessions/:id/cancel', {
    ...onPageOf(getSessionRow),
    shown: async (db, id) => sessionFacts(await getSessionRow(db, id), zone),
    ...telling(
      { name: 'session.cancel', says: 'The session is cancelled.' },
      (trx, { id, values }) =>
        cancelSession(trx, id, readReason(values), ctx.now(), ctx.charity.timeZone),
    ),
  });

  staffAction(staff, ctx, '/enrollments/:id/remove', {
    ...onPageOf(getEnrollment),
    outcome: { name: 'enrollment.remove', says: 'She is removed from the course.' },
    shown: async (db, id) => placeFacts(await getEnrollment(db, id)),
    run: async (trx, { id }) => ({
      profileId: (await removeEnrollment(trx, id, ctx.now())).profileId,
    }),
  });
}
