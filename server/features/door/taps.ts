/** A tap that the server has not answered yet. */
export interface Tap {
  lineId: string;
  action: string;
  /** `was` is the mark that her line showed before the tap. */
  fields: Record<string, string>;
}

/**
 * Keeps one waiting tap for each mark, from where the first began to where the last ended. An undo
 * sent after its own tap could not be told from a wish to overrule a colleague.
 */
export function withTap(waiting: Tap[], tap: Tap): Tap[] {
  const earlier = waiting.find(
    ({ lineId, action }) => lineId === tap.lineId && action === tap.action,
  );
  if (!earlier) return [...waiting, tap];
  const others = waiting.filter((other) => other !== earlier);
  const { was = '', paid } = earlier.fields;
  const isUndo = tap.fields.status === was || tap.fields.paid !== paid;
  return isUndo ? others : [...others, { ...tap, fields: { ...tap.fields, was } }];
}
