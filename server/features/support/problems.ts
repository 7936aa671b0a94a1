import { LENGTHS } from '@contract/limits';
import { phrasesEn } from '@contract/phrase-texts/en';
import { byUrgency, isUrgent, type Problem, SAFE_TIMES } from '@contract/problems';
import type { NewTicket, PicturedTicket } from '@contract/support';

import type { TicketRow } from '../../platform/db/tables';

/** What staff call each, and where it is filed. */
export const PROBLEM_FACTS: Record<Problem, { name: string; category: NewTicket['category'] }> = {
  NotPaid: { name: 'Not paid', category: 'Employment' },
  NoRestDay: { name: 'No rest day', category: 'Employment' },
  Overwork: { name: 'Overworked', category: 'Employment' },
  Debt: { name: 'In debt', category: 'Employment' },
  WantToLeave: { name: 'Wants to leave', category: 'Employment' },
  SentHome: { name: 'Being sent home', category: 'Employment' },
  Shouted: { name: 'Shouted at', category: 'Wellbeing' },
  Hurt: { name: 'Hurt', category: 'Wellbeing' },
  Touched: { name: 'Touched', category: 'Wellbeing' },
  LockedIn: { name: 'Locked in', category: 'Accommodation' },
  PapersKept: { name: 'Passport kept', category: 'Employment' },
  NoFood: { name: 'Not enough food', category: 'Accommodation' },
  Sick: { name: 'Sick', category: 'Health' },
  Sad: { name: 'Very sad', category: 'Wellbeing' },
};

export function nameProblems(problems: Problem[]): string {
  return problems.map((problem) => PROBLEM_FACTS[problem].name).join(', ');
}

/** From a column that holds codes with commas between. */
export function codesIn<Code extends string>(column: string | null): Code[] | undefined {
  return column ? (column.split(',') as Code[]) : undefined;
}

function inHerVoice(problems: Problem[]): string {
  return problems.map((problem) => phrasesEn.problems[problem]).join('. ');
}

/** As many of them as fit. */
export function subjectFor(problems: Problem[], named = problems.length): string {
  const more = named < problems.length ? `, and ${problems.length - named} more` : '';
  const subject = inHerVoice(problems.slice(0, named)) + more;
  return subject.length > LENGTHS.subject.max ? subjectFor(problems, named - 1) : subject;
}

/** For programs that know no problems. Her own words are never cut to make room. */
export function describe(problems: Problem[], words: string): string {
  const whole = `${inHerVoice(problems)}.\n\n${words}`.trim();
  return [...whole].length > LENGTHS.description.max ? words : whole;
}

/** A written ticket may say whether she is safe too. */
export type SentTicket = PicturedTicket | (NewTicket & Pick<PicturedTicket, 'safe' | 'safeTimes'>);

export type TicketContent = Pick<TicketRow, keyof NewTicket | 'problems' | 'safe' | 'safeTimes'>;

/** Fills in what she did not have to say. */
export function contentOf(sent: SentTicket): TicketContent {
  const problems = byUrgency('problems' in sent ? sent.problems : []);
  const { safe, safeTimes = [] } = sent;
  return {
    category: sent.category ?? PROBLEM_FACTS[problems[0] as Problem].category,
    subject: sent.subject ?? subjectFor(problems),
    description: sent.description ?? '',
    urgency: isUrgent({ problems, safe }) ? 'Urgent' : (sent.urgency ?? 'Normal'),
    contactMethod: sent.contactMethod,
    problems: problems.join() || null,
    safe: safe ?? null,
    safeTimes: SAFE_TIMES.filter((time) => safeTimes.includes(time)).join() || null,
  };
}
