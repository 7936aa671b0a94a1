import { setTimeout } from 'node:timers/promises';

import type { Hub } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import { noLongerApplies, type Refusal } from '../../platform/errors';
import { mapInSteps } from '../../platform/in-steps';
import { showCount } from '../../backoffice/parts';
import { reserveMemberNos } from '../membership/numbers';
import { savePeople } from '../people/saving';
import { isEmpty, type Plan } from './plan';
import type { Table } from './table';
import type { Columns } from './columns';
import { isShifted } from './rows';

const BREATH_MS = 5;

/** What staff chose on the preview. */
export interface Selection {
  isReplacing: boolean;
  /** By their numbers in the file. */
  skipped: Set<number>;
}

export type Counts = Record<'added' | 'updated' | 'unchanged' | 'refused' | 'left out', number>;

export function countPlanned(plan: Plan, { isReplacing, skipped }: Selection): Counts {
  const { repeats, refused, erased } = plan;
  const counts = {
    added: 0,
    updated: 0,
    unchanged: repeats,
    refused: refused.length,
    'left out': erased.length,
  };
  for (const { row, before, filling, replacing } of plan.rows) {
    if (skipped.has(row.number)) counts['left out']++;
    else if (!before) counts.added++;
    else counts[(isReplacing && replacing) || !isEmpty(filling) ? 'updated' : 'unchanged']++;
  }
  return counts;
}

export function summarise(counts: Counts): string {
  return Object.entries(counts)
    .filter(([what, count]) => what !== 'left out' || count > 0)
    .map(([what, count]) => `${showCount(count)} ${what}`)
    .join(', ');
}

export function changedMeanwhile(): Refusal {
  return noLongerApplies(
    'Nothing was imported, because the people here or your choices changed meanwhile. Check, and try again.',
  );
}

/** Also in rows that are refused or left out, which may be mended and imported later. */
export async function numbersIn({ rows }: Table, columns: Columns): Promise<string[]> {
  const column = columns.indexOf('memberNo');
  const cells = await mapInSteps(rows, (row) =>
    (isShifted(row, columns) ? row.cells : [row.cells[column] ?? '']).filter(Boolean),
  );
  return cells.flat();
}

export async function saveImport(
  ctx: Hub,
  trx: Trx,
  plan: Plan,
  {
    isReplacing,
    skipped,
    numbers,
    staffId,
  }: Selection & { numbers: string[]; staffId: string | null },
): Promise<void> {
  if (!(await plan.finder.wouldSeeTheSame(trx))) throw changedMeanwhile();
  await reserveMemberNos(trx, numbers);
  const people = await mapInSteps(
    plan.rows.filter(({ row }) => !skipped.has(row.number)),
    ({ before, importKey, isKnown, filling, replacing }) => ({
      ...((isReplacing && replacing) || filling),
      before,
      importKey: isKnown ? undefined : importKey,
    }),
  );
  await savePeople(
    ctx,
    trx,
    people.filter((person) => person.importKey || !isEmpty(person)),
    staffId,
  );
  // Whoever has waited for the last step is served now, and need not wait for the commit as well.
  await setTimeout(BREATH_MS);
}
