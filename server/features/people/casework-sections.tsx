import type { ReactElement } from 'react';

import type { Instant } from '@contract/dates';

import { Checkbox, Input } from '../../backoffice/fields';
import { Confirm } from '../../backoffice/form';
import { Section } from '../../backoffice/parts';
import type { Shown } from '../../backoffice/shown';
import type { ProfileRow } from '../../platform/db/tables';
import { hasAccount } from '../accounts/service';
import { type AccountHolder, HolderCheck } from '../support/account-holder';
import { NewCaseFields } from '../support/new-case-fields';
import { HerTickets } from '../support/ticket-list';
import type { FullTicket } from '../support/tickets';

// The parts of her page that only a caseworker sees.

/** An erasure must not take with it something that she has only just written. */
export function erasureFacts(tickets: FullTicket[]): Shown {
  const unread = tickets.reduce((sum, { unreadForStaff }) => sum + unreadForStaff, 0);
  return {
    tickets: { label: 'Her tickets', text: String(tickets.length) },
    unread: { label: 'Messages of hers that nobody has read', text: String(unread) },
  };
}

interface Props {
  profile: ProfileRow;
  tickets: FullTicket[];
  holder: AccountHolder | undefined;
  zone: string;
  now: Instant;
}

export function HerCaseFields({
  profile,
  holder,
  zone,
}: Pick<Props, 'profile' | 'holder' | 'zone'>): ReactElement {
  return (
    <>
      <NewCaseFields toldBy="she" />
      {hasAccount(profile) && (
        <>
          <Checkbox name="showInApp" label="Show it in her app, with these words. Ask her first." />
          <HolderCheck holder={holder} zone={zone} />
        </>
      )}
    </>
  );
}

export function TicketsSection({ profile, tickets, holder, zone, now }: Props): ReactElement {
  return (
    <Section title="Tickets">
      <HerTickets tickets={tickets} zone={zone} now={now} empty="She has no tickets." />
      <Confirm
        summary="Open a case for her"
        action={`/staff/people/${profile.id}/tickets`}
        button="Open the case"
        tone="outline"
      >
        <HerCaseFields {...{ profile, holder, zone }} />
      </Confirm>
      {profile.pinHash && (
        <Confirm
          summary="Clear her PIN"
          action={`/staff/people/${profile.id}/clear-pin`}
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
  );
}

export function DataSection({ profile, tickets }: Props): ReactElement {
  const open = tickets.filter(({ dueAt }) => dueAt !== null);
  const data = `/staff/people/${profile.id}/data`;
  return (
    <>
      <Section title="A copy of her data">
        <p>
          If she asks what is held about her, give her this copy. It has her tickets as her app
          shows them, and no PIN protects it, so give it only to her.
        </p>
        <p>
          <a className="button outline" href={`${data}?view=hers`}>
            Download her copy
          </a>
        </p>
        <p className="quiet">
          For a legal request, <a href={data}>download the whole record</a>. It adds private notes,
          the log, and cases that are not in her app, any of which may name other people.
        </p>
      </Section>
      <Section title="If she asks to be erased">
        <Confirm
          summary="Erase this person"
          shown={erasureFacts(tickets)}
          action={`/staff/people/${profile.id}/erase`}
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
            label={`Type her ${profile.email ? 'email' : 'name'} to confirm`}
            autoComplete="off"
            required
          />
        </Confirm>
      </Section>
    </>
  );
}
