import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { requiredText } from '@contract/fields';
import { PAGE_SIZE } from '@contract/limits';

import { staffAction } from '../../backoffice/action';
import { Input } from '../../backoffice/fields';
import { Confirm } from '../../backoffice/form';
import { FilterForm, readFilter } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { List } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import { showDate } from '../../backoffice/times';
import { type Context, today } from '../../platform/context';
import { noLongerApplies, parseInput } from '../../platform/errors';
import { type ById, CASEWORKER } from '../../platform/http/route-options';
import { joinRecord } from './joining';
import { PersonRow } from './person-row';
import { getRecord, listRecords, type PersonRecord } from './records';
import { findLikelyMatches, findPeople, type LikelyMatch, searchFilter } from './search';

// She may have made an account, not knowing that staff had a record of her.

const joinForm = z.object({ recordId: requiredText });

interface CandidatesProps {
  records: (PersonRecord & Partial<LikelyMatch>)[];
  /** Whose account they can be joined to. Left out for someone who may not join. */
  accountId: string | undefined;
  day: string;
}

function Candidates({ records, accountId, day }: CandidatesProps): ReactElement {
  return (
    <List empty="No record without an account matches.">
      {records.map(({ alike = [], ...record }) => (
        <PersonRow
          key={record.id}
          person={record}
          today={day}
          note={[record.dateOfBirth && `born ${showDate(record.dateOfBirth)}`, ...alike]
            .filter(Boolean)
            .join(', ')}
        >
          {accountId && (
            <Confirm
              summary="Join to her account"
              action={`/staff/people/${accountId}/join`}
              button="Yes, it is hers"
              tone="outline"
            >
              <input type="hidden" name="recordId" value={record.id} />
              <p>
                Check with her that it is hers. Her account takes its number, membership and
                history, and the record goes. This cannot be undone.
              </p>
            </Confirm>
          )}
        </PersonRow>
      ))}
    </List>
  );
}

/** For above her application. */
export async function likelyRecords(
  ctx: Context,
  her: PersonRecord,
  mayJoin: boolean,
): Promise<ReactElement | false> {
  const matches = await findLikelyMatches(ctx.db.read, her, { withoutApp: true });
  return (
    matches.length > 0 && (
      <div className="matches">
        <h2>She may have a record already</h2>
        <p>
          If so, {mayJoin ? 'join it' : 'ask a caseworker to join it'} before you decide, so that
          she keeps her number.
        </p>
        <Candidates records={matches} accountId={mayJoin ? her.id : undefined} day={today(ctx)} />
      </div>
    )
  );
}

async function joinPage(ctx: Context, id: string, request: FastifyRequest): Promise<ReactElement> {
  const db = ctx.db.read;
  const her = await getRecord(db, id);
  const { filter, form } = readFilter(searchFilter, request);
  const records = filter?.q
    ? (await listRecords(db, await findPeople(db, filter.q, PAGE_SIZE))).filter(
        ({ usesApp }) => !usesApp,
      )
    : await findLikelyMatches(db, her, { withoutApp: true });
  return (
    <Page
      title="Join an older record"
      intro={`To the account of ${her.fullName}.`}
      back={{ label: 'Her page', href: `/staff/people/${id}` }}
    >
      <FilterForm action={`/staff/people/${id}/join`} button="Search" form={form}>
        <Input name="q" label="Name, email, phone or number" />
      </FilterForm>
      <section>
        <Candidates records={records} accountId={id} day={today(ctx)} />
      </section>
    </Page>
  );
}

export function joiningPages(staff: FastifyInstance, ctx: Context): void {
  staff.get<ById>('/people/:id/join', CASEWORKER, async (request, reply) =>
    show(reply, await joinPage(ctx, request.params.id, request)),
  );

  staffAction(staff, ctx, '/people/:id/join', {
    access: 'caseworker',
    outcome: { name: 'person.join', says: 'The record is joined to her account.' },
    async run(trx, { id: profileId, values }) {
      await getRecord(trx, profileId);
      const [old] = await listRecords(trx, [parseInput(joinForm, values).recordId]);
      if (!old) throw noLongerApplies('That record has been joined or erased meanwhile.');
      await joinRecord(ctx, trx, old.id, profileId);
      return { profileId };
    },
    next: (id) => `/staff/people/${id}`,
    page: (id, request) => joinPage(ctx, id, request),
  });
}
