import { setImmediate } from 'node:timers/promises';

import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { addDays, type PlainDate } from '@contract/dates';

import { staffAction } from '../../backoffice/action';
import { sendDownload } from '../../backoffice/downloads';
import { Input, showProblem } from '../../backoffice/fields';
import { Confirm } from '../../backoffice/form';
import { FilterForm, readFilter } from '../../backoffice/lists';
import { showMoney } from '../../backoffice/money';
import { Page, PrintButton } from '../../backoffice/page';
import { Section, Tag, WideTable } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import { inZone, knownDay, showDay, spanOfDays, toCellValue } from '../../backoffice/times';
import { type Context, today } from '../../platform/context';
import { type CsvRow, toCsv } from '../../platform/csv';
import { Refusal } from '../../platform/errors';
import { groupBy } from '../../platform/group-by';
import { optional } from '../../platform/optional-field';
import { getPayment, undoPayment } from '../cash/payments';
import { listEntries, type NamedEntry, sumOf, takingsOf } from '../cash/sheet';
import { type Period, readPeriod } from './period';

const dayFilter = z.object({ day: optional(knownDay) });

const DAYS_PER_STEP = 7;
const HEADINGS = ['at', 'kind', 'title', 'fullName', 'memberNo', 'entry', 'amount', 'collector'];

function entryName({ waived, isUndo }: NamedEntry): string {
  if (isUndo) return waived ? 'Waiver undone' : 'Given back';
  return waived ? 'Waived' : 'Paid';
}

interface TotalsProps {
  by: string;
  groups: NamedEntry[][];
  nameOf(entry: NamedEntry): string;
  currency: string;
}

