import type { FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';

import { LENGTHS } from '@contract/limits';
import type { Ticket } from '@contract/support';

import { TextArea } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { Page } from '../../backoffice/page';
import { Facts, LANGUAGE_NAMES, Phone, Section, Tag } from '../../backoffice/parts';
import type { Shown } from '../../backoffice/shown';
import { showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { getProfile } from '../accounts/service';
import { type CaseFile, type CaseMessage, openCaseFile } from './casework';
import { STATUSES, TicketTags } from './ticket-list';

const CONTACT_WISHES: Record<Ticket['contactMethod'], string> = {
  App: 'In the app only',
  Phone: 'Phone call',
  Message: 'Message to her phone',
};

const STATUS_BUTTONS = { InProgress: 'Mark in progress', Resolved: 'Mark resolved' };

function messageKey({ sequence }: CaseMessage): string {
  return `m${sequence}`;
}

export function ticketFacts({ ticket, thread }: CaseFile): Shown {
  const messages = thread.map((message) => [
    messageKey(message),
    { label: message.author === 'User' ? 'She wrote' : 'A colleague replied', text: message.body },
  ]);
  return {
    ...Object.fromEntries(messages),
    status: { label: 'Status', text: STATUSES[ticket.status].name },
  };
}

/** One form, so that a reply which is typed goes with whichever button is pressed. */
function ReplyForm({ file, language }: { file: CaseFile; language: string }): ReactElement {
  const { id, status: current } = file.ticket;
  return (
    <Form
      action={`/staff/tickets/${id}/reply`}
      button="Send reply"
      shown={ticketFacts(file)}
      otherButtons={Object.entries(STATUS_BUTTONS).map(
        ([status, label]) =>
          status !== current && (
            <button
              key={status}
              className="outline"
              name="status"
              value={status}
              formAction={`/staff/tickets/${id}/status`}
              formNoValidate
            >
              {label}
            </button>
          ),
      )}
    >
      <TextArea
        name="body"
        label="Reply"
        rows={4}
        hint={`She reads ${language}. Others may see her screen. Up to ${LENGTHS.body.max} characters. Each button sends what you type here.`}
        required
      />
    </Form>
  );
}

export async function ticketPage(
  ctx: Context,
  id: string,
  { returned }: FastifyRequest,
): Promise<ReactElement> {
  const file = await openCaseFile(ctx, id);
  const { ticket, thread } = file;
  const profile = await getProfile(ctx.db.read, ticket.profileId);
  const language = LANGUAGE_NAMES[profile.language];
  // New to the team, or new to the caseworker whose form has come back.
  const fresh = thread.filter(
    (message) => message.isUnread || returned?.changes?.[messageKey(message)],
  );
  return (
    <Page
      title={ticket.subject}
      tabTitle="Ticket"
      intro={<TicketTags ticket={{ ...ticket, unreadForStaff: 0 }} />}
    >
      {fresh[0] && fresh[0].sequence > 0 && (
        <p className="notice new">
          <a href={`#${messageKey(fresh[0])}`}>
            {fresh.length === 1
              ? 'There is a new message'
              : `There are ${fresh.length} new messages`}
          </a>
        </p>
      )}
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
          <div
            key={message.sequence}
            id={messageKey(message)}
            className={`message ${message.author}`}
          >
            <small>
              {message.author === 'Staff' ? 'Staff' : profile.fullName} ·{' '}
              {showTime(message.sentAt, ctx.charity.timeZone)}
            </small>{' '}
            {fresh.includes(message) && <Tag tone="new">New</Tag>}
            <p>{message.body}</p>
          </div>
        ))}
        {ticket.status !== 'Closed' && <ReplyForm file={file} language={language} />}
      </Section>
    </Page>
  );
}
