import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';

import { plainCharacters } from '@contract/fields';

import { staffAction } from '../../backoffice/action';
import { sendDownload } from '../../backoffice/downloads';
import { Input } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { allValues, firstValue, type FormValues, readForm } from '../../backoffice/form-state';
import { Page } from '../../backoffice/page';
import { Section, showCount } from '../../backoffice/parts';
import { sendBack, show } from '../../backoffice/render';
import type { Context } from '../../platform/context';
import { type CsvRow, toCsv } from '../../platform/csv';
import { invalid } from '../../platform/errors';
import { giveBackMemorySoon } from '../../platform/give-back-memory';
import { inSteps, mapInSteps } from '../../platform/in-steps';
import { type Column, COLUMNS, type Columns, guessColumns } from './columns';
import { DATE_ORDERS } from './dates';
import { keepDraft, openDraft } from './drafts';
import { MAX_BYTES, MAX_MB, MAX_ROWS, ROWS_PER_STEP, unreadable } from './limits';
import { type Plan, planImport } from './plan';
import { digestOf, IMPORT, Preview, type Upload } from './preview';
import { isShifted, readRows, type Row } from './rows';
import {
  changedMeanwhile,
  countPlanned,
  numbersIn,
  saveImport,
  type Selection,
  summarise,
} from './saving';
import { discreetly, readTable } from './table';

/** Of a work permit's own number, which has no letters. */
const PERMIT_DIGITS = 9;

const CHOOSE_FILE = 'Choose the file. One that was chosen earlier is kept for two hours only.';

async function readUpload(ctx: Context, values: FormValues): Promise<Upload | undefined> {
  const table = await openDraft(ctx, firstValue(values, '_draft') ?? '');
  if (!table) return undefined;
  const chosen = allValues(values, 'column');
  const choices = {
    columns: table.headings.map((_, index) =>
      Object.hasOwn(COLUMNS, chosen[index] ?? '') ? (chosen[index] as Column) : '',
    ),
    order: DATE_ORDERS.find((order) => order === values.dates),
  };
  const reading = await readRows(ctx, table, choices);
  return {
    table,
    choices,
    reading,
    plan: reading.question ? undefined : await planImport(ctx, reading.rows),
  };
}

async function readPlanned(ctx: Context, values: FormValues): Promise<Required<Upload>> {
  const upload = await readUpload(ctx, values);
  if (!upload) throw unreadable(CHOOSE_FILE);
  if (!upload.plan) throw unreadable('Nothing was imported. Answer the question first.');
  return { ...upload, plan: upload.plan };
}

function readSelection(values: FormValues, { rows, refused, erased }: Plan): Selection {
  const typed = plainCharacters(firstValue(values, 'skipRows') ?? '').match(/[^\s,;]+/g) ?? [];
  const inFile = new Set(
    [...rows.map(({ row }) => row), ...refused, ...erased].map((row) => row.number),
  );
  const unknown = typed.find((number) => !inFile.has(Number(number)));
  if (unknown)
    throw invalid({
      skipRows: `“${unknown.slice(0, 20)}” is not the number of a row with a person.`,
    });
  const skipped = new Set([...typed, ...allValues(values, 'skipRow')].map(Number));
  return { isReplacing: Boolean(values.replace), skipped };
}

function FileForm(): ReactElement {
  return (
    <>
      <section>
        <Form action={IMPORT} button="Preview" hasFile>
          <Input
            name="file"
            label="Spreadsheet"
            type="file"
            accept=".csv,.tsv,.txt,.xlsx"
            hint={`Excel (xlsx) or CSV UTF-8, with up to ${showCount(MAX_ROWS)} rows and ${MAX_MB} MB.`}
            required
          />
        </Form>
      </section>
      <Section title="How it works">
        <ul className="notes">
          <li>
            Each row needs a name, and a phone, an email or a member number. With a last day, she is
            a member.
          </li>
          <li>You see what would change before anything is saved. Nobody is sent anything.</li>
          <li>
            For someone who is here already, it fills empty fields and extends her term. It replaces
            nothing unless you tick that.
          </li>
          <li>Of a work permit, only the last 4 characters are kept.</li>
        </ul>
      </Section>
    </>
  );
}

