import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { email, text } from '@contract/fields';
import { LENGTHS } from '@contract/limits';
import { ticketInput } from '@contract/support';

import { staffAction, type StaffAction } from '../../backoffice/action';
import { Input } from '../../backoffice/fields';
import { CurrentForm } from '../../backoffice/form-state';
import { type ListQuery, Pager, readListQuery, readPage } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { List, Section, Tag } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import type { Context } from '../../platform/context';
import { parseInput } from '../../platform/errors';
import type { ById } from '../../platform/http/route-options';
import { ContactRow } from '../accounts/contact-row';
import { getProfile } from '../accounts/service';
import { Applicants } from '../membership/applicants';
import { listApplicants } from '../membership/service';
import { openCase, showInApp } from '../support/casework';
import { storePin } from '../support/pin';
import { listTickets } from '../support/service';
import { erase } from './erasure';
import { erasureFacts, personPage } from './person-page';
import { searchPeople } from './search';

const erasureForm = z.object({ confirmEmail: email });
const searchTerm = text({ min: 0, max: LENGTHS.email.max });

async function waiting(ctx: Context, query: ListQuery): Promise<ReactElement> {
  const { rows, hasMore } = await readPage(query.page, (slice) =>
    listApplicants(ctx.db.read, slice),
  );
  return (
    <Section title="Applications and renewals">
      <Applicants applicants={rows} zone={ctx.charity.timeZone} />
      <Pager query={query} hasMore={hasMore} />
    </Section>
  );
}

async function results(ctx: Context, query: ListQuery): Promise<ReactElement> {
  const { rows, hasMore } = await readPage(query.page, (slice) =>
    searchPeople(ctx.db.read, query.q, slice),
  );
  return (
    <Section title="Results">
      <List empty="Nobody matches. Try a part of her name or number.">
        {rows.map((person) => (
          <ContactRow key={person.profileId} contact={person} note={person.email}>
            {person.memberNo && <Tag tone="plain">{person.memberNo}</Tag>}
          </ContactRow>
        ))}
      </List>
      <Pager query={query} hasMore={hasMore} />
    </Section>
  );
}

export function peoplePages(staff: FastifyInstance, ctx: Context): void {
  staff.get('/people', async (request, reply) => {
    const query = readListQuery(request);
    const problem = searchTerm.safeParse(query.q).error?.issues[0]?.message;
    return show(
      reply.code(problem ? 422 : 200),
      <Page title="People">
        <form className="search" action="/staff/people">
          <CurrentForm value={{ values: { q: query.q }, errors: problem ? { q: problem } : {} }}>
            <Input name="q" label="Name, email, phone or member number" />
          </CurrentForm>
          <button>Search</button>
        </form>
        {!problem && (await (query.q ? results : waiting)(ctx, query))}
      </Page>,
    );
  });

  staff.get<ById>('/people/:id', async (request, reply) =>
    show(reply, await personPage(ctx, request.params.id, request)),
  );

  const asCaseworker = {
    access: 'caseworker',
    page: (id, request) => personPage(ctx, id, request),
  } satisfies Partial<StaffAction>;

  staffAction(staff, ctx, '/people/:id/tickets', {
    ...asCaseworker,
    outcome: { name: 'ticket.create', says: 'The case is open, and is yours.' },
    async run(trx, { id: profileId, values, staff: { id: staffId } }) {
      await getProfile(trx, profileId);
      const acting = { staffId, now: ctx.now() };
      const ticketId = await openCase(
        trx,
        profileId,
        parseInput(ticketInput, { contactMethod: 'Phone', ...values }),
        acting,
      );
      if (values.showInApp === 'on') await showInApp(trx, { ...acting, ticketId });
      return { recordId: ticketId, profileId };
    },
    next: (id) => `/staff/tickets/${id}`,
  });

  staffAction(staff, ctx, '/people/:id/clear-pin', {
    ...asCaseworker,
    outcome: { name: 'pin.clear', says: 'Her PIN is cleared. Ask her to set a new one.' },
    async run(trx, { id: profileId }) {
      await getProfile(trx, profileId);
      await storePin(trx, profileId, null);
      return { profileId };
    },
    next: (id) => `/staff/people/${id}`,
  });

  staffAction(staff, ctx, '/people/:id/erase', {
    ...asCaseworker,
    outcome: { name: 'person.erase', says: 'She is erased.' },
    shown: async (db, id) => erasureFacts(await listTickets(db, id, ctx.now())),
    async run(trx, { id, values }) {
      await erase(ctx, trx, id, parseInput(erasureForm, values).confirmEmail);
      return { recordId: null };
    },
    next: () => '/staff/people',
  });
}