function Totals({ by, groups, nameOf, currency }: TotalsProps): ReactElement {
  const row = (name: string, entries: NamedEntry[], key: number): ReactElement => {
    const { cents, paid, waived } = sumOf(entries.map((entry) => takingsOf(entry)));
    return (
      <tr key={key}>
        <th scope="row">{name}</th>
        <td className="number">{paid}</td>
        <td className="number">{waived}</td>
        <td className="number">{showMoney(cents, currency)}</td>
      </tr>
    );
  };
  return (
    <Section title={`By ${by.toLowerCase()}`}>
      <WideTable label={`Cash by ${by.toLowerCase()}`}>
        <thead>
          <tr>
            <th scope="col">{by}</th>
            {['Paid', 'Waived', 'Cash'].map((name) => (
              <th key={name} scope="col" className="number">
                {name}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {groups.map((entries, index) =>
            row(nameOf(entries.at(-1) as NamedEntry), entries, index),
          )}
        </tbody>
        <tfoot>{row('Total', groups.flat(), 0)}</tfoot>
      </WideTable>
    </Section>
  );
}

function EntryRow({
  ctx,
  entry,
  isToday,
}: {
  ctx: Context;
  entry: NamedEntry;
  isToday: boolean;
}): ReactElement {
  const { id, fullName, title, collector, at, cents, waived, returnedAt } = entry;
  const { currency, timeZone } = ctx.charity;
  return (
    <li className="compact">
      <div>
        {fullName ?? 'Someone who was erased'}
        <small>{`${inZone(at, timeZone).toFormat('HH:mm')} · ${title} · ${collector}`}</small>
      </div>
      <div className="side">
        {(waived === 1 || entry.isUndo === 1) && <Tag tone="plain">{entryName(entry)}</Tag>}
        {returnedAt && !entry.isUndo && (
          <Tag tone="plain">{`Undone ${showDay(returnedAt, timeZone)}`}</Tag>
        )}
        {!waived && <strong>{showMoney(cents, currency)}</strong>}
        {!returnedAt && (
          <Confirm
            summary="Undo"
            action={`/staff/payments/${id}/undo`}
            button="Yes, undo it"
            tone="outline"
          >
            {isToday || <p>It stays on this sheet, and today’s shows it as given back.</p>}
          </Confirm>
        )}
      </div>
    </li>
  );
}

async function sheetPage(ctx: Context, request: FastifyRequest): Promise<ReactElement> {
  const { filter, form } = readFilter(dayFilter, request);
  const [day, { currency, timeZone, name }] = [filter?.day ?? today(ctx), ctx.charity];
  const entries = filter ? await listEntries(ctx.db.read, spanOfDays(day, day, timeZone)) : [];
  const groupsBy = (keyOf: (entry: NamedEntry) => unknown): NamedEntry[][] => [
    ...groupBy(entries, (entry) => String(keyOf(entry))).values(),
  ];
  const actions = (
    <>
      <a className="button outline" href={`/staff/cash.csv?from=${day}&to=${day}`}>
        Download as CSV
      </a>
      <PrintButton />
    </>
  );
  return (
    <Page
      title="Cash sheet"
      intro={`${name}, ${showDay(day, 'utc')}`}
      back={{ label: day === today(ctx) ? 'Today' : 'That day', href: `/staff/today?day=${day}` }}
      actions={entries.length > 0 && actions}
    >
      <FilterForm
        action="/staff/cash"
        button="Show"
        form={{ ...form, values: { day, ...form.values } }}
      >
        <Input name="day" label="Day" type="date" required />
      </FilterForm>
      {entries.length === 0 ? (
        filter && (
          <section className="quiet">
            No cash was recorded on this day. Tap Paid on a door list to record it.
          </section>
        )
      ) : (
        <div className="cash">
          <Totals
            by="Activity"
            groups={groupsBy(({ kind, forId }) => (kind === 'Membership' ? kind : forId))}
            nameOf={({ title }) => title}
            currency={currency}
          />
          <Totals
            by="Collector"
            groups={groupsBy(({ staffId }) => staffId)}
            nameOf={({ collector }) => collector}
            currency={currency}
          />
          <Section title="Each payment">
            <ul className="rows">
              {entries.map((entry) => (
                <EntryRow key={entry.id} ctx={ctx} entry={entry} isToday={day === today(ctx)} />
              ))}
            </ul>
          </Section>
        </div>
      )}
    </Page>
  );
}

async function* csvPages(ctx: Context, { from, to }: Period): AsyncGenerator<CsvRow[]> {
  const zone = ctx.charity.timeZone;
  for (let first: PlainDate = from; first <= to; first = addDays(first, DAYS_PER_STEP)) {
    const last = addDays(first, DAYS_PER_STEP - 1);
    const entries = await listEntries(ctx.db.read, spanOfDays(first, last < to ? last : to, zone));
    yield entries.map((entry) => [
      toCellValue(entry.at, zone),
      entry.kind,
      entry.title,
      entry.fullName,
      entry.memberNo,
      entryName(entry),
      entry.cents / 100,
      entry.collector,
    ]);
    await setImmediate();
  }
}

export function cashPages(staff: FastifyInstance, ctx: Context): void {
  staff.get('/cash', async (request, reply) =>
    show(
      reply.code(readFilter(dayFilter, request).filter ? 200 : 422),
      await sheetPage(ctx, request),
    ),
  );

  staff.get('/cash.csv', async (request, reply) => {
    const { period, form } = readPeriod(ctx, request);
    if (!period)
      throw new Refusal('VALIDATION', {
        message: Object.entries(form.errors)
          .map(([name, problem]) => `${name}: ${showProblem(problem)}`)
          .join(' '),
      });
    return sendDownload(ctx, reply, {
      action: 'cash.export',
      name: 'cash',
      type: 'csv',
      content: toCsv(HEADINGS, csvPages(ctx, period)),
    });
  });

  staffAction(staff, ctx, '/payments/:id/undo', {
    outcome: { name: 'attendance.unpay', says: 'That payment is undone.' },
    async run(trx, { id, staff: me }) {
      const payment = await getPayment(trx, id);
      await undoPayment(ctx, trx, payment, me.id);
      return { profileId: payment.profileId };
    },
    next: () => '/staff/cash',
    page: (_id, request) => sheetPage(ctx, request),
  });
}
