import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';

import { reportOutcomes } from '../backoffice/action';
import type { MenuItem } from '../backoffice/viewer';
import { activityPage } from '../features/activities/activity-page';
import { activityPages } from '../features/activities/staff';
import { coursePage } from '../features/courses/course-page';
import { coursePages } from '../features/courses/staff';
import { toldForms } from '../features/listings/staff';
import { membershipForms } from '../features/membership/staff';
import { personPage } from '../features/people/person-page';
import { peoplePages } from '../features/people/staff';
import { guardStaffPages } from '../features/staff/guard';
import { signInPages } from '../features/staff/sign-in';
import { ticketPages } from '../features/support/staff';
import type { Context } from '../platform/context';
import { refuseUnknown } from '../platform/errors';
import { secureHeaders } from '../platform/http/secure-headers';
import { overviewPage } from './overview';

// Room for a course with hundreds of sessions, in a script that takes nine bytes a letter here.
const FORM_LIMIT_BYTES = 1024 * 1024;

const MENU: MenuItem[] = [
  { name: 'Overview', href: '/staff' },
  { name: 'Tickets', href: '/staff/tickets', onlyFor: 'caseworker' },
  { name: 'People', href: '/staff/people' },
  { name: 'Activities', href: '/staff/activities' },
  { name: 'Courses', href: '/staff/courses' },
];

export async function staffPages(
  staff: FastifyInstance,
  ctx: Context,
  origins: string[],
): Promise<void> {
  staff.removeAllContentTypeParsers();
  await staff.register(formBody, { bodyLimit: FORM_LIMIT_BYTES });
  await staff.register(cookie);
  await secureHeaders(staff, { styleSrc: ["'self'"], imgSrc: ["'self'", 'data:'] });
  staff.setNotFoundHandler(refuseUnknown);
  staff.decorate('staffMenu', MENU);
  guardStaffPages(staff, ctx, origins);
  reportOutcomes(staff, ctx);

  signInPages(staff, ctx);
  overviewPage(staff, ctx);
  activityPages(staff, ctx);
  coursePages(staff, ctx);
  toldForms(staff, ctx, {
    activity: (id, request) => activityPage(ctx, id, request),
    course: (id, request) => coursePage(ctx, id, request),
  });
  peoplePages(staff, ctx);
  membershipForms(staff, ctx, (id, request) => personPage(ctx, id, request));
  ticketPages(staff, ctx);
}
