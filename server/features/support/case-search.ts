import { setImmediate } from 'node:timers/promises';

import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import { plainCharacters, withoutPhoneSeparators } from '@contract/fields';

import type { Reader, Trx } from '../../platform/db/database';
import { contains } from '../../platform/db/lists';
import { folded, textToSearch } from '../../platform/folding';
import { searchable } from '../accounts/search-name';
import { hasNumberIn } from '../membership/numbers';
import { nameProblems, problemsOf } from './problems';
import { getTicketRow, listMessages } from './tickets';

const CASES_PER_STEP = 2000;
const MOST_WORDS = 8;

const eb = expressionBuilder();

/** Call it in any write that changes a case's words. */
export async function indexCase(trx: Trx, ticketId: string): Promise<void> {
  const row = await getTicketRow(trx, ticketId);
  const notes = await trx
    .selectFrom('ticketNotes')
    .select('body')
    .where('ticketId', '=', ticketId)
    .execute();
  const text = textToSearch([
    ...[row.title, row.subject, row.description, row.about, row.referredTo, row.phoneThen],
    nameProblems(problemsOf(row)),
    ...[...(await listMessages(trx, { ticketId })), ...notes].map(({ body }) => body),
  ]);
  await trx
    .insertInto('caseTexts')
    .values({ number: row.number, ticketId, text })
    .onConflict((conflict) => conflict.column('number').doUpdateSet({ text }))
    .execute();
}

/** The longest first, since it is likeliest to rule a case out. */
function wordsIn(term: string): string[] {
  const words = [...new Set(folded(term).split(/\s+/))].filter(Boolean);
  return words.sort((a, b) => b.length - a.length).slice(0, MOST_WORDS);
}

function hasWord(word: string): Expression<SqlBool> {
  return eb.or([
    contains('text', word),
    contains('searchName', searchable(word) || word),
    contains('email', word),
    contains('phone', word),
  ]);
}

function matches(term: string): Expression<SqlBool> {
  const hasAll = eb.and(wordsIn(term).map(hasWord));
  // People write a phone number in groups, and with a leading 0 that the stored number lacks.
  const digits = /^\+?0*(\d{6,})$/.exec(withoutPhoneSeparators(term))?.[1];
  return digits ? eb.or([hasWord(digits), hasAll]) : hasAll;
}

async function findByNumber(db: Reader, term: string): Promise<string[]> {
  const number = /^(?:case|no\.?)? ?#?(\d{1,9})$/.exec(folded(term))?.[1];
  const members = db
    .selectFrom('profiles')
    .select('id')
    .where(hasNumberIn([plainCharacters(term)]));
  const tickets = db.selectFrom('tickets').select('id').orderBy('number', 'desc');
  return [
    ...(number ? await tickets.where('number', '=', Number(number)).execute() : []),
    ...(await tickets.where('profileId', 'in', members).execute()),
  ].map(({ id }) => id);
}

/**
 * The newest first, after any whose number or member number this is. Each word must be somewhere in
 * the case, or in her name, email or phone. It reads in steps, and lets other requests in between.
 */
export async function findCases(db: Reader, term: string, wanted: number): Promise<string[]> {
  const ids = new Set(await findByNumber(db, term));
  const step = (to: number): Promise<{ ticketId: string }[]> =>
    db
      .selectFrom('caseTexts')
      .innerJoin('tickets', 'tickets.number', 'caseTexts.number')
      .leftJoin('profiles', 'profiles.id', 'profileId')
      .select('ticketId')
      .where((row) => row.between('caseTexts.number', to - CASES_PER_STEP + 1, to))
      // Or PostgreSQL reads every ticket at each step.
      .where((row) => row.between('tickets.number', to - CASES_PER_STEP + 1, to))
      .where(matches(term))
      .orderBy('caseTexts.number', 'desc')
      .limit(wanted)
      .execute();
  const last = await db
    .selectFrom('counters')
    .select('value')
    .where('name', '=', 'caseNo')
    .executeTakeFirstOrThrow();
  for (
    let to = folded(term) ? last.value : 0;
    to > 0 && ids.size < wanted;
    to -= 2 * CASES_PER_STEP
  ) {
    // Two at once, which PostgreSQL reads side by side.
    const found = await Promise.all([step(to), step(to - CASES_PER_STEP)]);
    for (const { ticketId } of found.flat()) ids.add(ticketId);
    await setImmediate();
  }
  return [...ids].slice(0, wanted);
}
