import { log } from '../../backoffice/log';
import type { Hub } from '../../platform/context';
import { SetupError } from '../../platform/errors';
import { guessColumns } from './columns';
import type { DateOrder } from './dates';
import { describeChanges, planImport, type Planned, prepareImport, summarise } from './plan';
import { readRows } from './rows';
import { readTable } from './table';

const ROWS_PRINTED = 20;

const CURES = {
  columns: 'Change the headings in the file, or choose the columns on the staff page Import.',
  dates: 'Say which comes first, with --dates day-first or --dates month-first.',
};

function listed(verb: string, planned: Planned[]): string[] {
  const lines = planned.slice(0, ROWS_PRINTED).map((each) => {
    const { row, before } = each;
    return `Row ${row.number} ${verb} ${(before ?? row.fields).fullName}. ${describeChanges(each).join('; ')}${each.doubt ? ` (${each.doubt})` : ''}`;
  });
  return planned.length > ROWS_PRINTED
    ? [...lines, `And ${planned.length - ROWS_PRINTED} more.`]
    : lines;
}

/** Gives what to print. With a bad row it changes nothing, and throws that. */
export async function importFile(
  ctx: Hub,
  bytes: Buffer | 'tooLarge',
  { dryRun, dates }: { dryRun?: boolean; dates?: DateOrder },
): Promise<string> {
  const table = await readTable(bytes);
  const columns = guessColumns(table.headings);
  const reading = await readRows(ctx, table, { columns, order: dates });
  if (reading.question)
    throw new SetupError(`${reading.question.text} ${CURES[reading.question.about]}`);

  const plan = await planImport(ctx, reading.rows);
  if (plan.refused.length > 0) {
    const lines = plan.refused.map(({ number, reasons }) => `Row ${number}: ${reasons.join(' ')}`);
    throw new SetupError(
      [
        ...lines,
        'Nothing was imported. Mend these rows, or leave them out on the staff page Import.',
      ].join('\n'),
    );
  }
  if (!dryRun && plan.added.length + plan.updated.length > 0) {
    const save = await prepareImport(ctx, plan, null);
    await ctx.db.write(async (trx) => {
      await save(trx);
      await log(trx, { staffId: null, action: 'people.import', at: ctx.now() });
    });
  }
  const isShown = ({ doubt }: Planned): unknown => dryRun ?? doubt;
  return [
    ...reading.notes,
    ...plan.notes,
    ...listed('adds', plan.added.filter(isShown)),
    ...listed('updates', plan.updated.filter(isShown)),
    dryRun
      ? `A dry run, so nothing was saved: ${summarise(plan)}.`
      : `Imported: ${summarise(plan)}.`,
  ].join('\n');
}
