import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';

import { termsOf } from '@contract/listings';
import { logoPath } from '@contract/pictures';

import { staffAction } from '../../backoffice/action';
import { allValues } from '../../backoffice/form-state';
import { Page, PrintButton } from '../../backoffice/page';
import { show } from '../../backoffice/render';
import { inZone } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { noLongerApplies } from '../../platform/errors';
import type { ById } from '../../platform/http/route-options';
import { headcount } from '../listings/telling-forms';
import { getStudent, listGraduates, setCompleted } from './attendance';
import { coursePage } from './course-page';
import { getEnrollment } from './enrollments';
import { getLiveCourse } from './service';
import { getCourseRow } from './subject';

const LONG_NAME = 40;

async function certificatesPage(ctx: Context, id: string): Promise<ReactElement> {
  const course = await getLiveCourse(ctx.db.read, id, ctx.now());
  const graduates = await listGraduates(ctx.db.read, id);
  // Staff may confirm her before the end, and a certificate names nothing that is still to come.
  const begun = termsOf(course).meetings.filter(({ startAt }) => startAt <= ctx.now());
  const days = begun.map(({ startAt }) =>
    inZone(startAt, ctx.charity.timeZone).toFormat('d LLLL yyyy'),
  );
  const held =
    days.length === 1 ? days[0] : `${days.length} sessions, ${days[0]} to ${days.at(-1)}`;
  return (
    <Page
      title="Certificates"
      intro={
        graduates.length > 0
          ? `For ${headcount(graduates.length)}, one A4 page each.`
          : 'Nobody has completed this course yet.'
      }
      back={{ label: course.title, href: `/staff/courses/${id}#attendance` }}
      actions={graduates.length > 0 && <PrintButton />}
    >
      {graduates.map(({ id: enrollmentId, fullName }) => (
        <div key={enrollmentId} className="certificate">
          {ctx.logo && <img src={`/api${logoPath(ctx.logo.id)}`} alt="" />}
          <p className="issuer">{ctx.charity.name}</p>
          <h2>Certificate of completion</h2>
          <p className={fullName.length > LONG_NAME ? 'name long' : 'name'} dir="auto">
            {fullName}
          </p>
          <p>has completed the course</p>
          <p className="course">{course.title}</p>
          <p>{held}</p>
          <p className="signature">Signed</p>
        </div>
      ))}
    </Page>
  );
}

export function completionPages(staff: FastifyInstance, ctx: Context): void {
  const tabOf = (courseId: string): string => `/staff/courses/${courseId}#attendance`;
  const courseOf = async (id: string): Promise<string> =>
    (await getEnrollment(ctx.db.read, id)).courseId;

  staff.get<ById>('/courses/:id/certificates', async ({ params }, reply) =>
    show(reply, await certificatesPage(ctx, params.id)),
  );

  staffAction(staff, ctx, '/courses/:id/complete', {
    outcome: { name: 'course.complete', says: 'Confirmed.' },
    async run(trx, { id, values }) {
      await getCourseRow(trx, id);
      const ticked = allValues(values, 'enrollmentId');
      if (ticked.length === 0) throw noLongerApplies('Tick whoever has completed it.');
      for (const enrollmentId of ticked) {
        await getStudent(trx, id, enrollmentId);
        await setCompleted(trx, enrollmentId, true, ctx.now());
      }
      return { says: `Confirmed for ${headcount(ticked.length)}. It shows in their app.` };
    },
    next: tabOf,
    page: (id, request) => coursePage(ctx, id, request),
  });

  const SAYS = {
    complete: 'She has completed the course.',
    uncomplete: 'Her completion is taken back.',
  };
  for (const [verb, says] of Object.entries(SAYS)) {
    staffAction(staff, ctx, `/enrollments/:id/${verb}`, {
      outcome: { name: `enrollment.${verb}`, says },
      run: async (trx, { id }) => ({
        profileId: (await setCompleted(trx, id, verb === 'complete', ctx.now())).profileId,
      }),
      next: async (id) => tabOf(await courseOf(id)),
      page: async (id, request) => coursePage(ctx, await courseOf(id), request),
    });
  }
}
