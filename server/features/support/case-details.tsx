// The few fixed facts that caseworkers keep on a case.

import type { ReactElement } from 'react';
import type { z } from 'zod';

import { oneOf, text } from '@contract/fields';
import { LENGTHS } from '@contract/limits';
import { byUrgency, type Problem, PROBLEMS } from '@contract/problems';
import { TICKET_CATEGORIES, URGENCIES } from '@contract/support';

import { Checkboxes, Input, Select } from '../../backoffice/fields';
import { Confirm } from '../../backoffice/form';
import type { FormCheck } from '../../backoffice/form-check';
import { allValues } from '../../backoffice/form-state';
import { amount, showMoney } from '../../backoffice/money';
import { Facts } from '../../backoffice/parts';
import { editable, type Shown } from '../../backoffice/shown';
import type { Reader } from '../../platform/db/database';
import { optional, orNone } from '../../platform/optional-field';
import { getProfileRow } from '../accounts/service';
import type { CaseUpdate } from './casework';
import { nameProblems, PROBLEM_FACTS } from './problems';
import { NOT_ON_RECORD } from './ticket-list';
import { type FullTicket, getTicketRow } from './tickets';

export const OUTCOMES = [
  'Advice given',
  'Settled with her employer',
  'Pay recovered',
  'Referred on',
  'Sheltered',
  'No further contact',
  'Other',
] as const;

export const ABOUT_LENGTH = { min: 0, max: 300 };

const shortText = (limit: { max: number }): z.ZodType<string | null | undefined> =>
  text({ ...limit, min: 0 })
    .transform((typed) => typed || null)
    .optional();

export function detailFacts(ticket: FullTicket, currency: string): Shown {
  const money = (name: string, label: string, cents: number | null): Shown =>
    cents === null
      ? editable(name, label, '')
      : editable(name, label, showMoney(cents, currency), (cents / 100).toFixed(2));
  const { caseProblems } = ticket;
  return {
    ...editable('title', 'Title', ticket.title ?? ''),
    ...((ticket.about || !ticket.profileId) &&
      editable('about', 'What is known of her', ticket.about ?? '')),
    problems: {
      label: 'Problems',
      text: nameProblems(caseProblems),
      fields: { problems: ['', ...PROBLEMS.filter((problem) => caseProblems.includes(problem))] },
    },
    ...editable('urgency', 'Urgency', ticket.urgency),
    ...editable('category', 'Category', ticket.category),
    ...editable('referredTo', 'Referred to', ticket.referredTo ?? ''),
    ...money('claimed', 'Money claimed', ticket.claimedCents),
    ...money('recovered', 'Money recovered', ticket.recoveredCents),
    ...editable('outcome', 'Outcome', ticket.outcome ?? ''),
  };
}

/** So that a case which a colleague has moved meanwhile is never shown to that other person. */
export async function whoseFact(db: Reader, ticketId: string): Promise<Shown> {
  const { profileId } = await getTicketRow(db, ticketId);
  const name = profileId ? (await getProfileRow(db, profileId)).fullName : NOT_ON_RECORD;
  return editable('whose', 'It is about', name, profileId ?? '');
}

/** With commas between. Undefined if the post leaves them out. */
export function readProblems(form: FormCheck): string | undefined {
  if (form.values.problems === undefined) return undefined;
  const ticked = allValues(form.values, 'problems').filter(Boolean);
  const problems = byUrgency(ticked as Problem[]);
  if (problems.length < new Set(ticked).size) form.refuse('problems', 'Choose from these.');
  return problems.join();
}

export function readDetails(form: FormCheck): Pick<CaseUpdate, 'urgency' | 'details'> {
  return {
    urgency: form.read('urgency', optional(oneOf(URGENCIES))),
    details: {
      title: form.read('title', shortText(LENGTHS.subject)),
      about: form.read('about', shortText(ABOUT_LENGTH)),
      caseProblems: readProblems(form),
      category: form.read('category', optional(oneOf(TICKET_CATEGORIES))),
      referredTo: form.read('referredTo', shortText(LENGTHS.subject)),
      claimedCents: form.read('claimed', amount.optional()),
      recoveredCents: form.read('recovered', amount.optional()),
      outcome: form.read('outcome', orNone(oneOf(OUTCOMES))),
    },
  };
}

export function ProblemFields(): ReactElement {
  const options = Object.fromEntries(
    PROBLEMS.map((problem) => [problem, PROBLEM_FACTS[problem].name]),
  );
  return (
    <>
      {/* A browser posts nothing for boxes that are all unticked. */}
      <input type="hidden" name="problems" value="" />
      <div className="problems">
        <Checkboxes name="problems" label="Problems" options={options} />
      </div>
    </>
  );
}

export function CaseDetails({
  ticket,
  currency,
}: {
  ticket: FullTicket;
  currency: string;
}): ReactElement {
  const shown = detailFacts(ticket, currency);
  const listed = Object.entries(shown).filter(
    ([name]) => !['title', 'urgency', 'about'].includes(name),
  );
  return (
    <>
      <Facts facts={Object.fromEntries(listed.map(([, fact]) => [fact.label, fact.text]))} />
      <Confirm
        summary="Edit the title and details"
        action={`/staff/tickets/${ticket.id}/triage`}
        button="Save details"
        tone="outline"
        shown={shown}
      >
        <p>Of these, she sees only the urgency and category.</p>
        <Input name="title" label="Title, in English" hint="Left empty, it is her subject." />
        {shown.about && <Input name="about" label="What is known of her" />}
        <ProblemFields />
        <Select name="urgency" label="Urgency" options={[...URGENCIES]} />
        <Select name="category" label="Category" options={[...TICKET_CATEGORIES]} />
        <Input name="referredTo" label="Referred to" />
        <Input name="claimed" label={`Money claimed (${currency})`} inputMode="decimal" />
        <Input name="recovered" label={`Money recovered (${currency})`} inputMode="decimal" />
        <Select name="outcome" label="How it ended" options={['', ...OUTCOMES]} />
      </Confirm>
    </>
  );
}
