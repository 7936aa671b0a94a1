// For the server and the browser alike.

interface Mark {
  attendance: string | null | undefined;
  /** She said that she cannot come. */
  isExcused: boolean;
  hasPaid: boolean;
}

export function tally(marks: Mark[]): string {
  const count = (holds: (mark: Mark) => unknown): number => marks.filter(holds).length;
  const others = {
    absent: count(({ attendance }) => attendance === 'NoShow'),
    'can’t come': count(({ attendance, isExcused }) => isExcused && !attendance),
    paid: count(({ hasPaid }) => hasPaid),
  };
  return [
    `${count(({ attendance }) => attendance === 'Attended')} of ${marks.length} here`,
    ...Object.entries(others).flatMap(([what, many]) => (many > 0 ? `${many} ${what}` : [])),
  ].join(' · ');
}
