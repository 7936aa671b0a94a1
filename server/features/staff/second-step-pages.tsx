import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { DAY_MS } from '@contract/dates';
import { requiredText } from '@contract/fields';

import { Checkbox, Input } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { HIDDEN, readForm } from '../../backoffice/form-state';
import { Page, PrintButton } from '../../backoffice/page';
import { QrCode, qrOf } from '../../backoffice/qr-code';
import { sendBack, show } from '../../backoffice/render';
import { getStaffRow, type StaffSession } from '../../backoffice/viewer';
import type { Context } from '../../platform/context';
import { parseInput } from '../../platform/errors';
import { cookieOptions } from '../../platform/http/cookies';
import { PUBLIC } from '../../platform/http/route-options';
import { newToken } from '../../platform/secrets';
import { keepForm } from './kept-form';
import {
  authenticatorLink,
  isSecondStepDue,
  newAuthenticatorOf,
  offerAuthenticator,
  passSecondStep,
  recoveryCodesOf,
  rememberBrowser,
  REMEMBERED_MS,
  storeNewAuthenticator,
} from './second-step';
import { findStaffSession, SESSION_COOKIE, storeKeptForm } from './sessions';
import { goBack, noteWayBack } from './way-back';

export const SECOND_STEP = '/staff/second-step';
export const REMEMBER_COOKIE = 'staff_remembered';

const RECOVERY_CODES = '/staff/recovery-codes';

const inFours = (secret: string): string => secret.replace(/.{4}(?!$)/g, '$& ');
const tokenOf = ({ cookies }: FastifyRequest): string => cookies[SESSION_COOKIE] ?? '';

function SetUp({ link, secret }: { link: string; secret: string }): ReactElement {
  return (
    <>
      <ol className="steps">
        <li>On your phone, open an authenticator app, such as Google’s or Microsoft’s.</li>
        <li>
          Scan this with it. If this page is on that phone, <a href={link}>open it in the app</a>,
          or type in the key.
        </li>
      </ol>
      <QrCode qr={qrOf(link)} label="The key, to scan" />
      <p id="secret" className="secret">
        {inFours(secret)}
      </p>
    </>
  );
}

async function secondStepPage(ctx: Context, session: StaffSession): Promise<ReactElement> {
  const { authenticator } = await getStaffRow(ctx.db.read, session.id);
  const secret = authenticator ? undefined : await offerAuthenticator(ctx, session);
  return (
    <Page
      title={secret ? 'Set up your second step' : 'Your second step'}
      intro={
        secret
          ? 'You can read what women tell us, so a password alone does not let you in.'
          : session.email
      }
      narrow
    >
      {session.keptForm && (
        <p className="notice waiting">Your form is kept. You are back at it after this.</p>
      )}
      {secret && <SetUp link={authenticatorLink(ctx, session.email, secret)} secret={secret} />}
      <Form action={SECOND_STEP} button="Sign in">
        <Input
          name="code"
          label="Code"
          hint={`The six digits in your authenticator app${secret ? '' : ', or a recovery code'}.`}
          autoComplete="one-time-code"
          inputMode="numeric"
          autoFocus={!secret}
          required
        />
        <Checkbox
          name="remember"
          label={`This browser is mine alone. Do not ask here for ${REMEMBERED_MS / DAY_MS} days.`}
        />
      </Form>
      <p className="quiet">
        {!secret &&
          'If your phone and recovery codes are lost, an admin can remove your second step. '}
        <a href="/staff/login">Sign in as someone else</a>.
      </p>
    </Page>
  );
}

/** Answers a request of a session that has only a password, in a way that leads back to it. */
export async function askForSecondStep(
  ctx: Context,
  reply: FastifyReply,
  session: StaffSession,
): Promise<FastifyReply> {
  const keptForm = keepForm(readForm(reply.request.body));
  noteWayBack(ctx, reply);
  if (!keptForm) return reply.redirect(SECOND_STEP, 303);
  await storeKeptForm(ctx, tokenOf(reply.request), keptForm);
  return show(reply.code(401), await secondStepPage(ctx, { ...session, keptForm }));
}

function RecoveryCodes({ owner, codes }: { owner: string; codes: string[] }): ReactElement {
  return (
    <Page
      title="Your recovery codes"
      intro="If you lose your phone, each of these takes the place of its code once. Print them or write them down, and keep them apart from the phone. They are not shown again."
      actions={<PrintButton />}
      narrow
    >
      <p>
        <strong>{owner}</strong>
      </p>
      <p id="recovery-codes" className="secret">
        {codes.map(inFours).join('\n')}
      </p>
      <Form action={RECOVERY_CODES} button="I have saved them" />
    </Page>
  );
}

export function secondStepPages(staff: FastifyInstance, ctx: Context): void {
  type Handler = (session: StaffSession, reply: FastifyReply) => Promise<FastifyReply>;

  /** These are outside the guard, which lets in only a session that has passed both steps. */
  function route(method: 'get' | 'post', address: string, handler: Handler): void {
    staff[method](address.replace('/staff', ''), PUBLIC, async (request, reply) => {
      const session = await findStaffSession(ctx, tokenOf(request));
      return session ? handler(session, reply) : reply.redirect('/staff/login', 303);
    });
  }

  route('get', SECOND_STEP, async (session, reply) =>
    isSecondStepDue(ctx, session)
      ? show(reply, await secondStepPage(ctx, session))
      : goBack(ctx, reply, session.keptForm),
  );

  route('post', SECOND_STEP, async (session, reply) => {
    // An admin may have turned it off while her page was open.
    if (!session.passedSecondStep && !isSecondStepDue(ctx, session))
      return goBack(ctx, reply, session.keptForm);
    const [{ request }, { remember }] = [reply, readForm(reply.request.body)];
    try {
      await passSecondStep(
        ctx,
        tokenOf(request),
        parseInput(z.object({ code: requiredText }), request.body).code,
      );
    } catch (error) {
      request.body = { remember, [HIDDEN.action]: SECOND_STEP };
      return sendBack(reply, error, () => secondStepPage(ctx, session));
    }
    // Not for a session that had passed already, whoever may hold it now.
    if (remember && !session.passedSecondStep) {
      const browser = newToken();
      await ctx.db.write((trx) => rememberBrowser(trx, session.id, browser, ctx.now()));
      reply.setCookie(REMEMBER_COOKIE, browser, cookieOptions(ctx, '/staff', REMEMBERED_MS));
    }
    return (await newAuthenticatorOf(ctx.db.read, session))
      ? reply.redirect(RECOVERY_CODES, 303)
      : goBack(ctx, reply, session.keptForm);
  });

  route('get', RECOVERY_CODES, async (session, reply) => {
    const secret = session.passedSecondStep && (await newAuthenticatorOf(ctx.db.read, session));
    if (!secret) return reply.redirect(SECOND_STEP, 303);
    const codes = recoveryCodesOf(tokenOf(reply.request), secret);
    return show(
      reply,
      <RecoveryCodes owner={`${ctx.charity.name}: ${session.email}`} codes={codes} />,
    );
  });

  route('post', RECOVERY_CODES, async (session, reply) => {
    if (!session.passedSecondStep) return reply.redirect(SECOND_STEP, 303);
    await ctx.db.write((trx) => storeNewAuthenticator(trx, session, null));
    return goBack(ctx, reply, session.keptForm);
  });
}
