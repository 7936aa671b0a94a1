import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { email, text } from '@contract/fields';
import { LENGTHS } from '@contract/limits';

import { Input } from '../../backoffice/form-parts';
import { EMPTY_FORM } from '../../backoffice/form-state';
import { type ListQuery, Pager, readListQuery, readPage } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { List, Section, Tag } from '../../backoffice/parts';
import { show, submit } from '../../backoffice/render';
import type { Context } from '../../platform/context';
import { parseInput } from '../../platform/errors';
import { type ById, CASEWORKER } from '../../platform/http/route-options';
import { ContactRow } from '../accounts/contact-row';
import { Applicants } from '../membership/sections';
import { listApplicants } from '../membership/service';
import { erase } from './erasure';
import { personPage } from './person-page';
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
    const query = readListQuery(request.query);
    const problem = searchTerm.safeParse(query.q).error?.issues[0]?.message;
    return show(
      reply.code(problem ? 422 : 200),
      <Page title="People" form={{ values: { q: query.q }, errors: problem ? { q: problem } : {} }}>
        <form className="search" action="/staff/people">
          <Input name="q" label="Name, email, phone or member number" />
          <button>Search</button>
        </form>
        {!problem && (await (query.q ? results : waiting)(ctx, query))}
      </Page>,
    );
  });

  staff.get<ById>('/people/:id', async (request, reply) =>
    show(reply, await personPage(ctx, request.staff, request.params.id, EMPTY_FORM)),
  );

  staff.post<ById>('/people/:id/erase', CASEWORKER, ({ staff: viewer, params: { id } }, reply) =>
    submit(
      reply,
      (form) => personPage(ctx, viewer, id, form),
      async (values) => {
        await erase(ctx, id, parseInput(erasureForm, values).confirmEmail);
        return '/staff/people';
      },
    ),
  );
}
