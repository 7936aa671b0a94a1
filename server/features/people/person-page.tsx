import type { FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';

import { isSettled } from '@contract/support';

import { Input } from '../../backoffice/fields';
import { Confirm } from '../../backoffice/form';
import { Page } from '../../backoffice/page';
import { Facts, LANGUAGE_NAMES, Phone, Section } from '../../backoffice/parts';
import type { Shown } from '../../backoffice/shown';
import { showTime } from '../../backoffice/times';
import { type Context, today } from '../../platform/context';
import { getProfile } from '../accounts/service';
import { getMembershipFile } from '../membership/decisions';
import { MembershipSections } from '../membership/sections';
import { listTickets } from '../support/service';
import { NewCaseFields } from '../support/ticket-forms';
import { HerTickets } from '../support/ticket-list';
import { type FullTicket, isInQueue } from '../support/tickets';

/** An erasure must not take with it something that she has only just written. */
export function erasureFacts(tickets: FullTicket[]): Shown {
  const unread = tickets.reduce((sum, { unreadForStaff }) => sum + unreadForStaff, 0);
  return {
    tickets: { label: 'Her tickets', text: String(tickets.length) },
    unread: { label: 'Messages of hers that nobody has read', text: String(unread) },
  };
}

interface CaseworkProps {
  profileId: string;
  hasPin: boolean;
  tickets: FullTicket[];
  zone: string;
}

function Casework({ profileId, hasPin, tickets, zone }: CaseworkProps): ReactElement {
  const open = tickets.filter((ticket) => !isSettled(ticket) || isInQueue(ticket));
  return (
    <>
      <Section title="Tickets">
        <HerTickets tickets={tickets} zone={zone} empty="She has no tickets." />
        <Confirm
          summary="Open a case for her"
          action={`/staff/people/${profileId}/tickets`}
          button="Open the case"
          tone="outline"
        >
          <NewCaseFields />
        </Confirm>
        {hasPin && (
          <Confirm
            summary="Clear her PIN"
            action={`/staff/people/${profileId}/clear-pin`}
            button="Yes, clear her PIN"
          >
            <p className="notice waiting">
              Check first that it is she who asks: in person, or on a video call. Her employer may
              hold her phone and read her mail. Once the PIN is gone, whoever has her phone can read
              her tickets.
            </p>
          </Confirm>
        )}
      </Section>
      <Confirm
        summary="Erase this person"
        shown={erasureFacts(tickets)}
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
  id: string,
  { staff }: FastifyRequest,
): Promise<ReactElement> {
  const zone = ctx.charity.timeZone;
  const profile = await getProfile(ctx.db.read, id);
  const file = await getMembershipFile(ctx, ctx.db.read, id);
  const tickets = staff?.role === 'caseworker' && (await listTickets(ctx.db.read, id, ctx.now()));
  return (
    <Page
      title={profile.fullName}
      tabTitle="Person"
      back={{ label: 'People', href: '/staff/people' }}
    >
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
      <MembershipSections file={file} zone={zone} today={today(ctx)} />
      {tickets && <Casework profileId={id} hasPin={profile.hasPin} tickets={tickets} zone={zone} />}
    </Page>
  );
}
