import type { ReactElement } from 'react';

import { LENGTHS } from '@contract/limits';
import type { Ticket } from '@contract/support';

import { Form, TextArea } from '../../backoffice/form-parts';
import type { FormState } from '../../backoffice/form-state';
import { Page } from '../../backoffice/page';
import { Facts, LANGUAGE_NAMES, Phone, Section } from '../../backoffice/parts';
import { showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { getProfile } from '../accounts/service';
import { openTicket } from './casework';
import { TicketTags } from './ticket-list';
import { listMessages } from './tickets';

const CONTACT_WISHES: Record<Ticket['contactMethod'], string> = {
  App: 'In the app only',
  Phone: 'Phone call',
  Message: 'Message to her phone',
};

const STATUS_BUTTONS = { InProgress: 'Mark in progress', Resolved: 'Mark resolved' };

export async function ticketPage(ctx: Context, id: string, form: FormState): Promise<ReactElement> {
  const ticket = await openTicket(ctx, id);
  const profile = await getProfile(ctx.db.read, ticket.profileId);
  const thread = [
    { id, author: 'User', body: ticket.description, sentAt: ticket.createdAt },
    ...(await listMessages(ctx.db.read, { ticketId: id })),
  ];
  const isClosed = ticket.status === 'Closed';
  const language = LANGUAGE_NAMES[profile.language];
  return (
    <Page
      title={ticket.subject}
      tabTitle="Ticket"
      intro={<TicketTags ticket={ticket} />}
      form={form}
    >
      <Section title="Who is asking">
        <Facts
          facts={{
            Name: <a href={`/staff/people/${profile.id}`}>{profile.fullName}</a>,
            Language: language,
            'Contact her by': <strong>{CONTACT_WISHES[ticket.contactMethod]}</strong>,
            Phone: <Phone number={profile.phone} />,
            Category: ticket.category,
          }}
        />
      </Section>
      <Section title="Messages">
        {thread.map((message) => (
          <div key={message.id} className={`message ${message.author}`}>
            <small>
              {message.author === 'Staff' ? 'Staff' : profile.fullName} ·{' '}
              {showTime(message.sentAt, ctx.charity.timeZone)}
            </small>
            <p>{message.body}</p>
          </div>
        ))}
        {(!isClosed || form.values.body) && (
          <Form action={`/staff/tickets/${id}/reply`} button="Send reply">
            <TextArea
              name="body"
              label="Reply"
              rows={4}
              hint={`She reads ${language}. Others may see her screen. Up to ${LENGTHS.body.max} characters.`}
              required
            />
          </Form>
        )}
      </Section>
      {isClosed || (
        <form className="buttons" method="post" action={`/staff/tickets/${id}/status`}>
          {Object.entries(STATUS_BUTTONS).map(
            ([status, label]) =>
              status !== ticket.status && (
                <button key={status} className="outline" name="status" value={status}>
                  {label}
                </button>
              ),
          )}
        </form>
      )}
    </Page>
  );
}
