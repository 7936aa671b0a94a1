// For the server and the browser alike.

interface Mark {
  state: string;
  hasPaid: boolean;
}

/** Those who were erased, and so have no line. */
export type Unlisted = Record<'booked' | 'here' | 'absent', number>;

export function tally(marks: Mark[], unlisted: Unlisted): string {
  const count = (wanted: string): number => marks.filter(({ state }) => state === wanted).length;
  const others = {
    absent: count('NoShow') + unlisted.absent,
    'can’t come': count('CannotCome'),
    paid: marks.filter(({ hasPaid }) => hasPaid).length,
  };
  return [
    `${count('Attended') + unlisted.here} of ${marks.length + unlisted.booked} here`,
    ...Object.entries(others).flatMap(([what, many]) => (many > 0 ? `${many} ${what}` : [])),
  ].join(' · ');
}
