import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';
import type { z } from 'zod';

import { anyText } from '@contract/fields';

import { Input, Select } from '../../backoffice/fields';
import { FilterForm, Pager, readFilter, readListQuery, readPage } from '../../backoffice/lists';
import { BY_COMMAND } from '../../backoffice/log';
import { Page } from '../../backoffice/page';
import { List } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import { knownDay, showTime, spanOfDays } from '../../backoffice/times';
import { nameOf } from '../../backoffice/viewer';
import type { Context } from '../../platform/context';
import { isIn } from '../../platform/db/lists';
import type { LogRow } from '../../platform/db/tables';
import { ADMIN } from '../../platform/http/route-options';
import { optional } from '../../platform/optional-field';
import type { Slice } from '../../platform/paging';
import { findPeople, searchFilter } from '../people/search';
import { wordAction } from '../staff/log-words';
import { findLoggedRecords, type LoggedRecord } from './log-records';
import { listTeam } from './service';

const MOST_PEOPLE = 200;

const logFilter = searchFilter.extend({
  /** An id, from the link on her page. */
  person: optional(anyText),
  colleague: optional(anyText),
  from: optional(knownDay),
  to: optional(knownDay),
});

type Line = LogRow & { fullName: string | null };

async function listLog(
  ctx: Context,
  { person, q, colleague, from, to }: z.infer<typeof logFilter>,
  { limit, offset }: Slice,
): Promise<Line[]> {
  const { read } = ctx.db;
  const { startAt, endAt } = spanOfDays(
    from ?? '2000-01-01',
    to ?? '2099-12-31',
    ctx.charity.timeZone,
  );
  let lines = read
    .selectFrom('staffLog')
    .leftJoin('profiles', 'profiles.id', 'profileId')
    .selectAll('staffLog')
    .select('fullName');
  if (person) lines = lines.where('profileId', '=', person);
  if (q) lines = lines.where(isIn('profileId', await findPeople(read, q, MOST_PEOPLE)));
  if (colleague) lines = lines.where('staffId', '=', colleague);
  if (from ?? to) lines = lines.where('at', '>=', startAt).where('at', '<', endAt);
  return lines.orderBy('at', 'desc').orderBy('staffLog.id').limit(limit).offset(offset).execute();
}

function LogLine(props: {
  line: Line;
  record?: LoggedRecord;
  who: string;
  zone: string;
}): ReactElement {
  const { line, record, who, zone } = props;
  return (
    <li>
      <div>
        <strong>{wordAction(line.action) + (record ? ': ' : '')}</strong>
        {record && <a href={record.page}>{record.name}</a>}
        <small>{[line.summary, who, showTime(line.at, zone)].filter(Boolean).join(' · ')}</small>
      </div>
      {line.profileId && <a href={`/staff/people/${line.profileId}`}>{line.fullName}</a>}
    </li>
  );
}

export function logPage(staff: FastifyInstance, ctx: Context): void {
  staff.get('/log', ADMIN, async (request, reply) => {
    const query = readListQuery(request);
    const { filter, form } = readFilter(logFilter, request);
    const names = Object.fromEntries(
      (await listTeam(ctx.db.read)).map((each) => [each.id, nameOf(each)]),
    );
    const { rows, hasMore } = await readPage(query.page, async (slice) =>
      filter ? listLog(ctx, filter, slice) : [],
    );
    const records = await findLoggedRecords(
      ctx.db.read,
      rows.flatMap(({ recordId }) => recordId ?? []),
    );
    return show(
      reply.code(filter ? 200 : 422),
      <Page title="Log" intro="Who did what, and when. Nothing that was typed is kept here.">
        <FilterForm action="/staff/log" button="Show" form={form}>
          {filter?.person ? (
            <input type="hidden" name="person" value={filter.person} />
          ) : (
            <Input name="q" label="Person" placeholder="Her name" />
          )}
          <Select name="colleague" label="Colleague" options={{ '': 'Everyone', ...names }} />
          <Input name="from" label="From" type="date" />
          <Input name="to" label="To" type="date" />
        </FilterForm>
        {filter?.person && (
          <p className="notice">
            This is about one person. <a href="/staff/log">Show the whole log</a>
          </p>
        )}
        <section>
          <List empty="Nothing was logged for this.">
            {rows.map((line) => (
              <LogLine
                key={line.id}
                line={line}
                record={records.get(line.recordId ?? '')}
                who={names[line.staffId ?? ''] ?? BY_COMMAND}
                zone={ctx.charity.timeZone}
              />
            ))}
          </List>
        </section>
        <Pager query={query} hasMore={hasMore} />
      </Page>,
    );
  });
}
