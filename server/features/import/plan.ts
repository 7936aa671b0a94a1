import { createHash } from 'node:crypto';

import { addYears } from '@contract/dates';

import { type Hub, today } from '../../platform/context';
import { groupBy } from '../../platform/group-by';
import { mapInSteps } from '../../platform/in-steps';
import { LONGEST_TERM_YEARS } from '../membership/terms';
import { erasedHashes, listErased } from '../people/erased';
import type { PersonField, PersonFields } from '../people/fields';
import { implausible } from '../people/plausible';
import { type Change, changeFor } from './changes';
import { doubtAboutTerm, doubtAboutWho } from './doubts';
import { Finder } from './finder';
import { type Match, matchRows } from './matching';
import { pastOf, readPasts } from './pasts';
import { reasonsFor, type Row } from './rows';

export interface Planned extends Pick<Match, 'row' | 'before' | 'importKey' | 'isKnown'> {
  /** What is saved in any case. */
  filling: Change;
  /** What is saved in its place if staff choose to replace. Left out where that is the same. */
  replacing?: Change;
  /** Why staff should look at it. */
  doubt?: string;
}

/** What an import could do. Staff may still leave rows out, and choose whether to replace. */
export interface Plan {
  rows: Planned[];
  /** How many rows only repeat an earlier one. */
  repeats: number;
  refused: Row[];
  /** Left out, because they are about someone who was erased. */
  erased: Row[];
  /** Of all that would be saved, so that an import can tell whether this is what was previewed. */
  digest: string;
  finder: Finder;
}

export function isEmpty({ changes, terms }: Change): boolean {
  return !terms && Object.keys(changes).length === 0;
}

/** What replacing would change beyond filling. */
export function differencesIn({ filling, replacing }: Planned): Partial<PersonFields> {
  const all = Object.entries(replacing?.changes ?? {}) as [PersonField, string | null][];
  return Object.fromEntries(all.filter(([field, value]) => filling.changes[field] !== value));
}

/** Of new people in the file who share a phone, one may be the other under a longer name. */
function doubtSharedPhones(rows: Planned[]): void {
  const added = rows.filter(({ before }) => !before);
  for (const [first, ...others] of groupBy(added, ({ row }) => row.fields.phone).values()) {
    for (const other of others) other.doubt ??= `Row ${first.row.number} has the same phone`;
  }
}

/** A row can have a number that someone else holds only if this file gives that person another. */
function numberProblem({ numberHolder, before }: Match, renumbered: Set<string>): string[] {
  if (!numberHolder || (before?.memberNo && renumbered.has(numberHolder.id))) return [];
  return [
    `Its member number is that of ${numberHolder.fullName}, who has another name. Correct the row, or the name or number on that person’s page.`,
  ];
}

export async function planImport(ctx: Hub, all: Row[]): Promise<Plan> {
  const [finder, day, digest] = [new Finder(ctx.db.read), today(ctx), createHash('sha256')];
  const farAhead = addYears(day, LONGEST_TERM_YEARS);
  const matches = await matchRows(
    finder,
    all.filter(({ reasons }) => reasons.length === 0),
  );
  const pasts = await readPasts(finder, matches);
  const hashes = await mapInSteps(matches, ({ before, numberHolder, importKey, row }) =>
    before ? [] : erasedHashes(numberHolder ? null : row.fields.memberNo, [importKey]),
  );
  const erased = new Set(await finder.lookUp(hashes.flat(), listErased));
  const ofErased = new Set(
    matches.filter((_, index) => hashes[index]?.some((hash) => erased.has(hash))),
  );
  const renumbered = new Set(
    matches.flatMap(({ before, row: { fields } }) =>
      before && fields.memberNo && fields.memberNo !== before.memberNo ? before.id : [],
    ),
  );

  const refused = all.filter(({ reasons }) => reasons.length > 0);
  const plan = { rows: [] as Planned[], repeats: 0, refused, erased: [] as Row[], finder };
  await mapInSteps(matches, (match) => {
    const { row, before, importKey, isKnown, refusal } = match;
    if (refusal) return refused.push({ ...row, reasons: [refusal] });
    if (match.isRepeat) return plan.repeats++;
    if (ofErased.has(match)) return plan.erased.push(row);

    const change = (isReplacing: boolean): Change =>
      changeFor(before, pastOf(match, pasts), row.fields, { isReplacing, isKnown, today: day });
    const filling = change(false);
    const fullest = before ? change(true) : filling;
    const reasons = [
      ...numberProblem(match, renumbered),
      ...reasonsFor(
        implausible(
          { ...fullest.changes, ...daysIfNew(row, fullest) },
          before,
          day,
          ctx.charity.callingCode,
        ),
      ),
    ];
    if (reasons.length > 0) return refused.push({ ...row, reasons });
    const changes = JSON.stringify([filling, before && fullest]);
    const replacing =
      before && JSON.stringify(filling) !== JSON.stringify(fullest) ? fullest : undefined;
    // With her record where it would change, since the preview shows what is replaced.
    digest.update(`${row.number} ${before?.id} ${changes} ${replacing && JSON.stringify(before)}`);
    const doubt =
      doubtAboutWho(match) ?? doubtAboutTerm(pastOf(match, pasts), filling, day, farAhead);
    return plan.rows.push({ row, before, importKey, isKnown, filling, replacing, doubt });
  });
  doubtSharedPhones(plan.rows);
  refused.sort((a, b) => a.number - b.number);
  return { ...plan, digest: digest.digest('base64url') };
}

/** The row's own days are judged, unless they change nothing. */
function daysIfNew({ fields }: Row, { changes }: Change): Partial<PersonFields> {
  const { startsAt, expiresAt } = fields;
  return changes.startsAt || changes.expiresAt ? { startsAt, expiresAt } : {};
}