async function importPage(ctx: Context, { returned }: FastifyRequest): Promise<ReactElement> {
  const upload = returned && (await readUpload(ctx, returned.values));
  if (!upload) {
    return (
      <Page title="Import people" back={{ label: 'People', href: '/staff/people' }}>
        <FileForm />
      </Page>
    );
  }
  return (
    <Page
      title="Check before you import"
      intro="Nothing is saved yet."
      back={{ label: 'Choose another file', href: IMPORT }}
    >
      <Preview upload={upload} />
    </Page>
  );
}

/** Only the columns that are imported, and no more of a permit than its end. */
function refusedCells(row: Row, columns: Columns): CsvRow {
  return columns.flatMap((column, index) => {
    const cell = row.cells[index] ?? '';
    if (column === 'permitLast4') return row.fields.permitLast4 ?? cell.slice(-4);
    const couldBePermit = /[a-z]/i.test(cell) || cell.replace(/\D/g, '').length === PERMIT_DIGITS;
    const isSound = !isShifted(row, columns) && !(column in row.problems && couldBePermit);
    return column ? (isSound ? cell : discreetly(cell)) : [];
  });
}

export function importPages(staff: FastifyInstance, ctx: Context): void {
  staff.addHook('onResponse', async ({ method, routeOptions }) => {
    if (method === 'POST' && routeOptions.url?.startsWith(IMPORT)) giveBackMemorySoon();
  });

  staff.get('/import', async (request, reply) => show(reply, await importPage(ctx, request)));

  staffAction(staff, ctx, '/import', {
    outcome: { name: 'people.import', says: 'Imported.' },
    maxUploadBytes: MAX_BYTES,
    isLarge: true,
    async upload(file) {
      const table = await readTable(file);
      return {
        _draft: await keepDraft(ctx, table),
        column: guessColumns(table.headings),
        preview: 'on',
      };
    },
    isRedraw: ({ preview }) => preview === 'on',
    async prepare({ values }) {
      const upload = await readPlanned(ctx, values);
      return { upload, numbers: await numbersIn(upload.table, upload.choices.columns) };
    },
    async run(trx, { values, staff: { id: staffId } }, { upload, numbers }) {
      const { plan } = upload;
      if (values._previewed !== digestOf(upload, plan)) throw changedMeanwhile();
      if (plan.refused.length > 0 && !values.leaveOut)
        throw unreadable(
          'Nothing was imported. Mend the refused rows, or tick the box to leave them out.',
        );
      const selection = readSelection(values, plan);
      await saveImport(ctx, trx, plan, { ...selection, numbers, staffId });
      const summary = summarise(countPlanned(plan, selection));
      return { recordId: null, summary, says: `Imported: ${summary}.` };
    },
    next: () => '/staff/people',
    page: (_id, request) => importPage(ctx, request),
  });

  staff.post('/import/refused.csv', async (request, reply) => {
    try {
      const { table, choices, plan } = await readPlanned(ctx, readForm(request.body));
      const lines = await mapInSteps(plan.refused, (row) => [
        row.number,
        row.reasons.join(' '),
        ...refusedCells(row, choices.columns),
      ]);
      const headings = [
        'Row',
        'Reason',
        ...table.headings.filter((_, index) => choices.columns[index]),
      ];
      const content = toCsv(headings, inSteps(lines, ROWS_PER_STEP));
      return await sendDownload(ctx, reply, {
        action: 'people.exportRefused',
        name: 'refused-rows',
        type: 'csv',
        content,
      });
    } catch (error) {
      return sendBack(reply, error, () => importPage(ctx, request));
    }
  });
}
