import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { email, oneOf, text } from '@contract/fields';
import { LENGTHS } from '@contract/limits';

import { staffAction, type StaffAction } from '../../backoffice/action';
import { Input, Radios } from '../../backoffice/fields';
import { Confirm, Form } from '../../backoffice/form';
import { Page } from '../../backoffice/page';
import { List, Row, Section, Tag } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import { editable, type Shown } from '../../backoffice/shown';
import { getStaffRow, hasRole, nameOf } from '../../backoffice/viewer';
import type { Context } from '../../platform/context';
import { STAFF_ROLES, type StaffRole, type StaffRow } from '../../platform/db/tables';
import { parseInput } from '../../platform/errors';
import { ADMIN, type ById } from '../../platform/http/route-options';
import { optional } from '../../platform/optional-field';
import { listUnsentLinks, type UnsentLink } from '../staff/jobs';
import { nameLanguages } from '../staff/languages';
import { mailLink } from '../staff/passwords';
import { removeSecondStep } from '../staff/second-step';
import { changeColleague, invite, listTeam } from './service';

const ROLES: Record<StaffRole, string> = {
  volunteer: 'Volunteer: today’s door lists, and nothing else',
  coordinator: 'Coordinator: also people, activities and courses',
  caseworker: 'Caseworker: also tickets, erasure and people’s sign-in',
  admin: 'Admin: also the team, the log, settings and backups',
};

const colleagueForm = z.object({
  name: optional(text(LENGTHS.fullName)),
  role: oneOf(STAFF_ROLES),
});
const invitationForm = colleagueForm.extend({ email });

function standingOf({ removed, passwordHash }: StaffRow): 'Disabled' | 'Invited' | 'Active' {
  if (removed) return 'Disabled';
  return passwordHash ? 'Active' : 'Invited';
}

function colleagueFacts(colleague: StaffRow): Shown {
  return {
    ...editable('name', 'Name', colleague.name ?? ''),
    ...editable('role', 'Role', colleague.role),
    standing: { label: 'Account', text: colleague.removed ? 'Disabled' : 'Open' },
  };
}

interface ColleagueProps {
  colleague: StaffRow;
  unsent: UnsentLink | undefined;
}

function ColleagueTags({ colleague, unsent }: ColleagueProps): ReactElement {
  const standing = standingOf(colleague);
  return (
    <>
      {standing !== 'Active' && (
        <Tag tone={colleague.removed ? 'danger' : 'waiting'}>{standing}</Tag>
      )}{' '}
      {unsent && (
        <Tag tone={unsent.cause ? 'danger' : 'waiting'}>
          {unsent.cause ? 'Mail failed' : 'Sending mail'}
        </Tag>
      )}{' '}
      <Tag tone="plain">{ROLES[colleague.role].split(':')[0]}</Tag>
    </>
  );
}

function MailFailure({ colleague, unsent }: ColleagueProps): ReactElement | null {
  if (!unsent?.cause) return null;
  const mail = colleague.passwordHash ? 'password link' : 'invitation';
  const next = unsent.isGivenUp
    ? 'Mail it again or, if the address is wrong, invite the right one and disable the wrong one.'
    : 'It is tried again for a day.';
  return (
    <p className="notice danger">
      {`The ${mail} to ${colleague.email} failed. ${unsent.cause} ${next}`}
    </p>
  );
}

function ColleagueFields(): ReactElement {
  return (
    <>
      <Input
        name="name"
        label="Name"
        hint="Workers see its first word on replies."
        autoComplete="off"
        required
      />
      <Radios name="role" label="Role" options={ROLES} />
    </>
  );
}

async function teamPage(ctx: Context): Promise<ReactElement> {
  const [team, unsent] = [await listTeam(ctx.db.read), await listUnsentLinks(ctx.db.read)];
  return (
    <Page title="Team">
      {team.map((colleague) => (
        <MailFailure key={colleague.id} colleague={colleague} unsent={unsent.get(colleague.id)} />
      ))}
      <section>
        <List empty="">
          {team.map((colleague) => (
            <Row
              key={colleague.id}
              href={`/staff/team/${colleague.id}`}
              title={nameOf(colleague)}
              detail={[colleague.email, nameLanguages(colleague)].filter(Boolean).join(' · ')}
            >
              <ColleagueTags colleague={colleague} unsent={unsent.get(colleague.id)} />
            </Row>
          ))}
        </List>
      </section>
      <Section title="Invite a colleague">
        <Form action="/staff/team" button="Send the invitation">
          <Input name="email" label="Email" type="email" autoComplete="off" required />
          <ColleagueFields />
        </Form>
      </Section>
    </Page>
  );
}

