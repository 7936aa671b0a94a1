// Opening a case that did not come through the app, joining one to a record, and erasing one.

import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';

import { anyText, plainCharacters, text } from '@contract/fields';
import { PAGE_SIZE } from '@contract/limits';

import { staffAction } from '../../backoffice/action';
import { Input } from '../../backoffice/fields';
import { Confirm, Form } from '../../backoffice/form';
import { FormCheck } from '../../backoffice/form-check';
import { firstValue } from '../../backoffice/form-state';
import { FilterForm, readFilter } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { List, Section } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import { type Context, today } from '../../platform/context';
import { invalid, noLongerApplies, parseInput } from '../../platform/errors';
import { type ById, CASEWORKER } from '../../platform/http/route-options';
import { optional } from '../../platform/optional-field';
import { getProfileRow } from '../accounts/service';
import { findHolderToCheck, requireHolderChecked } from '../support/account-holder';
import { ABOUT_LENGTH, whoseFact } from '../support/case-details';
import { getCaseFile } from '../support/case-file';
import { threadFacts } from '../support/case-form';
import { moveCase, type NewCase, openCase, showInApp } from '../support/casework';
import { NewCaseFields, readNewCase } from '../support/new-case-fields';
import { ticketPage } from '../support/ticket-page';
import { getTicketRow } from '../support/tickets';
import { HerCaseFields } from './casework-sections';
import { eraseCase } from './erasure';
import { readFields } from './fields';
import { personPage } from './person-page';
import { PersonRow } from './person-row';
import { listRecords, type PersonRecord } from './records';
import { findPeople, searchFilter } from './search';

const NEW_CASE = '/staff/tickets/new';
const OPENED = { name: 'ticket.create', says: 'The case is open, and is yours.' };

async function personSearch(
  ctx: Context,
  request: FastifyRequest,
  action: string,
  choice: (person: PersonRecord) => ReactNode,
): Promise<ReactElement> {
  const [db, { filter, form }] = [ctx.db.read, readFilter(searchFilter, request)];
  const people = filter?.q && (await listRecords(db, await findPeople(db, filter.q, PAGE_SIZE)));
  return (
    <>
      <FilterForm action={action} button="Search" form={form}>
        <Input name="q" label="Name, phone or number" />
      </FilterForm>
      {people && (
        <List empty="No record matches. Try a part of her name or number.">
          {people.map((person) => (
            <PersonRow key={person.id} person={person} today={today(ctx)}>
              {choice(person)}
            </PersonRow>
          ))}
        </List>
      )}
    </>
  );
}

async function newCasePage(ctx: Context, request: FastifyRequest): Promise<ReactElement> {
  const person = readFilter(z.object({ person: optional(anyText) }), request).filter?.person;
  if (person) {
    const profile = await getProfileRow(ctx.db.read, person);
    const holder = await findHolderToCheck(ctx.db.read, person);
    return (
      <Page
        title="New case"
        intro={`For ${profile.fullName}.`}
        back={{ label: 'Someone else', href: NEW_CASE }}
      >
        <section>
          <Form action={`/staff/people/${person}/tickets`} button="Open the case">
            <HerCaseFields profile={profile} holder={holder} zone={ctx.charity.timeZone} />
          </Form>
        </section>
      </Page>
    );
  }
  const search = await personSearch(ctx, request, NEW_CASE, ({ id }) => (
    <a className="button outline" href={`${NEW_CASE}?person=${id}`}>
      It is about her
    </a>
  ));
  return (
    <Page title="New case" back={{ label: 'Tickets', href: '/staff/tickets' }}>
      <Section title="About someone on record">{search}</Section>
      <Section title="About someone else">
        <Form action="/staff/tickets" button="Open the case">
          <Input
            name="about"
            label="What is known of her"
            hint="Optional: a name, an address, or how she looks. You can join the case to a record later."
          />
          <Input name="phone" label="Her phone" type="tel" hint="Optional." />
          <NewCaseFields toldBy="someone" />
        </Form>
      </Section>
    </Page>
  );
}

