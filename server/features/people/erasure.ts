import type { Context } from '../../platform/context';
import { invalid } from '../../platform/errors';
import { forgetPlaces } from '../../platform/known-places';
import { clearAttempts } from '../../platform/rate-limits';
import { getProfile } from '../accounts/service';
import { releaseAllBookings } from '../activities/bookings';
import { releaseAllEnrollments } from '../courses/enrollments';
import { scheduleScrub } from './jobs';

export async function erase(ctx: Context, profileId: string, confirmEmail: string): Promise<void> {
  await ctx.db.write(async (trx) => {
    const { email } = await getProfile(trx, profileId);
    if (confirmEmail !== email) throw invalid({ confirmEmail: 'This is not her email address.' });
    await releaseAllBookings(trx, profileId);
    await releaseAllEnrollments(trx, profileId, ctx.now());
    await clearAttempts(trx, 'wrongPassword', email);
    await clearAttempts(trx, 'resetMail', email);
    await forgetPlaces(trx, profileId);
    // Every other record of hers goes with the profile, by ON DELETE CASCADE.
    await trx.deleteFrom('profiles').where('id', '=', profileId).execute();
    await scheduleScrub(ctx, trx);
  });
}
