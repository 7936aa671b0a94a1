import { setTimeout } from 'node:timers/promises';

import { sql } from 'kysely';

import { addYears, type PlainDate } from '@contract/dates';

import { showCount } from '../../backoffice/parts';
import { type Hub, today } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import { isIn } from '../../platform/db/lists';
import { noLongerApplies, type Refusal } from '../../platform/errors';
import { searchable } from '../accounts/search-name';
import { LONGEST_TERM_YEARS } from '../membership/decisions';
import {
  FIELD_LABELS,
  implausible,
  type PersonField,
  type PersonFields,
  showField,
  TERM_FIELDS,
  tidy,
} from '../people/fields';
import { type PersonChange, prepareSave, type Save } from '../people/saving';
import { Finder } from './finder';
import { importKeyOf, matchRows } from './matching';
import { reasonsFor, type Row } from './rows';

const BREATH_MS = 5;

export interface Planned extends PersonChange {
  row: Row;
  /** Why staff should look at it. Such rows come first. */
  doubt?: string;
}

/** What an import would do. */
export interface Plan {
  added: Planned[];
  updated: Planned[];
  unchanged: number;
  refused: Row[];
  notes: string[];
  finder: Finder;
}

const IDENTITY: PersonField[] = ['fullName', 'phone', 'email'];

/** The row has the name, phone and email that an earlier import gave her. Whatever differs now was corrected here. */
function isAsImported({ before, importedAs }: Omit<Planned, 'changes'>): boolean {
  return importedAs !== undefined && importedAs === before?.importedAs;
}

/** Her number never changes. With an account, nothing but her membership does. */
function changesIn(match: Omit<Planned, 'changes'>): Partial<PersonFields> {
  const { before, row } = match;
  if (!before) return row.fields;
  const isFixed = (field: PersonField): boolean => {
    if (field === 'memberNo') return Boolean(before.memberNo);
    return before.usesApp
      ? !TERM_FIELDS.includes(field)
      : IDENTITY.includes(field) && isAsImported(match);
  };
  const changes: Record<string, string> = {};
  for (const [field, value] of Object.entries(row.fields) as [PersonField, string][]) {
    const stored = before[field];
    if (!isFixed(field) && value !== stored && value !== tidy(stored ?? '')) changes[field] = value;
  }
  return changes;
}

/** A file does not undo what staff last decided here. It can only give a last day beyond any that she has had. Gives how many it kept. */
async function keepDecisions(db: Reader, planned: Planned[]): Promise<number> {
  const moved = planned.filter(({ before, changes }) => before?.expiresAt && changes.expiresAt);
  const decided = await db
    .selectFrom('membershipDecisions')
    .select((eb) => ['profileId', eb.fn.max('expiresAt').as('latest')])
    .where(
      isIn(
        'profileId',
        moved.map(({ before }) => before?.id ?? ''),
      ),
    )
    .where('kind', '<>', 'Rejected')
    .groupBy('profileId')
    .having(sql`max("sequence")`, '=', sql`max("sequence") filter (where "kind" <> 'Imported')`)
    .execute();
  const latest = new Map(decided.map((each) => [each.profileId, each.latest]));
  const kept = moved.filter(
    ({ before, changes }) => (changes.expiresAt ?? '') <= (latest.get(before?.id ?? '') ?? ''),
  );
  for (const { changes } of kept) {
    delete changes.expiresAt;
    delete changes.startsAt;
  }
  return kept.length;
}

/** A word more or less, or another order, is the same name. */
function hasOtherName(planned: Planned): boolean {
  const { before, row } = planned;
  if (!before || before.fullName === row.fields.fullName || isAsImported(planned)) return false;
  const [one = [], other = []] = [before.fullName, row.fields.fullName ?? ''].map((name) =>
    searchable(name)
      .split(/[\s,.-]+/)
      .filter(Boolean),
  );
  return !one.every((word) => other.includes(word)) && !other.every((word) => one.includes(word));
}

/** With another name and another phone, a mistyped number is likelier than so great a change. */
function isSomeoneElse(planned: Planned): boolean {
  const [before, { phone, email }] = [planned.before, planned.row.fields];
  return (
    Boolean(before?.phone && phone && before.phone !== phone) &&
    (!email || email !== before?.email) &&
    hasOtherName(planned)
  );
}

function doubtAbout(planned: Planned, farAhead: PlainDate): string | undefined {
  const {
    before,
    row,
    changes: { expiresAt },
  } = planned;
  if (hasOtherName(planned)) return `Same person? The row says ${row.fields.fullName}`;
  if (expiresAt && expiresAt < (before?.expiresAt ?? '')) return 'Her term gets shorter';
  return expiresAt && expiresAt > farAhead ? 'Check the year of her last day' : undefined;
}

export async function planImport(ctx: Hub, rows: Row[]): Promise<Plan> {
  const finder = new Finder(ctx.db.read);
  const plan: Plan = {
    added: [],
    updated: [],
    unchanged: 0,
    finder,
    notes: [],
    refused: rows.filter(({ reasons }) => reasons.length > 0),
  };
  const planned: Planned[] = [];
  for (const { row, before, isRepeat, refusal } of await matchRows(
    finder,
    rows.filter(({ reasons }) => reasons.length === 0),
  )) {
    if (refusal) plan.refused.push({ ...row, reasons: [refusal] });
    else if (isRepeat) plan.unchanged++;
    else {
      const match = { row, before, importedAs: importKeyOf(row.fields) };
      planned.push({ ...match, changes: changesIn(match) });
    }
  }
  const kept = await keepDecisions(ctx.db.read, planned);
  if (kept > 0)
    plan.notes.push(
      `Rows whose last day is not used, because staff have decided another here: ${showCount(kept)}.`,
    );

  const day = today(ctx);
  const farAhead = addYears(day, LONGEST_TERM_YEARS);
  for (const each of planned) {
    const reasons = reasonsFor(
      implausible(each.changes, each.before, day, ctx.charity.callingCode),
    );
    if (isSomeoneElse(each))
      reasons.push(
        `It matches ${each.before?.fullName}, but has another name and phone. If it is she, correct the row or her page first.`,
      );
    each.doubt = doubtAbout(each, farAhead);
    if (reasons.length > 0) plan.refused.push({ ...each.row, reasons });
    else if (!each.before) plan.added.push(each);
    else if (Object.keys(each.changes).length > 0) plan.updated.push(each);
    else plan.unchanged++;
  }
  for (const list of [plan.added, plan.updated])
    list.sort((a, b) => Number(!a.doubt) - Number(!b.doubt));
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
