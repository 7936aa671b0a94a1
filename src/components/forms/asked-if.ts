import { z } from 'zod';

/** The rule of a field that is hidden for now: what it holds is neither checked nor sent. */
export function askedIf(
  isAsked: boolean,
  rule: z.ZodType<string, string>,
): z.ZodType<string | undefined, string> {
  return isAsked ? rule : z.string().transform(() => undefined);
}
