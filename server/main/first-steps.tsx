import type { ReactElement } from 'react';

import { Section, Tag } from '../backoffice/parts';
import { hasRole, type StaffMember } from '../backoffice/viewer';
import { listCaseworkers } from '../features/support/caseworkers';
import type { Context } from '../platform/context';
import { readHubFacts } from '../platform/db/hub-facts';
import type { StaffRole } from '../platform/db/tables';

interface Step {
  name: string;
  href: string;
  role: StaffRole;
  isDone: unknown;
}

async function listSteps(ctx: Context): Promise<Step[]> {
  const db = ctx.db.read;
  const [facts, team] = [await readHubFacts(db), await listCaseworkers(db)];
  const hasAny = (table: 'terms' | 'activities'): Promise<unknown> =>
    db
      .selectFrom(table)
      .select((eb) => eb.lit(1).as('one'))
      .limit(1)
      .executeTakeFirst();
  return [
    {
      name: 'Add your helplines',
      href: '/staff/settings#help',
      role: 'admin',
      isDone: ctx.charity.helplines?.length,
    },
    {
      name: 'Send a test mail',
      href: '/staff/settings#help',
      role: 'admin',
      isDone: facts.testMailAt,
    },
    {
      name: 'Make the recovery key, which starts the backups',
      href: '/staff/backups/key',
      role: 'admin',
      isDone: facts.backupKey,
    },
    {
      name: 'Put someone on call',
      href: '/staff/on-call',
      role: 'caseworker',
      // Once is enough, since the overview warns whenever nobody is.
      isDone: team.some(({ onCallUntil }) => onCallUntil),
    },
    {
      name: 'Import or add your members',
      href: '/staff/import',
      role: 'coordinator',
      isDone: await hasAny('terms'),
    },
    {
      name: 'Publish an activity',
      href: '/staff/activities/new',
      role: 'coordinator',
      isDone: await hasAny('activities'),
    },
  ];
}

/** Those that her role can do, until all of them are done. */
export async function firstSteps(
  ctx: Context,
  staff: StaffMember | null,
): Promise<ReactElement | null> {
  const steps = (await listSteps(ctx)).filter(({ role }) => hasRole(staff, role));
  if (steps.every(({ isDone }) => isDone)) return null;
  return (
    <Section title="First steps">
      <ul className="first-steps">
        {steps.map(({ name, href, isDone }) => (
          <li key={name}>
            <Tag tone={isDone ? 'good' : 'waiting'}>{isDone ? 'Done' : 'To do'}</Tag>
            <a href={href}>{name}</a>
          </li>
        ))}
      </ul>
      <p className="quiet">
        Then open <a href={ctx.publicUrl}>the app</a> on your phone, to see what she sees, and share
        its address.
      </p>
    </Section>
  );
}
