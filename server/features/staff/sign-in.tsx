import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';

import { credentialsInput } from '@contract/accounts';
import { MINUTE_MS } from '@contract/dates';

import { Form, Input } from '../../backoffice/form-parts';
import { EMPTY_FORM, type FormState } from '../../backoffice/form-state';
import { Page } from '../../backoffice/page';
import { show, submit } from '../../backoffice/render';
import type { Context } from '../../platform/context';
import { parseInput, Refusal } from '../../platform/errors';
import { cookieOptions, markBrowser, visitorOf } from '../../platform/http/cookies';
import { PUBLIC } from '../../platform/http/route-options';
import { findStaffBySession, signInStaff, signOutStaff, STAFF_SESSION_MS } from './service';

const SESSION_COOKIE = 'staff_session';
const RETURN_COOKIE = 'staff_return';
const RETURN_MS = 15 * MINUTE_MS;
const STAFF_PAGE = /^\/staff(\/[\w-]+)+$/;

export function guardStaffPages(staff: FastifyInstance, ctx: Context, origins: string[]): void {
  staff.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const isRead = request.method === 'GET';
    if (!isRead && !origins.includes(request.headers.origin ?? '')) {
      throw new Refusal('FORBIDDEN', { message: `Send this form from ${ctx.publicUrl}/staff.` });
    }
    const { access } = request.routeOptions.config;
    if (access === 'public') return;

    request.staff = (await findStaffBySession(ctx, request.cookies[SESSION_COOKIE] ?? '')) ?? null;
    if (!request.staff) {
      if (isRead && STAFF_PAGE.test(request.url)) {
        reply.setCookie(RETURN_COOKIE, request.url, cookieOptions(ctx, '/staff', RETURN_MS));
      }
      return reply.redirect('/staff/login', 303);
    }
    if (access === 'caseworker' && request.staff.role !== 'caseworker') {
      throw new Refusal('FORBIDDEN');
    }
  });
}

export function signInPages(staff: FastifyInstance, ctx: Context): void {
  const page = (form: FormState): ReactElement => (
    <Page title="Staff sign-in" intro={ctx.charity.name} form={form} narrow>
      <Form action="/staff/login" button="Sign in">
        <Input name="email" label="Email" type="email" autoComplete="username" required />
        <Input
          name="password"
          label="Password"
          type="password"
          autoComplete="current-password"
          required
        />
      </Form>
      <p className="quiet">Forgot your password? Whoever runs the server can set a new one.</p>
    </Page>
  );

  staff.get('/login', PUBLIC, (_request, reply) => show(reply, page(EMPTY_FORM)));

  staff.post('/login', PUBLIC, (request, reply) =>
    submit(reply, page, async (values) => {
      const visitor = visitorOf(request);
      const token = await signInStaff(ctx, parseInput(credentialsInput, values), visitor);
      reply.setCookie(SESSION_COOKIE, token, cookieOptions(ctx, '/staff', STAFF_SESSION_MS));
      markBrowser(ctx, reply, '/staff', visitor);
      const wanted = request.cookies[RETURN_COOKIE];
      if (!wanted || !STAFF_PAGE.test(wanted)) return '/staff';
      reply.clearCookie(RETURN_COOKIE, cookieOptions(ctx, '/staff'));
      return wanted;
    }),
  );

  staff.post('/logout', async (request, reply) => {
    await signOutStaff(ctx, request.cookies[SESSION_COOKIE] ?? '');
    return reply
      .clearCookie(SESSION_COOKIE, cookieOptions(ctx, '/staff'))
      .redirect('/staff/login', 303);
  });
}
