import { setTimeout } from 'node:timers/promises';

import { showCount } from '../../backoffice/parts';
import { type Hub, today } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import { noLongerApplies, type Refusal } from '../../platform/errors';
import { searchable } from '../accounts/search-name';
import {
  FIELD_LABELS,
  implausible,
  type PersonField,
  type PersonFields,
  showField,
  TERM_FIELDS,
  tidy,
} from '../people/fields';
import type { PersonRecord } from '../people/records';
import { type PersonChange, prepareSave, type Save } from '../people/saving';
import { Finder } from './finder';
import { matchRows } from './matching';
import { reasonsFor, type Row } from './rows';

const BREATH_MS = 5;

export interface Planned extends PersonChange {
  row: Row;
}

/** What an import would do. */
export interface Plan {
  added: Planned[];
  /** Those matched under another name come first. */
  updated: Planned[];
  unchanged: number;
  refused: Row[];
  finder: Finder;
}

/** Her number never changes. With an account, nothing but her membership does. */
function changesTo(before: PersonRecord, fields: Partial<PersonFields>): Partial<PersonFields> {
  const changes: Record<string, string> = {};
  for (const [field, value] of Object.entries(fields) as [PersonField, string][]) {
    const stored = before[field];
    const isFixed = field === 'memberNo' ? stored : before.usesApp && !TERM_FIELDS.includes(field);
    if (!isFixed && value !== stored && value !== tidy(stored ?? '')) changes[field] = value;
  }
  return changes;
}

/** An old file must not undo a renewal or an ending that staff decided after it was imported. */
async function keepLaterDecisions(db: Reader, planned: Planned[]): Promise<void> {
  const moved = planned.filter(({ before, changes }) => before?.expiresAt && changes.expiresAt);
  const overruled = await db
    .selectFrom('membershipDecisions as imported')
    .select(['profileId', 'expiresAt'])
    .where(
      isIn(
        'profileId',
        moved.map(({ before }) => before?.id ?? ''),
      ),
    )
    .where('kind', '=', 'Imported')
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('membershipDecisions as later')
          .select('later.sequence')
          .whereRef('later.profileId', '=', 'imported.profileId')
          .whereRef('later.sequence', '>', 'imported.sequence')
          .where('later.kind', '<>', 'Imported'),
      ),
    )
    .execute();
  const outdated = new Set(
    overruled.map(({ profileId, expiresAt }) => `${profileId} ${expiresAt}`),
  );
  for (const { before, changes } of moved) {
    if (!outdated.has(`${before?.id} ${changes.expiresAt}`)) continue;
    delete changes.expiresAt;
    delete changes.startsAt;
  }
}

/** Her number or email fits, but no word of her name does. */
export function hasOtherName({ before, row }: Planned): boolean {
  if (!before || before.fullName === row.fields.fullName) return false;
  const words = searchable(row.fields.fullName ?? '').split(/[\s,]+/);
  return !before.searchName.split(/[\s,]+/).some((word) => words.includes(word));
}

export async function planImport(ctx: Hub, rows: Row[]): Promise<Plan> {
  const finder = new Finder(ctx.db.read);
  const plan: Plan = {
    added: [],
    updated: [],
    unchanged: 0,
    finder,
    refused: rows.filter(({ reasons }) => reasons.length > 0),
  };
  const planned: Planned[] = [];
  for (const { row, before, isRepeat, refusal } of await matchRows(
    finder,
    rows.filter(({ reasons }) => reasons.length === 0),
  )) {
    if (refusal) plan.refused.push({ ...row, reasons: [refusal] });
    else if (isRepeat) plan.unchanged++;
    else
      planned.push({ row, before, changes: before ? changesTo(before, row.fields) : row.fields });
  }
  await keepLaterDecisions(ctx.db.read, planned);

  const day = today(ctx);
  for (const each of planned) {
    const reasons = reasonsFor(implausible(each.changes, each.before, day));
    if (reasons.length > 0) plan.refused.push({ ...each.row, reasons });
    else if (!each.before) plan.added.push(each);
    else if (Object.keys(each.changes).length > 0) plan.updated.push(each);
    else plan.unchanged++;
  }
  const renamed = new Set(plan.updated.filter(hasOtherName));
  plan.updated = [...renamed, ...plan.updated.filter((each) => !renamed.has(each))];
  plan.refused.sort((a, b) => a.number - b.number);
  return plan;
}

export function changedMeanwhile(): Refusal {
  return noLongerApplies(
    'Nothing was imported, because the people here or your choices changed meanwhile. Check, and try again.',
  );
}

/** Call it before the write, and what it gives inside. */
export async function prepareImport(ctx: Hub, plan: Plan, staffId: string | null): Promise<Save> {
  const save = prepareSave(ctx, [...plan.added, ...plan.updated], staffId);
  // Whoever has waited for that is served now, and need not wait for the write as well.
  await setTimeout(BREATH_MS);
  return async (trx) => {
    if (!(await plan.finder.wouldSeeTheSame(trx))) throw changedMeanwhile();
    return save(trx);
  };
}

export function summarise({ added, updated, unchanged, refused }: Plan): string {
  const counts = {
    added: added.length,
    updated: updated.length,
    unchanged,
    refused: refused.length,
  };
  return Object.entries(counts)
    .map(([what, count]) => `${showCount(count)} ${what}`)
    .join(', ');
}

/** With dates spelled out. */
export function describeChanges({ before, changes }: Planned): string[] {
  return (Object.entries(changes) as [PersonField, string][])
    .filter(([field]) => before ?? field !== 'fullName')
    .map(([field, value]) => {
      const was = before?.[field] ? ` (was ${showField(field, before[field])})` : '';
      return `${FIELD_LABELS[field]}: ${showField(field, value)}${was}`;
    });
}
