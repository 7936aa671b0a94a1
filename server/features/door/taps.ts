/** A tap that the server has not answered yet. */
export interface Tap {
  lineId: string;
  action: string;
  /** `was` and `wasPaid` are what her line showed before the tap. */
  fields: Record<string, string>;
}

/**
 * Keeps only the last tap on each button, with what the line showed before the first. Even a tap
 * and its undo are sent, since the tap may have arrived although its answer did not.
 */
export function withTap(waiting: Tap[], tap: Tap): Tap[] {
  const earlier = waiting.find(
    ({ lineId, action }) => lineId === tap.lineId && action === tap.action,
  );
  if (!earlier) return [...waiting, tap];
  const others = waiting.filter((other) => other !== earlier);
  const { was = '', wasPaid = '' } = earlier.fields;
  return [...others, { ...tap, fields: { ...tap.fields, was, wasPaid } }];
}
