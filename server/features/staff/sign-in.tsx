import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ReactElement } from 'react';

import { type Credentials, credentialsInput } from '@contract/accounts';

import { Input } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { firstValue, HIDDEN, readForm } from '../../backoffice/form-state';
import { Page } from '../../backoffice/page';
import { sendBack, show } from '../../backoffice/render';
import { TypedText } from '../../backoffice/returned';
import { getStaffRow } from '../../backoffice/viewer';
import type { Context } from '../../platform/context';
import { parseInput } from '../../platform/errors';
import { cookieOptions, markBrowser, visitorOf } from '../../platform/http/cookies';
import { PUBLIC, VOLUNTEER } from '../../platform/http/route-options';
import type { Visitor } from '../../platform/known-places';
import { keepForm, readKeptForm } from './kept-form';
import { isSecondStepDue, passSecondStep, STAFF_SESSION_MS } from './second-step';
import { REMEMBER_COOKIE, SECOND_STEP } from './second-step-pages';
import { findStaffSession, SESSION_COOKIE, signInStaff, signOutStaff } from './sessions';
import { goBack, noteWayBack } from './way-back';

const SIGN_IN = '/staff/login';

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
  const kept = keepForm(readForm(reply.request.body));
  if (kept) return show(reply.code(401), <SignInPage charity={ctx.charity.name} kept={kept} />);
  noteWayBack(ctx, reply);
  return reply.redirect(SIGN_IN, 303);
}

/** Signs her in, and leads on to the second step if it is due. Its `code` may come with the password. */
export async function enter(
  ctx: Context,
  reply: FastifyReply,
  { code, keptForm, ...credentials }: Credentials & { code?: string; keptForm?: string },
  visitor: Visitor,
): Promise<FastifyReply> {
  const rememberedAs = reply.request.cookies[REMEMBER_COOKIE];
  const token = await signInStaff(ctx, credentials, visitor, { keptForm, rememberedAs });
  const session = await findStaffSession(ctx, token);
  const isDue = session && isSecondStepDue(ctx, session);
  const hasCode = isDue && code && (await getStaffRow(ctx.db.read, session.id)).authenticator;
  if (hasCode) await passSecondStep(ctx, token, code);
  reply.setCookie(SESSION_COOKIE, token, cookieOptions(ctx, '/staff', STAFF_SESSION_MS));
  markBrowser(ctx, reply, '/staff', visitor);
  return isDue && !hasCode
    ? reply.redirect(SECOND_STEP, 303)
    : goBack(ctx, reply, keptForm ?? null);
}

export function signInPages(staff: FastifyInstance, ctx: Context): void {
  staff.get('/login', PUBLIC, (_request, reply) =>
    show(reply, <SignInPage charity={ctx.charity.name} />),
  );

  staff.post('/login', PUBLIC, async (request, reply) => {
    const values = readForm(request.body);
    const [keptForm, code] = [firstValue(values, 'kept'), firstValue(values, 'code')];
    try {
      return await enter(
        ctx,
        reply,
        { ...parseInput(credentialsInput, values), code, keptForm },
        visitorOf(request),
      );
    } catch (error) {
      // As this form, whatever the post claims to be.
      request.body = { email: values.email, [HIDDEN.action]: SIGN_IN };
      return sendBack(reply, error, () => (
        <SignInPage charity={ctx.charity.name} kept={keptForm} />
      ));
    }
  });

  staff.post('/logout', VOLUNTEER, async (request, reply) => {
    // First, so that she is signed out of this browser even if nothing can be written.
    reply.clearCookie(SESSION_COOKIE, cookieOptions(ctx, '/staff'));
    await signOutStaff(ctx, request.cookies[SESSION_COOKIE] ?? '');
    return reply.redirect(SIGN_IN, 303);
  });
}
