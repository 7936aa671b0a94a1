import type { ReactElement } from 'react';

import { textIn } from '@contract/charity';
import type { Language } from '@contract/languages';
import { LENGTHS } from '@contract/limits';
import { TICKET_CATEGORIES, URGENCIES } from '@contract/support';

import { Checkbox, Input, Select, TextArea } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { firstValue, type FormValues } from '../../backoffice/form-state';
import { LANGUAGE_NAMES } from '../../backoffice/parts';
import { editable, type Shown } from '../../backoffice/shown';
import { showDate } from '../../backoffice/times';
import { nameOf, type StaffMember } from '../../backoffice/viewer';
import type { TicketRow } from '../../platform/db/tables';
import type { CharitySettings } from '../../platform/settings';
import { PhotoField } from '../pictures/photo-field';
import type { CaseFile, Triage } from './casework';
import { CONTACT_WISHES } from './reaching-her';
import { attachmentAddress, PhraseFields, VoiceField } from './reply-fields';
import { inWords } from './thread';
import { COMEBACKS, STATUSES } from './ticket-list';
import type { FullTicket } from './tickets';

export const OUTCOMES = [
  'Advice given',
  'Settled with her employer',
  'Pay recovered',
  'Referred on',
  'Sheltered',
  'No further contact',
  'Other',
] as const;

const STATUS_BUTTONS = { InProgress: 'Mark in progress', Resolved: 'Mark resolved' };
const WRITERS = { User: 'She wrote', Staff: 'A colleague replied', note: 'A colleague noted' };

export function ticketFacts({ ticket, thread }: CaseFile): Shown {
  return {
    ...Object.fromEntries(
      thread.map((entry) => [
        entry.key,
        { label: WRITERS[entry.kind], text: inWords(entry, ticket) },
      ]),
    ),
    status: { label: 'Status', text: STATUSES[ticket.status].name },
    cameBack: {
      label: 'Back in the queue',
      text: ticket.cameBack ? COMEBACKS[ticket.cameBack] : 'No',
    },
  };
}

/** The form's values, with the saved reply that its button names added to what is typed. */
export function withSavedReply(
  values: FormValues,
  { savedReplies = [] }: CharitySettings,
  language: Language,
): FormValues {
  const saved = savedReplies[Number(firstValue(values, 'savedReply'))];
  if (!saved) return values;
  return {
    ...values,
    body: `${firstValue(values, 'body') ?? ''}\n${textIn(saved, language)}`.trimStart(),
  };
}

interface ReplyProps {
  file: CaseFile;
  language: Language;
  charity: CharitySettings;
}

/** One form, so that a reply which is typed goes with whichever button is pressed. */
export function ReplyForm({ file, language, charity }: ReplyProps): ReactElement {
  const { id, status: current, hidden } = file.ticket;
  const page = `/staff/tickets/${id}`;
  const { savedReplies = [] } = charity;
  const statusButtons = Object.entries(STATUS_BUTTONS).map(
    ([status, label]) =>
      (status !== current || status === 'Resolved') && (
        <button
          key={status}
          className="outline"
          name="status"
          value={status}
          formAction={`${page}/status`}
        >
          {label}
        </button>
      ),
  );
  const outcome = (
    <Select
      name="outcome"
      label="Outcome, for Mark resolved"
      options={['', ...OUTCOMES]}
      hint="She does not see this."
    />
  );
  if (hidden) {
    const next = current === 'Resolved' ? 'InProgress' : 'Resolved';
    return (
      <Form
        action={`${page}/status`}
        button={STATUS_BUTTONS[next]}
        tone="outline"
        shown={ticketFacts(file)}
      >
        <p>
          This case is not in her app, so you cannot reply here. Keep its record in private notes.
        </p>
        <input type="hidden" name="status" value={next} />
        {next === 'Resolved' && outcome}
      </Form>
    );
  }
  return (
    <Form
      action={`${page}/reply`}
      button="Send reply"
      shown={ticketFacts(file)}
      hasFile
      otherButtons={statusButtons}
    >
      <PhraseFields language={language} />
      <TextArea
        name="body"
        label="Reply"
        rows={4}
        lang={language}
        hint={`She reads ${LANGUAGE_NAMES[language]}. Others may see her screen. Up to ${LENGTHS.body.max} characters. Each button sends what you type here.`}
      />
      {savedReplies.length > 0 && (
        <details className="more saved-replies" id="saved">
          <summary>Saved replies</summary>
          {savedReplies.map((saved, index) => (
            <button
              key={index}
              className="outline"
              name="savedReply"
              value={index}
              formAction={`${page}/reply#saved`}
            >
              {saved.en} {!saved[language] && <small>(only in English)</small>}
            </button>
          ))}
        </details>
      )}
      <div className="grid">
        <div>
          <PhotoField
            label="Photo"
            hint="Only she and caseworkers can see it."
            addressOf={(photoId) => attachmentAddress(id, 'photo', photoId)}
          />
        </div>
        <VoiceField ticketId={id} />
      </div>
      {outcome}
    </Form>
  );
}

