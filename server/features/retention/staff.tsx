import { setImmediate } from 'node:timers/promises';

import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { oneOf, requiredText } from '@contract/fields';

import { type StaffAction, staffAction } from '../../backoffice/action';
import { Confirm, Form } from '../../backoffice/form';
import { allValues, type FormValues } from '../../backoffice/form-state';
import { Pager, readListQuery, readPage, Views } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { List, Row } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import { showDay } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { isIn } from '../../platform/db/lists';
import { noLongerApplies, parseInput } from '../../platform/errors';
import { ADMIN } from '../../platform/http/route-options';
import { type OldRecord, RECORD_KINDS, type RecordKind, selectDue } from './due';

const PAGE = '/staff/old-records';

const ERASED_AT_ONCE = 100;
/** Other writes wait while these are erased. */
const ERASED_PER_WRITE = 10;
const LOOKED_AT_PER_STEP = 1000;

type KindName = keyof typeof RECORD_KINDS;

const VIEWS = {
  '': 'Cases',
  people: 'People',
  heldCases: 'Held cases',
  heldPeople: 'Held people',
};

const ofKind = z.object({ kind: oneOf(['cases', 'people']) });

/** Reads in steps, and lets other requests in between. */
async function listDue(ctx: Context, kind: RecordKind, wanted: number): Promise<OldRecord[]> {
  const [db, found] = [ctx.db.read, [] as OldRecord[]];
  for (let after = ''; ctx.charity[kind.setting] && found.length < wanted; await setImmediate()) {
    const next = db
      .selectFrom(kind.table)
      .select('id')
      .where('id', '>', after)
      .orderBy('id')
      .limit(LOOKED_AT_PER_STEP);
    const last = (await next.execute()).at(-1)?.id;
    if (!last) break;
    found.push(
      ...(await selectDue(ctx, db, kind)
        .where('id', '>', after)
        .where('id', '<=', last)
        .orderBy('id')
        .execute()),
    );
    after = last;
  }
  return found.slice(0, wanted);
}

async function oldRecordsPage(ctx: Context, request: FastifyRequest): Promise<ReactElement> {
  const query = readListQuery(request);
  const view = Object.hasOwn(VIEWS, query.view) ? query.view : '';
  const [name, isHeld]: [KindName, boolean] = [
    /people/i.test(view) ? 'people' : 'cases',
    view.startsWith('held'),
  ];
  const kind = RECORD_KINDS[name];
  const years = ctx.charity[kind.setting];
  const { rows, hasMore } = await readPage(
    query.page,
    async ({ limit, offset }) =>
      isHeld
        ? kind
            .select(ctx.db.read)
            .where('isHeld', '=', sql.lit(1))
            .orderBy('since')
            .orderBy('id')
            .limit(limit)
            .offset(offset)
            .execute()
        : (await listDue(ctx, kind, offset + limit)).slice(offset),
    ERASED_AT_ONCE,
  );
  const count = rows.length === 1 ? 'the one above' : `the ${rows.length} above`;
  return (
    <Page
      title="Old records"
      back={{ label: 'Settings', href: '/staff/settings' }}
      intro="Nothing here is erased until you confirm it. Past totals stay."
    >
      <Views views={VIEWS} current={view} />
      <section className="old-records">
        <p>
          {years
            ? kind.rule(years === 1 ? 'a year' : `${years} years`)
            : 'These are kept for good.'}{' '}
          <a href="/staff/settings#safety">{years ? 'Change this' : 'Set a time'}</a>.
        </p>
        <List empty={isHeld ? 'None is on hold.' : 'None is due.'}>
          {rows
            .sort((a, b) => a.since.localeCompare(b.since))
            .map(({ id, name: title, since }) => (
              <Row
                key={id}
                href={kind.pageOf(id)}
                title={title}
                detail={`${kind.sinceLabel} ${showDay(since, ctx.charity.timeZone)}`}
              >
                <Form
                  action={`${PAGE}/${isHeld ? 'release' : 'hold'}`}
                  button={isHeld ? 'Take off the hold' : 'Hold'}
                  tone="outline"
                >
                  <input type="hidden" name="kind" value={name} />
                  <input type="hidden" name="recordId" value={id} />
                </Form>
              </Row>
            ))}
        </List>
        {!isHeld && rows.length > 0 && (
          <Confirm
            summary={`Erase ${count}`}
            action={`${PAGE}/erase`}
            button={`Yes, erase ${count} for good`}
          >
            <input type="hidden" name="kind" value={name} />
            {rows.map(({ id }) => (
              <input key={id} type="hidden" name="due" value={id} />
            ))}
            <p>
              Put a hold on any that you must keep first, such as for a claim that is not over. This
              cannot be undone.
            </p>
          </Confirm>
        )}
        <Pager query={query} hasMore={hasMore} />
      </section>
    </Page>
  );
}

const listedIn = (values: FormValues): string[] =>
  allValues(values, 'due').slice(0, ERASED_AT_ONCE);

function lotsOf(values: FormValues): FormValues[] {
  const listed = listedIn(values);
  return Array.from({ length: Math.ceil(listed.length / ERASED_PER_WRITE) }, (_, index) => ({
    ...values,
    lot: listed.slice(index * ERASED_PER_WRITE, (index + 1) * ERASED_PER_WRITE),
  }));
}

export function retentionPages(staff: FastifyInstance, ctx: Context): void {
  staff.get('/old-records', ADMIN, async (request, reply) =>
    show(reply, await oldRecordsPage(ctx, request)),
  );

  const onThePage = {
    access: 'admin',
    next: () => PAGE,
    page: (_id, request) => oldRecordsPage(ctx, request),
  } satisfies Partial<StaffAction>;

  for (const [verb, isHeld, says] of [
    ['hold', 1, 'It is on hold, and is kept until you take that off.'],
    ['release', 0, 'The hold is off.'],
  ] as const) {
    staffAction(staff, ctx, `/old-records/${verb}`, {
      ...onThePage,
      outcome: { name: `records.${verb}`, says },
      async run(trx, { values }) {
        const { kind, recordId } = parseInput(ofKind.extend({ recordId: requiredText }), values);
        const changed = await trx
          .updateTable(RECORD_KINDS[kind].table)
          .set({ isHeld })
          .where('id', '=', recordId)
          .returning(kind === 'people' ? 'id as profileId' : 'profileId')
          .executeTakeFirst();
        if (!changed) throw noLongerApplies('That record has been joined or erased meanwhile.');
        return { recordId, profileId: changed.profileId };
      },
    });
  }

  staffAction(staff, ctx, '/old-records/erase', {
    ...onThePage,
    outcome: { name: 'records.erase', says: '' },
    lots: lotsOf,
    async run(trx, { values }) {
      const [kind, listed] = [RECORD_KINDS[parseInput(ofKind, values).kind], listedIn(values)];
      // Only those still due: she may have come back, or been put on hold.
      const lot = allValues(values, 'lot').filter((id) => listed.includes(id));
      const due = await selectDue(ctx, trx, kind).where(isIn('id', lot)).execute();
      for (const { id } of due) {
        await kind.erase(ctx, trx, id);
        await setImmediate();
      }
      const { length: kept } = await kind.select(trx).where(isIn('id', listed)).execute();
      return {
        summary: `${kind.title}: ${due.length}`,
        says: `Erased: ${listed.length - kept}.${kept > 0 ? ` Kept, as no longer due: ${kept}.` : ''}`,
      };
    },
  });
}
