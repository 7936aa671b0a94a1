import type { FastifyInstance } from 'fastify';

import { requireRole } from '../../backoffice/viewer';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { readKeptForm } from './kept-form';
import { dropKeptForm, findStaffSession, SESSION_COOKIE } from './sessions';
import { askToSignIn } from './sign-in';

export function guardStaffPages(staff: FastifyInstance, ctx: Context, origins: string[]): void {
  staff.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.method !== 'GET' && !origins.includes(request.headers.origin ?? '')) {
      throw new Refusal('FORBIDDEN', { message: `Send this form from ${ctx.publicUrl}/staff.` });
    }
    if (request.routeOptions.config.access === 'public') return;
    request.staff = (await findStaffSession(ctx, request.cookies[SESSION_COOKIE] ?? '')) ?? null;
  });

  // After the body is read, so that a form which is turned away can be given back.
  staff.addHook('preHandler', async (request, reply) => {
    const { access = 'coordinator' } = request.routeOptions.config;
    if (access === 'public' || access === 'guestsToo') return;
    if (!request.staff) return askToSignIn(ctx, reply);
    requireRole(request.staff, access);

    const kept = readKeptForm(request.staff.keptForm);
    if (kept && request.method === 'GET' && request.url === kept.page) {
      request.returned = kept.form;
      await dropKeptForm(ctx, request.cookies[SESSION_COOKIE] ?? '');
    }
  });
}
