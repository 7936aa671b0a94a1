import { join } from 'node:path';

import cookie from '@fastify/cookie';
import type { FastifyInstance } from 'fastify';

import { reportOutcomes } from '../backoffice/action';
import { acceptForms } from '../backoffice/uploads';
import { activityPage } from '../features/activities/activity-page';
import { activityPages } from '../features/activities/staff';
import { backupPages } from '../features/backups/staff';
import { completionPages } from '../features/courses/completion';
import { coursePage } from '../features/courses/course-page';
import { coursePages } from '../features/courses/staff';
import { dayPages } from '../features/door/day-page';
import { doorLists } from '../features/door/marking';
import { todayPage } from '../features/door/today';
import { walkInPages } from '../features/door/walk-ins';
import { importPages } from '../features/import/staff';
import { toldForms } from '../features/listings/staff';
import { weekLists } from '../features/listings/weekly-fields';
import { membershipForms } from '../features/membership/staff';
import { personPage } from '../features/people/person-page';
import { peoplePages } from '../features/people/staff';
import { postPages } from '../features/posts/staff';
import { cashPages } from '../features/reports/cash-pages';
import { reportPages } from '../features/reports/staff';
import { retentionPages } from '../features/retention/staff';
import { settingsPages } from '../features/settings/staff';
import { guardStaffPages } from '../features/staff/guard';
import { passwordPages } from '../features/staff/password-pages';
import { secondStepPages } from '../features/staff/second-step-pages';
import { signInPages } from '../features/staff/sign-in';
import { onCallPages } from '../features/support/on-call-page';
import { ticketPages } from '../features/support/staff';
import { logPage } from '../features/team/log-page';
import { teamPages } from '../features/team/staff';
import type { Context } from '../platform/context';
import { refuseUnknown } from '../platform/errors';
import { secureHeaders } from '../platform/http/secure-headers';
import { frameFor } from './frame';
import { helpPages } from './help';
import { overviewPage } from './overview';

export async function staffPages(
  staff: FastifyInstance,
  ctx: Context,
  { staffOrigins, webFolder }: { staffOrigins: string[]; webFolder: string },
): Promise<void> {
  await acceptForms(staff);
  await staff.register(cookie);
  await secureHeaders(staff, {
    scriptSrc: ["'self'"],
    connectSrc: ["'self'"],
    styleSrc: ["'self'"],
    imgSrc: ["'self'", 'data:'],
    manifestSrc: ["'self'"],
    mediaSrc: ["'self'", 'blob:'],
  });
  staff.setNotFoundHandler(refuseUnknown);
  guardStaffPages(staff, ctx, staffOrigins);
  staff.addHook('preValidation', async (request) => {
    request.frame = await frameFor(ctx, request.staff);
  });
  reportOutcomes(staff, ctx);

  signInPages(staff, ctx);
  secondStepPages(staff, ctx);
  passwordPages(staff, ctx);
  overviewPage(staff, ctx);
  activityPages(staff, ctx);
  coursePages(staff, ctx);
  toldForms(staff, ctx, {
    activity: (id, request) => activityPage(ctx, id, request),
    course: (id, request) => coursePage(ctx, id, request),
  });
  weekLists(staff, ctx);
  peoplePages(staff, ctx);
  membershipForms(staff, ctx, (id, request) => personPage(ctx, id, request));
  ticketPages(staff, ctx);
  onCallPages(staff, ctx);
  importPages(staff, ctx);
  todayPage(staff, ctx);
  dayPages(staff, ctx);
  walkInPages(staff, ctx);
  await staff.register((doors) => doorLists(doors, ctx));
  completionPages(staff, ctx);
  postPages(staff, ctx);
  reportPages(staff, ctx);
  cashPages(staff, ctx);
  teamPages(staff, ctx);
  logPage(staff, ctx);
  settingsPages(staff, ctx);
  backupPages(staff, ctx);
  retentionPages(staff, ctx);
  helpPages(staff, join(webFolder, '..', 'help'));
}
