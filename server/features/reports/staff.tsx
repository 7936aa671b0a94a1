import type { FastifyInstance } from 'fastify';
import type { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import { sendDownload } from '../../backoffice/downloads';
import { Input } from '../../backoffice/fields';
import type { FormState } from '../../backoffice/form-state';
import { FilterForm } from '../../backoffice/lists';
import { Page, PrintButton } from '../../backoffice/page';
import { Section, showCount, WideTable } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import { showDate } from '../../backoffice/times';
import { hasRole } from '../../backoffice/viewer';
import { type Context, localNow } from '../../platform/context';
import { type CsvRow, toCsv } from '../../platform/csv';
import { type Period, readPeriod } from './period';
import { type Breakdown, makeReport, type ReportSection, type Value } from './report';

function presets(ctx: Context): Record<string, { from: string; to: string }> {
  const now = localNow(ctx);
  const range = (from: DateTime, to: DateTime): { from: string; to: string } => ({
    from: from.toISODate() ?? '',
    to: to.toISODate() ?? '',
  });
  const whole = (unit: 'month' | 'quarter' | 'year'): { from: string; to: string } => {
    const last = now.startOf(unit).minus({ days: 1 });
    return range(last.startOf(unit), last);
  };
  return {
    'Last 12 months': range(now.minus({ years: 1 }).plus({ days: 1 }), now),
    'This month': range(now.startOf('month'), now),
    'Last month': whole('month'),
    'Last quarter': whole('quarter'),
    'Last year': whole('year'),
  };
}

function showValue(value: Value): string {
  if (typeof value === 'string') return value;
  // Only money and medians have fractions.
  return Number.isInteger(value)
    ? showCount(value)
    : value.toLocaleString('en', { minimumFractionDigits: 2 });
}

/** The first value is the whole bar, and the others are parts of it. */
function Bar({ values, most }: { values: Value[]; most: number }): ReactElement {
  const widths = values.map((value) =>
    typeof value === 'number' && most > 0 ? (100 * value) / most : 0,
  );
  return (
    <svg className="bar" viewBox="0 0 100 1" preserveAspectRatio="none" aria-hidden>
      {widths.map((width, index) => (
        <rect
          key={index}
          className={values.length > 1 ? `part${index}` : 'part1'}
          x={widths.slice(1, Math.max(index, 1)).reduce((a, b) => a + b, 0)}
          width={width}
          height={1}
        />
      ))}
    </svg>
  );
}

function Chart({
  section,
  breakdown: { by, rows, isDetail },
}: {
  section: ReportSection;
  breakdown: Breakdown;
}): ReactElement | null {
  if (!rows[0]) return null;
  const columns = section.figures.slice(0, rows[0].length - 1);
  const most = Math.max(...rows.map(([, whole]) => Number(whole) || 0));
  const table = (
    <WideTable label={`${section.title} by ${by.toLowerCase()}`}>
      <thead>
        <tr>
          <th scope="col">{by}</th>
          {columns.map(({ name }, index) => (
            <th
              key={name}
              scope="col"
              className={columns.length > 1 ? `number key${index}` : 'number'}
            >
              {name}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map(([group, ...values]) => (
          <tr key={group}>
            <th scope="row" className="charted">
              {group}
              <Bar values={values} most={most} />
            </th>
            {values.map((value, index) => (
              <td key={index} className="number">
                {showValue(value)}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </WideTable>
  );
  if (!isDetail) return table;
  return (
    <details className="more">
      <summary>By {by.toLowerCase()}</summary>
      {table}
    </details>
  );
}

function ReportPart({ section }: { section: ReportSection }): ReactElement {
  return (
    <Section title={section.title}>
      <dl className="figures defined">
        {section.figures.map(({ name, value, definition }) => (
          <div key={name}>
            <dt>{name}</dt>
            <dd>
              {showValue(value)}
              <small>{definition}</small>
            </dd>
          </div>
        ))}
      </dl>
      {section.breakdowns.map((breakdown) => (
        <Chart key={breakdown.by} section={section} breakdown={breakdown} />
      ))}
    </Section>
  );
}

function csvRows({ title, figures, breakdowns }: ReportSection, { from, to }: Period): CsvRow[] {
  return [
    ...figures.map(({ name, value, definition }) => [title, name, '', '', value, definition]),
    ...breakdowns.flatMap(({ by, rows }) =>
      rows.flatMap(([group, ...values]) =>
        values.map((value, index) => [title, figures[index]?.name, by, group, value, '']),
      ),
    ),
  ].map((row) => [from, to, ...row]);
}

function ReportsPage(props: {
  ctx: Context;
  period?: Period;
  form: FormState;
  sections: ReportSection[];
}): ReactElement {
  const { ctx, period, form, sections } = props;
  const queryOf = ({ from, to }: Pick<Period, 'from' | 'to'>): string => `?from=${from}&to=${to}`;
  const actions = period && (
    <>
      <a className="button outline" href={`/staff/reports.csv${queryOf(period)}`}>
        Download as CSV
      </a>
      <a className="button outline" href={`/staff/cash.csv${queryOf(period)}`}>
        Download the cash
      </a>
      <PrintButton />
    </>
  );
  return (
    <Page
      title="Reports"
      intro={
        period && `${ctx.charity.name}, ${showDate(period.from)} through ${showDate(period.to)}`
      }
      actions={actions}
    >
      <nav className="views" aria-label="Ranges">
        {Object.entries(presets(ctx)).map(([name, range]) => (
          <a
            key={name}
            href={queryOf(range)}
            aria-current={period && queryOf(range) === queryOf(period) && 'page'}
          >
            {name}
          </a>
        ))}
      </nav>
      <FilterForm action="/staff/reports" button="Show" form={form}>
        <Input name="from" label="From" type="date" />
        <Input name="to" label="Through" type="date" />
      </FilterForm>
      {sections.map((section) => (
        <ReportPart key={section.title} section={section} />
      ))}
    </Page>
  );
}

export function reportPages(staff: FastifyInstance, ctx: Context): void {
  for (const path of ['/reports', '/reports.csv']) {
    staff.get(path, async (request, reply) => {
      const { period, form } = readPeriod(ctx, request);
      const withTickets = hasRole(request.staff, 'caseworker');
      const sections = period ? await makeReport(ctx, period, { withTickets }) : [];
      if (!period || path === '/reports')
        return show(
          reply.code(period ? 200 : 422),
          <ReportsPage {...{ ctx, period, form, sections }} />,
        );
      const headings = ['from', 'to', 'section', 'figure', 'by', 'group', 'value', 'definition'];
      const content = toCsv(
        headings,
        sections.map((section) => csvRows(section, period)),
      );
      return sendDownload(ctx, reply, {
        action: 'report.export',
        name: 'report',
        type: 'csv',
        content,
      });
    });
  }
}