async function whosePage(ctx: Context, id: string, request: FastifyRequest): Promise<ReactElement> {
  const { number, profileId, about, hidden } = await getTicketRow(ctx.db.read, id);
  const action = `/staff/tickets/${id}/person`;
  const shown = await whoseFact(ctx.db.read, id);
  const search = await personSearch(ctx, request, action, (person) => (
    <Confirm
      summary="It is about her"
      action={action}
      button="Yes, join it to her record"
      shown={shown}
      tone="outline"
    >
      <input type="hidden" name="profileId" value={person.id} />
      <p>She sees nothing of it until you choose Show in her app.</p>
    </Confirm>
  ));
  return (
    <Page
      title={`Whom is case ${number} about?`}
      tabTitle="Ticket"
      intro={about}
      back={{ label: 'The case', href: `/staff/tickets/${id}` }}
    >
      {!hidden && <p className="notice">This case is in her app, so it stays on her record.</p>}
      {Boolean(hidden) && (
        <section>
          {search}
          <p className="quiet">
            If she has no record, <a href="/staff/people/new">add her</a> first.
          </p>
          {profileId && (
            <Confirm
              summary="Nobody on record"
              action={action}
              button="Yes, take it off this record"
              shown={shown}
              tone="outline"
            >
              <input type="hidden" name="profileId" value="" />
            </Confirm>
          )}
        </section>
      )}
    </Page>
  );
}

export function casePages(staff: FastifyInstance, ctx: Context): void {
  staff.get('/tickets/new', CASEWORKER, async (request, reply) =>
    show(reply, await newCasePage(ctx, request)),
  );

  staff.get<ById>('/tickets/:id/person', CASEWORKER, async (request, reply) =>
    show(reply, await whosePage(ctx, request.params.id, request)),
  );

  const toTheCase = { access: 'caseworker', next: (id: string) => `/staff/tickets/${id}` } as const;

  staffAction(staff, ctx, '/tickets', {
    ...toTheCase,
    outcome: OPENED,
    async run(trx, { values, staff: me }) {
      const form = new FormCheck(values);
      const { fields, problems } = readFields(
        { phone: firstValue(values, 'phone') },
        ctx.charity.callingCode,
      );
      if (problems.phone) form.refuse('phone', `This ${problems.phone}.`);
      const newCase = form.finish<NewCase>({
        ...readNewCase(form),
        about: form.read('about', optional(text(ABOUT_LENGTH))),
        phoneThen: fields.phone,
      });
      return { recordId: await openCase(ctx, trx, newCase, me.id) };
    },
    page: (_id, request) => newCasePage(ctx, request),
  });

  staffAction(staff, ctx, '/people/:id/tickets', {
    ...toTheCase,
    outcome: OPENED,
    async run(trx, { id: profileId, values, staff: me }) {
      await getProfileRow(trx, profileId);
      const form = new FormCheck(values);
      const ticketId = await openCase(
        ctx,
        trx,
        form.finish<NewCase>({ ...readNewCase(form), profileId }),
        me.id,
      );
      if (values.showInApp === 'on')
        await requireHolderChecked(trx, await showInApp(trx, ticketId), values);
      return { recordId: ticketId, profileId };
    },
    page: (id, request) => personPage(ctx, id, request),
  });

  staffAction(staff, ctx, '/tickets/:id/erase', {
    access: 'caseworker',
    outcome: { name: 'ticket.erase', says: 'The case is erased.' },
    shown: async (db, id) => threadFacts(await getCaseFile(db, id, ctx.now())),
    async run(trx, { id, values }) {
      const { number } = await getTicketRow(trx, id);
      if (Number(plainCharacters(firstValue(values, 'confirmNumber') ?? '')) !== number)
        throw invalid({ confirmNumber: 'This is not the number of this case.' });
      await eraseCase(ctx, trx, id);
      return { recordId: null };
    },
    next: () => '/staff/tickets',
    page: (id, request) => ticketPage(ctx, id, request),
  });

  staffAction(staff, ctx, '/tickets/:id/person', {
    ...toTheCase,
    outcome: { name: 'ticket.move', says: 'It is saved.' },
    shown: whoseFact,
    async run(trx, { id, values, staff: me }) {
      await getTicketRow(trx, id);
      const profileId = parseInput(z.object({ profileId: anyText }), values).profileId || null;
      if (profileId && (await listRecords(trx, [profileId])).length === 0)
        throw noLongerApplies('That record has been joined or erased meanwhile.');
      await moveCase(ctx, trx, { ticketId: id, staffId: me.id }, profileId);
      return { profileId };
    },
    page: (id, request) => whosePage(ctx, id, request),
  });
}
