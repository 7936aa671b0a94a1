import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ReactElement } from 'react';

import { type Credentials, credentialsInput } from '@contract/accounts';
import { MINUTE_MS } from '@contract/dates';

import { Input } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { firstValue, HIDDEN, ifStaffPage, readForm } from '../../backoffice/form-state';
import { Page } from '../../backoffice/page';
import { sendBack, show } from '../../backoffice/render';
import { TypedText } from '../../backoffice/returned';
import type { Context } from '../../platform/context';
import { parseInput } from '../../platform/errors';
import { cookieOptions, markBrowser, visitorOf } from '../../platform/http/cookies';
import { PUBLIC, VOLUNTEER } from '../../platform/http/route-options';
import type { Visitor } from '../../platform/known-places';
import { keepForm, readKeptForm } from './kept-form';
import { SESSION_COOKIE, signInStaff, signOutStaff, STAFF_SESSION_MS } from './sessions';

const SIGN_IN = '/staff/login';
const RETURN_COOKIE = 'staff_return';
const RETURN_MS = 15 * MINUTE_MS;

function SignInPage({ charity, kept }: { charity: string; kept?: string }): ReactElement {
  const typed = readKeptForm(kept)?.form.values;
  return (
    <Page title="Staff sign-in" intro={charity} narrow>
      {typed && (
        <p className="notice waiting">
          Your session has ended, so that was not sent. Sign in, and you are back at your form as
          you left it.
        </p>
      )}
      <Form action={SIGN_IN} button="Sign in">
        {typed && <input type="hidden" name="kept" value={kept} />}
        <Input name="email" label="Email" type="email" autoComplete="username" required />
        <Input
          name="password"
          label="Password"
          type="password"
          autoComplete="current-password"
          required
        />
      </Form>
      <p className="quiet">
        <a href="/staff/forgot-password">Forgot your password?</a>
      </p>
      {typed && <TypedText values={typed} />}
    </Page>
  );
}

/** Answers a request that has no session, in a way that leads back to it. */
export function askToSignIn(ctx: Context, reply: FastifyReply): FastifyReply {
  const { method, url, body } = reply.request;
  const kept = keepForm(readForm(body));
  if (kept) return show(reply.code(401), <SignInPage charity={ctx.charity.name} kept={kept} />);
  // Not its query, which may be a search for someone.
  const wanted = method === 'GET' && ifStaffPage(url.split('?')[0]);
  if (wanted) reply.setCookie(RETURN_COOKIE, wanted, cookieOptions(ctx, '/staff', RETURN_MS));
  return reply.redirect(SIGN_IN, 303);
}

export async function enter(
  ctx: Context,
  reply: FastifyReply,
  credentials: Credentials,
  visitor: Visitor,
  keptForm?: string,
): Promise<void> {
  const token = await signInStaff(ctx, credentials, visitor, keptForm);
  reply.setCookie(SESSION_COOKIE, token, cookieOptions(ctx, '/staff', STAFF_SESSION_MS));
  markBrowser(ctx, reply, '/staff', visitor);
}

export function signInPages(staff: FastifyInstance, ctx: Context): void {
  const cookie = (): CookieSerializeOptions => cookieOptions(ctx, '/staff');

  staff.get('/login', PUBLIC, (_request, reply) =>
    show(reply, <SignInPage charity={ctx.charity.name} />),
  );

  staff.post('/login', PUBLIC, async (request, reply) => {
    const values = readForm(request.body);
    const kept = firstValue(values, 'kept');
    try {
      await enter(ctx, reply, parseInput(credentialsInput, values), visitorOf(request), kept);
    } catch (error) {
      // As this form, whatever the post claims to be.
      request.body = { email: values.email, [HIDDEN.action]: SIGN_IN };
      return sendBack(reply, error, () => <SignInPage charity={ctx.charity.name} kept={kept} />);
    }
    const wanted = readKeptForm(kept)?.page ?? ifStaffPage(request.cookies[RETURN_COOKIE]);
    if (request.cookies[RETURN_COOKIE]) reply.clearCookie(RETURN_COOKIE, cookie());
    return reply.redirect(wanted ?? '/staff', 303);
  });

  staff.post('/logout', VOLUNTEER, async (request, reply) => {
    // First, so that she is signed out of this browser even if nothing can be written.
    reply.clearCookie(SESSION_COOKIE, cookie());
    await signOutStaff(ctx, request.cookies[SESSION_COOKIE] ?? '');
    return reply.redirect(SIGN_IN, 303);
  });
}