export function DealtWithForm({ file }: { file: CaseFile }): ReactElement {
  return (
    <Form
      action={`/staff/tickets/${file.ticket.id}/dealt-with`}
      button="Dealt with"
      tone="outline"
      shown={ticketFacts(file)}
    >
      <p>
        It stays in the queue until you reply, mark it, set a new day to follow up or press this.
      </p>
    </Form>
  );
}

export function NoteForm({ id }: { id: string }): ReactElement {
  return (
    <Form action={`/staff/tickets/${id}/note`} button="Save private note" tone="outline">
      <TextArea
        name="body"
        label="Private note"
        rows={2}
        hint="Only caseworkers see this. It is never sent to her."
        required
      />
    </Form>
  );
}

export function triageFacts(ticket: Pick<TicketRow, keyof Triage>, team: StaffMember[]): Shown {
  const owner = team.find(({ id }) => id === ticket.ownerId);
  return {
    ...editable('urgency', 'Urgency', ticket.urgency),
    ...editable('category', 'Category', ticket.category),
    ...editable('ownerId', 'Owner', owner ? nameOf(owner) : 'Nobody', owner?.id ?? ''),
    ...editable(
      'followUpOn',
      'Follow up on',
      showDate(ticket.followUpOn) ?? '',
      ticket.followUpOn ?? '',
    ),
  };
}

export function TriageForm({
  ticket,
  team,
}: {
  ticket: FullTicket;
  team: StaffMember[];
}): ReactElement {
  const owners = {
    '': 'Nobody',
    ...Object.fromEntries(team.map((member) => [member.id, nameOf(member)])),
  };
  return (
    <Form
      action={`/staff/tickets/${ticket.id}/triage`}
      button="Save triage"
      tone="outline"
      shown={triageFacts(ticket, team)}
    >
      <Select name="ownerId" label="Owner" options={owners} />
      <Select name="urgency" label="Urgency" options={[...URGENCIES]} />
      <Select name="category" label="Category" options={[...TICKET_CATEGORIES]} />
      <Input
        name="followUpOn"
        label="Follow up on"
        type="date"
        hint="On that day it returns to the queue."
      />
    </Form>
  );
}

/** On her page. */
export function NewCaseFields({ usesApp }: { usesApp: boolean }): ReactElement {
  return (
    <>
      <Input
        name="subject"
        label="Subject"
        hint={`${LENGTHS.subject.min} to ${LENGTHS.subject.max} characters.`}
        required
      />
      <TextArea
        name="description"
        label="What she told you"
        rows={4}
        hint={`${LENGTHS.description.min} to ${LENGTHS.description.max} characters.`}
        required
      />
      <div className="grid">
        <Select name="category" label="Category" options={[...TICKET_CATEGORIES]} />
        <Select name="urgency" label="Urgency" options={[...URGENCIES]} />
        <Select
          name="contactMethod"
          label="Contact her by"
          options={{
            Phone: CONTACT_WISHES.Phone,
            Message: CONTACT_WISHES.Message,
            App: CONTACT_WISHES.App,
          }}
        />
      </div>
      {usesApp && (
        <Checkbox name="showInApp" label="Show it in her app, with these words. Ask her first." />
      )}
    </>
  );
}
