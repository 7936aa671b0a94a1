import type { FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';

import type { Language } from '@contract/languages';
import { PAGE_SIZE } from '@contract/limits';
import { isSettled } from '@contract/support';

import { Input } from '../../backoffice/fields';
import { Confirm, Form } from '../../backoffice/form';
import { Page } from '../../backoffice/page';
import { Facts, LANGUAGE_NAMES, Section } from '../../backoffice/parts';
import { showAge, showDate } from '../../backoffice/times';
import { nameOf } from '../../backoffice/viewer';
import type { Context } from '../../platform/context';
import type { ProfileRow } from '../../platform/db/tables';
import { getProfileRow, hasAccount } from '../accounts/service';
import { languagesOf } from '../staff/languages';
import { findHolderToCheck, HolderCheck } from './account-holder';
import { alerting } from './alerting';
import { dayToPark, isToCheck, needsAttention } from './attention';
import { CaseDetails, whoseFact } from './case-details';
import { clockOf } from './case-events';
import { type CaseFile, openCaseFile } from './case-file';
import {
  alertFacts,
  canBeRepliedTo,
  caseFacts,
  CaseForm,
  ownerFact,
  threadFacts,
  withSavedReply,
} from './case-form';
import { type Caseworker, listCaseworkers } from './caseworkers';
import { ReachingHer } from './reaching-her';
import { listTickets } from './service';
import { Thread } from './thread';
import { HerTickets, NOT_ON_RECORD, TicketTags, titleOf } from './ticket-list';
import type { FullTicket } from './tickets';

interface Case {
  ctx: Context;
  file: CaseFile;
  team: Caseworker[];
  staffId: string;
}

function Alert({ ctx, file: { ticket }, team }: Case): ReactElement | null {
  if (!ticket.alertingSince) return null;
  return (
    <div className="notice danger alert">
      <Form
        action={`/staff/tickets/${ticket.id}/take`}
        button="I have this"
        tone="danger"
        shown={alertFacts(ticket, team)}
      >
        <p>{`Alerting for ${showAge(ticket.alertingSince, ctx.now())}, until someone replies or takes it.`}</p>
      </Form>
    </div>
  );
}

function Parking({ ctx, file, team }: Case): ReactElement | null {
  const { ticket } = file;
  // Opening it is all that a handover asks, and only its new owner can do that.
  if (!needsAttention(ticket, ctx.now()) || ticket.alertingSince || ticket.mustBeOpened)
    return null;
  const button = isSettled(ticket)
    ? 'Dealt with'
    : `Park until ${showDate(dayToPark(ticket, clockOf(ctx)))}`;
  return (
    <Section title="Nothing to send now?">
      <Form
        action={`/staff/tickets/${ticket.id}/dealt-with`}
        button={button}
        tone="outline"
        shown={caseFacts(ctx, file, team)}
      />
    </Section>
  );
}

function Readers({
  file: { ticket },
  team,
  staffId,
  language,
}: Case & { language: Language }): ReactElement | null {
  if (language === 'en') return null;
  const readers = team.filter((colleague) => languagesOf(colleague).includes(language));
  return (
    <Section title={`Who reads ${LANGUAGE_NAMES[language]}`}>
      {readers.length === 0 && (
        <p className="quiet">
          No caseworker has listed it under <a href="/staff/account">Your account</a>.
          {canBeRepliedTo(ticket) && ' Use the phrases.'}
        </p>
      )}
      {readers.map((reader) =>
        reader.id === ticket.ownerId ? (
          <p key={reader.id}>
            {reader.id === staffId
              ? 'You do, and it is yours.'
              : `${nameOf(reader)} does, and has this case.`}
          </p>
        ) : (
          <Form
            key={reader.id}
            action={`/staff/tickets/${ticket.id}/hand-over`}
            button={reader.id === staffId ? 'Make it mine' : `Hand over to ${nameOf(reader)}`}
            tone="outline"
            shown={ownerFact(ticket, team)}
          >
            <input type="hidden" name="recordId" value={reader.id} />
          </Form>
        ),
      )}
    </Section>
  );
}

function Erasing({ file }: Pick<Case, 'file'>): ReactElement {
  const { id, number } = file.ticket;
  return (
    <Confirm
      summary="Erase this case"
      action={`/staff/tickets/${id}/erase`}
      button="Erase it for good"
      shown={threadFacts(file)}
    >
      <p>
        This removes its messages, notes, photos and voice notes, here and in her app, and cannot be
        undone. If she asked for it, check that it was she.
      </p>
      <Input
        name="confirmNumber"
        label={`Type its number, ${number}, to confirm`}
        inputMode="numeric"
        autoComplete="off"
        required
      />
    </Confirm>
  );
}

async function herRecord(
  ctx: Context,
  ticket: FullTicket,
  profile: ProfileRow | undefined,
): Promise<ReactElement> {
  const [db, zone, page] = [ctx.db.read, ctx.charity.timeZone, `/staff/tickets/${ticket.id}`];
  const tickets = profile ? await listTickets(db, profile.id, ctx.now()) : [];
  const others = tickets.filter(({ id }) => id !== ticket.id).slice(0, PAGE_SIZE);
  const usesApp = profile && hasAccount(profile);
  return (
    <Section title="Her record">
      <Facts
        facts={{
          Name: profile && <a href={`/staff/people/${profile.id}`}>{profile.fullName}</a>,
          'What is known of her': ticket.about,
          'On her phone': usesApp
            ? `Support has ${profile.pinHash ? 'a' : 'no'} PIN`
            : profile && 'She does not use the app',
        }}
      />
      {Boolean(ticket.hidden) && (
        <p>
          <a href={`${page}/person`}>
            {profile ? 'It is about someone else' : 'Join it to her record'}
          </a>
        </p>
      )}
      {Boolean(ticket.hidden) && usesApp && (
        <Confirm
          summary="Show in her app"
          action={`${page}/show`}
          button="Yes, show it to her"
          shown={await whoseFact(db, ticket.id)}
          tone="outline"
        >
          <p>
            Ask her first. Whoever opens Support on her phone will see its subject and description,
            with any name of who reported it, but no notes. This cannot be undone.
          </p>
          <HolderCheck holder={await findHolderToCheck(db, profile.id)} zone={zone} />
        </Confirm>
      )}
      {profile && (
        <HerTickets tickets={others} zone={zone} now={ctx.now()} empty="She has no other case." />
      )}
    </Section>
  );
}

export async function ticketPage(
  ctx: Context,
  id: string,
  { returned, staff }: FastifyRequest,
): Promise<ReactElement> {
  const { charity } = ctx;
  const [db, zone, now, staffId] = [ctx.db.read, charity.timeZone, ctx.now(), staff?.id ?? ''];
  const file = await openCaseFile(ctx, id, staffId);
  const { ticket, thread } = file;
  const profile = ticket.profileId ? await getProfileRow(db, ticket.profileId) : undefined;
  const her = profile ?? { fullName: NOT_ON_RECORD, language: 'en' as const };
  const thisCase = { ctx, file, team: await listCaseworkers(db), staffId };
  const another = await alerting(db).where('id', '<>', id).limit(1).executeTakeFirst();
  if (returned) returned.values = withSavedReply(returned.values, charity, her.language);
  const fresh = thread.filter(({ key, isUnread }) => isUnread || returned?.changes?.[key]);

  return (
    <Page
      title={titleOf(ticket)}
      tabTitle="Ticket"
      back={{ label: 'Tickets', href: '/staff/tickets' }}
      intro={
        <>
          {`Case ${ticket.number} · ${her.fullName}`} <TicketTags ticket={ticket} now={now} />
        </>
      }
      wide
    >
      <Alert {...thisCase} />
      {isToCheck(ticket) && (
        <p className="notice waiting">
          This urgent case was marked resolved on her phone, and it may not have been she who
          tapped. It needs attention until you reply or press Dealt with.
        </p>
      )}
      {another && !ticket.alertingSince && (
        <p className="notice danger">
          <a href={`/staff/tickets/${another.id}`}>Another urgent ticket is waiting.</a>
        </p>
      )}
      <div className="beside case">
        <div>
          <section className="reaching" aria-label="How to reach her">
            <ReachingHer file={file} profile={profile} zone={zone} now={now} />
          </section>
          <section aria-label="Messages">
            {ticket.title && !ticket.problems && (
              <p className="quiet subject">{`Subject: ${ticket.subject}`}</p>
            )}
            <Thread file={file} fresh={fresh} her={her} zone={zone} />
            <CaseForm hub={ctx} file={file} team={thisCase.team} language={her.language} />
          </section>
        </div>
        <div>
          <Parking {...thisCase} />
          <Readers {...thisCase} language={her.language} />
          <Section title="Details">
            <CaseDetails ticket={ticket} currency={charity.currency} />
          </Section>
          {await herRecord(ctx, ticket, profile)}
          <Erasing file={file} />
        </div>
      </div>
    </Page>
  );
}
