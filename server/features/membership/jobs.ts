import { addDays } from '@contract/dates';
import { RENEWAL_WINDOW_DAYS } from '@contract/membership';

import { today } from '../../platform/context';
import type { Sweep } from '../../platform/jobs/jobs';
import { isDaytime } from '../notices/daytime';
import { tellOnce } from '../notices/tell';
import { IS_LATEST, IS_WAITING } from './service';

/** Once for each last day, to a member who has not yet renewed. */
export const announceRenewals: Sweep = async (ctx) => {
  if (!isDaytime(ctx)) return;
  const active = ctx.db.read.selectFrom('terms').where(IS_LATEST);
  const lastDays = await active
    .select('expiresAt')
    .distinct()
    .where((eb) => eb.between('expiresAt', today(ctx), addDays(today(ctx), RENEWAL_WINDOW_DAYS)))
    .execute();
  for (const { expiresAt } of lastDays) {
    const members = active
      .select('profileId')
      .where('expiresAt', '=', expiresAt)
      .where('profileId', 'not in', (eb) =>
        eb.selectFrom('applications').select('profileId').where(IS_WAITING),
      );
    await tellOnce(ctx, members, { kind: 'RenewalOpen', key: `RenewalOpen ${expiresAt}` });
  }
};
