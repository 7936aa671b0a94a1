import { forgetInLog } from '../../backoffice/log';
import type { Hub } from '../../platform/context';
import type { Reader, Trx } from '../../platform/db/database';
import { invalid } from '../../platform/errors';
import { folded } from '../../platform/folding';
import { forgetPlaces } from '../../platform/known-places';
import { clearAttempts } from '../../platform/rate-limits';
import { noteRevocation } from '../../platform/revocations';
import { releaseFutureBookings } from '../activities/her-activities';
import { releaseFutureEnrollments } from '../courses/enrollments';
import { forgetNotices } from '../notices/service';
import { followAlert } from '../support/alerts';
import { getTicketRow } from '../support/tickets';
import { rememberErasure } from './erased';
import { scheduleScrub } from './jobs';
import { keepCaseTotals, keepPastTotals } from './past-totals';
import { tidy } from './readers';
import { getRecord } from './records';

/** What staff type to confirm is her email or, if she has none, her name. */
export async function confirmErasure(db: Reader, profileId: string, typed: string): Promise<void> {
  const { email, fullName } = await getRecord(db, profileId);
  if (folded(tidy(typed)) !== folded(tidy(email ?? fullName)))
    throw invalid({ confirmEmail: `This is not her ${email ? 'email address' : 'name'}.` });
}

/** With its messages, notes and attachments, and without her. Past totals stay. */
export async function eraseCase(hub: Hub, trx: Trx, ticketId: string): Promise<void> {
  const row = await getTicketRow(trx, ticketId);
  await keepCaseTotals(hub, trx, row);
  // Her next urgent case takes its turn.
  if (row.alertingSince) await followAlert(trx, { ...row, alertingSince: null }, hub.now());
  const attachments = trx.selectFrom('attachments').select('id').where('ticketId', '=', ticketId);
  await trx
    .updateTable('staffLog')
    .set({ recordId: null, profileId: null, sealedMessage: null })
    .where('profileId', row.profileId ? '=' : 'is', row.profileId)
    .where((eb) => eb('recordId', '=', ticketId).or('recordId', 'in', attachments))
    .execute();
  await trx
    .deleteFrom('events')
    .where('aboutId', '=', row.profileId)
    .where('ticketId', '=', ticketId)
    .execute();
  await trx.deleteFrom('jobs').where('recordId', '=', ticketId).execute();
  await trx.deleteFrom('tickets').where('id', '=', ticketId).execute();
  await noteRevocation(trx, 'caseErased', ticketId);
  await scheduleScrub(hub, trx);
}

export async function erase(ctx: Hub, trx: Trx, profileId: string): Promise<void> {
  const { email, memberNo } = await getRecord(trx, profileId);
  await releaseFutureBookings(trx, profileId, ctx.now());
  await keepPastTotals(ctx, trx, profileId);
  await releaseFutureEnrollments(trx, profileId, ctx.now());
  if (email) {
    await clearAttempts(trx, 'wrongPassword', email);
    await clearAttempts(trx, 'resetMail', email);
  }
  await rememberErasure(trx, profileId, memberNo);
  await forgetPlaces(trx, profileId);
  await forgetNotices(trx, profileId);
  await forgetInLog(trx, profileId);
  // Every other record of hers goes with the profile, by ON DELETE CASCADE. Her payments stay, without her.
  await trx.deleteFrom('profiles').where('id', '=', profileId).execute();
  await noteRevocation(trx, 'erased', profileId);
  await scheduleScrub(ctx, trx);
}
