import { setImmediate } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';

import { Input } from '../../backoffice/fields';
import {
  FilterForm,
  type ListQuery,
  Pager,
  readFilter,
  readListQuery,
  readPage,
  Views,
} from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { List } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import { type Context, today } from '../../platform/context';
import { Applicants } from '../membership/applicants';
import { listApplicants } from '../membership/service';
import { PersonRow } from './person-row';
import { listRecords } from './records';
import { findPeople, searchFilter } from './search';
import { countIn, listIn, PEOPLE_VIEWS, viewNamed } from './views';

async function applicants(ctx: Context, query: ListQuery): Promise<ReactElement> {
  const { rows, hasMore } = await readPage(query.page, (slice) =>
    listApplicants(ctx.db.read, slice),
  );
  return (
    <section>
      <Applicants applicants={rows} zone={ctx.charity.timeZone} />
      <Pager query={query} hasMore={hasMore} />
    </section>
  );
}

async function people(
  ctx: Context,
  query: ListQuery,
  term: string | undefined,
): Promise<ReactElement> {
  const [db, day] = [ctx.db.read, today(ctx)];
  const { rows, hasMore } = await readPage(query.page, async (slice) =>
    term
      ? listRecords(
          db,
          (await findPeople(db, term, slice.offset + slice.limit)).slice(slice.offset),
        )
      : listIn(db, viewNamed(query.view), day, slice),
  );
  const empty = query.view
    ? 'Nobody is in this list.'
    : 'Nobody is on record yet. Add a person, or import a spreadsheet.';
  return (
    <section>
      <List empty={term ? 'Nobody matches. Try a part of her name or number.' : empty}>
        {rows.map((person) => (
          <PersonRow key={person.id} person={person} today={day} />
        ))}
      </List>
      <Pager query={query} hasMore={hasMore} />
    </section>
  );
}

const VIEWS = Object.fromEntries(
  Object.entries(PEOPLE_VIEWS).map(([view, { name }]) => [view, name]),
);

async function countViews(ctx: Context): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const view of Object.keys(VIEWS)) {
    counts[view] = await countIn(ctx.db.read, viewNamed(view), today(ctx));
    // Each count reads a whole index.
    await setImmediate();
  }
  return counts;
}

export function peopleList(staff: FastifyInstance, ctx: Context): void {
  staff.get('/people', async (request, reply) => {
    const query = readListQuery(request);
    const { filter, form } = readFilter(searchFilter, request);
    const view = viewNamed(query.view);
    const actions = (
      <>
        <a className="button" href="/staff/people/new">
          Add a person
        </a>
        <a className="button outline" href="/staff/import">
          Import
        </a>
        <a className="button outline" href="/staff/people/slips">
          Slips
        </a>
        {!filter?.q && (
          <a className="button outline" href={`/staff/people.csv?view=${view}`}>
            Export
          </a>
        )}
      </>
    );
    return show(
      reply.code(filter ? 200 : 422),
      <Page title="People" actions={actions}>
        <FilterForm action="/staff/people" button="Search" form={form}>
          <Input name="q" label="Name, phone or number" />
        </FilterForm>
        <Views views={VIEWS} counts={await countViews(ctx)} current={filter?.q ? 'search' : view} />
        {filter &&
          (await (view === 'applicants' && !filter.q
            ? applicants(ctx, query)
            : people(ctx, query, filter.q)))}
      </Page>,
    );
  });
}
