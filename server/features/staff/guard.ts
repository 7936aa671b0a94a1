import type { FastifyInstance, FastifyRequest } from 'fastify';

import { requireRole, type StaffSession } from '../../backoffice/viewer';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { readKeptForm } from './kept-form';
import { isSecondStepDue } from './second-step';
import { askForSecondStep } from './second-step-pages';
import { findStaffSession, SESSION_COOKIE, storeKeptForm } from './sessions';
import { askToSignIn } from './sign-in';

export function guardStaffPages(staff: FastifyInstance, ctx: Context, origins: string[]): void {
  const sessionOf = ({ cookies }: FastifyRequest): Promise<StaffSession | undefined> =>
    findStaffSession(ctx, cookies[SESSION_COOKIE] ?? '');

  staff.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.method !== 'GET' && !origins.includes(request.headers.origin ?? '')) {
      throw new Refusal('FORBIDDEN', { message: `Send this form from ${ctx.publicUrl}/staff.` });
    }
    if (request.routeOptions.config.access === 'public') return;
    const session = await sessionOf(request);
    request.staff = session && !isSecondStepDue(ctx, session) ? session : null;
  });

  // After the body is read, so that a form which is turned away can be given back.
  staff.addHook('preHandler', async (request, reply) => {
    const { access = 'coordinator' } = request.routeOptions.config;
    if (access === 'public' || access === 'guestsToo') return;
    if (!request.staff) {
      const halfway = await sessionOf(request);
      return halfway ? askForSecondStep(ctx, reply, halfway) : askToSignIn(ctx, reply);
    }
    requireRole(request.staff, access);

    const kept = readKeptForm(request.staff.keptForm);
    if (kept && request.method === 'GET' && request.url === kept.page) {
      request.returned = kept.form;
      await storeKeptForm(ctx, request.cookies[SESSION_COOKIE] ?? '', null);
    }
  });
}
