// The one form of a case: a reply, a note, its owner and its next day.

import { type ReactElement, use } from 'react';
import type { z } from 'zod';

import { textIn } from '@contract/charity';
import { addYears } from '@contract/dates';
import { anyText, oneOf, plainDate, text } from '@contract/fields';
import type { Language } from '@contract/languages';
import { LENGTHS } from '@contract/limits';
import { isSettled } from '@contract/support';

import { Input, Select, TextArea } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { FormCheck } from '../../backoffice/form-check';
import { CurrentForm, firstValue, type FormValues, HIDDEN } from '../../backoffice/form-state';
import { LANGUAGE_NAMES } from '../../backoffice/parts';
import { editable, type Shown } from '../../backoffice/shown';
import { showDate } from '../../backoffice/times';
import { nameOf } from '../../backoffice/viewer';
import { type Hub, today } from '../../platform/context';
import type { TicketRow } from '../../platform/db/tables';
import { optional, orNone } from '../../platform/optional-field';
import type { CharitySettings } from '../../platform/settings';
import { PhotoField } from '../pictures/photo-field';
import { chosenDay, dayToPark, needsAttention } from './attention';
import { OUTCOMES } from './case-details';
import { clockOf } from './case-events';
import type { CaseFile } from './case-file';
import type { CaseUpdate } from './casework';
import type { Caseworker } from './caseworkers';
import { attachmentAddress, PhraseFields, readReply, VoiceField } from './reply-fields';
import { inWords } from './thread';
import { STATUSES } from './ticket-list';
import type { FullTicket } from './tickets';

const WRITERS = { User: 'She wrote', Staff: 'A colleague replied', note: 'A colleague noted' };

export function ownerFact({ ownerId }: Pick<TicketRow, 'ownerId'>, team: Caseworker[]): Shown {
  const owner = team.find(({ id }) => id === ownerId);
  return editable('ownerId', 'Owner', owner ? nameOf(owner) : 'Nobody', owner?.id ?? '');
}

/** With its alert, since an owner who answers one is the owner still. */
export function alertFacts(
  ticket: Pick<TicketRow, 'ownerId' | 'alertingSince'>,
  team: Caseworker[],
): Shown {
  const alert = { label: 'Alert', text: ticket.alertingSince ? 'Sounding' : 'Stopped' };
  return { ...ownerFact(ticket, team), alert };
}

export function threadFacts({ ticket, thread }: CaseFile): Shown {
  return Object.fromEntries(
    thread.map((entry) => [
      entry.key,
      { label: WRITERS[entry.kind], text: inWords(entry, ticket) },
    ]),
  );
}

export function caseFacts(hub: Hub, file: CaseFile, team: Caseworker[]): Shown {
  const { ticket } = file;
  const day = chosenDay(ticket, clockOf(hub));
  return {
    ...threadFacts(file),
    status: { label: 'Status', text: STATUSES[ticket.status].name },
    ...ownerFact(ticket, team),
    ...editable('followUpOn', 'Next day', showDate(day) ?? 'None is chosen', day ?? ''),
    ...editable('outcome', 'Outcome', ticket.outcome ?? ''),
  };
}

/** A field that is left out stays as it is, and an empty owner or day clears it. */
export function readOwnerAndDay(hub: Hub, form: FormCheck): Pick<CaseUpdate, 'ownerId' | 'day'> {
  const day = plainDate
    .refine((date) => date >= today(hub), 'This is before today. Check the year.')
    .refine(
      (date) => date < addYears(today(hub), 1),
      'This is a year or more ahead. Check the year.',
    );
  return {
    ownerId: form.read('ownerId', orNone(anyText)),
    day: form.read('followUpOn', orNone(day)),
  };
}

export function canBeRepliedTo({ status, hidden }: FullTicket): boolean {
  return status !== 'Closed' && !hidden;
}

export const STATUS_FIELD = oneOf(['InProgress', 'Resolved']);

