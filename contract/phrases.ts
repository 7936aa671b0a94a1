// The phrase book. A message stores a phrase's name, and each side reads it in her own language.
// Names are stored, so none may be removed or given another meaning.

import { SAFE_TIMES } from './problems';

const YES_OR_NO = ['Yes', 'No', 'DontKnow'] as const;

/** What a caseworker can ask, each with the answers that she can tap. */
export const QUESTIONS = {
  AreYouSafe: YES_OR_NO,
  AreYouHurt: YES_OR_NO,
  NeedDoctor: YES_OR_NO,
  CanYouLeave: ['Yes', 'No', 'Sometimes', 'DontKnow'],
  WhereAreYou: ['AtEmployers', 'AtAgency', 'AtAirport', 'WithFriend', 'Outside'],
  HaveYouEaten: ['Yes', 'No'],
  NeedPlaceToStay: YES_OR_NO,
  WhoHasPassport: ['IHaveIt', 'EmployerHasIt', 'AgencyHasIt', 'DontKnow'],
  MonthsUnpaid: ['UnderAMonth', 'OneMonth', 'TwoMonths', 'ThreeMonths', 'MoreMonths', 'DontKnow'],
  WhenIsFlight: ['Today', 'Tomorrow', 'Later', 'DontKnow'],
  OthersSeePhone: YES_OR_NO,
  MayWeCall: ['Yes', 'No'],
  WhenToReach: SAFE_TIMES,
  MayWeTellPolice: YES_OR_NO,
  MayWeTellMinistry: YES_OR_NO,
  MayWeTellEmployer: YES_OR_NO,
} as const;
export type Question = keyof typeof QUESTIONS;
export type Answer = (typeof QUESTIONS)[Question][number];

/** What a caseworker can tell her. */
const STATEMENTS = [
  'WeHaveRead',
  'SpeakerWillAnswer',
  'KeepPhone',
  'NotYourFault',
  'CallIfInDanger',
  'SendVoice',
  'SendPhoto',
  'SendAddress',
  'KeepProof',
  'DoNotSign',
  'SetAPin',
  'WriteAnyTime',
] as const;

/** What she can send at any time. */
export const HER_PHRASES = [
  'NeedHelpNow',
  'ItIsWorse',
  'IAmSafe',
  'CannotTalk',
  'DoNotCall',
  'PleaseCall',
  'DontUnderstand',
  'ThankYou',
] as const;

/** Stands in the thread when she sends a ticket again with other pictures or answers. */
export const CHANGED_REQUEST = 'ChangedRequest';

export type StaffPhrase = Question | (typeof STATEMENTS)[number];
export type HerPhrase = Answer | (typeof HER_PHRASES)[number];
export type Phrase = StaffPhrase | HerPhrase | typeof CHANGED_REQUEST;

export const STAFF_PHRASES: StaffPhrase[] = [
  ...(Object.keys(QUESTIONS) as Question[]),
  ...STATEMENTS,
];
export const HER_PHRASES_AND_ANSWERS: HerPhrase[] = [
  ...new Set([...HER_PHRASES, ...Object.values(QUESTIONS).flat()]),
];

/** None, for what is not a question. */
export function answersTo(phrase: string | null | undefined): readonly Answer[] {
  return phrase && phrase in QUESTIONS ? QUESTIONS[phrase as Question] : [];
}
