import type { FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';

import { PAGE_SIZE } from '@contract/limits';

import { Confirm } from '../../backoffice/form';
import { Page } from '../../backoffice/page';
import { Facts, LANGUAGE_NAMES, Section } from '../../backoffice/parts';
import type { StaffMember } from '../../backoffice/viewer';
import type { Context } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import { getProfileRow, hasAccount } from '../accounts/service';
import { findHolderToCheck, HolderCheck } from './account-holder';
import { openCaseFile } from './casework';
import { caseworkers } from './queue';
import { ReachingHer } from './reaching-her';
import { listTickets } from './service';
import { Entry } from './thread';
import { DealtWithForm, NoteForm, ReplyForm, TriageForm, withSavedReply } from './ticket-forms';
import { COMEBACKS, HerTickets, TicketTags } from './ticket-list';

export function listCaseworkers(db: Reader): Promise<StaffMember[]> {
  return caseworkers(db)
    .select(['id', 'email', 'name', 'role'])
    .orderBy('name')
    .orderBy('email')
    .execute();
}

export async function ticketPage(
  ctx: Context,
  id: string,
  { returned, staff }: FastifyRequest,
): Promise<ReactElement> {
  const { charity } = ctx;
  const [db, zone] = [ctx.db.read, charity.timeZone];
  const file = await openCaseFile(ctx, id, staff?.id ?? '');
  const { ticket, thread } = file;
  const profile = await getProfileRow(db, ticket.profileId);
  const earlier = (await listTickets(db, profile.id, ctx.now())).filter((other) => other.id !== id);
  if (returned) returned.values = withSavedReply(returned.values, charity, profile.language);
  // New to the team, or new to the caseworker whose form has come back.
  const fresh = thread.filter(({ key, isUnread }) => isUnread || returned?.changes?.[key]);

  const actions = Boolean(ticket.hidden) && hasAccount(profile) && (
    <Confirm
      summary="Show in her app"
      action={`/staff/tickets/${id}/show`}
      button="Yes, show it to her"
      tone="outline"
    >
      <p>
        Ask her first. Whoever opens Support on her phone will see its subject and description, but
        no notes. This cannot be undone.
      </p>
      <HolderCheck holder={await findHolderToCheck(db, profile.id)} zone={zone} />
    </Confirm>
  );
  return (
    <Page
      title={ticket.subject}
      tabTitle="Ticket"
      back={{ label: 'Tickets', href: '/staff/tickets' }}
      intro={<TicketTags ticket={{ ...ticket, unreadForStaff: 0 }} />}
      actions={actions}
    >
      {fresh[0] && fresh[0].key !== 'm0' && (
        <p className="notice new">
          <a href={`#${fresh[0].key}`}>
            {fresh.length === 1
              ? 'There is a new message'
              : `There are ${fresh.length} new messages`}
          </a>
        </p>
      )}
      <div className="beside">
        <Section title="Who is asking">
          <ReachingHer file={file} profile={profile} zone={zone} now={ctx.now()} />
          <Facts
            facts={{
              Name: <a href={`/staff/people/${profile.id}`}>{profile.fullName}</a>,
              Language: LANGUAGE_NAMES[profile.language],
              'On her phone': hasAccount(profile)
                ? `Support has ${profile.pinHash ? 'a' : 'no'} PIN`
                : 'She does not use the app',
              Outcome: ticket.outcome,
            }}
          />
        </Section>
        <div className="main">
          <Section title="Messages">
            {thread.map((entry) => (
              <Entry
                key={entry.key}
                entry={entry}
                ticket={ticket}
                her={profile}
                zone={zone}
                isFresh={fresh.includes(entry)}
              />
            ))}
            {ticket.status !== 'Closed' && (
              <ReplyForm file={file} language={profile.language} charity={charity} />
            )}
          </Section>
          <section className="note">
            <NoteForm id={id} />
          </section>
        </div>
        <div>
          {ticket.cameBack && (
            <Section title={COMEBACKS[ticket.cameBack]}>
              <DealtWithForm file={file} />
            </Section>
          )}
          <Section title="Triage">
            <TriageForm ticket={ticket} team={await listCaseworkers(db)} />
          </Section>
          <Section title="Her other tickets">
            <HerTickets
              tickets={earlier.slice(0, PAGE_SIZE)}
              zone={zone}
              empty="This is her first."
            />
          </Section>
        </div>
      </div>
    </Page>
  );
}
