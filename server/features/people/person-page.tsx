import type { ReactElement } from 'react';

import { isSettled, type Ticket } from '@contract/support';

import { Confirm, Input } from '../../backoffice/form-parts';
import type { FormState } from '../../backoffice/form-state';
import { Page } from '../../backoffice/page';
import { Facts, LANGUAGE_NAMES, List, Phone, Row, Section } from '../../backoffice/parts';
import { showTime } from '../../backoffice/times';
import type { StaffMember } from '../../backoffice/viewer';
import { type Context, today } from '../../platform/context';
import { getProfile } from '../accounts/service';
import { MembershipSections } from '../membership/sections';
import { getMembership } from '../membership/service';
import { listTickets } from '../support/service';
import { TicketTags } from '../support/ticket-list';

interface CaseworkProps {
  profileId: string;
  tickets: Ticket[];
  zone: string;
  form: FormState;
}

function Casework({ profileId, tickets, zone, form }: CaseworkProps): ReactElement {
  const open = tickets.filter((ticket) => !isSettled(ticket));
  return (
    <>
      <Section title="Tickets">
        <List empty="She has no tickets.">
          {tickets.map((ticket) => (
            <Row
              key={ticket.id}
              href={`/staff/tickets/${ticket.id}`}
              title={ticket.subject}
              detail={`${ticket.category} · Updated ${showTime(ticket.updatedAt, zone)}`}
            >
              <TicketTags ticket={ticket} />
            </Row>
          ))}
        </List>
      </Section>
      <Confirm
        summary="Erase this person"
        open={'confirmEmail' in form.errors}
        action={`/staff/people/${profileId}/erase`}
        button="Erase everything about her"
      >
        <p className="notice waiting">
          Confirm the request with her first. Anyone could have typed it on the website, her
          employer included.
        </p>
        {open.length > 0 && (
          <p className="notice danger">
            Tickets still open: {open.length}. Read them before you erase.
          </p>
        )}
        <p>
          This removes her account, membership, bookings, enrollments and tickets, and cannot be
          undone. Earlier backups still hold her.
        </p>
        <Input
          name="confirmEmail"
          label="Type her email to confirm"
          type="email"
          autoComplete="off"
          required
        />
      </Confirm>
    </>
  );
}

export async function personPage(
  ctx: Context,
  viewer: StaffMember | null,
  id: string,
  form: FormState,
): Promise<ReactElement> {
  const zone = ctx.charity.timeZone;
  const profile = await getProfile(ctx.db.read, id);
  const membership = await getMembership(ctx, ctx.db.read, id);
  const tickets = viewer?.role === 'caseworker' && (await listTickets(ctx, id));
  return (
    <Page title={profile.fullName} tabTitle="Person" form={form}>
      <Section title="Details">
        <Facts
          facts={{
            Email: profile.email,
            Phone: <Phone number={profile.phone} />,
            Language: LANGUAGE_NAMES[profile.language],
            Nationality: profile.nationality,
            Joined: showTime(profile.createdAt, zone),
          }}
        />
      </Section>
      <MembershipSections membership={membership} zone={zone} today={today(ctx)} />
      {tickets && <Casework profileId={id} tickets={tickets} zone={zone} form={form} />}
    </Page>
  );
}
