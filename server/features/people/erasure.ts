import { forgetInLog } from '../../backoffice/log';
import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import { invalid } from '../../platform/errors';
import { forgetPlaces } from '../../platform/known-places';
import { clearAttempts } from '../../platform/rate-limits';
import { folded } from '../../platform/folding';
import { releaseFutureBookings } from '../activities/bookings';
import { releaseFutureEnrollments } from '../courses/enrollments';
import { forgetNotices } from '../notices/service';
import { rememberErasure } from './erased';
import { scheduleScrub } from './jobs';
import { keepPastTotals } from './past-totals';
import { tidy } from './readers';
import { getRecord } from './records';

export async function erase(
  ctx: Context,
  trx: Trx,
  profileId: string,
  typed: string,
): Promise<void> {
  const { email, fullName, memberNo } = await getRecord(trx, profileId);
  if (folded(tidy(typed)) !== folded(tidy(email ?? fullName)))
    throw invalid({ confirmEmail: `This is not her ${email ? 'email address' : 'name'}.` });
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
  // Every other record of hers goes with the profile, by ON DELETE CASCADE.
  await trx.deleteFrom('profiles').where('id', '=', profileId).execute();
  await scheduleScrub(ctx, trx);
}
