// Choosing who gets a printed slip, with a code that gets her into the app.

import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { ReactElement } from 'react';

import { addMs, DAY_MS } from '@contract/dates';
import { SLIP_CODE_DIGITS } from '@contract/limits';

import { staffAction } from '../../backoffice/action';
import { Checkboxes, Input } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { allValues, firstValue, type FormValues, HIDDEN } from '../../backoffice/form-state';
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
import { show } from '../../backoffice/render';
import { type Context, today } from '../../platform/context';
import { invalid } from '../../platform/errors';
import type { Slice } from '../../platform/paging';
import { newToken } from '../../platform/secrets';
import { CODE_LASTS_MS, codeFrom, SLIP_LASTS_MS, storeCodes } from '../accounts/codes';
import { listRecords, type PersonRecord, selectRecords } from './records';
import { findPeople, searchFilter } from './search';
import { isInView } from './views';
import { slipSheets } from './slip-sheets';

const PAGE = '/staff/people/slips';

/** Thirty sheets of A4. */
const SLIPS_AT_ONCE = 240;

const VIEWS = {
  '': 'Members with no slip',
  all: 'Everyone with no slip',
  out: 'Slip not yet used',
};

function listWithoutApp(
  ctx: Context,
  view: string,
  { limit, offset }: Slice,
): Promise<PersonRecord[]> {
  const hasSlip = sql<boolean>`exists (select 1 from "claimCodes" as "code"
    where "code"."profileId" = "profiles"."id" and "code"."expiresAt" > ${addMs(ctx.now(), CODE_LASTS_MS)})`;
  return selectRecords(ctx.db.read)
    .where('passwordHash', 'is', null)
    .where((eb) => (view === 'out' ? hasSlip : eb.not(hasSlip)))
    .$if(view === '', (query) => query.where(isInView('members', today(ctx))))
    .orderBy('searchName')
    .orderBy('profiles.id')
    .limit(limit)
    .offset(offset)
    .execute();
}

function Choice({ person }: { person: PersonRecord }): ReactElement {
  const { fullName, language, memberNo, phone, email } = person;
  const signsInWith = phone ?? email ?? 'No phone or email to sign in again with';
  return (
    <>
      {fullName}
      <small>{[LANGUAGE_NAMES[language], memberNo, signsInWith].filter(Boolean).join(' · ')}</small>
    </>
  );
}

async function slipsPage(ctx: Context, request: FastifyRequest): Promise<ReactElement> {
  const [db, query] = [ctx.db.read, readListQuery(request)];
  const { filter, form } = readFilter(searchFilter, request);
  const [term, view] = [filter?.q, Object.hasOwn(VIEWS, query.view) ? query.view : ''];
  const { rows, hasMore } = await readPage(
    query.page,
    async (slice) =>
      term
        ? listRecords(
            db,
            (await findPeople(db, term, slice.offset + slice.limit)).slice(slice.offset),
          )
        : listWithoutApp(ctx, view, slice),
    SLIPS_AT_ONCE,
  );
  const people = rows.filter(({ usesApp }) => !usesApp);
  const isTicked = firstValue(request.query as FormValues, 'tick') === 'all';
  const toggled = new URLSearchParams({
    view,
    q: term ?? '',
    page: String(query.page),
    tick: isTicked ? '' : 'all',
  });
  return (
    <Page
      title="Slips"
      back={{ label: 'People', href: '/staff/people' }}
      intro={`A slip gets someone who has no app into it, in her language. It works once, for ${SLIP_LASTS_MS / DAY_MS} days, and ends any earlier code of hers.`}
    >
      <FilterForm action={PAGE} button="Search" form={form}>
        <Input name="q" label="Name, phone or number" />
      </FilterForm>
      <Views views={VIEWS} current={term ? undefined : view} />
      <section className="slip-choices">
        {people.length === 0 ? (
          <p className="quiet">Nobody here needs a slip.</p>
        ) : (
          <Form
            action={PAGE}
            button="Make slips for those ticked"
            otherButtons={
              <a className="button outline" href={`${PAGE}?${toggled}`}>
                {isTicked ? 'Untick all' : `Tick all ${people.length}`}
              </a>
            }
            initial={{ person: isTicked ? people.map(({ id }) => id) : [] }}
            below={
              <Checkboxes
                name="person"
                label={hasMore ? `The next ${people.length}, by name` : 'Who gets one'}
                options={Object.fromEntries(
                  people.map((her) => [her.id, <Choice key={her.id} person={her} />]),
                )}
              />
            }
          />
        )}
        <Pager query={query} hasMore={hasMore} />
      </section>
    </Page>
  );
}

export function slipPages(staff: FastifyInstance, ctx: Context): void {
  staff.get('/people/slips', async (request, reply) => show(reply, await slipsPage(ctx, request)));

  staffAction(staff, ctx, '/people/slips', {
    outcome: { name: 'people.slips', says: '' },
    async prepare({ values }) {
      const ids = [...new Set(allValues(values, 'person'))];
      if (ids.length === 0 || ids.length > SLIPS_AT_ONCE)
        throw invalid({ person: `Tick from 1 to ${SLIPS_AT_ONCE} people.` });
      // From the page's random key, so that a double click or a reload shows the same codes.
      const key = firstValue(values, HIDDEN.key) || newToken();
      return ids.map((id) => ({ profileId: id, code: codeFrom(`${id} ${key}`, SLIP_CODE_DIGITS) }));
    },
    async run(trx, { staff: me }, codes) {
      const records = await listRecords(
        trx,
        codes.map(({ profileId }) => profileId),
      );
      const withoutApp = new Set(records.filter(({ usesApp }) => !usesApp).map(({ id }) => id));
      const wanted = codes.filter(({ profileId }) => withoutApp.has(profileId));
      await storeCodes(trx, wanted, me.id, ctx.now());
      return { summary: `Slips: ${wanted.length}` };
    },
    next: (_id, _posted, codes) =>
      slipSheets(
        ctx,
        codes.map(({ code }) => code),
      ),
    page: (_id, request) => slipsPage(ctx, request),
  });
}
