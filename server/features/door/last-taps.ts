import { z } from 'zod';

import { TAP_KEPT_MS } from '@contract/back-office-storage';
import { addMs, type Instant } from '@contract/dates';

import type { FormValues } from '../../backoffice/form-state';
import type { Trx } from '../../platform/db/database';
import { noLongerApplies } from '../../platform/errors';
import { sha256 } from '../../platform/secrets';

/** An open list names itself, and numbers its taps. A page without script does neither. */
const senderForm = z.object({
  listId: z
    .string()
    .regex(/^[\w-]{1,40}$/)
    .catch(''),
  tap: z.coerce.number().pipe(z.int()).catch(0),
});

interface Change {
  /** Names one button of one line. */
  button: string[];
  stored: string;
  wanted: string;
  /** What the list showed before the tap, if it says. */
  shown: string | undefined;
  /** What to say if this would overrule a colleague. Left out, `stored` may be overruled. */
  overrules?: string;
}

/**
 * The last tap of one list wins, in whatever order its requests arrive: false for an earlier one.
 * But a list that has not yet shown a colleague's Here or Paid cannot overrule it.
 */
export async function takeTap(
  trx: Trx,
  values: FormValues,
  { button, stored, wanted, shown, overrules }: Change,
  now: Instant,
): Promise<boolean> {
  const [{ listId, tap: number }, hash] = [senderForm.parse(values), sha256(button.join())];
  const last = await trx
    .selectFrom('doorTaps')
    .selectAll()
    .where('hash', '=', hash)
    .executeTakeFirst();
  const isOwn = listId !== '' && last?.listId === listId;
  if (isOwn && number <= last.number) return false;
  const hasSeen = (shown ?? stored) === stored || (isOwn && last.state === stored);
  if (overrules && wanted !== stored && !hasSeen) throw noLongerApplies(overrules);

  const tap = { listId, number, state: wanted, expiresAt: addMs(now, TAP_KEPT_MS) };
  await trx
    .insertInto('doorTaps')
    .values({ hash, ...tap })
    .onConflict((conflict) => conflict.column('hash').doUpdateSet(tap))
    .execute();
  return true;
}
