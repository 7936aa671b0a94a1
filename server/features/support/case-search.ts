import { setImmediate } from 'node:timers/promises';

import type { Expression, SqlBool } from 'kysely';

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

/** People write a local number with a leading 0 that the stored number lacks. */
function wordsIn(term: string): string[] {
  const digits = /^\+?0*(\d{6,})$/.exec(withoutPhoneSeparators(term))?.[1];
  return [...new Set([digits ?? folded(term).split(/\s+/)].flat())]
    .filter(Boolean)
    .slice(0, MOST_WORDS);
}

function waysToHave(word: string): Expression<SqlBool>[] {
  return [
    contains('text', word),
    contains('searchName', searchable(word) || word),
    contains('email', word),
    contains('phone', word),
  ];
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
  const [ids, words] = [new Set(await findByNumber(db, term)), wordsIn(term)];
  const matching = db
    .selectFrom('caseTexts')
    .innerJoin('tickets', 'tickets.number', 'caseTexts.number')
    .leftJoin('profiles', 'profiles.id', 'profileId')
    .select('ticketId')
    .where((eb) => eb.and(words.map((word) => eb.or(waysToHave(word)))))
    .orderBy('caseTexts.number', 'desc');
  const last = await db
    .selectFrom('counters')
    .select('value')
    .where('name', '=', 'caseNo')
    .executeTakeFirstOrThrow();
  for (
    let to = words.length > 0 ? last.value : 0;
    to > 0 && ids.size < wanted;
    to -= CASES_PER_STEP
  ) {
    const step = matching.where((eb) =>
      eb.between('caseTexts.number', to - CASES_PER_STEP + 1, to),
    );
    for (const { ticketId } of await step.limit(wanted).execute()) ids.add(ticketId);
    await setImmediate();
  }
  return [...ids].slice(0, wanted);
}