export function readCaseForm(
  hub: Hub,
  values: FormValues,
  status: z.ZodType<CaseUpdate['status']>,
): CaseUpdate {
  const form = new FormCheck(values);
  const update: CaseUpdate = {
    ...readOwnerAndDay(hub, form),
    messages: readReply(form),
    note: form.read('note', text({ ...LENGTHS.body, min: 0 }).default('')),
    status: form.read('status', status),
    details: { outcome: form.read('outcome', optional(oneOf(OUTCOMES))) },
  };
  // A program that posts without our page is not asked.
  if (update.status === 'Resolved' && !update.details?.outcome && HIDDEN.key in values)
    form.refuse('outcome', 'Choose how it ended.');
  return form.finish({ update }).update;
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

interface Props {
  hub: Hub;
  file: CaseFile;
  team: Caseworker[];
  language: Language;
}

/** Open if what is in it is filled in or wrong, so that nothing is sent or refused unseen. */
function Fold(props: {
  summary: string;
  fields: string[];
  children: ReactElement | ReactElement[];
}): ReactElement {
  const { values, errors } = use(CurrentForm);
  return (
    <details
      className="more"
      open={props.fields.some((name) => firstValue(values, name) || errors[name])}
    >
      <summary>{props.summary}</summary>
      {props.children}
    </details>
  );
}

function ReplyFields({ hub, file: { ticket }, language }: Props): ReactElement {
  const { savedReplies = [] } = hub.charity;
  return (
    <>
      <PhraseFields language={language} />
      <TextArea
        name="body"
        label="Reply"
        rows={3}
        lang={language}
        hint={`She reads ${LANGUAGE_NAMES[language]}. Others may see her screen. Up to ${LENGTHS.body.max} characters.`}
      />
      <Fold summary="Voice note or photo" fields={['voice', 'voiceId', 'photo', 'pictureId']}>
        <VoiceField ticketId={ticket.id} />
        <PhotoField
          label="Photo"
          hint="Only she and caseworkers can see it."
          addressOf={(id) => attachmentAddress(ticket.id, 'photo', id)}
        />
      </Fold>
      {savedReplies.length > 0 && (
        <details className="more saved-replies" id="saved">
          <summary>Saved replies</summary>
          {savedReplies.map((saved, index) => (
            <button
              key={index}
              className="outline"
              name="savedReply"
              value={index}
              formAction={`/staff/tickets/${ticket.id}/reply#saved`}
            >
              {saved.en} {!saved[language] && <small>(only in English)</small>}
            </button>
          ))}
        </details>
      )}
    </>
  );
}

/** A case may close while a reply is being typed, which is then shown so that it is not lost. */
function NoReply({ why }: { why: string }): ReactElement {
  const unsent = firstValue(use(CurrentForm).values, 'body');
  return (
    <>
      <p className="quiet">{why}, so you cannot reply here. Keep its record in private notes.</p>
      {unsent && <p className="notice waiting prose">{`Not sent: ${unsent}`}</p>}
    </>
  );
}

function dayHint({ hub, file: { ticket } }: Props, takesReply: boolean): string {
  const clock = clockOf(hub);
  if (chosenDay(ticket, clock)) return 'It needs attention again on that day, or when she writes.';
  const parked =
    ticket.parkedUntil &&
    !needsAttention(ticket, clock.now) &&
    `It is parked until ${showDate(ticket.parkedUntil)}. `;
  const ifEmpty = takesReply
    ? `Left empty, a reply parks it until ${showDate(dayToPark(ticket, clock))}.`
    : 'A day parks it until then.';
  return (parked || '') + ifEmpty;
}

/** Each button sends all that is filled in. */
export function CaseForm(props: Props): ReactElement {
  const { hub, file, team } = props;
  const { ticket } = file;
  const page = `/staff/tickets/${ticket.id}`;
  const isClosed = ticket.status === 'Closed';
  const takesReply = canBeRepliedTo(ticket);
  const owners = {
    '': 'Nobody',
    ...Object.fromEntries(team.map((member) => [member.id, nameOf(member)])),
  };
  const statusButton = (status: CaseUpdate['status'], label: string): ReactElement => (
    <button className="outline" name="status" value={status} formAction={`${page}/status`}>
      {label}
    </button>
  );
  const resolving = !isClosed && (
    <Fold summary="Resolve this case" fields={['outcome']}>
      <Select
        name="outcome"
        label="Outcome"
        options={['', ...OUTCOMES]}
        hint="She does not see this."
      />
      {statusButton('Resolved', takesReply ? 'Send, and mark resolved' : 'Mark resolved')}
    </Fold>
  );
  return (
    <Form
      action={`${page}/reply`}
      button={takesReply ? 'Send' : 'Save'}
      shown={caseFacts(hub, file, team)}
      hasFile
      otherButtons={
        !isClosed &&
        ticket.status !== 'InProgress' &&
        statusButton('InProgress', isSettled(ticket) ? 'Open it again' : 'Mark in progress')
      }
      below={resolving}
    >
      {takesReply ? (
        <ReplyFields {...props} />
      ) : (
        <NoReply why={isClosed ? 'This case is closed' : 'This case is not in her app'} />
      )}
      <div className="note-field">
        <TextArea
          name="note"
          label="Private note"
          rows={2}
          hint="Only caseworkers see this. It is never sent to her."
        />
      </div>
      <div className="grid">
        <Select name="ownerId" label="Owner" options={owners} />
        <Input name="followUpOn" label="Next day" type="date" hint={dayHint(props, takesReply)} />
      </div>
    </Form>
  );
}
