// What her taps in a thread say about her safety and how to reach her.

import type { Instant } from '@contract/dates';
import { answersTo, type HerPhrase, type Phrase, type Question } from '@contract/phrases';
import { SAFE_TIMES, type SafeTime } from '@contract/problems';
import type { PhraseReply, Ticket } from '@contract/support';

import type { MessageRow } from '../../platform/db/tables';
import { invalid } from '../../platform/errors';

type Said = Pick<MessageRow, 'id' | 'phrase' | 'questionId'>;

interface Meaning {
  isAlarming?: true;
  safe?: 'Yes' | 'No' | 'DontKnow';
  mayCall?: boolean;
  safeTimes?: SafeTime[];
}

const MEANINGS: Partial<Record<HerPhrase | `${Question} ${HerPhrase}`, Meaning>> = {
  NeedHelpNow: { isAlarming: true },
  ItIsWorse: { isAlarming: true },
  IAmSafe: { safe: 'Yes' },
  DoNotCall: { mayCall: false },
  PleaseCall: { mayCall: true },
  'AreYouSafe Yes': { safe: 'Yes' },
  'AreYouSafe No': { safe: 'No', isAlarming: true },
  'AreYouSafe DontKnow': { safe: 'DontKnow' },
  'AreYouHurt Yes': { isAlarming: true },
  'CanYouLeave No': { isAlarming: true },
  'MayWeCall Yes': { mayCall: true },
  'MayWeCall No': { mayCall: false },
  ...Object.fromEntries(SAFE_TIMES.map((time) => [`WhenToReach ${time}`, { safeTimes: [time] }])),
};

export function questionOf(
  { questionId }: Pick<Said, 'questionId'>,
  thread: Said[],
): Phrase | undefined {
  return thread.find(({ id }) => id === questionId)?.phrase ?? undefined;
}

export function meaningOf(message: Omit<Said, 'id'>, thread: Said[]): Meaning {
  const key = [questionOf(message, thread), message.phrase].filter(Boolean).join(' ');
  return MEANINGS[key as keyof typeof MEANINGS] ?? {};
}

/** An answer that names no question is to the last one that offered it. */
export function findQuestion({ phrase, questionId }: PhraseReply, thread: Said[]): string | null {
  const offering = thread.filter((asked) => answersTo(asked.phrase).some((one) => one === phrase));
  if (questionId === undefined) return offering.at(-1)?.id ?? null;
  if (!offering.some(({ id }) => id === questionId)) throw invalid({ questionId: 'INVALID' });
  return questionId;
}

export interface Standing {
  safe?: { answer: NonNullable<Meaning['safe']>; at: Instant };
  safeTimes?: SafeTime[];
  mayCall: boolean;
  /** When she last said, in the thread, whether she may be called. */
  saidOfCallsAt?: Instant;
}

/** The last thing that she said on each point holds. */
export function standingOf(
  ticket: Ticket,
  thread: (Said & Pick<MessageRow, 'sentAt'>)[],
): Standing {
  const standing: Standing = {
    safe: ticket.safe && { answer: ticket.safe, at: ticket.createdAt },
    safeTimes: ticket.safeTimes,
    mayCall: ticket.contactMethod === 'Phone',
  };
  for (const message of thread) {
    const { safe, mayCall, safeTimes } = meaningOf(message, thread);
    if (safe) standing.safe = { answer: safe, at: message.sentAt };
    if (safeTimes) standing.safeTimes = safeTimes;
    if (mayCall !== undefined) Object.assign(standing, { mayCall, saidOfCallsAt: message.sentAt });
  }
  return standing;
}
