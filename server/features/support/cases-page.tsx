import type { FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';
import { z } from 'zod';

import type { Instant } from '@contract/dates';
import { text } from '@contract/fields';
import { LENGTHS } from '@contract/limits';

import { Input } from '../../backoffice/fields';
import {
  FilterForm,
  Pager,
  readFilter,
  readListQuery,
  readPage,
  Views,
} from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { LANGUAGE_NAMES } from '../../backoffice/parts';
import { showAge, showDate } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { optional } from '../../platform/optional-field';
import { needsAttention } from './attention';
import { findCases } from './case-search';
import {
  CASE_VIEWS,
  type CaseLine,
  type CaseView,
  countViews,
  listCases,
  readLines,
} from './caseload';
import { nameProblems } from './problems';
import { isPressing, NOT_ON_RECORD, TicketTags, titleOf } from './ticket-list';

/** A whole caseload on one page. */
const CASES_ON_A_PAGE = 100;

const searchFilter = z.object({ q: optional(text({ ...LENGTHS.email, min: 0 })) });

const EMPTY: Record<CaseView, string> = {
  '': 'No case needs attention.',
  mine: 'You have no open case. A case becomes yours when you reply to it first, or take it.',
  unassigned: 'Every open case has an owner.',
  parked: 'No case is parked.',
  Resolved: 'No case is resolved yet.',
};

type Cell = (line: CaseLine, now: Instant) => string | false | null | undefined;

const COLUMNS: Record<string, Cell> = {
  Problems: ({ caseProblems }) => nameProblems(caseProblems),
  Language: ({ language }) => language && LANGUAGE_NAMES[language],
  'Last contact': ({ lastContact: last }, now) =>
    last && `${last.author === 'User' ? 'From her' : 'From us'}, ${showAge(last.sentAt, now)} ago`,
  'Last reply': ({ hasReply, unreadForUser }) =>
    hasReply && (unreadForUser > 0 ? 'Not read' : 'Read'),
  'Next day': (line, now) => (needsAttention(line, now) ? 'Now' : showDate(line.parkedUntil)),
};

function CaseRow({
  line,
  now,
  hasOwner,
}: {
  line: CaseLine;
  now: Instant;
  hasOwner: boolean;
}): ReactElement {
  const owner = hasOwner && (line.owner ? `With ${line.owner}` : 'No owner');
  return (
    <tr className={isPressing(line, now) ? 'danger' : undefined}>
      <td className="number">{line.number}</td>
      <th scope="row">
        <a href={`/staff/tickets/${line.id}`}>{titleOf(line)}</a>
        <small>{[line.fullName ?? NOT_ON_RECORD, owner].filter(Boolean).join(' · ')}</small>
        <TicketTags ticket={line} now={now} />
      </th>
      {Object.entries(COLUMNS).map(([name, cell]) => (
        <td key={name} data-name={name}>
          {cell(line, now)}
        </td>
      ))}
    </tr>
  );
}

export async function casesPage(ctx: Context, request: FastifyRequest): Promise<ReactElement> {
  const [db, now, staffId] = [ctx.db.read, ctx.now(), request.staff?.id ?? ''];
  const [query, { filter, form }] = [readListQuery(request), readFilter(searchFilter, request)];
  const view = Object.hasOwn(CASE_VIEWS, query.view) ? (query.view as CaseView) : '';
  const term = filter?.q;
  const { rows, hasMore } = await readPage(
    query.page,
    async ({ limit, offset }) =>
      term
        ? readLines(ctx, (await findCases(db, term, offset + limit)).slice(offset))
        : listCases(ctx, view, staffId, { limit, offset }),
    CASES_ON_A_PAGE,
  );
  const actions = (
    <>
      <a className="button outline" href="/staff/saved-replies">
        Saved replies
      </a>
      <a className="button outline" href="/staff/on-call">
        On call
      </a>
      <a className="button" href="/staff/tickets/new">
        New case
      </a>
    </>
  );
  return (
    <Page title="Tickets" actions={actions} wide>
      <FilterForm action="/staff/tickets" button="Search" form={form}>
        <Input
          name="q"
          type="search"
          label="Find a case"
          placeholder="Name or words"
          autoComplete="off"
        />
      </FilterForm>
      <Views
        views={CASE_VIEWS}
        current={term ? undefined : view}
        counts={await countViews(db, { staffId, now })}
      />
      <section>
        {rows.length === 0 ? (
          <p className="quiet">
            {term ? 'No case has all of these words. Try fewer.' : EMPTY[view]}
          </p>
        ) : (
          <table className="cases">
            <thead>
              <tr>
                {['No.', 'Case', ...Object.keys(COLUMNS)].map((name) => (
                  <th key={name} scope="col">
                    {name}
                  </th>
                ))}
              </tr>
            </thead>
            <tbody>
              {rows.map((line) => (
                <CaseRow
                  key={line.id}
                  line={line}
                  now={now}
                  hasOwner={Boolean(term) || view !== 'mine'}
                />
              ))}
            </tbody>
          </table>
        )}
      </section>
      <Pager query={query} hasMore={hasMore} />
    </Page>
  );
}