async function colleaguePage(ctx: Context, id: string): Promise<ReactElement> {
  const colleague = await getStaffRow(ctx.db.read, id);
  const unsent = (await listUnsentLinks(ctx.db.read)).get(id);
  const [page, shown] = [`/staff/team/${id}`, colleagueFacts(colleague)];
  const linkButton = {
    Active: 'Mail a password link',
    Invited: 'Mail the invitation again',
    Disabled: 'Invite again',
  }[standingOf(colleague)];
  const actions = (
    <>
      <a className="button outline" href={`/staff/log?colleague=${id}`}>
        Log
      </a>
      <Form action={`${page}/link`} button={linkButton} tone="outline" shown={shown} />
      {colleague.authenticator && (
        <Confirm
          summary="Remove second step"
          action={`${page}/second-step`}
          button="Yes, remove it"
          shown={shown}
        >
          <p>
            This is for a lost or a new phone. Check that it is really they who ask, since whoever
            has their password can then set up a new one. It signs them out everywhere.
          </p>
        </Confirm>
      )}
      {!colleague.removed && (
        <Confirm
          summary="Disable"
          action={`${page}/disable`}
          button="Yes, disable this account"
          shown={shown}
        >
          <p>
            They are signed out at once, their alerts stop, and their open cases become unassigned.
            The log keeps what they did.
          </p>
        </Confirm>
      )}
    </>
  );
  return (
    <Page
      title={nameOf(colleague)}
      back={{ label: 'Team', href: '/staff/team' }}
      intro={
        <>
          {colleague.email} <ColleagueTags colleague={colleague} unsent={unsent} />
        </>
      }
      actions={actions}
    >
      <MailFailure colleague={colleague} unsent={unsent} />
      <Section title="Name and role">
        <Form action={page} button="Save" shown={shown}>
          <ColleagueFields />
        </Form>
      </Section>
    </Page>
  );
}

export function teamPages(staff: FastifyInstance, ctx: Context): void {
  staff.get('/team', ADMIN, async (_request, reply) => show(reply, await teamPage(ctx)));

  staff.get<ById>('/team/:id', ADMIN, async ({ params }, reply) =>
    show(reply, await colleaguePage(ctx, params.id)),
  );

  staffAction(staff, ctx, '/team', {
    access: 'admin',
    outcome: {
      name: 'team.invite',
      says: 'The invitation is saved. Reload this page to see whether its mail went out.',
    },
    run: async (trx, { values }) => ({
      recordId: await invite(trx, parseInput(invitationForm, values), ctx.now()),
    }),
    next: () => '/staff/team',
    page: () => teamPage(ctx),
  });

  const onColleague = {
    access: 'admin',
    shown: async (db, id) => colleagueFacts(await getStaffRow(db, id)),
    page: (id) => colleaguePage(ctx, id),
    // An admin who has just stepped down can no longer open the team's pages.
    async next(id, { staff: me }) {
      const isAdmin = hasRole(await getStaffRow(ctx.db.read, me.id), 'admin');
      return isAdmin ? `/staff/team/${id}` : '/staff';
    },
  } satisfies Partial<StaffAction>;

  staffAction(staff, ctx, '/team/:id', {
    ...onColleague,
    outcome: { name: 'team.edit', says: 'Saved.' },
    async run(trx, { id, values }) {
      await getStaffRow(trx, id);
      await changeColleague(trx, id, parseInput(colleagueForm, values), ctx.now());
    },
  });

  staffAction(staff, ctx, '/team/:id/disable', {
    ...onColleague,
    outcome: { name: 'team.disable', says: 'The account is disabled.' },
    run: (trx, { id }) => changeColleague(trx, id, { removed: 1 }, ctx.now()),
  });

  staffAction(staff, ctx, '/team/:id/second-step', {
    ...onColleague,
    outcome: {
      name: 'team.removeSecondStep',
      says: 'It is removed. They set up another at their next sign-in.',
    },
    run: (trx, { id }) => removeSecondStep(trx, id),
  });

  staffAction(staff, ctx, '/team/:id/link', {
    ...onColleague,
    outcome: {
      name: 'team.link',
      says: 'The mail is queued. Reload this page to see whether it went out.',
    },
    async run(trx, { id }) {
      await changeColleague(trx, id, { removed: 0 });
      await mailLink(trx, id, ctx.now());
    },
  });
}
