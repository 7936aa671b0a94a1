import type { Context } from '../../platform/context';
import { increment } from '../../platform/db/counters';
import type { Database } from '../../platform/db/database';
import { invalid } from '../../platform/errors';
import { clearAttempts } from '../../platform/rate-limits';
import { getProfile } from '../accounts/service';
import { releaseAllBookings } from '../activities/bookings';
import { releaseAllEnrollments } from '../courses/enrollments';

/** Also runs at start-up, in case the server stopped between an erasure and its scrub. */
export async function finishErasures(db: Database): Promise<void> {
  const { value } = await db.read
    .selectFrom('counters')
    .select('value')
    .where('name', '=', 'erasuresToScrub')
    .executeTakeFirstOrThrow();
  if (value === 0) return;
  await db.scrub();
  // Left as it is if someone was erased meanwhile: that erasure runs its own scrub.
  await db.write((trx) =>
    trx
      .updateTable('counters')
      .set({ value: 0 })
      .where((eb) => eb.and({ name: 'erasuresToScrub', value }))
      .execute(),
  );
}

export async function erase(ctx: Context, profileId: string, confirmEmail: string): Promise<void> {
  await ctx.db.write(async (trx) => {
    const { email } = await getProfile(trx, profileId);
    if (confirmEmail !== email) throw invalid({ confirmEmail: 'This is not her email address.' });
    await releaseAllBookings(trx, profileId);
    await releaseAllEnrollments(trx, profileId, ctx.now());
    await clearAttempts(trx, 'wrongPassword', email);
    await clearAttempts(trx, 'resetMail', email);
    // Every other record of hers goes with the profile, by ON DELETE CASCADE.
    await trx.deleteFrom('profiles').where('id', '=', profileId).execute();
    await increment(trx, 'erasuresToScrub');
  });
  await finishErasures(ctx.db);
}
