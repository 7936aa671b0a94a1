import type { ReactElement } from 'react';

import { LENGTHS } from '@contract/limits';
import { type NewTicket, TICKET_CATEGORIES, ticketInput, URGENCIES } from '@contract/support';

import { Input, Select, TextArea } from '../../backoffice/fields';
import type { FormCheck, Unchecked } from '../../backoffice/form-check';
import { ProblemFields, readProblems } from './case-details';
import { CONTACT_WISHES } from './reaching-her';

export function readNewCase(form: FormCheck): Unchecked<NewTicket & { caseProblems?: string }> {
  const { category, subject, description, urgency, contactMethod } = ticketInput.shape;
  return {
    category: form.read('category', category),
    subject: form.read('subject', subject),
    description: form.read('description', description),
    urgency: form.read('urgency', urgency),
    contactMethod: form.read('contactMethod', contactMethod, form.values.contactMethod ?? 'Phone'),
    caseProblems: readProblems(form),
  };
}

export function NewCaseFields({ toldBy }: { toldBy: 'she' | 'someone' }): ReactElement {
  const { Phone, Message, App } = CONTACT_WISHES;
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
        label={toldBy === 'she' ? 'What she told you' : 'What was reported, and by whom'}
        rows={4}
        hint={`${LENGTHS.description.min} to ${LENGTHS.description.max} characters.`}
        required
      />
      <ProblemFields />
      <div className="grid">
        <Select name="category" label="Category" options={[...TICKET_CATEGORIES]} />
        <Select name="urgency" label="Urgency" options={[...URGENCIES]} />
        <Select
          name="contactMethod"
          label="Contact her by"
          options={
            toldBy === 'she' ? { Phone, Message, App } : { App: 'She has not said', Phone, Message }
          }
        />
      </div>
    </>
  );
}
