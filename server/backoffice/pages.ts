import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';

import { activityPages } from '../activities/staff';
import type { Context } from '../context';
import { coursePages } from '../courses/staff';
import { refuseUnknown } from '../http/error-handler';
import { secureHeaders } from '../http/secure-headers';
import { peoplePages } from '../people/staff';
import { ticketPages } from '../support/staff';
import { overviewPage } from './overview';
import { guardStaffPages, signInPages } from './sign-in';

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
  ticketPages(staff, ctx);
}
