import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';

import { forgotPasswordInput, passwordChangeInput, resetPasswordInput } from '@contract/accounts';
import { LENGTHS } from '@contract/limits';

import { staffAction } from '../../backoffice/action';
import { Input } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { firstValue, type FormValues, HIDDEN, readForm } from '../../backoffice/form-state';
import { Page } from '../../backoffice/page';
import { Facts, Section } from '../../backoffice/parts';
import { sendBack, show } from '../../backoffice/render';
import { getStaffRow, nameOf } from '../../backoffice/viewer';
import type { Context } from '../../platform/context';
import { invalid, parseInput } from '../../platform/errors';
import { visitorOf } from '../../platform/http/cookies';
import { PUBLIC, VOLUNTEER } from '../../platform/http/route-options';
import { hashPassword, recheckPassword } from '../../platform/passwords';
import { storePassword } from './accounts';
import { LanguagesForm, saveLanguages } from './languages';
import { requestStaffReset, resetStaffPassword } from './passwords';
import { countRecoveryCodes } from './second-step';
import { enter } from './sign-in';

const SIGN_IN = { label: 'Sign in', href: '/staff/login' };

export const PASSWORD_RULE = `${LENGTHS.password.min} to ${LENGTHS.password.max} characters, with a letter and a digit.`;

function NewPasswordFields(): ReactElement {
  const secret = { type: 'password', autoComplete: 'new-password', required: true };
  return (
    <>
      <Input name="password" label="New password" hint={PASSWORD_RULE} {...secret} />
      <Input name="repeatedPassword" label="New password again" {...secret} />
    </>
  );
}

function refuseIfTheyDiffer({ password, repeatedPassword = password }: FormValues): void {
  if (password !== repeatedPassword) throw invalid({ repeatedPassword: 'PASSWORDS_DIFFER' });
}

function ForgotPage({ isSent }: { isSent?: boolean }): ReactElement {
  return (
    <Page title="Forgot your password?" back={SIGN_IN} narrow>
      {isSent ? (
        <p className="notice good" role="status">
          If that address is on the team, a link is on its way. If none arrives, ask an admin.
        </p>
      ) : (
        <Form action="/staff/forgot-password" button="Mail me a link">
          <Input name="email" label="Email" type="email" autoComplete="username" required />
        </Form>
      )}
    </Page>
  );
}

function NewPasswordPage({ charity }: { charity: string }): ReactElement {
  return (
    <Page title="Choose your password" intro={charity} narrow>
      <Form action="/staff/new-password" button="Save, and sign in">
        <Input name="token" label="The link from your mail" autoComplete="off" required />
        <NewPasswordFields />
      </Form>
      <p className="quiet">
        <a href="/staff/forgot-password">Ask for a new link</a>, or{' '}
        <a href={SIGN_IN.href}>sign in</a>.
      </p>
    </Page>
  );
}

async function accountPage(ctx: Context, { staff }: FastifyRequest): Promise<ReactElement> {
  const me = await getStaffRow(ctx.db.read, staff?.id ?? '');
  const secondStep =
    me.authenticator &&
    `Set up, with ${await countRecoveryCodes(ctx.db.read, me.id)} recovery codes left. For a new phone or new codes, ask an admin to remove it.`;
  return (
    <Page title="Your account">
      <Section title="Details">
        <Facts
          facts={{
            Name: nameOf(me),
            Email: me.email,
            Role: me.role.replace(/^./, (first) => first.toUpperCase()),
            'Second step': secondStep,
          }}
        />
        <LanguagesForm me={me} />
      </Section>
      <Section title="Change your password">
        <Form action="/staff/account" button="Change my password">
          <Input
            name="currentPassword"
            label="Current password"
            type="password"
            autoComplete="current-password"
            required
          />
          <NewPasswordFields />
        </Form>
      </Section>
    </Page>
  );
}

export function passwordPages(staff: FastifyInstance, ctx: Context): void {
  staff.get('/forgot-password', PUBLIC, (_request, reply) => show(reply, <ForgotPage />));

  staff.post('/forgot-password', PUBLIC, async ({ body, ip }, reply) => {
    try {
      await requestStaffReset(ctx, parseInput(forgotPasswordInput, body).email, ip);
    } catch (error) {
      return sendBack(reply, error, () => <ForgotPage />);
    }
    return show(reply, <ForgotPage isSent />);
  });

  const newPasswordPage = (): ReactElement => <NewPasswordPage charity={ctx.charity.name} />;

  staff.get('/new-password', PUBLIC, (_request, reply) => show(reply, newPasswordPage()));

  staff.post('/new-password', PUBLIC, async (request, reply) => {
    const visitor = visitorOf(request);
    try {
      const { token: link, password } = parseInput(resetPasswordInput, request.body);
      const values = readForm(request.body);
      refuseIfTheyDiffer(values);
      const pageKey = firstValue(values, HIDDEN.key);
      const token = link.trim().replace(/^.*token=/, '');
      const email = await resetStaffPassword(ctx, { token, password, pageKey }, visitor);
      return await enter(ctx, reply, { email, password }, visitor);
    } catch (error) {
      return sendBack(reply, error, newPasswordPage);
    }
  });

  staff.get('/account', VOLUNTEER, async (request, reply) =>
    show(reply, await accountPage(ctx, request)),
  );

  staffAction(staff, ctx, '/account/languages', {
    access: 'volunteer',
    outcome: { name: 'staff.languages', says: 'Your languages are saved.' },
    run: (trx, { values, staff: me }) => saveLanguages(trx, me.id, values),
    next: () => '/staff/account',
    page: (_id, request) => accountPage(ctx, request),
  });

  staffAction(staff, ctx, '/account', {
    access: 'volunteer',
    outcome: {
      name: 'staff.changePassword',
      says: 'Your password is changed. You are signed out everywhere else.',
    },
    async prepare({ values, staff: { id } }) {
      const { currentPassword, password } = parseInput(passwordChangeInput, values);
      refuseIfTheyDiffer(values);
      const account = await getStaffRow(ctx.db.read, id);
      const isHers = await recheckPassword(ctx, 'staff', account, currentPassword);
      return { checkedHash: isHers && account.passwordHash, newHash: await hashPassword(password) };
    },
    async run(trx, { staff: me }, { checkedHash, newHash }) {
      // Read again: a reset or a removal meanwhile must not be undone.
      if ((await getStaffRow(trx, me.id)).passwordHash !== checkedHash)
        throw invalid({ currentPassword: 'WRONG_PASSWORD' });
      await storePassword(trx, me, newHash, me.sessionHash);
    },
    next: () => '/staff/account',
    page: (_id, request) => accountPage(ctx, request),
  });
}
