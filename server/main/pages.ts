import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';

import { activityPages } from '../features/activities/staff';
import { coursePages } from '../features/courses/staff';
import { membershipForms } from '../features/membership/staff';
import { personPage } from '../features/people/person-page';
import { peoplePages } from '../features/people/staff';
import { guardStaffPages, signInPages } from '../features/staff/sign-in';
import { ticketPages } from '../features/support/staff';
import type { Context } from '../platform/context';
import { refuseUnknown } from '../platform/errors';
import { secureHeaders } from '../platform/http/secure-headers';
import { overviewPage } from './overview';

export async function staffPages(
  staff: FastifyInstance,
  ctx: Context,
  origins: string[],
): Promise<void> {
  staff.removeAllContentTypeParsers();
  await staff.register(formBody);
  await staff.register(cookie);
  await secureHeaders(staff, { styleSrc: ["'self'"], imgSrc: ["'self'", 'data:'] });
  staff.setNotFoundHandler(refuseUnknown);
  guardStaffPages(staff, ctx, origins);

  signInPages(staff, ctx);
  overviewPage(staff, ctx);
  activityPages(staff, ctx);
  coursePages(staff, ctx);
  peoplePages(staff, ctx);
  membershipForms(staff, ctx, personPage);
  ticketPages(staff, ctx);
}
