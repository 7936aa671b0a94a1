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
import { sha256 } from '../../platform/secrets';
import { joinRecords, planJoin } from './joining';
import { findLikelyMatches, type LikelyMatch } from './likely-matches';
import { PersonRow } from './person-row';
import { getRecord, listRecords, type PersonRecord } from './records';
import { findPeople, searchFilter } from './search';

// One person may have two records: a walk-in's and an imported one, or an account beside either.

/** A digest of what the page said would happen. */
const PROMISED = '_promised';

const joinForm = z.object({ recordId: requiredText });

function wordJoin(her: PersonRecord, other: PersonRecord): string {
  const { kept, removed, memberNo } = planJoin(her, other);
  const lost = [
    ...[kept, removed].map((each) => each.memberNo !== memberNo && each.memberNo),
    kept.phone && removed.phone !== kept.phone && removed.phone,
    (kept.usesApp || kept.email) && removed.email,
  ].filter(Boolean);
  return [
    'Check with her that both are hers.',
    `She stays as ${kept.fullName}${memberNo ? `, number ${memberNo}` : ''}, with the terms, bookings and tickets of both.`,
    removed.usesApp &&
      `She signs in as ${kept.email ?? kept.phone}, with that account’s password. The account of ${removed.email ?? removed.phone} ends.`,
    lost.length > 0 && `Not kept: ${lost.join(', ')}.`,
    'This cannot be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

interface CandidatesProps {
  her: PersonRecord;
  records: (PersonRecord & Partial<LikelyMatch>)[];
  mayJoin: boolean;
  day: string;
}

function Candidates({ her, records, mayJoin, day }: CandidatesProps): ReactElement {
  return (
    <List empty="No other record matches. Try a part of her name or number.">
      {records.map(({ alike = [], ...record }) => (
        <PersonRow
          key={record.id}
          person={record}
          today={day}
          note={[record.dateOfBirth && `born ${showDate(record.dateOfBirth)}`, ...alike]
            .filter(Boolean)
            .join(', ')}
        >
          {mayJoin && (
            <Confirm
              summary="Join the two"
              action={`/staff/people/${her.id}/join`}
              button="Yes, it is hers"
              tone="outline"
            >
              <input type="hidden" name="recordId" value={record.id} />
              <input type="hidden" name={PROMISED} value={sha256(wordJoin(her, record))} />
              <p>{wordJoin(her, record)}</p>
            </Confirm>
          )}
        </PersonRow>
      ))}
    </List>
  );
}

/** For above her membership, so that she is not given a second one. */
export async function likelyRecords(
  ctx: Context,
  her: PersonRecord,
  mayJoin: boolean,
): Promise<ReactElement | false> {
  const matches = await findLikelyMatches(ctx.db.read, her);
  return (
    matches.length > 0 && (
      <div className="matches">
        <h2>She may have another record</h2>
        <p>
          If so, {mayJoin ? 'join it' : 'ask a caseworker to join it'} before you decide on her
          membership, so that she has one number.
        </p>
        <Candidates her={her} records={matches} mayJoin={mayJoin} day={today(ctx)} />
      </div>
    )
  );
}

async function joinPage(ctx: Context, id: string, request: FastifyRequest): Promise<ReactElement> {
  const db = ctx.db.read;
  const her = await getRecord(db, id);
  const { filter, form } = readFilter(searchFilter, request);
  const records = filter?.q
    ? await listRecords(
        db,
        (await findPeople(db, filter.q, PAGE_SIZE)).filter((other) => other !== id),
      )
    : await findLikelyMatches(db, her);
  return (
    <Page
      title="Join another record"
      intro={`To that of ${her.fullName}.`}
      back={{ label: 'Her page', href: `/staff/people/${id}` }}
    >
      <FilterForm action={`/staff/people/${id}/join`} button="Search" form={form}>
        <Input name="q" label="Name, phone or number" />
      </FilterForm>
      <section>
        <Candidates her={her} records={records} mayJoin day={today(ctx)} />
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
    outcome: { name: 'person.join', says: 'The two records are now one.' },
    async run(trx, { id: hers, values, staff: me }) {
      const her = await getRecord(trx, hers);
      const [other] = await listRecords(trx, [parseInput(joinForm, values).recordId]);
      if (!other) throw noLongerApplies('That record has been joined or erased meanwhile.');
      if (PROMISED in values && values[PROMISED] !== sha256(wordJoin(her, other)))
        throw noLongerApplies('Not joined, because one of the two has changed. Check them again.');
      const profileId = await joinRecords(ctx, trx, { hers, other: other.id }, me.id);
      return { recordId: profileId, profileId };
    },
    next: (id) => `/staff/people/${id}`,
    page: (id, request) => joinPage(ctx, id, request),
  });
}
