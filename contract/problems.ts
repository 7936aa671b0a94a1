/** What she can report with pictures, in the order in which she is shown them. */
export const PROBLEMS = [
  'NotPaid',
  'NoRestDay',
  'Overwork',
  'Debt',
  'WantToLeave',
  'SentHome',
  'Shouted',
  'Hurt',
  'Touched',
  'LockedIn',
  'PapersKept',
  'NoFood',
  'Sick',
  'Sad',
] as const;
export type Problem = (typeof PROBLEMS)[number];

export const SAFE_ANSWERS = ['Yes', 'No'] as const;
export type SafeAnswer = (typeof SAFE_ANSWERS)[number];

/** When it is safe to reach her. */
export const SAFE_TIMES = ['Morning', 'Afternoon', 'Evening', 'Night'] as const;
export type SafeTime = (typeof SAFE_TIMES)[number];

const IS_URGENT: Record<Problem, boolean> = {
  NotPaid: false,
  NoRestDay: false,
  Overwork: false,
  Debt: false,
  WantToLeave: false,
  SentHome: true,
  Shouted: false,
  Hurt: true,
  Touched: true,
  LockedIn: true,
  PapersKept: false,
  NoFood: false,
  Sick: false,
  Sad: false,
};

export function isUrgent({ problems, safe }: { problems: Problem[]; safe?: SafeAnswer }): boolean {
  return safe === 'No' || problems.some((problem) => IS_URGENT[problem]);
}

/** Each once, with the urgent ones first, so that a title leads with what matters most. */
export function byUrgency(problems: Problem[]): Problem[] {
  const chosen = PROBLEMS.filter((problem) => problems.includes(problem));
  return [
    ...chosen.filter((problem) => IS_URGENT[problem]),
    ...chosen.filter((problem) => !IS_URGENT[problem]),
  ];
}
