import { log } from '../../backoffice/log';
import type { Hub } from '../../platform/context';
import { SetupError } from '../../platform/errors';
import { guessColumns } from './columns';
import type { DateOrder } from './dates';
import { isEmpty, planImport, type Planned } from './plan';
import { readRows } from './rows';
import { countPlanned, numbersIn, saveImport, summarise } from './saving';
import { readTable } from './table';
import { describeDifferences, describeFilling, nameIn, notesOn } from './wording';

const ROWS_PRINTED = 20;

const CURES = {
  columns: 'Change the headings in the file, or choose the columns on the staff page Import.',
  dates: 'Say which comes first, with --dates day-first or --dates month-first.',
};

export interface ImportOptions {
  dryRun?: boolean;
  replace?: boolean;
  dates?: DateOrder;
}

function listed(verb: string, planned: Planned[], describe = describeFilling): string[] {
  const lines = planned.slice(0, ROWS_PRINTED).map((each) => {
    const doubt = each.doubt ? ` (${each.doubt})` : '';
    return `Row ${each.row.number} ${verb} ${nameIn(each)}. ${describe(each).join('; ')}${doubt}`;
  });
  return planned.length > ROWS_PRINTED
    ? [...lines, `And ${planned.length - ROWS_PRINTED} more.`]
    : lines;
}

/** Gives what to print. With a bad row it changes nothing, and throws that. */
export async function importFile(
  ctx: Hub,
  bytes: Buffer | 'tooLarge',
  { dryRun, replace: isReplacing = false, dates }: ImportOptions,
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
  const selection = { isReplacing, skipped: new Set<number>() };
  const counts = countPlanned(plan, selection);
  const summary = summarise(counts);
  if (!dryRun && counts.added + counts.updated > 0) {
    const numbers = await numbersIn(table, columns);
    await ctx.db.write(
      async (trx) => {
        await saveImport(ctx, trx, plan, { ...selection, numbers, staffId: null });
        await log(trx, { staffId: null, action: 'people.import', at: ctx.now(), summary });
      },
      { isLarge: true },
    );
  }
  const shown = plan.rows.filter(({ doubt, filling }) => (dryRun ?? doubt) && !isEmpty(filling));
  const differing = plan.rows.filter(({ replacing }) => replacing);
  const advice = `People whose differing details are kept: ${differing.length}. To replace those, add --replace.`;
  return [
    ...reading.notes,
    ...notesOn(plan),
    ...listed(
      'adds',
      shown.filter(({ before }) => !before),
    ),
    ...listed(
      'updates',
      shown.filter(({ before }) => before),
    ),
    ...listed(isReplacing ? 'replaces details of' : 'differs from', differing, describeDifferences),
    ...(differing.length > 0 && !isReplacing ? [advice] : []),
    dryRun ? `A dry run, so nothing was saved: ${summary}.` : `Imported: ${summary}.`,
  ].join('\n');
}
